//! The queue of requested cards, and the list of issued ones.

use actix_web::{HttpResponse, get, web};
use askama::Template;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Deserialize;
use uuid::Uuid;

use super::labels;
use crate::carriers::CarrierStatus;
use crate::error::ApiResult;
use crate::fuel_cards::CardStatus;
use crate::pagination::{Page, PageQuery};
use crate::staff_console::{Section, Shell, Staff, filters, render_page};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_requests).service(show_issued_cards);
}

struct CardRow {
    id: Uuid,
    carrier_id: Uuid,
    legal_name: String,
    carrier_status: CarrierStatus,
    status: CardStatus,
    last4: Option<String>,
    user_name: Option<String>,
    truck_unit: Option<String>,
    credit_limit_cents: i64,
    balance_cents: i64,
    requested_at: Timestamp,
}

#[derive(Template)]
#[template(path = "staff/fuel_cards/list.html")]
struct CardListPage {
    shell: Shell,
    current_tab: &'static str,
    query: String,
    page: Page<CardRow>,
}

#[derive(Deserialize)]
struct CardSearch {
    #[serde(default)]
    q: String,
}

/// Oldest first.
#[get("/cards")]
async fn show_requests(
    state: web::Data<AppState>,
    staff: Staff,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let (after_time, after_id) = page.decode_cursor()?.unwrap_or((Timestamp::UNIX_EPOCH, Uuid::nil()));
    let ids = sqlx::query_scalar!(
        "SELECT id FROM fuel_cards WHERE status = 'requested' AND (requested_at, id) > ($1, $2)
         ORDER BY requested_at, id LIMIT $3",
        after_time.to_sqlx(),
        after_id,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    render_page(&CardListPage {
        current_tab: "requests",
        query: String::new(),
        page: page.build_page(find_card_rows(&mut connection, &ids).await?, |card| (card.requested_at, card.id)),
        shell: Shell::load(&mut connection, &staff, Section::Cards).await?,
    })
}

#[get("/cards/issued")]
async fn show_issued_cards(
    state: web::Data<AppState>,
    staff: Staff,
    search: web::Query<CardSearch>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let query = search.q.trim().to_owned();
    let before_id = page.decode_cursor()?.unwrap_or(Uuid::max());
    let ids = if query.is_empty() {
        sqlx::query_scalar!(
            "SELECT id FROM fuel_cards WHERE last4 IS NOT NULL AND id < $1 ORDER BY id DESC LIMIT $2",
            before_id,
            page.get_row_limit(),
        )
        .fetch_all(&mut *connection)
        .await?
    } else {
        sqlx::query_scalar!(
            "SELECT id FROM fuel_cards WHERE (last4 = $3 OR processor_card_id = $3) AND id < $1 ORDER BY id DESC LIMIT $2",
            before_id,
            page.get_row_limit(),
            query,
        )
        .fetch_all(&mut *connection)
        .await?
    };
    render_page(&CardListPage {
        current_tab: "issued",
        query,
        page: page.build_page(find_card_rows(&mut connection, &ids).await?, |card| card.id),
        shell: Shell::load(&mut connection, &staff, Section::Cards).await?,
    })
}

/// Returns the rows in the order of `ids`.
async fn find_card_rows(connection: &mut sqlx::PgConnection, ids: &[Uuid]) -> ApiResult<Vec<CardRow>> {
    Ok(sqlx::query_as!(
        CardRow,
        r#"SELECT card.id, card.carrier_id, legal_name, carriers.status AS carrier_status, card.status, last4,
                  coalesce(users.name, users.email) AS user_name, truck_unit, requested_at,
                  coalesce(credit.limit_cents, 0) AS "credit_limit_cents!",
                  coalesce(balance.fuel_cents, 0) AS "balance_cents!"
           FROM fuel_cards card
           JOIN carriers ON carriers.id = card.carrier_id
           LEFT JOIN users ON users.id = card.assigned_user_id
           LEFT JOIN fuel_credit_limits credit ON credit.carrier_id = card.carrier_id
           LEFT JOIN carrier_balances balance ON balance.carrier_id = card.carrier_id
           WHERE card.id = ANY ($1) ORDER BY array_position($1, card.id)"#,
        ids,
    )
    .fetch_all(connection)
    .await?)
}
