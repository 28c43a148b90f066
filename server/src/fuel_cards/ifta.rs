//! Tax-paid gallons by jurisdiction, for the quarterly IFTA return.

use jiff::ToSpan;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::carriers::get_carrier;
use crate::csv_writer::{CsvCell, CsvWriter};
use crate::error::{ApiError, ApiResult};
use crate::local_period::LocalPeriod;

#[derive(Clone, Copy, Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct Quarter {
    /// From 2000 to 2100.
    pub year: i16,
    /// From 1 to 4.
    pub quarter: i8,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IftaJurisdiction {
    /// Null for purchases that name no state.
    state: Option<String>,
    purchase_count: i64,
    milligallons: i64,
    cost_cents: i64,
}

/// Tractor diesel only, net of refunds.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IftaReport {
    #[schema(value_type = String, format = Date)]
    from: Date,
    #[schema(value_type = String, format = Date)]
    to: Date,
    jurisdictions: Vec<IftaJurisdiction>,
    milligallons: i64,
    cost_cents: i64,
}

pub async fn get_ifta_report(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    quarter: Quarter,
) -> ApiResult<IftaReport> {
    if !(2000..=2100).contains(&quarter.year) || !(1..=4).contains(&quarter.quarter) {
        return Err(ApiError::bad_request("malformed_request", "year must be 2000 to 2100, and quarter 1 to 4"));
    }
    let from = jiff::civil::date(quarter.year, quarter.quarter * 3 - 2, 1);
    let to = (from + 2.months()).last_of_month();
    let period = LocalPeriod::from_dates(from, to, &get_carrier(connection, carrier_id).await?.time_zone)?;
    let jurisdictions = sqlx::query_as!(
        IftaJurisdiction,
        r#"SELECT state, count(*) FILTER (WHERE status = 'settled') AS "purchase_count!",
                  sum(diesel_milligallons)::bigint AS "milligallons!", sum(diesel_cents)::bigint AS "cost_cents!"
           FROM fuel_transactions
           WHERE carrier_id = $1 AND occurred_at >= $2 AND occurred_at < $3
             AND (diesel_milligallons <> 0 OR diesel_cents <> 0)
           GROUP BY state ORDER BY state"#,
        carrier_id,
        period.start.to_sqlx(),
        period.end.to_sqlx(),
    )
    .fetch_all(connection)
    .await?;
    Ok(IftaReport {
        from,
        to,
        milligallons: jurisdictions.iter().map(|row| row.milligallons).sum(),
        cost_cents: jurisdictions.iter().map(|row| row.cost_cents).sum(),
        jurisdictions,
    })
}

impl IftaReport {
    pub fn write_csv(&self) -> Vec<u8> {
        let mut writer = CsvWriter::new(&["From", "To", "State", "Purchases", "Diesel gallons", "Diesel cost"]);
        let mut write_row = |state: &str, purchase_count, milligallons, cost_cents| {
            writer.write_row(&[
                CsvCell::text(self.from),
                CsvCell::text(self.to),
                CsvCell::text(state),
                CsvCell::decimal(purchase_count, 0),
                CsvCell::decimal(milligallons, 3),
                CsvCell::cents(cost_cents),
            ]);
        };
        for row in &self.jurisdictions {
            write_row(row.state.as_deref().unwrap_or("Unknown"), row.purchase_count, row.milligallons, row.cost_cents);
        }
        let purchase_count = self.jurisdictions.iter().map(|row| row.purchase_count).sum();
        write_row("Total", purchase_count, self.milligallons, self.cost_cents);
        writer.into_bytes()
    }
}
