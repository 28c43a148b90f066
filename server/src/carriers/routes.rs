use actix_web::{HttpResponse, delete, post, put, web};
use utoipa_actix_web::service_config::ServiceConfig;

use super::closure;
use super::onboarding::{CompanyDetails, ContactDetails, correct_company_details, create_carrier, set_contact_details};
use crate::auth::{Owner, SignedIn};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(onboard_carrier)
        .service(correct_carrier)
        .service(set_carrier_contact)
        .service(request_closure)
        .service(cancel_closure_request);
}

/// Creates the user's carrier, in status `pending`.
#[utoipa::path(tag = "carrier", responses((status = 204, description = "Created")))]
#[post("/carrier")]
async fn onboard_carrier(
    state: web::Data<AppState>,
    user: SignedIn,
    body: web::Json<CompanyDetails>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    create_carrier(&mut transaction, state.clock.now(), &state.cipher, user.user_id, &body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Corrects the company details while the carrier is `pending`.
#[utoipa::path(tag = "carrier", responses((status = 204, description = "Saved")))]
#[put("/carrier")]
async fn correct_carrier(
    state: web::Data<AppState>,
    owner: Owner,
    body: web::Json<CompanyDetails>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    correct_company_details(&mut transaction, state.clock.now(), &state.cipher, owner, &body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Sets the address and telephone number printed on the carrier's invoices.
#[utoipa::path(tag = "carrier", responses((status = 204, description = "Saved")))]
#[put("/carrier/contact")]
async fn set_carrier_contact(
    state: web::Data<AppState>,
    owner: Owner,
    body: web::Json<ContactDetails>,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    set_contact_details(&mut transaction, owner.carrier_id, &body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Asks staff to close the account, and locks every fuel card.
#[utoipa::path(tag = "carrier", responses((status = 204, description = "Requested")))]
#[post("/carrier/closure-request")]
async fn request_closure(state: web::Data<AppState>, owner: Owner) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    closure::request_closure(&mut transaction, state.clock.now(), owner).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Withdraws the request to close the account.
#[utoipa::path(tag = "carrier", responses((status = 204, description = "Withdrawn")))]
#[delete("/carrier/closure-request")]
async fn cancel_closure_request(state: web::Data<AppState>, owner: Owner) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    closure::cancel_closure_request(&mut transaction, state.clock.now(), owner).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
