//! The hosted bank form. The token in its URL is its only credential.

use actix_web::http::{StatusCode, header};
use actix_web::{HttpRequest, HttpResponse, get, post, web};
use askama::Template;
use secrecy::{ExposeSecret, SecretString};
use serde::Deserialize;

use super::form_text::{FormText, get_form_text};
use super::links::{delete_link, lock_link};
use super::{BankAccountType, BankHolderType, BankNumbers, NewBankAccount, replace_bank_account};
use crate::carriers::get_carrier;
use crate::error::{ApiError, ApiResult, FieldErrors};
use crate::state::AppState;
use crate::typed_values::{parse_account_number, parse_line, parse_routing_number};
use crate::users::{Language, get_user};

const MAX_HOLDER_NAME_LENGTH: usize = 120;
const CONTENT_SECURITY_POLICY: &str = "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'";

pub fn configure_form_routes(config: &mut web::ServiceConfig) {
    config.service(get_form_style).service(get_form_script).service(show_form).service(submit_form);
}

#[derive(Template)]
#[template(path = "bank_form/form.html")]
struct FormPage {
    text: &'static FormText,
    holder_name: String,
}

#[derive(Template)]
#[template(path = "bank_form/expired.html")]
struct ExpiredPage {
    text: &'static FormText,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct FormValues {
    holder_name: String,
    holder_type: BankHolderType,
    account_type: BankAccountType,
    routing_number: SecretString,
    account_number: SecretString,
    account_number_confirmation: SecretString,
}

impl FormValues {
    fn validate(&self) -> ApiResult<NewBankAccount> {
        let mut errors = FieldErrors::default();
        let holder_name = errors.check("holderName", parse_line(&self.holder_name, MAX_HOLDER_NAME_LENGTH));
        let routing_number = errors.check("routingNumber", parse_routing_number(self.routing_number.expose_secret()));
        let account_number = errors.check("accountNumber", parse_account_number(self.account_number.expose_secret()));
        let confirmation = parse_account_number(self.account_number_confirmation.expose_secret()).ok();
        if account_number.is_some() && account_number != confirmation {
            errors.add("accountNumberConfirmation", "account_number_mismatch");
        }
        errors.into_result()?;
        Ok(NewBankAccount {
            holder_name: holder_name.unwrap_or_default(),
            holder_type: self.holder_type,
            account_type: self.account_type,
            numbers: BankNumbers {
                routing_number: routing_number.unwrap_or_default().into(),
                account_number: account_number.unwrap_or_default().into(),
            },
        })
    }
}

#[get("/bank-form/style.css")]
async fn get_form_style() -> HttpResponse {
    HttpResponse::Ok().content_type("text/css; charset=utf-8").body(include_str!("../../assets/bank_form/style.css"))
}

#[get("/bank-form/submit.js")]
async fn get_form_script() -> HttpResponse {
    HttpResponse::Ok().content_type("text/javascript").body(include_str!("../../assets/bank_form/submit.js"))
}

#[get("/bank-form/{token}")]
async fn show_form(
    state: web::Data<AppState>,
    request: HttpRequest,
    token: web::Path<String>,
) -> ApiResult<HttpResponse> {
    let mut connection = state.pool.acquire().await?;
    let Some(owner) = lock_link(&mut connection, state.clock.now(), &token).await? else {
        return render_page(StatusCode::GONE, &ExpiredPage { text: get_form_text(read_browser_language(&request)) });
    };
    let page = FormPage {
        text: get_form_text(get_user(&mut connection, owner.user_id).await?.language),
        holder_name: get_carrier(&mut connection, owner.carrier_id).await?.legal_name,
    };
    render_page(StatusCode::OK, &page)
}

#[post("/bank-form/{token}")]
async fn submit_form(
    state: web::Data<AppState>,
    token: web::Path<String>,
    body: web::Json<FormValues>,
) -> ApiResult<HttpResponse> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let owner = lock_link(&mut transaction, now, &token)
        .await?
        .ok_or_else(|| ApiError::new(StatusCode::GONE, "link_expired", "the link is used, expired or unknown"))?;
    replace_bank_account(&mut transaction, now, owner.to_actor(), &state.cipher, owner.carrier_id, &body.validate()?)
        .await?;
    delete_link(&mut transaction, owner).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

fn read_browser_language(request: &HttpRequest) -> Language {
    let accepted_languages = request.headers().get(header::ACCEPT_LANGUAGE);
    if accepted_languages.is_some_and(|value| value.as_bytes().starts_with(b"es")) {
        Language::Es
    } else {
        Language::En
    }
}

fn render_page(status: StatusCode, page: &impl Template) -> ApiResult<HttpResponse> {
    Ok(HttpResponse::build(status)
        .content_type(header::ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, CONTENT_SECURITY_POLICY))
        .insert_header((header::REFERRER_POLICY, "no-referrer"))
        .body(page.render().map_err(ApiError::internal)?))
}
