//! What each fuzz target checks, besides that the parser neither panics nor hangs.

use milecairn::documents::{CarrierIdentity, read_rate_confirmation};
use milecairn::invoices::Charge;
use milecairn::money::format_cents;
use milecairn::pdf::{TextCell, TextLine};
use milecairn::table_reader::{Column, read_csv_table};
use milecairn::typed_values::{self, ParseResult};

const MAX_LOAD_REF_LENGTH: usize = 64;
const CHARACTER_WIDTH: f64 = 5.0;

/// An accepted entry has a trace number of 15 digits and an amount of at most 10.
pub fn check_nacha(text: &str) {
    let batches = milecairn::nacha::parse_file(text).unwrap_or_default();
    for entry in batches.iter().flat_map(|batch| &batch.entries) {
        assert!((0..10_000_000_000).contains(&entry.amount_cents));
        assert!(entry.trace_number.len() == 15 && entry.trace_number.bytes().all(|byte| byte.is_ascii_digit()));
    }
}

/// A canonical form parses to itself.
pub fn check_typed_values(text: &str) {
    if let Ok(cents) = typed_values::parse_amount_cents(text) {
        assert_eq!(typed_values::parse_amount_cents(&format_cents(cents)), Ok(cents));
    }
    let parsers: [fn(&str) -> ParseResult<String>; 9] = [
        typed_values::parse_account_number,
        typed_values::parse_bank_reference,
        typed_values::parse_dot_number,
        typed_values::parse_ein,
        typed_values::parse_email,
        typed_values::parse_mc_number,
        typed_values::parse_phone,
        typed_values::parse_routing_number,
        typed_values::parse_time_zone,
    ];
    for parse in parsers {
        if let Ok(canonical_text) = parse(text) {
            assert_eq!(parse(&canonical_text), Ok(canonical_text));
        }
    }
}

/// Row numbers increase, and a cell has no control character. Every cell is parsed as every type.
pub fn check_table(bytes: &[u8]) {
    let columns = [
        Column::optional("City", &["Name"]),
        Column::optional("Amt", &["Retail Price", "MC"]),
        Column::optional("Tran Date", &["Effective Date"]),
    ];
    let Ok(table) = read_csv_table(bytes, &columns) else {
        return;
    };
    table.find_title_date("Effective Date");
    assert!(table.rows().is_sorted_by(|first, second| first.number() < second.number()));
    for row in table.rows() {
        for column in &columns {
            assert!(!row.get_text(column).is_some_and(|text| text.contains(char::is_control)));
            let _ = (row.get_identifier(column), row.get_boolean(column));
            let _ = (row.get_decimal(column, 2), row.get_date_time(column));
        }
    }
}

/// The charges add up to the amount, and the load reference is one that a document can be tagged with.
pub fn check_rate_confirmation(text: &str) {
    let lines: Vec<_> = text.lines().map(split_cells).collect();
    let carrier =
        CarrierIdentity { legal_name: "Bramlett Ridge Hauling LLC".into(), mc_number: Some("9127740".into()) };

    let reading = read_rate_confirmation(&lines, &carrier);

    if let Some(charges) = reading.charges {
        assert_eq!(Some(charges.iter().map(Charge::get_signed_cents).sum()), reading.amount_cents);
    }
    if let Some(load_ref) = reading.load_ref {
        assert_eq!(typed_values::parse_line(&load_ref, MAX_LOAD_REF_LENGTH), Ok(load_ref));
    }
}

/// Two spaces separate cells, as in the sketches of `tests/documents/layouts`.
fn split_cells(line: &str) -> TextLine {
    let mut cells = Vec::new();
    let mut left = 0.0;
    for text in line.split("  ") {
        let right = left + text.chars().count() as f64 * CHARACTER_WIDTH;
        if !text.trim().is_empty() {
            cells.push(TextCell { text: text.trim().to_owned(), left, right, font_size: 10.0 });
        }
        left = right + 2.0 * CHARACTER_WIDTH;
    }
    TextLine { cells }
}
