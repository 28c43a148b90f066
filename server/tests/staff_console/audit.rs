use milecairn_testing::TestApp;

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
