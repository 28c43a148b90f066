use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::types::DUPLICATE_RETURN_CODE;
use super::{HoldReason, Payout, load_payouts};
use crate::error::ApiResult;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PayoutSummary {
    /// Payouts paid today, and those due today or earlier that are neither held nor failed.
    pub available_today_cents: i64,
    pub held_cents: i64,
    /// Why the carrier's payouts cannot leave, whether or not any is waiting.
    pub hold_reason: Option<HoldReason>,
    /// Returned payouts that have no replacement yet.
    pub returned_cents: i64,
    /// The latest of those.
    pub returned_payout_id: Option<Uuid>,
    /// The part of `returnedCents` that came back as a duplicate entry, which the carrier may already have.
    pub duplicate_cents: i64,
    pub last_payout: Option<Payout>,
}

/// `today` is in the carrier's time zone.
pub async fn get_payout_summary(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    today: Date,
) -> ApiResult<PayoutSummary> {
    let row = sqlx::query!(
        r#"SELECT (SELECT hold_reason FROM payout_destinations WHERE carrier_id = $1) AS hold_reason,
                  (SELECT id FROM payouts WHERE carrier_id = $1 ORDER BY created_at DESC, id DESC LIMIT 1)
                      AS last_payout_id,
                  (SELECT coalesce(sum(amount_cents), 0) FROM payouts
                   WHERE carrier_id = $1 AND status = 'paid' AND paid_on = $2)::bigint AS "paid_today_cents!",
                  coalesce(sum(amount_cents) FILTER (WHERE status = 'in_transit' AND payment_date <= $2), 0)::bigint
                      AS "in_transit_due_cents!",
                  coalesce(sum(amount_cents) FILTER (WHERE status = 'pending' AND payment_date <= $2), 0)::bigint
                      AS "pending_due_cents!",
                  coalesce(sum(amount_cents) FILTER (WHERE status = 'pending'), 0)::bigint AS "pending_cents!",
                  coalesce(sum(amount_cents) FILTER (WHERE is_awaiting_replacement), 0)::bigint AS "returned_cents!",
                  coalesce(sum(amount_cents) FILTER (WHERE return_code = $3), 0)::bigint AS "duplicate_cents!",
                  (array_agg(id ORDER BY failed_at DESC) FILTER (WHERE is_awaiting_replacement))[1]
                      AS returned_payout_id
           FROM payouts
           WHERE carrier_id = $1 AND (status IN ('pending', 'in_transit') OR is_awaiting_replacement)"#,
        carrier_id,
        today.to_sqlx(),
        DUPLICATE_RETURN_CODE,
    )
    .fetch_one(&mut *connection)
    .await?;

    let (sendable_cents, held_cents) = match row.hold_reason {
        None => (row.pending_due_cents, 0),
        Some(_) => (0, row.pending_cents),
    };
    Ok(PayoutSummary {
        available_today_cents: row.paid_today_cents + row.in_transit_due_cents + sendable_cents,
        held_cents,
        hold_reason: row.hold_reason,
        returned_cents: row.returned_cents,
        returned_payout_id: row.returned_payout_id,
        duplicate_cents: row.duplicate_cents,
        last_payout: load_payouts(connection, row.last_payout_id.as_slice()).await?.pop(),
    })
}
