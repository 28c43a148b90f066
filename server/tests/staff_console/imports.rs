use std::process::{Command, Output};

use milecairn_testing::TestApp;

use crate::assert_contains;

const CREDIT_FILE: &str =
    "Name,MC,Grade,Days to pay,Approved\nOsprey Lane Produce,7001,A,21,yes\nHeron Bay Foods,7002,B,=soon,yes\n";

fn run_import_command(app: &TestApp, path: &std::path::Path) -> Output {
    Command::new(env!("CARGO_BIN_EXE_milecairn"))
        .args(["import", "debtors"])
        .arg(path)
        .env("DATABASE_URL", &app.database.url)
        .output()
        .unwrap()
}

#[tokio::test]
async fn upload_leads_to_a_report_that_names_the_skipped_row() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;

    let response = staff.post_file("/staff/imports/debtors", "credit.csv", CREDIT_FILE).await;

    let page = staff.get_page(&response.location).await;
    assert_contains(&page, "<td class=\"mono\">3</td>");
    assert_contains(&page, "=soon");
}

#[tokio::test]
async fn skipped_rows_download_as_csv() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;
    let response = staff.post_file("/staff/imports/debtors", "credit.csv", CREDIT_FILE).await;

    let csv = staff.get_page(&format!("{}/skipped.csv", response.location)).await;

    assert_contains(&csv, "Row,Cause\r\n3,");
}

#[tokio::test]
async fn unreadable_file_is_refused_with_the_cause_and_leaves_no_report() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;

    let response = staff.post_file("/staff/imports/debtors", "notes.csv", "Colour,Size\nred,2\n").await;

    assert_eq!(response.status, 422);
    assert_contains(&response.body, "required columns");
    assert_contains(&staff.get_page("/staff/imports").await, "No imports yet");
}

#[tokio::test]
async fn command_prints_the_report_and_the_console_lists_it() {
    let app = TestApp::start().await;
    let path = app.file_directory.path().join("credit.csv");
    std::fs::write(&path, CREDIT_FILE).unwrap();

    let output = run_import_command(&app, &path);

    assert_contains(&String::from_utf8_lossy(&output.stdout), "1 added, 0 changed, 0 unchanged, 1 skipped\nRow 3:");
    assert_contains(&app.sign_in_staff().await.get_page("/staff/imports").await, "Command line");
}

#[tokio::test]
async fn command_refuses_a_file_over_100_megabytes() {
    let app = TestApp::start().await;
    let path = app.file_directory.path().join("large.csv");
    std::fs::File::create(&path).unwrap().set_len(100 * 1024 * 1024 + 1).unwrap();

    let output = run_import_command(&app, &path);

    assert!(!output.status.success());
    assert_contains(&String::from_utf8_lossy(&output.stderr), "limited to 100 MB");
}
