//! The owner takes an invoice back: withdraw and reopen.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::locking::{create_status_conflict, lock_invoice};
use super::record::fetch_carrier_invoice;
use super::replacement::attach_replacement;
use super::timeline::record_change;
use super::{InvoiceEventKind, InvoiceStatus};
use crate::auth::Owner;
use crate::error::ApiResult;

/// Possible until staff start the review. Withdrawing twice succeeds.
pub async fn withdraw_invoice(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invoice_id: Uuid,
) -> ApiResult<()> {
    let update = sqlx::query!(
        "UPDATE invoices SET status = 'withdrawn' WHERE id = $1 AND carrier_id = $2 AND status = 'submitted'",
        invoice_id,
        owner.carrier_id,
    )
    .execute(&mut *connection)
    .await?;
    if update.rows_affected() == 1 {
        return record_change(connection, now, owner.to_actor(), invoice_id, InvoiceEventKind::Withdrawn).await;
    }
    let record = fetch_carrier_invoice(connection, owner.carrier_id, invoice_id).await?;
    match record.status {
        InvoiceStatus::Withdrawn => Ok(()),
        _ => Err(create_status_conflict("invoice_not_withdrawable", &record, "submitted")),
    }
}

/// Turns a rejected or withdrawn invoice back into a draft. Reopening a draft succeeds.
pub async fn reopen_invoice(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invoice_id: Uuid,
) -> ApiResult<()> {
    let record = lock_invoice(connection, owner.carrier_id, invoice_id).await?;
    match record.status {
        InvoiceStatus::Draft => return Ok(()),
        InvoiceStatus::Rejected | InvoiceStatus::Withdrawn => {}
        _ => {
            return Err(create_status_conflict("invoice_not_reopenable", &record, "rejected or withdrawn"));
        }
    }
    sqlx::query!(
        "UPDATE invoices
         SET status = 'draft', version = version + 1, submitted_at = NULL, pays_fuel_balance = false,
             advance_rate_bps = NULL, fee_rate_bps = NULL, advance_cents = NULL, fee_cents = NULL,
             reserve_cents = NULL, remit_to_confirmed_at = NULL
         WHERE id = $1 AND status IN ('rejected', 'withdrawn')",
        invoice_id,
    )
    .execute(&mut *connection)
    .await?;
    attach_replacement(connection, &record).await?;
    record_change(connection, now, owner.to_actor(), invoice_id, InvoiceEventKind::Reopened).await
}
