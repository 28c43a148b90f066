//! File uploads of every import kind, and their reports.

use actix_multipart::Multipart;
use actix_web::http::header::ContentLength;
use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use futures_util::TryStreamExt;
use indicatif::ProgressBar;
use uuid::Uuid;

use super::{Section, Shell, Staff, filters, redirect_to, render_page};
use crate::csv_writer::{CsvCell, CsvWriter, create_csv_response};
use crate::error::{ApiError, ApiResult};
use crate::imports::{self, ImportFile, ImportKind, ImportSummary, SkippedRow, check_import_size};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

const MAX_SHOWN_SKIPPED_ROWS: usize = 200;
const MAX_FILE_NAME_LENGTH: usize = 200;
/// Allows for the boundaries and headers around the file.
const MULTIPART_OVERHEAD_BYTES: usize = 4096;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_imports).service(upload_file).service(show_report).service(download_skipped_rows);
}

#[derive(Template)]
#[template(path = "staff/imports/list.html")]
struct ImportsPage {
    shell: Shell,
    imports: Page<ImportSummary>,
}

impl ImportsPage {
    /// Returns the icon and the description of what the file must hold.
    fn describe_kind(kind: &ImportKind) -> (&'static str, &'static str) {
        match kind {
            ImportKind::Stations => {
                ("water", "An OPIS-style or chain price list, with each station's id, city, state and retail price.")
            }
            ImportKind::Debtors => ("business", "Name, MC, USDOT, grade, days to pay, approval and billing contact."),
            ImportKind::Loads => {
                ("cube", "Origin, destination, pickup date, equipment, rate and broker MC. Miles are optional.")
            }
            ImportKind::CardTransactions => ("card", "The card processor's report, with one row per product."),
            ImportKind::AchReturns => {
                ("swap-horizontal", "The bank's NACHA file of returns and notifications of change.")
            }
        }
    }
}

#[derive(Template)]
#[template(path = "staff/imports/report.html")]
struct ReportPage {
    shell: Shell,
    import: ImportSummary,
    skipped_rows: Vec<SkippedRow>,
}

#[get("/imports")]
async fn show_imports(
    state: web::Data<AppState>,
    staff: Staff,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    render_page(&ImportsPage {
        imports: imports::list_imports(&mut connection, &page).await?,
        shell: Shell::load(&mut connection, &staff, Section::Imports).await?,
    })
}

#[post("/imports/{kind}")]
async fn upload_file(
    state: web::Data<AppState>,
    staff: Staff,
    kind: web::Path<String>,
    content_length: web::Header<ContentLength>,
    parts: Multipart,
) -> ApiResult<HttpResponse> {
    let kind =
        ImportKind::find_by_name(&kind).ok_or_else(|| ApiError::not_found("not_found", "No import has this name."))?;
    let body_byte_count = content_length.into_inner().into_inner();
    check_import_size(body_byte_count.saturating_sub(MULTIPART_OVERHEAD_BYTES) as u64)?;
    let file = read_file(parts, body_byte_count).await?;
    let (import_id, _) = imports::run_import(
        &state.pool,
        &state.decoder,
        state.clock.now(),
        staff.to_actor(),
        kind,
        &file,
        &ProgressBar::hidden(),
    )
    .await?;
    Ok(redirect_to(format!("/staff/imports/{import_id}")))
}

#[get("/imports/{id}")]
async fn show_report(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let (import, mut skipped_rows) = imports::get_import(&mut connection, *id).await?;
    skipped_rows.truncate(MAX_SHOWN_SKIPPED_ROWS);
    let shell = Shell::load(&mut connection, &staff, Section::Imports).await?.with_title(&import.file_name);
    render_page(&ReportPage { shell, import, skipped_rows })
}

#[get("/imports/{id}/skipped.csv")]
async fn download_skipped_rows(state: web::Data<AppState>, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let (_, skipped_rows) = imports::get_import(&mut *state.pool.acquire().await?, *id).await?;
    let mut writer = CsvWriter::new(&["Row", "Cause"]);
    for row in skipped_rows {
        writer.write_row(&[CsvCell::text(row.row_number), CsvCell::text(row.cause)]);
    }
    Ok(create_csv_response("skipped-rows.csv", writer.into_bytes()))
}

async fn read_file(mut parts: Multipart, body_byte_count: usize) -> ApiResult<ImportFile> {
    let to_api_error =
        |error| ApiError::bad_request("malformed_request", format!("the upload did not arrive whole: {error}"));
    let missing_error = || ApiError::unprocessable("file_required", "Choose a file to import.");
    let mut part = parts.try_next().await.map_err(to_api_error)?.ok_or_else(missing_error)?;
    let file_name = part.content_disposition().and_then(|disposition| disposition.get_filename());
    let name = file_name
        .filter(|name| !name.is_empty())
        .ok_or_else(missing_error)?
        .chars()
        .take(MAX_FILE_NAME_LENGTH)
        .collect();

    // A buffer that doubles would take more than twice the file's size.
    let mut bytes = web::BytesMut::with_capacity(body_byte_count);
    while let Some(chunk) = part.try_next().await.map_err(to_api_error)? {
        bytes.extend_from_slice(&chunk);
    }
    Ok(ImportFile { name, bytes: bytes.freeze() })
}
