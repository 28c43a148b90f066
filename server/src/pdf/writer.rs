use anyhow::{Context, anyhow};
use krilla::Document;
use krilla::geom::{Size, Transform};
use krilla::image::Image;
use krilla::metadata::Metadata;
use krilla::page::PageSettings;

use super::Canvas;

/// US Letter, portrait: width and height in points.
pub const LETTER_SIZE: (f32, f32) = (612.0, 792.0);

pub struct PdfWriter {
    document: Document,
}

impl PdfWriter {
    pub fn new(title: &str) -> Self {
        let mut document = Document::new();
        document.set_metadata(Metadata::new().title(title.to_owned()));
        Self { document }
    }

    pub fn add_page<T>(
        &mut self,
        (width, height): (f32, f32),
        draw: impl FnOnce(&mut Canvas) -> T,
    ) -> anyhow::Result<T> {
        let settings =
            PageSettings::from_wh(width, height).with_context(|| format!("page size {width} x {height} is invalid"))?;
        let mut page = self.document.start_page_with(settings);
        Ok(draw(&mut Canvas { surface: page.surface() }))
    }

    /// Adds a Letter page, in the orientation of `jpeg`, with the image fitted and centered.
    pub fn add_image_page(&mut self, jpeg: Vec<u8>) -> anyhow::Result<()> {
        let image = Image::from_jpeg(jpeg.into(), true)
            .map_err(|cause| anyhow!("the page image is not a valid JPEG: {cause}"))?;
        let (image_width, image_height) = (image.size().0 as f32, image.size().1 as f32);
        let (page_width, page_height) =
            if image_width > image_height { (LETTER_SIZE.1, LETTER_SIZE.0) } else { LETTER_SIZE };
        let scale = (page_width / image_width).min(page_height / image_height);
        let size = Size::from_wh(image_width * scale, image_height * scale).context("the page image is empty")?;
        let offset = Transform::from_translate((page_width - size.width()) / 2.0, (page_height - size.height()) / 2.0);
        self.add_page((page_width, page_height), |canvas| {
            canvas.surface.push_transform(&offset);
            canvas.surface.draw_image(image, size);
            canvas.surface.pop();
        })
    }

    pub fn finish(self) -> anyhow::Result<Vec<u8>> {
        self.document.finish().map_err(|cause| anyhow!("failed to serialize the PDF: {cause:?}"))
    }
}
