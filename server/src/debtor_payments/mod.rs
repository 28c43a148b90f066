//! Money owed by debtors: receivables, payments and their allocation, short closures, recoveries and aging.
//!
//! The lock order is that of [`crate::payouts`].

mod aging;
mod allocation;
mod allocation_targets;
mod closure;
mod payment;
mod queries;
mod receivable;
mod recovery;
mod reversal;

pub use aging::{AgingBuckets, DebtorAging, compact_outstanding_changes, get_aging_totals, list_debtor_aging};
pub use allocation::{Allocation, AllocationKind, allocate_payment};
pub use closure::{ShortfallDisposition, close_invoice_short};
pub use payment::{NewPayment, PaymentMethod, reassign_debtor, record_payment};
pub use queries::{
    AllocationRecord, Payment, get_payment, get_unapplied_cents, list_allocations, list_payments, sum_credited_cents,
};
pub use receivable::{
    Receivable, get_receivable, list_open_receivables, list_recoverable_receivables, search_receivables,
};
pub use reversal::reverse_payment;

pub(crate) use payment::lock_debtor_payments;
pub(crate) use receivable::load_receivables;
