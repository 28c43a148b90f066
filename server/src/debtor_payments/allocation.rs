//! Moves a payment's unapplied money to invoices, back to the debtor or to a carrier.

use jiff::Timestamp;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::Payment;
use super::allocation_targets::{apply_to_invoice, credit_carrier, refund_debtor};
use super::payment::lock_payment;
use super::receivable::lock_receivables;
use super::recovery::recover_shortfall;
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::money::format_cents;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "allocation_kind", rename_all = "snake_case")]
pub enum AllocationKind {
    Invoice,
    Refund,
    Credit,
    Recovery,
}

#[derive(Clone, Copy, Debug)]
pub enum Allocation<'a> {
    /// Pays all or part of an open invoice.
    Invoice { invoice_id: Uuid, amount_cents: i64 },
    /// Records that staff sent the money back to the debtor.
    Refund { reference: &'a str, amount_cents: i64 },
    /// Pays the money to the carrier of a closed invoice.
    Credit { invoice_id: Uuid, amount_cents: i64 },
    /// Pays all or part of the shortfall of a closed invoice.
    Recovery { invoice_id: Uuid, amount_cents: i64 },
}

impl Allocation<'_> {
    pub(super) fn get_amount_cents(&self) -> i64 {
        let (Self::Invoice { amount_cents, .. }
        | Self::Refund { amount_cents, .. }
        | Self::Credit { amount_cents, .. }
        | Self::Recovery { amount_cents, .. }) = self;
        *amount_cents
    }

    pub(super) fn get_invoice_id(&self) -> Option<Uuid> {
        match self {
            Self::Invoice { invoice_id, .. } | Self::Credit { invoice_id, .. } | Self::Recovery { invoice_id, .. } => {
                Some(*invoice_id)
            }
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
    let invoice_ids: Vec<Uuid> = allocations.iter().filter_map(Allocation::get_invoice_id).collect();
    lock_receivables(connection, &invoice_ids).await?;

    for allocation in allocations {
        match *allocation {
            Allocation::Invoice { invoice_id, amount_cents } => {
                apply_to_invoice(connection, now, actor, &payment, invoice_id, amount_cents).await?;
            }
            Allocation::Refund { reference, amount_cents } => {
                refund_debtor(connection, now, &payment, reference, amount_cents).await?;
            }
            Allocation::Credit { invoice_id, amount_cents } => {
                credit_carrier(connection, now, actor, &payment, invoice_id, amount_cents).await?;
            }
            Allocation::Recovery { invoice_id, amount_cents } => {
                recover_shortfall(connection, now, actor, &payment, invoice_id, amount_cents).await?;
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
    record_audit(connection, now, actor, "debtor_payment.allocated", payment_id, details).await
}

/// Returns the sum of `allocations`.
fn check_amounts(payment: &Payment, expected_unapplied_cents: i64, allocations: &[Allocation]) -> ApiResult<i64> {
    let unapplied = format_cents(payment.unapplied_cents);
    if payment.unapplied_cents != expected_unapplied_cents {
        let message = format!("the payment has changed: {unapplied} is unapplied now");
        return Err(ApiError::conflict("payment_changed", message));
    }
    if allocations.is_empty() || allocations.iter().any(|allocation| allocation.get_amount_cents() <= 0) {
        return Err(ApiError::unprocessable("allocation_empty", "enter an amount above zero"));
    }
    let total_cents = allocations.iter().map(Allocation::get_amount_cents).fold(0, i64::saturating_add);
    if total_cents > payment.unapplied_cents {
        let message = format!("the total, {}, is more than the unapplied {unapplied}", format_cents(total_cents));
        return Err(ApiError::unprocessable("allocation_exceeds_payment", message));
    }
    Ok(total_cents)
}
