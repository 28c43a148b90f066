//! Symmetric signatures as the Standard Webhooks specification defines them.

use std::str::FromStr;

use actix_web::http::StatusCode;
use base64::Engine;
use base64::engine::general_purpose::STANDARD as BASE64;
use hmac::{Hmac, KeyInit, Mac};
use jiff::Timestamp;
use secrecy::{ExposeSecret, SecretSlice};
use sha2::Sha256;

use crate::error::{ApiError, ApiResult};

const SECRET_PREFIX: &str = "whsec_";
const MIN_SECRET_BYTES: usize = 24;
const SIGNATURE_PREFIX: &str = "v1,";
const TOLERANCE_SECONDS: u64 = 5 * 60;

/// The key shared with the card processor, parsed from `whsec_<base64>`.
#[derive(Debug, Clone)]
pub struct WebhookSecret(SecretSlice<u8>);

/// The signed parts of a request: the `webhook-id` and `webhook-timestamp` headers and the body.
#[derive(Debug, Clone, Copy)]
pub struct WebhookMessage<'request> {
    pub id: &'request str,
    pub timestamp_seconds: i64,
    pub body: &'request [u8],
}

impl FromStr for WebhookSecret {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        BASE64
            .decode(text.strip_prefix(SECRET_PREFIX).unwrap_or(text))
            .ok()
            .filter(|key| key.len() >= MIN_SECRET_BYTES)
            .map(|key| Self(key.into()))
            .ok_or_else(|| {
                anyhow::anyhow!(
                    "CARD_WEBHOOK_SECRET must be {SECRET_PREFIX} and at least {MIN_SECRET_BYTES} bytes in base64"
                )
            })
    }
}

impl WebhookSecret {
    /// Returns the value of the `webhook-signature` header for `message`.
    pub fn sign_message(&self, message: WebhookMessage<'_>) -> String {
        let signature = self.hash_message(message).finalize().into_bytes();
        format!("{SIGNATURE_PREFIX}{}", BASE64.encode(signature))
    }

    /// Accepts `message` when it is recent and any of the space-separated `signatures` matches.
    /// A processor sends several while it rotates its key.
    pub fn verify_message(&self, now: Timestamp, message: WebhookMessage<'_>, signatures: &str) -> ApiResult<()> {
        let hash = self.hash_message(message);
        let is_signed = signatures
            .split(' ')
            .filter_map(|signature| BASE64.decode(signature.strip_prefix(SIGNATURE_PREFIX)?).ok())
            .any(|signature| hash.clone().verify_slice(&signature).is_ok());
        if !is_signed {
            return Err(create_refusal("signature_invalid", "webhook-signature does not match the request"));
        }
        if now.as_second().abs_diff(message.timestamp_seconds) > TOLERANCE_SECONDS {
            return Err(create_refusal(
                "timestamp_out_of_tolerance",
                format!("webhook-timestamp is more than {TOLERANCE_SECONDS} s from the server's time, {now}"),
            ));
        }
        Ok(())
    }

    fn hash_message(&self, message: WebhookMessage<'_>) -> Hmac<Sha256> {
        Hmac::<Sha256>::new_from_slice(self.0.expose_secret())
            .expect("HMAC accepts a key of any length")
            .chain_update(format!("{}.{}.", message.id, message.timestamp_seconds))
            .chain_update(message.body)
    }
}

pub(super) fn create_refusal(code: &'static str, message: impl Into<String>) -> ApiError {
    ApiError::new(StatusCode::UNAUTHORIZED, code, message)
}
