//! The connection pool and the migrations.

use std::time::Duration;

use anyhow::{Context, ensure};
use secrecy::ExposeSecret;
use sqlx::migrate::Migrator;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, PgPool};

use crate::config::DatabaseConfig;

pub static MIGRATOR: Migrator = sqlx::migrate!();

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// A connection used more recently than this is not pinged, which saves a round trip under load.
const PING_IDLE_THRESHOLD: Duration = Duration::from_secs(1);

pub async fn connect_pool(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(config.database_pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_IDLE_THRESHOLD {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect(config.database_url.expose_secret())
        .await
        .context("cannot connect to PostgreSQL at DATABASE_URL")
}

pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    MIGRATOR.run(pool).await.context("cannot apply migrations")
}

/// Fails unless every migration of this build has been applied.
pub async fn check_migrations(pool: &PgPool) -> anyhow::Result<()> {
    let applied_versions: Vec<i64> = sqlx::query_scalar("SELECT version FROM _sqlx_migrations WHERE success")
        .fetch_all(pool)
        .await
        .context("cannot read the applied migrations; run `milecairn migrate`")?;
    for migration in MIGRATOR.iter() {
        ensure!(
            applied_versions.contains(&migration.version),
            "migration {} is not applied; run `milecairn migrate`",
            migration.version
        );
    }
    Ok(())
}
