//! The one way that a message enters a thread.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, MapConstraint};
use crate::events::{Audience, Topic, publish_event};

const MAX_MESSAGES_PER_DAY: i64 = 200;

/// The user, and the carrier on whose account they write.
#[derive(Clone, Copy, Debug)]
pub struct Requester {
    pub carrier_id: Uuid,
    pub user_id: Uuid,
}

/// Every kind but `text` is a request that the app filed for the user.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "support_message_kind", rename_all = "snake_case")]
pub enum SupportMessageKind {
    #[default]
    Text,
    DebtorReview,
    BrokerCall,
    AccountClosure,
}

/// A thread whose row this transaction has locked.
pub(super) struct LockedThread {
    pub id: Uuid,
    pub carrier_id: Uuid,
    pub user_id: Uuid,
}

#[derive(Default)]
pub(super) struct MessageRow<'a> {
    pub id: Option<Uuid>,
    pub kind: SupportMessageKind,
    pub staff_user_id: Option<Uuid>,
    pub body: &'a str,
    pub document_id: Option<Uuid>,
    pub invoice_id: Option<Uuid>,
    pub subject_id: Option<&'a str>,
    pub subject: Option<&'a str>,
    pub reference: Option<&'a str>,
}

/// Locks the requester's thread, and creates it on first use.
pub(super) async fn lock_thread(
    connection: &mut PgConnection,
    now: Timestamp,
    requester: Requester,
) -> ApiResult<LockedThread> {
    Ok(sqlx::query_as!(
        LockedThread,
        "INSERT INTO support_threads (id, carrier_id, user_id, last_message_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (carrier_id, user_id) DO UPDATE SET read_sequence = support_threads.read_sequence
         RETURNING id, carrier_id, user_id",
        Uuid::now_v7(),
        requester.carrier_id,
        requester.user_id,
        now.to_sqlx(),
    )
    .fetch_one(connection)
    .await?)
}

/// A user's text makes the thread wait for a reply. A request stays open until it is resolved.
pub(super) async fn append_message(
    connection: &mut PgConnection,
    now: Timestamp,
    thread: &LockedThread,
    message: MessageRow<'_>,
) -> ApiResult<()> {
    if message.staff_user_id.is_none() {
        check_daily_limit(connection, now, thread).await?;
    }
    let message_id = message.id.unwrap_or_else(Uuid::now_v7);
    let needs_reply = message.staff_user_id.is_none() && message.kind == SupportMessageKind::Text;
    sqlx::query!(
        "WITH thread AS (
             UPDATE support_threads
             SET last_message_at = $11,
                 waiting_since = coalesce(waiting_since, CASE WHEN $12 THEN $11::timestamptz END)
             WHERE id = $2
         )
         INSERT INTO support_messages (id, thread_id, kind, staff_user_id, body, has_attachment,
                                       document_id, invoice_id, subject_id, subject, reference, created_at)
         VALUES ($1, $2, $3, $4, $5, $6::uuid IS NOT NULL, $6, $7, $8, $9, $10, $11)",
        message_id,
        thread.id,
        message.kind as SupportMessageKind,
        message.staff_user_id,
        message.body,
        message.document_id,
        message.invoice_id,
        message.subject_id,
        message.subject,
        message.reference,
        now.to_sqlx(),
        needs_reply,
    )
    .execute(&mut *connection)
    .await
    .map_constraint("support_messages_pkey", || {
        ApiError::conflict("id_taken", format!("message id {message_id} is already in use"))
    })?;
    publish_event(connection, Audience::User(thread.user_id), Topic::Support).await
}

/// Anyone can sign up, so one user must not be able to flood the staff inbox.
async fn check_daily_limit(connection: &mut PgConnection, now: Timestamp, thread: &LockedThread) -> ApiResult<()> {
    let sent_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM support_messages
           WHERE thread_id = $1 AND staff_user_id IS NULL AND created_at > $2"#,
        thread.id,
        (now - SignedDuration::from_hours(24)).to_sqlx(),
    )
    .fetch_one(connection)
    .await?;
    if sent_count >= MAX_MESSAGES_PER_DAY {
        let message = format!("a user can send {MAX_MESSAGES_PER_DAY} support messages and requests a day");
        return Err(ApiError::too_many_requests("too_many_messages", message));
    }
    Ok(())
}
