//! Rebuilds lines from glyph positions, because drawing order is not reading order.

use hayro::hayro_interpret::font::{Glyph, GlyphRun, PositionedGlyph};
use hayro::hayro_interpret::hayro_cmap::BfString;
use hayro::hayro_interpret::{
    BlendMode, ClipPath, Context, Device, DrawMode, DrawProps, Image, ImageDrawProps, InterpreterCache,
    InterpreterSettings, SoftMask, TransformExt, interpret_page,
};
use hayro::hayro_syntax::page::Page;
use hayro::kurbo::{Affine, BezPath, Rect};
use serde::{Deserialize, Serialize};

const GLYPH_UNITS_PER_EM: f64 = 1000.0;
const MAX_GLYPHS_PER_PAGE: usize = 30_000;
/// Distances in ems.
const BASELINE_TOLERANCE: f64 = 0.45;
const OVERPRINT_TOLERANCE: f64 = 0.1;
const MIN_WORD_GAP: f64 = 0.16;
const MIN_CELL_GAP: f64 = 0.9;
/// On a page that draws its spaces, a narrower gap with no space in it already ends a cell.
const MIN_UNSPACED_CELL_GAP: f64 = 0.5;

/// Text with no gap wider than about one em. Coordinates are points from the left edge.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct TextCell {
    pub text: String,
    pub left: f64,
    pub right: f64,
    pub font_size: f64,
}

/// The cells on one baseline, from left to right.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct TextLine {
    pub cells: Vec<TextCell>,
}

struct PlacedGlyph {
    cell: TextCell,
    baseline: f64,
    follows_space: bool,
}

#[derive(Default)]
pub(super) struct TextCollector {
    glyphs: Vec<PlacedGlyph>,
    is_after_space: bool,
}

impl TextCollector {
    pub fn collect_page<'a>(&mut self, page: &'a Page<'a>) {
        let (width, height) = page.render_dimensions();
        let cache = InterpreterCache::new();
        let mut context = Context::new(
            page.initial_transform(true).to_kurbo(),
            Rect::new(0.0, 0.0, width.into(), height.into()),
            &cache,
            page.xref(),
            InterpreterSettings::default(),
        );
        interpret_page(page, &mut context, self);
    }

    pub fn into_lines(mut self) -> Vec<TextLine> {
        self.glyphs.sort_by(|first, second| first.baseline.total_cmp(&second.baseline));
        let draws_spaces = self.glyphs.iter().any(|glyph| glyph.follows_space);
        let mut rows: Vec<Vec<PlacedGlyph>> = Vec::new();
        for glyph in self.glyphs {
            match rows.last_mut() {
                Some(row) if shares_baseline(&row[0], &glyph) => row.push(glyph),
                _ => rows.push(vec![glyph]),
            }
        }
        rows.into_iter().map(|row| build_line(row, draws_spaces)).collect()
    }
}

fn shares_baseline(first: &PlacedGlyph, second: &PlacedGlyph) -> bool {
    let font_size = first.cell.font_size.min(second.cell.font_size);
    second.baseline - first.baseline <= BASELINE_TOLERANCE * font_size
}

fn build_line(mut row: Vec<PlacedGlyph>, draws_spaces: bool) -> TextLine {
    row.sort_by(|first, second| first.cell.left.total_cmp(&second.cell.left));
    // Some producers simulate bold by drawing each glyph twice.
    row.dedup_by(|PlacedGlyph { cell, .. }, PlacedGlyph { cell: previous, .. }| {
        cell.text == previous.text && cell.left - previous.left < OVERPRINT_TOLERANCE * cell.font_size
    });

    let mut cells: Vec<TextCell> = Vec::new();
    for PlacedGlyph { cell: glyph, follows_space, .. } in row {
        let min_cell_gap = if draws_spaces && !follows_space { MIN_UNSPACED_CELL_GAP } else { MIN_CELL_GAP };
        match cells.last_mut() {
            Some(cell) if glyph.left - cell.right < min_cell_gap * glyph.font_size => {
                if glyph.left - cell.right >= MIN_WORD_GAP * glyph.font_size {
                    cell.text.push(' ');
                }
                cell.text.push_str(&glyph.text);
                cell.right = cell.right.max(glyph.right);
            }
            _ => cells.push(glyph),
        }
    }
    TextLine { cells }
}

fn read_glyph_text(glyph: &Glyph) -> String {
    match glyph.as_unicode() {
        Some(BfString::Char(character)) => character.to_string(),
        Some(BfString::String(string)) => string,
        // A placeholder keeps the neighbors of an unmapped digit from reading as another number.
        None => char::REPLACEMENT_CHARACTER.to_string(),
    }
}

/// Returns `None` for text that is not upright, such as a watermark.
fn place_glyph(
    glyph: &PositionedGlyph,
    text: &str,
    page_transform: Affine,
    follows_space: bool,
) -> Option<PlacedGlyph> {
    let [x_scale, y_shear, _, y_scale, left, baseline] = (page_transform * glyph.transform()).as_coeffs();
    let is_upright = x_scale > 0.0 && y_shear.abs() < 0.05 * x_scale;
    let advance = match &**glyph {
        Glyph::Outline(outline) => outline.advance_width(),
        Glyph::Type3(type3) => type3.advance_width(),
    };
    let cell = TextCell {
        text: text.replace(char::is_control, "\u{FFFD}"),
        left,
        right: left + x_scale * advance.map_or(GLYPH_UNITS_PER_EM / 2.0, f64::from),
        font_size: y_scale.abs() * GLYPH_UNITS_PER_EM,
    };
    is_upright.then_some(PlacedGlyph { cell, baseline, follows_space })
}

impl<'a> Device<'a> for TextCollector {
    fn draw_glyph_run(&mut self, run: &GlyphRun<'_, 'a>, props: DrawProps<'a>, mode: &DrawMode) {
        // Invisible text is a scanner's OCR layer, whose digits cannot be trusted.
        if matches!(mode, DrawMode::Invisible) || self.glyphs.len() >= MAX_GLYPHS_PER_PAGE {
            return;
        }
        for glyph in run.glyphs() {
            let text = read_glyph_text(glyph);
            // Underscores are the rule of a fill-in field.
            let is_space = text.chars().all(|character| character.is_whitespace() || character == '_');
            if !is_space {
                self.glyphs.extend(place_glyph(glyph, &text, props.transform, self.is_after_space));
            }
            self.is_after_space = is_space;
        }
    }

    fn draw_path(&mut self, _: &BezPath, _: DrawProps<'a>, _: &DrawMode) {}
    fn draw_image(&mut self, _: Image<'a, '_>, _: ImageDrawProps<'a>) {}
    fn push_clip_path(&mut self, _: &ClipPath) {}
    fn pop_clip(&mut self) {}
    fn push_transparency_group(&mut self, _: f32, _: Option<SoftMask<'a>>, _: BlendMode, _: bool, _: bool) {}
    fn pop_transparency_group(&mut self) {}
}
