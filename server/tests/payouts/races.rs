//! Each test holds one operation uncommitted until the other waits for it.

use std::time::Duration;

use jiff::Timestamp;
use milecairn::ach::{self, ExportScope};
use milecairn::debtor_payments::{self, ShortfallDisposition};
use milecairn::debtors::merge_debtors;
use milecairn::error::ApiResult;
use milecairn::invoices::{self, InvoiceStatus};
use milecairn::payouts::{self, PayoutStatus, TransferMethod};
use milecairn::{bank_accounts, carriers};
use milecairn_testing::fixtures::carriers::create_bank_account;
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use milecairn_testing::fixtures::invoices::create_invoice_in_status;
use milecairn_testing::fixtures::payouts::{pay_invoice, pay_payout};
use sqlx::PgConnection;

use crate::scenario::{ACTOR, Scenario, assert_refused};

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);

/// Commits `first` only once `second` is blocked on a lock, and returns the output of `second`.
async fn run_race<T, U>(
    scenario: &Scenario,
    first: impl AsyncFnOnce(&mut PgConnection, Timestamp) -> ApiResult<T>,
    second: impl Future<Output = U>,
) -> U {
    let mut transaction = scenario.app.begin().await;
    first(&mut transaction, scenario.app.now()).await.unwrap();
    let commit_first = async {
        let wait = tokio::time::timeout(WAIT_TIMEOUT, wait_until_blocked(scenario));
        wait.await.expect("the second operation waits for a lock of the first");
        transaction.commit().await.unwrap();
    };
    tokio::join!(second, commit_first).0
}

async fn wait_until_blocked(scenario: &Scenario) {
    const QUERY: &str =
        "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')";
    while !sqlx::query_scalar::<_, bool>(QUERY).fetch_one(&scenario.app.state.pool).await.unwrap() {
        tokio::time::sleep(Duration::from_millis(10)).await;
    }
}

async fn run_race_with_export<U>(scenario: &Scenario, second: impl Future<Output = U>) -> U {
    run_race(
        scenario,
        async |connection, now| scenario.export_on(connection, now, ExportScope::AllDuePayouts).await,
        second,
    )
    .await
}

#[tokio::test]
async fn two_approvals_create_one_advance() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_invoice(InvoiceStatus::InReview, 200_000).await;

    let first =
        async |connection: &mut PgConnection, now| invoices::approve_invoice(connection, now, ACTOR, invoice_id).await;
    let result = run_race(&scenario, first, scenario.approve_invoice(invoice_id)).await;

    assert_eq!(result.unwrap_err().status, 409);
    assert_eq!(scenario.list_payouts(invoice_id).await.len(), 1);
}

#[tokio::test]
async fn two_approvals_of_one_carrier_deduct_a_charge_once() {
    let scenario = Scenario::start().await;
    scenario.create_charge(15_000).await;
    let first_id = scenario.create_invoice(InvoiceStatus::InReview, 100_000).await;
    let second_id = scenario.create_invoice(InvoiceStatus::InReview, 100_000).await;

    let first =
        async |connection: &mut PgConnection, now| invoices::approve_invoice(connection, now, ACTOR, first_id).await;
    run_race(&scenario, first, scenario.approve_invoice(second_id)).await.unwrap();

    assert_eq!(scenario.get_last_payout(first_id).await.charges_cents, 15_000);
    assert_eq!(scenario.get_last_payout(second_id).await.charges_cents, 0);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn one_carriers_open_transaction_does_not_block_anothers_payout() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    let other = scenario.app.create_carrier().await;
    let other_invoice_id = create_invoice_in_status(&scenario.app, &other, InvoiceStatus::Approved).await;
    let other_advance = scenario.get_last_payout(other_invoice_id).await;
    let mut open_transaction = scenario.app.begin().await;
    pay_payout(&mut open_transaction, scenario.app.now(), advance.id).await.unwrap();

    let result = scenario
        .commit(async |connection, now| {
            sqlx::raw_sql("SET LOCAL lock_timeout = 1").execute(&mut *connection).await?;
            pay_payout(connection, now, other_advance.id).await
        })
        .await;

    assert!(result.is_ok(), "{result:?}");
}

#[tokio::test]
async fn two_exports_create_one_file() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;

    assert_refused(run_race_with_export(&scenario, scenario.export_file()).await, "no_payouts_due");
}

#[tokio::test]
async fn a_wire_loses_to_an_export() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;

    assert_refused(run_race_with_export(&scenario, scenario.wire_payout(advance.id)).await, "payout_in_ach_file");
}

#[tokio::test]
async fn an_export_loses_to_a_wire() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;

    let wire = async |connection: &mut PgConnection, now| {
        payouts::record_transfer(connection, now, ACTOR, advance.id, TransferMethod::Wire, "FED-1").await
    };

    assert_refused(run_race(&scenario, wire, scenario.export_file()).await, "no_payouts_due");
}

#[tokio::test]
async fn an_export_loses_to_a_started_wire() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;

    let start = async |connection: &mut PgConnection, now| {
        payouts::start_transfer(connection, now, ACTOR, advance.id, TransferMethod::Wire).await
    };

    assert_refused(run_race(&scenario, start, scenario.export_file()).await, "no_payouts_due");
}

