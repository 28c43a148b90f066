//! An exported file: its download, and its end as settled or voided.

use jiff::Timestamp;
use jiff::civil::Date;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::audit::{Actor, record_audit};
use crate::encryption::Cipher;
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::payouts::{self, Payout, PayoutStatus};
use crate::typed_values::parse_line;

const MAX_REASON_LENGTH: usize = 300;

const DOWNLOAD_ACTION: &str = "ach_file.downloaded";

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "ach_file_status", rename_all = "snake_case")]
pub enum AchFileStatus {
    Exported,
    Settled,
    Voided,
}

#[derive(Debug)]
pub struct AchFile {
    pub id: Uuid,
    pub status: AchFileStatus,
    pub created_on: Date,
    pub file_id_modifier: String,
    pub effective_date: Date,
    pub entry_count: i32,
    pub total_cents: i64,
    pub created_at: Timestamp,
    pub void_reason: Option<String>,
}

impl AchFile {
    pub fn format_name(&self) -> String {
        format!("payouts-{}-{}.ach", self.created_on, self.file_id_modifier)
    }
}

pub async fn get_file(connection: &mut PgConnection, file_id: Uuid) -> ApiResult<AchFile> {
    sqlx::query_as!(
        AchFile,
        "SELECT id, status, created_on, file_id_modifier, effective_date, entry_count, total_cents, created_at,
                void_reason
         FROM ach_files WHERE id = $1",
        file_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| ApiError::not_found("ach_file_not_found", format!("ACH file {file_id} does not exist")))
}

/// Newest first.
pub async fn list_files(connection: &mut PgConnection, page: &PageQuery) -> ApiResult<Page<AchFile>> {
    let (created_at, id) = page.decode_cursor()?.unwrap_or((Timestamp::MAX, Uuid::max()));
    let files = sqlx::query_as!(
        AchFile,
        "SELECT id, status, created_on, file_id_modifier, effective_date, entry_count, total_cents, created_at,
                void_reason
         FROM ach_files WHERE (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3",
        created_at.to_sqlx(),
        id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(files, |file| (file.created_at, file.id)))
}

/// In the file's order.
pub async fn list_file_payouts(connection: &mut PgConnection, file_id: Uuid) -> ApiResult<Vec<Payout>> {
    let payout_ids =
        sqlx::query_scalar!("SELECT payout_id FROM ach_entries WHERE file_id = $1 ORDER BY trace_number", file_id)
            .fetch_all(&mut *connection)
            .await?;
    payouts::load_payouts(connection, &payout_ids).await
}

/// Counts the file's payouts in transit that would now be held, or sent to another account.
pub async fn count_outdated_entries(connection: &mut PgConnection, file_id: Uuid) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM ach_entries entry
           JOIN payouts payout ON payout.id = entry.payout_id
           JOIN payout_destinations destination ON destination.carrier_id = payout.carrier_id
           WHERE entry.file_id = $1 AND NOT entry.is_voided AND payout.status = 'in_transit'
               AND (destination.hold_reason IS NOT NULL OR destination.bank_account_id <> payout.bank_account_id)"#,
        file_id,
    )
    .fetch_one(connection)
    .await?)
}

/// Ignores voided files.
pub async fn find_payout_file_id(connection: &mut PgConnection, payout_id: Uuid) -> ApiResult<Option<Uuid>> {
    Ok(sqlx::query_scalar!("SELECT file_id FROM ach_entries WHERE payout_id = $1 AND NOT is_voided", payout_id)
        .fetch_optional(connection)
        .await?)
}

/// Returns the bytes written at export, and records who took them. A voided file is refused,
/// because uploading it would pay its payouts twice.
pub async fn download_file(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    cipher: &Cipher,
    file: &AchFile,
) -> ApiResult<Vec<u8>> {
    let encrypted_content =
        sqlx::query_scalar!("SELECT encrypted_content FROM ach_files WHERE id = $1 AND status <> 'voided'", file.id)
            .fetch_optional(&mut *connection)
            .await?
            .ok_or_else(|| ApiError::conflict("ach_file_voided", "a voided file cannot be downloaded"))?;
    record_audit(connection, now, actor, DOWNLOAD_ACTION, file.id, json!({})).await?;
    Ok(cipher.decrypt(file.id, &encrypted_content)?)
}

/// Marks the file's payouts as paid, except any that the bank has already returned.
pub async fn settle_file(connection: &mut PgConnection, now: Timestamp, actor: Actor, file_id: Uuid) -> ApiResult<()> {
    for payout in close_file(connection, now, file_id, AchFileStatus::Settled, None).await? {
        if payout.status == PayoutStatus::InTransit {
            payouts::complete_payout(connection, now, actor, &payout).await?;
        }
    }
    record_audit(connection, now, actor, "ach_file.settled", file_id, json!({})).await
}

/// Sets the payouts of a file that the bank did not take back to `pending`.
pub async fn void_file(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    file_id: Uuid,
    reason: &str,
) -> ApiResult<()> {
    let reason = parse_line(reason, MAX_REASON_LENGTH).map_err(|code| ApiError::invalid_field("reason", code))?;
    let file_payouts = close_file(connection, now, file_id, AchFileStatus::Voided, Some(&reason)).await?;
    if file_payouts.iter().any(|payout| payout.status != PayoutStatus::InTransit) {
        let message = "the bank has returned a payout of this file, so it took the file; mark it settled";
        return Err(ApiError::conflict("ach_file_accepted", message));
    }
    sqlx::query!(
        "WITH voided AS (UPDATE ach_entries SET is_voided = true WHERE file_id = $1 RETURNING payout_id)
         UPDATE payouts SET status = 'pending', method = NULL, provider_ref = NULL, bank_account_id = NULL
         FROM voided WHERE payouts.id = voided.payout_id",
        file_id,
    )
    .execute(&mut *connection)
    .await?;
    for payout in &file_payouts {
        payouts::publish_payout_change(connection, payout.carrier_id).await?;
    }
    record_audit(connection, now, actor, "ach_file.voided", file_id, json!({ "reason": reason })).await
}

/// Moves an `exported` file to `status`, locks its carriers and returns its payouts.
async fn close_file(
    connection: &mut PgConnection,
    now: Timestamp,
    file_id: Uuid,
    status: AchFileStatus,
    void_reason: Option<&str>,
) -> ApiResult<Vec<Payout>> {
    let file = get_file(connection, file_id).await?;
    let carrier_ids = sqlx::query_scalar!(
        r#"UPDATE ach_files SET status = $2, closed_at = $3, void_reason = $4 WHERE id = $1 AND status = 'exported'
           RETURNING ARRAY(
               SELECT carrier_id FROM ach_entries JOIN payouts ON payouts.id = payout_id WHERE file_id = $1
           ) AS "carrier_ids!""#,
        file_id,
        status as AchFileStatus,
        now.to_sqlx(),
        void_reason,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::conflict("ach_file_closed", format!("{} is already settled or voided", file.format_name()))
    })?;
    payouts::lock_carriers(connection, &carrier_ids).await?;
    list_file_payouts(connection, file_id).await
}

pub async fn is_file_downloaded(connection: &mut PgConnection, file_id: Uuid) -> ApiResult<bool> {
    let query = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM audit_log WHERE subject_id = $1 AND action = $2) AS "is_downloaded!""#,
        file_id,
        DOWNLOAD_ACTION,
    );
    Ok(query.fetch_one(connection).await?)
}
