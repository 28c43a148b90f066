//! Replaces one value of each console link and form at a time. The console may refuse, but never with a 5xx.

use milecairn_testing::{TestApp, TestConsole};
use reqwest::Url;
use uuid::Uuid;

use crate::console_crawler::{ConsoleForm, RECORD_ID, crawl_console};
use crate::console_scenario::start_console;
use crate::unusual_values::{format_value, list_unusual_cursors, list_unusual_texts};

/// Parameters that a page can read though no link to it has them.
const LIST_PARAMETER_NAMES: [&str; 3] = ["q", "cursor", "limit"];

/// Replaces each record id with one that does not exist.
fn vary_record_ids(url: &str) -> Vec<String> {
    RECORD_ID.find_iter(url).map(|id| url.replace(id.as_str(), &Uuid::nil().to_string())).collect()
}

fn vary_url(url_text: &str) -> Vec<String> {
    let url = Url::parse(&format!("http://localhost{url_text}")).unwrap();
    let mut names: Vec<_> = url.query_pairs().map(|(name, _)| name.into_owned()).collect();
    if names.is_empty() {
        names = LIST_PARAMETER_NAMES.map(str::to_owned).into();
    }
    let mut variants = vary_record_ids(url_text);
    for name in names {
        let texts = if name == "cursor" {
            list_unusual_cursors().iter().map(format_value).collect()
        } else {
            list_unusual_texts()
        };
        for text in texts {
            let mut variant = url.clone();
            let other_pairs = url.query_pairs().filter(|(key, _)| *key != name);
            variant.query_pairs_mut().clear().extend_pairs(other_pairs).append_pair(&name, &text);
            variants.push(variant.as_str().replace("http://localhost", ""));
        }
    }
    variants
}

fn vary_form(form: &ConsoleForm) -> Vec<ConsoleForm> {
    let mut variants = vec![form.clone(), ConsoleForm { fields: Vec::new(), ..form.clone() }];
    variants.extend(vary_record_ids(&form.action).into_iter().map(|action| ConsoleForm { action, ..form.clone() }));
    for field_index in 0..form.fields.len() {
        for text in list_unusual_texts() {
            let mut variant = form.clone();
            variant.fields[field_index].1 = text;
            variants.push(variant);
        }
    }
    variants
}

/// Makes every audited action fail at its commit, with an SQLSTATE that answers 400. So each variant
/// runs all of its handler, and leaves the record as the next variant needs it.
async fn roll_back_audited_actions(app: &TestApp) {
    let sql = "CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
                   AS 'BEGIN RAISE datetime_field_overflow; END';
               CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON audit_log INITIALLY DEFERRED
                   FOR EACH ROW EXECUTE FUNCTION fail_commit()";
    sqlx::raw_sql(sql).execute(&app.state.pool).await.unwrap();
}

async fn assert_no_server_error(staff: &TestConsole, forms: impl IntoIterator<Item = ConsoleForm>) {
    let mut failures = Vec::new();
    for ConsoleForm { action, fields } in forms.into_iter().flat_map(|form| vary_form(&form)) {
        let fields: Vec<_> = fields.iter().map(|(name, value)| (name.as_str(), value.as_str())).collect();
        if staff.post_form(&action, &fields).await.status >= 500 {
            failures.push(format!("{action} {:.300}", format!("{fields:?}")));
        }
    }
    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

#[tokio::test]
async fn unusual_console_urls_cause_no_server_error() {
    let (_app, staff) = start_console().await;
    let urls = crawl_console(&staff).await.urls;
    assert!(urls.len() > 40, "{urls:#?}");

    let mut failures = Vec::new();
    for url in urls.values().flat_map(|url| vary_url(url)) {
        if staff.get(&url).await.status >= 500 {
            failures.push(format!("{url:.200}"));
        }
    }

    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

#[tokio::test]
async fn unusual_console_form_values_cause_no_server_error() {
    let (app, staff) = start_console().await;
    let mut forms = crawl_console(&staff).await.forms;
    forms.retain(|_, form| form.action != "/staff/sign-out");
    assert!(forms.len() > 35, "{forms:#?}");
    roll_back_audited_actions(&app).await;

    assert_no_server_error(&staff, forms.into_values()).await;
}

#[tokio::test]
async fn unusual_sign_in_values_cause_no_server_error() {
    let app = TestApp::start().await;
    let staff = app.create_staff().await;
    staff.pass_email_code(&app).await;
    let fields = vec![("email".to_owned(), staff.email.clone()), ("code".to_owned(), "000000".to_owned())];

    let forms = ["/staff/sign-in/totp", "/staff/sign-in/code", "/staff/sign-in"]
        .map(|action| ConsoleForm { action: action.to_owned(), fields: fields.clone() });

    assert_no_server_error(&staff, forms).await;
}
