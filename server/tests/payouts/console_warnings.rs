//! What the console tells staff where a wrong step outside it would pay twice or pay the wrong account.

use crate::scenario::{Scenario, create_return_entry};

async fn get_page(scenario: &Scenario, path: &str) -> String {
    scenario.app.sign_in_staff().await.get_page(path).await
}

#[tokio::test]
async fn an_overdue_payout_that_the_next_file_takes_is_not_marked_for_wire() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    scenario.app.clock.set_time_from_text("2027-01-13T15:00:00Z");

    let page = get_page(&scenario, "/staff/payouts").await;

    assert!(page.contains("The promised date has passed for 1 payout."));
    assert!(!page.contains("start a wire or instant payment"));
    assert!(scenario.export_file().await.is_ok());
}

#[tokio::test]
async fn an_exported_file_warns_of_a_later_bank_change() {
    const WARNING: &str = "its account changed for 1 payout of this file";
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let path = format!("/staff/ach-files/{}", scenario.export_file().await.unwrap());
    assert!(!get_page(&scenario, &path).await.contains(WARNING));

    let account_id = scenario.change_bank_account(scenario.carrier.id).await;
    scenario.verify_bank_account(account_id).await;

    assert!(get_page(&scenario, &path).await.contains(WARNING));
}

#[tokio::test]
async fn an_exported_file_warns_of_a_later_suspension() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();

    scenario.suspend_carrier(scenario.carrier.id).await;

    let page = get_page(&scenario, &format!("/staff/ach-files/{file_id}")).await;
    assert!(page.contains("The carrier was suspended"));
}

#[tokio::test]
async fn a_return_of_a_voided_file_is_not_to_be_recorded_on_the_payout() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();
    let exported = scenario.reload_payout(&advance).await;
    scenario.void_file(file_id).await.unwrap();

    scenario.import_returns(&[create_return_entry(&exported, "R02")]).await;

    let page = get_page(&scenario, "/staff/returns").await;
    assert!(page.contains("Do not record this return on the payout"));
}

#[tokio::test]
async fn resending_a_payout_returned_as_a_duplicate_has_a_warning() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;

    scenario.return_payout(advance.id, "R24").await.unwrap();

    let page = get_page(&scenario, &format!("/staff/payouts/{}", advance.id)).await;
    assert!(page.contains("a replacement pays it twice"));
}
