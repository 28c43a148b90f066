//! Reading transactions, and linking their receipts.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{CardScope, DeclineReason, Product, ProductLine, publish_change};
use crate::error::{ApiError, ApiResult};
use crate::pagination::{Page, PageQuery};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "fuel_transaction_status", rename_all = "snake_case")]
#[schema(as = FuelTransactionStatus)]
pub enum TransactionStatus {
    Pending,
    Declined,
    Voided,
    Expired,
    Settled,
    Refund,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelTransaction {
    pub id: Uuid,
    pub card_id: Uuid,
    pub card_last4: String,
    pub status: TransactionStatus,
    #[schema(value_type = String, format = DateTime)]
    pub at: Timestamp,
    pub station_id: Option<String>,
    pub station_name: String,
    pub city: Option<String>,
    pub state: Option<String>,
    pub invoice_number: Option<String>,
    /// The hold, or the amount that was declined. Null for a declined open amount.
    pub authorized_cents: Option<i64>,
    pub decline_reason: Option<DeclineReason>,
    pub declined_product: Option<Product>,
    /// 0 until settled, and negative for a refund.
    pub total_cents: i64,
    pub savings_cents: i64,
    /// Gallons of tractor diesel.
    pub gallons: f64,
    #[schema(value_type = Vec<ProductLine>)]
    pub lines: Json<Vec<ProductLine>>,
    /// The document may still be in a phone's upload queue.
    pub receipt_document_id: Option<Uuid>,
}

#[derive(Debug, Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct TransactionFilter {
    pub card_id: Option<Uuid>,
    #[param(inline)]
    pub status: Option<TransactionStatus>,
}

/// Returns the ids of the cards in `scope`.
pub(super) async fn list_card_ids(connection: &mut PgConnection, scope: CardScope) -> ApiResult<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT id FROM fuel_cards WHERE carrier_id = $1 AND ($2::uuid IS NULL OR assigned_user_id = $2)",
        scope.carrier_id,
        scope.driver_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Newest first.
pub async fn list_transactions(
    connection: &mut PgConnection,
    scope: CardScope,
    filter: &TransactionFilter,
    page: &PageQuery,
) -> ApiResult<Page<FuelTransaction>> {
    let (before_time, before_id) = page.decode_cursor()?.unwrap_or((Timestamp::MAX, Uuid::max()));
    let mut card_ids = list_card_ids(connection, scope).await?;
    card_ids.retain(|id| filter.card_id.is_none_or(|card_id| card_id == *id));
    // Merges a page from each card's index, so no filter has to skip the rows of other cards.
    let ids = sqlx::query_scalar!(
        r#"SELECT latest.id AS "id!" FROM unnest($1::uuid[]) card (id)
           CROSS JOIN LATERAL (
               SELECT id, occurred_at FROM fuel_transactions
               WHERE card_id = card.id AND (occurred_at, id) < ($2, $3)
                 AND ($4::fuel_transaction_status IS NULL OR status = $4)
               ORDER BY occurred_at DESC, id DESC LIMIT $5
           ) latest
           ORDER BY latest.occurred_at DESC, latest.id DESC LIMIT $5"#,
        &card_ids,
        before_time.to_sqlx(),
        before_id,
        filter.status as Option<TransactionStatus>,
        page.get_row_limit(),
    )
    .fetch_all(&mut *connection)
    .await?;
    let transactions = find_transactions(connection, scope, &ids).await?;
    Ok(page.build_page(transactions, |transaction| (transaction.at, transaction.id)))
}

pub(super) async fn get_transaction(
    connection: &mut PgConnection,
    scope: CardScope,
    id: Uuid,
) -> ApiResult<FuelTransaction> {
    let transaction = find_transactions(connection, scope, &[id]).await?.pop();
    transaction
        .ok_or_else(|| ApiError::not_found("fuel_transaction_not_found", format!("transaction {id} does not exist")))
}

async fn find_transactions(
    connection: &mut PgConnection,
    scope: CardScope,
    ids: &[Uuid],
) -> ApiResult<Vec<FuelTransaction>> {
    Ok(sqlx::query_as!(
        FuelTransaction,
        r#"SELECT charge.id, card_id, card.last4 AS "card_last4!", charge.status, occurred_at AS at, station_id,
                  station_name, city, state, invoice_number, authorized_cents, decline_reason, declined_product,
                  total_cents, savings_cents, diesel_milligallons::float8 / 1000 AS "gallons!",
                  lines AS "lines: Json<Vec<ProductLine>>", receipt_document_id
           FROM fuel_transactions charge JOIN fuel_cards card ON card.id = charge.card_id
           WHERE charge.id = ANY ($1) AND card.carrier_id = $2 AND ($3::uuid IS NULL OR card.assigned_user_id = $3)
           ORDER BY occurred_at DESC, charge.id DESC"#,
        ids,
        scope.carrier_id,
        scope.driver_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Stores only the id. The document routes decide who may read the document.
pub(super) async fn set_receipt(
    connection: &mut PgConnection,
    scope: CardScope,
    id: Uuid,
    document_id: Option<Uuid>,
) -> ApiResult<FuelTransaction> {
    let transaction = get_transaction(connection, scope, id).await?;
    sqlx::query!("UPDATE fuel_transactions SET receipt_document_id = $2 WHERE id = $1", id, document_id)
        .execute(&mut *connection)
        .await?;
    publish_change(connection, scope.carrier_id).await?;
    Ok(FuelTransaction { receipt_document_id: document_id, ..transaction })
}
