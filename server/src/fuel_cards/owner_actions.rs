//! What an owner does with a card.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::card::{create_card_not_found, get_card_for_update};
use super::{CardStatus, Product, publish_change};
use crate::audit::{Actor, record_audit};
use crate::auth::Owner;
use crate::carriers::{Carrier, lock_carrier};
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::typed_values::{parse_line, parse_optional};

const MAX_DAILY_LIMIT_CENTS: i64 = 1_000_000;
const MAX_TRUCK_UNIT_LENGTH: usize = 20;
const MAX_OPEN_CARD_COUNT: i64 = 200;

/// A card belongs to a member of the team, to a truck, or to both.
#[derive(Clone, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = FuelCardAssignment)]
pub struct Assignment {
    pub user_id: Option<Uuid>,
    pub truck_unit: Option<String>,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = FuelCardRequest)]
pub struct CardRequest {
    /// A repeated request with the same id has one effect.
    pub id: Option<Uuid>,
    pub assignment: Assignment,
    /// From 100 to 1,000,000.
    pub daily_limit_cents: i64,
    pub allowed_products: Vec<Product>,
}

/// An absent field stays as it is.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = FuelCardChanges)]
pub struct CardChanges {
    assignment: Option<Assignment>,
    daily_limit_cents: Option<i64>,
    allowed_products: Option<Vec<Product>>,
}

/// Returns the id of the requested card.
pub async fn request_card(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    request: CardRequest,
) -> ApiResult<Uuid> {
    let carrier = lock_carrier(connection, carrier_id).await?;
    let card_id = request.id.unwrap_or_else(Uuid::now_v7);
    let existing_carrier_id = sqlx::query_scalar!("SELECT carrier_id FROM fuel_cards WHERE id = $1", card_id)
        .fetch_optional(&mut *connection)
        .await?;
    match existing_carrier_id {
        Some(id) if id == carrier_id => return Ok(card_id),
        Some(_) => return Err(create_card_not_found(card_id)),
        None => {}
    }
    require_open_account(&carrier)?;
    require_card_count_below_limit(connection, carrier_id).await?;
    validate_daily_limit(request.daily_limit_cents)?;
    let assignment = validate_assignment(connection, carrier_id, card_id, request.assignment.clone()).await?;
    insert_requested_card(connection, now, actor, carrier_id, card_id, CardRequest { assignment, ..request }).await?;
    Ok(card_id)
}

async fn insert_requested_card(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    card_id: Uuid,
    request: CardRequest,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO fuel_cards
             (id, carrier_id, status, assigned_user_id, truck_unit, daily_limit_cents, allowed_products, requested_at)
         VALUES ($1, $2, 'requested', $3, $4, $5, $6, $7)",
        card_id,
        carrier_id,
        request.assignment.user_id,
        request.assignment.truck_unit,
        request.daily_limit_cents,
        normalize_products(&request.allowed_products)? as Vec<Product>,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    record_audit(connection, now, actor, "fuel_card.requested", card_id, json!(request)).await?;
    publish_change(connection, carrier_id).await
}

pub(super) async fn change_card(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    card_id: Uuid,
    changes: CardChanges,
) -> ApiResult<()> {
    let card = get_card_for_update(connection, Some(owner.carrier_id), card_id).await?;
    card.require_status(&[CardStatus::Requested, CardStatus::Active, CardStatus::Locked])?;
    let daily_limit_cents = changes.daily_limit_cents.unwrap_or(card.daily_limit_cents);
    validate_daily_limit(daily_limit_cents)?;
    let products = normalize_products(changes.allowed_products.as_ref().unwrap_or(&card.allowed_products))?;
    let assignment = match changes.assignment.clone() {
        Some(assignment) => validate_assignment(connection, card.carrier_id, card_id, assignment).await?,
        None => Assignment { user_id: card.assigned_user_id, truck_unit: card.truck_unit.clone() },
    };
    sqlx::query!(
        "UPDATE fuel_cards SET assigned_user_id = $2, truck_unit = $3, daily_limit_cents = $4, allowed_products = $5
         WHERE id = $1",
        card_id,
        assignment.user_id,
        assignment.truck_unit,
        daily_limit_cents,
        products as Vec<Product>,
    )
    .execute(&mut *connection)
    .await?;
    card.record_change(connection, now, owner.to_actor(), "fuel_card.changed", json!(changes)).await
}

/// Once this commits, no authorization can be approved on the card's earlier status, because
/// authorizations read it under the same lock. Setting the status that the card has changes nothing.
pub async fn set_card_locked(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    card_id: Uuid,
    is_locked: bool,
) -> ApiResult<()> {
    let card = get_card_for_update(connection, Some(owner.carrier_id), card_id).await?;
    card.require_status(&[CardStatus::Active, CardStatus::Locked])?;
    let (status, action) =
        if is_locked { (CardStatus::Locked, "fuel_card.locked") } else { (CardStatus::Active, "fuel_card.unlocked") };
    if card.status == status {
        return Ok(());
    }
    if !is_locked {
        require_open_account(&lock_carrier(connection, card.carrier_id).await?)?;
    }
    sqlx::query!("UPDATE fuel_cards SET status = $2 WHERE id = $1", card_id, status as CardStatus)
        .execute(&mut *connection)
        .await?;
    card.record_change(connection, now, owner.to_actor(), action, json!({})).await
}

