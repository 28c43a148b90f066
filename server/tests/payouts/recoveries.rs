//! Money that a debtor pays after its invoice was closed short.

use milecairn::debtor_payments::Allocation;
use milecairn::debtor_payments::ShortfallDisposition::{self, ChargeCarrier, WriteOff};
use milecairn::invoices::InvoiceStatus::Funded;
use milecairn::ledger::Account;
use milecairn::payouts::PayoutStatus::{Failed, Paid, Pending};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::scenario::{Scenario, assert_refused};

const ADVANCE_CENTS: i64 = 180_000;

/// A $2,000.00 invoice paid $400.00 short: $150.00 out of the release, and $250.00 by `disposition`.
async fn start_closed_short(disposition: ShortfallDisposition) -> (Scenario, Uuid) {
    let scenario = Scenario::start_with_release().await;
    let invoice_id = scenario.create_invoice(Funded, 200_000).await;
    scenario.pay_invoice(invoice_id, 160_000).await.unwrap();
    scenario.close_short(invoice_id, 40_000, disposition).await.unwrap();
    (scenario, invoice_id)
}

/// Returns the invoice's shortfall, the date of its payment and its last event.
async fn get_invoice_state(scenario: &Scenario, invoice_id: Uuid) -> Value {
    let invoice = scenario.get_as_owner(&format!("/invoices/{invoice_id}")).await;
    json!([
        invoice["shortfallCents"],
        invoice["debtorPaidOn"],
        invoice["timeline"].as_array().unwrap().last().unwrap()["kind"]
    ])
}

#[tokio::test]
async fn a_recovery_reverses_the_write_off_before_it_pays_the_carrier() {
    let (scenario, invoice_id) = start_closed_short(WriteOff).await;

    scenario.recover_shortfall(invoice_id, 20_000).await.unwrap();
    assert_eq!(scenario.get_account_balance(Account::WriteOffs).await, 5_000);
    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, ADVANCE_CENTS)]);

    scenario.recover_shortfall(invoice_id, 20_000).await.unwrap();
    assert_eq!(scenario.get_account_balance(Account::WriteOffs).await, 0);
    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, ADVANCE_CENTS), (Pending, 15_000)]);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_recovery_settles_the_open_charge_and_pays_out_the_withheld_reserve() {
    let (scenario, invoice_id) = start_closed_short(ChargeCarrier).await;

    scenario.recover_shortfall(invoice_id, 40_000).await.unwrap();

    let payout = scenario.get_last_payout(invoice_id).await;
    assert_eq!(scenario.get_statement_lines(&payout).await, json!([["late_payment", 40_000], ["charge", -25_000]]));
    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 0);
    assert_eq!(scenario.list_owner_mail_subjects().await[0], "We took $250.00 off your charges");
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_recovery_pays_back_a_charge_that_was_already_collected() {
    let (scenario, invoice_id) = start_closed_short(ChargeCarrier).await;
    scenario.create_advance(150_000).await;

    scenario.recover_shortfall(invoice_id, 40_000).await.unwrap();

    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, ADVANCE_CENTS), (Pending, 40_000)]);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn the_invoice_follows_a_recovery_and_its_bounce() {
    let (scenario, invoice_id) = start_closed_short(WriteOff).await;
    scenario.app.clock.set_time_from_text("2027-03-01T16:00:00Z");

    let payment_id = scenario.recover_shortfall(invoice_id, 30_000).await.unwrap();
    assert_eq!(get_invoice_state(&scenario, invoice_id).await, json!([10_000, "2027-03-01", "shortfall_recovered"]));

    scenario.reverse_payment(payment_id).await.unwrap();
    assert_eq!(get_invoice_state(&scenario, invoice_id).await, json!([40_000, "2027-01-12", "payment_reversed"]));
}

