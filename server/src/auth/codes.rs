//! One-time codes and their rate limits per address.
//!
//! These functions run their own transactions, because a failed attempt must stay counted.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

pub const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(10);

/// The most events allowed within each window. They apply to code requests and to attempts
/// separately, and only a correct code resets them.
const RATE_LIMITS: [(usize, SignedDuration); 2] = [(5, SignedDuration::from_mins(15)), (20, LONGEST_WINDOW)];
const LONGEST_WINDOW: SignedDuration = SignedDuration::from_hours(24);

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    SignIn,
    StaffSignIn,
    BankChange,
}

/// Replaces the address's code for `purpose`, and returns the new one. Only its hash is stored.
pub async fn create_code(state: &AppState, email: &str, purpose: CodePurpose) -> ApiResult<String> {
    let now = state.clock.now();
    count_request(state, now, email, purpose).await?;
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let code_hash = state.code_hasher.hash_code(code.clone()).await?;
    sqlx::query!(
        "UPDATE one_time_codes SET code_hash = $3, expires_at = $4 WHERE email = $1 AND purpose = $2",
        email,
        purpose,
        code_hash,
        (now + CODE_LIFETIME).to_sqlx(),
    )
    .execute(&state.pool)
    .await?;
    Ok(code)
}

/// Consumes the code. Fails with 400 when it is wrong or expired, and with 429 from the fifth
/// wrong attempt on.
pub async fn verify_code(state: &AppState, email: &str, purpose: CodePurpose, code: &str) -> ApiResult<()> {
    let now = state.clock.now();
    let (code_hash, attempt_times) = count_attempt(state, now, email, purpose).await?;
    let typed_code = code.replace([' ', '-'], "");
    if !state.code_hasher.is_matching_code(typed_code, code_hash.clone()).await? {
        check_rate_limits(now, &attempt_times, "too_many_attempts")?;
        return Err(ApiError::bad_request("code_invalid", "code does not match"));
    }
    sqlx::query!(
        "DELETE FROM one_time_codes WHERE email = $1 AND purpose = $2 AND code_hash = $3 RETURNING email",
        email,
        purpose,
        code_hash,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_expired_error)?;
    Ok(())
}

async fn count_request(state: &AppState, now: Timestamp, email: &str, purpose: CodePurpose) -> ApiResult<()> {
    let mut transaction = state.pool.begin().await?;
    // The update changes nothing; it locks an existing row.
    let stored_times = sqlx::query_scalar!(
        r#"INSERT INTO one_time_codes (email, purpose, expires_at) VALUES ($1, $2, $3)
           ON CONFLICT (email, purpose) DO UPDATE SET email = excluded.email
           RETURNING request_times AS "request_times: Vec<jiff_sqlx::Timestamp>""#,
        email,
        purpose,
        now.to_sqlx(),
    )
    .fetch_one(&mut *transaction)
    .await?;
    check_rate_limits(now, &stored_times, "too_many_codes")?;
    sqlx::query!(
        "UPDATE one_time_codes SET request_times = $3 WHERE email = $1 AND purpose = $2",
        email,
        purpose,
        append_time(stored_times, now) as _,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}

/// Counts an attempt before any hashing. Returns the code's hash and the attempts, this one included.
async fn count_attempt(
    state: &AppState,
    now: Timestamp,
    email: &str,
    purpose: CodePurpose,
) -> ApiResult<(String, Vec<jiff_sqlx::Timestamp>)> {
    let mut transaction = state.pool.begin().await?;
    let row = sqlx::query!(
        r#"SELECT code_hash, expires_at, attempt_times AS "attempt_times: Vec<jiff_sqlx::Timestamp>"
           FROM one_time_codes WHERE email = $1 AND purpose = $2 FOR UPDATE"#,
        email,
        purpose,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_expired_error)?;
    check_rate_limits(now, &row.attempt_times, "too_many_attempts")?;
    let code_hash = row.code_hash.filter(|_| row.expires_at.to_jiff() > now).ok_or_else(create_expired_error)?;
    let attempt_times = append_time(row.attempt_times, now);
    store_attempt_times(&mut transaction, email, purpose, &attempt_times).await?;
    transaction.commit().await?;
    Ok((code_hash, attempt_times))
}

async fn store_attempt_times(
    connection: &mut PgConnection,
    email: &str,
    purpose: CodePurpose,
    attempt_times: &[jiff_sqlx::Timestamp],
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE one_time_codes SET attempt_times = $3 WHERE email = $1 AND purpose = $2",
        email,
        purpose,
        attempt_times as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails with 429 `error_code` when `event_times`, oldest first, leave no room for another event.
fn check_rate_limits(now: Timestamp, event_times: &[jiff_sqlx::Timestamp], error_code: &'static str) -> ApiResult<()> {
    let blocked_until = RATE_LIMITS
        .iter()
        .filter_map(|(max_count, window)| Some(event_times.iter().nth_back(max_count - 1)?.to_jiff() + *window))
        .max()
        .filter(|blocked_until| *blocked_until > now);
    match blocked_until {
        Some(time) => {
            Err(ApiError::too_many_requests(error_code, format!("this address is rate limited until {time}"))
                .with_details(json!({ "retryAfterSeconds": time.duration_since(now).as_secs() })))
        }
        None => Ok(()),
    }
}

fn append_time(mut event_times: Vec<jiff_sqlx::Timestamp>, now: Timestamp) -> Vec<jiff_sqlx::Timestamp> {
    event_times.retain(|time| time.to_jiff() + LONGEST_WINDOW > now);
    event_times.push(now.to_sqlx());
    event_times
}

fn create_expired_error() -> ApiError {
    ApiError::bad_request("code_expired", "this address has no unused, unexpired code")
}
