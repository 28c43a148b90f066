//! Reads a thread, and tracks how far its user has read.

use jiff::Timestamp;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::thread::SupportMessageKind;
use crate::auth::Member;
use crate::documents::{Document, find_documents};
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::invoices::InvoiceStatus;
use crate::pagination::{Page, PageQuery};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SupportMessage {
    pub id: Uuid,
    pub carrier_id: Uuid,
    pub kind: SupportMessageKind,
    pub from_staff: bool,
    /// The first name of the staff user who replied.
    pub staff_name: Option<String>,
    /// For a request, an English sentence; the app writes its own from `kind` and `subject`.
    pub body: String,
    /// True with a null `attachment` when the document was deleted.
    pub has_attachment: bool,
    pub attachment_key: Option<String>,
    pub attachment: Option<Document>,
    pub invoice: Option<SupportInvoice>,
    /// The debtor or load that a request is about.
    pub subject: Option<String>,
    #[serde(skip)]
    pub subject_id: Option<String>,
    /// What the user quotes on the support line.
    pub reference: Option<String>,
    pub is_resolved: bool,
    /// A staff reply that the user has not seen.
    pub is_unread: bool,
    #[schema(value_type = String, format = DateTime)]
    pub at: Timestamp,
    #[serde(skip)]
    pub sequence: i64,
}

/// The invoice that a message is about, as it is now.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SupportInvoice {
    pub id: Uuid,
    pub number: Option<String>,
    pub debtor_name: Option<String>,
    pub status: InvoiceStatus,
    /// Absent for a driver.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub amount_cents: Option<i64>,
}

impl SupportMessage {
    pub(super) fn restrict_to(mut self, member: Member) -> Self {
        if let Some(invoice) = self.invoice.as_mut().filter(|_| !member.is_owner()) {
            invoice.amount_cents = None;
        }
        // The owner may since have retagged a bill of lading as a document that shows the rate.
        self.attachment = self.attachment.filter(|document| document.is_visible_to(&member));
        self.attachment_key = self.attachment_key.filter(|_| self.attachment.is_some());
        self
    }
}

/// Lists the member's own thread, newest first.
pub(super) async fn list_messages(
    connection: &mut PgConnection,
    member: Member,
    page: &PageQuery,
) -> ApiResult<Page<SupportMessage>> {
    let thread_id = sqlx::query_scalar!(
        "SELECT id FROM support_threads WHERE carrier_id = $1 AND user_id = $2",
        member.carrier_id,
        member.user_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let messages = match thread_id {
        Some(thread_id) => list_thread_messages(connection, thread_id, page).await?,
        None => Page { items: Vec::new(), next_cursor: None },
    };
    Ok(messages.map(|message| message.restrict_to(member)))
}

/// Lists a thread, newest first. Does not check access.
pub async fn list_thread_messages(
    connection: &mut PgConnection,
    thread_id: Uuid,
    page: &PageQuery,
) -> ApiResult<Page<SupportMessage>> {
    let message_ids = sqlx::query_scalar!(
        "SELECT id FROM support_messages WHERE thread_id = $1 AND sequence < $2 ORDER BY sequence DESC LIMIT $3",
        thread_id,
        page.decode_cursor()?.unwrap_or(i64::MAX),
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let messages = fetch_messages(connection, thread_id, &message_ids).await?;
    Ok(page.build_page(messages, |message| message.sequence))
}

pub(super) async fn fetch_messages(
    connection: &mut PgConnection,
    thread_id: Uuid,
    message_ids: &[Uuid],
) -> ApiResult<Vec<SupportMessage>> {
    let rows = sqlx::query!(
        r#"SELECT m.id, m.sequence, m.kind, m.body, m.has_attachment, m.document_id, m.invoice_id, m.subject,
                  m.subject_id, m.reference, m.resolved_at, m.created_at, t.carrier_id, t.read_sequence,
                  split_part(s.name, ' ', 1) AS staff_name, i.number, i.amount_cents,
                  i.status AS "invoice_status?", d.name AS "debtor_name?"
           FROM support_messages m
           JOIN support_threads t ON t.id = m.thread_id
           LEFT JOIN staff_users s ON s.id = m.staff_user_id
           LEFT JOIN invoices i ON i.id = m.invoice_id
           LEFT JOIN debtors d ON d.id = i.debtor_id
           WHERE m.thread_id = $1 AND m.id = ANY($2) ORDER BY m.sequence DESC"#,
        thread_id,
        message_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let document_ids: Vec<Uuid> = rows.iter().filter_map(|row| row.document_id).collect();
    let documents = find_documents(connection, &document_ids).await?;

    let messages = rows.into_iter().map(|row| {
        let attachment = documents.iter().find(|document| Some(document.id) == row.document_id);
        SupportMessage {
            id: row.id,
            carrier_id: row.carrier_id,
            kind: row.kind,
            from_staff: row.staff_name.is_some(),
            is_unread: row.staff_name.is_some() && row.sequence > row.read_sequence,
            staff_name: row.staff_name,
            body: row.body,
            has_attachment: row.has_attachment,
            attachment_key: attachment.map(|document| document.storage_key.clone()),
            attachment: attachment.cloned(),
            invoice: row.invoice_id.zip(row.invoice_status).map(|(id, status)| SupportInvoice {
                id,
                number: row.number,
                debtor_name: row.debtor_name,
                status,
                amount_cents: row.amount_cents,
            }),
            subject: row.subject,
            subject_id: row.subject_id,
            reference: row.reference,
            is_resolved: row.resolved_at.is_some(),
            at: row.created_at.into(),
            sequence: row.sequence,
        }
    });
    Ok(messages.collect())
}

pub(super) async fn count_unread_messages(connection: &mut PgConnection, member: Member) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM support_threads t
           JOIN support_messages m ON m.thread_id = t.id AND m.sequence > t.read_sequence
           WHERE t.carrier_id = $1 AND t.user_id = $2 AND m.staff_user_id IS NOT NULL"#,
        member.carrier_id,
        member.user_id,
    )
    .fetch_one(connection)
    .await?)
}

/// Marks the thread read up to and including `message_id`. A later reply stays unread.
pub(super) async fn mark_messages_read(
    connection: &mut PgConnection,
    member: Member,
    message_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE support_threads t SET read_sequence = greatest(t.read_sequence, m.sequence)
         FROM support_messages m
         WHERE m.id = $3 AND m.thread_id = t.id AND t.carrier_id = $1 AND t.user_id = $2
         RETURNING t.id",
        member.carrier_id,
        member.user_id,
        message_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("message_not_found", format!("message {message_id} does not exist")))?;
    publish_event(connection, Audience::User(member.user_id), Topic::Support).await
}
