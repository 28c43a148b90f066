use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::unbilled_loads::{ReadyLoad, get_window_start, list_ready_loads};
use super::{MAX_TASK_COUNT, RECENT_INVOICE_COUNT};
use crate::banking_calendar::get_local_date;
use crate::carriers::load_time_zone;
use crate::error::ApiResult;
use crate::invoices::{Invoice, InvoiceStatus, fetch_invoice_records};
use crate::payouts::{PayoutSummary, get_payout_summary};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwnerFunding {
    #[serde(flatten)]
    payouts: PayoutSummary,
    /// Invoices that are `submitted` or `in_review`.
    pending_count: i64,
    pending_cents: i64,
    rejected_invoices: Vec<Invoice>,
    /// Drafts that nothing blocks and that the carrier is not billing itself.
    ready_drafts: Vec<Invoice>,
    ready_loads: Vec<ReadyLoad>,
    recent_invoices: Vec<Invoice>,
}

pub async fn fetch_owner_funding(
    connection: &mut PgConnection,
    now: Timestamp,
    carrier_id: Uuid,
) -> ApiResult<OwnerFunding> {
    let window_start = get_window_start(now);
    let row = sqlx::query!(
        r#"SELECT time_zone, pending.count AS "pending_count!", pending.cents AS "pending_cents!",
                  ARRAY(SELECT id FROM invoices WHERE carrier_id = $1
                        ORDER BY invoice_date DESC, created_at DESC, id DESC LIMIT $2) AS "recent_ids!",
                  ARRAY(SELECT id FROM invoices
                        WHERE carrier_id = $1 AND status = 'rejected' AND invoice_date >= $4::timestamptz::date
                        ORDER BY invoice_date DESC, created_at DESC, id DESC LIMIT $3)
                  || ARRAY(SELECT id FROM invoices
                           WHERE carrier_id = $1 AND status = 'draft' AND invoice_date >= $4::timestamptz::date
                             AND packet_shared_at IS NULL AND marked_sent_at IS NULL
                           ORDER BY invoice_date DESC, created_at DESC, id DESC LIMIT $3) AS "task_ids!"
           FROM carriers, (
               SELECT count(*), coalesce(sum(amount_cents), 0)::bigint AS cents FROM invoices
               WHERE carrier_id = $1 AND status IN ('submitted', 'in_review')
           ) pending
           WHERE carriers.id = $1"#,
        carrier_id,
        RECENT_INVOICE_COUNT,
        MAX_TASK_COUNT,
        window_start.to_sqlx(),
    )
    .fetch_one(&mut *connection)
    .await?;

    let records = fetch_invoice_records(connection, &[&row.recent_ids[..], &row.task_ids].concat()).await?;
    let invoices: Vec<_> = records.iter().map(|record| Invoice::from_record(record, now)).collect();
    let filter_invoices = |is_included: &dyn Fn(&Invoice) -> bool| -> Vec<Invoice> {
        invoices.iter().filter(|invoice| is_included(invoice)).cloned().collect()
    };
    let is_task = |invoice: &Invoice| row.task_ids.contains(&invoice.id);
    let today = get_local_date(now, &load_time_zone(&row.time_zone)?);
    Ok(OwnerFunding {
        payouts: get_payout_summary(connection, carrier_id, today).await?,
        pending_count: row.pending_count,
        pending_cents: row.pending_cents,
        rejected_invoices: filter_invoices(&|invoice| is_task(invoice) && invoice.status == InvoiceStatus::Rejected),
        ready_drafts: filter_invoices(&|invoice| is_task(invoice) && invoice.is_ready_to_submit),
        ready_loads: list_ready_loads(connection, carrier_id, window_start).await?,
        recent_invoices: filter_invoices(&|invoice| row.recent_ids.contains(&invoice.id)),
    })
}
