//! The layouts in `held_out_layouts/` were written without knowledge of the reader. Do not edit
//! them, or tune the reader to fill their empty fields. `--nocapture` prints each field's outcome.

use crate::rate_confirmation::read_layouts;

const CARRIER_MC_NUMBER: &str = "884213";

#[derive(Debug, PartialEq)]
enum Outcome {
    Right,
    Empty,
    Wrong,
}

fn compare_field(expected: &str, actual: Option<&String>) -> Outcome {
    match actual {
        None => Outcome::Empty,
        Some(actual) if actual.eq_ignore_ascii_case(expected) => Outcome::Right,
        Some(_) => Outcome::Wrong,
    }
}

#[test]
fn reader_returns_no_wrong_field_for_a_held_out_layout() {
    let layouts = read_layouts("held_out_layouts", CARRIER_MC_NUMBER);

    let mut outcomes = Vec::new();
    for (file_name, expected_fields, actual_fields) in &layouts {
        for (name, expected) in expected_fields {
            let actual = actual_fields.get(name);
            let outcome = compare_field(expected, actual);
            println!("{outcome:?}: {name} of {file_name}: expected {expected:?}, read {actual:?}");
            outcomes.push(outcome);
        }
    }

    assert_eq!(outcomes.len(), 18);
    assert!(!outcomes.contains(&Outcome::Wrong));
}
