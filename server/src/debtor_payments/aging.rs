//! Outstanding amounts by days since the invoice date.

use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};

/// Cents outstanding for 0 to 30, 31 to 60, 61 to 90 and over 90 days.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct AgingBuckets(pub [i64; 4]);

impl AgingBuckets {
    pub fn get_total_cents(&self) -> i64 {
        self.0.iter().sum()
    }

    /// `indexes` and `amounts_cents` are parallel, with one element per non-empty bucket.
    fn from_sums(indexes: &[i32], amounts_cents: &[i64]) -> Self {
        let mut buckets = Self::default();
        for (&index, &amount_cents) in indexes.iter().zip(amounts_cents) {
            buckets.0[index as usize] = amount_cents;
        }
        buckets
    }
}

#[derive(Debug)]
pub struct DebtorAging {
    pub debtor_id: Uuid,
    pub debtor_name: String,
    pub invoice_count: i64,
    pub buckets: AgingBuckets,
}

/// Returns the buckets of one debtor, or of all.
pub async fn get_aging_totals(
    connection: &mut PgConnection,
    today: Date,
    debtor_id: Option<Uuid>,
) -> ApiResult<AgingBuckets> {
    let (indexes, amounts_cents): (Vec<i32>, Vec<i64>) = sqlx::query!(
        r#"SELECT get_aging_bucket($1::date - invoice_date) AS "index!", sum(cents)::bigint AS "amount_cents!"
           FROM (
               SELECT invoice_date, outstanding_cents FROM receivables WHERE debtor_id = $2 AND outstanding_cents > 0
               UNION ALL
               SELECT invoice_date, change_cents FROM outstanding_changes WHERE $2 IS NULL
           ) outstanding (invoice_date, cents)
           GROUP BY 1"#,
        today.to_sqlx(),
        debtor_id,
    )
    .map(|row| (row.index, row.amount_cents))
    .fetch_all(connection)
    .await?
    .into_iter()
    .unzip();
    Ok(AgingBuckets::from_sums(&indexes, &amounts_cents))
}

/// Replaces the `outstanding_changes` of each invoice date with their sum. No total changes.
pub async fn compact_outstanding_changes(pool: &PgPool) -> ApiResult<()> {
    sqlx::query!(
        "WITH removed AS (DELETE FROM outstanding_changes RETURNING invoice_date, change_cents)
         INSERT INTO outstanding_changes (invoice_date, change_cents)
         SELECT invoice_date, sum(change_cents) FROM removed GROUP BY invoice_date HAVING sum(change_cents) <> 0"
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Lists the debtors that owe something, by name.
pub async fn list_debtor_aging(
    connection: &mut PgConnection,
    today: Date,
    page: &PageQuery,
) -> ApiResult<Page<DebtorAging>> {
    let (name, id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let rows = sqlx::query!(
        r#"SELECT debtor.id, debtor.name, debtor.normalized_name, aging.invoice_count AS "invoice_count!",
                  aging.indexes AS "indexes!", aging.amounts_cents AS "amounts_cents!"
           FROM (
               SELECT id, name, normalized_name FROM debtors
               WHERE (normalized_name, id) > ($2, $3)
                   AND EXISTS (SELECT FROM receivables WHERE debtor_id = debtors.id AND outstanding_cents > 0)
               ORDER BY normalized_name, id LIMIT $4
           ) debtor,
           LATERAL (
               SELECT sum(invoice_count)::bigint AS invoice_count, array_agg(index) AS indexes,
                      array_agg(amount_cents) AS amounts_cents
               FROM (
                   SELECT get_aging_bucket($1::date - invoice_date) AS index, count(*) AS invoice_count,
                          sum(outstanding_cents)::bigint AS amount_cents
                   FROM receivables WHERE debtor_id = debtor.id AND outstanding_cents > 0 GROUP BY 1
               ) bucket
           ) aging
           ORDER BY debtor.normalized_name, debtor.id"#,
        today.to_sqlx(),
        name,
        id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rows, |row| (row.normalized_name.clone(), row.id)).map(|row| DebtorAging {
        debtor_id: row.id,
        debtor_name: row.name,
        invoice_count: row.invoice_count,
        buckets: AgingBuckets::from_sums(&row.indexes, &row.amounts_cents),
    }))
}
