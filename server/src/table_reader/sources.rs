//! Turns the bytes of a CSV file or a workbook into rows of text.

use std::io::Cursor;

use calamine::{Data, Range, Reader, SheetVisible};

use super::column::Column;
use super::decimals::{DecimalMark, infer_decimal_mark};
use super::error::TableError;
use super::header::{HEADER_SEARCH_ROW_COUNT, Header};
use super::table::Table;

const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0";
const DELIMITERS: [u8; 4] = [b'|', b'\t', b';', b','];

/// Reads `columns` from a CSV file or a workbook. The format is decided by content.
pub fn read_table(bytes: &[u8], columns: &[Column]) -> Result<Table, TableError> {
    let mut table = if bytes.starts_with(ZIP_SIGNATURE) || bytes.starts_with(COMPOUND_FILE_SIGNATURE) {
        read_workbook(bytes, columns)?
    } else {
        read_csv(bytes, columns)?
    };
    table.infer_date_orders();
    Ok(table)
}

fn read_csv(bytes: &[u8], columns: &[Column]) -> Result<Table, TableError> {
    let (text, _, has_invalid_bytes) = encoding_rs::UTF_8.decode(bytes);
    if has_invalid_bytes {
        return Err(TableError::NotText);
    }
    let (delimiter, header, top_rows) = DELIMITERS
        .into_iter()
        .filter_map(|delimiter| {
            let top_rows: Vec<_> = read_records(&text, delimiter)
                .take(HEADER_SEARCH_ROW_COUNT)
                .map_while(Result::ok)
                .map(|(_, cells)| cells)
                .collect();
            Header::find(&top_rows, columns).map(|header| (delimiter, header, top_rows))
        })
        .max_by_key(|(_, header, _)| header.count_matches())
        .ok_or(TableError::Empty)?;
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
    Ok(table)
}

/// Yields each record with the row number that a spreadsheet shows for it.
fn read_records(text: &str, delimiter: u8) -> impl Iterator<Item = Result<(usize, Vec<String>), TableError>> {
    let mut row_number = 0;
    csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes())
        .into_records()
        .map(move |record| {
            let record = record.map_err(|error| TableError::UnreadableCsv(error.to_string()))?;
            let offset = record.position().map_or(0, |position| position.byte() as usize);
            row_number += 1 + count_empty_lines(text.as_bytes(), offset);
            Ok((row_number, record.iter().map(str::to_owned).collect()))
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

fn read_workbook(bytes: &[u8], columns: &[Column]) -> Result<Table, TableError> {
    let to_table_error = |error: calamine::Error| TableError::UnreadableWorkbook(error.to_string());
    let mut workbook = calamine::open_workbook_auto_from_rs(Cursor::new(bytes)).map_err(to_table_error)?;
    let sheet_names: Vec<String> = workbook
        .sheets_metadata()
        .iter()
        .filter(|sheet| sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .collect();

    let mut found: Option<(String, Table)> = None;
    let mut first_error = TableError::Empty;
    for sheet_name in sheet_names {
        let range = workbook.worksheet_range(&sheet_name).map_err(to_table_error)?;
        match (read_sheet(&range, columns), &found) {
            (Ok(_), Some((first_name, _))) => {
                return Err(TableError::SeveralSheets(first_name.clone(), sheet_name));
            }
            (Ok(table), None) => found = Some((sheet_name, table)),
            (Err(error), _) if first_error == TableError::Empty => first_error = error,
            (Err(_), _) => {}
        }
    }
    found.map(|(_, table)| table).ok_or(first_error)
}

fn read_sheet(range: &Range<Data>, columns: &[Column]) -> Result<Table, TableError> {
    let format_row = |cells: &[Data]| cells.iter().map(format_cell).collect::<Vec<_>>();
    let top_rows: Vec<_> = range.rows().take(HEADER_SEARCH_ROW_COUNT).map(format_row).collect();
    let header = Header::find(&top_rows, columns).ok_or(TableError::Empty)?;
    header.check_required_columns(columns)?;

    let first_row_number = range.start().map_or(0, |(row_index, _)| row_index as usize) + 1;
    let mut table = Table::new(columns, &header, &top_rows);
    for (row_index, cells) in range.rows().enumerate().skip(header.row_index + 1) {
        table.push_row(first_row_number + row_index, &format_row(cells), &header);
    }
    Ok(table)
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
