//! The summary behind the Funding tab.

mod driver_summary;
mod owner_summary;
mod routes;
mod unbilled_loads;

pub use routes::configure_routes;

const RECENT_INVOICE_COUNT: i64 = 5;
/// The most items of one kind that a summary asks the user to act on.
const MAX_TASK_COUNT: i64 = 10;
