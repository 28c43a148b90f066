//! Shows an error as a page instead of the API's JSON.

use actix_web::body::BoxBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::StatusCode;
use actix_web::http::header::{CONTENT_TYPE, HeaderValue};
use actix_web::middleware::Next;
use askama::Template;

use super::flash::describe_error;
use crate::error::ApiError;

#[derive(Template)]
#[template(path = "staff/error.html")]
struct ErrorPage {
    status: u16,
    title: &'static str,
    message: String,
}

pub(super) async fn render_errors_as_pages(
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    let mut response = next.call(request).await?;
    let Some(error) = response.response().error() else {
        return Ok(response);
    };
    let status = response.status();
    let (title, message) = match status {
        StatusCode::NOT_FOUND => ("Not found", describe_error(error)),
        _ if status.is_client_error() => ("That did not go through", describe_error(error)),
        _ => ("Something went wrong", "The error is in the server log. Go back and try again.".to_owned()),
    };
    let html = ErrorPage { status: status.as_u16(), title, message }.render().map_err(ApiError::internal)?;

    // The response keeps its error, which the request log reads.
    response.headers_mut().insert(CONTENT_TYPE, HeaderValue::from_static("text/html; charset=utf-8"));
    Ok(response.map_body(|_, _| BoxBody::new(html)))
}
