//! Drafts are saved, submitted and approved under a lock on their carrier. That serializes the
//! checks which compare one invoice with the carrier's others, and keeps its terms from changing.

use sqlx::PgConnection;
use uuid::Uuid;

use super::record::{create_not_found_error, fetch_carrier_invoice};
use super::{InvoiceRecord, InvoiceStatus};
use crate::carriers::lock_carrier;
use crate::error::{ApiError, ApiResult};

/// Locks the carrier and reads its invoice. A draft that the carrier deleted gives a 409.
pub(super) async fn lock_invoice(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    invoice_id: Uuid,
) -> ApiResult<InvoiceRecord> {
    lock_carrier(connection, carrier_id).await?;
    find_locked_invoice(connection, carrier_id, invoice_id).await?.ok_or_else(|| create_not_found_error(invoice_id))
}

/// As [`lock_invoice`], for a caller that holds the lock and accepts an unknown id.
pub(super) async fn find_locked_invoice(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    invoice_id: Uuid,
) -> ApiResult<Option<InvoiceRecord>> {
    match fetch_carrier_invoice(connection, carrier_id, invoice_id).await {
        Ok(record) => Ok(Some(record)),
        Err(error) if error.code != "invoice_not_found" => Err(error),
        Err(_) if is_deleted(connection, carrier_id, invoice_id).await? => {
            Err(ApiError::conflict("invoice_deleted", format!("invoice {invoice_id} was deleted")))
        }
        Err(_) => Ok(None),
    }
}

pub(super) async fn is_deleted(connection: &mut PgConnection, carrier_id: Uuid, invoice_id: Uuid) -> ApiResult<bool> {
    let row = sqlx::query!("SELECT id FROM deleted_invoices WHERE carrier_id = $1 AND id = $2", carrier_id, invoice_id)
        .fetch_optional(connection)
        .await?;
    Ok(row.is_some())
}

pub(super) fn require_draft(record: &InvoiceRecord) -> ApiResult<()> {
    match record.status {
        InvoiceStatus::Draft => Ok(()),
        _ => Err(create_status_conflict("invoice_not_draft", record, "draft")),
    }
}

/// A 409 that carries the invoice's current status.
pub(super) fn create_status_conflict(code: &'static str, record: &InvoiceRecord, expected_status: &str) -> ApiError {
    let message = format!("invoice {} has status {}, expected {expected_status}", record.id, record.status.as_str());
    ApiError::conflict(code, message).with_details(serde_json::json!({ "status": record.status }))
}
