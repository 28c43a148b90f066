use jiff::civil::date;
use milecairn::error::ApiResult;
use milecairn::invoices::InvoiceStatus;
use milecairn::ledger::CarrierBalances;
use milecairn::payouts::{self, Deductions, HoldReason, PayoutKind, PayoutStatus, calculate_deductions};
use milecairn_testing::create_proptest_config;
use milecairn_testing::fixtures::invoices::InvoiceFixture;
use proptest::prelude::*;
use serde_json::{Value, json};

use crate::scenario::{ACTOR, Scenario, assert_refused};

async fn buy_fuel(scenario: &Scenario, total_cents: i64) {
    scenario.app.spend_on_card(&scenario.app.create_card(&scenario.carrier).await, total_cents).await;
}

#[tokio::test]
async fn approval_creates_a_pending_advance_due_today() {
    let scenario = Scenario::start().await;

    let advance = scenario.create_advance(200_000).await;

    assert_eq!((advance.kind, advance.status), (PayoutKind::Advance, PayoutStatus::Pending));
    assert_eq!((advance.amount_cents, advance.payment_date), (194_000, date(2027, 1, 12)));
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn approval_on_friday_at_2_pm_before_a_holiday_is_due_on_tuesday() {
    let scenario = Scenario::start().await;
    scenario.app.clock.set_time_from_text("2027-01-15T20:00:00Z");

    assert_eq!(scenario.create_advance(200_000).await.payment_date, date(2027, 1, 19));
}

#[tokio::test]
async fn a_paid_advance_funds_the_invoice() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;

    scenario.wire_payout(advance.id).await.unwrap();

    assert_eq!(scenario.get_invoice_status(advance.invoice_id).await, InvoiceStatus::Funded);
    let paid = scenario.reload_payout(&advance).await;
    assert_eq!((paid.status, paid.provider_ref.as_deref()), (PayoutStatus::Paid, Some("FED-20931")));
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_payout_cannot_be_paid_twice() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    scenario.wire_payout(advance.id).await.unwrap();

    assert_refused(scenario.wire_payout(advance.id).await, "payout_not_pending");
}

