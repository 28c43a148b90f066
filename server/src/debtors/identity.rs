//! The fields that say who a debtor is.

use serde::Deserialize;
use utoipa::ToSchema;

use super::names::normalize_name;
use crate::error::FieldErrors;
use crate::typed_values::{ParseResult, parse_dot_number, parse_line, parse_mc_number, parse_optional};

const MAX_NAME_LENGTH: usize = 120;
const MAX_PLACE_NAME_LENGTH: usize = 60;

#[derive(Clone, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DebtorIdentity {
    pub name: String,
    pub mc_number: Option<String>,
    pub dot_number: Option<String>,
    pub city: Option<String>,
    pub state: Option<String>,
}

impl DebtorIdentity {
    /// Returns the canonical values, which are complete only if `errors` gained nothing.
    pub(super) fn parse(&self, errors: &mut FieldErrors) -> Self {
        let mut check_optional = |field, text: &Option<String>, parse: fn(&str) -> ParseResult<String>| {
            errors.check(field, parse_optional(text.as_deref(), parse)).flatten()
        };
        Self {
            mc_number: check_optional("mcNumber", &self.mc_number, parse_mc_number),
            dot_number: check_optional("dotNumber", &self.dot_number, parse_dot_number),
            city: check_optional("city", &self.city, parse_place_name),
            state: check_optional("state", &self.state, parse_place_name),
            name: errors.check("name", parse_debtor_name(&self.name)).unwrap_or_default(),
        }
    }
}

/// A name needs a letter or digit, or no search could find it.
pub(super) fn parse_debtor_name(text: &str) -> ParseResult<String> {
    let name = parse_line(text, MAX_NAME_LENGTH)?;
    if normalize_name(&name).is_empty() { Err("text_invalid") } else { Ok(name) }
}

pub(super) fn parse_place_name(text: &str) -> ParseResult<String> {
    parse_line(text, MAX_PLACE_NAME_LENGTH)
}
