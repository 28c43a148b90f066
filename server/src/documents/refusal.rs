use serde::{Deserialize, Serialize};

use crate::decoder::DecodeError;
use crate::error::ApiError;
use crate::pdf::OpenError;

pub const MAX_DOCUMENT_BYTES: usize = 25 * 1024 * 1024;
pub const MAX_PAGE_COUNT: usize = 50;
pub const MAX_PIXEL_COUNT: u64 = 50_000_000;
/// A progressive JPEG needs three times its decoded size while it is decoded.
pub const MAX_PROGRESSIVE_PIXEL_COUNT: u64 = 25_000_000;

/// Why an upload is refused. A retry of the same files gets the same answer.
#[derive(Debug, PartialEq, Serialize, Deserialize, thiserror::Error)]
pub enum Refusal {
    #[error("a document is limited to {MAX_DOCUMENT_BYTES} bytes")]
    TooLarge,
    #[error("a document is limited to {MAX_PAGE_COUNT} pages")]
    TooManyPages,
    #[error(
        "an image is limited to {MAX_PIXEL_COUNT} pixels ({MAX_PROGRESSIVE_PIXEL_COUNT} if progressive), and the decoded size of a file is limited too"
    )]
    ImageTooLarge,
    #[error("decoding the file exceeds the limit on time or memory")]
    TooComplex,
    #[error("the upload has no file part, or a file part of zero bytes")]
    Empty,
    #[error("the file is truncated or malformed")]
    Corrupt,
    #[error("the PDF needs a password")]
    PasswordProtected,
    #[error("the file is a HEIC image; send JPEG, PNG, WebP or PDF")]
    Heic,
    #[error("the file's content is not JPEG, PNG, WebP or PDF")]
    UnsupportedType,
    #[error("a PDF must be the only file part of its document")]
    MixedFiles,
}

pub fn convert_decode_error(error: DecodeError) -> ApiError {
    error.into_api_error(Refusal::TooComplex, Refusal::Corrupt)
}

impl From<OpenError> for Refusal {
    fn from(error: OpenError) -> Self {
        match error {
            OpenError::PasswordProtected => Self::PasswordProtected,
            OpenError::Corrupt => Self::Corrupt,
        }
    }
}

impl From<Refusal> for ApiError {
    fn from(refusal: Refusal) -> Self {
        let message = refusal.to_string();
        match refusal {
            Refusal::TooLarge => Self::payload_too_large("document_too_large", message),
            Refusal::Heic => Self::unsupported_media_type("file_heic", message),
            Refusal::UnsupportedType => Self::unsupported_media_type("file_type_unsupported", message),
            Refusal::TooManyPages => Self::unprocessable("too_many_pages", message),
            Refusal::ImageTooLarge => Self::unprocessable("image_too_large", message),
            Refusal::TooComplex => Self::unprocessable("file_too_complex", message),
            Refusal::Empty => Self::unprocessable("file_empty", message),
            Refusal::Corrupt => Self::unprocessable("file_corrupt", message),
            Refusal::PasswordProtected => Self::unprocessable("pdf_password_protected", message),
            Refusal::MixedFiles => Self::unprocessable("mixed_files", message),
        }
    }
}
