//! Listing, removing and deleting users.

use jiff::Timestamp;
use jiff_sqlx::ToSqlx;
use serde::Serialize;
use serde_json::json;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::audit::{Actor, record_audit};
use crate::auth::{Owner, SignedIn, delete_user_sessions};
use crate::carriers::lock_carrier;
use crate::error::{ApiError, ApiResult};
use crate::events::{Audience, Topic, publish_event};
use crate::users::Role;

#[derive(Serialize, ToSchema)]
pub struct TeamMember {
    id: Uuid,
    email: String,
    name: Option<String>,
    role: Role,
}

/// The owner comes first.
pub async fn list_members(connection: &mut PgConnection, carrier_id: Uuid) -> ApiResult<Vec<TeamMember>> {
    Ok(sqlx::query_as!(
        TeamMember,
        "SELECT id, email, name, role FROM users WHERE carrier_id = $1 ORDER BY role, name, email",
        carrier_id,
    )
    .fetch_all(connection)
    .await?)
}

pub async fn remove_driver(
    connection: &mut PgConnection,
    now: Timestamp,
    owner: Owner,
    user_id: Uuid,
) -> ApiResult<()> {
    if user_id == owner.user_id {
        return Err(ApiError::conflict("owner_not_removable", "the owner cannot be removed from the team"));
    }
    detach_user(connection, now, owner.to_actor(), owner.carrier_id, user_id).await
}

/// Deletes the account of a driver or of a user with no carrier. An owner's is closed by staff.
pub async fn delete_own_account(connection: &mut PgConnection, now: Timestamp, user: SignedIn) -> ApiResult<()> {
    let actor = Actor::User(user.user_id);
    if let Some(carrier_id) = user.carrier_id {
        if user.role == Role::Owner {
            return Err(ApiError::conflict("closure_request_required", "an owner uses POST /carrier/closure-request"));
        }
        detach_user(connection, now, actor, carrier_id, user.user_id).await?;
    }
    delete_user(connection, now, actor, user.user_id).await
}

/// Takes the user off the carrier, ends their sessions and locks their card. They can sign in
/// again as a user with no carrier.
pub async fn detach_user(
    connection: &mut PgConnection,
    now: Timestamp,
    actor: Actor,
    carrier_id: Uuid,
    user_id: Uuid,
) -> ApiResult<()> {
    lock_carrier(connection, carrier_id).await?;
    sqlx::query!(
        "UPDATE users SET carrier_id = NULL, role = DEFAULT WHERE id = $1 AND carrier_id = $2 RETURNING id",
        user_id,
        carrier_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::not_found("member_not_found", format!("user {user_id} is not on this team")))?;
    crate::fuel_cards::release_user_card(connection, now, actor, carrier_id, user_id).await?;
    delete_user_sessions(connection, user_id).await?;
    record_audit(connection, now, actor, "member.removed", carrier_id, json!({ "userId": user_id })).await?;
    publish_event(connection, Audience::CarrierOwner(carrier_id), Topic::Team).await
}

/// Erases the name and address of a user with no carrier. The row stays for the records that
/// refer to it.
pub async fn delete_user(connection: &mut PgConnection, now: Timestamp, actor: Actor, user_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH deleted_truck AS (DELETE FROM trucks WHERE user_id = $1)
         UPDATE users SET email = '', name = NULL, deleted_at = $2 WHERE id = $1 AND carrier_id IS NULL RETURNING id",
        user_id,
        now.to_sqlx(),
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| ApiError::conflict("already_member", format!("user {user_id} belongs to a carrier")))?;
    delete_user_sessions(connection, user_id).await?;
    record_audit(connection, now, actor, "user.deleted", user_id, json!({})).await
}
