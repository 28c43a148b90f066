//! Returns for a duplicate entry (R24), of which the carrier kept the other copy.

use milecairn::invoices::InvoiceStatus;
use milecairn::ledger::Account;
use milecairn::payouts::{Payout, PayoutStatus};
use milecairn::{carriers, payouts};
use serde_json::json;

use crate::scenario::{ACTOR, Scenario, assert_refused, create_return_entry};

/// An advance of $1,940.00, paid on January 12 and returned the next day.
async fn start_returned_duplicate() -> (Scenario, Payout) {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    scenario.app.clock.set_time_from_text("2027-01-13T16:00:00Z");
    scenario.return_payout(advance.id, "R24").await.unwrap();
    (scenario, advance)
}

#[tokio::test]
async fn closing_restores_the_payout_and_its_invoice_as_first_paid() {
    let (scenario, advance) = start_returned_duplicate().await;

    scenario.close_duplicate(advance.id).await.unwrap();

    let invoice = scenario.get_as_owner(&format!("/invoices/{}", advance.invoice_id)).await;
    assert_eq!(json!([invoice["status"], invoice["fundedAt"]]), json!(["funded", advance.paid_at]));
    assert_eq!(scenario.list_payout_states(advance.invoice_id).await, [(PayoutStatus::Paid, 194_000)]);
    assert_eq!(scenario.get_account_balance(Account::Cash).await, -194_000);
    assert_eq!(scenario.get_account_balance(Account::PayoutsPayable).await, 0);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn the_summary_shows_a_duplicate_until_it_is_closed_and_never_as_new_money() {
    let (scenario, advance) = start_returned_duplicate().await;
    let get_figures = async || {
        let today = jiff::civil::date(2027, 1, 13);
        let summary = payouts::get_payout_summary(&mut *scenario.app.acquire().await, scenario.carrier.id, today).await;
        summary.map(|summary| (summary.returned_cents, summary.duplicate_cents, summary.available_today_cents)).unwrap()
    };
    assert_eq!(get_figures().await, (194_000, 194_000, 0));

    scenario.close_duplicate(advance.id).await.unwrap();

    assert_eq!(get_figures().await, (0, 0, 0));
}

#[tokio::test]
async fn the_owner_is_told_that_the_payout_arrived_and_not_of_a_new_one() {
    let (scenario, advance) = start_returned_duplicate().await;
    let earlier_count = scenario.list_owner_mail_subjects().await.len();

    scenario.close_duplicate(advance.id).await.unwrap();

    let subjects = scenario.list_owner_mail_subjects().await;
    assert_eq!(subjects[..subjects.len() - earlier_count], ["Your payout of $1,940.00 did arrive"]);
}

#[tokio::test]
async fn closing_the_return_lets_staff_close_the_account() {
    let (scenario, advance) = start_returned_duplicate().await;
    scenario.pay_invoice(advance.invoice_id, 200_000).await.unwrap();
    scenario.app.post(&scenario.carrier.owner, "/carrier/closure-request", json!({})).await.assert_success();
    let carrier_id = scenario.carrier.id;
    let close_carrier = async || {
        scenario.commit(async |connection, now| carriers::close_carrier(connection, now, ACTOR, carrier_id).await).await
    };
    assert_refused(close_carrier().await, "carrier_has_open_items");

    scenario.close_duplicate(advance.id).await.unwrap();

    close_carrier().await.unwrap();
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_duplicate_is_either_closed_or_replaced_and_only_once() {
    let (scenario, advance) = start_returned_duplicate().await;
    let resend =
        scenario.commit(async |connection, now| payouts::resend_payout(connection, now, ACTOR, advance.id).await);

    let (first, second, resent) =
        tokio::join!(scenario.close_duplicate(advance.id), scenario.close_duplicate(advance.id), resend);

    assert_eq!([first.is_ok(), second.is_ok(), resent.is_ok()].iter().filter(|is_ok| **is_ok).count(), 1);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_return_with_another_code_cannot_be_closed() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    scenario.return_payout(advance.id, "R16").await.unwrap();

    assert_refused(scenario.close_duplicate(advance.id).await, "payout_not_duplicate");
}

#[tokio::test]
async fn a_duplicate_closed_before_its_file_settles_is_paid_once() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();
    scenario.return_payout(advance.id, "R24").await.unwrap();

    scenario.close_duplicate(advance.id).await.unwrap();
    scenario.assert_reconciled().await;
    scenario.settle_file(file_id).await.unwrap();

    assert_eq!(scenario.get_account_balance(Account::Cash).await, -194_000);
    assert_eq!(scenario.get_invoice_status(advance.invoice_id).await, InvoiceStatus::Funded);
}

#[tokio::test]
async fn the_return_file_does_not_reopen_a_return_that_was_recorded_by_hand() {
    let (scenario, advance) = start_returned_duplicate().await;
    scenario.close_duplicate(advance.id).await.unwrap();

    let report = scenario.import_returns(&[create_return_entry(&advance, "R24")]).await;

    assert_eq!((report.changed_count, report.skipped_count), (0, 1));
    assert_eq!(scenario.reload_payout(&advance).await.status, PayoutStatus::Paid);
}

#[tokio::test]
async fn a_bounce_charges_a_release_that_came_back_as_a_duplicate() {
    let scenario = Scenario::start_with_release().await;
    let invoice_id = scenario.create_invoice(InvoiceStatus::Funded, 200_000).await;
    let payment_id = scenario.pay_invoice(invoice_id, 200_000).await.unwrap();
    let release = scenario.get_last_payout(invoice_id).await;
    scenario.wire_payout(release.id).await.unwrap();
    scenario.return_payout(release.id, "R24").await.unwrap();

    scenario.reverse_payment(payment_id).await.unwrap();
    scenario.close_duplicate(release.id).await.unwrap();

    assert_eq!(scenario.get_account_balance(Account::CarrierCharges).await, 15_000);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn the_console_closes_a_held_duplicate_only_with_evidence() {
    let (scenario, advance) = start_returned_duplicate().await;
    scenario.suspend_carrier(scenario.carrier.id).await;
    let (staff, path) = (scenario.app.sign_in_staff().await, format!("/staff/payouts/{}", advance.id));
    let action = format!("{path}/close-duplicate");
    assert!(staff.get_page(&path).await.contains(&action));
    assert_eq!(staff.post_form(&action, &[("evidence", " ")]).await.status, 422);

    let page = staff.submit_form(&path, &action, &[("evidence", "Bank case 5531")]).await;

    assert!(page.contains("the carrier kept the other") && !page.contains(&action));
    assert!(staff.get_page("/staff/audit").await.contains("Bank case 5531"));
}

#[tokio::test]
async fn a_duplicate_closed_days_later_is_paid_on_its_effective_date() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    scenario.export_file().await.unwrap();
    scenario.return_payout(advance.id, "R24").await.unwrap();
    scenario.app.clock.set_time_from_text("2027-01-15T09:00:00-06:00");

    scenario.close_duplicate(advance.id).await.unwrap();

    let paid_at = scenario.get_last_payout(advance.invoice_id).await.paid_at;
    assert_eq!(paid_at, "2027-01-12T17:00:00-06:00".parse().ok());
}
