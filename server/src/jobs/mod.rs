//! Background jobs. They are stored in PostgreSQL and run at least once, on any server.

mod cleanup;
mod queue;
mod runner;

use serde::{Deserialize, Serialize};

pub use queue::{FailedJob, enqueue_job, enqueue_periodic_jobs, list_failed_jobs, retry_failed_job, run_due_jobs};
pub use runner::JobRunner;

use crate::mail::Mail;
use crate::state::AppState;

/// Stored as JSON: a variant or field can be added, but not renamed while such jobs may be queued.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(tag = "kind", rename_all = "snake_case")]
pub enum Job {
    SendMail(Mail),
    MailInvoicePacket { invoice_id: uuid::Uuid },
    DeleteExpiredRows,
    Reconcile,
    ExpireCardHolds,
    SendTransferReminders,
    CompactOutstandingChanges,
    DeleteDocumentFiles { storage_key: String },
    DeleteAbandonedUploads,
}

/// Each job with its period in minutes. Periods are counted from 08:00 UTC, so a daily job runs
/// during the US night.
const PERIODIC_JOBS: &[(Job, i64)] = &[
    (Job::DeleteExpiredRows, 60),
    (Job::DeleteAbandonedUploads, 60),
    (Job::ExpireCardHolds, 15),
    (Job::SendTransferReminders, 15),
    (Job::CompactOutstandingChanges, 60),
    (Job::Reconcile, 24 * 60),
];

async fn execute_job(state: &AppState, job: Job) -> anyhow::Result<()> {
    match job {
        Job::SendMail(mail) => state.mailer.send_mail(&mail, None).await,
        Job::MailInvoicePacket { invoice_id } => crate::invoices::mail_packet(state, invoice_id).await,
        Job::ExpireCardHolds => Ok(crate::fuel_cards::expire_holds(&state.pool, state.clock.now()).await?),
        Job::CompactOutstandingChanges => Ok(crate::debtor_payments::compact_outstanding_changes(&state.pool).await?),
        Job::SendTransferReminders => Ok(crate::payouts::send_transfer_reminders(state).await?),
        Job::DeleteExpiredRows => cleanup::delete_expired_rows(state).await,
        Job::DeleteAbandonedUploads => Ok(crate::documents::delete_abandoned_uploads(state).await?),
        Job::Reconcile => {
            crate::reconcile::run_reconciliation(&state.pool, state.clock.now()).await?;
            Ok(())
        }
        Job::DeleteDocumentFiles { storage_key } => {
            Ok(crate::documents::delete_files(&state.file_store, &storage_key).await?)
        }
    }
}
