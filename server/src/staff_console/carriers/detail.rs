use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use secrecy::{ExposeSecret, SecretString};
use sqlx::PgConnection;
use uuid::Uuid;

use super::version::get_carrier_version;
use crate::bank_accounts::{
    BankAccount, BankAccountStatus, BankNumbers, find_current_bank_account, reveal_bank_numbers,
};
use crate::carriers::{Carrier, CarrierStatus, get_carrier, list_carriers_sharing_dot_number, reveal_ein};
use crate::error::ApiResult;
use crate::ledger::{CarrierBalances, get_carrier_balances};
use crate::pagination::{Page, PageQuery};
use crate::staff_console::invoice_list::{Exposure, InvoiceLine, get_carrier_exposure, list_carrier_invoices};
use crate::staff_console::list_query::ListQuery;
use crate::staff_console::{Form, Section, Shell, Staff, filters, render_page};
use crate::state::AppState;
use crate::users::Role;

const US_TIME_ZONES: [(&str, &str); 7] = [
    ("America/New_York", "Eastern"),
    ("America/Chicago", "Central"),
    ("America/Denver", "Mountain"),
    ("America/Phoenix", "Arizona"),
    ("America/Los_Angeles", "Pacific"),
    ("America/Anchorage", "Alaska"),
    ("Pacific/Honolulu", "Hawaii"),
];

struct TeamMember {
    name: Option<String>,
    email: String,
    role: Role,
    thread_id: Option<Uuid>,
}

#[derive(Template)]
#[template(path = "staff/carriers/detail.html")]
struct CarrierPage {
    shell: Shell,
    carrier: Carrier,
    version: i64,
    duplicates: Vec<(Uuid, String)>,
    bank_account: Option<BankAccount>,
    members: Vec<TeamMember>,
    exposure: Exposure,
    balances: CarrierBalances,
    query: ListQuery,
    invoices: Page<InvoiceLine>,
    revealed_ein: Option<SecretString>,
    revealed_bank_numbers: Option<BankNumbers>,
}

impl CarrierPage {
    fn build_url(&self, action: &str) -> String {
        format!("/staff/carriers/{}/{action}", self.carrier.id)
    }

    /// Includes the carrier's own zone, which came from the phone and may be any IANA name.
    fn list_time_zone_options(&self) -> Vec<(&str, &str)> {
        let current_name = self.carrier.get_time_zone_name();
        let is_listed = US_TIME_ZONES.iter().any(|(name, _)| *name == current_name);
        US_TIME_ZONES.into_iter().chain((!is_listed).then_some((current_name, current_name))).collect()
    }
}

#[get("/carriers/{id}")]
pub async fn show_carrier(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    query: web::Query<ListQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    render_page(&load_page(&mut *state.pool.acquire().await?, &staff, *id, query.into_inner(), &page).await?)
}

/// Shows the page with the EIN or, given the field `bankAccount`, the bank numbers. It answers the
/// POST itself, because a redirect would have to store them.
#[post("/carriers/{id}")]
pub async fn reveal_numbers(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let (now, actor) = (state.clock.now(), staff.to_actor());
    let mut transaction = state.pool.begin().await?;
    let mut page = load_page(&mut transaction, &staff, *id, ListQuery::default(), &PageQuery::default()).await?;
    match &page.bank_account {
        Some(account) if form.has("bankAccount") => {
            let numbers = reveal_bank_numbers(&mut transaction, now, actor, &state.cipher, account.id).await?;
            page.revealed_bank_numbers = Some(numbers);
        }
        _ => page.revealed_ein = Some(reveal_ein(&mut transaction, now, actor, &state.cipher, *id).await?),
    }
    transaction.commit().await?;
    render_page(&page)
}

async fn load_page(
    connection: &mut PgConnection,
    staff: &Staff,
    carrier_id: Uuid,
    query: ListQuery,
    page: &PageQuery,
) -> ApiResult<CarrierPage> {
    // Read first, so that it is never newer than the details on the page.
    let version = get_carrier_version(connection, carrier_id).await?;
    let carrier = get_carrier(connection, carrier_id).await?;
    let members = sqlx::query_as!(
        TeamMember,
        r#"SELECT u.name, u.email, u.role, t.id AS "thread_id?"
           FROM users u LEFT JOIN support_threads t ON t.carrier_id = u.carrier_id AND t.user_id = u.id
           WHERE u.carrier_id = $1 ORDER BY u.role, u.name"#,
        carrier_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(CarrierPage {
        shell: Shell::load(connection, staff, Section::Carriers).await?.with_title(&carrier.legal_name),
        duplicates: list_carriers_sharing_dot_number(connection, &carrier).await?,
        bank_account: find_current_bank_account(connection, carrier_id).await?,
        exposure: get_carrier_exposure(connection, carrier_id).await?,
        balances: get_carrier_balances(connection, carrier_id).await?,
        invoices: list_carrier_invoices(connection, carrier_id, &query.search_text, page).await?,
        carrier,
        version,
        members,
        query,
        revealed_ein: None,
        revealed_bank_numbers: None,
    })
}
