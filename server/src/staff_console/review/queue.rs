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

/// Here and below, a subquery finds the time zone by index, where a join would hash every carrier.
async fn list_zone_groups(connection: &mut PgConnection, now: Timestamp) -> ApiResult<Vec<ZoneGroup>> {
    let rows = sqlx::query!(
        r#"SELECT (SELECT time_zone FROM carriers WHERE id = i.carrier_id) AS "time_zone!",
                  count(*) AS "invoice_count!", sum(amount_cents)::bigint AS "amount_cents!"
           FROM invoices i WHERE status IN ('submitted', 'in_review') GROUP BY 1"#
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

/// Reads one cut-off after the other, so that each query stops when the page is full.
async fn fetch_rows(
    connection: &mut PgConnection,
    groups: &[ZoneGroup],
    after: SortKey,
    row_limit: i64,
) -> ApiResult<Vec<QueueRow>> {
    let mut groups: Vec<_> = groups.iter().filter(|group| group.cutoff.closes_at >= after.0).collect();
    groups.sort_by_key(|group| group.cutoff.closes_at);
    let mut rows = Vec::new();
    for cutoff_groups in groups.chunk_by(|left, right| left.cutoff.closes_at == right.cutoff.closes_at) {
        let remaining_count = row_limit - rows.len() as i64;
        if remaining_count == 0 {
            break;
        }
        rows.extend(fetch_cutoff_rows(connection, cutoff_groups, after, remaining_count).await?);
    }
    Ok(rows)
}

/// `groups` is not empty, and its zones have the same cut-off.
async fn fetch_cutoff_rows(
    connection: &mut PgConnection,
    groups: &[&ZoneGroup],
    after: SortKey,
    row_limit: i64,
) -> ApiResult<Vec<QueueRow>> {
    let Cutoff { closes_at, is_today, .. } = groups[0].cutoff;
    let (_, after_time, after_id) = if after.0 == closes_at { after } else { SortKey::default() };
    let time_zones: Vec<_> = groups.iter().map(|group| group.time_zone.clone()).collect();
    Ok(sqlx::query_as!(
        QueueRow,
        r#"SELECT q.id, q.number AS "number!", q.load_ref AS "load_ref!", q.status,
                  q.amount_cents AS "amount_cents!", q.submitted_at AS "submitted_at!",
                  $5::timestamptz AS "closes_at!", $6::boolean AS "is_today!",
                  (SELECT legal_name FROM carriers WHERE id = q.carrier_id) AS "carrier_name!",
                  d.name AS debtor_name, d.credit_grade
           FROM (
               SELECT id, number, load_ref, status, amount_cents, submitted_at, carrier_id, debtor_id FROM invoices i
               WHERE status IN ('submitted', 'in_review') AND (submitted_at, id) > ($2, $3)
                 AND (SELECT time_zone FROM carriers WHERE id = i.carrier_id) = ANY($1)
               ORDER BY submitted_at, id LIMIT $4
           ) q
           JOIN debtors d ON d.id = q.debtor_id
           ORDER BY q.submitted_at, q.id"#,
        &time_zones,
        after_time.to_sqlx(),
        after_id,
        row_limit,
        closes_at.to_sqlx(),
        is_today,
    )
    .fetch_all(connection)
    .await?)
}
