//! Runs staff's file imports and keeps their reports. Each kind's importer is in its own feature.

mod command;
mod dispatch;
mod history;
mod kind;
mod report;
mod run;

pub use command::{ImportArguments, run_import_command};
pub use dispatch::{ImportFile, check_import_size, run_import};
pub use history::{ImportSummary, get_import, list_imports};
pub use kind::ImportKind;
pub use report::{ImportReport, SkippedRow};
pub use run::ImportRun;
