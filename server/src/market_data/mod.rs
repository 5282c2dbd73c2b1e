//! The cache policy: read from PostgreSQL, refresh from the provider, validate, store.

mod catalogue;
mod exchange_rates;
mod histories;
mod refresh;
mod search;

use std::{
    sync::{Arc, atomic::AtomicBool},
    time::Duration,
};

use governor::{DefaultDirectRateLimiter, Quota, RateLimiter};
use sqlx::PgPool;
use tokio::time::Instant;

pub use self::histories::ServedHistory;
use self::refresh::RefreshOutcomes;
use crate::{
    config::Config,
    db,
    domain::history::HistoryError,
    provider::{ProviderError, TiingoClient},
};

/// Cloneable, because every request that waits for one refresh receives its outcome.
#[derive(Clone, Debug, thiserror::Error)]
pub enum MarketDataError {
    #[error(transparent)]
    Provider(#[from] ProviderError),
    #[error("the provider's history is invalid: {0}")]
    InvalidHistory(#[from] HistoryError),
    #[error(transparent)]
    Database(Arc<sqlx::Error>),
}

impl MarketDataError {
    fn is_not_found(&self) -> bool {
        matches!(self, Self::Provider(ProviderError::NotFound))
    }

    fn is_persistent(&self) -> bool {
        matches!(
            self,
            Self::InvalidHistory(_)
                | Self::Provider(ProviderError::InvalidResponse(_) | ProviderError::Unauthorized)
        )
    }
}

impl From<sqlx::Error> for MarketDataError {
    fn from(error: sqlx::Error) -> Self {
        Self::Database(Arc::new(error))
    }
}

type Result<T> = std::result::Result<T, MarketDataError>;

pub struct MarketData {
    pool: PgPool,
    provider: TiingoClient,
    price_ttl: Duration,
    provider_timeout: Duration,
    refresh_outcomes: RefreshOutcomes,
    search_limiter: DefaultDirectRateLimiter,
    is_equity_catalogue_ready: AtomicBool,
    is_crypto_catalogue_ready: AtomicBool,
}

impl MarketData {
    pub async fn new(pool: PgPool, config: &Config) -> anyhow::Result<Arc<Self>> {
        let provider = TiingoClient::new(&config.provider)?;
        db::data_source::set_base_url(&pool, config.provider.tiingo_base_url.as_str()).await?;
        let price_ttl = Duration::from_secs(config.price_ttl_seconds.into());
        Ok(Arc::new(Self {
            pool,
            provider,
            price_ttl,
            provider_timeout: config.provider_timeout,
            refresh_outcomes: refresh::build_outcome_cache(price_ttl),
            search_limiter: RateLimiter::direct(Quota::per_hour(config.provider_searches_per_hour)),
            is_equity_catalogue_ready: AtomicBool::new(false),
            is_crypto_catalogue_ready: AtomicBool::new(false),
        }))
    }

    /// The time at which a request that starts now stops waiting for the provider.
    fn compute_deadline(&self) -> Instant {
        Instant::now() + self.provider_timeout
    }
}
