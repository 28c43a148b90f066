use milecairn::documents::DocumentType;
use milecairn::invoices::InvoiceStatus;
use serde_json::json;

use crate::scenario::{LOAD_REF, Scenario, list_field};

#[tokio::test]
async fn new_carrier_has_an_empty_summary() {
    let funding = Scenario::start().await.get("/funding").await;
    assert_eq!([&funding["availableTodayCents"], &funding["pendingCount"]], [0, 0]);
    assert_eq!([&funding["recentInvoices"], &funding["lastPayout"]], [&json!([]), &json!(null)]);
}

#[tokio::test]
async fn pending_counts_submitted_and_reviewed_invoices() {
    let scenario = Scenario::start().await;
    for status in [InvoiceStatus::Draft, InvoiceStatus::Submitted, InvoiceStatus::InReview, InvoiceStatus::Approved] {
        scenario.create_invoice(status).await;
    }
    let funding = scenario.get("/funding").await;
    assert_eq!([&funding["pendingCount"], &funding["pendingCents"]], [2, 400_000]);
}

#[tokio::test]
async fn available_today_adds_paid_and_due_advances() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Funded).await;
    scenario.create_invoice(InvoiceStatus::Approved).await;
    assert_eq!(scenario.get("/funding").await["availableTodayCents"], 388_000);
}

#[tokio::test]
async fn rejected_invoice_is_a_task_until_it_is_reopened() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Rejected).await;
    assert_eq!(list_field(&scenario.get("/funding").await["rejectedInvoices"], "number"), ["INV-1001"]);
    scenario.post_action(id, "reopen").await.assert_success();
    assert_eq!(scenario.get("/funding").await["rejectedInvoices"], json!([]));
}

#[tokio::test]
async fn ready_drafts_leave_out_blocked_and_self_billed_ones() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Draft).await;
    let sent_id = scenario.create_invoice(InvoiceStatus::Draft).await;
    scenario.post_billing(sent_id, "mark_sent").await.assert_success();
    scenario.post("/invoices", json!({})).await.assert_success();
    assert_eq!(list_field(&scenario.get("/funding").await["readyDrafts"], "number"), ["INV-1001"]);
}

#[tokio::test]
async fn load_is_ready_once_the_driver_scans_its_bol() {
    let scenario = Scenario::start().await;
    let driver = scenario.carrier.to_driver(&scenario.app.create_driver(&scenario.carrier).await);
    scenario.upload(DocumentType::RateConfirmation).await;
    assert_eq!(scenario.get("/funding").await["readyLoads"], json!([]));

    scenario.upload_as(driver, DocumentType::Bol, "ld 48213").await;
    let load = &scenario.get("/funding").await["readyLoads"][0];
    assert_eq!(load["loadRef"], LOAD_REF);
    assert_eq!(list_field(&load["documents"], "type"), ["rate_confirmation", "bol"]);
    assert_eq!(load["suggestions"]["amountCents"], 200_000);
}

#[tokio::test]
async fn ready_load_takes_only_the_newest_rate_confirmation() {
    let scenario = Scenario::start().await;
    scenario.upload(DocumentType::RateConfirmation).await;
    let bol_id = scenario.upload(DocumentType::Bol).await;
    scenario.app.clock.advance_time(jiff::SignedDuration::from_mins(5));
    let revised_id = scenario.upload(DocumentType::RateConfirmation).await;
    let funding = scenario.get("/funding").await;
    assert_eq!(list_field(&funding["readyLoads"][0]["documents"], "id"), [revised_id.to_string(), bol_id.to_string()]);
}

#[tokio::test]
async fn ready_load_names_the_draft_that_lacks_its_bol() {
    let scenario = Scenario::start().await;
    let rate_confirmation_id = scenario.upload(DocumentType::RateConfirmation).await;
    let id = scenario.create_draft(json!({ "documentIds": [rate_confirmation_id] })).await;
    scenario.upload(DocumentType::Bol).await;
    assert_eq!(scenario.get("/funding").await["readyLoads"][0]["draftId"], json!(id));
}

#[tokio::test]
async fn invoiced_load_is_not_ready_again_after_new_scans() {
    for status in [InvoiceStatus::Draft, InvoiceStatus::Submitted] {
        let scenario = Scenario::start().await;
        scenario.create_load_invoice(status).await;
        scenario.upload(DocumentType::RateConfirmation).await;
        scenario.upload(DocumentType::Bol).await;
        assert_eq!(scenario.get("/funding").await["readyLoads"], json!([]), "{status:?}");
    }
}
