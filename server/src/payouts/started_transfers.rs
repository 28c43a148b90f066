//! Wires and instant payments that wait for their reference. Only staff know whether one has left, so a
//! stale one is never released automatically: it is reported until they record or release it.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;

use super::{Payout, get_payout};
use crate::audit::{Actor, record_audit};
use crate::error::ApiResult;
use crate::mail::enqueue_mail;
use crate::money::format_cents;
use crate::notifications::MailText;
use crate::staff::list_staff_users;
use crate::state::AppState;

const STALE_TRANSFER_AGE: SignedDuration = SignedDuration::from_hours(1);
const REMINDER_INTERVAL: SignedDuration = SignedDuration::from_hours(24);
const REMINDER_AUDIT_ACTION: &str = "payout.reminder_sent";

pub struct StartedTransfer {
    pub payout: Payout,
    pub started_at: Timestamp,
    pub staff_name: Option<String>,
    pub is_stale: bool,
}

/// Oldest first. Staff start each by hand, so the list is not paginated.
pub async fn list_started_transfers(connection: &mut PgConnection, now: Timestamp) -> ApiResult<Vec<StartedTransfer>> {
    let rows = sqlx::query!(
        r#"SELECT payout_id AS "payout_id!", started_at AS "started_at!", started_at <= $1 AS "is_stale!",
                  (SELECT name FROM staff_users WHERE id = staff_user_id) AS staff_name
           FROM started_transfers ORDER BY started_at, payout_id"#,
        (now - STALE_TRANSFER_AGE).to_sqlx(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut transfers = Vec::new();
    for row in rows {
        transfers.push(StartedTransfer {
            payout: get_payout(connection, row.payout_id).await?,
            started_at: row.started_at.to_jiff(),
            staff_name: row.staff_name,
            is_stale: row.is_stale,
        });
    }
    Ok(transfers)
}

pub async fn count_stale_transfers(connection: &mut PgConnection, now: Timestamp) -> ApiResult<i64> {
    Ok(sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM started_transfers WHERE started_at <= $1"#,
        (now - STALE_TRANSFER_AGE).to_sqlx(),
    )
    .fetch_one(connection)
    .await?)
}

/// The job that mails every active staff user when a transfer becomes stale, and then once per `REMINDER_INTERVAL`.
pub async fn send_transfer_reminders(state: &AppState) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let staff_users = list_staff_users(&mut transaction).await?;
    for transfer in list_started_transfers(&mut transaction, now).await? {
        if !transfer.is_stale || has_recent_reminder(&mut transaction, now, &transfer).await? {
            continue;
        }
        for staff_user in staff_users.iter().filter(|staff_user| staff_user.is_active) {
            enqueue_mail(&mut transaction, write_reminder(state, &transfer).into_mail(&staff_user.email)).await?;
        }
        record_audit(&mut transaction, now, Actor::System, REMINDER_AUDIT_ACTION, transfer.payout.id, json!({}))
            .await?;
    }
    Ok(transaction.commit().await?)
}

async fn has_recent_reminder(
    connection: &mut PgConnection,
    now: Timestamp,
    transfer: &StartedTransfer,
) -> ApiResult<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM audit_log WHERE subject_id = $1 AND action = $2 AND created_at > $3) AS "exists!""#,
        transfer.payout.id,
        REMINDER_AUDIT_ACTION,
        transfer.started_at.max(now - REMINDER_INTERVAL).to_sqlx(),
    )
    .fetch_one(connection)
    .await?)
}

fn write_reminder(state: &AppState, transfer: &StartedTransfer) -> MailText {
    let Payout { id, carrier_name, invoice_number, amount_cents, .. } = &transfer.payout;
    let amount = format_cents(*amount_cents);
    MailText::new(
        format!("{carrier_name} may still be waiting for {amount}"),
        format!(
            "{} started a wire or instant payment of {amount} for invoice {invoice_number} over an hour ago, and it \
             has no reference yet. No ACH file will take this payout.\n\n\
             Check with the bank. If the money has left, record the reference. If not, send it or release it:\n{}",
            transfer.staff_name.as_deref().unwrap_or("Someone"),
            state.build_public_url(&format!("/staff/payouts/{id}")),
        ),
    )
}
