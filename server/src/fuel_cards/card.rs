//! A card's stored record, and the changes that follow from changes to the team.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Product, publish_change};
use crate::audit::{Actor, record_audit};
use crate::carriers::lock_carrier;
use crate::error::{ApiError, ApiResult};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "fuel_card_status", rename_all = "snake_case")]
#[schema(as = FuelCardStatus)]
pub enum CardStatus {
    Requested,
    Active,
    Locked,
    Closed,
}

pub(super) struct CardRecord {
    pub id: Uuid,
    pub carrier_id: Uuid,
    pub status: CardStatus,
    pub last4: Option<String>,
    pub assigned_user_id: Option<Uuid>,
    pub truck_unit: Option<String>,
    pub daily_limit_cents: i64,
    pub allowed_products: Vec<Product>,
}

impl CardRecord {
    pub fn require_status(&self, expected_statuses: &[CardStatus]) -> ApiResult<()> {
        if expected_statuses.contains(&self.status) {
            return Ok(());
        }
        let code = match self.status {
            CardStatus::Requested => "card_not_issued",
            CardStatus::Active | CardStatus::Locked => "card_already_issued",
            CardStatus::Closed => "card_closed",
        };
        let message = format!("card {} is {:?}, expected one of {expected_statuses:?}", self.id, self.status);
        Err(ApiError::conflict(code, message))
    }

    /// Writes the audit row of a change to this card, and tells the carrier's open apps.
    pub async fn record_change(
        &self,
        connection: &mut PgConnection,
        now: Timestamp,
        actor: Actor,
        action: &str,
        details: Value,
    ) -> ApiResult<()> {
        record_audit(connection, now, actor, action, self.id, details).await?;
        publish_change(connection, self.carrier_id).await
    }

    pub async fn mark_closed(&self, connection: &mut PgConnection, now: Timestamp, is_lost: bool) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE fuel_cards SET status = 'closed', closed_at = $2, is_lost = $3 WHERE id = $1",
            self.id,
            now.to_sqlx(),
            is_lost,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}

pub(super) fn create_card_not_found(card_id: impl std::fmt::Display) -> ApiError {
    ApiError::not_found("card_not_found", format!("card {card_id} does not exist"))
}

/// Locks the card's carrier, then reads the card. With `carrier_id`, another carrier's card is not found.
pub(super) async fn get_card_for_update(
    connection: &mut PgConnection,
    carrier_id: Option<Uuid>,
    card_id: Uuid,
) -> ApiResult<CardRecord> {
    let owning_carrier_id = sqlx::query_scalar!("SELECT carrier_id FROM fuel_cards WHERE id = $1", card_id)
        .fetch_optional(&mut *connection)
        .await?
        .filter(|id| carrier_id.is_none_or(|expected_id| expected_id == *id))
        .ok_or_else(|| create_card_not_found(card_id))?;
    lock_carrier(connection, owning_carrier_id).await?;
    Ok(sqlx::query_as!(
        CardRecord,
        r#"SELECT id, carrier_id, status, last4, assigned_user_id, truck_unit, daily_limit_cents,
                  allowed_products AS "allowed_products: Vec<Product>"
           FROM fuel_cards WHERE id = $1"#,
        card_id,
    )
    .fetch_one(connection)
    .await?)
}

/// For a driver who leaves: locks their card, cancels a request for one, and unassigns both.
pub async fn release_user_card(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    stop_cards(connection, now, actor, carrier_id, Some(user_id)).await?;
    sqlx::query!(
        "UPDATE fuel_cards SET assigned_user_id = NULL WHERE carrier_id = $1 AND assigned_user_id = $2",
        carrier_id,
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// For a carrier that is closing its account: locks every card and cancels every request.
pub async fn lock_carrier_cards(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
) -> ApiResult<()> {
    stop_cards(connection, now, actor, carrier_id, None).await
}

async fn stop_cards(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    user_id: Option<Uuid>,
) -> ApiResult<()> {
    lock_carrier(connection, carrier_id).await?;
    let cards = sqlx::query!(
        "UPDATE fuel_cards
         SET status = CASE status WHEN 'active' THEN 'locked' ELSE 'closed' END::fuel_card_status,
             closed_at = CASE status WHEN 'requested' THEN $3::timestamptz END
         WHERE carrier_id = $1 AND status IN ('active', 'requested')
           AND ($2::uuid IS NULL OR assigned_user_id = $2)
         RETURNING id, status",
        carrier_id,
        user_id,
        now.to_sqlx(),
    )
    .fetch_all(&mut *connection)
    .await?;
    for card in cards {
        let action = if card.status == CardStatus::Locked { "fuel_card.locked" } else { "fuel_card.closed" };
        record_audit(connection, now, actor, action, card.id, json!({ "departedUserId": user_id })).await?;
    }
    publish_change(connection, carrier_id).await
}
