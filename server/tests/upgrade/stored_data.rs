use milecairn::imports::ImportKind;
use milecairn::invoices::InvoiceStatus;
use milecairn_testing::fixtures::invoices::create_invoice_in_status;
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::{Map, Value};
use uuid::Uuid;

use crate::release::{
    OWNER_EMAIL, assert_reconciled, assert_secrets_readable, create_upgraded_database_after, select_id,
    start_upgraded_app,
};

/// Objects in `actual` may have more fields than in `expected`.
fn assert_contains(actual: &Value, expected: &Value, location: &str) {
    match (actual, expected) {
        (Value::Object(actual_fields), Value::Object(expected_fields)) => {
            for (name, expected_field) in expected_fields {
                let actual_field = actual_fields.get(name).unwrap_or_else(|| panic!("{location} has no {name}"));
                assert_contains(actual_field, expected_field, &format!("{location}.{name}"));
            }
        }
        (Value::Array(actual_items), Value::Array(expected_items)) => {
            assert_eq!(actual_items.len(), expected_items.len(), "length of {location}");
            for (index, (actual_item, expected_item)) in actual_items.iter().zip(expected_items).enumerate() {
                assert_contains(actual_item, expected_item, &format!("{location}[{index}]"));
            }
        }
        _ => assert_eq!(actual, expected, "{location}"),
    }
}

#[tokio::test]
async fn the_api_answers_with_every_value_that_the_release_gave() {
    let app = start_upgraded_app().await;
    let owner = app.sign_in(OWNER_EMAIL).await;
    let responses: Map<String, Value> = serde_json::from_str(include_str!("release_0_1/responses.json")).unwrap();

    for (path, expected) in &responses {
        assert_contains(app.get(&owner, path).await.assert_success(), expected, path);
    }
}

#[tokio::test]
async fn the_records_reconcile() {
    assert_reconciled(&start_upgraded_app().await).await;
}

#[tokio::test]
async fn encrypted_values_decrypt() {
    assert_secrets_readable(&start_upgraded_app().await).await;
}

#[tokio::test]
async fn a_document_is_served_from_where_the_release_stored_it() {
    let app = start_upgraded_app().await;
    let scan = include_bytes!("release_0_1/scan.jpg");
    let (id, storage_key): (Uuid, String) =
        sqlx::query_as("SELECT id, storage_key FROM documents").fetch_one(&app.state.pool).await.unwrap();
    let directory = app.file_directory.path().join(storage_key);
    std::fs::create_dir_all(&directory).unwrap();
    std::fs::write(directory.join("file-1"), scan).unwrap();

    let response = app.get(&app.sign_in(OWNER_EMAIL).await, &format!("/documents/{id}/file")).await;

    assert_eq!(response.bytes, scan);
}

#[tokio::test]
async fn a_queued_mail_is_sent_with_a_stored_id() {
    let app = start_upgraded_app().await;
    let mail_id = select_id(&app, "SELECT (payload ->> 'id')::uuid FROM jobs").await;

    app.run_jobs().await;

    let sent: Vec<_> = app.mailer.list_messages(OWNER_EMAIL).into_iter().map(|mail| (mail.id, mail.subject)).collect();
    assert_eq!(sent, [(mail_id, "Invoice INV-6 needs a fix".to_owned())]);
}

#[tokio::test]
async fn a_new_invoice_goes_from_submission_to_payment_and_reconciles() {
    let app = start_upgraded_app().await;
    let carrier =
        TestCarrier { id: select_id(&app, "SELECT id FROM carriers").await, owner: app.sign_in(OWNER_EMAIL).await };

    create_invoice_in_status(&app, &carrier, InvoiceStatus::PaidByDebtor).await;

    assert_reconciled(&app).await;
}

#[tokio::test]
async fn a_purchase_stored_with_a_formatted_invoice_number_is_not_billed_again() {
    let database = create_upgraded_database_after(
        "UPDATE fuel_transactions SET invoice_number = '77,120' WHERE invoice_number = '77120';
         UPDATE card_statement_entries SET invoice_number = '77,120' WHERE invoice_number = '77120'",
    );
    let app = TestApp::start_on_database(database.await, |_| {}).await;
    let statement = "Card #,Tran Date,Invoice,Location Name,City,State/ Prov,Fees,Item,Unit Price,Qty,Amt\n\
                     *0541,2027-01-07,\"77,120\",Wagonmark Plaza,Salina,KS,1.50,ULSD,3.519,60,211.14\n";

    let report = app.import_file(ImportKind::CardTransactions, statement.to_owned()).await;

    assert_eq!((report.added_count, report.unchanged_count), (0, 1));
}
