use std::borrow::Cow;

const ZERO_FRACTIONS: [&str; 4] = [".0", ".00", ",0", ",00"];

/// Reads `48213.0` and `48,213` as `48213`. Text that is not a number is returned unchanged.
pub fn parse_identifier(text: &str) -> Result<Cow<'_, str>, &'static str> {
    if is_scientific_notation(text) {
        return Err("has lost digits to scientific notation. Format the column as text and save the file again");
    }
    let integer = ZERO_FRACTIONS.iter().find_map(|fraction| text.strip_suffix(fraction)).unwrap_or(text);
    Ok(if is_digits(integer) {
        Cow::Borrowed(integer)
    } else if has_thousands_separators(integer) {
        Cow::Owned(integer.replace(',', ""))
    } else {
        Cow::Borrowed(text)
    })
}

fn is_digits(text: &str) -> bool {
    !text.is_empty() && text.bytes().all(|byte| byte.is_ascii_digit())
}

fn has_thousands_separators(text: &str) -> bool {
    text.split_once(',').is_some_and(|(first_group, groups)| {
        is_digits(first_group)
            && first_group.len() <= 3
            && groups.split(',').all(|group| is_digits(group) && group.len() == 3)
    })
}

/// The `+` is required, since `12E4` can be an id.
fn is_scientific_notation(text: &str) -> bool {
    text.split_once("E+")
        .is_some_and(|(mantissa, exponent)| mantissa.split(['.', ',']).all(is_digits) && is_digits(exponent))
}
