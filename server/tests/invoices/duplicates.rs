use milecairn::invoices::{InvoiceStatus, ReviewFlagKind};
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from};
use serde_json::json;
use uuid::Uuid;

use crate::scenario::{LOAD_REF, Scenario};

async fn create_detention_draft(scenario: &Scenario, document_ids: serde_json::Value) -> Uuid {
    let charges = json!([{ "kind": "detention", "amountCents": 15_000 }]);
    scenario.create_draft(json!({ "amountCents": null, "charges": charges, "documentIds": document_ids })).await
}

#[tokio::test]
async fn second_linehaul_for_a_load_is_refused_naming_the_first() {
    let scenario = Scenario::start().await;
    let first_id = scenario.create_load_invoice(InvoiceStatus::Funded).await;
    let second_id = scenario.create_draft(json!({ "loadRef": "ld 48213" })).await;
    let response = scenario.post_action(second_id, "submit").await;
    response.assert_error(422, "duplicate_load");
    let expected = json!([{ "code": "duplicate_load", "invoiceId": first_id, "invoiceNumber": "INV-1001" }]);
    assert_eq!(response.json["details"]["blockers"], expected);
}

#[tokio::test]
async fn draft_rejected_and_withdrawn_invoices_do_not_block_the_load() {
    let scenario = Scenario::start().await;
    for status in [InvoiceStatus::Draft, InvoiceStatus::Rejected, InvoiceStatus::Withdrawn] {
        scenario.create_load_invoice(status).await;
    }
    let id = scenario.create_draft(json!({})).await;
    scenario.post_action(id, "submit").await.assert_success();
    assert_eq!(scenario.list_flags(id).await, []);
}

#[tokio::test]
async fn same_load_reference_passes_for_another_debtor() {
    let scenario = Scenario::start().await;
    scenario.create_load_invoice(InvoiceStatus::Submitted).await;
    let id = scenario.create_draft(json!({ "debtorId": create_approved_debtor(&scenario.app).await.id })).await;
    scenario.post_action(id, "submit").await.assert_success();
}

#[tokio::test]
async fn extra_charges_pass_with_the_same_documents_and_are_flagged() {
    let scenario = Scenario::start().await;
    let first_id = scenario.create_load_invoice(InvoiceStatus::Funded).await;
    let id = create_detention_draft(&scenario, scenario.get_invoice(first_id).await["documentIds"].clone()).await;
    scenario.post_action(id, "submit").await.assert_success();
    assert_eq!(scenario.list_flags(id).await, [ReviewFlagKind::SameLoad]);
}

#[tokio::test]
async fn linehaul_passes_after_an_invoice_of_extra_charges() {
    let scenario = Scenario::start().await;
    let first_id = create_detention_draft(&scenario, json!(null)).await;
    scenario.post_action(first_id, "submit").await.assert_success();
    let id = scenario.create_draft(json!({ "number": "INV-2" })).await;
    scenario.post_action(id, "submit").await.assert_success();
}

#[tokio::test]
async fn same_load_and_file_from_another_carrier_are_flagged_to_staff_only() {
    let scenario = Scenario::start().await;
    let other = scenario.app.create_carrier().await;
    let fixture = InvoiceFixture {
        status: InvoiceStatus::Submitted,
        debtor_id: Some(scenario.debtor_id),
        load_ref: LOAD_REF.to_owned(),
        ..Default::default()
    };
    let other_id = create_invoice_from(&scenario.app, &other, fixture).await;
    let id = scenario.create_load_invoice(InvoiceStatus::Submitted).await;
    let expected = [ReviewFlagKind::SameFileOtherCarrier, ReviewFlagKind::SameLoadOtherCarrier];
    assert_eq!(scenario.list_flags(id).await, expected);
    assert_eq!(scenario.list_flags(other_id).await, expected);
    assert!(!scenario.get_invoice(id).await.to_string().contains(&other_id.to_string()));
}

#[tokio::test]
async fn same_file_under_another_load_reference_is_flagged() {
    let scenario = Scenario::start().await;
    let first_id = scenario.create_invoice(InvoiceStatus::Funded).await;
    let id = scenario.create_draft(json!({ "documentIds": scenario.get_invoice(first_id).await["documentIds"] })).await;
    scenario.post_action(id, "submit").await.assert_success();
    assert_eq!(scenario.list_flags(id).await, [ReviewFlagKind::SameFileOtherLoad]);
}
