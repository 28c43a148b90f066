//! Relays pending events through PostgreSQL, and receives those of all servers.

use std::time::Duration;

use actix_web::web;
use sqlx::PgPool;
use sqlx::postgres::PgListener;
use tokio::task::JoinHandle;

use crate::state::AppState;

const CHANNEL_NAME: &str = "milecairn_events";
const RELAY_INTERVAL: Duration = Duration::from_millis(100);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// Returns once the listener is subscribed. The task runs until it is aborted.
pub async fn start_listener(state: web::Data<AppState>) -> sqlx::Result<JoinHandle<()>> {
    let mut listener = connect_listener(&state.pool).await?;
    Ok(tokio::spawn(async move {
        loop {
            tokio::select! {
                () = forward_events(&state, listener) => {}
                () = relay_pending_events(&state.pool) => {}
            }
            tracing::warn!("the event listener lost its database connection");
            listener = reconnect_listener(&state.pool).await;
            // Notifications sent in between are lost, so every subscriber has to refetch.
            state.event_hub.disconnect_all();
        }
    }))
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    Ok(listener)
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        if let Ok(listener) = connect_listener(pool).await {
            return listener;
        }
    }
}

/// Returns when the connection is lost.
async fn forward_events(state: &AppState, mut listener: PgListener) {
    while let Ok(Some(notification)) = listener.try_recv().await {
        match serde_json::from_str(notification.payload()) {
            Ok((audience, topic)) => state.event_hub.dispatch_event(audience, topic),
            Err(error) => tracing::warn!(%error, "cannot parse an event"),
        }
    }
}

/// Never returns. PostgreSQL merges the equal notifications of one statement.
async fn relay_pending_events(pool: &PgPool) {
    loop {
        tokio::time::sleep(RELAY_INTERVAL).await;
        let relay = sqlx::query!(
            "WITH relayed AS (DELETE FROM pending_events RETURNING payload)
             SELECT count(pg_notify($1, payload)) FROM relayed",
            CHANNEL_NAME,
        );
        if let Err(error) = relay.fetch_one(pool).await {
            tracing::warn!(%error, "cannot relay pending events");
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    }
}
