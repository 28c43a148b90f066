//! The error type of every feature function and handler.

use std::collections::BTreeMap;

use actix_web::http::StatusCode;
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;

pub type ApiResult<T> = Result<T, ApiError>;

#[derive(Debug, thiserror::Error)]
#[error("{code}: {message}")]
pub struct ApiError {
    pub status: StatusCode,
    /// A stable identifier, for which the app shows its own words.
    pub code: &'static str,
    /// Technical English, sent to the client.
    pub message: String,
    pub details: Value,
    /// Logged, and never sent to the client.
    #[source]
    pub cause: Option<anyhow::Error>,
}

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorResponse<'a> {
    code: &'a str,
    message: &'a str,
    #[schema(value_type = Option<Object>)]
    details: &'a Value,
}

impl ApiError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        Self { status, code, message: message.into(), details: Value::Null, cause: None }
    }

    pub fn bad_request(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::BAD_REQUEST, code, message)
    }

    pub fn unauthorized() -> Self {
        Self::new(StatusCode::UNAUTHORIZED, "unauthorized", "the session token is missing, invalid or revoked")
    }

    pub fn forbidden(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, code, message)
    }

    /// Also the answer for a record of another carrier, so that its existence is not revealed.
    pub fn not_found(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::NOT_FOUND, code, message)
    }

    pub fn conflict(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn payload_too_large(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::PAYLOAD_TOO_LARGE, code, message)
    }

    pub fn unsupported_media_type(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNSUPPORTED_MEDIA_TYPE, code, message)
    }

    pub fn unprocessable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    pub fn too_many_requests(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::TOO_MANY_REQUESTS, code, message)
    }

    pub fn service_unavailable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, code, message)
    }

    pub fn internal(cause: impl Into<anyhow::Error>) -> Self {
        Self::new(StatusCode::INTERNAL_SERVER_ERROR, "internal_error", "internal server error").with_cause(cause)
    }

    /// A 422 for one field, in the format of [`FieldErrors`].
    pub fn invalid_field(field: &'static str, code: &'static str) -> Self {
        FieldErrors(BTreeMap::from([(field, code)])).into()
    }

    pub fn with_details(self, details: Value) -> Self {
        Self { details, ..self }
    }

    pub fn with_cause(self, cause: impl Into<anyhow::Error>) -> Self {
        Self { cause: Some(cause.into()), ..self }
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        HttpResponse::build(self.status).json(ErrorResponse {
            code: self.code,
            message: &self.message,
            details: &self.details,
        })
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        Self::internal(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        let sql_state = error.as_database_error().and_then(|error| error.code());
        match (&error, sql_state.as_deref()) {
            // character_not_in_repertoire, untranslatable_character
            (_, Some("22021" | "22P05")) => {
                Self::bad_request("malformed_request", "text must not contain a NUL character")
            }
            // datetime_field_overflow
            (_, Some("22008")) => Self::bad_request("malformed_request", "a date is out of range"),
            (sqlx::Error::PoolTimedOut | sqlx::Error::Io(_), _) => {
                Self::service_unavailable("service_unavailable", "the database is unavailable").with_cause(error)
            }
            _ => Self::internal(error),
        }
    }
}

/// Turns the violation of a named constraint into a client error.
pub trait MapConstraint<T> {
    fn map_constraint(self, constraint_name: &str, create_error: impl FnOnce() -> ApiError) -> ApiResult<T>;
}

impl<T> MapConstraint<T> for Result<T, sqlx::Error> {
    fn map_constraint(self, constraint_name: &str, create_error: impl FnOnce() -> ApiError) -> ApiResult<T> {
        self.map_err(|error| {
            let violated_name = error.as_database_error().and_then(|error| error.constraint());
            if violated_name == Some(constraint_name) { create_error() } else { error.into() }
        })
    }
}

/// Collects an error code per request field, so that a form can show all of them at once.
/// Converts to 422 `validation_failed` with `details.fields`.
#[derive(Debug, Default)]
pub struct FieldErrors(BTreeMap<&'static str, &'static str>);

impl FieldErrors {
    pub fn add(&mut self, field: &'static str, code: &'static str) {
        self.0.entry(field).or_insert(code);
    }

    /// Returns the parsed value, or records the error code of `result` for `field`.
    pub fn check<T>(&mut self, field: &'static str, result: Result<T, &'static str>) -> Option<T> {
        result.map_err(|code| self.add(field, code)).ok()
    }

    pub fn into_result(self) -> ApiResult<()> {
        if self.0.is_empty() { Ok(()) } else { Err(self.into()) }
    }
}

impl From<FieldErrors> for ApiError {
    fn from(FieldErrors(fields): FieldErrors) -> Self {
        let descriptions: Vec<_> = fields.iter().map(|(field, code)| format!("{field} ({code})")).collect();
        Self::unprocessable("validation_failed", format!("invalid fields: {}", descriptions.join(", ")))
            .with_details(json!({ "fields": fields }))
    }
}
