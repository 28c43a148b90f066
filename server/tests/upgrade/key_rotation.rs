//! `milecairn rotate-encryption-key`, on the release's ciphertexts.

use std::process::{Command, Output};
use std::sync::Arc;

use milecairn::config::EncryptionConfig;
use milecairn::encryption::ENCRYPTED_COLUMNS;
use milecairn_testing::stand_ins::create_settings;
use milecairn_testing::{TestApp, TestDatabase};
use secrecy::ExposeSecret;

use crate::release::{assert_secrets_readable, create_upgraded_database};

const NEW_KEY: &str = "YW5vdGhlciBzdGFuZC1pbiBrZXkgb2YgMzIgYnl0ZXM=";

fn get_old_key() -> String {
    create_settings("").encryption.key.expose_secret().to_owned()
}

async fn start_server(database: &Arc<TestDatabase>, key: &str, fallback_keys: &str) -> TestApp {
    let encryption = EncryptionConfig { key: key.into(), fallback_keys: fallback_keys.into() };
    TestApp::start_on_database(database.clone(), |settings| settings.encryption = encryption).await
}

fn rotate_to_new_key(database: &TestDatabase, fallback_keys: &str) -> Output {
    Command::new(env!("CARGO_BIN_EXE_milecairn"))
        .arg("rotate-encryption-key")
        .env("DATABASE_URL", &database.url)
        .envs([("ENCRYPTION_KEY", NEW_KEY), ("ENCRYPTION_FALLBACK_KEYS", fallback_keys)])
        .output()
        .unwrap()
}

#[track_caller]
fn assert_output(output: &Output, expected_exit_code: i32, expected_text: &str) {
    assert_eq!(output.status.code(), Some(expected_exit_code), "{output:?}");
    assert!(String::from_utf8_lossy(&output.stdout).contains(expected_text), "{output:?}");
}

#[tokio::test]
async fn after_rotation_the_new_key_alone_reads_every_value() {
    let database = create_upgraded_database().await;

    assert_output(&rotate_to_new_key(&database, &get_old_key()), 0, "Re-encrypted: 5.");

    assert_secrets_readable(&start_server(&database, NEW_KEY, "").await).await;
}

#[tokio::test]
async fn servers_with_either_primary_key_read_values_before_and_after_rotation() {
    let database = create_upgraded_database().await;
    let servers = [
        start_server(&database, &get_old_key(), NEW_KEY).await,
        start_server(&database, NEW_KEY, &get_old_key()).await,
    ];

    for server in &servers {
        assert_secrets_readable(server).await;
    }
    assert_output(&rotate_to_new_key(&database, &get_old_key()), 0, "Re-encrypted: 5.");
    for server in &servers {
        assert_secrets_readable(server).await;
    }
}

#[tokio::test]
async fn a_later_run_finds_what_a_server_wrote_with_the_old_key() {
    let database = create_upgraded_database().await;
    rotate_to_new_key(&database, &get_old_key());

    start_server(&database, &get_old_key(), NEW_KEY).await.create_staff().await;

    assert_output(&rotate_to_new_key(&database, &get_old_key()), 0, "Re-encrypted: 1. Already on ENCRYPTION_KEY: 5.");
    assert_output(&rotate_to_new_key(&database, &get_old_key()), 0, "No stored value needs a fallback key.");
}

#[tokio::test]
async fn rotation_without_the_old_key_fails_and_changes_nothing() {
    let database = create_upgraded_database().await;

    assert_output(&rotate_to_new_key(&database, ""), 1, "Unreadable: carriers.ein_encrypted");

    assert_secrets_readable(&start_server(&database, &get_old_key(), "").await).await;
}

#[tokio::test]
async fn rotation_covers_every_encrypted_column_of_the_schema() {
    let app = TestApp::start().await;

    let mut columns: Vec<(String, String)> = sqlx::query_as(
        "SELECT table_name::text, column_name::text FROM information_schema.columns
         WHERE table_schema = 'public' AND column_name LIKE '%encrypted%'",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();

    columns.sort();
    assert_eq!(columns, ENCRYPTED_COLUMNS.map(|(table, column)| (table.to_owned(), column.to_owned())));
}
