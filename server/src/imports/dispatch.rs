use actix_web::web::Bytes;
use indicatif::ProgressBar;
use jiff::Timestamp;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::history::store_import;
use super::kind::ImportKind;
use super::report::ImportReport;
use super::run::ImportRun;
use crate::audit::Actor;
use crate::decoder::Decoder;
use crate::error::{ApiError, ApiResult};

const MAX_IMPORT_BYTES: u64 = 100 * 1024 * 1024;

pub struct ImportFile {
    pub name: String,
    pub bytes: Bytes,
}

pub fn check_import_size(byte_count: u64) -> ApiResult<()> {
    if byte_count > MAX_IMPORT_BYTES {
        return Err(ApiError::payload_too_large(
            "import_too_large",
            "An import is limited to 100 MB. Split the file and import each part.",
        ));
    }
    Ok(())
}

/// Imports `file` and stores its report. Returns the id of the stored import with the report.
pub async fn run_import(
    pool: &PgPool,
    decoder: &Decoder,
    now: Timestamp,
    actor: Actor,
    kind: ImportKind,
    file: &ImportFile,
    progress: &ProgressBar,
) -> ApiResult<(Uuid, ImportReport)> {
    check_import_size(file.bytes.len() as u64)?;
    let run = ImportRun::new(decoder, now, actor, file, progress);

    // This importer commits in batches, so that it never blocks card authorizations for long.
    if kind == ImportKind::CardTransactions {
        return import_and_store(&mut *pool.acquire().await?, kind, run).await;
    }

    let mut transaction = pool.begin().await?;
    // Two files of one kind would otherwise lock the same rows in different orders.
    sqlx::query!("SELECT pg_advisory_xact_lock(hashtext($1))", format!("import {kind}"))
        .execute(&mut *transaction)
        .await?;
    let stored_import = import_and_store(&mut transaction, kind, run).await?;
    transaction.commit().await?;
    Ok(stored_import)
}

async fn import_and_store(
    connection: &mut PgConnection,
    kind: ImportKind,
    mut run: ImportRun<'_>,
) -> ApiResult<(Uuid, ImportReport)> {
    call_importer(connection, kind, &mut run).await?;
    run.report.skipped_rows.sort_by_key(|row| row.row_number);
    let import_id = store_import(connection, kind, &run).await?;
    Ok((import_id, run.report))
}

async fn call_importer(connection: &mut PgConnection, kind: ImportKind, run: &mut ImportRun<'_>) -> ApiResult<()> {
    match kind {
        ImportKind::Stations => crate::fuel_stations::import_stations(connection, run).await,
        ImportKind::Debtors => crate::debtors::import_debtors(connection, run).await,
        ImportKind::Loads => crate::loads::import_loads(connection, run).await,
        ImportKind::CardTransactions => crate::fuel_cards::import_card_transactions(connection, run).await,
        ImportKind::AchReturns => crate::ach::import_returns(connection, run).await,
    }
}
