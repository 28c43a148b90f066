//! Outgoing mail.

mod smtp;

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;

pub use smtp::SmtpMailer;

use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_job};

/// A plain-text message.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct Mail {
    pub to: String,
    pub subject: String,
    pub body: String,
}

#[derive(Clone, Debug)]
pub struct PdfAttachment {
    pub file_name: String,
    pub content: Vec<u8>,
}

#[async_trait]
pub trait Mailer: Send + Sync {
    async fn send_mail(&self, mail: &Mail, attachment: Option<PdfAttachment>) -> anyhow::Result<()>;
}

/// Adds `mail` to the outbox. It is sent only if the surrounding transaction commits.
pub async fn enqueue_mail(connection: &mut PgConnection, mail: Mail) -> ApiResult<()> {
    enqueue_job(connection, Job::SendMail(mail)).await
}
