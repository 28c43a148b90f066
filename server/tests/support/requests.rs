use milecairn::support::{Requester, request_broker_call};
use milecairn_testing::{TestApp, TestCarrier};

use crate::list_messages;

const LOAD_SUMMARY: &str = "Denver, CO to Dallas, TX";

async fn request_call(app: &TestApp, carrier: &TestCarrier, load_id: &str) -> String {
    let requester = Requester { carrier_id: carrier.id, user_id: carrier.owner.id };
    request_broker_call(&mut *app.acquire().await, app.now(), requester, load_id, LOAD_SUMMARY).await.unwrap()
}

#[tokio::test]
async fn repeating_an_open_request_returns_its_reference() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;

    let reference = request_call(&app, &carrier, "load-1").await;

    assert_eq!(request_call(&app, &carrier, "load-1").await, reference);
    assert_ne!(request_call(&app, &carrier, "load-2").await, reference);
}

#[tokio::test]
async fn staff_find_a_request_by_the_digits_of_its_reference() {
    let app = TestApp::start().await;
    let reference = request_call(&app, &app.create_carrier().await, "load-1").await;

    let page = app.sign_in_staff().await.get_page(&format!("/staff/support?q={}", &reference[2..])).await;

    assert!(page.contains(LOAD_SUMMARY));
}

#[tokio::test]
async fn resolved_request_leaves_the_open_requests() {
    let app = TestApp::start().await;
    let (carrier, staff) = (app.create_carrier().await, app.sign_in_staff().await);
    request_call(&app, &carrier, "load-1").await;
    let is_listed = async || staff.get_page("/staff/support?tab=requests").await.contains(LOAD_SUMMARY);
    let message_id = list_messages(&app, &carrier.owner).await[0]["id"].as_str().unwrap().to_owned();
    assert!(is_listed().await);

    staff.post_form(&format!("/staff/support/requests/{message_id}/resolve"), &[]).await;

    assert!(!is_listed().await);
}
