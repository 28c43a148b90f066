//! The status changes that payouts and debtor payments cause. The caller holds the carrier's lock.

use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::InvoiceEventKind;
use super::owner_mail::notify_funded;
use super::review::require_update;
use super::timeline::record_change;
use crate::audit::Actor;
use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_job};

/// Call it once the advance is paid. An invoice that the debtor has already paid keeps its status.
pub async fn mark_funded(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
) -> ApiResult<()> {
    if record_funding(connection, now, actor, invoice_id, now).await? {
        notify_funded(connection, invoice_id).await?;
    }
    Ok(())
}

/// Call it when a returned advance turns out to have reached the carrier at `funded_at`. It announces no payment.
pub async fn restore_funding(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
    funded_at: Timestamp,
) -> ApiResult<()> {
    record_funding(connection, now, actor, invoice_id, funded_at).await?;
    Ok(())
}

/// Returns false if the invoice is already funded.
async fn record_funding(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
    funded_at: Timestamp,
) -> ApiResult<bool> {
    let funded = sqlx::query!(
        r#"UPDATE invoices
           SET status = CASE WHEN status = 'approved' THEN 'funded' ELSE status END, funded_at = $2
           WHERE id = $1 AND status IN ('approved', 'paid_by_debtor') AND funded_at IS NULL
           RETURNING status = 'funded' AND NOT EXISTS (
               SELECT FROM invoice_events WHERE invoice_id = $1 AND kind = 'funded'
           ) AS "needs_packet!""#,
        invoice_id,
        funded_at.to_sqlx(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(funded) = funded else {
        return Ok(false);
    };
    if funded.needs_packet {
        enqueue_job(connection, Job::MailInvoicePacket { invoice_id }).await?;
    }
    record_change(connection, now, actor, invoice_id, InvoiceEventKind::Funded).await?;
    Ok(true)
}

/// Call it when the bank returns the advance. An invoice that the debtor has paid keeps its status.
pub async fn revert_funding(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices SET status = CASE WHEN status = 'funded' THEN 'approved' ELSE status END, funded_at = NULL
         WHERE id = $1",
        invoice_id,
    )
    .execute(&mut *connection)
    .await?;
    record_change(connection, now, actor, invoice_id, InvoiceEventKind::AdvanceReturned).await
}

/// Closes the invoice. `shortfall_cents` is what the debtor left unpaid.
pub async fn mark_paid_by_debtor(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
    paid_on: Date,
    shortfall_cents: i64,
) -> ApiResult<()> {
    let update = sqlx::query!(
        "UPDATE invoices SET status = 'paid_by_debtor', debtor_paid_on = $2, shortfall_cents = $3
         WHERE id = $1 AND status IN ('approved', 'funded')",
        invoice_id,
        paid_on.to_sqlx(),
        shortfall_cents,
    )
    .execute(&mut *connection)
    .await?;
    require_update(connection, update, invoice_id, "approved or funded").await?;
    let amount_cents = sqlx::query_scalar!("SELECT amount_cents FROM invoices WHERE id = $1", invoice_id)
        .fetch_one(&mut *connection)
        .await?;
    let kind = match shortfall_cents {
        0 => InvoiceEventKind::PaidByDebtor,
        _ if Some(shortfall_cents) == amount_cents => InvoiceEventKind::ClosedUnpaid,
        _ => InvoiceEventKind::ClosedShort,
    };
    record_change(connection, now, actor, invoice_id, kind).await
}

/// Updates a closed invoice after a late payment, or the bounce of one. `kind` says which.
pub async fn record_shortfall_change(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
    paid_on: Date,
    shortfall_cents: i64,
    kind: InvoiceEventKind,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices SET debtor_paid_on = $2, shortfall_cents = $3 WHERE id = $1 AND status = 'paid_by_debtor'",
        invoice_id,
        paid_on.to_sqlx(),
        shortfall_cents,
    )
    .execute(&mut *connection)
    .await?;
    record_change(connection, now, actor, invoice_id, kind).await
}

/// Reopens an invoice whose debtor payment bounced: as `funded`, or `approved` while its advance is unpaid.
pub async fn reverse_debtor_payment(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
) -> ApiResult<()> {
    let update = sqlx::query!(
        "UPDATE invoices
         SET status = CASE WHEN funded_at IS NULL THEN 'approved' ELSE 'funded' END::invoice_status,
             debtor_paid_on = NULL, shortfall_cents = 0
         WHERE id = $1 AND status = 'paid_by_debtor'",
        invoice_id,
    )
    .execute(&mut *connection)
    .await?;
    require_update(connection, update, invoice_id, "paid_by_debtor").await?;
    record_change(connection, now, actor, invoice_id, InvoiceEventKind::PaymentReversed).await
}
