use actix_web::{HttpResponse, post, web};
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::find_current_bank_account;
use super::links::{LINK_LIFETIME, create_link};
use crate::auth::{CodePurpose, Owner, send_code, verify_code};
use crate::carriers::lock_carrier;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::get_user;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(request_bank_change_code).service(create_bank_form_link);
}

#[derive(Deserialize, ToSchema)]
struct BankFormLinkRequest {
    /// The code from `POST /carrier/bank-code`. Required when the carrier already has an account.
    code: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct BankFormLink {
    url: String,
    #[schema(value_type = String, format = DateTime)]
    expires_at: Timestamp,
}

/// Sends the owner the code that a change of bank account needs.
#[utoipa::path(tag = "carrier", responses((status = 204, description = "Sent")))]
#[post("/carrier/bank-code")]
async fn request_bank_change_code(state: web::Data<AppState>, owner: Owner) -> ApiResult<HttpResponse> {
    let user = get_user(&mut *state.pool.acquire().await?, owner.user_id).await?;
    send_code(&state, &user.email, CodePurpose::BankChange, user.language).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Creates a single-use link to the hosted bank form.
#[utoipa::path(tag = "carrier", responses((status = 200, body = BankFormLink)))]
#[post("/carrier/bank-link")]
async fn create_bank_form_link(
    state: web::Data<AppState>,
    owner: Owner,
    body: web::Json<BankFormLinkRequest>,
) -> ApiResult<web::Json<BankFormLink>> {
    if let Some(code) = &body.code {
        let user = get_user(&mut *state.pool.acquire().await?, owner.user_id).await?;
        verify_code(&state, &user.email, CodePurpose::BankChange, code).await?;
    }
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let token = create_link(&mut transaction, now, owner).await?;
    // The lock makes this check see an account that the form is saving at the same time.
    lock_carrier(&mut transaction, owner.carrier_id).await?;
    if body.code.is_none() && find_current_bank_account(&mut transaction, owner.carrier_id).await?.is_some() {
        return Err(ApiError::forbidden("code_required", "changing the bank account requires code"));
    }
    transaction.commit().await?;
    Ok(web::Json(BankFormLink {
        url: state.build_public_url(&format!("/bank-form/{token}")),
        expires_at: now + LINK_LIFETIME,
    }))
}
