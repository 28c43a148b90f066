use milecairn::geo::{City, CityError, find_city, resolve_city, search_cities};
use milecairn_testing::create_proptest_config;
use proptest::prelude::*;

fn format_city(city: &City) -> String {
    format!("{}, {}", city.name, city.state)
}

#[track_caller]
fn assert_resolves(query: &str, expected: &str) {
    assert_eq!(resolve_city(query).ok().map(format_city).as_deref(), Some(expected), "{query}");
}

fn search_labels(query: &str) -> Vec<String> {
    search_cities(query).into_iter().map(format_city).collect()
}

#[test]
fn resolve_accepts_a_state_code_or_name_with_any_punctuation() {
    assert_resolves("Breezewood PA", "Breezewood, PA");
    assert_resolves("little america, wyoming", "Little America, WY");
    assert_resolves("  CHARLESTON , West Virginia ", "Charleston, WV");
    assert_resolves("Washington, D.C.", "Washington, DC");
}

#[test]
fn resolve_expands_saint_fort_and_mount() {
    assert_resolves("st louis", "St. Louis, MO");
    assert_resolves("Saint Louis", "St. Louis, MO");
    assert_resolves("Ft. Worth, TX", "Fort Worth, TX");
    assert_resolves("Mt Vernon IL", "Mount Vernon, IL");
    assert_resolves("sault sainte marie", "Sault Ste. Marie, MI");
}

#[test]
fn resolve_ignores_accents_and_spaces_within_a_name() {
    assert_resolves("canon city", "Cañon City, CO");
    assert_resolves("San José, CA", "San Jose, CA");
    assert_resolves("Mc Allen TX", "McAllen, TX");
    assert_resolves("ofallon il", "O'Fallon, IL");
}

#[test]
fn resolve_accepts_a_zip_code() {
    assert_resolves("52773", "Walcott, IA");
    assert_resolves("52773-0639", "Walcott, IA");
    assert_resolves("Denver, CO 80202, USA", "Denver, CO");
}

#[test]
fn zip_code_gives_the_coordinate_of_its_city() {
    assert_eq!(resolve_city("80249").unwrap(), resolve_city("Denver, CO").unwrap());
}

#[test]
fn new_york_is_new_york_city() {
    assert_resolves("New York", "New York City, NY");
    assert_resolves("new york, new york", "New York City, NY");
}

#[test]
fn resolve_picks_a_much_larger_city_when_the_state_is_missing() {
    assert_resolves("Denver", "Denver, CO");
    assert_resolves("Portland", "Portland, OR");
}

#[test]
fn resolve_suggests_states_for_an_ambiguous_name() {
    let Err(CityError::Ambiguous { suggestions }) = resolve_city("Springfield") else {
        panic!("expected an ambiguous name");
    };
    let states: Vec<&str> = suggestions.iter().take(3).map(|city| city.state).collect();
    assert_eq!(states, ["MO", "MA", "IL"]);
}

#[test]
fn resolve_suggests_the_intended_city_for_a_typo() {
    let Err(CityError::NotFound { suggestions }) = resolve_city("Albequerque, NM") else {
        panic!("expected an unknown name");
    };
    assert_eq!(format_city(suggestions[0]), "Albuquerque, NM");
}

#[test]
fn search_ranks_prefix_matches_by_population() {
    assert_eq!(search_labels("Des")[..2], ["Des Moines, IA", "Des Plaines, IL"]);
}

#[test]
fn search_accepts_a_partly_typed_state() {
    assert_eq!(search_labels("springfield, ill"), ["Springfield, IL"]);
}

#[test]
fn search_reads_st_both_as_saint_and_as_a_prefix() {
    let labels = search_labels("st");
    assert!(labels.contains(&"St. Louis, MO".to_owned()), "{labels:?}");
    assert!(labels.contains(&"Stockton, CA".to_owned()), "{labels:?}");
}

#[test]
fn search_returns_nothing_for_punctuation_alone() {
    assert!(search_cities(" ,.- ").is_empty());
}

#[test]
fn find_city_requires_the_right_state() {
    assert!(find_city("Omaha", "nebraska").is_some());
    assert!(find_city("Toronto", "ON").is_none());
}

#[test]
fn town_known_only_by_zip_code_has_the_local_time_zone() {
    assert_eq!(find_city("Breezewood", "PA").unwrap().time_zone, "America/New_York");
}

proptest! {
    #![proptest_config(create_proptest_config(256))]

    #[test]
    fn search_returns_at_most_eight_cities_for_any_text(query in "\\PC{0,24}") {
        prop_assert!(search_cities(&query).len() <= 8);
    }
}
