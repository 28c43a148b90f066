use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use uuid::Uuid;

use crate::ach::{self, AchFile, AchFileStatus, AchWindow, ExportScope, get_ach_window};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::payouts::Payout;
use crate::staff_console::{Form, Section, Shell, Staff, download_file, filters, redirect_with_notice, render_page};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(show_files)
        .service(export_file)
        .service(show_file)
        .service(download_ach_file)
        .service(settle_file)
        .service(void_file);
}

#[derive(Template)]
#[template(path = "staff/money/ach_files.html")]
struct FilesPage {
    shell: Shell,
    files: Page<AchFile>,
}

#[derive(Template)]
#[template(path = "staff/money/ach_file.html")]
struct FilePage {
    shell: Shell,
    window: AchWindow,
    file: AchFile,
    payouts: Vec<Payout>,
    /// Payouts promised for a date before the file's effective date.
    late_count: usize,
    outdated_count: i64,
    is_downloaded: bool,
}

#[get("/ach-files")]
async fn show_files(state: web::Data<AppState>, staff: Staff, page: web::Query<PageQuery>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    render_page(&FilesPage {
        files: ach::list_files(&mut connection, &page).await?,
        shell: Shell::load(&mut connection, &staff, Section::AchFiles).await?,
    })
}

#[post("/ach-files")]
async fn export_file(state: web::Data<AppState>, staff: Staff, form: Form) -> ApiResult<HttpResponse> {
    let scope =
        if form.has("includesWirePayouts") { ExportScope::AllDuePayouts } else { ExportScope::ExceptWirePayouts };
    let mut transaction = state.pool.begin().await?;
    let file_id =
        ach::export_file(&mut transaction, state.clock.now(), staff.to_actor(), &state.settings, &state.cipher, scope)
            .await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(
        format!("/staff/ach-files/{file_id}"),
        "The file is ready. Download it and upload it to the bank.",
    ))
}

#[get("/ach-files/{id}")]
async fn show_file(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let file = ach::get_file(&mut connection, *id).await?;
    let payouts = ach::list_file_payouts(&mut connection, *id).await?;
    render_page(&FilePage {
        shell: Shell::load(&mut connection, &staff, Section::AchFiles).await?.with_title(file.format_name()),
        window: get_ach_window(state.clock.now(), state.settings.ach.same_day_deadline),
        late_count: payouts.iter().filter(|payout| payout.payment_date < file.effective_date).count(),
        outdated_count: ach::count_outdated_entries(&mut connection, *id).await?,
        is_downloaded: ach::is_file_downloaded(&mut connection, *id).await?,
        file,
        payouts,
    })
}

/// A POST, because each download is audited and must not be triggered by a link.
#[post("/ach-files/{id}/download")]
async fn download_ach_file(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let file = ach::get_file(&mut transaction, *id).await?;
    let content =
        ach::download_file(&mut transaction, state.clock.now(), staff.to_actor(), &state.cipher, &file).await?;
    transaction.commit().await?;
    Ok(download_file(file.format_name(), "text/plain", content))
}

#[post("/ach-files/{id}/settle")]
async fn settle_file(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let file = ach::get_file(&mut transaction, *id).await?;
    if file.status == AchFileStatus::Exported && !ach::is_file_downloaded(&mut transaction, file.id).await? {
        return Err(ApiError::conflict(
            "ach_file_not_downloaded",
            "No one has downloaded this file, so the bank cannot have settled it. Download it and upload it to the bank first.",
        ));
    }
    ach::settle_file(&mut transaction, state.clock.now(), staff.to_actor(), *id).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/ach-files/{id}"), "The file is settled and its payouts are paid."))
}

#[post("/ach-files/{id}/void")]
async fn void_file(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    ach::void_file(&mut transaction, state.clock.now(), staff.to_actor(), *id, form.get("reason")).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/ach-files/{id}"), "The file is voided and its payouts are pending again."))
}
