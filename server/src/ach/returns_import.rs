//! The `ach-returns` import.

use std::sync::LazyLock;

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use regex::Regex;
use sqlx::PgConnection;
use uuid::Uuid;

use super::NoticeOutcome;
use crate::error::{ApiError, ApiResult};
use crate::imports::ImportRun;
use crate::nacha::{self, Addenda, Entry};
use crate::payouts::{self, PayoutStatus};

static LONG_VALUE_PATTERN: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"\S+(\S{4})").expect("pattern is a valid regular expression"));

/// Fails each payout that a return matches by trace number and amount. Notifications of change and
/// other returns are stored for staff. An entry seen before changes nothing.
pub async fn import_returns(connection: &mut PgConnection, run: &mut ImportRun<'_>) -> ApiResult<()> {
    let (text, _, _) = encoding_rs::UTF_8.decode(run.bytes());
    let batches = nacha::parse_file(&text)
        .map_err(|error| ApiError::unprocessable("import_unreadable", format!("not a valid NACHA file: {error}")))?;
    let entries: Vec<Entry> = batches.into_iter().flat_map(|batch| batch.entries).collect();
    lock_affected_carriers(connection, &entries).await?;

    let mut change_count = 0;
    for entry in &entries {
        let Some(addenda) = &entry.addenda else {
            run.skip_row(entry.line_number, "Not a return or a notification of change");
            continue;
        };
        let (outcome, payout_id) = match_payout(connection, entry, addenda).await?;
        let is_new = insert_notice(connection, run.now, entry, addenda, outcome, payout_id).await?;
        match (outcome, payout_id) {
            _ if !is_new => run.record_unchanged(1),
            (NoticeOutcome::Returned, Some(payout_id)) => {
                payouts::return_payout(connection, run.now, run.actor, payout_id, &addenda.code).await?;
                run.record_changed(1);
            }
            (NoticeOutcome::Change, _) => {
                change_count += 1;
                run.record_added(1);
            }
            _ => run.skip_row(entry.line_number, format!("{}; see Returns", outcome.get_description())),
        }
    }
    if change_count > 0 {
        run.add_note(format!("Notifications of change to review under Returns: {change_count}."));
    }
    Ok(())
}

async fn lock_affected_carriers(connection: &mut PgConnection, entries: &[Entry]) -> ApiResult<()> {
    let trace_numbers: Vec<String> =
        entries.iter().flat_map(|entry| &entry.addenda).map(|addenda| addenda.original_trace_number.clone()).collect();
    let carrier_ids = sqlx::query_scalar!(
        "SELECT carrier_id FROM ach_entries JOIN payouts ON payouts.id = payout_id WHERE trace_number = ANY($1)",
        &trace_numbers,
    )
    .fetch_all(&mut *connection)
    .await?;
    payouts::lock_carriers(connection, &carrier_ids).await
}

async fn match_payout(
    connection: &mut PgConnection,
    entry: &Entry,
    addenda: &Addenda,
) -> ApiResult<(NoticeOutcome, Option<Uuid>)> {
    // The trace sequence wraps after ten million entries, so the latest use is the one meant.
    let payout = sqlx::query!(
        "SELECT id, status, return_code, amount_cents, is_voided FROM ach_entries JOIN payouts ON payouts.id = payout_id
         WHERE trace_number = $1 ORDER BY file_id DESC LIMIT 1",
        addenda.original_trace_number,
    )
    .fetch_optional(connection)
    .await?;
    let outcome = match &payout {
        _ if addenda.corrected_data.is_some() => NoticeOutcome::Change,
        None => NoticeOutcome::UnknownTrace,
        Some(payout) if payout.is_voided => NoticeOutcome::VoidedFile,
        Some(payout) if payout.amount_cents != entry.amount_cents => NoticeOutcome::AmountMismatch,
        Some(payout) if payout.status == PayoutStatus::Failed => NoticeOutcome::AlreadyReturned,
        // Staff recorded this return by hand, and have since closed it as a duplicate.
        Some(payout) if payout.return_code.as_ref() == Some(&addenda.code) => NoticeOutcome::AlreadyReturned,
        Some(_) => NoticeOutcome::Returned,
    };
    Ok((outcome, payout.map(|payout| payout.id)))
}

/// Returns false when the notice is already stored.
async fn insert_notice(
    connection: &mut PgConnection,
    now: Timestamp,
    entry: &Entry,
    addenda: &Addenda,
    outcome: NoticeOutcome,
    payout_id: Option<Uuid>,
) -> ApiResult<bool> {
    let masked_corrected_data =
        addenda.corrected_data.as_ref().map(|data| LONG_VALUE_PATTERN.replace_all(data, "••$1"));
    let insertion = sqlx::query!(
        "INSERT INTO ach_notices (id, code, original_trace_number, amount_cents, receiver_name,
                                  masked_corrected_data, outcome, payout_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT DO NOTHING",
        Uuid::now_v7(),
        addenda.code,
        addenda.original_trace_number,
        entry.amount_cents,
        entry.receiver_name,
        masked_corrected_data.as_deref(),
        outcome as NoticeOutcome,
        payout_id,
        now.to_sqlx(),
    )
    .execute(connection)
    .await?;
    Ok(insertion.rows_affected() == 1)
}
