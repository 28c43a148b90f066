//! Authorizations and their holds. An approval takes three statements: lock, read and insert.

use jiff::{SignedDuration, Timestamp};
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Authorization, DeclineReason, Product, SpendingControls, TransactionStatus, mail, publish_change};
use crate::carriers::{CarrierStatus, load_time_zone, lock_carrier};
use crate::error::ApiResult;
use crate::events::{Audience, Topic, encode_event};
use crate::local_period::LocalPeriod;
use crate::notifications::{NotificationKind, notify_owner};

const HOLD_LIFETIME: SignedDuration = SignedDuration::from_hours(72);
/// A driver who is declined tries again. Repeats within this time send the owner no more mail.
const DECLINE_MAIL_INTERVAL: SignedDuration = SignedDuration::from_mins(15);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = AuthorizationRefusal)]
pub enum Refusal {
    CardUnknown,
    /// The authorization's settlement or void arrived before it.
    AlreadyCompleted,
    /// A field is missing, malformed or out of range.
    RequestInvalid,
    InternalError,
    /// The only kind that is recorded and shown to the carrier.
    #[serde(untagged)]
    Declined(DeclineReason),
}

#[derive(Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuthorizationResponse {
    pub approved: bool,
    /// The amount at which the pump must stop.
    pub approved_cents: i64,
    /// What the pump or the till may sell.
    pub allowed_products: Vec<Product>,
    #[schema(value_type = Option<String>, required)]
    pub decline_reason: Option<Refusal>,
}

impl From<Refusal> for AuthorizationResponse {
    fn from(refusal: Refusal) -> Self {
        Self { approved: false, approved_cents: 0, allowed_products: Vec::new(), decline_reason: Some(refusal) }
    }
}

/// The columns of a card that never change, with those of its locked carrier.
pub(super) struct ProcessorCard {
    pub id: Uuid,
    pub carrier_id: Uuid,
    last4: String,
    carrier_status: CarrierStatus,
    time_zone: String,
}

type Decision = Result<i64, DeclineReason>;

/// Finds a card by the processor's id, and locks its carrier.
pub(super) async fn find_card_for_update(
    connection: &mut PgConnection,
    processor_card_id: &str,
) -> ApiResult<Option<ProcessorCard>> {
    Ok(sqlx::query_as!(
        ProcessorCard,
        r#"SELECT card.id, card.carrier_id, card.last4 AS "last4!", carrier.status AS carrier_status, carrier.time_zone
           FROM fuel_cards card JOIN carriers carrier ON carrier.id = card.carrier_id
           WHERE card.processor_card_id = $1 FOR NO KEY UPDATE OF carrier"#,
        processor_card_id,
    )
    .fetch_optional(connection)
    .await?)
}

/// Decides on the request and records its hold or its decline. A repeated `event_id` gets the first answer.
pub async fn authorize_purchase(
    connection: &mut PgConnection,
    now: Timestamp,
    event_id: &str,
    request: &Authorization,
) -> ApiResult<AuthorizationResponse> {
    let Some(card) = find_card_for_update(connection, &request.card_id).await? else {
        return Ok(Refusal::CardUnknown.into());
    };
    // A statement of its own: the one that waited for the lock has a snapshot from before the wait.
    let today = LocalPeriod::from_day_of(now, &load_time_zone(&card.time_zone)?)?;
    let row = sqlx::query!(
        r#"SELECT card.status, card.allowed_products AS "allowed_products: Vec<Product>",
                  card.daily_limit_cents - sum_spent_cents(card.id, $3, $4, $5) AS "daily_remaining_cents!",
                  coalesce(credit.limit_cents, 0) - coalesce(balance.fuel_cents, 0)
                      - sum_held_cents(card.carrier_id, $5) AS "credit_remaining_cents!",
                  earlier.authorized_cents AS "earlier_cents?",
                  earlier.decline_reason AS "earlier_decline_reason?",
                  EXISTS (SELECT FROM card_events WHERE authorization_id = $2) AS "is_completed!"
           FROM fuel_cards card
           LEFT JOIN fuel_credit_limits credit ON credit.carrier_id = card.carrier_id
           LEFT JOIN carrier_balances balance ON balance.carrier_id = card.carrier_id
           LEFT JOIN fuel_transactions earlier ON earlier.authorization_id = $2
           WHERE card.id = $1"#,
        card.id,
        event_id,
        today.start.to_sqlx(),
        today.end.to_sqlx(),
        now.to_sqlx(),
    )
    .fetch_one(&mut *connection)
    .await?;

    if let Some(decision) = row.earlier_decline_reason.map(Err).or(row.earlier_cents.map(Ok)) {
        return Ok(build_response(decision, row.allowed_products));
    }
    if row.is_completed {
        return Ok(Refusal::AlreadyCompleted.into());
    }

    let controls = SpendingControls {
        card_status: row.status,
        is_carrier_verified: card.carrier_status == CarrierStatus::Verified,
        allowed_products: row.allowed_products,
        daily_remaining_cents: row.daily_remaining_cents,
        credit_remaining_cents: row.credit_remaining_cents,
    };
    let decision = controls.decide_authorization(request.amount_cents, &request.products);
    if let Err(reason) = decision {
        notify_owner_of_decline(connection, now, &card, request, reason).await?;
    }
    let blocked_product = controls.find_blocked_product(&request.products);
    insert_authorization(connection, now, event_id, &card, request, decision, blocked_product).await?;
    Ok(build_response(decision, controls.allowed_products))
}

