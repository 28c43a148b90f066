//! Writes CSV files in which a spreadsheet never evaluates text as a formula.

use actix_web::HttpResponse;
use actix_web::http::header::ContentDisposition;

/// Tells Excel that the file is UTF-8.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const FORMULA_PREFIXES: [char; 4] = ['=', '+', '-', '@'];

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct CsvCell(String);

impl CsvCell {
    /// A text cell. An apostrophe is put before text that would start a formula.
    pub fn text(value: impl ToString) -> Self {
        let text = value.to_string();
        let is_formula = text.starts_with(['\t', '\r']) || text.trim_start().starts_with(FORMULA_PREFIXES);
        Self(if is_formula { format!("'{text}") } else { text })
    }

    /// A numeric cell for `value` divided by 10^`scale`.
    pub fn decimal(value: i64, scale: u32) -> Self {
        if scale == 0 {
            return Self(value.to_string());
        }
        let sign = if value < 0 { "-" } else { "" };
        let (magnitude, divisor) = (value.unsigned_abs(), 10_u64.pow(scale));
        let width = scale as usize;
        Self(format!("{sign}{}.{:0width$}", magnitude / divisor, magnitude % divisor))
    }

    /// A numeric cell in dollars.
    pub fn cents(amount_cents: i64) -> Self {
        Self::decimal(amount_cents, 2)
    }
}

/// Builds a CSV file in memory. Rows may differ in length.
pub struct CsvWriter(csv::Writer<Vec<u8>>);

impl CsvWriter {
    pub fn new(headers: &[&str]) -> Self {
        let mut writer = Self(
            csv::WriterBuilder::new()
                .flexible(true)
                .terminator(csv::Terminator::CRLF)
                .from_writer(BYTE_ORDER_MARK.into()),
        );
        writer.write_row(&headers.iter().map(CsvCell::text).collect::<Vec<_>>());
        writer
    }

    pub fn write_row(&mut self, cells: &[CsvCell]) {
        self.0.write_record(cells.iter().map(|cell| &cell.0)).expect("writing to a Vec cannot fail");
    }

    pub fn into_bytes(self) -> Vec<u8> {
        self.0.into_inner().expect("flushing to a Vec cannot fail")
    }
}

pub fn create_csv_response(file_name: &str, content: Vec<u8>) -> HttpResponse {
    HttpResponse::Ok()
        .content_type("text/csv; charset=utf-8")
        .insert_header(ContentDisposition::attachment(file_name))
        .body(content)
}
