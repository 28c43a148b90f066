//! What PostgreSQL itself enforces.

use milecairn::invoices::InvoiceStatus;
use milecairn::ledger::{self, Account, Entry, Posting, TransactionKind};
use milecairn::payouts::PayoutStatus;
use sqlx::AssertSqlSafe;
use uuid::Uuid;

use crate::scenario::Scenario;

async fn describe_failure(scenario: &Scenario, statement: &str) -> String {
    sqlx::raw_sql(AssertSqlSafe(statement)).execute(&scenario.app.state.pool).await.unwrap_err().to_string()
}

async fn count_side_effects(scenario: &Scenario) -> (i64, i64, i64) {
    sqlx::query_as(
        "SELECT (SELECT count(*) FROM ledger_entries), (SELECT count(*) FROM audit_log), (SELECT count(*) FROM jobs)",
    )
    .fetch_one(&scenario.app.state.pool)
    .await
    .unwrap()
}

#[tokio::test]
async fn an_unbalanced_transaction_is_rejected() {
    let scenario = Scenario::start().await;
    let posting = Posting {
        kind: TransactionKind::PaymentReceipt,
        reference_id: Uuid::now_v7(),
        carrier_id: None,
        invoice_id: None,
        entries: &[Entry::debit(Account::Cash, 100), Entry::credit(Account::FeeIncome, 99)],
    };

    let result =
        scenario.commit(async |connection, now| ledger::post_transaction(connection, now, posting).await).await;

    assert!(result.unwrap_err().cause.unwrap().to_string().contains("sums to 1 cents"));
}

#[tokio::test]
async fn posted_rows_cannot_be_changed_or_removed() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;

    for statement in [
        "UPDATE ledger_entries SET amount_cents = amount_cents * 2",
        "DELETE FROM ledger_entries",
        "TRUNCATE ledger_entries",
        "UPDATE ledger_transactions SET carrier_id = NULL",
        "DELETE FROM ledger_transactions",
        "TRUNCATE ledger_transactions CASCADE",
    ] {
        assert!(describe_failure(&scenario, statement).await.contains("append-only"), "{statement}");
    }
}

#[tokio::test]
async fn an_invoice_cannot_have_a_second_active_advance() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;

    let statement = "INSERT INTO payouts (id, carrier_id, invoice_id, kind, amount_cents, charges_cents, fuel_cents,
                                          shortfall_cents, payment_date, created_at)
                     SELECT gen_random_uuid(), carrier_id, invoice_id, kind, 1, 0, 0, 0, payment_date, created_at
                     FROM payouts";

    assert!(describe_failure(&scenario, statement).await.contains("payouts_one_active_advance"));
}

#[tokio::test]
async fn a_payout_cannot_have_a_second_ach_entry() {
    let scenario = Scenario::start().await;
    scenario.create_settled_advance().await;

    let statement = "INSERT INTO ach_entries SELECT file_id, '123456789999999', payout_id FROM ach_entries";

    assert!(describe_failure(&scenario, statement).await.contains("ach_entries_one_per_payout"));
}

#[tokio::test]
async fn a_failure_at_the_last_step_of_funding_leaves_no_trace() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    let staff = scenario.app.sign_in_staff().await;
    let before = count_side_effects(&scenario).await;
    sqlx::raw_sql("ALTER TABLE jobs ADD CHECK (payload ->> 'kind' <> 'send_mail') NOT VALID")
        .execute(&scenario.app.state.pool)
        .await
        .unwrap();

    let fields = [("method", "wire"), ("reference", "FED-20931")];
    let response = staff.post_form(&format!("/staff/payouts/{}/transfer", advance.id), &fields).await;

    assert_eq!(response.status, 500);
    assert_eq!(count_side_effects(&scenario).await, before);
    assert_eq!(scenario.reload_payout(&advance).await.status, PayoutStatus::Pending);
    assert_eq!(scenario.get_invoice_status(advance.invoice_id).await, InvoiceStatus::Approved);
}
