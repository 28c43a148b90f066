use milecairn::audit::Actor;
use milecairn::fuel_cards::CardEvent;
use milecairn::invoices::InvoiceStatus;
use milecairn::notifications::NotificationKind;
use milecairn::payouts::{get_active_advance_id, return_payout};
use milecairn_testing::fixtures::fuel_cards::generate_processor_id;
use milecairn_testing::fixtures::invoices::create_invoice_in_status;
use milecairn_testing::fixtures::support::reply_to_user;
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::json;

/// Asserts that `trigger` mails an owner who muted every kind but `kind`, and not one who muted `kind`.
async fn assert_mail_follows_setting(
    kind: NotificationKind,
    subject_fragment: &str,
    trigger: impl AsyncFn(&TestApp, &TestCarrier),
) {
    let app = TestApp::start().await;
    let mut other_kinds = NotificationKind::MUTABLE.to_vec();
    other_kinds.retain(|other| *other != kind);

    for (muted_kinds, expected_count) in [(other_kinds, 1), (vec![kind], 0)] {
        let carrier = app.create_carrier().await;
        let settings = json!({ "mutedNotifications": muted_kinds });
        app.patch(&carrier.owner, "/me", settings).await.assert_success();

        trigger(&app, &carrier).await;

        app.run_jobs().await;
        let mut messages = app.mailer.list_messages(&carrier.owner.email);
        messages.retain(|mail| mail.subject.contains(subject_fragment));
        assert_eq!(messages.len(), expected_count, "muted: {muted_kinds:?}");
    }
}

#[tokio::test]
async fn funded_mail_follows_the_setting() {
    let fund_invoice = async |app: &TestApp, carrier: &TestCarrier| {
        create_invoice_in_status(app, carrier, InvoiceStatus::Funded).await;
    };

    assert_mail_follows_setting(NotificationKind::InvoiceFunded, "is funded", fund_invoice).await;
}

#[tokio::test]
async fn rejected_mail_follows_the_setting() {
    let reject_invoice = async |app: &TestApp, carrier: &TestCarrier| {
        create_invoice_in_status(app, carrier, InvoiceStatus::Rejected).await;
    };

    assert_mail_follows_setting(NotificationKind::InvoiceRejected, "needs a fix", reject_invoice).await;
}

#[tokio::test]
async fn returned_mail_follows_the_setting() {
    let return_advance = async |app: &TestApp, carrier: &TestCarrier| {
        let invoice_id = create_invoice_in_status(app, carrier, InvoiceStatus::Funded).await;
        let mut transaction = app.begin().await;
        let payout_id = get_active_advance_id(&mut transaction, invoice_id).await.unwrap();
        return_payout(&mut transaction, app.now(), Actor::System, payout_id, "R16").await.unwrap();
        transaction.commit().await.unwrap();
    };

    assert_mail_follows_setting(NotificationKind::PayoutReturned, "returned a payout", return_advance).await;
}

#[tokio::test]
async fn declined_mail_follows_the_setting() {
    let exceed_limit = async |app: &TestApp, carrier: &TestCarrier| {
        let card = app.create_card(carrier).await;
        let event = CardEvent::Authorization(card.build_authorization(Some(900_000)));
        app.send_card_event(&generate_processor_id("evt"), &event).await.assert_success();
    };

    assert_mail_follows_setting(NotificationKind::CardDeclined, "was declined", exceed_limit).await;
}

#[tokio::test]
async fn support_reply_mail_follows_the_setting() {
    let answer_question = async |app: &TestApp, carrier: &TestCarrier| {
        app.create_staff().await;
        let question = json!({ "body": "When do I get paid?" });
        app.post(&carrier.owner, "/support/messages", question).await.assert_success();
        let mut transaction = app.begin().await;
        reply_to_user(&mut transaction, app.now(), carrier.owner.id, "Today.", None).await.unwrap();
        transaction.commit().await.unwrap();
    };

    assert_mail_follows_setting(NotificationKind::SupportReply, "support replied", answer_question).await;
}
