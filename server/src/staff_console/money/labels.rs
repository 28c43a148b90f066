//! The staff's words for the money types. A badge is a tone and a label.

use crate::ach::{AchFile, AchFileStatus, AchWindow, DeliveryAdvice, Notice, NoticeOutcome};
use crate::debtor_payments::{AgingBuckets, AllocationKind, Payment, PaymentMethod};
use crate::ledger::Account;
use crate::money::multiply_and_round;
use crate::payouts::{
    ChargeReason, HoldReason, Payout, PayoutKind, PayoutMethod, PayoutStatus, RETURN_REASONS, StatementLine,
    StatementLineKind,
};

pub(super) const AGING_BUCKET_LABELS: [&str; 4] = ["0–30 days", "31–60 days", "61–90 days", "Over 90 days"];

const CHANGE_REASONS: &[(&str, &str)] = &[
    ("C01", "Wrong account number"),
    ("C02", "Wrong routing number"),
    ("C03", "Wrong routing and account numbers"),
    ("C05", "Wrong account type"),
    ("C06", "Wrong account number and type"),
    ("C07", "Wrong routing number, account number and type"),
];

type Badge = (&'static str, &'static str);

pub(super) fn describe_ach_code(code: &str) -> String {
    let mut reasons = RETURN_REASONS.iter().chain(CHANGE_REASONS);
    match reasons.find(|(known_code, _)| *known_code == code) {
        Some((_, reason)) => format!("{code} · {reason}"),
        None => code.to_owned(),
    }
}

impl Payout {
    pub(crate) fn get_badge(&self) -> Badge {
        match self.status {
            PayoutStatus::Pending if self.hold_reason.is_some() => ("warning", "Held"),
            PayoutStatus::Pending => ("info", "Pending"),
            PayoutStatus::InTransit if self.is_transfer_started() => ("warning", "Awaiting reference"),
            PayoutStatus::InTransit => ("info", "In transit"),
            PayoutStatus::Paid => ("success", "Paid"),
            PayoutStatus::Failed if self.replacement_payout_id.is_some() => ("neutral", "Replaced"),
            PayoutStatus::Failed if self.is_awaiting_replacement => ("error", "Returned"),
            PayoutStatus::Failed => ("neutral", "Cancelled"),
        }
    }

    /// The status badge or, for a payout that is ready to leave, what staff should do with it.
    pub(super) fn get_advice_badge(&self, window: &AchWindow) -> Badge {
        if !self.is_sendable() {
            return self.get_badge();
        }
        match window.get_advice(self.payment_date) {
            DeliveryAdvice::Scheduled => ("neutral", "Scheduled"),
            DeliveryAdvice::InNextFile => ("info", "In the next file"),
            DeliveryAdvice::SendByWire => ("warning", "Send by wire or instant payment"),
            DeliveryAdvice::Overdue => ("error", "Past its promised date"),
        }
    }

    pub(crate) fn get_kind_label(&self) -> &'static str {
        match self.kind {
            PayoutKind::Advance => "Advance",
            PayoutKind::ReserveRelease if self.is_recovery => "Late payment",
            PayoutKind::ReserveRelease if self.is_credit => "Credit",
            PayoutKind::ReserveRelease => "Reserve release",
        }
    }

    pub(super) fn describe_status(&self) -> String {
        match (&self.return_code, self.hold_reason, self.method) {
            (Some(code), _, _) if self.status == PayoutStatus::Failed => describe_ach_code(code),
            (_, Some(reason), _) => reason.get_label().to_owned(),
            (_, _, Some(method)) => method.get_label().to_owned(),
            _ => String::new(),
        }
    }

    pub(super) fn is_sendable(&self) -> bool {
        self.status == PayoutStatus::Pending && self.hold_reason.is_none()
    }

    pub(super) fn is_returnable(&self) -> bool {
        self.method.is_some() && self.status != PayoutStatus::Failed && !self.is_transfer_started()
    }
}

impl HoldReason {
    pub(in crate::staff_console) fn get_label(self) -> &'static str {
        match self {
            Self::CarrierSuspended => "The carrier is suspended",
            Self::CarrierUnverified => "The carrier is not verified",
            Self::AccountUnverified => "The bank account is not verified",
            Self::AccountDisabled => "The bank account is disabled",
            Self::AccountMissing => "The carrier has no bank account",
        }
    }
}

