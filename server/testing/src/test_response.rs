use reqwest::header::HeaderMap;
use serde_json::Value;
use uuid::Uuid;

/// A response, read to its end.
#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// `Null` unless the body is JSON.
    pub json: Value,
}

impl TestResponse {
    pub async fn send(request: reqwest::RequestBuilder) -> Self {
        Self::try_send(request).await.expect("the test server answers")
    }

    pub async fn try_send(request: reqwest::RequestBuilder) -> reqwest::Result<Self> {
        let response = request.send().await?;
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let bytes = response.bytes().await?.to_vec();
        let json = serde_json::from_slice(&bytes).unwrap_or_default();
        Ok(Self { status, headers, bytes, json })
    }

    pub fn get_text(&self) -> String {
        String::from_utf8_lossy(&self.bytes).into_owned()
    }

    /// Returns the `id` field of a successful response.
    #[track_caller]
    pub fn get_id(&self) -> Uuid {
        serde_json::from_value(self.assert_success()["id"].clone()).expect("the body has a UUID in id")
    }

    /// Asserts a 2xx status, and returns the JSON body.
    #[track_caller]
    pub fn assert_success(&self) -> &Value {
        assert!((200..300).contains(&self.status), "status {}: {}", self.status, self.get_text());
        &self.json
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let actual = (self.status, self.json["code"].as_str());
        assert_eq!(actual, (expected_status, Some(expected_code)), "{}", self.get_text());
    }

    #[track_caller]
    pub fn assert_field_error(&self, field: &str, expected_code: &str) {
        self.assert_error(422, "validation_failed");
        assert_eq!(self.json["details"]["fields"][field], expected_code, "{}", self.get_text());
    }
}
