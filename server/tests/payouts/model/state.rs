//! The product rules for money, restated on plain vectors. A method that returns a bool says
//! whether the server must accept the operation, and changes nothing if not.

use milecairn::invoices::InvoiceStatus;
use milecairn::money::Fees;
use milecairn::payouts::PayoutStatus;

#[derive(Default)]
pub struct Model {
    pub carriers: [Carrier; 2],
    pub invoices: Vec<Invoice>,
    pub payouts: Vec<Payout>,
    /// The payouts of each file, until it is settled or voided.
    pub files: Vec<Option<Vec<usize>>>,
    /// The invoice and applied amount of each payment, until it bounces.
    pub payments: Vec<Option<(usize, i64)>>,
    /// Each late payment, until it bounces.
    pub recoveries: Vec<Option<Recovery>>,
}

pub struct Recovery {
    invoice_index: usize,
    amount_cents: i64,
    write_off_cents: i64,
    /// What it took off the carrier's open charges.
    charges_cents: i64,
}

#[derive(Default)]
pub struct Carrier {
    pub is_suspended: bool,
    pub is_account_unusable: bool,
    pub account_version: usize,
    pub charges_cents: i64,
    pub fuel_cents: i64,
}

#[derive(Clone, Copy, PartialEq)]
pub enum Decision {
    Undecided,
    Approved,
    Rejected,
}

pub struct Invoice {
    pub carrier_index: usize,
    pub decision: Decision,
    pub fees: Fees,
    pub pays_fuel_balance: bool,
    pub outstanding_cents: i64,
    /// Less what has been recovered, as is `write_off_cents`.
    pub shortfall_cents: i64,
    pub write_off_cents: i64,
}

#[derive(Clone, Copy)]
pub struct Payout {
    pub invoice_index: usize,
    pub is_advance: bool,
    pub amount_cents: i64,
    pub status: PayoutStatus,
    /// The account version that it was sent to.
    pub account_version: usize,
    pub is_wire_started: bool,
    pub needs_replacement: bool,
    pub is_duplicate: bool,
    pub is_recalled: bool,
    pub recovery_index: Option<usize>,
}

impl Model {
    pub fn get_invoice_status(&self, invoice_index: usize) -> InvoiceStatus {
        let invoice = &self.invoices[invoice_index];
        let is_funded =
            self.list_payouts(invoice_index).any(|payout| payout.is_advance && payout.status == PayoutStatus::Paid);
        match invoice.decision {
            Decision::Undecided => InvoiceStatus::InReview,
            Decision::Rejected => InvoiceStatus::Rejected,
            Decision::Approved if invoice.outstanding_cents == 0 => InvoiceStatus::PaidByDebtor,
            Decision::Approved if is_funded => InvoiceStatus::Funded,
            Decision::Approved => InvoiceStatus::Approved,
        }
    }

    pub fn list_payouts(&self, invoice_index: usize) -> impl Iterator<Item = &Payout> {
        self.payouts.iter().filter(move |payout| payout.invoice_index == invoice_index)
    }

    pub fn reject_invoice(&mut self, invoice_index: usize) -> bool {
        let decision = &mut self.invoices[invoice_index].decision;
        let is_allowed = *decision == Decision::Undecided;
        if is_allowed {
            *decision = Decision::Rejected;
        }
        is_allowed
    }

    pub fn approve_invoice(&mut self, invoice_index: usize) -> bool {
        let invoice = &mut self.invoices[invoice_index];
        let carrier = &mut self.carriers[invoice.carrier_index];
        if invoice.decision != Decision::Undecided || carrier.is_suspended {
            return false;
        }
        invoice.decision = Decision::Approved;
        let mut amount_cents = invoice.fees.advance_cents;
        let fuel_balance = invoice.pays_fuel_balance.then_some(&mut carrier.fuel_cents);
        for balance_cents in [&mut carrier.charges_cents].into_iter().chain(fuel_balance) {
            let deducted_cents = amount_cents.min(*balance_cents);
            *balance_cents -= deducted_cents;
            amount_cents -= deducted_cents;
        }
        self.add_payout(invoice_index, true, amount_cents);
        true
    }

    pub fn wire_payout(&mut self, payout_index: usize) -> bool {
        let is_allowed = self.is_sendable(payout_index);
        if is_allowed {
            self.send_payout(payout_index, PayoutStatus::Paid);
        }
        is_allowed
    }

