//! The endpoint that the card processor calls.

use std::time::Duration;

use actix_web::{HttpRequest, HttpResponse, post, web};
use jiff::Timestamp;

use super::authorization::{AuthorizationResponse, Refusal, authorize_purchase};
use super::purchase::MAX_TEXT_LENGTH;
use super::signature::create_refusal;
use super::{Authorization, CardEvent, Completion, WebhookMessage, apply_completion};
use crate::error::{ApiError, ApiResult};
use crate::http::read_json_bytes;
use crate::state::AppState;

/// Receives a card event, signed as Standard Webhooks specifies.
#[utoipa::path(
    tag = "webhooks",
    security(()),
    params(
        ("webhook-id" = String, Header, description = "The processor's id of the event"),
        ("webhook-timestamp" = i64, Header, description = "Unix seconds at which this attempt was signed"),
        ("webhook-signature" = String, Header),
    ),
    request_body = CardEvent,
    responses(
        (status = 200, description = "The decision on an authorization", body = AuthorizationResponse),
        (status = 204, description = "The settlement, void or refund is recorded"),
    ),
)]
#[post("/webhooks/card-events")]
pub(super) async fn receive_card_event(
    state: web::Data<AppState>,
    request: HttpRequest,
    payload: web::Payload,
) -> ApiResult<HttpResponse> {
    let body = read_json_bytes(payload).await?;
    let now = state.clock.now();
    let event_id = verify_request(&state, now, &request, &body)?;
    let event = match parse_event(now, &body) {
        Ok(event) => event,
        Err(error) if is_authorization(&body) => {
            tracing::warn!(event_id, ?error, "authorization is invalid");
            return Ok(HttpResponse::Ok().json(AuthorizationResponse::from(Refusal::RequestInvalid)));
        }
        Err(error) => return Err(error),
    };

    let (processor_card_id, authorization_id, purchase) = match event {
        CardEvent::Authorization(authorization) => {
            return Ok(HttpResponse::Ok().json(decide_or_decline(&state, now, event_id, &authorization).await));
        }
        CardEvent::Settlement { card_id, authorization_id, purchase } => (card_id, authorization_id, Some(purchase)),
        CardEvent::Void { card_id, authorization_id } => (card_id, Some(authorization_id), None),
        CardEvent::Refund { card_id, purchase } => (card_id, None, Some(purchase.negate_amounts())),
    };
    let mut transaction = state.pool.begin().await?;
    apply_completion(&mut transaction, now, event_id, Completion { processor_card_id, authorization_id, purchase })
        .await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

fn parse_event(now: Timestamp, body: &[u8]) -> ApiResult<CardEvent> {
    let event: CardEvent =
        serde_json::from_slice(body).map_err(|error| ApiError::bad_request("malformed_request", error.to_string()))?;
    event.normalize(now)
}

fn is_authorization(body: &[u8]) -> bool {
    serde_json::from_slice::<serde_json::Value>(body).is_ok_and(|event| event["type"] == "authorization")
}

/// Returns the event's id.
fn verify_request<'request>(
    state: &AppState,
    now: Timestamp,
    request: &'request HttpRequest,
    body: &[u8],
) -> ApiResult<&'request str> {
    let get_header = |name: &str| {
        let value = request.headers().get(name).and_then(|value| value.to_str().ok());
        value.ok_or_else(|| create_refusal("signature_invalid", format!("the {name} header is missing")))
    };
    let id = get_header("webhook-id")?;
    let timestamp_seconds = get_header("webhook-timestamp")?
        .parse()
        .map_err(|_| create_refusal("signature_invalid", "webhook-timestamp is not an integer"))?;
    let message = WebhookMessage { id, timestamp_seconds, body };
    state.card_webhook_secret.verify_message(now, message, get_header("webhook-signature")?)?;
    if !(1..=MAX_TEXT_LENGTH).contains(&id.len()) {
        let message = format!("webhook-id must have 1 to {MAX_TEXT_LENGTH} characters");
        return Err(ApiError::bad_request("malformed_request", message));
    }
    Ok(id)
}

/// An error or a timeout is a decline, because the processor may treat a missing answer as approval.
async fn decide_or_decline(
    state: &AppState,
    now: Timestamp,
    event_id: &str,
    authorization: &Authorization,
) -> AuthorizationResponse {
    let timeout = Duration::from_millis(state.settings.card_authorization_timeout_ms);
    match tokio::time::timeout(timeout, commit_authorization(state, now, event_id, authorization)).await {
        Ok(Ok(response)) => return response,
        Ok(Err(error)) => tracing::error!(event_id, ?error, "authorization failed"),
        Err(_) => tracing::error!(event_id, ?timeout, "authorization timed out"),
    }
    Refusal::InternalError.into()
}

async fn commit_authorization(
    state: &AppState,
    now: Timestamp,
    event_id: &str,
    authorization: &Authorization,
) -> ApiResult<AuthorizationResponse> {
    let mut transaction = state.pool.begin().await?;
    let response = authorize_purchase(&mut transaction, now, event_id, authorization).await?;
    transaction.commit().await?;
    Ok(response)
}
