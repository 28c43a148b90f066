//! The card checks of `milecairn reconcile`.

use sqlx::PgConnection;

use crate::error::ApiResult;
use crate::reconcile::Discrepancy;

/// Compares each purchase, refund and repayment with its postings, and each carrier's fuel balance
/// with the sum of those and of the repayments from advances.
pub async fn find_discrepancies(connection: &mut PgConnection) -> ApiResult<Vec<Discrepancy>> {
    Ok(sqlx::query_as!(
        Discrepancy,
        r#"WITH records AS (
               SELECT id, carrier_id, total_cents AS cents FROM fuel_transactions WHERE total_cents <> 0
               UNION ALL
               SELECT id, carrier_id, -amount_cents FROM fuel_repayments WHERE reversed_at IS NULL
           ), postings AS (
               SELECT posting.reference_id AS id, sum(entry.amount_cents) AS cents
               FROM ledger_transactions posting JOIN ledger_entries entry ON entry.transaction_id = posting.id
               WHERE posting.kind IN ('fuel_purchase', 'fuel_refund', 'fuel_repayment')
                 AND entry.account = 'fuel_balance'
               GROUP BY posting.reference_id
           ), carrier_totals AS (
               SELECT carrier_id, sum(cents) AS cents
               FROM (SELECT carrier_id, cents FROM records
                     UNION ALL
                     SELECT carrier_id, -fuel_cents FROM payouts WHERE original_payout_id IS NULL) movements
               GROUP BY carrier_id
           ), comparisons (name, id, expected, actual) AS (
               SELECT 'fuel_posting', id, coalesce(records.cents, 0), coalesce(postings.cents, 0)
               FROM records FULL JOIN postings USING (id)
               UNION ALL
               SELECT 'fuel_balance', carrier_id, coalesce(carrier_totals.cents, 0), coalesce(balance.fuel_cents, 0)
               FROM carrier_totals FULL JOIN carrier_balances balance USING (carrier_id)
           )
           SELECT name AS "check!", id AS "subject_id!", expected::bigint AS "expected_cents!",
                  actual::bigint AS "actual_cents!"
           FROM comparisons WHERE expected <> actual LIMIT 1000"#,
    )
    .fetch_all(connection)
    .await?)
}
