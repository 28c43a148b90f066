use jiff::Timestamp;
use milecairn::fuel_cards::{Authorization, CardEvent, Product, Purchase};
use milecairn::reconcile::find_discrepancies;
use milecairn_testing::fixtures::fuel_cards::{
    CardFixture, TestCard, build_fuel_line, build_purchase, generate_processor_id,
};
use milecairn_testing::{TestApp, TestCarrier, TestResponse};
use serde_json::{Value, json};

/// A server with one verified carrier and its card.
pub struct CardTest {
    pub app: TestApp,
    pub carrier: TestCarrier,
    pub card: TestCard,
}

impl CardTest {
    pub async fn start() -> Self {
        Self::start_with(CardFixture::default()).await
    }

    pub async fn start_with(fixture: CardFixture) -> Self {
        Self::start_on(TestApp::start().await, fixture).await
    }

    pub async fn start_on(app: TestApp, fixture: CardFixture) -> Self {
        let carrier = app.create_carrier().await;
        let card = app.create_card_from(&carrier, fixture).await;
        Self { app, carrier, card }
    }

    pub async fn send_authorization(&self, event_id: &str, request: Authorization) -> Value {
        self.app.send_card_event(event_id, &CardEvent::Authorization(request)).await.assert_success().clone()
    }

    pub async fn authorize_as(&self, event_id: &str, amount_cents: Option<i64>) -> Value {
        self.send_authorization(event_id, self.card.build_authorization(amount_cents)).await
    }

    pub async fn authorize_amount(&self, amount_cents: Option<i64>) -> Value {
        self.authorize_as(&generate_processor_id("evt"), amount_cents).await
    }

    pub async fn send_event(&self, event_id: &str, event: &CardEvent) {
        assert_eq!(self.app.send_card_event(event_id, event).await.status, 204);
    }

    pub fn build_total(&self, total_cents: i64) -> Purchase {
        Purchase { total_cents, ..build_purchase(self.app.now(), Vec::new()) }
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.app.get(&self.carrier.owner, path).await.assert_success().clone()
    }

    pub async fn get_account(&self) -> Value {
        self.get_json("/fuel/cards").await["account"].clone()
    }

    pub async fn get_card(&self) -> Value {
        self.get_json(&self.get_card_path()).await
    }

    pub fn get_card_path(&self) -> String {
        format!("/fuel/cards/{}", self.card.id)
    }

    pub async fn post_card_action(&self, action: &str) -> TestResponse {
        self.app.post(&self.carrier.owner, &format!("{}/{action}", self.get_card_path()), json!({})).await
    }

    pub async fn list_transactions(&self) -> Vec<Value> {
        self.get_json("/fuel/transactions?limit=100").await["items"].as_array().unwrap().clone()
    }

    pub async fn list_statuses(&self) -> Vec<Value> {
        self.list_transactions().await.iter().map(|transaction| transaction["status"].clone()).collect()
    }

    pub async fn assert_reconciled(&self) {
        assert_eq!(find_discrepancies(&mut *self.app.acquire().await).await.unwrap(), []);
    }
}

/// Diesel at $3.299 a gallon against a posted $3.739, which saves 44¢ a gallon.
pub fn build_diesel_purchase(time: Timestamp, gallons: i64) -> Purchase {
    build_purchase(time, vec![build_fuel_line(Product::Diesel, gallons * 1000, 3_299, 3_739)])
}

pub fn parse_time(text: &str) -> Timestamp {
    text.parse().unwrap()
}
