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

pub use column::Column;
pub use error::{CellError, TableError};
pub use row::Row;
pub use sources::read_table;
pub use table::Table;
