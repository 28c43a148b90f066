use std::fmt;

use serde::{Deserialize, Serialize};

/// Skipped rows past this many are counted but not listed.
pub(super) const MAX_LISTED_SKIPPED_ROWS: usize = 10_000;

#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize)]
pub struct SkippedRow {
    pub row_number: usize,
    pub cause: String,
}

/// What an import did with the rows of its file.
#[derive(Debug, Clone, Default, PartialEq, Eq)]
pub struct ImportReport {
    pub added_count: usize,
    pub changed_count: usize,
    pub unchanged_count: usize,
    pub skipped_count: usize,
    pub skipped_rows: Vec<SkippedRow>,
    pub notes: Vec<String>,
}

impl fmt::Display for ImportReport {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(
            formatter,
            "{} added, {} changed, {} unchanged, {} skipped",
            self.added_count, self.changed_count, self.unchanged_count, self.skipped_count
        )?;
        for note in &self.notes {
            write!(formatter, "\n{note}")?;
        }
        for row in &self.skipped_rows {
            write!(formatter, "\nRow {}: {}", row.row_number, row.cause)?;
        }
        match self.skipped_count - self.skipped_rows.len() {
            0 => Ok(()),
            unlisted_count => write!(formatter, "\n{unlisted_count} more skipped rows are not listed."),
        }
    }
}
