//! Carriers' documents, for the review page and the support inbox.

use actix_web::{HttpResponse, get, web};
use serde::Deserialize;
use uuid::Uuid;

use crate::documents::{PageSize, build_file_response, build_page_response, get_document};
use crate::error::ApiResult;
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(download_document).service(show_page_image);
}

#[derive(Deserialize)]
struct PageImageQuery {
    #[serde(default)]
    size: PageSize,
}

#[get("/documents/{id}/file")]
async fn download_document(state: web::Data<AppState>, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let document = get_document(&mut *state.pool.acquire().await?, *id).await?;
    build_file_response(&state, &document).await
}

#[get("/documents/{id}/pages/{page_number}")]
async fn show_page_image(
    state: web::Data<AppState>,
    path: web::Path<(Uuid, i32)>,
    query: web::Query<PageImageQuery>,
) -> ApiResult<HttpResponse> {
    let (id, page_number) = *path;
    let document = get_document(&mut *state.pool.acquire().await?, id).await?;
    build_page_response(&state, &document, page_number, query.size).await
}
