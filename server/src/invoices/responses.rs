//! What an owner receives. A driver's forms are in `driver_responses`.

use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::blockers::{Blocker, get_last_submit_date, list_blockers};
use super::replacement::find_replacement_id;
use super::timeline::{TimelineEvent, list_timeline};
use super::{BillingState, Charge, FeeBreakdown, InvoiceDebtor, InvoiceRecord, InvoiceStatus, RejectReason};
use crate::documents::{Document, DocumentType, find_documents};
use crate::error::ApiResult;
use crate::payouts::{Payout, list_invoice_payouts};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invoice {
    pub id: Uuid,
    pub carrier_id: Uuid,
    pub status: InvoiceStatus,
    /// Send it back with an edit or a submission.
    pub version: i32,
    pub debtor_id: Option<Uuid>,
    pub debtor_name: Option<String>,
    pub number: Option<String>,
    pub load_ref: Option<String>,
    #[schema(value_type = String, format = Date)]
    pub invoice_date: Date,
    pub amount_cents: Option<i64>,
    /// For a draft, this and the next two fields are a preview at the current terms.
    pub advance_cents: Option<i64>,
    pub fee_cents: Option<i64>,
    pub reserve_cents: Option<i64>,
    /// What the debtor left unpaid on an invoice that was closed short.
    pub shortfall_cents: i64,
    /// Also set on a draft that was reopened after a rejection.
    pub reject_reason: Option<RejectReason>,
    pub billing_state: Option<BillingState>,
    pub missing_document_types: Vec<DocumentType>,
    pub is_ready_to_submit: bool,
    #[schema(value_type = String, format = DateTime)]
    pub created_at: Timestamp,
    #[schema(value_type = Option<String>, format = DateTime)]
    pub submitted_at: Option<Timestamp>,
    #[schema(value_type = Option<String>, format = DateTime)]
    pub funded_at: Option<Timestamp>,
}

impl Invoice {
    pub fn from_record(record: &InvoiceRecord, now: Timestamp) -> Self {
        let fees = record.get_fee_breakdown().map(|breakdown| breakdown.fees);
        Self {
            id: record.id,
            carrier_id: record.carrier.id,
            status: record.status,
            version: record.version,
            debtor_id: record.debtor.as_ref().map(|debtor| debtor.id),
            debtor_name: record.debtor.as_ref().map(|debtor| debtor.name.clone()),
            number: record.number.clone(),
            load_ref: record.load_ref.clone(),
            invoice_date: record.invoice_date,
            amount_cents: record.amount_cents,
            advance_cents: fees.map(|fees| fees.advance_cents),
            fee_cents: fees.map(|fees| fees.fee_cents),
            reserve_cents: fees.map(|fees| fees.reserve_cents),
            shortfall_cents: record.shortfall_cents,
            reject_reason: record.reject_reason,
            billing_state: record.billing_state,
            missing_document_types: record.list_missing_document_types(),
            is_ready_to_submit: record.status == InvoiceStatus::Draft
                && list_blockers(record, record.get_today(now)).is_empty(),
            created_at: record.created_at,
            submitted_at: record.submitted_at,
            funded_at: record.funded_at,
        }
    }
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InvoiceDetail {
    #[serde(flatten)]
    pub invoice: Invoice,
    pub debtor: Option<InvoiceDebtor>,
    pub charges: Vec<Charge>,
    /// `null` without an amount.
    pub fees: Option<FeeBreakdown>,
    pub pays_fuel_balance: bool,
    pub document_ids: Vec<Uuid>,
    pub documents: Vec<Document>,
    /// Why a draft cannot be submitted. Empty in every other status.
    pub blockers: Vec<Blocker>,
    /// Whether the packet can be downloaded.
    pub has_packet: bool,
    #[schema(value_type = String, format = Date)]
    pub last_submit_date: Date,
    #[schema(value_type = Option<String>, format = DateTime)]
    pub rejected_at: Option<Timestamp>,
    pub reject_note: Option<String>,
    pub reject_document_id: Option<Uuid>,
    /// A newer scan of the rejected paper. Reopening the invoice attaches it.
    pub replacement_document_id: Option<Uuid>,
    #[schema(value_type = Option<String>, format = Date)]
    pub debtor_paid_on: Option<Date>,
    /// Oldest first.
    pub timeline: Vec<TimelineEvent>,
    pub payouts: Vec<Payout>,
}

pub async fn fetch_invoice_detail(
    connection: &mut PgConnection,
    now: Timestamp,
    record: InvoiceRecord,
) -> ApiResult<InvoiceDetail> {
    let payouts =
        if record.status.is_purchased() { list_invoice_payouts(connection, record.id).await? } else { Vec::new() };
    let blockers = match record.status {
        InvoiceStatus::Draft => list_blockers(&record, record.get_today(now)),
        _ => Vec::new(),
    };
    Ok(InvoiceDetail {
        invoice: Invoice::from_record(&record, now),
        fees: record.get_fee_breakdown(),
        has_packet: super::packet::require_packet(&record, now).is_ok(),
        documents: find_documents(connection, &record.document_ids).await?,
        timeline: list_timeline(connection, record.id).await?,
        replacement_document_id: find_replacement_id(connection, &record).await?,
        debtor: record.debtor,
        charges: record.charges,
        pays_fuel_balance: record.pays_fuel_balance,
        document_ids: record.document_ids,
        blockers,
        last_submit_date: get_last_submit_date(record.invoice_date),
        rejected_at: record.rejected_at,
        reject_note: record.reject_note,
        reject_document_id: record.reject_document_id,
        debtor_paid_on: record.debtor_paid_on,
        payouts,
    })
}
