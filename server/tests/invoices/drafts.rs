use milecairn::documents::DocumentType;
use milecairn::invoices::InvoiceStatus;
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use serde_json::json;
use uuid::Uuid;

use crate::scenario::{LOAD_REF, Scenario, list_field, merge_json};

#[tokio::test]
async fn create_accepts_an_empty_draft_dated_today() {
    let scenario = Scenario::start().await;
    let response = scenario.post("/invoices", json!({})).await;
    assert_eq!(response.status, 201);
    assert_eq!(response.json["status"], "draft");
    assert_eq!(response.json["invoiceDate"], "2027-01-12");
}

#[tokio::test]
async fn draft_previews_the_fees_at_the_current_terms() {
    let scenario = Scenario::start().await;
    let invoice = scenario.post("/invoices", json!({ "amountCents": 200_000 })).await.json;
    let expected = json!({
        "amountCents": 200_000, "advanceRateBps": 9_700, "feeRateBps": 300, "advanceCents": 194_000,
        "feeCents": 6_000, "reserveCents": 6_000, "releaseCents": 0, "netCents": 194_000,
    });
    assert_eq!(invoice["fees"], expected);
}

#[tokio::test]
async fn repeated_create_returns_the_stored_draft() {
    let scenario = Scenario::start().await;
    let body = json!({ "id": Uuid::now_v7(), "amountCents": 5_000 });
    let first = scenario.post("/invoices", body.clone()).await;
    let second = scenario.post("/invoices", body).await;
    assert_eq!((second.status, second.json), (200, first.json));
}

#[tokio::test]
async fn create_returns_409_for_the_id_of_another_carrier() {
    let scenario = Scenario::start().await;
    let id = scenario.post("/invoices", json!({})).await.get_id();
    let other = scenario.app.create_carrier().await;
    scenario.app.post(&other.owner, "/invoices", json!({ "id": id })).await.assert_error(409, "id_taken");
}

#[tokio::test]
async fn charges_add_up_to_the_amount() {
    let scenario = Scenario::start().await;
    let charges = json!([
        { "kind": "linehaul", "amountCents": 210_000 },
        { "kind": "lumper", "amountCents": 25_000 },
        { "kind": "detention", "amountCents": 10_000 },
    ]);
    let invoice = scenario.post("/invoices", json!({ "charges": charges })).await.json;
    assert_eq!((&invoice["amountCents"], &invoice["advanceCents"]), (&json!(245_000), &json!(237_650)));
}

#[tokio::test]
async fn broker_advance_is_subtracted() {
    let scenario = Scenario::start().await;
    let charges =
        json!([{ "kind": "linehaul", "amountCents": 210_000 }, { "kind": "broker_advance", "amountCents": 50_000 }]);
    assert_eq!(scenario.post("/invoices", json!({ "charges": charges })).await.json["amountCents"], 160_000);
}

#[tokio::test]
async fn negative_charge_total_is_saved_without_an_amount() {
    let scenario = Scenario::start().await;
    let charges = json!([{ "kind": "broker_advance", "amountCents": 50_000 }]);
    let response = scenario.post("/invoices", json!({ "charges": charges })).await;
    assert!(response.assert_success()["amountCents"].is_null());
}

#[tokio::test]
async fn malformed_fields_return_422_with_a_code() {
    let scenario = Scenario::start().await;
    let linehaul = json!({ "kind": "linehaul", "amountCents": 100 });
    let cases = [
        (json!({ "amountCents": -1 }), "amountCents", "amount_invalid"),
        (json!({ "amountCents": i64::MAX }), "amountCents", "amount_invalid"),
        (json!({ "amountCents": 99, "charges": [linehaul] }), "amountCents", "amount_differs_from_charges"),
        (json!({ "charges": [{ "kind": "other", "amountCents": i64::MAX }] }), "charges", "amount_invalid"),
        (json!({ "charges": vec![linehaul; 21] }), "charges", "too_many_charges"),
        (json!({ "number": "A\u{0}1" }), "number", "text_invalid"),
        (json!({ "number": "9".repeat(41) }), "number", "too_long"),
        (json!({ "loadRef": "--" }), "loadRef", "text_invalid"),
        (json!({ "invoiceDate": "9999-12-31" }), "invoiceDate", "date_invalid"),
        (json!({ "debtorId": Uuid::now_v7() }), "debtorId", "debtor_not_found"),
        (json!({ "documentIds": [Uuid::now_v7()] }), "documentIds", "document_not_found"),
    ];
    for (body, field, code) in cases {
        scenario.post("/invoices", body).await.assert_field_error(field, code);
    }
}

#[tokio::test]
async fn create_refuses_a_document_of_another_carrier() {
    let scenario = Scenario::start().await;
    let other = scenario.app.create_carrier().await.to_owner().to_member();
    let document_id = scenario.upload_as(other, DocumentType::Bol, LOAD_REF).await;
    let response = scenario.post("/invoices", json!({ "documentIds": [document_id] })).await;
    response.assert_field_error("documentIds", "document_not_found");
}

