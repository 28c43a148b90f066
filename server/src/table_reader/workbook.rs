//! Turns an Excel workbook into text. A small workbook can expand to any size, so the server does
//! this in the decoder's child process.

use std::io::Cursor;

use calamine::{Data, Range, Reader, SheetVisible};
use serde::{Deserialize, Serialize};

use crate::decoder::DecodeTask;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0";

#[derive(Serialize, Deserialize)]
pub struct Sheet {
    pub(super) name: String,
    /// The number of empty rows above `csv_text`.
    pub(super) row_offset: usize,
    pub(super) csv_text: String,
}

/// Takes one workbook. Gives its visible sheets, or why it cannot be opened.
#[derive(Serialize, Deserialize)]
pub struct ReadSheets;

impl DecodeTask for ReadSheets {
    const NAME: &str = "read-sheets";
    type Output = Result<Vec<Sheet>, String>;

    fn execute(self, mut files: Vec<Vec<u8>>) -> Self::Output {
        read_sheets(&files.pop().unwrap_or_default()).map_err(|error| error.to_string())
    }
}

pub fn is_workbook(bytes: &[u8]) -> bool {
    bytes.starts_with(ZIP_SIGNATURE) || bytes.starts_with(COMPOUND_FILE_SIGNATURE)
}

fn read_sheets(bytes: &[u8]) -> anyhow::Result<Vec<Sheet>> {
    let mut workbook = calamine::open_workbook_auto_from_rs(Cursor::new(bytes))?;
    let mut sheets = Vec::new();
    for metadata in workbook.sheets_metadata().to_owned() {
        if metadata.visible == SheetVisible::Visible {
            let range = workbook.worksheet_range(&metadata.name)?;
            let row_offset = range.start().map_or(0, |(row_index, _)| row_index as usize);
            sheets.push(Sheet { name: metadata.name, row_offset, csv_text: write_csv(&range)? });
        }
    }
    Ok(sheets)
}

fn write_csv(range: &Range<Data>) -> anyhow::Result<String> {
    let mut writer = csv::Writer::from_writer(Vec::new());
    for cells in range.rows() {
        writer.write_record(cells.iter().map(format_cell))?;
    }
    Ok(String::from_utf8(writer.into_inner()?)?)
}

fn format_cell(cell: &Data) -> String {
    match cell {
        Data::DateTime(value) if value.is_datetime() => {
            let (year, month, day, hour, minute, second, _) = value.to_ymd_hms_milli();
            format!("{year:04}-{month:02}-{day:02} {hour:02}:{minute:02}:{second:02}")
        }
        // Excel shows 15 significant digits; the rest is the binary error of a formula.
        Data::Float(value) => format!("{value:.14e}").parse().unwrap_or(*value).to_string(),
        other => other.to_string(),
    }
}
