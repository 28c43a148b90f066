use jiff::SignedDuration;
use milecairn::documents::{Document, DocumentType, delete_document};
use milecairn::invoices::InvoiceStatus;
use milecairn_testing::fixtures::documents::{Shipment, create_document};
use milecairn_testing::fixtures::invoices::create_invoice_in_status;
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::json;
use uuid::Uuid;

use crate::{list_messages, send_text};

async fn upload_rate_confirmation(app: &TestApp, carrier: &TestCarrier) -> Document {
    let uploader = carrier.to_owner().to_member();
    create_document(&app.state, app.now(), uploader, DocumentType::RateConfirmation, &Shipment::default())
        .await
        .unwrap()
}

#[tokio::test]
async fn thread_is_paged_newest_first() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;
    for body in ["first", "second"] {
        send_text(&app, &owner, body).await.assert_success();
    }

    let first_page = app.get(&owner, "/support/messages?limit=1").await.json;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let second_page = app.get(&owner, &format!("/support/messages?limit=1&cursor={cursor}")).await.json;

    assert_eq!([&first_page["items"][0]["body"], &second_page["items"][0]["body"]], ["second", "first"]);
}

#[tokio::test]
async fn owner_and_driver_have_separate_threads() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let driver = app.create_driver(&carrier).await;

    send_text(&app, &carrier.owner, "What is my fee?").await.assert_success();

    assert!(list_messages(&app, &driver).await.is_empty());
}

#[tokio::test]
async fn simultaneous_sends_of_one_id_store_one_message() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;
    let message = json!({ "id": Uuid::new_v4(), "body": "Hello" });
    let send = || app.post(&owner, "/support/messages", message.clone());

    let (first, second) = tokio::join!(send(), send());

    assert_eq!(first.assert_success(), second.assert_success());
    assert_eq!(list_messages(&app, &owner).await.len(), 1);
}

#[tokio::test]
async fn id_of_another_users_message_is_refused() {
    let app = TestApp::start().await;
    let message_id = send_text(&app, &app.create_carrier().await.owner, "Private").await.get_id();
    let stranger = app.create_carrier().await.owner;

    let response = app.post(&stranger, "/support/messages", json!({ "id": message_id, "body": "Hello" })).await;

    response.assert_error(409, "id_taken");
}

#[tokio::test]
async fn blank_message_is_refused() {
    let app = TestApp::start().await;

    send_text(&app, &app.create_carrier().await.owner, " \0\n").await.assert_field_error("body", "required");
}

#[tokio::test]
async fn length_limit_is_5000_characters() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;

    send_text(&app, &owner, &"ñ".repeat(5_000)).await.assert_success();
    send_text(&app, &owner, &"ñ".repeat(5_001)).await.assert_error(422, "message_too_long");
}

#[tokio::test]
async fn document_can_be_sent_without_text() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let document = upload_rate_confirmation(&app, &carrier).await;

    let response = app.post(&carrier.owner, "/support/messages", json!({ "documentId": document.id })).await;

    assert_eq!(response.assert_success()["attachmentKey"], document.storage_key);
}

#[tokio::test]
async fn message_outlives_its_deleted_document() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let document = upload_rate_confirmation(&app, &carrier).await;
    app.post(&carrier.owner, "/support/messages", json!({ "documentId": document.id })).await;

    app.delete(&carrier.owner, &format!("/documents/{}", document.id)).await.assert_success();

    let message = &list_messages(&app, &carrier.owner).await[0];
    assert_eq!((&message["hasAttachment"], &message["attachment"]), (&json!(true), &json!(null)));
}

#[tokio::test]
async fn driver_cannot_attach_the_owners_rate_confirmation() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let document = upload_rate_confirmation(&app, &carrier).await;

    let response =
        app.post(&app.create_driver(&carrier).await, "/support/messages", json!({ "documentId": document.id })).await;

    response.assert_error(404, "document_not_found");
}

#[tokio::test]
async fn invoice_of_another_carrier_cannot_be_attached() {
    let app = TestApp::start().await;
    let invoice_id = create_invoice_in_status(&app, &app.create_carrier().await, InvoiceStatus::Submitted).await;
    let stranger = app.create_carrier().await.owner;

    let response = app.post(&stranger, "/support/messages", json!({ "body": "Hello", "invoiceId": invoice_id })).await;

    response.assert_error(404, "invoice_not_found");
}

#[tokio::test]
async fn invoice_amount_goes_to_the_owner_only() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let driver = app.create_driver(&carrier).await;
    let invoice_id = create_invoice_in_status(&app, &carrier, InvoiceStatus::Submitted).await;
    let message = json!({ "body": "Any news?", "invoiceId": invoice_id });

    let owner_response = app.post(&carrier.owner, "/support/messages", message.clone()).await;
    let driver_response = app.post(&driver, "/support/messages", message).await;

    assert_eq!(owner_response.json["invoice"]["amountCents"], 200_000);
    assert_eq!(driver_response.assert_success()["invoice"].get("amountCents"), None);
    assert_eq!(list_messages(&app, &driver).await[0]["invoice"].get("amountCents"), None);
}

#[tokio::test]
async fn attachment_deleted_at_the_same_time_returns_404() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let document = upload_rate_confirmation(&app, &carrier).await;
    let mut deletion = app.begin().await;
    delete_document(&mut deletion, app.now(), &carrier.to_owner().to_member(), document.id).await.unwrap();

    let request = app.post(&carrier.owner, "/support/messages", json!({ "documentId": document.id }));
    let (response, ()) = tokio::join!(request, app.commit_when_blocking(deletion));

    response.assert_error(404, "document_not_found");
}

#[tokio::test]
async fn messages_are_limited_to_200_in_24_hours() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;
    for _ in 0..200 {
        send_text(&app, &owner, "Hello?").await.assert_success();
    }

    send_text(&app, &owner, "Hello?").await.assert_error(429, "too_many_messages");

    app.clock.advance_time(SignedDuration::from_hours(24));
    send_text(&app, &owner, "Hello?").await.assert_success();
}
