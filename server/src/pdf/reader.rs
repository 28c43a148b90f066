use anyhow::{Context, anyhow};
use hayro::hayro_interpret::{InterpreterSettings, TransformExt};
use hayro::hayro_syntax::object::dict::keys::{HEIGHT, WIDTH};
use hayro::hayro_syntax::object::{Object, Stream};
use hayro::hayro_syntax::page::Page;
use hayro::hayro_syntax::{DecryptionError, LoadPdfError, Pdf};
use hayro::kurbo::Affine;
use hayro::vello_cpu::color::palette::css::WHITE;
use hayro::vello_cpu::{Pixmap, RasterizerSettings, RenderContext, Resources, TargetInit};
use hayro::{RenderCache, RenderSettings};
use image::{DynamicImage, RgbaImage};

use super::annotations::build_overlay;
use super::text::{TextCollector, TextLine};

const TRAILER_SEARCH_BYTES: usize = 4096;

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum OpenError {
    #[error("the PDF needs a password")]
    PasswordProtected,
    #[error("the PDF is truncated or malformed")]
    Corrupt,
}

/// Has no limit on time, stack or memory: open an uploaded file only in a [`crate::decoder::DecodeTask`].
pub struct PdfReader {
    pdf: Pdf,
}

impl PdfReader {
    pub fn open(bytes: Vec<u8>) -> Result<Self, OpenError> {
        // hayro would repair a truncated file and silently drop its missing content.
        if !has_end_marker(&bytes) {
            return Err(OpenError::Corrupt);
        }
        match Pdf::new(bytes) {
            Ok(pdf) if !pdf.pages().is_empty() => Ok(Self { pdf }),
            Err(LoadPdfError::Decryption(
                DecryptionError::PasswordProtected | DecryptionError::UnsupportedAlgorithm,
            )) => Err(OpenError::PasswordProtected),
            _ => Err(OpenError::Corrupt),
        }
    }

    pub fn count_pages(&self) -> usize {
        self.pdf.pages().len()
    }

    pub fn has_image_larger_than(&self, max_pixel_count: u64) -> bool {
        self.pdf.objects().into_iter().any(|object| match object {
            Object::Stream(stream) => count_pixels(&stream) > max_pixel_count,
            _ => false,
        })
    }

    /// Renders a page as a viewer shows it, on white, `long_edge` pixels along its longer side.
    pub fn render_page(&self, page_index: usize, long_edge: u16) -> anyhow::Result<DynamicImage> {
        let page = self.get_page(page_index)?;
        let (page_width, page_height) = page.render_dimensions();
        let scale = f32::from(long_edge) / page_width.max(page_height);
        let width = ((page_width * scale).round() as u16).max(1);
        let height = ((page_height * scale).round() as u16).max(1);

        let mut context = RenderContext::new(width, height);
        draw_page(page, scale, &mut context);
        if let Some(overlay) = open_overlay(page)? {
            draw_page(overlay.get_page(0)?, scale, &mut context);
        }
        context.flush();

        let mut pixmap = Pixmap::new(width, height);
        let settings = RasterizerSettings { target_init: TargetInit::Clear(WHITE), ..Default::default() };
        context.render_with(&mut pixmap, &mut Resources::default(), settings);
        RgbaImage::from_raw(width.into(), height.into(), pixmap.data_as_u8_slice().to_vec())
            .map(DynamicImage::ImageRgba8)
            .context("the pixmap does not match its dimensions")
    }

    /// Returns the visible horizontal text of a page, form values included, from top to bottom.
    pub fn read_lines(&self, page_index: usize) -> anyhow::Result<Vec<TextLine>> {
        let page = self.get_page(page_index)?;
        let mut collector = TextCollector::default();
        collector.collect_page(page);
        if let Some(overlay) = open_overlay(page)? {
            collector.collect_page(overlay.get_page(0)?);
        }
        Ok(collector.into_lines())
    }

    fn get_page(&self, page_index: usize) -> anyhow::Result<&Page<'_>> {
        self.pdf.pages().get(page_index).ok_or_else(|| anyhow!("page_index {page_index} is out of range"))
    }
}

fn open_overlay(page: &Page) -> anyhow::Result<Option<PdfReader>> {
    Ok(build_overlay(page)?.map(PdfReader::open).transpose()?)
}

fn draw_page<'a>(page: &'a Page<'a>, scale: f32, context: &mut RenderContext) {
    hayro::render_into(
        page,
        &RenderCache::new(),
        &InterpreterSettings::default(),
        &RenderSettings::default(),
        context,
        Affine::scale(scale.into()) * page.initial_transform(true).to_kurbo(),
    );
}

fn has_end_marker(bytes: &[u8]) -> bool {
    let end = bytes.iter().rposition(u8::is_ascii_graphic).map_or(0, |index| index + 1);
    bytes[end.saturating_sub(TRAILER_SEARCH_BYTES)..end].windows(5).any(|window| window == b"%%EOF")
}

fn count_pixels(stream: &Stream) -> u64 {
    let get_dimension = |key| stream.dict().get::<u32>(key).map_or(0, u64::from);
    get_dimension(WIDTH) * get_dimension(HEIGHT)
}
