//! One allocation of each kind but a recovery. The caller holds the locks of the payment and the carrier.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::closure::close_paid_receivable;
use super::payment::post_for_payment;
use super::recovery::get_unrecovered_write_off_cents;
use super::{Allocation, AllocationKind, Payment, Receivable, get_receivable};
use crate::audit::Actor;
use crate::error::{ApiError, ApiResult};
use crate::ledger::{Account, Entry, TransactionKind};
use crate::money::format_cents;
use crate::payouts::{self, Credit};
use crate::typed_values::parse_bank_reference;

/// The same-day ACH limit for one payment.
const MAX_CREDIT_CENTS: i64 = 100_000_000;

pub(super) async fn get_payable_receivable(
    connection: &mut PgConnection,
    payment: &Payment,
    invoice_id: Uuid,
) -> ApiResult<Receivable> {
    let receivable = get_receivable(connection, invoice_id).await?;
    if receivable.debtor_id != payment.debtor_id {
        let message = format!("invoice {} is not billed to {}", receivable.invoice_number, payment.debtor_name);
        return Err(ApiError::unprocessable("debtor_mismatch", message));
    }
    Ok(receivable)
}

pub(super) async fn apply_to_invoice(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payment: &Payment,
    invoice_id: Uuid,
    amount_cents: i64,
) -> ApiResult<()> {
    let receivable = get_payable_receivable(connection, payment, invoice_id).await?;
    receivable.check_open()?;
    if amount_cents > receivable.outstanding_cents {
        let outstanding = format_cents(receivable.outstanding_cents);
        let message = format!("invoice {} has only {outstanding} outstanding", receivable.invoice_number);
        return Err(ApiError::unprocessable("allocation_exceeds_invoice", message));
    }

    insert_allocation(connection, now, payment.id, Allocation::Invoice { invoice_id, amount_cents }, 0).await?;
    receivable.add_paid_cents(connection, amount_cents).await?;
    let entries = [
        Entry::debit(Account::UnappliedPayments, amount_cents),
        Entry::credit(Account::DebtorReceivable, amount_cents),
    ];
    receivable.post_entries(connection, now, TransactionKind::PaymentApplication, payment.id, &entries).await?;
    if amount_cents == receivable.outstanding_cents {
        close_paid_receivable(connection, now, actor, invoice_id).await?;
    }
    Ok(())
}

pub(super) async fn refund_debtor(
    connection: &mut PgConnection,
    now: Timestamp,
    payment: &Payment,
    reference: &str,
    amount_cents: i64,
) -> ApiResult<()> {
    let reference = &parse_bank_reference(reference).map_err(|code| ApiError::invalid_field("reference", code))?;
    insert_allocation(connection, now, payment.id, Allocation::Refund { reference, amount_cents }, 0).await?;
    let entries = [Entry::debit(Account::UnappliedPayments, amount_cents), Entry::credit(Account::Cash, amount_cents)];
    post_for_payment(connection, now, TransactionKind::PaymentRefund, payment.id, &entries).await
}

pub(super) async fn credit_carrier(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payment: &Payment,
    invoice_id: Uuid,
    amount_cents: i64,
) -> ApiResult<()> {
    let receivable = get_payable_receivable(connection, payment, invoice_id).await?;
    receivable.check_closed()?;
    if get_unrecovered_write_off_cents(connection, invoice_id).await? > 0 {
        let message = format!("invoice {} has a write-off; recover its shortfall first", receivable.invoice_number);
        return Err(ApiError::conflict("write_off_unrecovered", message));
    }
    if amount_cents > MAX_CREDIT_CENTS {
        let message = format!("a credit can be at most {}", format_cents(MAX_CREDIT_CENTS));
        return Err(ApiError::unprocessable("credit_too_large", message));
    }

    insert_allocation(connection, now, payment.id, Allocation::Credit { invoice_id, amount_cents }, 0).await?;
    let credit = Credit { owner: receivable.get_owner(), payment_id: payment.id, amount_cents, is_recovery: false };
    let mut entries = vec![Entry::debit(Account::UnappliedPayments, amount_cents)];
    entries.extend(payouts::create_credit(connection, now, actor, credit).await?);
    receivable.post_entries(connection, now, TransactionKind::PaymentCredit, payment.id, &entries).await
}

/// `write_off_cents` is zero except for a recovery.
pub(super) async fn insert_allocation(
    connection: &mut PgConnection,
    now: Timestamp,
    payment_id: Uuid,
    allocation: Allocation<'_>,
    write_off_cents: i64,
) -> ApiResult<()> {
    let (kind, refund_reference) = match allocation {
        Allocation::Invoice { .. } => (AllocationKind::Invoice, None),
        Allocation::Refund { reference, .. } => (AllocationKind::Refund, Some(reference)),
        Allocation::Credit { .. } => (AllocationKind::Credit, None),
        Allocation::Recovery { .. } => (AllocationKind::Recovery, None),
    };
    sqlx::query!(
        "INSERT INTO payment_allocations
             (id, payment_id, kind, invoice_id, amount_cents, write_off_cents, refund_reference, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        Uuid::now_v7(),
        payment_id,
        kind as AllocationKind,
        allocation.get_invoice_id(),
        allocation.get_amount_cents(),
        write_off_cents,
        refund_reference,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
