//! Payouts that the bank returned as a duplicate entry (R24) while the carrier kept the other copy.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::locks::lock_payout;
use super::mail::notify_duplicate_closed;
use super::transfer::{get_paid_time, post_cash_movement};
use super::{PayoutKind, publish_payout_change};
use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::invoices;
use crate::ledger::TransactionKind;
use crate::typed_values::parse_line;

const MAX_EVIDENCE_LENGTH: usize = 300;

/// Sets the payout to `paid` without a replacement: two copies left and one came back. It keeps its
/// return code, and the date on which it was first paid. `evidence` says how staff know.
pub async fn close_duplicate_return(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    payout_id: Uuid,
    evidence: &str,
) -> ApiResult<()> {
    let evidence =
        parse_line(evidence, MAX_EVIDENCE_LENGTH).map_err(|code| ApiError::invalid_field("evidence", code))?;
    let payout = lock_payout(connection, payout_id).await?;
    if !(payout.is_awaiting_replacement && payout.is_returned_as_duplicate()) {
        return Err(ApiError::conflict("payout_not_duplicate", "the payout has no open return for a duplicate entry"));
    }

    let (paid_at, paid_on) = get_paid_time(connection, now, &payout).await?;
    let paid_at = payout.paid_at.unwrap_or(paid_at);
    sqlx::query!(
        "UPDATE payouts SET status = 'paid', failed_at = NULL, is_awaiting_replacement = false,
                            paid_at = $2, paid_on = coalesce(paid_on, $3)
         WHERE id = $1",
        payout_id,
        paid_at.to_sqlx(),
        paid_on.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    post_cash_movement(connection, now, TransactionKind::PayoutTransfer, &payout, -payout.amount_cents).await?;
    if payout.kind == PayoutKind::Advance {
        invoices::restore_funding(connection, now, actor, payout.invoice_id, paid_at).await?;
    }

    let details = json!({ "amountCents": payout.amount_cents, "evidence": evidence });
    record_audit(connection, now, actor, "payout.duplicate_closed", payout_id, details).await?;
    notify_duplicate_closed(connection, &payout).await?;
    publish_payout_change(connection, payout.carrier_id).await
}
