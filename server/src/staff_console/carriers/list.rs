use actix_web::{HttpResponse, get, web};
use askama::Template;
use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::bank_accounts::BankAccountStatus;
use crate::carriers::CarrierStatus;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::staff_console::list_query::ListQuery;
use crate::staff_console::{Section, Shell, Staff, filters, render_page};
use crate::state::AppState;
use crate::typed_values::{escape_like_pattern, parse_dot_number, parse_mc_number};

struct CarrierRow {
    id: Uuid,
    legal_name: String,
    sort_name: String,
    mc_number: Option<String>,
    dot_number: String,
    status: CarrierStatus,
    is_closed: bool,
    is_closure_requested: bool,
    has_duplicate_dot_number: bool,
    created_at: Timestamp,
    owner_name: Option<String>,
    owner_email: Option<String>,
    bank_account_status: Option<BankAccountStatus>,
}

#[derive(Template)]
#[template(path = "staff/carriers/list.html")]
struct CarriersPage {
    shell: Shell,
    query: ListQuery,
    carriers: Page<CarrierRow>,
}

#[get("/carriers")]
pub async fn show_carriers(
    state: web::Data<AppState>,
    staff: Staff,
    query: web::Query<ListQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let carrier_ids = find_carrier_ids(connection, &query, &page).await?;
    let rows = fetch_rows(connection, &carrier_ids).await?;
    render_page(&CarriersPage {
        carriers: page.build_page(rows, |row| (row.sort_name.clone(), row.id)),
        shell: Shell::load(connection, &staff, Section::Carriers).await?,
        query: query.into_inner(),
    })
}

/// Each filter has a query of its own, so that each uses its index.
async fn find_carrier_ids(connection: &mut PgConnection, query: &ListQuery, page: &PageQuery) -> ApiResult<Vec<Uuid>> {
    let (last_name, last_id): (String, Uuid) = page.decode_cursor()?.unwrap_or_default();
    let row_limit = page.get_row_limit();
    let text = query.search_text.trim();
    let carrier_ids = if query.is_search() {
        sqlx::query_scalar!(
            "SELECT id FROM carriers
             WHERE (legal_name ILIKE $4 OR mc_number = $5 OR dot_number = $6
                    OR id = (SELECT carrier_id FROM users WHERE email = lower($7) AND deleted_at IS NULL))
               AND (lower(legal_name), id) > ($1, $2)
             ORDER BY lower(legal_name), id LIMIT $3",
            last_name,
            last_id,
            row_limit,
            format!("%{}%", escape_like_pattern(text)),
            parse_mc_number(text).ok(),
            parse_dot_number(text).ok(),
            text,
        )
        .fetch_all(connection)
        .await
    } else if query.is_default_tab() {
        sqlx::query_scalar!(
            "SELECT carriers.id FROM carriers JOIN carriers_needing_action USING (id)
             WHERE (lower(legal_name), id) > ($1, $2) ORDER BY lower(legal_name), id LIMIT $3",
            last_name,
            last_id,
            row_limit,
        )
        .fetch_all(connection)
        .await
    } else {
        sqlx::query_scalar!(
            "SELECT id FROM carriers WHERE (lower(legal_name), id) > ($1, $2) ORDER BY lower(legal_name), id LIMIT $3",
            last_name,
            last_id,
            row_limit,
        )
        .fetch_all(connection)
        .await
    };
    Ok(carrier_ids?)
}

async fn fetch_rows(connection: &mut PgConnection, carrier_ids: &[Uuid]) -> ApiResult<Vec<CarrierRow>> {
    Ok(sqlx::query_as!(
        CarrierRow,
        r#"SELECT c.id, c.legal_name, lower(c.legal_name) AS "sort_name!", c.mc_number, c.dot_number,
                  c.status, c.created_at, c.closed_at IS NOT NULL AS "is_closed!",
                  c.closure_requested_at IS NOT NULL AS "is_closure_requested!",
                  EXISTS (SELECT FROM carriers other WHERE other.dot_number = c.dot_number AND other.id <> c.id)
                      AS "has_duplicate_dot_number!",
                  u.name AS owner_name, u.email AS "owner_email?", b.status AS "bank_account_status?"
           FROM carriers c
           LEFT JOIN users u ON u.carrier_id = c.id AND u.role = 'owner'
           LEFT JOIN bank_accounts b ON b.carrier_id = c.id AND b.replaced_at IS NULL
           WHERE c.id = ANY($1) ORDER BY lower(c.legal_name), c.id"#,
        carrier_ids,
    )
    .fetch_all(connection)
    .await?)
}
