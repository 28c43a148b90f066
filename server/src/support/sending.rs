//! A user's message to staff.

use anyhow::Context;
use jiff::Timestamp;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::messages::{SupportMessage, fetch_messages};
use super::thread::{MessageRow, Requester, append_message, lock_thread};
use crate::auth::Member;
use crate::documents::get_visible_document;
use crate::error::{ApiError, ApiResult};

const MAX_BODY_LENGTH: usize = 5_000;

#[derive(Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSupportMessage {
    /// Sending an id again returns the first message and adds nothing.
    pub id: Option<Uuid>,
    /// At most 5,000 characters. May be empty with `documentId`.
    #[serde(default)]
    pub body: String,
    /// An uploaded document to attach.
    pub document_id: Option<Uuid>,
    /// The invoice that the message is about.
    pub invoice_id: Option<Uuid>,
}

pub async fn send_message(
    connection: &mut PgConnection,
    now: Timestamp,
    member: Member,
    message: &NewSupportMessage,
) -> ApiResult<SupportMessage> {
    let body = parse_body(&message.body, message.document_id.is_some())?;
    let requester = Requester { carrier_id: member.carrier_id, user_id: member.user_id };
    let thread = lock_thread(connection, now, requester).await?;
    let id = message.id.unwrap_or_else(Uuid::now_v7);
    if let Some(stored_message) = fetch_messages(connection, thread.id, &[id]).await?.pop() {
        return Ok(stored_message.restrict_to(member));
    }

    if let Some(document_id) = message.document_id {
        // The row lock makes a concurrent deletion either finish first or wait for the message.
        sqlx::query!("SELECT FROM documents WHERE id = $1 FOR KEY SHARE", document_id)
            .execute(&mut *connection)
            .await?;
        get_visible_document(connection, &member, document_id).await?;
    }
    if let Some(invoice_id) = message.invoice_id {
        check_invoice(connection, member.carrier_id, invoice_id).await?;
    }
    let row = MessageRow {
        id: Some(id),
        body: &body,
        document_id: message.document_id,
        invoice_id: message.invoice_id,
        ..MessageRow::default()
    };
    append_message(connection, now, &thread, row).await?;
    let stored_message = fetch_messages(connection, thread.id, &[id]).await?.pop();
    Ok(stored_message.context("the inserted message is missing")?.restrict_to(member))
}

/// Returns the trimmed text with no control character but line breaks and tabs.
pub(super) fn parse_body(text: &str, may_be_empty: bool) -> ApiResult<String> {
    let body = text.replace(|character: char| character.is_control() && !matches!(character, '\n' | '\t'), "");
    let body = body.trim();
    if body.is_empty() && !may_be_empty {
        return Err(ApiError::invalid_field("body", "required"));
    }
    if body.chars().count() > MAX_BODY_LENGTH {
        return Err(ApiError::unprocessable("message_too_long", "a message is limited to 5,000 characters"));
    }
    Ok(body.to_owned())
}

pub(super) async fn check_invoice(connection: &mut PgConnection, carrier_id: Uuid, invoice_id: Uuid) -> ApiResult<()> {
    sqlx::query!("SELECT id FROM invoices WHERE id = $1 AND carrier_id = $2 FOR KEY SHARE", invoice_id, carrier_id)
        .fetch_optional(connection)
        .await?
        .ok_or_else(|| ApiError::not_found("invoice_not_found", format!("invoice {invoice_id} does not exist")))?;
    Ok(())
}
