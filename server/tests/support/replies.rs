use milecairn_testing::{TestApp, TestConsole, TestUser};
use serde_json::json;
use uuid::Uuid;

use crate::{list_messages, send_text};

/// A thread with one question, as staff see it after opening it.
struct Conversation {
    owner: TestUser,
    staff: TestConsole,
    path: String,
    seen_sequence: String,
}

impl Conversation {
    async fn start(app: &TestApp) -> Self {
        let owner = app.create_carrier().await.owner;
        send_text(app, &owner, "When do I get paid?").await.assert_success();
        let (thread_id, sequence): (Uuid, i64) = sqlx::query_as("SELECT thread_id, sequence FROM support_messages")
            .fetch_one(&app.state.pool)
            .await
            .unwrap();
        Self {
            owner,
            staff: app.sign_in_staff().await,
            path: format!("/staff/support/{thread_id}"),
            seen_sequence: sequence.to_string(),
        }
    }

    async fn send_reply(&self, body: &str) -> String {
        let fields = [("body", body), ("seenSequence", &self.seen_sequence)];
        self.staff.submit_form(&self.path, &format!("{}/reply", self.path), &fields).await
    }

    async fn is_waiting(&self) -> bool {
        self.staff.get_page("/staff/support").await.contains(&self.path)
    }

    async fn count_unread(&self, app: &TestApp) -> i64 {
        app.get(&self.owner, "/support").await.json["unreadCount"].as_i64().unwrap()
    }
}

#[tokio::test]
async fn reply_reaches_the_thread_with_the_first_name_only() {
    let app = TestApp::start().await;
    let conversation = Conversation::start(&app).await;

    conversation.send_reply("Today.").await;

    let reply = &list_messages(&app, &conversation.owner).await[0];
    assert_eq!(json!([reply["body"], reply["fromStaff"], reply["staffName"]]), json!(["Today.", true, "Pat"]));
}

#[tokio::test]
async fn reply_takes_the_thread_out_of_the_inbox() {
    let app = TestApp::start().await;
    let conversation = Conversation::start(&app).await;
    assert!(conversation.is_waiting().await);

    conversation.send_reply("Today.").await;

    assert!(!conversation.is_waiting().await);
}

#[tokio::test]
async fn message_sent_while_staff_typed_keeps_the_thread_waiting() {
    let app = TestApp::start().await;
    let conversation = Conversation::start(&app).await;
    send_text(&app, &conversation.owner, "And the fuel card?").await;

    conversation.send_reply("Today.").await;

    assert!(conversation.is_waiting().await);
}

#[tokio::test]
async fn thread_can_be_marked_answered_without_a_reply() {
    let app = TestApp::start().await;
    let conversation = Conversation::start(&app).await;
    let path = format!("{}/answered", conversation.path);

    conversation.staff.post_form(&path, &[("seenSequence", &conversation.seen_sequence)]).await;

    assert!(!conversation.is_waiting().await);
}

#[tokio::test]
async fn reading_one_reply_leaves_a_later_one_unread() {
    let app = TestApp::start().await;
    let conversation = Conversation::start(&app).await;
    conversation.send_reply("Today.").await;
    conversation.send_reply("By 5 pm.").await;
    let earlier_id = list_messages(&app, &conversation.owner).await[1]["id"].as_str().unwrap().to_owned();
    assert_eq!(conversation.count_unread(&app).await, 2);

    app.post(&conversation.owner, &format!("/support/messages/{earlier_id}/read"), json!({})).await;

    assert_eq!(conversation.count_unread(&app).await, 1);
}

#[tokio::test]
async fn reply_is_mailed() {
    let app = TestApp::start().await;
    let conversation = Conversation::start(&app).await;

    conversation.send_reply("Today.").await;
    app.run_jobs().await;

    assert!(app.mailer.list_messages(&conversation.owner.email)[0].body.starts_with("Today."));
}

#[tokio::test]
async fn reply_on_one_server_reaches_a_socket_on_another() {
    let app = TestApp::start().await;
    let conversation = Conversation::start(&app).await;
    let second_server = app.start_second_server().await;
    let mut socket = second_server.connect_socket(&conversation.owner).await;

    conversation.send_reply("Today.").await;

    assert_eq!(socket.wait_for_topic("support").await, [json!({ "topic": "support" })]);
}

#[tokio::test]
async fn overlong_reply_is_refused_and_kept_in_the_form() {
    let app = TestApp::start().await;
    let conversation = Conversation::start(&app).await;
    let body = "ñ".repeat(5_001);

    let page = conversation.send_reply(&body).await;

    assert!(page.contains("limited to 5,000 characters") && page.contains(&format!("{body}</textarea>")));
}
