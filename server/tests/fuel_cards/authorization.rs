use futures_util::future::join_all;
use jiff::SignedDuration;
use milecairn::carriers::{CarrierStatus, lock_carrier};
use milecairn::fuel_cards::{Authorization, CardEvent, Product};
use milecairn::jobs::{Job, enqueue_job};
use milecairn_testing::TestApp;
use milecairn_testing::fixtures::fuel_cards::CardFixture;
use serde_json::{Value, json};

use crate::support::CardTest;

fn sum_approved_cents(decisions: &[Value]) -> i64 {
    decisions.iter().map(|decision| decision["approvedCents"].as_i64().unwrap()).sum()
}

async fn list_decline_mail_bodies(test: &CardTest) -> Vec<String> {
    test.app.run_jobs().await;
    let messages = test.app.mailer.list_messages(&test.carrier.owner.email);
    messages.into_iter().filter(|mail| mail.subject.contains("declined")).map(|mail| mail.body).collect()
}

#[tokio::test]
async fn approval_holds_the_amount_and_names_the_allowed_products() {
    let test = CardTest::start().await;

    let decision = test.authorize_amount(Some(40_000)).await;

    let expected = json!({ "approved": true, "approvedCents": 40_000, "allowedProducts": ["diesel", "def", "reefer"], "declineReason": null });
    assert_eq!(decision, expected);
    let expected_account =
        json!({ "creditLimitCents": 500_000, "balanceCents": 0, "heldCents": 40_000, "availableCents": 460_000 });
    assert_eq!(test.get_account().await, expected_account);
}

#[tokio::test]
async fn purchase_of_400_is_declined_with_700_of_1000_spent() {
    let test = CardTest::start().await;
    test.app.spend_on_card(&test.card, 70_000).await;
    assert_eq!(test.authorize_amount(Some(40_000)).await["declineReason"], "daily_limit");
}

#[tokio::test]
async fn open_amount_is_approved_for_300_with_700_of_1000_spent() {
    let test = CardTest::start().await;
    test.app.spend_on_card(&test.card, 70_000).await;
    assert_eq!(test.get_card().await["availableCents"], 30_000);
    assert_eq!(test.authorize_amount(None).await["approvedCents"], 30_000);
}

#[tokio::test]
async fn open_amount_stops_at_the_credit_limit_that_all_cards_share() {
    let test = CardTest::start().await;
    let other_card = test.app.create_card(&test.carrier).await;
    test.app.spend_on_card(&other_card, 490_000).await;

    assert_eq!(test.authorize_amount(None).await["approvedCents"], 10_000);
    assert_eq!(test.authorize_amount(None).await["declineReason"], "credit_limit");
}

#[tokio::test]
async fn lock_applies_to_the_next_authorization_and_unlock_lifts_it() {
    let test = CardTest::start().await;

    assert_eq!(test.post_card_action("lock").await.assert_success()["status"], "locked");
    assert_eq!(test.authorize_amount(Some(100)).await["declineReason"], "card_locked");
    assert_eq!(test.post_card_action("unlock").await.assert_success()["status"], "active");
    assert_eq!(test.authorize_amount(Some(100)).await["approved"], true);
}

#[tokio::test]
async fn pending_and_suspended_carriers_cannot_spend() {
    let app = TestApp::start().await;
    for status in [CarrierStatus::Pending, CarrierStatus::Suspended] {
        let card = app.create_card(&app.create_carrier_with_status(status).await).await;
        let response =
            app.send_card_event(&card.id.to_string(), &CardEvent::Authorization(card.build_authorization(None))).await;
        assert_eq!(response.json["declineReason"], "carrier_not_verified");
    }
}

#[tokio::test]
async fn product_that_is_turned_off_is_declined_and_named() {
    let test = CardTest::start().await;
    let request =
        Authorization { products: vec![Product::Diesel, Product::Other], ..test.card.build_authorization(Some(3_850)) };

    assert_eq!(test.send_authorization("evt_1", request).await["declineReason"], "product_not_allowed");
    assert_eq!(test.list_transactions().await[0]["declinedProduct"], "other");
}

#[tokio::test]
async fn unknown_card_is_declined() {
    let test = CardTest::start().await;
    let request = Authorization { card_id: "card_unknown".to_owned(), ..test.card.build_authorization(None) };
    assert_eq!(test.send_authorization("evt_1", request).await["declineReason"], "card_unknown");
}

#[tokio::test]
async fn fifty_concurrent_authorizations_on_two_servers_never_exceed_the_daily_limit() {
    let test = CardTest::start().await;
    let second_app = test.app.start_second_server().await;
    let event = CardEvent::Authorization(test.card.build_authorization(Some(7_000)));

    let decisions = join_all((0..50).map(async |index| {
        let app = if index % 2 == 0 { &test.app } else { &second_app };
        app.send_card_event(&format!("evt_{index}"), &event).await.json
    }))
    .await;

    assert_eq!(sum_approved_cents(&decisions), 98_000);
    assert_eq!(test.get_account().await["heldCents"], 98_000);
}

