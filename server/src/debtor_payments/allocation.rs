//! Moves a payment's unapplied money to invoices, back to the debtor or to a carrier.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::closure::close_paid_receivable;
use super::payment::{MAX_REFERENCE_LENGTH, lock_payment, post_for_payment};
use super::receivable::lock_receivables;
use super::{NewPayment, Payment, PaymentMethod, Receivable, get_receivable, record_payment};
use crate::ach::get_eastern_date;
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::ledger::{Account, Entry, TransactionKind};
use crate::money::format_cents;
use crate::payouts;
use crate::typed_values::parse_line;

/// The same-day ACH limit for one payment.
const MAX_CREDIT_CENTS: i64 = 100_000_000;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "allocation_kind", rename_all = "snake_case")]
pub enum AllocationKind {
    Invoice,
    Refund,
    Credit,
}

#[derive(Clone, Copy, Debug)]
pub enum Allocation<'a> {
    /// Pays all or part of an open invoice.
    Invoice { invoice_id: Uuid, amount_cents: i64 },
    /// Records that staff sent the money back to the debtor.
    Refund {
        reference: &'a str,
        amount_cents: i64,
    },
    /// Pays the money to the carrier of a closed invoice.
    Credit { invoice_id: Uuid, amount_cents: i64 },
}

impl Allocation<'_> {
    fn get_amount_cents(&self) -> i64 {
        let (Self::Invoice { amount_cents, .. }
        | Self::Refund { amount_cents, .. }
        | Self::Credit { amount_cents, .. }) = self;
        *amount_cents
    }

    fn get_invoice_id(&self) -> Option<Uuid> {
        match self {
            Self::Invoice { invoice_id, .. } | Self::Credit { invoice_id, .. } => Some(*invoice_id),
            Self::Refund { .. } => None,
        }
    }
}

/// Makes all of `allocations` or none. `expected_unapplied_cents` is the balance that staff saw,
/// so that a repeated request is refused.
pub async fn allocate_payment(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payment_id: Uuid,
    expected_unapplied_cents: i64,
    allocations: &[Allocation<'_>],
) -> ApiResult<()> {
    let payment = lock_payment(connection, payment_id).await?;
    let total_cents = check_amounts(&payment, expected_unapplied_cents, allocations)?;
    let invoice_ids: Vec<Uuid> = allocations
        .iter()
        .filter_map(Allocation::get_invoice_id)
        .collect();
    lock_receivables(connection, &invoice_ids).await?;

    for allocation in allocations {
        match *allocation {
            Allocation::Invoice {
                invoice_id,
                amount_cents,
            } => {
                apply_to_invoice(connection, now, actor, &payment, invoice_id, amount_cents)
                    .await?;
            }
            Allocation::Refund {
                reference,
                amount_cents,
            } => {
                refund_debtor(connection, now, &payment, reference, amount_cents).await?;
            }
            Allocation::Credit {
                invoice_id,
                amount_cents,
            } => {
                credit_carrier(connection, now, actor, &payment, invoice_id, amount_cents).await?;
            }
        }
    }

    sqlx::query!(
        "UPDATE debtor_payments SET unapplied_cents = unapplied_cents - $2 WHERE id = $1",
        payment_id,
        total_cents,
    )
    .execute(&mut *connection)
    .await?;
    let details = json!({ "amountCents": total_cents, "invoiceIds": invoice_ids });
    record_audit(
        connection,
        now,
        actor,
        "debtor_payment.allocated",
        payment_id,
        details,
    )
    .await
}

/// Records a check, received today, for what is outstanding on the invoice, and applies it.
pub async fn record_payment_in_full(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
    reference: &str,
) -> ApiResult<Uuid> {
    let receivable = get_receivable(connection, invoice_id).await?;
    receivable.check_open()?;
    let amount_cents = receivable.outstanding_cents;
    let payment = NewPayment {
        debtor_id: receivable.debtor_id,
        method: PaymentMethod::Check,
        reference,
        received_on: get_eastern_date(now),
        amount_cents,
    };
    let payment_id = record_payment(connection, now, actor, &payment).await?;
    let allocations = [Allocation::Invoice {
        invoice_id,
        amount_cents,
    }];
    allocate_payment(
        connection,
        now,
        actor,
        payment_id,
        amount_cents,
        &allocations,
    )
    .await?;
    Ok(payment_id)
}

/// Returns the sum of `allocations`.
fn check_amounts(
    payment: &Payment,
    expected_unapplied_cents: i64,
    allocations: &[Allocation],
) -> ApiResult<i64> {
    let unapplied = format_cents(payment.unapplied_cents);
    if payment.unapplied_cents != expected_unapplied_cents {
        let message = format!("the payment has changed: {unapplied} is unapplied now");
        return Err(ApiError::conflict("payment_changed", message));
    }
    if allocations.is_empty()
        || allocations
            .iter()
            .any(|allocation| allocation.get_amount_cents() <= 0)
    {
        return Err(ApiError::unprocessable(
            "allocation_empty",
            "enter an amount above zero",
        ));
    }
    let total_cents = allocations
        .iter()
        .map(Allocation::get_amount_cents)
        .fold(0, i64::saturating_add);
    if total_cents > payment.unapplied_cents {
        let message = format!(
            "the total, {}, is more than the unapplied {unapplied}",
            format_cents(total_cents)
        );
        return Err(ApiError::unprocessable(
            "allocation_exceeds_payment",
            message,
        ));
    }
    Ok(total_cents)
}

async fn get_payable_receivable(
    connection: &mut PgConnection,
    payment: &Payment,
    invoice_id: Uuid,
) -> ApiResult<Receivable> {
    let receivable = get_receivable(connection, invoice_id).await?;
    if receivable.debtor_id != payment.debtor_id {
        let message = format!(
            "invoice {} is not billed to {}",
            receivable.invoice_number, payment.debtor_name
        );
        return Err(ApiError::unprocessable("debtor_mismatch", message));
    }
    Ok(receivable)
}

async fn apply_to_invoice(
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
        let message = format!(
            "invoice {} has only {outstanding} outstanding",
            receivable.invoice_number
        );
        return Err(ApiError::unprocessable(
            "allocation_exceeds_invoice",
            message,
        ));
    }

    insert_allocation(
        connection,
        now,
        payment.id,
        Allocation::Invoice {
            invoice_id,
            amount_cents,
        },
    )
    .await?;
    receivable.add_paid_cents(connection, amount_cents).await?;
    let entries = [
        Entry::debit(Account::UnappliedPayments, amount_cents),
        Entry::credit(Account::DebtorReceivable, amount_cents),
    ];
    receivable
        .post_entries(
            connection,
            now,
            TransactionKind::PaymentApplication,
            payment.id,
            &entries,
        )
        .await?;
    if amount_cents == receivable.outstanding_cents {
        close_paid_receivable(connection, now, actor, invoice_id).await?;
    }
    Ok(())
}

