use milecairn::debtors::{CreditGrade, DebtorRecord, search_debtor_records};
use milecairn::imports::{ImportKind, ImportReport};
use milecairn_testing::TestApp;
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use serde_json::json;

use crate::setup::*;

const CREDIT_FILE: &str = include_str!("credit_file.csv");

async fn import_rows(app: &TestApp, rows: &str) -> ImportReport {
    let header = CREDIT_FILE.lines().next().unwrap();
    app.import_file(ImportKind::Debtors, format!("{header}\n{rows}\n")).await
}

async fn start_with_credit_file() -> TestApp {
    let app = TestApp::start().await;
    assert_eq!(app.import_file(ImportKind::Debtors, CREDIT_FILE).await.added_count, 4);
    app
}

async fn find_debtor(app: &TestApp, text: &str) -> DebtorRecord {
    search_debtor_records(&mut *app.acquire().await, text).await.unwrap().remove(0)
}

fn list_causes(report: &ImportReport) -> Vec<(usize, &str)> {
    report.skipped_rows.iter().map(|row| (row.row_number, row.cause.as_str())).collect()
}

#[tokio::test]
async fn stores_canonical_values_and_leaves_the_billing_address_unverified() {
    let app = start_with_credit_file().await;

    let debtor = find_debtor(&app, "larkhollow").await;

    assert_eq!((debtor.mc_number.as_deref(), debtor.dot_number.as_deref()), (Some("1234"), Some("1234567")));
    assert_eq!((debtor.credit_grade, debtor.avg_days_to_pay, debtor.approved), (CreditGrade::B, Some(32), true));
    assert_eq!(debtor.billing_email.as_deref(), Some("ap@larkhollow.example"));
    assert_eq!(debtor.billing_verified_at, None);
}

#[tokio::test]
async fn leaves_no_name_in_the_pending_list_that_searches_scan() {
    let app = start_with_credit_file().await;

    let query = sqlx::query_scalar("SELECT gin_clean_pending_list('debtors_distinctive_name_index')");
    let pending_page_count: i64 = query.fetch_one(&app.state.pool).await.unwrap();

    assert_eq!(pending_page_count, 0);
}

#[tokio::test]
async fn a_repeated_import_changes_nothing() {
    let app = start_with_credit_file().await;

    let report = app.import_file(ImportKind::Debtors, CREDIT_FILE).await;

    assert_eq!((report.added_count, report.changed_count, report.unchanged_count), (0, 0, 4));
}

#[tokio::test]
async fn an_empty_cell_keeps_the_stored_value() {
    let app = start_with_credit_file().await;

    import_rows(&app, "Larkhollow Logistics,,1234567,C,,,").await;

    let debtor = find_debtor(&app, "MC 1234").await;
    assert_eq!((debtor.credit_grade, debtor.avg_days_to_pay, debtor.approved), (CreditGrade::C, Some(32), true));
}

#[tokio::test]
async fn a_changed_grade_replaces_a_cached_result() {
    let app = start_with_credit_file().await;
    let carrier = app.create_carrier().await;
    let debtor_id = find_debtor(&app, "MC 1234").await.id;
    check_credit(&app, &carrier, debtor_id).await.assert_success();

    import_rows(&app, "Larkhollow Logistics,1234,,D,70,No,").await;

    assert_eq!(check_credit(&app, &carrier, debtor_id).await.assert_success()["grade"], "D");
}

#[tokio::test]
async fn the_last_of_several_rows_for_one_debtor_counts() {
    let app = TestApp::start().await;

    let report = import_rows(&app, "Acme,77,,A,20,Yes,\nAcme,MC-077,,C,50,No,").await;

    assert_eq!(list_causes(&report), [(2, "Row 3 is the same debtor, and the later row counts")]);
    assert_eq!(find_debtor(&app, "77").await.credit_grade, CreditGrade::C);
}

#[tokio::test]
async fn a_repeated_debtor_is_recognized_across_batches() {
    let app = TestApp::start().await;
    let rows: Vec<_> = (1..=2500).chain([1]).map(|number| format!("Broker {number},{number},,A,20,Yes,")).collect();

    let report = import_rows(&app, &rows.join("\n")).await;

    assert_eq!((report.added_count, report.changed_count, report.skipped_count), (2500, 0, 1));
}

#[tokio::test]
async fn skips_a_row_whose_numbers_contradict_the_stored_ones() {
    let app = start_with_credit_file().await;

    let report = import_rows(&app, "Mixed,9066123,9538514,A,20,Yes,\nChanged,55,9538514,A,20,Yes,").await;

    assert_eq!(
        list_causes(&report),
        [
            (2, "The MC number belongs to Drayvale Brokers and the USDOT number to Peña Freight"),
            (3, "Peña Freight has one of these numbers, but its other number differs"),
        ],
    );
}

#[tokio::test]
async fn skips_each_invalid_row_with_its_cause_and_imports_the_rest() {
    let app = TestApp::start().await;

    let report =
        import_rows(&app, "One,12x,,A,20,Yes,\nTwo,2,,F,20,Yes,\nThree,3,,A,5000,Yes,\nFour,4,,A,20,Yes,").await;

    assert_eq!(report.added_count, 1);
    assert_eq!(
        list_causes(&report),
        [
            (2, r#"MC "12x" is not an MC number of 1 to 8 digits"#),
            (3, r#"Grade "F" is not A, B, C, D or unknown"#),
            (4, r#"Days to Pay "5000" is not between 0 and 999"#),
        ],
    );
}

#[tokio::test]
async fn keeps_a_verified_billing_address_and_says_so() {
    let app = TestApp::start().await;
    let debtor = create_approved_debtor(&app).await;

    let report =
        import_rows(&app, &format!("{},{},,B,32,Yes,ap@elsewhere.example", debtor.name, debtor.mc_number.unwrap()))
            .await;

    assert_eq!(read_record(&app, debtor.id).await.billing_email.as_deref(), Some("billing@alderbrook.example"));
    assert_eq!(report.notes.len(), 1);
}

#[tokio::test]
async fn leaves_a_private_debtor_with_the_same_mc_number_unapproved() {
    let (app, carrier) = start_with_carrier().await;
    let private_id = create_private_debtor(&app, &carrier, json!({ "name": "Acme", "mcNumber": "77" })).await;

    let report = import_rows(&app, "Acme,77,,A,20,Yes,").await;

    assert_eq!(report.added_count, 1);
    assert!(!read_record(&app, private_id).await.approved);
}
