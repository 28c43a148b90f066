//! The snapshots that submissions keep for staff.

use jiff::Timestamp;
use jiff::civil::Date;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::Charge;
use crate::error::ApiResult;

/// An invoice as it was when it was submitted.
#[derive(Debug)]
pub struct Submission {
    pub debtor_name: String,
    pub number: String,
    pub load_ref: String,
    pub invoice_date: Date,
    pub amount_cents: i64,
    pub charges: Json<Vec<Charge>>,
    pub advance_rate_bps: i32,
    pub fee_rate_bps: i32,
    pub submitted_at: Timestamp,
    pub document_ids: Vec<Uuid>,
}

/// Oldest first.
pub async fn list_submissions(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<Vec<Submission>> {
    Ok(sqlx::query_as!(
        Submission,
        r#"SELECT debtor_name, number, load_ref, invoice_date, amount_cents,
                  charges AS "charges: Json<Vec<Charge>>", advance_rate_bps, fee_rate_bps,
                  submitted_at,
                  ARRAY(SELECT document_id FROM submission_documents
                        WHERE submission_id = submission.id
                        ORDER BY document_id) AS "document_ids!"
           FROM invoice_submissions submission
           WHERE invoice_id = $1 ORDER BY submitted_at, id"#,
        invoice_id,
    )
    .fetch_all(connection)
    .await?)
}
