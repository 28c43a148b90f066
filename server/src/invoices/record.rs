//! The read model that every invoice rule and response is computed from.

use std::cmp::Reverse;

use jiff::Timestamp;
use jiff::civil::Date;
use jiff::tz::TimeZone;
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{BillingState, Charge, InvoiceStatus, RejectReason};
use crate::banking_calendar::get_local_date;
use crate::carriers::{CarrierStatus, load_time_zone};
use crate::debtors::CreditGrade;
use crate::documents::DocumentType;
use crate::error::{ApiError, ApiResult};
use crate::money::{Fees, Terms, calculate_fees};

/// An invoice with the current state of its carrier and debtor.
#[derive(Clone, Debug)]
pub struct InvoiceRecord {
    pub id: Uuid,
    pub status: InvoiceStatus,
    pub version: i32,
    pub created_at: Timestamp,
    pub carrier: InvoiceCarrier,
    pub debtor: Option<InvoiceDebtor>,
    pub number: Option<String>,
    pub load_ref: Option<String>,
    pub invoice_date: Date,
    pub amount_cents: Option<i64>,
    pub charges: Vec<Charge>,
    /// Sorted.
    pub document_ids: Vec<Uuid>,
    pub document_types: Vec<DocumentType>,
    /// For a draft: the invoice that holds the same number for the same debtor.
    pub number_conflict_id: Option<Uuid>,
    /// For a draft: the active invoice that already bills this load's linehaul.
    pub duplicate_id: Option<Uuid>,
    pub duplicate_number: Option<String>,
    /// The carrier's current terms for a draft, otherwise those frozen at submission.
    pub terms: Terms,
    pub pays_fuel_balance: bool,
    pub submitted_at: Option<Timestamp>,
    pub rejected_at: Option<Timestamp>,
    pub reject_reason: Option<RejectReason>,
    pub reject_note: Option<String>,
    pub reject_document_id: Option<Uuid>,
    pub remit_to_confirmed_at: Option<Timestamp>,
    pub approved_at: Option<Timestamp>,
    pub funded_at: Option<Timestamp>,
    pub debtor_paid_on: Option<Date>,
    pub shortfall_cents: i64,
    pub billing_state: Option<BillingState>,
}

#[derive(Clone, Debug)]
pub struct InvoiceCarrier {
    pub id: Uuid,
    pub status: CarrierStatus,
    pub time_zone: TimeZone,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceDebtor {
    pub id: Uuid,
    pub name: String,
    pub approved: bool,
    pub credit_grade: CreditGrade,
    pub avg_days_to_pay: Option<i32>,
    #[serde(skip)]
    pub has_verified_billing_address: bool,
}

/// An amount with its terms and the result of the fee formula.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FeeBreakdown {
    pub amount_cents: i64,
    #[serde(flatten)]
    pub terms: Terms,
    #[serde(flatten)]
    pub fees: Fees,
}

impl InvoiceRecord {
    pub fn get_fee_breakdown(&self) -> Option<FeeBreakdown> {
        self.amount_cents.map(|amount_cents| FeeBreakdown {
            amount_cents,
            terms: self.terms,
            fees: calculate_fees(amount_cents, self.terms),
        })
    }

    /// Empty for a draft without a number.
    pub fn get_number(&self) -> &str {
        self.number.as_deref().unwrap_or_default()
    }

    /// Empty for a draft without a debtor.
    pub fn get_debtor_name(&self) -> &str {
        self.debtor.as_ref().map_or("", |debtor| &debtor.name)
    }

    /// The date at `now` in the carrier's time zone.
    pub fn get_today(&self, now: Timestamp) -> Date {
        get_local_date(now, &self.carrier.time_zone)
    }

    pub fn list_missing_document_types(&self) -> Vec<DocumentType> {
        [DocumentType::RateConfirmation, DocumentType::Bol]
            .into_iter()
            .filter(|required_type| !self.document_types.contains(required_type))
            .collect()
    }

    /// Whether the debtor may hold the carrier's own remit-to address and has not confirmed ours.
    pub fn needs_remit_to_confirmation(&self) -> bool {
        self.billing_state.is_some() && self.remit_to_confirmed_at.is_none()
    }
}

pub(super) fn create_not_found_error(invoice_id: Uuid) -> ApiError {
    ApiError::not_found("invoice_not_found", format!("invoice {invoice_id} does not exist"))
}

/// Reads an invoice of any carrier.
pub async fn fetch_invoice_record(connection: &mut PgConnection, invoice_id: Uuid) -> ApiResult<InvoiceRecord> {
    let mut records = fetch_invoice_records(connection, &[invoice_id]).await?;
    records.pop().ok_or_else(|| create_not_found_error(invoice_id))
}

/// Reads an invoice of `carrier_id`. Another carrier's invoice is reported as not found.
pub async fn fetch_carrier_invoice(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    invoice_id: Uuid,
) -> ApiResult<InvoiceRecord> {
    let record = fetch_invoice_record(connection, invoice_id).await?;
    if record.carrier.id != carrier_id {
        return Err(create_not_found_error(invoice_id));
    }
    Ok(record)
}

