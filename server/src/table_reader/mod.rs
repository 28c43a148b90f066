//! Reads CSV files and Excel workbooks as tables whose columns are matched by name.

mod column;
mod dates;
mod decimals;
mod error;
mod header;
mod identifiers;
mod row;
mod sources;
mod table;
mod workbook;

pub use column::Column;
pub use error::{CellError, TableError};
pub use identifiers::parse_identifier;
pub use row::Row;
pub use sources::{read_csv_table, read_workbook_table};
pub use table::Table;
pub use workbook::{ReadSheets, Sheet, is_workbook};
