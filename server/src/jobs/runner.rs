//! The workers that poll the queue, and the timer of the periodic jobs.

use std::time::Duration;

use actix_web::web;
use tokio::task::JoinHandle;
use tokio_cron_scheduler::JobScheduler;
use tokio_util::sync::CancellationToken;

use super::queue::{enqueue_periodic_jobs, run_next_job};
use crate::error::ApiResult;
use crate::state::AppState;

/// More than one, so that mail does not wait behind a long job.
const WORKER_COUNT: usize = 2;
const POLL_INTERVAL: Duration = Duration::from_millis(500);
const EVERY_MINUTE: &str = "0 * * * * *";
const STOP_TIMEOUT: Duration = Duration::from_secs(20);

pub struct JobRunner {
    scheduler: JobScheduler,
    workers: Vec<JoinHandle<()>>,
    cancellation: CancellationToken,
}

impl JobRunner {
    /// Needs a multi-threaded runtime.
    pub async fn start(state: web::Data<AppState>) -> anyhow::Result<Self> {
        let cancellation = CancellationToken::new();
        let workers =
            (0..WORKER_COUNT).map(|_| tokio::spawn(run_worker(state.clone(), cancellation.clone()))).collect();

        let timer = tokio_cron_scheduler::Job::new_async(EVERY_MINUTE, move |_, _| {
            let state = state.clone();
            Box::pin(async move {
                if let Err(error) = handle_timer_tick(&state).await {
                    tracing::warn!(%error, "cannot enqueue periodic jobs");
                }
            })
        })?;
        let scheduler = JobScheduler::new().await?;
        scheduler.add(timer).await?;
        scheduler.start().await?;
        Ok(Self { scheduler, workers, cancellation })
    }

    /// Waits for running jobs. One that outlasts the timeout is retried when its lease ends.
    pub async fn stop(mut self) -> anyhow::Result<()> {
        self.cancellation.cancel();
        self.scheduler.shutdown().await?;
        let workers_finished = futures_util::future::join_all(self.workers);
        if tokio::time::timeout(STOP_TIMEOUT, workers_finished).await.is_err() {
            tracing::warn!("a job was still running at shutdown");
        }
        Ok(())
    }
}

async fn handle_timer_tick(state: &AppState) -> ApiResult<()> {
    state.client_rate_limiter.remove_idle_clients();
    enqueue_periodic_jobs(&mut *state.pool.acquire().await?, state.clock.now()).await
}

async fn run_worker(state: web::Data<AppState>, cancellation: CancellationToken) {
    while !cancellation.is_cancelled() {
        match run_next_job(&state).await {
            Ok(true) => continue,
            Ok(false) => {}
            Err(error) => tracing::warn!(%error, "cannot read the job queue"),
        }
        cancellation.run_until_cancelled(tokio::time::sleep(POLL_INTERVAL)).await;
    }
}
