//! The server's side: runs one child process and interprets how it ended.

use std::path::Path;
use std::process::{ExitStatus, Output, Stdio};
use std::time::Duration;

use anyhow::{Context, anyhow};
use tokio::io::AsyncWriteExt;
use tokio::process::{ChildStdin, Command};

use super::{DecodeTask, MEMORY_EXCEEDED_EXIT_CODE, RequestHeader, TIMEOUT_EXIT_CODE};
use crate::error::ApiError;

const PANIC_EXIT_CODE: i32 = 101;

#[derive(Debug, thiserror::Error)]
pub enum DecodeError {
    #[error("decoding exceeded its timeout")]
    Timeout,
    #[error("decoding exceeded its memory limit")]
    MemoryExceeded,
    /// A panic, a stack overflow or an impossible allocation, all of which a malformed file causes.
    #[error("the decoder crashed: {0}")]
    Crashed(String),
    /// Not the file's fault, so the request can be repeated.
    #[error(transparent)]
    Unavailable(#[from] anyhow::Error),
}

impl DecodeError {
    /// Returns 503 when the decoder is unavailable, and else the caller's refusal of the file.
    pub fn into_api_error(self, limit_error: impl Into<ApiError>, crash_error: impl Into<ApiError>) -> ApiError {
        let error = match self {
            Self::Timeout | Self::MemoryExceeded => limit_error.into(),
            Self::Crashed(_) => crash_error.into(),
            Self::Unavailable(_) => ApiError::service_unavailable("service_unavailable", "the decoder is unavailable"),
        };
        error.with_cause(self)
    }
}

/// The child is killed when the returned future is dropped.
pub(super) async fn run_child<Task: DecodeTask>(
    program: &Path,
    max_memory_bytes: usize,
    timeout: Duration,
    task: &Task,
    files: &[impl AsRef<[u8]>],
) -> Result<Task::Output, DecodeError> {
    let mut child = Command::new(program)
        .args(["decode", Task::NAME, &max_memory_bytes.to_string(), &timeout.as_millis().to_string()])
        // The environment holds the server's secrets.
        .env_clear()
        // Freed memory would otherwise count against the limit for another second.
        .env("MIMALLOC_PURGE_DELAY", "0")
        .stdin(Stdio::piped())
        .stdout(Stdio::piped())
        .stderr(Stdio::piped())
        .kill_on_drop(true)
        .spawn()
        .with_context(|| format!("cannot start {}", program.display()))?;
    let input = child.stdin.take().context("the child has no standard input")?;

    // A failed write means that the child has ended, and its exit status says why.
    let exchange = async { tokio::join!(write_request(input, task, files), child.wait_with_output()).1 };
    let output = tokio::time::timeout(timeout, exchange).await.map_err(|_| DecodeError::Timeout)?;
    parse_output::<Task>(output.context("cannot read the child's output")?)
}

async fn write_request(
    mut input: ChildStdin,
    task: &impl DecodeTask,
    files: &[impl AsRef<[u8]>],
) -> anyhow::Result<()> {
    let header = RequestHeader { task, file_sizes: files.iter().map(|file| file.as_ref().len()).collect() };
    input.write_all(format!("{}\n", serde_json::to_string(&header)?).as_bytes()).await?;
    for file in files {
        input.write_all(file.as_ref()).await?;
    }
    Ok(())
}

fn parse_output<Task: DecodeTask>(Output { status, stdout, stderr }: Output) -> Result<Task::Output, DecodeError> {
    let description = format!("{status}: {:.500}", String::from_utf8_lossy(&stderr).trim());
    match status.code() {
        Some(0) => Ok(postcard::from_bytes(&stdout).context("cannot parse the child's output")?),
        Some(TIMEOUT_EXIT_CODE) => Err(DecodeError::Timeout),
        Some(MEMORY_EXCEEDED_EXIT_CODE) => Err(DecodeError::MemoryExceeded),
        Some(PANIC_EXIT_CODE) => Err(DecodeError::Crashed(description)),
        _ if has_aborted(status) => Err(DecodeError::Crashed(description)),
        _ => Err(anyhow!("the child ended with {description}").into()),
    }
}

/// Other signals come from outside: a shutdown, or the kernel short of memory.
#[cfg(unix)]
fn has_aborted(status: ExitStatus) -> bool {
    const SIGABRT: i32 = 6;
    const SIGSEGV: i32 = 11;
    matches!(std::os::unix::process::ExitStatusExt::signal(&status), Some(SIGABRT | SIGSEGV))
}

/// Windows reports an exception as a negative exit code.
#[cfg(not(unix))]
fn has_aborted(status: ExitStatus) -> bool {
    status.code().is_some_and(i32::is_negative)
}
