//! The history of an invoice, as its carrier sees it.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{InvoiceEventKind, RejectReason};
use crate::audit::Actor;
use crate::error::ApiResult;
use crate::events::{Audience, Topic, publish_events};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimelineEvent {
    pub kind: InvoiceEventKind,
    #[schema(value_type = String, format = DateTime)]
    pub at: Timestamp,
    pub reject_reason: Option<RejectReason>,
    pub note: Option<String>,
}

/// Oldest first.
pub async fn list_timeline(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<Vec<TimelineEvent>> {
    Ok(sqlx::query_as!(
        TimelineEvent,
        "SELECT kind, occurred_at AS at, reject_reason, note FROM invoice_events WHERE invoice_id = $1 ORDER BY id",
        invoice_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Adds a change to the timeline and the audit log, and tells the carrier's devices.
/// Call it after the invoice row is updated: a rejection is copied from that row.
pub(super) async fn record_change(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    invoice_id: Uuid,
    kind: InvoiceEventKind,
) -> ApiResult<()> {
    record_changes(connection, now, &[(actor, invoice_id)], kind).await
}

/// As [`record_change`], for several pairs of an actor and an invoice id.
pub(super) async fn record_changes(
    connection: &mut PgConnection,
    now: Timestamp,
    changes: &[(Actor, Uuid)],
    kind: InvoiceEventKind,
) -> ApiResult<()> {
    let rows = changes.iter().map(|(actor, invoice_id)| {
        json!({ "invoice_id": invoice_id, "actor_kind": actor.get_kind(), "actor_id": actor.get_id() })
    });
    let carrier_ids = sqlx::query_scalar!(
        r#"WITH change AS (
               SELECT input.*, invoice.*
               FROM jsonb_to_recordset($1) AS input (invoice_id uuid, actor_kind text, actor_id uuid), LATERAL (
                   SELECT carrier_id, number, amount_cents,
                          CASE WHEN status = 'rejected' THEN reject_reason END AS reject_reason,
                          CASE WHEN status = 'rejected' THEN reject_note END AS reject_note
                   FROM invoices WHERE id = input.invoice_id LIMIT 1
               ) invoice
           ), event AS (
               INSERT INTO invoice_events (invoice_id, kind, occurred_at, reject_reason, note)
               SELECT invoice_id, $2, $3, reject_reason, reject_note FROM change
           ), audit AS (
               INSERT INTO audit_log (created_at, actor_kind, actor_id, action, subject_id, details)
               SELECT $3, actor_kind, actor_id, $4, invoice_id,
                      jsonb_build_object('number', number, 'amountCents', amount_cents)
               FROM change
           )
           SELECT carrier_id AS "carrier_id!" FROM change"#,
        rows.collect::<serde_json::Value>(),
        kind as InvoiceEventKind,
        now.to_sqlx(),
        kind.get_audit_action(),
    )
    .fetch_all(&mut *connection)
    .await?;
    publish_events(connection, carrier_ids.into_iter().map(Audience::Carrier), Topic::Invoices).await
}
