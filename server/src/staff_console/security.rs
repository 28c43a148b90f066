//! CSRF protection and the response headers that restrict what a page may load.

use actix_web::body::BoxBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{self, HeaderMap};
use actix_web::middleware::{DefaultHeaders, Next};

use crate::error::ApiError;

const CONTENT_SECURITY_POLICY: &str = "default-src 'none'; script-src 'self'; style-src 'self'; \
    img-src 'self'; font-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

pub(super) fn create_security_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        .add((header::REFERRER_POLICY, "same-origin"))
        .add((header::CROSS_ORIGIN_RESOURCE_POLICY, "same-origin"))
}

/// Refuses a write unless the browser states that a page of this origin sent it. Scripts cannot
/// set these headers, so no form needs a token, and an upload is refused before it is read.
pub(super) async fn reject_cross_origin_writes(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    if request.method().is_safe() || is_same_origin(request.headers()) {
        return next.call(request).await;
    }
    Ok(request.error_response(ApiError::forbidden(
        "cross_origin_request",
        "This form was not sent from a page of the console, so nothing was changed.",
    )))
}

/// Browsers send `Sec-Fetch-Site` only to HTTPS and localhost, and `Origin` with every POST.
fn is_same_origin(headers: &HeaderMap) -> bool {
    let get_header = |name: &str| headers.get(name).and_then(|value| value.to_str().ok());
    match (get_header("sec-fetch-site"), get_header("origin")) {
        (Some(site), _) => site == "same-origin",
        (None, Some(origin)) => origin.split_once("://").is_some_and(|(_, host)| Some(host) == get_header("host")),
        (None, None) => false,
    }
}
