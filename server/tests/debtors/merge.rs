use milecairn::audit::Actor;
use milecairn::debtors::{DebtorIdentity, create_shared_debtor, merge_debtors};
use milecairn::error::ApiResult;
use milecairn::invoices::InvoiceStatus;
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from};
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::setup::*;

async fn merge(app: &TestApp, source_id: Uuid, target_id: Uuid) -> ApiResult<()> {
    let mut transaction = app.begin().await;
    merge_debtors(&mut transaction, app.now(), Actor::System, source_id, target_id).await?;
    Ok(transaction.commit().await?)
}

/// Returns the ids of a private debtor and of an approved one.
async fn create_duplicates(app: &TestApp, carrier: &TestCarrier) -> (Uuid, Uuid) {
    let source_id = create_private_debtor(app, carrier, json!({ "name": "Alderbrook" })).await;
    (source_id, create_approved_debtor(app).await.id)
}

async fn create_debtor_without_numbers(app: &TestApp) -> Uuid {
    let (id, identity) = (Uuid::now_v7(), DebtorIdentity { name: "Alderbrook".to_owned(), ..Default::default() });
    create_shared_debtor(&mut *app.acquire().await, app.now(), Actor::System, id, &identity).await.unwrap();
    id
}

async fn read_invoice(app: &TestApp, carrier: &TestCarrier, invoice_id: Uuid) -> Value {
    app.get(&carrier.owner, &format!("/invoices/{invoice_id}")).await.assert_success().clone()
}

/// Lists `table.column` for each foreign key to `debtors` that holds `debtor_id`.
async fn list_referencing_columns(app: &TestApp, debtor_id: Uuid) -> Vec<String> {
    sqlx::query_scalar(
        "SELECT format('%s.%s', conrelid::regclass, attname)
         FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
         WHERE confrelid = 'debtors'::regclass
           AND query_to_xml(format('SELECT 1 FROM %s WHERE %I = %L', conrelid::regclass, attname, $1), false, true, '')::text <> ''
         ORDER BY 1",
    )
    .bind(debtor_id)
    .fetch_all(&app.state.pool)
    .await
    .unwrap()
}

#[tokio::test]
async fn no_table_refers_to_the_source_afterwards() {
    let (app, carrier) = start_with_carrier().await;
    let source_id = create_approved_debtor(&app).await.id;
    let fixture =
        InvoiceFixture { status: InvoiceStatus::PaidByDebtor, debtor_id: Some(source_id), ..Default::default() };
    create_invoice_from(&app, &carrier, fixture).await;
    check_credit(&app, &carrier, source_id).await.assert_success();
    assert!(list_referencing_columns(&app, source_id).await.contains(&"debtor_payments.debtor_id".to_owned()));

    merge(&app, source_id, create_debtor_without_numbers(&app).await).await.unwrap();

    assert_eq!(list_referencing_columns(&app, source_id).await, [""; 0]);
}

#[tokio::test]
async fn the_target_inherits_the_mc_number_by_which_loads_name_the_broker() {
    let app = TestApp::start().await;
    let source = create_approved_debtor(&app).await;
    let target_id = create_debtor_without_numbers(&app).await;

    merge(&app, source.id, target_id).await.unwrap();

    assert_eq!(read_record(&app, target_id).await.mc_number, source.mc_number);
}

#[tokio::test]
async fn the_source_leaves_search_and_its_id_resolves_to_the_target() {
    let (app, carrier) = start_with_carrier().await;
    let (source_id, target_id) = create_duplicates(&app, &carrier).await;

    merge(&app, source_id, target_id).await.unwrap();

    assert_eq!(search_names(&app, &carrier, "alderbrook").await, ["Alderbrook Logistics"]);
    assert_eq!(app.get(&carrier.owner, &format!("/debtors/{source_id}")).await.get_id(), target_id);
}

