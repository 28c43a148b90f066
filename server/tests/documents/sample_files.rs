//! Files built for one property each.

use std::io::{Cursor, Write};

use flate2::Compression;
use flate2::write::ZlibEncoder;
use image::{DynamicImage, ImageFormat, Rgb, RgbImage, RgbaImage};
use milecairn::documents::encode_jpeg;

/// Black on the left half, white on the right.
pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, _| Rgb([if x < width / 2 { 0 } else { 255 }; 3]));
    encode_jpeg(image.into()).unwrap()
}

/// Stretches a small JPEG, which is far quicker than encoding a large one. Decoders pad it with gray.
pub fn create_blank_jpeg(width: u16, height: u16) -> Vec<u8> {
    set_jpeg_dimensions(create_jpeg(16, 16), width, height)
}

pub fn create_transparent_png() -> Vec<u8> {
    let mut png = Cursor::new(Vec::new());
    DynamicImage::from(RgbaImage::new(16, 16)).write_to(&mut png, ImageFormat::Png).unwrap();
    png.into_inner()
}

/// Inserts an EXIF segment with orientation 6: rotate 90 degrees clockwise to display.
pub fn add_exif_rotation(jpeg: &[u8]) -> Vec<u8> {
    let segment = b"\xFF\xE1\0\x22Exif\0\0MM\0\x2A\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";
    [&jpeg[..2], segment, &jpeg[2..]].concat()
}

/// Overwrites the dimensions in the frame header.
pub fn set_jpeg_dimensions(mut jpeg: Vec<u8>, width: u16, height: u16) -> Vec<u8> {
    let header_index = jpeg.windows(2).position(|marker| matches!(marker, [0xFF, 0xC0 | 0xC2])).unwrap();
    jpeg[header_index + 5..header_index + 9].copy_from_slice(&[height.to_be_bytes(), width.to_be_bytes()].concat());
    jpeg
}

/// Empty pages of 200 by 100 points, each with `page_entries`. `extra_objects` are numbered from 3.
pub fn create_pdf(page_count: usize, page_entries: &str, extra_objects: &[&[u8]]) -> Vec<u8> {
    let first_page_number = 3 + extra_objects.len();
    let kids: Vec<_> = (0..page_count).map(|index| format!("{} 0 R", first_page_number + index)).collect();
    let pages = format!("<< /Type /Pages /Count {page_count} /Kids [{}] >>", kids.join(" "));
    let page = format!("<< /Type /Page /Parent 2 0 R /MediaBox [0 0 200 100] {page_entries} >>");
    let objects = [b"<< /Type /Catalog /Pages 2 0 R >>", pages.as_bytes()]
        .into_iter()
        .chain(extra_objects.iter().copied())
        .chain(std::iter::repeat_n(page.as_bytes(), page_count));

    let mut pdf = b"%PDF-2.0\n".to_vec();
    let mut table = "0000000000 65535 f \n".to_owned();
    for (number, object) in (1..).zip(objects) {
        table += &format!("{:010} 00000 n \n", pdf.len());
        pdf.extend([format!("{number} 0 obj\n").as_bytes(), object, b"\nendobj\n"].concat());
    }
    let size = first_page_number + page_count;
    let trailer =
        format!("xref\n0 {size}\n{table}trailer\n<< /Size {size} /Root 1 0 R >>\nstartxref\n{}\n%%EOF\n", pdf.len());
    [pdf, trailer.into_bytes()].concat()
}

pub fn create_stream(entries: &str, data: &[u8]) -> Vec<u8> {
    [format!("<< {entries} /Length {} >>\nstream\n", data.len()).as_bytes(), data, b"\nendstream"].concat()
}

pub fn compress(data: &[u8]) -> Vec<u8> {
    let mut encoder = ZlibEncoder::new(Vec::new(), Compression::best());
    encoder.write_all(data).unwrap();
    encoder.finish().unwrap()
}

/// Returns a zlib stream, without its end, of `data` `repeat_count` times. Only two copies are compressed.
pub fn repeat_compressed(data: &[u8], repeat_count: usize) -> Vec<u8> {
    let mut encoder = ZlibEncoder::new(Vec::new(), Compression::best());
    let mut compress_copy = || {
        encoder.write_all(data).and_then(|()| encoder.flush()).unwrap();
        std::mem::take(encoder.get_mut())
    };
    [compress_copy(), compress_copy().repeat(repeat_count - 1)].concat()
}
