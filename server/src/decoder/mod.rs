//! Decodes untrusted files (PDFs, images and workbooks) in child processes, so that a crafted file
//! can exhaust only its own process's time, stack and memory.
//!
//! The child is the server's own program, run with [`DecoderCommand`]. Its standard input holds the
//! task and then the files, and its standard output holds the task's output.

mod child;
mod parent;
mod slots;

use std::path::PathBuf;

use serde::de::DeserializeOwned;
use serde::{Deserialize, Serialize};

pub use child::DecoderCommand;
pub use parent::DecodeError;
pub use slots::{Decoder, DecoderSlot};

const TIMEOUT_EXIT_CODE: i32 = 10;
const MEMORY_EXCEEDED_EXIT_CODE: i32 = 11;

/// Work on untrusted files. Add each implementation to [`DecoderCommand::run`].
pub trait DecodeTask: Serialize + DeserializeOwned {
    const NAME: &str;
    type Output: Serialize + DeserializeOwned;

    /// Runs in the child process.
    fn execute(self, files: Vec<Vec<u8>>) -> Self::Output;
}

#[derive(clap::Args, Clone)]
pub struct DecoderSettings {
    /// Time after which decoding one document, page or workbook is stopped and the file is refused
    #[arg(long, env = "DECODE_TIMEOUT_MS", default_value_t = 60_000)]
    pub decode_timeout_ms: u64,
}

#[derive(Serialize, Deserialize)]
struct RequestHeader<Task> {
    task: Task,
    file_sizes: Vec<usize>,
}

/// Returns the path of the running program. On Linux it stays valid when an upgrade replaces the file.
pub fn get_current_program() -> std::io::Result<PathBuf> {
    if cfg!(target_os = "linux") { Ok("/proc/self/exe".into()) } else { std::env::current_exe() }
}
