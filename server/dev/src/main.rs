//! The dev entry: the production server with stand-ins, demo data and the `/dev` controls.

mod accounts;
mod controls;
mod demo;
mod dev_database;

use std::net::IpAddr;
use std::path::PathBuf;
use std::sync::Arc;

use actix_cors::Cors;
use actix_web::{HttpServer, web};
use anyhow::Context;
use clap::Parser;
use milecairn::config::open_directory_store;
use milecairn::decoder::{DecoderCommand, get_current_program};
use milecairn::state::{AppState, Dependencies};
use milecairn::{cli, http};
use milecairn_testing::stand_ins::{FakeClock, FakeCreditSource, InMemoryMailer, create_settings};

#[derive(Parser)]
struct Arguments {
    /// Anyone who can reach this address can sign in as any user
    #[arg(long, env = "BIND_ADDRESS", default_value = "127.0.0.1")]
    bind_address: IpAddr,
    #[arg(long, env = "PORT", default_value_t = 8080)]
    port: u16,
    /// Address at which the app reaches this server [default: http://localhost:PORT]
    #[arg(long, env = "PUBLIC_URL")]
    public_url: Option<String>,
    /// Directory that holds uploaded files
    #[arg(long, env = "DEV_DATA_DIRECTORY", default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/../../.dev-data"))]
    data_directory: PathBuf,
    /// Drop the database first
    #[arg(long)]
    reset: bool,
    /// Leave a new database empty
    #[arg(long)]
    no_demo_data: bool,
    #[command(subcommand)]
    decoder_command: Option<DecoderCommand>,
}

/// The stand-ins that the controls operate.
pub struct StandIns {
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<InMemoryMailer>,
    pub credit_source: Arc<FakeCreditSource>,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    if let Some(command) = arguments.decoder_command {
        return command.run();
    }
    cli::init_logging("warn,milecairn_dev=info");

    let pool = dev_database::prepare_database(arguments.reset).await?;
    let stand_ins = web::Data::new(StandIns {
        clock: Arc::default(),
        mailer: Arc::new(InMemoryMailer::new_printing()),
        credit_source: Arc::new(FakeCreditSource::new(pool.clone())),
    });
    let dependencies = Dependencies {
        clock: stand_ins.clock.clone(),
        mailer: stand_ins.mailer.clone(),
        file_store: open_directory_store(&arguments.data_directory)?,
        credit_source: stand_ins.credit_source.clone(),
        decoder_program: get_current_program()?,
    };
    let public_url = arguments.public_url.unwrap_or_else(|| format!("http://localhost:{}", arguments.port));
    let state = web::Data::new(AppState::new(pool, create_settings(&public_url), dependencies)?);
    if !arguments.no_demo_data {
        demo::load_demo_data(&state, &stand_ins).await?;
    }

    let server_state = state.clone();
    let server = HttpServer::new(move || {
        http::create_app(server_state.clone())
            .app_data(stand_ins.clone())
            .service(web::scope("/dev").configure(controls::configure_routes))
            .wrap(Cors::permissive())
    })
    .disable_signals()
    .shutdown_timeout(1)
    .bind((arguments.bind_address, arguments.port))
    .with_context(|| format!("cannot listen on port {}; set PORT to a free one", arguments.port))?
    .run();
    tracing::info!("server listening at {public_url}");
    http::run_until_shutdown(state, server).await
}
