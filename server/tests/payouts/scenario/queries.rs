//! What the tests read back.

use milecairn::invoices::{self, InvoiceStatus};
use milecairn::ledger::{self, Account};
use milecairn::payouts::{self, Payout, PayoutStatus};
use milecairn::{debtor_payments, reconcile};
use serde_json::Value;
use uuid::Uuid;

use super::Scenario;

impl Scenario {
    pub async fn list_payouts(&self, invoice_id: Uuid) -> Vec<Payout> {
        payouts::list_invoice_payouts(&mut *self.app.acquire().await, invoice_id).await.unwrap()
    }

    /// Returns the status and amount of each payout of the invoice, oldest first.
    pub async fn list_payout_states(&self, invoice_id: Uuid) -> Vec<(PayoutStatus, i64)> {
        self.list_payouts(invoice_id).await.iter().map(|payout| (payout.status, payout.amount_cents)).collect()
    }

    pub async fn get_last_payout(&self, invoice_id: Uuid) -> Payout {
        self.list_payouts(invoice_id).await.pop().unwrap()
    }

    pub async fn reload_payout(&self, payout: &Payout) -> Payout {
        payouts::get_payout(&mut *self.app.acquire().await, payout.id).await.unwrap()
    }

    pub async fn get_invoice_status(&self, invoice_id: Uuid) -> InvoiceStatus {
        invoices::fetch_invoice_record(&mut *self.app.acquire().await, invoice_id).await.unwrap().status
    }

    pub async fn get_unapplied_cents(&self, payment_id: Uuid) -> i64 {
        debtor_payments::get_payment(&mut *self.app.acquire().await, payment_id).await.unwrap().unapplied_cents
    }

    /// A debit balance is positive.
    pub async fn get_account_balance(&self, account: Account) -> i64 {
        let balances = ledger::list_account_balances(&mut *self.app.acquire().await).await.unwrap();
        balances.iter().find(|balance| balance.account == account).map_or(0, |balance| balance.balance_cents)
    }

    pub async fn get_as_owner(&self, path: &str) -> Value {
        self.app.get(&self.carrier.owner, path).await.assert_success().clone()
    }

    /// Returns the kind and amount of each line of the payout's statement.
    pub async fn get_statement_lines(&self, payout: &Payout) -> Value {
        let statement = self.get_as_owner(&format!("/payouts/{}", payout.id)).await;
        let lines = statement["lines"].as_array().unwrap();
        lines.iter().map(|line| serde_json::json!([line["kind"], line["amountCents"]])).collect()
    }

    pub async fn list_owner_mail_subjects(&self) -> Vec<String> {
        self.app.run_jobs().await;
        self.app.mailer.list_messages(&self.carrier.owner.email).into_iter().map(|sent| sent.subject).collect()
    }

    pub async fn assert_reconciled(&self) {
        assert_eq!(reconcile::find_discrepancies(&mut *self.app.acquire().await).await.unwrap(), []);
    }
}
