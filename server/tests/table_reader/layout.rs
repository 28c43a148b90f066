use jiff::civil::date;
use milecairn::table_reader::TableError;
use proptest::prelude::*;

use crate::{CITY, NOTE, VALUE, list_cities, read_bytes, read_text};

#[test]
fn columns_match_by_alias_in_any_case_and_order() {
    let table = read_text(" retail_PRICE ,Unknown, TOWN\n3.459,x,Omaha\n");

    let row = table.rows().next().unwrap();
    assert_eq!((row.get_text(&CITY), row.get_text(&VALUE)), (Some("Omaha"), Some("3.459")));
}

#[test]
fn earlier_alias_wins_when_file_has_several() {
    let table = read_text("City,Price,Retail Price\nOmaha,1,2\n");

    assert_eq!(table.rows().next().unwrap().get_text(&VALUE), Some("2"));
}

#[test]
fn absent_optional_column_reads_as_empty() {
    let table = read_text("City,Value\nOmaha,1\n");

    assert_eq!(table.rows().next().unwrap().get_text(&NOTE), None);
}

#[test]
fn row_numbers_count_titles_and_blank_lines_for_each_line_ending() {
    for line_ending in ["\n", "\r\n", "\r"] {
        let lines = ["", "Daily prices", "", "City,Value", "Omaha,1", "", "", " , ", "Tulsa,2"];

        let table = read_text(&lines.join(line_ending));

        assert_eq!(list_cities(&table), [(5, "Omaha"), (9, "Tulsa")], "{line_ending:?}");
    }
}

#[test]
fn each_delimiter_gives_the_same_rows() {
    for delimiter in [",", ";", "\t", "|"] {
        let table = read_text(&"Prices, all states\nCity~Value\nOmaha~1\n".replace('~', delimiter));

        assert_eq!(list_cities(&table), [(3, "Omaha")], "{delimiter:?}");
    }
}

#[test]
fn totals_and_repeated_headers_are_not_data() {
    let table = read_text("City,Value\nOmaha,1\nCity,Value\nTotal Quality,2\nTOTAL:,3\n");

    assert_eq!(list_cities(&table), [(2, "Omaha"), (4, "Total Quality")]);
}

#[test]
fn padding_and_control_characters_are_removed() {
    let table = read_text("City,Value\n\"\u{a0} Kansas\n City\0\",1\n");

    assert_eq!(list_cities(&table), [(2, "Kansas City")]);
}

#[test]
fn identifier_loses_a_spreadsheets_number_format() {
    for (cell, expected) in [
        ("412.0", "412"),
        ("9,041,872", "9041872"),
        ("48,213.00", "48213"),
        ("A.0", "A.0"),
        ("12,34", "12,34"),
        ("12E4", "12E4"),
    ] {
        let table = read_text(&format!("City,Value\nOmaha,\"{cell}\"\n"));

        assert_eq!(table.rows().next().unwrap().require_identifier(&VALUE).unwrap(), expected);
    }
}

#[test]
fn identifier_in_scientific_notation_is_rejected() {
    let table = read_text("City,Value\nOmaha,4.82E+11\n");

    let error = table.rows().next().unwrap().get_identifier(&VALUE).unwrap_err();
    assert!(error.to_string().contains("\"4.82E+11\" has lost digits"), "{error}");
}

#[test]
fn title_date_is_found_inline_or_in_a_later_cell() {
    for title in ["Effective Date: 1/12/2027", "EFFECTIVE DATE:,,2027-01-12"] {
        let table = read_text(&format!("{title}\nCity,Value\n"));

        assert_eq!(table.find_title_date("Effective Date"), Some(date(2027, 1, 12)));
    }
}

#[test]
fn row_with_an_unquoted_delimiter_is_set_aside() {
    let table = read_text("City,Value\nOmaha, NE,1\nTulsa,2\n");

    assert_eq!(table.overlong_row_numbers(), [2]);
    assert_eq!(list_cities(&table), [(3, "Tulsa")]);
}

#[test]
fn unclosed_quote_is_refused_with_its_row() {
    let result = read_bytes(b"City,Value\n\"Omaha,1\nTulsa,2\n");

    assert_eq!(result.unwrap_err(), TableError::UnclosedQuote(2));
}

#[test]
fn missing_required_column_is_named() {
    let result = read_bytes(b"City,Cost\nOmaha,1\n");

    assert_eq!(result.unwrap_err(), TableError::MissingColumns(vec!["Value"]));
}

#[test]
fn empty_file_is_refused() {
    assert_eq!(read_bytes(b"").unwrap_err(), TableError::Empty);
}

#[test]
fn utf16_with_a_byte_order_mark_is_read() {
    let bytes: Vec<u8> = "\u{feff}City\tValue\r\nEspañola\t1".encode_utf16().flat_map(u16::to_le_bytes).collect();

    assert_eq!(list_cities(&read_bytes(&bytes).unwrap()), [(2, "Española")]);
}

#[test]
fn legacy_encoding_is_refused() {
    let result = read_bytes(b"City,Value\nEspa\xF1ola,1\n");

    assert_eq!(result.unwrap_err(), TableError::NotText);
}

proptest! {
    #![proptest_config(milecairn_testing::create_proptest_config(256))]

    #[test]
    fn stored_text_has_no_control_characters(body in "[a-zé0-9,;\"./\\-: \t\r\n\0]{0,120}") {
        if let Ok(table) = read_bytes(format!("City,Value\n{body}").as_bytes()) {
            for text in table.rows().filter_map(|row| row.get_text(&CITY)) {
                prop_assert!(!text.contains(char::is_control));
            }
        }
    }
}
