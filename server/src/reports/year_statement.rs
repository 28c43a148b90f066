//! A calendar year by month, for the carrier's accountant.

use jiff::civil::date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::date_range::SUPPORTED_YEARS;
use super::totals::{PeriodTotals, list_period_totals};
use super::{DateRange, Interval};
use crate::banking_calendar::get_local_date;
use crate::carriers::get_carrier;
use crate::error::{ApiError, ApiResult};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct YearStatement {
    pub year: i16,
    /// The year in which the carrier joined.
    pub first_year: i16,
    pub totals: PeriodTotals,
    /// January to December.
    pub months: Vec<PeriodTotals>,
}

pub async fn build_year_statement(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    year: i16,
) -> ApiResult<YearStatement> {
    if !SUPPORTED_YEARS.contains(&year) {
        return Err(ApiError::unprocessable("report_range_invalid", format!("year must be in {SUPPORTED_YEARS:?}")));
    }
    let carrier = get_carrier(connection, carrier_id).await?;
    let range = DateRange::new(date(year, 1, 1), date(year, 12, 31))?;
    let ranges = [vec![range], range.split(Interval::Month)?].concat();
    let mut months = list_period_totals(connection, &carrier, &ranges).await?;
    Ok(YearStatement {
        year,
        first_year: get_local_date(carrier.created_at, &carrier.time_zone).year(),
        totals: months.remove(0),
        months,
    })
}