impl PayoutMethod {
    pub(super) fn get_label(self) -> &'static str {
        match self {
            Self::Ach => "ACH",
            Self::Wire => "Wire",
            Self::Instant => "Instant payment",
        }
    }
}

impl ChargeReason {
    pub(super) fn get_label(self) -> &'static str {
        match self {
            Self::ShortPay => "Short pay",
            Self::UnpaidInvoice => "Never paid",
            Self::BouncedPayment => "Bounced payment",
        }
    }
}

impl StatementLine {
    pub(super) fn format_label(&self) -> String {
        if let Some(charge) = &self.charge {
            return format!("Charge: {}, {}", charge.reason.get_label().to_lowercase(), charge.invoice_number);
        }
        match self.kind {
            StatementLineKind::InvoiceAmount => "Invoice amount",
            StatementLineKind::ReserveHeld => "Reserve held",
            StatementLineKind::ReserveReleased => "Reserve",
            StatementLineKind::Overpayment => "Debtor's overpayment",
            StatementLineKind::LatePayment => "Debtor's late payment",
            StatementLineKind::Fee => "Factoring fee",
            StatementLineKind::Shortfall => "Debtor's shortfall",
            StatementLineKind::Charge => "Charge",
            StatementLineKind::FuelBalance => "Fuel card balance",
        }
        .to_owned()
    }
}

impl AchFile {
    pub(super) fn get_badge(&self) -> Badge {
        match self.status {
            AchFileStatus::Exported => ("warning", "Awaiting settlement"),
            AchFileStatus::Settled => ("success", "Settled"),
            AchFileStatus::Voided => ("neutral", "Voided"),
        }
    }
}

impl Notice {
    pub(super) fn describe_code(&self) -> String {
        describe_ach_code(&self.code)
    }

    pub(super) fn get_advice(&self) -> &'static str {
        match self.outcome {
            NoticeOutcome::Change => "Ask the owner to enter the corrected account in the app.",
            NoticeOutcome::UnknownTrace | NoticeOutcome::AmountMismatch => {
                "If the return belongs to a payout, open that payout and record the return there."
            }
            NoticeOutcome::VoidedFile => {
                "Do not record this return on the payout: that would send it once more. \
                 Ask the bank which other payouts of the voided file it paid."
            }
            NoticeOutcome::Returned | NoticeOutcome::AlreadyReturned => {
                "Ask the bank whether the money came back once or twice."
            }
        }
    }
}

impl AgingBuckets {
    /// Each bucket's label, amount and percentage of the total.
    pub(super) fn list_shares(&self) -> impl Iterator<Item = (&'static str, i64, i64)> {
        let total_cents = self.get_total_cents().max(1);
        std::iter::zip(AGING_BUCKET_LABELS, self.0)
            .map(move |(label, amount_cents)| (label, amount_cents, multiply_and_round(amount_cents, 100, total_cents)))
    }
}

impl AllocationKind {
    /// An invoice number or a refund's reference follows it.
    pub(super) fn get_label(self) -> &'static str {
        match self {
            Self::Invoice => "Applied to",
            Self::Refund => "Refund",
            Self::Credit => "Credit for",
            Self::Recovery => "Recovery of",
        }
    }
}

impl PaymentMethod {
    pub(super) fn get_label(self) -> &'static str {
        match self {
            Self::Check => "Check",
            Self::Ach => "ACH",
            Self::Wire => "Wire",
        }
    }
}

impl Payment {
    pub(super) fn get_badge(&self) -> Badge {
        match self.unapplied_cents {
            _ if self.reversal_reason.is_some() => ("error", "Bounced"),
            0 => ("success", "Applied"),
            cents if cents == self.amount_cents => ("warning", "Unapplied"),
            _ => ("warning", "Partly applied"),
        }
    }
}

impl Account {
    pub(super) fn get_label(self) -> &'static str {
        match self {
            Self::Cash => "Cash",
            Self::DebtorReceivable => "Owed by debtors",
            Self::CarrierCharges => "Charges to carriers",
            Self::FuelBalance => "Fuel card balances",
            Self::ReserveHeld => "Reserves held",
            Self::PayoutsPayable => "Payouts not yet paid",
            Self::UnappliedPayments => "Unapplied payments",
            Self::CardProcessorPayable => "Billed by the card processor",
            Self::FeeIncome => "Fee income",
            Self::WriteOffs => "Write-offs",
        }
    }
}
