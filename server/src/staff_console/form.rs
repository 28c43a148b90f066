//! The fields of a submitted form.

use std::str::FromStr;

use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpMessage, HttpRequest, web};
use futures_util::future::LocalBoxFuture;
use serde::{Deserialize, Serialize};

use crate::error::{ApiError, ApiResult};
use crate::typed_values::{ParseResult, parse_amount_cents, parse_line};

const MAX_TEXT_LENGTH: usize = 500;

/// Trimmed values by field name. The `require` methods fail with an error at that field.
#[derive(Clone, Debug, Default, Serialize, Deserialize)]
pub struct Form(Vec<(String, String)>);

impl Form {
    pub fn has(&self, name: &str) -> bool {
        self.iter().any(|(field_name, _)| field_name == name)
    }

    /// Returns the empty string for an absent field.
    pub fn get(&self, name: &str) -> &str {
        self.iter().find(|(field_name, _)| *field_name == name).map_or("", |(_, value)| value)
    }

    pub fn get_optional(&self, name: &str) -> Option<&str> {
        Some(self.get(name)).filter(|value| !value.is_empty())
    }

    pub fn get_all(&self, name: &str) -> Vec<&str> {
        self.iter().filter(|(field_name, _)| *field_name == name).map(|(_, value)| value).collect()
    }

    pub fn iter(&self) -> impl Iterator<Item = (&str, &str)> {
        self.0.iter().map(|(name, value)| (name.as_str(), value.as_str()))
    }

    pub fn require_with<T>(&self, name: &'static str, parse: impl FnOnce(&str) -> ParseResult<T>) -> ApiResult<T> {
        self.get_optional(name).ok_or("required").and_then(parse).map_err(|code| ApiError::invalid_field(name, code))
    }

    pub fn require<T: FromStr>(&self, name: &'static str) -> ApiResult<T> {
        self.require_with(name, |text| text.parse().map_err(|_| "invalid"))
    }

    /// Returns one line of at most 500 characters.
    pub fn require_text(&self, name: &'static str) -> ApiResult<String> {
        self.require_with(name, |text| parse_line(text, MAX_TEXT_LENGTH))
    }

    pub fn require_cents(&self, name: &'static str) -> ApiResult<i64> {
        self.require_with(name, parse_amount_cents)
    }

    /// Parses a field that may be left empty.
    pub fn parse_optional<T: FromStr>(&self, name: &'static str) -> ApiResult<Option<T>> {
        self.get_optional(name).map(|_| self.require(name)).transpose()
    }
}

impl FromRequest for Form {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let fields = web::Form::<Vec<(String, String)>>::from_request(request, payload);
        let request = request.clone();
        Box::pin(async move {
            let fields = fields.await?.into_inner();
            let form = Self(fields.iter().map(|(name, value)| (clean_text(name), clean_text(value))).collect());
            // The session middleware shows these values again if the handler refuses them.
            request.extensions_mut().insert(form.clone());
            Ok(form)
        })
    }
}

/// Browsers send line breaks as CRLF, and PostgreSQL cannot store NUL.
fn clean_text(text: &str) -> String {
    text.replace(['\r', '\0'], "").trim().to_owned()
}
