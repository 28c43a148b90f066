//! Closes a receivable: earns the fee, releases the reserve and settles any shortfall.

use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::receivable::lock_receivables;
use super::{Receivable, get_receivable};
use crate::ach::get_eastern_date;
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::invoices;
use crate::ledger::{Account, Entry, TransactionKind};
use crate::money::format_cents;
use crate::payouts::{self, ChargeReason, NewCharge};

/// Who bears the part of a shortfall that the reserve release does not cover.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ShortfallDisposition {
    WriteOff,
    ChargeCarrier,
}

/// Closes an invoice without its outstanding amount, which must equal `expected_shortfall_cents`.
pub async fn close_invoice_short(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
    expected_shortfall_cents: i64,
    disposition: ShortfallDisposition,
) -> ApiResult<()> {
    lock_receivables(connection, &[invoice_id]).await?;
    let receivable = get_receivable(connection, invoice_id).await?;
    receivable.check_open()?;
    if receivable.outstanding_cents != expected_shortfall_cents {
        let outstanding = format_cents(receivable.outstanding_cents);
        let message = format!("invoice {} has changed: {outstanding} is outstanding now", receivable.invoice_number);
        return Err(ApiError::conflict("receivable_changed", message));
    }

    let uncovered_cents = receivable.get_uncovered_cents();
    let (charged_cents, written_off_cents) = match disposition {
        ShortfallDisposition::WriteOff => (0, uncovered_cents),
        ShortfallDisposition::ChargeCarrier => (uncovered_cents, 0),
    };
    sqlx::query!(
        "UPDATE receivables
         SET shortfall_cents = shortfall_cents + outstanding_cents, withheld_cents = withheld_cents + $2
         WHERE invoice_id = $1",
        invoice_id,
        receivable.get_covered_cents(),
    )
    .execute(&mut *connection)
    .await?;
    let charge = NewCharge {
        owner: receivable.get_owner(),
        reason: if receivable.paid_cents == 0 { ChargeReason::UnpaidInvoice } else { ChargeReason::ShortPay },
        amount_cents: charged_cents,
    };
    payouts::insert_charge(connection, now, charge).await?;
    let entries = [
        Entry::debit(Account::ReserveHeld, receivable.get_covered_cents()),
        Entry::debit(Account::CarrierCharges, charged_cents),
        Entry::debit(Account::WriteOffs, written_off_cents),
        Entry::credit(Account::DebtorReceivable, receivable.outstanding_cents),
    ];
    receivable.post_entries(connection, now, TransactionKind::Shortfall, invoice_id, &entries).await?;

    let details = json!({
        "shortfallCents": receivable.outstanding_cents,
        "chargedCents": charged_cents,
        "writtenOffCents": written_off_cents,
    });
    record_audit(connection, now, actor, "invoice.shortfall_settled", invoice_id, details).await?;
    close_paid_receivable(connection, now, actor, invoice_id).await
}

/// Closes a receivable with nothing outstanding. The caller holds the carrier's lock.
pub(super) async fn close_paid_receivable(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
) -> ApiResult<()> {
    let receivable = get_receivable(connection, invoice_id).await?;
    let Receivable { fee_cents, release_cents, withheld_cents, .. } = receivable;
    let entries = [
        Entry::debit(Account::ReserveHeld, fee_cents + release_cents),
        Entry::credit(Account::FeeIncome, fee_cents),
        Entry::credit(Account::PayoutsPayable, release_cents),
    ];
    receivable.post_entries(connection, now, TransactionKind::InvoiceClosure, invoice_id, &entries).await?;

    let paid_on = get_paid_date(connection, now, &receivable).await?;
    invoices::mark_paid_by_debtor(connection, now, actor, invoice_id, paid_on, receivable.get_unrecovered_cents())
        .await?;
    payouts::create_release(connection, now, actor, receivable.get_owner(), release_cents, withheld_cents).await?;
    payouts::publish_payout_change(connection, receivable.carrier_id).await
}

/// The date of the invoice's last payment, or today if it has none.
pub(super) async fn get_paid_date(
    connection: &mut PgConnection,
    now: Timestamp,
    receivable: &Receivable,
) -> ApiResult<Date> {
    let last_payment_date = sqlx::query_scalar!(
        r#"SELECT coalesce(max(received_on), $2) AS "received_on!"
           FROM payment_allocations JOIN debtor_payments ON debtor_payments.id = payment_id
           WHERE invoice_id = $1 AND kind IN ('invoice', 'recovery') AND reversed_at IS NULL"#,
        receivable.invoice_id,
        get_eastern_date(now).to_sqlx(),
    )
    .fetch_one(connection)
    .await?;
    Ok(last_payment_date.to_jiff().max(receivable.invoice_date))
}
