//! The bodies of the processor's webhook, and their validation.

use std::ops::RangeInclusive;

use jiff::tz::TimeZone;
use jiff::{SignedDuration, Timestamp};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::purchase::{
    EARLIEST_DATE, MAX_AMOUNT_CENTS, MAX_LINE_COUNT, MAX_MILLIGALLONS, MAX_PRICE_MILLS, MAX_TEXT_LENGTH,
};
use super::{Merchant, Product, Purchase, VendorInvoice};
use crate::banking_calendar::get_local_date;
use crate::error::{ApiResult, FieldErrors};
use crate::typed_values::{parse_line, parse_optional};

/// Allows for a pump whose clock or time zone is wrong.
const MAX_CLOCK_SKEW: SignedDuration = SignedDuration::from_hours(24);

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum CardEvent {
    Authorization(Authorization),
    #[serde(rename_all = "camelCase")]
    Settlement {
        card_id: String,
        authorization_id: Option<String>,
        purchase: Purchase,
    },
    #[serde(rename_all = "camelCase")]
    Void {
        card_id: String,
        authorization_id: String,
    },
    /// The amounts of `purchase` are those returned, as positive numbers.
    #[serde(rename_all = "camelCase")]
    Refund {
        card_id: String,
        purchase: Purchase,
    },
}

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = CardAuthorization)]
pub struct Authorization {
    /// The processor's id of the card.
    pub card_id: String,
    /// Absent for a pump's open-amount request.
    pub amount_cents: Option<i64>,
    #[serde(default)]
    pub products: Vec<Product>,
    pub merchant: Merchant,
    pub invoice: Option<VendorInvoice>,
}

/// A settlement, void or refund: an event that reports a fact and needs no decision.
#[derive(Debug, Clone)]
pub struct Completion {
    pub processor_card_id: String,
    /// The authorization whose hold ends.
    pub authorization_id: Option<String>,
    /// `None` for a void. Its amounts are negative for a refund.
    pub purchase: Option<Purchase>,
}

impl CardEvent {
    /// Checks every value, and puts text in canonical form.
    pub(super) fn normalize(mut self, now: Timestamp) -> ApiResult<Self> {
        let mut validator = Validator { errors: FieldErrors::default(), latest_time: now + MAX_CLOCK_SKEW };
        match &mut self {
            Self::Authorization(request) => {
                validator.check_text("cardId", &mut request.card_id);
                validator.check_range("amountCents", request.amount_cents, 1..=MAX_AMOUNT_CENTS);
                validator.check_merchant(&mut request.merchant);
                if let Some(invoice) = &mut request.invoice {
                    validator.check_invoice(invoice);
                }
            }
            Self::Settlement { card_id, authorization_id, purchase } => {
                validator.check_text("cardId", card_id);
                validator.check_optional_text("authorizationId", authorization_id);
                validator.check_purchase(purchase, 0);
            }
            Self::Void { card_id, authorization_id } => {
                validator.check_text("cardId", card_id);
                validator.check_text("authorizationId", authorization_id);
            }
            Self::Refund { card_id, purchase } => {
                validator.check_text("cardId", card_id);
                validator.check_purchase(purchase, 1);
            }
        }
        validator.errors.into_result()?;
        Ok(self)
    }
}

struct Validator {
    errors: FieldErrors,
    latest_time: Timestamp,
}

impl Validator {
    fn check_text(&mut self, field: &'static str, text: &mut String) {
        *text = self.errors.check(field, parse_line(text, MAX_TEXT_LENGTH)).unwrap_or_default();
    }

    fn check_optional_text(&mut self, field: &'static str, text: &mut Option<String>) {
        let parsed = parse_optional(text.as_deref(), |text| parse_line(text, MAX_TEXT_LENGTH));
        *text = self.errors.check(field, parsed).flatten();
    }

    fn check_range<T: PartialOrd>(&mut self, field: &'static str, value: Option<T>, range: RangeInclusive<T>) {
        if value.is_some_and(|value| !range.contains(&value)) {
            self.errors.add(field, "out_of_range");
        }
    }

    fn check_merchant(&mut self, merchant: &mut Merchant) {
        self.check_text("merchant.name", &mut merchant.name);
        self.check_optional_text("merchant.stationId", &mut merchant.station_id);
        self.check_optional_text("merchant.city", &mut merchant.city);
        self.check_optional_text("merchant.state", &mut merchant.state);
        merchant.normalize_state();
    }

    fn check_invoice(&mut self, invoice: &mut VendorInvoice) {
        self.check_text("invoice.number", &mut invoice.number);
        let latest_date = get_local_date(self.latest_time, &TimeZone::UTC);
        self.check_range("invoice.date", Some(invoice.date), EARLIEST_DATE..=latest_date);
    }

    fn check_purchase(&mut self, purchase: &mut Purchase, min_total_cents: i64) {
        self.check_merchant(&mut purchase.merchant);
        self.check_invoice(&mut purchase.invoice);
        if purchase.occurred_at > self.latest_time
            || get_local_date(purchase.occurred_at, &TimeZone::UTC) < EARLIEST_DATE
        {
            self.errors.add("occurredAt", "out_of_range");
        }
        self.check_range("totalCents", Some(purchase.total_cents), min_total_cents..=MAX_AMOUNT_CENTS);
        self.check_range("lines", Some(purchase.lines.len()), 0..=MAX_LINE_COUNT);
        for line in &purchase.lines {
            self.check_range("lines.amountCents", Some(line.amount_cents), -MAX_AMOUNT_CENTS..=MAX_AMOUNT_CENTS);
            self.check_range("lines.milligallons", Some(line.milligallons), 0..=MAX_MILLIGALLONS);
            self.check_range("lines.cardPriceMills", line.card_price_mills, 0..=MAX_PRICE_MILLS);
            self.check_range("lines.postedPriceMills", line.posted_price_mills, 0..=MAX_PRICE_MILLS);
        }
    }
}
