use futures_util::future::join_all;
use milecairn::pdf::PdfReader;
use serde_json::json;
use tokio::io::{AsyncReadExt, AsyncWriteExt};
use tokio::net::TcpStream;
use uuid::Uuid;

use crate::helpers::{count_stored_files, start_with_carrier, upload, upload_files};
use crate::sample_files::{create_jpeg, create_pdf, create_stream, set_jpeg_dimensions};

async fn assert_refused(files: Vec<Vec<u8>>, expected_status: u16, expected_code: &str) {
    let (app, carrier) = start_with_carrier().await;

    upload_files(&app, &carrier.owner, files).await.assert_error(expected_status, expected_code);

    assert_eq!(count_stored_files(&app), 0);
}

#[tokio::test]
async fn upload_takes_type_and_page_count_from_the_content() {
    let (app, carrier) = start_with_carrier().await;
    let fields = [("type", "bol"), ("loadRef", " LD-48213 "), ("pages", "9")];

    let response = upload(&app, &carrier.owner, &fields, vec![create_pdf(3, "", &[])]).await;

    let document = response.assert_success();
    assert_eq!(
        ["type", "loadRef", "pages", "mediaType", "uploadState"].map(|field| document[field].clone()),
        [json!("bol"), json!("LD-48213"), json!(3), json!("application/pdf"), json!("done")],
    );
}

#[tokio::test]
async fn download_returns_a_single_upload_unchanged() {
    let (app, carrier) = start_with_carrier().await;
    let jpeg = create_jpeg(64, 48);
    let id = upload_files(&app, &carrier.owner, vec![jpeg.clone()]).await.get_id();

    let response = app.get(&carrier.owner, &format!("/documents/{id}/file")).await;

    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(response.headers["cache-control"], "no-store");
    assert_eq!(response.bytes, jpeg);
}

#[tokio::test]
async fn download_returns_several_images_as_one_pdf_in_order() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_files(&app, &carrier.owner, vec![create_jpeg(64, 48), create_jpeg(48, 64)]).await.get_id();

    let response = app.get(&carrier.owner, &format!("/documents/{id}/file")).await;

    let pdf = PdfReader::open(response.bytes).unwrap();
    let widths: Vec<_> = (0..pdf.count_pages()).map(|index| pdf.render_page(index, 100).unwrap().width()).collect();
    assert_eq!(widths, [100, 77]);
}

#[tokio::test]
async fn concurrent_repeats_of_an_upload_make_one_document() {
    let (app, carrier) = start_with_carrier().await;
    let id = Uuid::new_v4();
    let id_text = id.to_string();
    let fields = [("id", id_text.as_str()), ("type", "bol")];

    let responses = join_all((0..4).map(|_| upload(&app, &carrier.owner, &fields, vec![create_jpeg(16, 16)]))).await;

    assert!(responses.iter().all(|response| response.get_id() == id));
    app.run_jobs().await;
    assert_eq!(count_stored_files(&app), 1);
}

#[tokio::test]
async fn upload_returns_409_when_the_id_holds_other_content() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_files(&app, &carrier.owner, vec![create_jpeg(16, 16)]).await.get_id().to_string();

    let response = upload(&app, &carrier.owner, &[("id", &id), ("type", "bol")], vec![create_jpeg(32, 32)]).await;

    response.assert_error(409, "document_id_conflict");
}

#[tokio::test]
async fn upload_returns_409_when_the_id_belongs_to_another_carrier() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_files(&app, &carrier.owner, vec![create_jpeg(16, 16)]).await.get_id().to_string();
    let other_carrier = app.create_carrier().await;

    let response = upload(&app, &other_carrier.owner, &[("id", &id), ("type", "bol")], vec![create_jpeg(16, 16)]).await;

    response.assert_error(409, "document_id_conflict");
}

#[tokio::test]
async fn upload_commits_no_row_when_the_file_store_fails() {
    let (app, carrier) = start_with_carrier().await;
    std::fs::write(app.file_directory.path().join("documents"), "a file where a directory is needed").unwrap();

    upload_files(&app, &carrier.owner, vec![create_jpeg(16, 16)]).await.assert_error(503, "service_unavailable");

    assert_eq!(app.get(&carrier.owner, "/documents").await.json["items"], json!([]));
}

#[tokio::test]
async fn upload_notifies_the_carrier() {
    let (app, carrier) = start_with_carrier().await;
    let driver = app.create_driver(&carrier).await;
    let mut socket = app.connect_socket(&carrier.owner).await;

    upload_files(&app, &driver, vec![create_jpeg(16, 16)]).await.assert_success();

    socket.wait_for_topic("documents").await;
}

#[tokio::test]
async fn upload_names_the_invalid_field() {
    let (app, carrier) = start_with_carrier().await;
    let long_text = "7".repeat(65);
    let cases: [(&[(&str, &str)], _, _); 5] = [
        (&[], "type", "required"),
        (&[("type", "selfie")], "type", "invalid"),
        (&[("type", "bol"), ("id", "7")], "id", "invalid"),
        (&[("type", "bol"), ("loadRef", "a\0b")], "loadRef", "text_invalid"),
        (&[("type", "bol"), ("loadRef", &long_text)], "loadRef", "too_long"),
    ];

    for (fields, field, expected_code) in cases {
        upload(&app, &carrier.owner, fields, vec![create_jpeg(16, 16)]).await.assert_field_error(field, expected_code);
    }
}