async fn refund_debtor(
    connection: &mut PgConnection,
    now: Timestamp,
    payment: &Payment,
    reference: &str,
    amount_cents: i64,
) -> ApiResult<()> {
    let reference = &parse_line(reference, MAX_REFERENCE_LENGTH)
        .map_err(|code| ApiError::invalid_field("reference", code))?;
    insert_allocation(
        connection,
        now,
        payment.id,
        Allocation::Refund {
            reference,
            amount_cents,
        },
    )
    .await?;
    let entries = [
        Entry::debit(Account::UnappliedPayments, amount_cents),
        Entry::credit(Account::Cash, amount_cents),
    ];
    post_for_payment(
        connection,
        now,
        TransactionKind::PaymentRefund,
        payment.id,
        &entries,
    )
    .await
}

async fn credit_carrier(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payment: &Payment,
    invoice_id: Uuid,
    amount_cents: i64,
) -> ApiResult<()> {
    let receivable = get_payable_receivable(connection, payment, invoice_id).await?;
    if receivable.outstanding_cents > 0 {
        let message = format!(
            "invoice {} is still open; apply the money to it first",
            receivable.invoice_number
        );
        return Err(ApiError::conflict("invoice_open", message));
    }
    if amount_cents > MAX_CREDIT_CENTS {
        let message = format!("a credit can be at most {}", format_cents(MAX_CREDIT_CENTS));
        return Err(ApiError::unprocessable("credit_too_large", message));
    }

    insert_allocation(
        connection,
        now,
        payment.id,
        Allocation::Credit {
            invoice_id,
            amount_cents,
        },
    )
    .await?;
    let deductions = payouts::create_credit(
        connection,
        now,
        actor,
        receivable.get_owner(),
        payment.id,
        amount_cents,
    )
    .await?;
    let entries = [
        Entry::debit(Account::UnappliedPayments, amount_cents),
        Entry::credit(Account::CarrierCharges, deductions.charges_cents),
        Entry::credit(Account::PayoutsPayable, deductions.payout_cents),
    ];
    receivable
        .post_entries(
            connection,
            now,
            TransactionKind::PaymentCredit,
            payment.id,
            &entries,
        )
        .await
}

async fn insert_allocation(
    connection: &mut PgConnection,
    now: Timestamp,
    payment_id: Uuid,
    allocation: Allocation<'_>,
) -> ApiResult<()> {
    let (kind, refund_reference) = match allocation {
        Allocation::Invoice { .. } => (AllocationKind::Invoice, None),
        Allocation::Refund { reference, .. } => (AllocationKind::Refund, Some(reference)),
        Allocation::Credit { .. } => (AllocationKind::Credit, None),
    };
    sqlx::query!(
        "INSERT INTO payment_allocations (id, payment_id, kind, invoice_id, amount_cents, refund_reference, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        Uuid::now_v7(),
        payment_id,
        kind as AllocationKind,
        allocation.get_invoice_id(),
        allocation.get_amount_cents(),
        refund_reference,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
