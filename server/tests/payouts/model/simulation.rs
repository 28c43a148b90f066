use milecairn::carriers;
use milecairn::debtor_payments::ShortfallDisposition;
use milecairn::error::ApiResult;
use milecairn::invoices::InvoiceStatus;
use milecairn::ledger::{self, CarrierBalances};
use milecairn::money::{Terms, calculate_fees};
use milecairn::payouts::{Payout, PayoutMethod, PayoutStatus};
use milecairn_testing::TestCarrier;
use milecairn_testing::fixtures::fuel_cards::TestCard;
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice, reject_for_signature};
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use uuid::Uuid;

use super::state::{Carrier, Decision, Invoice, Model};
use crate::scenario::{ACTOR, Scenario, TERMS_WITH_RELEASE, create_return_entry};

const TERMS: [Terms; 2] = [TERMS_WITH_RELEASE, Terms { advance_rate_bps: 9700, fee_rate_bps: 300 }];
/// Actions pick among this many of the latest records, which are the likeliest to accept them.
const RECENT_RECORD_COUNT: usize = 4;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub enum Action {
    Submit,
    Approve,
    Reject,
    Wire,
    StartWire,
    RecordReference,
    ReleaseWire,
    Export,
    Settle,
    Void,
    Return,
    CloseDuplicate,
    ChangeAccount,
    ToggleSuspension,
    Pay,
    CloseShort,
    Bounce,
    Recover,
    BounceRecovery,
    BuyFuel,
}

/// Each action with its weight.
pub const ACTIONS: [(Action, u32); 20] = [
    (Action::Submit, 8),
    (Action::Approve, 16),
    (Action::Reject, 1),
    (Action::Wire, 5),
    (Action::StartWire, 8),
    (Action::RecordReference, 6),
    (Action::ReleaseWire, 6),
    (Action::Export, 8),
    (Action::Settle, 8),
    (Action::Void, 4),
    (Action::Return, 8),
    (Action::CloseDuplicate, 8),
    (Action::ChangeAccount, 6),
    (Action::ToggleSuspension, 3),
    (Action::Pay, 18),
    (Action::CloseShort, 4),
    (Action::Bounce, 7),
    (Action::Recover, 10),
    (Action::BounceRecovery, 3),
    (Action::BuyFuel, 3),
];

/// Whether the model accepted an action, and what the server answered.
type Outcome = (bool, ApiResult<()>);

/// The id vectors are parallel to the model's.
pub struct Simulation {
    scenario: Scenario,
    random: StdRng,
    model: Model,
    carriers: [TestCarrier; 2],
    cards: [TestCard; 2],
    invoice_ids: Vec<Uuid>,
    file_ids: Vec<Uuid>,
    payment_ids: Vec<Uuid>,
    recovery_payment_ids: Vec<Uuid>,
}

impl Simulation {
    pub async fn start(seed: u64) -> Self {
        let scenario = Scenario::start_with_release().await;
        let carriers = [scenario.carrier.clone(), scenario.app.create_carrier().await];
        Self {
            cards: [scenario.app.create_card(&carriers[0]).await, scenario.app.create_card(&carriers[1]).await],
            carriers,
            scenario,
            random: StdRng::seed_from_u64(seed),
            model: Model::default(),
            invoice_ids: Vec::new(),
            file_ids: Vec::new(),
            payment_ids: Vec::new(),
            recovery_payment_ids: Vec::new(),
        }
    }

    pub fn choose_action(&mut self) -> Action {
        ACTIONS.choose_weighted(&mut self.random, |(_, weight)| *weight).unwrap().0
    }