    pub fn start_wire(&mut self, payout_index: usize) -> bool {
        let is_allowed = self.is_sendable(payout_index);
        if is_allowed {
            self.send_payout(payout_index, PayoutStatus::InTransit);
            self.payouts[payout_index].is_wire_started = true;
        }
        is_allowed
    }

    /// `outcome` is `Paid` to record the reference and `Pending` to release the payout.
    pub fn finish_wire(&mut self, payout_index: usize, outcome: PayoutStatus) -> bool {
        let payout = &mut self.payouts[payout_index];
        let is_allowed = payout.is_wire_started;
        if is_allowed {
            (payout.status, payout.is_wire_started) = (outcome, false);
        }
        is_allowed
    }

    pub fn export_file(&mut self) -> bool {
        let indexes: Vec<usize> = (0..self.payouts.len()).filter(|&index| self.is_sendable(index)).collect();
        if indexes.is_empty() {
            return false;
        }
        for &index in &indexes {
            self.send_payout(index, PayoutStatus::InTransit);
        }
        self.files.push(Some(indexes));
        true
    }

    /// `outcome` is `Paid` to settle the file and `Pending` to void it.
    pub fn close_file(&mut self, file_index: usize, outcome: PayoutStatus) -> bool {
        let Some(indexes) = self.files[file_index].clone() else {
            return false;
        };
        let (in_transit, returned): (Vec<usize>, Vec<usize>) =
            indexes.iter().partition(|&&index| self.payouts[index].status == PayoutStatus::InTransit);
        if outcome == PayoutStatus::Pending && !returned.is_empty() {
            return false;
        }
        for index in in_transit {
            self.payouts[index].status = outcome;
        }
        self.files[file_index] = None;
        true
    }

    pub fn return_payout(&mut self, payout_index: usize, return_code: &str) -> bool {
        let payout = &mut self.payouts[payout_index];
        if payout.amount_cents == 0
            || payout.is_wire_started
            || !matches!(payout.status, PayoutStatus::InTransit | PayoutStatus::Paid)
        {
            return false;
        }
        (payout.status, payout.needs_replacement) = (PayoutStatus::Failed, true);
        payout.is_duplicate = return_code == "R24";
        let carrier = &mut self.carriers[self.invoices[payout.invoice_index].carrier_index];
        if payout.account_version == carrier.account_version {
            carrier.is_account_unusable |= return_code == "R02";
        } else if !carrier.is_account_unusable {
            self.replace_payout(payout_index);
        }
        true
    }

    pub fn close_duplicate(&mut self, payout_index: usize) -> bool {
        let payout = &mut self.payouts[payout_index];
        let is_allowed = payout.needs_replacement && payout.is_duplicate;
        if is_allowed {
            (payout.status, payout.needs_replacement) = (PayoutStatus::Paid, false);
        }
        is_allowed
    }

    pub fn change_account(&mut self, carrier_index: usize, is_verified: bool) {
        let carrier = &mut self.carriers[carrier_index];
        (carrier.account_version, carrier.is_account_unusable) = (carrier.account_version + 1, !is_verified);
        for index in 0..self.payouts.len() {
            if is_verified && self.payouts[index].needs_replacement && self.get_carrier_index(index) == carrier_index {
                self.replace_payout(index);
            }
        }
    }

    pub fn pay_invoice(&mut self, invoice_index: usize, amount_cents: i64) -> bool {
        if !self.is_open(invoice_index) {
            return false;
        }
        let applied_cents = amount_cents.min(self.invoices[invoice_index].outstanding_cents);
        self.payments.push(Some((invoice_index, applied_cents)));
        self.reduce_outstanding(invoice_index, applied_cents);
        true
    }

    pub fn close_short(&mut self, invoice_index: usize, charges_carrier: bool) -> bool {
        if !self.is_open(invoice_index) {
            return false;
        }
        let invoice = &mut self.invoices[invoice_index];
        let shortfall_cents = invoice.outstanding_cents;
        let withheld_cents = shortfall_cents.min(invoice.fees.release_cents);
        invoice.fees.release_cents -= withheld_cents;
        if charges_carrier {
            self.carriers[invoice.carrier_index].charges_cents += shortfall_cents - withheld_cents;
        } else {
            invoice.write_off_cents += shortfall_cents - withheld_cents;
        }
        invoice.shortfall_cents += shortfall_cents;
        self.reduce_outstanding(invoice_index, shortfall_cents);
        true
    }

    pub fn reverse_payment(&mut self, payment_index: usize) -> bool {
        let Some((invoice_index, applied_cents)) = self.payments[payment_index].take() else {
            return false;
        };
        self.invoices[invoice_index].outstanding_cents += applied_cents;
        self.recall_releases(invoice_index, None);
        true
    }

