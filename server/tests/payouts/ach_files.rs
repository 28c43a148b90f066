use jiff::civil::{date, time};
use milecairn::ach::{self, DeliveryAdvice, ExportScope, get_ach_window};
use milecairn::error::ApiResult;
use milecairn::invoices::InvoiceStatus;
use milecairn::nacha;
use milecairn::payouts::PayoutStatus;
use uuid::Uuid;

use crate::scenario::{ACTOR, Scenario, assert_refused};

const AFTER_SAME_DAY_DEADLINE: &str = "2027-01-12T21:45:00Z";

async fn download_file(scenario: &Scenario, file_id: Uuid) -> ApiResult<String> {
    scenario
        .commit(async |connection, now| {
            let file = ach::get_file(connection, file_id).await?;
            let content = ach::download_file(connection, now, ACTOR, &scenario.app.state.cipher, &file).await?;
            Ok(String::from_utf8(content).unwrap())
        })
        .await
}

#[tokio::test]
async fn export_writes_a_credit_for_each_due_payout() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;

    let file_id = scenario.export_file().await.unwrap();

    let batch = nacha::parse_file(&download_file(&scenario, file_id).await.unwrap()).unwrap().remove(0);
    let (entry, exported) = (&batch.entries[0], scenario.reload_payout(&advance).await);
    assert_eq!((batch.effective_date.as_str(), batch.entries.len()), ("270112", 1));
    assert_eq!((entry.amount_cents, entry.account_number.as_str()), (194_000, "550019284417"));
    assert_eq!((exported.status, exported.provider_ref), (PayoutStatus::InTransit, Some(entry.trace_number.clone())));
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_second_download_gives_the_same_bytes_after_a_bank_change() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();
    let first = download_file(&scenario, file_id).await.unwrap();

    scenario.change_bank_account(scenario.carrier.id).await;
    scenario.app.clock.set_time_from_text(AFTER_SAME_DAY_DEADLINE);

    assert_eq!(download_file(&scenario, file_id).await.unwrap(), first);
}

#[tokio::test]
async fn a_stored_file_holds_no_readable_account_number() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    scenario.export_file().await.unwrap();

    let stored: Vec<u8> = sqlx::query_scalar("SELECT encrypted_content FROM ach_files")
        .fetch_one(&scenario.app.state.pool)
        .await
        .unwrap();

    assert!(!String::from_utf8_lossy(&stored).contains("550019284417"));
}

#[tokio::test]
async fn files_of_one_day_have_different_modifiers_and_trace_numbers() {
    let scenario = Scenario::start().await;
    let mut identifiers = Vec::new();

    for _ in 0..2 {
        scenario.create_advance(200_000).await;
        let text = download_file(&scenario, scenario.export_file().await.unwrap()).await.unwrap();
        identifiers.push(format!("{} {}", &text[33..34], &text.lines().nth(2).unwrap()[79..]));
    }

    assert_eq!(identifiers, ["A 123456780000001", "B 123456780000002"]);
}

#[tokio::test]
async fn export_leaves_out_a_payout_promised_for_a_later_date() {
    let scenario = Scenario::start().await;
    scenario.app.clock.set_time_from_text("2027-01-12T20:30:00Z");
    scenario.create_advance(200_000).await;

    assert_refused(scenario.export_file().await, "no_payouts_due");
}

#[tokio::test]
async fn export_after_the_deadline_takes_a_payout_promised_today_only_on_request() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    scenario.app.clock.set_time_from_text(AFTER_SAME_DAY_DEADLINE);

    assert_refused(scenario.export_file().await, "no_payouts_due");
    let file_id = scenario
        .commit(async |connection, now| scenario.export_on(connection, now, ExportScope::AllDuePayouts).await)
        .await
        .unwrap();

    let file = ach::get_file(&mut *scenario.app.acquire().await, file_id).await.unwrap();
    assert_eq!(file.effective_date, date(2027, 1, 13));
}

#[test]
fn advice_follows_the_promised_date_and_the_same_day_deadline() {
    let cases = [
        ("2027-01-15T21:44:59Z", date(2027, 1, 15), DeliveryAdvice::InNextFile),
        ("2027-01-15T21:44:59Z", date(2027, 1, 19), DeliveryAdvice::Scheduled),
        ("2027-01-15T21:45:00Z", date(2027, 1, 15), DeliveryAdvice::SendByWire),
        ("2027-01-15T21:45:00Z", date(2027, 1, 19), DeliveryAdvice::InNextFile),
        ("2027-01-18T15:00:00Z", date(2027, 1, 15), DeliveryAdvice::Overdue),
        ("2027-07-15T20:45:00Z", date(2027, 7, 15), DeliveryAdvice::SendByWire),
    ];

    for (now, payment_date, expected) in cases {
        let window = get_ach_window(now.parse().unwrap(), time(16, 45, 0, 0));
        assert_eq!(window.get_advice(payment_date), expected, "{now} {payment_date}");
    }
}

#[tokio::test]
async fn settling_a_file_funds_its_invoices() {
    let scenario = Scenario::start().await;

    let advance = scenario.create_settled_advance().await;

    assert_eq!(advance.status, PayoutStatus::Paid);
    assert_eq!(scenario.get_invoice_status(advance.invoice_id).await, InvoiceStatus::Funded);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_payout_in_a_file_can_be_wired_only_after_the_file_is_voided() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();

    assert_refused(scenario.wire_payout(advance.id).await, "payout_in_ach_file");
    scenario.void_file(file_id).await.unwrap();

    scenario.wire_payout(advance.id).await.unwrap();
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_voided_file_cannot_be_downloaded_or_settled() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();

    scenario.void_file(file_id).await.unwrap();

    assert_refused(download_file(&scenario, file_id).await, "ach_file_voided");
    assert_refused(scenario.settle_file(file_id).await, "ach_file_closed");
}

#[tokio::test]
async fn void_needs_a_reason() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();

    let result =
        scenario.commit(async |connection, now| ach::void_file(connection, now, ACTOR, file_id, " ").await).await;

    assert_refused(result, "validation_failed");
}

#[tokio::test]
async fn a_file_with_a_returned_payout_cannot_be_voided() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();
    scenario.return_payout(advance.id, "R16").await.unwrap();

    assert_refused(scenario.void_file(file_id).await, "ach_file_accepted");
}
