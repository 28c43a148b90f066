//! Settings, read from the environment or the command line. `.env.example` lists them.

use std::path::PathBuf;
use std::sync::Arc;

use actix_web::http::Uri;
use anyhow::Context;
use object_store::ObjectStore;
use object_store::aws::AmazonS3Builder;
use object_store::local::LocalFileSystem;
use secrecy::SecretString;

use crate::ach::AchSettings;
use crate::decoder::DecoderSettings;
use crate::encryption::Cipher;
use crate::typed_values::{parse_email, parse_line};

const MAX_TEXT_LENGTH: usize = 500;

#[derive(clap::Args)]
pub struct DatabaseConfig {
    /// PostgreSQL connection URL
    #[arg(long, env = "DATABASE_URL", hide_env_values = true)]
    pub database_url: SecretString,
    /// Maximum number of PostgreSQL connections of this process
    #[arg(long, env = "DATABASE_POOL_SIZE", default_value_t = 20, value_parser = clap::value_parser!(u32).range(2..))]
    pub database_pool_size: u32,
}

#[derive(clap::Args)]
pub struct SmtpConfig {
    /// SMTP server, such as smtps://user:password@mail.example.com
    #[arg(long, env = "SMTP_URL", hide_env_values = true)]
    pub smtp_url: SecretString,
    /// Sender of all mail, such as "Milecairn <no-reply@example.com>"
    #[arg(long, env = "MAIL_FROM")]
    pub mail_from: String,
}

#[derive(clap::Args)]
#[group(required = true, multiple = false)]
pub struct FileStoreConfig {
    /// Directory that holds uploaded files
    #[arg(long, env = "FILE_STORE_DIRECTORY")]
    pub file_store_directory: Option<PathBuf>,
    /// Bucket of an S3-compatible store, configured by the AWS_* variables
    #[arg(long, env = "FILE_STORE_BUCKET")]
    pub file_store_bucket: Option<String>,
}

impl FileStoreConfig {
    pub fn open_store(&self) -> anyhow::Result<Arc<dyn ObjectStore>> {
        if let Some(directory) = &self.file_store_directory {
            return open_directory_store(directory);
        }
        let bucket = self.file_store_bucket.as_ref().context("FILE_STORE_BUCKET is not set")?;
        Ok(Arc::new(AmazonS3Builder::from_env().with_bucket_name(bucket).build()?))
    }
}

/// Opens a store in `directory` whose writes are durable when they return.
pub fn open_directory_store(directory: &std::path::Path) -> anyhow::Result<Arc<dyn ObjectStore>> {
    std::fs::create_dir_all(directory)
        .with_context(|| format!("cannot create file store directory {}", directory.display()))?;
    Ok(Arc::new(LocalFileSystem::new_with_prefix(directory)?.with_fsync(true)))
}

#[derive(clap::Args, Clone)]
pub struct EncryptionConfig {
    /// Encrypts EINs, bank numbers, ACH files and TOTP secrets; 32 bytes in base64
    #[arg(long = "encryption-key", env = "ENCRYPTION_KEY", hide_env_values = true)]
    pub key: SecretString,
    /// Other keys to decrypt with while ENCRYPTION_KEY is rotated, separated by commas
    #[arg(
        long = "encryption-fallback-keys",
        env = "ENCRYPTION_FALLBACK_KEYS",
        hide_env_values = true,
        default_value = ""
    )]
    pub fallback_keys: SecretString,
}

impl EncryptionConfig {
    pub fn create_cipher(&self) -> anyhow::Result<Cipher> {
        Cipher::new(&self.key)?.with_fallback_keys(&self.fallback_keys)
    }
}

/// The settings that request handlers and jobs read.
#[derive(clap::Args, Clone)]
pub struct Settings {
    /// Address at which phones and browsers reach this server, such as https://api.example.com
    #[arg(long, env = "PUBLIC_URL", value_parser = parse_public_url)]
    pub public_url: String,
    /// Signs session tokens and keys code hashes; at least 32 characters
    #[arg(long, env = "SESSION_SECRET", hide_env_values = true)]
    pub session_secret: SecretString,
    #[command(flatten)]
    pub encryption: EncryptionConfig,
    /// Standard Webhooks secret shared with the card processor (whsec_ and base64)
    #[arg(long, env = "CARD_WEBHOOK_SECRET", hide_env_values = true)]
    pub card_webhook_secret: SecretString,
    /// Time after which a card authorization is declined; keep it below the processor's own timeout
    #[arg(long, env = "CARD_AUTHORIZATION_TIMEOUT_MS", default_value_t = 1800)]
    pub card_authorization_timeout_ms: u64,
    /// Header in which the reverse proxy passes the client's IP address, such as X-Forwarded-For
    #[arg(long, env = "CLIENT_IP_HEADER")]
    pub client_ip_header: Option<String>,
    /// Sign-in requests allowed per client IP address and minute
    #[arg(long, env = "SIGN_IN_REQUESTS_PER_MINUTE", default_value = "60")]
    pub sign_in_requests_per_minute: std::num::NonZeroU32,
    #[command(flatten)]
    pub factor: FactorSettings,
    #[command(flatten)]
    pub ach: AchSettings,
    #[command(flatten)]
    pub decoder: DecoderSettings,
}

/// The factoring company that operates this server.
#[derive(clap::Args, Clone)]
pub struct FactorSettings {
    /// Legal name of the factoring company
    #[arg(long = "factor-name", env = "FACTOR_NAME", value_name = "FACTOR_NAME", value_parser = parse_text_setting)]
    pub name: String,
    /// Postal address to which debtors send payment
    #[arg(long, env = "FACTOR_REMIT_ADDRESS", value_name = "FACTOR_REMIT_ADDRESS", value_parser = parse_text_setting)]
    pub remit_address: String,
    /// E-mail address for debtors' billing questions
    #[arg(long, env = "FACTOR_BILLING_EMAIL", value_name = "FACTOR_BILLING_EMAIL", value_parser = parse_email_setting)]
    pub billing_email: String,
    /// Telephone number of the support line
    #[arg(long, env = "SUPPORT_PHONE", value_parser = parse_text_setting)]
    pub support_phone: String,
}

pub(crate) fn parse_text_setting(text: &str) -> Result<String, String> {
    parse_line(text, MAX_TEXT_LENGTH).map_err(|_| format!("expected text of 1 to {MAX_TEXT_LENGTH} characters"))
}

fn parse_email_setting(text: &str) -> Result<String, &'static str> {
    parse_email(text).map_err(|_| "expected an e-mail address")
}

fn parse_public_url(text: &str) -> Result<String, &'static str> {
    let has_scheme = text.starts_with("https://") || text.starts_with("http://");
    let is_valid = has_scheme && text.parse::<Uri>().is_ok_and(|url| url.query().is_none());
    is_valid.then(|| text.to_owned()).ok_or("expected a URL such as https://api.example.com")
}
