use std::path::Path;

use jiff::SignedDuration;
use milecairn_testing::{TestApp, TestCarrier, TestResponse, TestUser};
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use uuid::Uuid;

use crate::sample_files::create_jpeg;

pub async fn start_with_carrier() -> (TestApp, TestCarrier) {
    let app = TestApp::start().await;
    let carrier = app.create_carrier().await;
    (app, carrier)
}

/// Every file is named and declared as a JPEG, whatever it holds.
pub async fn upload(app: &TestApp, user: &TestUser, fields: &[(&str, &str)], files: Vec<Vec<u8>>) -> TestResponse {
    let mut form = Form::new();
    for (name, value) in fields {
        form = form.text(name.to_string(), value.to_string());
    }
    for file in files {
        form = form.part("file", Part::bytes(file).file_name("scan.jpg").mime_str("image/jpeg").unwrap());
    }
    TestResponse::send(app.build_request(user, Method::POST, "/documents").multipart(form)).await
}

pub async fn upload_files(app: &TestApp, user: &TestUser, files: Vec<Vec<u8>>) -> TestResponse {
    upload(app, user, &[("type", "bol")], files).await
}

/// Uploads a small image, one minute after the previous upload.
pub async fn upload_tagged(app: &TestApp, user: &TestUser, document_type: &str, load_ref: &str) -> Uuid {
    app.clock.advance_time(SignedDuration::from_mins(1));
    upload(app, user, &[("type", document_type), ("loadRef", load_ref)], vec![create_jpeg(16, 16)]).await.get_id()
}

/// Commit markers are not counted.
pub fn count_stored_files(app: &TestApp) -> usize {
    fn count_files(path: &Path) -> usize {
        path.read_dir().map_or(usize::from(!path.ends_with("committed")), |entries| {
            entries.map(|entry| count_files(&entry.unwrap().path())).sum()
        })
    }
    count_files(app.file_directory.path())
}
