//! The events of one session, for as long as that session is valid.

use actix_web::web;
use futures_util::future::select_all;
use tokio::sync::broadcast;
use tokio::time::{Duration, Instant, Interval, interval_at};

use super::{Audience, Topic};
use crate::auth::{SignedIn, authenticate_token};
use crate::error::ApiError;
use crate::state::AppState;
use crate::users::Role;

pub const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(25);

pub enum SubscriptionEnd {
    SessionEnded,
    /// Events may have been missed, or the user's audiences have changed.
    ReconnectRequired,
}

impl From<ApiError> for SubscriptionEnd {
    fn from(error: ApiError) -> Self {
        if error.status.is_client_error() { Self::SessionEnded } else { Self::ReconnectRequired }
    }
}

pub struct Subscription {
    state: web::Data<AppState>,
    token: String,
    user: SignedIn,
    receivers: Vec<broadcast::Receiver<Topic>>,
    heartbeat: Interval,
}

impl Subscription {
    pub async fn open(state: web::Data<AppState>, token: String) -> Result<Self, SubscriptionEnd> {
        let user = authenticate_token(&state, &token).await?;
        let receivers = list_audiences(&user).into_iter().map(|audience| state.event_hub.subscribe(audience)).collect();
        let heartbeat = interval_at(Instant::now() + HEARTBEAT_INTERVAL, HEARTBEAT_INTERVAL);
        Ok(Self { state, token, user, receivers, heartbeat })
    }

    pub async fn receive_topic(&mut self) -> Result<Topic, SubscriptionEnd> {
        let next_event = select_all(self.receivers.iter_mut().map(|receiver| Box::pin(receiver.recv())));
        let topic = tokio::select! {
            (result, ..) = next_event => result.map_err(|_| SubscriptionEnd::ReconnectRequired)?,
            _ = self.heartbeat.tick() => Topic::Heartbeat,
        };
        // Sign-out and removal publish `Account`. The heartbeat covers expiry and a lost event.
        if matches!(topic, Topic::Account | Topic::Heartbeat)
            && authenticate_token(&self.state, &self.token).await? != self.user
        {
            return Err(SubscriptionEnd::ReconnectRequired);
        }
        Ok(topic)
    }
}

fn list_audiences(user: &SignedIn) -> Vec<Audience> {
    let mut audiences = vec![Audience::User(user.user_id), Audience::Everyone];
    if let Some(carrier_id) = user.carrier_id {
        audiences.push(Audience::Carrier(carrier_id));
        if user.role == Role::Owner {
            audiences.push(Audience::CarrierOwner(carrier_id));
        }
    }
    audiences
}
