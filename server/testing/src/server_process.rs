//! The production binary as a child process.

use std::net::TcpListener;
use std::path::{Path, PathBuf};
use std::process::Stdio;
use std::time::Duration;

use anyhow::{Context, bail};
use secrecy::ExposeSecret;
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use crate::stand_ins::create_settings;

const READY_POLL_INTERVAL: Duration = Duration::from_millis(100);
const MAX_READY_POLL_COUNT: u32 = 600;

/// A `milecairn` binary and its environment, with the secrets of [`create_settings`].
#[derive(Clone)]
pub struct Installation {
    pub binary_path: PathBuf,
    pub database_url: String,
    pub smtp_url: String,
    /// The file store's variables, and any that override the others.
    pub variables: Vec<(&'static str, String)>,
}

impl Installation {
    pub fn new(binary_path: impl Into<PathBuf>, database_url: &str, smtp_url: &str, file_directory: &Path) -> Self {
        Self {
            binary_path: binary_path.into(),
            database_url: database_url.to_owned(),
            smtp_url: smtp_url.to_owned(),
            variables: vec![("FILE_STORE_DIRECTORY", file_directory.display().to_string())],
        }
    }

    /// Returns `milecairn <arguments>` with every setting but `PUBLIC_URL` and `PORT`.
    pub fn build_command(&self, arguments: &[&str]) -> Command {
        let settings = create_settings("");
        let mut command = Command::new(&self.binary_path);
        command.args(arguments).env_clear().kill_on_drop(true).envs([
            ("DATABASE_URL", self.database_url.as_str()),
            ("SMTP_URL", &self.smtp_url),
            ("MAIL_FROM", "Milecairn <no-reply@milecairn.example>"),
            ("SESSION_SECRET", settings.session_secret.expose_secret()),
            ("ENCRYPTION_KEY", settings.encryption.key.expose_secret()),
            ("CARD_WEBHOOK_SECRET", settings.card_webhook_secret.expose_secret()),
            ("SIGN_IN_REQUESTS_PER_MINUTE", &settings.sign_in_requests_per_minute.to_string()),
            ("FACTOR_NAME", &settings.factor.name),
            ("FACTOR_REMIT_ADDRESS", &settings.factor.remit_address),
            ("FACTOR_BILLING_EMAIL", &settings.factor.billing_email),
            ("SUPPORT_PHONE", &settings.factor.support_phone),
            ("ACH_BANK_ROUTING_NUMBER", &settings.ach.bank_routing_number),
            ("ACH_BANK_NAME", &settings.ach.bank_name),
            ("ACH_ORIGIN_ID", &settings.ach.origin_id),
            ("ACH_COMPANY_ID", &settings.ach.company_id),
        ]);
        command.envs(std::env::vars().filter(|(name, _)| name.starts_with("PG"))).envs(self.variables.clone());
        command
    }

    /// Runs `milecairn serve` on a free port, and returns when it is ready.
    pub async fn start_server(&self) -> anyhow::Result<ServerProcess> {
        let port = TcpListener::bind("127.0.0.1:0")?.local_addr()?.port();
        self.start_server_on_port(port).await
    }

    pub async fn start_server_on_port(&self, port: u16) -> anyhow::Result<ServerProcess> {
        let base_url = format!("http://127.0.0.1:{port}");
        let log_file = NamedTempFile::new()?;
        let child = self
            .build_command(&["serve"])
            .env("PUBLIC_URL", &base_url)
            .env("PORT", port.to_string())
            .stdout(Stdio::null())
            .stderr(log_file.reopen()?)
            .spawn()
            .with_context(|| format!("cannot run {}", self.binary_path.display()))?;
        let mut server = ServerProcess { child, base_url, port, log_file };
        server.wait_until_ready().await?;
        Ok(server)
    }
}

/// The process is killed when this is dropped.
pub struct ServerProcess {
    pub child: Child,
    pub base_url: String,
    pub port: u16,
    log_file: NamedTempFile,
}

impl ServerProcess {
    async fn wait_until_ready(&mut self) -> anyhow::Result<()> {
        let client = reqwest::Client::builder().no_proxy().build()?;
        for _ in 0..MAX_READY_POLL_COUNT {
            let response = client.get(format!("{}/health/ready", self.base_url)).send().await;
            if response.is_ok_and(|response| response.status().is_success()) {
                return Ok(());
            }
            if self.child.try_wait()?.is_some() {
                break;
            }
            tokio::time::sleep(READY_POLL_INTERVAL).await;
        }
        bail!("the server did not become ready:\n{}", self.read_log()?)
    }

    pub fn read_log(&self) -> std::io::Result<String> {
        std::fs::read_to_string(self.log_file.path())
    }
}
