//! The reservation of a payout between the start of a wire and its reference.

use milecairn::bank_accounts::replace_bank_account;
use milecairn::invoices::InvoiceStatus;
use milecairn::payouts::{Payout, PayoutStatus};
use milecairn_testing::fixtures::carriers::create_bank_account;

use crate::scenario::{ACTOR, Scenario, assert_refused};

async fn create_started_wire() -> (Scenario, Payout) {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    scenario.start_wire(advance.id).await.unwrap();
    (scenario, advance)
}

#[tokio::test]
async fn a_started_wire_excludes_an_export_another_transfer_and_a_return() {
    let (scenario, advance) = create_started_wire().await;

    assert_refused(scenario.export_file().await, "no_payouts_due");
    assert_refused(scenario.start_wire(advance.id).await, "transfer_already_started");
    assert_refused(scenario.wire_payout(advance.id).await, "transfer_already_started");
    assert_refused(scenario.return_payout(advance.id, "R16").await, "payout_not_sent");
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_reference_is_recorded_despite_a_later_hold_and_bank_change() {
    let (scenario, advance) = create_started_wire().await;
    scenario.change_bank_account(scenario.carrier.id).await;
    scenario.suspend_carrier(scenario.carrier.id).await;
    let (staff, path) = (scenario.app.sign_in_staff().await, format!("/staff/payouts/{}", advance.id));
    assert!(staff.get_page(&path).await.contains("changed after this was started"));

    staff.post_form(&format!("{path}/reference"), &[("reference", "FED-7")]).await;

    let paid = scenario.reload_payout(&advance).await;
    assert_eq!((paid.status, paid.provider_ref.as_deref()), (PayoutStatus::Paid, Some("FED-7")));
    assert_eq!(paid.account_last4, advance.account_last4);
    assert_eq!(scenario.get_invoice_status(advance.invoice_id).await, InvoiceStatus::Funded);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_release_needs_a_reason_and_lets_an_export_take_the_payout() {
    let (scenario, advance) = create_started_wire().await;
    let (staff, path) = (scenario.app.sign_in_staff().await, format!("/staff/payouts/{}/release", advance.id));

    staff.post_form(&path, &[("reason", " ")]).await;
    assert!(scenario.reload_payout(&advance).await.is_transfer_started());
    staff.post_form(&path, &[("reason", "Wire desk closed")]).await;

    let released = scenario.reload_payout(&advance).await;
    assert_eq!((released.status, released.method), (PayoutStatus::Pending, None));
    assert!(scenario.export_file().await.is_ok());
}

#[tokio::test]
async fn a_payout_in_an_ach_file_refuses_each_transfer_step() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    scenario.export_file().await.unwrap();

    assert_refused(scenario.start_wire(advance.id).await, "payout_in_ach_file");
    assert_refused(scenario.record_wire_reference(advance.id).await, "transfer_not_started");
    assert_refused(scenario.release_wire(advance.id).await, "transfer_not_started");
}

#[tokio::test]
async fn only_a_started_payout_reveals_numbers_and_they_are_the_pinned_account() {
    const PINNED_ACCOUNT_NUMBER: &str = "770055550093";
    let scenario = Scenario::start().await;
    scenario.verify_bank_account(scenario.change_bank_account(scenario.carrier.id).await).await;
    let advance = scenario.create_advance(200_000).await;
    let (staff, path) = (scenario.app.sign_in_staff().await, format!("/staff/payouts/{}", advance.id));
    assert!(!staff.post_form(&path, &[]).await.body.contains(PINNED_ACCOUNT_NUMBER));

    staff.post_form(&format!("{path}/start"), &[("method", "instant")]).await;
    let account = create_bank_account("Someone Else", "99990001");
    let (cipher, carrier_id) = (&scenario.app.state.cipher, scenario.carrier.id);
    scenario
        .commit(async |connection, now| {
            replace_bank_account(connection, now, ACTOR, cipher, carrier_id, &account).await
        })
        .await
        .unwrap();

    assert!(!staff.get_page(&path).await.contains(PINNED_ACCOUNT_NUMBER));
    assert!(staff.post_form(&path, &[]).await.body.contains(PINNED_ACCOUNT_NUMBER));
    assert!(staff.get_page("/staff/audit").await.contains("Bank account revealed"));
}

#[tokio::test]
async fn a_started_wire_stays_on_the_payouts_page() {
    let (scenario, advance) = create_started_wire().await;

    let page = scenario.app.sign_in_staff().await.get_page("/staff/payouts").await;

    assert!(page.contains(&advance.id.to_string()));
    assert!(page.contains("Awaiting reference"));
}
