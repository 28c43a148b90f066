use actix_web::HttpResponse;
use actix_web::http::header::{ContentDisposition, ContentType, LOCATION};
use askama::Template;

use super::flash::Flash;
use crate::error::{ApiError, ApiResult};

pub fn render_page(page: &impl Template) -> ApiResult<HttpResponse> {
    let html = page.render().map_err(ApiError::internal)?;
    Ok(HttpResponse::Ok().content_type(ContentType::html()).body(html))
}

pub fn redirect_to(url: impl AsRef<str>) -> HttpResponse {
    HttpResponse::SeeOther().insert_header((LOCATION, url.as_ref())).finish()
}

/// Redirects to a page that shows `notice` once.
pub fn redirect_with_notice(url: impl AsRef<str>, notice: impl Into<String>) -> HttpResponse {
    let mut response = redirect_to(url);
    response.extensions_mut().insert(Flash { notice: Some(notice.into()), rejected_form: None });
    response
}

pub fn download_file(file_name: impl Into<String>, content_type: &str, content: Vec<u8>) -> HttpResponse {
    HttpResponse::Ok().content_type(content_type).insert_header(ContentDisposition::attachment(file_name)).body(content)
}
