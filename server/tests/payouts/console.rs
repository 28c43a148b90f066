use milecairn::invoices::InvoiceStatus;
use milecairn::payouts::PayoutStatus;
use milecairn_testing::fixtures::carriers::CarrierFixture;
use milecairn_testing::fixtures::invoices::create_invoice_from;
use milecairn_testing::fixtures::payouts::{ReturnEntry, write_return_file};
use uuid::Uuid;

use crate::scenario::{Scenario, create_return_entry};

#[tokio::test]
async fn a_los_angeles_payout_approved_after_same_day_ach_closes_is_marked_for_wire() {
    let scenario = Scenario::start().await;
    let fixture = CarrierFixture { time_zone: "America/Los_Angeles".to_owned(), ..Default::default() };
    let carrier = scenario.app.create_carrier_from(fixture).await;
    scenario.app.clock.set_time_from_text("2027-01-12T21:55:00Z");
    create_invoice_from(&scenario.app, &carrier, scenario.create_fixture(InvoiceStatus::Approved, 200_000)).await;

    let page = scenario.app.sign_in_staff().await.get_page("/staff/payouts").await;

    assert!(page.contains("Send by wire or instant payment"));
    assert!(page.contains("ACH is too late for 1 payout."));
}

#[tokio::test]
async fn each_filter_lists_only_its_payouts() {
    let scenario = Scenario::start().await;
    let returned = scenario.create_settled_advance().await;
    let held = scenario.create_advance(100_000).await;
    scenario.return_payout(returned.id, "R02").await.unwrap();
    let staff = scenario.app.sign_in_staff().await;

    for (filter, expected) in
        [("due", [false, false]), ("held", [true, false]), ("returned", [false, true]), ("all", [true, true])]
    {
        let page = staff.get_page(&format!("/staff/payouts?filter={filter}")).await;
        assert_eq!([held.id, returned.id].map(|id| page.contains(&id.to_string())), expected, "{filter}");
    }
}

#[tokio::test]
async fn a_download_is_audited_with_the_staff_user() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let staff = scenario.app.sign_in_staff().await;
    let file_path = staff.post_form("/staff/ach-files", &[]).await.location;

    let download = staff.post_form(&format!("{file_path}/download"), &[]).await;

    assert!(download.body.starts_with("101 123456780"));
    assert!(!staff.get_page(&file_path).await.contains("550019284417"));
    let query = sqlx::query_scalar("SELECT actor_id FROM audit_log WHERE action = 'ach_file.downloaded'");
    let actor_ids: Vec<Uuid> = query.fetch_all(&scenario.app.state.pool).await.unwrap();
    assert_eq!(actor_ids, [staff.id]);
}

#[tokio::test]
async fn payout_promised_after_the_next_file_is_not_ready_to_send() {
    let scenario = Scenario::start().await;
    scenario.app.clock.set_time_from_text("2027-01-12T14:30:00-06:00");
    scenario.create_advance(200_000).await;

    let page = scenario.app.sign_in_staff().await.get_page("/staff/payouts").await;

    assert!(page.contains("0 payouts · 1 scheduled later"), "{page}");
    assert!(!page.contains("Create ACH file"));
}

#[tokio::test]
async fn file_cannot_be_settled_before_it_is_downloaded() {
    let scenario = Scenario::start().await;
    scenario.create_advance(200_000).await;
    let staff = scenario.app.sign_in_staff().await;
    let file_path = staff.post_form("/staff/ach-files", &[]).await.location;

    let before_download = staff.post_form(&format!("{file_path}/settle"), &[]).await;
    staff.post_form(&format!("{file_path}/download"), &[]).await;
    let after_download = staff.post_form(&format!("{file_path}/settle"), &[]).await;

    assert_eq!([before_download.status, after_download.status], [409, 303]);
}

