use milecairn::audit::Actor;
use milecairn::fuel_cards::lock_carrier_cards;
use milecairn_testing::TestResponse;
use milecairn_testing::fixtures::fuel_cards::CardFixture;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::CardTest;

async fn request_card(test: &CardTest, id: Uuid, assignment: Value) -> TestResponse {
    let body =
        json!({ "id": id, "assignment": assignment, "dailyLimitCents": 150_000, "allowedProducts": ["def", "diesel"] });
    test.app.post(&test.carrier.owner, "/fuel/cards", body).await
}

async fn change_card(test: &CardTest, changes: Value) -> TestResponse {
    test.app.patch(&test.carrier.owner, &test.get_card_path(), changes).await
}

async fn list_card_statuses(test: &CardTest) -> Vec<Value> {
    test.get_json("/fuel/cards").await["cards"].as_array().unwrap().iter().map(|card| card["status"].clone()).collect()
}

#[tokio::test]
async fn repeated_request_creates_one_card() {
    let (test, id) = (CardTest::start().await, Uuid::now_v7());
    for _ in 0..2 {
        assert_eq!(request_card(&test, id, json!({ "truckUnit": "T-9" })).await.get_id(), id);
    }
    assert_eq!(list_card_statuses(&test).await, ["active", "requested"]);
}

#[tokio::test]
async fn driver_and_truck_can_each_have_only_one_open_card() {
    let test = CardTest::start().await;
    let driver = test.app.create_driver(&test.carrier).await;
    request_card(&test, Uuid::now_v7(), json!({ "userId": driver.id, "truckUnit": "T-9" })).await.assert_success();

    let response = request_card(&test, Uuid::now_v7(), json!({ "userId": driver.id, "truckUnit": " t-9 " })).await;

    response.assert_field_error("userId", "assignee_has_card");
    response.assert_field_error("truckUnit", "truck_has_card");
}

#[tokio::test]
async fn card_needs_a_driver_or_a_truck() {
    let test = CardTest::start().await;
    request_card(&test, Uuid::now_v7(), json!({ "truckUnit": " " }))
        .await
        .assert_field_error("truckUnit", "assignment_required");
}

#[tokio::test]
async fn card_cannot_be_assigned_to_another_carriers_driver() {
    let test = CardTest::start().await;
    let outsider = test.app.create_driver(&test.app.create_carrier().await).await;
    change_card(&test, json!({ "assignment": { "userId": outsider.id } }))
        .await
        .assert_field_error("userId", "assignee_not_member");
}

#[tokio::test]
async fn new_daily_limit_applies_to_the_next_authorization() {
    let test = CardTest::start().await;
    change_card(&test, json!({ "dailyLimitCents": 25_000 })).await.assert_success();
    assert_eq!(test.authorize_amount(None).await["approvedCents"], 25_000);
}

#[tokio::test]
async fn new_products_apply_to_the_next_authorization() {
    let test = CardTest::start().await;
    change_card(&test, json!({ "allowedProducts": ["def"] })).await.assert_success();
    assert_eq!(test.authorize_amount(None).await["declineReason"], "product_not_allowed");
}

#[tokio::test]
async fn daily_limit_outside_1_to_10000_dollars_is_refused() {
    let test = CardTest::start().await;
    for limit_cents in [-1, 99, 1_000_001, i64::MAX] {
        change_card(&test, json!({ "dailyLimitCents": limit_cents }))
            .await
            .assert_field_error("dailyLimitCents", "daily_limit_out_of_range");
    }
}

#[tokio::test]
async fn last_product_cannot_be_turned_off() {
    let test = CardTest::start().await;
    change_card(&test, json!({ "allowedProducts": [] }))
        .await
        .assert_field_error("allowedProducts", "product_required");
}

#[tokio::test]
async fn repeated_lock_keeps_the_card_locked() {
    let test = CardTest::start().await;
    for _ in 0..2 {
        assert_eq!(test.post_card_action("lock").await.assert_success()["status"], "locked");
    }
}

#[tokio::test]
async fn lost_card_closes_and_gets_one_replacement_with_its_settings() {
    let test = CardTest::start_with(CardFixture {
        truck_unit: Some("101".to_owned()),
        daily_limit_cents: 80_000,
        ..Default::default()
    })
    .await;

    for _ in 0..2 {
        assert_eq!(test.post_card_action("report-lost").await.assert_success()["isLost"], true);
    }

    assert_eq!(list_card_statuses(&test).await, ["requested", "closed"]);
    let replacement = &test.get_json("/fuel/cards").await["cards"][0];
    assert_eq!((&replacement["truckUnit"], &replacement["dailyLimitCents"]), (&json!("101"), &json!(80_000)));
}

#[tokio::test]
async fn closed_card_cannot_be_unlocked_or_used() {
    let test = CardTest::start().await;
    test.post_card_action("report-lost").await.assert_success();

    test.post_card_action("unlock").await.assert_error(409, "card_closed");
    assert_eq!(test.authorize_amount(None).await["declineReason"], "card_closed");
}

#[tokio::test]
async fn requested_card_cannot_be_activated_by_unlocking_it() {
    let (test, id) = (CardTest::start().await, Uuid::now_v7());
    request_card(&test, id, json!({ "truckUnit": "T-9" })).await.assert_success();
    test.app
        .post(&test.carrier.owner, &format!("/fuel/cards/{id}/unlock"), json!({}))
        .await
        .assert_error(409, "card_not_issued");
}

#[tokio::test]
async fn cancelled_request_leaves_the_list() {
    let (test, id) = (CardTest::start().await, Uuid::now_v7());
    request_card(&test, id, json!({ "truckUnit": "T-9" })).await.assert_success();

    test.app.delete(&test.carrier.owner, &format!("/fuel/cards/{id}")).await.assert_success();

    assert_eq!(list_card_statuses(&test).await, ["active"]);
}

#[tokio::test]
async fn issued_card_cannot_be_cancelled() {
    let test = CardTest::start().await;
    test.app.delete(&test.carrier.owner, &test.get_card_path()).await.assert_error(409, "card_already_issued");
}

#[tokio::test]
async fn closing_carriers_cards_are_locked_and_its_requests_cancelled() {
    let test = CardTest::start().await;
    request_card(&test, Uuid::now_v7(), json!({ "truckUnit": "T-9" })).await.assert_success();

    lock_carrier_cards(&mut *test.app.acquire().await, test.app.now(), Actor::System, test.carrier.id).await.unwrap();

    assert_eq!(list_card_statuses(&test).await, ["locked"]);
}

#[tokio::test]
async fn card_cannot_be_unlocked_while_the_account_is_closing() {
    let test = CardTest::start().await;
    test.post_card_action("lock").await.assert_success();
    sqlx::query("UPDATE carriers SET closure_requested_at = created_at").execute(&test.app.state.pool).await.unwrap();

    test.post_card_action("unlock").await.assert_error(409, "account_closing");
}
