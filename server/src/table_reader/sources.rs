//! Finds the table in a CSV file or in a workbook's sheets.

use std::io::Read;

use encoding_rs::{Encoding, UTF_8};

use super::column::Column;
use super::decimals::{DecimalMark, infer_decimal_mark};
use super::error::TableError;
use super::header::{HEADER_SEARCH_ROW_COUNT, Header};
use super::table::Table;
use super::workbook::Sheet;

const DELIMITERS: [u8; 4] = [b'|', b'\t', b';', b','];
/// A cell or row takes many times its size in the file, so the file's size alone does not bound memory.
const MAX_ROW_BYTES: u64 = 64 * 1024;
const MAX_ROW_COUNT: usize = 2_000_000;

pub fn read_csv_table(bytes: &[u8], columns: &[Column]) -> Result<Table, TableError> {
    let (encoding, bom_length) = Encoding::for_bom(bytes).unwrap_or((UTF_8, 0));
    let text = encoding
        .decode_without_bom_handling_and_without_replacement(&bytes[bom_length..])
        .ok_or(TableError::NotText)?;
    let (delimiter, header, top_rows) = DELIMITERS
        .into_iter()
        .filter_map(|delimiter| {
            let top_rows = read_top_rows(&text, delimiter);
            Header::find(&top_rows, columns).map(|header| (delimiter, header, top_rows))
        })
        .max_by_key(|(_, header, _)| header.count_matches())
        .ok_or_else(|| read_records(&text, b',').find_map(Result::err).unwrap_or(TableError::Empty))?;
    header.check_required_columns(columns)?;

    let mut table = Table::new(columns, &header, &top_rows);
    for record in read_records(&text, delimiter).skip(header.row_index + 1) {
        let (row_number, cells) = record?;
        if cells.iter().any(|cell| contains_whole_row(cell, delimiter, header.cells.len())) {
            return Err(TableError::UnclosedQuote(row_number));
        }
        if cells.iter().skip(header.cells.len()).any(|cell| !cell.trim().is_empty()) {
            table.overlong_row_numbers.push(row_number);
        } else {
            table.push_row(row_number, &cells, &header);
        }
    }
    // Spreadsheets use semicolons in the locales that write decimal commas.
    let default_mark = if delimiter == b';' { DecimalMark::Unknown } else { DecimalMark::Point };
    table.decimal_mark = infer_decimal_mark(table.cells()).unwrap_or(default_mark);
    table.infer_date_orders();
    Ok(table)
}

fn read_top_rows(text: &str, delimiter: u8) -> Vec<Vec<String>> {
    read_records(text, delimiter).take(HEADER_SEARCH_ROW_COUNT).map_while(Result::ok).map(|(_, cells)| cells).collect()
}

/// Yields each record with the row number that a spreadsheet shows for it.
fn read_records(text: &str, delimiter: u8) -> impl Iterator<Item = Result<(usize, Vec<String>), TableError>> {
    let mut row_number = 0;
    let input = text.as_bytes().take(MAX_ROW_BYTES);
    let mut records = csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(input)
        .into_records();
    std::iter::from_fn(move || {
        let offset = records.reader().position().byte() as usize;
        row_number += 1 + count_empty_lines(text.as_bytes(), offset);
        // The parser takes the end of this allowance for the end of the file.
        records.reader_mut().get_mut().set_limit(MAX_ROW_BYTES);
        let record = records.next();
        if records.reader().get_ref().limit() == 0 {
            return Some(Err(TableError::RowTooLong(row_number)));
        }
        Some(match record? {
            Ok(_) if row_number > MAX_ROW_COUNT => Err(TableError::TooManyRows),
            Ok(record) => Ok((row_number, record.iter().map(str::to_owned).collect())),
            Err(error) => Err(TableError::UnreadableCsv(error.to_string())),
        })
    })
}

/// Counts the empty lines that the CSV parser skips from `offset`, where the last record ended.
fn count_empty_lines(bytes: &[u8], offset: usize) -> usize {
    (offset..bytes.len())
        .take_while(|&index| matches!(bytes[index], b'\r' | b'\n'))
        .filter(|&index| bytes[index] == b'\r' || index == 0 || bytes[index - 1] != b'\r')
        .count()
}

/// An unclosed quotation mark makes the parser read the following rows as one cell.
fn contains_whole_row(cell: &str, delimiter: u8, column_count: usize) -> bool {
    column_count > 1
        && cell
            .split(['\r', '\n'])
            .skip(1)
            .any(|line| line.bytes().filter(|&byte| byte == delimiter).count() + 1 >= column_count)
}

/// Reads the one sheet that has the required columns.
pub fn read_workbook_table(sheets: &[Sheet], columns: &[Column]) -> Result<Table, TableError> {
    let mut found: Option<(&str, Table)> = None;
    let mut first_error = TableError::Empty;
    for sheet in sheets {
        match (read_sheet_table(sheet, columns), &found) {
            (Ok(_), Some((first_name, _))) => {
                return Err(TableError::SeveralSheets(first_name.to_string(), sheet.name.clone()));
            }
            (Ok(table), None) => found = Some((&sheet.name, table)),
            (Err(error @ (TableError::RowTooLong(_) | TableError::TooManyRows)), _) => return Err(error),
            (Err(error), _) if first_error == TableError::Empty => first_error = error,
            (Err(_), _) => {}
        }
    }
    found.map(|(_, table)| table).ok_or(first_error)
}

fn read_sheet_table(sheet: &Sheet, columns: &[Column]) -> Result<Table, TableError> {
    let top_rows = read_top_rows(&sheet.csv_text, b',');
    let header = Header::find(&top_rows, columns).ok_or(TableError::Empty)?;
    header.check_required_columns(columns)?;

    let mut table = Table::new(columns, &header, &top_rows);
    for record in read_records(&sheet.csv_text, b',').skip(header.row_index + 1) {
        let (row_number, cells) = record?;
        table.push_row(sheet.row_offset + row_number, &cells, &header);
    }
    table.infer_date_orders();
    Ok(table)
}
