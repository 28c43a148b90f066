use milecairn::debtor_payments::ShortfallDisposition::{ChargeCarrier, WriteOff};
use milecairn::invoices::InvoiceStatus::{Funded, PaidByDebtor};
use milecairn::ledger::Account;
use milecairn::payouts::PayoutStatus::Paid;
use serde_json::json;
use uuid::Uuid;

use crate::scenario::{Scenario, assert_refused};

/// A funded $2,000.00 invoice with a release of $150.00, paid short by `shortfall_cents`.
async fn start_short_paid(shortfall_cents: i64) -> (Scenario, Uuid) {
    let scenario = Scenario::start_with_release().await;
    let invoice_id = scenario.create_invoice(Funded, 200_000).await;
    scenario.pay_invoice(invoice_id, 200_000 - shortfall_cents).await.unwrap();
    (scenario, invoice_id)
}

#[tokio::test]
async fn a_shortfall_comes_out_of_the_release_first() {
    let (scenario, invoice_id) = start_short_paid(10_000).await;

    scenario.close_short(invoice_id, 10_000, ChargeCarrier).await.unwrap();

    let lines = scenario.get_statement_lines(&scenario.get_last_payout(invoice_id).await).await;
    assert_eq!(lines, json!([["reserve_released", 20_000], ["fee", -5_000], ["shortfall", -10_000]]));
    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 0);
    assert_eq!(scenario.get_invoice_status(invoice_id).await, PaidByDebtor);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn the_rest_of_a_shortfall_can_be_charged_and_the_owner_is_told() {
    let (scenario, invoice_id) = start_short_paid(40_000).await;

    scenario.close_short(invoice_id, 40_000, ChargeCarrier).await.unwrap();

    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, 180_000)]);
    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 25_000);
    assert!(scenario.list_owner_mail_subjects().await.iter().any(|subject| subject.starts_with("A charge of $250.00")));
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn the_rest_of_a_shortfall_can_be_written_off() {
    let (scenario, invoice_id) = start_short_paid(40_000).await;

    scenario.close_short(invoice_id, 40_000, WriteOff).await.unwrap();

    assert_eq!(scenario.get_account_balance(Account::WriteOffs).await, 25_000);
    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 0);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn an_invoice_never_paid_is_closed_short_by_its_whole_amount() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_invoice(Funded, 200_000).await;

    scenario.close_short(invoice_id, 200_000, ChargeCarrier).await.unwrap();

    let charge = &scenario.get_as_owner("/payouts/deductions").await["charges"][0];
    assert_eq!((&charge["reason"], &charge["outstandingCents"]), (&json!("unpaid_invoice"), &json!(200_000)));
    let invoice = scenario.get_as_owner(&format!("/invoices/{invoice_id}")).await;
    assert_eq!(invoice["timeline"].as_array().unwrap().last().unwrap()["kind"], "closed_unpaid");
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn closing_is_refused_when_a_payment_arrived_since_staff_looked() {
    let (scenario, invoice_id) = start_short_paid(40_000).await;
    scenario.pay_invoice(invoice_id, 30_000).await.unwrap();

    assert_refused(scenario.close_short(invoice_id, 40_000, ChargeCarrier).await, "receivable_changed");
}

#[tokio::test]
async fn closing_twice_is_refused() {
    let (scenario, invoice_id) = start_short_paid(40_000).await;
    scenario.close_short(invoice_id, 40_000, ChargeCarrier).await.unwrap();

    assert_refused(scenario.close_short(invoice_id, 40_000, ChargeCarrier).await, "invoice_closed");
}
