//! Outgoing mail.

mod smtp;

use async_trait::async_trait;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

pub use smtp::SmtpMailer;

use crate::error::ApiResult;
use crate::jobs::{Job, enqueue_job};

/// A plain-text message.
#[derive(Clone, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct Mail {
    /// The local part of the `Message-ID`, which is the same on every attempt. The default is for a job
    /// that a server of the previous version queues during an upgrade.
    #[serde(default = "Uuid::now_v7")]
    pub id: Uuid,
    pub to: String,
    pub subject: String,
    pub body: String,
}

impl Mail {
    pub fn new(to: impl Into<String>, subject: impl Into<String>, body: impl Into<String>) -> Self {
        Self { id: Uuid::now_v7(), to: to.into(), subject: subject.into(), body: body.into() }
    }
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
