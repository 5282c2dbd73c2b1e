//! The request limit for each client. Addresses are held in memory only.

use std::{
    net::{IpAddr, Ipv6Addr, SocketAddr},
    num::NonZeroU32,
    sync::Arc,
    time::Duration,
};

use axum::{
    extract::{ConnectInfo, Request, State},
    http::{HeaderMap, HeaderName},
    middleware::Next,
    response::Response,
};
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter, clock::Clock};

use super::error::ApiError;
use crate::config::Config;

const EVICTION_INTERVAL: Duration = Duration::from_mins(1);
/// One IPv6 subscriber controls a whole /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub struct ClientRateLimiter {
    limiter: DefaultKeyedRateLimiter<IpAddr>,
    client_ip_header: Option<HeaderName>,
}

impl ClientRateLimiter {
    /// Returns `None` when the limit is turned off.
    pub fn from_config(config: &Config) -> Option<Arc<Self>> {
        let quota = Quota::per_minute(NonZeroU32::new(config.rate_limit_per_minute)?);
        Some(Arc::new(Self {
            limiter: RateLimiter::keyed(quota),
            client_ip_header: config.client_ip_header.clone(),
        }))
    }

    /// Periodically drops the addresses of idle clients. Never returns.
    pub async fn run_eviction(self: Arc<Self>) {
        loop {
            tokio::time::sleep(EVICTION_INTERVAL).await;
            self.limiter.retain_recent();
            self.limiter.shrink_to_fit();
        }
    }

    fn check_client(&self, peer_ip: IpAddr, headers: &HeaderMap) -> Result<(), ApiError> {
        let client_key = match self.read_forwarded_ip(headers).unwrap_or(peer_ip).to_canonical() {
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_NETWORK_MASK),
            address => address,
        };
        self.limiter.check_key(&client_key).map_err(|denial| ApiError::RateLimited {
            retry_after: denial.wait_time_from(self.limiter.clock().now()),
        })
    }

    /// The trusted proxy writes the last entry. Earlier entries come from the client.
    fn read_forwarded_ip(&self, headers: &HeaderMap) -> Option<IpAddr> {
        let value = headers.get_all(self.client_ip_header.as_ref()?).iter().next_back()?;
        value.to_str().ok()?.rsplit(',').next()?.trim().parse().ok()
    }
}

pub async fn enforce_rate_limit(
    State(rate_limiter): State<Option<Arc<ClientRateLimiter>>>,
    ConnectInfo(peer_address): ConnectInfo<SocketAddr>,
    request: Request,
    next: Next,
) -> Result<Response, ApiError> {
    // Load balancers and phones poll /health, which must not use up a client's limit.
    if let Some(rate_limiter) = rate_limiter
        && request.uri().path() != "/health"
    {
        rate_limiter.check_client(peer_address.ip(), request.headers())?;
    }
    Ok(next.run(request).await)
}
