//! The files exchanged with the factor's bank: payouts out, returns and notifications of change in.

mod export;
mod files;
mod notices;
mod returns_import;
mod schedule;
mod settings;

pub use export::{ExportScope, export_file};
pub use files::{
    AchFile, AchFileStatus, count_outdated_entries, download_file, find_payout_file_id, get_file, is_file_downloaded,
    list_file_payouts, list_files, settle_file, void_file,
};
pub use notices::{Notice, NoticeOutcome, list_notices, resolve_notice};
pub use returns_import::import_returns;
pub use schedule::{AchWindow, DeliveryAdvice, get_ach_window, get_eastern_date};
pub use settings::AchSettings;
