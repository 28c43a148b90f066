//! A purchase as the processor or a statement reports it.

use jiff::Timestamp;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::geo::parse_state;
use crate::money::multiply_and_round;
use crate::table_reader::parse_identifier;

pub(super) const MAX_AMOUNT_CENTS: i64 = 10_000_000;
pub(super) const MAX_MILLIGALLONS: i64 = 10_000_000;
pub(super) const MAX_PRICE_MILLS: i64 = 1_000_000;
pub(super) const MAX_TEXT_LENGTH: usize = 200;
pub(super) const MAX_LINE_COUNT: usize = 50;
pub(super) const EARLIEST_DATE: Date = Date::constant(2000, 1, 1);

/// Mills a gallon times thousandths of a gallon is millionths of a dollar.
const MICRODOLLARS_PER_CENT: i64 = 10_000;

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "fuel_product", rename_all = "snake_case")]
#[schema(as = FuelProduct)]
pub enum Product {
    Diesel,
    Def,
    Reefer,
    Other,
}

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Merchant {
    /// The id of the station in the imported price list.
    pub station_id: Option<String>,
    pub name: String,
    pub city: Option<String>,
    /// The two-letter code of the state or province.
    pub state: Option<String>,
}

impl Merchant {
    /// Turns a US state's name into its code. Anything else, such as a province, is kept in upper case.
    pub(super) fn normalize_state(&mut self) {
        self.state =
            self.state.take().map(|text| parse_state(&text).map_or_else(|| text.to_uppercase(), str::to_owned));
    }
}

/// With the card, the identity of a purchase that arrives both as an event and on a statement.
#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
pub struct VendorInvoice {
    pub number: String,
    #[schema(value_type = String, format = Date)]
    pub date: Date,
}

impl VendorInvoice {
    pub(super) fn normalize_number(&self) -> String {
        Self::normalize_text(&self.number)
    }

    /// Returns `number` without case, outer spaces, a number format and the leading zeros that spreadsheets drop.
    pub(super) fn normalize_text(number: &str) -> String {
        let number = number.trim();
        match parse_identifier(number).as_deref().unwrap_or(number).trim_start_matches('0') {
            "" => "0".to_owned(),
            significant => significant.to_uppercase(),
        }
    }
}

#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProductLine {
    pub product: Product,
    /// Thousandths of a gallon; 0 for goods that are not sold by volume.
    #[serde(default)]
    pub milligallons: i64,
    pub card_price_mills: Option<i64>,
    pub posted_price_mills: Option<i64>,
    pub amount_cents: i64,
}

impl ProductLine {
    /// Returns (posted price − card price) × gallons, or 0 without both prices or a discount.
    /// Negative on a refunded line.
    pub fn calculate_savings_cents(&self) -> i64 {
        match (self.posted_price_mills, self.card_price_mills) {
            (Some(posted), Some(card)) if posted > card => calculate_fuel_cents(posted - card, self.milligallons),
            _ => 0,
        }
    }
}

/// Returns price × volume, rounded half away from zero.
pub fn calculate_fuel_cents(price_mills: i64, milligallons: i64) -> i64 {
    multiply_and_round(price_mills, milligallons, MICRODOLLARS_PER_CENT)
}

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = CardPurchase)]
pub struct Purchase {
    #[schema(value_type = String, format = DateTime)]
    pub occurred_at: Timestamp,
    pub merchant: Merchant,
    pub invoice: VendorInvoice,
    /// What the carrier is billed, fees included. It is trusted over the sum of the lines.
    pub total_cents: i64,
    #[serde(default)]
    pub lines: Vec<ProductLine>,
}

impl Purchase {
    /// Turns the positive amounts of a refund event into the negative ones that are stored.
    pub(super) fn negate_amounts(mut self) -> Self {
        self.total_cents = -self.total_cents;
        for line in &mut self.lines {
            line.amount_cents = -line.amount_cents;
            line.milligallons = -line.milligallons;
        }
        self
    }

    pub(super) fn is_refund(&self) -> bool {
        self.total_cents < 0
    }

    pub(super) fn sum_diesel_lines(&self, get_value: impl Fn(&ProductLine) -> i64) -> i64 {
        self.lines.iter().filter(|line| line.product == Product::Diesel).map(get_value).sum()
    }
}
