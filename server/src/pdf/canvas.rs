//! Drawing on a page. Units are points, from the top left corner; text is placed by its baseline.

use krilla::color::rgb;
use krilla::geom::{Path, PathBuilder, Point, Rect};
use krilla::paint::{Fill, LineJoin, Paint, Stroke};
use krilla::surface::Surface;

use super::TextStyle;

#[derive(Clone, Copy)]
pub struct Color(pub u8, pub u8, pub u8);

impl Color {
    pub const INK: Self = Self(0x17, 0x1C, 0x30);

    fn to_paint(self) -> Paint {
        rgb::Color::new(self.0, self.1, self.2).into()
    }
}

#[derive(Clone, Copy)]
pub struct Frame {
    pub x: f32,
    pub y: f32,
    pub width: f32,
    pub height: f32,
}

impl Frame {
    pub const fn new(x: f32, y: f32, width: f32, height: f32) -> Self {
        Self { x, y, width, height }
    }

    fn to_path(self) -> Option<Path> {
        let mut builder = PathBuilder::new();
        builder.push_rect(Rect::from_xywh(self.x, self.y, self.width, self.height)?);
        builder.finish()
    }
}

pub struct Canvas<'a> {
    pub(super) surface: Surface<'a>,
}

impl Canvas<'_> {
    pub fn draw_text(&mut self, x: f32, y: f32, text: &str, style: TextStyle) {
        let shaped = style.shape_text(text);
        if shaped.glyphs.is_empty() {
            return;
        }
        self.set_fill(style.color);
        let start = Point::from_xy(x, y);
        self.surface.draw_glyphs(start, &shaped.glyphs, shaped.font, &shaped.text, style.size, false);
    }

    pub fn draw_right_aligned_text(&mut self, right: f32, y: f32, text: &str, style: TextStyle) {
        self.draw_text(right - style.shape_text(text).width, y, text, style);
    }

    /// Wraps `text` at `width`, with its first baseline at `y`. Returns the next free baseline.
    pub fn draw_paragraph(&mut self, x: f32, y: f32, width: f32, text: &str, style: TextStyle) -> f32 {
        let mut baseline = y;
        for line in style.wrap_text(text, width) {
            self.draw_text(x, baseline, &line, style);
            baseline += style.size * 1.4;
        }
        baseline
    }

    pub fn fill_frame(&mut self, frame: Frame, color: Color) {
        self.set_fill(color);
        self.draw_path(frame.to_path());
    }

    pub fn stroke_frame(&mut self, frame: Frame, line_width: f32, color: Color) {
        self.set_stroke(line_width, color);
        self.draw_path(frame.to_path());
    }

    pub fn draw_polyline(&mut self, points: &[(f32, f32)], line_width: f32, color: Color) {
        let Some((&(start_x, start_y), remaining_points)) = points.split_first() else {
            return;
        };
        let mut builder = PathBuilder::new();
        builder.move_to(start_x, start_y);
        for &(x, y) in remaining_points {
            builder.line_to(x, y);
        }
        self.set_stroke(line_width, color);
        self.draw_path(builder.finish());
    }

    /// `path` is `None` for a degenerate shape, which draws nothing.
    fn draw_path(&mut self, path: Option<Path>) {
        if let Some(path) = path {
            self.surface.draw_path(&path);
        }
    }

    fn set_fill(&mut self, color: Color) {
        self.surface.set_stroke(None);
        self.surface.set_fill(Some(Fill { paint: color.to_paint(), ..Fill::default() }));
    }

    fn set_stroke(&mut self, width: f32, color: Color) {
        self.surface.set_fill(None);
        self.surface.set_stroke(Some(Stroke {
            paint: color.to_paint(),
            width,
            line_join: LineJoin::Round,
            ..Stroke::default()
        }));
    }
}
