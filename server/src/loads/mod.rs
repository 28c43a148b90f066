//! The load board: freight on offer, ranked by estimated profit.

mod actions;
mod detail;
mod import;
mod index;
mod posting;
mod profit;
mod query;
mod response;
mod routes;
mod search;

pub use import::import_loads;
pub use index::LoadCache;
pub use posting::{Equipment, Posting, find_broker_phones, save_postings};
pub use profit::{CostModel, ProfitEstimate};
pub use routes::configure_routes;
