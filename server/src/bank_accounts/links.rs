//! Single-use links to the hosted bank form. Only a hash of the token is stored.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;

use crate::auth::Owner;
use crate::error::ApiResult;
use crate::secret_token::{generate_token, hash_token};

pub const LINK_LIFETIME: SignedDuration = SignedDuration::from_mins(20);

/// Returns the token of a new link, which replaces the carrier's previous one.
pub async fn create_link(connection: &mut PgConnection, now: Timestamp, owner: Owner) -> ApiResult<String> {
    let token = generate_token();
    sqlx::query!(
        "INSERT INTO bank_form_links (carrier_id, token_hash, user_id, expires_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (carrier_id) DO UPDATE SET token_hash = $2, user_id = $3, expires_at = $4",
        owner.carrier_id,
        hash_token(&token),
        owner.user_id,
        (now + LINK_LIFETIME).to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(token)
}

/// Returns the owner who opened an unexpired link, and locks the link until the transaction ends.
pub async fn lock_link(connection: &mut PgConnection, now: Timestamp, token: &str) -> ApiResult<Option<Owner>> {
    Ok(sqlx::query_as!(
        Owner,
        "SELECT user_id, carrier_id FROM bank_form_links WHERE token_hash = $1 AND expires_at > $2 FOR UPDATE",
        hash_token(token),
        now.to_sqlx(),
    )
    .fetch_optional(connection)
    .await?)
}

pub async fn delete_link(connection: &mut PgConnection, owner: Owner) -> ApiResult<()> {
    sqlx::query!("DELETE FROM bank_form_links WHERE carrier_id = $1", owner.carrier_id).execute(connection).await?;
    Ok(())
}
