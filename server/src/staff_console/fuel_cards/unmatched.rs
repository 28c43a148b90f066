//! Statement purchases whose last four digits fit several cards, or none.

use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::labels;
use crate::error::ApiResult;
use crate::fuel_cards::{self, CardStatus, StatementEntry};
use crate::pagination::{Page, PageQuery};
use crate::staff_console::{Form, Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::state::AppState;

const QUEUE_PATH: &str = "/staff/cards/unmatched";

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_queue).service(assign_entry).service(dismiss_entry);
}

struct QueuedEntry {
    id: Uuid,
    entry: Json<StatementEntry>,
    file_name: String,
    imported_at: Timestamp,
}

/// A card that has an entry's last four digits.
struct Candidate {
    entry_id: Uuid,
    card_id: Uuid,
    carrier_id: Uuid,
    legal_name: String,
    status: CardStatus,
    user_name: Option<String>,
    truck_unit: Option<String>,
    has_invoice: bool,
}

#[derive(Template)]
#[template(path = "staff/fuel_cards/unmatched.html")]
struct QueuePage {
    shell: Shell,
    page: Page<QueuedEntry>,
    candidates: Vec<Candidate>,
}

impl QueuePage {
    fn list_candidates(&self, entry_id: &Uuid) -> Vec<&Candidate> {
        self.candidates.iter().filter(|candidate| candidate.entry_id == *entry_id).collect()
    }
}

#[get("/cards/unmatched")]
async fn show_queue(state: web::Data<AppState>, staff: Staff, page: web::Query<PageQuery>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let (after_time, after_id) = page.decode_cursor()?.unwrap_or((Timestamp::UNIX_EPOCH, Uuid::nil()));
    let entries = sqlx::query_as!(
        QueuedEntry,
        r#"SELECT id, entry AS "entry: Json<StatementEntry>", file_name, imported_at FROM card_statement_entries
           WHERE resolved_at IS NULL AND (imported_at, id) > ($1, $2) ORDER BY imported_at, id LIMIT $3"#,
        after_time.to_sqlx(),
        after_id,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    render_page(&QueuePage {
        candidates: find_candidates(&mut connection, &entries).await?,
        page: page.build_page(entries, |entry| (entry.imported_at, entry.id)),
        shell: Shell::load(&mut connection, &staff, Section::Cards).await?,
    })
}

async fn find_candidates(connection: &mut PgConnection, entries: &[QueuedEntry]) -> ApiResult<Vec<Candidate>> {
    let entry_ids: Vec<Uuid> = entries.iter().map(|entry| entry.id).collect();
    Ok(sqlx::query_as!(
        Candidate,
        r#"SELECT entry.id AS entry_id, card.id AS card_id, card.carrier_id, legal_name, card.status,
                  coalesce(users.name, users.email) AS user_name, truck_unit,
                  EXISTS (SELECT FROM fuel_transactions
                          WHERE card_id = card.id AND invoice_date = entry.invoice_date
                            AND invoice_number = entry.invoice_number) AS "has_invoice!"
           FROM card_statement_entries entry
           JOIN fuel_cards card ON card.last4 = entry.last4
           JOIN carriers ON carriers.id = card.carrier_id
           LEFT JOIN users ON users.id = card.assigned_user_id
           WHERE entry.id = ANY ($1) ORDER BY legal_name, card.id"#,
        &entry_ids,
    )
    .fetch_all(connection)
    .await?)
}

#[post("/cards/unmatched/{id}/assign/{card_id}")]
async fn assign_entry(
    state: web::Data<AppState>,
    staff: Staff,
    path: web::Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (entry_id, card_id) = *path;
    let mut transaction = state.pool.begin().await?;
    let is_billed =
        fuel_cards::assign_statement_entry(&mut transaction, state.clock.now(), staff.to_actor(), entry_id, card_id)
            .await?;
    transaction.commit().await?;
    let notice = if is_billed {
        "The purchase is on that card now."
    } else {
        "That card already had the purchase, so nothing was billed again."
    };
    Ok(redirect_with_notice(QUEUE_PATH, notice))
}

#[post("/cards/unmatched/{id}/dismiss")]
async fn dismiss_entry(
    state: web::Data<AppState>,
    staff: Staff,
    entry_id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    fuel_cards::dismiss_statement_entry(
        &mut transaction,
        state.clock.now(),
        staff.to_actor(),
        *entry_id,
        form.get("reason"),
    )
    .await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(QUEUE_PATH, "The purchase is dismissed. No carrier was billed."))
}
