//! An owner's reports: revenue, fees, fuel, days to pay, what debtors owe, and the year statement.

mod aging;
mod csv_files;
mod date_range;
mod days_to_pay;
mod routes;
mod summary;
mod totals;
mod year_statement;

pub use date_range::{DateRange, Interval};
pub use routes::configure_routes;
