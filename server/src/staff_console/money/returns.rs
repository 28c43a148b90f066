use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use serde::Deserialize;
use uuid::Uuid;

use crate::ach::{self, Notice};
use crate::error::ApiResult;
use crate::imports::ImportKind;
use crate::pagination::{Page, PageQuery};
use crate::staff_console::{Form, Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_notices).service(resolve_notice);
}

#[derive(Deserialize)]
struct FilterQuery {
    #[serde(default)]
    resolved: bool,
}

#[derive(Template)]
#[template(path = "staff/money/returns.html")]
struct ReturnsPage {
    shell: Shell,
    is_resolved: bool,
    notices: Page<Notice>,
}

#[get("/returns")]
async fn show_notices(
    state: web::Data<AppState>,
    staff: Staff,
    query: web::Query<FilterQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    render_page(&ReturnsPage {
        is_resolved: query.resolved,
        notices: ach::list_notices(&mut connection, query.resolved, &page).await?,
        shell: Shell::load(&mut connection, &staff, Section::Returns).await?,
    })
}

#[post("/returns/{id}/resolve")]
async fn resolve_notice(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    ach::resolve_notice(&mut transaction, state.clock.now(), staff.to_actor(), *id, form.get("resolution")).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice("/staff/returns", "The notice is resolved."))
}
