use milecairn::ach::{self, Notice, NoticeOutcome};
use milecairn::imports::ImportKind;
use milecairn::invoices::InvoiceStatus;
use milecairn::ledger::Account;
use milecairn::pagination::PageQuery;
use milecairn::payouts::PayoutStatus::{Failed, Paid, Pending};
use milecairn::payouts::{self, HoldReason};
use milecairn_testing::fixtures::payouts::{ReturnEntry, write_return_file};

use crate::scenario::{ACTOR, Scenario, assert_refused, create_return_entry};

async fn list_open_notices(scenario: &Scenario) -> Vec<Notice> {
    ach::list_notices(&mut *scenario.app.acquire().await, false, &PageQuery::default()).await.unwrap().items
}

async fn verify_new_account(scenario: &Scenario) {
    scenario.verify_bank_account(scenario.change_bank_account(scenario.carrier.id).await).await;
}

#[tokio::test]
async fn a_return_fails_a_paid_advance_and_reverses_its_transfer() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;

    let report = scenario.import_returns(&[create_return_entry(&advance, "R02")]).await;

    assert_eq!(report.changed_count, 1);
    assert_eq!(scenario.list_payout_states(advance.invoice_id).await, [(Failed, 194_000)]);
    assert_eq!(scenario.get_invoice_status(advance.invoice_id).await, InvoiceStatus::Approved);
    assert_eq!(scenario.get_account_balance(Account::Cash).await, 0);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_repeated_return_file_changes_nothing_and_tells_the_owner_once() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    scenario.import_returns(&[create_return_entry(&advance, "R02")]).await;

    let report = scenario.import_returns(&[create_return_entry(&advance, "R02")]).await;

    assert_eq!((report.changed_count, report.unchanged_count), (0, 1));
    let subjects = scenario.list_owner_mail_subjects().await;
    assert_eq!(subjects.iter().filter(|subject| *subject == "Your bank returned a payout of $1,940.00").count(), 1);
}

#[tokio::test]
async fn only_r02_r03_and_r04_disable_the_account() {
    let scenario = Scenario::start().await;
    let disabled = Some(HoldReason::AccountDisabled);

    for (code, expected) in [("R02", disabled), ("R03", disabled), ("R04", disabled), ("R16", None)] {
        let advance = scenario.create_settled_advance().await;
        scenario.import_returns(&[create_return_entry(&advance, code)]).await;
        assert_eq!(scenario.reload_payout(&advance).await.hold_reason, expected, "{code}");
        verify_new_account(&scenario).await;
    }
}

#[tokio::test]
async fn verifying_accounts_makes_exactly_one_replacement() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    scenario.return_payout(advance.id, "R02").await.unwrap();

    verify_new_account(&scenario).await;
    verify_new_account(&scenario).await;

    assert_eq!(scenario.list_payout_states(advance.invoice_id).await, [(Failed, 194_000), (Pending, 194_000)]);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_replacement_repeats_the_statement_and_deducts_nothing_again() {
    let scenario = Scenario::start().await;
    scenario.create_charge(15_000).await;
    let advance = scenario.create_settled_advance().await;
    scenario.return_payout(advance.id, "R16").await.unwrap();
    scenario.create_charge(7_000).await;

    verify_new_account(&scenario).await;

    let replacement = scenario.get_last_payout(advance.invoice_id).await;
    assert_eq!((replacement.amount_cents, replacement.replaces_payout_id), (179_000, Some(advance.id)));
    assert_eq!(scenario.get_statement_lines(&replacement).await, scenario.get_statement_lines(&advance).await);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_paid_replacement_funds_the_invoice_without_a_second_packet() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    scenario.return_payout(advance.id, "R02").await.unwrap();
    verify_new_account(&scenario).await;

    scenario.wire_payout(scenario.get_last_payout(advance.invoice_id).await.id).await.unwrap();

    assert_eq!(scenario.get_invoice_status(advance.invoice_id).await, InvoiceStatus::Funded);
    let query = sqlx::query_scalar("SELECT count(*) FROM jobs WHERE payload ->> 'kind' = 'mail_invoice_packet'");
    let packet_count: i64 = query.fetch_one(&scenario.app.state.pool).await.unwrap();
    assert_eq!(packet_count, 1);
}

#[tokio::test]
async fn a_return_from_a_former_account_is_replaced_at_once() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    verify_new_account(&scenario).await;

    scenario.return_payout(advance.id, "R02").await.unwrap();

    let replacement = scenario.get_last_payout(advance.invoice_id).await;
    assert_eq!((replacement.status, replacement.hold_reason), (Pending, None));
}

#[tokio::test]
async fn staff_resend_to_an_account_that_is_still_verified_once() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    scenario.return_payout(advance.id, "R16").await.unwrap();
    let resend = async || {
        scenario.commit(async |connection, now| payouts::resend_payout(connection, now, ACTOR, advance.id).await).await
    };

    resend().await.unwrap();

    assert_refused(resend().await, "payout_not_returned");
    assert_eq!(scenario.list_payout_states(advance.invoice_id).await, [(Failed, 194_000), (Pending, 194_000)]);
}

