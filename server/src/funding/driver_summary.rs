use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::unbilled_loads::{get_window_start, list_unbilled_loads};
use super::{MAX_TASK_COUNT, RECENT_INVOICE_COUNT};
use crate::documents::DocumentType;
use crate::error::ApiResult;
use crate::invoices::{DriverInvoice, RejectReason, fetch_invoice_records};
use crate::typed_values::normalize_load_reference;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DriverFunding {
    missing_paperwork: Vec<MissingPaperwork>,
    recent_invoices: Vec<DriverInvoice>,
}

/// A paper that a driver can scan so that the owner can bill the load.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MissingPaperwork {
    load_ref: String,
    debtor_name: Option<String>,
    document_type: DocumentType,
    /// Set when staff rejected an earlier scan.
    reject_reason: Option<RejectReason>,
}

pub async fn fetch_driver_funding(
    connection: &mut PgConnection,
    now: Timestamp,
    carrier_id: Uuid,
) -> ApiResult<DriverFunding> {
    let window_start = get_window_start(now);
    let mut missing_paperwork = list_invoice_paperwork(connection, carrier_id, window_start).await?;
    let listed_keys: Vec<_> = missing_paperwork.iter().map(|item| normalize_load_reference(&item.load_ref)).collect();
    let loads = list_unbilled_loads(connection, carrier_id, window_start, false).await?;
    let loads = loads.into_iter().filter(|load| !listed_keys.contains(&normalize_load_reference(&load.load_ref)));
    missing_paperwork.extend(loads.map(|load| MissingPaperwork {
        load_ref: load.load_ref,
        debtor_name: None,
        document_type: DocumentType::Bol,
        reject_reason: None,
    }));

    let recent_ids = sqlx::query_scalar!(
        "SELECT id FROM invoices WHERE carrier_id = $1
         ORDER BY invoice_date DESC, created_at DESC, id DESC LIMIT $2",
        carrier_id,
        RECENT_INVOICE_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    let recent_invoices = fetch_invoice_records(connection, &recent_ids).await?.iter().map(Into::into).collect();
    Ok(DriverFunding { missing_paperwork, recent_invoices })
}

/// Rejected scans that nobody has repeated yet, and drafts whose load has no bill of lading.
async fn list_invoice_paperwork(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    window_start: Timestamp,
) -> ApiResult<Vec<MissingPaperwork>> {
    Ok(sqlx::query_as!(
        MissingPaperwork,
        r#"SELECT i.load_ref AS "load_ref!", debtor.name AS "debtor_name?",
                  coalesce(rejected.type, 'bol') AS "document_type!",
                  CASE WHEN rejected.id IS NOT NULL THEN i.reject_reason END AS reject_reason
           FROM invoices i
           LEFT JOIN debtors debtor ON debtor.id = i.debtor_id
           LEFT JOIN documents rejected ON rejected.id = i.reject_document_id AND rejected.type IN ('bol', 'receipt')
           WHERE i.carrier_id = $1 AND i.status IN ('draft', 'rejected') AND i.invoice_date >= $2::timestamptz::date
             AND i.load_key IS NOT NULL AND i.marked_paid_at IS NULL
             AND (rejected.id IS NOT NULL OR NOT EXISTS (
                 SELECT FROM invoice_documents JOIN documents ON documents.id = document_id
                 WHERE invoice_id = i.id AND type = 'bol'
             ))
             AND NOT EXISTS (
                 SELECT FROM documents scan
                 WHERE scan.carrier_id = $1 AND scan.load_key = i.load_key
                   AND scan.type = coalesce(rejected.type, 'bol')
                   AND (rejected.id IS NULL OR (scan.id <> rejected.id AND scan.created_at >= i.rejected_at))
             )
           ORDER BY i.invoice_date DESC, i.created_at DESC LIMIT $3"#,
        carrier_id,
        window_start.to_sqlx(),
        MAX_TASK_COUNT,
    )
    .fetch_all(connection)
    .await?)
}