#[tokio::test]
async fn a_charge_of_150_makes_a_1500_invoice_pay_1305() {
    let scenario = Scenario::start().await;
    let short_invoice_id = scenario.create_charge(15_000).await;
    let preview = scenario.get_as_owner("/payouts/deductions").await;

    let advance = scenario.create_advance(150_000).await;

    assert_eq!(preview["chargesCents"], 15_000);
    assert_eq!(preview["charges"][0]["invoiceId"], json!(short_invoice_id));
    assert_eq!(advance.amount_cents, 130_500);
    let expected = json!([["invoice_amount", 150_000], ["reserve_held", -4_500], ["charge", -15_000]]);
    assert_eq!(scenario.get_statement_lines(&advance).await, expected);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_charge_above_the_advance_pays_zero_at_once_and_carries_forward() {
    let scenario = Scenario::start().await;
    scenario.create_charge(15_000).await;

    let first = scenario.create_advance(10_000).await;
    let second = scenario.create_advance(10_000).await;

    assert_eq!((first.status, first.amount_cents), (PayoutStatus::Paid, 0));
    assert_eq!(scenario.get_invoice_status(first.invoice_id).await, InvoiceStatus::Funded);
    assert_eq!((second.charges_cents, second.amount_cents), (5_300, 4_400));
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn the_fuel_balance_is_deducted_after_charges() {
    let scenario = Scenario::start().await;
    scenario.create_charge(15_000).await;
    buy_fuel(&scenario, 90_000).await;
    let fixture = scenario.create_fixture(InvoiceStatus::InReview, 100_000);

    let advance = scenario.create_advance_from(InvoiceFixture { pays_fuel_balance: true, ..fixture }).await;

    let expected =
        json!([["invoice_amount", 100_000], ["reserve_held", -3_000], ["charge", -15_000], ["fuel_balance", -82_000]]);
    assert_eq!(scenario.get_statement_lines(&advance).await, expected);
    assert_eq!(scenario.get_as_owner("/payouts/deductions").await["fuelCents"], 8_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn the_fuel_balance_stays_unless_the_owner_chose_to_pay_it() {
    let scenario = Scenario::start().await;
    buy_fuel(&scenario, 90_000).await;

    assert_eq!(scenario.create_advance(100_000).await.amount_cents, 97_000);
}

#[tokio::test]
async fn a_repaid_charge_is_not_deducted() {
    let scenario = Scenario::start().await;
    scenario.create_charge(15_000).await;

    record_repayment(&scenario, 10_000).await.unwrap();

    assert_eq!(scenario.create_advance(100_000).await.charges_cents, 5_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_repeated_repayment_is_refused() {
    let scenario = Scenario::start().await;
    scenario.create_charge(15_000).await;
    record_repayment(&scenario, 5_000).await.unwrap();

    assert_refused(record_repayment(&scenario, 5_000).await, "repayment_duplicate");
}

#[tokio::test]
async fn a_repayment_above_the_open_charges_is_refused() {
    let scenario = Scenario::start().await;
    scenario.create_charge(15_000).await;

    assert_refused(record_repayment(&scenario, 15_001).await, "repayment_out_of_range");
}

async fn record_repayment(scenario: &Scenario, amount_cents: i64) -> ApiResult<()> {
    scenario
        .commit(async |connection, now| {
            payouts::record_charge_repayment(connection, now, ACTOR, scenario.carrier.id, amount_cents, "2291").await
        })
        .await
}

#[tokio::test]
async fn a_suspended_carriers_payout_is_held() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;

    scenario.suspend_carrier(scenario.carrier.id).await;

    assert_eq!(scenario.reload_payout(&advance).await.hold_reason, Some(HoldReason::CarrierSuspended));
    assert_refused(scenario.wire_payout(advance.id).await, "payout_held");
    assert_refused(scenario.export_file().await, "no_payouts_due");
}

#[tokio::test]
async fn a_bank_change_holds_payouts_until_staff_verify_the_account() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;

    let account_id = scenario.change_bank_account(scenario.carrier.id).await;
    assert_eq!(scenario.reload_payout(&advance).await.hold_reason, Some(HoldReason::AccountUnverified));
    assert_refused(scenario.export_file().await, "no_payouts_due");

    scenario.verify_bank_account(account_id).await;
    scenario.export_file().await.unwrap();
    assert_eq!(scenario.reload_payout(&advance).await.account_last4.as_deref(), Some("0093"));
}

#[test]
fn deductions_match_the_vectors_shared_with_the_app() {
    let vectors: Vec<Value> = serde_json::from_str(include_str!("../../../test-vectors/deductions.json")).unwrap();

    for vector in vectors {
        let read_cents = |pointer| vector.pointer(pointer).unwrap().as_i64().unwrap();
        let balances = CarrierBalances {
            charges_cents: read_cents("/balances/chargesCents"),
            fuel_cents: read_cents("/balances/fuelCents"),
        };
        let expected = Deductions {
            charges_cents: read_cents("/expected/chargesCents"),
            fuel_cents: read_cents("/expected/fuelCents"),
            payout_cents: read_cents("/expected/payoutCents"),
        };
        let actual = calculate_deductions(read_cents("/advanceCents"), balances, vector["paysFuelBalance"] == true);
        assert_eq!(actual, expected, "{vector}");
    }
}

proptest! {
    #![proptest_config(create_proptest_config(500))]

    #[test]
    fn deductions_split_the_advance_and_take_fuel_only_after_all_charges(
        gross_cents in 0..10_000_000i64,
        charges_cents in 0..10_000_000i64,
        fuel_cents in -1_000_000..10_000_000i64,
        pays_fuel_balance: bool,
    ) {
        let result = calculate_deductions(gross_cents, CarrierBalances { fuel_cents, charges_cents }, pays_fuel_balance);

        prop_assert_eq!(result.charges_cents + result.fuel_cents + result.payout_cents, gross_cents);
        prop_assert!(result.charges_cents >= 0 && result.fuel_cents >= 0 && result.payout_cents >= 0);
        prop_assert!(result.charges_cents <= charges_cents && result.fuel_cents <= fuel_cents.max(0));
        prop_assert!(result.fuel_cents == 0 || (pays_fuel_balance && result.charges_cents == charges_cents));
    }
}
