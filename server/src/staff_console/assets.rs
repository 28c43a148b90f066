//! The console's styles, script, fonts and icons, embedded in the binary.

use std::hash::{DefaultHasher, Hash, Hasher};

use actix_web::http::header::{CACHE_CONTROL, ETAG, IF_NONE_MATCH};
use actix_web::{HttpRequest, HttpResponse, get, web};

use crate::error::{ApiError, ApiResult};

const STYLES: &str = concat!(
    include_str!("../../assets/staff/styles/base.css"),
    include_str!("../../assets/staff/styles/layout.css"),
    include_str!("../../assets/staff/styles/components.css"),
    include_str!("../../assets/staff/styles/forms.css"),
    include_str!("../../assets/staff/styles/review.css"),
    include_str!("../../assets/staff/styles/support.css"),
);

/// Name, content type and content.
const ASSETS: [(&str, &str, &[u8]); 7] = [
    ("console.css", "text/css; charset=utf-8", STYLES.as_bytes()),
    ("console.js", "text/javascript", include_bytes!("../../assets/staff/console.js")),
    ("icons.svg", "image/svg+xml", include_bytes!("../../assets/staff/icons.svg")),
    ("logo.svg", "image/svg+xml", include_bytes!("../../assets/staff/logo.svg")),
    ("inter.woff2", "font/woff2", include_bytes!("../../assets/staff/fonts/inter.woff2")),
    ("dm-sans-700.woff2", "font/woff2", include_bytes!("../../assets/staff/fonts/dm-sans-700.woff2")),
    ("dm-mono-500.woff2", "font/woff2", include_bytes!("../../assets/staff/fonts/dm-mono-500.woff2")),
];

/// Browsers revalidate on each use, so a new release shows at once.
#[get("/assets/{name}")]
pub(super) async fn get_asset(request: HttpRequest, name: web::Path<String>) -> ApiResult<HttpResponse> {
    let (_, content_type, content) = ASSETS
        .into_iter()
        .find(|(asset_name, ..)| *asset_name == name.as_str())
        .ok_or_else(|| ApiError::not_found("asset_not_found", "No asset has this name."))?;

    let mut hasher = DefaultHasher::new();
    content.hash(&mut hasher);
    let entity_tag = format!("\"{:x}\"", hasher.finish());
    if request.headers().get(IF_NONE_MATCH).is_some_and(|value| *value == entity_tag) {
        return Ok(HttpResponse::NotModified().insert_header((CACHE_CONTROL, "no-cache")).finish());
    }
    Ok(HttpResponse::Ok()
        .content_type(content_type)
        .insert_header((ETAG, entity_tag))
        .insert_header((CACHE_CONTROL, "no-cache"))
        .body(content))
}
