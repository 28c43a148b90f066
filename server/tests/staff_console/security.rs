use milecairn::documents::DocumentType;
use milecairn_testing::fixtures::carriers::CarrierFixture;
use milecairn_testing::fixtures::documents::{Shipment, create_document};
use milecairn_testing::{ConsoleResponse, TestApp};
use reqwest::Method;

use crate::assert_contains;

#[tokio::test]
async fn write_from_another_origin_is_refused() {
    let app = TestApp::start().await;
    let (staff, colleague) = (app.sign_in_staff().await, app.sign_in_staff().await);
    let path = format!("/staff/users/{}/deactivate", colleague.id);
    let headers = [
        ("origin", "https://other.example"),
        ("origin", "null"),
        ("sec-fetch-site", "cross-site"),
        ("sec-fetch-site", "same-site"),
        ("accept", "text/html"),
    ];

    for (name, value) in headers {
        let response = ConsoleResponse::send(staff.build_request(Method::POST, &path).header(name, value)).await;

        assert_eq!(response.status, 403, "{name}: {value}");
    }
    assert_eq!(colleague.get("/staff/users").await.status, 200);
}

#[tokio::test]
async fn session_cookie_is_hidden_from_scripts_and_other_sites() {
    let app = TestApp::start().await;

    let response = app.create_staff().await.pass_email_code(&app).await;

    let cookie = response.headers["set-cookie"].to_str().unwrap();
    assert!(cookie.contains("HttpOnly") && cookie.contains("SameSite=Strict"), "{cookie}");
}

#[tokio::test]
async fn pages_and_error_pages_have_the_content_security_policy() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;

    for (path, expected_status) in [("/staff/review", 200), ("/staff/sign-in", 200), ("/staff/nowhere", 404)] {
        let response = staff.get(path).await;

        assert_eq!(response.status, expected_status);
        assert_contains(&response.body, "<!doctype html>");
        assert_contains(response.headers["content-security-policy"].to_str().unwrap(), "default-src 'none'");
    }
}

#[tokio::test]
async fn app_token_opens_no_console_route() {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    let uploader = carrier.to_owner().to_member();
    let document =
        create_document(&app.state, app.now(), uploader, DocumentType::Bol, &Shipment::default()).await.unwrap();
    let visitor = app.create_staff().await;

    for path in ["/staff".to_owned(), "/staff/review".to_owned(), format!("/staff/documents/{}/file", document.id)] {
        let request = visitor.build_request(Method::GET, &path).bearer_auth(&carrier.owner.token);

        assert_eq!(ConsoleResponse::send(request).await.location, "/staff/sign-in", "{path}");
    }
}

#[tokio::test]
async fn carrier_name_stays_text() {
    let app = TestApp::start().await;
    let fixture = CarrierFixture { legal_name: "<b>Bold</b> Hauling".to_owned(), ..Default::default() };
    let carrier = app.create_carrier_from(fixture).await;
    let staff = app.sign_in_staff().await;

    for path in ["/staff/carriers?tab=all".to_owned(), format!("/staff/carriers/{}", carrier.id)] {
        let page = staff.get_page(&path).await;

        assert!(page.contains("Bold") && !page.contains("<b>"), "{path}");
    }
}

#[tokio::test]
async fn malformed_parameters_get_a_client_error() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;
    let paths = ["carriers?q=%00", "review?cursor=x", "audit?subject=1", "invoices/1", "support?tab=all&cursor=W10"];

    for path in paths {
        let status = staff.get(&format!("/staff/{path}")).await.status;

        assert!((400..500).contains(&status), "{path} gave {status}");
    }
}

#[tokio::test]
async fn notice_is_shown_once() {
    let app = TestApp::start().await;
    let (staff, colleague) = (app.sign_in_staff().await, app.create_staff().await);

    let page = staff.submit_form("/staff/users", &format!("/staff/users/{}/deactivate", colleague.id), &[]).await;

    assert_contains(&page, "deactivated and signed out");
    assert!(!staff.get_page("/staff/users").await.contains("deactivated and signed out"));
}
