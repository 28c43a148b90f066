//! A paper that was scanned again after staff rejected the earlier scan.

use sqlx::PgConnection;
use uuid::Uuid;

use super::InvoiceRecord;
use super::drafts::replace_documents;
use crate::error::ApiResult;

/// The newest unattached document of the rejected one's type and load, uploaded since the rejection.
pub(super) async fn find_replacement_id(
    connection: &mut PgConnection,
    record: &InvoiceRecord,
) -> ApiResult<Option<Uuid>> {
    if record.reject_document_id.is_none() {
        return Ok(None);
    }
    Ok(sqlx::query_scalar!(
        "SELECT replacement.id
         FROM invoices i
         JOIN documents rejected ON rejected.id = i.reject_document_id
         JOIN documents replacement ON replacement.carrier_id = i.carrier_id AND replacement.load_key = i.load_key
         WHERE i.id = $1 AND replacement.type = rejected.type AND replacement.created_at >= i.rejected_at
           AND replacement.id <> ALL($2) AND rejected.id = ANY($2)
         ORDER BY replacement.created_at DESC, replacement.id DESC LIMIT 1",
        record.id,
        &record.document_ids,
    )
    .fetch_optional(connection)
    .await?)
}

/// Attaches the replacement, if there is one, and detaches the rejected document.
pub(super) async fn attach_replacement(connection: &mut PgConnection, record: &InvoiceRecord) -> ApiResult<()> {
    let Some(replacement_id) = find_replacement_id(connection, record).await? else {
        return Ok(());
    };
    let kept_ids = record.document_ids.iter().copied().filter(|id| Some(*id) != record.reject_document_id);
    let document_ids: Vec<_> = kept_ids.chain([replacement_id]).collect();
    replace_documents(connection, record.carrier.id, record.id, &document_ids).await
}
