//! Reads an upload to temporary files, and stops as soon as it passes a limit.

use std::fs::File;

use actix_multipart::{Field, Multipart, MultipartError};
use actix_web::HttpRequest;
use actix_web::http::header::CONTENT_LENGTH;
use futures_util::TryStreamExt;
use serde::de::DeserializeOwned;
use tokio::io::{AsyncSeekExt, AsyncWriteExt, BufWriter};
use utoipa::ToSchema;
use uuid::Uuid;

use super::document::DocumentType;
use super::refusal::{MAX_DOCUMENT_BYTES, MAX_PAGE_COUNT, Refusal};
use crate::error::{ApiError, ApiResult};

/// Allows for the part headers and the text parts.
const MAX_REQUEST_BYTES: usize = MAX_DOCUMENT_BYTES + 128 * 1024;
const MAX_TEXT_BYTES: usize = 1024;
const MAX_TEXT_PART_COUNT: usize = 16;
const WRITE_BUFFER_BYTES: usize = 256 * 1024;

/// A `pages` part is accepted and ignored: the server counts the pages.
#[derive(Default, ToSchema)]
#[schema(rename_all = "camelCase")]
pub struct UploadForm {
    /// Repeating an upload with the same id returns the first one's document.
    pub id: Option<Uuid>,
    #[schema(rename = "type", required, value_type = DocumentType)]
    pub document_type: Option<DocumentType>,
    /// When absent, a rate confirmation gets the load reference that is read from it.
    pub load_ref: Option<String>,
    /// One PDF, or one JPEG, PNG or WebP image per page, in order.
    #[schema(rename = "file", value_type = Vec<String>, format = Binary)]
    pub files: Vec<File>,
}

pub async fn read_upload_form(request: &HttpRequest, mut multipart: Multipart) -> ApiResult<UploadForm> {
    let declared_byte_count =
        request.headers().get(CONTENT_LENGTH).and_then(|value| value.to_str().ok()?.parse::<usize>().ok());
    if declared_byte_count.is_some_and(|byte_count| byte_count > MAX_REQUEST_BYTES) {
        return Err(Refusal::TooLarge.into());
    }
    let mut form = UploadForm::default();
    let mut remaining_byte_count = MAX_DOCUMENT_BYTES;
    let mut text_part_count = 0;
    while let Some(mut field) = multipart.try_next().await.map_err(convert_multipart_error)? {
        if field.name() == Some("file") {
            if form.files.len() == MAX_PAGE_COUNT {
                return Err(Refusal::TooManyPages.into());
            }
            form.files.push(spool_file(&mut field, &mut remaining_byte_count).await?);
            continue;
        }
        text_part_count += 1;
        if text_part_count > MAX_TEXT_PART_COUNT {
            return Err(ApiError::bad_request(
                "malformed_request",
                format!("the upload has more than {MAX_TEXT_PART_COUNT} text parts"),
            ));
        }
        let text = read_text(&mut field).await?;
        match field.name() {
            Some("id") => form.id = Some(parse_text("id", text)?),
            Some("type") => form.document_type = Some(parse_text("type", text)?),
            Some("loadRef") => form.load_ref = Some(text),
            _ => {}
        }
    }
    Ok(form)
}

async fn spool_file(field: &mut Field, remaining_byte_count: &mut usize) -> ApiResult<File> {
    let file = tokio::fs::File::from_std(tempfile::tempfile().map_err(ApiError::internal)?);
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, file);
    while let Some(chunk) = field.try_next().await.map_err(convert_multipart_error)? {
        *remaining_byte_count = remaining_byte_count.checked_sub(chunk.len()).ok_or(Refusal::TooLarge)?;
        writer.write_all(&chunk).await.map_err(ApiError::internal)?;
    }
    writer.flush().await.map_err(ApiError::internal)?;
    writer.rewind().await.map_err(ApiError::internal)?;
    Ok(writer.into_inner().into_std().await)
}

async fn read_text(field: &mut Field) -> ApiResult<String> {
    let message =
        format!("part {:?} must be UTF-8 text of at most {MAX_TEXT_BYTES} bytes", field.name().unwrap_or_default());
    let create_error = || ApiError::bad_request("malformed_request", &message);
    let mut bytes = Vec::new();
    while let Some(chunk) = field.try_next().await.map_err(convert_multipart_error)? {
        bytes.extend_from_slice(&chunk);
        if bytes.len() > MAX_TEXT_BYTES {
            return Err(create_error());
        }
    }
    String::from_utf8(bytes).map_err(|_| create_error())
}

fn parse_text<T: DeserializeOwned>(field_name: &'static str, text: String) -> ApiResult<T> {
    serde_json::from_value(text.into()).map_err(|_| ApiError::invalid_field(field_name, "invalid"))
}

fn convert_multipart_error(error: MultipartError) -> ApiError {
    ApiError::bad_request("malformed_request", format!("cannot read the multipart body: {error}"))
}
