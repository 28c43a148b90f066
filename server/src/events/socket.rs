//! The WebSocket endpoint. This is the only file that uses actix-web-actors.
#![allow(deprecated)]

use std::time::{Duration, Instant};

use actix::{Actor, ActorContext, ActorFutureExt, AsyncContext, StreamHandler, WrapFuture};
use actix_web::{HttpRequest, HttpResponse, get, web};
use actix_web_actors::ws;
use serde::Deserialize;
use utoipa_actix_web::service_config::ServiceConfig;

use super::subscription::{HEARTBEAT_INTERVAL, Subscription, SubscriptionEnd};
use super::{EventMessage, Topic};
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(10);
const CLIENT_TIMEOUT: Duration = Duration::from_secs(80);
const MAX_FRAME_BYTES: usize = 4096;
const SESSION_ENDED_CLOSE_CODE: u16 = 4401;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(open_event_socket);
}

/// Opens the WebSocket of live updates.
///
/// The client sends `{"token": "<session token>"}` first. The server answers with the topic `ready`,
/// then sends an `EventMessage` for each change and a `heartbeat` every 25 seconds. It closes with
/// code 4401 when the session ends. After any other close, reconnect and refetch.
#[utoipa::path(tag = "events", security(()), responses((status = 101, description = "WebSocket")))]
#[get("/events")]
async fn open_event_socket(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let socket = EventSocket { state, has_token: false, last_received_at: Instant::now() };
    ws::WsResponseBuilder::new(socket, &request, payload)
        .frame_size(MAX_FRAME_BYTES)
        .start()
        .map_err(|error| ApiError::bad_request("malformed_request", error.to_string()))
}

#[derive(Deserialize)]
struct AuthenticationMessage {
    token: String,
}

struct EventSocket {
    state: web::Data<AppState>,
    has_token: bool,
    last_received_at: Instant,
}

type Context = ws::WebsocketContext<EventSocket>;

impl EventSocket {
    fn authenticate_client(&mut self, text: &str, context: &mut Context) {
        let Ok(AuthenticationMessage { token }) = serde_json::from_str(text) else {
            return close_socket(context, SubscriptionEnd::SessionEnded);
        };
        self.has_token = true;
        let opening = Subscription::open(self.state.clone(), token).into_actor(self);
        context.spawn(opening.map(|result, socket, context| {
            socket.forward_result(result.map(|subscription| (Topic::Ready, subscription)), context);
        }));
    }

    /// Sends the topic and waits for the next one, or closes the socket.
    fn forward_result(&mut self, result: Result<(Topic, Subscription), SubscriptionEnd>, context: &mut Context) {
        let (topic, mut subscription) = match result {
            Ok(received) => received,
            Err(end) => return close_socket(context, end),
        };
        context.text(serde_json::json!(EventMessage { topic }).to_string());
        let next_result = async move { Ok((subscription.receive_topic().await?, subscription)) };
        context
            .spawn(next_result.into_actor(self).map(|result, socket, context| socket.forward_result(result, context)));
    }
}

fn close_socket(context: &mut Context, end: SubscriptionEnd) {
    let code = match end {
        SubscriptionEnd::SessionEnded => ws::CloseCode::Other(SESSION_ENDED_CLOSE_CODE),
        SubscriptionEnd::ReconnectRequired => ws::CloseCode::Restart,
    };
    context.close(Some(code.into()));
    context.stop();
}

impl Actor for EventSocket {
    type Context = Context;

    fn started(&mut self, context: &mut Context) {
        context.run_later(AUTHENTICATION_TIMEOUT, |socket, context| {
            if !socket.has_token {
                close_socket(context, SubscriptionEnd::ReconnectRequired);
            }
        });
        context.run_interval(HEARTBEAT_INTERVAL, |socket, context| {
            if socket.last_received_at.elapsed() > CLIENT_TIMEOUT {
                close_socket(context, SubscriptionEnd::ReconnectRequired);
            } else {
                context.ping(b"");
            }
        });
    }
}

impl StreamHandler<Result<ws::Message, ws::ProtocolError>> for EventSocket {
    fn handle(&mut self, message: Result<ws::Message, ws::ProtocolError>, context: &mut Context) {
        self.last_received_at = Instant::now();
        match message {
            Ok(ws::Message::Text(text)) if !self.has_token => self.authenticate_client(&text, context),
            Ok(ws::Message::Ping(payload)) => context.pong(&payload),
            Ok(ws::Message::Close(reason)) => {
                context.close(reason);
                context.stop();
            }
            Ok(_) => {}
            Err(_) => context.stop(),
        }
    }
}
