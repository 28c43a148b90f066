//! What the owner reads: the funding summary and the payout routes.

use jiff::SignedDuration;
use milecairn::invoices::InvoiceStatus;
use serde_json::json;

use crate::scenario::Scenario;

async fn get_available_cents(scenario: &Scenario) -> i64 {
    scenario.get_as_owner("/funding").await["availableTodayCents"].as_i64().unwrap()
}

#[tokio::test]
async fn available_today_sums_paid_in_transit_and_due_payouts() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Funded, 100_000).await;
    scenario.create_advance(20_000).await;
    scenario.export_file().await.unwrap();
    scenario.create_advance(10_000).await;

    assert_eq!(get_available_cents(&scenario).await, 97_000 + 19_400 + 9_700);
}

#[tokio::test]
async fn available_today_leaves_out_a_payout_due_tomorrow() {
    let scenario = Scenario::start().await;
    scenario.app.clock.set_time_from_text("2027-01-12T20:00:00Z");
    scenario.create_advance(100_000).await;

    assert_eq!(get_available_cents(&scenario).await, 0);
}

#[tokio::test]
async fn a_paid_payout_is_available_until_midnight_in_the_carriers_time_zone() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Funded, 100_000).await;

    scenario.app.clock.set_time_from_text("2027-01-13T05:59:59Z");
    assert_eq!(get_available_cents(&scenario).await, 97_000);
    scenario.app.clock.advance_time(SignedDuration::from_secs(1));
    assert_eq!(get_available_cents(&scenario).await, 0);
}

#[tokio::test]
async fn the_summary_reports_held_and_returned_payouts_as_not_available() {
    let scenario = Scenario::start().await;
    let returned = scenario.create_settled_advance().await;
    scenario.create_advance(100_000).await;
    scenario.return_payout(returned.id, "R02").await.unwrap();

    let summary = scenario.get_as_owner("/funding").await;

    assert_eq!(summary["availableTodayCents"], 0);
    assert_eq!((&summary["heldCents"], &summary["holdReason"]), (&json!(97_000), &json!("account_disabled")));
    assert_eq!((&summary["returnedCents"], &summary["returnedPayoutId"]), (&json!(194_000), &json!(returned.id)));
}

#[tokio::test]
async fn the_payout_list_pages_newest_first() {
    let scenario = Scenario::start().await;
    let older = scenario.create_advance(100_000).await;
    let newer = scenario.create_advance(200_000).await;

    let first_page = scenario.get_as_owner("/payouts?limit=1").await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = scenario.get_as_owner(&format!("/payouts?limit=1&cursor={cursor}")).await;

    assert_eq!(first_page["items"][0]["id"], json!(newer.id));
    assert_eq!((&second_page["items"][0]["id"], &second_page["nextCursor"]), (&json!(older.id), &json!(null)));
}

#[tokio::test]
async fn another_carrier_sees_no_payout() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(100_000).await;
    let other = scenario.app.create_carrier().await;

    assert_eq!(scenario.app.get(&other.owner, "/payouts").await.assert_success()["items"], json!([]));
    scenario.app.get(&other.owner, &format!("/payouts/{}", advance.id)).await.assert_error(404, "payout_not_found");
}

#[tokio::test]
async fn a_driver_is_refused_every_payout_route() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(100_000).await;
    let driver = scenario.app.create_driver(&scenario.carrier).await;

    for path in ["/payouts", "/payouts/deductions", &format!("/payouts/{}", advance.id)] {
        assert_eq!(scenario.app.get(&driver, path).await.status, 403, "{path}");
    }
}

#[tokio::test]
async fn an_export_tells_the_owners_app_to_refetch_payouts() {
    let scenario = Scenario::start().await;
    scenario.create_advance(100_000).await;
    let mut socket = scenario.app.connect_socket(&scenario.carrier.owner).await;

    scenario.export_file().await.unwrap();

    socket.wait_for_topic("payouts").await;
    assert_eq!(scenario.get_as_owner("/payouts").await["items"][0]["status"], "in_transit");
}

#[tokio::test]
async fn a_file_marked_settled_the_next_day_is_not_available_again() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();
    scenario.app.clock.set_time_from_text("2027-01-13T15:00:00Z");

    scenario.settle_file(file_id).await.unwrap();

    assert_eq!(get_available_cents(&scenario).await, 0);
}
