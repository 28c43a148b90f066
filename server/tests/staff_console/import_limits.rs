//! Files at the limits of an import, and small files that expand to exhaust memory.

use std::io::{Cursor, Write};

use milecairn_testing::{ConsoleResponse, TestApp};
use zip::write::SimpleFileOptions;
use zip::{ZipArchive, ZipWriter};

use crate::assert_contains;

const MAX_IMPORT_BYTES: usize = 100 * 1024 * 1024;
const HEADER: &str = "Name,MC,Grade,Days to pay,Approved,Notes\n";

async fn upload_file(kind: &str, content: impl AsRef<[u8]>) -> ConsoleResponse {
    let app = TestApp::start().await;
    app.sign_in_staff().await.post_file(&format!("/staff/imports/{kind}"), "file", content).await
}

async fn assert_refused(content: impl AsRef<[u8]>, expected_text: &str) {
    let response = upload_file("debtors", content).await;

    assert_eq!(response.status, 422);
    assert_contains(&response.body, expected_text);
}

/// Replaces the first sheet of a small workbook.
fn create_workbook(rows_xml: &str) -> Vec<u8> {
    let sheet_path = "xl/worksheets/sheet1.xml";
    let mut template = ZipArchive::new(Cursor::new(include_bytes!("../table_reader/fixtures/prices.xlsx"))).unwrap();
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    let sheet_index = template.index_for_name(sheet_path);
    for index in (0..template.len()).filter(|&index| Some(index) != sheet_index) {
        writer.raw_copy_file(template.by_index(index).unwrap()).unwrap();
    }
    writer.start_file(sheet_path, SimpleFileOptions::default()).unwrap();
    write!(writer, "<worksheet><sheetData>{rows_xml}</sheetData></worksheet>").unwrap();
    writer.finish().unwrap().into_inner()
}

#[tokio::test]
async fn file_of_exactly_100_megabytes_is_read() {
    assert_refused(vec![0xFF; MAX_IMPORT_BYTES], "not UTF-8 text").await;
}

#[tokio::test]
async fn file_one_byte_over_100_megabytes_is_refused() {
    let response = upload_file("debtors", vec![0xFF; MAX_IMPORT_BYTES + 1]).await;

    assert_eq!(response.status, 413);
    assert_contains(&response.body, "limited to 100 MB");
}

#[tokio::test]
async fn row_of_60_kilobytes_is_imported() {
    let content = format!("{HEADER}Osprey Lane Produce,7001,A,21,yes,{}\n", "x".repeat(60 * 1024));

    assert_eq!(upload_file("debtors", content).await.status, 303);
}

#[tokio::test]
async fn row_of_a_million_cells_is_refused() {
    assert_refused(format!("{HEADER}{}", ",".repeat(1_000_000)), "Row 2 is longer than 64 KB").await;
}

#[tokio::test]
async fn file_of_more_than_two_million_rows_is_refused() {
    let content = HEADER.to_owned() + &format!("{},\n", "\n".repeat(49_999)).repeat(40);

    assert_refused(content, "limited to 2,000,000 rows").await;
}

#[tokio::test]
async fn workbook_whose_two_cells_span_ninety_million_is_refused() {
    let rows_xml = r#"<row r="1"><c r="A1"><v>1</v></c></row><row r="90000"><c r="ALL90000"><v>1</v></c></row>"#;

    assert_refused(create_workbook(rows_xml), "too many cells").await;
}
