//! The three steps of signing in, and signing out.

use actix_web::http::StatusCode;
use actix_web::{HttpRequest, HttpResponse, get, post, web};
use askama::Template;

use super::session::{build_session_cookie, read_session_token};
use super::{Form, redirect_to, render_page};
use crate::error::{ApiError, ApiResult};
use crate::staff;
use crate::state::AppState;
use crate::typed_values::parse_email;

pub fn configure_routes(config: &mut web::ServiceConfig) {
    config
        .service(show_email_step)
        .service(submit_email)
        .service(submit_email_code)
        .service(submit_totp_code)
        .service(sign_out);
}

#[derive(Clone, Copy, PartialEq)]
enum Step {
    Email,
    EmailCode,
    TotpCode,
}

#[derive(Template)]
#[template(path = "staff/sign_in.html")]
struct SignInPage<'a> {
    step: Step,
    email: &'a str,
    error: Option<&'static str>,
}

#[get("/sign-in")]
async fn show_email_step() -> ApiResult<HttpResponse> {
    render_page(&SignInPage { step: Step::Email, email: "", error: None })
}

#[post("/sign-in")]
async fn submit_email(state: web::Data<AppState>, request: HttpRequest, form: Form) -> ApiResult<HttpResponse> {
    let result = async {
        state.client_rate_limiter.check_request(&request)?;
        staff::send_sign_in_code(&state, &form.require_with("email", parse_email)?).await
    };
    match result.await {
        Ok(()) => render_page(&SignInPage { step: Step::EmailCode, email: form.get("email"), error: None }),
        Err(error) => render_refusal(Step::Email, &form, error),
    }
}

#[post("/sign-in/code")]
async fn submit_email_code(state: web::Data<AppState>, request: HttpRequest, form: Form) -> ApiResult<HttpResponse> {
    let result = async {
        state.client_rate_limiter.check_request(&request)?;
        staff::start_session(&state, &form.require_with("email", parse_email)?, form.get("code")).await
    };
    match result.await {
        Ok(token) => {
            let mut response =
                render_page(&SignInPage { step: Step::TotpCode, email: form.get("email"), error: None })?;
            response.add_cookie(&build_session_cookie(&state, token)).map_err(ApiError::internal)?;
            Ok(response)
        }
        Err(error) => render_refusal(Step::EmailCode, &form, error),
    }
}

#[post("/sign-in/totp")]
async fn submit_totp_code(state: web::Data<AppState>, request: HttpRequest, form: Form) -> ApiResult<HttpResponse> {
    match staff::complete_sign_in(&state, &read_session_token(&request), form.get("code")).await {
        Ok(()) => Ok(redirect_to("/staff/review")),
        Err(error) => render_refusal(Step::TotpCode, &form, error),
    }
}

#[post("/sign-out")]
async fn sign_out(state: web::Data<AppState>, request: HttpRequest) -> ApiResult<HttpResponse> {
    staff::delete_session(&mut *state.pool.acquire().await?, &read_session_token(&request)).await?;
    let mut response = redirect_to("/staff/sign-in");
    response.add_removal_cookie(&build_session_cookie(&state, String::new())).map_err(ApiError::internal)?;
    Ok(response)
}

fn render_refusal(step: Step, form: &Form, error: ApiError) -> ApiResult<HttpResponse> {
    let (step, message) = match error.code {
        "validation_failed" => (Step::Email, "Enter your work e-mail address."),
        "code_invalid" => (step, "That code is not right. Use the newest e-mail."),
        "totp_invalid" => (step, "That code is not right, or was already used. Try the next one."),
        "code_expired" | "unauthorized" => (Step::Email, "That sign-in has expired. Ask for a new code."),
        "mail_unavailable" => (Step::Email, "The code could not be sent. Try again in a minute."),
        _ if error.status == StatusCode::TOO_MANY_REQUESTS => {
            (Step::Email, "Too many tries. Wait 15 minutes, then start again.")
        }
        _ => return Err(error),
    };
    let mut response = render_page(&SignInPage { step, email: form.get("email"), error: Some(message) })?;
    *response.status_mut() = error.status;
    Ok(response)
}
