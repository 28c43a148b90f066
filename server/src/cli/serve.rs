//! The production entry: hands the system clock, SMTP and the file store to the server.

use std::net::{IpAddr, TcpListener};
use std::sync::Arc;

use actix_web::web;
use anyhow::Context;

use crate::clock::SystemClock;
use crate::config::{DatabaseConfig, FileStoreConfig, Settings, SmtpConfig};
use crate::debtors::DatabaseCreditSource;
use crate::mail::SmtpMailer;
use crate::state::{AppState, Dependencies};
use crate::{database, decoder, http, staff};

#[derive(clap::Args)]
pub struct ServeArguments {
    /// IP address to listen on
    #[arg(long, env = "BIND_ADDRESS", default_value = "127.0.0.1")]
    bind_address: IpAddr,
    /// TCP port to listen on
    #[arg(long, env = "PORT", default_value_t = 8080)]
    port: u16,
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    smtp: SmtpConfig,
    #[command(flatten)]
    file_store: FileStoreConfig,
    #[command(flatten)]
    settings: Settings,
}

pub async fn run_server(arguments: ServeArguments) -> anyhow::Result<()> {
    let pool = database::connect_pool(&arguments.database).await?;
    database::check_migrations(&pool).await?;
    let dependencies = Dependencies {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(&arguments.smtp)?),
        file_store: arguments.file_store.open_store()?,
        credit_source: Arc::new(DatabaseCreditSource::new(pool.clone())),
        decoder_program: decoder::get_current_program()?,
    };
    let state = web::Data::new(AppState::new(pool, arguments.settings, dependencies)?);
    staff::check_encryption_key(&state.pool, &state.cipher).await?;
    let address = (arguments.bind_address, arguments.port);
    let listener = TcpListener::bind(address).with_context(|| format!("cannot bind {address:?}"))?;
    let server = http::create_server(state.clone(), listener)?;
    http::run_until_shutdown(state, server).await
}
