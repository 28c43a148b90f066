//! Where a credit check gets its facts.

use async_trait::async_trait;
use jiff::tz::TimeZone;
use jiff::{Timestamp, ToSpan};
use jiff_sqlx::ToSqlx;
use sqlx::PgPool;
use uuid::Uuid;

use super::rating::CreditReport;

#[async_trait]
pub trait CreditSource: Send + Sync {
    async fn fetch_report(&self, now: Timestamp, debtor_id: Uuid) -> anyhow::Result<CreditReport>;
}

/// Reads the imported credit file and the factor's own payment history.
pub struct DatabaseCreditSource {
    pool: PgPool,
}

impl DatabaseCreditSource {
    pub fn new(pool: PgPool) -> Self {
        Self { pool }
    }
}

#[async_trait]
impl CreditSource for DatabaseCreditSource {
    async fn fetch_report(&self, now: Timestamp, debtor_id: Uuid) -> anyhow::Result<CreditReport> {
        let year_start = TimeZone::UTC.to_datetime(now).date().checked_sub(1.year())?;
        // An invoice that was closed with nothing paid is no payment.
        let report = sqlx::query_as!(
            CreditReport,
            r#"SELECT file_grade, file_days_to_pay,
                      paid.invoice_count AS "paid_invoice_count!", paid.days_to_pay AS paid_days_to_pay
               FROM debtors, (
                   SELECT count(*)::integer AS invoice_count,
                          avg(greatest(debtor_paid_on - invoice_date, 0))::integer AS days_to_pay
                   FROM invoices
                   WHERE debtor_id = $1 AND status = 'paid_by_debtor' AND debtor_paid_on >= $2
                     AND shortfall_cents < amount_cents
               ) AS paid
               WHERE id = $1"#,
            debtor_id,
            year_start.to_sqlx(),
        )
        .fetch_one(&self.pool)
        .await?;
        Ok(report)
    }
}
