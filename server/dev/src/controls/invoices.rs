//! The staff's steps on an invoice, and invoices and loads for e2e tests.

use actix_web::{HttpResponse, get, post, web};
use milecairn::auth::Owner;
use milecairn::documents::DocumentType;
use milecairn::error::ApiResult;
use milecairn::invoices::{Invoice, fetch_invoice_record, fetch_invoice_records};
use milecairn::state::AppState;
use milecairn_testing::fixtures::documents::{Shipment, create_document};
use milecairn_testing::fixtures::invoices::{self as fixtures, InvoiceFixture};
use serde::Deserialize;
use uuid::Uuid;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(list_open_invoices)
        .service(advance_invoice)
        .service(reject_invoice)
        .service(create_invoice_fixture)
        .service(create_load_fixture);
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct CarrierQuery {
    carrier_id: Uuid,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct InvoiceFixtureRequest {
    carrier_id: Uuid,
    #[serde(flatten)]
    fixture: InvoiceFixture,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LoadFixtureRequest {
    carrier_id: Uuid,
    /// Defaults to a rate confirmation and a bill of lading.
    document_types: Option<Vec<DocumentType>>,
    #[serde(flatten)]
    shipment: Shipment,
}

/// The carrier's newest invoices that have a staff step left.
#[get("/invoices")]
async fn list_open_invoices(
    state: web::Data<AppState>,
    query: web::Query<CarrierQuery>,
) -> ApiResult<web::Json<Vec<Invoice>>> {
    let mut connection = state.pool.acquire().await?;
    let invoice_ids: Vec<Uuid> = sqlx::query_scalar(
        "SELECT id FROM invoices
         WHERE carrier_id = $1 AND status IN ('submitted', 'in_review', 'approved', 'funded')
         ORDER BY submitted_at DESC LIMIT 6",
    )
    .bind(query.carrier_id)
    .fetch_all(&mut *connection)
    .await?;
    let records = fetch_invoice_records(&mut connection, &invoice_ids).await?;
    Ok(web::Json(records.iter().map(|record| Invoice::from_record(record, state.clock.now())).collect()))
}

#[post("/invoices/{id}/advance")]
async fn advance_invoice(state: web::Data<AppState>, id: web::Path<Uuid>) -> ApiResult<web::Json<Invoice>> {
    let mut transaction = state.pool.begin().await?;
    fixtures::advance_invoice(&mut transaction, state.clock.now(), *id).await?;
    transaction.commit().await?;
    fetch_invoice(&state, *id).await
}

#[post("/invoices/{id}/reject")]
async fn reject_invoice(state: web::Data<AppState>, id: web::Path<Uuid>) -> ApiResult<web::Json<Invoice>> {
    let mut transaction = state.pool.begin().await?;
    fixtures::reject_for_signature(&mut transaction, state.clock.now(), *id).await?;
    transaction.commit().await?;
    fetch_invoice(&state, *id).await
}

#[post("/fixtures/invoice")]
async fn create_invoice_fixture(
    state: web::Data<AppState>,
    body: web::Json<InvoiceFixtureRequest>,
) -> ApiResult<web::Json<Invoice>> {
    let owner = fetch_owner(&state, body.carrier_id).await?;
    let invoice_id = fixtures::create_invoice(&state, state.clock.now(), owner, &body.fixture).await?;
    fetch_invoice(&state, invoice_id).await
}

/// Uploads a load's papers as the owner, without an invoice.
#[post("/fixtures/load-papers")]
async fn create_load_fixture(
    state: web::Data<AppState>,
    body: web::Json<LoadFixtureRequest>,
) -> ApiResult<HttpResponse> {
    let uploader = fetch_owner(&state, body.carrier_id).await?.to_member();
    let document_types = body.document_types.clone().unwrap_or(InvoiceFixture::default().document_types);
    let mut documents = Vec::new();
    for document_type in document_types {
        documents.push(create_document(&state, state.clock.now(), uploader, document_type, &body.shipment).await?);
    }
    Ok(HttpResponse::Ok().json(documents))
}

async fn fetch_owner(state: &AppState, carrier_id: Uuid) -> ApiResult<Owner> {
    let user_id = sqlx::query_scalar("SELECT id FROM users WHERE carrier_id = $1 AND role = 'owner'")
        .bind(carrier_id)
        .fetch_one(&state.pool)
        .await?;
    Ok(Owner { user_id, carrier_id })
}

async fn fetch_invoice(state: &AppState, invoice_id: Uuid) -> ApiResult<web::Json<Invoice>> {
    let record = fetch_invoice_record(&mut *state.pool.acquire().await?, invoice_id).await?;
    Ok(web::Json(Invoice::from_record(&record, state.clock.now())))
}
