use actix_web::{HttpResponse, get, post, web};
use askama::Template;

use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_job};
use crate::reconcile::{self, Discrepancy, Run};
use crate::staff_console::{Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::state::AppState;

const LISTED_RUN_COUNT: i64 = 10;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_reconciliation).service(enqueue_reconciliation);
}

#[derive(Template)]
#[template(path = "staff/money/reconciliation.html")]
struct ReconciliationPage {
    shell: Shell,
    runs: Vec<Run>,
}

impl ReconciliationPage {
    /// A check's name starts with the kind of its subject.
    fn build_subject_url(discrepancy: &Discrepancy) -> Option<String> {
        let section = match discrepancy.check.split('_').next()? {
            "invoice" => "invoices",
            "payout" => "payouts",
            "payment" => "payments",
            "carrier" => "carriers",
            "ach" => "ach-files",
            _ => return None,
        };
        Some(format!("/staff/{section}/{}", discrepancy.subject_id))
    }
}

#[get("/reconciliation")]
async fn show_reconciliation(state: web::Data<AppState>, staff: Staff) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    render_page(&ReconciliationPage {
        runs: reconcile::list_runs(&mut connection, LISTED_RUN_COUNT).await?,
        shell: Shell::load(&mut connection, &staff, Section::Reconciliation).await?,
    })
}

#[post("/reconciliation")]
async fn enqueue_reconciliation(state: web::Data<AppState>, _staff: Staff) -> ApiResult<HttpResponse> {
    enqueue_job(&mut *state.pool.acquire().await?, Job::Reconcile).await?;
    Ok(redirect_with_notice("/staff/reconciliation", "The check has started. Reload this page to see its result."))
}
