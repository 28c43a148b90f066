//! The rules of an authorization, free of I/O.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{CardStatus, Product};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "decline_reason", rename_all = "snake_case")]
pub enum DeclineReason {
    CardLocked,
    CardClosed,
    CarrierNotVerified,
    ProductNotAllowed,
    DailyLimit,
    CreditLimit,
}

/// The state of a card and its carrier at the moment of an authorization.
#[derive(Debug, Clone)]
pub struct SpendingControls {
    pub card_status: CardStatus,
    pub is_carrier_verified: bool,
    pub allowed_products: Vec<Product>,
    /// Negative after a settlement above its hold, or after a limit was lowered.
    pub daily_remaining_cents: i64,
    pub credit_remaining_cents: i64,
}

impl SpendingControls {
    pub fn find_blocked_product(&self, products: &[Product]) -> Option<Product> {
        products.iter().copied().find(|product| !self.allowed_products.contains(product))
    }

    /// Returns the amount to hold. A `requested_cents` of `None` is a pump's open-amount request,
    /// which is approved for all that is left of both limits.
    pub fn decide_authorization(
        &self,
        requested_cents: Option<i64>,
        products: &[Product],
    ) -> Result<i64, DeclineReason> {
        match self.card_status {
            CardStatus::Active => {}
            CardStatus::Locked => return Err(DeclineReason::CardLocked),
            CardStatus::Requested | CardStatus::Closed => return Err(DeclineReason::CardClosed),
        }
        if !self.is_carrier_verified {
            return Err(DeclineReason::CarrierNotVerified);
        }
        if self.find_blocked_product(products).is_some() {
            return Err(DeclineReason::ProductNotAllowed);
        }

        let available_cents = self.daily_remaining_cents.min(self.credit_remaining_cents);
        let hold_cents = requested_cents.unwrap_or(available_cents);
        if (1..=available_cents).contains(&hold_cents) {
            Ok(hold_cents)
        } else if self.credit_remaining_cents < hold_cents.max(1) {
            // Named first when both are exceeded, because raising the daily limit would not help.
            Err(DeclineReason::CreditLimit)
        } else {
            Err(DeclineReason::DailyLimit)
        }
    }
}
