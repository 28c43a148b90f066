use milecairn::carriers::CarrierStatus;
use milecairn::documents::DocumentType;
use milecairn::invoices::{InvoiceStatus, list_submissions};
use milecairn_testing::TestResponse;
use milecairn_testing::fixtures::carriers::CarrierFixture;
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_debtor_from};
use reqwest::Method;
use serde_json::json;
use uuid::Uuid;

use crate::scenario::{Scenario, list_field};

#[tokio::test]
async fn submit_returns_the_submitted_invoice() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    let response = scenario.post_action(id, "submit").await;
    assert_eq!(response.assert_success()["submittedAt"], "2027-01-12T16:00:00Z");
    assert_eq!(response.json, scenario.get("/invoices?status=submitted").await["items"][0]);
}

#[tokio::test]
async fn submit_needs_no_body() {
    let scenario = Scenario::start().await;
    let path = format!("/invoices/{}/submit", scenario.create_draft(json!({})).await);
    let response = TestResponse::send(scenario.app.build_request(&scenario.carrier.owner, Method::POST, &path)).await;
    assert_eq!(response.assert_success()["status"], "submitted");
}

#[tokio::test]
async fn submit_returns_400_for_a_malformed_body() {
    let scenario = Scenario::start().await;
    let path = format!("/invoices/{}/submit", scenario.create_draft(json!({})).await);
    scenario.post(&path, json!({ "feeRateBps": "three" })).await.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn submit_lists_every_blocker_at_once() {
    let scenario = Scenario::start().await;
    let id = scenario.post("/invoices", json!({})).await.get_id();
    let response = scenario.post_action(id, "submit").await;
    let expected = [
        "debtor_required",
        "amount_required",
        "number_required",
        "load_ref_required",
        "rate_confirmation_required",
        "bol_required",
    ];
    assert_eq!((response.status, list_field(&response.json["details"]["blockers"], "code")), (422, expected.into()));
}

#[tokio::test]
async fn submit_returns_422_without_a_rate_confirmation() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({ "documentIds": [scenario.upload(DocumentType::Bol).await] })).await;
    scenario.post_action(id, "submit").await.assert_error(422, "rate_confirmation_required");
}

#[tokio::test]
async fn submit_returns_422_when_debtor_is_not_approved() {
    let scenario = Scenario::start().await;
    let debtor = create_debtor_from(&scenario.app, DebtorFixture { is_approved: false, ..Default::default() }).await;
    let id = scenario.create_draft(json!({ "debtorId": debtor.id })).await;
    scenario.post_action(id, "submit").await.assert_error(422, "debtor_not_approved");
}

#[tokio::test]
async fn submit_returns_422_unless_the_carrier_is_verified() {
    for (status, code) in [(CarrierStatus::Pending, "carrier_pending"), (CarrierStatus::Suspended, "carrier_suspended")]
    {
        let scenario = Scenario::start_with_carrier(CarrierFixture { status, ..Default::default() }).await;
        let id = scenario.create_draft(json!({})).await;
        scenario.post_action(id, "submit").await.assert_error(422, code);
    }
}

#[tokio::test]
async fn amount_limits_are_inclusive() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    let cases =
        [(4_999, vec!["amount_too_low"]), (5_000, vec![]), (10_000_000, vec![]), (10_000_001, vec!["amount_too_high"])];
    for (amount_cents, expected) in cases {
        let invoice = scenario.edit_draft(id, json!({ "amountCents": amount_cents })).await.json;
        assert_eq!(list_field(&invoice["blockers"], "code"), expected, "{amount_cents}");
    }
}

#[tokio::test]
async fn date_limits_follow_the_carrier_time_zone() {
    let fixture = CarrierFixture { time_zone: "America/Los_Angeles".to_owned(), ..Default::default() };
    let scenario = Scenario::start_with_carrier(fixture).await;
    scenario.app.clock.set_time_from_text("2027-01-13T03:30:00Z");
    let id = scenario.create_draft(json!({})).await;
    let cases = [
        ("2027-01-12", vec![]),
        ("2026-10-14", vec![]),
        ("2027-01-13", vec!["date_in_future"]),
        ("2026-10-13", vec!["date_too_old"]),
    ];
    for (date, expected) in cases {
        let invoice = scenario.edit_draft(id, json!({ "invoiceDate": date })).await.json;
        assert_eq!(list_field(&invoice["blockers"], "code"), expected, "{date}");
    }
}

#[tokio::test]
async fn changed_terms_refuse_the_submission_with_the_new_preview() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    scenario.set_terms(9_000, 250).await;
    let previewed = json!({ "advanceRateBps": 9_700, "feeRateBps": 300 });
    let response = scenario.post(&format!("/invoices/{id}/submit"), previewed).await;
    response.assert_error(422, "terms_changed");
    assert_eq!(response.json["details"]["fees"]["netCents"], 195_000);
}

#[tokio::test]
async fn terms_are_frozen_at_submission() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Submitted).await;
    scenario.set_terms(9_000, 250).await;
    assert_eq!(scenario.get_invoice(id).await["advanceCents"], 194_000);
}

#[tokio::test]
async fn submit_returns_409_when_the_draft_changed_after_the_preview() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    scenario.edit_draft(id, json!({ "amountCents": 210_000 })).await.assert_success();
    scenario
        .post(&format!("/invoices/{id}/submit"), json!({ "version": 1 }))
        .await
        .assert_error(409, "invoice_changed");
}

#[tokio::test]
async fn repeated_submit_makes_one_submission_even_after_review_started() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::InReview).await;
    let response = scenario.post(&format!("/invoices/{id}/submit"), json!({ "version": 1 })).await;
    assert_eq!(response.assert_success()["status"], "in_review");
    assert_eq!(list_submissions(&mut *scenario.app.acquire().await, id).await.unwrap().len(), 1);
}

#[tokio::test]
async fn submit_stores_the_fuel_balance_choice() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    scenario.post(&format!("/invoices/{id}/submit"), json!({ "paysFuelBalance": true })).await.assert_success();
    assert_eq!(scenario.get_invoice(id).await["paysFuelBalance"], true);
}

#[tokio::test]
async fn submit_notifies_the_carrier_sockets() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    let mut socket = scenario.app.connect_socket(&scenario.app.create_driver(&scenario.carrier).await).await;
    scenario.post_action(id, "submit").await.assert_success();
    assert_eq!(socket.wait_for_topic("invoices").await.last(), Some(&json!({ "topic": "invoices" })));
}

#[tokio::test]
async fn batch_gives_a_result_for_each_draft() {
    let scenario = Scenario::start().await;
    let blocked_id = scenario.create_draft(json!({ "amountCents": 100 })).await;
    let ready_id = scenario.create_invoice(InvoiceStatus::Draft).await;
    let items = json!([{ "id": blocked_id }, { "id": Uuid::now_v7() }, { "id": ready_id, "version": 1 }]);
    let results = &scenario.post("/invoices/submit-batch", json!({ "items": items })).await.json["results"];
    assert_eq!(results[0]["error"]["code"], "amount_too_low");
    assert_eq!(results[1]["error"]["code"], "invoice_not_found");
    assert_eq!(results[2]["invoice"]["status"], "submitted");
}

#[tokio::test]
async fn batch_refuses_more_than_50_items() {
    let scenario = Scenario::start().await;
    let items = vec![json!({ "id": Uuid::now_v7() }); 51];
    scenario.post("/invoices/submit-batch", json!({ "items": items })).await.assert_error(422, "too_many_invoices");
}
