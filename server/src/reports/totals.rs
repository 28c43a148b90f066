//! The sums of money over date ranges.

use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::DateRange;
use crate::carriers::Carrier;
use crate::error::ApiResult;
use crate::local_period::LocalPeriod;

/// Invoices and their fees count on the invoice date, fuel on the day of purchase, and payouts on
/// the day they were paid.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodTotals {
    #[serde(flatten)]
    pub range: DateRange,
    pub invoice_count: i64,
    pub revenue_cents: i64,
    pub factored_cents: i64,
    /// Drafts that the carrier billed itself.
    pub not_factored_cents: i64,
    pub fee_cents: i64,
    /// All card purchases, net of refunds.
    pub fuel_cents: i64,
    pub fuel_savings_cents: i64,
    pub diesel_milligallons: i64,
    pub diesel_cents: i64,
    /// Revenue less fees and fuel.
    pub net_cents: i64,
    /// Advances and reserve releases that reached the bank.
    pub deposit_cents: i64,
    /// Deducted from those payouts for the fuel balance.
    pub fuel_repaid_cents: i64,
    /// Deducted from those payouts for earlier short payments.
    pub charges_repaid_cents: i64,
}

/// Returns one item per range, in order. A range with no activity is all zeros.
pub async fn list_period_totals(
    connection: &mut PgConnection,
    carrier: &Carrier,
    ranges: &[DateRange],
) -> ApiResult<Vec<PeriodTotals>> {
    let periods: Vec<LocalPeriod> = ranges
        .iter()
        .map(|range| LocalPeriod::from_dates(range.from, range.to, &carrier.time_zone))
        .collect::<ApiResult<_>>()?;
    let rows = sqlx::query!(
        r#"SELECT billed.invoice_count AS "invoice_count!", billed.factored AS "factored!",
                  billed.not_factored AS "not_factored!", billed.fees AS "fees!",
                  fuel.spent AS "fuel!", fuel.saved AS "saved!", fuel.milligallons AS "milligallons!",
                  fuel.diesel AS "diesel!", paid.deposits AS "deposits!", paid.fuel_repaid AS "fuel_repaid!",
                  paid.charges_repaid AS "charges_repaid!"
           FROM unnest($2::date[], $3::date[], $4::timestamptz[], $5::timestamptz[])
                WITH ORDINALITY period (first_date, last_date, start_time, end_time, position),
           LATERAL (
               SELECT count(*) AS invoice_count,
                      coalesce(sum(amount_cents) FILTER (WHERE is_factored), 0)::bigint AS factored,
                      coalesce(sum(amount_cents) FILTER (WHERE NOT is_factored), 0)::bigint AS not_factored,
                      coalesce(sum(fee_cents), 0)::bigint AS fees
               FROM billed_invoices WHERE carrier_id = $1 AND invoice_date BETWEEN first_date AND last_date
           ) billed,
           LATERAL (
               SELECT coalesce(sum(total_cents), 0)::bigint AS spent,
                      coalesce(sum(savings_cents), 0)::bigint AS saved,
                      coalesce(sum(diesel_milligallons), 0)::bigint AS milligallons,
                      coalesce(sum(diesel_cents), 0)::bigint AS diesel
               FROM fuel_transactions WHERE carrier_id = $1 AND occurred_at >= start_time AND occurred_at < end_time
           ) fuel,
           LATERAL (
               SELECT coalesce(sum(amount_cents), 0)::bigint AS deposits,
                      coalesce(sum(fuel_cents), 0)::bigint AS fuel_repaid,
                      coalesce(sum(charges_cents), 0)::bigint AS charges_repaid
               FROM payouts WHERE carrier_id = $1 AND status = 'paid' AND paid_on BETWEEN first_date AND last_date
           ) paid
           ORDER BY position"#,
        carrier.id,
        ranges.iter().map(|range| range.from.to_sqlx()).collect::<Vec<_>>() as _,
        ranges.iter().map(|range| range.to.to_sqlx()).collect::<Vec<_>>() as _,
        periods.iter().map(|period| period.start.to_sqlx()).collect::<Vec<_>>() as _,
        periods.iter().map(|period| period.end.to_sqlx()).collect::<Vec<_>>() as _,
    )
    .fetch_all(connection)
    .await?;

    let totals = ranges.iter().zip(rows).map(|(&range, row)| PeriodTotals {
        range,
        invoice_count: row.invoice_count,
        revenue_cents: row.factored + row.not_factored,
        factored_cents: row.factored,
        not_factored_cents: row.not_factored,
        fee_cents: row.fees,
        fuel_cents: row.fuel,
        fuel_savings_cents: row.saved,
        diesel_milligallons: row.milligallons,
        diesel_cents: row.diesel,
        net_cents: row.factored + row.not_factored - row.fees - row.fuel,
        deposit_cents: row.deposits,
        fuel_repaid_cents: row.fuel_repaid,
        charges_repaid_cents: row.charges_repaid,
    });
    Ok(totals.collect())
}
