use milecairn::events::{Audience, Topic, publish_event};
use milecairn::invoices::InvoiceStatus;
use milecairn_testing::fixtures::invoices::create_invoice_in_status;
use milecairn_testing::{TestApp, TestSocket};
use serde_json::{Value, json};

async fn publish_committed_event(app: &TestApp, audience: Audience, topic: Topic) {
    publish_event(&mut *app.acquire().await, audience, topic).await.unwrap();
}

/// Publishes two marker events in turn, and returns the events received up to the second.
async fn drain_events(app: &TestApp, socket: &mut TestSocket) -> Vec<Value> {
    let mut events = Vec::new();
    for _ in 0..2 {
        publish_committed_event(app, Audience::Everyone, Topic::Loads).await;
        events.extend(socket.wait_for_topic("loads").await);
    }
    events
}

async fn assert_not_received(app: &TestApp, socket: &mut TestSocket, topic: &str) {
    let events = drain_events(app, socket).await;
    assert!(!events.contains(&json!({ "topic": topic })));
}

#[tokio::test]
async fn event_reaches_a_socket_on_another_server_and_carries_no_data() {
    let app = TestApp::start().await;
    let second_server = app.start_second_server().await;
    let carrier = app.create_carrier().await;
    let mut socket = second_server.connect_socket(&carrier.owner).await;

    publish_committed_event(&app, Audience::Carrier(carrier.id), Topic::Invoices).await;

    assert_eq!(socket.wait_for_topic("invoices").await.pop(), Some(json!({ "topic": "invoices" })));
}

#[tokio::test]
async fn staff_approval_on_one_server_reaches_a_socket_on_another() {
    let app = TestApp::start().await;
    let second_server = app.start_second_server().await;
    let carrier = app.create_carrier().await;
    let invoice_id = create_invoice_in_status(&app, &carrier, InvoiceStatus::Submitted).await;
    let staff = app.sign_in_staff().await;
    let mut socket = second_server.connect_socket(&carrier.owner).await;
    drain_events(&app, &mut socket).await;

    let approval_path = format!("/staff/invoices/{invoice_id}/approve");
    staff.post_form(&approval_path, &[("version", "1")]).await;

    socket.wait_for_topic("invoices").await;
    let invoice_path = format!("/invoices/{invoice_id}");
    let invoice = second_server.get(&carrier.owner, &invoice_path).await.json;
    assert_eq!(invoice["status"], "approved");
}

#[tokio::test]
async fn event_does_not_reach_another_carrier() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let mut socket = app.connect_socket(&app.create_carrier().await.owner).await;

    publish_committed_event(&app, Audience::Carrier(carrier.id), Topic::Invoices).await;

    assert_not_received(&app, &mut socket, "invoices").await;
}

#[tokio::test]
async fn owner_event_does_not_reach_a_driver() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let mut socket = app.connect_socket(&app.create_driver(&carrier).await).await;

    publish_committed_event(&app, Audience::CarrierOwner(carrier.id), Topic::Payouts).await;

    assert_not_received(&app, &mut socket, "payouts").await;
}

#[tokio::test]
async fn event_of_a_rolled_back_transaction_is_not_delivered() {
    let app = TestApp::start().await;
    let mut socket = app.connect_socket(&app.create_user().await).await;

    let mut transaction = app.begin().await;
    publish_event(&mut transaction, Audience::Everyone, Topic::Invoices).await.unwrap();
    transaction.rollback().await.unwrap();

    assert_not_received(&app, &mut socket, "invoices").await;
}

#[tokio::test]
async fn socket_with_an_invalid_token_is_closed() {
    let app = TestApp::start().await;

    assert_eq!(TestSocket::connect(&app.base_url, "invalid").await.receive_event().await, Err(4401));
}

#[tokio::test]
async fn sign_out_closes_the_socket() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    let mut socket = app.connect_socket(&user).await;

    app.post(&user, "/auth/sign-out", json!({})).await.assert_success();

    assert_eq!(socket.wait_for_close_code().await, 4401);
}

#[tokio::test]
async fn lost_listener_connection_makes_the_app_reconnect() {
    let app = TestApp::start().await;
    let mut socket = app.connect_socket(&app.create_user().await).await;

    sqlx::query("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'")
        .execute(&app.state.pool)
        .await
        .unwrap();

    assert_eq!(socket.wait_for_close_code().await, 1012);
}
