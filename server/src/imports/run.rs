use std::fmt::Display;

use actix_web::web::Bytes;
use indicatif::ProgressBar;
use jiff::Timestamp;

use super::dispatch::ImportFile;
use super::report::{ImportReport, MAX_LISTED_SKIPPED_ROWS, SkippedRow};
use crate::audit::Actor;
use crate::decoder::Decoder;
use crate::error::{ApiError, ApiResult};
use crate::table_reader::{self, Column, ReadSheets, Sheet, Table, TableError};

/// One import in progress: its input, and the report that its importer fills.
/// Each recorded row also advances the progress bar.
pub struct ImportRun<'a> {
    pub now: Timestamp,
    pub actor: Actor,
    pub file_name: &'a str,
    bytes: Bytes,
    decoder: &'a Decoder,
    progress: &'a ProgressBar,
    pub(super) report: ImportReport,
}

impl<'a> ImportRun<'a> {
    pub(super) fn new(
        decoder: &'a Decoder,
        now: Timestamp,
        actor: Actor,
        file: &'a ImportFile,
        progress: &'a ProgressBar,
    ) -> Self {
        Self {
            now,
            actor,
            file_name: &file.name,
            bytes: file.bytes.clone(),
            decoder,
            progress,
            report: ImportReport::default(),
        }
    }

    pub fn bytes(&self) -> &[u8] {
        &self.bytes
    }

    /// Reads the file as a table, or refuses it with 422 `import_unreadable`.
    pub async fn read_table(&mut self, columns: &[Column]) -> ApiResult<Table> {
        let (bytes, columns) = (self.bytes.clone(), columns.to_vec());
        let task = if table_reader::is_workbook(&bytes) {
            let sheets = self.read_sheets().await?;
            tokio::task::spawn_blocking(move || table_reader::read_workbook_table(&sheets, &columns))
        } else {
            tokio::task::spawn_blocking(move || table_reader::read_csv_table(&bytes, &columns))
        };
        let table = task.await.map_err(ApiError::internal)??;
        self.progress.set_length((table.rows().len() + table.overlong_row_numbers().len()) as u64);
        for &row_number in table.overlong_row_numbers() {
            self.skip_row(
                row_number,
                "The row has more values than the header; quote values that contain the separator",
            );
        }
        Ok(table)
    }

    async fn read_sheets(&self) -> ApiResult<Vec<Sheet>> {
        let slot = self.decoder.acquire_slot(None).await?;
        let sheets = slot
            .run_task(&ReadSheets, &[&self.bytes])
            .await
            .map_err(|error| error.into_api_error(TableError::UndecodableWorkbook, TableError::UndecodableWorkbook))?;
        Ok(sheets.map_err(TableError::UnreadableWorkbook)?)
    }

    pub fn record_added(&mut self, row_count: usize) {
        self.report.added_count += row_count;
        self.progress.inc(row_count as u64);
    }

    pub fn record_changed(&mut self, row_count: usize) {
        self.report.changed_count += row_count;
        self.progress.inc(row_count as u64);
    }

    pub fn record_unchanged(&mut self, row_count: usize) {
        self.report.unchanged_count += row_count;
        self.progress.inc(row_count as u64);
    }

    pub fn skip_row(&mut self, row_number: usize, cause: impl Display) {
        self.report.skipped_count += 1;
        if self.report.skipped_rows.len() < MAX_LISTED_SKIPPED_ROWS {
            self.report.skipped_rows.push(SkippedRow { row_number, cause: cause.to_string() });
        }
        self.progress.inc(1);
    }

    /// Adds a sentence about the file as a whole.
    pub fn add_note(&mut self, note: impl Display) {
        self.report.notes.push(note.to_string());
    }
}

impl From<TableError> for ApiError {
    fn from(error: TableError) -> Self {
        Self::unprocessable("import_unreadable", error.to_string())
    }
}
