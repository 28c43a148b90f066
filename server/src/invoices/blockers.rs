//! The reasons that a draft cannot be submitted or billed.

use jiff::ToSpan;
use jiff::civil::Date;
use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{BillingState, InvoiceRecord};
use crate::carriers::CarrierStatus;
use crate::documents::DocumentType;
use crate::error::ApiError;

pub const MIN_AMOUNT_CENTS: i64 = 5_000;
pub const MAX_AMOUNT_CENTS: i64 = 10_000_000;
pub const MAX_INVOICE_AGE_DAYS: i32 = 90;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BlockerCode {
    CarrierPending,
    CarrierSuspended,
    MarkedPaid,
    DebtorRequired,
    DebtorNotApproved,
    NumberRequired,
    NumberTaken,
    LoadRefRequired,
    DuplicateLoad,
    AmountRequired,
    AmountTooLow,
    AmountTooHigh,
    DateInFuture,
    DateTooOld,
    RateConfirmationRequired,
    BolRequired,
    TermsChanged,
}

impl BlockerCode {
    pub fn as_str(self) -> &'static str {
        match self {
            Self::CarrierPending => "carrier_pending",
            Self::CarrierSuspended => "carrier_suspended",
            Self::MarkedPaid => "marked_paid",
            Self::DebtorRequired => "debtor_required",
            Self::DebtorNotApproved => "debtor_not_approved",
            Self::NumberRequired => "number_required",
            Self::NumberTaken => "number_taken",
            Self::LoadRefRequired => "load_ref_required",
            Self::DuplicateLoad => "duplicate_load",
            Self::AmountRequired => "amount_required",
            Self::AmountTooLow => "amount_too_low",
            Self::AmountTooHigh => "amount_too_high",
            Self::DateInFuture => "date_in_future",
            Self::DateTooOld => "date_too_old",
            Self::RateConfirmationRequired => "rate_confirmation_required",
            Self::BolRequired => "bol_required",
            Self::TermsChanged => "terms_changed",
        }
    }

    /// Whether it also stops the carrier from billing the debtor itself.
    pub fn blocks_billing(self) -> bool {
        matches!(self, Self::DebtorRequired | Self::NumberRequired | Self::NumberTaken | Self::AmountRequired)
    }
}

#[derive(Clone, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Blocker {
    pub code: BlockerCode,
    /// The other invoice, for `number_taken` and `duplicate_load`.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub invoice_id: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub invoice_number: Option<String>,
}

impl From<BlockerCode> for Blocker {
    fn from(code: BlockerCode) -> Self {
        Self { code, invoice_id: None, invoice_number: None }
    }
}

pub fn get_last_submit_date(invoice_date: Date) -> Date {
    invoice_date.saturating_add(MAX_INVOICE_AGE_DAYS.days())
}

/// Every reason that `draft` cannot be submitted on `today`, in the order of the invoice form.
pub fn list_blockers(draft: &InvoiceRecord, today: Date) -> Vec<Blocker> {
    let is_marked_paid = draft.billing_state == Some(BillingState::Paid);
    let missing_documents = draft.list_missing_document_types().into_iter().map(|missing_type| match missing_type {
        DocumentType::Bol => BlockerCode::BolRequired.into(),
        _ => BlockerCode::RateConfirmationRequired.into(),
    });
    [
        check_carrier(draft.carrier.status).map(Blocker::from),
        is_marked_paid.then(|| BlockerCode::MarkedPaid.into()),
        check_debtor(draft).map(Blocker::from),
        check_amount(draft.amount_cents).map(Blocker::from),
        check_number(draft),
        check_load(draft),
        check_date(draft.invoice_date, today).map(Blocker::from),
    ]
    .into_iter()
    .flatten()
    .chain(missing_documents)
    .collect()
}

/// A 422 with the first blocker's code and all blockers in its details, if there are any.
pub(super) fn refuse_blockers(draft: &InvoiceRecord, blockers: &[Blocker]) -> Result<(), ApiError> {
    let Some(first) = blockers.first() else {
        return Ok(());
    };
    let codes: Vec<_> = blockers.iter().map(|blocker| blocker.code.as_str()).collect();
    let message = format!("invoice {} is blocked by: {}", draft.id, codes.join(", "));
    Err(ApiError::unprocessable(first.code.as_str(), message)
        .with_details(json!({ "blockers": blockers, "fees": draft.get_fee_breakdown() })))
}

pub(super) fn check_carrier(status: CarrierStatus) -> Option<BlockerCode> {
    match status {
        CarrierStatus::Verified => None,
        CarrierStatus::Pending => Some(BlockerCode::CarrierPending),
        CarrierStatus::Suspended => Some(BlockerCode::CarrierSuspended),
    }
}

pub(super) fn check_debtor(record: &InvoiceRecord) -> Option<BlockerCode> {
    match &record.debtor {
        None => Some(BlockerCode::DebtorRequired),
        Some(debtor) if !debtor.approved => Some(BlockerCode::DebtorNotApproved),
        Some(_) => None,
    }
}

fn check_amount(amount_cents: Option<i64>) -> Option<BlockerCode> {
    match amount_cents {
        None => Some(BlockerCode::AmountRequired),
        Some(..MIN_AMOUNT_CENTS) => Some(BlockerCode::AmountTooLow),
        Some(MIN_AMOUNT_CENTS..=MAX_AMOUNT_CENTS) => None,
        Some(_) => Some(BlockerCode::AmountTooHigh),
    }
}

fn check_number(draft: &InvoiceRecord) -> Option<Blocker> {
    if draft.number.is_none() {
        return Some(BlockerCode::NumberRequired.into());
    }
    draft.number_conflict_id.map(|invoice_id| Blocker {
        code: BlockerCode::NumberTaken,
        invoice_id: Some(invoice_id),
        invoice_number: draft.number.clone(),
    })
}

fn check_load(draft: &InvoiceRecord) -> Option<Blocker> {
    if draft.load_ref.is_none() {
        return Some(BlockerCode::LoadRefRequired.into());
    }
    draft.duplicate_id.map(|invoice_id| Blocker {
        code: BlockerCode::DuplicateLoad,
        invoice_id: Some(invoice_id),
        invoice_number: draft.duplicate_number.clone(),
    })
}

fn check_date(invoice_date: Date, today: Date) -> Option<BlockerCode> {
    if invoice_date > today {
        Some(BlockerCode::DateInFuture)
    } else if get_last_submit_date(invoice_date) < today {
        Some(BlockerCode::DateTooOld)
    } else {
        None
    }
}
