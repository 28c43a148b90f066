//! Amounts in integer cents, rates in basis points, and the fee formula.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const BPS_PER_UNIT: i32 = 10_000;

/// A carrier's factoring terms.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Terms {
    pub advance_rate_bps: i32,
    pub fee_rate_bps: i32,
}

impl Terms {
    /// The advance must be positive, and advance and fee together at most 100%.
    pub fn is_valid(self) -> bool {
        self.advance_rate_bps > 0 && self.fee_rate_bps >= 0 && self.fee_rate_bps <= BPS_PER_UNIT - self.advance_rate_bps
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Fees {
    pub advance_cents: i64,
    pub reserve_cents: i64,
    pub fee_cents: i64,
    /// The reserve less the fee, paid when the debtor pays.
    pub release_cents: i64,
    pub net_cents: i64,
}

pub fn calculate_fees(amount_cents: i64, terms: Terms) -> Fees {
    let advance_cents = apply_rate(amount_cents, terms.advance_rate_bps);
    let reserve_cents = amount_cents - advance_cents;
    let fee_cents = apply_rate(amount_cents, terms.fee_rate_bps);
    // Advance and fee can both round up, which leaves the reserve one cent short of the fee.
    // The factor absorbs that cent.
    let release_cents = (reserve_cents - fee_cents).max(0);
    Fees { advance_cents, reserve_cents, fee_cents, release_cents, net_cents: advance_cents + release_cents }
}

/// Returns `amount_cents` times `rate_bps`, rounded half-up to the cent.
pub fn apply_rate(amount_cents: i64, rate_bps: i32) -> i64 {
    multiply_and_round(amount_cents, rate_bps.into(), BPS_PER_UNIT.into())
}

/// Returns `value * numerator / denominator`, with a half rounded away from zero and the result
/// saturated to `i64`. `denominator` must be positive.
pub fn multiply_and_round(value: i64, numerator: i64, denominator: i64) -> i64 {
    let product = i128::from(value) * i128::from(numerator);
    let denominator = i128::from(denominator);
    let magnitude = (product.abs() + denominator / 2) / denominator;
    i64::try_from(magnitude).unwrap_or(i64::MAX) * product.signum() as i64
}

/// Formats 123456 as `$1,234.56`.
pub fn format_cents(amount_cents: i64) -> String {
    let sign = if amount_cents < 0 { "-" } else { "" };
    let magnitude = amount_cents.unsigned_abs();
    format!("{sign}${}.{:02}", format_thousands(magnitude / 100), magnitude % 100)
}

/// Formats 1234567 as `1,234,567`.
pub fn format_thousands(value: u64) -> String {
    if value < 1000 {
        return value.to_string();
    }
    format!("{},{:03}", format_thousands(value / 1000), value % 1000)
}

/// Formats 9700 as `97%` and 250 as `2.5%`.
pub fn format_rate(rate_bps: i32) -> String {
    let decimal = format!("{}.{:02}", rate_bps / 100, rate_bps % 100);
    format!("{}%", decimal.trim_end_matches('0').trim_end_matches('.'))
}
