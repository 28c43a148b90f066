use milecairn::debtors::{CreditGrade, DebtorRecord, get_debtor_record};
use milecairn_testing::TestApp;
use milecairn_testing::fixtures::debtors::{DebtorFixture, create_approved_debtor, create_debtor_from};
use serde_json::json;
use uuid::Uuid;

use crate::assert_contains;

async fn create_private_debtor(app: &TestApp, name: &str) -> Uuid {
    app.post(&app.create_carrier().await.owner, "/debtors", json!({ "name": name })).await.get_id()
}

async fn post_action(app: &TestApp, debtor_id: Uuid, action: &str, fields: &[(&str, &str)]) -> DebtorRecord {
    let response = app.sign_in_staff().await.post_form(&format!("/staff/debtors/{debtor_id}/{action}"), fields).await;
    assert_eq!(response.status, 303, "{}", response.body);
    get_debtor_record(&mut *app.acquire().await, debtor_id).await.unwrap()
}

#[tokio::test]
async fn default_tab_lists_only_debtors_that_carriers_added() {
    let app = TestApp::start().await;
    let shared = create_approved_debtor(&app).await;
    let private_id = create_private_debtor(&app, "Osprey Lane Produce").await;

    let page = app.sign_in_staff().await.get_page("/staff/debtors").await;

    assert_contains(&page, &private_id.to_string());
    assert!(!page.contains(&shared.id.to_string()));
}

#[tokio::test]
async fn reviewed_debtor_can_be_approved() {
    let app = TestApp::start().await;
    let debtor_id = create_private_debtor(&app, "Osprey Lane Produce").await;

    post_action(&app, debtor_id, "review", &[]).await;
    let debtor = post_action(&app, debtor_id, "approval", &[("approved", "true")]).await;

    assert!(debtor.approved);
}

#[tokio::test]
async fn grade_and_days_to_pay_are_saved() {
    let app = TestApp::start().await;
    let debtor_id = create_approved_debtor(&app).await.id;

    let debtor = post_action(&app, debtor_id, "grade", &[("grade", "C"), ("daysToPay", "48")]).await;

    assert_eq!((debtor.credit_grade, debtor.avg_days_to_pay), (CreditGrade::C, Some(48)));
}

#[tokio::test]
async fn changed_billing_address_needs_verifying_again() {
    let app = TestApp::start().await;
    let debtor_id = create_approved_debtor(&app).await.id;
    let fields = [("billingEmail", "payables@example.com")];

    let changed = post_action(&app, debtor_id, "billing", &fields).await;
    let verified = post_action(&app, debtor_id, "verify-billing", &fields).await;

    assert!(changed.billing_verified_at.is_none());
    assert!(verified.billing_verified_at.is_some());
}

#[tokio::test]
async fn invalid_mc_number_is_shown_at_its_field_with_the_typed_values() {
    let app = TestApp::start().await;
    let fields = [("name", "Osprey Lane Produce"), ("mcNumber", "12x")];

    let page = app.sign_in_staff().await.submit_form("/staff/debtors", "/staff/debtors", &fields).await;

    assert_contains(&page, "Enter 1 to 8 digits.");
    assert_contains(&page, "value=\"Osprey Lane Produce\"");
}

#[tokio::test]
async fn merge_page_suggests_a_debtor_with_a_similar_name() {
    let app = TestApp::start().await;
    let target =
        create_debtor_from(&app, DebtorFixture { name: "Ospreyline Freight".to_owned(), ..Default::default() }).await;
    let duplicate_id = create_private_debtor(&app, "Osprayline Freight Inc").await;

    let page = app.sign_in_staff().await.get_page(&format!("/staff/debtors/{duplicate_id}/merge")).await;

    assert_contains(&page, &format!("/merge/{}", target.id));
}

#[tokio::test]
async fn page_of_a_merged_debtor_leads_to_the_kept_one() {
    let app = TestApp::start().await;
    let target = create_approved_debtor(&app).await;
    let duplicate_id = create_private_debtor(&app, "Osprey Lane Produce").await;
    post_action(&app, duplicate_id, &format!("merge/{}", target.id), &[]).await;

    let response = app.sign_in_staff().await.get(&format!("/staff/debtors/{duplicate_id}")).await;

    assert_eq!(response.location, format!("/staff/debtors/{}", target.id));
}

#[tokio::test]
async fn debtor_page_links_to_its_open_credit_review() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;
    let debtor_id = app.post(&owner, "/debtors", json!({ "name": "Osprey Lane Produce" })).await.get_id();
    app.post(&owner, &format!("/debtors/{debtor_id}/check"), json!({})).await.assert_success();

    let page = app.sign_in_staff().await.get_page(&format!("/staff/debtors/{debtor_id}")).await;

    assert_contains(&page, "Answer credit review R-1001");
}