/// Reads invoices in list order: newest invoice date first. Unknown ids are skipped.
pub async fn fetch_invoice_records(
    connection: &mut PgConnection,
    invoice_ids: &[Uuid],
) -> ApiResult<Vec<InvoiceRecord>> {
    // Planning costs four times as much as running this. The subquery around $1 hides the array's
    // length, so PostgreSQL keeps one generic plan, and each LIMIT 1 keeps that plan on the indexes.
    // The few rows are sorted here, which costs less than setting up a sort in PostgreSQL.
    let mut rows = sqlx::query!(
        r#"SELECT i.id, i.status, i.version, i.created_at, i.number, i.load_ref, i.invoice_date,
                  i.amount_cents, i.charges AS "charges: Json<Vec<Charge>>", i.pays_fuel_balance,
                  i.submitted_at, i.rejected_at, i.reject_reason, i.reject_note, i.reject_document_id,
                  i.remit_to_confirmed_at, i.approved_at, i.funded_at, i.debtor_paid_on,
                  i.shortfall_cents, i.packet_shared_at, i.marked_sent_at, i.marked_paid_at,
                  i.carrier_id, c.status AS carrier_status, c.time_zone,
                  coalesce(i.advance_rate_bps, c.advance_rate_bps) AS "advance_rate_bps!",
                  coalesce(i.fee_rate_bps, c.fee_rate_bps) AS "fee_rate_bps!",
                  i.debtor_id, d.name AS "debtor_name?", d.credit_grade AS "credit_grade?",
                  d.avg_days_to_pay, coalesce(d.approved, false) AS "is_debtor_approved!",
                  d.billing_verified_at IS NOT NULL AS "has_verified_billing_address!",
                  attached.ids AS "document_ids?",
                  attached.types AS "document_types?: Vec<DocumentType>",
                  holder.id AS "number_conflict_id?",
                  duplicate.id AS "duplicate_id?", duplicate.number AS "duplicate_number?"
           FROM invoices i
           CROSS JOIN LATERAL (SELECT * FROM carriers WHERE id = i.carrier_id LIMIT 1) c
           LEFT JOIN LATERAL (SELECT * FROM debtors WHERE id = i.debtor_id LIMIT 1) d ON true
           CROSS JOIN LATERAL (
               SELECT array_agg(document.id) AS ids, array_agg(document.type) AS types
               FROM invoice_documents link
               JOIN documents document ON document.id = link.document_id
               WHERE link.invoice_id = i.id
           ) attached
           LEFT JOIN LATERAL (
               SELECT other.id FROM invoices other
               WHERE NOT i.is_number_reserved AND other.is_number_reserved
                 AND other.carrier_id = i.carrier_id AND other.number_key = i.number_key
                 AND other.debtor_id = i.debtor_id
               LIMIT 1
           ) holder ON true
           LEFT JOIN LATERAL (
               SELECT other.id, other.number FROM invoices other
               WHERE i.status = 'draft' AND i.has_linehaul AND other.has_linehaul
                 AND other.load_key = i.load_key AND other.carrier_id = i.carrier_id
                 AND other.debtor_id = i.debtor_id
                 AND other.status NOT IN ('draft', 'rejected', 'withdrawn')
               LIMIT 1
           ) duplicate ON true
           WHERE i.id = ANY((SELECT $1::uuid[])::uuid[])"#,
        invoice_ids,
    )
    .fetch_all(connection)
    .await?;
    rows.sort_by_key(|row| Reverse((row.invoice_date.to_jiff(), row.created_at.to_jiff(), row.id)));

    rows.into_iter()
        .map(|row| {
            let mut document_ids = row.document_ids.unwrap_or_default();
            document_ids.sort_unstable();
            let debtor = row.debtor_id.zip(row.debtor_name).zip(row.credit_grade);
            Ok(InvoiceRecord {
                id: row.id,
                status: row.status,
                version: row.version,
                created_at: row.created_at.into(),
                carrier: InvoiceCarrier {
                    id: row.carrier_id,
                    status: row.carrier_status,
                    time_zone: load_time_zone(&row.time_zone)?,
                },
                debtor: debtor.map(|((id, name), credit_grade)| InvoiceDebtor {
                    id,
                    name,
                    approved: row.is_debtor_approved,
                    credit_grade,
                    avg_days_to_pay: row.avg_days_to_pay,
                    has_verified_billing_address: row.has_verified_billing_address,
                }),
                number: row.number,
                load_ref: row.load_ref,
                invoice_date: row.invoice_date.into(),
                amount_cents: row.amount_cents,
                charges: row.charges.0,
                document_ids,
                document_types: row.document_types.unwrap_or_default(),
                number_conflict_id: row.number_conflict_id,
                duplicate_id: row.duplicate_id,
                duplicate_number: row.duplicate_number,
                terms: Terms { advance_rate_bps: row.advance_rate_bps, fee_rate_bps: row.fee_rate_bps },
                pays_fuel_balance: row.pays_fuel_balance,
                submitted_at: row.submitted_at.map(Into::into),
                rejected_at: row.rejected_at.map(Into::into),
                reject_reason: row.reject_reason,
                reject_note: row.reject_note,
                reject_document_id: row.reject_document_id,
                remit_to_confirmed_at: row.remit_to_confirmed_at.map(Into::into),
                approved_at: row.approved_at.map(Into::into),
                funded_at: row.funded_at.map(Into::into),
                debtor_paid_on: row.debtor_paid_on.map(Into::into),
                shortfall_cents: row.shortfall_cents,
                billing_state: (row.marked_paid_at.map(|_| BillingState::Paid))
                    .or(row.marked_sent_at.map(|_| BillingState::Sent))
                    .or(row.packet_shared_at.map(|_| BillingState::Shared)),
            })
        })
        .collect()
}
