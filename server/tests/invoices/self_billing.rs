use milecairn::audit::Actor;
use milecairn::invoices::{InvoiceStatus, ReviewFlagKind, confirm_remit_to};
use serde_json::json;

use crate::scenario::{Scenario, list_field};

#[tokio::test]
async fn billed_invoice_stays_a_draft() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    for (action, expected) in
        [("mark_shared", "shared"), ("mark_sent", "sent"), ("mark_paid", "paid"), ("mark_unpaid", "sent")]
    {
        let invoice = scenario.post_billing(id, action).await.json;
        assert_eq!([&invoice["status"], &invoice["billingState"]], ["draft", expected]);
    }
}

#[tokio::test]
async fn repeated_action_adds_one_event() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    scenario.post_billing(id, "mark_sent").await.assert_success();
    let invoice = scenario.post_billing(id, "mark_sent").await.json;
    assert_eq!(list_field(&invoice["timeline"], "kind"), ["created", "marked_sent"]);
}

#[tokio::test]
async fn billing_ignores_the_factoring_rules() {
    let scenario = Scenario::start().await;
    let id =
        scenario.create_draft(json!({ "amountCents": 2_500, "invoiceDate": "2026-01-05", "documentIds": [] })).await;
    assert_eq!(scenario.post_billing(id, "mark_sent").await.assert_success()["billingState"], "sent");
}

#[tokio::test]
async fn billing_requires_a_free_number() {
    let scenario = Scenario::start().await;
    scenario.create_draft(json!({})).await;
    let id = scenario.create_draft(json!({})).await;
    scenario.post_billing(id, "mark_sent").await.assert_error(422, "number_taken");
}

#[tokio::test]
async fn submitted_invoice_cannot_be_marked_paid() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Submitted).await;
    scenario.post_billing(id, "mark_paid").await.assert_error(409, "invoice_not_draft");
}

#[tokio::test]
async fn draft_marked_paid_cannot_be_submitted() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    scenario.post_billing(id, "mark_paid").await.assert_success();
    scenario.post_action(id, "submit").await.assert_error(422, "marked_paid");
}

#[tokio::test]
async fn draft_marked_paid_cannot_be_edited() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    scenario.post_billing(id, "mark_paid").await.assert_success();
    scenario.edit_draft(id, json!({ "amountCents": 1 })).await.assert_error(409, "invoice_marked_paid");
}

#[tokio::test]
async fn shared_draft_is_approved_only_after_the_remit_to_confirmation() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    scenario.post_billing(id, "mark_shared").await.assert_success();
    scenario.post_action(id, "submit").await.assert_success();
    scenario.advance_invoice(id).await.unwrap();
    assert_eq!(scenario.approve_invoice(id).await.unwrap_err().code, "remit_to_unconfirmed");
    confirm_remit_to(&mut *scenario.app.acquire().await, scenario.app.now(), Actor::System, id).await.unwrap();
    scenario.approve_invoice(id).await.unwrap();
}

#[tokio::test]
async fn invoice_is_flagged_when_another_draft_of_its_load_was_sent() {
    let scenario = Scenario::start().await;
    let sent_id = scenario.create_draft(json!({})).await;
    scenario.post_billing(sent_id, "mark_sent").await.assert_success();
    let id = scenario.create_load_invoice(InvoiceStatus::Submitted).await;
    assert_eq!(scenario.list_flags(id).await, [ReviewFlagKind::BilledByCarrier]);
}

#[tokio::test]
async fn invoice_is_flagged_when_a_sent_draft_of_its_load_was_deleted() {
    let scenario = Scenario::start().await;
    let sent_id = scenario.create_draft(json!({})).await;
    scenario.post_billing(sent_id, "mark_sent").await.assert_success();
    scenario.delete(&format!("/invoices/{sent_id}")).await.assert_success();
    let id = scenario.create_load_invoice(InvoiceStatus::Submitted).await;
    assert_eq!(scenario.list_flags(id).await, [ReviewFlagKind::BilledByCarrier]);
}

#[tokio::test]
async fn invoice_is_not_flagged_when_the_deleted_draft_was_never_sent() {
    let scenario = Scenario::start().await;
    let draft_id = scenario.create_draft(json!({})).await;
    scenario.delete(&format!("/invoices/{draft_id}")).await.assert_success();
    let id = scenario.create_load_invoice(InvoiceStatus::Submitted).await;
    assert_eq!(scenario.list_flags(id).await, []);
}

#[tokio::test]
async fn invoice_is_flagged_when_its_load_was_billed_to_a_private_duplicate_of_the_debtor() {
    let scenario = Scenario::start().await;
    let duplicate_id = scenario.post("/debtors", json!({ "name": "Alderbrook" })).await.get_id();
    let sent_id = scenario.create_draft(json!({ "debtorId": duplicate_id })).await;
    scenario.post_billing(sent_id, "mark_sent").await.assert_success();
    let id = scenario.create_load_invoice(InvoiceStatus::Submitted).await;
    assert_eq!(scenario.list_flags(id).await, [ReviewFlagKind::BilledByCarrier]);
}
