use std::io::Read;

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::changes::{DocumentTags, publish_change};
use super::document::{Document, DocumentType, get_document};
use super::files::{discard_files, put_commit_marker, put_files};
use super::inspection::{InspectFiles, Inspection};
use super::pending_uploads::{begin_pending_upload, end_pending_upload};
use super::rate_confirmation::{CarrierIdentity, RateConfirmation, read_rate_confirmation};
use super::refusal::convert_decode_error;
use super::suggestions::build_suggestions;
use crate::auth::Member;
use crate::carriers::get_carrier;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// Anyone can sign up, so this keeps one account from filling the file store. It is about 5,000 scanned pages.
const MAX_DAILY_BYTES: i64 = 2 * 1024 * 1024 * 1024;

pub struct NewDocument {
    /// Chosen by the client, so that a repeated upload has one effect.
    pub id: Uuid,
    pub uploader: Member,
    pub tags: DocumentTags,
}

struct StoredUpload {
    storage_key: String,
    file_count: usize,
    inspection: Inspection,
    reading: RateConfirmation,
}

/// Checks and stores `files` (one PDF, or one image per page), and then commits the document's row.
/// It opens its own transaction, so that no connection is held while files are decoded.
pub async fn save_document(
    state: &AppState,
    now: Timestamp,
    new_document: NewDocument,
    files: Vec<impl Read + Send + 'static>,
) -> ApiResult<Document> {
    let new_document = NewDocument { tags: new_document.tags.validate()?, ..new_document };
    check_daily_limit(&mut *state.pool.acquire().await?, now, &new_document).await?;
    let upload = store_upload(state, new_document.uploader.carrier_id, files).await?;

    let mut transaction = state.pool.begin().await?;
    if !end_pending_upload(&mut transaction, &upload.storage_key).await? {
        discard_files(&mut transaction, &upload.storage_key).await?;
        transaction.commit().await?;
        return Err(ApiError::service_unavailable("service_unavailable", "storing the files timed out"));
    }
    let is_inserted = insert_document(&mut transaction, now, &new_document, &upload).await?;
    if !is_inserted {
        discard_files(&mut transaction, &upload.storage_key).await?;
    }
    let document = get_uploaded_document(&mut transaction, &new_document, &upload).await;
    transaction.commit().await?;

    if is_inserted && let Err(error) = put_commit_marker(&state.file_store, &upload.storage_key).await {
        tracing::warn!(%error, upload.storage_key, "cannot write the commit marker");
    }
    document
}

/// A repeat of a stored document does not count itself, so that it gets the answer of its first upload.
async fn check_daily_limit(connection: &mut PgConnection, now: Timestamp, new_document: &NewDocument) -> ApiResult<()> {
    let byte_count = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(byte_count), 0)::bigint AS "byte_count!" FROM documents
           WHERE carrier_id = $1 AND created_at > $2 AND id <> $3"#,
        new_document.uploader.carrier_id,
        (now - SignedDuration::from_hours(24)).to_sqlx(),
        new_document.id,
    )
    .fetch_one(connection)
    .await?;
    if byte_count >= MAX_DAILY_BYTES {
        return Err(ApiError::unprocessable("daily_upload_limit", "a carrier can upload 2 GB in 24 hours"));
    }
    Ok(())
}

async fn store_upload(
    state: &AppState,
    carrier_id: Uuid,
    sources: Vec<impl Read + Send + 'static>,
) -> ApiResult<StoredUpload> {
    let carrier = get_carrier(&mut *state.pool.acquire().await?, carrier_id).await?;
    let identity = CarrierIdentity { legal_name: carrier.legal_name, mc_number: carrier.mc_number };

    let slot = state.decoder.acquire_slot(Some(carrier_id)).await?;
    let files: Vec<_> = slot.run_blocking(|| sources.into_iter().map(read_source).collect()).await?;
    let mut inspection = slot.run_task(&InspectFiles, &files).await.map_err(convert_decode_error)??;
    let lines = std::mem::take(&mut inspection.lines);
    let reading = slot.run_blocking(move || Ok(read_rate_confirmation(&lines, &identity))).await?;

    // Not derived from the client's id, so that an upload can never overwrite another's files.
    let storage_key = format!("documents/{carrier_id}/{}", Uuid::now_v7());
    let file_count = files.len();
    begin_pending_upload(&mut *state.pool.acquire().await?, state.clock.now(), &storage_key).await?;
    put_files(&state.file_store, &storage_key, files).await?;
    Ok(StoredUpload { storage_key, file_count, inspection, reading })
}

fn read_source(mut source: impl Read) -> ApiResult<Vec<u8>> {
    let mut bytes = Vec::new();
    source.read_to_end(&mut bytes).map_err(ApiError::internal)?;
    Ok(bytes)
}

/// Returns false when the id is taken.
async fn insert_document(
    connection: &mut PgConnection,
    now: Timestamp,
    new_document: &NewDocument,
    upload: &StoredUpload,
) -> ApiResult<bool> {
    let NewDocument { id, uploader, tags } = new_document;
    let suggestions = build_suggestions(connection, uploader.carrier_id, upload.reading.clone()).await?;
    let read_load_ref = suggestions.load_ref.as_ref().filter(|_| tags.document_type == DocumentType::RateConfirmation);
    let result = sqlx::query!(
        "INSERT INTO documents (
             id, carrier_id, uploaded_by, type, load_ref, storage_key, media_type, file_count, page_count,
             byte_count, content_hash, created_at, suggested_debtor_name, suggested_debtor_id, suggested_load_ref,
             suggested_amount_cents, suggested_charges, suggested_origin, suggested_destination
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19)
         ON CONFLICT (id) DO NOTHING",
        id,
        uploader.carrier_id,
        uploader.user_id,
        tags.document_type as DocumentType,
        tags.load_ref.as_ref().or(read_load_ref),
        upload.storage_key,
        upload.inspection.media_type,
        upload.file_count as i32,
        upload.inspection.page_count as i32,
        upload.inspection.byte_count as i64,
        upload.inspection.content_hash,
        now.to_sqlx(),
        suggestions.debtor_name,
        suggestions.debtor_id,
        suggestions.load_ref,
        suggestions.amount_cents,
        suggestions.charges.as_ref().map(|charges| json!(charges)),
        suggestions.origin,
        suggestions.destination,
    )
    .execute(&mut *connection)
    .await?;
    let is_inserted = result.rows_affected() == 1;
    if is_inserted {
        publish_change(connection, uploader.carrier_id).await?;
    }
    Ok(is_inserted)
}

/// The phone deletes its pages on success, so an id that holds other content must be a conflict.
async fn get_uploaded_document(
    connection: &mut PgConnection,
    new_document: &NewDocument,
    upload: &StoredUpload,
) -> ApiResult<Document> {
    let id = new_document.id;
    sqlx::query!(
        "SELECT id FROM documents WHERE id = $1 AND carrier_id = $2 AND uploaded_by = $3 AND content_hash = $4",
        id,
        new_document.uploader.carrier_id,
        new_document.uploader.user_id,
        upload.inspection.content_hash,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::conflict("document_id_conflict", format!("id {id} belongs to a different upload")))?;
    get_document(connection, id).await
}
