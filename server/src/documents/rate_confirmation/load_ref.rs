//! Finds the broker's number for the load, among the pickup, PO, BOL and seal numbers.

use std::sync::LazyLock;

use regex::{Captures, Regex};

use super::grid::{Cell, Grid};
use super::lane::count_header_lines;
use super::{compile_pattern, find_unanimous};

/// A "reference" or "confirmation" number further down belongs to a stop.
const MAX_HEADER_LINE_COUNT: usize = 8;
const MIN_DIGIT_COUNT: usize = 3;

static LABEL: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"(\b(?<qualifier>[a-z']+) )?\b(?<noun>load|order|pro|shipment|trip|tender|booking|confirmation|reference|ref)\b\.?( (confirmation|tender|reference|ref)\b)?(?<marker>\s*(#|(number|num|nbr|no|id)\b\.?))?([\s:#]|- )*",
    )
});
static OTHER_PARTY: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^(customer|cust|shipper|consignee|receiver|carrier|pickup|pick|pu|up|delivery|del|purchase|sales|po|bol|your|previous|prior|replaces|appointment|appt)('?s)?$",
    )
});
static VALUE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^#? ?(?<value>((?-i:[A-Z]{1,4}) )?[a-z0-9][a-z0-9-]{2,28}[a-z0-9]|[0-9]{3})(?<rest>$|[\s,;)|].*|\.($|\s.*))",
    )
});
static NOT_A_REFERENCE: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(
        r"^([0-9]{4}-[0-9]{2}-[0-9]{2}|[0-9]{1,2}-\w{1,3}-[0-9]{2,4}|[0-9]{3}-[0-9]{3}-[0-9]{4})\b|^(mc|dot|po|bol)\b|^[0-9,]+ ?(lbs?|pounds|ft|miles|mi|pallets|pieces)\b|^[0-9]+,[0-9]",
    )
});

/// From the most to the least likely to be the number that the broker expects on an invoice.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
enum Rank {
    Load,
    Order,
    Reference,
}

pub fn find_load_ref(grid: Grid) -> Option<String> {
    let header_line_count = count_header_lines(grid).min(MAX_HEADER_LINE_COUNT);
    let candidates: Vec<(Rank, &str)> = grid
        .iter_cells()
        .flat_map(|cell| {
            LABEL.captures_iter(cell.text).filter_map(move |label| {
                Some((rank_label(&label, cell.line_index < header_line_count)?, read_value(cell, &label)?))
            })
        })
        .collect();
    let best_rank = candidates.iter().map(|(rank, _)| *rank).min()?;
    let values = candidates.iter().filter(|(rank, _)| *rank == best_rank).map(|(_, value)| *value);
    find_unanimous(values).map(str::to_owned)
}

fn read_value<'a>(cell: Cell<'a>, label: &Captures) -> Option<&'a str> {
    let label_range = label.get(0)?.range();
    let remainder = &cell.text[label_range.end..];
    if !remainder.is_empty() {
        return parse_value(remainder);
    }
    let is_field_label = label.name("marker").is_some() || cell.text.ends_with(':') || label_range.start == 0;
    [cell.find_right(), cell.find_below()]
        .into_iter()
        .flatten()
        .filter(|_| is_field_label)
        .find_map(|neighbor| parse_value(neighbor.text).filter(|value| neighbor.text.ends_with(value)))
}

fn rank_label(label: &Captures, is_in_header: bool) -> Option<Rank> {
    let qualifier = label.name("qualifier").map_or("", |qualifier| qualifier.as_str()).to_lowercase();
    // "Carrier Load Confirmation" is the document's title; "Carrier Load #" is the carrier's own number.
    let is_title = qualifier == "carrier" && label[0].to_lowercase().contains("confirmation");
    if OTHER_PARTY.is_match(&qualifier) && !is_title {
        return None;
    }
    match (qualifier.as_str(), label["noun"].to_lowercase().as_str()) {
        ("load", _) | (_, "load") => Some(Rank::Load),
        (_, "confirmation" | "reference" | "ref") => is_in_header.then_some(Rank::Reference),
        _ => Some(Rank::Order),
    }
}

fn parse_value(text: &str) -> Option<&str> {
    let value = VALUE.captures(text)?.name("value")?.as_str();
    let digit_count = value.chars().filter(char::is_ascii_digit).count();
    (digit_count >= MIN_DIGIT_COUNT && !NOT_A_REFERENCE.is_match(text)).then_some(value)
}
