//! Finds the cities of the first pickup and the last delivery.

use std::sync::LazyLock;

use regex::Regex;

use super::compile_pattern;
use super::grid::{Cell, Grid};
use crate::geo::{find_city, parse_state};

const SECTION_LINE_COUNT: usize = 5;
const MAX_CITY_WORD_COUNT: usize = 4;

static CITY_AND_STATE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?<words>[a-z][a-z .'-]*?)(, ?(?<state>(?-i:[A-Z]{2}))\b| (?<zip_state>(?-i:[A-Z]{2})) [0-9]{5}\b|, (?<state_name>[a-z]{3,}( [a-z]+)?)(,? [0-9]{5}\b|$))",
    )
});
static LANE_SEPARATOR: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"(?-i:, ?[A-Z]{2})( [0-9]{5})? (to|-+>?|>|→|–|—) "));
static SCHEDULE_WORD: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"\b(date|time)\b"));
static SECTION_PATTERNS: LazyLock<[(Regex, Section); 4]> = LazyLock::new(|| {
    [
        (r"shipper|pick[ -]?up|pick|origin|ship from|from|pu|load at", Section::Pickup),
        (r"consignee|deliver(y|s)?|destination|ship to|to|drop([ -]?off)?|receiver|so|del|unload", Section::Delivery),
        (r"carrier|broker|bill|remit|invoices?|send|submit|mail|terms", Section::Other),
        (r"stop #?[0-9]+:?$", Section::Stop),
    ]
    .map(|(words, section)| (compile_pattern(&format!(r"^(stop)?[^a-z]*({words})(\b|$)")), section))
});

#[derive(Clone, Copy, PartialEq)]
enum Section {
    Pickup,
    Delivery,
    /// Numbered, with no word for its kind.
    Stop,
    Other,
}

pub fn find_lane(grid: Grid) -> (Option<String>, Option<String>) {
    if let Some((origin, destination)) = grid.iter_cells().find_map(read_lane_phrase) {
        return (Some(origin), Some(destination));
    }
    let stops: Vec<(Section, Option<String>)> = grid
        .iter_cells()
        .filter(|cell| {
            split_address(cell.text).is_some_and(|(_, state)| state.len() == 2 || parse_state(state).is_some())
        })
        .filter_map(|cell| Some((find_section(cell)?, read_city(cell.text))))
        .collect();
    let origin_index = stops.iter().position(|(section, _)| matches!(section, Section::Pickup | Section::Stop));
    let destination_index = stops
        .iter()
        .rposition(|(section, _)| matches!(section, Section::Delivery | Section::Stop))
        .filter(|index| Some(*index) != origin_index);
    let get_city = |index: Option<usize>| stops[index?].1.clone();
    (get_city(origin_index), get_city(destination_index))
}

/// The number of lines above the first stop, whose names and numbers are the document's own.
pub fn count_header_lines(grid: Grid) -> usize {
    grid.iter_cells()
        .find(|cell| {
            classify_heading(*cell).is_some_and(|section| section != Section::Other)
                && !SCHEDULE_WORD.is_match(cell.text)
        })
        .map_or(usize::MAX, |cell| cell.line_index)
}

fn classify_heading(heading: Cell) -> Option<Section> {
    SECTION_PATTERNS.iter().find(|(pattern, _)| pattern.is_match(heading.text)).map(|(_, section)| *section)
}

/// Reads "Omaha, NE to Memphis, TN".
fn read_lane_phrase(cell: Cell) -> Option<(String, String)> {
    let separator = LANE_SEPARATOR.find_iter(cell.text).last()?;
    let first_city = CITY_AND_STATE.find(cell.text)?;
    read_city(&cell.text[..first_city.end()]).zip(read_city(&cell.text[separator.end()..]))
}

/// A heading in the city's own column outranks one further left, which can head another column.
fn find_section(cell: Cell) -> Option<Section> {
    let find_heading = |heading| classify_heading(heading).map(|section| (heading, section));
    let (nearest, nearest_section) =
        std::iter::once(cell).chain(cell.iter_headings(SECTION_LINE_COUNT)).find_map(find_heading)?;
    let is_in_other_column = nearest.line_index != cell.line_index && nearest.bounds.right < cell.bounds.left;
    let column_section = cell
        .iter_above(SECTION_LINE_COUNT)
        .find_map(find_heading)
        .filter(|(heading, _)| is_in_other_column && heading.iter_left().any(|left| classify_heading(left).is_some()));
    Some(column_section.map_or(nearest_section, |(_, section)| section))
}

/// Returns the words before the state, and the state or province.
fn split_address(text: &str) -> Option<(&str, &str)> {
    let captures = CITY_AND_STATE.captures_iter(text).last()?;
    let state = ["state", "zip_state", "state_name"].into_iter().find_map(|name| captures.name(name))?;
    Some((captures.name("words")?.as_str(), state.as_str()))
}

/// The words before the state can start with a street or a company: take the longest known city.
fn read_city(text: &str) -> Option<String> {
    let (words, state) = split_address(text)?;
    let words: Vec<&str> = words.split_whitespace().collect();
    let city = (words.len().saturating_sub(MAX_CITY_WORD_COUNT)..words.len())
        .find_map(|start| find_city(&words[start..].join(" "), state))?;
    Some(city.format_name())
}
