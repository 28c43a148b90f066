//! A handler states who may call it by taking one of these as a parameter.

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest, web};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::authenticate_token;
use crate::audit::Actor;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::users::Role;

/// Any signed-in user, with or without a carrier.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct SignedIn {
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub role: Role,
    pub carrier_id: Option<Uuid>,
}

/// The owner or a driver of a carrier.
#[derive(Clone, Copy, Debug)]
pub struct Member {
    pub user_id: Uuid,
    pub carrier_id: Uuid,
    pub role: Role,
}

/// The owner of a carrier.
#[derive(Clone, Copy, Debug)]
pub struct Owner {
    pub user_id: Uuid,
    pub carrier_id: Uuid,
}

impl Member {
    pub fn is_owner(self) -> bool {
        self.role == Role::Owner
    }

    pub fn to_actor(self) -> Actor {
        Actor::User(self.user_id)
    }
}

impl Owner {
    pub fn to_actor(self) -> Actor {
        Actor::User(self.user_id)
    }

    pub fn to_member(self) -> Member {
        Member { user_id: self.user_id, carrier_id: self.carrier_id, role: Role::Owner }
    }
}

impl TryFrom<SignedIn> for Member {
    type Error = ApiError;

    fn try_from(user: SignedIn) -> ApiResult<Self> {
        let carrier_id = user
            .carrier_id
            .ok_or_else(|| ApiError::forbidden("onboarding_required", "the user belongs to no carrier"))?;
        Ok(Self { user_id: user.user_id, carrier_id, role: user.role })
    }
}

impl TryFrom<SignedIn> for Owner {
    type Error = ApiError;

    fn try_from(user: SignedIn) -> ApiResult<Self> {
        let member = Member::try_from(user)?;
        if !member.is_owner() {
            return Err(ApiError::forbidden("owner_only", "this route requires the role owner"));
        }
        Ok(Self { user_id: member.user_id, carrier_id: member.carrier_id })
    }
}

async fn authenticate_request(request: HttpRequest) -> ApiResult<SignedIn> {
    let state = request.app_data::<web::Data<AppState>>().context("AppState is not registered")?;
    let token = request
        .headers()
        .get(header::AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
        .ok_or_else(ApiError::unauthorized)?;
    authenticate_token(state, token).await
}

impl FromRequest for SignedIn {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        Box::pin(authenticate_request(request.clone()))
    }
}

impl FromRequest for Member {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authenticate_request(request.clone());
        Box::pin(async { user.await?.try_into() })
    }
}

impl FromRequest for Owner {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authenticate_request(request.clone());
        Box::pin(async { user.await?.try_into() })
    }
}
