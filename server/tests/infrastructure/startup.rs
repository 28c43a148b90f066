//! The settings with which the production binary refuses to run.

use milecairn_testing::{Installation, TestApp};

const OTHER_KEY: &str = "YW5vdGhlciBlbmNyeXB0aW9uIGtleSwgMzIgYnl0ZXM=";
const TIMEOUT: std::time::Duration = std::time::Duration::from_secs(60);

/// Returns the standard error of a command that must fail with the variable `name` set to `value`.
async fn run_refused_command(app: &TestApp, arguments: &[&str], name: &str, value: &str) -> String {
    let binary_path = env!("CARGO_BIN_EXE_milecairn");
    let installation = Installation::new(binary_path, &app.database.url, "smtp://localhost", app.file_directory.path());
    let mut command = installation.build_command(arguments);
    command.envs([("PUBLIC_URL", "http://localhost"), ("PORT", "0"), (name, value)]);
    let output = tokio::time::timeout(TIMEOUT, command.output()).await.expect("the command exits").unwrap();
    assert!(!output.status.success(), "{output:?}");
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn serve_names_a_setting_that_is_blank_or_malformed() {
    let app = TestApp::start().await;

    for (name, value) in [
        ("PUBLIC_URL", "api.example.com"),
        ("PUBLIC_URL", "https://"),
        ("FACTOR_NAME", " "),
        ("FACTOR_REMIT_ADDRESS", ""),
        ("FACTOR_BILLING_EMAIL", "billing"),
        ("SUPPORT_PHONE", ""),
        ("ACH_BANK_NAME", ""),
        ("ACH_BANK_ROUTING_NUMBER", "123456789"),
    ] {
        let error = run_refused_command(&app, &["serve"], name, value).await;

        assert!(error.contains(name), "{error}");
    }
}

#[tokio::test]
async fn serve_refuses_a_key_other_than_that_of_the_database() {
    let app = TestApp::start().await;
    app.create_staff().await;

    let error = run_refused_command(&app, &["serve"], "ENCRYPTION_KEY", OTHER_KEY).await;

    assert!(error.contains("ENCRYPTION_KEY is not the key"), "{error}");
}

#[tokio::test]
async fn create_staff_user_refuses_a_key_other_than_that_of_the_database() {
    let app = TestApp::start().await;
    app.create_staff().await;
    let arguments = ["create-staff-user", "--email", "pat@example.com", "--name", "Pat"];

    let error = run_refused_command(&app, &arguments, "ENCRYPTION_KEY", OTHER_KEY).await;

    assert!(error.contains("ENCRYPTION_KEY is not the key"), "{error}");
}
