//! The session cookie, and the middleware around every signed-in page.

use std::future::{Ready, ready};

use actix_web::body::BoxBody;
use actix_web::cookie::{Cookie, SameSite};
use actix_web::dev::{Payload, ServiceRequest, ServiceResponse};
use actix_web::http::Uri;
use actix_web::http::header::REFERER;
use actix_web::middleware::Next;
use actix_web::{FromRequest, HttpMessage, HttpRequest, HttpResponse, web};
use jiff::Timestamp;
use serde_json::json;
use uuid::Uuid;

use super::flash::{Flash, FormState};
use super::form::Form;
use super::responses::redirect_to;
use crate::audit::Actor;
use crate::error::{ApiError, ApiResult};
use crate::staff;
use crate::state::AppState;

const COOKIE_NAME: &str = "milecairn_staff";

/// Extracts the signed-in staff user.
#[derive(Clone)]
pub struct Staff {
    pub id: Uuid,
    pub name: String,
    pub(super) session_id: Uuid,
    pub(super) flash: Option<Flash>,
    pub(super) uri: Uri,
    pub(super) requested_at: Timestamp,
}

impl Staff {
    pub fn to_actor(&self) -> Actor {
        Actor::Staff(self.id)
    }

    pub fn get_initials(&self) -> String {
        self.name.split_whitespace().filter_map(|word| word.chars().next()).take(2).collect()
    }
}

impl FromRequest for Staff {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(request.extensions().get::<Self>().cloned().ok_or_else(ApiError::unauthorized))
    }
}

pub(super) fn build_session_cookie(state: &AppState, token: String) -> Cookie<'static> {
    Cookie::build(COOKIE_NAME, token)
        .path("/staff")
        .http_only(true)
        .same_site(SameSite::Strict)
        .secure(state.settings.public_url.starts_with("https://"))
        .finish()
}

pub(super) fn read_session_token(request: &HttpRequest) -> String {
    request.cookie(COOKIE_NAME).map(|cookie| cookie.value().to_owned()).unwrap_or_default()
}

/// Sends a visitor with no session to sign in. After the handler, it saves the outcome of a form
/// for the next page; a refused form goes back to the page that sent it.
pub(super) async fn require_session(
    state: web::Data<AppState>,
    request: ServiceRequest,
    next: Next<BoxBody>,
) -> actix_web::Result<ServiceResponse> {
    let staff = match find_staff(&state, request.request()).await {
        Ok(Some(staff)) => staff,
        Ok(None) => return Ok(request.into_response(redirect_to("/staff/sign-in"))),
        Err(error) => return Ok(request.error_response(error)),
    };
    let session_id = staff.session_id;
    request.extensions_mut().insert(staff);

    let (request, response) = next.call(request).await?.into_parts();
    let response = return_refused_form(&request, &response).unwrap_or(response);
    let flash = response.extensions().get::<Flash>().map(|flash| json!(flash));
    if flash.is_some() {
        let mut connection = state.pool.acquire().await.map_err(ApiError::from)?;
        staff::set_session_flash(&mut connection, session_id, flash).await?;
    }
    Ok(ServiceResponse::new(request, response))
}

async fn find_staff(state: &AppState, request: &HttpRequest) -> ApiResult<Option<Staff>> {
    let now = state.clock.now();
    let mut connection = state.pool.acquire().await?;
    let session = staff::find_session(&mut connection, now, &read_session_token(request)).await?;
    Ok(session.map(|session| Staff {
        id: session.staff_user_id,
        name: session.name,
        session_id: session.id,
        flash: session.flash.and_then(|flash| serde_json::from_value(flash).ok()),
        uri: request.uri().clone(),
        requested_at: now,
    }))
}

fn return_refused_form(request: &HttpRequest, response: &HttpResponse) -> Option<HttpResponse> {
    let error = response.error().filter(|_| response.status().is_client_error() && !request.method().is_safe())?;
    let referrer: Uri = request.headers().get(REFERER)?.to_str().ok()?.parse().ok()?;
    let page_url = referrer.path_and_query().filter(|url| url.path().starts_with("/staff/"))?;

    let values = request.extensions_mut().remove::<Form>().unwrap_or_default();
    let rejected_form = Some(FormState::new(request.path(), values, error));
    let mut redirect = redirect_to(page_url.as_str());
    redirect.extensions_mut().insert(Flash { notice: None, rejected_form });
    Some(redirect)
}
