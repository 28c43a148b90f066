use actix_web::{HttpResponse, delete, get, patch, post, web};
use sqlx::PgTransaction;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::overview::{self, FuelCard, FuelCardOverview};
use super::owner_actions::{self, CardChanges, CardRequest};
use crate::auth::{Member, Owner};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(list_fuel_cards)
        .service(request_fuel_card)
        .service(get_fuel_card)
        .service(change_fuel_card)
        .service(cancel_fuel_card_request)
        .service(lock_fuel_card)
        .service(unlock_fuel_card)
        .service(report_fuel_card_lost);
}

/// The carrier's cards and credit line. A driver gets only their own card.
#[utoipa::path(tag = "fuel cards", responses((status = 200, body = FuelCardOverview)))]
#[get("/fuel/cards")]
async fn list_fuel_cards(state: web::Data<AppState>, member: Member) -> ApiResult<web::Json<FuelCardOverview>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(overview::get_overview(&mut connection, state.clock.now(), member).await?))
}

/// One card. A driver gets only their own.
#[utoipa::path(tag = "fuel cards", responses((status = 200, body = FuelCard)))]
#[get("/fuel/cards/{id}")]
async fn get_fuel_card(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<FuelCard>> {
    let mut connection = state.pool.acquire().await?;
    Ok(web::Json(overview::get_card(&mut connection, state.clock.now(), member.into(), *id).await?))
}

/// Asks staff to issue a card.
#[utoipa::path(tag = "fuel cards", responses((status = 201, body = FuelCard)))]
#[post("/fuel/cards")]
async fn request_fuel_card(
    state: web::Data<AppState>,
    owner: Owner,
    body: web::Json<CardRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let (now, actor) = (state.clock.now(), owner.to_actor());
    let id = owner_actions::request_card(&mut transaction, now, actor, owner.carrier_id, body.into_inner()).await?;
    Ok(HttpResponse::Created().json(commit_and_get_card(&state, transaction, owner, id).await?))
}

/// Changes a card's assignment, daily limit or allowed products.
#[utoipa::path(tag = "fuel cards", responses((status = 200, body = FuelCard)))]
#[patch("/fuel/cards/{id}")]
async fn change_fuel_card(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
    body: web::Json<CardChanges>,
) -> ApiResult<web::Json<FuelCard>> {
    let mut transaction = state.pool.begin().await?;
    owner_actions::change_card(&mut transaction, state.clock.now(), owner, *id, body.into_inner()).await?;
    commit_and_get_card(&state, transaction, owner, *id).await
}

/// Cancels the request for a card that is not issued yet.
#[utoipa::path(tag = "fuel cards", responses((status = 204)))]
#[delete("/fuel/cards/{id}")]
async fn cancel_fuel_card_request(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    owner_actions::cancel_card_request(&mut transaction, state.clock.now(), owner, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Locks a card. Every authorization after the response is declined.
#[utoipa::path(tag = "fuel cards", responses((status = 200, body = FuelCard)))]
#[post("/fuel/cards/{id}/lock")]
async fn lock_fuel_card(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<FuelCard>> {
    let mut transaction = state.pool.begin().await?;
    owner_actions::set_card_locked(&mut transaction, state.clock.now(), owner, *id, true).await?;
    commit_and_get_card(&state, transaction, owner, *id).await
}

/// Unlocks a card.
#[utoipa::path(tag = "fuel cards", responses((status = 200, body = FuelCard)))]
#[post("/fuel/cards/{id}/unlock")]
async fn unlock_fuel_card(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<FuelCard>> {
    let mut transaction = state.pool.begin().await?;
    owner_actions::set_card_locked(&mut transaction, state.clock.now(), owner, *id, false).await?;
    commit_and_get_card(&state, transaction, owner, *id).await
}

/// Closes a lost or stolen card, and requests its replacement.
#[utoipa::path(tag = "fuel cards", responses((status = 200, body = FuelCard)))]
#[post("/fuel/cards/{id}/report-lost")]
async fn report_fuel_card_lost(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<FuelCard>> {
    let mut transaction = state.pool.begin().await?;
    owner_actions::report_card_lost(&mut transaction, state.clock.now(), owner, *id).await?;
    commit_and_get_card(&state, transaction, owner, *id).await
}

async fn commit_and_get_card(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    owner: Owner,
    card_id: Uuid,
) -> ApiResult<web::Json<FuelCard>> {
    let card = overview::get_card(&mut transaction, state.clock.now(), owner.to_member().into(), card_id).await?;
    transaction.commit().await?;
    Ok(web::Json(card))
}
