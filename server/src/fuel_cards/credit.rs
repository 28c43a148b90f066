//! A carrier's credit line: its limit, its balance and its repayments.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::publish_change;
use super::purchase::MAX_TEXT_LENGTH;
use crate::audit::{Actor, record_audit};
use crate::carriers::lock_carrier;
use crate::error::{ApiError, ApiResult, MapConstraint};
use crate::events::{Audience, Topic, publish_event};
use crate::ledger::{FuelMovement, get_carrier_balances, post_fuel_movement};
use crate::typed_values::parse_line;

const MAX_CREDIT_LIMIT_CENTS: i64 = 100_000_000;
const LISTED_REPAYMENT_COUNT: i64 = 20;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelAccount {
    pub credit_limit_cents: i64,
    /// Negative when a refund arrived after its purchase was repaid.
    pub balance_cents: i64,
    pub held_cents: i64,
    /// The limit less the balance and the holds, and at least 0.
    pub available_cents: i64,
}

pub struct Repayment {
    pub id: Uuid,
    pub amount_cents: i64,
    pub reference: String,
    pub recorded_at: Timestamp,
    pub is_reversed: bool,
}

pub async fn get_fuel_account(
    connection: &mut PgConnection,
    now: Timestamp,
    carrier_id: Uuid,
) -> ApiResult<FuelAccount> {
    let row = sqlx::query!(
        r#"SELECT coalesce((SELECT limit_cents FROM fuel_credit_limits WHERE carrier_id = $1), 0) AS "limit_cents!",
                  coalesce((SELECT fuel_cents FROM carrier_balances WHERE carrier_id = $1), 0) AS "balance_cents!",
                  sum_held_cents($1, $2) AS "held_cents!""#,
        carrier_id,
        now.to_sqlx(),
    )
    .fetch_one(connection)
    .await?;
    Ok(FuelAccount {
        credit_limit_cents: row.limit_cents,
        balance_cents: row.balance_cents,
        held_cents: row.held_cents,
        available_cents: (row.limit_cents - row.balance_cents - row.held_cents).max(0),
    })
}

pub async fn set_credit_limit(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    limit_cents: i64,
) -> ApiResult<()> {
    if !(0..=MAX_CREDIT_LIMIT_CENTS).contains(&limit_cents) {
        return Err(ApiError::invalid_field("creditLimit", "credit_limit_out_of_range"));
    }
    lock_carrier(connection, carrier_id).await?;
    sqlx::query!(
        "INSERT INTO fuel_credit_limits (carrier_id, limit_cents) VALUES ($1, $2)
         ON CONFLICT (carrier_id) DO UPDATE SET limit_cents = $2",
        carrier_id,
        limit_cents,
    )
    .execute(&mut *connection)
    .await?;
    let details = json!({ "limitCents": limit_cents });
    record_audit(connection, now, actor, "carrier.fuel_credit_limit_set", carrier_id, details).await?;
    publish_change(connection, carrier_id).await
}

/// `reference` is the bank's or the check's number. It is unique per carrier, so a form that is sent
/// twice records one payment.
pub async fn record_repayment(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    amount_cents: i64,
    reference: &str,
) -> ApiResult<()> {
    let reference =
        parse_line(reference, MAX_TEXT_LENGTH).map_err(|code| ApiError::invalid_field("reference", code))?;
    lock_carrier(connection, carrier_id).await?;
    let balance_cents = get_carrier_balances(connection, carrier_id).await?.fuel_cents;
    if !(1..=balance_cents).contains(&amount_cents) {
        return Err(ApiError::invalid_field("amount", "repayment_out_of_range"));
    }
    let repayment_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO fuel_repayments (id, carrier_id, amount_cents, reference, recorded_at) VALUES ($1, $2, $3, $4, $5)",
        repayment_id,
        carrier_id,
        amount_cents,
        reference,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await
    .map_constraint("fuel_repayments_reference_unique", || {
        ApiError::invalid_field("reference", "repayment_reference_taken")
    })?;
    let details = json!({ "carrierId": carrier_id, "amountCents": amount_cents, "reference": reference });
    record_audit(connection, now, actor, "fuel_repayment.recorded", repayment_id, details).await?;
    post_balance_change(connection, now, FuelMovement::Repayment, carrier_id, repayment_id, amount_cents).await
}

/// Restores the balance after a payment that bounced or was recorded by mistake.
pub async fn reverse_repayment(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    repayment_id: Uuid,
) -> ApiResult<()> {
    lock_carrier(connection, carrier_id).await?;
    let amount_cents = sqlx::query_scalar!(
        "UPDATE fuel_repayments SET reversed_at = $3 WHERE id = $1 AND carrier_id = $2 AND reversed_at IS NULL
         RETURNING amount_cents",
        repayment_id,
        carrier_id,
        now.to_sqlx(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::conflict(
            "repayment_not_reversible",
            format!("repayment {repayment_id} is unknown or already reversed"),
        )
    })?;
    record_audit(connection, now, actor, "fuel_repayment.reversed", repayment_id, json!({})).await?;
    post_balance_change(connection, now, FuelMovement::Repayment, carrier_id, repayment_id, -amount_cents).await
}

/// Returns the carrier's latest repayments, newest first.
pub async fn list_repayments(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Vec<Repayment>> {
    Ok(sqlx::query_as!(
        Repayment,
        r#"SELECT id, amount_cents, reference, recorded_at, reversed_at IS NOT NULL AS "is_reversed!"
           FROM fuel_repayments WHERE carrier_id = $1 ORDER BY recorded_at DESC, id DESC LIMIT $2"#,
        carrier_id,
        LISTED_REPAYMENT_COUNT,
    )
    .fetch_all(connection)
    .await?)
}

async fn post_balance_change(
    connection: &mut PgConnection,
    now: Timestamp,
    movement: FuelMovement,
    carrier_id: Uuid,
    reference_id: Uuid,
    amount_cents: i64,
) -> ApiResult<()> {
    post_fuel_movement(connection, now, movement, carrier_id, reference_id, amount_cents).await?;
    publish_balance_change(connection, carrier_id).await
}

pub(super) async fn publish_balance_change(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<()> {
    // The preview of an advance shows the balance that it could repay.
    publish_event(connection, Audience::CarrierOwner(carrier_id), Topic::Payouts).await?;
    publish_change(connection, carrier_id).await
}
