use milecairn::bank_accounts::{BankAccountStatus, find_current_bank_account};
use milecairn::carriers::{Carrier, CarrierStatus, get_carrier};
use milecairn::money::Terms;
use milecairn_testing::fixtures::carriers::CarrierFixture;
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::json;

use crate::assert_contains;

const ACCOUNT_NUMBER: &str = "550012349876";

async fn fetch_carrier(app: &TestApp, carrier: &TestCarrier) -> Carrier {
    get_carrier(&mut *app.acquire().await, carrier.id).await.unwrap()
}

async fn post_action(app: &TestApp, carrier: &TestCarrier, action: &str, fields: &[(&str, &str)]) -> String {
    let page_path = format!("/staff/carriers/{}", carrier.id);
    app.sign_in_staff().await.submit_form(&page_path, &format!("{page_path}/{action}"), fields).await
}

#[tokio::test]
async fn default_tab_lists_only_carriers_that_need_action() {
    let app = TestApp::start().await;
    let pending = app.create_carrier_with_status(CarrierStatus::Pending).await;
    let verified = app.create_carrier().await;

    let page = app.sign_in_staff().await.get_page("/staff/carriers").await;

    assert_contains(&page, &pending.id.to_string());
    assert!(!page.contains(&verified.id.to_string()));
}

#[tokio::test]
async fn search_finds_a_carrier_by_name_number_or_email() {
    let app = TestApp::start().await;
    let fixture = CarrierFixture {
        legal_name: "Sandhill Express".to_owned(),
        mc_number: "4412".to_owned(),
        ..Default::default()
    };
    let (expected, other) = (app.create_carrier_from(fixture).await, app.create_carrier().await);
    let staff = app.sign_in_staff().await;

    for text in ["HILL", "MC-004412", &expected.owner.email] {
        let page = staff.get_page(&format!("/staff/carriers?q={text}")).await;

        assert!(page.contains(&expected.id.to_string()) && !page.contains(&other.id.to_string()), "{text}");
    }
}

#[tokio::test]
async fn duplicate_dot_number_is_flagged() {
    let app = TestApp::start().await;
    let create_fixture = || CarrierFixture { dot_number: "7001".to_owned(), ..Default::default() };
    app.create_carrier_from(create_fixture()).await;
    let carrier = app.create_carrier_from(create_fixture()).await;

    let page = app.sign_in_staff().await.get_page(&format!("/staff/carriers/{}", carrier.id)).await;

    assert_contains(&page, "USDOT 7001 is already on file");
}

#[tokio::test]
async fn verify_makes_a_pending_carrier_verified() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier_with_status(CarrierStatus::Pending).await;

    post_action(&app, &carrier, "verify", &[("version", "0")]).await;

    assert_eq!(fetch_carrier(&app, &carrier).await.status, CarrierStatus::Verified);
}

#[tokio::test]
async fn verify_is_refused_after_the_owner_corrects_the_details() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier_with_status(CarrierStatus::Pending).await;
    let details = json!({
        "legalName": "Another Company LLC", "dotNumber": "7002", "ein": "01-2345678", "timeZone": "America/Chicago",
    });
    app.put(&carrier.owner, "/carrier", details).await.assert_success();

    let page = post_action(&app, &carrier, "verify", &[("version", "0")]).await;

    assert_eq!(fetch_carrier(&app, &carrier).await.status, CarrierStatus::Pending);
    assert_contains(&page, "changed after you opened it");
    assert_contains(&page, r#"name="version" value="1""#);
}

#[tokio::test]
async fn verify_does_not_undo_a_suspension_made_after_the_page_loaded() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier_with_status(CarrierStatus::Pending).await;
    post_action(&app, &carrier, "suspend", &[("reason", "Stolen identity")]).await;

    post_action(&app, &carrier, "verify", &[("version", "0")]).await;

    assert_eq!(fetch_carrier(&app, &carrier).await.status, CarrierStatus::Suspended);
}

#[tokio::test]
async fn suspend_makes_a_carrier_suspended() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;

    post_action(&app, &carrier, "suspend", &[("reason", "Authority revoked")]).await;

    assert_eq!(fetch_carrier(&app, &carrier).await.status, CarrierStatus::Suspended);
}

#[tokio::test]
async fn name_and_numbers_of_a_verified_carrier_are_changed() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let fields = [("legalName", "Calloway & Daughter LLC"), ("mcNumber", "MC-004412"), ("dotNumber", "US DOT 77")];

    post_action(&app, &carrier, "registration", &fields).await;

    let Carrier { legal_name, mc_number, dot_number, .. } = fetch_carrier(&app, &carrier).await;
    assert_eq!([legal_name, mc_number.unwrap(), dot_number], ["Calloway & Daughter LLC", "4412", "77"]);
}

#[tokio::test]
async fn invalid_dot_number_is_shown_at_its_field() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;

    let page = post_action(&app, &carrier, "registration", &[("legalName", "Calloway"), ("dotNumber", "7x")]).await;

    assert_contains(&page, "<small class=\"field-error\">Enter 1 to 8 digits.");
}

#[tokio::test]
async fn terms_are_read_as_percentages() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;

    post_action(&app, &carrier, "terms", &[("advanceRate", "90"), ("feeRate", "2.5 %")]).await;

    assert_eq!(fetch_carrier(&app, &carrier).await.terms, Terms { advance_rate_bps: 9_000, fee_rate_bps: 250 });
}

#[tokio::test]
async fn terms_over_100_percent_are_refused_and_kept_in_the_form() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;

    let page = post_action(&app, &carrier, "terms", &[("advanceRate", "98.25"), ("feeRate", "3")]).await;

    assert_contains(&page, "together at most 100%");
    assert_contains(&page, "value=\"98.25\"");
}

#[tokio::test]
async fn time_zone_is_changed() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;

    post_action(&app, &carrier, "time-zone", &[("timeZone", "America/Phoenix")]).await;

    assert_eq!(fetch_carrier(&app, &carrier).await.get_time_zone_name(), "America/Phoenix");
}

#[tokio::test]
async fn account_number_shows_only_in_an_audited_reveal() {
    let app = TestApp::start().await;
    let fixture = CarrierFixture { account_number: ACCOUNT_NUMBER.to_owned(), ..Default::default() };
    let page_path = format!("/staff/carriers/{}", app.create_carrier_from(fixture).await.id);
    let staff = app.sign_in_staff().await;

    let revealed = staff.post_form(&page_path, &[("bankAccount", "")]).await;

    assert_contains(&revealed.body, ACCOUNT_NUMBER);
    assert!(!staff.get_page(&page_path).await.contains(ACCOUNT_NUMBER));
    assert_contains(&staff.get_page("/staff/audit").await, "Bank account revealed");
}

#[tokio::test]
async fn bank_account_is_verified() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier_with_status(CarrierStatus::Pending).await;
    let fetch_account =
        async || find_current_bank_account(&mut *app.acquire().await, carrier.id).await.unwrap().unwrap();
    let path = format!("/staff/bank-accounts/{}/verify", fetch_account().await.id);

    app.sign_in_staff().await.post_form(&path, &[]).await;

    assert_eq!(fetch_account().await.status, BankAccountStatus::Verified);
}

#[tokio::test]
async fn account_is_closed_after_the_owner_asks() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    app.post(&carrier.owner, "/carrier/closure-request", json!({})).await.assert_success();

    post_action(&app, &carrier, "close", &[]).await;

    assert!(fetch_carrier(&app, &carrier).await.closed_at.is_some());
}
