use jiff::SignedDuration;
use milecairn::mail::{Mail, enqueue_mail};
use milecairn_testing::TestApp;

use crate::assert_contains;

const RECIPIENT: &str = "payables@example.com";

/// Leaves one message that has used all its attempts, and returns its job's id.
async fn create_failed_mail(app: &TestApp) -> i64 {
    let mail = Mail::new(RECIPIENT, "Notice", "");
    enqueue_mail(&mut *app.acquire().await, mail).await.unwrap();
    app.mailer.set_failing(true);
    for _ in 0..12 {
        app.run_jobs().await;
        app.clock.advance_time(SignedDuration::from_hours(24));
    }
    app.mailer.set_failing(false);
    sqlx::query_scalar("SELECT id FROM jobs").fetch_one(&app.state.pool).await.unwrap()
}

#[tokio::test]
async fn failed_mail_is_listed_with_its_recipient() {
    let app = TestApp::start().await;
    create_failed_mail(&app).await;

    assert_contains(&app.sign_in_staff().await.get_page("/staff/jobs").await, RECIPIENT);
}

#[tokio::test]
async fn retry_sends_the_mail() {
    let app = TestApp::start().await;
    let job_id = create_failed_mail(&app).await;

    app.sign_in_staff().await.post_form(&format!("/staff/jobs/{job_id}/retry"), &[]).await;
    app.run_jobs().await;

    assert_eq!(app.mailer.list_messages(RECIPIENT).len(), 1);
}
