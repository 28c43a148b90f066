//! Stands in for a staff user's mailbox and authenticator app.

use actix_web::{HttpResponse, get, post, web};
use milecairn::error::{ApiError, ApiResult};
use milecairn::staff::create_staff_user;
use milecairn::state::AppState;
use milecairn_testing::fixtures::carriers::generate_email;
use milecairn_testing::fixtures::staff::generate_totp_code;
use serde::Deserialize;
use serde_json::json;

use crate::StandIns;
use crate::accounts::get_staff_account;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(get_codes).service(create_staff_fixture);
}

#[derive(Deserialize)]
struct CodesQuery {
    /// Defaults to the demo staff user.
    email: Option<String>,
}

#[get("/staff/codes")]
async fn get_codes(
    state: web::Data<AppState>,
    stand_ins: web::Data<StandIns>,
    query: web::Query<CodesQuery>,
) -> ApiResult<HttpResponse> {
    let email = query.into_inner().email.unwrap_or(get_staff_account()?.email);
    let totp_code = generate_totp_code(&state, state.clock.now(), &email).await.map_err(|error| {
        ApiError::not_found("staff_not_found", format!("no staff user is {email}")).with_cause(error)
    })?;
    let has_mail = !stand_ins.mailer.list_messages(&email).is_empty();
    let email_code = has_mail.then(|| stand_ins.mailer.get_latest_code(&email));
    Ok(HttpResponse::Ok().json(json!({ "email": email, "emailCode": email_code, "totpCode": totp_code })))
}

/// A TOTP code works once, so each e2e test signs in as a staff user of its own.
#[post("/fixtures/staff")]
async fn create_staff_fixture(state: web::Data<AppState>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let email = generate_email("staff");
    create_staff_user(&mut connection, state.clock.now(), &state.cipher, &email, "Pat Lindqvist").await?;
    Ok(HttpResponse::Ok().json(json!({ "email": email })))
}
