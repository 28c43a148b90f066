//! Reading, creating, editing and deleting invoices.

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, delete, get, post, put, web};
use serde::Serialize;
use sqlx::{Postgres, Transaction};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::driver_responses::{DriverInvoiceDetail, fetch_driver_invoice_detail};
use super::requests::{CreateInvoiceRequest, UpdateInvoiceRequest};
use super::responses::{InvoiceDetail, fetch_invoice_detail};
use super::{DriverInvoice, Invoice, InvoiceListQuery, action_routes, drafts, list, numbering, packet, record};
use crate::auth::{Member, Owner};
use crate::error::ApiResult;
use crate::pagination::{Page, PageQuery};
use crate::state::AppState;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .configure(action_routes::configure_routes)
        .service(list_invoices)
        .service(get_next_invoice_number)
        .service(get_invoice)
        .service(get_invoice_packet)
        .service(create_invoice)
        .service(update_invoice)
        .service(delete_invoice);
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
enum InvoiceListItem {
    Owner(Invoice),
    Driver(DriverInvoice),
}

#[derive(Serialize, ToSchema)]
#[serde(untagged)]
enum InvoiceResponse {
    Owner(Box<InvoiceDetail>),
    Driver(Box<DriverInvoiceDetail>),
}

#[derive(Serialize, ToSchema)]
struct NextInvoiceNumber {
    number: String,
}

/// Lists the carrier's invoices, newest invoice date first. A driver's items have no amounts.
#[utoipa::path(
    tag = "invoices",
    params(InvoiceListQuery, PageQuery),
    responses((status = 200, description = "A page of invoices", body = Page<InvoiceListItem>))
)]
#[get("/invoices")]
async fn list_invoices(
    state: web::Data<AppState>,
    member: Member,
    query: web::Query<InvoiceListQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<web::Json<Page<InvoiceListItem>>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let records = list::list_invoices(&mut connection, member.carrier_id, &query, &page).await?;
    Ok(web::Json(records.map(|record| {
        if member.is_owner() {
            InvoiceListItem::Owner(Invoice::from_record(&record, now))
        } else {
            InvoiceListItem::Driver((&record).into())
        }
    })))
}

/// Suggests a number that continues the carrier's own sequence.
#[utoipa::path(tag = "invoices", responses((status = 200, description = "The number", body = NextInvoiceNumber)))]
#[get("/invoices/next-number")]
async fn get_next_invoice_number(state: web::Data<AppState>, owner: Owner) -> ApiResult<web::Json<NextInvoiceNumber>> {
    let mut connection = state.pool.acquire().await?;
    let number = numbering::suggest_number(&mut connection, owner.carrier_id).await?;
    Ok(web::Json(NextInvoiceNumber { number }))
}

/// Returns an invoice with its documents and timeline. A driver's form has no amounts.
#[utoipa::path(tag = "invoices", responses((status = 200, description = "The invoice", body = InvoiceResponse)))]
#[get("/invoices/{id}")]
async fn get_invoice(
    state: web::Data<AppState>,
    member: Member,
    id: web::Path<Uuid>,
) -> ApiResult<web::Json<InvoiceResponse>> {
    let mut connection = state.pool.acquire().await?;
    let record = record::fetch_carrier_invoice(&mut connection, member.carrier_id, *id).await?;
    Ok(web::Json(if member.is_owner() {
        InvoiceResponse::Owner(fetch_invoice_detail(&mut connection, state.clock.now(), record).await?.into())
    } else {
        InvoiceResponse::Driver(fetch_driver_invoice_detail(&mut connection, member, &record).await?.into())
    }))
}

/// Returns the invoice page and its papers as one PDF: the carrier's own for a draft, and the one
/// with the notice of assignment once the invoice is approved.
#[utoipa::path(
    tag = "invoices",
    responses((status = 200, description = "The packet", content_type = "application/pdf"))
)]
#[get("/invoices/{id}/packet")]
async fn get_invoice_packet(state: web::Data<AppState>, owner: Owner, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let record = record::fetch_carrier_invoice(&mut connection, owner.carrier_id, *id).await?;
    let content =
        packet::fetch_packet_content(&mut connection, state.clock.now(), &state.settings.factor, &record).await?;
    drop(connection);
    let pdf = content.render(&state).await?;
    Ok(HttpResponse::Ok()
        .content_type("application/pdf")
        .insert_header(header::ContentDisposition::attachment(pdf.file_name))
        .body(pdf.content))
}

/// Saves a new draft, complete or not.
#[utoipa::path(
    tag = "invoices",
    responses(
        (status = 201, description = "The new draft", body = InvoiceDetail),
        (status = 200, description = "The invoice that already has this id, unchanged", body = InvoiceDetail),
    )
)]
#[post("/invoices")]
async fn create_invoice(
    state: web::Data<AppState>,
    owner: Owner,
    body: web::Json<CreateInvoiceRequest>,
) -> ApiResult<HttpResponse> {
    let (now, id) = (state.clock.now(), body.id.unwrap_or_else(Uuid::now_v7));
    let mut transaction = state.pool.begin().await?;
    let is_created = drafts::create_draft(&mut transaction, now, owner, id, &body.fields).await?;
    let detail = commit_with_detail(&state, transaction, id).await?;
    Ok(HttpResponse::build(if is_created { StatusCode::CREATED } else { StatusCode::OK }).json(detail))
}

/// Replaces a draft's content. Gives 409 if it was changed, submitted or deleted since `version`.
#[utoipa::path(tag = "invoices", responses((status = 200, description = "The draft", body = InvoiceDetail)))]
#[put("/invoices/{id}")]
async fn update_invoice(
    state: web::Data<AppState>,
    owner: Owner,
    id: web::Path<Uuid>,
    body: web::Json<UpdateInvoiceRequest>,
) -> ApiResult<web::Json<InvoiceDetail>> {
    let mut transaction = state.pool.begin().await?;
    drafts::update_draft(&mut transaction, state.clock.now(), owner, *id, body.version, &body.fields).await?;
    commit_with_detail(&state, transaction, *id).await
}

/// Deletes a draft. Its documents remain.
#[utoipa::path(tag = "invoices", responses((status = 204, description = "Deleted")))]
#[delete("/invoices/{id}")]
async fn delete_invoice(state: web::Data<AppState>, owner: Owner, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let mut transaction = state.pool.begin().await?;
    drafts::delete_draft(&mut transaction, state.clock.now(), owner, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Commits `transaction` and returns the invoice as that transaction left it.
pub(super) async fn commit_with_detail(
    state: &AppState,
    mut transaction: Transaction<'_, Postgres>,
    invoice_id: Uuid,
) -> ApiResult<web::Json<InvoiceDetail>> {
    let record = record::fetch_invoice_record(&mut transaction, invoice_id).await?;
    let detail = fetch_invoice_detail(&mut transaction, state.clock.now(), record).await?;
    transaction.commit().await?;
    Ok(web::Json(detail))
}
