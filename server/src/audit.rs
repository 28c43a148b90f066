//! The append-only record of who did what.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::Value;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Actor {
    User(Uuid),
    Staff(Uuid),
    /// A job, a webhook or the command line.
    System,
}

impl Actor {
    pub fn get_kind(self) -> &'static str {
        match self {
            Self::User(_) => "user",
            Self::Staff(_) => "staff",
            Self::System => "system",
        }
    }

    pub fn get_id(self) -> Option<Uuid> {
        match self {
            Self::User(id) | Self::Staff(id) => Some(id),
            Self::System => None,
        }
    }
}

/// `action` has the form `<subject kind>.<past participle>`, such as `invoice.approved`.
/// `details` must hold no EIN or bank number.
pub async fn record_audit(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    action: &str,
    subject_id: Uuid,
    details: Value,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO audit_log (created_at, actor_kind, actor_id, action, subject_id, details)
         VALUES ($1, $2, $3, $4, $5, $6)",
        now.to_sqlx(),
        actor.get_kind(),
        actor.get_id(),
        action,
        subject_id,
        details,
    )
    .execute(connection)
    .await?;
    Ok(())
}
