use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::Member;
use crate::error::{ApiError, ApiResult};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "document_type", rename_all = "snake_case")]
pub enum DocumentType {
    Bol,
    RateConfirmation,
    Invoice,
    Receipt,
    Other,
}

impl DocumentType {
    /// The wording used in file names and in the staff console.
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Bol => "Bill of lading",
            Self::RateConfirmation => "Rate confirmation",
            Self::Invoice => "Invoice",
            Self::Receipt => "Receipt",
            Self::Other => "Document",
        }
    }
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Document {
    pub id: Uuid,
    pub carrier_id: Uuid,
    /// The newest invoice that it is attached to.
    #[schema(required)]
    pub invoice_id: Option<Uuid>,
    #[schema(required)]
    pub invoice_number: Option<String>,
    #[serde(rename = "type")]
    pub document_type: DocumentType,
    #[schema(required)]
    pub load_ref: Option<String>,
    pub storage_key: String,
    pub pages: i32,
    /// The type of `GET /documents/{id}/file`.
    pub media_type: String,
    pub byte_count: i64,
    /// Always `done`: the other states exist only in the phone's upload queue.
    pub upload_state: String,
    pub uploaded_by: Uuid,
    /// On an invoice or in a past submission, and so cannot be deleted.
    pub is_attached: bool,
    #[schema(value_type = String, format = DateTime)]
    pub created_at: Timestamp,
    #[serde(skip)]
    pub file_count: i32,
}

impl Document {
    /// A driver sees their own uploads and the carrier's bills of lading.
    pub fn is_visible_to(&self, member: &Member) -> bool {
        self.carrier_id == member.carrier_id && (self.is_editable_by(member) || self.document_type == DocumentType::Bol)
    }

    pub(super) fn is_editable_by(&self, member: &Member) -> bool {
        member.is_owner() || self.uploaded_by == member.user_id
    }
}

/// Returns the documents that exist, in the order of `document_ids`. Does not check access.
pub async fn find_documents(connection: &mut PgConnection, document_ids: &[Uuid]) -> ApiResult<Vec<Document>> {
    let documents = sqlx::query_as!(
        Document,
        r#"SELECT d.id, d.carrier_id, invoice.id AS "invoice_id?", invoice.number AS "invoice_number?",
                  d.type AS document_type, d.load_ref, d.storage_key, d.page_count AS pages, d.media_type,
                  d.byte_count, 'done' AS "upload_state!", d.uploaded_by, d.created_at, d.file_count,
                  invoice.id IS NOT NULL
                      OR EXISTS (SELECT FROM submission_documents WHERE document_id = d.id) AS "is_attached!"
           FROM documents d
           LEFT JOIN LATERAL (
               SELECT i.id, i.number FROM invoice_documents link JOIN invoices i ON i.id = link.invoice_id
               WHERE link.document_id = d.id ORDER BY i.created_at DESC LIMIT 1
           ) invoice ON true
           WHERE d.id = ANY($1)
           ORDER BY array_position($1, d.id)"#,
        document_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(documents)
}

/// Does not check access.
pub async fn get_document(connection: &mut PgConnection, document_id: Uuid) -> ApiResult<Document> {
    find_documents(connection, &[document_id]).await?.pop().ok_or_else(|| create_not_found_error(document_id))
}

pub async fn get_visible_document(
    connection: &mut PgConnection,
    member: &Member,
    document_id: Uuid,
) -> ApiResult<Document> {
    Some(get_document(connection, document_id).await?)
        .filter(|document| document.is_visible_to(member))
        .ok_or_else(|| create_not_found_error(document_id))
}

pub(super) fn create_not_found_error(document_id: Uuid) -> ApiError {
    ApiError::not_found("document_not_found", format!("document {document_id} does not exist"))
}
