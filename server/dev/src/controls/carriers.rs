//! The staff's actions on carriers, and fresh carriers and sessions for e2e tests.

use actix_web::{HttpResponse, get, post, web};
use milecairn::audit::Actor;
use milecairn::auth::{SESSION_LIFETIME, SignInResponse, create_session};
use milecairn::bank_accounts::{self, BankAccountStatus};
use milecairn::carriers::{self, CarrierStatus};
use milecairn::error::ApiResult;
use milecairn::money::Terms;
use milecairn::state::AppState;
use milecairn::users::{Language, get_or_create_user};
use milecairn_testing::fixtures::carriers::{CarrierFixture, create_carrier, create_driver, generate_email};
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(list_carriers)
        .service(verify_carrier)
        .service(suspend_carrier)
        .service(set_terms)
        .service(create_carrier_fixture)
        .service(create_test_session);
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CarrierFixtureRequest {
    status: Option<CarrierStatus>,
    legal_name: Option<String>,
}

#[derive(Deserialize)]
struct SessionRequest {
    email: String,
}

#[get("/carriers")]
async fn list_carriers(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let carriers: Vec<Value> = sqlx::query_scalar(
        "SELECT json_build_object('id', carriers.id, 'legalName', legal_name, 'status', carriers.status,
                                  'ownerEmail', users.email, 'bankAccountStatus', bank_accounts.status)
         FROM carriers
         JOIN users ON users.carrier_id = carriers.id AND users.role = 'owner'
         LEFT JOIN bank_accounts ON bank_accounts.carrier_id = carriers.id AND replaced_at IS NULL
         ORDER BY carriers.created_at DESC",
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(HttpResponse::Ok().json(carriers))
}

/// Verifies whichever of the carrier and its bank account is not yet verified.
#[post("/carriers/{id}/verify")]
async fn verify_carrier(state: web::Data<AppState>, carrier_id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    if carriers::lock_carrier(&mut transaction, *carrier_id).await?.status != CarrierStatus::Verified {
        carriers::verify_carrier(&mut transaction, now, Actor::System, *carrier_id).await?;
    }
    let account = bank_accounts::find_current_bank_account(&mut transaction, *carrier_id).await?;
    if let Some(account) = account.filter(|account| account.status == BankAccountStatus::Unverified) {
        bank_accounts::verify_bank_account(&mut transaction, now, Actor::System, account.id).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/carriers/{id}/suspend")]
async fn suspend_carrier(state: web::Data<AppState>, carrier_id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    carriers::suspend_carrier(&mut transaction, state.clock.now(), Actor::System, *carrier_id, "Dev panel").await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/carriers/{id}/terms")]
async fn set_terms(
    state: web::Data<AppState>,
    carrier_id: web::Path<Uuid>,
    body: web::Json<Terms>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    carriers::set_terms(&mut transaction, state.clock.now(), Actor::System, *carrier_id, *body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

#[post("/fixtures/carrier")]
async fn create_carrier_fixture(
    state: web::Data<AppState>,
    body: web::Json<CarrierFixtureRequest>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let defaults = CarrierFixture::default();
    let fixture = CarrierFixture {
        status: body.status.unwrap_or(defaults.status),
        legal_name: body.legal_name.clone().unwrap_or(defaults.legal_name),
        ..defaults
    };
    let owner = create_carrier(&state, now, &fixture).await?;
    let driver_email = generate_email("driver");
    create_driver(&state, now, owner.carrier_id, &driver_email, "Sam Ortega").await?;
    Ok(HttpResponse::Ok().json(json!({
        "email": fixture.owner_email,
        "driverEmail": driver_email,
        "carrierId": owner.carrier_id,
    })))
}

/// Skips the code, whose rate limit parallel tests would reach.
#[post("/sessions")]
async fn create_test_session(
    state: web::Data<AppState>,
    body: web::Json<SessionRequest>,
) -> ApiResult<web::Json<SignInResponse>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let user = get_or_create_user(&mut connection, now, &body.email, Language::En).await?;
    let token = create_session(&mut connection, &state.token_keys, user.id, now + SESSION_LIFETIME).await?;
    Ok(web::Json(SignInResponse { token, role: user.role, user }))
}
