//! Limits sign-in requests per client IP address, on this server.

use std::net::IpAddr;

use actix_web::HttpRequest;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use crate::config::Settings;
use crate::error::{ApiError, ApiResult};

pub struct ClientRateLimiter {
    limiter: DefaultKeyedRateLimiter<Option<IpAddr>>,
    client_ip_header: Option<String>,
}

impl ClientRateLimiter {
    pub fn new(settings: &Settings) -> Self {
        Self {
            limiter: RateLimiter::keyed(Quota::per_minute(settings.sign_in_requests_per_minute)),
            client_ip_header: settings.client_ip_header.clone(),
        }
    }

    pub fn check_request(&self, request: &HttpRequest) -> ApiResult<()> {
        let client_ip = self.read_forwarded_ip(request).or_else(|| request.peer_addr().map(|address| address.ip()));
        self.limiter.check_key(&client_ip).map_err(|_| {
            ApiError::too_many_requests("too_many_requests", "too many sign-in requests from this IP address")
        })
    }

    pub fn remove_idle_clients(&self) {
        self.limiter.retain_recent();
    }

    /// Only the last entry is the proxy's own; the client controls the earlier ones.
    fn read_forwarded_ip(&self, request: &HttpRequest) -> Option<IpAddr> {
        let header_value = request.headers().get_all(self.client_ip_header.as_ref()?).last()?;
        header_value.to_str().ok()?.rsplit(',').next()?.trim().parse().ok()
    }
}