#[tokio::test]
async fn a_draft_whose_number_the_target_already_has_is_kept_and_blocked() {
    let (app, carrier) = start_with_carrier().await;
    let (source_id, target_id) = create_duplicates(&app, &carrier).await;
    let create_fixture =
        |debtor_id| InvoiceFixture { debtor_id: Some(debtor_id), number: Some("7".to_owned()), ..Default::default() };
    create_invoice_from(&app, &carrier, create_fixture(target_id)).await;
    let draft_id = create_invoice_from(&app, &carrier, create_fixture(source_id)).await;

    merge(&app, source_id, target_id).await.unwrap();

    let draft = read_invoice(&app, &carrier, draft_id).await;
    assert_eq!(draft["debtorId"], json!(target_id));
    assert_eq!(draft["isReadyToSubmit"], false);
}

#[tokio::test]
async fn a_funded_invoice_keeps_its_number_against_a_draft_of_the_target() {
    let (app, carrier) = start_with_carrier().await;
    let (source_id, target_id) = (create_approved_debtor(&app).await.id, create_debtor_without_numbers(&app).await);
    let create_fixture = |debtor_id, status| InvoiceFixture {
        status,
        debtor_id: Some(debtor_id),
        number: Some("7".to_owned()),
        ..Default::default()
    };
    let funded_id = create_invoice_from(&app, &carrier, create_fixture(source_id, InvoiceStatus::Funded)).await;
    let draft_id = create_invoice_from(&app, &carrier, create_fixture(target_id, InvoiceStatus::Draft)).await;

    merge(&app, source_id, target_id).await.unwrap();

    let blockers = read_invoice(&app, &carrier, draft_id).await["blockers"].clone();
    let expected = json!({ "code": "number_taken", "invoiceId": funded_id, "invoiceNumber": "7" });
    assert!(blockers.as_array().unwrap().contains(&expected), "{blockers}");
}

#[tokio::test]
async fn a_draft_saved_during_the_merge_gets_the_target() {
    let (app, carrier) = start_with_carrier().await;
    let (source_id, target_id) = create_duplicates(&app, &carrier).await;
    let mut transaction = app.begin().await;
    merge_debtors(&mut transaction, app.now(), Actor::System, source_id, target_id).await.unwrap();

    let request = app.post(&carrier.owner, "/invoices", json!({ "debtorId": source_id }));
    let (response, ()) = tokio::join!(request, app.commit_when_blocking(transaction));

    assert_eq!(response.assert_success()["debtorId"], json!(target_id));
}

#[tokio::test]
async fn of_two_opposite_merges_one_wins() {
    let app = TestApp::start().await;
    let first_id = create_debtor_without_numbers(&app).await;
    let second_id = create_debtor_without_numbers(&app).await;

    let (first, second) = tokio::join!(merge(&app, first_id, second_id), merge(&app, second_id, first_id));

    let error_codes: Vec<_> = [first, second].into_iter().filter_map(Result::err).map(|error| error.code).collect();
    assert_eq!(error_codes, ["debtor_merged"]);
}

#[tokio::test]
async fn refuses_a_target_that_only_another_carrier_sees() {
    let (app, carrier) = start_with_carrier().await;
    let (source_id, _) = create_duplicates(&app, &carrier).await;
    let target_id = create_private_debtor(&app, &app.create_carrier().await, json!({ "name": "Alderbrook" })).await;

    assert_eq!(merge(&app, source_id, target_id).await.unwrap_err().code, "debtor_not_reviewed");
}

#[tokio::test]
async fn refuses_shared_debtors_with_different_numbers() {
    let app = TestApp::start().await;
    let (source, target) = (create_approved_debtor(&app).await, create_approved_debtor(&app).await);

    assert_eq!(merge(&app, source.id, target.id).await.unwrap_err().code, "debtor_numbers_differ");
}

#[tokio::test]
async fn refuses_to_merge_a_debtor_into_itself() {
    let app = TestApp::start().await;
    let debtor_id = create_approved_debtor(&app).await.id;

    assert_eq!(merge(&app, debtor_id, debtor_id).await.unwrap_err().code, "merge_into_self");
}
