use jiff::SignedDuration;
use milecairn_testing::{TestApp, TestCarrier, TestResponse, TestUser};
use serde_json::{Value, json};

async fn invite_driver(app: &TestApp, carrier: &TestCarrier, email: &str) -> TestResponse {
    app.post(&carrier.owner, "/team/invitations", json!({ "email": email, "name": "Kit Alder" })).await
}

async fn get_sent_invitation(app: &TestApp, carrier: &TestCarrier) -> Value {
    app.get(&carrier.owner, "/team").await.json["invitations"][0].clone()
}

/// Returns a carrier, and the id of its invitation to `recipient`.
async fn create_invitation(app: &TestApp, recipient: &TestUser) -> (TestCarrier, String) {
    let carrier = app.create_carrier().await;
    invite_driver(app, &carrier, &recipient.email.to_uppercase()).await.assert_success();
    let invitation_id = get_sent_invitation(app, &carrier).await["id"].as_str().unwrap().to_owned();
    (carrier, invitation_id)
}

async fn answer_invitation(app: &TestApp, user: &TestUser, invitation_id: &str, answer: &str) -> TestResponse {
    app.post(user, &format!("/me/invitations/{invitation_id}/{answer}"), json!({})).await
}

#[tokio::test]
async fn invitation_is_mailed_with_the_carrier_name() {
    let app = TestApp::start().await;
    let recipient = app.create_user().await;
    create_invitation(&app, &recipient).await;

    app.run_jobs().await;

    assert_eq!(app.mailer.list_messages(&recipient.email)[0].subject, "Drive with Calloway Transport LLC on Milecairn");
}

#[tokio::test]
async fn recipient_sees_the_invitation_before_joining() {
    let app = TestApp::start().await;
    let recipient = app.create_user().await;
    create_invitation(&app, &recipient).await;

    assert_eq!(app.get(&recipient, "/me/invitations").await.json[0]["carrierName"], "Calloway Transport LLC");
    assert_eq!(app.get(&recipient, "/me").await.json["carrier"], Value::Null);
}

#[tokio::test]
async fn accepting_makes_the_recipient_a_driver() {
    let app = TestApp::start().await;
    let recipient = app.create_user().await;
    let (carrier, invitation_id) = create_invitation(&app, &recipient).await;

    answer_invitation(&app, &recipient, &invitation_id, "accept").await.assert_success();

    let user = &app.get(&recipient, "/me").await.json["user"];
    assert_eq!(json!([user["role"], user["carrierId"], user["name"]]), json!(["driver", carrier.id, "Kit Alder"]));
}

#[tokio::test]
async fn another_user_cannot_accept() {
    let app = TestApp::start().await;
    let (_, invitation_id) = create_invitation(&app, &app.create_user().await).await;

    answer_invitation(&app, &app.create_user().await, &invitation_id, "accept")
        .await
        .assert_error(404, "invitation_not_found");
}

#[tokio::test]
async fn member_of_another_carrier_cannot_accept() {
    let app = TestApp::start().await;
    let recipient = app.create_carrier().await.owner;
    let (_, invitation_id) = create_invitation(&app, &recipient).await;

    answer_invitation(&app, &recipient, &invitation_id, "accept").await.assert_error(409, "already_member");
}

#[tokio::test]
async fn invitation_expires_after_fourteen_days() {
    let app = TestApp::start().await;
    let recipient = app.create_user().await;
    let (_, invitation_id) = create_invitation(&app, &recipient).await;
    app.clock.advance_time(SignedDuration::from_hours(14 * 24));

    answer_invitation(&app, &recipient, &invitation_id, "accept").await.assert_error(404, "invitation_not_found");
}

#[tokio::test]
async fn resending_renews_an_expired_invitation() {
    let app = TestApp::start().await;
    let recipient = app.create_user().await;
    let (carrier, invitation_id) = create_invitation(&app, &recipient).await;
    app.clock.advance_time(SignedDuration::from_hours(20 * 24));

    invite_driver(&app, &carrier, &recipient.email).await.assert_success();

    answer_invitation(&app, &recipient, &invitation_id, "accept").await.assert_success();
}

#[tokio::test]
async fn cancelled_invitation_cannot_be_accepted() {
    let app = TestApp::start().await;
    let recipient = app.create_user().await;
    let (carrier, invitation_id) = create_invitation(&app, &recipient).await;

    app.delete(&carrier.owner, &format!("/team/invitations/{invitation_id}")).await.assert_success();

    answer_invitation(&app, &recipient, &invitation_id, "accept").await.assert_error(404, "invitation_not_found");
}

#[tokio::test]
async fn owner_sees_a_declined_invitation() {
    let app = TestApp::start().await;
    let recipient = app.create_user().await;
    let (carrier, invitation_id) = create_invitation(&app, &recipient).await;

    answer_invitation(&app, &recipient, &invitation_id, "decline").await.assert_success();

    assert_eq!(get_sent_invitation(&app, &carrier).await["status"], "declined");
}

#[tokio::test]
async fn invitations_are_limited_per_day() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    for _ in 0..25 {
        invite_driver(&app, &carrier, "kit@carrier.example").await.assert_success();
    }

    invite_driver(&app, &carrier, "kit@carrier.example").await.assert_error(429, "too_many_invitations");
}

#[tokio::test]
async fn removal_ends_the_sessions_and_sockets_of_the_driver() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let driver = app.create_driver(&carrier).await;
    let mut socket = app.connect_socket(&driver).await;

    app.delete(&carrier.owner, &format!("/team/members/{}", driver.id)).await.assert_success();

    app.get(&driver, "/me").await.assert_error(401, "unauthorized");
    assert_eq!(socket.wait_for_close_code().await, 4401);
}

#[tokio::test]
async fn owner_cannot_remove_a_driver_of_another_carrier() {
    let app = TestApp::start().await;
    let driver = app.create_driver(&app.create_carrier().await).await;
    let other_owner = app.create_carrier().await.owner;

    app.delete(&other_owner, &format!("/team/members/{}", driver.id)).await.assert_error(404, "member_not_found");
}

#[tokio::test]
async fn deleted_driver_signs_in_as_a_new_user() {
    let app = TestApp::start().await;
    let driver = app.create_driver(&app.create_carrier().await).await;

    app.delete(&driver, "/me").await.assert_success();

    assert_ne!(app.sign_in(&driver.email).await.id, driver.id);
}

#[tokio::test]
async fn owner_cannot_delete_their_account_directly() {
    let app = TestApp::start().await;

    app.delete(&app.create_carrier().await.owner, "/me").await.assert_error(409, "closure_request_required");
}
