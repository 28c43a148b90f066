use milecairn::money::{Fees, Terms, calculate_fees, format_cents, format_rate, multiply_and_round};
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;
use serde::Deserialize;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct FeeVector {
    amount_cents: i64,
    #[serde(flatten)]
    terms: Terms,
    expected: Fees,
}

#[test]
fn calculate_fees_matches_the_vectors_shared_with_the_app() {
    let vectors: Vec<FeeVector> = serde_json::from_str(include_str!("../../../test-vectors/fees.json")).unwrap();
    for vector in vectors {
        assert_eq!(calculate_fees(vector.amount_cents, vector.terms), vector.expected);
    }
}

#[test]
fn terms_above_100_percent_are_invalid() {
    assert!(Terms { advance_rate_bps: 9700, fee_rate_bps: 300 }.is_valid());
    assert!(!Terms { advance_rate_bps: 9700, fee_rate_bps: 301 }.is_valid());
}

#[test]
fn multiply_and_round_rounds_a_half_away_from_zero() {
    assert_eq!([5, 4, -4, -5].map(|value| multiply_and_round(value, 1, 10)), [1, 0, 0, -1]);
}

#[test]
fn format_cents_groups_thousands() {
    assert_eq!([0, -5, 10_000_000].map(format_cents), ["$0.00", "-$0.05", "$100,000.00"]);
}

#[test]
fn format_rate_drops_trailing_zeros() {
    assert_eq!([0, 250, 9700, 10_000].map(format_rate), ["0%", "2.5%", "97%", "100%"]);
}

fn generate_terms() -> impl Strategy<Value = Terms> {
    (1..=10_000).prop_flat_map(|advance_rate_bps| {
        (0..=10_000 - advance_rate_bps).prop_map(move |fee_rate_bps| Terms { advance_rate_bps, fee_rate_bps })
    })
}

proptest! {
    #![proptest_config(create_proptest_config(2000))]

    #[test]
    fn advance_and_reserve_sum_to_the_amount(amount_cents in 5_000..=10_000_000_i64, terms in generate_terms()) {
        let fees = calculate_fees(amount_cents, terms);
        prop_assert_eq!(fees.advance_cents + fees.reserve_cents, amount_cents);
    }

    #[test]
    fn advance_is_within_half_a_cent_of_the_exact_value(amount_cents in 5_000..=10_000_000_i64, terms in generate_terms()) {
        let error = calculate_fees(amount_cents, terms).advance_cents * 10_000 - amount_cents * i64::from(terms.advance_rate_bps);
        prop_assert!((-4_999..=5_000).contains(&error));
    }

    #[test]
    fn factor_absorbs_at_most_one_cent(amount_cents in 5_000..=10_000_000_i64, terms in generate_terms()) {
        let fees = calculate_fees(amount_cents, terms);
        prop_assert!((0..=1).contains(&(fees.net_cents + fees.fee_cents - amount_cents)));
    }
}
