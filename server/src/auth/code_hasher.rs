//! Argon2 hashes of one-time codes, keyed with a server secret: six digits alone could be
//! recovered from a database dump by trying them all.

use anyhow::anyhow;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use argon2::{Algorithm, Argon2, Params, Version};
use secrecy::{ExposeSecret, SecretString};
use tokio::sync::Semaphore;

/// Each hash takes 19 MiB.
const MAX_CONCURRENT_HASHES: usize = 2;

pub struct CodeHasher {
    secret: SecretString,
    permits: Semaphore,
}

impl CodeHasher {
    pub fn new(secret: SecretString) -> Self {
        Self { secret, permits: Semaphore::new(MAX_CONCURRENT_HASHES) }
    }

    pub async fn hash_code(&self, code: String) -> anyhow::Result<String> {
        self.run_blocking(move |argon2| {
            let hash = argon2.hash_password(code.as_bytes()).map_err(|error| anyhow!("cannot hash a code: {error}"))?;
            Ok(hash.to_string())
        })
        .await
    }

    pub async fn is_matching_code(&self, code: String, code_hash: String) -> anyhow::Result<bool> {
        self.run_blocking(move |argon2| {
            let hash = PasswordHash::new(&code_hash).map_err(|error| anyhow!("cannot parse code_hash: {error}"))?;
            Ok(argon2.verify_password(code.as_bytes(), &hash).is_ok())
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce(Argon2) -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let _permit = self.permits.acquire().await?;
        let secret = self.secret.clone();
        tokio::task::spawn_blocking(move || {
            let key = secret.expose_secret().as_bytes();
            let argon2 = Argon2::new_with_secret(key, Algorithm::Argon2id, Version::V0x13, Params::DEFAULT)
                .map_err(|error| anyhow!("cannot key Argon2 with SESSION_SECRET: {error}"))?;
            operation(argon2)
        })
        .await?
    }
}
