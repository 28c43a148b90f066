use milecairn::fuel_cards::{CardStatus, DeclineReason, Product, SpendingControls, calculate_fuel_cents};
use milecairn_testing::create_proptest_config;
use milecairn_testing::fixtures::fuel_cards::build_fuel_line;
use proptest::prelude::*;

fn build_controls(daily_remaining_cents: i64, credit_remaining_cents: i64) -> SpendingControls {
    SpendingControls {
        card_status: CardStatus::Active,
        is_carrier_verified: true,
        allowed_products: vec![Product::Diesel],
        daily_remaining_cents,
        credit_remaining_cents,
    }
}

#[test]
fn fuel_cost_of_150_gallons_at_3459_mills_is_51885_cents() {
    assert_eq!(calculate_fuel_cents(3_459, 150_000), 51_885);
}

#[test]
fn savings_are_zero_when_the_card_price_is_above_the_posted_price() {
    assert_eq!(build_fuel_line(Product::Diesel, 100_000, 3_799, 3_739).calculate_savings_cents(), 0);
}

#[test]
fn credit_limit_is_named_when_both_limits_are_exceeded() {
    assert_eq!(build_controls(100, 200).decide_authorization(Some(300), &[]), Err(DeclineReason::CreditLimit));
}

proptest! {
    #![proptest_config(create_proptest_config(2_000))]

    #[test]
    fn request_is_approved_exactly_when_it_fits_both_limits(
        daily_cents in -50..200_i64,
        credit_cents in -50..200_i64,
        requested_cents in proptest::option::of(1..200_i64),
    ) {
        let available_cents = daily_cents.min(credit_cents);
        let decision = build_controls(daily_cents, credit_cents).decide_authorization(requested_cents, &[Product::Diesel]);
        let expected_hold = (requested_cents.unwrap_or(1) <= available_cents).then(|| requested_cents.unwrap_or(available_cents));
        prop_assert_eq!(decision.ok(), expected_hold);
    }

    #[test]
    fn refund_takes_back_exactly_the_savings_of_its_purchase(milligallons in 0..400_000_i64, discount_mills in 0..900_i64) {
        let calculate_savings = |volume| build_fuel_line(Product::Diesel, volume, 3_000, 3_000 + discount_mills).calculate_savings_cents();
        prop_assert_eq!(calculate_savings(milligallons) + calculate_savings(-milligallons), 0);
    }
}
