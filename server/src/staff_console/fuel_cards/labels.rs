//! The console's words and tones for card values.

use crate::fuel_cards::{CardStatus, DeclineReason, FuelTransaction, Product, TransactionStatus};

/// Returns the tone and the label of a badge.
pub fn describe_card_status(status: &CardStatus) -> (&'static str, &'static str) {
    match status {
        CardStatus::Requested => ("info", "Requested"),
        CardStatus::Active => ("success", "Active"),
        CardStatus::Locked => ("warning", "Locked"),
        CardStatus::Closed => ("neutral", "Closed"),
    }
}

/// Returns the tone and the label of a badge.
pub fn describe_transaction_status(transaction: &FuelTransaction) -> (&'static str, &'static str) {
    match (transaction.status, transaction.decline_reason) {
        (_, Some(DeclineReason::CardLocked)) => ("error", "Declined: card locked"),
        (_, Some(DeclineReason::CardClosed)) => ("error", "Declined: card closed"),
        (_, Some(DeclineReason::CarrierNotVerified)) => ("error", "Declined: carrier not verified"),
        (_, Some(DeclineReason::ProductNotAllowed)) => ("error", "Declined: product"),
        (_, Some(DeclineReason::DailyLimit)) => ("error", "Declined: daily limit"),
        (_, Some(DeclineReason::CreditLimit)) => ("error", "Declined: credit limit"),
        (TransactionStatus::Declined, None) => ("error", "Declined"),
        (TransactionStatus::Pending, None) => ("warning", "Hold"),
        (TransactionStatus::Voided, None) => ("neutral", "Voided"),
        (TransactionStatus::Expired, None) => ("neutral", "Hold expired"),
        (TransactionStatus::Settled, None) => ("success", "Settled"),
        (TransactionStatus::Refund, None) => ("info", "Refund"),
    }
}

/// Returns the posted total, or else the amount that was held or declined.
pub fn get_shown_cents(transaction: &FuelTransaction) -> Option<i64> {
    match transaction.status {
        TransactionStatus::Settled | TransactionStatus::Refund => Some(transaction.total_cents),
        _ => transaction.authorized_cents,
    }
}

pub fn describe_products(products: &[Product]) -> String {
    let names = products.iter().map(|product| match product {
        Product::Diesel => "Diesel",
        Product::Def => "DEF",
        Product::Reefer => "Reefer fuel",
        Product::Other => "Store items",
    });
    names.collect::<Vec<_>>().join(", ")
}

pub fn describe_holder(user_name: &Option<String>, truck_unit: &Option<String>) -> String {
    match (user_name, truck_unit) {
        (Some(name), Some(unit)) => format!("{name}, truck {unit}"),
        (Some(name), None) => name.clone(),
        (None, Some(unit)) => format!("Truck {unit}"),
        (None, None) => "Unassigned".to_owned(),
    }
}

pub fn describe_location(city: &Option<String>, state: &Option<String>) -> String {
    city.iter().chain(state).map(String::as_str).collect::<Vec<_>>().join(", ")
}
