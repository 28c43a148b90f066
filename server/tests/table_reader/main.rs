mod csv_output;
mod dates;
mod decimals;
mod layout;
mod workbooks;

use milecairn::table_reader::{Column, Table, TableError, read_csv_table};

const CITY: Column = Column::required("City", &["Town"]);
const VALUE: Column = Column::required("Value", &["Retail Price", "Price"]);
const NOTE: Column = Column::optional("Note", &[]);

fn read_bytes(bytes: &[u8]) -> Result<Table, TableError> {
    read_csv_table(bytes, &[CITY, VALUE, NOTE])
}

fn read_text(text: &str) -> Table {
    read_bytes(text.as_bytes()).unwrap()
}

/// Builds a table with one row for each of `values`.
fn build_table(delimiter: char, values: &[&str]) -> Table {
    let rows: String = values.iter().map(|value| format!("Omaha{delimiter}\"{value}\"\n")).collect();
    read_text(&format!("City{delimiter}Value\n{rows}"))
}

fn list_cities(table: &Table) -> Vec<(usize, &str)> {
    table.rows().map(|row| (row.number(), row.get_text(&CITY).unwrap_or(""))).collect()
}
