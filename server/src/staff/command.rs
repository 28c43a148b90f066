use secrecy::ExposeSecret;

use super::accounts::{check_encryption_key, create_staff_user};
use super::totp::build_totp;
use crate::clock::{Clock, SystemClock};
use crate::config::{DatabaseConfig, EncryptionConfig};
use crate::database;

#[derive(clap::Args)]
pub struct CreateStaffUserArguments {
    /// Address that receives the sign-in codes
    #[arg(long)]
    email: String,
    /// Full name; carriers see the first word on support replies
    #[arg(long)]
    name: String,
    #[command(flatten)]
    encryption: EncryptionConfig,
    #[command(flatten)]
    database: DatabaseConfig,
}

pub async fn run_create_staff_user_command(arguments: CreateStaffUserArguments) -> anyhow::Result<()> {
    let cipher = arguments.encryption.create_cipher()?;
    let pool = database::connect_pool(&arguments.database).await?;
    database::check_migrations(&pool).await?;
    check_encryption_key(&pool, &cipher).await?;

    let mut transaction = pool.begin().await?;
    let user =
        create_staff_user(&mut transaction, SystemClock.now(), &cipher, &arguments.email, &arguments.name).await?;
    let setup_url = build_totp(&user.setup_key, &user.email)?.to_url()?;
    transaction.commit().await?;

    println!("Created {}. Add this time-based key to an authenticator app; it is shown only once.", user.email);
    println!("Setup key: {}", user.setup_key.expose_secret());
    println!("Setup URL: {setup_url}");
    Ok(())
}
