//! Money owed to carriers: advances, reserve releases, their deductions and their returns.
//!
//! Lock order: an ACH file or debtor payment, then carriers by id, then their invoices and payouts.
//! Every change to a payout, receivable or charge holds its carrier's lock.

mod advance;
mod charges;
mod creation;
mod duplicates;
mod locks;
mod mail;
mod queries;
mod release;
mod returns;
mod routes;
mod staff_queries;
mod started_transfers;
mod statement;
mod summary;
mod transfer;
mod types;

pub use advance::{Deductions, calculate_deductions, create_advance, get_active_advance_id};
pub use charges::{ChargeReason, OpenCharge, list_open_charges, record_charge_repayment};
pub use duplicates::close_duplicate_return;
pub use queries::{find_hold_reason, get_payout, list_carrier_payouts, list_invoice_payouts};
pub use returns::{RETURN_REASONS, replace_returned_payouts, resend_payout, return_payout};
pub use routes::configure_routes;
pub use staff_queries::{PayoutFilter, PayoutTotals, get_payout_totals, list_staff_payouts};
pub use started_transfers::{StartedTransfer, count_stale_transfers, list_started_transfers, send_transfer_reminders};
pub use statement::{PayoutStatement, StatementLine, StatementLineKind, get_statement};
pub use summary::{PayoutSummary, get_payout_summary};
pub use transfer::{
    TransferDestination, TransferMethod, find_transfer_destination, record_transfer, record_transfer_reference,
    release_transfer, start_transfer,
};
pub use types::{HoldReason, Payout, PayoutKind, PayoutMethod, PayoutStatus};

pub(crate) use charges::{NewCharge, insert_charge};
pub(crate) use locks::lock_carriers;
pub(crate) use queries::load_payouts;
pub(crate) use release::{Credit, InvoiceOwner, create_credit, create_release, recall_releases};
pub(crate) use transfer::{complete_payout, publish_payout_change};
