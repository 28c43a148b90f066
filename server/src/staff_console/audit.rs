//! The audit log.

use actix_web::{HttpResponse, get, web};
use askama::Template;
use jiff::Timestamp;
use serde::Deserialize;
use serde_json::Value;
use sqlx::{PgConnection, QueryBuilder};
use uuid::Uuid;

use super::filters::{self, to_words};
use super::{Section, Shell, Staff, render_page};
use crate::error::ApiResult;
use crate::money::{format_cents, format_rate};
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config.service(show_log);
}

/// With no parameter, the log shows what staff did.
#[derive(Deserialize)]
struct AuditQuery {
    /// Everything done to one record, by anyone.
    subject: Option<Uuid>,
    /// Everything done by one staff user.
    actor: Option<Uuid>,
    #[serde(default)]
    everyone: bool,
}

struct AuditEntry {
    id: i64,
    created_at: Timestamp,
    actor_kind: String,
    actor_name: Option<String>,
    action: String,
    details: Value,
    subject_name: Option<String>,
    subject_url: Option<String>,
}

impl AuditEntry {
    fn describe_details(&self) -> String {
        describe_value("", &self.details)
    }
}

#[derive(Template)]
#[template(path = "staff/audit.html")]
struct AuditPage {
    shell: Shell,
    query: AuditQuery,
    entries: Page<AuditEntry>,
}

#[get("/audit")]
async fn show_log(
    state: web::Data<AppState>,
    staff: Staff,
    query: web::Query<AuditQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let entry_ids = find_entry_ids(connection, &query, &page).await?;
    render_page(&AuditPage {
        entries: page.build_page(fetch_entries(connection, &entry_ids).await?, |entry| entry.id),
        shell: Shell::load(connection, &staff, Section::Audit).await?,
        query: query.into_inner(),
    })
}

/// The statement is built per filter, so that each one uses its own index.
async fn find_entry_ids(connection: &mut PgConnection, query: &AuditQuery, page: &PageQuery) -> ApiResult<Vec<i64>> {
    let mut statement = QueryBuilder::new("SELECT id FROM audit_log WHERE id < ");
    statement.push_bind(page.decode_cursor()?.unwrap_or(i64::MAX));
    if let Some(subject_id) = query.subject {
        statement.push(" AND subject_id = ").push_bind(subject_id);
    } else if let Some(actor_id) = query.actor {
        statement.push(" AND actor_kind = 'staff' AND actor_id = ").push_bind(actor_id);
    } else if !query.everyone {
        statement.push(" AND actor_kind = 'staff'");
    }
    statement.push(" ORDER BY id DESC LIMIT ").push_bind(page.get_row_limit());
    Ok(statement.build_query_scalar().fetch_all(connection).await?)
}

async fn fetch_entries(connection: &mut PgConnection, entry_ids: &[i64]) -> ApiResult<Vec<AuditEntry>> {
    Ok(sqlx::query_as!(
        AuditEntry,
        r#"SELECT a.id, a.created_at, a.actor_kind, a.action, a.details,
                  coalesce((SELECT name FROM staff_users WHERE id = a.actor_id),
                           (SELECT coalesce(name, email) FROM users WHERE id = a.actor_id)) AS actor_name,
                  subject.name AS "subject_name?", subject.url AS "subject_url?"
           FROM audit_log a
           LEFT JOIN LATERAL (
               SELECT 'Invoice ' || coalesce(number, 'draft'), '/staff/invoices/' || id FROM invoices WHERE id = a.subject_id
               UNION ALL SELECT legal_name, '/staff/carriers/' || id FROM carriers WHERE id = a.subject_id
               UNION ALL SELECT name, '/staff/debtors/' || id FROM debtors WHERE id = a.subject_id
               UNION ALL SELECT 'Payout', '/staff/payouts/' || id FROM payouts WHERE id = a.subject_id
               UNION ALL SELECT 'Payment ' || reference, '/staff/payments/' || id FROM debtor_payments WHERE id = a.subject_id
               UNION ALL SELECT 'ACH file', '/staff/ach-files/' || id FROM ach_files WHERE id = a.subject_id
               UNION ALL SELECT concat_ws(' ', 'Fuel card', last4), '/staff/cards/carriers/' || carrier_id
                         FROM fuel_cards WHERE id = a.subject_id
               UNION ALL SELECT 'Fuel repayment ' || reference, '/staff/cards/carriers/' || carrier_id
                         FROM fuel_repayments WHERE id = a.subject_id
               UNION ALL SELECT 'Conversation', '/staff/support/' || id FROM support_threads WHERE id = a.subject_id
               UNION ALL SELECT file_name, '/staff/imports/' || id FROM imports WHERE id = a.subject_id
               UNION ALL SELECT name, '/staff/users' FROM staff_users WHERE id = a.subject_id
               LIMIT 1
           ) subject (name, url) ON true
           WHERE a.id = ANY($1) ORDER BY a.id DESC"#,
        entry_ids,
    )
    .fetch_all(connection)
    .await?)
}

/// Writes JSON details as text: without ids, and with amounts in dollars and rates as percentages.
fn describe_value(key: &str, value: &Value) -> String {
    match value {
        Value::Object(fields) => {
            let descriptions: Vec<_> = fields
                .iter()
                .filter(|(key, value)| !value.is_null() && !key.ends_with("Id"))
                .map(|(key, value)| {
                    let label = to_words(key.trim_end_matches("Cents").trim_end_matches("Bps"));
                    format!("{label}: {}", describe_value(key, value))
                })
                .collect();
            descriptions.join(if key.is_empty() { " · " } else { ", " })
        }
        Value::Array(items) => items.iter().map(|item| describe_value(key, item)).collect::<Vec<_>>().join("; "),
        Value::String(text) => text.clone(),
        _ => match value.as_i64() {
            Some(cents) if key.ends_with("Cents") => format_cents(cents),
            Some(bps) if key.ends_with("Bps") => format_rate(bps as i32),
            _ => value.to_string(),
        },
    }
}
