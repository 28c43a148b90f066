//! Bounds the memory spent on files: one is loaded and decoded only while its request holds a slot.

use std::collections::HashMap;
use std::path::PathBuf;
use std::sync::{Arc, PoisonError, Weak};
use std::time::Duration;

use tokio::sync::{Mutex, OwnedMutexGuard, OwnedSemaphorePermit, Semaphore};
use uuid::Uuid;

use super::parent::{DecodeError, run_child};
use super::{DecodeTask, DecoderSettings};
use crate::error::{ApiError, ApiResult};

const SLOT_COUNT: usize = 2;
const STANDARD_MEMORY_BYTES: usize = 112 * 1024 * 1024;
/// A PDF page with a 50-megapixel image peaks at about 310 MB.
const LARGE_MEMORY_BYTES: usize = 352 * 1024 * 1024;

pub struct Decoder {
    program: PathBuf,
    timeout: Duration,
    slots: Arc<Semaphore>,
    carrier_locks: std::sync::Mutex<HashMap<Option<Uuid>, Weak<Mutex<()>>>>,
    /// Held by the one child that may use `LARGE_MEMORY_BYTES`.
    large_memory_lock: Mutex<()>,
}

pub struct DecoderSlot<'a> {
    decoder: &'a Decoder,
    guards: Arc<(OwnedSemaphorePermit, OwnedMutexGuard<()>)>,
}

impl Decoder {
    /// `program` must have the subcommand [`super::DecoderCommand`].
    pub fn new(program: PathBuf, settings: &DecoderSettings) -> Self {
        Self {
            program,
            timeout: Duration::from_millis(settings.decode_timeout_ms),
            slots: Arc::new(Semaphore::new(SLOT_COUNT)),
            carrier_locks: Default::default(),
            large_memory_lock: Mutex::default(),
        }
    }

    /// A carrier holds one slot at a time, so that its files cannot keep other carriers waiting.
    /// `carrier_id` is `None` for an import.
    pub async fn acquire_slot(&self, carrier_id: Option<Uuid>) -> ApiResult<DecoderSlot<'_>> {
        let carrier_guard = self.get_carrier_lock(carrier_id).lock_owned().await;
        let permit = Arc::clone(&self.slots).acquire_owned().await.map_err(ApiError::internal)?;
        Ok(DecoderSlot { decoder: self, guards: Arc::new((permit, carrier_guard)) })
    }

    fn get_carrier_lock(&self, carrier_id: Option<Uuid>) -> Arc<Mutex<()>> {
        let mut locks = self.carrier_locks.lock().unwrap_or_else(PoisonError::into_inner);
        locks.retain(|_, lock| lock.strong_count() > 0);
        let lock = locks.get(&carrier_id).and_then(Weak::upgrade).unwrap_or_default();
        locks.insert(carrier_id, Arc::downgrade(&lock));
        lock
    }
}

impl DecoderSlot<'_> {
    /// Runs `task` in a child process, and again with the large memory limit if it exceeds the standard one.
    pub async fn run_task<Task: DecodeTask>(
        &self,
        task: &Task,
        files: &[impl AsRef<[u8]>],
    ) -> Result<Task::Output, DecodeError> {
        let Decoder { program, timeout, large_memory_lock, .. } = self.decoder;
        match run_child(program, STANDARD_MEMORY_BYTES, *timeout, task, files).await {
            Err(DecodeError::MemoryExceeded) => {
                let _guard = large_memory_lock.lock().await;
                run_child(program, LARGE_MEMORY_BYTES, *timeout, task, files).await
            }
            result => result,
        }
    }

    /// Runs bounded work on a blocking thread, which keeps the slot even if the request is cancelled.
    pub async fn run_blocking<T: Send + 'static>(
        &self,
        work: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let guards = Arc::clone(&self.guards);
        let handle = tokio::task::spawn_blocking(move || {
            let _guards = guards;
            work()
        });
        handle.await.map_err(ApiError::internal)?
    }
}
