//! The invoice that opens a packet.

use jiff::civil::Date;

use super::{Canvas, Color, Frame, LETTER_SIZE, PdfWriter, TextStyle};
use crate::money::format_cents;

const LEFT: f32 = 54.0;
const RIGHT: f32 = LETTER_SIZE.0 - LEFT;
const TOP: f32 = 54.0;
const BOTTOM: f32 = LETTER_SIZE.1 - 48.0;
const WIDTH: f32 = RIGHT - LEFT;
const PADDING: f32 = 12.0;
const BODY_LINE_HEIGHT: f32 = 14.0;
const COLUMN_WIDTH: f32 = 270.0;
const DESCRIPTION_WIDTH: f32 = 370.0;

const PRIMARY: Color = Color(0x21, 0x3E, 0xA7);
const PRIMARY_CONTAINER: Color = Color(0xEA, 0xEE, 0xFF);
const SECONDARY: Color = Color(0x55, 0x5E, 0x74);
const SURFACE: Color = Color(0xF3, 0xF3, 0xF6);
const DIVIDER: Color = Color(0xD5, 0xDA, 0xE6);

const TITLE: TextStyle = TextStyle::bold(24.0).with_color(PRIMARY);
const HEADING: TextStyle = TextStyle::bold(15.0);
const LABEL: TextStyle = TextStyle::bold(8.0).with_color(SECONDARY);
const BODY: TextStyle = TextStyle::regular(10.0);
const BODY_BOLD: TextStyle = TextStyle::bold(10.0);

#[derive(Clone, Debug)]
pub struct Party {
    pub name: String,
    /// Lines under the name: address, MC number, payment instructions.
    pub details: Vec<String>,
}

#[derive(Clone, Debug)]
pub struct InvoiceLine {
    pub description: String,
    /// Negative for a deduction.
    pub amount_cents: i64,
}

#[derive(Clone, Debug)]
pub struct InvoicePage {
    pub number: String,
    pub invoice_date: Date,
    pub load_ref: Option<String>,
    pub lane: Option<String>,
    pub carrier: Party,
    pub debtor: Party,
    pub lines: Vec<InvoiceLine>,
    pub total_cents: i64,
    pub remit_to: Party,
    /// The text of the notice, on a factored invoice only.
    pub notice_of_assignment: Option<String>,
}

/// A part of the invoice that is never split across pages.
struct Block<'a> {
    height: f32,
    draw: DrawBlock<'a>,
}

/// Receives the y coordinate of the block's top edge.
type DrawBlock<'a> = Box<dyn Fn(&mut Canvas, f32) + 'a>;

type StyledLine = (String, TextStyle);

/// Appends the invoice to `writer`: one page, or more when its lines overflow.
pub fn write_invoice_pages(writer: &mut PdfWriter, invoice: &InvoicePage) -> anyhow::Result<()> {
    let mut blocks = vec![build_header(invoice), build_addressing(invoice), build_table_header()];
    blocks.extend(invoice.lines.iter().map(build_table_row));
    blocks.push(build_total(invoice.total_cents));
    blocks.push(build_panel("REMIT PAYMENT TO", wrap_party(&invoice.remit_to, WIDTH - 2.0 * PADDING)));
    if let Some(notice) = &invoice.notice_of_assignment {
        blocks.push(build_panel("NOTICE OF ASSIGNMENT", wrap_styled(notice, BODY, WIDTH - 2.0 * PADDING)));
    }

    let mut blocks = blocks.into_iter().peekable();
    while blocks.peek().is_some() {
        writer.add_page(LETTER_SIZE, |canvas| {
            canvas.fill_frame(Frame::new(0.0, 0.0, LETTER_SIZE.0, 8.0), PRIMARY);
            let mut top = TOP;
            while let Some(block) = blocks.next_if(|block| top == TOP || top + block.height <= BOTTOM) {
                (block.draw)(canvas, top);
                top += block.height;
            }
        })?;
    }
    Ok(())
}

fn build_header(invoice: &InvoicePage) -> Block<'_> {
    let name_lines = HEADING.wrap_text(&invoice.carrier.name, 340.0);
    let name_height = name_lines.len() as f32 * 20.0;
    let details = wrap_details(&invoice.carrier, 340.0);
    Block {
        height: name_height + measure_lines(&details) + 30.0,
        draw: Box::new(move |canvas, top| {
            canvas.draw_right_aligned_text(RIGHT, top + 20.0, "INVOICE", TITLE);
            for (index, line) in name_lines.iter().enumerate() {
                canvas.draw_text(LEFT, top + 14.0 + index as f32 * 20.0, line, HEADING);
            }
            draw_lines(canvas, LEFT, top + name_height, &details);
        }),
    }
}

