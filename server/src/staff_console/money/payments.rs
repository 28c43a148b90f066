//! The pages of debtor payments. Their forms post to `payment_actions`.

use std::collections::HashMap;

use actix_web::{HttpResponse, get, web};
use askama::Template;
use jiff::civil::Date;
use serde::Deserialize;
use uuid::Uuid;

use crate::ach::get_eastern_date;
use crate::debtor_payments::{self, AllocationKind, AllocationRecord, Payment, Receivable};
use crate::debtors::{self, DebtorRecord};
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::staff_console::{Section, Shell, Staff, filters, render_page};
use crate::state::AppState;

/// One check can cover many invoices, and one form applies only those on its page.
const RECEIVABLE_PAGE_SIZE: u16 = 100;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_payments).service(show_payment_form).service(show_payment);
}

#[derive(Default, Deserialize)]
#[serde(default)]
struct PaymentsQuery {
    unapplied: bool,
    q: String,
    debtor: Option<Uuid>,
}

#[derive(Template)]
#[template(path = "staff/money/payments.html")]
struct PaymentsPage {
    shell: Shell,
    is_unapplied_only: bool,
    unapplied_cents: i64,
    payments: Page<Payment>,
}

#[derive(Template)]
#[template(path = "staff/money/payment_form.html")]
struct PaymentFormPage {
    shell: Shell,
    today: Date,
    query: String,
    matches: Vec<DebtorRecord>,
    debtor: Option<DebtorRecord>,
}

#[derive(Template)]
#[template(path = "staff/money/payment.html")]
struct PaymentPage {
    shell: Shell,
    payment: Payment,
    allocations: Vec<AllocationRecord>,
    query: String,
    receivables: Page<Receivable>,
    /// The invoices that are closed short: the latest, or those that the search names.
    recoverable: Vec<Receivable>,
    /// By invoice id: what the carriers of `recoverable` were credited outside a recovery.
    credited_cents: HashMap<Uuid, i64>,
    /// The closed invoices whose carrier can be credited: those that this payment or the search names.
    credit_options: Vec<(Uuid, String)>,
}

impl PaymentPage {
    fn suggest_recovery_cents(&self, receivable: &Receivable) -> i64 {
        receivable.get_unrecovered_cents().min(self.payment.unapplied_cents)
    }
}

#[get("/payments")]
async fn show_payments(
    state: web::Data<AppState>,
    staff: Staff,
    query: web::Query<PaymentsQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    render_page(&PaymentsPage {
        is_unapplied_only: query.unapplied,
        unapplied_cents: debtor_payments::get_unapplied_cents(&mut connection).await?,
        payments: debtor_payments::list_payments(&mut connection, query.unapplied, &page).await?,
        shell: Shell::load(&mut connection, &staff, Section::Payments).await?,
    })
}

#[get("/payments/new")]
async fn show_payment_form(
    state: web::Data<AppState>,
    staff: Staff,
    query: web::Query<PaymentsQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let (debtor, matches) = match query.debtor {
        Some(debtor_id) => (Some(debtors::get_debtor_record(&mut connection, debtor_id).await?), Vec::new()),
        None if query.q.is_empty() => (None, Vec::new()),
        None => (None, debtors::search_debtor_records(&mut connection, &query.q).await?),
    };
    render_page(&PaymentFormPage {
        shell: Shell::load(&mut connection, &staff, Section::Payments).await?.with_title("Record a payment"),
        today: get_eastern_date(state.clock.now()),
        query: query.into_inner().q,
        matches,
        debtor,
    })
}

#[get("/payments/{id}")]
async fn show_payment(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    query: web::Query<PaymentsQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let payment = debtor_payments::get_payment(&mut connection, *id).await?;
    let allocations = debtor_payments::list_allocations(&mut connection, *id).await?;
    let (receivables, recoverable) = if query.q.is_empty() {
        let page = PageQuery { limit: Some(RECEIVABLE_PAGE_SIZE), ..page.into_inner() };
        let open = debtor_payments::list_open_receivables(&mut connection, payment.debtor_id, &page).await?;
        (open, debtor_payments::list_recoverable_receivables(&mut connection, payment.debtor_id).await?)
    } else {
        let matches = debtor_payments::search_receivables(&mut connection, payment.debtor_id, &query.q).await?;
        let (recoverable, items) = matches.into_iter().partition(Receivable::is_recoverable);
        (Page { items, next_cursor: None }, recoverable)
    };

    let allocated_ids = allocations.iter().filter_map(|allocation| allocation.invoice_id);
    let invoice_ids: Vec<Uuid> = allocated_ids.chain(receivables.items.iter().map(|item| item.invoice_id)).collect();
    let credit_options = debtor_payments::load_receivables(&mut connection, &invoice_ids)
        .await?
        .into_iter()
        .filter(|receivable| receivable.outstanding_cents == 0 && !receivable.is_recoverable())
        .map(|closed| (closed.invoice_id, format!("{} · {}", closed.carrier_name, closed.invoice_number)))
        .collect();

    let recoverable_ids: Vec<Uuid> = recoverable.iter().map(|receivable| receivable.invoice_id).collect();
    let title = format!("{} {}", payment.method.get_label(), payment.reference);
    render_page(&PaymentPage {
        shell: Shell::load(&mut connection, &staff, Section::Payments).await?.with_title(title),
        payment,
        allocations,
        query: query.into_inner().q,
        receivables,
        recoverable,
        credited_cents: debtor_payments::sum_credited_cents(&mut connection, &recoverable_ids).await?,
        credit_options,
    })
}
