//! Stored reports of past imports.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::kind::ImportKind;
use super::report::SkippedRow;
use super::run::ImportRun;
use crate::audit::record_audit;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};

pub struct ImportSummary {
    pub id: Uuid,
    pub kind: String,
    pub file_name: String,
    /// `None` for an import from the command line.
    pub staff_name: Option<String>,
    pub added_count: i64,
    pub changed_count: i64,
    pub unchanged_count: i64,
    pub skipped_count: i64,
    pub notes: Vec<String>,
    pub created_at: Timestamp,
}

impl ImportSummary {
    pub fn get_kind_label(&self) -> &str {
        ImportKind::find_by_name(&self.kind).map_or(&self.kind, |kind| kind.get_label())
    }
}

pub(super) async fn store_import(
    connection: &mut PgConnection,
    kind: ImportKind,
    run: &ImportRun<'_>,
) -> ApiResult<Uuid> {
    let (id, report) = (Uuid::now_v7(), &run.report);
    sqlx::query!(
        "INSERT INTO imports (id, kind, file_name, staff_user_id, added_count, changed_count,
                              unchanged_count, skipped_count, skipped_rows, notes, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)",
        id,
        kind.to_string(),
        run.file_name,
        run.actor.get_id(),
        report.added_count as i64,
        report.changed_count as i64,
        report.unchanged_count as i64,
        report.skipped_count as i64,
        json!(report.skipped_rows),
        &report.notes,
        run.now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    let details = json!({ "kind": kind.to_string(), "fileName": run.file_name });
    record_audit(connection, run.now, run.actor, "import.completed", id, details).await?;
    Ok(id)
}

/// Lists imports, newest first. Ids are UUIDv7, so they sort by time.
pub async fn list_imports(connection: &mut PgConnection, page: &PageQuery) -> ApiResult<Page<ImportSummary>> {
    let last_id = page.decode_cursor()?.unwrap_or(Uuid::max());
    let imports = fetch_summaries(connection, Uuid::nil(), last_id, page.get_row_limit() + 1).await?;
    let later_imports = imports.into_iter().filter(|import| import.id != last_id).collect();
    Ok(page.build_page(later_imports, |import| import.id))
}

pub async fn get_import(connection: &mut PgConnection, id: Uuid) -> ApiResult<(ImportSummary, Vec<SkippedRow>)> {
    let summary = fetch_summaries(connection, id, id, 1)
        .await?
        .pop()
        .ok_or_else(|| ApiError::not_found("import_not_found", format!("import {id} does not exist")))?;
    let Json(skipped_rows) =
        sqlx::query_scalar!(r#"SELECT skipped_rows AS "rows: Json<Vec<SkippedRow>>" FROM imports WHERE id = $1"#, id)
            .fetch_one(connection)
            .await?;
    Ok((summary, skipped_rows))
}

async fn fetch_summaries(
    connection: &mut PgConnection,
    min_id: Uuid,
    max_id: Uuid,
    row_limit: i64,
) -> ApiResult<Vec<ImportSummary>> {
    Ok(sqlx::query_as!(
        ImportSummary,
        r#"SELECT id, kind, file_name, added_count, changed_count, unchanged_count, skipped_count, notes,
                  created_at, (SELECT name FROM staff_users WHERE id = staff_user_id) AS staff_name
           FROM imports WHERE id BETWEEN $1 AND $2 ORDER BY id DESC LIMIT $3"#,
        min_id,
        max_id,
        row_limit,
    )
    .fetch_all(connection)
    .await?)
}
