//! What staff should check before they approve. Carriers never see it.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum ReviewFlagKind {
    /// Another active invoice of this carrier and debtor bills the same load.
    SameLoad,
    SameLoadOtherCarrier,
    /// A file is also on this carrier's invoice for a different load or debtor.
    SameFileOtherLoad,
    SameFileOtherCarrier,
    /// The carrier shared or sent its own packet for this invoice or for another of this load, deleted
    /// ones included. The debtor may differ, since a carrier can bill its private duplicate of a debtor.
    BilledByCarrier,
}

impl ReviewFlagKind {
    pub fn get_label(self) -> &'static str {
        match self {
            Self::SameLoad => "This carrier has another invoice for the same load",
            Self::SameLoadOtherCarrier => "Another carrier invoiced the same load",
            Self::SameFileOtherLoad => "The same file is on an invoice for a different load",
            Self::SameFileOtherCarrier => "Another carrier submitted the same file",
            Self::BilledByCarrier => "The carrier already sent its own bill for this load",
        }
    }
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct ReviewFlag {
    pub invoice_id: Uuid,
    pub kind: ReviewFlagKind,
    pub related_invoice_id: Option<Uuid>,
}

/// Computed when read, so that the earlier of two matching invoices is flagged too.
pub async fn list_review_flags(connection: &mut PgConnection, invoice_ids: &[Uuid]) -> ApiResult<Vec<ReviewFlag>> {
    Ok(sqlx::query_as!(
        ReviewFlag,
        r#"SELECT i.id AS "invoice_id!",
                  CASE WHEN other.carrier_id = i.carrier_id THEN 'same_load'
                       ELSE 'same_load_other_carrier' END AS "kind!: ReviewFlagKind",
                  other.id AS related_invoice_id
           FROM invoices i
           JOIN invoices other ON other.load_key = i.load_key AND other.debtor_id = i.debtor_id
           WHERE i.id = ANY($1) AND other.id <> i.id
             AND other.status NOT IN ('draft', 'rejected', 'withdrawn')
           UNION
           SELECT i.id, 'billed_by_carrier', nullif(other.id, i.id)
           FROM invoices i
           JOIN invoices other ON other.load_key = i.load_key AND other.carrier_id = i.carrier_id
           WHERE i.id = ANY($1)
             AND (other.packet_shared_at IS NOT NULL OR other.marked_sent_at IS NOT NULL
                  OR other.marked_paid_at IS NOT NULL)
           UNION
           SELECT i.id, 'billed_by_carrier', NULL
           FROM invoices i
           JOIN deleted_invoices deleted ON deleted.carrier_id = i.carrier_id AND deleted.billed_load_key = i.load_key
           WHERE i.id = ANY($1)
           UNION
           SELECT i.id,
                  CASE WHEN submission.carrier_id = i.carrier_id THEN 'same_file_other_load'
                       ELSE 'same_file_other_carrier' END,
                  submission.invoice_id
           FROM invoices i
           JOIN invoice_documents link ON link.invoice_id = i.id
           JOIN documents document ON document.id = link.document_id
           JOIN documents identical ON identical.content_hash = document.content_hash
           JOIN submission_documents submitted ON submitted.document_id = identical.id
           JOIN invoice_submissions submission ON submission.id = submitted.submission_id
           LEFT JOIN invoices other ON other.id = submission.invoice_id
           WHERE i.id = ANY($1)
             AND (submission.carrier_id <> i.carrier_id
                  OR (other.status NOT IN ('draft', 'rejected', 'withdrawn')
                      AND (other.load_key, other.debtor_id) <> (i.load_key, i.debtor_id)))
           ORDER BY 1, 2, 3"#,
        invoice_ids,
    )
    .fetch_all(connection)
    .await?)
}