    /// Returns `None` when the action has no record to act on yet.
    pub async fn run_action(&mut self, action: Action) -> Option<Outcome> {
        let carrier_index = self.random.random_range(0..2);
        Some(match action {
            Action::Submit => self.submit_invoice(carrier_index).await,
            Action::ChangeAccount => self.change_account(carrier_index).await,
            Action::BuyFuel => self.buy_fuel(carrier_index).await,
            Action::ToggleSuspension => self.toggle_suspension().await,
            Action::Approve | Action::Reject | Action::Pay | Action::CloseShort | Action::Recover => {
                let index = self.choose_index(self.invoice_ids.len())?;
                self.act_on_invoice(action, index).await
            }
            Action::Wire | Action::StartWire | Action::RecordReference | Action::ReleaseWire => {
                let index = self.choose_index(self.model.payouts.len())?;
                self.run_wire_action(action, index).await
            }
            Action::Return => {
                let index = self.choose_index(self.model.payouts.len())?;
                self.return_payout(index).await
            }
            Action::CloseDuplicate => {
                let index = self.choose_index(self.model.payouts.len())?;
                let payout_id = self.get_payout(index).await.id;
                (self.model.close_duplicate(index), self.scenario.close_duplicate(payout_id).await)
            }
            Action::BounceRecovery => {
                let index = self.choose_index(self.recovery_payment_ids.len())?;
                let payment_id = self.recovery_payment_ids[index];
                (self.model.reverse_recovery(index), self.scenario.reverse_payment(payment_id).await)
            }
            Action::Export => {
                (self.model.export_file(), self.scenario.export_file().await.map(|id| self.file_ids.push(id)))
            }
            Action::Settle => {
                let index = self.choose_index(self.file_ids.len())?;
                (
                    self.model.close_file(index, PayoutStatus::Paid),
                    self.scenario.settle_file(self.file_ids[index]).await,
                )
            }
            Action::Void => {
                let index = self.choose_index(self.file_ids.len())?;
                (
                    self.model.close_file(index, PayoutStatus::Pending),
                    self.scenario.void_file(self.file_ids[index]).await,
                )
            }
            Action::Bounce => {
                let index = self.choose_index(self.payment_ids.len())?;
                (self.model.reverse_payment(index), self.scenario.reverse_payment(self.payment_ids[index]).await)
            }
        })
    }

    pub async fn assert_state_matches(&self, seed: u64) {
        for (index, &invoice_id) in self.invoice_ids.iter().enumerate() {
            let status = self.scenario.get_invoice_status(invoice_id).await;
            assert_eq!(status, self.model.get_invoice_status(index), "seed {seed}, invoice {index}");
            let expected: Vec<_> =
                self.model.list_payouts(index).map(|payout| (payout.status, payout.amount_cents)).collect();
            assert_eq!(self.scenario.list_payout_states(invoice_id).await, expected, "seed {seed}, invoice {index}");
        }
        for (carrier, expected) in self.carriers.iter().zip(&self.model.carriers) {
            let balances = ledger::get_carrier_balances(&mut *self.scenario.app.acquire().await, carrier.id).await;
            let Carrier { charges_cents, fuel_cents, .. } = *expected;
            assert_eq!(balances.unwrap(), CarrierBalances { charges_cents, fuel_cents }, "seed {seed}");
        }
        self.scenario.assert_reconciled().await;
    }

    fn choose_index(&mut self, record_count: usize) -> Option<usize> {
        let indexes = record_count.saturating_sub(RECENT_RECORD_COUNT)..record_count;
        (!indexes.is_empty()).then(|| self.random.random_range(indexes))
    }

    async fn get_payout(&self, payout_index: usize) -> Payout {
        let invoice_index = self.model.payouts[payout_index].invoice_index;
        let earlier = self.model.payouts[..payout_index].iter().filter(|other| other.invoice_index == invoice_index);
        self.scenario.list_payouts(self.invoice_ids[invoice_index]).await.remove(earlier.count())
    }

    async fn submit_invoice(&mut self, carrier_index: usize) -> Outcome {
        let amount_cents = self.random.random_range(100..10_000) * 50;
        let pays_fuel_balance = self.random.random();
        let is_expected = !self.model.carriers[carrier_index].is_suspended;
        if is_expected {
            self.model.invoices.push(Invoice {
                carrier_index,
                decision: Decision::Undecided,
                fees: calculate_fees(amount_cents, TERMS[carrier_index]),
                pays_fuel_balance,
                outstanding_cents: amount_cents,
                shortfall_cents: 0,
                write_off_cents: 0,
            });
        }
        let (app, fixture) = (&self.scenario.app, self.scenario.create_fixture(InvoiceStatus::InReview, amount_cents));
        let fixture = InvoiceFixture { pays_fuel_balance, ..fixture };
        let result = create_invoice(&app.state, app.now(), self.carriers[carrier_index].to_owner(), &fixture).await;
        (is_expected, result.map(|id| self.invoice_ids.push(id)))
    }

