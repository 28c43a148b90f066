//! The child process's side: runs one task under a watchdog thread.

use std::io::{self, BufRead, Read, Write};
use std::time::{Duration, Instant};
use std::{process, thread};

use anyhow::{Context, bail};

use super::{DecodeTask, MEMORY_EXCEEDED_EXIT_CODE, RequestHeader, TIMEOUT_EXIT_CODE};
use crate::documents::{InspectFiles, RenderPage};
use crate::table_reader::ReadSheets;

/// A process can fill about 5 MB in this time.
const WATCHDOG_INTERVAL: Duration = Duration::from_millis(2);

/// The subcommand that every program which starts a server must have.
#[derive(clap::Subcommand)]
pub enum DecoderCommand {
    #[command(hide = true)]
    Decode { task_name: String, max_memory_bytes: usize, timeout_ms: u64 },
}

impl DecoderCommand {
    pub fn run(self) -> anyhow::Result<()> {
        let Self::Decode { task_name, max_memory_bytes, timeout_ms } = self;
        start_watchdog(max_memory_bytes, Duration::from_millis(timeout_ms))?;
        match task_name.as_str() {
            InspectFiles::NAME => execute_task::<InspectFiles>(),
            RenderPage::NAME => execute_task::<RenderPage>(),
            ReadSheets::NAME => execute_task::<ReadSheets>(),
            _ => bail!("task_name {task_name:?} is unknown"),
        }
    }
}

/// Ends the process at either limit, also when the server has died and cannot kill it.
/// `setrlimit` is no substitute: it counts reserved address space, and macOS does not enforce it.
fn start_watchdog(max_memory_bytes: usize, timeout: Duration) -> anyhow::Result<()> {
    let get_resident_bytes = || memory_stats::memory_stats().map(|usage| usage.physical_mem);
    get_resident_bytes().context("cannot read the process's resident memory")?;
    let start_time = Instant::now();
    thread::Builder::new().spawn(move || {
        while start_time.elapsed() < timeout {
            if get_resident_bytes().is_some_and(|byte_count| byte_count > max_memory_bytes) {
                process::exit(MEMORY_EXCEEDED_EXIT_CODE);
            }
            thread::sleep(WATCHDOG_INTERVAL);
        }
        process::exit(TIMEOUT_EXIT_CODE);
    })?;
    Ok(())
}

fn execute_task<Task: DecodeTask>() -> anyhow::Result<()> {
    let mut input = io::stdin().lock();
    let mut header_line = String::new();
    input.read_line(&mut header_line)?;
    let RequestHeader::<Task> { task, file_sizes } = serde_json::from_str(&header_line)?;
    let mut files: Vec<_> = file_sizes.into_iter().map(|byte_count| vec![0; byte_count]).collect();
    for file in &mut files {
        input.read_exact(file)?;
    }

    let mut output = io::stdout().lock();
    output.write_all(&postcard::to_vec(&task.execute(files))?)?;
    Ok(output.flush()?)
}
