use milecairn::audit::Actor;
use milecairn::debtors::{CreditGrade, set_debtor_approval, set_debtor_grade};
use milecairn::invoices::InvoiceStatus;
use milecairn_testing::fixtures::debtors::create_approved_debtor;
use milecairn_testing::fixtures::invoices::{InvoiceFixture, create_invoice_from};
use milecairn_testing::fixtures::payouts::pay_invoice;
use milecairn_testing::stand_ins::CreditSourceMode;
use milecairn_testing::{TestApp, TestCarrier};
use serde_json::json;
use uuid::Uuid;

use crate::setup::*;

async fn start_with_debtor() -> (TestApp, TestCarrier, Uuid) {
    let (app, carrier) = start_with_carrier().await;
    let debtor_id = create_approved_debtor(&app).await.id;
    (app, carrier, debtor_id)
}

async fn list_history_grades(app: &TestApp, carrier: &TestCarrier) -> Vec<String> {
    collect_field(&app.get(&carrier.owner, "/debtors/checks").await, "grade")
}

/// Funds invoices dated 2027-01-12, and has the debtor pay them 50 days later.
async fn pay_invoices_late(app: &TestApp, carrier: &TestCarrier, debtor_id: Uuid, invoice_count: usize) {
    let paid_at = "2027-03-03T16:00:00Z";
    for _ in 0..invoice_count {
        let fixture =
            InvoiceFixture { status: InvoiceStatus::Funded, debtor_id: Some(debtor_id), ..Default::default() };
        let amount_cents = fixture.amount_cents;
        let invoice_id = create_invoice_from(app, carrier, fixture).await;
        let mut transaction = app.begin().await;
        pay_invoice(&mut transaction, paid_at.parse().unwrap(), invoice_id, amount_cents).await.unwrap();
        transaction.commit().await.unwrap();
    }
    app.clock.set_time_from_text(paid_at);
}

#[tokio::test]
async fn returns_the_grade_days_to_pay_approval_and_basis() {
    let (app, carrier, debtor_id) = start_with_debtor().await;

    let response = check_credit(&app, &carrier, debtor_id).await;

    let check = response.assert_success();
    assert_eq!(check["grade"], "B");
    assert_eq!(check["avgDaysToPay"], 32);
    assert_eq!(check["approved"], true);
    assert_eq!(check["gradeBasis"], "credit_file");
}

#[tokio::test]
async fn a_cached_result_needs_no_source_and_is_saved_to_history() {
    let (app, carrier, debtor_id) = start_with_debtor().await;
    check_credit(&app, &carrier, debtor_id).await.assert_success();
    app.credit_source.set_mode(None, CreditSourceMode::Down);
    app.clock.set_time_from_text("2027-01-13T15:59:59Z");

    let response = check_credit(&app, &carrier, debtor_id).await;

    assert_eq!(response.assert_success()["checkedAt"], "2027-01-12T16:00:00Z");
    assert_eq!(list_history_grades(&app, &carrier).await, ["B", "B"]);
}

#[tokio::test]
async fn the_cache_expires_after_24_hours() {
    let (app, carrier, debtor_id) = start_with_debtor().await;
    check_credit(&app, &carrier, debtor_id).await.assert_success();
    app.clock.set_time_from_text("2027-01-13T16:00:00Z");

    let response = check_credit(&app, &carrier, debtor_id).await;

    assert_eq!(response.assert_success()["checkedAt"], "2027-01-13T16:00:00Z");
}

#[tokio::test]
async fn a_new_grade_replaces_the_cached_one_and_leaves_history_as_it_was() {
    let (app, carrier, debtor_id) = start_with_debtor().await;
    check_credit(&app, &carrier, debtor_id).await.assert_success();
    set_debtor_grade(&mut *app.acquire().await, app.now(), Actor::System, debtor_id, CreditGrade::D, Some(70))
        .await
        .unwrap();

    check_credit(&app, &carrier, debtor_id).await.assert_success();

    assert_eq!(list_history_grades(&app, &carrier).await, ["D", "B"]);
}

#[tokio::test]
async fn approval_is_never_cached() {
    let (app, carrier, debtor_id) = start_with_debtor().await;
    check_credit(&app, &carrier, debtor_id).await.assert_success();
    set_debtor_approval(&mut *app.acquire().await, app.now(), Actor::System, debtor_id, false).await.unwrap();

    assert_eq!(check_credit(&app, &carrier, debtor_id).await.assert_success()["approved"], false);
}

#[tokio::test]
async fn returns_503_and_saves_nothing_when_the_source_is_down_or_slow() {
    let (app, carrier, debtor_id) = start_with_debtor().await;

    for mode in [CreditSourceMode::Down, CreditSourceMode::Slow] {
        app.credit_source.set_mode(None, mode);
        check_credit(&app, &carrier, debtor_id).await.assert_error(503, "credit_source_unavailable");
    }

    assert!(list_history_grades(&app, &carrier).await.is_empty());
}

#[tokio::test]
async fn five_invoices_paid_late_lower_the_grade() {
    let (app, carrier, debtor_id) = start_with_debtor().await;
    pay_invoices_late(&app, &carrier, debtor_id, 5).await;

    let response = check_credit(&app, &carrier, debtor_id).await;

    let check = response.assert_success();
    assert_eq!(check["grade"], "C");
    assert_eq!(check["avgDaysToPay"], 50);
    assert_eq!(check["gradeBasis"], "payment_history");
    assert_eq!(check["paidInvoiceCount"], 5);
}

#[tokio::test]
async fn payments_older_than_a_year_do_not_count() {
    let (app, carrier, debtor_id) = start_with_debtor().await;
    pay_invoices_late(&app, &carrier, debtor_id, 5).await;
    app.clock.set_time_from_text("2028-03-04T16:00:00Z");

    assert_eq!(check_credit(&app, &carrier, debtor_id).await.assert_success()["grade"], "B");
}

#[tokio::test]
async fn an_unknown_grade_opens_one_support_message_per_debtor() {
    let (app, carrier) = start_with_carrier().await;
    for name in ["Fennick", "Wrenfall"] {
        let debtor_id = create_private_debtor(&app, &carrier, json!({ "name": name })).await;
        let responses = tokio::join!(check_credit(&app, &carrier, debtor_id), check_credit(&app, &carrier, debtor_id));
        responses.0.assert_success();
        responses.1.assert_success();
    }

    let subjects: Vec<String> =
        sqlx::query_scalar("SELECT subject FROM support_messages WHERE kind = 'debtor_review' ORDER BY 1")
            .fetch_all(&app.state.pool)
            .await
            .unwrap();

    assert_eq!(subjects, ["Fennick", "Wrenfall"]);
}

#[tokio::test]
async fn history_holds_only_the_carriers_own_checks() {
    let (app, carrier, debtor_id) = start_with_debtor().await;
    check_credit(&app, &app.create_carrier().await, debtor_id).await.assert_success();

    assert!(list_history_grades(&app, &carrier).await.is_empty());
}

#[tokio::test]
async fn history_continues_from_the_cursor() {
    let (app, carrier, debtor_id) = start_with_debtor().await;
    let oldest_id = check_credit(&app, &carrier, debtor_id).await.get_id();
    check_credit(&app, &carrier, debtor_id).await.assert_success();
    let first_page = app.get(&carrier.owner, "/debtors/checks?limit=1").await;
    let cursor = first_page.json["nextCursor"].as_str().unwrap();

    let second_page = app.get(&carrier.owner, &format!("/debtors/checks?cursor={cursor}")).await;

    assert_eq!(collect_field(&second_page, "id"), [oldest_id.to_string()]);
}
