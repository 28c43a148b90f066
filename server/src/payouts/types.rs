use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub(super) const DUPLICATE_RETURN_CODE: &str = "R24";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payout_kind", rename_all = "snake_case")]
pub enum PayoutKind {
    Advance,
    ReserveRelease,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payout_status", rename_all = "snake_case")]
pub enum PayoutStatus {
    Pending,
    InTransit,
    Paid,
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payout_method", rename_all = "snake_case")]
pub enum PayoutMethod {
    Ach,
    Wire,
    Instant,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "hold_reason", rename_all = "snake_case")]
pub enum HoldReason {
    CarrierSuspended,
    CarrierUnverified,
    AccountUnverified,
    AccountDisabled,
    AccountMissing,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payout {
    pub id: Uuid,
    #[serde(skip)]
    pub carrier_id: Uuid,
    #[serde(skip)]
    pub carrier_name: String,
    pub invoice_id: Uuid,
    pub invoice_number: String,
    pub debtor_name: String,
    pub kind: PayoutKind,
    /// True for a `reserve_release` that passes on a debtor's overpayment or late payment.
    pub is_credit: bool,
    /// True for a credit that gives back the carrier's share of a shortfall which the debtor paid late.
    pub is_recovery: bool,
    pub status: PayoutStatus,
    /// After deductions.
    pub amount_cents: i64,
    pub charges_cents: i64,
    pub fuel_cents: i64,
    /// The date promised to the carrier.
    #[schema(value_type = String, format = Date)]
    pub payment_date: Date,
    /// Why a pending payout, or the replacement of a returned one, cannot leave.
    pub hold_reason: Option<HoldReason>,
    pub method: Option<PayoutMethod>,
    /// The ACH trace number, or the bank's reference for a wire or instant payment.
    pub provider_ref: Option<String>,
    /// Of the account it was sent to or, while pending, of the carrier's current account.
    pub account_last4: Option<String>,
    #[schema(value_type = String, format = DateTime)]
    pub created_at: Timestamp,
    #[schema(value_type = Option<String>, format = DateTime)]
    pub paid_at: Option<Timestamp>,
    #[schema(value_type = Option<String>, format = DateTime)]
    pub failed_at: Option<Timestamp>,
    /// A NACHA return code. A failed payout without one was cancelled by a bounced debtor payment.
    /// A paid one with R24 left twice, and the carrier kept one copy.
    pub return_code: Option<String>,
    pub is_awaiting_replacement: bool,
    pub replaces_payout_id: Option<Uuid>,
    pub replacement_payout_id: Option<Uuid>,
}

impl Payout {
    /// True while the payout is reserved for a wire or instant payment that has no reference yet.
    pub fn is_transfer_started(&self) -> bool {
        self.status == PayoutStatus::InTransit && self.method != Some(PayoutMethod::Ach)
    }

    /// True if the bank returned the payout as a duplicate entry (R24), so the carrier may have the money.
    pub fn is_returned_as_duplicate(&self) -> bool {
        self.return_code.as_deref() == Some(DUPLICATE_RETURN_CODE)
    }
}
