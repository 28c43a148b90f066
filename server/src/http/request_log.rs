//! One log line per request.

use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

use crate::error::ApiError;

/// Logs the route pattern, because a path or query can hold a token or a user's location.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let response = next.call(request).await?;

    let method = response.request().method();
    let route = response.request().match_pattern();
    let status = response.status().as_u16();
    let duration_ms = started_at.elapsed().as_millis();
    let api_error = response.response().error().and_then(|error| error.as_error::<ApiError>());
    let code = api_error.map(|error| error.code);
    if response.status().is_server_error() {
        let cause = api_error.and_then(|error| error.cause.as_ref()).map(|cause| format!("{cause:#}"));
        tracing::error!(%method, route, status, duration_ms, code, cause, "request");
    } else {
        tracing::info!(%method, route, status, duration_ms, code, "request");
    }
    Ok(response)
}
