use jiff::SignedDuration;
use jiff_sqlx::ToSqlx;
use milecairn::documents::delete_abandoned_uploads;
use milecairn::jobs::enqueue_periodic_jobs;
use milecairn_testing::{TestApp, TestCarrier};

use crate::helpers::{count_stored_files, start_with_carrier, upload_files};
use crate::sample_files::create_jpeg;

async fn execute_sql(app: &TestApp, sql: &'static str) {
    sqlx::raw_sql(sql).execute(&app.state.pool).await.unwrap();
}

/// Leaves a file in the store with no document.
async fn fail_upload_after_storing(app: &TestApp, carrier: &TestCarrier) {
    execute_sql(app, "ALTER TABLE documents ADD CONSTRAINT fails_insert CHECK (false)").await;
    assert_eq!(upload_files(app, &carrier.owner, vec![create_jpeg(16, 16)]).await.status, 500);
    assert_eq!(count_stored_files(app), 1);
}

async fn run_periodic_jobs_after(app: &TestApp, hour_count: i64) {
    app.clock.advance_time(SignedDuration::from_hours(hour_count));
    enqueue_periodic_jobs(&mut *app.acquire().await, app.now()).await.unwrap();
    app.run_jobs().await;
}

#[tokio::test]
async fn sweep_deletes_the_file_of_an_upload_that_never_committed() {
    let (app, carrier) = start_with_carrier().await;
    fail_upload_after_storing(&app, &carrier).await;

    run_periodic_jobs_after(&app, 25).await;

    assert_eq!(count_stored_files(&app), 0);
}

#[tokio::test]
async fn sweep_keeps_the_file_of_a_recent_upload() {
    let (app, carrier) = start_with_carrier().await;
    fail_upload_after_storing(&app, &carrier).await;

    run_periodic_jobs_after(&app, 23).await;

    assert_eq!(count_stored_files(&app), 1);
}

#[tokio::test]
async fn sweep_keeps_the_file_of_a_document() {
    let (app, carrier) = start_with_carrier().await;
    upload_files(&app, &carrier.owner, vec![create_jpeg(16, 16)]).await.assert_success();

    run_periodic_jobs_after(&app, 25).await;

    assert_eq!(count_stored_files(&app), 1);
}

#[tokio::test]
async fn sweep_keeps_a_file_uploaded_after_the_restored_backup() {
    let (app, carrier) = start_with_carrier().await;
    upload_files(&app, &carrier.owner, vec![create_jpeg(16, 16)]).await.assert_success();
    execute_sql(&app, "DELETE FROM documents").await;

    run_periodic_jobs_after(&app, 25).await;

    assert_eq!(count_stored_files(&app), 1);
}

#[tokio::test]
async fn sweep_keeps_a_file_whose_upload_was_pending_in_the_restored_backup() {
    let (app, carrier) = start_with_carrier().await;
    upload_files(&app, &carrier.owner, vec![create_jpeg(16, 16)]).await.assert_success();
    sqlx::query(
        "WITH removed AS (DELETE FROM documents RETURNING storage_key)
         INSERT INTO pending_uploads SELECT storage_key, $1 FROM removed",
    )
    .bind(app.now().to_sqlx())
    .execute(&app.state.pool)
    .await
    .unwrap();

    run_periodic_jobs_after(&app, 25).await;

    assert_eq!(count_stored_files(&app), 1);
}

#[tokio::test]
async fn two_servers_queue_one_deletion() {
    let (app, carrier) = start_with_carrier().await;
    let second_app = app.start_second_server().await;
    fail_upload_after_storing(&app, &carrier).await;
    app.clock.advance_time(SignedDuration::from_hours(25));

    tokio::try_join!(delete_abandoned_uploads(&app.state), delete_abandoned_uploads(&second_app.state)).unwrap();

    let count_sql = "SELECT count(*) FROM jobs WHERE payload ->> 'kind' = 'delete_document_files'";
    assert_eq!(sqlx::query_scalar::<_, i64>(count_sql).fetch_one(&app.state.pool).await.unwrap(), 1);
}

#[tokio::test]
async fn upload_whose_pending_row_was_swept_commits_no_document() {
    let (app, carrier) = start_with_carrier().await;
    execute_sql(&app, "CREATE RULE swept_at_once AS ON INSERT TO pending_uploads DO INSTEAD NOTHING").await;

    upload_files(&app, &carrier.owner, vec![create_jpeg(16, 16)]).await.assert_error(503, "service_unavailable");

    app.run_jobs().await;
    assert_eq!(count_stored_files(&app), 0);
    assert_eq!(app.get(&carrier.owner, "/documents").await.json["items"], serde_json::json!([]));
}
