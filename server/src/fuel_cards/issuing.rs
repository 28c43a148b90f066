//! Staff issue a requested card, and close one.

use jiff::Timestamp;
use serde::Deserialize;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::card::get_card_for_update;
use super::purchase::MAX_TEXT_LENGTH;
use super::{CardStatus, mail};
use crate::audit::Actor;
use crate::error::{ApiError, ApiResult, FieldErrors, MapConstraint};
use crate::notifications::{NotificationKind, notify_owner};
use crate::typed_values::parse_line;

/// All that is stored of a physical card.
#[derive(Debug, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct IssuedCard {
    pub processor_card_id: String,
    pub last4: String,
}

/// Activates a requested card. Returns its carrier's id.
pub async fn issue_card(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    card_id: Uuid,
    issued: &IssuedCard,
) -> ApiResult<Uuid> {
    let mut errors = FieldErrors::default();
    let processor_card_id = errors.check("processorCardId", parse_line(&issued.processor_card_id, MAX_TEXT_LENGTH));
    let last4 = issued.last4.trim();
    if last4.len() != 4 || !last4.bytes().all(|byte| byte.is_ascii_digit()) {
        errors.add("last4", "last4_invalid");
    }
    errors.into_result()?;

    let card = get_card_for_update(connection, None, card_id).await?;
    card.require_status(&[CardStatus::Requested])?;
    sqlx::query!(
        "UPDATE fuel_cards SET status = 'active', processor_card_id = $2, last4 = $3 WHERE id = $1",
        card_id,
        processor_card_id,
        last4,
    )
    .execute(&mut *connection)
    .await
    .map_constraint("fuel_cards_processor_id_unique", || {
        ApiError::invalid_field("processorCardId", "processor_card_id_taken")
    })?;
    notify_owner(connection, card.carrier_id, NotificationKind::Account, |language| {
        mail::write_issued_text(language, last4)
    })
    .await?;
    card.record_change(connection, now, actor, "fuel_card.issued", json!({ "last4": last4 })).await?;
    Ok(card.carrier_id)
}

/// Closes a card for good, or turns down a request. Purchases already made on it still settle.
/// Returns its carrier's id.
pub async fn close_card(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    card_id: Uuid,
    reason: &str,
) -> ApiResult<Uuid> {
    let reason = parse_line(reason, MAX_TEXT_LENGTH).map_err(|code| ApiError::invalid_field("reason", code))?;
    let card = get_card_for_update(connection, None, card_id).await?;
    card.require_status(&[CardStatus::Requested, CardStatus::Active, CardStatus::Locked])?;
    card.mark_closed(connection, now, false).await?;
    notify_owner(connection, card.carrier_id, NotificationKind::Account, |language| {
        mail::write_closed_text(language, card.last4.as_deref(), &reason)
    })
    .await?;
    card.record_change(connection, now, actor, "fuel_card.closed", json!({ "reason": reason })).await?;
    Ok(card.carrier_id)
}
