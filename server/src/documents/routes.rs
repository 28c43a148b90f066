use actix_multipart::Multipart;
use actix_web::http::header::{self, ContentDisposition, ContentEncoding};
use actix_web::{HttpRequest, HttpResponse, HttpResponseBuilder, delete, get, patch, post, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::changes::{DocumentTags, delete_document, retag_document};
use super::document::{Document, get_visible_document};
use super::files::{PageSize, delete_files, get_document_file, get_page_image};
use super::listing::{DocumentGroup, DocumentSearch, LoadChoice, list_document_groups, list_load_choices};
use super::multipart::{UploadForm, read_upload_form};
use super::suggestions::{DocumentSuggestions, get_suggestions};
use super::upload::{NewDocument, save_document};
use crate::auth::{Member, Owner};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(upload_document)
        .service(list_documents)
        .service(list_document_loads)
        .service(show_document)
        .service(update_document_tags)
        .service(remove_document)
        .service(download_document)
        .service(show_document_page)
        .service(show_document_suggestions);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PageImageQuery {
    #[serde(default)]
    #[param(inline, required = false)]
    size: PageSize,
}

/// Uploads a document: at most 25 MB and 50 pages.
#[utoipa::path(
    tag = "documents",
    request_body(content = UploadForm, content_type = "multipart/form-data"),
    responses((status = 201, body = Document)),
)]
#[post("/documents")]
async fn upload_document(
    state: web::Data<AppState>,
    member: Member,
    request: HttpRequest,
    multipart: Multipart,
) -> ApiResult<HttpResponse> {
    let form = read_upload_form(&request, multipart).await?;
    let document_type = form.document_type.ok_or_else(|| ApiError::invalid_field("type", "required"))?;
    let new_document = NewDocument {
        id: form.id.unwrap_or_else(Uuid::now_v7),
        uploader: member,
        tags: DocumentTags { document_type, load_ref: form.load_ref },
    };
    let document = save_document(&state, state.clock.now(), new_document, form.files).await?;
    Ok(HttpResponse::Created().json(document))
}

/// The documents that the user may see, grouped by load.
#[utoipa::path(tag = "documents", params(DocumentSearch, PageQuery), responses((status = 200, body = Page<DocumentGroup>)))]
#[get("/documents")]
async fn list_documents(
    state: web::Data<AppState>,
    member: Member,
    search: web::Query<DocumentSearch>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<DocumentGroup>>> {
    Ok(web::Json(list_document_groups(&mut *state.pool.acquire().await?, &member, &search, &page).await?))
}

/// The carrier's 20 most recent loads that have documents.
#[utoipa::path(tag = "documents", params(DocumentSearch), responses((status = 200, body = Vec<LoadChoice>)))]
#[get("/documents/loads")]
async fn list_document_loads(
    state: web::Data<AppState>,
    member: Member,
    search: web::Query<DocumentSearch>,
) -> ApiResult<web::Json<Vec<LoadChoice>>> {
    Ok(web::Json(list_load_choices(&mut *state.pool.acquire().await?, &member, &search).await?))
}

/// One document.
#[utoipa::path(tag = "documents", responses((status = 200, body = Document)))]
#[get("/documents/{id}")]
async fn show_document(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<Document>> {
    Ok(web::Json(get_visible_document(&mut *state.pool.acquire().await?, &member, *id).await?))
}

/// Sets the type and the load. 409 `document_attached` for a type change on a submitted invoice.
#[utoipa::path(tag = "documents", responses((status = 200, body = Document)))]
#[patch("/documents/{id}")]
async fn update_document_tags(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<Uuid>,
    body: web::Json<DocumentTags>,
) -> ApiResult<web::Json<Document>> {
    let mut transaction = state.pool.begin().await?;
    let document = retag_document(&mut transaction, &member, *id, body.into_inner()).await?;
    transaction.commit().await?;
    Ok(web::Json(document))
}

/// Deletes a document and its files. 409 `document_attached` when anything refers to it.
#[utoipa::path(tag = "documents", responses((status = 204)))]
#[delete("/documents/{id}")]
async fn remove_document(state: web::Data<AppState>, member: Member, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let document = delete_document(&mut transaction, state.clock.now(), &member, *id).await?;
    transaction.commit().await?;
    if let Err(error) = delete_files(&state.file_store, &document.storage_key).await {
        tracing::warn!(%error, document.storage_key, "cannot delete the files now; the queued job will");
    }
    Ok(HttpResponse::NoContent().finish())
}

/// A single upload as it came, or several images as one PDF.
#[utoipa::path(tag = "documents", responses((status = 200, description = "The file, of the document's mediaType", content_type = "*/*")))]
#[get("/documents/{id}/file")]
async fn download_document(state: web::Data<AppState>, member: Member, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let document = get_visible_document(&mut *state.pool.acquire().await?, &member, *id).await?;
    build_file_response(&state, &document).await
}

/// An upright image of one page, counted from 1.
#[utoipa::path(tag = "documents", params(PageImageQuery), responses((status = 200, description = "The page", content_type = "image/jpeg")))]
#[get("/documents/{id}/pages/{number}")]
async fn show_document_page(
    state: web::Data<AppState>,
    member: Member,
    path: web::Path<(Uuid, i32)>,
    query: web::Query<PageImageQuery>,
) -> ApiResult<HttpResponse> {
    let (id, page_number) = *path;
    let document = get_visible_document(&mut *state.pool.acquire().await?, &member, id).await?;
    build_page_response(&state, &document, page_number, query.size).await
}

/// What a rate confirmation PDF says.
#[utoipa::path(tag = "documents", responses((status = 200, body = DocumentSuggestions)))]
#[get("/documents/{id}/suggestions")]
async fn show_document_suggestions(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<DocumentSuggestions>> {
    Ok(web::Json(get_suggestions(&mut *state.pool.acquire().await?, owner, *id).await?))
}

/// The caller has checked access to `document`.
pub async fn build_file_response(state: &AppState, document: &Document) -> ApiResult<HttpResponse> {
    let extension = document.media_type.rsplit('/').next().unwrap_or_default();
    let file_name = format!("{}.{extension}", document.document_type.get_label());
    let file = get_document_file(state, document).await?;
    Ok(start_file_response(&document.media_type).insert_header(ContentDisposition::attachment(file_name)).body(file))
}

/// The caller has checked access to `document`.
pub async fn build_page_response(
    state: &AppState,
    document: &Document,
    page_number: i32,
    size: PageSize,
) -> ApiResult<HttpResponse> {
    let jpeg = get_page_image(state, document, page_number, size).await?;
    // A page never changes, so the client may keep it for the same credentials.
    Ok(start_file_response("image/jpeg")
        .insert_header((header::CACHE_CONTROL, "private, max-age=86400"))
        .insert_header((header::VARY, "Authorization, Cookie"))
        .body(jpeg))
}

fn start_file_response(media_type: &str) -> HttpResponseBuilder {
    let mut response = HttpResponse::Ok();
    response.content_type(media_type).insert_header(ContentEncoding::Identity);
    response
}
