use jiff::SignedDuration;
use milecairn::documents::DocumentType;
use milecairn::invoices::InvoiceStatus;
use milecairn_testing::TestUser;
use serde_json::{Value, json};

use crate::scenario::{LOAD_REF, Scenario, list_field};

async fn start_with_driver() -> (Scenario, TestUser) {
    let scenario = Scenario::start().await;
    let driver = scenario.app.create_driver(&scenario.carrier).await;
    (scenario, driver)
}

async fn list_missing_paperwork(scenario: &Scenario, driver: &TestUser) -> Value {
    scenario.app.get(driver, "/funding").await.assert_success()["missingPaperwork"].clone()
}

#[tokio::test]
async fn driver_responses_have_no_amount_rate_or_staff_note() {
    let (scenario, driver) = start_with_driver().await;
    let mut paths = vec!["/funding".to_owned(), "/invoices".to_owned()];
    for status in [InvoiceStatus::Draft, InvoiceStatus::Rejected, InvoiceStatus::PaidByDebtor] {
        paths.push(format!("/invoices/{}", scenario.create_invoice(status).await));
    }
    for path in paths {
        let body = scenario.app.get(&driver, &path).await.assert_success().to_string();
        assert!(body.contains("\"status\""), "{path}: {body}");
        for forbidden in ["Cents", "Bps", "four corners"] {
            assert!(!body.contains(forbidden), "{path} contains {forbidden}: {body}");
        }
    }
}

#[tokio::test]
async fn driver_does_not_see_the_owner_rate_confirmation() {
    let (scenario, driver) = start_with_driver().await;
    let id = scenario.create_invoice(InvoiceStatus::Funded).await;
    let invoice = scenario.app.get(&driver, &format!("/invoices/{id}")).await.json;
    assert_eq!(list_field(&invoice["documents"], "type"), ["bol"]);
}

#[tokio::test]
async fn driver_cannot_change_an_invoice_or_download_its_packet() {
    let (scenario, driver) = start_with_driver().await;
    let (app, path) = (&scenario.app, format!("/invoices/{}", scenario.create_invoice(InvoiceStatus::Draft).await));
    let responses = [
        app.post(&driver, "/invoices", json!({})).await,
        app.post(&driver, &format!("{path}/submit"), json!({})).await,
        app.put(&driver, &path, json!({ "version": 1 })).await,
        app.delete(&driver, &path).await,
        app.get(&driver, &format!("{path}/packet")).await,
    ];
    for response in responses {
        response.assert_error(403, "owner_only");
    }
}

#[tokio::test]
async fn load_without_a_bol_is_missing_paperwork_until_it_is_scanned() {
    let (scenario, driver) = start_with_driver().await;
    scenario.upload(DocumentType::RateConfirmation).await;
    let expected = json!([{ "loadRef": LOAD_REF, "debtorName": null, "documentType": "bol", "rejectReason": null }]);
    assert_eq!(list_missing_paperwork(&scenario, &driver).await, expected);
    scenario.upload_as(scenario.carrier.to_driver(&driver), DocumentType::Bol, "ld 48213").await;
    assert_eq!(list_missing_paperwork(&scenario, &driver).await, json!([]));
}

#[tokio::test]
async fn draft_without_a_bol_is_listed_once() {
    let (scenario, driver) = start_with_driver().await;
    scenario.create_draft(json!({ "documentIds": [scenario.upload(DocumentType::RateConfirmation).await] })).await;
    assert_eq!(list_field(&list_missing_paperwork(&scenario, &driver).await, "debtorName"), ["Alderbrook Logistics"]);
}

#[tokio::test]
async fn draft_stops_asking_the_driver_for_a_bol_once_it_is_scanned() {
    let (scenario, driver) = start_with_driver().await;
    let id = scenario.create_draft(json!({ "documentIds": [] })).await;
    let uploader = scenario.carrier.to_driver(&driver);
    let bol_id = scenario.upload_as(uploader, DocumentType::Bol, LOAD_REF).await;

    let path = format!("/invoices/{id}");
    let invoice = scenario.app.get(&driver, &path).await.json;

    assert_eq!(invoice["missingDocumentTypes"], json!(["rate_confirmation"]));
    assert_eq!(invoice["documents"][0]["id"], json!(bol_id));
}

#[tokio::test]
async fn rejected_bol_is_missing_paperwork_until_it_is_scanned_again() {
    let (scenario, driver) = start_with_driver().await;
    scenario.create_load_invoice(InvoiceStatus::Rejected).await;
    assert_eq!(list_field(&list_missing_paperwork(&scenario, &driver).await, "rejectReason"), ["signature_missing"]);
    scenario.app.clock.advance_time(SignedDuration::from_mins(5));
    scenario.upload_as(scenario.carrier.to_driver(&driver), DocumentType::Bol, LOAD_REF).await;
    assert_eq!(list_missing_paperwork(&scenario, &driver).await, json!([]));
}
