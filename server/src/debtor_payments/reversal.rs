//! Undoes a payment that the debtor's bank did not honor.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::payment::{lock_payment, post_for_payment};
use super::receivable::lock_receivables;
use super::recovery::add_recovered_cents;
use super::{Receivable, get_receivable};
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::ledger::{Account, Entry, TransactionKind};
use crate::typed_values::parse_line;
use crate::{invoices, payouts};

const MAX_REASON_LENGTH: usize = 300;

/// The sums that one payment allocated to one invoice.
struct InvoiceAllocations {
    invoice_id: Uuid,
    applied_cents: i64,
    credited_cents: i64,
    recovered_cents: i64,
    /// The part of `recovered_cents` that reversed a write-off.
    write_off_cents: i64,
}

/// Reopens the payment's invoices and takes back its releases, credits and recoveries. A refund that was
/// already sent is written off.
pub async fn reverse_payment(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payment_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let reason = parse_line(reason, MAX_REASON_LENGTH).map_err(|code| ApiError::invalid_field("reason", code))?;
    let payment = lock_payment(connection, payment_id).await?;
    let allocations = sqlx::query_as!(
        InvoiceAllocations,
        r#"SELECT invoice_id AS "invoice_id!",
                  coalesce(sum(amount_cents) FILTER (WHERE kind = 'invoice'), 0)::bigint AS "applied_cents!",
                  coalesce(sum(amount_cents) FILTER (WHERE kind = 'credit'), 0)::bigint AS "credited_cents!",
                  coalesce(sum(amount_cents) FILTER (WHERE kind = 'recovery'), 0)::bigint AS "recovered_cents!",
                  sum(write_off_cents)::bigint AS "write_off_cents!"
           FROM payment_allocations WHERE payment_id = $1 AND kind <> 'refund' GROUP BY invoice_id"#,
        payment_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let invoice_ids: Vec<Uuid> = allocations.iter().map(|allocation| allocation.invoice_id).collect();
    lock_receivables(connection, &invoice_ids).await?;
    // First, so that the payment no longer counts as an invoice's last one.
    sqlx::query!(
        "UPDATE debtor_payments SET unapplied_cents = 0, reversed_at = $2, reversal_reason = $3 WHERE id = $1",
        payment_id,
        now.to_sqlx(),
        reason,
    )
    .execute(&mut *connection)
    .await?;

    let mut refunded_cents = payment.amount_cents - payment.unapplied_cents;
    for allocation in allocations {
        refunded_cents -= allocation.applied_cents + allocation.credited_cents + allocation.recovered_cents;
        let receivable = get_receivable(connection, allocation.invoice_id).await?;
        if allocation.applied_cents > 0 {
            reverse_application(connection, now, actor, payment_id, &receivable, allocation.applied_cents).await?;
        }
        if allocation.recovered_cents > 0 {
            add_recovered_cents(connection, now, actor, &receivable, -allocation.recovered_cents).await?;
        }
        if allocation.credited_cents + allocation.recovered_cents > 0 {
            reverse_credits(connection, now, payment_id, &receivable, &allocation).await?;
        }
        payouts::publish_payout_change(connection, receivable.carrier_id).await?;
    }

    let entries = [
        Entry::debit(Account::UnappliedPayments, payment.amount_cents - refunded_cents),
        Entry::debit(Account::WriteOffs, refunded_cents),
        Entry::credit(Account::Cash, payment.amount_cents),
    ];
    post_for_payment(connection, now, TransactionKind::PaymentReversal, payment_id, &entries).await?;
    let details = json!({ "amountCents": payment.amount_cents, "reason": reason });
    record_audit(connection, now, actor, "debtor_payment.reversed", payment_id, details).await
}

/// Takes back the payment's credits and recoveries on one invoice.
async fn reverse_credits(
    connection: &mut PgConnection,
    now: Timestamp,
    payment_id: Uuid,
    receivable: &Receivable,
    allocation: &InvoiceAllocations,
) -> ApiResult<()> {
    let mut entries = vec![
        Entry::credit(Account::UnappliedPayments, allocation.credited_cents + allocation.recovered_cents),
        Entry::debit(Account::WriteOffs, allocation.write_off_cents),
    ];
    entries.extend(payouts::recall_releases(connection, now, receivable.get_owner(), Some(payment_id)).await?);
    receivable.post_entries(connection, now, TransactionKind::PaymentReversal, payment_id, &entries).await
}

async fn reverse_application(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payment_id: Uuid,
    receivable: &Receivable,
    amount_cents: i64,
) -> ApiResult<()> {
    receivable.add_paid_cents(connection, -amount_cents).await?;
    let mut entries = vec![
        Entry::debit(Account::DebtorReceivable, amount_cents),
        Entry::credit(Account::UnappliedPayments, amount_cents),
    ];
    let was_closed = receivable.outstanding_cents == 0;
    if was_closed {
        entries.push(Entry::debit(Account::FeeIncome, receivable.fee_cents));
        entries.push(Entry::credit(Account::ReserveHeld, receivable.fee_cents + receivable.release_cents));
        entries.extend(payouts::recall_releases(connection, now, receivable.get_owner(), None).await?);
        invoices::reverse_debtor_payment(connection, now, actor, receivable.invoice_id).await?;
    }
    receivable.post_entries(connection, now, TransactionKind::PaymentReversal, payment_id, &entries).await
}
