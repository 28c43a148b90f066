//! Creating, editing and deleting drafts.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::locking::{find_locked_invoice, is_deleted, lock_invoice, require_draft};
use super::record::create_not_found_error;
use super::responses::fetch_invoice_detail;
use super::timeline::record_change;
use super::validation::{DraftContent, parse_draft_fields};
use super::{BillingState, DraftFields, InvoiceEventKind, InvoiceRecord};
use crate::audit::record_audit;
use crate::auth::Owner;
use crate::banking_calendar::get_local_date;
use crate::carriers::lock_carrier;
use crate::debtors::get_visible_debtor;
use crate::error::{ApiError, ApiResult, MapConstraint};
use crate::events::{Audience, Topic, publish_event};

/// Returns false, and changes nothing, when the carrier already has an invoice with this id.
pub async fn create_draft(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invoice_id: Uuid,
    fields: &DraftFields,
) -> ApiResult<bool> {
    let carrier = lock_carrier(connection, owner.carrier_id).await?;
    if find_locked_invoice(connection, owner.carrier_id, invoice_id).await?.is_some() {
        return Ok(false);
    }
    let today = get_local_date(now, &carrier.time_zone);
    let content = resolve_debtor(connection, owner.carrier_id, parse_draft_fields(fields, today)?).await?;
    sqlx::query!(
        "INSERT INTO invoices (id, carrier_id, created_at, invoice_date) VALUES ($1, $2, $3, $4)",
        invoice_id,
        owner.carrier_id,
        now.to_sqlx(),
        content.invoice_date.to_sqlx(),
    )
    .execute(&mut *connection)
    .await
    .map_constraint("invoices_pkey", || ApiError::conflict("id_taken", format!("id {invoice_id} is in use")))?;
    write_content(connection, owner.carrier_id, invoice_id, 1, &content).await?;
    if !content.document_ids.is_empty() {
        replace_documents(connection, owner.carrier_id, invoice_id, &content.document_ids).await?;
    }
    record_change(connection, now, owner.to_actor(), invoice_id, InvoiceEventKind::Created).await?;
    Ok(true)
}

/// Replaces the draft's content. Content equal to the stored one succeeds on any `version`,
/// so that a request whose response was lost can be repeated.
pub async fn update_draft(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invoice_id: Uuid,
    version: i32,
    fields: &DraftFields,
) -> ApiResult<()> {
    let draft = lock_invoice(connection, owner.carrier_id, invoice_id).await?;
    require_draft(&draft)?;
    let content = resolve_debtor(connection, owner.carrier_id, parse_draft_fields(fields, draft.invoice_date)?).await?;
    if content == DraftContent::from(&draft) {
        return Ok(());
    }
    if draft.billing_state == Some(BillingState::Paid) {
        return Err(ApiError::conflict("invoice_marked_paid", format!("invoice {invoice_id} is marked paid")));
    }
    require_version(connection, now, &draft, version).await?;
    write_content(connection, owner.carrier_id, invoice_id, version + 1, &content).await?;
    if content.document_ids != draft.document_ids {
        replace_documents(connection, owner.carrier_id, invoice_id, &content.document_ids).await?;
    }
    publish_event(connection, Audience::Carrier(owner.carrier_id), Topic::Invoices).await
}

/// Deleting a draft twice succeeds. Its documents and any earlier submissions remain.
pub async fn delete_draft(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    invoice_id: Uuid,
) -> ApiResult<()> {
    lock_carrier(connection, owner.carrier_id).await?;
    if is_deleted(connection, owner.carrier_id, invoice_id).await? {
        return Ok(());
    }
    let draft = find_locked_invoice(connection, owner.carrier_id, invoice_id).await?;
    let draft = draft.ok_or_else(|| create_not_found_error(invoice_id))?;
    require_draft(&draft)?;
    sqlx::query!(
        "WITH deleted AS (DELETE FROM invoices WHERE id = $1 AND status = 'draft' RETURNING carrier_id, id, load_key)
         INSERT INTO deleted_invoices (carrier_id, id, billed_load_key)
         SELECT carrier_id, id, CASE WHEN $2 THEN load_key END FROM deleted",
        invoice_id,
        draft.billing_state.is_some(),
    )
    .execute(&mut *connection)
    .await?;
    let details = json!({ "number": draft.number, "amountCents": draft.amount_cents });
    record_audit(connection, now, owner.to_actor(), "invoice.deleted", invoice_id, details).await?;
    publish_event(connection, Audience::Carrier(owner.carrier_id), Topic::Documents).await?;
    publish_event(connection, Audience::Carrier(owner.carrier_id), Topic::Invoices).await
}

/// The 409 carries the stored draft, so that the user can choose which to keep.
pub(super) async fn require_version(
    connection: &mut PgConnection,
    now: Timestamp,
    draft: &InvoiceRecord,
    version: i32,
) -> ApiResult<()> {
    if draft.version == version {
        return Ok(());
    }
    let message = format!("invoice {} is at version {}, not {version}", draft.id, draft.version);
    let detail = fetch_invoice_detail(connection, now, draft.clone()).await?;
    Err(ApiError::conflict("invoice_changed", message).with_details(json!({ "invoice": detail })))
}

/// Replaces the id of a merged debtor with that of its successor.
async fn resolve_debtor(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    content: DraftContent,
) -> ApiResult<DraftContent> {
    let Some(debtor_id) = content.debtor_id else {
        return Ok(content);
    };
    match get_visible_debtor(connection, carrier_id, debtor_id).await {
        Ok(debtor) => Ok(DraftContent { debtor_id: Some(debtor.id), ..content }),
        Err(error) if error.code == "debtor_not_found" => Err(ApiError::invalid_field("debtorId", error.code)),
        Err(error) => Err(error),
    }
}

async fn write_content(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    invoice_id: Uuid,
    version: i32,
    content: &DraftContent,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE invoices
         SET version = $3, debtor_id = $4, number = $5, load_ref = $6, invoice_date = $7, amount_cents = $8,
             charges = $9,
             is_number_reserved = NOT EXISTS (
                 SELECT FROM invoices other
                 WHERE other.is_number_reserved AND other.carrier_id = $1 AND other.number_key = lower($5)
                   AND other.debtor_id = $4 AND other.id <> $2
             )
         WHERE id = $2",
        carrier_id,
        invoice_id,
        version,
        content.debtor_id,
        content.number,
        content.load_ref,
        content.invoice_date.to_sqlx(),
        content.amount_cents,
        json!(content.charges),
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn replace_documents(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    invoice_id: Uuid,
    document_ids: &[Uuid],
) -> ApiResult<()> {
    // The row lock makes a concurrent deletion either finish first or find the document attached.
    let found_ids = sqlx::query_scalar!(
        "SELECT id FROM documents WHERE carrier_id = $1 AND id = ANY($2) ORDER BY id FOR KEY SHARE",
        carrier_id,
        document_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    if found_ids.len() != document_ids.len() {
        let mut error = ApiError::invalid_field("documentIds", "document_not_found");
        let missing_ids: Vec<_> = document_ids.iter().filter(|id| !found_ids.contains(id)).collect();
        error.details["missingDocumentIds"] = json!(missing_ids);
        return Err(error);
    }
    sqlx::query!(
        "WITH detached AS (DELETE FROM invoice_documents WHERE invoice_id = $1 AND document_id <> ALL($2))
         INSERT INTO invoice_documents (invoice_id, document_id) SELECT $1, unnest($2::uuid[])
         ON CONFLICT DO NOTHING",
        invoice_id,
        document_ids,
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, Audience::Carrier(carrier_id), Topic::Documents).await
}
