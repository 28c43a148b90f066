//! Renders one page of an uploaded file as a JPEG, in the decoder's child process.

use serde::{Deserialize, Serialize};
use serde_bytes::ByteBuf;

use super::file_type::FileType;
use super::images::{UploadedImage, encode_jpeg};
use super::refusal::Refusal;
use crate::decoder::DecodeTask;
use crate::pdf::PdfReader;

/// A larger JPEG is encoded again, which keeps a packet small enough to e-mail.
const MAX_UNCHANGED_JPEG_BYTES: usize = 500 * 1024;

/// Takes one file.
#[derive(Serialize, Deserialize)]
pub struct RenderPage {
    /// Ignored for an image.
    pub page_index: usize,
    pub long_edge: u16,
}

impl DecodeTask for RenderPage {
    const NAME: &str = "render-page";
    type Output = Result<ByteBuf, Refusal>;

    fn execute(self, mut files: Vec<Vec<u8>>) -> Self::Output {
        let Self { page_index, long_edge } = self;
        let file = files.pop().ok_or(Refusal::Empty)?;
        let image = match FileType::detect(&file)? {
            FileType::Pdf => PdfReader::open(file)?.render_page(page_index, long_edge).map_err(|_| Refusal::Corrupt)?,
            FileType::Image(format) => {
                let uploaded = UploadedImage::open(&file, format)?;
                if uploaded.is_plain_jpeg_within(long_edge) && file.len() <= MAX_UNCHANGED_JPEG_BYTES {
                    return Ok(file.into());
                }
                uploaded.render(long_edge)?
            }
        };
        encode_jpeg(image).map(ByteBuf::from).map_err(|_| Refusal::Corrupt)
    }
}
