//! The outcome of a form submission, which the session keeps until the next page shows it.

use std::collections::BTreeMap;
use std::fmt::Display;

use serde::{Deserialize, Serialize};

use super::filters::{to_sentence, to_words};
use super::form::Form;
use crate::error::ApiError;

#[derive(Clone, Debug, Default, Serialize, Deserialize)]
pub struct Flash {
    pub notice: Option<String>,
    pub rejected_form: Option<FormState>,
}

/// What a form shows: nothing at first, and the typed values with their errors after a refusal.
#[derive(Clone, Debug, Default, Serialize, Deserialize)]
pub struct FormState {
    pub(super) action: String,
    pub message: String,
    values: Form,
    field_errors: BTreeMap<String, String>,
}

impl FormState {
    pub(super) fn new(action: &str, values: Form, error: &actix_web::Error) -> Self {
        let field_errors = list_field_errors(error);
        let is_shown_at_fields = !field_errors.is_empty() && field_errors.keys().all(|name| values.has(name));
        let message = if is_shown_at_fields {
            "Nothing was saved. Check the marked fields.".to_owned()
        } else {
            describe_error(error)
        };
        Self { action: action.to_owned(), message, values, field_errors }
    }

    pub fn is_rejected(&self) -> bool {
        !self.action.is_empty()
    }

    pub fn has(&self, name: impl AsRef<str>) -> bool {
        self.values.has(name.as_ref())
    }

    /// Returns what was typed into the field, or `default` if the form was not submitted.
    pub fn get_or(&self, name: impl AsRef<str>, default: impl Display) -> String {
        let name = name.as_ref();
        if self.has(name) { self.values.get(name).to_owned() } else { default.to_string() }
    }

    pub fn get_error(&self, name: impl AsRef<str>) -> Option<&str> {
        self.field_errors.get(name.as_ref()).map(String::as_str)
    }
}

pub(super) fn describe_error(error: &actix_web::Error) -> String {
    let field_errors = list_field_errors(error);
    if !field_errors.is_empty() {
        let sentences: Vec<_> =
            field_errors.iter().map(|(name, message)| format!("{}: {message}", to_words(name))).collect();
        return sentences.join(" ");
    }
    match error.as_error::<ApiError>() {
        Some(error) => to_sentence(&error.message),
        None => to_sentence(&error.to_string()),
    }
}

fn list_field_errors(error: &actix_web::Error) -> BTreeMap<String, String> {
    let fields = error.as_error::<ApiError>().and_then(|error| error.details["fields"].as_object());
    fields
        .into_iter()
        .flatten()
        .map(|(name, code)| (name.clone(), describe_field_error(code.as_str().unwrap_or("invalid"))))
        .collect()
}

fn describe_field_error(code: &str) -> String {
    let message = match code {
        "required" => "Fill this in.",
        "invalid" => "This is not a valid value.",
        "last4_invalid" => "Enter only the last four digits.",
        "processor_card_id_taken" => "Another card already has this processor id.",
        "credit_limit_out_of_range" => "Enter at most $1,000,000.00.",
        "repayment_out_of_range" => "Enter an amount from $0.01 up to the balance.",
        "repayment_reference_taken" => "A repayment with this reference is already recorded.",
        "too_long" => "This is too long.",
        "amount_invalid" => "Enter dollars and cents, such as 1,250.00.",
        "email_invalid" => "Enter an e-mail address, such as name@example.com.",
        "mc_number_invalid" | "dot_number_invalid" => "Enter 1 to 8 digits.",
        "payment_amount_out_of_range" => "Enter an amount from $0.01 to $10,000,000.00.",
        "payment_date_out_of_range" => "Enter today or a date in the past year.",
        "rate_invalid" => "Enter a percentage with at most two decimals, such as 2.5.",
        _ => return to_sentence(&to_words(code)),
    };
    message.to_owned()
}
