//! The step at which a payout reaches the carrier.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::locks::lock_payout;
use super::mail::notify_release_paid;
use super::{Payout, PayoutKind, PayoutMethod, PayoutStatus, get_payout};
use crate::audit::{Actor, record_audit};
use crate::banking_calendar::get_local_date;
use crate::carriers::get_carrier;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::invoices;
use crate::ledger::{self, Account, Entry, Posting, TransactionKind};
use crate::typed_values::parse_bank_reference;

/// A way to send one payout outside an ACH file.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum TransferMethod {
    Wire,
    Instant,
}

/// Records that staff sent a pending payout to the carrier's verified account.
pub async fn record_transfer(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout_id: Uuid,
    method: TransferMethod,
    reference: &str,
) -> ApiResult<()> {
    let reference = parse_bank_reference(reference).map_err(|code| ApiError::invalid_field("reference", code))?;
    let payout = lock_payout(connection, payout_id).await?;
    if payout.status == PayoutStatus::InTransit {
        let message = "the payout is in an ACH file; if it was also sent another way, \
                       void the file before it is uploaded or it is paid twice";
        return Err(ApiError::conflict("payout_in_ach_file", message));
    }
    if payout.status != PayoutStatus::Pending {
        return Err(ApiError::conflict("payout_not_pending", "the payout is no longer pending"));
    }
    check_not_held(&payout)?;

    let method = match method {
        TransferMethod::Wire => PayoutMethod::Wire,
        TransferMethod::Instant => PayoutMethod::Instant,
    };
    sqlx::query!(
        "UPDATE payouts
         SET method = $2, provider_ref = $3,
             bank_account_id = (SELECT bank_account_id FROM payout_destinations WHERE carrier_id = payouts.carrier_id)
         WHERE id = $1",
        payout_id,
        method as PayoutMethod,
        reference,
    )
    .execute(&mut *connection)
    .await?;
    let payout = get_payout(connection, payout_id).await?;
    complete_payout(connection, now, actor, &payout).await
}

pub(super) fn check_not_held(payout: &Payout) -> ApiResult<()> {
    match payout.hold_reason {
        None => Ok(()),
        Some(reason) => {
            let message = "the payout is held until the carrier and its bank account are both verified";
            Err(ApiError::conflict("payout_held", message).with_details(json!({ "holdReason": reason })))
        }
    }
}

/// Marks a pending or in-transit payout as paid. The caller holds the carrier's lock.
pub(crate) async fn complete_payout(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout: &Payout,
) -> ApiResult<()> {
    let time_zone = get_carrier(connection, payout.carrier_id).await?.time_zone;
    sqlx::query!(
        "UPDATE payouts SET status = 'paid', paid_at = $2, paid_on = $3
         WHERE id = $1 AND status IN ('pending', 'in_transit') RETURNING id",
        payout.id,
        now.to_sqlx(),
        get_local_date(now, &time_zone).to_sqlx(),
    )
    .fetch_one(&mut *connection)
    .await?;
    post_cash_movement(connection, now, TransactionKind::PayoutTransfer, payout, -payout.amount_cents).await?;

    let details =
        json!({ "amountCents": payout.amount_cents, "method": payout.method, "reference": payout.provider_ref });
    record_audit(connection, now, actor, "payout.paid", payout.id, details).await?;
    match payout.kind {
        PayoutKind::Advance => invoices::mark_funded(connection, now, actor, payout.invoice_id).await?,
        PayoutKind::ReserveRelease if payout.amount_cents > 0 => notify_release_paid(connection, payout).await?,
        PayoutKind::ReserveRelease => {}
    }
    publish_payout_change(connection, payout.carrier_id).await
}

/// Posts a payout's transfer (`cash_cents` negative) or its return (positive).
pub(super) async fn post_cash_movement(
    connection: &mut PgConnection,
    now: Timestamp,
    kind: TransactionKind,
    payout: &Payout,
    cash_cents: i64,
) -> ApiResult<()> {
    let posting = Posting {
        kind,
        reference_id: payout.id,
        carrier_id: Some(payout.carrier_id),
        invoice_id: Some(payout.invoice_id),
        entries: &[Entry::debit(Account::Cash, cash_cents), Entry::credit(Account::PayoutsPayable, cash_cents)],
    };
    ledger::post_transaction(connection, now, posting).await
}

pub(crate) async fn publish_payout_change(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<()> {
    publish_event(connection, Audience::CarrierOwner(carrier_id), Topic::Payouts).await
}
