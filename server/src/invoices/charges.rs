//! The lines that itemize an invoice's amount.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ChargeKind {
    Linehaul,
    FuelSurcharge,
    Detention,
    Layover,
    Lumper,
    Other,
    /// Money that the broker has already paid. It is subtracted from the total.
    BrokerAdvance,
}

impl ChargeKind {
    /// The wording used on the invoice page and in the staff console.
    pub fn get_label(self) -> &'static str {
        match self {
            Self::Linehaul => "Linehaul",
            Self::FuelSurcharge => "Fuel surcharge",
            Self::Detention => "Detention",
            Self::Layover => "Layover",
            Self::Lumper => "Lumper",
            Self::Other => "Other",
            Self::BrokerAdvance => "Less broker's advance",
        }
    }
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Charge {
    pub kind: ChargeKind,
    /// Never negative: `kind` decides the sign.
    pub amount_cents: i64,
    #[serde(default)]
    pub description: Option<String>,
}

impl Charge {
    pub fn get_signed_cents(&self) -> i64 {
        match self.kind {
            ChargeKind::BrokerAdvance => -self.amount_cents,
            _ => self.amount_cents,
        }
    }

    pub fn get_label(&self) -> String {
        match &self.description {
            Some(description) => format!("{}: {description}", self.kind.get_label()),
            None => self.kind.get_label().to_owned(),
        }
    }
}

/// Negative when the broker's advance exceeds the other lines.
pub fn sum_charges(charges: &[Charge]) -> i64 {
    charges.iter().map(Charge::get_signed_cents).sum()
}
