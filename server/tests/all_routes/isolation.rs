use milecairn_testing::{TestResponse, TestUser};
use reqwest::Method;

use crate::route_table::{Access, Route, list_routes};
use crate::scenario::{ACCOUNT_NUMBER, AMOUNT_CENTS, EIN, Scenario, TEXT_MARKER};

/// Sends every route that `is_included` accepts, and describes each response that `is_wrong` accepts.
async fn find_violations(
    scenario: &Scenario,
    user: Option<&TestUser>,
    is_included: impl Fn(&Route) -> bool,
    is_wrong: impl Fn(&TestResponse) -> bool,
) -> Vec<String> {
    let mut violations = Vec::new();
    for route in list_routes().iter().filter(|route| is_included(route)) {
        let response = scenario.send_as(user, route).await;
        if is_wrong(&response) {
            violations.push(format!(
                "{} {}: {} {:.300}",
                route.method,
                route.path,
                response.status,
                response.get_text()
            ));
        }
    }
    violations
}

#[track_caller]
fn assert_none(violations: &[String]) {
    assert!(violations.is_empty(), "{}", violations.join("\n"));
}

fn contains_any(response: &TestResponse, markers: &[&str]) -> bool {
    let text = response.get_text().to_uppercase();
    markers.iter().any(|marker| text.contains(&marker.to_uppercase()))
}

async fn read_owner_view(scenario: &Scenario) -> Vec<String> {
    let mut bodies = Vec::new();
    for route in list_routes().iter().filter(|route| route.method == Method::GET && !route.path.ends_with("/packet")) {
        bodies.push(scenario.send_as(Some(&scenario.carrier.owner), route).await.get_text());
    }
    bodies
}

/// Without this, the tests below could pass on requests that never reach a record.
#[tokio::test]
async fn sample_reads_succeed_for_the_owner() {
    let scenario = Scenario::create().await;
    let is_read = |route: &Route| route.method == Method::GET && route.access > Access::Public;

    assert_none(
        &find_violations(&scenario, Some(&scenario.carrier.owner), is_read, |response| response.status != 200).await,
    );
}

#[tokio::test]
async fn sample_bodies_are_well_formed() {
    let scenario = Scenario::create().await;
    let has_body = |route: &Route| route.body.is_some() && route.access > Access::Public;
    let is_malformed = |response: &TestResponse| response.json["code"] == "malformed_request";

    assert_none(&find_violations(&scenario, Some(&scenario.carrier.owner), has_body, is_malformed).await);
}

#[tokio::test]
async fn request_without_a_token_gets_401() {
    let scenario = Scenario::create().await;

    assert_none(
        &find_violations(&scenario, None, |route| route.access > Access::Public, |response| response.status != 401)
            .await,
    );
}

#[tokio::test]
async fn user_without_a_carrier_gets_403_on_member_routes() {
    let scenario = Scenario::create().await;
    let user = scenario.app.create_user().await;

    assert_none(
        &find_violations(
            &scenario,
            Some(&user),
            |route| route.access >= Access::Member,
            |response| response.status != 403,
        )
        .await,
    );
}

#[tokio::test]
async fn driver_gets_403_on_owner_routes() {
    let scenario = Scenario::create().await;
    let is_owner_route = |route: &Route| route.access == Access::Owner;

    assert_none(
        &find_violations(&scenario, Some(&scenario.driver), is_owner_route, |response| response.status != 403).await,
    );
}

#[tokio::test]
async fn driver_receives_no_funding_amount_term_or_rejection_note() {
    let scenario = Scenario::create().await;
    let markers = [
        &AMOUNT_CENTS.to_string(),
        "8501481",
        "262932",
        "87,644",
        "85,014",
        "RateBps\":3",
        "RateBps\":9",
        "four corners",
    ];

    assert_none(
        &find_violations(&scenario, Some(&scenario.driver), |_| true, |response| contains_any(response, &markers))
            .await,
    );
}

#[tokio::test]
async fn driver_cannot_reach_a_rate_confirmation_of_the_owner() {
    let scenario = Scenario::create().await;
    let is_about_document = |route: &Route| route.path.contains("<rateConfirmation>");

    assert_none(
        &find_violations(&scenario, Some(&scenario.driver), is_about_document, |response| response.status < 400).await,
    );
}

#[tokio::test]
async fn another_carrier_reads_nothing() {
    let scenario = Scenario::create().await;
    let other_carrier = scenario.app.create_carrier().await;
    let other_driver = scenario.app.create_driver(&other_carrier).await;
    let markers = [TEXT_MARKER, &AMOUNT_CENTS.to_string(), "87644.13", "Prairie Lantern", &scenario.driver.email];

    for user in [&other_driver, &other_carrier.owner] {
        let is_leak = |response: &TestResponse| contains_any(response, &markers) || response.bytes.starts_with(b"%PDF");
        assert_none(&find_violations(&scenario, Some(user), |_| true, is_leak).await);
    }
}

#[tokio::test]
async fn another_carrier_gets_no_content_for_a_record_id() {
    let scenario = Scenario::create().await;
    let other_owner = scenario.app.create_carrier().await.owner;
    let has_record_id = |route: &Route| route.path.contains("/<");
    let has_content = |response: &TestResponse| response.status < 400 && !response.bytes.is_empty();

    assert_none(&find_violations(&scenario, Some(&other_owner), has_record_id, has_content).await);
}

#[tokio::test]
async fn another_carrier_changes_nothing() {
    let scenario = Scenario::create().await;
    let other_carrier = scenario.app.create_carrier().await;
    let other_driver = scenario.app.create_driver(&other_carrier).await;
    let view_before = read_owner_view(&scenario).await;

    for user in [&other_driver, &other_carrier.owner] {
        for route in list_routes() {
            scenario.send_as(Some(user), &route).await;
        }
    }

    assert_eq!(read_owner_view(&scenario).await, view_before);
}

#[tokio::test]
async fn no_response_holds_the_ein_or_the_account_number() {
    let scenario = Scenario::create().await;
    let has_secret = |response: &TestResponse| contains_any(response, &[EIN, "57-3918264", ACCOUNT_NUMBER]);

    assert_none(&find_violations(&scenario, Some(&scenario.carrier.owner), |_| true, has_secret).await);
}