#[tokio::test]
async fn a_bounce_undoes_a_recovery_and_a_credit_of_the_same_payment() {
    let (scenario, invoice_id) = start_closed_short(WriteOff).await;
    let payment_id = scenario.record_payment("40117", 45_000).await.unwrap();
    let allocations = [
        Allocation::Recovery { invoice_id, amount_cents: 40_000 },
        Allocation::Credit { invoice_id, amount_cents: 5_000 },
    ];
    scenario.allocate_payment(payment_id, &allocations).await.unwrap();
    scenario.wire_payout(scenario.get_last_payout(invoice_id).await.id).await.unwrap();

    scenario.reverse_payment(payment_id).await.unwrap();

    assert_eq!(scenario.list_payout_states(invoice_id).await, [(Paid, ADVANCE_CENTS), (Failed, 15_000), (Paid, 5_000)]);
    assert_eq!(scenario.get_account_balance(Account::WriteOffs).await, 25_000);
    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 5_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_bounce_undoes_a_payment_that_both_paid_and_recovered_an_invoice() {
    let scenario = Scenario::start_with_release().await;
    let invoice_id = scenario.create_invoice(Funded, 200_000).await;
    let payment_id = scenario.record_payment("40117", 200_000).await.unwrap();
    scenario.allocate_payment(payment_id, &[Allocation::Invoice { invoice_id, amount_cents: 190_000 }]).await.unwrap();
    scenario.close_short(invoice_id, 10_000, WriteOff).await.unwrap();
    scenario.allocate_payment(payment_id, &[Allocation::Recovery { invoice_id, amount_cents: 10_000 }]).await.unwrap();

    scenario.reverse_payment(payment_id).await.unwrap();

    assert_eq!(scenario.get_invoice_status(invoice_id).await, Funded);
    assert_eq!(scenario.get_account_balance(Account::PayoutsPayable).await, 0);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_recovery_is_refused_above_the_shortfall_and_for_an_open_invoice() {
    let (scenario, invoice_id) = start_closed_short(WriteOff).await;
    let open_id = scenario.create_invoice(Funded, 100_000).await;

    assert_refused(scenario.recover_shortfall(invoice_id, 40_001).await, "recovery_exceeds_shortfall");
    assert_refused(scenario.recover_shortfall(open_id, 100).await, "invoice_open");
}

#[tokio::test]
async fn concurrent_recoveries_take_the_shortfall_once() {
    let (scenario, invoice_id) = start_closed_short(WriteOff).await;

    let (first, second) =
        tokio::join!(scenario.recover_shortfall(invoice_id, 40_000), scenario.recover_shortfall(invoice_id, 40_000));

    assert_ne!(first.is_ok(), second.is_ok());
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn money_for_a_write_off_cannot_be_credited_to_the_carrier() {
    let (scenario, invoice_id) = start_closed_short(WriteOff).await;
    let payment_id = scenario.record_payment("40117", 25_000).await.unwrap();

    let result =
        scenario.allocate_payment(payment_id, &[Allocation::Credit { invoice_id, amount_cents: 25_000 }]).await;

    assert_refused(result, "write_off_unrecovered");
}

#[tokio::test]
async fn the_payment_page_offers_the_recovery_and_then_shows_its_split() {
    let (scenario, invoice_id) = start_closed_short(WriteOff).await;
    let path = format!("/staff/payments/{}", scenario.record_payment("40117", 40_000).await.unwrap());
    let (staff, action) = (scenario.app.sign_in_staff().await, format!("{path}/recover/{invoice_id}"));
    assert!(staff.get_page(&path).await.contains(&action));

    let page = staff.submit_form(&path, &action, &[("unappliedCents", "40000"), ("amount", "400")]).await;

    assert!(page.contains("$250.00 to the write-off, $150.00 to the carrier"));
}

#[tokio::test]
async fn the_payment_page_warns_of_a_shortfall_that_was_already_credited() {
    let (scenario, invoice_id) = start_closed_short(ChargeCarrier).await;
    let payment_id = scenario.record_payment("40117", 80_000).await.unwrap();
    scenario.allocate_payment(payment_id, &[Allocation::Credit { invoice_id, amount_cents: 40_000 }]).await.unwrap();

    let page = scenario.app.sign_in_staff().await.get_page(&format!("/staff/payments/{payment_id}")).await;

    assert!(page.contains("$400.00 already credited") && !page.contains("Same amount"), "{page}");
}
