//! The stored returns and notifications of change.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::audit::{Actor, record_audit};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};
use crate::typed_values::parse_line;

const MAX_RESOLUTION_LENGTH: usize = 300;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "ach_notice_outcome", rename_all = "snake_case")]
pub enum NoticeOutcome {
    /// The payout was failed. Every other outcome waits for staff.
    Returned,
    Change,
    UnknownTrace,
    AmountMismatch,
    VoidedFile,
    AlreadyReturned,
}

impl NoticeOutcome {
    pub fn get_description(self) -> &'static str {
        match self {
            Self::Returned => "The payout was returned",
            Self::Change => "The bank asks for a change to the account details",
            Self::UnknownTrace => "No payout has this trace number",
            Self::AmountMismatch => "The amount differs from the payout's",
            Self::VoidedFile => "The payout's file was voided, yet the bank processed it",
            Self::AlreadyReturned => "The payout was already returned",
        }
    }
}

#[derive(Debug)]
pub struct Notice {
    pub id: Uuid,
    /// A return code such as `R03`, or a change code such as `C01`.
    pub code: String,
    pub original_trace_number: String,
    pub amount_cents: i64,
    pub receiver_name: String,
    pub masked_corrected_data: Option<String>,
    pub outcome: NoticeOutcome,
    pub payout_id: Option<Uuid>,
    pub created_at: Timestamp,
    pub resolution: Option<String>,
}

/// Lists the notices that wait for staff, or those that do not. Newest first.
pub async fn list_notices(
    connection: &mut PgConnection,
    is_resolved: bool,
    page: &PageQuery,
) -> ApiResult<Page<Notice>> {
    let (created_at, id) = page.decode_cursor()?.unwrap_or((Timestamp::MAX, Uuid::max()));
    let notices = sqlx::query_as!(
        Notice,
        "SELECT id, code, original_trace_number, amount_cents, receiver_name, masked_corrected_data, outcome,
                payout_id, created_at, resolution
         FROM ach_notices WHERE is_resolved = $1 AND (created_at, id) < ($2, $3)
         ORDER BY created_at DESC, id DESC LIMIT $4",
        is_resolved,
        created_at.to_sqlx(),
        id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(notices, |notice| (notice.created_at, notice.id)))
}

/// Records what staff did about a notice. It moves no money.
pub async fn resolve_notice(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    notice_id: Uuid,
    resolution: &str,
) -> ApiResult<()> {
    let resolution =
        parse_line(resolution, MAX_RESOLUTION_LENGTH).map_err(|code| ApiError::invalid_field("resolution", code))?;
    sqlx::query!(
        "UPDATE ach_notices SET resolution = $2 WHERE id = $1 AND NOT is_resolved RETURNING id",
        notice_id,
        resolution,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::conflict("notice_resolved", "the notice is not waiting for staff"))?;
    record_audit(connection, now, actor, "ach_notice.resolved", notice_id, json!({ "resolution": resolution })).await
}
