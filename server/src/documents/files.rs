//! A document in the file store. Under its `storage_key` are the uploaded files (`file-1`, ...)
//! and the page images rendered so far (`preview-1.jpg`, `thumbnail-1.jpg`, ...).

use futures_util::{StreamExt, TryStreamExt};
use object_store::path::Path;
use object_store::{ObjectStore, ObjectStoreExt};
use serde::Deserialize;
use utoipa::ToSchema;

use super::document::{Document, create_not_found_error};
use super::file_type::FileType;
use super::images::{UploadedImage, encode_jpeg};
use super::processing::ProcessingPermit;
use super::refusal::Refusal;
use crate::error::{ApiError, ApiResult};
use crate::pdf::{InvoicePage, PdfReader, PdfWriter, write_invoice_pages};

/// A larger JPEG is encoded again, which keeps a packet small enough to e-mail.
const MAX_UNCHANGED_JPEG_BYTES: usize = 500 * 1024;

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
pub async fn get_document_file(store: &dyn ObjectStore, document: &Document) -> ApiResult<Vec<u8>> {
    if document.file_count == 1 {
        return read_uploaded_file(store, document, 1).await;
    }
    write_pdf(store, document.document_type.get_label().to_owned(), None, std::slice::from_ref(document)).await
}

/// Returns one PDF: the invoice, then every page of `documents` in order.
pub async fn build_packet(store: &dyn ObjectStore, invoice: InvoicePage, documents: &[Document]) -> ApiResult<Vec<u8>> {
    write_pdf(store, format!("Invoice {}", invoice.number), Some(invoice), documents).await
}

/// Returns an upright JPEG of a page, counted from 1. It is rendered once and then kept.
pub async fn get_page_image(
    store: &dyn ObjectStore,
    document: &Document,
    page_number: i32,
    size: PageSize,
) -> ApiResult<Vec<u8>> {
    if !(1..=document.pages).contains(&page_number) {
        let message = format!("page {page_number} is not between 1 and {}", document.pages);
        return Err(ApiError::not_found("page_not_found", message));
    }
    let path = size.build_path(&document.storage_key, page_number);
    if let Some(jpeg) = read_object(store, &path).await? {
        return Ok(jpeg);
    }
    let permit = ProcessingPermit::acquire().await?;
    let file = read_uploaded_file(store, document, page_number.min(document.file_count)).await?;
    let jpeg = permit.run_blocking(move || render_page(file, page_number as usize - 1, size.get_long_edge())).await?;
    store.put(&path, jpeg.clone().into()).await.map_err(convert_store_error)?;
    Ok(jpeg)
}

fn render_page(file: Vec<u8>, page_index: usize, long_edge: u16) -> ApiResult<Vec<u8>> {
    let image = match FileType::detect(&file)? {
        FileType::Pdf => PdfReader::open(file).map_err(Refusal::from)?.render_page(page_index, long_edge)?,
        FileType::Image(format) => {
            let uploaded = UploadedImage::open(&file, format)?;
            if uploaded.is_plain_jpeg_within(long_edge) && file.len() <= MAX_UNCHANGED_JPEG_BYTES {
                return Ok(file);
            }
            uploaded.render(long_edge)?
        }
    };
    encode_jpeg(image).map_err(ApiError::internal)
}

/// PDF pages are embedded as images, because copying them would drop signatures and form values.
async fn write_pdf(
    store: &dyn ObjectStore,
    title: String,
    invoice: Option<InvoicePage>,
    documents: &[Document],
) -> ApiResult<Vec<u8>> {
    let mut page_images = Vec::new();
    for document in documents {
        for page_number in 1..=document.pages {
            page_images.push(get_page_image(store, document, page_number, PageSize::Preview).await?);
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
    ProcessingPermit::acquire().await?.run_blocking(write).await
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

fn build_file_path(storage_key: &str, file_number: i32) -> Path {
    Path::from(format!("{storage_key}/file-{file_number}"))
}

fn convert_store_error(error: object_store::Error) -> ApiError {
    ApiError::service_unavailable("service_unavailable", "the file store is unavailable").with_cause(error)
}
