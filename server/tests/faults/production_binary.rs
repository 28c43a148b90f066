use milecairn_testing::TestResponse;
use reqwest::Method;
use serde_json::{Value, json};

use crate::postgres_cluster::dump_database;
use crate::site::Site;

#[test]
fn binary_holds_no_stand_in_or_test_login() {
    let binary = std::fs::read(env!("CARGO_BIN_EXE_milecairn")).unwrap();
    let accounts: Vec<Value> = serde_json::from_str(include_str!("../../../dev/accounts.json")).unwrap();
    let emails = accounts.iter().map(|account| account["email"].as_str().unwrap());
    let text = String::from_utf8_lossy(&binary);

    for marker in
        emails.chain(["FakeClock", "InMemoryMailer", "milecairn_testing", "milecairn_dev", "stand-in session secret"])
    {
        assert!(!text.contains(marker), "the binary holds {marker}");
    }
}

#[tokio::test]
async fn serve_refuses_to_start_without_each_secret() {
    let site = Site::create().await;

    for name in ["SESSION_SECRET", "ENCRYPTION_KEY", "CARD_WEBHOOK_SECRET"] {
        let mut command = site.installation.build_command(&["serve"]);
        let output =
            command.envs([("PUBLIC_URL", "http://localhost"), ("PORT", "0"), (name, "")]).output().await.unwrap();

        assert!(!output.status.success());
        assert!(String::from_utf8_lossy(&output.stderr).contains(name), "{output:?}");
    }
}

#[tokio::test]
async fn sigterm_closes_sockets_and_exits_successfully() {
    let site = Site::create().await;
    let mut server = site.installation.start_server().await.unwrap();
    let mut socket = milecairn_testing::TestSocket::connect(&server.base_url, &site.carriers[0].owner.token).await;
    socket.wait_for_topic("ready").await;

    let command = format!("kill -TERM {}", server.child.id().unwrap());
    std::process::Command::new("sh").args(["-c", &command]).status().unwrap();

    assert_eq!(socket.wait_for_close_code().await, 1012);
    drop(socket);
    assert!(server.child.wait().await.unwrap().success());
}

#[tokio::test]
async fn ein_and_account_number_reach_no_log_or_database_dump() {
    let (ein, account_number) = ("573918264", "6048213377052");
    let mut site = Site::create().await;
    site.installation.variables.push(("RUST_LOG", "debug".to_owned()));
    let server = site.installation.start_server().await.unwrap();
    let token = site.app.create_user().await.token;
    let post = async |url: String, body: Value| {
        let request = site.app.client.request(Method::POST, url).bearer_auth(&token).json(&body);
        TestResponse::send(request).await.assert_success().clone()
    };

    let company = json!({ "legalName": "Marker Freight", "dotNumber": "1", "ein": ein, "timeZone": "UTC" });
    post(format!("{}/carrier", server.base_url), company).await;
    let link = post(format!("{}/carrier/bank-link", server.base_url), json!({})).await;
    let account = json!({
        "holderName": "Marker Freight", "holderType": "business", "accountType": "checking",
        "routingNumber": "231380104", "accountNumber": account_number, "accountNumberConfirmation": account_number,
    });
    post(link["url"].as_str().unwrap().to_owned(), account).await;

    let text = server.read_log().unwrap() + &dump_database(&site.installation.database_url);
    assert!(text.contains("/bank-form/{token}") && text.contains("Marker Freight"));
    for secret in [ein, account_number] {
        assert!(!text.contains(secret) && !text.contains(&hex::encode(secret)), "{secret} is exposed");
    }
}
