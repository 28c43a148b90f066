use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::auth::{CodePurpose, create_code, send_code, verify_code};
use crate::error::{ApiError, ApiResult};
use crate::secret_token::{generate_token, hash_token};
use crate::state::AppState;
use crate::users::Language;

/// The time allowed between the e-mail code and the TOTP code.
const TOTP_STEP_LIFETIME: SignedDuration = SignedDuration::from_mins(10);

pub struct StaffSession {
    pub id: Uuid,
    pub staff_user_id: Uuid,
    pub name: String,
    pub flash: Option<Value>,
}

/// Mails a code to an active staff user. Any other address gets a code that is never sent, so
/// that replies and rate limits are the same for it.
pub async fn send_sign_in_code(state: &AppState, email: &str) -> ApiResult<()> {
    match find_active_user_id(state, email).await? {
        Some(_) => send_code(state, email, CodePurpose::StaffSignIn, Language::En).await,
        None => create_code(state, email, CodePurpose::StaffSignIn).await.map(drop),
    }
}

/// Checks the e-mail code. Returns the token of a session that still needs its TOTP code.
pub async fn start_session(state: &AppState, email: &str, code: &str) -> ApiResult<String> {
    verify_code(state, email, CodePurpose::StaffSignIn, code).await?;
    let staff_user_id = find_active_user_id(state, email).await?.ok_or_else(ApiError::unauthorized)?;
    let token = generate_token();
    sqlx::query!(
        "INSERT INTO staff_sessions (id, token_hash, staff_user_id, expires_at) VALUES ($1, $2, $3, $4)",
        Uuid::now_v7(),
        hash_token(&token),
        staff_user_id,
        (state.clock.now() + TOTP_STEP_LIFETIME).to_sqlx(),
    )
    .execute(&state.pool)
    .await?;
    Ok(token)
}

/// Returns the session if it has passed both codes and its user is still active.
pub async fn find_session(
    connection: &mut PgConnection,
    now: Timestamp,
    token: &str,
) -> ApiResult<Option<StaffSession>> {
    Ok(sqlx::query_as!(
        StaffSession,
        "SELECT s.id, s.staff_user_id, u.name, s.flash
         FROM staff_sessions s JOIN staff_users u ON u.id = s.staff_user_id
         WHERE s.token_hash = $1 AND s.is_totp_verified AND s.expires_at > $2 AND u.deactivated_at IS NULL",
        hash_token(token),
        now.to_sqlx(),
    )
    .fetch_optional(connection)
    .await?)
}

pub async fn set_session_flash(connection: &mut PgConnection, session_id: Uuid, flash: Option<Value>) -> ApiResult<()> {
    sqlx::query!("UPDATE staff_sessions SET flash = $2 WHERE id = $1", session_id, flash).execute(connection).await?;
    Ok(())
}

pub async fn delete_session(connection: &mut PgConnection, token: &str) -> ApiResult<()> {
    sqlx::query!("DELETE FROM staff_sessions WHERE token_hash = $1", hash_token(token)).execute(connection).await?;
    Ok(())
}

async fn find_active_user_id(state: &AppState, email: &str) -> ApiResult<Option<Uuid>> {
    Ok(sqlx::query_scalar!("SELECT id FROM staff_users WHERE email = $1 AND deactivated_at IS NULL", email)
        .fetch_optional(&state.pool)
        .await?)
}
