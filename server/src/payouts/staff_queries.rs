//! The lists and totals of all carriers' payouts that staff work from.

use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Payout, load_payouts};
use crate::ach::AchWindow;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum PayoutFilter {
    /// Pending and not held, earliest promised date first.
    #[default]
    Due,
    Held,
    /// Returned and not yet replaced.
    Returned,
    All,
}

#[derive(Debug)]
pub struct PayoutTotals {
    pub due_count: i64,
    pub due_cents: i64,
    /// Due payouts whose promised date only a wire or instant payment can still keep.
    pub wire_count: i64,
    /// Due payouts promised for a date before today. The next ACH file takes them.
    pub overdue_count: i64,
    /// Payouts promised for a date after the next ACH file's effective date. They are not due.
    pub scheduled_count: i64,
    pub held_count: i64,
    pub held_cents: i64,
    pub returned_count: i64,
    pub returned_cents: i64,
}

/// A subquery finds each payout's destination by index, where a join would hash every carrier.
pub async fn get_payout_totals(connection: &mut PgConnection, window: AchWindow) -> ApiResult<PayoutTotals> {
    Ok(sqlx::query_as!(
        PayoutTotals,
        r#"WITH open_payouts (amount_cents, payment_date, state) AS MATERIALIZED (
               SELECT amount_cents, payment_date,
                      (SELECT CASE WHEN hold_reason IS NOT NULL THEN 'held'
                                   WHEN payment_date > $2 THEN 'scheduled'
                                   ELSE 'due' END
                       FROM payout_destinations WHERE carrier_id = payouts.carrier_id)
               FROM payouts WHERE status = 'pending'
               UNION ALL
               SELECT amount_cents, payment_date, 'returned' FROM payouts WHERE is_awaiting_replacement
           )
           SELECT count(*) FILTER (WHERE state = 'due') AS "due_count!",
                  coalesce(sum(amount_cents) FILTER (WHERE state = 'due'), 0)::bigint AS "due_cents!",
                  count(*) FILTER (WHERE state = 'due' AND payment_date >= $1 AND payment_date < $2) AS "wire_count!",
                  count(*) FILTER (WHERE state = 'due' AND payment_date < $1) AS "overdue_count!",
                  count(*) FILTER (WHERE state = 'scheduled') AS "scheduled_count!",
                  count(*) FILTER (WHERE state = 'held') AS "held_count!",
                  coalesce(sum(amount_cents) FILTER (WHERE state = 'held'), 0)::bigint AS "held_cents!",
                  count(*) FILTER (WHERE state = 'returned') AS "returned_count!",
                  coalesce(sum(amount_cents) FILTER (WHERE state = 'returned'), 0)::bigint AS "returned_cents!"
           FROM open_payouts"#,
        window.today.to_sqlx(),
        window.effective_date.to_sqlx(),
    )
    .fetch_one(connection)
    .await?)
}

pub async fn list_staff_payouts(
    connection: &mut PgConnection,
    filter: PayoutFilter,
    page: &PageQuery,
) -> ApiResult<Page<Payout>> {
    match filter {
        PayoutFilter::Due => list_pending_payouts(connection, false, page).await,
        PayoutFilter::Held => list_pending_payouts(connection, true, page).await,
        PayoutFilter::Returned => list_returned_payouts(connection, page).await,
        PayoutFilter::All => list_all_payouts(connection, page).await,
    }
}

async fn list_pending_payouts(
    connection: &mut PgConnection,
    is_held: bool,
    page: &PageQuery,
) -> ApiResult<Page<Payout>> {
    let (payment_date, id) = page.decode_cursor()?.unwrap_or((Date::ZERO, Uuid::nil()));
    let payout_ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM payouts JOIN payout_destinations USING (carrier_id)
           WHERE status = 'pending' AND (hold_reason IS NOT NULL) = $1 AND (payment_date, id) > ($2, $3)
           ORDER BY payment_date, id LIMIT $4"#,
        is_held,
        payment_date.to_sqlx(),
        id,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let payouts = load_payouts(connection, &payout_ids).await?;
    Ok(page.build_page(payouts, |payout| (payout.payment_date, payout.id)))
}

async fn list_returned_payouts(connection: &mut PgConnection, page: &PageQuery) -> ApiResult<Page<Payout>> {
    let (failed_at, id) = page.decode_cursor()?.unwrap_or((Timestamp::UNIX_EPOCH, Uuid::nil()));
    let payout_ids = sqlx::query_scalar!(
        "SELECT id FROM payouts WHERE is_awaiting_replacement AND (failed_at, id) > ($1, $2)
         ORDER BY failed_at, id LIMIT $3",
        failed_at.to_sqlx(),
        id,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let payouts = load_payouts(connection, &payout_ids).await?;
    Ok(page.build_page(payouts, |payout| (payout.failed_at, payout.id)))
}

async fn list_all_payouts(connection: &mut PgConnection, page: &PageQuery) -> ApiResult<Page<Payout>> {
    let (created_at, id) = page.decode_cursor()?.unwrap_or((Timestamp::MAX, Uuid::max()));
    let payout_ids = sqlx::query_scalar!(
        "SELECT id FROM payouts WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3",
        created_at.to_sqlx(),
        id,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let payouts = load_payouts(connection, &payout_ids).await?;
    Ok(page.build_page(payouts, |payout| (payout.created_at, payout.id)))
}