    async fn act_on_invoice(&mut self, action: Action, index: usize) -> Outcome {
        let (scenario, id) = (&self.scenario, self.invoice_ids[index]);
        let outstanding_cents = self.model.invoices[index].outstanding_cents;
        match action {
            Action::Approve => (self.model.approve_invoice(index), scenario.approve_invoice(id).await),
            Action::Reject => (
                self.model.reject_invoice(index),
                scenario.commit(async |connection, now| reject_for_signature(connection, now, id).await).await,
            ),
            Action::Pay => {
                let difference_cents = *[0, 0, 0, 2_500, -1, -2_500, -90_000].choose(&mut self.random).unwrap();
                let amount_cents = (outstanding_cents + difference_cents).max(1);
                let result = scenario.pay_invoice(id, amount_cents).await;
                (self.model.pay_invoice(index, amount_cents), result.map(|id| self.payment_ids.push(id)))
            }
            Action::Recover => {
                let shortfall_cents = self.model.invoices[index].shortfall_cents;
                let amounts_cents = [shortfall_cents, shortfall_cents / 2, shortfall_cents + 1];
                let amount_cents = (*amounts_cents.choose(&mut self.random).unwrap()).max(1);
                let result = scenario.recover_shortfall(id, amount_cents).await;
                (self.model.recover_shortfall(index, amount_cents), result.map(|id| self.recovery_payment_ids.push(id)))
            }
            _ => {
                let charges_carrier = self.random.random();
                let disposition =
                    if charges_carrier { ShortfallDisposition::ChargeCarrier } else { ShortfallDisposition::WriteOff };
                (
                    self.model.close_short(index, charges_carrier),
                    scenario.close_short(id, outstanding_cents, disposition).await,
                )
            }
        }
    }

    async fn run_wire_action(&mut self, action: Action, index: usize) -> Outcome {
        let id = self.get_payout(index).await.id;
        let (model, scenario) = (&mut self.model, &self.scenario);
        match action {
            Action::StartWire => (model.start_wire(index), scenario.start_wire(id).await),
            Action::RecordReference => {
                (model.finish_wire(index, PayoutStatus::Paid), scenario.record_wire_reference(id).await)
            }
            Action::ReleaseWire => (model.finish_wire(index, PayoutStatus::Pending), scenario.release_wire(id).await),
            _ => (model.wire_payout(index), scenario.wire_payout(id).await),
        }
    }

    /// A payout that left by ACH comes back in a file, and any other is returned by staff.
    async fn return_payout(&mut self, index: usize) -> Outcome {
        let payout = self.get_payout(index).await;
        let code = *["R02", "R16", "R24"].choose(&mut self.random).unwrap();
        let is_expected = self.model.return_payout(index, code);
        if is_expected && payout.method == Some(PayoutMethod::Ach) {
            let report = self.scenario.import_returns(&[create_return_entry(&payout, code)]).await;
            assert_eq!(report.changed_count, 1, "{report}");
            return (true, Ok(()));
        }
        (is_expected, self.scenario.return_payout(payout.id, code).await)
    }

    async fn buy_fuel(&mut self, carrier_index: usize) -> Outcome {
        let total_cents = self.random.random_range(5_000..90_000);
        self.model.carriers[carrier_index].fuel_cents += total_cents;
        self.scenario.app.spend_on_card(&self.cards[carrier_index], total_cents).await;
        (true, Ok(()))
    }

    async fn change_account(&mut self, carrier_index: usize) -> Outcome {
        let is_verified = self.random.random_ratio(4, 5);
        self.model.change_account(carrier_index, is_verified);
        let account_id = self.scenario.change_bank_account(self.carriers[carrier_index].id).await;
        if is_verified {
            self.scenario.verify_bank_account(account_id).await;
        }
        (true, Ok(()))
    }

    /// Only the second carrier, so that the first keeps the sequence moving.
    async fn toggle_suspension(&mut self) -> Outcome {
        let (carrier_id, carrier) = (self.carriers[1].id, &mut self.model.carriers[1]);
        carrier.is_suspended = !carrier.is_suspended;
        let result = self.scenario.commit(async |connection, now| match carrier.is_suspended {
            true => carriers::suspend_carrier(connection, now, ACTOR, carrier_id, "Fraud").await,
            false => carriers::verify_carrier(connection, now, ACTOR, carrier_id).await,
        });
        (true, result.await)
    }
}
