//! Sends damaged multipart bodies to the two routes that take files. They may refuse, but never with a 5xx.

use image::RgbImage;
use milecairn::documents::encode_jpeg;
use milecairn::imports::ImportKind;
use milecairn_testing::TestApp;
use reqwest::header::CONTENT_TYPE;
use reqwest::{Method, RequestBuilder};

use crate::unusual_values::list_unusual_texts;

const MULTIPART_TYPE: &str = "multipart/form-data; boundary=BOUNDARY";
const CREDIT_FILE: &[u8] = b"Name,MC,Grade,Days to pay,Approved\nOsprey Lane Produce,7001,A,21,yes\n";

/// The parameters of its `Content-Disposition`, and its content.
type Part = (String, Vec<u8>);

fn create_file_part(file_name: &str, content: &[u8]) -> Part {
    (format!("name=\"file\"; filename=\"{file_name}\""), content.to_vec())
}

fn create_text_part(name: &str, text: &str) -> Part {
    (format!("name=\"{name}\""), text.into())
}

fn encode_body(parts: &[Part]) -> Vec<u8> {
    let mut body = Vec::new();
    for (parameters, content) in parts {
        body.extend(format!("--BOUNDARY\r\nContent-Disposition: form-data; {parameters}\r\n\r\n").bytes());
        body.extend(content.iter().chain(b"\r\n"));
    }
    body.extend(b"--BOUNDARY--\r\n");
    body
}

/// Removes, repeats and changes each part, and cuts the body short.
fn vary_body(parts: &[Part]) -> Vec<Vec<u8>> {
    let mut bodies = Vec::new();
    for (index, part @ (parameters, content)) in parts.iter().enumerate() {
        let mut replacements = vec![
            vec![],
            vec![part.clone(); 60],
            vec![(String::new(), content.clone())],
            vec![(parameters.clone(), vec![0xFF; 9])],
            vec![(format!("{parameters}; filename*=UTF-8''%00"), content.clone())],
            vec![(format!("{parameters}\r\nContent-Length: 3"), content.clone())],
            vec![(format!("{parameters}\r\nContent-Length: 18446744073709551615"), content.clone())],
            vec![(format!("{parameters}\r\nContent-Type: multipart/mixed; boundary=x"), content.clone())],
        ];
        for text in list_unusual_texts() {
            replacements.push(vec![create_file_part(&text, content)]);
            replacements.push(vec![(parameters.clone(), text.into_bytes())]);
        }
        let replace_part =
            |replacement: &Vec<Part>| encode_body(&[&parts[..index], replacement, &parts[index + 1..]].concat());
        bodies.extend(replacements.iter().map(replace_part));
    }
    let body = encode_body(parts);
    bodies.extend((0..body.len()).step_by(7).map(|length| body[..length].to_vec()));
    bodies
}

async fn assert_no_server_error(build_request: impl Fn() -> RequestBuilder, parts: &[Part]) {
    let other_types =
        ["", "multipart/form-data", "multipart/form-data; boundary=", "multipart/mixed; boundary=BOUNDARY"];
    let type_variants = other_types.map(|content_type| (content_type, encode_body(parts)));
    let body_variants = vary_body(parts).into_iter().map(|body| (MULTIPART_TYPE, body));

    let mut failures = Vec::new();
    for (content_type, body) in body_variants.chain(type_variants) {
        let description = format!("{content_type} {:.400}", body.escape_ascii().to_string());
        let result = build_request().header(CONTENT_TYPE, content_type).body(body).send().await;
        if !result.as_ref().is_ok_and(|response| !response.status().is_server_error()) {
            failures.push(format!("{description}: {:?}", result.map(|response| response.status())));
        }
    }
    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

#[tokio::test]
async fn damaged_document_uploads_cause_no_server_error() {
    let app = TestApp::start().await;
    let owner = app.create_carrier().await.owner;
    let parts = [
        create_text_part("id", "0b0e7a52-6f0b-4d0c-9f55-0e6d3c1a7b11"),
        create_text_part("type", "bol"),
        create_text_part("loadRef", "LD-1"),
        create_file_part("scan.jpg", &encode_jpeg(RgbImage::new(8, 8).into()).unwrap()),
    ];

    assert_no_server_error(|| app.build_request(&owner, Method::POST, "/documents"), &parts).await;
}

#[tokio::test]
async fn damaged_import_uploads_cause_no_server_error() {
    let app = TestApp::start().await;
    let staff = app.sign_in_staff().await;

    for kind in ImportKind::ALL {
        let path = format!("/staff/imports/{kind}");
        assert_no_server_error(|| staff.build_post(&path), &[create_file_part("credit.csv", CREDIT_FILE)]).await;
    }
}
