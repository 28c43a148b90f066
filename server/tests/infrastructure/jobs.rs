use jiff::SignedDuration;
use milecairn::jobs::{FailedJob, enqueue_periodic_jobs, list_failed_jobs, retry_failed_job};
use milecairn::mail::{Mail, enqueue_mail};
use milecairn::pagination::PageQuery;
use milecairn_testing::TestApp;

const RECIPIENT: &str = "robin@carrier.example";

fn create_mail() -> Mail {
    Mail::new(RECIPIENT, "Subject", "Body")
}

async fn enqueue_committed_mail(app: &TestApp) {
    enqueue_mail(&mut *app.acquire().await, create_mail()).await.unwrap();
}

fn count_sent_mail(app: &TestApp) -> usize {
    app.mailer.list_messages(RECIPIENT).len()
}

async fn exhaust_attempts(app: &TestApp) -> FailedJob {
    enqueue_committed_mail(app).await;
    app.mailer.set_failing(true);
    for _ in 0..12 {
        app.run_jobs().await;
        app.clock.advance_time(SignedDuration::from_hours(24));
    }
    app.mailer.set_failing(false);
    list_failed_jobs(&mut *app.acquire().await, &PageQuery::default()).await.unwrap().items.remove(0)
}

async fn count_jobs(app: &TestApp) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM jobs").fetch_one(&app.state.pool).await.unwrap()
}

#[tokio::test]
async fn mail_of_a_rolled_back_transaction_is_not_sent() {
    let app = TestApp::start().await;
    let mut transaction = app.begin().await;
    enqueue_mail(&mut transaction, create_mail()).await.unwrap();
    transaction.rollback().await.unwrap();

    app.run_jobs().await;

    assert_eq!(count_sent_mail(&app), 0);
}

#[tokio::test]
async fn failed_job_is_retried_only_after_its_delay() {
    let app = TestApp::start().await;
    enqueue_committed_mail(&app).await;
    app.mailer.set_failing(true);
    app.run_jobs().await;
    app.mailer.set_failing(false);

    app.run_jobs().await;
    assert_eq!(count_sent_mail(&app), 0);

    app.clock.advance_time(SignedDuration::from_secs(30));
    app.run_jobs().await;
    assert_eq!(count_sent_mail(&app), 1);
}

#[tokio::test]
async fn job_that_used_all_attempts_is_listed_with_its_error() {
    let app = TestApp::start().await;

    assert_eq!(exhaust_attempts(&app).await.last_error.as_deref(), Some("the mail server is unreachable"));
}

#[tokio::test]
async fn retry_runs_a_failed_job_again() {
    let app = TestApp::start().await;
    let job = exhaust_attempts(&app).await;

    retry_failed_job(&mut *app.acquire().await, job.id).await.unwrap();
    app.run_jobs().await;

    assert_eq!(count_sent_mail(&app), 1);
}

#[tokio::test]
async fn two_servers_run_each_job_once() {
    let app = TestApp::start().await;
    let second_server = app.start_second_server().await;
    for _ in 0..40 {
        enqueue_committed_mail(&app).await;
    }

    tokio::join!(app.run_jobs(), second_server.run_jobs());

    assert_eq!(count_sent_mail(&app), 40);
}

#[tokio::test]
async fn periodic_jobs_are_enqueued_once_per_period() {
    let app = TestApp::start().await;
    enqueue_periodic_jobs(&mut *app.acquire().await, app.now()).await.unwrap();
    let first_count = count_jobs(&app).await;

    enqueue_periodic_jobs(&mut *app.acquire().await, app.now()).await.unwrap();

    assert!(first_count > 0);
    assert_eq!(count_jobs(&app).await, first_count);
}
