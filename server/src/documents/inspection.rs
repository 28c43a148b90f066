//! Checks the content of an upload. Synchronous and CPU-bound.

use sha2::{Digest, Sha256};

use super::file_type::{FileType, PDF_MEDIA_TYPE};
use super::images::UploadedImage;
use super::refusal::{MAX_DOCUMENT_BYTES, MAX_PAGE_COUNT, MAX_PIXEL_COUNT, Refusal};
use crate::pdf::{PdfReader, TextLine};

/// Later pages of a rate confirmation hold only terms and conditions.
const MAX_TEXT_PAGE_COUNT: usize = 6;

pub struct Inspection {
    pub media_type: &'static str,
    pub page_count: usize,
    pub byte_count: usize,
    pub content_hash: Vec<u8>,
    /// Empty for images and for a scanned PDF.
    pub lines: Vec<TextLine>,
}

/// `files` is one PDF, or one image per page.
pub fn inspect_files(files: &[Vec<u8>]) -> Result<Inspection, Refusal> {
    let byte_count = files.iter().map(Vec::len).sum();
    if byte_count > MAX_DOCUMENT_BYTES {
        return Err(Refusal::TooLarge);
    }
    if files.len() > MAX_PAGE_COUNT {
        return Err(Refusal::TooManyPages);
    }
    let file_types: Vec<FileType> = files.iter().map(|file| FileType::detect(file)).collect::<Result<_, _>>()?;
    let (page_count, lines) = match file_types[..] {
        [] => return Err(Refusal::Empty),
        [FileType::Pdf] => inspect_pdf(&files[0])?,
        _ => (inspect_images(files, &file_types)?, Vec::new()),
    };
    let media_type = match file_types[..] {
        [file_type] => file_type.get_media_type(),
        _ => PDF_MEDIA_TYPE,
    };
    let content_hash = files.iter().fold(Sha256::new(), Sha256::chain_update).finalize().to_vec();
    Ok(Inspection { media_type, page_count, byte_count, content_hash, lines })
}

fn inspect_pdf(file: &[u8]) -> Result<(usize, Vec<TextLine>), Refusal> {
    let reader = PdfReader::open(file.to_vec())?;
    let page_count = reader.count_pages();
    if page_count > MAX_PAGE_COUNT {
        return Err(Refusal::TooManyPages);
    }
    if reader.has_oversized_stream(MAX_PIXEL_COUNT) {
        return Err(Refusal::ImageTooLarge);
    }
    let mut lines = Vec::new();
    for page_index in 0..page_count.min(MAX_TEXT_PAGE_COUNT) {
        lines.extend(reader.read_lines(page_index).map_err(|_| Refusal::Corrupt)?);
    }
    Ok((page_count, lines))
}

fn inspect_images(files: &[Vec<u8>], file_types: &[FileType]) -> Result<usize, Refusal> {
    for (file, file_type) in files.iter().zip(file_types) {
        let FileType::Image(format) = *file_type else {
            return Err(Refusal::MixedFiles);
        };
        UploadedImage::open(file, format)?.verify()?;
    }
    Ok(files.len())
}
