//! The Tiingo client. Its wire types stay private to this module.

mod crypto;
mod daily;
mod error;
mod fx;
mod response;
mod search;
mod ticker_list;

use std::time::Duration;

use anyhow::Context;
use bytes::Bytes;
use reqwest::header::{AUTHORIZATION, HeaderValue};
use tokio::{sync::Mutex, time::Instant};
use url::Url;

pub use self::error::ProviderError;
use crate::config::ProviderConfig;

/// How long no request is sent after the provider reports an exhausted quota.
pub const RATE_LIMIT_BACKOFF: Duration = Duration::from_secs(60);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
/// Longer than a client waits, so that a slow download still fills the cache.
const DOWNLOAD_TIMEOUT: Duration = Duration::from_secs(60);

pub struct TiingoClient {
    http_client: reqwest::Client,
    base_url: Url,
    ticker_list_url: Url,
    authorization: HeaderValue,
    backoff_until: Mutex<Instant>,
}

impl TiingoClient {
    pub fn new(config: &ProviderConfig) -> anyhow::Result<Self> {
        let mut authorization =
            HeaderValue::try_from(format!("Token {}", config.tiingo_api_key.trim()))
                .context("TIINGO_API_KEY is not a valid header value")?;
        authorization.set_sensitive(true);
        let http_client = reqwest::Client::builder()
            .user_agent(concat!(env!("CARGO_PKG_NAME"), "/", env!("CARGO_PKG_VERSION")))
            .connect_timeout(CONNECT_TIMEOUT)
            .timeout(DOWNLOAD_TIMEOUT)
            .build()?;
        Ok(Self {
            http_client,
            base_url: config.tiingo_base_url.clone(),
            ticker_list_url: config.tiingo_ticker_list_url.clone(),
            authorization,
            backoff_until: Mutex::new(Instant::now()),
        })
    }

    /// Sends an authenticated request, which counts against the quota.
    async fn fetch_body(&self, path: &str, query: &[(&str, &str)]) -> Result<Bytes, ProviderError> {
        if Instant::now() < *self.backoff_until.lock().await {
            return Err(ProviderError::RateLimited);
        }
        let url = format!("{}{path}", self.base_url.as_str().trim_end_matches('/'));
        let request =
            self.http_client.get(url).query(query).header(AUTHORIZATION, &self.authorization);
        let result = response::read_body(request.send().await?).await;
        if matches!(result, Err(ProviderError::RateLimited)) {
            *self.backoff_until.lock().await = Instant::now() + RATE_LIMIT_BACKOFF;
        }
        result
    }
}
