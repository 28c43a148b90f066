use milecairn::audit::Actor;
use milecairn::team::detach_user;
use milecairn_testing::TestUser;
use milecairn_testing::fixtures::fuel_cards::{CardFixture, TestCard};
use serde_json::json;

use crate::support::CardTest;

/// Adds a driver with a card. The owner's card has a $700 purchase and the driver's a $50 one.
async fn add_driver_with_card(test: &CardTest) -> (TestUser, TestCard) {
    let driver = test.app.create_driver(&test.carrier).await;
    let card =
        test.app.create_card_from(&test.carrier, CardFixture { user_id: Some(driver.id), ..Default::default() }).await;
    test.app.spend_on_card(&card, 5_000).await;
    test.app.spend_on_card(&test.card, 70_000).await;
    (driver, card)
}

#[tokio::test]
async fn driver_sees_their_own_card_and_no_balance() {
    let test = CardTest::start().await;
    let (driver, card) = add_driver_with_card(&test).await;

    let overview = test.app.get(&driver, "/fuel/cards").await.json;

    assert_eq!(overview["cards"].as_array().unwrap().len(), 1);
    assert_eq!(overview["cards"][0]["id"], json!(card.id));
    assert_eq!((&overview["account"], &overview["assignees"]), (&json!(null), &json!([])));
}

#[tokio::test]
async fn driver_lists_only_the_transactions_and_totals_of_their_own_card() {
    let test = CardTest::start().await;
    let (driver, _) = add_driver_with_card(&test).await;

    let own = test.app.get(&driver, "/fuel/transactions").await.json;
    let others = test.app.get(&driver, &format!("/fuel/transactions?cardId={}", test.card.id)).await.json;

    assert_eq!((own["items"].as_array().unwrap().len(), &own["items"][0]["totalCents"]), (1, &json!(5_000)));
    assert_eq!(others["items"], json!([]));
    assert_eq!(test.app.get(&driver, "/fuel/savings").await.json["months"][0]["spentCents"], 5_000);
}

#[tokio::test]
async fn transaction_is_not_found_for_another_cards_driver_or_another_carrier() {
    let test = CardTest::start().await;
    let (driver, _) = add_driver_with_card(&test).await;
    let path = format!("/fuel/transactions/{}", test.list_transactions().await[0]["id"].as_str().unwrap());

    for user in [driver, test.app.create_carrier().await.owner] {
        test.app.get(&user, &path).await.assert_error(404, "fuel_transaction_not_found");
        let response = test.app.put(&user, &format!("{path}/receipt"), json!({ "documentId": null })).await;
        response.assert_error(404, "fuel_transaction_not_found");
    }
}

#[tokio::test]
async fn driver_cannot_control_even_their_own_card() {
    let test = CardTest::start().await;
    let (driver, card) = add_driver_with_card(&test).await;
    let path = format!("/fuel/cards/{}", card.id);

    for action in ["lock", "unlock", "report-lost"] {
        test.app.post(&driver, &format!("{path}/{action}"), json!({})).await.assert_error(403, "owner_only");
    }
    test.app.patch(&driver, &path, json!({ "dailyLimitCents": 900_000 })).await.assert_error(403, "owner_only");
}

#[tokio::test]
async fn another_carriers_owner_cannot_read_or_control_the_card() {
    let test = CardTest::start().await;
    let (outsider, path) = (test.app.create_carrier().await.owner, test.get_card_path());

    test.app.get(&outsider, &path).await.assert_error(404, "card_not_found");
    test.app.patch(&outsider, &path, json!({})).await.assert_error(404, "card_not_found");
    for action in ["lock", "unlock", "report-lost"] {
        test.app.post(&outsider, &format!("{path}/{action}"), json!({})).await.assert_error(404, "card_not_found");
    }
}

#[tokio::test]
async fn removing_a_driver_locks_and_unassigns_only_their_card() {
    let test = CardTest::start().await;
    let (driver, card) = add_driver_with_card(&test).await;

    detach_user(&mut *test.app.acquire().await, test.app.now(), Actor::System, test.carrier.id, driver.id)
        .await
        .unwrap();

    assert_eq!(test.send_authorization("evt_1", card.build_authorization(None)).await["declineReason"], "card_locked");
    assert_eq!(test.get_json(&format!("/fuel/cards/{}", card.id)).await["assignedUserId"], json!(null));
    assert_eq!(test.get_card().await["status"], "active");
}
