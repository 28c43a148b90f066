//! The step at which a payout reaches the carrier.

use jiff::Timestamp;
use jiff::civil::{Date, Time, time};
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
use crate::typed_values::{parse_bank_reference, parse_line};

const ACH_AVAILABILITY_TIME: Time = time(17, 0, 0, 0);

const MAX_REASON_LENGTH: usize = 300;

/// A way to send one payout outside an ACH file.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum TransferMethod {
    Wire,
    Instant,
}

/// The bank account that `start_transfer` pinned.
#[derive(Debug)]
pub struct TransferDestination {
    pub bank_account_id: Uuid,
    pub holder_name: String,
    /// True if the payout would now be held, or sent to another account.
    pub is_outdated: bool,
}

/// Reserves a pending payout before staff send it, so that no ACH file or other transfer takes it.
pub async fn start_transfer(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout_id: Uuid,
    method: TransferMethod,
) -> ApiResult<()> {
    let payout = reserve_payout(connection, payout_id, method).await?;
    let details = json!({ "amountCents": payout.amount_cents, "method": payout.method });
    record_audit(connection, now, actor, "payout.transfer_started", payout_id, details).await?;
    publish_payout_change(connection, payout.carrier_id).await
}

/// Marks a started transfer as paid. It ignores a later hold or bank change, because the money has left.
pub async fn record_transfer_reference(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout_id: Uuid,
    reference: &str,
) -> ApiResult<()> {
    let reference = parse_bank_reference(reference).map_err(|code| ApiError::invalid_field("reference", code))?;
    check_transfer_started(&lock_payout(connection, payout_id).await?)?;
    sqlx::query!("UPDATE payouts SET provider_ref = $2 WHERE id = $1", payout_id, reference)
        .execute(&mut *connection)
        .await?;
    let payout = get_payout(connection, payout_id).await?;
    complete_payout(connection, now, actor, &payout).await
}

/// Sets a started transfer that was not sent back to `pending`.
pub async fn release_transfer(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let reason = parse_line(reason, MAX_REASON_LENGTH).map_err(|code| ApiError::invalid_field("reason", code))?;
    let payout = lock_payout(connection, payout_id).await?;
    check_transfer_started(&payout)?;
    sqlx::query!(
        "UPDATE payouts SET status = 'pending', method = NULL, bank_account_id = NULL WHERE id = $1",
        payout_id
    )
    .execute(&mut *connection)
    .await?;
    record_audit(connection, now, actor, "payout.transfer_released", payout_id, json!({ "reason": reason })).await?;
    publish_payout_change(connection, payout.carrier_id).await
}

/// Reserves a pending payout and records its reference in one step. `connection` must be in a transaction.
pub async fn record_transfer(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout_id: Uuid,
    method: TransferMethod,
    reference: &str,
) -> ApiResult<()> {
    reserve_payout(connection, payout_id, method).await?;
    record_transfer_reference(connection, now, actor, payout_id, reference).await
}

/// Returns `None` unless the payout has a started transfer.
pub async fn find_transfer_destination(
    connection: &mut PgConnection,
    payout_id: Uuid,
) -> ApiResult<Option<TransferDestination>> {
    Ok(sqlx::query_as!(
        TransferDestination,
        r#"SELECT account.id AS "bank_account_id!", account.holder_name AS "holder_name!",
                  (destination.hold_reason IS NOT NULL OR destination.bank_account_id <> account.id) AS "is_outdated!"
           FROM payouts payout
           JOIN bank_accounts account ON account.id = payout.bank_account_id
           JOIN payout_destinations destination ON destination.carrier_id = payout.carrier_id
           WHERE payout.id = $1 AND payout.status = 'in_transit' AND payout.method <> 'ach'"#,
        payout_id,
    )
    .fetch_optional(connection)
    .await?)
}

/// Sets a pending payout that is not held to `in_transit`, and pins `method` and the current bank account.
async fn reserve_payout(connection: &mut PgConnection, payout_id: Uuid, method: TransferMethod) -> ApiResult<Payout> {
    let payout = lock_payout(connection, payout_id).await?;
    if payout.is_transfer_started() {
        let message = "a wire or instant payment has already been started for the payout; do not send another";
        return Err(ApiError::conflict("transfer_already_started", message));
    }
    if payout.status == PayoutStatus::InTransit {
        let message = "the payout is in an ACH file; it can leave another way only after the file is voided";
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
        "UPDATE payouts SET status = 'in_transit', method = $2, bank_account_id = destination.bank_account_id
         FROM payout_destinations destination
         WHERE id = $1 AND status = 'pending'
             AND destination.carrier_id = payouts.carrier_id AND destination.hold_reason IS NULL
         RETURNING id",
        payout_id,
        method as PayoutMethod,
    )
    .fetch_one(&mut *connection)
    .await?;
    get_payout(connection, payout_id).await
}

fn check_transfer_started(payout: &Payout) -> ApiResult<()> {
    if payout.is_transfer_started() {
        return Ok(());
    }
    Err(ApiError::conflict("transfer_not_started", "the payout has no wire or instant payment in progress"))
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

/// When a payout that is confirmed at `now` was paid, with the carrier's date. If its ACH file was effective
/// on an earlier day, that is the time by which the carrier's bank had to make the money available.
pub(super) async fn get_paid_time(
    connection: &mut PgConnection,
    now: Timestamp,
    payout: &Payout,
) -> ApiResult<(Timestamp, Date)> {
    let time_zone = get_carrier(connection, payout.carrier_id).await?.time_zone;
    let today = get_local_date(now, &time_zone);
    let effective_date = sqlx::query_scalar!(
        "SELECT effective_date FROM ach_entries JOIN ach_files ON ach_files.id = file_id
         WHERE payout_id = $1 AND NOT is_voided AND effective_date < $2",
        payout.id,
        today.to_sqlx(),
    )
    .fetch_optional(connection)
    .await?;
    let Some(effective_date) = effective_date.map(Date::from) else {
        return Ok((now, today));
    };
    let available_at = time_zone.to_timestamp(effective_date.to_datetime(ACH_AVAILABILITY_TIME));
    Ok((available_at.map_err(ApiError::internal)?, effective_date))
}

/// Marks a pending or in-transit payout as paid. The caller holds the carrier's lock.
pub(crate) async fn complete_payout(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout: &Payout,
) -> ApiResult<()> {
    let (paid_at, paid_on) = get_paid_time(connection, now, payout).await?;
    sqlx::query!(
        "UPDATE payouts SET status = 'paid', paid_at = $2, paid_on = $3
         WHERE id = $1 AND status IN ('pending', 'in_transit') RETURNING id",
        payout.id,
        paid_at.to_sqlx(),
        paid_on.to_sqlx(),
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
