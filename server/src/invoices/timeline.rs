//! The history of an invoice, as its carrier sees it.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{InvoiceEventKind, RejectReason};
use crate::audit::{Actor, record_audit};
use crate::error::ApiResult;
use crate::events::{Audience, Topic, publish_event};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelineEvent {
    pub kind: InvoiceEventKind,
    #[schema(value_type = String, format = DateTime)]
    pub at: Timestamp,
    pub reject_reason: Option<RejectReason>,
    pub note: Option<String>,
}

/// Oldest first.
pub async fn list_timeline(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<Vec<TimelineEvent>> {
    Ok(sqlx::query_as!(
        TimelineEvent,
        "SELECT kind, occurred_at AS at, reject_reason, note FROM invoice_events WHERE invoice_id = $1 ORDER BY id",
        invoice_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Adds a change to the timeline and the audit log, and tells the carrier's devices.
/// Call it after the invoice row is updated: a rejection is copied from that row.
pub(super) async fn record_change(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
    kind: InvoiceEventKind,
) -> ApiResult<()> {
    let invoice = sqlx::query!(
        "WITH invoice AS (
             SELECT id, carrier_id, number, amount_cents,
                    CASE WHEN status = 'rejected' THEN reject_reason END AS reject_reason,
                    CASE WHEN status = 'rejected' THEN reject_note END AS reject_note
             FROM invoices WHERE id = $1
         ), event AS (
             INSERT INTO invoice_events (invoice_id, kind, occurred_at, reject_reason, note)
             SELECT id, $2, $3, reject_reason, reject_note FROM invoice
         )
         SELECT carrier_id, number, amount_cents FROM invoice",
        invoice_id,
        kind as InvoiceEventKind,
        now.to_sqlx(),
    )
    .fetch_one(&mut *connection)
    .await?;
    let details = json!({ "number": invoice.number, "amountCents": invoice.amount_cents });
    record_audit(connection, now, actor, kind.get_audit_action(), invoice_id, details).await?;
    publish_event(connection, Audience::Carrier(invoice.carrier_id), Topic::Invoices).await
}
