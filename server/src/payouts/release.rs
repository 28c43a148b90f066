//! Payouts that follow a debtor's payment. The caller holds the carrier's lock and posts to the ledger.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::creation::{NewPayout, insert_payout};
use super::mail::notify_charges_recovered;
use super::types::DUPLICATE_RETURN_CODE;
use super::{
    ChargeReason, Deductions, NewCharge, PayoutKind, PayoutStatus, calculate_deductions, get_payout, insert_charge,
};
use crate::audit::Actor;
use crate::error::ApiResult;
use crate::ledger::{self, Account, Entry};

#[derive(Clone, Copy, Debug)]
pub(crate) struct InvoiceOwner {
    pub carrier_id: Uuid,
    pub invoice_id: Uuid,
}

/// `shortfall_cents` has already been subtracted from `release_cents`. A zero release creates no payout.
pub(crate) async fn create_release(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    owner: InvoiceOwner,
    release_cents: i64,
    shortfall_cents: i64,
) -> ApiResult<()> {
    if release_cents > 0 {
        let payout = NewPayout {
            owner,
            kind: PayoutKind::ReserveRelease,
            deductions: Deductions { charges_cents: 0, fuel_cents: 0, payout_cents: release_cents },
            shortfall_cents,
            credited_payment_id: None,
            is_recovery: false,
        };
        insert_payout(connection, now, actor, payout).await?;
    }
    Ok(())
}

/// Money of a debtor's payment that belongs to the carrier.
pub(crate) struct Credit {
    pub owner: InvoiceOwner,
    pub payment_id: Uuid,
    pub amount_cents: i64,
    /// True for the carrier's share of a shortfall paid late, and false for an overpayment.
    pub is_recovery: bool,
}

/// Passes `credit` to the carrier, less the carrier's open charges. Returns the ledger credits.
/// A zero credit creates no payout.
pub(crate) async fn create_credit(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    credit: Credit,
) -> ApiResult<[Entry; 2]> {
    let balances = ledger::get_carrier_balances(connection, credit.owner.carrier_id).await?;
    let deductions = calculate_deductions(credit.amount_cents, balances, false);
    if credit.amount_cents > 0 {
        let payout = NewPayout {
            owner: credit.owner,
            kind: PayoutKind::ReserveRelease,
            deductions,
            shortfall_cents: 0,
            credited_payment_id: Some(credit.payment_id),
            is_recovery: credit.is_recovery,
        };
        let payout_id = insert_payout(connection, now, actor, payout).await?;
        if credit.is_recovery && deductions.charges_cents > 0 {
            let inserted = get_payout(connection, payout_id).await?;
            notify_charges_recovered(connection, &inserted).await?;
        }
    }
    Ok([
        Entry::credit(Account::CarrierCharges, deductions.charges_cents),
        Entry::credit(Account::PayoutsPayable, deductions.payout_cents),
    ])
}

/// Takes back the invoice's reserve release or, given `credited_payment_id`, that payment's credits.
/// What is still owed to the carrier is cancelled, and the rest becomes a charge. Returns the debits.
pub(crate) async fn recall_releases(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: InvoiceOwner,
    credited_payment_id: Option<Uuid>,
) -> ApiResult<[Entry; 2]> {
    let releases = sqlx::query!(
        "UPDATE payouts SET is_reversed = true
         WHERE invoice_id = $1 AND kind = 'reserve_release' AND credited_payment_id IS NOT DISTINCT FROM $2
             AND NOT is_reversed AND (status <> 'failed' OR is_awaiting_replacement)
         RETURNING id, status, return_code, amount_cents, charges_cents",
        owner.invoice_id,
        credited_payment_id,
    )
    .fetch_all(&mut *connection)
    .await?;

    let (mut cancelled_cents, mut charged_cents) = (0, 0);
    for release in releases {
        charged_cents += release.charges_cents;
        let may_have_arrived = matches!(release.status, PayoutStatus::InTransit | PayoutStatus::Paid)
            || release.return_code.as_deref() == Some(DUPLICATE_RETURN_CODE);
        if may_have_arrived {
            charged_cents += release.amount_cents;
            continue;
        }
        cancelled_cents += release.amount_cents;
        sqlx::query!(
            "UPDATE payouts
             SET status = 'failed', failed_at = coalesce(failed_at, $2), is_awaiting_replacement = false
             WHERE id = $1",
            release.id,
            now.to_sqlx(),
        )
        .execute(&mut *connection)
        .await?;
    }

    let charge = NewCharge { owner, reason: ChargeReason::BouncedPayment, amount_cents: charged_cents };
    insert_charge(connection, now, charge).await?;
    Ok([Entry::debit(Account::PayoutsPayable, cancelled_cents), Entry::debit(Account::CarrierCharges, charged_cents)])
}
