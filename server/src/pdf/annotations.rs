//! Annotations and form fields that have no appearance stream. PDF viewers generate one from
//! the value; hayro draws nothing, so they are drawn on an overlay page.

use hayro::hayro_interpret::TransformExt;
use hayro::hayro_interpret::util::RectExt;
use hayro::hayro_syntax::object::dict::keys::{ANNOTS, AP, CONTENTS, F, N, NAME, PARENT, RECT, SUBTYPE, V};
use hayro::hayro_syntax::object::{Array, Dict, Name, Object, Rect};
use hayro::hayro_syntax::page::Page;
use hayro::kurbo::{Affine, Point};

use super::{Canvas, Color, Frame, PdfWriter, TextStyle};

/// The Hidden and NoView annotation flags.
const INVISIBLE_FLAGS: u32 = (1 << 1) | (1 << 5);
const MAX_FIELD_DEPTH: usize = 8;
const MAX_FONT_SIZE: f32 = 10.0;

enum Mark {
    Text(Frame, String),
    Ink(Vec<Vec<(f32, f32)>>),
}

/// Returns a one-page PDF of the size of `page`, or `None` when there is nothing to draw.
pub(super) fn build_overlay(page: &Page) -> anyhow::Result<Option<Vec<u8>>> {
    let transform = page.initial_transform(true).to_kurbo();
    let annotations = page.raw().get::<Array>(ANNOTS).unwrap_or_default();
    let marks: Vec<_> = annotations
        .filter_iter::<Dict>()
        .filter(needs_appearance)
        .filter_map(|annotation| read_mark(&annotation, transform))
        .collect();
    if marks.is_empty() {
        return Ok(None);
    }
    let mut writer = PdfWriter::new("Annotations");
    writer.add_page(page.render_dimensions(), |canvas| {
        marks.iter().for_each(|mark| draw_mark(canvas, mark));
    })?;
    writer.finish().map(Some)
}

fn needs_appearance(annotation: &Dict) -> bool {
    let is_visible = annotation.get::<u32>(F).unwrap_or(0) & INVISIBLE_FLAGS == 0;
    is_visible && !annotation.get::<Dict>(AP).is_some_and(|appearance| appearance.contains_key(N))
}

fn read_mark(annotation: &Dict, transform: Affine) -> Option<Mark> {
    let text = match annotation.get::<Name>(SUBTYPE)?.as_str() {
        "Ink" => return Some(Mark::Ink(read_ink_strokes(annotation, transform)?)),
        "Widget" => read_field_value(annotation)?,
        "FreeText" => decode_text_string(annotation.get::<Object>(CONTENTS)?)?,
        "Stamp" => annotation.get::<Name>(NAME)?.as_str().to_uppercase(),
        _ => return None,
    };
    let bounds = transform.transform_rect_bbox(annotation.get::<Rect>(RECT)?.to_kurbo());
    let frame = Frame::new(bounds.x0 as f32, bounds.y0 as f32, bounds.width() as f32, bounds.height() as f32);
    (frame.width >= 1.0 && frame.height >= 1.0).then_some(Mark::Text(frame, text))
}

fn read_ink_strokes(annotation: &Dict, transform: Affine) -> Option<Vec<Vec<(f32, f32)>>> {
    let strokes = annotation.get::<Array>(b"InkList")?.filter_iter::<Array>().map(|stroke| {
        let coordinates: Vec<f64> = stroke.filter_iter::<f64>().collect();
        coordinates
            .chunks_exact(2)
            .map(|pair| transform * Point::new(pair[0], pair[1]))
            .map(|point| (point.x as f32, point.y as f32))
            .collect()
    });
    Some(strokes.collect())
}

/// A widget inherits its value from its ancestor fields. A checked box is shown as "X".
fn read_field_value(widget: &Dict) -> Option<String> {
    let value = std::iter::successors(Some(widget.clone()), |field| field.get::<Dict>(PARENT))
        .take(MAX_FIELD_DEPTH)
        .find_map(|field| field.get::<Object>(V))?;
    match value {
        Object::Name(field_state) => {
            let state = widget.get::<Name>(b"AS").unwrap_or(field_state);
            (state.as_str() != "Off").then(|| "X".to_owned())
        }
        text => decode_text_string(text),
    }
}

/// A PDF text string is Unicode with a byte order mark, or else a superset of Latin-1.
fn decode_text_string(object: Object) -> Option<String> {
    let Object::String(string) = object else {
        return None;
    };
    let (text, _, _) = encoding_rs::WINDOWS_1252.decode(string.as_bytes());
    Some(text.replace("\r\n", "\n").replace('\r', "\n"))
}

fn draw_mark(canvas: &mut Canvas, mark: &Mark) {
    match mark {
        Mark::Ink(strokes) => {
            for points in strokes {
                canvas.draw_polyline(points, 1.2, Color::INK);
            }
        }
        Mark::Text(frame, text) => {
            let style = TextStyle::regular(MAX_FONT_SIZE.min(frame.height * 0.8));
            let is_single_line = frame.height < 3.0 * style.size;
            if is_single_line {
                let baseline = frame.y + frame.height / 2.0 + style.size * 0.35;
                canvas.draw_text(frame.x + 2.0, baseline, text, style);
            } else {
                let baseline = frame.y + style.size + 2.0;
                canvas.draw_paragraph(frame.x + 2.0, baseline, frame.width - 4.0, text, style);
            }
        }
    }
}
