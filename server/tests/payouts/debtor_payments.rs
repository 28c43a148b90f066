use milecairn::debtor_payments::{self, Allocation};
use milecairn::debtors::merge_debtors;
use milecairn::invoices::InvoiceStatus::{Funded, PaidByDebtor};
use milecairn::ledger::Account;
use milecairn::payouts::PayoutStatus::{Paid, Pending};
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from, create_invoice_in_status};
use serde_json::json;
use uuid::Uuid;

use crate::scenario::{ACTOR, Scenario, assert_refused};

fn build_application(invoice_id: Uuid, amount_cents: i64) -> Allocation<'static> {
    Allocation::Invoice { invoice_id, amount_cents }
}

#[tokio::test]
async fn payment_in_full_closes_the_invoice_and_releases_the_reserve_less_the_fee() {
    let scenario = Scenario::start_with_release().await;
    let invoice_id = scenario.create_invoice(Funded, 200_000).await;

    scenario.pay_invoice(invoice_id, 200_000).await.unwrap();

    assert_eq!(scenario.get_invoice_status(invoice_id).await, PaidByDebtor);
    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, 180_000), (Pending, 15_000)]);
    let lines = scenario.get_statement_lines(&scenario.get_last_payout(invoice_id).await).await;
    assert_eq!(lines, json!([["reserve_released", 20_000], ["fee", -5_000]]));
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_zero_release_creates_no_payout() {
    let scenario = Scenario::start().await;

    let invoice_id = scenario.create_invoice(PaidByDebtor, 200_000).await;

    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, 194_000)]);
    assert_eq!(scenario.get_account_balance(Account::FeeIncome).await, -6_000);
}

#[tokio::test]
async fn the_factor_absorbs_the_cent_by_which_the_fee_exceeds_the_reserve() {
    let scenario = Scenario::start().await;

    let invoice_id = scenario.create_invoice(PaidByDebtor, 185_050).await;

    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, 179_499)]);
    assert_eq!(scenario.get_account_balance(Account::FeeIncome).await, -5_551);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn the_owner_is_told_when_a_release_is_paid() {
    let scenario = Scenario::start_with_release().await;
    let release = scenario.get_last_payout(scenario.create_invoice(PaidByDebtor, 200_000).await).await;

    scenario.wire_payout(release.id).await.unwrap();

    let expected = format!("We sent you $150.00 for invoice {}", release.invoice_number);
    assert!(scenario.list_owner_mail_subjects().await.contains(&expected));
}

