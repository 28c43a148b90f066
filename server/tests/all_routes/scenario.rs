//! A carrier with one record of every kind, each holding a marker value.

use jiff::civil::date;
use milecairn::documents::DocumentType;
use milecairn::geo::find_city;
use milecairn::invoices::InvoiceStatus;
use milecairn::loads::save_postings;
use milecairn_testing::fixtures::carriers::CarrierFixture;
use milecairn_testing::fixtures::documents::{Shipment, create_document};
use milecairn_testing::fixtures::fuel_cards::CardFixture;
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from};
use milecairn_testing::fixtures::loads::build_posting;
use milecairn_testing::{TestApp, TestCarrier, TestResponse, TestUser};
use reqwest::header::CONTENT_TYPE;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::route_table::Route;

/// Part of every text that belongs to the carrier.
pub const TEXT_MARKER: &str = "ZQMARKER";
pub const EIN: &str = "573918264";
pub const ACCOUNT_NUMBER: &str = "6048213377052";
/// Its advance is 8,501,481 cents, and its fee and reserve are 262,932.
pub const AMOUNT_CENTS: i64 = 8_764_413;

pub struct Scenario {
    pub app: TestApp,
    pub carrier: TestCarrier,
    pub driver: TestUser,
    /// The placeholders of routes.txt.
    record_ids: Vec<(&'static str, Uuid)>,
}

impl Scenario {
    pub async fn create() -> Self {
        let app = TestApp::start().await;
        let fixture = CarrierFixture {
            legal_name: format!("{TEXT_MARKER} Hauling"),
            ein: EIN.to_owned(),
            account_number: ACCOUNT_NUMBER.to_owned(),
            ..Default::default()
        };
        let carrier = app.create_carrier_from(fixture).await;
        let driver = app.create_driver(&carrier).await;
        let mut scenario = Self { record_ids: vec![("<driver>", driver.id)], app, carrier, driver };
        scenario.add_invoices().await;
        scenario.add_ready_load().await;
        scenario.add_card().await;
        scenario.add_other_records().await;
        scenario
    }

    async fn add_invoices(&mut self) {
        for (placeholder, status) in [
            ("<draft>", InvoiceStatus::Draft),
            ("<submitted>", InvoiceStatus::Submitted),
            ("<funded>", InvoiceStatus::Funded),
            ("<rejected>", InvoiceStatus::Rejected),
        ] {
            let load_ref = format!("{TEXT_MARKER}-{status:?}");
            let fixture = InvoiceFixture { status, load_ref, amount_cents: AMOUNT_CENTS, ..Default::default() };
            self.record_ids.push((placeholder, create_invoice_from(&self.app, &self.carrier, fixture).await));
        }
        self.add_listed_id("<payout>", "/payouts", "items").await;
    }

    async fn add_ready_load(&mut self) {
        let shipment =
            Shipment { load_ref: format!("{TEXT_MARKER}-Ready"), amount_cents: AMOUNT_CENTS, ..Default::default() };
        for (placeholder, uploader, document_type) in [
            ("<rateConfirmation>", self.carrier.to_owner().to_member(), DocumentType::RateConfirmation),
            ("<bol>", self.carrier.to_driver(&self.driver), DocumentType::Bol),
        ] {
            let document = create_document(&self.app.state, self.app.now(), uploader, document_type, &shipment).await;
            self.record_ids.push((placeholder, document.unwrap().id));
        }
    }

    async fn add_card(&mut self) {
        let fixture = CardFixture {
            user_id: Some(self.driver.id),
            truck_unit: Some(TEXT_MARKER.to_owned()),
            ..Default::default()
        };
        let card = self.app.create_card_from(&self.carrier, fixture).await;
        self.app.spend_on_card(&card, 31_000).await;
        self.record_ids.push(("<card>", card.id));
        self.add_listed_id("<transaction>", "/fuel/transactions", "items").await;
    }

    async fn add_other_records(&mut self) {
        let (app, owner) = (&self.app, &self.carrier.owner);
        let (origin, destination) = (find_city("Omaha", "NE").unwrap(), find_city("Lincoln", "NE").unwrap());
        let posting = build_posting("load-1", origin, destination, date(2027, 1, 14));
        save_postings(&mut *app.acquire().await, &[posting]).await.unwrap();

        let debtor = app.post(owner, "/debtors", json!({ "name": format!("{TEXT_MARKER} Brokers") })).await;
        let message =
            app.post(owner, "/support/messages", json!({ "body": format!("{TEXT_MARKER} {AMOUNT_CENTS}") })).await;
        let invitation = json!({ "email": "invited@carrier.example", "name": TEXT_MARKER });
        app.post(owner, "/team/invitations", invitation).await.assert_success();
        self.record_ids.extend([("<debtor>", debtor.get_id()), ("<message>", message.get_id())]);
        self.add_listed_id("<invitation>", "/team", "invitations").await;
    }

    async fn add_listed_id(&mut self, placeholder: &'static str, path: &str, field: &str) {
        let id: Value = self.app.get(&self.carrier.owner, path).await.assert_success()[field][0]["id"].clone();
        self.record_ids.push((placeholder, serde_json::from_value(id).unwrap()));
    }

    fn insert_ids(&self, text: &str) -> String {
        self.record_ids
            .iter()
            .fold(text.to_owned(), |text, (placeholder, id)| text.replace(placeholder, &id.to_string()))
    }

    /// Sends `route` in a new session of `user`, because some routes end the session.
    pub async fn send_as(&self, user: Option<&TestUser>, route: &Route) -> TestResponse {
        let mut request = self.app.build_anonymous_request(route.method.clone(), &self.insert_ids(&route.path));
        if let Some(user) = user {
            request = request.bearer_auth(self.app.sign_in(&user.email).await.token);
        }
        if let Some(body) = &route.body {
            request = request.header(CONTENT_TYPE, "application/json").body(self.insert_ids(body));
        }
        TestResponse::send(request).await
    }
}
