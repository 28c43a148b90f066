use std::num::NonZeroU32;

use futures_util::future::join_all;
use jiff::SignedDuration;
use milecairn_testing::{TestApp, TestResponse, TestUser};
use reqwest::Method;
use serde_json::json;

const EMAIL: &str = "robin@carrier.example";

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    app.post_anonymously("/auth/code", json!({ "email": email })).await
}

async fn receive_code(app: &TestApp) -> String {
    request_code(app, EMAIL).await.assert_success();
    app.mailer.get_latest_code(EMAIL)
}

async fn verify_code(app: &TestApp, code: &str) -> TestResponse {
    app.post_anonymously("/auth/verify", json!({ "email": EMAIL, "code": code })).await
}

async fn sign_in_with_code(app: &TestApp) -> TestUser {
    let response = verify_code(app, &receive_code(app).await).await;
    let body = response.assert_success();
    TestUser {
        id: serde_json::from_value(body["user"]["id"].clone()).unwrap(),
        email: EMAIL.to_owned(),
        token: body["token"].as_str().unwrap().to_owned(),
    }
}

async fn send_wrong_codes(app: &TestApp, attempt_count: usize) -> Vec<u16> {
    let mut statuses = Vec::new();
    for _ in 0..attempt_count {
        statuses.push(verify_code(app, "wrong").await.status);
    }
    statuses
}

#[tokio::test]
async fn new_address_signs_in_as_an_owner_with_no_carrier() {
    let app = TestApp::start().await;
    let user = sign_in_with_code(&app).await;

    let account = app.get(&user, "/me").await.json;

    assert_eq!((&account["user"]["role"], &account["carrier"]), (&json!("owner"), &json!(null)));
}

#[tokio::test]
async fn address_is_trimmed_and_case_insensitive() {
    let app = TestApp::start().await;
    let existing_user = app.sign_in(EMAIL).await;
    request_code(&app, " Robin@Carrier.EXAMPLE ").await.assert_success();

    let response = verify_code(&app, &app.mailer.get_latest_code(EMAIL)).await;

    assert_eq!(response.assert_success()["user"]["id"], json!(existing_user.id));
}

#[tokio::test]
async fn known_and_unknown_addresses_get_the_same_reply() {
    let app = TestApp::start().await;
    let known_user = app.create_user().await;

    let known_reply = request_code(&app, &known_user.email).await;
    let unknown_reply = request_code(&app, EMAIL).await;

    assert_eq!((known_reply.status, known_reply.bytes), (unknown_reply.status, unknown_reply.bytes));
}

#[tokio::test]
async fn malformed_address_gets_a_field_error() {
    let app = TestApp::start().await;
    request_code(&app, "robin@carrier.example\r\nBcc: x@y.example").await.assert_field_error("email", "email_invalid");
}

#[tokio::test]
async fn code_is_stored_only_as_an_argon2_hash() {
    let app = TestApp::start().await;
    receive_code(&app).await;

    let (code_hash, job_count): (String, i64) =
        sqlx::query_as("SELECT code_hash, (SELECT count(*) FROM jobs) FROM one_time_codes")
            .fetch_one(&app.state.pool)
            .await
            .unwrap();

    assert!(code_hash.starts_with("$argon2id$"));
    assert_eq!(job_count, 0);
}

#[tokio::test]
async fn code_works_once_when_sent_concurrently() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;

    let responses = join_all((0..4).map(|_| verify_code(&app, &code))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 1);
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    app.clock.advance_time(SignedDuration::from_mins(10));

    verify_code(&app, &code).await.assert_error(400, "code_expired");
}

#[tokio::test]
async fn fifth_wrong_code_returns_429() {
    let app = TestApp::start().await;
    receive_code(&app).await;

    assert_eq!(send_wrong_codes(&app, 6).await, [400, 400, 400, 400, 429, 429]);
}

#[tokio::test]
async fn correct_code_works_on_the_fifth_attempt() {
    let app = TestApp::start().await;
    let code = receive_code(&app).await;
    send_wrong_codes(&app, 4).await;

    verify_code(&app, &code).await.assert_success();
}

#[tokio::test]
async fn concurrent_wrong_codes_are_counted_before_hashing() {
    let app = TestApp::start().await;
    receive_code(&app).await;

    let responses = join_all((0..20).map(|_| verify_code(&app, "wrong"))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 400).count(), 4);
}

