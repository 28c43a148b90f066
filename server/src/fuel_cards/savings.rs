//! Savings by calendar month in the carrier's time zone.

use jiff::civil::Date;
use jiff::{Timestamp, ToSpan};
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::CardScope;
use super::transactions::list_card_ids;
use crate::banking_calendar::get_local_date;
use crate::carriers::get_carrier;
use crate::error::ApiResult;
use crate::local_period::LocalPeriod;

const MONTH_COUNT: usize = 12;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MonthSavings {
    /// The first day of the month.
    #[schema(value_type = String, format = Date)]
    month: Date,
    savings_cents: i64,
    spent_cents: i64,
    diesel_milligallons: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelSavings {
    /// The last twelve months, newest first. A month without purchases is zero.
    months: Vec<MonthSavings>,
    savings_cents: i64,
    diesel_milligallons: i64,
}

pub async fn get_savings(connection: &mut PgConnection, now: Timestamp, scope: CardScope) -> ApiResult<FuelSavings> {
    let time_zone = get_carrier(connection, scope.carrier_id).await?.time_zone;
    let card_ids = list_card_ids(connection, scope).await?;
    let (mut first_dates, mut starts, mut ends) = (Vec::new(), Vec::new(), Vec::new());
    for first_date in get_local_date(now, &time_zone).first_of_month().series(-1.month()).take(MONTH_COUNT) {
        let period = LocalPeriod::from_dates(first_date, first_date.last_of_month(), &time_zone)?;
        first_dates.push(first_date.to_sqlx());
        starts.push(period.start.to_sqlx());
        ends.push(period.end.to_sqlx());
    }
    let months = sqlx::query_as!(
        MonthSavings,
        r#"SELECT first_date AS "month!", coalesce(savings_cents, 0) AS "savings_cents!",
                  coalesce(spent_cents, 0) AS "spent_cents!", coalesce(milligallons, 0) AS "diesel_milligallons!"
           FROM unnest($2::date[], $3::timestamptz[], $4::timestamptz[]) period (first_date, start_time, end_time)
           CROSS JOIN LATERAL (
               SELECT sum(savings_cents)::bigint AS savings_cents, sum(total_cents)::bigint AS spent_cents,
                      sum(diesel_milligallons)::bigint AS milligallons
               FROM fuel_transactions WHERE card_id = ANY ($1) AND occurred_at >= start_time AND occurred_at < end_time
           ) totals
           ORDER BY first_date DESC"#,
        &card_ids,
        first_dates as _,
        starts as _,
        ends as _,
    )
    .fetch_all(connection)
    .await?;
    Ok(FuelSavings {
        savings_cents: months.iter().map(|month| month.savings_cents).sum(),
        diesel_milligallons: months.iter().map(|month| month.diesel_milligallons).sum(),
        months,
    })
}
