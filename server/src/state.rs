//! What handlers and jobs share.

use std::path::PathBuf;
use std::sync::Arc;

use object_store::ObjectStore;
use secrecy::ExposeSecret;
use sqlx::PgPool;

use crate::auth::{ClientRateLimiter, CodeHasher, TokenKeys};
use crate::clock::Clock;
use crate::config::Settings;
use crate::debtors::CreditSource;
use crate::decoder::Decoder;
use crate::encryption::Cipher;
use crate::events::EventHub;
use crate::fuel_cards::WebhookSecret;
use crate::fuel_stations::StationCache;
use crate::invoices::SubmissionQueue;
use crate::loads::LoadCache;
use crate::mail::Mailer;

/// What an entry hands in: real services in production, stand-ins in development and tests.
pub struct Dependencies {
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub file_store: Arc<dyn ObjectStore>,
    pub credit_source: Arc<dyn CreditSource>,
    /// See [`Decoder::new`].
    pub decoder_program: PathBuf,
}

pub struct AppState {
    pub pool: PgPool,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub file_store: Arc<dyn ObjectStore>,
    pub credit_source: Arc<dyn CreditSource>,
    pub decoder: Decoder,
    pub cipher: Cipher,
    pub token_keys: TokenKeys,
    pub card_webhook_secret: WebhookSecret,
    pub code_hasher: CodeHasher,
    pub client_rate_limiter: ClientRateLimiter,
    pub event_hub: EventHub,
    pub station_cache: StationCache,
    pub load_cache: LoadCache,
    pub submission_queue: SubmissionQueue,
    pub settings: Settings,
}

impl AppState {
    /// Fails when a secret in `settings` is malformed or too short.
    pub fn new(pool: PgPool, settings: Settings, dependencies: Dependencies) -> anyhow::Result<Self> {
        Ok(Self {
            pool,
            clock: dependencies.clock,
            mailer: dependencies.mailer,
            file_store: dependencies.file_store,
            credit_source: dependencies.credit_source,
            cipher: settings.encryption.create_cipher()?,
            decoder: Decoder::new(dependencies.decoder_program, &settings.decoder),
            token_keys: TokenKeys::new(&settings.session_secret)?,
            card_webhook_secret: settings.card_webhook_secret.expose_secret().parse()?,
            code_hasher: CodeHasher::new(settings.session_secret.clone()),
            client_rate_limiter: ClientRateLimiter::new(&settings),
            event_hub: EventHub::default(),
            station_cache: StationCache::default(),
            load_cache: LoadCache::default(),
            submission_queue: SubmissionQueue::default(),
            settings,
        })
    }

    /// Returns the absolute URL of `path`, which starts with a slash.
    pub fn build_public_url(&self, path: &str) -> String {
        format!("{}{path}", self.settings.public_url.trim_end_matches('/'))
    }
}
