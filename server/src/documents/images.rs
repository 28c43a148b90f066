//! Decoding uploaded images, and encoding page images.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader, ImageResult};

use super::refusal::{MAX_PIXEL_COUNT, MAX_PROGRESSIVE_PIXEL_COUNT, Refusal};

/// Fits `MAX_PIXEL_COUNT` at 8 bits per RGBA channel.
const MAX_DECODED_BYTES: u64 = MAX_PIXEL_COUNT * 4;
const JPEG_QUALITY: u8 = 70;
const JPEG_PROGRESSIVE_FRAME: u8 = 0xC2;
const JPEG_START_OF_SCAN: u8 = 0xDA;
const JPEG_END_OF_IMAGE: [u8; 2] = [0xFF, 0xD9];

/// An image whose header has been read and is within the limits.
pub struct UploadedImage<'a> {
    bytes: &'a [u8],
    format: ImageFormat,
    long_edge: u32,
    orientation: Orientation,
    has_exif: bool,
}

impl<'a> UploadedImage<'a> {
    pub fn open(bytes: &'a [u8], format: ImageFormat) -> Result<Self, Refusal> {
        let mut decoder =
            ImageReader::with_format(Cursor::new(bytes), format).into_decoder().map_err(|_| Refusal::Corrupt)?;
        let (width, height) = decoder.dimensions();
        let pixel_count = u64::from(width) * u64::from(height);
        if pixel_count > MAX_PIXEL_COUNT || decoder.total_bytes() > MAX_DECODED_BYTES {
            return Err(Refusal::ImageTooLarge);
        }
        if format == ImageFormat::Jpeg {
            check_jpeg(bytes, pixel_count)?;
        }
        Ok(Self {
            bytes,
            format,
            long_edge: width.max(height),
            orientation: decoder.orientation().unwrap_or(Orientation::NoTransforms),
            has_exif: decoder.exif_metadata().is_ok_and(|exif| exif.is_some()),
        })
    }

    /// Whether the file can serve as a page image as it is. EXIF data rules that out: it can
    /// hold a rotation, or the location of the phone.
    pub fn is_plain_jpeg_within(&self, long_edge: u16) -> bool {
        self.format == ImageFormat::Jpeg && !self.has_exif && self.long_edge <= long_edge.into()
    }

    /// Fails when the pixel data is damaged.
    pub fn decode(&self) -> Result<DynamicImage, Refusal> {
        image::load_from_memory_with_format(self.bytes, self.format).map_err(|_| Refusal::Corrupt)
    }

    /// Decodes the image upright, reduced to at most `long_edge` pixels a side.
    pub fn render(&self, long_edge: u16) -> Result<DynamicImage, Refusal> {
        let long_edge = u32::from(long_edge);
        let mut image = self.decode()?;
        if self.long_edge > long_edge {
            image = image.thumbnail(long_edge, long_edge);
        }
        image.apply_orientation(self.orientation);
        Ok(if image.has_alpha() { flatten_on_white(image) } else { image })
    }
}

pub fn encode_jpeg(image: DynamicImage) -> ImageResult<Vec<u8>> {
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY).encode_image(&image.into_rgb8())?;
    Ok(jpeg)
}

fn flatten_on_white(image: DynamicImage) -> DynamicImage {
    let mut pixels = image.into_rgba8();
    for pixel in pixels.pixels_mut().filter(|pixel| pixel[3] < u8::MAX) {
        let alpha = u16::from(pixel[3]);
        for channel in &mut pixel.0[..3] {
            *channel = u8::MAX - (u16::from(u8::MAX - *channel) * alpha / 255) as u8;
        }
    }
    pixels.into()
}

/// Checks what the decoder does not: it pads a truncated file with gray, and has no memory limit.
/// Header segments are skipped by their lengths, because an EXIF thumbnail has markers of its own.
fn check_jpeg(bytes: &[u8], pixel_count: u64) -> Result<(), Refusal> {
    let mut remainder = bytes.get(2..).unwrap_or_default();
    loop {
        remainder = match remainder {
            [0xFF, JPEG_START_OF_SCAN, scan @ ..] if scan.windows(2).rev().any(|pair| pair == JPEG_END_OF_IMAGE) => {
                return Ok(());
            }
            [0xFF, JPEG_START_OF_SCAN, ..] | [] => return Err(Refusal::Corrupt),
            [0xFF, JPEG_PROGRESSIVE_FRAME, ..] if pixel_count > MAX_PROGRESSIVE_PIXEL_COUNT => {
                return Err(Refusal::ImageTooLarge);
            }
            [0xFF, 0x01..=0xFE, high, low, ..] => {
                remainder.get(2 + usize::from(u16::from_be_bytes([*high, *low]))..).unwrap_or_default()
            }
            [_padding, rest @ ..] => rest,
        };
    }
}
