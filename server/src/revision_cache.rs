//! One server's copy of a table, reloaded when the table's revision changes.

use std::sync::Arc;

use tokio::sync::Mutex;
use uuid::Uuid;

use crate::error::ApiResult;

pub struct RevisionCache<T> {
    loaded: Mutex<Option<(Uuid, Arc<T>)>>,
}

impl<T> Default for RevisionCache<T> {
    fn default() -> Self {
        Self { loaded: Mutex::default() }
    }
}

impl<T> RevisionCache<T> {
    /// Awaits `reload` only when `revision` is new. Read `revision` first: a change in between
    /// then only causes one more reload.
    pub async fn get_or_reload(&self, revision: Uuid, reload: impl Future<Output = ApiResult<T>>) -> ApiResult<Arc<T>> {
        // The lock is held during a reload, so concurrent requests share one.
        let mut loaded = self.loaded.lock().await;
        if let Some((loaded_revision, value)) = &*loaded
            && *loaded_revision == revision
        {
            return Ok(Arc::clone(value));
        }
        let value = Arc::new(reload.await?);
        *loaded = Some((revision, Arc::clone(&value)));
        Ok(value)
    }
}
