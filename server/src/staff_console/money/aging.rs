use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use jiff::civil::Date;
use uuid::Uuid;

use super::labels::AGING_BUCKET_LABELS;
use crate::ach::get_eastern_date;
use crate::debtor_payments::{self, AgingBuckets, DebtorAging, Receivable, ShortfallDisposition};
use crate::debtors::get_debtor_record;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::staff_console::{Form, Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_aging).service(show_debtor_aging).service(close_invoice_short);
}

#[derive(Template)]
#[template(path = "staff/money/aging.html")]
struct AgingPage {
    shell: Shell,
    totals: AgingBuckets,
    debtors: Page<DebtorAging>,
}

#[derive(Template)]
#[template(path = "staff/money/debtor_aging.html")]
struct DebtorAgingPage {
    shell: Shell,
    today: Date,
    debtor_id: Uuid,
    totals: AgingBuckets,
    receivables: Page<Receivable>,
}

impl DebtorAgingPage {
    fn get_age_days(&self, receivable: &Receivable) -> i32 {
        (self.today - receivable.invoice_date).get_days().max(0)
    }
}

#[get("/aging")]
async fn show_aging(state: web::Data<AppState>, staff: Staff, page: web::Query<PageQuery>) -> ApiResult<HttpResponse> {
    let today = get_eastern_date(state.clock.now());
    let mut connection = state.pool.acquire().await?;
    render_page(&AgingPage {
        totals: debtor_payments::get_aging_totals(&mut connection, today, None).await?,
        debtors: debtor_payments::list_debtor_aging(&mut connection, today, &page).await?,
        shell: Shell::load(&mut connection, &staff, Section::Aging).await?,
    })
}

#[get("/aging/{debtor_id}")]
async fn show_debtor_aging(
    state: web::Data<AppState>,
    staff: Staff,
    debtor_id: web::Path<Uuid>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let today = get_eastern_date(state.clock.now());
    let mut connection = state.pool.acquire().await?;
    let debtor = get_debtor_record(&mut connection, *debtor_id).await?;
    render_page(&DebtorAgingPage {
        today,
        debtor_id: debtor.id,
        totals: debtor_payments::get_aging_totals(&mut connection, today, Some(debtor.id)).await?,
        receivables: debtor_payments::list_open_receivables(&mut connection, debtor.id, &page).await?,
        shell: Shell::load(&mut connection, &staff, Section::Aging).await?.with_title(debtor.name),
    })
}

#[post("/invoices/{id}/close-short")]
async fn close_invoice_short(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let shortfall_cents = form.require("shortfallCents")?;
    let disposition = form.require_with("disposition", |text| match text {
        "charge" => Ok(ShortfallDisposition::ChargeCarrier),
        "write_off" => Ok(ShortfallDisposition::WriteOff),
        _ => Err("invalid"),
    })?;
    let (now, actor) = (state.clock.now(), staff.to_actor());
    let mut transaction = state.pool.begin().await?;
    debtor_payments::close_invoice_short(&mut transaction, now, actor, *id, shortfall_cents, disposition).await?;
    let receivable = debtor_payments::get_receivable(&mut transaction, *id).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(
        format!("/staff/aging/{}", receivable.debtor_id),
        format!("Invoice {} is closed short.", receivable.invoice_number),
    ))
}
