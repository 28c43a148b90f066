use milecairn::audit::Actor;
use milecairn::carriers::{self, CarrierStatus};
use milecairn::money::Terms;
use milecairn_testing::TestApp;
use secrecy::ExposeSecret;
use serde_json::{Value, json};

fn create_details() -> Value {
    json!({
        "ownerName": "Robin Calloway",
        "legalName": "  Calloway  Transport LLC ",
        "mcNumber": "MC-001234",
        "dotNumber": "US DOT 1234567",
        "ein": "01-2345678",
        "timeZone": "America/Los_Angeles",
    })
}

async fn onboard_with(app: &TestApp, details: Value) -> Value {
    let user = app.create_user().await;
    app.post(&user, "/carrier", details).await.assert_success();
    app.get(&user, "/me").await.json
}

#[tokio::test]
async fn onboarding_creates_a_pending_carrier_with_canonical_values() {
    let app = TestApp::start().await;

    let carrier = &onboard_with(&app, create_details()).await["carrier"];

    let company = &carrier["company"];
    assert_eq!(
        json!([
            carrier["status"],
            carrier["legalName"],
            company["mcNumber"],
            company["dotNumber"],
            company["einLast4"]
        ]),
        json!(["pending", "Calloway Transport LLC", "1234", "1234567", "5678"])
    );
}

#[tokio::test]
async fn onboarding_stores_the_current_name_of_a_renamed_time_zone() {
    let app = TestApp::start().await;
    let mut details = create_details();
    details["timeZone"] = json!("America/Indianapolis");

    let account = onboard_with(&app, details).await;

    assert_eq!(account["carrier"]["timeZone"], "America/Indiana/Indianapolis");
}

#[tokio::test]
async fn onboarding_accepts_a_carrier_without_an_mc_number() {
    let app = TestApp::start().await;
    let mut details = create_details();
    details["mcNumber"] = Value::Null;

    assert_eq!(onboard_with(&app, details).await["carrier"]["company"]["mcNumber"], Value::Null);
}

#[tokio::test]
async fn today_is_the_date_in_the_carrier_time_zone() {
    let app = TestApp::start().await;
    app.clock.set_time_from_text("2027-01-13T03:30:00Z");

    assert_eq!(onboard_with(&app, create_details()).await["today"], "2027-01-12");
}

#[tokio::test]
async fn onboarding_reports_every_invalid_field() {
    let app = TestApp::start().await;
    let details = json!({ "legalName": " ", "mcNumber": "x", "dotNumber": "", "ein": "1", "timeZone": "Mars/Base" });

    let response = app.post(&app.create_user().await, "/carrier", details).await;

    assert_eq!(
        response.json["details"]["fields"],
        json!({
            "legalName": "required",
            "mcNumber": "mc_number_invalid",
            "dotNumber": "dot_number_invalid",
            "ein": "ein_invalid",
            "timeZone": "time_zone_invalid",
        })
    );
}

#[tokio::test]
async fn ein_of_the_wrong_json_type_is_not_echoed() {
    let app = TestApp::start().await;
    let mut details = create_details();
    details["ein"] = json!(841726203);

    let response = app.post(&app.create_user().await, "/carrier", details).await;

    response.assert_error(400, "malformed_request");
    assert!(!response.get_text().contains("841726203"));
}

#[tokio::test]
async fn concurrent_onboarding_creates_one_carrier() {
    let app = TestApp::start().await;
    let user = app.create_user().await;

    tokio::join!(app.post(&user, "/carrier", create_details()), app.post(&user, "/carrier", create_details()));

    let carrier_count: i64 =
        sqlx::query_scalar("SELECT count(*) FROM carriers").fetch_one(&app.state.pool).await.unwrap();
    assert_eq!(carrier_count, 1);
}

#[tokio::test]
async fn pending_owner_can_correct_the_ein() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier_with_status(CarrierStatus::Pending).await;

    app.put(&carrier.owner, "/carrier", create_details()).await.assert_success();

    let ein =
        carriers::reveal_ein(&mut *app.acquire().await, app.now(), Actor::System, &app.state.cipher, carrier.id).await;
    assert_eq!(ein.unwrap().expose_secret(), "012345678");
}

#[tokio::test]
async fn verified_owner_cannot_change_company_details() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;

    app.put(&carrier.owner, "/carrier", create_details()).await.assert_error(409, "carrier_not_pending");
}

#[tokio::test]
async fn verification_mails_the_owner() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier_with_status(CarrierStatus::Pending).await;

    carriers::verify_carrier(&mut *app.acquire().await, app.now(), Actor::System, carrier.id).await.unwrap();
    app.run_jobs().await;

    assert_eq!(app.mailer.list_messages(&carrier.owner.email)[0].subject, "Your Milecairn account is verified");
}

#[tokio::test]
async fn set_terms_refuses_rates_above_100_percent() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let terms = Terms { advance_rate_bps: 9800, fee_rate_bps: 300 };

    let result = carriers::set_terms(&mut *app.acquire().await, app.now(), Actor::System, carrier.id, terms).await;

    assert_eq!(result.unwrap_err().code, "terms_invalid");
}

#[tokio::test]
async fn driver_account_has_no_company_details() {
    let app = TestApp::start().await;
    let driver = app.create_driver(&app.create_carrier().await).await;

    assert_eq!(app.get(&driver, "/me").await.assert_success()["carrier"]["company"], Value::Null);
}
