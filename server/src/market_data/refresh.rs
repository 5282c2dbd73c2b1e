//! The single path to the provider, which is what protects its quota.

use std::{sync::Arc, time::Duration};

use moka::{Expiry, future::Cache};
use tokio::time::{Instant, timeout_at};

use super::{MarketData, MarketDataError, Result};
use crate::{
    domain::{
        currency::Currency,
        symbol::{Market, Symbol},
    },
    provider::ProviderError,
};

const MAX_OUTCOME_COUNT: u64 = 50_000;
/// Absorbs a burst of requests, and still lets a user's Retry reach the provider.
const DEFAULT_OUTCOME_TTL: Duration = Duration::from_secs(2);
/// An invalid history costs a full download, and is rarely corrected within seconds.
const INVALID_HISTORY_TTL: Duration = Duration::from_secs(60);

/// Provider data that is downloaded and stored as a unit.
#[derive(Clone, PartialEq, Eq, Hash)]
pub(super) enum Resource {
    Catalogue(Market),
    SearchNames(String),
    History(Symbol),
    ExchangeRate(Currency),
}

/// Recent outcomes, which makes this the negative cache of unknown symbols too.
pub(super) type RefreshOutcomes = Cache<Resource, Result<()>>;

struct OutcomeExpiry {
    price_ttl: Duration,
}

impl Expiry<Resource, Result<()>> for OutcomeExpiry {
    fn expire_after_create(
        &self,
        _: &Resource,
        outcome: &Result<()>,
        _: std::time::Instant,
    ) -> Option<Duration> {
        Some(match outcome {
            Err(error) if error.is_not_found() => self.price_ttl,
            Err(MarketDataError::InvalidHistory(_)) => self.price_ttl.min(INVALID_HISTORY_TTL),
            _ => self.price_ttl.min(DEFAULT_OUTCOME_TTL),
        })
    }
}

pub(super) fn build_outcome_cache(price_ttl: Duration) -> RefreshOutcomes {
    Cache::builder()
        .max_capacity(MAX_OUTCOME_COUNT)
        .expire_after(OutcomeExpiry { price_ttl })
        .build()
}

impl MarketData {
    /// Downloads and stores `resource`. Concurrent calls share one download, which runs in its
    /// own task and so continues after `deadline` or a client's disconnection.
    pub(super) async fn refresh_resource(
        self: &Arc<Self>,
        resource: Resource,
        deadline: Instant,
    ) -> Result<()> {
        let market_data = Arc::clone(self);
        let task = tokio::spawn(async move {
            let download = market_data.download_resource(&resource);
            market_data.refresh_outcomes.get_with_by_ref(&resource, download).await
        });
        timeout_at(deadline, task)
            .await
            .map_err(|_| ProviderError::Timeout)?
            .expect("a refresh should not panic")
    }

    async fn download_resource(&self, resource: &Resource) -> Result<()> {
        // Only the kind is logged: symbols and search text stay out of the log.
        let (kind, outcome) = match resource {
            Resource::Catalogue(market) => ("catalogue", self.download_catalogue(*market).await),
            Resource::SearchNames(query) => ("search", self.download_names(query).await),
            Resource::History(symbol) => ("history", self.download_history(symbol).await),
            Resource::ExchangeRate(currency) => ("fx", self.download_rate(currency).await),
        };
        outcome.inspect_err(|error| tracing::warn!(kind, %error, "refresh failed"))
    }
}
