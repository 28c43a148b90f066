//! Bounds the memory spent on documents: a file is loaded and decoded only under a permit.

use std::sync::Arc;

use tokio::sync::{Semaphore, SemaphorePermit};

use super::refusal::Refusal;
use crate::error::{ApiError, ApiResult};

static PERMITS: Semaphore = Semaphore::const_new(2);

pub struct ProcessingPermit(Arc<SemaphorePermit<'static>>);

impl ProcessingPermit {
    pub async fn acquire() -> ApiResult<Self> {
        Ok(Self(Arc::new(PERMITS.acquire().await.map_err(ApiError::internal)?)))
    }

    /// Runs `task` on a blocking thread, which keeps the permit even if the request is cancelled.
    /// A panic is a decoder failing on a malformed file.
    pub async fn run_blocking<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> ApiResult<T> + Send + 'static,
    ) -> ApiResult<T> {
        let permit = Arc::clone(&self.0);
        let handle = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        });
        handle.await.map_err(|error| ApiError::from(Refusal::Corrupt).with_cause(error))?
    }
}
