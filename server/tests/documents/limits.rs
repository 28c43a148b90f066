//! Files built to exhaust the decoder, and the largest files that must still be accepted.

use std::time::Duration;

use futures_util::FutureExt;
use milecairn::decoder::{DecodeError, Decoder};
use milecairn::documents::InspectFiles;
use milecairn_testing::TestApp;
use milecairn_testing::samples::write_layout;
use serde_json::Value;
use uuid::Uuid;

use crate::helpers::{count_stored_files, start_with_carrier, upload, upload_files};
use crate::sample_files::{compress, create_blank_jpeg, create_jpeg, create_pdf, create_stream, repeat_compressed};

const MEGABYTE: usize = 1024 * 1024;

/// A stream of a few kilobytes that inflates twice, to 2 GB.
fn create_bomb_stream(entries: &str) -> Vec<u8> {
    let data = compress(&repeat_compressed(&[b' '; MEGABYTE], 2048));
    create_stream(&format!("{entries} /Filter [/FlateDecode /FlateDecode]"), &data)
}

/// Each of 12 forms draws the next one 20 times, which makes 20^12 drawings.
fn create_endless_pdf() -> Vec<u8> {
    let create_form = |next_number| {
        let entries = format!("/Subtype /Form /BBox [0 0 9 9] /Resources << /XObject << /Next {next_number} 0 R >> >>");
        create_stream(&entries, "/Next Do ".repeat(20).as_bytes())
    };
    let forms: Vec<_> =
        (4..16).map(create_form).chain([create_stream("/Subtype /Form /BBox [0 0 9 9]", b"")]).collect();
    let objects: Vec<_> = forms.iter().map(Vec::as_slice).collect();
    create_pdf(1, "/Contents 3 0 R /Resources << /XObject << /Next 4 0 R >> >>", &objects)
}

fn create_image_pdf(image: &[u8]) -> Vec<u8> {
    let content = create_stream("", b"200 0 0 100 0 0 cm /Scan Do");
    create_pdf(1, "/Contents 3 0 R /Resources << /XObject << /Scan 4 0 R >> >>", &[&content, image])
}

async fn assert_refused_and_still_serving(file: Vec<u8>, expected_code: &str) {
    let (app, carrier) = start_with_carrier().await;

    upload_files(&app, &carrier.owner, vec![file]).await.assert_error(422, expected_code);

    assert_eq!(count_stored_files(&app), 0);
    upload_files(&app, &carrier.owner, vec![create_jpeg(16, 16)]).await.assert_success();
}

async fn assert_accepted_and_rendered(file: Vec<u8>) {
    let (app, carrier) = start_with_carrier().await;

    let id = upload_files(&app, &carrier.owner, vec![file]).await.get_id();

    assert_eq!(app.get(&carrier.owner, &format!("/documents/{id}/pages/1")).await.status, 200);
}

#[tokio::test]
async fn upload_refuses_page_content_that_inflates_through_nested_filters() {
    let pdf = create_pdf(1, "/Contents 3 0 R", &[&create_bomb_stream("")]);
    assert_refused_and_still_serving(pdf, "file_too_complex").await;
}

#[tokio::test]
async fn upload_refuses_an_image_that_inflates_through_nested_filters() {
    let image = create_bomb_stream("/Subtype /Image /Width 9 /Height 9 /ColorSpace /DeviceGray /BitsPerComponent 8");
    assert_refused_and_still_serving(create_image_pdf(&image), "file_too_complex").await;
}

#[tokio::test]
async fn upload_refuses_a_pdf_that_overflows_the_stack() {
    let nested_arrays = "[".repeat(500_000) + &"]".repeat(500_000);
    assert_refused_and_still_serving(create_pdf(1, &format!("/Annots {nested_arrays}"), &[]), "file_corrupt").await;
}

#[tokio::test]
async fn upload_refuses_a_pdf_that_exceeds_the_timeout() {
    let app = TestApp::start_with_settings(|settings| settings.decoder.decode_timeout_ms = 500).await;
    let carrier = app.create_carrier().await;

    upload_files(&app, &carrier.owner, vec![create_endless_pdf()]).await.assert_error(422, "file_too_complex");
}

#[tokio::test]
async fn upload_accepts_exactly_25_mb() {
    let mut jpeg = create_jpeg(16, 16);
    jpeg.resize(25 * MEGABYTE, 0);
    assert_accepted_and_rendered(jpeg).await;
}

#[tokio::test]
async fn upload_accepts_a_pdf_of_50_pages() {
    assert_accepted_and_rendered(create_pdf(50, "", &[])).await;
}

#[tokio::test]
async fn upload_accepts_an_image_of_50_megapixels() {
    assert_accepted_and_rendered(create_blank_jpeg(10_000, 5_000)).await;
}

#[tokio::test]
async fn upload_accepts_a_pdf_with_an_image_of_50_megapixels() {
    let entries = "/Subtype /Image /Width 10000 /Height 5000 /ColorSpace /DeviceRGB /BitsPerComponent 8";
    let image = create_stream(&format!("{entries} /Filter /DCTDecode"), &create_blank_jpeg(10_000, 5_000));
    assert_accepted_and_rendered(create_image_pdf(&image)).await;
}

#[tokio::test]
async fn rate_confirmation_with_an_overlong_line_is_stored_without_suggestions() {
    let (app, carrier) = start_with_carrier().await;
    let pdf = write_layout(&format!("Total carrier pay: $1,850.00\n{}", "fine print ".repeat(60)));

    let id = upload(&app, &carrier.owner, &[("type", "rate_confirmation")], vec![pdf]).await.get_id();

    let suggestions = app.get(&carrier.owner, &format!("/documents/{id}/suggestions")).await;
    assert_eq!(suggestions.assert_success()["amountCents"], Value::Null);
}

#[tokio::test]
async fn carrier_holds_one_slot_and_leaves_the_other_free() {
    let app = TestApp::start().await;
    let acquire_slot = |carrier_id| app.state.decoder.acquire_slot(Some(carrier_id)).now_or_never();
    let carrier_id = Uuid::new_v4();

    let slots = [carrier_id, carrier_id, Uuid::new_v4(), Uuid::new_v4()].map(acquire_slot);

    assert_eq!(slots.each_ref().map(Option::is_some), [true, false, true, false]);
}

#[tokio::test]
async fn missing_decoder_program_is_not_blamed_on_the_file() {
    let app = TestApp::start().await;
    let decoder = Decoder::new("missing-program".into(), &app.state.settings.decoder);

    let result = decoder.acquire_slot(None).await.unwrap().run_task(&InspectFiles, &[create_jpeg(16, 16)]).await;

    assert!(matches!(result, Err(DecodeError::Unavailable(_))));
}

#[cfg(target_os = "linux")]
#[tokio::test]
async fn dropped_request_kills_the_child_process() {
    let app = TestApp::start().await;
    let slot = app.state.decoder.acquire_slot(None).await.unwrap();
    let files = [create_endless_pdf()];
    let mut request = Box::pin(slot.run_task(&InspectFiles, &files));
    tokio::time::timeout(Duration::from_millis(200), &mut request).await.err().expect("the task is endless");
    let child_id = std::fs::read_to_string("/proc/thread-self/children").unwrap();
    let child_directory = std::path::Path::new("/proc").join(child_id.trim());

    drop(request);

    // The child's own timeout is two minutes.
    let wait_for_exit = async {
        while child_directory.exists() {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(60), wait_for_exit).await.expect("the child is still running");
}
