//! The production mailer.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::message::header::ContentType;
use lettre::message::{Attachment, Mailbox, MultiPart, SinglePart};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use secrecy::ExposeSecret;

use super::{Mail, Mailer, PdfAttachment};
use crate::config::SmtpConfig;

const SEND_TIMEOUT: Duration = Duration::from_secs(60);

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(config: &SmtpConfig) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(config.smtp_url.expose_secret())
            .context("SMTP_URL is not a valid smtp:// or smtps:// URL")?
            .build();
        let sender = config.mail_from.parse().context("MAIL_FROM is not a valid mailbox")?;
        Ok(Self { transport, sender })
    }

    fn build_message(&self, mail: &Mail, attachment: Option<PdfAttachment>) -> anyhow::Result<Message> {
        let builder = Message::builder()
            .message_id(Some(format!("<{}@{}>", mail.id, self.sender.email.domain())))
            .from(self.sender.clone())
            .to(Mailbox::new(None, mail.to.parse().context("the recipient is not a valid address")?))
            .subject(mail.subject.replace(char::is_control, " "));
        let text = SinglePart::plain(mail.body.clone());
        let Some(attachment) = attachment else {
            return Ok(builder.singlepart(text)?);
        };
        let pdf =
            Attachment::new(attachment.file_name).body(attachment.content, ContentType::parse("application/pdf")?);
        Ok(builder.multipart(MultiPart::mixed().singlepart(text).singlepart(pdf))?)
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send_mail(&self, mail: &Mail, attachment: Option<PdfAttachment>) -> anyhow::Result<()> {
        let message = self.build_message(mail, attachment)?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .with_context(|| format!("SMTP send exceeded the timeout of {SEND_TIMEOUT:?}"))??;
        Ok(())
    }
}