#[tokio::test]
async fn new_code_does_not_reset_the_attempt_limit() {
    let app = TestApp::start().await;
    receive_code(&app).await;
    send_wrong_codes(&app, 5).await;

    verify_code(&app, &receive_code(&app).await).await.assert_error(429, "too_many_attempts");
}

#[tokio::test]
async fn attempt_limit_ends_after_fifteen_minutes() {
    let app = TestApp::start().await;
    receive_code(&app).await;
    send_wrong_codes(&app, 5).await;
    app.clock.advance_time(SignedDuration::from_mins(15));

    verify_code(&app, &receive_code(&app).await).await.assert_success();
}

#[tokio::test]
async fn sixth_code_request_returns_429() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        receive_code(&app).await;
    }

    request_code(&app, EMAIL).await.assert_error(429, "too_many_codes");
}

#[tokio::test]
async fn client_ip_address_is_rate_limited_across_addresses() {
    let app = TestApp::start_with_settings(|settings| settings.sign_in_requests_per_minute = NonZeroU32::MIN).await;
    request_code(&app, EMAIL).await.assert_success();

    request_code(&app, "other@carrier.example").await.assert_error(429, "too_many_requests");
}

/// Returns the status of a code request from each of `forwarded_addresses`, with a limit of one per client.
async fn request_codes_through_proxy(forwarded_addresses: &[&str]) -> Vec<u16> {
    let app = TestApp::start_with_settings(|settings| {
        settings.sign_in_requests_per_minute = NonZeroU32::MIN;
        settings.client_ip_header = Some("X-Forwarded-For".to_owned());
    })
    .await;
    let mut statuses = Vec::new();
    for address in forwarded_addresses {
        let request = app.build_anonymous_request(Method::POST, "/auth/code").header("X-Forwarded-For", *address);
        statuses.push(TestResponse::send(request.json(&json!({ "email": EMAIL }))).await.status);
    }
    statuses
}

#[tokio::test]
async fn only_the_last_forwarded_address_counts() {
    let statuses = request_codes_through_proxy(&["192.0.2.1, 192.0.2.9", "192.0.2.2, 192.0.2.9", "192.0.2.1"]).await;

    assert_eq!(statuses, [204, 429, 204]);
}

#[tokio::test]
async fn port_of_a_forwarded_address_is_ignored() {
    let statuses = request_codes_through_proxy(&["192.0.2.1:4001", "192.0.2.1:4002", "192.0.2.2:4001"]).await;

    assert_eq!(statuses, [204, 429, 204]);
}

#[tokio::test]
async fn addresses_of_one_ipv6_network_share_a_limit() {
    let statuses = request_codes_through_proxy(&["2001:db8:0:1::1", "2001:db8:0:1::2", "2001:db8:0:2::1"]).await;

    assert_eq!(statuses, [204, 429, 204]);
}

#[tokio::test]
async fn code_request_returns_503_when_mail_is_down() {
    let app = TestApp::start().await;
    app.mailer.set_failing(true);

    request_code(&app, EMAIL).await.assert_error(503, "mail_unavailable");
}

#[tokio::test]
async fn request_with_a_forged_token_returns_401() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let (signed_part, _) = user.token.rsplit_once('.').unwrap();
    let request = app.build_anonymous_request(Method::GET, "/me").bearer_auth(format!("{signed_part}.AAAA"));

    TestResponse::send(request).await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn session_expires_after_ninety_days() {
    let app = TestApp::start().await;
    let user = sign_in_with_code(&app).await;
    app.clock.advance_time(SignedDuration::from_hours(90 * 24));

    app.get(&user, "/me").await.assert_error(401, "unauthorized");
}

#[tokio::test]
async fn sign_out_ends_only_this_session() {
    let app = TestApp::start().await;
    let (phone, tablet) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    app.post(&phone, "/auth/sign-out", json!({})).await.assert_success();

    assert_eq!((app.get(&phone, "/me").await.status, app.get(&tablet, "/me").await.status), (401, 200));
}

#[tokio::test]
async fn sign_out_everywhere_ends_the_other_sessions() {
    let app = TestApp::start().await;
    let (phone, tablet) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    app.post(&phone, "/auth/sign-out-everywhere", json!({})).await.assert_success();

    app.get(&tablet, "/me").await.assert_error(401, "unauthorized");
}
