use image::GrayImage;
use milecairn::pdf::PdfReader;
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;

use crate::helpers::{start_with_carrier, upload_files};
use crate::sample_files::{add_exif_rotation, create_jpeg, create_pdf, create_stream, create_transparent_png};

async fn fetch_page(file: Vec<u8>, size: &str) -> GrayImage {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_files(&app, &carrier.owner, vec![file]).await.get_id();
    let response = app.get(&carrier.owner, &format!("/documents/{id}/pages/1?size={size}")).await;
    assert_eq!(response.headers["content-type"], "image/jpeg");
    image::load_from_memory(&response.bytes).unwrap().into_luma8()
}

fn create_annotated_pdf(entries: &str, extra_objects: &[&[u8]]) -> PdfReader {
    let annotations = format!("/Annots [<< /Type /Annot /Rect [10 60 190 80] {entries} >>]");
    PdfReader::open(create_pdf(1, &annotations, extra_objects)).unwrap()
}

/// Whether anything dark is drawn in the annotation's rectangle.
fn has_visible_annotation(pdf: &PdfReader) -> bool {
    let page = pdf.render_page(0, 400).unwrap();
    page.crop_imm(20, 40, 360, 40).into_luma8().pixels().any(|pixel| pixel[0] < 100)
}

#[tokio::test]
async fn preview_applies_exif_rotation() {
    let page = fetch_page(add_exif_rotation(&create_jpeg(80, 40)), "preview").await;

    assert_eq!(page.dimensions(), (40, 80));
    assert!(page[(20, 10)][0] < 30 && page[(20, 70)][0] > 225, "the black left half must be on top");
}

#[tokio::test]
async fn preview_shows_transparency_as_white() {
    assert!(fetch_page(create_transparent_png(), "preview").await[(8, 8)][0] > 250);
}

#[tokio::test]
async fn thumbnail_of_an_image_is_reduced_to_360_pixels() {
    assert_eq!(fetch_page(create_jpeg(720, 240), "thumbnail").await.dimensions(), (360, 120));
}

#[tokio::test]
async fn thumbnail_of_a_pdf_applies_the_page_rotation() {
    assert_eq!(fetch_page(create_pdf(1, "/Rotate 90", &[]), "thumbnail").await.dimensions(), (180, 360));
}

#[tokio::test]
async fn page_outside_the_document_returns_404() {
    let (app, carrier) = start_with_carrier().await;
    let id = upload_files(&app, &carrier.owner, vec![create_pdf(2, "", &[])]).await.get_id();

    for page_number in [-1, 0, 3] {
        app.get(&carrier.owner, &format!("/documents/{id}/pages/{page_number}"))
            .await
            .assert_error(404, "page_not_found");
    }
}

#[test]
fn stamp_with_an_appearance_is_drawn() {
    let appearance = create_stream("/Subtype /Form /BBox [0 0 10 10]", b"0 0 10 10 re f");

    assert!(has_visible_annotation(&create_annotated_pdf("/Subtype /Stamp /AP << /N 3 0 R >>", &[&appearance])));
}

#[test]
fn form_field_without_an_appearance_is_drawn() {
    assert!(has_visible_annotation(&create_annotated_pdf("/Subtype /Widget /FT /Tx /V (Dana Bramlett)", &[])));
}

#[test]
fn ink_signature_without_an_appearance_is_drawn() {
    assert!(has_visible_annotation(&create_annotated_pdf("/Subtype /Ink /InkList [[20 62 60 78 90 64]]", &[])));
}

#[test]
fn hidden_form_field_is_not_drawn() {
    assert!(!has_visible_annotation(&create_annotated_pdf("/Subtype /Widget /F 2 /FT /Tx /V (Dana Bramlett)", &[])));
}

#[test]
fn inherited_utf16_field_value_is_part_of_the_text() {
    let pdf = create_annotated_pdf("/Subtype /Widget /Parent 3 0 R", &[b"<< /FT /Tx /V <FEFF004E00FA00F10065007A> >>"]);

    assert_eq!(pdf.read_lines(0).unwrap()[0].cells[0].text, "Núñez");
}

proptest! {
    #![proptest_config(create_proptest_config(100))]

    #[test]
    fn damaged_pdf_is_refused_or_rendered_within_the_size(edits in prop::collection::vec(any::<(prop::sample::Index, u8)>(), 1..8)) {
        let mut bytes = create_pdf(2, "/Annots [<< /Subtype /Widget /Rect [10 60 190 80] /V (1,850.00) >>]", &[]);
        for (index, byte) in edits {
            *index.get_mut(&mut bytes) = byte;
        }

        if let Ok(page) = PdfReader::open(bytes).map(|pdf| pdf.render_page(0, 64).unwrap()) {
            prop_assert_eq!(page.width().max(page.height()), 64);
        }
    }
}
