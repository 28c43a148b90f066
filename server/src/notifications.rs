//! Mail to the app's users, in their language and subject to their settings.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::mail::{Mail, enqueue_mail};
use crate::users::Language;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NotificationKind {
    InvoiceFunded,
    InvoiceRejected,
    PayoutReturned,
    CardDeclined,
    SupportReply,
    /// Verification, suspension and bank changes. It cannot be muted.
    Account,
}

impl NotificationKind {
    pub const MUTABLE: [Self; 5] =
        [Self::InvoiceFunded, Self::InvoiceRejected, Self::PayoutReturned, Self::CardDeclined, Self::SupportReply];

    /// The value stored in `users.muted_notifications`.
    pub fn as_str(self) -> &'static str {
        match self {
            Self::InvoiceFunded => "invoice_funded",
            Self::InvoiceRejected => "invoice_rejected",
            Self::PayoutReturned => "payout_returned",
            Self::CardDeclined => "card_declined",
            Self::SupportReply => "support_reply",
            Self::Account => "account",
        }
    }
}

pub struct MailText {
    pub subject: String,
    pub body: String,
}

impl MailText {
    pub fn new(subject: impl Into<String>, body: impl Into<String>) -> Self {
        Self { subject: subject.into(), body: body.into() }
    }

    pub fn into_mail(self, to: &str) -> Mail {
        Mail::new(to, self.subject, format!("{}\n\nMilecairn\n", self.body.trim_end()))
    }
}

/// Queues a message to the user, unless they have muted `kind` or deleted their account.
pub async fn notify_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    kind: NotificationKind,
    write_text: impl FnOnce(Language) -> MailText,
) -> ApiResult<()> {
    let recipient = sqlx::query!(
        "SELECT email, language FROM users
         WHERE id = $1 AND deleted_at IS NULL AND $2 <> ALL (muted_notifications)",
        user_id,
        kind.as_str(),
    )
    .fetch_optional(&mut *connection)
    .await?;
    match recipient {
        Some(user) => enqueue_mail(connection, write_text(user.language).into_mail(&user.email)).await,
        None => Ok(()),
    }
}

/// Calls [`notify_user`] for the carrier's owner. A closed carrier has none.
pub async fn notify_owner(
    connection: &mut PgConnection,
    carrier_id: Uuid,
    kind: NotificationKind,
    write_text: impl FnOnce(Language) -> MailText,
) -> ApiResult<()> {
    let owner_id = sqlx::query_scalar!("SELECT id FROM users WHERE carrier_id = $1 AND role = 'owner'", carrier_id)
        .fetch_optional(&mut *connection)
        .await?;
    match owner_id {
        Some(owner_id) => notify_user(connection, owner_id, kind, write_text).await,
        None => Ok(()),
    }
}
