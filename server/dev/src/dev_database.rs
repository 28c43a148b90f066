//! Creates and migrates the dev database.

use anyhow::Context;
use milecairn::config::DatabaseConfig;
use milecairn::database;
use milecairn_testing::get_database_url;
use sqlx::migrate::MigrateDatabase;
use sqlx::{PgPool, Postgres};

const POOL_SIZE: u32 = 16;

pub async fn prepare_database(should_reset: bool) -> anyhow::Result<PgPool> {
    let url = get_database_url();
    create_database(&url, should_reset).await.context(
        "cannot reach PostgreSQL. Start it, and set DATABASE_URL to a user who can create databases, \
         such as DATABASE_URL=postgres://user:password@localhost:5432/milecairn_dev",
    )?;
    let pool =
        database::connect_pool(&DatabaseConfig { database_url: url.into(), database_pool_size: POOL_SIZE }).await?;
    database::run_migrations(&pool).await?;
    Ok(pool)
}

async fn create_database(url: &str, should_reset: bool) -> sqlx::Result<()> {
    if should_reset {
        Postgres::force_drop_database(url).await?;
    }
    if !Postgres::database_exists(url).await? {
        Postgres::create_database(url).await?;
    }
    Ok(())
}
