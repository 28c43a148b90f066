use actix_web::{HttpResponse, get, web};
use askama::Template;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::carriers::{Carrier, get_carrier};
use crate::debtors::{CreditGrade, DebtorRecord, GradeBasis};
use crate::debtors::{get_debtor_record, list_debtors_awaiting_review, search_debtor_records};
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::staff_console::invoice_list::{Exposure, InvoiceLine, get_debtor_exposure, list_open_debtor_invoices};
use crate::staff_console::list_query::ListQuery;
use crate::staff_console::{Section, Shell, Staff, filters, redirect_to, render_page};
use crate::state::AppState;
use crate::support::{OpenDebtorReview, list_open_debtor_reviews};

#[derive(Template)]
#[template(path = "staff/debtors/list.html")]
struct DebtorsPage {
    shell: Shell,
    query: ListQuery,
    debtors: Page<DebtorRecord>,
}

#[derive(Template)]
#[template(path = "staff/debtors/detail.html")]
struct DebtorPage {
    shell: Shell,
    debtor: DebtorRecord,
    /// The carrier that created the debtor, until staff review it.
    creator: Option<Carrier>,
    open_reviews: Vec<OpenDebtorReview>,
    exposure: Exposure,
    invoices: Page<InvoiceLine>,
}

impl DebtorPage {
    fn build_url(&self, action: &str) -> String {
        format!("/staff/debtors/{}/{action}", self.debtor.id)
    }

    fn list_grade_options() -> [(&'static str, &'static str); 5] {
        CreditGrade::ALL
            .map(|grade| (grade.as_str(), if grade == CreditGrade::Unknown { "Unknown" } else { grade.as_str() }))
    }
}

#[derive(Template)]
#[template(path = "staff/debtors/merge.html")]
struct MergePage {
    shell: Shell,
    debtor: DebtorRecord,
    search_text: String,
    targets: Vec<DebtorRecord>,
}

#[get("/debtors")]
pub async fn show_debtors(
    state: web::Data<AppState>,
    staff: Staff,
    query: web::Query<ListQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let debtors = if query.is_search() {
        Page { items: search_debtor_records(connection, &query.search_text).await?, next_cursor: None }
    } else if query.is_default_tab() {
        list_debtors_awaiting_review(connection, &page).await?
    } else {
        list_debtors_by_name(connection, &page).await?
    };
    let shell = Shell::load(connection, &staff, Section::Debtors).await?;
    render_page(&DebtorsPage { shell, query: query.into_inner(), debtors })
}

#[get("/debtors/{id}")]
pub async fn show_debtor(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let debtor = get_debtor_record(connection, *id).await?;
    if let Some(target_id) = debtor.merged_into_id {
        return Ok(redirect_to(format!("/staff/debtors/{target_id}")));
    }
    let creator = match debtor.private_carrier_id {
        Some(carrier_id) => Some(get_carrier(connection, carrier_id).await?),
        None => None,
    };
    render_page(&DebtorPage {
        shell: Shell::load(connection, &staff, Section::Debtors).await?.with_title(&debtor.name),
        open_reviews: list_open_debtor_reviews(connection, *id).await?,
        exposure: get_debtor_exposure(connection, *id).await?,
        invoices: list_open_debtor_invoices(connection, *id, &page).await?,
        debtor,
        creator,
    })
}

/// Lists the debtors that this one may duplicate: similar ones, or those that match the search.
#[get("/debtors/{id}/merge")]
pub async fn show_merge_targets(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    query: web::Query<ListQuery>,
) -> ApiResult<HttpResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let debtor = get_debtor_record(connection, *id).await?;
    let search_text = query.search_text.clone();
    let mut targets = if query.is_search() {
        search_debtor_records(connection, &search_text).await?
    } else {
        list_similar_debtors(connection, &debtor).await?
    };
    targets.retain(|target| target.id != debtor.id && target.private_carrier_id.is_none());
    let shell = Shell::load(connection, &staff, Section::Debtors).await?.with_title(format!("Merge {}", debtor.name));
    render_page(&MergePage { shell, debtor, search_text, targets })
}

async fn list_debtors_by_name(connection: &mut PgConnection, page: &PageQuery) -> ApiResult<Page<DebtorRecord>> {
    let (last_name, last_id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let debtors = sqlx::query_as!(
        DebtorRecord,
        "SELECT * FROM debtors WHERE merged_into_id IS NULL AND (normalized_name, id) > ($1, $2)
         ORDER BY normalized_name, id LIMIT $3",
        last_name,
        last_id,
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(debtors, |debtor| (debtor.normalized_name.clone(), debtor.id)))
}

async fn list_similar_debtors(connection: &mut PgConnection, debtor: &DebtorRecord) -> ApiResult<Vec<DebtorRecord>> {
    Ok(sqlx::query_as!(
        DebtorRecord,
        "SELECT * FROM debtors
         WHERE merged_into_id IS NULL AND private_carrier_id IS NULL
           AND (mc_number = $1 OR dot_number = $2 OR distinctive_name % $3)
         ORDER BY (mc_number = $1 OR dot_number = $2) IS NOT TRUE, distinctive_name <-> $3 LIMIT 20",
        debtor.mc_number,
        debtor.dot_number,
        debtor.distinctive_name,
    )
    .fetch_all(connection)
    .await?)
}
