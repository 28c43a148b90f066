//! Group commit: submissions that arrive while others are being written share one transaction.
//! Most of a submission's cost is per statement, not per row, so this about doubles the throughput.
//!
//! A group writes only the submissions that succeed. Any other is returned to its caller, which
//! passes it to [`submit_invoice`](super::submit_invoice) to wait for a lock or to get the refusal.

use std::collections::HashMap;
use std::sync::Mutex;

use jiff::Timestamp;
use sqlx::PgConnection;
use tokio::sync::{Semaphore, oneshot};

use super::submission::{PendingSubmission, build_submitted_record, is_acceptable, write_submissions};
use super::{InvoiceRecord, fetch_invoice_records};
use crate::carriers::lock_unlocked_carriers;
use crate::error::ApiResult;
use crate::state::AppState;

/// One group is written while another waits for its commit. More would make the groups smaller, and be slower.
const MAX_TRANSACTION_COUNT: usize = 2;

struct QueueEntry {
    submission: PendingSubmission,
    result_sender: oneshot::Sender<InvoiceRecord>,
}

pub struct SubmissionQueue {
    entries: Mutex<Vec<QueueEntry>>,
    transaction_permits: Semaphore,
}

impl Default for SubmissionQueue {
    fn default() -> Self {
        Self { entries: Mutex::default(), transaction_permits: Semaphore::new(MAX_TRANSACTION_COUNT) }
    }
}

impl SubmissionQueue {
    fn push_entry(&self, entry: QueueEntry) {
        self.entries.lock().expect("the queue's lock is not poisoned").push(entry);
    }

    /// Empties the queue, and discards the entries of cancelled requests.
    fn take_entries(&self) -> Vec<QueueEntry> {
        let mut entries = self.entries.lock().expect("the queue's lock is not poisoned");
        entries.drain(..).filter(|entry| !entry.result_sender.is_closed()).collect()
    }
}

/// Returns the submitted invoice once it is committed, or `None` if its group did not write it.
pub(super) async fn submit_in_group(state: &AppState, submission: PendingSubmission) -> Option<InvoiceRecord> {
    let queue = &state.submission_queue;
    let (result_sender, mut result_receiver) = oneshot::channel();
    queue.push_entry(QueueEntry { submission, result_sender });
    // The first request to get a permit writes the whole queue.
    tokio::select! {
        biased;
        result = &mut result_receiver => return result.ok(),
        _permit = queue.transaction_permits.acquire() => {
            if let Err(error) = commit_group(state, queue.take_entries()).await {
                tracing::warn!(?error, "a group of submissions failed; each is retried alone");
            }
        }
    }
    result_receiver.await.ok()
}

async fn commit_group(state: &AppState, entries: Vec<QueueEntry>) -> ApiResult<()> {
    if entries.is_empty() {
        return Ok(());
    }
    let submissions: Vec<_> = entries.iter().map(|entry| entry.submission).collect();
    let mut transaction = state.pool.begin().await?;
    let results = submit_invoices(&mut transaction, state.clock.now(), &submissions).await?;
    transaction.commit().await?;
    for (entry, result) in entries.into_iter().zip(results) {
        if let Some(record) = result {
            // The send fails only if the request was cancelled.
            entry.result_sender.send(record).ok();
        }
    }
    Ok(())
}

/// Returns one result for each of `submissions`: the submitted invoice, or `None` if it was not written.
/// It never waits for a carrier's lock, and writes at most one invoice per carrier, because the checks
/// of a second one depend on the first.
pub async fn submit_invoices(
    connection: &mut PgConnection,
    now: Timestamp,
    submissions: &[PendingSubmission],
) -> ApiResult<Vec<Option<InvoiceRecord>>> {
    let carrier_ids: Vec<_> = submissions.iter().map(|submission| submission.owner.carrier_id).collect();
    let mut available_carrier_ids = lock_unlocked_carriers(connection, &carrier_ids).await?;
    let invoice_ids: Vec<_> = submissions.iter().map(|submission| submission.invoice_id).collect();
    let records = fetch_invoice_records(connection, &invoice_ids).await?;
    let records: HashMap<_, _> = records.iter().map(|record| (record.id, record)).collect();

    let accepted: Vec<_> = submissions
        .iter()
        .map(|&submission| {
            let record = *records.get(&submission.invoice_id)?;
            let is_accepted =
                is_acceptable(submission, record, now) && available_carrier_ids.remove(&record.carrier.id);
            is_accepted.then(|| (submission.owner, build_submitted_record(record, now, submission.request)))
        })
        .collect();
    write_submissions(connection, now, &accepted.iter().flatten().collect::<Vec<_>>()).await?;
    Ok(accepted.into_iter().map(|entry| entry.map(|(_, record)| record)).collect())
}
