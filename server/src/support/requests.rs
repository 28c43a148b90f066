//! Requests that other features file in a user's thread. Repeating an open request adds nothing.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::thread::{MessageRow, Requester, SupportMessageKind, append_message, lock_thread};
use crate::error::ApiResult;

/// Asks staff to grade a debtor whose credit check gave `unknown`.
pub async fn request_debtor_review(
    connection: &mut PgConnection,
    now: Timestamp,
    requester: Requester,
    debtor_id: Uuid,
    debtor_name: &str,
) -> ApiResult<()> {
    let request = MessageRow {
        kind: SupportMessageKind::DebtorReview,
        body: &format!("Please review the credit of {debtor_name}."),
        subject_id: Some(&debtor_id.to_string()),
        subject: Some(debtor_name),
        ..MessageRow::default()
    };
    file_request(connection, now, requester, request).await.map(drop)
}

/// Asks staff to relay a call to a load's broker. Returns the reference that the user quotes.
pub async fn request_broker_call(
    connection: &mut PgConnection,
    now: Timestamp,
    requester: Requester,
    load_id: &str,
    load_summary: &str,
) -> ApiResult<String> {
    let request = MessageRow {
        kind: SupportMessageKind::BrokerCall,
        body: &format!("Please connect me with the broker: {load_summary}"),
        subject_id: Some(load_id),
        subject: Some(load_summary),
        ..MessageRow::default()
    };
    file_request(connection, now, requester, request).await
}

pub async fn request_account_closure(
    connection: &mut PgConnection,
    now: Timestamp,
    requester: Requester,
) -> ApiResult<()> {
    let request = MessageRow {
        kind: SupportMessageKind::AccountClosure,
        body: "Please close my account.",
        ..MessageRow::default()
    };
    file_request(connection, now, requester, request).await.map(drop)
}

/// Returns the reference of the new request, or of an equal one that is still open.
async fn file_request(
    connection: &mut PgConnection,
    now: Timestamp,
    requester: Requester,
    request: MessageRow<'_>,
) -> ApiResult<String> {
    let thread = lock_thread(connection, now, requester).await?;
    let open_reference = sqlx::query_scalar!(
        r#"SELECT reference AS "reference!" FROM support_messages
           WHERE thread_id = $1 AND kind = $2 AND subject_id IS NOT DISTINCT FROM $3 AND resolved_at IS NULL"#,
        thread.id,
        request.kind as SupportMessageKind,
        request.subject_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(reference) = open_reference {
        return Ok(reference);
    }

    let reference = sqlx::query_scalar!(r#"SELECT 'R-' || nextval('support_reference_numbers') AS "reference!""#)
        .fetch_one(&mut *connection)
        .await?;
    append_message(connection, now, &thread, MessageRow { reference: Some(&reference), ..request }).await?;
    Ok(reference)
}

pub struct OpenDebtorReview {
    pub thread_id: Uuid,
    pub reference: String,
    pub carrier_name: String,
}

/// The unanswered requests to grade `debtor_id`, oldest first.
pub async fn list_open_debtor_reviews(
    connection: &mut PgConnection,
    debtor_id: Uuid,
) -> ApiResult<Vec<OpenDebtorReview>> {
    Ok(sqlx::query_as!(
        OpenDebtorReview,
        r#"SELECT request.thread_id, request.reference AS "reference!", carrier.legal_name AS carrier_name
           FROM support_messages request
           JOIN support_threads thread ON thread.id = request.thread_id
           JOIN carriers carrier ON carrier.id = thread.carrier_id
           WHERE request.kind = 'debtor_review' AND request.resolved_at IS NULL AND request.subject_id = $1
           ORDER BY request.created_at"#,
        debtor_id.to_string(),
    )
    .fetch_all(connection)
    .await?)
}
