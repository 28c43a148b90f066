use milecairn::audit::Actor;
use milecairn::carriers::suspend_carrier;
use milecairn::debtors::set_debtor_approval;
use milecairn::error::ApiResult;
use milecairn::invoices::{InvoiceStatus, RejectReason, Rejection, reject_invoice};
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_debtor_from};
use milecairn_testing::fixtures::invoices::InvoiceFixture;
use uuid::Uuid;

use crate::scenario::Scenario;

async fn reject(scenario: &Scenario, id: Uuid, reason: RejectReason, document_id: Option<Uuid>) -> ApiResult<()> {
    let rejection = Rejection { reason, note: None, document_id };
    reject_invoice(&mut *scenario.app.acquire().await, scenario.app.now(), Actor::System, id, &rejection).await
}

#[tokio::test]
async fn approval_before_the_cutoff_is_paid_the_same_day() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Approved).await;
    let payout = &scenario.get_invoice(id).await["payouts"][0];
    assert_eq!([&payout["status"], &payout["paymentDate"]], ["pending", "2027-01-12"]);
    assert_eq!(payout["amountCents"], 194_000);
}

#[tokio::test]
async fn approval_at_the_cutoff_is_paid_the_next_banking_day() {
    let scenario = Scenario::start().await;
    scenario.app.clock.set_time_from_text("2027-01-15T20:00:00Z");
    let id = scenario.create_invoice(InvoiceStatus::Approved).await;
    assert_eq!(scenario.get_invoice(id).await["payouts"][0]["paymentDate"], "2027-01-19");
}

#[tokio::test]
async fn approval_requires_status_in_review() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Submitted).await;
    assert_eq!(scenario.approve_invoice(id).await.unwrap_err().code, "invoice_status_changed");
}

#[tokio::test]
async fn approval_requires_a_verified_carrier() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::InReview).await;
    let app = &scenario.app;
    suspend_carrier(&mut *app.acquire().await, app.now(), Actor::System, scenario.carrier.id, "Fraud").await.unwrap();
    assert_eq!(scenario.approve_invoice(id).await.unwrap_err().code, "carrier_suspended");
}

#[tokio::test]
async fn approval_requires_an_approved_debtor() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::InReview).await;
    let app = &scenario.app;
    set_debtor_approval(&mut *app.acquire().await, app.now(), Actor::System, scenario.debtor_id, false).await.unwrap();
    assert_eq!(scenario.approve_invoice(id).await.unwrap_err().code, "debtor_not_approved");
}

#[tokio::test]
async fn approval_requires_a_verified_billing_address() {
    let scenario = Scenario::start().await;
    let fixture = DebtorFixture { is_billing_verified: false, ..Default::default() };
    let debtor_id = Some(create_debtor_from(&scenario.app, fixture).await.id);
    let fixture = InvoiceFixture { status: InvoiceStatus::InReview, debtor_id, ..Default::default() };
    let id = scenario.create_invoice_from(fixture).await;
    assert_eq!(scenario.approve_invoice(id).await.unwrap_err().code, "billing_address_unverified");
}

#[tokio::test]
async fn rejection_shows_the_owner_its_reason_note_and_document() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Rejected).await;
    let invoice = scenario.get_invoice(id).await;
    assert_eq!(invoice["rejectReason"], "signature_missing");
    assert_eq!(invoice["rejectDocumentId"], scenario.get_document_id(id, "bol").await);
    assert!(invoice["rejectNote"].as_str().unwrap().contains("four corners"));
}

#[tokio::test]
async fn rejection_is_mailed_to_the_owner() {
    let scenario = Scenario::start().await;
    scenario.create_invoice(InvoiceStatus::Rejected).await;
    scenario.app.run_jobs().await;
    let mail = &scenario.app.mailer.list_messages(&scenario.carrier.owner.email)[0];
    assert_eq!(mail.subject, "Invoice INV-1001 needs a fix");
    assert!(mail.body.contains("Signature cut off or missing"));
}

#[tokio::test]
async fn rejection_for_another_reason_requires_a_note() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::InReview).await;
    let error = reject(&scenario, id, RejectReason::Other, None).await.unwrap_err();
    assert_eq!(error.details["fields"]["note"], "required");
}

#[tokio::test]
async fn rejection_cannot_point_at_a_document_of_another_invoice() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::InReview).await;
    let error = reject(&scenario, id, RejectReason::DocumentUnreadable, Some(Uuid::now_v7())).await.unwrap_err();
    assert_eq!(error.details["fields"]["documentId"], "document_not_found");
}

#[tokio::test]
async fn approved_invoice_cannot_be_rejected() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Approved).await;
    let error = reject(&scenario, id, RejectReason::DebtorDeclined, None).await.unwrap_err();
    assert_eq!(error.code, "invoice_status_changed");
}
