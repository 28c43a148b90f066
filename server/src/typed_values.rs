//! Parsers of values as people type them. Each returns the canonical form or an error code
//! for [`crate::error::FieldErrors`].

use std::sync::LazyLock;

use jiff::tz::TimeZone;
use regex::Regex;

pub type ParseResult<T> = Result<T, &'static str>;

const MAX_EMAIL_LENGTH: usize = 254;
const MAX_BANK_REFERENCE_LENGTH: usize = 80;

static AMOUNT_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^\$? *([0-9]{1,12}|[1-9][0-9]{0,2}(?:,[0-9]{3}){1,3})?(?:\.([0-9]{0,2}))?$"));
static MC_NUMBER_PATTERN: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"^(?:mc)?[ #:.-]*0*([1-9][0-9]{0,7})$"));
static DOT_NUMBER_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| compile_pattern(r"^(?:(?:u\.?s\.? *)?dot)?[ #:.-]*0*([1-9][0-9]{0,7})$"));
static EIN_PATTERN: LazyLock<Regex> = LazyLock::new(|| compile_pattern(r"^([0-9]{2})[ -]?([0-9]{7})$"));

fn compile_pattern(pattern: &str) -> Regex {
    Regex::new(pattern).expect("pattern is a valid regular expression")
}

/// Parses `3,212`, `$3,212.00` or `1024.35` to cents.
pub fn parse_amount_cents(text: &str) -> ParseResult<i64> {
    let captures = AMOUNT_PATTERN.captures(text.trim()).ok_or("amount_invalid")?;
    let dollars = captures.get(1).map_or("", |group| group.as_str()).replace(',', "");
    let cents = captures.get(2).map_or("", |group| group.as_str());
    if dollars.is_empty() && cents.is_empty() {
        return Err("amount_invalid");
    }
    format!("{dollars}{cents:0<2}").parse().map_err(|_| "amount_invalid")
}

/// Parses `MC-001234`, `mc# 1234` or `1234` to `1234`.
pub fn parse_mc_number(text: &str) -> ParseResult<String> {
    let text = text.trim().to_ascii_lowercase();
    Ok(MC_NUMBER_PATTERN.captures(&text).ok_or("mc_number_invalid")?[1].to_owned())
}

/// Parses `US DOT 1234567` or `01234567` to `1234567`.
pub fn parse_dot_number(text: &str) -> ParseResult<String> {
    let text = text.trim().to_ascii_lowercase();
    Ok(DOT_NUMBER_PATTERN.captures(&text).ok_or("dot_number_invalid")?[1].to_owned())
}

/// Parses `01-2345678` to nine digits.
pub fn parse_ein(text: &str) -> ParseResult<String> {
    let captures = EIN_PATTERN.captures(text.trim()).ok_or("ein_invalid")?;
    Ok(format!("{}{}", &captures[1], &captures[2]))
}

/// Returns the trimmed, lowercase address.
pub fn parse_email(text: &str) -> ParseResult<String> {
    let email = text.trim().to_lowercase();
    let address: lettre::Address = email.parse().map_err(|_| "email_invalid")?;
    let is_plain = !email.contains(['"', '[']) && !email.contains(char::is_whitespace);
    let is_valid = is_plain && email.len() <= MAX_EMAIL_LENGTH && address.domain().contains('.');
    is_valid.then_some(email).ok_or("email_invalid")
}

/// Parses a US telephone number to the form `(402) 555-0142`.
pub fn parse_phone(text: &str) -> ParseResult<String> {
    let digits = remove_characters(text, " ()-.+");
    let digits = digits.strip_prefix('1').unwrap_or(&digits);
    // No area code starts with 0 or 1.
    if digits.len() != 10 || digits.starts_with(['0', '1']) || !digits.bytes().all(|byte| byte.is_ascii_digit()) {
        return Err("phone_invalid");
    }
    Ok(format!("({}) {}-{}", &digits[..3], &digits[3..6], &digits[6..]))
}

/// Parses nine digits whose sum, weighted 3, 7, 1, is a non-zero multiple of ten.
pub fn parse_routing_number(text: &str) -> ParseResult<String> {
    let routing_number = remove_characters(text, " -");
    let digits: Option<Vec<u32>> = routing_number.chars().map(|character| character.to_digit(10)).collect();
    let digits = digits.filter(|digits| digits.len() == 9).ok_or("routing_number_invalid")?;
    let checksum: u32 = digits.iter().zip([3, 7, 1].iter().cycle()).map(|(digit, weight)| digit * weight).sum();
    (checksum > 0 && checksum.is_multiple_of(10)).then_some(routing_number).ok_or("routing_number_invalid")
}

/// Parses 4 to 17 digits, the most that an ACH entry holds.
pub fn parse_account_number(text: &str) -> ParseResult<String> {
    let digits = remove_characters(text, " -");
    let is_valid = (4..=17).contains(&digits.len()) && digits.bytes().all(|byte| byte.is_ascii_digit());
    is_valid.then_some(digits).ok_or("account_number_invalid")
}

/// Returns the IANA name of a time zone that the system knows.
pub fn parse_time_zone(text: &str) -> ParseResult<String> {
    // ICU reports these two zones by their former names, which not every system's database has.
    let name = match text.trim() {
        "America/Indianapolis" => "America/Indiana/Indianapolis",
        "America/Louisville" => "America/Kentucky/Louisville",
        name => name,
    };
    TimeZone::get(name).ok().and_then(|zone| zone.iana_name().map(str::to_owned)).ok_or("time_zone_invalid")
}

/// Parses a check number, or a bank's reference for a transfer.
pub fn parse_bank_reference(text: &str) -> ParseResult<String> {
    parse_line(text, MAX_BANK_REFERENCE_LENGTH)
}

/// Returns required single-line text with its white space collapsed.
pub fn parse_line(text: &str, max_length: usize) -> ParseResult<String> {
    let line = text.split_whitespace().collect::<Vec<_>>().join(" ");
    if line.is_empty() {
        Err("required")
    } else if line.chars().count() > max_length {
        Err("too_long")
    } else if line.contains(char::is_control) {
        Err("text_invalid")
    } else {
        Ok(line)
    }
}

/// Applies `parse` unless `text` is absent or blank.
pub fn parse_optional<T>(text: Option<&str>, parse: impl FnOnce(&str) -> ParseResult<T>) -> ParseResult<Option<T>> {
    text.filter(|text| !text.trim().is_empty()).map(parse).transpose()
}

/// Returns the key by which load references are compared: `LD-48213` and `ld 48213` give `LD48213`.
pub fn normalize_load_reference(text: &str) -> String {
    text.chars().filter(|character| character.is_alphanumeric()).flat_map(char::to_uppercase).collect()
}

/// Escapes the wildcards of SQL `LIKE`, so that `text` matches only itself.
pub fn escape_like_pattern(text: &str) -> String {
    text.replace('\\', r"\\").replace('%', r"\%").replace('_', r"\_")
}

fn remove_characters(text: &str, characters: &str) -> String {
    text.trim().replace(|character| characters.contains(character), "")
}
