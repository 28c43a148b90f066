//! The report for a date range.

use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::aging::{OwedReport, get_owed};
use super::days_to_pay::{DaysToPayReport, get_days_to_pay};
use super::totals::{PeriodTotals, list_period_totals};
use super::{DateRange, Interval};
use crate::banking_calendar::get_local_date;
use crate::carriers::get_carrier;
use crate::error::ApiResult;

#[derive(Debug, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ReportQuery {
    /// By default, the first day of the month of `to`.
    #[param(value_type = Option<String>, format = Date)]
    from: Option<Date>,
    /// Included. By default, today in the carrier's time zone.
    #[param(value_type = Option<String>, format = Date)]
    to: Option<Date>,
    /// By default, `week`.
    #[param(inline)]
    interval: Option<Interval>,
    /// How far back the previous range lies. By default, it is as many days just before `from`.
    #[param(inline)]
    compare_offset: Option<Interval>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusinessReport {
    pub interval: Interval,
    pub totals: PeriodTotals,
    pub previous: PeriodTotals,
    /// Oldest first.
    pub periods: Vec<PeriodTotals>,
    /// Submitted invoices of the range that are not revenue until staff approve them.
    pub in_review_cents: i64,
    pub days_to_pay: DaysToPayReport,
    /// As of today, whatever the range.
    pub owed: OwedReport,
}

pub async fn build_report(
    connection: &mut PgConnection,
    now: Timestamp,
    carrier_id: Uuid,
    query: &ReportQuery,
) -> ApiResult<BusinessReport> {
    let carrier = get_carrier(connection, carrier_id).await?;
    let today = get_local_date(now, &carrier.time_zone);
    let to = query.to.unwrap_or(today);
    let range = DateRange::new(query.from.unwrap_or(to.first_of_month()), to)?;
    let previous_range = range.get_previous(query.compare_offset);
    let interval = query.interval.unwrap_or_default();

    let ranges = [vec![range, previous_range], range.split(interval)?].concat();
    let mut periods = list_period_totals(connection, &carrier, &ranges).await?;
    Ok(BusinessReport {
        interval,
        totals: periods.remove(0),
        previous: periods.remove(0),
        periods,
        in_review_cents: sum_in_review_cents(connection, carrier_id, range).await?,
        days_to_pay: get_days_to_pay(connection, &carrier, range, previous_range).await?,
        owed: get_owed(connection, carrier_id, today).await?,
    })
}

async fn sum_in_review_cents(connection: &mut PgConnection, carrier_id: Uuid, range: DateRange) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT coalesce(sum(amount_cents), 0)::bigint AS "cents!" FROM invoices
           WHERE carrier_id = $1 AND status IN ('submitted', 'in_review') AND invoice_date BETWEEN $2 AND $3"#,
        carrier_id,
        range.from.to_sqlx(),
        range.to.to_sqlx(),
    )
    .fetch_one(connection)
    .await?)
}
