//! Loads that have papers but no complete invoice yet.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::MAX_TASK_COUNT;
use crate::documents::{Document, DocumentSuggestions, find_documents, find_suggestions};
use crate::error::ApiResult;
use crate::invoices::MAX_INVOICE_AGE_DAYS;

/// A load whose rate confirmation and bill of lading are both in.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReadyLoad {
    load_ref: String,
    /// The newest rate confirmation, and every bill of lading and receipt.
    documents: Vec<Document>,
    /// What the rate confirmation says.
    suggestions: DocumentSuggestions,
    /// A draft for this load that still lacks one of the two papers.
    draft_id: Option<Uuid>,
}

pub(super) struct UnbilledLoad {
    pub load_ref: String,
    rate_confirmation_id: Uuid,
    /// Bills of lading and receipts.
    other_document_ids: Vec<Uuid>,
    draft_id: Option<Uuid>,
}

/// Papers and invoices older than the factoring limit are no longer a task.
pub(super) fn get_window_start(now: Timestamp) -> Timestamp {
    now - SignedDuration::from_hours(24 * i64::from(MAX_INVOICE_AGE_DAYS + 1))
}

/// Lists the loads that have a rate confirmation, with or without a bill of lading, newest first.
/// A load is billed once an invoice for it is submitted, sent by the carrier, or has both papers.
/// `(SELECT $2)` hides the value from PostgreSQL, which would otherwise plan the query anew for each call.
pub(super) async fn list_unbilled_loads(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    window_start: Timestamp,
    has_bol: bool,
) -> ApiResult<Vec<UnbilledLoad>> {
    Ok(sqlx::query_as!(
        UnbilledLoad,
        r#"WITH load AS (
               SELECT load_key, max(created_at) AS updated_at,
                      (array_agg(load_ref ORDER BY type = 'rate_confirmation' DESC, created_at DESC))[1] AS load_ref,
                      (array_agg(id ORDER BY type = 'rate_confirmation' DESC, created_at DESC))[1] AS first_id,
                      array_agg(id) FILTER (WHERE type <> 'rate_confirmation') AS other_ids
               FROM documents d
               WHERE carrier_id = $1 AND created_at >= (SELECT $2::timestamptz) AND load_key IS NOT NULL
                 AND type IN ('rate_confirmation', 'bol', 'receipt')
                 AND (SELECT true FROM submission_documents WHERE document_id = d.id LIMIT 1) IS NULL
               GROUP BY load_key
               HAVING bool_or(type = 'rate_confirmation') AND bool_or(type = 'bol') = $3
           )
           SELECT load_ref AS "load_ref!", first_id AS "rate_confirmation_id!",
                  coalesce(other_ids, '{}') AS "other_document_ids!", invoice.draft_id
           FROM load, LATERAL (
               SELECT (array_agg(i.id ORDER BY i.created_at DESC))[1] AS draft_id,
                      bool_or(i.status <> 'draft' OR i.packet_shared_at IS NOT NULL OR i.marked_sent_at IS NOT NULL
                              OR (SELECT count(DISTINCT type) = 2 FROM invoice_documents
                                  JOIN documents ON documents.id = document_id
                                  WHERE invoice_id = i.id AND type IN ('rate_confirmation', 'bol'))) AS is_billed
               FROM invoices i
               WHERE i.load_key = load.load_key AND i.carrier_id = $1 AND i.created_at >= $2
           ) invoice
           WHERE invoice.is_billed IS NOT true
           ORDER BY updated_at DESC, load_key LIMIT $4"#,
        carrier_id,
        window_start.to_sqlx(),
        has_bol,
        MAX_TASK_COUNT,
    )
    .fetch_all(connection)
    .await?)
}

pub(super) async fn list_ready_loads(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    window_start: Timestamp,
) -> ApiResult<Vec<ReadyLoad>> {
    let loads = list_unbilled_loads(connection, carrier_id, window_start, true).await?;
    if loads.is_empty() {
        return Ok(Vec::new());
    }
    let document_ids: Vec<_> = loads.iter().flat_map(UnbilledLoad::list_document_ids).collect();
    let documents = find_documents(connection, &document_ids).await?;
    let mut suggestions = find_suggestions(connection, carrier_id, &document_ids).await?;
    let ready_loads = loads.into_iter().filter_map(|load| {
        let find_document = |id: Uuid| documents.iter().find(|document| document.id == id);
        Some(ReadyLoad {
            suggestions: suggestions.remove(&load.rate_confirmation_id)?,
            documents: load.list_document_ids().filter_map(find_document).cloned().collect(),
            load_ref: load.load_ref,
            draft_id: load.draft_id,
        })
    });
    Ok(ready_loads.collect())
}

impl UnbilledLoad {
    fn list_document_ids(&self) -> impl Iterator<Item = Uuid> {
        [self.rate_confirmation_id].into_iter().chain(self.other_document_ids.clone())
    }
}
