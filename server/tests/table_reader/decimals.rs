use proptest::prelude::*;

use crate::{VALUE, build_table};

fn read_decimals(delimiter: char, values: &[&str], scale: u32) -> Vec<Result<i64, String>> {
    build_table(delimiter, values)
        .rows()
        .map(|row| row.require_decimal(&VALUE, scale).map_err(|error| error.to_string()))
        .collect()
}

#[test]
fn usual_spellings_give_exact_cents() {
    let cases = [
        ("1024.35", 102_435),
        ("$3,212.00", 321_200),
        ("3,212", 321_200),
        ("3\u{a0}212.5", 321_250),
        ("12 USD", 1_200),
        (".5", 50),
        ("2.3855E+03", 238_550),
        ("-$4.10", -410),
        ("4.10-", -410),
        ("($4.10)", -410),
    ];
    for (text, expected_cents) in cases {
        assert_eq!(read_decimals(',', &[text], 2), [Ok(expected_cents)], "{text}");
    }
}

#[test]
fn extra_decimals_round_half_up() {
    assert_eq!(read_decimals(',', &["3.45949999", "3.4595"], 3), [Ok(3_459), Ok(3_460)]);
}

#[test]
fn decimal_commas_are_read_when_the_file_proves_them() {
    assert_eq!(read_decimals(';', &["3,459", "1.234,5"], 3), [Ok(3_459), Ok(1_234_500)]);
}

#[test]
fn ambiguous_comma_in_a_semicolon_file_is_refused() {
    let results = read_decimals(';', &["3,459"], 3);

    assert!(results[0].as_ref().unwrap_err().contains("decimals or thousands"));
}

#[test]
fn stray_decimal_comma_among_points_is_refused() {
    let results = read_decimals(',', &["1.50", "123,00"], 2);

    assert_eq!(results[1], Err("Value \"123,00\" is not a number".into()));
}

#[test]
fn non_numbers_and_overflow_are_refused() {
    for text in ["NaN", "inf", "#DIV/0!", "about 3", "1.2.3", "--1", "1e99", &"9".repeat(60)] {
        assert!(read_decimals(',', &[text], 2)[0].is_err(), "{text}");
    }
}

proptest! {
    #![proptest_config(milecairn_testing::create_proptest_config(256))]

    #[test]
    fn formatted_cents_round_trip(cents in 0..i64::MAX, mark in "[.,]") {
        let text = format!("{}{mark}{:02}", cents / 100, cents % 100);

        prop_assert_eq!(read_decimals(';', &[&text], 2), [Ok(cents)]);
    }
}
