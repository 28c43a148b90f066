use milecairn::invoices::calculate_next_number;
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;
use serde_json::json;

use crate::scenario::Scenario;

fn calculate(recent_numbers: &[&str]) -> String {
    calculate_next_number(&recent_numbers.iter().map(ToString::to_string).collect::<Vec<_>>())
}

#[test]
fn sequence_starts_at_1001() {
    assert_eq!(calculate(&[]), "INV-1001");
    assert_eq!(calculate(&["no digits"]), "INV-1001");
}

#[test]
fn next_number_keeps_the_format() {
    assert_eq!(calculate(&["0099"]), "0100");
    assert_eq!(calculate(&["2027-009"]), "2027-010");
    assert_eq!(calculate(&["BR 999/T"]), "BR 1000/T");
}

#[test]
fn next_number_follows_the_highest_with_the_newest_prefix() {
    assert_eq!(calculate(&["INV-7", "OLD-900", "INV-12"]), "INV-13");
}

#[test]
fn next_number_drops_the_suffix_of_a_supplement() {
    assert_eq!(calculate(&["INV-12-A", "INV-12"]), "INV-13");
}

proptest! {
    #![proptest_config(create_proptest_config(256))]

    #[test]
    fn next_number_differs_from_every_recent_number(numbers in prop::collection::vec("[Aé-]{0,2}[0-9]{1,19}é?", 0..8)) {
        prop_assert!(!numbers.contains(&calculate_next_number(&numbers)));
    }
}

#[tokio::test]
async fn route_continues_the_carrier_sequence() {
    let scenario = Scenario::start().await;
    scenario.post("/invoices", json!({ "number": "BR-0041" })).await.assert_success();
    assert_eq!(scenario.get("/invoices/next-number").await["number"], "BR-0042");
}