#[tokio::test]
async fn an_export_loses_to_a_bank_change() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let account = create_bank_account("Someone Else", "99990001");

    let change = async |connection: &mut PgConnection, now| {
        bank_accounts::replace_bank_account(
            connection,
            now,
            ACTOR,
            &scenario.app.state.cipher,
            scenario.carrier.id,
            &account,
        )
        .await
    };

    assert_refused(run_race(&scenario, change, scenario.export_file()).await, "no_payouts_due");
}

#[tokio::test]
async fn an_export_loses_to_a_suspension() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;

    let suspend = async |connection: &mut PgConnection, now| {
        carriers::suspend_carrier(connection, now, ACTOR, scenario.carrier.id, "Fraud").await
    };

    assert_refused(run_race(&scenario, suspend, scenario.export_file()).await, "no_payouts_due");
}

#[tokio::test]
async fn a_void_loses_to_a_settlement() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();

    let settle = async |connection: &mut PgConnection, now| ach::settle_file(connection, now, ACTOR, file_id).await;

    assert_refused(run_race(&scenario, settle, scenario.void_file(file_id)).await, "ach_file_closed");
}

#[tokio::test]
async fn two_returns_reverse_one_transfer() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;

    let first = async |connection: &mut PgConnection, now| {
        payouts::return_payout(connection, now, ACTOR, advance.id, "R02").await
    };

    assert_refused(run_race(&scenario, first, scenario.return_payout(advance.id, "R02")).await, "payout_not_sent");
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn two_payments_in_full_release_one_reserve() {
    let scenario = Scenario::start_with_release().await;
    let invoice_id = scenario.create_invoice(InvoiceStatus::Funded, 200_000).await;

    let first = async |connection: &mut PgConnection, now| pay_invoice(connection, now, invoice_id, 200_000).await;

    assert_refused(run_race(&scenario, first, scenario.pay_invoice(invoice_id, 200_000)).await, "invoice_closed");
    assert_eq!(scenario.list_payouts(invoice_id).await.len(), 2);
}

#[tokio::test]
async fn a_short_closure_loses_to_a_payment_in_full() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_invoice(InvoiceStatus::Funded, 200_000).await;

    let payment = async |connection: &mut PgConnection, now| pay_invoice(connection, now, invoice_id, 200_000).await;
    let closure = scenario.close_short(invoice_id, 200_000, ShortfallDisposition::ChargeCarrier);

    assert_refused(run_race(&scenario, payment, closure).await, "invoice_closed");
}

#[tokio::test]
async fn an_export_leaves_out_a_release_that_a_bounce_cancels() {
    let scenario = Scenario::start_with_release().await;
    let invoice_id = scenario.create_invoice(InvoiceStatus::Funded, 200_000).await;
    let payment_id = scenario.pay_invoice(invoice_id, 200_000).await.unwrap();

    let bounce = async |connection: &mut PgConnection, now| {
        debtor_payments::reverse_payment(connection, now, ACTOR, payment_id, "NSF").await
    };

    assert_refused(run_race(&scenario, bounce, scenario.export_file()).await, "no_payouts_due");
    assert_eq!(scenario.get_last_payout(invoice_id).await.status, PayoutStatus::Failed);
}

#[tokio::test]
async fn two_entries_of_one_check_record_one_payment() {
    let scenario = Scenario::start().await;
    let payment = scenario.create_check("40117", 200_000);

    let first = async |connection: &mut PgConnection, now| {
        debtor_payments::record_payment(connection, now, ACTOR, &payment).await
    };

    assert_refused(run_race(&scenario, first, scenario.record_payment("40117", 200_000)).await, "payment_duplicate");
}

#[tokio::test]
async fn a_merge_and_a_bounce_do_not_deadlock() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_invoice(InvoiceStatus::Funded, 200_000).await;
    let payment_id = scenario.pay_invoice(invoice_id, 200_000).await.unwrap();
    // Debtors with different numbers cannot be merged.
    sqlx::raw_sql("UPDATE debtors SET mc_number = NULL, dot_number = NULL")
        .execute(&scenario.app.state.pool)
        .await
        .unwrap();
    let target_id = create_approved_debtor(&scenario.app).await.id;
    // The bounce has locked its payment, and not yet its carrier, when the merge starts.
    let mut transaction = scenario.app.begin().await;
    sqlx::raw_sql("SELECT FROM debtor_payments FOR NO KEY UPDATE").execute(&mut *transaction).await.unwrap();

    let merge = scenario
        .commit(async |connection, now| merge_debtors(connection, now, ACTOR, scenario.debtor_id, target_id).await);
    let bounce = async {
        wait_until_blocked(&scenario).await;
        let now = scenario.app.now();
        debtor_payments::reverse_payment(&mut transaction, now, ACTOR, payment_id, "NSF").await.unwrap();
        transaction.commit().await.unwrap();
    };
    let (merge_result, ()) = tokio::join!(merge, bounce);

    assert!(merge_result.is_ok(), "{merge_result:?}");
    scenario.assert_reconciled().await;
}
