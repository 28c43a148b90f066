//! One invoice beside the pages of its documents.

use actix_web::{HttpResponse, get, web};
use askama::Template;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::banking_calendar::{Cutoff, get_cutoff};
use crate::carriers::{Carrier, get_carrier};
use crate::documents::{Document, DocumentType, find_documents};
use crate::error::{ApiError, ApiResult};
use crate::invoices::{self, FeeBreakdown, InvoiceDebtor, InvoiceRecord, InvoiceStatus, RejectReason};
use crate::invoices::{ReviewFlag, Submission, TimelineEvent};
use crate::payouts::{HoldReason, Payout, find_hold_reason, list_invoice_payouts};
use crate::staff_console::invoice_list::{Exposure, get_carrier_exposure, get_debtor_exposure};
use crate::staff_console::{Section, Shell, Staff, filters, render_page};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "staff/review/invoice.html")]
struct InvoicePage {
    shell: Shell,
    invoice: InvoiceRecord,
    breakdown: FeeBreakdown,
    carrier: Carrier,
    carrier_exposure: Exposure,
    debtor: InvoiceDebtor,
    debtor_exposure: Exposure,
    documents: Vec<Document>,
    flags: Vec<ReviewFlag>,
    timeline: Vec<TimelineEvent>,
    submissions: Vec<Submission>,
    payouts: Vec<Payout>,
    /// Present while the invoice awaits a decision.
    review: Option<Review>,
}

struct Review {
    cutoff: Cutoff,
    blocker_codes: Vec<&'static str>,
    hold_reason: Option<HoldReason>,
    /// The total that the server read from the rate confirmation, if it could.
    confirmed_amount_cents: Option<i64>,
}

impl InvoicePage {
    fn list_reason_options() -> Vec<(&'static str, &'static str)> {
        let reasons = RejectReason::ALL.map(|reason| (reason.as_str(), reason.get_label()));
        [("", "Choose a reason")].into_iter().chain(reasons).collect()
    }

    fn list_document_options(&self) -> Vec<(String, String)> {
        let documents = self.documents.iter().zip(1..).map(|(document, position)| {
            (document.id.to_string(), format!("{position}. {}", document.document_type.get_label()))
        });
        [(String::new(), "None in particular".to_owned())].into_iter().chain(documents).collect()
    }

    fn build_url(&self, action: &str) -> String {
        format!("/staff/invoices/{}/{action}", self.invoice.id)
    }
}

pub(super) fn describe_blocker(code: &str) -> &'static str {
    match code {
        "carrier_pending" => "The carrier is not verified yet.",
        "carrier_suspended" => "The carrier is suspended.",
        "billing_address_unverified" => "The debtor's billing address is not verified.",
        "remit_to_unconfirmed" => "The carrier already billed this debtor, who must confirm our remit-to address.",
        _ => "The debtor is not approved for factoring.",
    }
}

#[get("/invoices/{id}")]
pub async fn show_invoice(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let invoice = invoices::fetch_invoice_record(connection, *id).await?;
    let (Some(debtor), Some(breakdown)) = (invoice.debtor.clone(), invoice.get_fee_breakdown()) else {
        return Err(ApiError::not_found("invoice_incomplete", "This is a draft with no debtor or amount yet."));
    };
    let mut documents = find_documents(connection, &invoice.document_ids).await?;
    documents.sort_by_key(|document| match document.document_type {
        DocumentType::RateConfirmation => 0,
        DocumentType::Bol => 1,
        _ => 2,
    });
    let shell = Shell::load(connection, &staff, Section::Review).await?;
    render_page(&InvoicePage {
        carrier: get_carrier(connection, invoice.carrier.id).await?,
        carrier_exposure: get_carrier_exposure(connection, invoice.carrier.id).await?,
        debtor_exposure: get_debtor_exposure(connection, debtor.id).await?,
        flags: invoices::list_review_flags(connection, &[*id]).await?,
        timeline: invoices::list_timeline(connection, *id).await?,
        submissions: invoices::list_submissions(connection, *id).await?,
        payouts: list_invoice_payouts(connection, *id).await?,
        review: load_review(connection, &shell, &invoice).await?,
        shell: shell.with_title(format!("Invoice {}", invoice.get_number())),
        invoice,
        breakdown,
        debtor,
        documents,
    })
}

async fn load_review(
    connection: &mut PgConnection,
    shell: &Shell,
    invoice: &InvoiceRecord,
) -> ApiResult<Option<Review>> {
    if !matches!(invoice.status, InvoiceStatus::Submitted | InvoiceStatus::InReview) {
        return Ok(None);
    }
    let confirmed_amount_cents = sqlx::query_scalar!(
        "SELECT suggested_amount_cents FROM documents
         WHERE id = ANY($1) AND type = 'rate_confirmation' ORDER BY created_at DESC LIMIT 1",
        &invoice.document_ids,
    )
    .fetch_optional(&mut *connection)
    .await?;
    Ok(Some(Review {
        cutoff: get_cutoff(shell.now, &invoice.carrier.time_zone),
        blocker_codes: invoices::list_approval_blockers(invoice),
        hold_reason: find_hold_reason(connection, invoice.carrier.id).await?,
        confirmed_amount_cents: confirmed_amount_cents.flatten(),
    }))
}
