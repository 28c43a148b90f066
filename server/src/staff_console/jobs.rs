//! Jobs and mail that have used all their attempts.

use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use serde_json::json;
use uuid::Uuid;

use super::{Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::audit::record_audit;
use crate::error::ApiResult;
use crate::jobs::{FailedJob, list_failed_jobs, retry_failed_job};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_jobs).service(retry_job);
}

#[derive(Template)]
#[template(path = "staff/jobs.html")]
struct JobsPage {
    shell: Shell,
    jobs: Page<FailedJob>,
}

impl JobsPage {
    fn get_field<'a>(job: &'a FailedJob, name: &str) -> &'a str {
        job.payload[name].as_str().unwrap_or_default()
    }
}

#[get("/jobs")]
async fn show_jobs(state: web::Data<AppState>, staff: Staff, page: web::Query<PageQuery>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    render_page(&JobsPage {
        jobs: list_failed_jobs(&mut connection, &page).await?,
        shell: Shell::load(&mut connection, &staff, Section::Jobs).await?,
    })
}

#[post("/jobs/{id}/retry")]
async fn retry_job(state: web::Data<AppState>, staff: Staff, id: web::Path<i64>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    retry_failed_job(&mut transaction, *id).await?;
    // A job has no UUID to be the subject.
    let details = json!({ "jobId": *id });
    record_audit(&mut transaction, state.clock.now(), staff.to_actor(), "job.retried", Uuid::nil(), details).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice("/staff/jobs", "The job is queued again."))
}
