use image::ImageFormat;

use super::refusal::Refusal;

pub const PDF_MEDIA_TYPE: &str = "application/pdf";
/// Viewers accept a PDF whose header starts within this many bytes.
const PDF_HEADER_SEARCH_BYTES: usize = 1024;
const HEIF_BRANDS: [&[u8]; 6] = [b"heic", b"heix", b"hevc", b"heif", b"mif1", b"msf1"];

#[derive(Clone, Copy, PartialEq)]
pub enum FileType {
    Pdf,
    Image(ImageFormat),
}

impl FileType {
    /// Decides by content; the file's name and declared type are ignored.
    pub fn detect(bytes: &[u8]) -> Result<Self, Refusal> {
        if bytes.is_empty() {
            return Err(Refusal::Empty);
        }
        if let Ok(format @ (ImageFormat::Jpeg | ImageFormat::Png | ImageFormat::WebP)) = image::guess_format(bytes) {
            return Ok(Self::Image(format));
        }
        if bytes.get(4..8) == Some(b"ftyp") && bytes.get(8..12).is_some_and(|brand| HEIF_BRANDS.contains(&brand)) {
            return Err(Refusal::Heic);
        }
        if bytes.windows(5).take(PDF_HEADER_SEARCH_BYTES).any(|window| window == b"%PDF-") {
            return Ok(Self::Pdf);
        }
        Err(Refusal::UnsupportedType)
    }

    pub fn get_media_type(self) -> &'static str {
        match self {
            Self::Pdf => PDF_MEDIA_TYPE,
            Self::Image(format) => format.to_mime_type(),
        }
    }
}