#[tokio::test]
async fn upload_returns_400_for_a_body_that_is_not_multipart() {
    let (app, carrier) = start_with_carrier().await;

    app.post(&carrier.owner, "/documents", json!({})).await.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn upload_refuses_a_declared_length_over_25_mb_without_reading_the_body() {
    let (app, carrier) = start_with_carrier().await;
    let mut stream = TcpStream::connect(app.base_url.trim_start_matches("http://")).await.unwrap();
    let headers = [
        "POST /documents HTTP/1.1",
        "Host: localhost",
        &format!("Authorization: Bearer {}", carrier.owner.token),
        "Content-Type: multipart/form-data; boundary=x",
        "Content-Length: 30000000",
        "\r\n",
    ];

    stream.write_all(headers.join("\r\n").as_bytes()).await.unwrap();

    let mut status_line = [0; 12];
    stream.read_exact(&mut status_line).await.unwrap();
    assert_eq!(&status_line, b"HTTP/1.1 413");
}

#[tokio::test]
async fn upload_refuses_parts_that_together_pass_25_mb() {
    assert_refused(vec![vec![0; 13 * 1024 * 1024], vec![0; 12 * 1024 * 1024 + 1]], 413, "document_too_large").await;
}

#[tokio::test]
async fn upload_refuses_no_file() {
    assert_refused(vec![], 422, "file_empty").await;
}

#[tokio::test]
async fn upload_refuses_an_empty_file() {
    assert_refused(vec![vec![]], 422, "file_empty").await;
}

#[tokio::test]
async fn upload_refuses_heic_named_as_jpeg() {
    assert_refused(vec![b"\0\0\0\x18ftypheic\0\0\0\0mif1heic".to_vec()], 415, "file_heic").await;
}

#[tokio::test]
async fn upload_refuses_html() {
    assert_refused(vec![b"<html><script>alert(1)</script>".to_vec()], 415, "file_type_unsupported").await;
}

#[tokio::test]
async fn upload_refuses_a_pdf_that_needs_a_password() {
    assert_refused(vec![include_bytes!("files/user-password.pdf").to_vec()], 422, "pdf_password_protected").await;
}

#[tokio::test]
async fn upload_refuses_a_truncated_pdf() {
    let pdf = create_pdf(3, "", &[]);
    assert_refused(vec![pdf[..pdf.len() / 2].to_vec()], 422, "file_corrupt").await;
}

#[tokio::test]
async fn upload_refuses_a_truncated_jpeg() {
    let jpeg = create_jpeg(200, 200);
    assert_refused(vec![jpeg[..jpeg.len() - 100].to_vec()], 422, "file_corrupt").await;
}

#[tokio::test]
async fn upload_refuses_a_pdf_mixed_with_images() {
    assert_refused(vec![create_jpeg(16, 16), create_pdf(1, "", &[])], 422, "mixed_files").await;
}

#[tokio::test]
async fn upload_accepts_50_pages() {
    let (app, carrier) = start_with_carrier().await;

    let response = upload_files(&app, &carrier.owner, vec![create_jpeg(16, 16); 50]).await;

    assert_eq!(response.assert_success()["pages"], 50);
}

#[tokio::test]
async fn upload_refuses_a_pdf_of_51_pages() {
    assert_refused(vec![create_pdf(51, "", &[])], 422, "too_many_pages").await;
}

#[tokio::test]
async fn upload_refuses_51_images() {
    assert_refused(vec![create_jpeg(16, 16); 51], 422, "too_many_pages").await;
}

#[tokio::test]
async fn upload_refuses_an_image_over_50_megapixels() {
    assert_refused(vec![set_jpeg_dimensions(create_jpeg(16, 16), 10_000, 5_001)], 422, "image_too_large").await;
}

#[tokio::test]
async fn upload_refuses_a_progressive_jpeg_over_25_megapixels() {
    let jpeg = set_jpeg_dimensions(include_bytes!("files/progressive.jpg").to_vec(), 5_000, 5_001);
    assert_refused(vec![jpeg], 422, "image_too_large").await;
}

#[tokio::test]
async fn upload_refuses_a_pdf_with_an_image_over_50_megapixels() {
    let image = create_stream("/Subtype /Image /Width 10000 /Height 5001", b"0");
    assert_refused(vec![create_pdf(1, "", &[&image])], 422, "image_too_large").await;
}

#[tokio::test]
async fn upload_is_refused_for_a_day_once_the_carrier_has_stored_2_gb() {
    let (app, carrier) = start_with_carrier().await;
    let upload_pdf = || upload_files(&app, &carrier.owner, vec![create_pdf(1, "", &[])]);
    upload_pdf().await.assert_success();
    sqlx::query("UPDATE documents SET byte_count = 2147483647").execute(&app.state.pool).await.unwrap();

    upload_pdf().await.assert_success();
    upload_pdf().await.assert_error(422, "daily_upload_limit");
    app.clock.set_time_from_text("2027-01-14T00:00:00Z");
    upload_pdf().await.assert_success();
}
