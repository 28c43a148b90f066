//! A document in the file store. Under its `storage_key` are the uploaded files (`file-1`, ...),
//! the page images rendered so far (`preview-1.jpg`, `thumbnail-1.jpg`, ...) and the `committed` marker.

use futures_util::{StreamExt, TryStreamExt};
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt, PutPayload};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::document::{Document, create_not_found_error};
use super::refusal::convert_decode_error;
use super::rendering::RenderPage;
use crate::error::{ApiError, ApiResult};
use crate::jobs::{Job, enqueue_job};
use crate::pdf::{InvoicePage, PdfWriter, write_invoice_pages};
use crate::state::AppState;

#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PageSize {
    /// 360 pixels along the longer side.
    Thumbnail,
    /// Up to 2,200 pixels along the longer side: 200 dpi on Letter paper.
    #[default]
    Preview,
}

impl PageSize {
    fn get_long_edge(self) -> u16 {
        match self {
            Self::Thumbnail => 360,
            Self::Preview => 2200,
        }
    }

    fn build_path(self, storage_key: &str, page_number: i32) -> Path {
        let name = match self {
            Self::Thumbnail => "thumbnail",
            Self::Preview => "preview",
        };
        Path::from(format!("{storage_key}/{name}-{page_number}.jpg"))
    }
}

pub(super) async fn put_files(store: &dyn ObjectStore, storage_key: &str, files: Vec<Vec<u8>>) -> ApiResult<()> {
    for (file_number, file) in (1..).zip(files) {
        store.put(&build_file_path(storage_key, file_number), file.into()).await.map_err(convert_store_error)?;
    }
    Ok(())
}

pub(super) async fn put_commit_marker(store: &dyn ObjectStore, storage_key: &str) -> ApiResult<()> {
    store.put(&build_marker_path(storage_key), PutPayload::new()).await.map_err(convert_store_error)?;
    Ok(())
}

pub(super) async fn has_commit_marker(store: &dyn ObjectStore, storage_key: &str) -> ApiResult<bool> {
    has_object(store, &build_marker_path(storage_key)).await
}

/// Queues the deletion of the files, which happens only if the surrounding transaction commits.
pub(super) async fn discard_files(connection: &mut PgConnection, storage_key: &str) -> ApiResult<()> {
    enqueue_job(connection, Job::DeleteDocumentFiles { storage_key: storage_key.to_owned() }).await
}

/// Deletes the uploaded files and the page images. Does nothing when they are already gone.
pub async fn delete_files(store: &dyn ObjectStore, storage_key: &str) -> object_store::Result<()> {
    let paths = store.list(Some(&Path::from(storage_key))).map_ok(|object| object.location).boxed();
    let mut results = store.delete_stream(paths);
    while let Some(result) = results.next().await {
        match result {
            Ok(_) | Err(object_store::Error::NotFound { .. }) => {}
            Err(error) => return Err(error),
        }
    }
    Ok(())
}

/// Returns a single upload as it came, and several images as one PDF.
pub async fn get_document_file(state: &AppState, document: &Document) -> ApiResult<Vec<u8>> {
    if document.file_count == 1 {
        return read_uploaded_file(&state.file_store, document, 1).await;
    }
    write_pdf(state, document.document_type.get_label().to_owned(), None, std::slice::from_ref(document)).await
}

/// Returns one PDF: the invoice, then every page of `documents` in order.
pub async fn build_packet(state: &AppState, invoice: InvoicePage, documents: &[Document]) -> ApiResult<Vec<u8>> {
    write_pdf(state, format!("Invoice {}", invoice.number), Some(invoice), documents).await
}

/// Returns an upright JPEG of a page, counted from 1. It is rendered once and then kept.
pub async fn get_page_image(
    state: &AppState,
    document: &Document,
    page_number: i32,
    size: PageSize,
) -> ApiResult<Vec<u8>> {
    if !(1..=document.pages).contains(&page_number) {
        let message = format!("page {page_number} is not between 1 and {}", document.pages);
        return Err(ApiError::not_found("page_not_found", message));
    }
    let path = size.build_path(&document.storage_key, page_number);
    if let Some(jpeg) = read_object(&state.file_store, &path).await? {
        return Ok(jpeg);
    }
    let jpeg = render_page(state, document, page_number, size).await?;
    state.file_store.put(&path, jpeg.clone().into()).await.map_err(convert_store_error)?;
    // The document can have been deleted while the page was rendered.
    if !has_object(&state.file_store, &build_file_path(&document.storage_key, 1)).await? {
        state.file_store.delete(&path).await.map_err(convert_store_error)?;
    }
    Ok(jpeg)
}

async fn render_page(state: &AppState, document: &Document, page_number: i32, size: PageSize) -> ApiResult<Vec<u8>> {
    let slot = state.decoder.acquire_slot(Some(document.carrier_id)).await?;
    let file = read_uploaded_file(&state.file_store, document, page_number.min(document.file_count)).await?;
    let task = RenderPage { page_index: page_number as usize - 1, long_edge: size.get_long_edge() };
    Ok(slot.run_task(&task, &[file]).await.map_err(convert_decode_error)??.into_vec())
}

/// PDF pages are embedded as images, because copying them would drop signatures and form values.
async fn write_pdf(
    state: &AppState,
    title: String,
    invoice: Option<InvoicePage>,
    documents: &[Document],
) -> ApiResult<Vec<u8>> {
    let mut page_images = Vec::new();
    for document in documents {
        for page_number in 1..=document.pages {
            page_images.push(get_page_image(state, document, page_number, PageSize::Preview).await?);
        }
    }
    let write = move || {
        let mut writer = PdfWriter::new(&title);
        if let Some(invoice) = &invoice {
            write_invoice_pages(&mut writer, invoice)?;
        }
        for jpeg in page_images {
            writer.add_image_page(jpeg)?;
        }
        Ok(writer.finish()?)
    };
    let carrier_id = documents.first().map(|document| document.carrier_id);
    state.decoder.acquire_slot(carrier_id).await?.run_blocking(write).await
}

async fn read_uploaded_file(store: &dyn ObjectStore, document: &Document, file_number: i32) -> ApiResult<Vec<u8>> {
    read_object(store, &build_file_path(&document.storage_key, file_number))
        .await?
        .ok_or_else(|| create_not_found_error(document.id))
}

async fn read_object(store: &dyn ObjectStore, path: &Path) -> ApiResult<Option<Vec<u8>>> {
    match store.get(path).await {
        Ok(object) => Ok(Some(object.bytes().await.map_err(convert_store_error)?.into())),
        Err(object_store::Error::NotFound { .. }) => Ok(None),
        Err(error) => Err(convert_store_error(error)),
    }
}

async fn has_object(store: &dyn ObjectStore, path: &Path) -> ApiResult<bool> {
    match store.head(path).await {
        Ok(_) => Ok(true),
        Err(object_store::Error::NotFound { .. }) => Ok(false),
        Err(error) => Err(convert_store_error(error)),
    }
}

fn build_marker_path(storage_key: &str) -> Path {
    Path::from(format!("{storage_key}/committed"))
}

fn build_file_path(storage_key: &str, file_number: i32) -> Path {
    Path::from(format!("{storage_key}/file-{file_number}"))
}

fn convert_store_error(error: object_store::Error) -> ApiError {
    ApiError::service_unavailable("service_unavailable", "the file store is unavailable").with_cause(error)
}
