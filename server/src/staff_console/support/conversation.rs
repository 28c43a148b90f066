use std::collections::HashMap;

use actix_web::{HttpResponse, get, post, web};
use askama::Template;
use uuid::Uuid;

use super::describe_request;
use crate::carriers::{Carrier, get_carrier};
use crate::error::{ApiError, ApiResult};
use crate::loads::find_broker_phones;
use crate::pagination::{Page, PageQuery};
use crate::staff_console::invoice_list::{InvoiceLine, list_carrier_invoices};
use crate::staff_console::{Form, Section, Shell, Staff, filters, redirect_with_notice, render_page};
use crate::state::AppState;
use crate::support::{self, Reply, SupportMessage, SupportMessageKind};
use crate::users::{Language, Role};

const SHOWN_INVOICE_COUNT: usize = 5;

struct Thread {
    id: Uuid,
    carrier_id: Uuid,
    is_waiting: bool,
    user_name: String,
    email: String,
    role: Role,
    language: Language,
    /// False once the user has left the carrier, and so cannot read the thread.
    is_member: bool,
}

#[derive(Template)]
#[template(path = "staff/support/conversation.html")]
struct ConversationPage {
    shell: Shell,
    thread: Thread,
    carrier: Carrier,
    messages: Page<SupportMessage>,
    invoices: Vec<InvoiceLine>,
    /// By load id, for the call relay requests among `messages`.
    broker_phones: HashMap<String, String>,
}

impl ConversationPage {
    fn find_broker_phone(&self, message: &SupportMessage) -> Option<&String> {
        self.broker_phones.get(message.subject_id.as_ref()?)
    }

    fn get_seen_sequence(&self) -> i64 {
        self.messages.items.first().map_or(0, |message| message.sequence)
    }

    fn list_invoice_options(&self) -> Vec<(String, String)> {
        let invoices = self
            .invoices
            .iter()
            .map(|invoice| (invoice.id.to_string(), format!("{}, {}", invoice.number, invoice.party_name)));
        [(String::new(), "None".to_owned())].into_iter().chain(invoices).collect()
    }
}

#[get("/support/{id}")]
pub async fn show_conversation(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    page: web::Query<PageQuery>,
) -> ApiResult<HttpResponse> {
    let connection = &mut *state.pool.acquire().await?;
    let thread = sqlx::query_as!(
        Thread,
        r#"SELECT t.id, t.carrier_id, t.waiting_since IS NOT NULL AS "is_waiting!", u.email, u.role, u.language,
                  coalesce(u.name, nullif(u.email, ''), 'Deleted user') AS "user_name!",
                  u.carrier_id IS NOT DISTINCT FROM t.carrier_id AS "is_member!"
           FROM support_threads t JOIN users u ON u.id = t.user_id WHERE t.id = $1"#,
        *id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("thread_not_found", "No conversation has this address."))?;
    let messages = support::list_thread_messages(connection, thread.id, &page).await?;
    let relay_requests = messages.items.iter().filter(|message| message.kind == SupportMessageKind::BrokerCall);
    let load_ids: Vec<_> = relay_requests.filter_map(|request| request.subject_id.clone()).collect();
    render_page(&ConversationPage {
        shell: Shell::load(connection, &staff, Section::Support).await?.with_title(&thread.user_name),
        carrier: get_carrier(connection, thread.carrier_id).await?,
        broker_phones: find_broker_phones(connection, &load_ids).await?,
        messages,
        invoices: list_carrier_invoices(connection, thread.carrier_id, "", &PageQuery::default()).await?.items,
        thread,
    })
}

#[post("/support/{id}/reply")]
pub async fn send_reply(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let reply = Reply {
        staff_user_id: staff.id,
        body: form.get("body"),
        invoice_id: form.parse_optional("invoiceId")?,
        seen_sequence: form.require("seenSequence")?,
    };
    let mut transaction = state.pool.begin().await?;
    support::send_reply(&mut transaction, state.clock.now(), *id, &reply).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/support/{id}"), "The reply is sent."))
}

#[post("/support/{id}/answered")]
pub async fn mark_answered(
    state: web::Data<AppState>,
    staff: Staff,
    id: web::Path<Uuid>,
    form: Form,
) -> ApiResult<HttpResponse> {
    let seen_sequence = form.require("seenSequence")?;
    let mut transaction = state.pool.begin().await?;
    support::mark_thread_answered(&mut transaction, state.clock.now(), staff.to_actor(), *id, seen_sequence).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice("/staff/support", "The conversation is marked as answered."))
}

#[post("/support/requests/{id}/resolve")]
pub async fn resolve_request(state: web::Data<AppState>, staff: Staff, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    let thread_id = support::resolve_request(&mut transaction, state.clock.now(), staff.to_actor(), *id).await?;
    transaction.commit().await?;
    Ok(redirect_with_notice(format!("/staff/support/{thread_id}"), "The request is marked as done."))
}
