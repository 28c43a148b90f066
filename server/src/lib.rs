//! The Milecairn server: the app's API, the staff console and the background jobs.

// Features
pub mod ach;
pub mod auth;
pub mod bank_accounts;
pub mod carriers;
pub mod debtor_payments;
pub mod debtors;
pub mod documents;
pub mod fuel_cards;
pub mod fuel_stations;
pub mod funding;
pub mod geo;
pub mod imports;
pub mod invoices;
pub mod ledger;
pub mod loads;
pub mod payouts;
pub mod reconcile;
pub mod reports;
pub mod staff;
pub mod staff_console;
pub mod support;
pub mod team;
pub mod trucks;
pub mod users;

// Rules and formats with no database access
pub mod banking_calendar;
pub mod csv_writer;
pub mod local_period;
pub mod money;
pub mod nacha;
pub mod pdf;
pub mod table_reader;
pub mod typed_values;

// Infrastructure
pub mod audit;
pub mod cli;
pub mod clock;
pub mod config;
pub mod database;
pub mod decoder;
pub mod encryption;
pub mod error;
pub mod events;
pub mod http;
pub mod jobs;
pub mod mail;
pub mod notifications;
pub mod pagination;
pub mod revision_cache;
mod secret_token;
pub mod state;

/// glibc keeps a freed 25 MB buffer in the arena of every thread that has handled a document,
/// which adds up to more than the server's memory budget. mimalloc returns it to the system.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;
