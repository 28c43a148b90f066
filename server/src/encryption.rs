//! Encryption at rest, with AES-256-GCM.

use aes_gcm::aead::{Aead, KeyInit, Payload};
use aes_gcm::{Aes256Gcm, Nonce};
use anyhow::{Context, anyhow};
use base64::prelude::{BASE64_STANDARD, Engine};
use secrecy::{ExposeSecret, SecretString};
use uuid::Uuid;

const NONCE_LENGTH: usize = 12;

pub struct Cipher(Aes256Gcm);

impl Cipher {
    pub fn new(base64_key: &SecretString) -> anyhow::Result<Self> {
        BASE64_STANDARD
            .decode(base64_key.expose_secret())
            .ok()
            .and_then(|key| Aes256Gcm::new_from_slice(&key).ok())
            .map(Self)
            .context("ENCRYPTION_KEY must be 32 bytes in base64; use `openssl rand -base64 32`")
    }

    /// Returns the nonce followed by the ciphertext. `row_id` is authenticated with it, so a value
    /// copied into another row does not decrypt.
    pub fn encrypt(&self, row_id: Uuid, plaintext: &[u8]) -> anyhow::Result<Vec<u8>> {
        let nonce: [u8; NONCE_LENGTH] = rand::random();
        let payload = Payload { msg: plaintext, aad: row_id.as_bytes() };
        let ciphertext = self
            .0
            .encrypt(&Nonce::from(nonce), payload)
            .map_err(|_| anyhow!("cannot encrypt the value of row {row_id}"))?;
        Ok([nonce.as_slice(), &ciphertext].concat())
    }

    pub fn decrypt(&self, row_id: Uuid, encrypted: &[u8]) -> anyhow::Result<Vec<u8>> {
        let (nonce, ciphertext) = encrypted
            .split_first_chunk::<NONCE_LENGTH>()
            .with_context(|| format!("the encrypted value of row {row_id} is truncated"))?;
        let payload = Payload { msg: ciphertext, aad: row_id.as_bytes() };
        self.0
            .decrypt(&Nonce::from(*nonce), payload)
            .map_err(|_| anyhow!("cannot decrypt the value of row {row_id}; check ENCRYPTION_KEY"))
    }

    pub fn decrypt_text(&self, row_id: Uuid, encrypted: &[u8]) -> anyhow::Result<SecretString> {
        Ok(String::from_utf8(self.decrypt(row_id, encrypted)?)?.into())
    }
}
