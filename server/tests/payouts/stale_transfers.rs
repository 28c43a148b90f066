//! A started wire whose reference nobody records.

use jiff::SignedDuration;
use milecairn::jobs::enqueue_periodic_jobs;
use milecairn::payouts::Payout;
use milecairn_testing::TestConsole;

use crate::scenario::Scenario;

const BANNER: &str = "had no reference for over an hour";

async fn start_wire() -> (Scenario, TestConsole, Payout) {
    let scenario = Scenario::start().await;
    let advance = scenario.create_advance(200_000).await;
    let staff = scenario.app.sign_in_staff().await;
    staff.post_form(&format!("/staff/payouts/{}/start", advance.id), &[("method", "wire")]).await;
    (scenario, staff, advance)
}

async fn advance_minutes(scenario: &Scenario, minutes: i64) {
    scenario.app.clock.advance_time(SignedDuration::from_mins(minutes));
    scenario.commit(async |connection, now| enqueue_periodic_jobs(connection, now).await).await.unwrap();
    scenario.app.run_jobs().await;
}

fn count_reminders(scenario: &Scenario, staff: &TestConsole) -> usize {
    let messages = scenario.app.mailer.list_messages(&staff.email);
    messages.iter().filter(|mail| mail.subject == "Calloway Transport LLC may still be waiting for $1,940.00").count()
}

#[tokio::test]
async fn after_an_hour_every_console_page_warns_until_the_reference_is_recorded() {
    let (scenario, staff, advance) = start_wire().await;

    advance_minutes(&scenario, 59).await;
    assert!(!staff.get_page("/staff/review").await.contains(BANNER));
    advance_minutes(&scenario, 1).await;
    assert!(staff.get_page("/staff/review").await.contains(BANNER));
    scenario.record_wire_reference(advance.id).await.unwrap();
    assert!(!staff.get_page("/staff/review").await.contains(BANNER));
}

#[tokio::test]
async fn the_payouts_page_says_who_started_a_stale_wire_and_when() {
    let (scenario, staff, _) = start_wire().await;
    advance_minutes(&scenario, 95).await;

    let page = staff.get_page("/staff/payouts").await;

    for expected in ["1 h 35 min ago", "by Pat Lindqvist", "Reference overdue"] {
        assert!(page.contains(expected), "{expected}");
    }
}

#[tokio::test]
async fn all_staff_are_mailed_after_an_hour_and_then_daily_while_the_payout_stays_reserved() {
    let (scenario, _, advance) = start_wire().await;
    let colleague = scenario.app.create_staff().await;

    for (minutes, expected_count) in [(45, 0), (15, 1), (23 * 60, 1), (60, 2)] {
        advance_minutes(&scenario, minutes).await;
        assert_eq!(count_reminders(&scenario, &colleague), expected_count, "after another {minutes} minutes");
    }

    assert!(scenario.reload_payout(&advance).await.is_transfer_started());
}

#[tokio::test]
async fn a_wire_started_again_has_its_own_hour_and_reminder() {
    let (scenario, staff, advance) = start_wire().await;
    advance_minutes(&scenario, 60).await;
    scenario.release_wire(advance.id).await.unwrap();

    scenario.start_wire(advance.id).await.unwrap();

    assert!(!staff.get_page("/staff/review").await.contains(BANNER));
    advance_minutes(&scenario, 60).await;
    assert_eq!(count_reminders(&scenario, &staff), 2);
}
