use anyhow::ensure;

use super::{RotationReport, reencrypt_stored_values};
use crate::config::{DatabaseConfig, EncryptionConfig};
use crate::database;

#[derive(clap::Args)]
pub struct RotateKeyArguments {
    #[command(flatten)]
    encryption: EncryptionConfig,
    #[command(flatten)]
    database: DatabaseConfig,
}

/// Fails if a stored value cannot be decrypted, after re-encrypting all the others.
pub async fn run_rotate_key_command(arguments: RotateKeyArguments) -> anyhow::Result<()> {
    let cipher = arguments.encryption.create_cipher()?;
    let pool = database::connect_pool(&arguments.database).await?;
    database::check_migrations(&pool).await?;

    let RotationReport { unchanged_count, reencrypted_count, unreadable_values } =
        reencrypt_stored_values(&pool, &cipher).await?;
    println!("Re-encrypted: {reencrypted_count}. Already on ENCRYPTION_KEY: {unchanged_count}.");
    for value in &unreadable_values {
        println!("Unreadable: {value}");
    }
    ensure!(
        unreadable_values.is_empty(),
        "unreadable value count is {}; add the key of those values to ENCRYPTION_FALLBACK_KEYS",
        unreadable_values.len()
    );
    if reencrypted_count == 0 {
        println!("No stored value needs a fallback key.");
    } else {
        println!("Run this again, and keep the fallback keys until a run re-encrypts nothing.");
    }
    Ok(())
}
