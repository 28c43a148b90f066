//! Live updates. An event names what changed and carries no data; the app refetches.
//!
//! A transaction inserts its events into `pending_events`. A relay on any server turns them into
//! PostgreSQL notifications, each server's listener passes those to its [`EventHub`], and the hub
//! passes them to the WebSockets of their audience. `NOTIFY` in the transaction itself would hold a
//! cluster-wide lock through the commit, and so serialize all writes.

mod hub;
mod listener;
mod socket;
mod subscription;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

pub use hub::EventHub;
pub use listener::start_listener;
pub use socket::configure_routes;

use crate::error::ApiResult;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Audience {
    /// The owner and the drivers of this carrier.
    Carrier(Uuid),
    /// The owner of this carrier.
    CarrierOwner(Uuid),
    User(Uuid),
    Everyone,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Topic {
    Account,
    Invoices,
    Payouts,
    Documents,
    Debtors,
    FuelStations,
    FuelCards,
    Loads,
    Support,
    Team,
    /// The socket is authenticated and subscribed.
    Ready,
    Heartbeat,
}

/// A text frame that the server sends on `/events`.
#[derive(Serialize, ToSchema)]
pub struct EventMessage {
    pub topic: Topic,
}

/// The event is delivered only if the surrounding transaction commits.
pub async fn publish_event(connection: &mut PgConnection, audience: Audience, topic: Topic) -> ApiResult<()> {
    publish_events(connection, [audience], topic).await
}

/// As [`publish_event`], for several audiences.
pub async fn publish_events(
    connection: &mut PgConnection,
    audiences: impl IntoIterator<Item = Audience>,
    topic: Topic,
) -> ApiResult<()> {
    let payloads: Vec<_> = audiences.into_iter().map(|audience| encode_event(audience, topic)).collect();
    sqlx::query!("INSERT INTO pending_events (payload) SELECT unnest($1::text[])", &payloads)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns the value of `pending_events.payload`.
pub fn encode_event(audience: Audience, topic: Topic) -> String {
    serde_json::json!((audience, topic)).to_string()
}
