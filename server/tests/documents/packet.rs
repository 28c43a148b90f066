use jiff::civil::date;
use milecairn::documents::{build_packet, find_documents};
use milecairn::pdf::{InvoiceLine, InvoicePage, Party, PdfReader, PdfWriter, write_invoice_pages};

use crate::helpers::{start_with_carrier, upload_files};
use crate::sample_files::{add_exif_rotation, create_jpeg, create_pdf};

fn create_invoice() -> InvoicePage {
    let create_party = |name: &str| Party { name: name.into(), details: vec!["PO Box 12".into()] };
    InvoicePage {
        number: "1043".into(),
        invoice_date: date(2027, 1, 12),
        load_ref: Some("LH-58213".into()),
        lane: None,
        carrier: create_party("Calloway Transport LLC"),
        debtor: create_party("Larkhollow Logistics"),
        lines: vec![
            InvoiceLine { description: "Linehaul".into(), amount_cents: 210_000 },
            InvoiceLine { description: "Advance".into(), amount_cents: -25_000 },
        ],
        total_cents: 185_000,
        remit_to: create_party("Milecairn Funding"),
        notice_of_assignment: None,
    }
}

fn read_invoice_text(invoice: &InvoicePage) -> String {
    let mut writer = PdfWriter::new("Invoice");
    write_invoice_pages(&mut writer, invoice).unwrap();
    let pdf = PdfReader::open(writer.finish().unwrap()).unwrap();
    let lines = (0..pdf.count_pages()).flat_map(|index| pdf.read_lines(index).unwrap());
    lines.flat_map(|line| line.cells).map(|cell| cell.text + "\n").collect()
}

#[tokio::test]
async fn packet_has_the_invoice_and_then_every_page_upright() {
    let (app, carrier) = start_with_carrier().await;
    let mut ids = Vec::new();
    for file in [create_jpeg(80, 40), add_exif_rotation(&create_jpeg(80, 40)), create_pdf(2, "", &[])] {
        ids.push(upload_files(&app, &carrier.owner, vec![file]).await.get_id());
    }
    let documents = find_documents(&mut *app.acquire().await, &ids).await.unwrap();

    let packet = build_packet(&app.state, create_invoice(), &documents).await.unwrap();

    let pdf = PdfReader::open(packet).unwrap();
    let is_portrait = |index| pdf.render_page(index, 100).unwrap().height() == 100;
    assert_eq!((0..pdf.count_pages()).map(is_portrait).collect::<Vec<_>>(), [true, false, true, false, false]);
}

#[test]
fn invoice_states_its_lines_total_and_remit_to() {
    let text = read_invoice_text(&create_invoice());

    assert!(text.contains("Linehaul\n$2,100.00\nAdvance\n-$250.00\n"), "{text}");
    assert!(text.contains("$1,850.00\nREMIT PAYMENT TO\nMilecairn Funding"), "{text}");
}

#[test]
fn notice_of_assignment_appears_only_when_given() {
    let factored = InvoicePage { notice_of_assignment: Some("Pay only the factor.".into()), ..create_invoice() };

    assert!(read_invoice_text(&factored).contains("NOTICE OF ASSIGNMENT\nPay only the factor."));
    assert!(!read_invoice_text(&create_invoice()).contains("ASSIGNMENT"));
}

#[test]
fn lines_that_overflow_continue_on_the_next_page() {
    let line = InvoiceLine { description: "Extra stop".into(), amount_cents: 5_000 };

    let text = read_invoice_text(&InvoicePage { lines: vec![line; 40], ..create_invoice() });

    assert_eq!(text.matches("Extra stop").count(), 40);
}

#[test]
fn pdf_syntax_in_a_name_stays_text() {
    let mut invoice = create_invoice();
    invoice.debtor.name = r"Núñez) Tj \ endstream".into();

    assert!(read_invoice_text(&invoice).contains(&invoice.debtor.name));
}
