//! Money that a debtor pays after its invoice was closed short. It undoes the shortfall in the reverse order
//! of its settlement: first the write-off, then what the carrier bore as a charge or out of its reserve.
//!
//! The caller holds the locks of the payment and the carrier.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::allocation_targets::{get_payable_receivable, insert_allocation};
use super::closure::get_paid_date;
use super::{Allocation, Payment, Receivable};
use crate::audit::Actor;
use crate::error::{ApiError, ApiResult};
use crate::invoices::{self, InvoiceEventKind};
use crate::ledger::{Account, Entry, TransactionKind};
use crate::money::format_cents;
use crate::payouts::{self, Credit};

pub(super) async fn recover_shortfall(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payment: &Payment,
    invoice_id: Uuid,
    amount_cents: i64,
) -> ApiResult<()> {
    let receivable = get_payable_receivable(connection, payment, invoice_id).await?;
    receivable.check_closed()?;
    if amount_cents > receivable.get_unrecovered_cents() {
        let unrecovered = format_cents(receivable.get_unrecovered_cents());
        let message = format!("invoice {} is short by only {unrecovered}", receivable.invoice_number);
        return Err(ApiError::unprocessable("recovery_exceeds_shortfall", message));
    }

    let write_off_cents = amount_cents.min(get_unrecovered_write_off_cents(connection, invoice_id).await?);
    let allocation = Allocation::Recovery { invoice_id, amount_cents };
    insert_allocation(connection, now, payment.id, allocation, write_off_cents).await?;
    add_recovered_cents(connection, now, actor, &receivable, amount_cents).await?;

    let credit = Credit {
        owner: receivable.get_owner(),
        payment_id: payment.id,
        amount_cents: amount_cents - write_off_cents,
        is_recovery: true,
    };
    let mut entries = vec![
        Entry::debit(Account::UnappliedPayments, amount_cents),
        Entry::credit(Account::WriteOffs, write_off_cents),
    ];
    entries.extend(payouts::create_credit(connection, now, actor, credit).await?);
    receivable.post_entries(connection, now, TransactionKind::ShortfallRecovery, payment.id, &entries).await
}

/// Updates the receivable and its invoice. `amount_cents` is negative for a bounced payment.
pub(super) async fn add_recovered_cents(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    receivable: &Receivable,
    amount_cents: i64,
) -> ApiResult<()> {
    let invoice_id = receivable.invoice_id;
    sqlx::query!(
        "UPDATE receivables SET recovered_cents = recovered_cents + $2 WHERE invoice_id = $1",
        invoice_id,
        amount_cents,
    )
    .execute(&mut *connection)
    .await?;
    let paid_on = get_paid_date(connection, now, receivable).await?;
    let shortfall_cents = receivable.get_unrecovered_cents() - amount_cents;
    let kind = if amount_cents > 0 { InvoiceEventKind::ShortfallRecovered } else { InvoiceEventKind::PaymentReversed };
    invoices::record_shortfall_change(connection, now, actor, invoice_id, paid_on, shortfall_cents, kind).await
}

/// The invoice's balance in the write-offs account.
pub(super) async fn get_unrecovered_write_off_cents(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT coalesce(sum(amount_cents), 0)::bigint AS "sum!"
           FROM ledger_transactions JOIN ledger_entries ON transaction_id = id
           WHERE invoice_id = $1 AND account = 'write_offs'"#,
        invoice_id,
    )
    .fetch_one(connection)
    .await?)
}
