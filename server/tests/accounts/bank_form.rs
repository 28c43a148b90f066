use jiff::SignedDuration;
use milecairn::audit::Actor;
use milecairn::bank_accounts;
use milecairn_testing::{TestApp, TestResponse, TestUser};
use reqwest::Method;
use serde_json::{Value, json};

const ACCOUNT_NUMBER: &str = "7710020039158";

fn create_values() -> Value {
    json!({
        "holderName": "Calloway Transport LLC",
        "holderType": "business",
        "accountType": "checking",
        "routingNumber": "231380104",
        "accountNumber": ACCOUNT_NUMBER,
        "accountNumberConfirmation": ACCOUNT_NUMBER,
    })
}

async fn create_owner_without_account(app: &TestApp, legal_name: &str) -> TestUser {
    let owner = app.create_user().await;
    let details = json!({ "legalName": legal_name, "dotNumber": "1", "ein": "012345678", "timeZone": "UTC" });
    app.post(&owner, "/carrier", details).await.assert_success();
    owner
}

async fn create_form_path(app: &TestApp, owner: &TestUser, body: Value) -> String {
    let response = app.post(owner, "/carrier/bank-link", body).await;
    response.assert_success()["url"].as_str().unwrap().replace(&app.base_url, "")
}

async fn open_first_form(app: &TestApp) -> (TestUser, String) {
    let owner = create_owner_without_account(app, "Calloway Transport LLC").await;
    let path = create_form_path(app, &owner, json!({})).await;
    (owner, path)
}

async fn change_account(app: &TestApp, owner: &TestUser) {
    app.post(owner, "/carrier/bank-code", json!({})).await.assert_success();
    let path = create_form_path(app, owner, json!({ "code": app.mailer.get_latest_code(&owner.email) })).await;
    app.post_anonymously(&path, create_values()).await.assert_success();
}

async fn get_shown_account(app: &TestApp, owner: &TestUser) -> Value {
    app.get(owner, "/me").await.json["carrier"]["company"]["bankAccount"].clone()
}

#[tokio::test]
async fn form_saves_an_unverified_account() {
    let app = TestApp::start().await;
    let (owner, path) = open_first_form(&app).await;

    app.post_anonymously(&path, create_values()).await.assert_success();

    let account = get_shown_account(&app, &owner).await;
    assert_eq!(json!([account["last4"], account["status"]]), json!(["9158", "unverified"]));
}

#[tokio::test]
async fn link_works_once() {
    let app = TestApp::start().await;
    let (_, path) = open_first_form(&app).await;
    app.post_anonymously(&path, create_values()).await.assert_success();

    app.post_anonymously(&path, create_values()).await.assert_error(410, "link_expired");
}

#[tokio::test]
async fn link_expires_after_twenty_minutes() {
    let app = TestApp::start().await;
    let (_, path) = open_first_form(&app).await;
    app.clock.advance_time(SignedDuration::from_mins(20));

    app.post_anonymously(&path, create_values()).await.assert_error(410, "link_expired");
}

#[tokio::test]
async fn link_still_works_after_a_mistyped_number() {
    let app = TestApp::start().await;
    let (_, path) = open_first_form(&app).await;
    let mut values = create_values();
    values["accountNumberConfirmation"] = json!("7710020039159");

    app.post_anonymously(&path, values)
        .await
        .assert_field_error("accountNumberConfirmation", "account_number_mismatch");

    app.post_anonymously(&path, create_values()).await.assert_success();
}

#[tokio::test]
async fn form_escapes_the_carrier_name() {
    let app = TestApp::start().await;
    let owner = create_owner_without_account(&app, r#""><script>alert(1)</script>"#).await;
    let path = create_form_path(&app, &owner, json!({})).await;

    let page = TestResponse::send(app.build_anonymous_request(Method::GET, &path)).await;

    assert_eq!(page.status, 200);
    assert!(!page.get_text().contains("<script>alert"));
}

#[tokio::test]
async fn change_without_a_code_is_refused() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;

    app.post(&carrier.owner, "/carrier/bank-link", json!({})).await.assert_error(403, "code_required");
}

#[tokio::test]
async fn sign_in_code_does_not_authorize_a_change() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;
    app.post_anonymously("/auth/code", json!({ "email": owner.email })).await.assert_success();
    let body = json!({ "code": app.mailer.get_latest_code(&owner.email) });

    app.post(&owner, "/carrier/bank-link", body).await.assert_error(400, "code_expired");
}

#[tokio::test]
async fn changed_account_is_unverified() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;

    change_account(&app, &owner).await;

    assert_eq!(get_shown_account(&app, &owner).await["status"], "unverified");
}

#[tokio::test]
async fn change_notifies_the_owner() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;

    change_account(&app, &owner).await;
    app.run_jobs().await;

    assert_eq!(app.mailer.list_messages(&owner.email)[0].subject, "Your payout bank account was changed");
}

#[tokio::test]
async fn verification_of_a_replaced_account_is_refused() {
    let app = TestApp::start().await;
    let (owner, path) = open_first_form(&app).await;
    app.post_anonymously(&path, create_values()).await.assert_success();
    let reviewed_id = serde_json::from_value(get_shown_account(&app, &owner).await["id"].clone()).unwrap();
    change_account(&app, &owner).await;

    let result =
        bank_accounts::verify_bank_account(&mut *app.acquire().await, app.now(), Actor::System, reviewed_id).await;

    assert_eq!(result.unwrap_err().code, "bank_account_changed");
}
