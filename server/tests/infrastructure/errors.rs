use milecairn_testing::{TestApp, TestResponse};
use reqwest::Method;
use serde_json::json;

async fn post_code_request(app: &TestApp, body: String) -> TestResponse {
    let request = app.build_anonymous_request(Method::POST, "/auth/code");
    TestResponse::send(request.header("content-type", "application/json").body(body)).await
}

fn pad_body(byte_count: usize) -> String {
    let body = r#"{"email":"robin@carrier.example"}"#;
    body.to_owned() + &" ".repeat(byte_count - body.len())
}

#[tokio::test]
async fn malformed_json_returns_400() {
    let app = TestApp::start().await;
    post_code_request(&app, "{".to_owned()).await.assert_error(400, "malformed_request");
}

#[tokio::test]
async fn json_of_256_kb_is_accepted() {
    let app = TestApp::start().await;
    post_code_request(&app, pad_body(256 * 1024)).await.assert_success();
}

#[tokio::test]
async fn json_above_256_kb_returns_413() {
    let app = TestApp::start().await;
    post_code_request(&app, pad_body(256 * 1024 + 1)).await.assert_error(413, "request_too_large");
}

#[tokio::test]
async fn production_server_has_no_dev_routes() {
    let app = TestApp::start().await;
    app.get(&app.create_user().await, "/dev/mail?to=a").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn internal_error_reveals_nothing() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;
    sqlx::query("DROP TABLE trucks").execute(&app.state.pool).await.unwrap();

    let response = app.get(&owner, "/me/truck").await;

    assert_eq!(response.json, json!({ "code": "internal_error", "message": "internal server error", "details": null }));
}

#[tokio::test]
async fn audit_log_is_append_only() {
    let app = TestApp::start().await;

    for statement in ["UPDATE audit_log SET action = ''", "DELETE FROM audit_log", "TRUNCATE audit_log"] {
        let error = sqlx::query(statement).execute(&app.state.pool).await.unwrap_err();
        assert!(error.to_string().contains("append-only"), "{statement}: {error}");
    }
}
