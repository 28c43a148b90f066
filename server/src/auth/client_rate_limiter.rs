//! Limits sign-in requests per client IP address, on this server.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use actix_web::HttpRequest;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use crate::config::Settings;
use crate::error::{ApiError, ApiResult};

const IPV6_PREFIX_MASK: u128 = u128::MAX << 64;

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
        self.limiter.check_key(&client_ip.map(get_network_address)).map_err(|_| {
            ApiError::too_many_requests("too_many_requests", "too many sign-in requests from this IP address")
        })
    }

    pub fn remove_idle_clients(&self) {
        self.limiter.retain_recent();
    }

    /// Only the last entry is the proxy's own; the client controls the earlier ones. Some proxies add a port.
    fn read_forwarded_ip(&self, request: &HttpRequest) -> Option<IpAddr> {
        let header_value = request.headers().get_all(self.client_ip_header.as_ref()?).last()?;
        let entry = header_value.to_str().ok()?.rsplit(',').next()?.trim();
        entry.parse().or_else(|_| entry.parse().map(|address: SocketAddr| address.ip())).ok()
    }
}

/// An IPv6 client chooses freely among the addresses of its /64 network, so they share one limit.
fn get_network_address(client_ip: IpAddr) -> IpAddr {
    match client_ip.to_canonical() {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() & IPV6_PREFIX_MASK).into(),
        address => address,
    }
}
