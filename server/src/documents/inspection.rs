//! Checks the content of an upload, in the decoder's child process.

use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};

use super::file_type::{FileType, PDF_MEDIA_TYPE};
use super::images::UploadedImage;
use super::refusal::{MAX_DOCUMENT_BYTES, MAX_PAGE_COUNT, MAX_PIXEL_COUNT, Refusal};
use crate::decoder::DecodeTask;
use crate::pdf::{PdfReader, TextLine};

/// Later pages of a rate confirmation hold only terms and conditions.
const MAX_TEXT_PAGE_COUNT: usize = 6;
/// The rate confirmation reader runs in the server's process, in time quadratic in a line's length.
/// Six pages of fine print stay well within these limits.
const MAX_TEXT_BYTES: usize = 120_000;
const MAX_LINE_BYTES: usize = 600;
const MAX_CELL_COUNT: usize = 5_000;
const TRIAL_RENDER_LONG_EDGE: u16 = 360;

/// Takes one PDF, or one image per page.
#[derive(Serialize, Deserialize)]
pub struct InspectFiles;

#[derive(Serialize, Deserialize)]
pub struct Inspection {
    pub media_type: String,
    pub page_count: usize,
    pub byte_count: usize,
    pub content_hash: Vec<u8>,
    /// Empty for images, for a scanned PDF, and for more text than a rate confirmation has.
    pub lines: Vec<TextLine>,
}

impl DecodeTask for InspectFiles {
    const NAME: &str = "inspect-files";
    type Output = Result<Inspection, Refusal>;

    fn execute(self, mut files: Vec<Vec<u8>>) -> Self::Output {
        let byte_count = files.iter().map(Vec::len).sum();
        if byte_count > MAX_DOCUMENT_BYTES {
            return Err(Refusal::TooLarge);
        }
        if files.len() > MAX_PAGE_COUNT {
            return Err(Refusal::TooManyPages);
        }
        let file_types: Vec<FileType> = files.iter().map(|file| FileType::detect(file)).collect::<Result<_, _>>()?;
        let content_hash = files.iter().fold(Sha256::new(), Sha256::chain_update).finalize().to_vec();
        let (page_count, lines) = match file_types[..] {
            [] => return Err(Refusal::Empty),
            [FileType::Pdf] => inspect_pdf(files.remove(0))?,
            _ => (inspect_images(&files, &file_types)?, Vec::new()),
        };
        let media_type = match file_types[..] {
            [file_type] => file_type.get_media_type(),
            _ => PDF_MEDIA_TYPE,
        };
        Ok(Inspection { media_type: media_type.to_owned(), page_count, byte_count, content_hash, lines })
    }
}

fn inspect_pdf(file: Vec<u8>) -> Result<(usize, Vec<TextLine>), Refusal> {
    let reader = PdfReader::open(file)?;
    let page_count = reader.count_pages();
    if page_count > MAX_PAGE_COUNT {
        return Err(Refusal::TooManyPages);
    }
    if reader.has_image_larger_than(MAX_PIXEL_COUNT) {
        return Err(Refusal::ImageTooLarge);
    }
    // A page that cannot be drawn is refused now, and not when its invoice's packet is due.
    for page_index in 0..page_count {
        reader.render_page(page_index, TRIAL_RENDER_LONG_EDGE).map_err(|_| Refusal::Corrupt)?;
    }
    let mut lines = Vec::new();
    for page_index in 0..page_count.min(MAX_TEXT_PAGE_COUNT) {
        lines.extend(reader.read_lines(page_index).map_err(|_| Refusal::Corrupt)?);
    }
    Ok((page_count, if is_within_text_limits(&lines) { lines } else { Vec::new() }))
}

fn is_within_text_limits(lines: &[TextLine]) -> bool {
    let count_bytes = |line: &TextLine| line.cells.iter().map(|cell| cell.text.len()).sum::<usize>();
    lines.iter().all(|line| count_bytes(line) <= MAX_LINE_BYTES)
        && lines.iter().map(count_bytes).sum::<usize>() <= MAX_TEXT_BYTES
        && lines.iter().map(|line| line.cells.len()).sum::<usize>() <= MAX_CELL_COUNT
}

fn inspect_images(files: &[Vec<u8>], file_types: &[FileType]) -> Result<usize, Refusal> {
    for (file, file_type) in files.iter().zip(file_types) {
        let FileType::Image(format) = *file_type else {
            return Err(Refusal::MixedFiles);
        };
        UploadedImage::open(file, format)?.decode()?;
    }
    Ok(files.len())
}
