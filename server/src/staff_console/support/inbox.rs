use actix_web::{HttpResponse, get, web};
use askama::Template;
use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use sqlx::PgConnection;
use uuid::Uuid;

use super::describe_request;
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::staff_console::list_query::ListQuery;
use crate::staff_console::{Section, Shell, Staff, filters, render_page};
use crate::state::AppState;
use crate::support::SupportMessageKind;

const ALL_TAB: &str = "all";
const REQUESTS_TAB: &str = "requests";

/// A request, or the newest message of a thread.
struct InboxRow {
    message_id: Uuid,
    thread_id: Uuid,
    kind: SupportMessageKind,
    body: String,
    subject: Option<String>,
    reference: Option<String>,
    is_from_staff: bool,
    is_resolved: bool,
    created_at: Timestamp,
    waiting_since: Option<jiff_sqlx::Timestamp>,
    user_name: String,
    carrier_name: String,
}

#[derive(Template)]
#[template(path = "staff/support/inbox.html")]
struct InboxPage {
    shell: Shell,
    query: ListQuery,
    rows: Page<InboxRow>,
    has_open_requests: bool,
}

#[get("/support")]
pub async fn show_inbox(
    state: web::Data<AppState>,
    staff: Staff,
    query: web::Query<ListQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let rows = if query.is_search() {
        let message_ids = find_request_ids(connection, &query.search_text).await?;
        Page { items: fetch_rows(connection, &message_ids).await?, next_cursor: None }
    } else {
        list_rows(connection, &query.tab, &page).await?
    };
    render_page(&InboxPage {
        has_open_requests: !list_open_request_ids(connection, Default::default(), 1).await?.is_empty(),
        shell: Shell::load(connection, &staff, Section::Support).await?,
        query: query.into_inner(),
        rows,
    })
}

async fn list_rows(connection: &mut PgConnection, tab: &str, page: &PageQuery) -> ApiResult<Page<InboxRow>> {
    let (cursor, row_limit) = (page.decode_cursor()?, page.get_row_limit());
    let message_ids = match tab {
        ALL_TAB => {
            list_recent_message_ids(connection, cursor.unwrap_or((Timestamp::MAX, Uuid::max())), row_limit).await?
        }
        REQUESTS_TAB => list_open_request_ids(connection, cursor.unwrap_or_default(), row_limit).await?,
        _ => list_waiting_message_ids(connection, cursor.unwrap_or_default(), row_limit).await?,
    };
    Ok(page.build_page(fetch_rows(connection, &message_ids).await?, |row| match tab {
        ALL_TAB => (row.created_at, row.thread_id),
        REQUESTS_TAB => (row.created_at, row.message_id),
        _ => (row.waiting_since.map_or(row.created_at, Into::into), row.thread_id),
    }))
}

/// The newest message of each unanswered thread, longest wait first.
async fn list_waiting_message_ids(
    connection: &mut PgConnection,
    after: (Timestamp, Uuid),
    row_limit: i64,
) -> ApiResult<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT (SELECT id FROM support_messages WHERE thread_id = t.id ORDER BY sequence DESC LIMIT 1) AS "id!"
           FROM support_threads t WHERE waiting_since IS NOT NULL AND (waiting_since, id) > ($1, $2)
           ORDER BY waiting_since, t.id LIMIT $3"#,
        after.0.to_sqlx(),
        after.1,
        row_limit,
    )
    .fetch_all(connection)
    .await?)
}

/// The newest message of each thread, newest first.
async fn list_recent_message_ids(
    connection: &mut PgConnection,
    before: (Timestamp, Uuid),
    row_limit: i64,
) -> ApiResult<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT (SELECT id FROM support_messages WHERE thread_id = t.id ORDER BY sequence DESC LIMIT 1) AS "id!"
           FROM support_threads t WHERE (last_message_at, id) < ($1, $2)
           ORDER BY last_message_at DESC, t.id DESC LIMIT $3"#,
        before.0.to_sqlx(),
        before.1,
        row_limit,
    )
    .fetch_all(connection)
    .await?)
}

async fn list_open_request_ids(
    connection: &mut PgConnection,
    after: (Timestamp, Uuid),
    row_limit: i64,
) -> ApiResult<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT id FROM support_messages WHERE kind <> 'text' AND resolved_at IS NULL AND (created_at, id) > ($1, $2)
         ORDER BY created_at, id LIMIT $3",
        after.0.to_sqlx(),
        after.1,
        row_limit,
    )
    .fetch_all(connection)
    .await?)
}

/// A caller may quote `R-1042` as `1042`, so only the digits count.
async fn find_request_ids(connection: &mut PgConnection, reference: &str) -> ApiResult<Vec<Uuid>> {
    let digits: String = reference.chars().filter(char::is_ascii_digit).collect();
    Ok(sqlx::query_scalar!("SELECT id FROM support_messages WHERE reference = 'R-' || $1", digits)
        .fetch_all(connection)
        .await?)
}

async fn fetch_rows(connection: &mut PgConnection, message_ids: &[Uuid]) -> ApiResult<Vec<InboxRow>> {
    Ok(sqlx::query_as!(
        InboxRow,
        r#"SELECT m.id AS message_id, m.thread_id, m.kind, left(m.body, 200) AS "body!", m.subject, m.reference,
                  m.staff_user_id IS NOT NULL AS "is_from_staff!", m.resolved_at IS NOT NULL AS "is_resolved!",
                  m.created_at, t.waiting_since, coalesce(u.name, nullif(u.email, ''), 'Deleted user') AS "user_name!",
                  c.legal_name AS carrier_name
           FROM support_messages m
           JOIN support_threads t ON t.id = m.thread_id
           JOIN users u ON u.id = t.user_id
           JOIN carriers c ON c.id = t.carrier_id
           WHERE m.id = ANY($1) ORDER BY array_position($1, m.id)"#,
        message_ids,
    )
    .fetch_all(connection)
    .await?)
}
