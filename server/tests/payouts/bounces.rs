use milecairn::debtor_payments::{Allocation, ShortfallDisposition};
use milecairn::invoices::InvoiceStatus::Funded;
use milecairn::ledger::Account;
use milecairn::payouts::PayoutStatus::{Failed, Paid, Pending};
use uuid::Uuid;

use crate::scenario::{Scenario, assert_refused};

/// A $2,000.00 invoice paid in full, whose release of $150.00 is pending. Returns the invoice and the payment.
async fn start_paid() -> (Scenario, Uuid, Uuid) {
    let scenario = Scenario::start_with_release().await;
    let invoice_id = scenario.create_invoice(Funded, 200_000).await;
    let payment_id = scenario.pay_invoice(invoice_id, 200_000).await.unwrap();
    (scenario, invoice_id, payment_id)
}

#[tokio::test]
async fn a_bounce_reopens_the_invoice_and_cancels_an_unsent_release() {
    let (scenario, invoice_id, payment_id) = start_paid().await;

    scenario.reverse_payment(payment_id).await.unwrap();

    assert_eq!(scenario.get_invoice_status(invoice_id).await, Funded);
    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, 180_000), (Failed, 15_000)]);
    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 0);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_release_already_paid_becomes_a_charge() {
    let (scenario, invoice_id, payment_id) = start_paid().await;
    scenario.wire_payout(scenario.get_last_payout(invoice_id).await.id).await.unwrap();

    scenario.reverse_payment(payment_id).await.unwrap();

    assert_eq!(scenario.create_advance(100_000).await.amount_cents, 90_000 - 15_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_release_in_an_ach_file_becomes_a_charge() {
    let (scenario, _, payment_id) = start_paid().await;
    scenario.export_file().await.unwrap();

    scenario.reverse_payment(payment_id).await.unwrap();

    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 15_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_returned_release_is_not_replaced_after_a_bounce() {
    let (scenario, invoice_id, payment_id) = start_paid().await;
    let release = scenario.get_last_payout(invoice_id).await;
    scenario.wire_payout(release.id).await.unwrap();
    scenario.return_payout(release.id, "R02").await.unwrap();

    scenario.reverse_payment(payment_id).await.unwrap();
    scenario.verify_bank_account(scenario.change_bank_account(scenario.carrier.id).await).await;

    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, 180_000), (Failed, 15_000)]);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_second_payment_after_a_bounce_releases_the_reserve_again() {
    let (scenario, invoice_id, payment_id) = start_paid().await;
    scenario.reverse_payment(payment_id).await.unwrap();

    scenario.pay_invoice(invoice_id, 200_000).await.unwrap();

    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, 180_000), (Failed, 15_000), (Pending, 15_000)]);
    assert_eq!(scenario.get_account_balance(Account::FeeIncome).await, -5_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_settled_shortfall_stays_settled_after_a_bounce() {
    let scenario = Scenario::start_with_release().await;
    let invoice_id = scenario.create_invoice(Funded, 200_000).await;
    let payment_id = scenario.pay_invoice(invoice_id, 160_000).await.unwrap();
    scenario.close_short(invoice_id, 40_000, ShortfallDisposition::ChargeCarrier).await.unwrap();

    scenario.reverse_payment(payment_id).await.unwrap();

    assert_eq!(scenario.get_account_balance(Account::DebtorReceivable).await, 160_000);
    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 25_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_bounce_restores_the_charge_that_its_credit_settled() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_charge(15_000).await;
    let payment_id = scenario.record_payment("40117", 20_000).await.unwrap();
    scenario.allocate_payment(payment_id, &[Allocation::Credit { invoice_id, amount_cents: 20_000 }]).await.unwrap();

    scenario.reverse_payment(payment_id).await.unwrap();

    assert_eq!(scenario.get_last_payout(invoice_id).await.status, Failed);
    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 15_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_refund_of_a_bounced_payment_is_written_off() {
    let scenario = Scenario::start().await;
    let payment_id = scenario.record_payment("40117", 20_000).await.unwrap();
    scenario
        .allocate_payment(payment_id, &[Allocation::Refund { reference: "7001", amount_cents: 5_000 }])
        .await
        .unwrap();

    scenario.reverse_payment(payment_id).await.unwrap();

    assert_eq!(scenario.get_account_balance(Account::WriteOffs).await, 5_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_payment_bounces_once() {
    let (scenario, _, payment_id) = start_paid().await;
    scenario.reverse_payment(payment_id).await.unwrap();

    assert_refused(scenario.reverse_payment(payment_id).await, "payment_reversed");
}
