use jiff::{SignedDuration, Timestamp};
use milecairn::carriers::lock_carrier;
use milecairn::fuel_cards::{CardEvent, WebhookMessage, WebhookSecret};
use milecairn_testing::fixtures::fuel_cards::{CardFixture, WEBHOOK_PATH, sign_card_event};
use milecairn_testing::{TestApp, TestResponse};
use reqwest::{Method, RequestBuilder};
use serde_json::json;

use crate::support::{CardTest, build_diesel_purchase};

/// The example of the Standard Webhooks reference libraries.
const REFERENCE_SECRET: &str = "whsec_MfKQ9r8GKYqrTwjUPD8ILPZIo2LaLaSw";
const REFERENCE_SIGNATURE: &str = "v1,g0hM9SsE+OTPJTGt/tmIKtSyZlE3uFJELVlNIOLJ1OE=";
const REFERENCE_MESSAGE: WebhookMessage<'static> = WebhookMessage {
    id: "msg_p5jXN8AQM9LWM0D4loKWxJek",
    timestamp_seconds: 1_614_265_330,
    body: br#"{"test": 2432232314}"#,
};

fn build_signed_settlement(test: &CardTest, secret: &WebhookSecret, signed_at: Timestamp) -> RequestBuilder {
    let request = test.app.build_anonymous_request(Method::POST, WEBHOOK_PATH);
    sign_card_event(request, secret, signed_at, "evt_1", &test.card.build_settlement(None, test.build_total(5_000)))
}

#[test]
fn signature_matches_the_reference_example() {
    let secret: WebhookSecret = REFERENCE_SECRET.parse().unwrap();
    assert_eq!(secret.sign_message(REFERENCE_MESSAGE), REFERENCE_SIGNATURE);
}

#[test]
fn one_matching_signature_among_several_is_accepted() {
    let secret: WebhookSecret = REFERENCE_SECRET.parse().unwrap();
    let now = Timestamp::from_second(REFERENCE_MESSAGE.timestamp_seconds).unwrap();
    let signatures = format!("v1,AAAA v2,other {REFERENCE_SIGNATURE}");
    assert!(secret.verify_message(now, REFERENCE_MESSAGE, &signatures).is_ok());
}

#[test]
fn short_secret_is_refused() {
    assert!("whsec_c2hvcnQ=".parse::<WebhookSecret>().is_err());
}

#[tokio::test]
async fn event_signed_with_another_secret_is_refused() {
    let test = CardTest::start().await;
    let request = build_signed_settlement(&test, &REFERENCE_SECRET.parse().unwrap(), test.app.now());

    TestResponse::send(request).await.assert_error(401, "signature_invalid");
    assert_eq!(test.get_account().await["balanceCents"], 0);
}

#[tokio::test]
async fn event_whose_body_changed_after_signing_is_refused() {
    let test = CardTest::start().await;
    let request = build_signed_settlement(&test, &test.app.state.card_webhook_secret, test.app.now())
        .json(&test.card.build_settlement(None, test.build_total(1)));

    TestResponse::send(request).await.assert_error(401, "signature_invalid");
}

#[tokio::test]
async fn event_without_signature_headers_is_refused() {
    let app = TestApp::start().await;
    app.post_anonymously(WEBHOOK_PATH, json!({})).await.assert_error(401, "signature_invalid");
}

#[tokio::test]
async fn timestamp_is_accepted_for_five_minutes_either_way() {
    let test = CardTest::start().await;
    for (offset_seconds, expected_status) in [(-301, 401), (301, 401), (-300, 204), (300, 204)] {
        let signed_at = test.app.now() + SignedDuration::from_secs(offset_seconds);
        let response =
            TestResponse::send(build_signed_settlement(&test, &test.app.state.card_webhook_secret, signed_at)).await;
        assert_eq!(response.status, expected_status, "offset {offset_seconds} s");
    }
}

#[tokio::test]
async fn event_of_unknown_type_returns_400() {
    let app = TestApp::start().await;
    app.send_card_event("evt_1", &json!({ "type": "chargeback" })).await.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn settlement_with_an_absurd_value_returns_422_naming_the_field() {
    let test = CardTest::start().await;
    let cases = [
        ("/purchase/totalCents", json!(-1), "totalCents", "out_of_range"),
        ("/purchase/totalCents", json!(i64::MAX), "totalCents", "out_of_range"),
        ("/purchase/occurredAt", json!("9000-01-01T00:00:00Z"), "occurredAt", "out_of_range"),
        ("/purchase/invoice/date", json!("0001-01-01"), "invoice.date", "out_of_range"),
        ("/purchase/lines/0/milligallons", json!(i64::MAX), "lines.milligallons", "out_of_range"),
        ("/purchase/merchant/name", json!("Fuel\u{0}Stop"), "merchant.name", "text_invalid"),
    ];
    for (pointer, value, field, code) in cases {
        let mut event = json!(test.card.build_settlement(None, build_diesel_purchase(test.app.now(), 10)));
        *event.pointer_mut(pointer).unwrap() = value;
        test.app.send_card_event("evt_1", &event).await.assert_field_error(field, code);
    }
}

#[tokio::test]
async fn settlement_for_an_unknown_card_returns_404_so_that_the_processor_retries() {
    let test = CardTest::start().await;
    let event = CardEvent::Settlement {
        card_id: "card_unknown".to_owned(),
        authorization_id: None,
        purchase: test.build_total(100),
    };
    test.app.send_card_event("evt_1", &event).await.assert_error(404, "card_not_found");
}

#[tokio::test]
async fn invalid_authorization_is_declined() {
    let test = CardTest::start().await;
    for (pointer, value) in [("/amountCents", json!(0)), ("/merchant/name", json!("")), ("/products", json!(["jet"]))] {
        let mut event = json!(CardEvent::Authorization(test.card.build_authorization(Some(100))));
        *event.pointer_mut(pointer).unwrap() = value;

        let decision = test.app.send_card_event("evt_1", &event).await.assert_success().clone();

        assert_eq!(
            json!([decision["approved"], decision["declineReason"]]),
            json!([false, "request_invalid"]),
            "{pointer}"
        );
    }
}

#[tokio::test]
async fn authorization_is_declined_when_the_database_fails() {
    let test = CardTest::start().await;
    sqlx::query("DROP TABLE fuel_credit_limits").execute(&test.app.state.pool).await.unwrap();

    let decision = test.authorize_amount(Some(100)).await;

    assert_eq!((&decision["approved"], &decision["declineReason"]), (&json!(false), &json!("internal_error")));
}

#[tokio::test]
async fn authorization_that_times_out_is_declined_and_holds_nothing() {
    let app = TestApp::start_with_settings(|settings| settings.card_authorization_timeout_ms = 50).await;
    let test = CardTest::start_on(app, CardFixture::default()).await;
    let mut blocking_transaction = test.app.begin().await;
    lock_carrier(&mut blocking_transaction, test.carrier.id).await.unwrap();

    let decision = test.authorize_amount(Some(100)).await;
    blocking_transaction.rollback().await.unwrap();

    assert_eq!(decision["declineReason"], "internal_error");
    assert_eq!(test.get_account().await["heldCents"], 0);
}
