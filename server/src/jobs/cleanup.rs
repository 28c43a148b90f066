//! Deletes rows that have no further use.

use jiff_sqlx::ToSqlx;

use crate::state::AppState;

pub async fn delete_expired_rows(state: &AppState) -> anyhow::Result<()> {
    sqlx::query!(
        "WITH expired_sessions AS (DELETE FROM sessions WHERE expires_at < $1),
              expired_staff_sessions AS (DELETE FROM staff_sessions WHERE expires_at < $1),
              expired_links AS (DELETE FROM bank_form_links WHERE expires_at < $1),
              expired_codes AS (DELETE FROM one_time_codes WHERE expires_at < $1 - interval '2 days')
         DELETE FROM jobs WHERE status = 'done' AND run_after < $1 - interval '7 days'",
        state.clock.now().to_sqlx(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
