//! How long each debtor took to pay the carrier's invoices.

use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::DateRange;
use crate::carriers::Carrier;
use crate::error::ApiResult;
use crate::money::multiply_and_round;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DebtorDaysToPay {
    pub debtor_id: Uuid,
    pub debtor_name: String,
    pub invoice_count: i64,
    /// From the invoice date to the payment, rounded half-up.
    pub average_days: i64,
    /// Null when the debtor paid nothing in the previous range.
    pub previous_average_days: Option<i64>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DaysToPayReport {
    /// Null when nothing was paid in the range.
    pub average_days: Option<i64>,
    pub previous_average_days: Option<i64>,
    /// Fastest first.
    pub debtors: Vec<DebtorDaysToPay>,
}

struct DebtorPayments {
    debtor_id: Uuid,
    debtor_name: String,
    invoice_count: i64,
    total_days: i64,
}

pub async fn get_days_to_pay(
    connection: &mut PgConnection,
    carrier: &Carrier,
    range: DateRange,
    previous_range: DateRange,
) -> ApiResult<DaysToPayReport> {
    let current = list_payments(connection, carrier, range).await?;
    let previous = list_payments(connection, carrier, previous_range).await?;
    let debtors = current.iter().map(|payments| DebtorDaysToPay {
        debtor_id: payments.debtor_id,
        debtor_name: payments.debtor_name.clone(),
        invoice_count: payments.invoice_count,
        average_days: multiply_and_round(payments.total_days, 1, payments.invoice_count),
        previous_average_days: calculate_average_days(
            previous.iter().filter(|other| other.debtor_id == payments.debtor_id),
        ),
    });
    Ok(DaysToPayReport {
        average_days: calculate_average_days(current.iter()),
        previous_average_days: calculate_average_days(previous.iter()),
        debtors: debtors.collect(),
    })
}

fn calculate_average_days<'a>(payments: impl Iterator<Item = &'a DebtorPayments> + Clone) -> Option<i64> {
    let invoice_count: i64 = payments.clone().map(|debtor| debtor.invoice_count).sum();
    let total_days = payments.map(|debtor| debtor.total_days).sum();
    (invoice_count > 0).then(|| multiply_and_round(total_days, 1, invoice_count))
}

/// Counts factored invoices that the debtor paid in `range`, and drafts that the carrier marked paid
/// in it. An invoice closed with no payment at all has no days to pay.
async fn list_payments(
    connection: &mut PgConnection,
    carrier: &Carrier,
    range: DateRange,
) -> ApiResult<Vec<DebtorPayments>> {
    Ok(sqlx::query_as!(
        DebtorPayments,
        r#"SELECT debtors.id AS debtor_id, debtors.name AS debtor_name, count(*) AS "invoice_count!",
                  sum(day_count) AS "total_days!"
           FROM (
               SELECT debtor_id, invoice_date, debtor_paid_on AS paid_on FROM invoices
               WHERE carrier_id = $1 AND debtor_paid_on IS NOT NULL AND shortfall_cents < amount_cents
               UNION ALL
               SELECT debtor_id, invoice_date, (marked_paid_at AT TIME ZONE $4)::date FROM invoices
               WHERE carrier_id = $1 AND status = 'draft'
           ) paid
           CROSS JOIN greatest(paid_on - invoice_date, 0) day_count
           JOIN debtors ON debtors.id = paid.debtor_id
           WHERE paid_on BETWEEN $2 AND $3
           GROUP BY debtors.id ORDER BY avg(day_count), debtors.name"#,
        carrier.id,
        range.from.to_sqlx(),
        range.to.to_sqlx(),
        carrier.get_time_zone_name(),
    )
    .fetch_all(connection)
    .await?)
}
