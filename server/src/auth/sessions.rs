//! Sessions. A token only names its session record, which decides whether it is still valid.

use anyhow::ensure;
use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::SignedIn;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::state::AppState;

pub const SESSION_LIFETIME: SignedDuration = SignedDuration::from_hours(90 * 24);
const MIN_SECRET_LENGTH: usize = 32;

#[derive(Serialize, Deserialize)]
struct Claims {
    /// The user's id.
    sub: Uuid,
    /// The session's id.
    sid: Uuid,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &SecretString) -> anyhow::Result<Self> {
        let secret = secret.expose_secret().as_bytes();
        ensure!(
            secret.len() >= MIN_SECRET_LENGTH,
            "SESSION_SECRET must have at least {MIN_SECRET_LENGTH} characters; use `openssl rand -base64 32`"
        );
        let mut validation = Validation::new(Algorithm::HS256);
        validation.set_required_spec_claims(&["sub"]);
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    fn decode_session_id(&self, token: &str) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims.sid)
            .map_err(|_| ApiError::unauthorized())
    }
}

/// Returns the new session's token.
pub async fn create_session(
    connection: &mut PgConnection,
    token_keys: &TokenKeys,
    user_id: Uuid,
    expires_at: Timestamp,
) -> ApiResult<String> {
    let claims = Claims { sub: user_id, sid: Uuid::new_v4() };
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, expires_at) VALUES ($1, $2, $3)",
        claims.sid,
        user_id,
        expires_at.to_sqlx(),
    )
    .execute(connection)
    .await?;
    jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &token_keys.encoding_key).map_err(ApiError::internal)
}

pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<SignedIn> {
    let session_id = state.token_keys.decode_session_id(token)?;
    get_session_user(&mut *state.pool.acquire().await?, state.clock.now(), session_id).await
}

async fn get_session_user(connection: &mut PgConnection, now: Timestamp, session_id: Uuid) -> ApiResult<SignedIn> {
    sqlx::query_as!(
        SignedIn,
        "SELECT sessions.id AS session_id, users.id AS user_id, users.role, users.carrier_id
         FROM sessions JOIN users ON users.id = sessions.user_id
         WHERE sessions.id = $1 AND sessions.expires_at > $2",
        session_id,
        now.to_sqlx(),
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(ApiError::unauthorized)
}

pub(super) async fn delete_session(connection: &mut PgConnection, user: &SignedIn) -> ApiResult<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", user.session_id).execute(&mut *connection).await?;
    publish_event(connection, Audience::User(user.user_id), Topic::Account).await
}

/// Signs the user out on every device, and cancels a bank form link that they opened.
pub async fn delete_user_sessions(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_links AS (DELETE FROM bank_form_links WHERE user_id = $1)
         DELETE FROM sessions WHERE user_id = $1",
        user_id,
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, Audience::User(user_id), Topic::Account).await
}