#[tokio::test]
async fn fifty_concurrent_open_amounts_on_ten_cards_never_exceed_the_credit_limit() {
    let test = CardTest::start().await;
    let mut cards = Vec::new();
    for _ in 0..10 {
        cards.push(
            test.app
                .create_card_from(&test.carrier, CardFixture { credit_limit_cents: 345_678, ..Default::default() })
                .await,
        );
    }

    let decisions = join_all((0..50).map(async |index| {
        test.send_authorization(&format!("evt_{index}"), cards[index % 10].build_authorization(None)).await
    }))
    .await;

    assert_eq!(sum_approved_cents(&decisions), 345_678);
}

#[tokio::test]
async fn authorization_does_not_wait_for_another_carriers_lock() {
    let test = CardTest::start().await;
    let other_carrier = test.app.create_carrier().await;
    let mut blocking_transaction = test.app.begin().await;
    lock_carrier(&mut blocking_transaction, other_carrier.id).await.unwrap();

    assert_eq!(test.authorize_amount(None).await["approved"], true);
}

#[tokio::test]
async fn repeated_authorization_gets_the_same_answer_and_one_hold() {
    let test = CardTest::start().await;

    let decisions = join_all((0..5).map(|_| test.authorize_as("evt_1", None))).await;

    assert!(decisions.iter().all(|decision| decision["approvedCents"] == 100_000), "{decisions:?}");
    assert_eq!(test.list_statuses().await, ["pending"]);
}

#[tokio::test]
async fn repeated_decline_stays_declined_after_the_card_is_unlocked() {
    let test = CardTest::start().await;
    test.post_card_action("lock").await.assert_success();
    test.authorize_as("evt_1", None).await;
    test.post_card_action("unlock").await.assert_success();

    assert_eq!(test.authorize_as("evt_1", None).await["declineReason"], "card_locked");
}

#[tokio::test]
async fn daily_limit_resets_at_midnight_in_the_carriers_time_zone() {
    let test = CardTest::start().await;
    test.app.spend_on_card(&test.card, 100_000).await;

    test.app.clock.set_time_from_text("2027-01-12T23:59:59-06:00");
    assert_eq!(test.authorize_amount(None).await["declineReason"], "daily_limit");
    test.app.clock.set_time_from_text("2027-01-13T00:00:00-06:00");
    assert_eq!(test.authorize_amount(None).await["approvedCents"], 100_000);
}

#[tokio::test]
async fn daily_limit_covers_all_25_hours_of_the_day_that_daylight_saving_ends() {
    let test = CardTest::start().await;
    test.app.clock.set_time_from_text("2027-11-07T00:00:00-05:00");
    test.app.spend_on_card(&test.card, 100_000).await;

    test.app.clock.set_time_from_text("2027-11-07T23:30:00-06:00");

    assert_eq!(test.authorize_amount(None).await["declineReason"], "daily_limit");
}

#[tokio::test]
async fn hold_stops_counting_after_72_hours_even_before_the_job_runs() {
    let test = CardTest::start().await;
    test.authorize_amount(Some(40_000)).await;

    test.app.clock.advance_time(SignedDuration::from_hours(72) - SignedDuration::from_secs(1));
    assert_eq!(test.get_account().await["heldCents"], 40_000);
    test.app.clock.advance_time(SignedDuration::from_secs(1));
    assert_eq!(test.get_account().await["heldCents"], 0);
}

#[tokio::test]
async fn expiry_job_marks_only_expired_holds() {
    let test = CardTest::start().await;
    test.authorize_amount(Some(40_000)).await;
    test.app.clock.advance_time(SignedDuration::from_hours(73));
    test.authorize_amount(Some(40_000)).await;

    enqueue_job(&mut *test.app.acquire().await, Job::ExpireCardHolds).await.unwrap();
    test.app.run_jobs().await;

    assert_eq!(test.list_statuses().await, ["pending", "expired"]);
}

#[tokio::test]
async fn owner_gets_one_mail_for_a_decline_and_its_retries() {
    let test = CardTest::start().await;
    for _ in 0..3 {
        test.authorize_amount(Some(120_000)).await;
    }

    let bodies = list_decline_mail_bodies(&test).await;

    assert_eq!(bodies.len(), 1);
    assert!(bodies[0].contains("($1,200.00) at Prairie Lantern, Grand Island, NE"), "{}", bodies[0]);
    assert!(bodies[0].contains("over the card's daily limit"), "{}", bodies[0]);
}

#[tokio::test]
async fn authorization_reaches_the_open_app() {
    let test = CardTest::start().await;
    let mut socket = test.app.connect_socket(&test.carrier.owner).await;

    test.authorize_amount(None).await;

    assert_eq!(socket.wait_for_topic("fuelCards").await.last(), Some(&json!({ "topic": "fuelCards" })));
}
