use jiff::SignedDuration;
use milecairn::documents::DocumentType;
use milecairn::invoices::{InvoiceStatus, list_submissions};
use serde_json::json;

use crate::scenario::{Scenario, list_field};

#[tokio::test]
async fn submitted_invoice_can_be_withdrawn_twice_with_one_event() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Submitted).await;
    scenario.post_action(id, "withdraw").await.assert_success();
    let invoice = scenario.post_action(id, "withdraw").await.json;
    assert_eq!(invoice["status"], "withdrawn");
    assert_eq!(list_field(&invoice["timeline"], "kind"), ["created", "submitted", "withdrawn"]);
}

#[tokio::test]
async fn withdraw_returns_409_in_every_other_status() {
    use InvoiceStatus::*;
    let scenario = Scenario::start().await;
    for status in [Draft, InReview, Approved, Funded, Rejected, PaidByDebtor] {
        let id = scenario.create_invoice(status).await;
        scenario.post_action(id, "withdraw").await.assert_error(409, "invoice_not_withdrawable");
    }
}

#[tokio::test]
async fn reopen_returns_409_for_an_active_invoice() {
    use InvoiceStatus::*;
    let scenario = Scenario::start().await;
    for status in [Submitted, InReview, Approved, Funded, PaidByDebtor] {
        let id = scenario.create_invoice(status).await;
        scenario.post_action(id, "reopen").await.assert_error(409, "invoice_not_reopenable");
    }
}

#[tokio::test]
async fn rejected_invoice_must_be_reopened_before_submit() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Rejected).await;
    scenario.post_action(id, "submit").await.assert_error(409, "invoice_not_draft");
}

#[tokio::test]
async fn reopened_draft_keeps_its_number_reason_and_history() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Rejected).await;
    let draft = scenario.post_action(id, "reopen").await.json;
    assert_eq!(
        [&draft["status"], &draft["number"], &draft["rejectReason"]],
        ["draft", "INV-1001", "signature_missing"]
    );
    assert_eq!(
        list_field(&draft["timeline"], "kind"),
        ["created", "submitted", "review_started", "rejected", "reopened"]
    );
}

#[tokio::test]
async fn resubmission_applies_the_current_terms() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Withdrawn).await;
    scenario.set_terms(9_000, 250).await;
    scenario.post_action(id, "reopen").await.assert_success();
    assert_eq!(scenario.post_action(id, "submit").await.assert_success()["advanceCents"], 180_000);
}

#[tokio::test]
async fn delayed_submit_of_an_earlier_version_does_not_resubmit() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Withdrawn).await;
    scenario.post_action(id, "reopen").await.assert_success();
    scenario
        .post(&format!("/invoices/{id}/submit"), json!({ "version": 1 }))
        .await
        .assert_error(409, "invoice_changed");
}

#[tokio::test]
async fn each_submission_is_kept_as_staff_saw_it() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Rejected).await;
    scenario.post_action(id, "reopen").await.assert_success();
    scenario.edit_draft(id, json!({ "amountCents": 180_000 })).await.assert_success();
    scenario.post_action(id, "submit").await.assert_success();
    let submissions = list_submissions(&mut *scenario.app.acquire().await, id).await.unwrap();
    assert_eq!(submissions.iter().map(|submission| submission.amount_cents).collect::<Vec<_>>(), [200_000, 180_000]);
}

#[tokio::test]
async fn submitted_document_cannot_be_deleted_after_its_invoice_is() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Rejected).await;
    let bol_id = scenario.get_document_id(id, "bol").await;
    scenario.post_action(id, "reopen").await.assert_success();
    scenario.delete(&format!("/invoices/{id}")).await.assert_success();
    scenario.delete(&format!("/documents/{bol_id}")).await.assert_error(409, "document_attached");
}

#[tokio::test]
async fn reopen_replaces_the_rejected_document_with_a_newer_scan() {
    let scenario = Scenario::start().await;
    let id = scenario.create_load_invoice(InvoiceStatus::Rejected).await;
    scenario.app.clock.advance_time(SignedDuration::from_mins(5));
    let replacement_id = scenario.upload(DocumentType::Bol).await;
    let draft = scenario.post_action(id, "reopen").await.json;
    assert_eq!(list_field(&draft["documents"], "type"), ["rate_confirmation", "bol"]);
    assert_eq!(draft["documents"][1]["id"], json!(replacement_id));
}

#[tokio::test]
async fn rejected_invoice_names_a_newer_scan_of_its_paper() {
    let scenario = Scenario::start().await;
    let id = scenario.create_load_invoice(InvoiceStatus::Rejected).await;
    assert!(scenario.get_invoice(id).await["replacementDocumentId"].is_null());
    let replacement_id = scenario.upload(DocumentType::Bol).await;
    assert_eq!(scenario.get_invoice(id).await["replacementDocumentId"], json!(replacement_id));
}
