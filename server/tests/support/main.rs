mod messages;
mod replies;
mod requests;

use milecairn_testing::{TestApp, TestResponse, TestUser};
use serde_json::{Value, json};

async fn send_text(app: &TestApp, user: &TestUser, body: &str) -> TestResponse {
    app.post(user, "/support/messages", json!({ "body": body })).await
}

/// Returns the user's thread, newest first.
async fn list_messages(app: &TestApp, user: &TestUser) -> Vec<Value> {
    app.get(user, "/support/messages").await.assert_success()["items"].as_array().unwrap().clone()
}
