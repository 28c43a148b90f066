//! What a driver receives. These types have no field for an amount or for staff's free text.

use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::replacement::find_replacement_id;
use super::timeline::list_timeline;
use super::{InvoiceEventKind, InvoiceRecord, InvoiceStatus, RejectReason};
use crate::auth::Member;
use crate::documents::{Document, DocumentType, find_documents};
use crate::error::ApiResult;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DriverInvoice {
    pub id: Uuid,
    pub status: InvoiceStatus,
    pub debtor_name: Option<String>,
    pub number: Option<String>,
    pub load_ref: Option<String>,
    #[schema(value_type = String, format = Date)]
    pub invoice_date: Date,
    pub reject_reason: Option<RejectReason>,
    pub missing_document_types: Vec<DocumentType>,
    #[schema(value_type = Option<String>, format = DateTime)]
    pub submitted_at: Option<Timestamp>,
    #[schema(value_type = Option<String>, format = DateTime)]
    pub funded_at: Option<Timestamp>,
}

impl From<&InvoiceRecord> for DriverInvoice {
    fn from(record: &InvoiceRecord) -> Self {
        Self {
            id: record.id,
            status: record.status,
            debtor_name: record.debtor.as_ref().map(|debtor| debtor.name.clone()),
            number: record.number.clone(),
            load_ref: record.load_ref.clone(),
            invoice_date: record.invoice_date,
            reject_reason: record.reject_reason,
            missing_document_types: record.list_missing_document_types(),
            submitted_at: record.submitted_at,
            funded_at: record.funded_at,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DriverTimelineEvent {
    pub kind: InvoiceEventKind,
    #[schema(value_type = String, format = DateTime)]
    pub at: Timestamp,
    pub reject_reason: Option<RejectReason>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DriverInvoiceDetail {
    #[serde(flatten)]
    pub invoice: DriverInvoice,
    /// The bills of lading and the driver's own uploads.
    pub documents: Vec<Document>,
    /// Set only when it is one of `documents`.
    pub reject_document_id: Option<Uuid>,
    /// A newer scan of that paper, if the driver may see it.
    pub replacement_document_id: Option<Uuid>,
    pub timeline: Vec<DriverTimelineEvent>,
}

pub(super) async fn fetch_driver_invoice_detail(
    connection: &mut PgConnection,
    driver: Member,
    record: &InvoiceRecord,
) -> ApiResult<DriverInvoiceDetail> {
    let mut invoice = DriverInvoice::from(record);
    let mut document_ids = record.document_ids.clone();
    if let Some(bol_id) = find_unattached_bol_id(connection, record).await? {
        document_ids.push(bol_id);
        invoice.missing_document_types.retain(|missing_type| *missing_type != DocumentType::Bol);
    }
    let documents = find_visible_documents(connection, driver, &document_ids).await?;
    let replacement_id = find_replacement_id(connection, record).await?;
    let replacements = find_visible_documents(connection, driver, replacement_id.as_slice()).await?;
    let timeline = list_timeline(connection, record.id).await?.into_iter().filter_map(|event| {
        Some(DriverTimelineEvent {
            kind: get_driver_event_kind(event.kind)?,
            at: event.at,
            reject_reason: event.reject_reason,
        })
    });
    Ok(DriverInvoiceDetail {
        invoice,
        reject_document_id: record.reject_document_id.filter(|id| documents.iter().any(|document| document.id == *id)),
        replacement_document_id: replacements.first().map(|document| document.id),
        documents,
        timeline: timeline.collect(),
    })
}

/// The load's newest bill of lading, for a draft that has none attached. Only the owner attaches
/// documents, so without it the driver would be asked for a paper that they have already scanned.
async fn find_unattached_bol_id(connection: &mut PgConnection, record: &InvoiceRecord) -> ApiResult<Option<Uuid>> {
    if record.document_types.contains(&DocumentType::Bol) {
        return Ok(None);
    }
    Ok(sqlx::query_scalar!(
        "SELECT scan.id
         FROM invoices i
         JOIN documents scan ON scan.carrier_id = i.carrier_id AND scan.load_key = i.load_key
         WHERE i.id = $1 AND scan.type = 'bol' AND scan.id IS DISTINCT FROM i.reject_document_id
         ORDER BY scan.created_at DESC, scan.id DESC LIMIT 1",
        record.id,
    )
    .fetch_optional(connection)
    .await?)
}

async fn find_visible_documents(
    connection: &mut PgConnection,
    driver: Member,
    document_ids: &[Uuid],
) -> ApiResult<Vec<Document>> {
    let mut documents = find_documents(connection, document_ids).await?;
    documents.retain(|document| document.is_visible_to(&driver));
    Ok(documents)
}

/// A driver sees the status changes, without the owner's banking and collection history.
fn get_driver_event_kind(kind: InvoiceEventKind) -> Option<InvoiceEventKind> {
    use InvoiceEventKind::*;
    match kind {
        Created | Submitted | Withdrawn | ReviewStarted | Approved | Rejected | Reopened | Funded | PaidByDebtor => {
            Some(kind)
        }
        ClosedShort | ClosedUnpaid => Some(PaidByDebtor),
        RemitToConfirmed | AdvanceReturned | PacketMailed | ShortfallRecovered | PaymentReversed | PacketShared
        | MarkedSent | MarkedPaid | MarkedUnpaid => None,
    }
}
