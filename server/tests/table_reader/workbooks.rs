use jiff::civil::date;
use milecairn::decoder::DecodeTask;
use milecairn::table_reader::{ReadSheets, Table, TableError, read_workbook_table};

use crate::{CITY, NOTE, VALUE, list_cities};

/// A cover sheet, then a sheet with a title, a blank row, numeric cells and date cells.
const PRICES: &[u8] = include_bytes!("fixtures/prices.xlsx");
const TWO_TABLES: &[u8] = include_bytes!("fixtures/two-tables.xlsx");

fn read_workbook(bytes: &[u8]) -> Result<Table, TableError> {
    let sheets = ReadSheets.execute(vec![bytes.to_vec()]).map_err(TableError::UnreadableWorkbook)?;
    read_workbook_table(&sheets, &[CITY, VALUE, NOTE])
}

#[test]
fn table_is_found_after_a_cover_sheet_with_sheet_row_numbers() {
    assert_eq!(list_cities(&read_workbook(PRICES).unwrap()), [(5, "Omaha"), (7, "Tulsa")]);
}

#[test]
fn numeric_cells_lose_their_binary_error() {
    let table = read_workbook(PRICES).unwrap();

    let cents: Vec<_> = table.rows().map(|row| row.require_decimal(&VALUE, 2).unwrap()).collect();
    assert_eq!(cents, [102_435, 101]);
}

#[test]
fn date_cells_are_read_in_the_title_and_in_rows() {
    let table = read_workbook(PRICES).unwrap();

    assert_eq!(table.find_title_date("Effective Date"), Some(date(2027, 1, 12)));
    assert_eq!(table.rows().next().unwrap().require_date(&NOTE), Ok(date(2027, 2, 3)));
}

#[test]
fn workbook_with_two_tables_is_refused() {
    let expected = TableError::SeveralSheets("East".into(), "West".into());

    assert_eq!(read_workbook(TWO_TABLES).unwrap_err(), expected);
}

#[test]
fn truncated_workbook_is_refused() {
    let result = read_workbook(&PRICES[..PRICES.len() / 2]);

    assert!(matches!(result, Err(TableError::UnreadableWorkbook(_))));
}
