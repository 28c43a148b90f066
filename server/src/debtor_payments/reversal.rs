//! Undoes a payment that the debtor's bank did not honor.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::payment::{lock_payment, post_for_payment};
use super::receivable::lock_receivables;
use super::{AllocationKind, Receivable, get_receivable};
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::ledger::{Account, Entry, TransactionKind};
use crate::typed_values::parse_line;
use crate::{invoices, payouts};

const MAX_REASON_LENGTH: usize = 300;

/// Reopens the payment's invoices and takes back its releases and credits. A refund that was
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
    let allocations = sqlx::query!(
        r#"SELECT kind, invoice_id, sum(amount_cents)::bigint AS "amount_cents!"
           FROM payment_allocations WHERE payment_id = $1 GROUP BY kind, invoice_id"#,
        payment_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let invoice_ids: Vec<Uuid> = allocations.iter().filter_map(|allocation| allocation.invoice_id).collect();
    lock_receivables(connection, &invoice_ids).await?;

    let mut refunded_cents = 0;
    for allocation in allocations {
        let Some(invoice_id) = allocation.invoice_id else {
            refunded_cents += allocation.amount_cents;
            continue;
        };
        let receivable = get_receivable(connection, invoice_id).await?;
        if allocation.kind == AllocationKind::Credit {
            reverse_credit(connection, now, payment_id, &receivable, allocation.amount_cents).await?;
        } else {
            reverse_application(connection, now, actor, payment_id, &receivable, allocation.amount_cents).await?;
        }
        payouts::publish_payout_change(connection, receivable.carrier_id).await?;
    }

    let entries = [
        Entry::debit(Account::UnappliedPayments, payment.amount_cents - refunded_cents),
        Entry::debit(Account::WriteOffs, refunded_cents),
        Entry::credit(Account::Cash, payment.amount_cents),
    ];
    post_for_payment(connection, now, TransactionKind::PaymentReversal, payment_id, &entries).await?;
    sqlx::query!(
        "UPDATE debtor_payments SET unapplied_cents = 0, reversed_at = $2, reversal_reason = $3 WHERE id = $1",
        payment_id,
        now.to_sqlx(),
        reason,
    )
    .execute(&mut *connection)
    .await?;
    let details = json!({ "amountCents": payment.amount_cents, "reason": reason });
    record_audit(connection, now, actor, "debtor_payment.reversed", payment_id, details).await
}

async fn reverse_credit(
    connection: &mut PgConnection,
    now: Timestamp,
    payment_id: Uuid,
    receivable: &Receivable,
    amount_cents: i64,
) -> ApiResult<()> {
    let mut entries = vec![Entry::credit(Account::UnappliedPayments, amount_cents)];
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
