use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "invoice_status", rename_all = "snake_case")]
pub enum InvoiceStatus {
    Draft,
    Submitted,
    InReview,
    Approved,
    Funded,
    Rejected,
    Withdrawn,
    PaidByDebtor,
}

impl InvoiceStatus {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Draft => "draft",
            Self::Submitted => "submitted",
            Self::InReview => "in_review",
            Self::Approved => "approved",
            Self::Funded => "funded",
            Self::Rejected => "rejected",
            Self::Withdrawn => "withdrawn",
            Self::PaidByDebtor => "paid_by_debtor",
        }
    }

    /// Whether staff have approved the invoice, which gives it payouts.
    pub fn is_purchased(self) -> bool {
        matches!(self, Self::Approved | Self::Funded | Self::PaidByDebtor)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "reject_reason", rename_all = "snake_case")]
pub enum RejectReason {
    DocumentUnreadable,
    SignatureMissing,
    DocumentMissing,
    AmountMismatch,
    LoadMismatch,
    DuplicateInvoice,
    DeliveryUnconfirmed,
    DebtorDeclined,
    Other,
}

impl RejectReason {
    pub const ALL: [Self; 9] = [
        Self::DocumentUnreadable,
        Self::SignatureMissing,
        Self::DocumentMissing,
        Self::AmountMismatch,
        Self::LoadMismatch,
        Self::DuplicateInvoice,
        Self::DeliveryUnconfirmed,
        Self::DebtorDeclined,
        Self::Other,
    ];

    pub fn as_str(self) -> &'static str {
        match self {
            Self::DocumentUnreadable => "document_unreadable",
            Self::SignatureMissing => "signature_missing",
            Self::DocumentMissing => "document_missing",
            Self::AmountMismatch => "amount_mismatch",
            Self::LoadMismatch => "load_mismatch",
            Self::DuplicateInvoice => "duplicate_invoice",
            Self::DeliveryUnconfirmed => "delivery_unconfirmed",
            Self::DebtorDeclined => "debtor_declined",
            Self::Other => "other",
        }
    }

    /// The wording used in mail and in the staff console.
    pub fn get_label(self) -> &'static str {
        match self {
            Self::DocumentUnreadable => "A paper is hard to read",
            Self::SignatureMissing => "Signature cut off or missing",
            Self::DocumentMissing => "A paper or page is missing",
            Self::AmountMismatch => "Amount doesn't match the rate con",
            Self::LoadMismatch => "Papers are for a different load",
            Self::DuplicateInvoice => "This load was already billed",
            Self::DeliveryUnconfirmed => "Broker hasn't confirmed delivery",
            Self::DebtorDeclined => "We can't factor this broker right now",
            Self::Other => "Something else needs fixing",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "invoice_event_kind", rename_all = "snake_case")]
pub enum InvoiceEventKind {
    Created,
    Submitted,
    Withdrawn,
    ReviewStarted,
    RemitToConfirmed,
    Approved,
    Rejected,
    Reopened,
    Funded,
    AdvanceReturned,
    PacketMailed,
    PaidByDebtor,
    ClosedShort,
    ClosedUnpaid,
    ShortfallRecovered,
    PaymentReversed,
    PacketShared,
    MarkedSent,
    MarkedPaid,
    MarkedUnpaid,
}

impl InvoiceEventKind {
    /// The action name in the audit log.
    pub fn get_audit_action(self) -> &'static str {
        match self {
            Self::Created => "invoice.created",
            Self::Submitted => "invoice.submitted",
            Self::Withdrawn => "invoice.withdrawn",
            Self::ReviewStarted => "invoice.review_started",
            Self::RemitToConfirmed => "invoice.remit_to_confirmed",
            Self::Approved => "invoice.approved",
            Self::Rejected => "invoice.rejected",
            Self::Reopened => "invoice.reopened",
            Self::Funded => "invoice.funded",
            Self::AdvanceReturned => "invoice.advance_returned",
            Self::PacketMailed => "invoice.packet_mailed",
            Self::PaidByDebtor => "invoice.paid_by_debtor",
            Self::ClosedShort => "invoice.closed_short",
            Self::ClosedUnpaid => "invoice.closed_unpaid",
            Self::ShortfallRecovered => "invoice.shortfall_recovered",
            Self::PaymentReversed => "invoice.payment_reversed",
            Self::PacketShared => "invoice.packet_shared",
            Self::MarkedSent => "invoice.marked_sent",
            Self::MarkedPaid => "invoice.marked_paid",
            Self::MarkedUnpaid => "invoice.marked_unpaid",
        }
    }
}

/// How far the carrier has taken a draft that it bills itself.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BillingState {
    Shared,
    Sent,
    Paid,
}
