//! What a user does with a load: save it, or call its broker.

use jiff::Timestamp;
use sqlx::PgConnection;
use uuid::Uuid;

use super::response::{Load, create_not_found_error};
use crate::auth::Member;
use crate::error::{ApiResult, MapConstraint};
use crate::events::{Audience, Topic, publish_event};
use crate::money::format_cents;
use crate::support::{Requester, request_broker_call};

pub async fn save_load(connection: &mut PgConnection, user_id: Uuid, load_id: &str) -> ApiResult<()> {
    sqlx::query!("INSERT INTO saved_loads (user_id, load_id) VALUES ($1, $2) ON CONFLICT DO NOTHING", user_id, load_id)
        .execute(&mut *connection)
        .await
        .map_constraint("saved_loads_load_id_fkey", create_not_found_error)?;
    publish_event(connection, Audience::User(user_id), Topic::Loads).await
}

pub async fn unsave_load(connection: &mut PgConnection, user_id: Uuid, load_id: &str) -> ApiResult<()> {
    sqlx::query!("DELETE FROM saved_loads WHERE user_id = $1 AND load_id = $2", user_id, load_id)
        .execute(&mut *connection)
        .await?;
    publish_event(connection, Audience::User(user_id), Topic::Loads).await
}

/// Files a relay request in the user's support thread. Returns the reference to quote.
pub async fn request_relay_call(
    connection: &mut PgConnection,
    now: Timestamp,
    member: Member,
    load: &Load,
) -> ApiResult<String> {
    let reference = load.reference.as_ref().map(|reference| format!(", load {reference}")).unwrap_or_default();
    let summary = format!(
        "{} to {}, {}, {}, {} (MC {}){reference}",
        load.origin,
        load.destination,
        load.pickup_date.strftime("%b %-d"),
        format_cents(load.rate_cents),
        load.broker_name,
        load.broker_mc_number,
    );
    let requester = Requester { carrier_id: member.carrier_id, user_id: member.user_id };
    request_broker_call(connection, now, requester, &load.id, &summary).await
}