#[tokio::test]
async fn one_payment_covers_one_invoice_and_part_of_another() {
    let scenario = Scenario::start().await;
    let first_id = scenario.create_invoice(Funded, 200_000).await;
    let second_id = scenario.create_invoice(Funded, 100_000).await;
    let payment_id = scenario.record_payment("40117", 240_000).await.unwrap();

    let applications = [build_application(first_id, 200_000), build_application(second_id, 40_000)];
    scenario.allocate_payment(payment_id, &applications).await.unwrap();

    assert_eq!(scenario.get_invoice_status(first_id).await, PaidByDebtor);
    assert_eq!(scenario.get_invoice_status(second_id).await, Funded);
    assert_eq!(scenario.get_account_balance(Account::DebtorReceivable).await, 60_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn an_overpayment_stays_unapplied() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_invoice(Funded, 200_000).await;

    let payment_id = scenario.pay_invoice(invoice_id, 212_500).await.unwrap();

    assert_eq!(scenario.get_unapplied_cents(payment_id).await, 12_500);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_refund_returns_unapplied_money() {
    let scenario = Scenario::start().await;
    let payment_id = scenario.record_payment("40117", 12_500).await.unwrap();

    scenario
        .allocate_payment(payment_id, &[Allocation::Refund { reference: "7001", amount_cents: 12_500 }])
        .await
        .unwrap();

    assert_eq!(scenario.get_unapplied_cents(payment_id).await, 0);
    assert_eq!(scenario.get_account_balance(Account::Cash).await, 0);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_credit_settles_open_charges_and_pays_out_the_rest() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_charge(15_000).await;
    let payment_id = scenario.record_payment("40117", 20_000).await.unwrap();

    scenario.allocate_payment(payment_id, &[Allocation::Credit { invoice_id, amount_cents: 20_000 }]).await.unwrap();

    let credit = scenario.get_last_payout(invoice_id).await;
    assert_eq!((credit.is_credit, credit.amount_cents), (true, 5_000));
    assert_eq!(scenario.get_statement_lines(&credit).await, json!([["overpayment", 20_000], ["charge", -15_000]]));
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn invalid_allocations_are_refused_and_change_nothing() {
    let scenario = Scenario::start().await;
    let open_id = scenario.create_invoice(Funded, 100_000).await;
    let closed_id = scenario.create_invoice(PaidByDebtor, 100_000).await;
    let other_debtors_id = create_invoice_in_status(&scenario.app, &scenario.carrier, Funded).await;
    let payment_id = scenario.record_payment("40117", 150_000).await.unwrap();
    let cases = [
        (build_application(open_id, 0), "allocation_empty"),
        (build_application(open_id, 100_000), "allocation_exceeds_invoice"),
        (build_application(open_id, i64::MAX), "allocation_exceeds_payment"),
        (build_application(closed_id, 100), "invoice_closed"),
        (build_application(other_debtors_id, 100), "debtor_mismatch"),
        (build_application(Uuid::now_v7(), 100), "receivable_not_found"),
        (Allocation::Credit { invoice_id: open_id, amount_cents: 100 }, "invoice_open"),
    ];

    for (allocation, expected_code) in cases {
        let result = scenario.allocate_payment(payment_id, &[build_application(open_id, 1), allocation]).await;
        assert_refused(result, expected_code);
    }

    assert_eq!(scenario.get_unapplied_cents(payment_id).await, 150_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_repeated_partial_application_is_refused() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_invoice(Funded, 200_000).await;
    let payment_id = scenario.record_payment("40117", 200_000).await.unwrap();
    let applications = [build_application(invoice_id, 50_000)];
    scenario.allocate_payment(payment_id, &applications).await.unwrap();

    let result = scenario
        .commit(async |connection, now| {
            debtor_payments::allocate_payment(connection, now, ACTOR, payment_id, 200_000, &applications).await
        })
        .await;

    assert_refused(result, "payment_changed");
}

#[tokio::test]
async fn the_same_check_is_recorded_again_only_after_it_bounced() {
    let scenario = Scenario::start().await;
    let payment_id = scenario.record_payment("CK-40117", 200_000).await.unwrap();

    assert_refused(scenario.record_payment(" ck-40117 ", 200_000).await, "payment_duplicate");
    scenario.reverse_payment(payment_id).await.unwrap();

    scenario.record_payment("CK-40117", 200_000).await.unwrap();
}

#[tokio::test]
async fn a_merged_debtors_payment_can_be_applied_to_the_surviving_debtors_invoice() {
    let scenario = Scenario::start().await;
    let merged_invoice_id = scenario.create_invoice(Funded, 100_000).await;
    let payment_id = scenario.record_payment("40117", 300_000).await.unwrap();
    // Debtors with different numbers cannot be merged.
    sqlx::raw_sql("UPDATE debtors SET mc_number = NULL, dot_number = NULL")
        .execute(&scenario.app.state.pool)
        .await
        .unwrap();
    let target_id = create_approved_debtor(&scenario.app).await.id;
    let fixture = InvoiceFixture { debtor_id: Some(target_id), ..scenario.create_fixture(Funded, 200_000) };
    let target_invoice_id = create_invoice_from(&scenario.app, &scenario.carrier, fixture).await;

    scenario
        .commit(async |connection, now| merge_debtors(connection, now, ACTOR, scenario.debtor_id, target_id).await)
        .await
        .unwrap();

    let applications = [build_application(merged_invoice_id, 100_000), build_application(target_invoice_id, 200_000)];
    scenario.allocate_payment(payment_id, &applications).await.unwrap();
    assert_eq!(scenario.get_account_balance(Account::DebtorReceivable).await, 0);
}
