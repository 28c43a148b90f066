use std::sync::Mutex;
use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use milecairn::mail::{Mail, Mailer, PdfAttachment};
use uuid::Uuid;

#[derive(Clone, Debug)]
pub struct SentMail {
    pub id: Uuid,
    pub to: String,
    pub subject: String,
    pub body: String,
    pub attachment: Option<PdfAttachment>,
}

#[derive(Default)]
pub struct InMemoryMailer {
    messages: Mutex<Vec<SentMail>>,
    is_failing: AtomicBool,
    is_printing: bool,
}

impl InMemoryMailer {
    /// A mailbox that also prints each message.
    pub fn new_printing() -> Self {
        Self { is_printing: true, ..Self::default() }
    }

    /// Returns the messages to `address`, newest first.
    pub fn list_messages(&self, address: &str) -> Vec<SentMail> {
        let messages = self.messages.lock().unwrap();
        messages.iter().rev().filter(|mail| mail.to.eq_ignore_ascii_case(address.trim())).cloned().collect()
    }

    /// Returns the newest one-time code sent to `address`.
    pub fn get_latest_code(&self, address: &str) -> String {
        self.list_messages(address)
            .iter()
            .filter_map(|mail| mail.subject.split(' ').next())
            .find(|word| word.len() == 6 && word.bytes().all(|byte| byte.is_ascii_digit()))
            .unwrap_or_else(|| panic!("no code was sent to {address}"))
            .to_owned()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }
}

#[async_trait]
impl Mailer for InMemoryMailer {
    async fn send_mail(&self, mail: &Mail, attachment: Option<PdfAttachment>) -> anyhow::Result<()> {
        anyhow::ensure!(!self.is_failing.load(Ordering::Relaxed), "the mail server is unreachable");
        let Mail { id, to, subject, body } = mail.clone();
        if self.is_printing {
            println!("\nMail to {to}: {subject}\n{body}");
        }
        self.messages.lock().unwrap().push(SentMail { id, to, subject, body, attachment });
        Ok(())
    }
}
