use milecairn::pdf::{PdfWriter, TextStyle};

const PAGE_BREAK: &str = "<page>\n";
const PAGE_SIZE: (f32, f32) = (720.0, 932.0);
const MARGIN: f32 = 30.0;
const COLUMN_WIDTH: f32 = 6.0;
const LINE_HEIGHT: f32 = 14.0;
const STYLE: TextStyle = TextStyle::regular(8.0);

/// Turns a plain-text sketch of up to 110 columns into a PDF.
///
/// Each run of text between gaps of two or more spaces is drawn at its line and column, in a
/// proportional font. A line `<page>` starts a new page. Runs are drawn last to first, so that
/// a reader cannot rely on drawing order.
pub fn write_layout(sketch: &str) -> Vec<u8> {
    let mut writer = PdfWriter::new("Layout");
    for page in sketch.split(PAGE_BREAK) {
        let runs: Vec<_> = page
            .lines()
            .enumerate()
            .flat_map(|(line_index, line)| {
                split_runs(line).into_iter().map(move |(column, text)| (line_index, column, text))
            })
            .collect();
        writer
            .add_page(PAGE_SIZE, |canvas| {
                for &(line_index, column, text) in runs.iter().rev() {
                    let x = MARGIN + column as f32 * COLUMN_WIDTH;
                    canvas.draw_text(x, MARGIN + line_index as f32 * LINE_HEIGHT, text, STYLE);
                }
            })
            .expect("the page size is valid");
    }
    writer.finish().expect("the layout serializes")
}

fn split_runs(line: &str) -> Vec<(usize, &str)> {
    let mut runs = Vec::new();
    let mut column = 0;
    for run in line.split("  ") {
        if !run.trim().is_empty() {
            runs.push((column + usize::from(run.starts_with(' ')), run.trim()));
        }
        column += run.chars().count() + 2;
    }
    runs
}