#[tokio::test]
async fn a_return_before_settlement_stays_failed_when_the_file_settles() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();
    scenario.return_payout(advance.id, "R03").await.unwrap();

    scenario.settle_file(file_id).await.unwrap();

    assert_eq!(scenario.list_payout_states(advance.invoice_id).await, [(Failed, 194_000)]);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_debtors_payment_is_accepted_after_a_return_and_no_payout_changes_the_status() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    scenario.return_payout(advance.id, "R02").await.unwrap();

    scenario.pay_invoice(advance.invoice_id, 200_000).await.unwrap();
    verify_new_account(&scenario).await;
    let replacement = scenario.get_last_payout(advance.invoice_id).await;
    scenario.wire_payout(replacement.id).await.unwrap();
    assert_eq!(scenario.get_invoice_status(advance.invoice_id).await, InvoiceStatus::PaidByDebtor);
    scenario.return_payout(replacement.id, "R16").await.unwrap();

    assert_eq!(scenario.get_invoice_status(advance.invoice_id).await, InvoiceStatus::PaidByDebtor);
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_payout_that_has_not_left_cannot_be_returned() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;

    assert_refused(scenario.return_payout(advance.id, "R02").await, "payout_not_sent");
}

#[tokio::test]
async fn returns_with_a_wrong_amount_or_trace_number_go_to_staff() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    let entry = create_return_entry(&advance, "R02");
    let unknown = ReturnEntry { original_trace_number: "123456789999999", ..entry };

    let report = scenario.import_returns(&[ReturnEntry { amount_cents: 193_999, ..entry }, unknown]).await;

    let outcomes: Vec<_> = list_open_notices(&scenario).await.iter().map(|notice| notice.outcome).collect();
    assert_eq!(outcomes, [NoticeOutcome::UnknownTrace, NoticeOutcome::AmountMismatch]);
    assert_eq!(report.skipped_count, 2);
    assert_eq!(scenario.reload_payout(&advance).await.status, Paid);
}

#[tokio::test]
async fn a_return_for_a_voided_file_does_not_fail_the_payout_sent_in_its_place() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    let file_id = scenario.export_file().await.unwrap();
    let exported = scenario.reload_payout(&advance).await;
    scenario.void_file(file_id).await.unwrap();
    scenario.wire_payout(advance.id).await.unwrap();

    scenario.import_returns(&[create_return_entry(&exported, "R02")]).await;

    assert_eq!(list_open_notices(&scenario).await[0].outcome, NoticeOutcome::VoidedFile);
    assert_eq!(scenario.reload_payout(&advance).await.status, Paid);
}

#[tokio::test]
async fn a_notification_of_change_goes_to_staff_with_masked_numbers() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    let change = ReturnEntry {
        amount_cents: 0,
        corrected_data: "091000019   1918171614",
        ..create_return_entry(&advance, "C03")
    };

    scenario.import_returns(&[change]).await;

    let notice = list_open_notices(&scenario).await.remove(0);
    assert_eq!((notice.outcome, notice.payout_id), (NoticeOutcome::Change, Some(advance.id)));
    assert_eq!(notice.masked_corrected_data.as_deref(), Some("••0019   ••1614"));
    assert_eq!(scenario.reload_payout(&advance).await.status, Paid);
}

#[tokio::test]
async fn a_truncated_return_file_is_refused_whole() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    let text: String =
        write_return_file(&[create_return_entry(&advance, "R02")]).split_inclusive('\n').take(5).collect();

    assert_refused(scenario.app.try_import_file(ImportKind::AchReturns, text).await, "import_unreadable");

    assert_eq!(scenario.reload_payout(&advance).await.status, Paid);
}

#[tokio::test]
async fn a_return_file_saved_with_a_byte_order_mark_is_read() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    let text = format!("\u{feff}{}", write_return_file(&[create_return_entry(&advance, "R02")]));

    assert_eq!(scenario.app.import_file(ImportKind::AchReturns, text).await.changed_count, 1);
}

#[tokio::test]
async fn a_duplicate_return_is_replaced_by_a_resend_and_not_by_verification() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    scenario.return_payout(advance.id, "R24").await.unwrap();

    scenario.verify_bank_account(scenario.change_bank_account(scenario.carrier.id).await).await;
    assert_eq!(scenario.list_payouts(advance.invoice_id).await.len(), 1);

    scenario.app.sign_in_staff().await.post_form(&format!("/staff/payouts/{}/resend", advance.id), &[]).await;
    assert_eq!(scenario.get_last_payout(advance.invoice_id).await.replaces_payout_id, Some(advance.id));
    scenario.assert_reconciled().await;
}

#[tokio::test]
async fn a_duplicate_return_is_not_replaced_when_a_new_account_is_already_verified() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    scenario.verify_bank_account(scenario.change_bank_account(scenario.carrier.id).await).await;

    scenario.return_payout(advance.id, "R24").await.unwrap();

    assert!(scenario.reload_payout(&advance).await.is_awaiting_replacement);
}