#[tokio::test]
async fn conflicting_number_is_saved_and_reported() {
    let scenario = Scenario::start().await;
    let first_id = scenario.create_draft(json!({ "number": "inv-7" })).await;
    let second = scenario.get_invoice(scenario.create_draft(json!({ "number": " INV-7 " })).await).await;
    assert_eq!(
        second["blockers"],
        json!([{ "code": "number_taken", "invoiceId": first_id, "invoiceNumber": "INV-7" }])
    );
    assert_eq!(scenario.get_invoice(first_id).await["blockers"], json!([]));
}

#[tokio::test]
async fn number_can_repeat_for_another_debtor() {
    let scenario = Scenario::start().await;
    scenario.create_draft(json!({})).await;
    let debtor = create_approved_debtor(&scenario.app).await;
    let id = scenario.create_draft(json!({ "debtorId": debtor.id })).await;
    assert_eq!(scenario.get_invoice(id).await["blockers"], json!([]));
}

#[tokio::test]
async fn deleting_a_draft_frees_its_number() {
    let scenario = Scenario::start().await;
    let first_id = scenario.create_draft(json!({})).await;
    let second_id = scenario.create_draft(json!({})).await;
    scenario.delete(&format!("/invoices/{first_id}")).await.assert_success();
    assert_eq!(scenario.post_action(second_id, "submit").await.assert_success()["status"], "submitted");
}

#[tokio::test]
async fn edit_increments_the_version() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    let invoice = scenario.edit_draft(id, json!({ "amountCents": 210_000 })).await.json;
    assert_eq!((&invoice["version"], &invoice["amountCents"]), (&json!(2), &json!(210_000)));
}

#[tokio::test]
async fn edit_of_an_old_version_returns_409_with_the_stored_draft() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    scenario.edit_draft(id, json!({ "amountCents": 210_000 })).await.assert_success();
    let response = scenario.edit_draft(id, json!({ "version": 1, "amountCents": 220_000 })).await;
    response.assert_error(409, "invoice_changed");
    assert_eq!(response.json["details"]["invoice"]["amountCents"], 210_000);
}

#[tokio::test]
async fn repeated_edit_changes_nothing() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    let body = merge_json(scenario.get_invoice(id).await, json!({ "amountCents": 210_000 }));
    let first = scenario.put_draft(id, body.clone()).await;
    assert_eq!(scenario.put_draft(id, body).await.assert_success(), &first.json);
}

#[tokio::test]
async fn edit_of_a_submitted_invoice_returns_409() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Submitted).await;
    scenario.edit_draft(id, json!({ "amountCents": 900_000 })).await.assert_error(409, "invoice_not_draft");
}

#[tokio::test]
async fn late_requests_for_a_deleted_draft_return_409() {
    let scenario = Scenario::start().await;
    let id = scenario.post("/invoices", json!({})).await.get_id();
    scenario.delete(&format!("/invoices/{id}")).await.assert_success();
    scenario.put_draft(id, json!({ "version": 1 })).await.assert_error(409, "invoice_deleted");
    scenario.post("/invoices", json!({ "id": id })).await.assert_error(409, "invoice_deleted");
}

#[tokio::test]
async fn repeated_delete_succeeds() {
    let scenario = Scenario::start().await;
    let path = format!("/invoices/{}", scenario.post("/invoices", json!({})).await.get_id());
    scenario.delete(&path).await.assert_success();
    assert_eq!(scenario.delete(&path).await.status, 204);
}

#[tokio::test]
async fn delete_returns_409_for_a_submitted_invoice() {
    let scenario = Scenario::start().await;
    let id = scenario.create_invoice(InvoiceStatus::Submitted).await;
    scenario.delete(&format!("/invoices/{id}")).await.assert_error(409, "invoice_not_draft");
}

#[tokio::test]
async fn detached_document_can_be_deleted() {
    let scenario = Scenario::start().await;
    let id = scenario.create_draft(json!({})).await;
    let bol_id = scenario.get_document_id(id, "bol").await;
    let rate_confirmation_id = scenario.get_document_id(id, "rate_confirmation").await;
    let invoice = scenario.edit_draft(id, json!({ "documentIds": [rate_confirmation_id] })).await.json;
    assert_eq!(list_field(&invoice["documents"], "type"), ["rate_confirmation"]);
    scenario.delete(&format!("/documents/{bol_id}")).await.assert_success();
}

#[tokio::test]
async fn draft_shows_the_last_day_to_submit() {
    let scenario = Scenario::start().await;
    let invoice = scenario.post("/invoices", json!({ "invoiceDate": "2026-10-14" })).await.json;
    assert_eq!(invoice["lastSubmitDate"], "2027-01-12");
}
