//! Template filters. A page's module imports this one for its templates to use them.

use askama::{Result, Values, filter_fn};
use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp};

use crate::money::{format_cents, format_rate, format_thousands};

/// The console shows times in the zone of the ACH deadlines.
const CONSOLE_TIME_ZONE: &str = "America/New_York";

/// Askama passes a filter its input by value or behind references, depending on the expression.
pub trait FilterInput<T> {
    fn to_value(&self) -> T;
}

impl<T, U: FilterInput<T>> FilterInput<T> for &U {
    fn to_value(&self) -> T {
        U::to_value(self)
    }
}

macro_rules! impl_filter_input {
    ($($input:ty => $value:ty),*) => {$(
        impl FilterInput<$value> for $input {
            fn to_value(&self) -> $value {
                <$value>::from(*self)
            }
        }
    )*};
}

impl_filter_input!(
    i32 => i32, i64 => i64, SignedDuration => SignedDuration,
    Date => Date, jiff_sqlx::Date => Date,
    Timestamp => Timestamp, jiff_sqlx::Timestamp => Timestamp
);

/// `$1,234.56`
#[filter_fn]
pub fn dollars(amount_cents: impl FilterInput<i64>, _: &dyn Values) -> Result<String> {
    Ok(format_cents(amount_cents.to_value()))
}

/// `2.5%`
#[filter_fn]
pub fn percent(rate_bps: impl FilterInput<i32>, _: &dyn Values) -> Result<String> {
    Ok(format_rate(rate_bps.to_value()))
}

/// `12,345`
#[filter_fn]
pub fn thousands(count: impl FilterInput<i64>, _: &dyn Values) -> Result<String> {
    Ok(format_thousands(count.to_value().unsigned_abs()))
}

/// `Jan 5, 2027`
#[filter_fn]
pub fn date(value: impl FilterInput<Date>, _: &dyn Values) -> Result<String> {
    Ok(value.to_value().strftime("%b %-d, %Y").to_string())
}

/// `Jan 5, 2027, 2:30 pm ET`
#[filter_fn]
pub fn time(value: impl FilterInput<Timestamp>, _: &dyn Values) -> Result<String> {
    let local_time = value.to_value().in_tz(CONSOLE_TIME_ZONE).map_err(askama::Error::custom)?;
    Ok(local_time.strftime("%b %-d, %Y, %-I:%M\u{a0}%P\u{a0}ET").to_string())
}

/// `12 min`, `3 h 12 min` or `2 days`
#[filter_fn]
pub fn duration(value: impl FilterInput<SignedDuration>, _: &dyn Values) -> Result<String> {
    let value = value.to_value();
    Ok(match (value.as_hours(), value.as_mins() % 60) {
        (..=0, minutes) => format!("{} min", minutes.max(1)),
        (hours @ 1..48, minutes) => format!("{hours} h {minutes} min"),
        (hours, _) => format!("{} days", hours / 24),
    })
}

/// Starts `text` with a capital and ends it with a period.
pub(super) fn to_sentence(text: &str) -> String {
    let mut characters = text.trim_end_matches('.').chars();
    let initial: String = characters.next().into_iter().flat_map(char::to_uppercase).collect();
    format!("{initial}{}.", characters.as_str())
}

/// `Send mail`, from `send_mail` or `sendMail`
#[filter_fn]
pub fn words(identifier: &str, _: &dyn Values) -> Result<String> {
    Ok(to_words(identifier))
}

pub(super) fn to_words(identifier: &str) -> String {
    let mut text = String::new();
    for character in identifier.chars() {
        match character {
            '_' | '.' => text.push(' '),
            _ if text.is_empty() => text.push(character.to_ascii_uppercase()),
            _ if character.is_ascii_uppercase() => text.extend([' ', character.to_ascii_lowercase()]),
            _ => text.push(character),
        }
    }
    text
}
