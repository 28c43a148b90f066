//! One carrier, one debtor, and each staff action as a committed transaction.

mod queries;

use std::fmt::Debug;

use jiff::Timestamp;
use milecairn::ach::{self, ExportScope};
use milecairn::audit::Actor;
use milecairn::debtor_payments::{self, Allocation, NewPayment, PaymentMethod, ShortfallDisposition};
use milecairn::error::ApiResult;
use milecairn::imports::{ImportKind, ImportReport};
use milecairn::invoices::{self, InvoiceStatus};
use milecairn::money::Terms;
use milecairn::payouts::{self, Payout, TransferMethod};
use milecairn::{bank_accounts, carriers};
use milecairn_testing::fixtures::carriers::create_bank_account;
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from};
use milecairn_testing::fixtures::payouts::{ReturnEntry, pay_invoice, write_return_file};
use milecairn_testing::{TestApp, TestCarrier};
use sqlx::PgConnection;
use uuid::Uuid;

pub const ACTOR: Actor = Actor::System;
/// $2,000.00 has an advance of $1,800.00, a fee of $50.00 and a release of $150.00.
pub const TERMS_WITH_RELEASE: Terms = Terms { advance_rate_bps: 9000, fee_rate_bps: 250 };

pub struct Scenario {
    pub app: TestApp,
    pub carrier: TestCarrier,
    pub debtor_id: Uuid,
}

#[track_caller]
pub fn assert_refused(result: ApiResult<impl Debug>, expected_code: &str) {
    assert_eq!(result.unwrap_err().code, expected_code);
}

pub fn create_return_entry<'a>(payout: &'a Payout, code: &'a str) -> ReturnEntry<'a> {
    ReturnEntry {
        code,
        original_trace_number: payout.provider_ref.as_deref().unwrap(),
        amount_cents: payout.amount_cents,
        receiver_name: &payout.carrier_name,
        corrected_data: "",
    }
}

impl Scenario {
    pub async fn start() -> Self {
        let app = TestApp::start().await;
        Self { carrier: app.create_carrier().await, debtor_id: create_approved_debtor(&app).await.id, app }
    }

    pub async fn start_with_release() -> Self {
        let scenario = Self::start().await;
        let carrier_id = scenario.carrier.id;
        scenario
            .commit(async |connection, now| {
                carriers::set_terms(connection, now, ACTOR, carrier_id, TERMS_WITH_RELEASE).await
            })
            .await
            .unwrap();
        scenario
    }

    /// Rolls back when `operation` fails, as a handler does.
    pub async fn commit<T>(
        &self,
        operation: impl AsyncFnOnce(&mut PgConnection, Timestamp) -> ApiResult<T>,
    ) -> ApiResult<T> {
        let mut transaction = self.app.begin().await;
        let output = operation(&mut transaction, self.app.now()).await?;
        transaction.commit().await?;
        Ok(output)
    }

    pub fn create_fixture(&self, status: InvoiceStatus, amount_cents: i64) -> InvoiceFixture {
        InvoiceFixture { status, amount_cents, debtor_id: Some(self.debtor_id), ..Default::default() }
    }

    pub async fn create_invoice(&self, status: InvoiceStatus, amount_cents: i64) -> Uuid {
        create_invoice_from(&self.app, &self.carrier, self.create_fixture(status, amount_cents)).await
    }

    /// Approves an invoice and returns its advance.
    pub async fn create_advance(&self, amount_cents: i64) -> Payout {
        self.create_advance_from(self.create_fixture(InvoiceStatus::InReview, amount_cents)).await
    }

    /// `fixture` must be in review.
    pub async fn create_advance_from(&self, fixture: InvoiceFixture) -> Payout {
        let invoice_id = create_invoice_from(&self.app, &self.carrier, fixture).await;
        self.approve_invoice(invoice_id).await.unwrap();
        self.get_last_payout(invoice_id).await
    }

    pub async fn approve_invoice(&self, invoice_id: Uuid) -> ApiResult<()> {
        self.commit(async |connection, now| invoices::approve_invoice(connection, now, ACTOR, invoice_id).await).await
    }

    /// Returns the advance of a $2,000.00 invoice, paid through a settled ACH file.
    pub async fn create_settled_advance(&self) -> Payout {
        let advance = self.create_advance(200_000).await;
        self.settle_file(self.export_file().await.unwrap()).await.unwrap();
        self.reload_payout(&advance).await
    }

    /// Needs the default terms, under which no release covers the shortfall. Returns the short-paid invoice.
    pub async fn create_charge(&self, charge_cents: i64) -> Uuid {
        let invoice_id = self.create_invoice(InvoiceStatus::Funded, 500_000).await;
        self.pay_invoice(invoice_id, 500_000 - charge_cents).await.unwrap();
        self.close_short(invoice_id, charge_cents, ShortfallDisposition::ChargeCarrier).await.unwrap();
        invoice_id
    }

    pub async fn export_file(&self) -> ApiResult<Uuid> {
        self.commit(async |connection, now| self.export_on(connection, now, ExportScope::ExceptWirePayouts).await).await
    }

    pub async fn export_on(
        &self,
        connection: &mut PgConnection,
        now: Timestamp,
        scope: ExportScope,
    ) -> ApiResult<Uuid> {
        ach::export_file(connection, now, ACTOR, &self.app.state.settings, &self.app.state.cipher, scope).await
    }