fn build_addressing(invoice: &InvoicePage) -> Block<'_> {
    const LABEL_X: f32 = LEFT + COLUMN_WIDTH + 20.0;
    const VALUE_X: f32 = LABEL_X + 66.0;
    let debtor = wrap_party(&invoice.debtor, COLUMN_WIDTH);
    let fields = [
        ("INVOICE #", Some(invoice.number.clone())),
        ("DATE", Some(invoice.invoice_date.strftime("%b %-d, %Y").to_string())),
        ("LOAD #", invoice.load_ref.clone()),
        ("LANE", invoice.lane.clone()),
    ];
    let fields: Vec<_> = fields
        .into_iter()
        .filter_map(|(label, value)| Some((label, wrap_styled(&value?, BODY_BOLD, RIGHT - VALUE_X))))
        .collect();
    let fields_height: f32 = fields.iter().map(|(_, lines)| measure_lines(lines) + 3.0).sum();
    Block {
        height: fields_height.max(BODY_LINE_HEIGHT + measure_lines(&debtor)) + 26.0,
        draw: Box::new(move |canvas, top| {
            canvas.draw_text(LEFT, top + 10.0, "BILL TO", LABEL);
            draw_lines(canvas, LEFT, top + BODY_LINE_HEIGHT, &debtor);
            let mut field_top = top;
            for (label, lines) in &fields {
                canvas.draw_text(LABEL_X, field_top + 10.0, label, LABEL);
                draw_lines(canvas, VALUE_X, field_top, lines);
                field_top += measure_lines(lines) + 3.0;
            }
        }),
    }
}

fn build_table_header() -> Block<'static> {
    Block {
        height: 24.0,
        draw: Box::new(|canvas, top| {
            canvas.fill_frame(Frame::new(LEFT, top, WIDTH, 24.0), SURFACE);
            canvas.draw_text(LEFT + PADDING, top + 15.0, "DESCRIPTION", LABEL);
            canvas.draw_right_aligned_text(RIGHT - PADDING, top + 15.0, "AMOUNT", LABEL);
        }),
    }
}

fn build_table_row(line: &InvoiceLine) -> Block<'_> {
    let description = wrap_styled(&line.description, BODY, DESCRIPTION_WIDTH);
    let height = measure_lines(&description).max(BODY_LINE_HEIGHT) + 14.0;
    Block {
        height,
        draw: Box::new(move |canvas, top| {
            draw_lines(canvas, LEFT + PADDING, top + 8.0, &description);
            canvas.draw_right_aligned_text(RIGHT - PADDING, top + 18.0, &format_cents(line.amount_cents), BODY);
            canvas.draw_polyline(&[(LEFT, top + height), (RIGHT, top + height)], 0.5, DIVIDER);
        }),
    }
}

fn build_total(total_cents: i64) -> Block<'static> {
    Block {
        height: 72.0,
        draw: Box::new(move |canvas, top| {
            let frame = Frame::new(RIGHT - 240.0, top + 12.0, 240.0, 38.0);
            canvas.fill_frame(frame, PRIMARY_CONTAINER);
            canvas.draw_text(frame.x + PADDING, frame.y + 23.0, "Total due (USD)", BODY_BOLD.with_color(PRIMARY));
            let total = format_cents(total_cents);
            canvas.draw_right_aligned_text(RIGHT - PADDING, frame.y + 24.5, &total, HEADING.with_color(PRIMARY));
        }),
    }
}

fn build_panel(label: &'static str, lines: Vec<StyledLine>) -> Block<'static> {
    let panel_height = measure_lines(&lines) + 38.0;
    Block {
        height: panel_height + PADDING,
        draw: Box::new(move |canvas, top| {
            canvas.stroke_frame(Frame::new(LEFT, top, WIDTH, panel_height), 0.8, DIVIDER);
            canvas.draw_text(LEFT + PADDING, top + 20.0, label, LABEL.with_color(PRIMARY));
            draw_lines(canvas, LEFT + PADDING, top + 27.0, &lines);
        }),
    }
}

fn wrap_styled(text: &str, style: TextStyle, width: f32) -> Vec<StyledLine> {
    style.wrap_text(text, width).into_iter().map(|line| (line, style)).collect()
}

fn wrap_details(party: &Party, width: f32) -> Vec<StyledLine> {
    party.details.iter().flat_map(|detail| wrap_styled(detail, BODY, width)).collect()
}

fn wrap_party(party: &Party, width: f32) -> Vec<StyledLine> {
    [wrap_styled(&party.name, BODY_BOLD, width), wrap_details(party, width)].concat()
}

fn measure_lines(lines: &[StyledLine]) -> f32 {
    lines.len() as f32 * BODY_LINE_HEIGHT
}

fn draw_lines(canvas: &mut Canvas, x: f32, top: f32, lines: &[StyledLine]) {
    for (index, (text, style)) in lines.iter().enumerate() {
        canvas.draw_text(x, top + 10.0 + index as f32 * BODY_LINE_HEIGHT, text, *style);
    }
}
