//! Settlements, voids and refunds. Any order of them gives the same balances: a void only ends a
//! hold, a refund is a transaction of its own, and a settlement depends on neither.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::authorization::find_card_for_update;
use super::card::create_card_not_found;
use super::credit::publish_balance_change;
use super::{Completion, Product, ProductLine, Purchase, TransactionStatus, publish_change};
use crate::error::ApiResult;
use crate::ledger::{FuelMovement, post_fuel_movement};

/// A card whose carrier the caller has locked.
#[derive(Clone, Copy)]
pub(super) struct ChargedCard {
    pub id: Uuid,
    pub carrier_id: Uuid,
}

/// A settled purchase or a refund that has the card, date and invoice number of another report.
struct PostedTransaction {
    id: Uuid,
    total_cents: i64,
    is_imported: bool,
}

/// Applies the event, unless `event_id` has been applied before.
pub async fn apply_completion(
    connection: &mut PgConnection,
    now: Timestamp,
    event_id: &str,
    completion: Completion,
) -> ApiResult<()> {
    let card = find_card_for_update(connection, &completion.processor_card_id)
        .await?
        .map(|card| ChargedCard { id: card.id, carrier_id: card.carrier_id })
        .ok_or_else(|| create_card_not_found(&completion.processor_card_id))?;
    let authorization_id = completion.authorization_id.as_deref();
    let insertion = sqlx::query!(
        "INSERT INTO card_events (id, card_id, authorization_id, received_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO NOTHING",
        event_id,
        card.id,
        authorization_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    if insertion.rows_affected() == 0 {
        return Ok(());
    }

    if let Some(purchase) = completion.purchase {
        record_event_purchase(connection, now, card, authorization_id, purchase).await?;
    }
    sqlx::query!(
        "UPDATE fuel_transactions SET status = 'voided'
         WHERE authorization_id = $1 AND card_id = $2 AND carrier_id = $3 AND status = 'pending'",
        authorization_id,
        card.id,
        card.carrier_id,
    )
    .execute(&mut *connection)
    .await?;
    publish_change(connection, card.carrier_id).await
}

/// The event replaces a statement's version of the same purchase, and corrects its amount.
async fn record_event_purchase(
    connection: &mut PgConnection,
    now: Timestamp,
    card: ChargedCard,
    authorization_id: Option<&str>,
    purchase: Purchase,
) -> ApiResult<()> {
    let imported = find_posted_transaction(connection, card, &purchase).await?.filter(|posted| posted.is_imported);
    let (id, posted_cents) = match imported {
        Some(imported) => (imported.id, imported.total_cents),
        None => (find_hold_id(connection, card, authorization_id, &purchase).await?.unwrap_or_else(Uuid::now_v7), 0),
    };
    post_purchase(connection, now, card, id, purchase, posted_cents, false).await?;
    publish_balance_change(connection, card.carrier_id).await
}

/// Records the purchase and returns `None`, or returns the total with which it is already recorded.
pub(super) async fn record_statement_purchase(
    connection: &mut PgConnection,
    now: Timestamp,
    card: ChargedCard,
    purchase: Purchase,
) -> ApiResult<Option<i64>> {
    if let Some(posted) = find_posted_transaction(connection, card, &purchase).await? {
        return Ok(Some(posted.total_cents));
    }
    let hold_id = match find_hold_id(connection, card, None, &purchase).await? {
        Some(hold_id) => Some(hold_id),
        None => find_unnumbered_hold_id(connection, card, &purchase).await?,
    };
    post_purchase(connection, now, card, hold_id.unwrap_or_else(Uuid::now_v7), purchase, 0, true).await?;
    Ok(None)
}

fn get_posted_status(purchase: &Purchase) -> TransactionStatus {
    if purchase.is_refund() { TransactionStatus::Refund } else { TransactionStatus::Settled }
}

async fn find_posted_transaction(
    connection: &mut PgConnection,
    card: ChargedCard,
    purchase: &Purchase,
) -> ApiResult<Option<PostedTransaction>> {
    Ok(sqlx::query_as!(
        PostedTransaction,
        "SELECT id, total_cents, is_imported FROM fuel_transactions
         WHERE card_id = $1 AND invoice_date = $2 AND invoice_number = $3 AND status = $4
         ORDER BY is_imported DESC LIMIT 1",
        card.id,
        purchase.invoice.date.to_sqlx(),
        purchase.invoice.normalize_number(),
        get_posted_status(purchase) as TransactionStatus,
    )
    .fetch_optional(connection)
    .await?)
}

/// Returns the approved authorization that the purchase settles: the one named, or else the one with its invoice.
async fn find_hold_id(
    connection: &mut PgConnection,
    card: ChargedCard,
    authorization_id: Option<&str>,
    purchase: &Purchase,
) -> ApiResult<Option<Uuid>> {
    if purchase.is_refund() {
        return Ok(None);
    }
    Ok(sqlx::query_scalar!(
        "SELECT id FROM fuel_transactions
         WHERE card_id = $1 AND status IN ('pending', 'voided', 'expired')
           AND (authorization_id = $2 OR ($2 IS NULL AND invoice_date = $3 AND invoice_number = $4))
         ORDER BY status LIMIT 1",
        card.id,
        authorization_id,
        purchase.invoice.date.to_sqlx(),
        purchase.invoice.normalize_number(),
    )
    .fetch_optional(connection)
    .await?)
}

/// Returns the pending hold without an invoice number that a statement's purchase settles: one at the same
/// station or in the same city, within 18 hours. That spans a day from noon, which a row without a time has,
/// in any time zone of the US. Of several it takes the smallest that covers the total, so that the rest stay held.
/// `carrier_id` is the key of the index of pending holds, which would otherwise be read whole.
async fn find_unnumbered_hold_id(
    connection: &mut PgConnection,
    card: ChargedCard,
    purchase: &Purchase,
) -> ApiResult<Option<Uuid>> {
    if purchase.is_refund() {
        return Ok(None);
    }
    Ok(sqlx::query_scalar!(
        "SELECT id FROM fuel_transactions
         WHERE carrier_id = $7 AND card_id = $1 AND status = 'pending' AND invoice_number IS NULL
           AND occurred_at BETWEEN $2::timestamptz - interval '18 hours' AND $2 + interval '18 hours'
           AND (state = $3) IS NOT FALSE
           AND (lower(station_name) = lower($4) OR lower(city) = lower($5))
         ORDER BY authorized_cents < $6, abs(authorized_cents - $6), occurred_at LIMIT 1",
        card.id,
        purchase.occurred_at.to_sqlx(),
        purchase.merchant.state,
        purchase.merchant.name,
        purchase.merchant.city,
        purchase.total_cents,
        card.carrier_id,
    )
    .fetch_optional(connection)
    .await?)
}

/// Writes the row `id`, and posts the difference between its total and `posted_cents`.
async fn post_purchase(
    connection: &mut PgConnection,
    now: Timestamp,
    card: ChargedCard,
    id: Uuid,
    mut purchase: Purchase,
    posted_cents: i64,
    is_imported: bool,
) -> ApiResult<()> {
    fill_posted_price(connection, &mut purchase).await?;
    sqlx::query!(
        "INSERT INTO fuel_transactions
             (id, carrier_id, card_id, status, occurred_at, station_id, station_name, city, state, invoice_date,
              invoice_number, total_cents, savings_cents, diesel_milligallons, diesel_cents, lines, is_imported)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
         ON CONFLICT (id) DO UPDATE
         SET (status, occurred_at, station_id, station_name, city, state, invoice_date, invoice_number, total_cents,
              savings_cents, diesel_milligallons, diesel_cents, lines, is_imported)
           = ($4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)",
        id,
        card.carrier_id,
        card.id,
        get_posted_status(&purchase) as TransactionStatus,
        purchase.occurred_at.to_sqlx(),
        purchase.merchant.station_id,
        purchase.merchant.name,
        purchase.merchant.city,
        purchase.merchant.state,
        purchase.invoice.date.to_sqlx(),
        purchase.invoice.normalize_number(),
        purchase.total_cents,
        purchase.lines.iter().map(ProductLine::calculate_savings_cents).sum::<i64>(),
        purchase.sum_diesel_lines(|line| line.milligallons),
        purchase.sum_diesel_lines(|line| line.amount_cents),
        json!(purchase.lines),
        is_imported,
    )
    .execute(&mut *connection)
    .await?;

    let change_cents = purchase.total_cents - posted_cents;
    let (movement, amount_cents) = if purchase.is_refund() {
        (FuelMovement::Refund, -change_cents)
    } else {
        (FuelMovement::Purchase, change_cents)
    };
    post_fuel_movement(connection, now, movement, card.carrier_id, id, amount_cents).await
}

/// Gives diesel lines that have no posted price the one from the price list, provided that exactly
/// one station fits and that its price was current at the time of the purchase.
async fn fill_posted_price(connection: &mut PgConnection, purchase: &mut Purchase) -> ApiResult<()> {
    let is_unpriced = |line: &ProductLine| line.product == Product::Diesel && line.posted_price_mills.is_none();
    if !purchase.lines.iter().any(is_unpriced) {
        return Ok(());
    }
    let merchant = &purchase.merchant;
    let stations = sqlx::query!(
        r#"SELECT diesel_mills, updated_at <= $5 AND $5 < updated_at + interval '24 hours' AS "is_current!"
           FROM fuel_stations
           WHERE id = $1 OR ($1 IS NULL AND state = $2 AND lower(city) = lower($3) AND lower(name) = lower($4))
           LIMIT 2"#,
        merchant.station_id,
        merchant.state,
        merchant.city,
        merchant.name,
        purchase.occurred_at.to_sqlx(),
    )
    .fetch_all(connection)
    .await?;
    if let [station] = stations.as_slice()
        && station.is_current
    {
        for line in purchase.lines.iter_mut().filter(|line| is_unpriced(line)) {
            line.posted_price_mills = Some(station.diesel_mills.into());
        }
    }
    Ok(())
}
