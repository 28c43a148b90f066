use milecairn::documents::delete_document;
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use milecairn_testing::{TestApp, TestCarrier, TestResponse};
use serde_json::json;
use uuid::Uuid;

use crate::helpers::{count_stored_files, start_with_carrier, upload_tagged};
use crate::listing::list_groups;

async fn attach_to_draft(app: &TestApp, carrier: &TestCarrier, document_id: Uuid) -> TestResponse {
    app.post(&carrier.owner, "/invoices", json!({ "number": "1046", "documentIds": [document_id] })).await
}

#[tokio::test]
async fn retag_moves_the_document_to_another_load() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_tagged(&app, &carrier.owner, "bol", "A").await;

    app.patch(&carrier.owner, &format!("/documents/{id}"), json!({ "type": "receipt", "loadRef": "B" }))
        .await
        .assert_success();

    assert_eq!(list_groups(&app, &carrier.owner, "").await, ["B: receipt"]);
}

#[tokio::test]
async fn delete_removes_the_document_from_the_list_and_the_store() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_tagged(&app, &carrier.owner, "bol", "A").await;
    app.get(&carrier.owner, &format!("/documents/{id}/pages/1")).await.assert_success();

    app.delete(&carrier.owner, &format!("/documents/{id}")).await.assert_success();

    assert_eq!(list_groups(&app, &carrier.owner, "").await, [""; 0]);
    assert_eq!(count_stored_files(&app), 0);
}

#[tokio::test]
async fn job_deletes_the_files_when_the_server_stopped_after_the_commit() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_tagged(&app, &carrier.owner, "bol", "A").await;
    delete_document(&mut *app.acquire().await, app.now(), &carrier.to_owner().to_member(), id).await.unwrap();

    app.run_jobs().await;

    assert_eq!(count_stored_files(&app), 0);
}

#[tokio::test]
async fn attached_document_names_its_invoice() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_tagged(&app, &carrier.owner, "bol", "A").await;
    let invoice_id = attach_to_draft(&app, &carrier, id).await.get_id();

    let document = app.get(&carrier.owner, &format!("/documents/{id}")).await.json;

    assert_eq!(
        ["invoiceId", "invoiceNumber", "isAttached"].map(|field| document[field].clone()),
        [json!(invoice_id), json!("1046"), json!(true)],
    );
}

#[tokio::test]
async fn delete_returns_409_and_keeps_the_file_when_attached() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_tagged(&app, &carrier.owner, "bol", "A").await;
    attach_to_draft(&app, &carrier, id).await.assert_success();

    app.delete(&carrier.owner, &format!("/documents/{id}")).await.assert_error(409, "document_attached");

    assert_eq!(count_stored_files(&app), 1);
}

#[tokio::test]
async fn retag_returns_409_for_a_new_type_on_a_submitted_invoice() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_tagged(&app, &carrier.owner, "bol", "A").await;
    let rate_confirmation_id = upload_tagged(&app, &carrier.owner, "rate_confirmation", "A").await;
    let debtor_id = create_approved_debtor(&app).await.id;
    let draft = json!({
        "number": "1046", "loadRef": "A", "amountCents": 200_000, "debtorId": debtor_id, "documentIds": [id, rate_confirmation_id],
    });
    let path = format!("/invoices/{}/submit", app.post(&carrier.owner, "/invoices", draft).await.get_id());
    let submission = json!({ "version": 1, "advanceRateBps": 9700, "feeRateBps": 300, "paysFuelBalance": false });
    app.post(&carrier.owner, &path, submission).await.assert_success();

    let response = app.patch(&carrier.owner, &format!("/documents/{id}"), json!({ "type": "other" })).await;

    response.assert_error(409, "document_attached");
}

#[tokio::test]
async fn race_of_attach_and_delete_leaves_the_document_attached_or_gone() {
    let (app, carrier) = start_with_carrier().await;
    for _ in 0..5 {
        let id = upload_tagged(&app, &carrier.owner, "bol", "A").await;
        let path = format!("/documents/{id}");

        let (attachment, deletion) =
            tokio::join!(attach_to_draft(&app, &carrier, id), app.delete(&carrier.owner, &path));

        let document = app.get(&carrier.owner, &path).await;
        assert!(attachment.status < 500, "{}", attachment.get_text());
        assert!(matches!((deletion.status, document.status), (204, 404) | (409, 200)));
    }
}
