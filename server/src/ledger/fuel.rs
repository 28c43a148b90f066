use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Account, Entry, Posting, TransactionKind, post_transaction};
use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum FuelMovement {
    Purchase,
    Refund,
    /// A payment from the carrier. A repayment from an advance is part of that advance's posting.
    Repayment,
}

/// Changes the carrier's fuel balance. A negative `amount_cents` corrects an earlier posting.
pub async fn post_fuel_movement(
    connection: &mut PgConnection,
    now: Timestamp,
    movement: FuelMovement,
    carrier_id: Uuid,
    reference_id: Uuid,
    amount_cents: i64,
) -> ApiResult<()> {
    let (kind, debited, credited) = match movement {
        FuelMovement::Purchase => (TransactionKind::FuelPurchase, Account::FuelBalance, Account::CardProcessorPayable),
        FuelMovement::Refund => (TransactionKind::FuelRefund, Account::CardProcessorPayable, Account::FuelBalance),
        FuelMovement::Repayment => (TransactionKind::FuelRepayment, Account::Cash, Account::FuelBalance),
    };
    let posting = Posting {
        kind,
        reference_id,
        carrier_id: Some(carrier_id),
        invoice_id: None,
        entries: &[Entry::debit(debited, amount_cents), Entry::credit(credited, amount_cents)],
    };
    post_transaction(connection, now, posting).await
}
