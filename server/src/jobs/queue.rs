//! The job table: enqueueing, leasing and retrying.

use std::panic::AssertUnwindSafe;

use anyhow::{Context, anyhow};
use futures_util::FutureExt;
use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde_json::{Value, json};
use sqlx::PgConnection;

use super::{Job, PERIODIC_JOBS, execute_job};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

/// With the doubling delay, the last attempt comes about 17 hours after the first.
const MAX_ATTEMPT_COUNT: i32 = 12;
const FIRST_RETRY_DELAY: SignedDuration = SignedDuration::from_secs(30);
/// Another server takes over a job whose attempt has not ended after this time.
const LEASE_DURATION: SignedDuration = SignedDuration::from_mins(15);
const JOB_TIMEOUT: std::time::Duration = std::time::Duration::from_secs(14 * 60);
const PERIOD_ORIGIN_MINUTES: i64 = 8 * 60;

pub struct FailedJob {
    pub id: i64,
    pub payload: Value,
    pub attempt_count: i32,
    pub last_error: Option<String>,
    pub created_at: Timestamp,
}

/// Queues `job`. It runs only if the surrounding transaction commits.
pub async fn enqueue_job(connection: &mut PgConnection, job: Job) -> ApiResult<()> {
    sqlx::query!("INSERT INTO jobs (payload) VALUES ($1)", json!(job)).execute(connection).await?;
    Ok(())
}

/// Queues each periodic job that no server has queued for the period containing `now`.
pub async fn enqueue_periodic_jobs(connection: &mut PgConnection, now: Timestamp) -> ApiResult<()> {
    for (job, period_minutes) in PERIODIC_JOBS {
        let payload = json!(job);
        let period_index = (now.as_second() / 60 - PERIOD_ORIGIN_MINUTES) / period_minutes;
        sqlx::query!(
            "INSERT INTO jobs (payload, deduplication_key) VALUES ($1, $2) ON CONFLICT DO NOTHING",
            payload,
            format!("{payload}/{period_index}"),
        )
        .execute(&mut *connection)
        .await?;
    }
    Ok(())
}

/// Runs jobs until none is due.
pub async fn run_due_jobs(state: &AppState) -> ApiResult<()> {
    while run_next_job(state).await? {}
    Ok(())
}

/// Returns false when no job is due. No connection is held while the job runs.
pub(super) async fn run_next_job(state: &AppState) -> ApiResult<bool> {
    let now = state.clock.now();
    let leased_job = sqlx::query!(
        "UPDATE jobs SET attempt_count = attempt_count + 1, run_after = $2
         WHERE id = (
             SELECT id FROM jobs WHERE status = 'pending' AND run_after <= $1
             ORDER BY run_after, id LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         RETURNING id, payload, attempt_count",
        now.to_sqlx(),
        (now + LEASE_DURATION).to_sqlx(),
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(job) = leased_job else {
        return Ok(false);
    };

    let error_text = execute_payload(state, job.payload).await.err().map(|error| format!("{error:#}"));
    if let Some(error) = &error_text {
        tracing::warn!(job_id = job.id, attempt_count = job.attempt_count, error, "job failed");
    }
    let status = match error_text {
        None => "done",
        Some(_) if job.attempt_count >= MAX_ATTEMPT_COUNT => "failed",
        Some(_) => "pending",
    };
    let retry_delay = FIRST_RETRY_DELAY * (1 << (job.attempt_count.min(MAX_ATTEMPT_COUNT) - 1));
    sqlx::query!(
        "UPDATE jobs SET status = $2, last_error = $3, run_after = $4 WHERE id = $1",
        job.id,
        status,
        error_text,
        (state.clock.now() + retry_delay).to_sqlx(),
    )
    .execute(&state.pool)
    .await?;
    Ok(true)
}

/// A panic or a timeout counts as a failed attempt, so that one job cannot stop the worker.
async fn execute_payload(state: &AppState, payload: Value) -> anyhow::Result<()> {
    let job = serde_json::from_value(payload).context("cannot parse the job payload")?;
    tokio::time::timeout(JOB_TIMEOUT, AssertUnwindSafe(execute_job(state, job)).catch_unwind())
        .await
        .with_context(|| format!("the job exceeded the timeout of {JOB_TIMEOUT:?}"))?
        .map_err(|_| anyhow!("the job panicked"))?
}

/// Lists the jobs that have used all their attempts, newest first.
pub async fn list_failed_jobs(connection: &mut PgConnection, page: &PageQuery) -> ApiResult<Page<FailedJob>> {
    let jobs = sqlx::query_as!(
        FailedJob,
        "SELECT id, payload, attempt_count, last_error, created_at FROM jobs
         WHERE status = 'failed' AND id < $1 ORDER BY id DESC LIMIT $2",
        page.decode_cursor()?.unwrap_or(i64::MAX),
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(jobs, |job| job.id))
}

pub async fn retry_failed_job(connection: &mut PgConnection, job_id: i64) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE jobs SET status = 'pending', attempt_count = 0, run_after = DEFAULT
         WHERE id = $1 AND status = 'failed' RETURNING id",
        job_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::conflict("job_not_failed", format!("job {job_id} is not in status failed")))?;
    Ok(())
}