    pub fn recover_shortfall(&mut self, invoice_index: usize, amount_cents: i64) -> bool {
        let invoice = &mut self.invoices[invoice_index];
        if invoice.outstanding_cents > 0 || amount_cents > invoice.shortfall_cents {
            return false;
        }
        let carrier = &mut self.carriers[invoice.carrier_index];
        let write_off_cents = amount_cents.min(invoice.write_off_cents);
        let charges_cents = (amount_cents - write_off_cents).min(carrier.charges_cents);
        invoice.shortfall_cents -= amount_cents;
        invoice.write_off_cents -= write_off_cents;
        carrier.charges_cents -= charges_cents;
        if amount_cents > write_off_cents {
            self.add_payout(invoice_index, false, amount_cents - write_off_cents - charges_cents);
            self.payouts.last_mut().unwrap().recovery_index = Some(self.recoveries.len());
        }
        self.recoveries.push(Some(Recovery { invoice_index, amount_cents, write_off_cents, charges_cents }));
        true
    }

    pub fn reverse_recovery(&mut self, recovery_index: usize) -> bool {
        let Some(recovery) = self.recoveries[recovery_index].take() else {
            return false;
        };
        let invoice = &mut self.invoices[recovery.invoice_index];
        invoice.shortfall_cents += recovery.amount_cents;
        invoice.write_off_cents += recovery.write_off_cents;
        self.carriers[invoice.carrier_index].charges_cents += recovery.charges_cents;
        self.recall_releases(recovery.invoice_index, Some(recovery_index));
        true
    }

    fn recall_releases(&mut self, invoice_index: usize, recovery_index: Option<usize>) {
        let carrier = &mut self.carriers[self.invoices[invoice_index].carrier_index];
        for release in &mut self.payouts {
            let is_affected = (release.invoice_index, release.recovery_index) == (invoice_index, recovery_index);
            let is_replaced = release.status == PayoutStatus::Failed && !release.needs_replacement;
            if !is_affected || release.is_advance || release.is_recalled || is_replaced {
                continue;
            }
            release.is_recalled = true;
            if matches!(release.status, PayoutStatus::InTransit | PayoutStatus::Paid) || release.is_duplicate {
                carrier.charges_cents += release.amount_cents;
            } else {
                (release.status, release.needs_replacement) = (PayoutStatus::Failed, false);
            }
        }
    }

    fn is_open(&self, invoice_index: usize) -> bool {
        matches!(self.get_invoice_status(invoice_index), InvoiceStatus::Approved | InvoiceStatus::Funded)
    }

    fn get_carrier_index(&self, payout_index: usize) -> usize {
        self.invoices[self.payouts[payout_index].invoice_index].carrier_index
    }

    fn is_sendable(&self, payout_index: usize) -> bool {
        let carrier = &self.carriers[self.get_carrier_index(payout_index)];
        self.payouts[payout_index].status == PayoutStatus::Pending
            && !carrier.is_suspended
            && !carrier.is_account_unusable
    }

    fn send_payout(&mut self, payout_index: usize, status: PayoutStatus) {
        let account_version = self.carriers[self.get_carrier_index(payout_index)].account_version;
        self.payouts[payout_index] = Payout { status, account_version, ..self.payouts[payout_index] };
    }

    /// The automatic replacement, which skips a payout returned as a duplicate.
    fn replace_payout(&mut self, payout_index: usize) {
        if self.payouts[payout_index].is_duplicate {
            return;
        }
        self.payouts[payout_index].needs_replacement = false;
        self.payouts.push(Payout { status: PayoutStatus::Pending, ..self.payouts[payout_index] });
    }

    fn reduce_outstanding(&mut self, invoice_index: usize, amount_cents: i64) {
        let invoice = &mut self.invoices[invoice_index];
        invoice.outstanding_cents -= amount_cents;
        let release_cents = invoice.fees.release_cents;
        if invoice.outstanding_cents == 0 && release_cents > 0 {
            self.add_payout(invoice_index, false, release_cents);
        }
    }

    fn add_payout(&mut self, invoice_index: usize, is_advance: bool, amount_cents: i64) {
        self.payouts.push(Payout {
            invoice_index,
            is_advance,
            amount_cents,
            status: if amount_cents == 0 { PayoutStatus::Paid } else { PayoutStatus::Pending },
            account_version: 0,
            is_wire_started: false,
            needs_replacement: false,
            is_duplicate: false,
            is_recalled: false,
            recovery_index: None,
        });
    }
}
