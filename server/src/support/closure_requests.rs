//! Ends a request to close an account when the account is closed or the owner withdraws it.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::events::{Audience, Topic, publish_event};

pub async fn resolve_closure_requests(
    connection: &mut PgConnection,
    now: Timestamp,
    carrier_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE support_messages SET resolved_at = $2
         WHERE kind = 'account_closure' AND resolved_at IS NULL
           AND thread_id IN (SELECT id FROM support_threads WHERE carrier_id = $1)",
        carrier_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, Audience::CarrierOwner(carrier_id), Topic::Support).await
}
