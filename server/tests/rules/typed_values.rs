use milecairn::money::format_cents;
use milecairn::typed_values::*;
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;
use serde::Serialize;
use serde_json::{Value, json};

fn assert_vectors<T: Serialize>(field: &str, parse: impl Fn(&str) -> ParseResult<T>) {
    let vectors: Value = serde_json::from_str(include_str!("../../../test-vectors/typed-values.json")).unwrap();
    for vector in vectors[field].as_array().unwrap() {
        let input = vector["input"].as_str().unwrap();
        assert_eq!(json!(parse(input).ok()), vector["expected"], "input {input:?}");
    }
}

#[test]
fn parse_amount_cents_matches_the_vectors() {
    assert_vectors("amount", parse_amount_cents);
}

#[test]
fn parse_mc_number_matches_the_vectors() {
    assert_vectors("mcNumber", parse_mc_number);
}

#[test]
fn parse_dot_number_matches_the_vectors() {
    assert_vectors("dotNumber", parse_dot_number);
}

#[test]
fn parse_ein_matches_the_vectors() {
    assert_vectors("ein", parse_ein);
}

#[test]
fn parse_email_matches_the_vectors() {
    assert_vectors("email", parse_email);
}

#[test]
fn normalize_load_reference_matches_the_vectors() {
    assert_vectors("loadReference", |text| Ok(normalize_load_reference(text)));
}

#[test]
fn parse_routing_number_rejects_a_wrong_check_digit() {
    assert_eq!(parse_routing_number("231380104").as_deref(), Ok("231380104"));
    assert_eq!(parse_routing_number("231380105"), Err("routing_number_invalid"));
}

#[test]
fn parse_routing_number_rejects_all_zeros() {
    assert_eq!(parse_routing_number("000000000"), Err("routing_number_invalid"));
}

#[test]
fn parse_phone_accepts_a_country_code_and_punctuation() {
    assert_eq!(parse_phone("+1 402.555-0142").as_deref(), Ok("(402) 555-0142"));
}

#[test]
fn parse_phone_rejects_an_area_code_that_starts_with_0_or_1() {
    assert_eq!(parse_phone("1 134 555 0142"), Err("phone_invalid"));
    assert_eq!(parse_phone("034 555 0142"), Err("phone_invalid"));
}

proptest! {
    #![proptest_config(create_proptest_config(1000))]

    #[test]
    fn parse_amount_cents_reads_what_format_cents_writes(amount_cents in 0..100_000_000_000_i64) {
        prop_assert_eq!(parse_amount_cents(&format_cents(amount_cents)), Ok(amount_cents));
    }

    #[test]
    fn parse_amount_cents_keeps_every_typed_digit(text in "[-$ ,.0-9eé٣]{0,12}") {
        if let Ok(amount_cents) = parse_amount_cents(&text) {
            let typed_value: f64 = text.replace(['$', ',', ' '], "").parse().unwrap();
            prop_assert_eq!(amount_cents, (typed_value * 100.0).round() as i64);
        }
    }
}
