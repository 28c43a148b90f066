//! The commands of the production binary.

mod serve;

use clap::{Parser, Subcommand};
use tracing_subscriber::EnvFilter;

use crate::config::DatabaseConfig;
use crate::decoder::DecoderCommand;
use crate::{database, encryption, http, imports, staff};

#[derive(Parser)]
#[command(name = "milecairn", version, about)]
pub struct Cli {
    #[command(subcommand)]
    command: Command,
}

#[derive(Subcommand)]
enum Command {
    /// Run the API, the staff console and the background jobs
    Serve(Box<serve::ServeArguments>),
    /// Apply pending database migrations
    Migrate(DatabaseConfig),
    /// Create a staff account, and print the key for its authenticator app
    CreateStaffUser(staff::CreateStaffUserArguments),
    /// Import a file, and print what it added, changed and skipped
    Import(imports::ImportArguments),
    /// Check that the ledger, invoices, payouts and cards agree; exits with 1 if not
    Reconcile(DatabaseConfig),
    /// Re-encrypt with ENCRYPTION_KEY each stored value that has one of ENCRYPTION_FALLBACK_KEYS
    RotateEncryptionKey(encryption::RotateKeyArguments),
    /// Print the OpenAPI description of the API
    Openapi,
    #[command(flatten)]
    Decoder(DecoderCommand),
}

impl Cli {
    pub async fn run(self) -> anyhow::Result<()> {
        init_logging("info");
        match self.command {
            Command::Serve(arguments) => serve::run_server(*arguments).await,
            Command::Migrate(config) => database::run_migrations(&database::connect_pool(&config).await?).await,
            Command::CreateStaffUser(arguments) => staff::run_create_staff_user_command(arguments).await,
            Command::Import(arguments) => imports::run_import_command(arguments).await,
            Command::Reconcile(config) => crate::reconcile::run_reconcile_command(&config).await,
            Command::RotateEncryptionKey(arguments) => encryption::run_rotate_key_command(arguments).await,
            Command::Decoder(command) => command.run(),
            Command::Openapi => {
                println!("{}", http::build_openapi().to_pretty_json()?);
                Ok(())
            }
        }
    }
}

/// Logs to standard error. `RUST_LOG` overrides `default_filter`.
pub fn init_logging(default_filter: &str) {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(default_filter));
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(std::io::IsTerminal::is_terminal(&std::io::stderr()))
        .with_writer(std::io::stderr)
        .init();
}
