//! A known history in Chicago, where daylight saving starts on Sunday 2027-03-14.

use milecairn::fuel_cards::{Product, ProductLine};
use milecairn::invoices::InvoiceStatus::{self, Approved, Draft, Funded, Rejected, Submitted};
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_debtor_from};
use milecairn_testing::fixtures::fuel_cards::{TestCard, build_fuel_line, build_purchase};
use milecairn_testing::fixtures::invoices::{InvoiceFixture, advance_invoice, create_invoice_from};
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::{Value, json};
use uuid::Uuid;

pub const ALDER: &str = "Alder Logistics";
/// A name that a spreadsheet would run as a formula.
pub const BIRCH: &str = "=Birch Freight";

pub struct History {
    pub app: TestApp,
    pub carrier: TestCarrier,
    pub alder_id: Uuid,
    pub birch_id: Uuid,
    card: TestCard,
}

impl History {
    /// Leaves the clock on 2027-03-31.
    pub async fn create() -> Self {
        let app = TestApp::start().await;
        let carrier = app.create_carrier().await;
        let create_debtor = async |name: &str| {
            create_debtor_from(&app, DebtorFixture { name: name.to_owned(), ..Default::default() }).await.id
        };
        let (alder_id, birch_id) = (create_debtor(ALDER).await, create_debtor(BIRCH).await);
        let card = app.create_card(&carrier).await;
        let history = Self { app, carrier, alder_id, birch_id, card };
        history.add_earlier_records().await;
        history.add_march_records().await;
        history.add_other_carriers_records().await;
        history.set_time("03-31T12:00:00-05:00");
        history
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.app.get(&self.carrier.owner, path).await.assert_success().clone()
    }

    async fn add_earlier_records(&self) {
        let unpaid_id = self.add_invoice("01-20T12:00:00-06:00", self.alder_id, 80_000, Draft).await;
        self.mark_invoice(unpaid_id, "mark_sent").await;
        let alder_invoice_id = self.add_invoice("02-10T12:00:00-06:00", self.alder_id, 100_000, Funded).await;
        self.pay_invoice("02-20T12:00:00-06:00", alder_invoice_id).await;
        let birch_invoice_id = self.add_invoice("02-15T12:00:00-06:00", self.birch_id, 300_000, Funded).await;
        self.pay_invoice("03-17T12:00:00-05:00", birch_invoice_id).await;
        self.add_purchase("02-28T23:59:00-06:00", vec![build_diesel_line(10)]).await;
    }

    async fn add_march_records(&self) {
        let first_id = self.add_invoice("03-01T00:00:00-06:00", self.alder_id, 200_000, Funded).await;
        self.pay_invoice("03-22T12:00:00-05:00", first_id).await;

        // The last half hour of the 167-hour week, which is already Monday in UTC.
        self.add_purchase("03-14T23:30:00-05:00", vec![build_diesel_line(100)]).await;
        self.add_invoice("03-14T23:30:00-05:00", self.birch_id, 185_050, Approved).await;

        // The first half hour of the next week, which is still Sunday at the winter offset.
        self.add_purchase(
            "03-15T00:10:00-05:00",
            vec![build_diesel_line(50), build_fuel_line(Product::Def, 10_000, 3_899, 3_899)],
        )
        .await;
        let fixture = InvoiceFixture {
            status: Funded,
            debtor_id: Some(self.alder_id),
            amount_cents: 150_000,
            pays_fuel_balance: true,
            ..Default::default()
        };
        create_invoice_from(&self.app, &self.carrier, fixture).await;

        for (amount_cents, status) in [(99_900, Draft), (77_700, Rejected), (65_000, Submitted)] {
            self.add_invoice("03-16T12:00:00-05:00", self.birch_id, amount_cents, status).await;
        }
        let refund = self.card.build_refund(build_purchase(self.app.now(), vec![build_diesel_line(10)]));
        self.app.send_card_event("evt_refund", &refund).await.assert_success();
        let self_billed_id = self.add_invoice("03-16T12:00:00-05:00", self.birch_id, 120_000, Draft).await;
        self.set_time("03-21T23:30:00-05:00");
        self.mark_invoice(self_billed_id, "mark_paid").await;
    }

    async fn add_other_carriers_records(&self) {
        let carrier = self.app.create_carrier().await;
        let fixture = InvoiceFixture { status: Funded, debtor_id: Some(self.alder_id), ..Default::default() };
        create_invoice_from(&self.app, &carrier, fixture).await;
        self.app.spend_on_card(&self.app.create_card(&carrier).await, 12_345).await;
    }

    fn set_time(&self, time: &str) {
        self.app.clock.set_time_from_text(&format!("2027-{time}"));
    }

    async fn add_invoice(&self, time: &str, debtor_id: Uuid, amount_cents: i64, status: InvoiceStatus) -> Uuid {
        self.set_time(time);
        let fixture = InvoiceFixture { status, debtor_id: Some(debtor_id), amount_cents, ..Default::default() };
        create_invoice_from(&self.app, &self.carrier, fixture).await
    }

    async fn pay_invoice(&self, time: &str, invoice_id: Uuid) {
        self.set_time(time);
        let mut transaction = self.app.begin().await;
        advance_invoice(&mut transaction, self.app.now(), invoice_id).await.unwrap();
        transaction.commit().await.unwrap();
    }

    async fn mark_invoice(&self, invoice_id: Uuid, action: &str) {
        self.app
            .post(&self.carrier.owner, &format!("/invoices/{invoice_id}/billing"), json!({ "action": action }))
            .await
            .assert_success();
    }

    async fn add_purchase(&self, time: &str, lines: Vec<ProductLine>) {
        self.set_time(time);
        self.app.settle_purchase(&self.card, build_purchase(self.app.now(), lines)).await;
    }
}

/// $3.299 a gallon, which saves 44¢ a gallon.
fn build_diesel_line(gallons: i64) -> ProductLine {
    build_fuel_line(Product::Diesel, gallons * 1000, 3_299, 3_739)
}
