//! Suggests the next invoice number in the carrier's own format.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

const FIRST_NUMBER: &str = "INV-1001";
const RECENT_INVOICE_COUNT: i64 = 50;

/// A number split at its last run of digits: `INV-0042-A` is `INV-`, 42 in 4 digits, and `-A`.
struct NumberParts<'a> {
    prefix: &'a str,
    sequence: u64,
    digit_count: usize,
    suffix: &'a str,
}

fn parse_number(number: &str) -> Option<NumberParts<'_>> {
    let end = number.rfind(|character: char| character.is_ascii_digit())? + 1;
    let prefix = number[..end].trim_end_matches(|character: char| character.is_ascii_digit());
    let digits = &number[prefix.len()..end];
    Some(NumberParts { prefix, sequence: digits.parse().ok()?, digit_count: digits.len(), suffix: &number[end..] })
}

/// One more than the highest number that has the newest number's prefix.
/// `recent_numbers` is ordered newest first.
pub fn calculate_next_number(recent_numbers: &[String]) -> String {
    let parsed: Vec<_> = recent_numbers.iter().filter_map(|number| parse_number(number)).collect();
    let highest = parsed
        .iter()
        .filter(|parts| parts.prefix.eq_ignore_ascii_case(parsed[0].prefix))
        .max_by_key(|parts| parts.sequence);
    match highest {
        Some(NumberParts { prefix, sequence, digit_count, suffix }) => {
            format!("{prefix}{:0digit_count$}{suffix}", u128::from(*sequence) + 1)
        }
        None => FIRST_NUMBER.to_owned(),
    }
}

pub async fn suggest_number(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<String> {
    let recent_numbers = sqlx::query_scalar!(
        r#"SELECT number AS "number!" FROM invoices
           WHERE carrier_id = $1 AND number IS NOT NULL
           ORDER BY created_at DESC, id DESC LIMIT $2"#,
        carrier_id,
        RECENT_INVOICE_COUNT,
    )
    .fetch_all(connection)
    .await?;
    Ok(calculate_next_number(&recent_numbers))
}
