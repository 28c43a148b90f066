use std::process::Command;

use milecairn::invoices::InvoiceStatus;
use milecairn::jobs::enqueue_periodic_jobs;
use milecairn::reconcile::{find_discrepancies, list_runs};
use sqlx::AssertSqlSafe;

use crate::scenario::Scenario;

const CORRUPT_PAYOUT: &str = "UPDATE payouts SET amount_cents = amount_cents + 1";

async fn corrupt_payouts(scenario: &Scenario) {
    sqlx::raw_sql(CORRUPT_PAYOUT).execute(&scenario.app.state.pool).await.unwrap();
}

fn run_command(scenario: &Scenario) -> std::process::Output {
    Command::new(env!("CARGO_BIN_EXE_milecairn"))
        .arg("reconcile")
        .env("DATABASE_URL", &scenario.app.database.url)
        .output()
        .unwrap()
}

#[tokio::test]
async fn each_kind_of_corruption_fails_its_check() {
    let scenario = Scenario::start().await;
    let short_paid_id = scenario.create_charge(15_000).await;
    scenario.create_settled_advance().await;
    scenario.create_invoice(InvoiceStatus::Approved, 100_000).await;
    scenario.record_payment("40117", 5_000).await.unwrap();
    scenario.recover_shortfall(short_paid_id, 5_000).await.unwrap();
    scenario.assert_reconciled().await;
    let cases = [
        (CORRUPT_PAYOUT, "invoice_advance"),
        (CORRUPT_PAYOUT, "invoice_ledger_payable"),
        (CORRUPT_PAYOUT, "ledger_cash"),
        ("UPDATE invoices SET status = 'approved' WHERE status = 'funded'", "invoice_is_funded"),
        ("UPDATE invoices SET status = 'in_review' WHERE status = 'approved'", "invoice_amount"),
        ("UPDATE invoices SET status = 'funded', debtor_paid_on = NULL WHERE funded_at IS NOT NULL", "invoice_is_open"),
        ("UPDATE invoices SET fee_cents = 1", "invoice_ledger_fee"),
        ("UPDATE invoices SET fee_cents = 1", "invoice_release"),
        ("UPDATE invoices SET reserve_cents = 0, advance_cents = amount_cents", "invoice_ledger_reserve"),
        ("UPDATE receivables SET paid_cents = 1", "invoice_payments"),
        ("UPDATE receivables SET paid_cents = 1", "invoice_ledger_receivable"),
        ("DELETE FROM outstanding_changes", "aging_total"),
        ("UPDATE invoices SET shortfall_cents = 1", "invoice_shortfall"),
        ("UPDATE receivables SET recovered_cents = 0", "invoice_recoveries"),
        ("UPDATE payouts SET is_recovery = false", "invoice_recovery_credits"),
        ("UPDATE payment_allocations SET write_off_cents = 1", "invoice_ledger_write_off"),
        ("UPDATE carrier_balances SET fuel_cents = 1", "carrier_fuel_balance"),
        ("UPDATE carrier_balances SET charges_cents = 1", "carrier_charges_balance"),
        ("UPDATE charges SET outstanding_cents = 1", "carrier_ledger_charges"),
        ("DELETE FROM charge_collections", "charge_collections"),
        ("DELETE FROM charge_collections", "payout_charges"),
        ("UPDATE debtor_payments SET unapplied_cents = 1", "payment_unapplied"),
        ("UPDATE debtor_payments SET unapplied_cents = 1", "payment_ledger_unapplied"),
        ("UPDATE ach_files SET total_cents = 1", "ach_file_total"),
        ("UPDATE ach_entries SET is_voided = true", "payout_matches_ach_file"),
        (
            "ALTER TABLE ledger_entries DISABLE TRIGGER USER; DELETE FROM ledger_entries WHERE account = 'cash'",
            "ledger_transaction_sum",
        ),
    ];

    for (statement, expected_check) in cases {
        let mut transaction = scenario.app.begin().await;
        sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut *transaction).await.unwrap();
        let discrepancies = find_discrepancies(&mut transaction).await.unwrap();
        assert!(discrepancies.iter().any(|found| found.check == expected_check), "{statement}: {discrepancies:?}");
        transaction.rollback().await.unwrap();
    }
}

#[tokio::test]
async fn the_command_succeeds_when_the_records_agree() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::PaidByDebtor, 200_000).await;

    let output = run_command(&scenario);

    assert!(output.status.success(), "{output:?}");
}

#[tokio::test]
async fn the_command_fails_and_names_the_record_that_disagrees() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    corrupt_payouts(&scenario).await;

    let output = run_command(&scenario);

    let expected = format!("invoice_advance {}: expected 194000, actual 194001", advance.invoice_id);
    assert_eq!(output.status.code(), Some(1));
    assert!(String::from_utf8_lossy(&output.stdout).contains(&expected), "{output:?}");
}

#[tokio::test]
async fn the_nightly_job_runs_once_a_day() {
    let scenario = Scenario::start().await;

    for now in ["2027-01-13T08:00:00Z", "2027-01-14T07:59:00Z", "2027-01-14T08:00:00Z"] {
        scenario.app.clock.set_time_from_text(now);
        scenario.commit(async |connection, now| enqueue_periodic_jobs(connection, now).await).await.unwrap();
        scenario.app.run_jobs().await;
    }

    assert_eq!(list_runs(&mut *scenario.app.acquire().await, 10).await.unwrap().len(), 2);
}

#[tokio::test]
async fn a_failed_run_is_shown_on_other_console_pages() {
    let scenario = Scenario::start().await;
    let staff = scenario.app.sign_in_staff().await;
    scenario.create_advance(200_000).await;
    corrupt_payouts(&scenario).await;

    staff.post_form("/staff/reconciliation", &[]).await;
    scenario.app.run_jobs().await;

    assert!(staff.get_page("/staff/aging").await.contains("The last reconciliation failed."));
    assert!(staff.get_page("/staff/reconciliation").await.contains("Invoice advance"));
}