#[tokio::test]
async fn staff_import_a_return_file_and_resolve_its_unmatched_return() {
    let scenario = Scenario::start().await;
    let advance = scenario.create_settled_advance().await;
    let entry = create_return_entry(&advance, "R16");
    let unknown = ReturnEntry { original_trace_number: "123456789999999", receiver_name: "<b>NOBODY</b>", ..entry };
    let staff = scenario.app.sign_in_staff().await;

    staff.post_file("/staff/imports/ach-returns", "returns.ach", write_return_file(&[entry, unknown])).await;
    let page = staff.get_page("/staff/returns").await;
    let query = sqlx::query_scalar("SELECT id FROM ach_notices WHERE NOT is_resolved");
    let notice_id: Uuid = query.fetch_one(&scenario.app.state.pool).await.unwrap();
    let path = format!("/staff/returns/{notice_id}/resolve");
    let resolved_page = staff.submit_form("/staff/returns", &path, &[("resolution", "Sent to us by mistake")]).await;

    assert_eq!(scenario.reload_payout(&advance).await.status, PayoutStatus::Failed);
    assert!(page.contains("No payout has this trace number") && !page.contains("<b>NOBODY"));
    assert!(resolved_page.contains("Nothing to review"));
}

#[tokio::test]
async fn a_typed_part_overrides_the_in_full_checkbox() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_invoice(InvoiceStatus::Funded, 200_000).await;
    let payment_id = scenario.record_payment("40117", 200_000).await.unwrap();
    let staff = scenario.app.sign_in_staff().await;
    let (full_name, part_name) = (format!("full.{invoice_id}"), format!("part.{invoice_id}"));

    let fields = [("unappliedCents", "200000"), (&full_name, "$2,000.00"), (&part_name, "1,250")];
    staff.post_form(&format!("/staff/payments/{payment_id}/apply"), &fields).await;

    assert_eq!(scenario.get_unapplied_cents(payment_id).await, 75_000);
}

#[tokio::test]
async fn a_refused_application_keeps_the_typed_amounts() {
    let scenario = Scenario::start().await;
    let invoice_id = scenario.create_invoice(InvoiceStatus::Funded, 200_000).await;
    let page_path = format!("/staff/payments/{}", scenario.record_payment("40117", 200_000).await.unwrap());
    let staff = scenario.app.sign_in_staff().await;

    let fields = [("unappliedCents", "200000"), (&format!("part.{invoice_id}"), "123,00")];
    let page = staff.submit_form(&page_path, &format!("{page_path}/apply"), &fields).await;

    assert!(page.contains("is not an amount") && page.contains(r#"value="123,00""#));
}

#[tokio::test]
async fn the_invoice_search_finds_a_closed_invoice_to_credit() {
    let scenario = Scenario::start().await;
    let closed = scenario.get_last_payout(scenario.create_invoice(InvoiceStatus::PaidByDebtor, 200_000).await).await;
    let page_path = format!("/staff/payments/{}", scenario.record_payment("40117", 5_000).await.unwrap());
    let staff = scenario.app.sign_in_staff().await;

    let page = staff.get_page(&format!("{page_path}?q={}", closed.invoice_number.to_lowercase())).await;

    assert!(page.contains(&format!(r#"<option value="{}""#, closed.invoice_id)));
    assert!(!staff.get_page(&page_path).await.contains("Credit carrier"));
}

#[tokio::test]
async fn an_invalid_payment_is_refused_with_a_client_error() {
    let scenario = Scenario::start().await;
    let staff = scenario.app.sign_in_staff().await;
    let (debtor_id, unknown_id) = (scenario.debtor_id.to_string(), Uuid::now_v7().to_string());
    let valid = [
        ("debtorId", debtor_id.as_str()),
        ("method", "check"),
        ("reference", "1"),
        ("receivedOn", "2027-01-12"),
        ("amount", "5"),
    ];
    let cases = [
        ("amount", "0", 422),
        ("amount", "999999999999", 422),
        ("amount", "1e3", 422),
        ("receivedOn", "2027-01-13", 422),
        ("receivedOn", "0001-01-01", 422),
        ("reference", "", 422),
        ("method", "cash", 422),
        ("debtorId", &unknown_id, 404),
        ("amount", "5", 303),
    ];

    for (name, value, expected_status) in cases {
        let fields = valid.map(|field| if field.0 == name { (name, value) } else { field });
        assert_eq!(staff.post_form("/staff/payments", &fields).await.status, expected_status, "{name}={value}");
    }
}

#[tokio::test]
async fn the_page_of_an_unknown_record_is_not_found() {
    let scenario = Scenario::start().await;
    let staff = scenario.app.sign_in_staff().await;
    let id = Uuid::now_v7();

    for path in ["payouts/{}", "ach-files/{}", "payments/{}", "aging/{}", "carriers/{}/charges"] {
        let path = format!("/staff/{}", path.replace("{}", &id.to_string()));
        assert_eq!(staff.get(&path).await.status, 404, "{path}");
    }
}
