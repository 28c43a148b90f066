use std::path::PathBuf;

use anyhow::Context;
use indicatif::{ProgressBar, ProgressStyle};

use super::dispatch::{ImportFile, check_import_size, run_import};
use super::kind::ImportKind;
use crate::audit::Actor;
use crate::clock::{Clock, SystemClock};
use crate::config::DatabaseConfig;
use crate::database;
use crate::decoder::{Decoder, DecoderSettings, get_current_program};

#[derive(clap::Args)]
pub struct ImportArguments {
    /// What the file holds
    kind: ImportKind,
    /// A CSV file, an Excel workbook or, for ach-returns, a NACHA file
    file: PathBuf,
    #[command(flatten)]
    database: DatabaseConfig,
    #[command(flatten)]
    decoder: DecoderSettings,
}

/// Runs `milecairn import <kind> <file>`: progress goes to stderr and the report to stdout.
pub async fn run_import_command(arguments: ImportArguments) -> anyhow::Result<()> {
    let path = &arguments.file;
    let describe_failure = || format!("cannot read {}", path.display());
    check_import_size(tokio::fs::metadata(path).await.with_context(describe_failure)?.len())?;
    let file = ImportFile {
        name: path.file_name().unwrap_or_default().to_string_lossy().into_owned(),
        bytes: tokio::fs::read(path).await.with_context(describe_failure)?.into(),
    };

    let pool = database::connect_pool(&arguments.database).await?;
    database::check_migrations(&pool).await?;

    let decoder = Decoder::new(get_current_program()?, &arguments.decoder);
    let style = ProgressStyle::with_template("{wide_bar} {human_pos}/{human_len} rows, {elapsed}")?;
    let progress = ProgressBar::no_length().with_style(style);
    let result = run_import(&pool, &decoder, SystemClock.now(), Actor::System, arguments.kind, &file, &progress).await;
    progress.finish_and_clear();

    let (_, report) = result?;
    println!("{report}");
    Ok(())
}
