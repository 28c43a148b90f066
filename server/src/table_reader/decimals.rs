//! Parses decimal numbers into scaled integers, with no floating-point step.

const NOT_A_NUMBER: &str = "is not a number";
const TOO_LARGE: &str = "is too large";
const AMBIGUOUS_COMMA: &str = "has a comma that may mark decimals or thousands; write it with a decimal point";

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(super) enum DecimalMark {
    Point,
    Comma,
    /// Nothing in the file tells whether `3,459` is about three or about three thousand.
    Unknown,
}

/// Returns the mark used by most of the cells that can be read in only one way.
pub(super) fn infer_decimal_mark<'a>(cells: impl Iterator<Item = &'a str>) -> Option<DecimalMark> {
    let (mut point_count, mut comma_count) = (0_usize, 0_usize);
    for cell in cells.filter(|cell| cell.contains(['.', ','])) {
        let (_, magnitude) = split_sign(cell);
        match (split_digits(magnitude, '.', ','), split_digits(magnitude, ',', '.')) {
            (Some(_), None) => point_count += 1,
            (None, Some(_)) => comma_count += 1,
            _ => {}
        }
    }
    match (point_count, comma_count) {
        (0, 0) => None,
        _ if comma_count > point_count => Some(DecimalMark::Comma),
        _ => Some(DecimalMark::Point),
    }
}

/// Returns `text` times 10^`scale`, rounded half away from zero, or what is wrong with it.
pub(super) fn parse_decimal(text: &str, scale: u32, mark: DecimalMark) -> Result<i64, &'static str> {
    let (is_negative, magnitude) = split_sign(text);
    let (mantissa, exponent) = match magnitude.split_once(['e', 'E']) {
        Some((mantissa, exponent)) => (mantissa, exponent.parse::<i8>().map_err(|_| NOT_A_NUMBER)?),
        None => (magnitude, 0),
    };
    let (digits, fraction_length) = match mark {
        DecimalMark::Unknown if mantissa.contains(',') => return Err(AMBIGUOUS_COMMA),
        DecimalMark::Point | DecimalMark::Unknown => split_digits(mantissa, '.', ','),
        DecimalMark::Comma => split_digits(mantissa, ',', '.'),
    }
    .ok_or(NOT_A_NUMBER)?;

    let unscaled: i128 = digits.parse().map_err(|_| TOO_LARGE)?;
    let shift = i64::from(scale) + i64::from(exponent) - fraction_length as i64;
    let factor = u32::try_from(shift.abs()).ok().and_then(|power| 10_i128.checked_pow(power));
    let scaled = match factor {
        Some(factor) if shift >= 0 => unscaled.checked_mul(factor),
        Some(factor) => unscaled.checked_add(factor / 2).map(|sum| sum / factor),
        None => (shift < 0).then_some(0),
    };
    let value = scaled.and_then(|value| i64::try_from(value).ok()).ok_or(TOO_LARGE)?;
    Ok(if is_negative { -value } else { value })
}

/// Removes the currency and the sign, which is a minus on either side or parentheses.
fn split_sign(text: &str) -> (bool, &str) {
    fn trim_currency(text: &str) -> &str {
        text.trim_start_matches("USD").trim_end_matches("USD").trim_matches(['$', ' '])
    }
    let text = trim_currency(text);
    let negated = text
        .strip_prefix(['-', '\u{2212}'])
        .or_else(|| text.strip_suffix('-'))
        .or_else(|| text.strip_prefix('(')?.strip_suffix(')'));
    match negated {
        Some(magnitude) => (true, trim_currency(magnitude)),
        None => (false, text.strip_prefix('+').unwrap_or(text)),
    }
}

/// Returns all digits of a well-formed number, and how many of them follow the decimal mark.
fn split_digits(text: &str, decimal_mark: char, group_mark: char) -> Option<(String, usize)> {
    let (integer, fraction) = text.split_once(decimal_mark).unwrap_or((text, ""));
    let groups: Vec<&str> = integer.split([group_mark, ' ']).collect();
    let is_grouping_valid = groups.len() == 1
        || ((1..=3).contains(&groups[0].len())
            && !groups[0].starts_with('0')
            && groups[1..].iter().all(|group| group.len() == 3));
    let digits = groups.concat() + fraction;
    let is_numeric = !digits.is_empty() && digits.bytes().all(|byte| byte.is_ascii_digit());
    (is_grouping_valid && is_numeric).then_some((digits, fraction.len()))
}
