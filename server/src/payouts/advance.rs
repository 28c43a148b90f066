use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::creation::{NewPayout, insert_payout};
use super::{InvoiceOwner, PayoutKind};
use crate::audit::Actor;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::ledger::{self, Account, CarrierBalances, Entry, Posting, TransactionKind};

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Deductions {
    pub charges_cents: i64,
    pub fuel_cents: i64,
    /// What remains for the carrier.
    pub payout_cents: i64,
}

/// Deducts charges first, then the fuel balance if `pays_fuel_balance`, and stops at zero.
pub fn calculate_deductions(gross_cents: i64, balances: CarrierBalances, pays_fuel_balance: bool) -> Deductions {
    let charges_cents = balances.charges_cents.clamp(0, gross_cents);
    let fuel_cents = if pays_fuel_balance { balances.fuel_cents.clamp(0, gross_cents - charges_cents) } else { 0 };
    Deductions { charges_cents, fuel_cents, payout_cents: gross_cents - charges_cents - fuel_cents }
}

/// Opens the invoice's receivable and creates its advance. The caller holds the carrier's lock and
/// has set the invoice to `approved`.
pub async fn create_advance(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
) -> ApiResult<Uuid> {
    let invoice = sqlx::query!(
        r#"WITH opened AS (
               INSERT INTO receivables (invoice_id, carrier_id, debtor_id, invoice_date, amount_cents)
               SELECT id, carrier_id, debtor_id, invoice_date, amount_cents FROM invoices WHERE id = $1
           )
           SELECT carrier_id, amount_cents AS "amount_cents!", advance_cents AS "advance_cents!", pays_fuel_balance
           FROM invoices WHERE id = $1"#,
        invoice_id,
    )
    .fetch_one(&mut *connection)
    .await?;

    let balances = ledger::get_carrier_balances(connection, invoice.carrier_id).await?;
    let deductions = calculate_deductions(invoice.advance_cents, balances, invoice.pays_fuel_balance);
    let payout = NewPayout {
        owner: InvoiceOwner { carrier_id: invoice.carrier_id, invoice_id },
        kind: PayoutKind::Advance,
        deductions,
        shortfall_cents: 0,
        credited_payment_id: None,
        is_recovery: false,
    };
    let payout_id = insert_payout(connection, now, actor, payout).await?;

    let posting = Posting {
        kind: TransactionKind::Advance,
        reference_id: payout_id,
        carrier_id: Some(invoice.carrier_id),
        invoice_id: Some(invoice_id),
        entries: &[
            Entry::debit(Account::DebtorReceivable, invoice.amount_cents),
            Entry::credit(Account::ReserveHeld, invoice.amount_cents - invoice.advance_cents),
            Entry::credit(Account::CarrierCharges, deductions.charges_cents),
            Entry::credit(Account::FuelBalance, deductions.fuel_cents),
            Entry::credit(Account::PayoutsPayable, deductions.payout_cents),
        ],
    };
    ledger::post_transaction(connection, now, posting).await?;
    if deductions.fuel_cents > 0 {
        publish_event(connection, Audience::Carrier(invoice.carrier_id), Topic::FuelCards).await?;
    }
    Ok(payout_id)
}

pub async fn get_active_advance_id(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<Uuid> {
    sqlx::query_scalar!(
        "SELECT id FROM payouts WHERE invoice_id = $1 AND kind = 'advance' AND status <> 'failed'",
        invoice_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("payout_not_found", format!("invoice {invoice_id} has no active advance")))
}