/// Closes the card for good and, unless the account is closing, requests a replacement with the
/// same assignment and controls. A repeated report changes nothing.
pub(super) async fn report_card_lost(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    card_id: Uuid,
) -> ApiResult<()> {
    let card = get_card_for_update(connection, Some(owner.carrier_id), card_id).await?;
    if card.status == CardStatus::Closed {
        return Ok(());
    }
    card.require_status(&[CardStatus::Active, CardStatus::Locked])?;
    card.mark_closed(connection, now, true).await?;
    card.record_change(connection, now, owner.to_actor(), "fuel_card.reported_lost", json!({})).await?;

    if lock_carrier(connection, card.carrier_id).await?.closure_requested_at.is_some() {
        return Ok(());
    }
    let replacement = CardRequest {
        id: None,
        assignment: Assignment { user_id: card.assigned_user_id, truck_unit: card.truck_unit },
        daily_limit_cents: card.daily_limit_cents,
        allowed_products: card.allowed_products,
    };
    insert_requested_card(connection, now, owner.to_actor(), owner.carrier_id, Uuid::now_v7(), replacement).await
}

pub(super) async fn cancel_card_request(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    card_id: Uuid,
) -> ApiResult<()> {
    let card = get_card_for_update(connection, Some(owner.carrier_id), card_id).await?;
    if card.status == CardStatus::Closed {
        return Ok(());
    }
    card.require_status(&[CardStatus::Requested])?;
    card.mark_closed(connection, now, false).await?;
    card.record_change(connection, now, owner.to_actor(), "fuel_card.request_cancelled", json!({})).await
}

fn require_open_account(carrier: &Carrier) -> ApiResult<()> {
    match carrier.closure_requested_at.or(carrier.closed_at) {
        Some(_) => Err(ApiError::conflict("account_closing", format!("carrier {} is closing its account", carrier.id))),
        None => Ok(()),
    }
}

async fn require_card_count_below_limit(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<()> {
    let card_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM fuel_cards WHERE carrier_id = $1 AND status <> 'closed'"#,
        carrier_id,
    )
    .fetch_one(connection)
    .await?;
    if card_count >= MAX_OPEN_CARD_COUNT {
        let message = format!("a carrier is limited to {MAX_OPEN_CARD_COUNT} open cards");
        return Err(ApiError::unprocessable("too_many_cards", message));
    }
    Ok(())
}

fn validate_daily_limit(limit_cents: i64) -> ApiResult<()> {
    if (100..=MAX_DAILY_LIMIT_CENTS).contains(&limit_cents) {
        Ok(())
    } else {
        Err(ApiError::invalid_field("dailyLimitCents", "daily_limit_out_of_range"))
    }
}

fn normalize_products(products: &[Product]) -> ApiResult<Vec<Product>> {
    let mut products = products.to_vec();
    products.sort();
    products.dedup();
    if products.is_empty() {
        return Err(ApiError::invalid_field("allowedProducts", "product_required"));
    }
    Ok(products)
}

/// Returns `assignment` in canonical form. The carrier must be locked.
async fn validate_assignment(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    card_id: Uuid,
    assignment: Assignment,
) -> ApiResult<Assignment> {
    let user_id = assignment.user_id;
    let truck_unit = parse_optional(assignment.truck_unit.as_deref(), |text| parse_line(text, MAX_TRUCK_UNIT_LENGTH))
        .map_err(|code| ApiError::invalid_field("truckUnit", code))?;
    let facts = sqlx::query!(
        r#"SELECT EXISTS (SELECT FROM users WHERE id = $3 AND carrier_id = $1) AS "is_member!",
                  coalesce(bool_or(assigned_user_id = $3), false) AS "user_has_card!",
                  coalesce(bool_or(lower(truck_unit) = lower($4)), false) AS "truck_has_card!"
           FROM fuel_cards WHERE carrier_id = $1 AND id <> $2 AND status <> 'closed'"#,
        carrier_id,
        card_id,
        user_id,
        truck_unit,
    )
    .fetch_one(connection)
    .await?;

    let mut errors = FieldErrors::default();
    if user_id.is_none() && truck_unit.is_none() {
        errors.add("truckUnit", "assignment_required");
    }
    if user_id.is_some() && !facts.is_member {
        errors.add("userId", "assignee_not_member");
    }
    if facts.user_has_card {
        errors.add("userId", "assignee_has_card");
    }
    if facts.truck_has_card {
        errors.add("truckUnit", "truck_has_card");
    }
    errors.into_result()?;
    Ok(Assignment { user_id, truck_unit })
}
