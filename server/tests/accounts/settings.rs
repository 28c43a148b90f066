use milecairn::notifications::{MailText, NotificationKind, notify_user};
use milecairn_testing::{TestApp, TestUser};
use serde_json::json;

/// Returns the subjects that reach the user. Each subject is the language that it was written for.
async fn send_notification(app: &TestApp, user: &TestUser, kind: NotificationKind) -> Vec<String> {
    notify_user(&mut *app.acquire().await, user.id, kind, |language| MailText::new(format!("{language:?}"), ""))
        .await
        .unwrap();
    app.run_jobs().await;
    app.mailer.list_messages(&user.email).into_iter().map(|mail| mail.subject).collect()
}

#[tokio::test]
async fn muted_notification_is_not_sent() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.patch(&user, "/me", json!({ "mutedNotifications": ["invoice_funded"] })).await.assert_success();

    assert!(send_notification(&app, &user, NotificationKind::InvoiceFunded).await.is_empty());
}

#[tokio::test]
async fn account_notifications_cannot_be_muted() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.patch(&user, "/me", json!({ "mutedNotifications": ["account"] })).await.assert_success();

    assert_eq!(send_notification(&app, &user, NotificationKind::Account).await.len(), 1);
}

#[tokio::test]
async fn notification_uses_the_language_of_the_user() {
    let app = TestApp::start().await;
    let user = app.create_user().await;
    app.patch(&user, "/me", json!({ "language": "es" })).await.assert_success();

    assert_eq!(send_notification(&app, &user, NotificationKind::SupportReply).await, ["Es"]);
}

#[tokio::test]
async fn truck_figures_are_remembered() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;
    let truck =
        json!({ "tankGallons": 200, "milesPerGallon": 7.2, "reserveGallons": 40, "otherCostPerMileCents": 135 });

    app.put(&owner, "/me/truck", truck.clone()).await.assert_success();

    assert_eq!(app.get(&owner, "/me/truck").await.json, truck);
}

#[tokio::test]
async fn truck_with_zero_miles_per_gallon_is_refused() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;
    let truck = json!({ "tankGallons": 200, "milesPerGallon": 0, "reserveGallons": 40, "otherCostPerMileCents": 135 });

    app.put(&owner, "/me/truck", truck).await.assert_field_error("milesPerGallon", "miles_per_gallon_out_of_range");
}
