//! Replacements for the services that the production entry hands in.

mod fake_clock;
mod fake_credit_source;
mod fake_smtp_server;
mod in_memory_mailer;
mod settings;

pub use fake_clock::FakeClock;
pub use fake_credit_source::{CreditSourceMode, FakeCreditSource};
pub use fake_smtp_server::FakeSmtpServer;
pub use in_memory_mailer::{InMemoryMailer, SentMail};
pub use settings::create_settings;
