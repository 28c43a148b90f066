//! The parts that printed forms share.

use milecairn::pdf::{Canvas, Color, Frame, PdfWriter, TextStyle};

pub const LEFT: f32 = 40.0;
pub const RIGHT: f32 = 572.0;
pub const WIDTH: f32 = RIGHT - LEFT;
pub const BODY: TextStyle = TextStyle::regular(9.0);
pub const BOLD: TextStyle = TextStyle::bold(9.0);
pub const SMALL: TextStyle = TextStyle::regular(7.0);
pub const PEN: Color = Color(0x1F, 0x3A, 0xB8);
const SHADE: Color = Color(0xE4, 0xE6, 0xEA);

pub fn write_single_page(title: &str, size: (f32, f32), draw: impl FnOnce(&mut Canvas)) -> Vec<u8> {
    let mut writer = PdfWriter::new(title);
    writer.add_page(size, draw).expect("the page size is valid");
    writer.finish().expect("the sample serializes")
}

/// A ruled box with a shaded heading. The first of `lines` is bold.
pub fn draw_box(canvas: &mut Canvas, frame: Frame, heading: &str, lines: &[&str]) {
    canvas.fill_frame(Frame { height: 15.0, ..frame }, SHADE);
    canvas.stroke_frame(frame, 0.7, Color::INK);
    canvas.draw_text(frame.x + 6.0, frame.y + 10.5, heading, TextStyle::bold(7.5));
    for (index, line) in lines.iter().enumerate() {
        let style = if index == 0 { BOLD } else { BODY };
        canvas.draw_text(frame.x + 6.0, frame.y + 28.0 + index as f32 * 12.5, line, style);
    }
}

/// Boxes of equal width across the page, each a heading and its lines.
pub fn draw_box_row(canvas: &mut Canvas, top: f32, height: f32, boxes: &[(&str, &[&str])]) {
    let width = WIDTH / boxes.len() as f32;
    for (index, (heading, lines)) in boxes.iter().enumerate() {
        draw_box(canvas, Frame::new(LEFT + index as f32 * width, top, width, height), heading, lines);
    }
}

pub fn draw_barcode(canvas: &mut Canvas, frame: Frame, seed: u32) {
    let mut x = frame.x;
    let mut state = seed;
    while x < frame.x + frame.width {
        state = state.wrapping_mul(1_103_515_245).wrapping_add(12_345);
        let bar_width = 0.9 * (1 + (state >> 16) % 3) as f32;
        canvas.fill_frame(Frame { x, width: bar_width, ..frame }, Color::INK);
        x += bar_width + 0.9 * (1 + (state >> 24) % 2) as f32;
    }
}

/// A looping pen stroke on a ruled line at `y`, with `caption` under the line.
pub fn draw_signature(canvas: &mut Canvas, x: f32, y: f32, caption: &str, seed: u32) {
    let phase = (seed % 17) as f32;
    let points: Vec<(f32, f32)> = (0..160)
        .map(|step| {
            let angle = step as f32 * 0.3;
            let height = 3.0 + 11.0 * (-angle / 12.0).exp() + 3.0 * (angle * 0.37 + phase).sin();
            let rise = height * (angle.sin() + 0.6);
            (x + 12.0 + angle * 2.2 + 4.5 * (angle + 0.3 * phase).cos() + rise * 0.35, y - 5.0 - rise)
        })
        .collect();
    canvas.draw_polyline(&points, 1.0, PEN);
    canvas.draw_polyline(&[(x, y), (x + 160.0, y)], 0.6, Color::INK);
    canvas.draw_text(x, y + 10.0, caption, SMALL);
}
