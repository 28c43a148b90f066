//! AES-256-GCM. A ciphertext does not name its key: its authentication tag tells whether a key fits.

use aes_gcm::aead::{Aead, KeyInit, Payload};
use aes_gcm::{Aes256Gcm, Nonce};
use anyhow::{Context, anyhow};
use base64::prelude::{BASE64_STANDARD, Engine};
use secrecy::{ExposeSecret, SecretString};
use uuid::Uuid;

const NONCE_LENGTH: usize = 12;

pub struct Cipher {
    primary_key: Aes256Gcm,
    /// These only decrypt.
    fallback_keys: Vec<Aes256Gcm>,
}

impl Cipher {
    pub fn new(base64_key: &SecretString) -> anyhow::Result<Self> {
        let primary_key = parse_key(base64_key.expose_secret())
            .context("ENCRYPTION_KEY must be 32 bytes in base64; use `openssl rand -base64 32`")?;
        Ok(Self { primary_key, fallback_keys: Vec::new() })
    }

    /// `base64_keys` is comma-separated, and may be empty.
    pub fn with_fallback_keys(self, base64_keys: &SecretString) -> anyhow::Result<Self> {
        let keys = base64_keys.expose_secret().split(',').map(str::trim).filter(|key| !key.is_empty());
        let fallback_keys = keys
            .map(parse_key)
            .collect::<Option<_>>()
            .context("each key in ENCRYPTION_FALLBACK_KEYS must be 32 bytes in base64")?;
        Ok(Self { fallback_keys, ..self })
    }

    /// Returns the nonce followed by the ciphertext. `row_id` is authenticated with it, so a value
    /// copied into another row does not decrypt.
    pub fn encrypt(&self, row_id: Uuid, plaintext: &[u8]) -> anyhow::Result<Vec<u8>> {
        let nonce: [u8; NONCE_LENGTH] = rand::random();
        let payload = Payload { msg: plaintext, aad: row_id.as_bytes() };
        let ciphertext = self
            .primary_key
            .encrypt(&Nonce::from(nonce), payload)
            .map_err(|_| anyhow!("cannot encrypt the value of row {row_id}"))?;
        Ok([nonce.as_slice(), &ciphertext].concat())
    }

    pub fn decrypt(&self, row_id: Uuid, encrypted: &[u8]) -> anyhow::Result<Vec<u8>> {
        let mut keys = std::iter::once(&self.primary_key).chain(&self.fallback_keys);
        keys.find_map(|key| decrypt_with_key(key, row_id, encrypted)).with_context(|| {
            format!("cannot decrypt the value of row {row_id}; check ENCRYPTION_KEY and ENCRYPTION_FALLBACK_KEYS")
        })
    }

    pub fn decrypt_text(&self, row_id: Uuid, encrypted: &[u8]) -> anyhow::Result<SecretString> {
        Ok(String::from_utf8(self.decrypt(row_id, encrypted)?)?.into())
    }

    pub(super) fn is_encrypted_with_primary_key(&self, row_id: Uuid, encrypted: &[u8]) -> bool {
        decrypt_with_key(&self.primary_key, row_id, encrypted).is_some()
    }
}

fn parse_key(base64_key: &str) -> Option<Aes256Gcm> {
    Aes256Gcm::new_from_slice(&BASE64_STANDARD.decode(base64_key).ok()?).ok()
}

fn decrypt_with_key(key: &Aes256Gcm, row_id: Uuid, encrypted: &[u8]) -> Option<Vec<u8>> {
    let (nonce, ciphertext) = encrypted.split_first_chunk::<NONCE_LENGTH>()?;
    key.decrypt(&Nonce::from(*nonce), Payload { msg: ciphertext, aad: row_id.as_bytes() }).ok()
}
