//! The staff list.

use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use uuid::Uuid;

use super::{Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::error::ApiResult;
use crate::staff::{StaffUser, deactivate_staff_user, list_staff_users};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_users).service(deactivate_user);
}

#[derive(Template)]
#[template(path = "staff/staff_users.html")]
struct UsersPage {
    shell: Shell,
    users: Vec<StaffUser>,
}

#[get("/users")]
async fn show_users(state: web::Data<AppState>, staff: Staff) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    render_page(&UsersPage {
        users: list_staff_users(&mut connection).await?,
        shell: Shell::load(&mut connection, &staff, Section::Staff).await?,
    })
}

#[post("/users/{id}/deactivate")]
async fn deactivate_user(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    deactivate_staff_user(&mut transaction, state.clock.now(), staff.to_actor(), *id).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice("/staff/users", "The account is deactivated and signed out."))
}
