//! What staff do in a thread.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::sending::{check_invoice, parse_body};
use super::thread::{LockedThread, MessageRow, append_message};
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::notifications::{MailText, NotificationKind, notify_user};
use crate::users::Language;

pub struct Reply<'a> {
    pub staff_user_id: Uuid,
    pub body: &'a str,
    /// An invoice that the app offers to open.
    pub invoice_id: Option<Uuid>,
    /// The newest message that staff had seen. A later one keeps the thread in the inbox.
    pub seen_sequence: i64,
}

pub async fn send_reply(
    connection: &mut PgConnection,
    now: Timestamp,
    thread_id: Uuid,
    reply: &Reply<'_>,
) -> ApiResult<()> {
    let body = parse_body(reply.body, false)?;
    let thread = update_waiting_time(connection, thread_id, reply.seen_sequence).await?;
    if let Some(invoice_id) = reply.invoice_id {
        check_invoice(connection, thread.carrier_id, invoice_id).await?;
    }
    let row = MessageRow {
        staff_user_id: Some(reply.staff_user_id),
        body: &body,
        invoice_id: reply.invoice_id,
        ..MessageRow::default()
    };
    append_message(connection, now, &thread, row).await?;
    record_audit(connection, now, Actor::Staff(reply.staff_user_id), "support.replied", thread_id, json!({})).await?;
    notify_user(connection, thread.user_id, NotificationKind::SupportReply, |language| match language {
        Language::En => MailText::new(
            "Milecairn support replied",
            format!("{body}\n\nTo answer, open the app and go to More, then Support."),
        ),
        Language::Es => MailText::new(
            "Soporte de Milecairn respondió",
            format!("{body}\n\nPara responder, abre la app y ve a Más, luego a Soporte."),
        ),
    })
    .await
}

/// Takes the thread out of the inbox with no reply, unless it has a message after `seen_sequence`.
pub async fn mark_thread_answered(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    thread_id: Uuid,
    seen_sequence: i64,
) -> ApiResult<()> {
    update_waiting_time(connection, thread_id, seen_sequence).await?;
    record_audit(connection, now, actor, "support.marked_answered", thread_id, json!({})).await
}

/// Marks a request as done. Returns the id of its thread.
pub async fn resolve_request(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    message_id: Uuid,
) -> ApiResult<Uuid> {
    let request = sqlx::query!(
        "UPDATE support_messages m SET resolved_at = $2 FROM support_threads t
         WHERE m.id = $1 AND m.kind <> 'text' AND m.resolved_at IS NULL AND t.id = m.thread_id
         RETURNING m.thread_id, m.reference, t.user_id",
        message_id,
        now.to_sqlx(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::conflict("request_not_open", "This request is no longer open."))?;
    let details = json!({ "reference": request.reference });
    record_audit(connection, now, actor, "support.request_resolved", request.thread_id, details).await?;
    publish_event(connection, Audience::User(request.user_id), Topic::Support).await?;
    Ok(request.thread_id)
}

/// Locks the thread, and leaves it waiting only for the user's messages after `seen_sequence`.
async fn update_waiting_time(
    connection: &mut PgConnection,
    thread_id: Uuid,
    seen_sequence: i64,
) -> ApiResult<LockedThread> {
    // The lock comes first, so that the update sees a message committed while it waited.
    let thread = sqlx::query_as!(
        LockedThread,
        "SELECT id, carrier_id, user_id FROM support_threads WHERE id = $1 FOR NO KEY UPDATE",
        thread_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("thread_not_found", format!("thread {thread_id} does not exist")))?;
    sqlx::query!(
        "UPDATE support_threads SET waiting_since = (
             SELECT min(created_at) FROM support_messages
             WHERE thread_id = $1 AND sequence > $2 AND staff_user_id IS NULL AND kind = 'text'
         ) WHERE id = $1",
        thread_id,
        seen_sequence,
    )
    .execute(connection)
    .await?;
    Ok(thread)
}
