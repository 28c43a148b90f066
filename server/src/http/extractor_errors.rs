//! Makes the framework's own refusals use the API's error format.

use actix_web::error::JsonPayloadError;
use actix_web::{HttpResponse, web};

use crate::error::{ApiError, ApiResult};

const MAX_JSON_BYTES: usize = 256 * 1024;

pub fn configure_extractors(config: &mut web::ServiceConfig) {
    config
        .app_data(
            web::JsonConfig::default()
                .limit(MAX_JSON_BYTES)
                .error_handler(|error, _| convert_json_error(&error).into()),
        )
        .app_data(
            web::QueryConfig::default()
                .error_handler(|error, _| ApiError::bad_request("malformed_request", error.to_string()).into()),
        )
        .app_data(
            web::PathConfig::default()
                .error_handler(|_, _| ApiError::not_found("not_found", "a path parameter is malformed").into()),
        );
}

/// Reads a JSON body without parsing it, with the limit and the errors of `web::Json`.
pub async fn read_json_bytes(payload: web::Payload) -> ApiResult<web::Bytes> {
    payload
        .to_bytes_limited(MAX_JSON_BYTES)
        .await
        .map_err(|_| convert_json_error(&JsonPayloadError::Overflow { limit: MAX_JSON_BYTES }))?
        .map_err(|_| ApiError::bad_request("malformed_request", "cannot read the request body"))
}

fn convert_json_error(error: &JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ApiError::payload_too_large("request_too_large", "a JSON body is limited to 256 KB")
        }
        JsonPayloadError::ContentType => {
            ApiError::unsupported_media_type("malformed_request", "Content-Type must be application/json")
        }
        JsonPayloadError::Deserialize(error) => ApiError::bad_request("malformed_request", describe_json_error(error)),
        _ => ApiError::bad_request("malformed_request", "cannot read the request body"),
    }
}

/// serde's message for a value of the wrong type quotes the value, which may be an EIN.
fn describe_json_error(error: &serde_json::Error) -> String {
    let message = error.to_string();
    match message.split_once(", expected ") {
        Some((_, expectation)) => format!("invalid JSON value, expected {expectation}"),
        None => message,
    }
}

pub async fn reject_unknown_route() -> ApiResult<HttpResponse> {
    Err(ApiError::not_found("not_found", "no route matches this method and path"))
}
