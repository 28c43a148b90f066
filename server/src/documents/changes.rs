//! Retagging and deleting.

use jiff::Timestamp;
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::document::{Document, DocumentType, get_document, get_visible_document};
use super::files::discard_files;
use crate::audit::record_audit;
use crate::auth::Member;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::typed_values::{parse_line, parse_optional};

const MAX_LOAD_REF_LENGTH: usize = 64;

#[derive(Clone, Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentTags {
    #[serde(rename = "type")]
    pub document_type: DocumentType,
    /// Null or blank for no load.
    pub load_ref: Option<String>,
}

impl DocumentTags {
    pub(super) fn validate(self) -> ApiResult<Self> {
        let load_ref = parse_optional(self.load_ref.as_deref(), |text| parse_line(text, MAX_LOAD_REF_LENGTH))
            .map_err(|code| ApiError::invalid_field("loadRef", code))?;
        Ok(Self { load_ref, ..self })
    }
}

/// The type is fixed while the document is on an invoice that staff are reviewing or have approved.
pub async fn retag_document(
    connection: &mut PgConnection,
    member: &Member,
    document_id: Uuid,
    tags: DocumentTags,
) -> ApiResult<Document> {
    let tags = tags.validate()?;
    lock_editable_document(connection, member, document_id).await?;
    sqlx::query!(
        "UPDATE documents SET type = $2, load_ref = $3
         WHERE id = $1 AND (type = $2 OR NOT EXISTS (
             SELECT FROM invoice_documents link JOIN invoices i ON i.id = link.invoice_id
             WHERE link.document_id = $1 AND i.status NOT IN ('draft', 'rejected', 'withdrawn')
         ))
         RETURNING id",
        document_id,
        tags.document_type as DocumentType,
        tags.load_ref,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| create_attached_error(document_id))?;
    publish_change(connection, member.carrier_id).await?;
    get_document(connection, document_id).await
}

/// Deletes the row, and queues the deletion of its files. Returns the deleted document.
pub async fn delete_document(
    connection: &mut PgConnection,
    now: Timestamp,
    member: &Member,
    document_id: Uuid,
) -> ApiResult<Document> {
    let document = lock_editable_document(connection, member, document_id).await?;
    sqlx::query!("DELETE FROM documents WHERE id = $1", document_id).execute(&mut *connection).await.map_err(
        |error| match error.as_database_error() {
            Some(cause) if cause.is_foreign_key_violation() => create_attached_error(document_id),
            _ => error.into(),
        },
    )?;
    discard_files(connection, &document.storage_key).await?;
    let details = json!({ "type": document.document_type, "loadRef": document.load_ref });
    record_audit(connection, now, member.to_actor(), "document.deleted", document_id, details).await?;
    publish_change(connection, member.carrier_id).await?;
    Ok(document)
}

/// Documents also decide which loads are ready to invoice.
pub(super) async fn publish_change(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<()> {
    publish_event(connection, Audience::Carrier(carrier_id), Topic::Documents).await?;
    publish_event(connection, Audience::Carrier(carrier_id), Topic::Invoices).await
}

async fn lock_editable_document(
    connection: &mut PgConnection,
    member: &Member,
    document_id: Uuid,
) -> ApiResult<Document> {
    sqlx::query!(
        "SELECT id FROM documents WHERE id = $1 AND carrier_id = $2 FOR UPDATE",
        document_id,
        member.carrier_id
    )
    .fetch_optional(&mut *connection)
    .await?;
    let document = get_visible_document(connection, member, document_id).await?;
    if !document.is_editable_by(member) {
        return Err(ApiError::forbidden("owner_only", "a driver can change only the documents that they uploaded"));
    }
    Ok(document)
}

fn create_attached_error(document_id: Uuid) -> ApiError {
    ApiError::conflict(
        "document_attached",
        format!("document {document_id} is attached to an invoice, a submission or a message"),
    )
}
