use actix_web::{HttpResponse, delete, get, post, put, web};
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::actions::{request_relay_call, save_load, unsave_load};
use super::detail::{LoadDetail, build_detail};
use super::query::{LoadFilters, TruckLocationQuery, Viewer};
use super::response::{Load, get_load};
use super::search::search_loads;
use crate::auth::Member;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_loads)
        .service(show_load)
        .service(add_saved_load)
        .service(remove_saved_load)
        .service(call_load_broker);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BrokerCall {
    /// What the user quotes to the support line.
    reference: String,
    support_phone: String,
}

/// The loads on offer, highest estimated profit first.
#[utoipa::path(tag = "loads", params(TruckLocationQuery, LoadFilters, PageQuery), responses((status = 200, body = Page<Load>)))]
#[get("/loads")]
async fn list_loads(
    state: web::Data<AppState>,
    member: Member,
    location: web::Query<TruckLocationQuery>,
    filters: web::Query<LoadFilters>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<Load>>> {
    let location = location.resolve().await?;
    let mut connection = state.pool.acquire().await?;
    let viewer = Viewer::load(&mut connection, &state, state.clock.now(), member, location).await?;
    Ok(web::Json(search_loads(&mut connection, &state.load_cache, &viewer, &filters, &page).await?))
}

/// One load, with the cheapest diesel on its route.
#[utoipa::path(tag = "loads", params(TruckLocationQuery), responses((status = 200, body = LoadDetail)))]
#[get("/loads/{id}")]
async fn show_load(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<String>,
    location: web::Query<TruckLocationQuery>,
) -> ApiResult<web::Json<LoadDetail>> {
    let now = state.clock.now();
    let location = location.resolve().await?;
    let mut connection = state.pool.acquire().await?;
    let viewer = Viewer::load(&mut connection, &state, now, member, location).await?;
    let load = get_load(&mut connection, &viewer, &id).await?;
    Ok(web::Json(build_detail(load, &viewer.stations, now)))
}

/// Saves a load for this user.
#[utoipa::path(tag = "loads", responses((status = 204)))]
#[put("/loads/{id}/saved")]
async fn add_saved_load(state: web::Data<AppState>, member: Member, id: web::Path<String>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    save_load(&mut transaction, member.user_id, &id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Removes a load from this user's saved loads.
#[utoipa::path(tag = "loads", responses((status = 204)))]
#[delete("/loads/{id}/saved")]
async fn remove_saved_load(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<String>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    unsave_load(&mut transaction, member.user_id, &id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Asks support to relay a call to the load's broker.
#[utoipa::path(tag = "loads", responses((status = 200, body = BrokerCall)))]
#[post("/loads/{id}/call")]
async fn call_load_broker(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<String>,
) -> ApiResult<web::Json<BrokerCall>> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let viewer = Viewer::load(&mut transaction, &state, now, member, None).await?;
    let load = get_load(&mut transaction, &viewer, &id).await?;
    let reference = request_relay_call(&mut transaction, now, member, &load).await?;
    transaction.commit().await?;
    Ok(web::Json(BrokerCall { reference, support_phone: state.settings.factor.support_phone.clone() }))
}
