use actix_web::{HttpResponse, get, post, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::creation::{NewDebtor, create_private_debtor};
use super::credit_checks::{CreditCheck, list_credit_checks, run_credit_check};
use super::lookup::get_visible_debtor;
use super::record::Debtor;
use super::search::{list_recent_debtors, search_visible_debtors};
use crate::auth::Owner;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(search_debtors)
        .service(get_recent_debtors)
        .service(get_credit_check_history)
        .service(create_debtor)
        .service(get_debtor)
        .service(check_debtor_credit);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct DebtorSearchQuery {
    /// A name or its start, with small typos, or an MC or USDOT number.
    #[serde(default)]
    q: String,
}

/// Returns the 20 best matches as a single page.
#[utoipa::path(tag = "debtors", params(DebtorSearchQuery), responses((status = 200, body = Page<Debtor>)))]
#[get("/debtors/search")]
async fn search_debtors(
    state: web::Data<AppState>,
    owner: Owner,
    query: web::Query<DebtorSearchQuery>,
) -> ApiResult<web::Json<Page<Debtor>>> {
    let mut connection = state.pool.acquire().await?;
    let items = search_visible_debtors(&mut connection, owner.carrier_id, &query.q).await?;
    Ok(web::Json(Page { items, next_cursor: None }))
}

/// Returns the 30 debtors that the carrier used last as a single page.
#[utoipa::path(tag = "debtors", responses((status = 200, body = Page<Debtor>)))]
#[get("/debtors/recent")]
async fn get_recent_debtors(state: web::Data<AppState>, owner: Owner) -> ApiResult<web::Json<Page<Debtor>>> {
    let mut connection = state.pool.acquire().await?;
    let items = list_recent_debtors(&mut connection, owner.carrier_id).await?;
    Ok(web::Json(Page { items, next_cursor: None }))
}

/// Lists the carrier's credit checks, newest first.
#[utoipa::path(tag = "debtors", params(PageQuery), responses((status = 200, body = Page<CreditCheck>)))]
#[get("/debtors/checks")]
async fn get_credit_check_history(
    state: web::Data<AppState>,
    owner: Owner,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<CreditCheck>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(list_credit_checks(&mut connection, owner.carrier_id, &page).await?))
}

/// Creates a debtor that only this carrier sees until staff review it.
#[utoipa::path(
    tag = "debtors",
    responses(
        (status = 201, body = Debtor),
        (status = 409, description = "`debtor_exists`, with `details.debtor`"),
    )
)]
#[post("/debtors")]
async fn create_debtor(
    state: web::Data<AppState>,
    owner: Owner,
    body: web::Json<NewDebtor>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let debtor = create_private_debtor(&mut transaction, state.clock.now(), owner, &body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(debtor))
}

/// Returns the debtor or, if it was merged, its successor.
#[utoipa::path(tag = "debtors", responses((status = 200, body = Debtor)))]
#[get("/debtors/{id}")]
async fn get_debtor(state: web::Data<AppState>, owner: Owner, id: web::Path<Uuid>) -> ApiResult<web::Json<Debtor>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(get_visible_debtor(&mut connection, owner.carrier_id, *id).await?))
}

/// Checks the debtor's credit and saves the result to history. Ratings are cached for 24 hours.
#[utoipa::path(
    tag = "debtors",
    responses(
        (status = 200, body = CreditCheck),
        (status = 503, description = "`credit_source_unavailable`"),
    )
)]
#[post("/debtors/{id}/check")]
async fn check_debtor_credit(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<CreditCheck>> {
    Ok(web::Json(run_credit_check(&state, state.clock.now(), owner, *id).await?))
}
