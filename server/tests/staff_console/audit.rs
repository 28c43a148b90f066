use milecairn::invoices::InvoiceStatus;
use milecairn_testing::TestApp;
use milecairn_testing::fixtures::invoices::create_invoice_in_status;
use milecairn_testing::fixtures::payouts::pay_invoice;

use crate::assert_contains;

#[tokio::test]
async fn entry_names_the_staff_user_and_the_change() {
    let app = TestApp::start().await;
    let (carrier, staff) = (app.create_carrier().await, app.sign_in_staff().await);
    let fields = [("advanceRate", "90"), ("feeRate", "2.5")];
    staff.post_form(&format!("/staff/carriers/{}/terms", carrier.id), &fields).await;

    let page = staff.get_page(&format!("/staff/audit?subject={}", carrier.id)).await;

    assert_contains(&page, "Pat Lindqvist<small>Staff</small>");
    assert_contains(&page, "Carrier terms changed");
    assert_contains(&page, "To: Advance rate: 90%, Fee rate: 2.5%");
}

#[tokio::test]
async fn actor_filter_leaves_out_other_staff() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let (staff, colleague) = (app.sign_in_staff().await, app.sign_in_staff().await);
    colleague.post_form(&format!("/staff/carriers/{}/suspend", carrier.id), &[("reason", "Authority revoked")]).await;

    let page = staff.get_page(&format!("/staff/audit?actor={}", staff.id)).await;

    assert_contains(&page, "Staff user signed in");
    assert!(!page.contains("Authority revoked"));
}

#[tokio::test]
async fn entry_of_a_debtor_payment_links_to_the_payment() {
    let app = TestApp::start().await;
    let invoice_id = create_invoice_in_status(&app, &app.create_carrier().await, InvoiceStatus::Funded).await;
    let payment_id = pay_invoice(&mut *app.acquire().await, app.now(), invoice_id, 10_000).await.unwrap();

    let page = app.sign_in_staff().await.get_page(&format!("/staff/audit?subject={payment_id}")).await;

    assert_contains(&page, &format!("href=\"/staff/payments/{payment_id}\""));
}

#[tokio::test]
async fn entry_of_a_card_names_its_last_four_digits() {
    let app = TestApp::start().await;
    let card = app.create_card(&app.create_carrier().await).await;

    let page = app.sign_in_staff().await.get_page(&format!("/staff/audit?subject={}", card.id)).await;

    assert_contains(&page, "Fuel card 7302");
}
