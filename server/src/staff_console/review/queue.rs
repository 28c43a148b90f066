//! Invoices awaiting a decision, ordered by their carrier's next cut-off and then by submission.

use actix_web::{HttpResponse, get, web};
use askama::Template;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::banking_calendar::{Cutoff, get_cutoff};
use crate::carriers::load_time_zone;
use crate::debtors::CreditGrade;
use crate::error::ApiResult;
use crate::invoices::{InvoiceRecord, InvoiceStatus, ReviewFlag, fetch_invoice_record, list_review_flags};
use crate::pagination::{Page, PageQuery};
use crate::staff_console::{Section, Shell, Staff, filters, redirect_to, render_page};
use crate::state::AppState;

/// Cut-off, submission time and invoice id.
type SortKey = (Timestamp, Timestamp, Uuid);

/// The waiting invoices of the carriers in one time zone.
struct ZoneGroup {
    time_zone: String,
    cutoff: Cutoff,
    invoice_count: i64,
    amount_cents: i64,
}

struct QueueRow {
    id: Uuid,
    number: String,
    load_ref: String,
    status: InvoiceStatus,
    amount_cents: i64,
    submitted_at: Timestamp,
    closes_at: Timestamp,
    is_today: bool,
    carrier_name: String,
    debtor_name: String,
    credit_grade: CreditGrade,
}

#[derive(Template)]
#[template(path = "staff/review/queue.html")]
struct QueuePage {
    shell: Shell,
    groups: Vec<ZoneGroup>,
    rows: Page<QueueRow>,
    flags: Vec<ReviewFlag>,
}

impl QueuePage {
    fn count_invoices(&self) -> i64 {
        self.groups.iter().map(|group| group.invoice_count).sum()
    }

    fn count_invoices_due_today(&self) -> i64 {
        self.groups.iter().filter(|group| group.cutoff.is_today).map(|group| group.invoice_count).sum()
    }

    fn sum_amount_cents(&self) -> i64 {
        self.groups.iter().map(|group| group.amount_cents).sum()
    }

    fn find_next_cutoff(&self) -> Option<Timestamp> {
        self.groups.iter().map(|group| group.cutoff.closes_at).min()
    }

    fn count_flags(&self, row: &QueueRow) -> usize {
        self.flags.iter().filter(|flag| flag.invoice_id == row.id).count()
    }
}

#[get("/review")]
pub async fn show_queue(
    state: web::Data<AppState>,
    staff: Staff,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let groups = list_zone_groups(&mut connection, state.clock.now()).await?;
    let after = page.decode_cursor()?.unwrap_or_default();
    let rows = fetch_rows(&mut connection, &groups, after, page.get_row_limit()).await?;
    let rows = page.build_page(rows, |row| (row.closes_at, row.submitted_at, row.id));
    let invoice_ids: Vec<Uuid> = rows.items.iter().map(|row| row.id).collect();
    render_page(&QueuePage {
        flags: list_review_flags(&mut connection, &invoice_ids).await?,
        shell: Shell::load(&mut connection, &staff, Section::Review).await?,
        groups,
        rows,
    })
}

#[get("/invoices/{id}/next")]
pub async fn skip_invoice(state: web::Data<AppState>, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let invoice = fetch_invoice_record(connection, *id).await?;
    Ok(redirect_to(find_next_url(connection, state.clock.now(), &invoice).await?))
}

/// Returns the address of the invoice after `invoice` in the queue or, at the end, of the queue.
pub async fn find_next_url(
    connection: &mut PgConnection,
    now: Timestamp,
    invoice: &InvoiceRecord,
) -> ApiResult<String> {
    let groups = list_zone_groups(connection, now).await?;
    let closes_at = get_cutoff(now, &invoice.carrier.time_zone).closes_at;
    let after = (closes_at, invoice.submitted_at.unwrap_or_default(), invoice.id);
    Ok(match fetch_rows(connection, &groups, after, 1).await?.pop() {
        Some(row) => format!("/staff/invoices/{}", row.id),
        None => "/staff/review".to_owned(),
    })
}

async fn list_zone_groups(connection: &mut PgConnection, now: Timestamp) -> ApiResult<Vec<ZoneGroup>> {
    let rows = sqlx::query!(
        r#"SELECT c.time_zone, count(*) AS "invoice_count!", sum(i.amount_cents)::bigint AS "amount_cents!"
           FROM invoices i JOIN carriers c ON c.id = i.carrier_id
           WHERE i.status IN ('submitted', 'in_review') GROUP BY c.time_zone"#
    )
    .fetch_all(connection)
    .await?;
    rows.into_iter()
        .map(|row| {
            Ok(ZoneGroup {
                cutoff: get_cutoff(now, &load_time_zone(&row.time_zone)?),
                time_zone: row.time_zone,
                invoice_count: row.invoice_count,
                amount_cents: row.amount_cents,
            })
        })
        .collect()
}

async fn fetch_rows(
    connection: &mut PgConnection,
    groups: &[ZoneGroup],
    after: SortKey,
    row_limit: i64,
) -> ApiResult<Vec<QueueRow>> {
    let time_zones: Vec<_> = groups.iter().map(|group| group.time_zone.clone()).collect();
    let closing_times: Vec<_> = groups.iter().map(|group| group.cutoff.closes_at.to_sqlx()).collect();
    let today_flags: Vec<_> = groups.iter().map(|group| group.cutoff.is_today).collect();
    Ok(sqlx::query_as!(
        QueueRow,
        r#"SELECT q.id, q.number AS "number!", q.load_ref AS "load_ref!", q.status,
                  q.amount_cents AS "amount_cents!", q.submitted_at AS "submitted_at!",
                  q.closes_at AS "closes_at!", q.is_today AS "is_today!", q.legal_name AS carrier_name,
                  d.name AS debtor_name, d.credit_grade
           FROM (
               SELECT i.id, i.number, i.load_ref, i.status, i.amount_cents, i.submitted_at, i.debtor_id,
                      c.legal_name, zone.closes_at, zone.is_today
               FROM invoices i
               JOIN carriers c ON c.id = i.carrier_id
               JOIN unnest($1::text[], $2::timestamptz[], $3::boolean[]) zone (name, closes_at, is_today)
                   ON zone.name = c.time_zone
               WHERE i.status IN ('submitted', 'in_review') AND (zone.closes_at, i.submitted_at, i.id) > ($4, $5, $6)
               ORDER BY zone.closes_at, i.submitted_at, i.id LIMIT $7
           ) q
           JOIN debtors d ON d.id = q.debtor_id
           ORDER BY q.closes_at, q.submitted_at, q.id"#,
        &time_zones,
        closing_times as _,
        &today_flags,
        after.0.to_sqlx(),
        after.1.to_sqlx(),
        after.2,
        row_limit,
    )
    .fetch_all(connection)
    .await?)
}
