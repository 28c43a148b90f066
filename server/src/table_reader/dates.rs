//! Parses the usual spellings of a date, with an optional time.

use std::ops::RangeInclusive;
use std::sync::LazyLock;

use jiff::ToSpan;
use jiff::civil::{Date, DateTime, Time, date};
use regex::Regex;

const SUPPORTED_YEARS: RangeInclusive<i16> = 1990..=2099;
const SERIAL_EPOCH: Date = date(1899, 12, 30);
const MONTH_NAMES: [&str; 12] = [
    "january",
    "february",
    "march",
    "april",
    "may",
    "june",
    "july",
    "august",
    "september",
    "october",
    "november",
    "december",
];

static TIME_SUFFIX: LazyLock<Regex> = LazyLock::new(|| {
    Regex::new(r"(?i)[ T](\d{1,2}):(\d{2})(?::(\d{2})(?:\.\d+)?)? ?([ap]m)? ?(?:z|utc|[+-]\d{2}:?\d{2})?$")
        .expect("the pattern is valid")
});

/// How to read a date such as `1/2/2027`.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(super) enum DateOrder {
    MonthFirst,
    DayFirst,
}

/// Dates are month first, as in the US, unless `cells` have only dates that must be day first or,
/// with no proof either way, write them with dots.
pub(super) fn infer_date_order<'a>(cells: impl Iterator<Item = &'a str>) -> DateOrder {
    let mut order = DateOrder::MonthFirst;
    for cell in cells.filter(|cell| is_numeric_date(cell)) {
        match (parse_date_time(cell, DateOrder::MonthFirst), parse_date_time(cell, DateOrder::DayFirst)) {
            (Some(_), None) => return DateOrder::MonthFirst,
            (None, Some(_)) => order = DateOrder::DayFirst,
            (Some(month_first), Some(day_first)) if month_first != day_first && cell[..3].contains('.') => {
                order = DateOrder::DayFirst;
            }
            _ => {}
        }
    }
    order
}

fn is_numeric_date(cell: &str) -> bool {
    cell.is_ascii()
        && cell.starts_with(|character: char| character.is_ascii_digit())
        && cell.matches(['/', '.', '-']).count() >= 2
}

pub(super) fn parse_date_time(text: &str, order: DateOrder) -> Option<DateTime> {
    let date_time = match TIME_SUFFIX.captures(text) {
        Some(captures) => {
            let date = parse_date(&text[..captures.get(0)?.start()], order)?;
            date.to_datetime(parse_time(&captures)?)
        }
        None => parse_date(text, order).map(DateTime::from).or_else(|| parse_serial(text))?,
    };
    SUPPORTED_YEARS.contains(&date_time.year()).then_some(date_time)
}

fn parse_time(captures: &regex::Captures) -> Option<Time> {
    let get_number = |index| captures.get(index).map_or(Some(0), |group| group.as_str().parse::<i8>().ok());
    let hour = match captures.get(4).map(|meridiem| meridiem.as_str().eq_ignore_ascii_case("pm")) {
        Some(is_afternoon) => get_number(1)? % 12 + if is_afternoon { 12 } else { 0 },
        None => get_number(1)?,
    };
    Time::new(hour, get_number(2)?, get_number(3)?, 0).ok()
}

fn parse_date(text: &str, order: DateOrder) -> Option<Date> {
    let parts: Vec<&str> = text.split(['/', '-', '.', ' ', ',']).filter(|part| !part.is_empty()).collect();
    let is_word = |part: &str| part.starts_with(char::is_alphabetic);
    let (year, month, day) = match parts[..] {
        [compact] if compact.len() == 8 && compact.is_ascii() => (&compact[..4], &compact[4..6], &compact[6..]),
        [weekday, month, day, year] if is_word(weekday) && is_word(month) => (year, month, day),
        [month, day, year] if is_word(month) => (year, month, day),
        [year, month, day] if year.len() == 4 => (year, month, day),
        [day, month, year] if is_word(month) || order == DateOrder::DayFirst => (year, month, day),
        [month, day, year] => (year, month, day),
        _ => return None,
    };
    let century = if year.len() == 2 { 2000 } else { 0 };
    Date::new(year.parse::<i16>().ok()? + century, parse_month(month)?, day.parse().ok()?).ok()
}

fn parse_month(text: &str) -> Option<i8> {
    text.parse().ok().or_else(|| {
        let prefix = text.to_lowercase();
        let index = MONTH_NAMES.iter().position(|name| prefix.len() >= 3 && name.starts_with(&prefix))?;
        i8::try_from(index + 1).ok()
    })
}

/// Parses a spreadsheet's serial number: days since its epoch, with the time as a fraction.
fn parse_serial(text: &str) -> Option<DateTime> {
    let day_count: f64 = text.parse().ok().filter(|days| (1.0..100_000.0).contains(days))?;
    let second_count = (day_count * 86_400.0).round() as i64;
    DateTime::from(SERIAL_EPOCH).checked_add(second_count.seconds()).ok()
}
