//! Debtors, the brokers and shippers that owe on invoices, and their credit.

mod creation;
mod credit_checks;
mod credit_file;
mod credit_source;
mod identity;
mod import;
mod lookup;
mod merge;
mod names;
mod rating;
mod record;
mod routes;
mod search;
mod staff_actions;

pub use creation::create_shared_debtor;
pub use credit_checks::run_credit_check;
pub use credit_source::{CreditSource, DatabaseCreditSource};
pub use identity::DebtorIdentity;
pub use import::import_debtors;
pub use lookup::{find_matching_debtor, get_visible_debtor};
pub use merge::merge_debtors;
pub use names::normalize_name;
pub use rating::{CreditGrade, CreditReport, GradeBasis, Rating, calculate_rating};
pub use record::{Debtor, DebtorRecord, get_debtor_record};
pub use routes::configure_routes;
pub use search::{list_debtors_awaiting_review, search_debtor_records};
pub use staff_actions::{
    BillingAddress, review_debtor, set_billing_address, set_debtor_approval, set_debtor_grade, update_debtor_identity,
    verify_billing_address,
};