    pub async fn settle_file(&self, file_id: Uuid) -> ApiResult<()> {
        self.commit(async |connection, now| ach::settle_file(connection, now, ACTOR, file_id).await).await
    }

    pub async fn void_file(&self, file_id: Uuid) -> ApiResult<()> {
        self.commit(async |connection, now| ach::void_file(connection, now, ACTOR, file_id, "Rejected at upload").await)
            .await
    }

    pub async fn wire_payout(&self, payout_id: Uuid) -> ApiResult<()> {
        self.commit(async |connection, now| {
            payouts::record_transfer(connection, now, ACTOR, payout_id, TransferMethod::Wire, "FED-20931").await
        })
        .await
    }

    pub async fn start_wire(&self, payout_id: Uuid) -> ApiResult<()> {
        self.commit(async |connection, now| {
            payouts::start_transfer(connection, now, ACTOR, payout_id, TransferMethod::Wire).await
        })
        .await
    }

    pub async fn record_wire_reference(&self, payout_id: Uuid) -> ApiResult<()> {
        self.commit(async |connection, now| {
            payouts::record_transfer_reference(connection, now, ACTOR, payout_id, "FED-20931").await
        })
        .await
    }

    pub async fn release_wire(&self, payout_id: Uuid) -> ApiResult<()> {
        self.commit(async |connection, now| {
            payouts::release_transfer(connection, now, ACTOR, payout_id, "Wire desk closed").await
        })
        .await
    }

    pub async fn return_payout(&self, payout_id: Uuid, code: &str) -> ApiResult<()> {
        self.commit(async |connection, now| payouts::return_payout(connection, now, ACTOR, payout_id, code).await).await
    }

    pub async fn close_duplicate(&self, payout_id: Uuid) -> ApiResult<()> {
        self.commit(async |connection, now| {
            payouts::close_duplicate_return(connection, now, ACTOR, payout_id, "Bank case 5531").await
        })
        .await
    }

    pub async fn import_returns(&self, entries: &[ReturnEntry<'_>]) -> ImportReport {
        self.app.import_file(ImportKind::AchReturns, write_return_file(entries)).await
    }

    /// Returns the id of the new, unverified account.
    pub async fn change_bank_account(&self, carrier_id: Uuid) -> Uuid {
        let account = create_bank_account("Calloway Transport LLC", "770055550093");
        self.commit(async |connection, now| {
            bank_accounts::replace_bank_account(connection, now, ACTOR, &self.app.state.cipher, carrier_id, &account)
                .await
        })
        .await
        .unwrap()
    }

    pub async fn verify_bank_account(&self, account_id: Uuid) {
        self.commit(async |connection, now| {
            bank_accounts::verify_bank_account(connection, now, ACTOR, account_id).await
        })
        .await
        .unwrap();
    }

    pub async fn suspend_carrier(&self, carrier_id: Uuid) {
        self.commit(async |connection, now| {
            carriers::suspend_carrier(connection, now, ACTOR, carrier_id, "Fraud").await
        })
        .await
        .unwrap();
    }

    pub fn create_check<'a>(&self, reference: &'a str, amount_cents: i64) -> NewPayment<'a> {
        NewPayment {
            debtor_id: self.debtor_id,
            method: PaymentMethod::Check,
            reference,
            received_on: ach::get_eastern_date(self.app.now()),
            amount_cents,
        }
    }

    pub async fn record_payment(&self, reference: &str, amount_cents: i64) -> ApiResult<Uuid> {
        let payment = self.create_check(reference, amount_cents);
        self.commit(async |connection, now| debtor_payments::record_payment(connection, now, ACTOR, &payment).await)
            .await
    }

    pub async fn allocate_payment(&self, payment_id: Uuid, allocations: &[Allocation<'_>]) -> ApiResult<()> {
        let unapplied_cents = self.get_unapplied_cents(payment_id).await;
        self.commit(async |connection, now| {
            debtor_payments::allocate_payment(connection, now, ACTOR, payment_id, unapplied_cents, allocations).await
        })
        .await
    }

    /// Records a payment and applies as much of it as is outstanding.
    pub async fn pay_invoice(&self, invoice_id: Uuid, amount_cents: i64) -> ApiResult<Uuid> {
        self.commit(async |connection, now| pay_invoice(connection, now, invoice_id, amount_cents).await).await
    }

    pub async fn close_short(
        &self,
        invoice_id: Uuid,
        shortfall_cents: i64,
        disposition: ShortfallDisposition,
    ) -> ApiResult<()> {
        self.commit(async |connection, now| {
            debtor_payments::close_invoice_short(connection, now, ACTOR, invoice_id, shortfall_cents, disposition).await
        })
        .await
    }

    /// Records a payment and puts all of it toward the invoice's shortfall.
    pub async fn recover_shortfall(&self, invoice_id: Uuid, amount_cents: i64) -> ApiResult<Uuid> {
        let payment_id = self.record_payment(&rand::random::<u64>().to_string(), amount_cents).await?;
        self.allocate_payment(payment_id, &[Allocation::Recovery { invoice_id, amount_cents }]).await?;
        Ok(payment_id)
    }

    pub async fn reverse_payment(&self, payment_id: Uuid) -> ApiResult<()> {
        self.commit(async |connection, now| {
            debtor_payments::reverse_payment(connection, now, ACTOR, payment_id, "Insufficient funds").await
        })
        .await
    }
}
