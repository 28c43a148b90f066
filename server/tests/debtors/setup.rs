use milecairn::debtors::{Debtor, DebtorRecord, get_debtor_record};
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_debtor_from};
use milecairn_testing::{TestApp, TestCarrier, TestResponse};
use reqwest::Method;
use serde_json::{Value, json};
use uuid::Uuid;

pub async fn start_with_carrier() -> (TestApp, TestCarrier) {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    (app, carrier)
}

pub async fn create_named_debtor(app: &TestApp, name: &str) -> Debtor {
    create_debtor_from(app, DebtorFixture { name: name.to_owned(), ..Default::default() }).await
}

pub async fn create_private_debtor(app: &TestApp, carrier: &TestCarrier, body: Value) -> Uuid {
    app.post(&carrier.owner, "/debtors", body).await.get_id()
}

pub async fn read_record(app: &TestApp, debtor_id: Uuid) -> DebtorRecord {
    get_debtor_record(&mut *app.acquire().await, debtor_id).await.unwrap()
}

pub async fn check_credit(app: &TestApp, carrier: &TestCarrier, debtor_id: Uuid) -> TestResponse {
    app.post(&carrier.owner, &format!("/debtors/{debtor_id}/check"), json!({})).await
}

pub async fn send_search(app: &TestApp, carrier: &TestCarrier, text: &str) -> TestResponse {
    let request = app.build_request(&carrier.owner, Method::GET, "/debtors/search");
    TestResponse::send(request.query(&[("q", text)])).await
}

/// Returns the text field `field` of each item of a page.
pub fn collect_field(response: &TestResponse, field: &str) -> Vec<String> {
    let items = response.assert_success()["items"].as_array().unwrap();
    items.iter().map(|item| item[field].as_str().unwrap().to_owned()).collect()
}

pub async fn search_names(app: &TestApp, carrier: &TestCarrier, text: &str) -> Vec<String> {
    collect_field(&send_search(app, carrier, text).await, "name")
}
