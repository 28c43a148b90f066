//! What debtors still owe on the carrier's invoices, by the age of the invoice.

use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DebtorOwed {
    /// Null for drafts that were billed without a debtor.
    pub debtor_id: Option<Uuid>,
    pub debtor_name: Option<String>,
    pub total_cents: i64,
    /// The part that the carrier collects itself.
    pub not_factored_cents: i64,
    /// For invoices 0 to 30, 31 to 60, 61 to 90 and over 90 days old.
    pub cents_by_age: Vec<i64>,
    pub oldest_days: i32,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OwedReport {
    #[schema(value_type = String, format = Date)]
    pub as_of: Date,
    pub total_cents: i64,
    pub not_factored_cents: i64,
    /// For invoices 0 to 30, 31 to 60, 61 to 90 and over 90 days old.
    pub cents_by_age: [i64; 4],
    /// Largest total first.
    pub debtors: Vec<DebtorOwed>,
}

pub async fn get_owed(connection: &mut PgConnection, carrier_id: Uuid, today: Date) -> ApiResult<OwedReport> {
    let debtors = sqlx::query_as!(
        DebtorOwed,
        r#"SELECT debtors.id AS "debtor_id?", debtors.name AS "debtor_name?", sum(cents)::bigint AS "total_cents!",
                  coalesce(sum(cents) FILTER (WHERE NOT is_factored), 0)::bigint AS "not_factored_cents!",
                  ARRAY[coalesce(sum(cents) FILTER (WHERE age <= 30), 0),
                        coalesce(sum(cents) FILTER (WHERE age BETWEEN 31 AND 60), 0),
                        coalesce(sum(cents) FILTER (WHERE age BETWEEN 61 AND 90), 0),
                        coalesce(sum(cents) FILTER (WHERE age > 90), 0)]::bigint[] AS "cents_by_age!",
                  greatest(max(age), 0) AS "oldest_days!"
           FROM (
               SELECT debtor_id, $2::date - invoice_date AS age, outstanding_cents AS cents, true AS is_factored
               FROM receivables WHERE carrier_id = $1 AND outstanding_cents > 0
               UNION ALL
               SELECT debtor_id, $2::date - invoice_date, amount_cents, false FROM billed_invoices
               WHERE carrier_id = $1 AND status = 'draft' AND marked_paid_at IS NULL AND amount_cents > 0
           ) owed
           LEFT JOIN debtors ON debtors.id = owed.debtor_id
           GROUP BY debtors.id ORDER BY sum(cents) DESC, debtors.name"#,
        carrier_id,
        today.to_sqlx(),
    )
    .fetch_all(connection)
    .await?;
    Ok(OwedReport {
        as_of: today,
        total_cents: debtors.iter().map(|debtor| debtor.total_cents).sum(),
        not_factored_cents: debtors.iter().map(|debtor| debtor.not_factored_cents).sum(),
        cents_by_age: std::array::from_fn(|index| debtors.iter().map(|debtor| debtor.cents_by_age[index]).sum()),
        debtors,
    })
}
