use jiff::ToSpan;
use jiff::civil::date;
use milecairn::debtor_payments::{AgingBuckets, compact_outstanding_changes, get_aging_totals, list_debtor_aging};
use milecairn::invoices::InvoiceStatus::{Funded, PaidByDebtor};
use milecairn::pagination::PageQuery;
use milecairn_testing::fixtures::invoices::create_invoice_in_status;

use crate::scenario::Scenario;

/// Leaves $700 owed on an invoice of January 12 and $500 on one of February 16.
async fn start_with_two_open_invoices() -> Scenario {
    let scenario = Scenario::start().await;
    let partly_paid_id = scenario.create_invoice(Funded, 100_000).await;
    scenario.pay_invoice(partly_paid_id, 30_000).await.unwrap();
    create_invoice_in_status(&scenario.app, &scenario.carrier, PaidByDebtor).await;
    scenario.app.clock.set_time_from_text("2027-02-16T16:00:00Z");
    scenario.create_invoice(Funded, 50_000).await;
    scenario
}

#[tokio::test]
async fn an_invoice_changes_bucket_after_30_60_and_90_days() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(Funded, 100_000).await;
    let mut connection = scenario.app.acquire().await;

    for (age_days, expected_index) in [(-1, 0), (0, 0), (30, 0), (31, 1), (60, 1), (61, 2), (90, 2), (91, 3), (900, 3)]
    {
        let buckets = get_aging_totals(&mut connection, date(2027, 1, 12) + age_days.days(), None).await.unwrap();
        assert_eq!(buckets.0[expected_index], 100_000, "{age_days} days");
    }
}

#[tokio::test]
async fn aging_lists_what_each_debtor_still_owes() {
    let scenario = start_with_two_open_invoices().await;

    let mut connection = scenario.app.acquire().await;
    let page = list_debtor_aging(&mut connection, date(2027, 2, 16), &PageQuery::default()).await.unwrap();

    let rows: Vec<_> = page.items.iter().map(|row| (row.debtor_id, row.invoice_count, row.buckets)).collect();
    assert_eq!(rows, [(scenario.debtor_id, 2, AgingBuckets([50_000, 70_000, 0, 0]))]);
}

#[tokio::test]
async fn company_totals_follow_approvals_and_payments() {
    let scenario = start_with_two_open_invoices().await;

    let totals = get_aging_totals(&mut *scenario.app.acquire().await, date(2027, 2, 16), None).await.unwrap();

    assert_eq!(totals, AgingBuckets([50_000, 70_000, 0, 0]));
}

#[tokio::test]
async fn compaction_leaves_one_row_per_invoice_date_with_its_total() {
    let scenario = start_with_two_open_invoices().await;
    let pool = &scenario.app.state.pool;

    compact_outstanding_changes(pool).await.unwrap();

    let query = sqlx::query_scalar("SELECT change_cents FROM outstanding_changes ORDER BY invoice_date");
    let amounts_cents: Vec<i64> = query.fetch_all(pool).await.unwrap();
    assert_eq!(amounts_cents, [70_000, 50_000]);
}
