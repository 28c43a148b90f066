//! The name and numbers under which a carrier is registered.

use serde::Serialize;

use crate::error::FieldErrors;
use crate::typed_values::{parse_dot_number, parse_line, parse_mc_number, parse_optional};

const MAX_LEGAL_NAME_LENGTH: usize = 120;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct Registration {
    pub legal_name: String,
    /// `None` for an intrastate carrier.
    pub mc_number: Option<String>,
    pub dot_number: String,
}

impl Registration {
    /// Returns the canonical values, which are complete only if `errors` gained nothing.
    pub(super) fn parse(&self, errors: &mut FieldErrors) -> Self {
        Self {
            legal_name: errors
                .check("legalName", parse_line(&self.legal_name, MAX_LEGAL_NAME_LENGTH))
                .unwrap_or_default(),
            mc_number: errors.check("mcNumber", parse_optional(self.mc_number.as_deref(), parse_mc_number)).flatten(),
            dot_number: errors.check("dotNumber", parse_dot_number(&self.dot_number)).unwrap_or_default(),
        }
    }
}
