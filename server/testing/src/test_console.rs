//! A browser's view of the staff console.

use milecairn::audit::Actor;
use milecairn::staff::create_staff_user;
use reqwest::header::{HeaderMap, LOCATION, ORIGIN, REFERER};
use reqwest::multipart::{Form, Part};
use reqwest::redirect::Policy;
use reqwest::{Method, RequestBuilder};
use uuid::Uuid;

use crate::TestApp;
use crate::fixtures::carriers::generate_email;
use crate::fixtures::staff::generate_totp_code;

/// A staff user with a cookie store. It follows no redirect.
pub struct TestConsole {
    pub id: Uuid,
    pub email: String,
    base_url: String,
    client: reqwest::Client,
}

#[derive(Debug)]
pub struct ConsoleResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// The target of a redirect, or the empty string.
    pub location: String,
    pub body: String,
}

impl ConsoleResponse {
    pub async fn send(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let headers = response.headers().clone();
        Self {
            status: response.status().as_u16(),
            location: headers.get(LOCATION).map_or("", |value| value.to_str().unwrap()).to_owned(),
            headers,
            body: response.text().await.unwrap(),
        }
    }
}

impl TestApp {
    /// A staff user who has not signed in.
    pub async fn create_staff(&self) -> TestConsole {
        let email = generate_email("staff");
        let mut connection = self.acquire().await;
        let user =
            create_staff_user(&mut connection, self.now(), &self.state.cipher, &email, "Pat Lindqvist").await.unwrap();
        let client = reqwest::Client::builder().no_proxy().cookie_store(true).redirect(Policy::none());
        TestConsole { id: user.id, email, base_url: self.base_url.clone(), client: client.build().unwrap() }
    }

    /// Signs a new staff user in through the real forms. The session lasts 12 hours of the clock.
    pub async fn sign_in_staff(&self) -> TestConsole {
        let staff = self.create_staff().await;
        staff.pass_email_code(self).await;
        let code = generate_totp_code(&self.state, self.now(), &staff.email).await.unwrap();
        let response = staff.post_form("/staff/sign-in/totp", &[("code", &code)]).await;
        assert_eq!(response.status, 303, "{}", response.body);
        staff
    }
}

impl TestConsole {
    pub fn to_actor(&self) -> Actor {
        Actor::Staff(self.id)
    }

    /// The same session, for another server on this host and database.
    pub fn with_base_url(&self, base_url: &str) -> Self {
        Self { id: self.id, email: self.email.clone(), base_url: base_url.to_owned(), client: self.client.clone() }
    }

    /// Completes the first two steps of signing in.
    pub async fn pass_email_code(&self, app: &TestApp) -> ConsoleResponse {
        self.post_form("/staff/sign-in", &[("email", &self.email)]).await;
        let code = app.mailer.get_latest_code(&self.email);
        self.post_form("/staff/sign-in/code", &[("email", &self.email), ("code", &code)]).await
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.client.request(method, format!("{}{path}", self.base_url))
    }

    pub async fn get(&self, path: &str) -> ConsoleResponse {
        ConsoleResponse::send(self.build_request(Method::GET, path)).await
    }

    /// Returns the HTML of a page that must load.
    pub async fn get_page(&self, path: &str) -> String {
        let response = self.get(path).await;
        assert_eq!(response.status, 200, "GET {path}: {}", response.body);
        response.body
    }

    /// Posts with no `Referer`, so a refusal keeps its status. Success is a 303.
    pub async fn post_form(&self, path: &str, fields: &[(&str, &str)]) -> ConsoleResponse {
        ConsoleResponse::send(self.build_post(path).form(fields)).await
    }

    /// Posts from the page at `page_path` as a browser does, and returns the page shown next.
    pub async fn submit_form(&self, page_path: &str, path: &str, fields: &[(&str, &str)]) -> String {
        let request = self.build_post(path).header(REFERER, format!("{}{page_path}", self.base_url));
        let response = ConsoleResponse::send(request.form(fields)).await;
        assert_eq!(response.status, 303, "POST {path}: {}", response.body);
        self.get_page(&response.location).await
    }

    pub async fn post_file(&self, path: &str, file_name: &str, content: impl AsRef<[u8]>) -> ConsoleResponse {
        let part = Part::bytes(content.as_ref().to_vec()).file_name(file_name.to_owned());
        ConsoleResponse::send(self.build_post(path).multipart(Form::new().part("file", part))).await
    }

    pub fn build_post(&self, path: &str) -> RequestBuilder {
        self.build_request(Method::POST, path).header(ORIGIN, &self.base_url)
    }
}
