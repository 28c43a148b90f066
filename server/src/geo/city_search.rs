//! Turns what a person types into cities.

use std::cmp::Reverse;

use super::{
    city_name::{build_name_key, split_words},
    city_table::{City, find_by_key, find_by_key_prefix, find_by_zip_code},
    states::{find_states_by_prefix, parse_state},
};

const MAX_RESULT_COUNT: usize = 8;
/// "District of Columbia".
const MAX_STATE_WORD_COUNT: usize = 3;
/// A name without a state means its largest city when that is this many times the next one.
const DOMINANT_POPULATION_RATIO: u32 = 3;
const MIN_TYPO_SEARCH_LENGTH: usize = 4;

#[derive(Debug, thiserror::Error)]
pub enum CityError {
    #[error("no city has that name or ZIP code")]
    NotFound { suggestions: Vec<&'static City> },
    #[error("several cities have that name; add the state")]
    Ambiguous { suggestions: Vec<&'static City> },
}

/// One reading of a query: a name, and the states that it may be in (`None` for any).
struct Reading<'a> {
    name_words: &'a [String],
    states: Option<Vec<&'static str>>,
}

impl Reading<'_> {
    fn filter_by_state(&self, cities: &'static [City]) -> impl Iterator<Item = &'static City> {
        cities.iter().filter(|city| self.states.as_ref().is_none_or(|s| s.contains(&city.state)))
    }
}

/// Returns the one city that `query` names in full, by ZIP code, or with or without its state.
pub fn resolve_city(query: &str) -> Result<&'static City, CityError> {
    let words = split_query(query);
    match find_exact_matches(&words).as_slice() {
        [] => Err(CityError::NotFound { suggestions: search_cities(query) }),
        [first, second, ..] if first.population <= second.population * DOMINANT_POPULATION_RATIO => {
            Err(CityError::Ambiguous { suggestions: search_cities(query) })
        }
        [first, ..] => Ok(first),
    }
}

/// Returns the best matches of a whole or partly typed `query`, best first. Names with a typo are
/// tried only when nothing else matches.
pub fn search_cities(query: &str) -> Vec<&'static City> {
    // An exact name outranks a prefix of a city that is up to this many times as populous.
    const EXACT_MATCH_WEIGHT: u64 = 20;
    let words = split_query(query);
    let exact_matches = find_exact_matches(&words);
    let readings = list_readings(&words, find_states_by_prefix);

    let mut cities = exact_matches.clone();
    cities.extend(readings.iter().flat_map(find_prefix_matches));
    if cities.is_empty() {
        cities.extend(readings.iter().flat_map(find_typo_matches));
    }
    cities.sort_by_cached_key(|city| {
        let weight = if exact_matches.contains(city) { EXACT_MATCH_WEIGHT } else { 1 };
        // A town without a recorded population counts as one just under the table's threshold.
        let population = u64::from(city.population.max(400));
        (Reverse(population * weight), city.name, city.state)
    });
    cities.dedup();
    cities.truncate(MAX_RESULT_COUNT);
    cities
}

/// Drops a trailing country, as in a pasted address.
fn split_query(query: &str) -> Vec<String> {
    let mut words = split_words(query);
    for country in [&["us"][..], &["usa"], &["united", "states"]] {
        let name_length = words.len().saturating_sub(country.len());
        if name_length > 0 && words[name_length..] == *country {
            words.truncate(name_length);
        }
    }
    words
}

/// Reads `words` as a name alone, and as a name followed by each possible state.
fn list_readings(words: &[String], find_states: fn(&str) -> Vec<&'static str>) -> Vec<Reading<'_>> {
    let state_word_counts = 0..words.len().min(MAX_STATE_WORD_COUNT + 1);
    state_word_counts
        .map(|state_word_count| {
            let (name_words, state_words) = words.split_at(words.len() - state_word_count);
            let states = (state_word_count > 0).then(|| find_states(&state_words.concat()));
            Reading { name_words, states }
        })
        .filter(|reading| reading.states.as_ref().is_none_or(|states| !states.is_empty()))
        .collect()
}

/// Most populous first.
fn find_exact_matches(words: &[String]) -> Vec<&'static City> {
    let is_zip_code = |word: &&String| word.len() == 5 && word.bytes().all(|b| b.is_ascii_digit());
    if let Some(zip_code) = words.iter().rfind(is_zip_code) {
        return find_by_zip_code(zip_code).into_iter().collect();
    }
    let mut cities: Vec<&City> = list_readings(words, |text| Vec::from_iter(parse_state(text)))
        .iter()
        .flat_map(|reading| reading.filter_by_state(find_by_key(&build_name_key(reading.name_words))))
        .collect();
    cities.sort_by_key(|city| Reverse(city.population));
    cities
}

/// The words are also tried unexpanded: "St" may be the start of "Stockton".
fn find_prefix_matches(reading: &Reading) -> Vec<&'static City> {
    [build_name_key(reading.name_words), reading.name_words.concat()]
        .iter()
        .flat_map(|prefix| reading.filter_by_state(find_by_key_prefix(prefix)))
        .collect()
}

/// Names with the same first letter that are one edit away, or two for a long name.
fn find_typo_matches(reading: &Reading) -> Vec<&'static City> {
    let name_key = build_name_key(reading.name_words);
    if name_key.len() < MIN_TYPO_SEARCH_LENGTH {
        return Vec::new();
    }
    let max_edit_count = if name_key.len() < 8 { 1 } else { 2 };
    reading
        .filter_by_state(find_by_key_prefix(&name_key[..1]))
        .filter(|city| city.name_key.len().abs_diff(name_key.len()) <= max_edit_count)
        .filter(|city| strsim::osa_distance(&city.name_key, &name_key) <= max_edit_count)
        .collect()
}
