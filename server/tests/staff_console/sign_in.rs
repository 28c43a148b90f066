use std::process::Command;

use jiff::SignedDuration;
use milecairn_testing::fixtures::staff::generate_totp_code;
use milecairn_testing::{ConsoleResponse, TestApp, TestConsole};
use secrecy::ExposeSecret;

use crate::assert_contains;

async fn submit_totp(staff: &TestConsole, code: &str) -> ConsoleResponse {
    staff.post_form("/staff/sign-in/totp", &[("code", code)]).await
}

async fn submit_current_totp(app: &TestApp, staff: &TestConsole) -> ConsoleResponse {
    submit_totp(staff, &generate_totp_code(&app.state, app.now(), &staff.email).await.unwrap()).await
}

async fn is_signed_in(staff: &TestConsole) -> bool {
    staff.get("/staff/users").await.location != "/staff/sign-in"
}

#[tokio::test]
async fn both_codes_open_the_console() {
    let app = TestApp::start().await;

    let staff = app.sign_in_staff().await;

    assert_contains(&staff.get_page("/staff/users").await, &staff.email);
}

#[tokio::test]
async fn email_code_alone_opens_nothing() {
    let app = TestApp::start().await;
    let staff = app.create_staff().await;

    staff.pass_email_code(&app).await;

    assert!(!is_signed_in(&staff).await);
}

#[tokio::test]
async fn totp_code_alone_opens_nothing() {
    let app = TestApp::start().await;
    let staff = app.create_staff().await;

    let response = submit_current_totp(&app, &staff).await;

    assert_eq!(response.status, 401);
}

#[tokio::test]
async fn unknown_address_gets_the_same_page_and_no_mail() {
    let app = TestApp::start().await;
    let staff = app.create_staff().await;
    let unknown_email = "nobody@example.com";

    let known = staff.post_form("/staff/sign-in", &[("email", &staff.email)]).await;
    let unknown = staff.post_form("/staff/sign-in", &[("email", unknown_email)]).await;

    assert_eq!(known.body.replace(&staff.email, unknown_email), unknown.body);
    assert!(app.mailer.list_messages(unknown_email).is_empty());
}

#[tokio::test]
async fn totp_code_works_only_once() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;
    staff.pass_email_code(&app).await;

    let response = submit_current_totp(&app, &staff).await;

    assert_eq!(response.status, 400);
}

#[tokio::test]
async fn new_email_code_does_not_lift_the_totp_lockout() {
    let app = TestApp::start().await;
    let staff = app.create_staff().await;
    staff.pass_email_code(&app).await;
    for _ in 0..5 {
        submit_totp(&staff, "wrong").await;
    }
    staff.pass_email_code(&app).await;

    assert_eq!(submit_current_totp(&app, &staff).await.status, 429);

    app.clock.advance_time(SignedDuration::from_mins(15));
    staff.pass_email_code(&app).await;
    assert_eq!(submit_current_totp(&app, &staff).await.status, 303);
}

#[tokio::test]
async fn session_expires_after_twelve_hours() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;

    app.clock.advance_time(SignedDuration::from_hours(12));

    assert!(!is_signed_in(&staff).await);
}

#[tokio::test]
async fn sign_out_deletes_the_session() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;

    staff.post_form("/staff/sign-out", &[]).await;

    let session_count: i64 =
        sqlx::query_scalar("SELECT count(*) FROM staff_sessions").fetch_one(&app.state.pool).await.unwrap();
    assert_eq!(session_count, 0);
}

#[tokio::test]
async fn deactivation_ends_the_session_at_once() {
    let app = TestApp::start().await;
    let (staff, colleague) = (app.sign_in_staff().await, app.sign_in_staff().await);

    staff.post_form(&format!("/staff/users/{}/deactivate", colleague.id), &[]).await;

    assert!(!is_signed_in(&colleague).await);
}

#[tokio::test]
async fn staff_cannot_deactivate_themselves() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;

    let response = staff.post_form(&format!("/staff/users/{}/deactivate", staff.id), &[]).await;

    assert_eq!(response.status, 409);
}

#[tokio::test]
async fn create_staff_user_command_prints_the_setup_url_and_refuses_a_repeat() {
    let app = TestApp::start().await;
    let run_command = || {
        Command::new(env!("CARGO_BIN_EXE_milecairn"))
            .args(["create-staff-user", "--email", "Pat@Example.com", "--name", "Pat"])
            .env("DATABASE_URL", &app.database.url)
            .env("ENCRYPTION_KEY", app.state.settings.encryption.key.expose_secret())
            .output()
            .unwrap()
    };

    let (first, second) = (run_command(), run_command());

    assert_contains(&String::from_utf8_lossy(&first.stdout), "otpauth://totp/Milecairn:pat%40example.com");
    assert_contains(&String::from_utf8_lossy(&second.stderr), "already has the address");
}