fn build_response(decision: Decision, allowed_products: Vec<Product>) -> AuthorizationResponse {
    match decision {
        Ok(approved_cents) => {
            AuthorizationResponse { approved: true, approved_cents, allowed_products, decline_reason: None }
        }
        Err(reason) => Refusal::Declined(reason).into(),
    }
}

/// Also publishes the change, in the same round trip.
async fn insert_authorization(
    connection: &mut PgConnection,
    now: Timestamp,
    event_id: &str,
    card: &ProcessorCard,
    request: &Authorization,
    decision: Decision,
    blocked_product: Option<Product>,
) -> ApiResult<()> {
    let (status, authorized_cents, hold_expires_at) = match decision {
        Ok(hold_cents) => (TransactionStatus::Pending, Some(hold_cents), Some((now + HOLD_LIFETIME).to_sqlx())),
        Err(_) => (TransactionStatus::Declined, request.amount_cents, None),
    };
    let invoice = request.invoice.as_ref();
    sqlx::query!(
        "WITH published AS (INSERT INTO pending_events (payload) VALUES ($17))
         INSERT INTO fuel_transactions
             (id, carrier_id, card_id, status, occurred_at, station_id, station_name, city, state, invoice_date,
              invoice_number, authorization_id, authorized_cents, hold_expires_at, decline_reason, declined_product)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)",
        Uuid::now_v7(),
        card.carrier_id,
        card.id,
        status as TransactionStatus,
        now.to_sqlx(),
        request.merchant.station_id,
        request.merchant.name,
        request.merchant.city,
        request.merchant.state,
        invoice.map(|invoice| invoice.date.to_sqlx()),
        invoice.map(|invoice| invoice.normalize_number()),
        event_id,
        authorized_cents,
        hold_expires_at,
        decision.err() as Option<DeclineReason>,
        blocked_product as Option<Product>,
        encode_event(Audience::Carrier(card.carrier_id), Topic::FuelCards),
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn notify_owner_of_decline(
    connection: &mut PgConnection,
    now: Timestamp,
    card: &ProcessorCard,
    request: &Authorization,
    reason: DeclineReason,
) -> ApiResult<()> {
    let is_repeat = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM fuel_transactions
                          WHERE card_id = $1 AND occurred_at > $2 AND decline_reason = $3) AS "is_repeat!""#,
        card.id,
        (now - DECLINE_MAIL_INTERVAL).to_sqlx(),
        reason as DeclineReason,
    )
    .fetch_one(&mut *connection)
    .await?;
    if is_repeat {
        return Ok(());
    }
    notify_owner(connection, card.carrier_id, NotificationKind::CardDeclined, |language| {
        mail::write_decline_text(language, &card.last4, request, reason)
    })
    .await
}

/// Marks the holds that have outlived `HOLD_LIFETIME`, in one transaction per carrier.
pub async fn expire_holds(pool: &PgPool, now: Timestamp) -> ApiResult<()> {
    let carrier_ids = sqlx::query_scalar!(
        "SELECT DISTINCT carrier_id FROM fuel_transactions WHERE status = 'pending' AND hold_expires_at <= $1",
        now.to_sqlx(),
    )
    .fetch_all(pool)
    .await?;
    for carrier_id in carrier_ids {
        let mut transaction = pool.begin().await?;
        lock_carrier(&mut transaction, carrier_id).await?;
        sqlx::query!(
            "UPDATE fuel_transactions SET status = 'expired'
             WHERE carrier_id = $1 AND status = 'pending' AND hold_expires_at <= $2",
            carrier_id,
            now.to_sqlx(),
        )
        .execute(&mut *transaction)
        .await?;
        publish_change(&mut transaction, carrier_id).await?;
        transaction.commit().await?;
    }
    Ok(())
}
