//! The embedded fonts, and single-line layout without kerning or ligatures.

use std::sync::LazyLock;

use krilla::text::{Font, GlyphId, KrillaGlyph};
use ttf_parser::Face;

use super::Color;

static REGULAR: LazyLock<Typeface> =
    LazyLock::new(|| Typeface::load(include_bytes!("../../data/fonts/Inter-Regular.ttf")));
static BOLD: LazyLock<Typeface> =
    LazyLock::new(|| Typeface::load(include_bytes!("../../data/fonts/Inter-SemiBold.ttf")));

struct Typeface {
    font: Font,
    face: Face<'static>,
}

impl Typeface {
    fn load(data: &'static [u8]) -> Self {
        Self {
            font: Font::new(data.into(), 0).expect("the embedded font is valid"),
            face: Face::parse(data, 0).expect("the embedded font is valid"),
        }
    }

    /// Replaces control characters with spaces and transliterates characters that have no glyph.
    fn substitute_missing_glyphs(&self, text: &str) -> String {
        let mut printable = String::with_capacity(text.len());
        for character in text.chars() {
            if character.is_control() {
                printable.push(' ');
            } else if self.face.glyph_index(character).is_some() {
                printable.push(character);
            } else {
                printable.push_str(deunicode::deunicode_char(character).unwrap_or("?"));
            }
        }
        printable
    }
}

pub(super) struct ShapedText {
    pub font: Font,
    pub text: String,
    pub glyphs: Vec<KrillaGlyph>,
    pub width: f32,
}

#[derive(Clone, Copy)]
pub struct TextStyle {
    pub size: f32,
    pub is_bold: bool,
    pub color: Color,
}

impl TextStyle {
    pub const fn regular(size: f32) -> Self {
        Self { size, is_bold: false, color: Color::INK }
    }

    pub const fn bold(size: f32) -> Self {
        Self { size, is_bold: true, color: Color::INK }
    }

    pub const fn with_color(self, color: Color) -> Self {
        Self { color, ..self }
    }

    /// Splits `text` into lines no wider than `max_width`, at spaces where possible.
    pub fn wrap_text(self, text: &str, max_width: f32) -> Vec<String> {
        let mut lines = Vec::new();
        for paragraph in text.lines() {
            let mut line = String::new();
            let mut line_width = 0.0;
            for character in paragraph.chars() {
                let character_width = self.shape_text(character.encode_utf8(&mut [0; 4])).width;
                if line_width + character_width > max_width && character != ' ' {
                    let break_index = line.rfind(' ').map_or(line.len(), |index| index + 1);
                    let remainder = line.split_off(break_index);
                    lines.push(line.trim_end().to_owned());
                    line_width = self.shape_text(&remainder).width;
                    line = remainder;
                }
                line.push(character);
                line_width += character_width;
            }
            lines.push(line);
        }
        lines
    }

    pub(super) fn shape_text(self, text: &str) -> ShapedText {
        let typeface: &Typeface = if self.is_bold { &BOLD } else { &REGULAR };
        let text = typeface.substitute_missing_glyphs(text);
        let units_per_em = f32::from(typeface.face.units_per_em());
        let glyphs: Vec<_> = text
            .char_indices()
            .map(|(index, character)| {
                let glyph = typeface.face.glyph_index(character).unwrap_or_default();
                let advance = typeface.face.glyph_hor_advance(glyph).unwrap_or_default();
                let text_range = index..index + character.len_utf8();
                let x_advance = f32::from(advance) / units_per_em;
                KrillaGlyph::new(GlyphId::new(glyph.0.into()), x_advance, 0.0, 0.0, 0.0, text_range, None)
            })
            .collect();
        let width = glyphs.iter().map(|glyph| glyph.x_advance).sum::<f32>() * self.size;
        ShapedText { font: typeface.font.clone(), text, glyphs, width }
    }
}
