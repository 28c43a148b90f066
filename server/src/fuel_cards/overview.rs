//! Cards as the app and the console show them.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::card::create_card_not_found;
use super::{CardScope, CardStatus, FuelAccount, Product, get_fuel_account};
use crate::auth::Member;
use crate::carriers::{CarrierStatus, get_carrier};
use crate::error::ApiResult;
use crate::local_period::LocalPeriod;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelCard {
    pub id: Uuid,
    pub carrier_id: Uuid,
    /// Null until the card is issued.
    pub last4: Option<String>,
    pub status: CardStatus,
    pub is_lost: bool,
    pub assigned_user_id: Option<Uuid>,
    pub assigned_user_name: Option<String>,
    pub truck_unit: Option<String>,
    pub daily_limit_cents: i64,
    pub allowed_products: Vec<Product>,
    /// Purchases and holds since midnight in the carrier's time zone.
    pub spent_today_cents: i64,
    pub daily_remaining_cents: i64,
    /// What an open-amount request would be approved for now.
    pub available_cents: i64,
    pub month_savings_cents: i64,
    pub month_diesel_milligallons: i64,
}

/// A member of the team to whom a card can be assigned.
#[derive(Debug, Serialize, ToSchema)]
#[schema(as = FuelCardAssignee)]
pub struct Assignee {
    id: Uuid,
    name: String,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FuelCardOverview {
    /// Cards in use first, then requests, then closed cards.
    cards: Vec<FuelCard>,
    month_savings_cents: i64,
    /// Null for a driver.
    account: Option<FuelAccount>,
    /// Empty for a driver.
    assignees: Vec<Assignee>,
}

/// Returns the cards in `scope`, without requests that were cancelled, and the carrier's credit line.
pub async fn list_cards(
    connection: &mut PgConnection,
    now: Timestamp,
    scope: CardScope,
) -> ApiResult<(Vec<FuelCard>, FuelAccount)> {
    let carrier = get_carrier(connection, scope.carrier_id).await?;
    let account = get_fuel_account(connection, now, carrier.id).await?;
    let spendable_credit_cents = if carrier.status == CarrierStatus::Verified { account.available_cents } else { 0 };
    let today = LocalPeriod::from_day_of(now, &carrier.time_zone)?;
    let month = LocalPeriod::from_month_of(now, &carrier.time_zone)?;
    let cards = sqlx::query_as!(
        FuelCard,
        r#"SELECT card.id, card.carrier_id, card.last4, card.status, card.is_lost, card.assigned_user_id,
                  coalesce(users.name, users.email) AS assigned_user_name, card.truck_unit, card.daily_limit_cents,
                  card.allowed_products AS "allowed_products: Vec<Product>",
                  spent_cents AS "spent_today_cents!",
                  greatest(card.daily_limit_cents - spent_cents, 0) AS "daily_remaining_cents!",
                  CASE card.status WHEN 'active' THEN greatest(least(card.daily_limit_cents - spent_cents, $8), 0)
                                   ELSE 0 END AS "available_cents!",
                  month.savings_cents AS "month_savings_cents!", month.milligallons AS "month_diesel_milligallons!"
           FROM fuel_cards card
           LEFT JOIN users ON users.id = card.assigned_user_id
           CROSS JOIN sum_spent_cents(card.id, $3, $4, $5) spent_cents
           CROSS JOIN LATERAL (
               SELECT coalesce(sum(savings_cents), 0)::bigint AS savings_cents,
                      coalesce(sum(diesel_milligallons), 0)::bigint AS milligallons
               FROM fuel_transactions WHERE card_id = card.id AND occurred_at >= $6 AND occurred_at < $7
           ) month
           WHERE card.carrier_id = $1 AND ($2::uuid IS NULL OR card.assigned_user_id = $2)
             AND (card.status <> 'closed' OR card.last4 IS NOT NULL)
           ORDER BY card.status = 'closed', card.status = 'requested', card.closed_at DESC, card.requested_at, card.id"#,
        carrier.id,
        scope.driver_id,
        today.start.to_sqlx(),
        today.end.to_sqlx(),
        now.to_sqlx(),
        month.start.to_sqlx(),
        month.end.to_sqlx(),
        spendable_credit_cents,
    )
    .fetch_all(connection)
    .await?;
    Ok((cards, account))
}

pub(super) async fn get_card(
    connection: &mut PgConnection,
    now: Timestamp,
    scope: CardScope,
    card_id: Uuid,
) -> ApiResult<FuelCard> {
    let (cards, _) = list_cards(connection, now, scope).await?;
    cards.into_iter().find(|card| card.id == card_id).ok_or_else(|| create_card_not_found(card_id))
}

pub(super) async fn get_overview(
    connection: &mut PgConnection,
    now: Timestamp,
    member: Member,
) -> ApiResult<FuelCardOverview> {
    let (cards, account) = list_cards(connection, now, member.into()).await?;
    let assignees = if member.is_owner() { list_assignees(connection, member.carrier_id).await? } else { Vec::new() };
    Ok(FuelCardOverview {
        month_savings_cents: cards.iter().map(|card| card.month_savings_cents).sum(),
        cards,
        account: member.is_owner().then_some(account),
        assignees,
    })
}

async fn list_assignees(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Vec<Assignee>> {
    Ok(sqlx::query_as!(
        Assignee,
        r#"SELECT id, coalesce(name, email) AS "name!" FROM users WHERE carrier_id = $1 ORDER BY role, 2"#,
        carrier_id,
    )
    .fetch_all(connection)
    .await?)
}
