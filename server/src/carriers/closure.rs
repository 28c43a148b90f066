//! Closing a carrier's account. The owner asks, and staff close it once nothing is owed.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde_json::json;
use sqlx::PgConnection;
use uuid::Uuid;

use super::lock_carrier;
use crate::audit::{Actor, record_audit};
use crate::auth::Owner;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::fuel_cards::lock_carrier_cards;
use crate::ledger::get_carrier_balances;
use crate::notifications::{MailText, NotificationKind, notify_owner};
use crate::support::{self, Requester};
use crate::team::{delete_user, detach_user};
use crate::users::{Language, Role};

/// Locks every card and files the request with support.
pub async fn request_closure(connection: &mut PgConnection, now: Timestamp, owner: Owner) -> ApiResult<()> {
    if lock_carrier(connection, owner.carrier_id).await?.closure_requested_at.is_some() {
        return Ok(());
    }
    lock_carrier_cards(connection, now, owner.to_actor(), owner.carrier_id).await?;
    support::request_account_closure(
        connection,
        now,
        Requester { carrier_id: owner.carrier_id, user_id: owner.user_id },
    )
    .await?;
    set_closure_request(connection, owner.carrier_id, Some(now)).await?;
    record_audit(connection, now, owner.to_actor(), "carrier.closure_requested", owner.carrier_id, json!({})).await
}

/// The cards stay locked until the owner unlocks them.
pub async fn cancel_closure_request(connection: &mut PgConnection, now: Timestamp, owner: Owner) -> ApiResult<()> {
    if lock_carrier(connection, owner.carrier_id).await?.closure_requested_at.is_none() {
        return Ok(());
    }
    support::resolve_closure_requests(connection, now, owner.carrier_id).await?;
    set_closure_request(connection, owner.carrier_id, None).await?;
    record_audit(connection, now, owner.to_actor(), "carrier.closure_cancelled", owner.carrier_id, json!({})).await
}

/// Removes the drivers and erases the owner. Invoices, documents and the ledger are kept.
pub async fn close_carrier(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
) -> ApiResult<()> {
    let carrier = lock_carrier(connection, carrier_id).await?;
    if carrier.closed_at.is_some() {
        return Err(ApiError::conflict("carrier_closed", format!("carrier {carrier_id} is already closed")));
    }
    if carrier.closure_requested_at.is_none() {
        return Err(ApiError::conflict("closure_not_requested", "the owner has not asked to close this account"));
    }
    let open_items = list_open_items(connection, carrier_id).await?;
    if !open_items.is_empty() {
        return Err(ApiError::conflict(
            "carrier_has_open_items",
            format!("the carrier still has {}", open_items.join(", ")),
        ));
    }

    lock_carrier_cards(connection, now, actor, carrier_id).await?;
    support::resolve_closure_requests(connection, now, carrier_id).await?;
    notify_owner(connection, carrier_id, NotificationKind::Account, write_closure_text).await?;
    sqlx::query!(
        "WITH deleted_invitations AS (DELETE FROM invitations WHERE carrier_id = $1)
         UPDATE carriers SET status = 'suspended', closed_at = $2 WHERE id = $1",
        carrier_id,
        now.to_sqlx(),
    )
    .execute(&mut *connection)
    .await?;
    // A statement of its own, so that it sees a driver whose acceptance the deletion waited for.
    let members = sqlx::query!("SELECT id, role FROM users WHERE carrier_id = $1", carrier_id)
        .fetch_all(&mut *connection)
        .await?;
    for member in members {
        detach_user(connection, now, actor, carrier_id, member.id).await?;
        if member.role == Role::Owner {
            delete_user(connection, now, actor, member.id).await?;
        }
    }
    record_audit(connection, now, actor, "carrier.closed", carrier_id, json!({})).await
}

/// Names each kind of thing that is still owed, or may become so, in either direction.
async fn list_open_items(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Vec<&'static str>> {
    let balances = get_carrier_balances(connection, carrier_id).await?;
    let row = sqlx::query!(
        r#"SELECT EXISTS (SELECT FROM invoices WHERE carrier_id = $1
                          AND status IN ('submitted', 'in_review', 'approved', 'funded')) AS "has_invoices!",
                  EXISTS (SELECT FROM payouts WHERE carrier_id = $1
                          AND (status IN ('pending', 'in_transit') OR is_awaiting_replacement)) AS "has_payouts!",
                  EXISTS (SELECT FROM fuel_transactions WHERE carrier_id = $1 AND status = 'pending') AS "has_holds!""#,
        carrier_id,
    )
    .fetch_one(connection)
    .await?;
    let items = [
        (row.has_invoices, "open invoices"),
        (row.has_payouts, "unpaid payouts"),
        (row.has_holds, "pending card purchases"),
        (balances.fuel_cents != 0, "a fuel balance"),
        (balances.charges_cents != 0, "open charges"),
    ];
    Ok(items.into_iter().filter_map(|(is_open, name)| is_open.then_some(name)).collect())
}

async fn set_closure_request(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    requested_at: Option<Timestamp>,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE carriers SET closure_requested_at = $2 WHERE id = $1",
        carrier_id,
        requested_at.map(ToSqlx::to_sqlx)
    )
    .execute(&mut *connection)
    .await?;
    publish_event(connection, Audience::CarrierOwner(carrier_id), Topic::Account).await
}

fn write_closure_text(language: Language) -> MailText {
    match language {
        Language::En => MailText::new(
            "Your Milecairn account is closed",
            "Nothing is owed either way, and your sign-in has been erased. Thank you for hauling with us.",
        ),
        Language::Es => MailText::new(
            "Tu cuenta de Milecairn está cerrada",
            "No queda ningún saldo pendiente y tu acceso fue borrado. Gracias por rodar con nosotros.",
        ),
    }
}
