//! The second factor: six-digit codes from an authenticator app (RFC 6238).

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use secrecy::{ExposeSecret, SecretString};
use serde_json::json;
use sqlx::PgConnection;
use totp_rs::{Builder, Secret, Totp};
use uuid::Uuid;

use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::secret_token::hash_token;
use crate::state::AppState;

const SESSION_LIFETIME: SignedDuration = SignedDuration::from_hours(12);
/// From this many wrong codes in a row on, each further attempt waits for `LOCKOUT_DURATION`.
const MAX_FAILURE_COUNT: i32 = 5;
const LOCKOUT_DURATION: SignedDuration = SignedDuration::from_mins(15);

/// Checks the TOTP code for the session that `start_session` began, and opens the console to it.
/// It runs its own transaction, because a failed attempt must stay counted.
pub async fn complete_sign_in(state: &AppState, token: &str, code: &str) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let user = sqlx::query!(
        "SELECT s.id AS session_id, u.id, u.email, u.totp_secret_encrypted, u.totp_last_step,
                u.totp_failure_count, u.totp_failed_at
         FROM staff_sessions s JOIN staff_users u ON u.id = s.staff_user_id
         WHERE s.token_hash = $1 AND NOT s.is_totp_verified AND s.expires_at > $2 AND u.deactivated_at IS NULL
         FOR NO KEY UPDATE OF u",
        hash_token(token),
        now.to_sqlx(),
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(ApiError::unauthorized)?;
    if user.totp_failure_count >= MAX_FAILURE_COUNT && now < user.totp_failed_at.to_jiff() + LOCKOUT_DURATION {
        return Err(ApiError::too_many_requests("too_many_attempts", "too many wrong TOTP codes"));
    }

    let setup_key = state.cipher.decrypt_text(user.id, &user.totp_secret_encrypted)?;
    let unused_step = build_totp(&setup_key, &user.email)?
        .check(&code.replace(' ', ""), now.as_second().unsigned_abs())
        .map(u64::cast_signed)
        .filter(|step| *step > user.totp_last_step);
    match unused_step {
        Some(step) => record_success(&mut transaction, now, user.id, user.session_id, step).await?,
        None => record_failure(&mut transaction, now, user.id).await?,
    }
    transaction.commit().await?;
    unused_step.map(drop).ok_or_else(|| ApiError::bad_request("totp_invalid", "the TOTP code is wrong or was used"))
}

pub(super) fn build_totp(setup_key: &SecretString, email: &str) -> anyhow::Result<Totp> {
    Ok(Builder::new()
        .with_secret(Secret::try_from_base32(setup_key.expose_secret())?)
        .with_issuer(Some("Milecairn"))
        .with_account_name(email)
        .build()?)
}

async fn record_success(
    connection: &mut PgConnection,
    now: Timestamp,
    staff_user_id: Uuid,
    session_id: Uuid,
    step: i64,
) -> ApiResult<()> {
    sqlx::query!(
        "WITH session AS (UPDATE staff_sessions SET is_totp_verified = true, expires_at = $5 WHERE id = $2)
         UPDATE staff_users SET totp_last_step = $3, totp_failure_count = 0, last_signed_in_at = $4 WHERE id = $1",
        staff_user_id,
        session_id,
        step,
        now.to_sqlx(),
        (now + SESSION_LIFETIME).to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    record_audit(connection, now, Actor::Staff(staff_user_id), "staff_user.signed_in", staff_user_id, json!({})).await
}

async fn record_failure(connection: &mut PgConnection, now: Timestamp, staff_user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE staff_users SET totp_failure_count = totp_failure_count + 1, totp_failed_at = $2 WHERE id = $1",
        staff_user_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    record_audit(connection, now, Actor::Staff(staff_user_id), "staff_user.totp_failed", staff_user_id, json!({})).await
}
