//! Payouts that the receiving bank sent back, and their replacements.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::locks::lock_payout;
use super::mail::notify_return;
use super::transfer::{check_not_held, post_cash_movement};
use super::{PayoutKind, PayoutStatus, get_payout, publish_payout_change};
use crate::audit::{Actor, record_audit};
use crate::banking_calendar::get_payment_date;
use crate::carriers::get_carrier;
use crate::error::{ApiError, ApiResult};
use crate::ledger::TransactionKind;
use crate::{bank_accounts, invoices};

/// The NACHA return codes that apply to credits.
pub const RETURN_REASONS: &[(&str, &str)] = &[
    ("R02", "Account closed"),
    ("R03", "No account, or unable to locate it"),
    ("R04", "Invalid account number"),
    ("R06", "Returned at our bank's request"),
    ("R12", "Account sold to another bank"),
    ("R15", "Account holder deceased"),
    ("R16", "Account frozen"),
    ("R17", "Entry could not be processed"),
    ("R20", "Account does not accept payments"),
    ("R23", "Refused by the receiver"),
    ("R24", "Duplicate entry"),
];

const ACCOUNT_DISABLING_CODES: [&str; 3] = ["R02", "R03", "R04"];

/// Fails a payout that was sent, reverses its transfer and tells the owner.
pub async fn return_payout(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout_id: Uuid,
    return_code: &str,
) -> ApiResult<()> {
    let payout = lock_payout(connection, payout_id).await?;
    let accounts = sqlx::query!(
        r#"UPDATE payouts SET status = 'failed', failed_at = $2, return_code = $3, is_awaiting_replacement = true
           WHERE id = $1 AND (status = 'paid' OR status = 'in_transit' AND method = 'ach')
               AND bank_account_id IS NOT NULL
           RETURNING bank_account_id AS "returning_id!",
               (SELECT id FROM bank_accounts
                WHERE carrier_id = payouts.carrier_id AND replaced_at IS NULL AND status = 'verified') AS verified_id"#,
        payout_id,
        now.to_sqlx(),
        return_code,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::conflict("payout_not_sent", "only a payout that is in an ACH file or paid can be returned")
    })?;

    if payout.status == PayoutStatus::Paid {
        post_cash_movement(connection, now, TransactionKind::PayoutReturn, &payout, payout.amount_cents).await?;
        if payout.kind == PayoutKind::Advance {
            invoices::revert_funding(connection, now, actor, payout.invoice_id).await?;
        }
    }
    if ACCOUNT_DISABLING_CODES.contains(&return_code) {
        bank_accounts::disable_bank_account(connection, now, actor, accounts.returning_id).await?;
    }
    let details = json!({ "amountCents": payout.amount_cents, "returnCode": return_code });
    record_audit(connection, now, actor, "payout.returned", payout_id, details).await?;

    // The carrier has moved to another account since, and staff have verified it.
    if accounts.verified_id.is_some_and(|account_id| account_id != accounts.returning_id) {
        replace_unless_duplicate(connection, now, actor, payout_id).await?;
    }
    let returned = get_payout(connection, payout_id).await?;
    notify_return(connection, &returned).await?;
    publish_payout_change(connection, payout.carrier_id).await
}

/// Replaces the returned payouts, except duplicates, of a carrier whose account staff have just verified,
/// which also releases its held payouts. The caller holds the carrier's lock.
pub async fn replace_returned_payouts(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
) -> ApiResult<()> {
    let payout_ids = sqlx::query_scalar!(
        "SELECT id FROM payouts WHERE carrier_id = $1 AND is_awaiting_replacement ORDER BY failed_at, id",
        carrier_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    for payout_id in payout_ids {
        replace_unless_duplicate(connection, now, actor, payout_id).await?;
    }
    publish_payout_change(connection, carrier_id).await
}

/// Replaces a returned payout after staff have confirmed that it is owed and that the verified account works.
/// Returns the replacement's id.
pub async fn resend_payout(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout_id: Uuid,
) -> ApiResult<Uuid> {
    let payout = lock_payout(connection, payout_id).await?;
    if !payout.is_awaiting_replacement {
        return Err(ApiError::conflict("payout_not_returned", "the payout is not waiting for a replacement"));
    }
    check_not_held(&payout)?;
    let replacement_id = replace_payout(connection, now, actor, payout.carrier_id, payout_id).await?;
    publish_payout_change(connection, payout.carrier_id).await?;
    Ok(replacement_id)
}

/// The automatic replacement. Only `resend_payout` replaces a payout returned as a duplicate.
async fn replace_unless_duplicate(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout_id: Uuid,
) -> ApiResult<()> {
    let payout = get_payout(connection, payout_id).await?;
    if !payout.is_returned_as_duplicate() {
        replace_payout(connection, now, actor, payout.carrier_id, payout_id).await?;
    }
    Ok(())
}

/// Posts nothing: the returned amount is still payable, and deductions are not taken again.
async fn replace_payout(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    payout_id: Uuid,
) -> ApiResult<Uuid> {
    let time_zone = get_carrier(connection, carrier_id).await?.time_zone;
    let replacement_id = sqlx::query_scalar!(
        "WITH returned AS (
             UPDATE payouts SET is_awaiting_replacement = false WHERE id = $1 AND is_awaiting_replacement RETURNING *
         )
         INSERT INTO payouts (id, payment_date, created_at, replaces_payout_id, original_payout_id, carrier_id,
                              invoice_id, kind, amount_cents, charges_cents, fuel_cents, shortfall_cents,
                              credited_payment_id, is_recovery, is_reversed)
         SELECT $2, $3, $4, id, coalesce(original_payout_id, id), carrier_id, invoice_id, kind, amount_cents,
                charges_cents, fuel_cents, shortfall_cents, credited_payment_id, is_recovery, is_reversed
         FROM returned
         RETURNING id",
        payout_id,
        Uuid::now_v7(),
        get_payment_date(now, &time_zone).to_sqlx(),
        now.to_sqlx(),
    )
    .fetch_one(&mut *connection)
    .await?;
    let details = json!({ "replacementId": replacement_id });
    record_audit(connection, now, actor, "payout.replaced", payout_id, details).await?;
    Ok(replacement_id)
}
