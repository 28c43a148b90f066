//! Finds the files of uploads that a crash interrupted between the file store and the database.
//!
//! The store is never listed: a database restored from a backup does not know the newer files, which
//! must stay. An upload and the sweep both delete the `pending_uploads` row, so only one of them wins.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;

use super::files::{discard_files, has_commit_marker};
use crate::error::ApiResult;
use crate::state::AppState;

const ABANDONMENT_AGE: SignedDuration = SignedDuration::from_hours(24);

/// Must be committed before a file is written under `storage_key`.
pub(super) async fn begin_pending_upload(
    connection: &mut PgConnection,
    now: Timestamp,
    storage_key: &str,
) -> ApiResult<()> {
    sqlx::query!("INSERT INTO pending_uploads (storage_key, created_at) VALUES ($1, $2)", storage_key, now.to_sqlx())
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns false when another transaction has ended it.
pub(super) async fn end_pending_upload(connection: &mut PgConnection, storage_key: &str) -> ApiResult<bool> {
    let result =
        sqlx::query!("DELETE FROM pending_uploads WHERE storage_key = $1", storage_key).execute(connection).await?;
    Ok(result.rows_affected() == 1)
}

pub async fn delete_abandoned_uploads(state: &AppState) -> ApiResult<()> {
    let storage_keys = sqlx::query_scalar!(
        "SELECT storage_key FROM pending_uploads WHERE created_at < $1 ORDER BY created_at",
        (state.clock.now() - ABANDONMENT_AGE).to_sqlx(),
    )
    .fetch_all(&state.pool)
    .await?;
    for storage_key in storage_keys {
        // A backup taken during an upload restores its pending row, though the upload went on to commit.
        let is_committed = has_commit_marker(&state.file_store, &storage_key).await?;
        let mut transaction = state.pool.begin().await?;
        if end_pending_upload(&mut transaction, &storage_key).await? && !is_committed {
            discard_files(&mut transaction, &storage_key).await?;
        }
        transaction.commit().await?;
    }
    Ok(())
}
