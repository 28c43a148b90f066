use actix_web::{HttpRequest, HttpResponse, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::sessions::delete_session;
use super::{CodePurpose, SESSION_LIFETIME, SignedIn, create_session, delete_user_sessions, send_code, verify_code};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::typed_values::parse_email;
use crate::users::{Language, Role, User, get_or_create_user};

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(request_code).service(sign_in).service(sign_out).service(sign_out_everywhere);
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
    /// The language of the message.
    #[serde(default)]
    language: Language,
}

#[derive(Deserialize, ToSchema)]
struct SignInRequest {
    email: String,
    code: String,
    /// The language of a new user's mail.
    #[serde(default)]
    language: Language,
}

#[derive(Serialize, ToSchema)]
pub struct SignInResponse {
    pub token: String,
    pub user: User,
    pub role: Role,
}

fn parse_email_field(text: &str) -> ApiResult<String> {
    parse_email(text).map_err(|code| ApiError::invalid_field("email", code))
}

/// Sends a six-digit code. Known and unknown addresses get the same reply.
#[utoipa::path(tag = "auth", security(()), responses((status = 204, description = "Sent")))]
#[post("/auth/code")]
async fn request_code(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<CodeRequest>,
) -> ApiResult<HttpResponse> {
    state.client_rate_limiter.check_request(&request)?;
    send_code(&state, &parse_email_field(&body.email)?, CodePurpose::SignIn, body.language).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchanges a code for a session token, and creates the user if the address is new.
#[utoipa::path(tag = "auth", security(()), responses((status = 200, body = SignInResponse)))]
#[post("/auth/verify")]
async fn sign_in(
    state: web::Data<AppState>,
    request: HttpRequest,
    body: web::Json<SignInRequest>,
) -> ApiResult<web::Json<SignInResponse>> {
    state.client_rate_limiter.check_request(&request)?;
    let email = parse_email_field(&body.email)?;
    verify_code(&state, &email, CodePurpose::SignIn, &body.code).await?;

    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let user = get_or_create_user(&mut transaction, now, &email, body.language).await?;
    let token = create_session(&mut transaction, &state.token_keys, user.id, now + SESSION_LIFETIME).await?;
    transaction.commit().await?;
    Ok(web::Json(SignInResponse { token, role: user.role, user }))
}

/// Ends this session.
#[utoipa::path(tag = "auth", responses((status = 204, description = "Signed out")))]
#[post("/auth/sign-out")]
async fn sign_out(state: web::Data<AppState>, user: SignedIn) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    delete_session(&mut transaction, &user).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Ends every session of the user.
#[utoipa::path(tag = "auth", responses((status = 204, description = "Signed out")))]
#[post("/auth/sign-out-everywhere")]
async fn sign_out_everywhere(state: web::Data<AppState>, user: SignedIn) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    delete_user_sessions(&mut transaction, user.user_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
