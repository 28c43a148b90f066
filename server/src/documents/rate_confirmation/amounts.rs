//! Finds the dollar amounts in a document and the label of each.

use std::ops::Range;
use std::sync::LazyLock;

use regex::Regex;

use super::compile_pattern;
use super::grid::{Cell, Grid};
use super::labels::{Label, classify_label, mentions_condition};

const MAX_AMOUNT_COUNT: usize = 200;
const TABLE_HEADING_LINE_COUNT: usize = 8;

/// Takes in every adjoining digit and separator, so that a malformed number is never read in part.
static NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(?<before>US ?\$ ?|\$ ?|\bUSD ?)?(?<digits>[0-9]([0-9.,\x{FFFD}]*[0-9\x{FFFD}]| [0-9]{3}\b[0-9.,]*)?)(?<after> ?USD\b)?",
    )
});
static WELL_FORMED: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^(?<dollars>[0-9]{1,3}(,[0-9]{3}){1,2}|[0-9]{1,9})(\.(?<cents>[0-9]{2}))?$"));
static UNIT_SUFFIX: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^(k\b|\s*(%|@|x\s|(/|per |an? )\s*(h(ou)?r|mi|mile|loaded|day|night|ton|cwt|stop|pallet|lb|occurrence)|lbs?\b|kgs?\b|miles?\b|mi\b))",
    )
});
/// A table cell between a row's description and its amount: a quantity, a unit or a unit price.
static ROW_FILLER: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^([^a-z]|\b(usd?|flat( rate| fee)?|fixed|each|ea|per \w+|miles?|mi|hours?|hrs?|x|units?|load)\b)*$",
    )
});
static FOREIGN_CURRENCY: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\b(CAD|CDN|MXN|EUR|canadian (dollars|funds)|pesos)\b|\bCA?\$|€"));
static CARGO_HEADING: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"^(\w+ )?(value|weight|wt|miles)\b[^0-9]*$"));

pub struct Amount {
    pub cents: i64,
    pub label: Label,
    /// Has a currency symbol or code; otherwise it is a number with two decimals.
    pub has_currency: bool,
    pub line_index: usize,
}

struct Token {
    range: Range<usize>,
    cents: i64,
    has_currency: bool,
}

/// Returns the amounts in reading order; none when the document names a foreign currency.
pub fn find_amounts(grid: Grid) -> Vec<Amount> {
    if grid.iter_cells().any(|cell| FOREIGN_CURRENCY.is_match(cell.text)) {
        return Vec::new();
    }
    grid.iter_cells().flat_map(find_cell_amounts).take(MAX_AMOUNT_COUNT).collect()
}

fn find_cell_amounts(cell: Cell) -> Vec<Amount> {
    let mut amounts = Vec::new();
    let mut label_start = 0;
    for token in find_tokens(cell.text) {
        let prefix = &cell.text[label_start..token.range.start];
        label_start = token.range.end;
        let is_last_in_cell = ROW_FILLER.is_match(&cell.text[token.range.end..]);
        if token.cents == 0 || (is_last_in_cell && is_unit_price(cell, prefix)) {
            continue;
        }
        amounts.push(Amount {
            cents: token.cents,
            label: find_label(cell, prefix),
            has_currency: token.has_currency || cell.iter_left().next().is_some_and(|left| left.text.ends_with('$')),
            line_index: cell.line_index,
        });
    }
    amounts
}

fn find_tokens(text: &str) -> impl Iterator<Item = Token> {
    NUMBER.captures_iter(text).filter_map(|captures| {
        let range = captures.get(0)?.range();
        let parts = WELL_FORMED.captures(captures.name("digits")?.as_str())?;
        let has_currency = captures.name("before").or(captures.name("after")).is_some();
        let is_damaged = text[..range.start].ends_with(char::REPLACEMENT_CHARACTER);
        if is_damaged || UNIT_SUFFIX.is_match(&text[range.end..]) {
            return None;
        }
        let dollars: i64 = parts["dollars"].replace(',', "").parse().ok()?;
        let cents: i64 = match parts.name("cents") {
            Some(cents) => cents.as_str().parse().ok()?,
            None if has_currency => 0,
            None => return None,
        };
        Some(Token { range, cents: dollars * 100 + cents, has_currency })
    })
}

/// In a table row only the last amount is the row's charge. In a row of values under a row
/// of headings, which has no description to its left, every amount counts.
fn is_unit_price(cell: Cell, prefix: &str) -> bool {
    let mut following = std::iter::successors(cell.find_right(), |cell| cell.find_right())
        .take_while(|cell| ROW_FILLER.is_match(cell.text));
    let is_described = !ROW_FILLER.is_match(prefix)
        || find_row_description(cell).is_some_and(|text| classify_label(text) != Label::Unknown)
        || !matches!(classify_heading(cell), Label::Charge(_));
    following.any(|cell| UNIT_SUFFIX.is_match(cell.text) || (is_described && find_tokens(cell.text).next().is_some()))
}

fn find_label(cell: Cell, prefix: &str) -> Label {
    if mentions_condition(cell.text) {
        return Label::Condition;
    }
    if prefix.chars().any(char::is_alphabetic) && !prefix.trim().eq_ignore_ascii_case("flat") {
        return classify_inline_label(cell, prefix);
    }
    let row_label = find_row_description(cell).map(classify_label);
    let is_cargo_column = || cell.iter_above(TABLE_HEADING_LINE_COUNT).any(|above| CARGO_HEADING.is_match(above.text));
    match (row_label, classify_heading(cell)) {
        (Some(Label::Total { names_money: false }), _) if is_cargo_column() => Label::Condition,
        // "Total" or "Amount" over a described row heads a column of charges.
        (Some(Label::Unknown), heading) if has_more_rows(cell) && heading != Label::Condition => Label::Unknown,
        (None | Some(Label::Unknown), heading) => heading,
        (Some(label), _) => label,
    }
}

/// A sentence can start on the previous line.
fn classify_inline_label(cell: Cell, prefix: &str) -> Label {
    let starts_in_lowercase = cell.text.starts_with(char::is_lowercase);
    match cell.find_above().filter(|_| starts_in_lowercase && cell.text.starts_with(prefix)) {
        Some(above) => classify_label(&format!("{} {prefix}", above.text)),
        None => classify_label(prefix),
    }
}

/// The nearest text to the left that is a known label, or else the nearest text.
fn find_row_description(cell: Cell<'_>) -> Option<&str> {
    let mut descriptions = cell.iter_left().map(|left| left.text).filter(|text| !ROW_FILLER.is_match(text));
    let Some(nearest) = descriptions.next() else {
        return cell.iter_left().map(|left| left.text).find(|text| classify_label(text) != Label::Unknown);
    };
    let is_remark = classify_label(nearest) == Label::Unknown && !nearest.ends_with(':');
    let charge = descriptions.next().filter(|text| is_remark && matches!(classify_label(text), Label::Charge(_)));
    Some(charge.unwrap_or(nearest))
}

fn classify_heading(cell: Cell) -> Label {
    cell.find_above()
        .filter(|above| find_tokens(above.text).next().is_none())
        .map_or(Label::Unknown, |above| classify_label(above.text))
}

fn has_more_rows(cell: Cell) -> bool {
    cell.find_below().is_some_and(|below| ROW_FILLER.is_match(below.text) && find_tokens(below.text).next().is_some())
}
