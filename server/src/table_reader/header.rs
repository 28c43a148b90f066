use super::column::{Column, normalize_label};
use super::error::TableError;

/// The header must be among this many rows at the top of a file.
pub(super) const HEADER_SEARCH_ROW_COUNT: usize = 50;

/// The row that names the most columns, and where each column is in it.
pub(super) struct Header {
    pub row_index: usize,
    pub cells: Vec<String>,
    /// For each requested column, its index in a row.
    pub cell_indexes: Vec<Option<usize>>,
}

impl Header {
    pub fn find(top_rows: &[Vec<String>], columns: &[Column]) -> Option<Self> {
        // `max_by_key` keeps the last of equal elements, so the search runs upward.
        top_rows
            .iter()
            .enumerate()
            .rev()
            .map(|(row_index, cells)| Self::match_row(row_index, cells, columns))
            .max_by_key(Self::count_matches)
    }

    fn match_row(row_index: usize, cells: &[String], columns: &[Column]) -> Self {
        let labels: Vec<String> = cells.iter().map(|cell| normalize_label(cell)).collect();
        Self {
            row_index,
            cells: cells.to_vec(),
            cell_indexes: columns.iter().map(|column| column.find_index(&labels)).collect(),
        }
    }

    pub fn count_matches(&self) -> usize {
        self.cell_indexes.iter().flatten().count()
    }

    pub fn check_required_columns(&self, columns: &[Column]) -> Result<(), TableError> {
        let missing_names: Vec<_> = columns
            .iter()
            .zip(&self.cell_indexes)
            .filter(|(column, index)| index.is_none() && (column.is_required || self.count_matches() == 0))
            .map(|(column, _)| column.name)
            .collect();
        if missing_names.is_empty() { Ok(()) } else { Err(TableError::MissingColumns(missing_names)) }
    }
}
