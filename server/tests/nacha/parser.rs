use milecairn::nacha::{Addenda, ParseError, parse_file};
use milecairn_testing::create_proptest_config;
use milecairn_testing::fixtures::payouts::{ReturnEntry, write_return_file};
use proptest::prelude::*;

use crate::{create_credit, write_credits};

const RETURN: ReturnEntry = ReturnEntry {
    code: "R03",
    original_trace_number: "123456780000007",
    amount_cents: 194_000,
    receiver_name: "CALLOWAY TRANSPORT",
    corrected_data: "",
};

fn parse_addenda(text: &str) -> Vec<(i64, Option<Addenda>)> {
    let entries = parse_file(text).unwrap().into_iter().flat_map(|batch| batch.entries);
    entries.map(|entry| (entry.amount_cents, entry.addenda)).collect()
}

fn describe_error(text: &str) -> String {
    parse_file(text).unwrap_err().to_string()
}

#[test]
fn parse_reads_a_return() {
    let expected =
        Addenda { code: "R03".to_owned(), original_trace_number: "123456780000007".to_owned(), corrected_data: None };

    assert_eq!(parse_addenda(&write_return_file(&[RETURN])), [(194_000, Some(expected))]);
}

#[test]
fn parse_reads_a_notification_of_change() {
    let change = ReturnEntry { code: "C01", amount_cents: 0, corrected_data: "1918171614", ..RETURN };

    let (_, addenda) = parse_addenda(&write_return_file(&[change])).remove(0);

    assert_eq!(addenda.unwrap().corrected_data.as_deref(), Some("1918171614"));
}

#[test]
fn parse_accepts_each_way_that_banks_end_lines() {
    let text = write_return_file(&[RETURN]);
    let variants = [
        text.replace('\n', "\r\n"),
        text.replace('\n', "\r"),
        text.replace('\n', ""),
        text.trim_end().to_owned(),
        text.lines().map(|line| format!("{}\n\n", line.trim_end())).collect(),
        text.clone() + &format!("{}\n", "9".repeat(94)).repeat(4),
    ];

    for variant in variants {
        assert_eq!(parse_addenda(&variant), parse_addenda(&text), "{variant}");
    }
}

#[test]
fn parse_refuses_an_empty_file() {
    assert_eq!(parse_file(" \n"), Err(ParseError::Empty));
}

#[test]
fn parse_refuses_a_truncated_file() {
    let text: String = write_return_file(&[RETURN]).split_inclusive('\n').take(4).collect();

    assert_eq!(describe_error(&text), "the file ends before its batch control (type 8); it is truncated");
}

#[test]
fn parse_refuses_another_kind_of_file() {
    assert_eq!(describe_error("Name,Amount\n"), "line 1: expected file header (type 1), found record type 'N'");
}

#[test]
fn parse_names_the_line_record_and_field_of_a_wrong_total() {
    let text = write_return_file(&[RETURN]).replacen("0000194000", "0000194001", 1);

    assert_eq!(describe_error(&text), "line 5, batch control: total credits is 194000, but the records give 194001");
}

#[test]
fn parse_names_a_field_that_is_not_numeric() {
    let text = write_return_file(&[RETURN]).replacen("0000194000", "00001940.0", 1);

    assert_eq!(describe_error(&text), "line 3, entry: amount must be digits");
}

#[test]
fn parse_refuses_a_second_file_appended_to_the_first() {
    let text = write_return_file(&[RETURN]).repeat(2);

    assert_eq!(describe_error(&text), "line 7: expected end of file, found record type '1'");
}

proptest! {
    #![proptest_config(create_proptest_config(1000))]

    #[test]
    fn one_changed_character_never_changes_an_amount(index in 0..960usize, character in any::<char>()) {
        let text = write_credits(&[create_credit(1, 194_000), create_credit(2, 15_000)]).unwrap();
        let mut changed = text.clone();
        changed.replace_range(index..=index, &character.to_string());

        if let Ok(batches) = parse_file(&changed) {
            let amounts: Vec<i64> = batches.iter().flat_map(|b| &b.entries).map(|entry| entry.amount_cents).collect();
            prop_assert_eq!(amounts, [194_000, 15_000]);
        }
    }

    #[test]
    fn arbitrary_records_are_refused(text in "([156789](?s).{0,100}\n){0,8}") {
        prop_assert!(parse_file(&text).is_err());
    }
}
