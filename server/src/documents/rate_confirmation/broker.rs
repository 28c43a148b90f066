//! Finds the broker, among the carrier, the shipper, the consignee and payment processors.

use std::sync::LazyLock;

use regex::Regex;

use super::grid::{Cell, Grid};
use super::lane::count_header_lines;
use super::{compile_pattern, find_unanimous};

const LETTERHEAD_LINE_COUNT: usize = 4;
const MAX_NAME_LENGTH: usize = 80;
const MAX_POSSIBLE_NAME_COUNT: usize = 4;

static MC_NUMBER: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\bMC\s*(#|no\.?|number)?[\s:#-]*(0*(?<digits>[1-9][0-9]{0,7})\b|$)"));
static BARE_MC_NUMBER: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"^0*(?<digits>[1-9][0-9]{0,7})$"));
static BROKER_LABEL: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^((freight )?broker(age)?( name| information| info)?|brokered by|issued by|tendered by)\s*(:\s*(?<value>.*))?$",
    )
});
static BILLING_LABEL: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"^(bill to|invoice to|(send|submit|mail) (all )?invoices? to)\s*(:\s*(?<value>.*))?$")
});
static BROKER_DEFINITION: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r#"(^|\b(between|by|and) )(?<value>(?-i:[A-Z][\w&.,'-]* ?|& )+) \((the )?["“]?broker["”]?\)"#)
});
static OTHER_PARTY_LABEL: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^(carrier|shipper|consignee|receiver|customer|pick ?up|delivery|origin|destination|ship (to|from)|to|attn|factor\w*)( (name|information|info|details|[0-9]))?\s*(:.*)?$",
    )
});
/// Words that each start with a capital letter, the last of which marks a business.
static COMPANY: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^((?-i:[A-Z0-9][\w&.,'-]*|&|and|of) ){1,6}(logistics|freight|brokerage|brokers|transport(ation)?|cargo|shipping|express|lines|solutions|services|group|partners|worldwide|3pl|company|co|corp(oration)?|inc|llc|l\.l\.c|ltd|lp)\b\.?",
    )
});
/// What can follow a name in the same cell: a separator, an MC number or the document's title.
static NAME_TERMINATOR: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(r"^\s*($|[|•·(,–—-]|MC\b|(carrier |load |rate )+(confirmation|tender|agreement))")
});
static NOT_A_NAME: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\b(confirmation|agreement|tender|powered|c/o|dry van|truckload)\b"));
static LEGAL_SUFFIX: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"\b(llc|l\.l\.c|inc|corp|co|ltd|lp)\b|[^a-z0-9]"));

#[derive(Clone, Debug)]
pub struct CarrierIdentity {
    pub legal_name: String,
    /// Digits, without leading zeros.
    pub mc_number: Option<String>,
}

pub fn find_broker_mc_number(grid: Grid, carrier: &CarrierIdentity) -> Option<String> {
    let numbers = grid
        .iter_cells()
        .filter(|cell| !belongs_to_other_party(*cell))
        .flat_map(read_mc_numbers)
        .filter(|&number| Some(number) != carrier.mc_number.as_deref());
    find_unanimous(numbers).map(str::to_owned)
}

/// Letterhead text that could be a name, though no word in it marks a business.
pub fn list_possible_names(grid: Grid, carrier: &CarrierIdentity) -> Vec<String> {
    list_letterhead_texts(grid)
        .filter(|text| text.len() <= MAX_NAME_LENGTH && !text.contains(':') && !NOT_A_NAME.is_match(text))
        .filter(|text| normalize_name(text) != normalize_name(&carrier.legal_name))
        .take(MAX_POSSIBLE_NAME_COUNT)
        .map(str::to_owned)
        .collect()
}

/// Uses the first source that names anyone: a broker label, the letterhead, the billing address.
pub fn find_broker_name(grid: Grid, carrier: &CarrierIdentity) -> Option<String> {
    let carrier_key = normalize_name(&carrier.legal_name);
    let defined_names = grid
        .iter_cells()
        .filter_map(|cell| parse_company(BROKER_DEFINITION.captures(cell.text)?.name("value")?.as_str()));
    let sources = [
        find_labelled_names(grid, &BROKER_LABEL).chain(defined_names).collect::<Vec<_>>(),
        list_letterhead_texts(grid).filter_map(parse_company).collect(),
        find_labelled_names(grid, &BILLING_LABEL).collect(),
    ];
    let names = sources
        .into_iter()
        .map(|names| names.into_iter().filter(|name| normalize_name(name) != carrier_key).collect::<Vec<_>>())
        .find(|names| !names.is_empty())?;
    find_unanimous(names.iter().map(|name| normalize_name(name)))?;
    Some(find_full_name(grid, names[0]).to_owned())
}

/// A letterhead often omits the legal suffix that the document gives elsewhere.
fn find_full_name<'a>(grid: Grid<'a>, name: &'a str) -> &'a str {
    let name_key = normalize_name(name);
    grid.iter_cells()
        .flat_map(|cell| cell.text.split(": "))
        .filter_map(parse_company)
        .filter(|spelling| spelling.len() > name.len() && normalize_name(spelling) == name_key)
        .max_by_key(|spelling| spelling.len())
        .unwrap_or(name)
}

fn read_mc_numbers(cell: Cell<'_>) -> impl Iterator<Item = &str> {
    MC_NUMBER.captures_iter(cell.text).filter_map(move |captures| {
        let find_in_neighbor = || {
            [cell.find_right(), cell.find_below()]
                .into_iter()
                .find_map(|neighbor| BARE_MC_NUMBER.captures(neighbor?.text)?.name("digits"))
        };
        captures.name("digits").or_else(find_in_neighbor).map(|digits| digits.as_str())
    })
}

fn find_labelled_names<'a>(grid: Grid<'a>, label: &'static Regex) -> impl Iterator<Item = &'a str> {
    grid.iter_cells().filter_map(move |cell| {
        match label.captures(cell.text)?.name("value").filter(|value| !value.is_empty()) {
            Some(value) => parse_company(value.as_str()),
            None => {
                [cell.find_right(), cell.find_below()].into_iter().find_map(|neighbor| parse_company(neighbor?.text))
            }
        }
    })
}

/// The text at the top of the first page that is not labelled as another party's.
fn list_letterhead_texts(grid: Grid<'_>) -> impl Iterator<Item = &str> {
    let line_count = count_header_lines(grid).min(LETTERHEAD_LINE_COUNT);
    grid.iter_cells()
        .take_while(move |cell| cell.line_index < line_count)
        .filter(|cell| !belongs_to_other_party(*cell))
        .map(|cell| cell.text)
}

fn belongs_to_other_party(cell: Cell) -> bool {
    let label = [Some(cell), cell.iter_left().next()]
        .into_iter()
        .flatten()
        .chain(cell.iter_above(2))
        .find(|label| OTHER_PARTY_LABEL.is_match(label.text) || BROKER_LABEL.is_match(label.text));
    let text = cell.text.to_lowercase();
    text.starts_with("carrier mc")
        || (!text.starts_with("broker") && label.is_some_and(|label| OTHER_PARTY_LABEL.is_match(label.text)))
}

fn parse_company(text: &str) -> Option<&str> {
    let name = COMPANY.find(text)?.as_str();
    let is_name =
        name.len() <= MAX_NAME_LENGTH && NAME_TERMINATOR.is_match(&text[name.len()..]) && !NOT_A_NAME.is_match(name);
    is_name.then_some(name)
}

fn normalize_name(name: &str) -> String {
    LEGAL_SUFFIX.replace_all(name, "").to_lowercase()
}
