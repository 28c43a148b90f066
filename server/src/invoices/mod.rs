//! Invoices: drafts, submission, review and the packet.
//!
//! ```text
//! draft -> submitted -> in_review -> approved <-> funded <-> paid_by_debtor
//!   ^          |            |
//!   +---- withdrawn     rejected
//!   +-----------------------+
//! ```

mod action_routes;
mod blockers;
mod charges;
mod debtor_merge;
mod drafts;
mod driver_responses;
mod list;
mod locking;
mod numbering;
mod owner_mail;
mod packet;
mod record;
mod replacement;
mod requests;
mod responses;
mod review;
mod review_flags;
mod routes;
mod self_billing;
mod settlement;
mod submission;
mod submission_history;
mod submission_queue;
mod timeline;
mod types;
mod validation;
mod withdrawal;

pub use blockers::MAX_INVOICE_AGE_DAYS;
pub use charges::{Charge, ChargeKind};
pub use debtor_merge::reassign_debtor;
pub use drafts::create_draft;
pub use driver_responses::DriverInvoice;
pub use numbering::{calculate_next_number, suggest_number};
pub use packet::{mail_packet, record_packet_mailed};
pub use record::{FeeBreakdown, InvoiceDebtor, InvoiceRecord, fetch_invoice_record, fetch_invoice_records};
pub use requests::{BillingAction, DraftFields, InvoiceListQuery, SubmitRequest};
pub use responses::Invoice;
pub use review::{Rejection, approve_invoice, confirm_remit_to, list_approval_blockers, reject_invoice, start_review};
pub use review_flags::{ReviewFlag, ReviewFlagKind, list_review_flags};
pub use routes::configure_routes;
pub use self_billing::apply_billing_action;
pub use settlement::{
    mark_funded, mark_paid_by_debtor, record_shortfall_change, restore_funding, reverse_debtor_payment, revert_funding,
};
pub use submission::{PendingSubmission, submit_invoice};
pub use submission_history::{Submission, list_submissions};
pub use submission_queue::{SubmissionQueue, submit_invoices};
pub use timeline::{TimelineEvent, list_timeline};
pub use types::{BillingState, InvoiceEventKind, InvoiceStatus, RejectReason};
pub use withdrawal::{reopen_invoice, withdraw_invoice};

pub(crate) use list::find_attached_document_ids;
