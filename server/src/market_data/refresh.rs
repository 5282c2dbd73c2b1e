//! The single path to the provider, which is what protects its quota.

use std::{sync::Arc, time::Duration};

use moka::{Expiry, future::Cache};
use tokio::time::{Instant, timeout_at};

use super::{MarketData, Result};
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
/// Invalid data or a rejected key is rarely corrected within seconds, and each retry uses quota.
const PERSISTENT_ERROR_TTL: Duration = Duration::from_secs(60);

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
        Some(compute_outcome_ttl(outcome, self.price_ttl))
    }
}

fn compute_outcome_ttl(outcome: &Result<()>, price_ttl: Duration) -> Duration {
    match outcome {
        Err(error) if error.is_not_found() => price_ttl,
        Err(error) if error.is_persistent() => price_ttl.min(PERSISTENT_ERROR_TTL),
        _ => price_ttl.min(DEFAULT_OUTCOME_TTL),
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

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::history::HistoryError;

    #[test]
    fn error_ttl_depends_on_the_kind_of_error() {
        for (error, expected_seconds) in [
            (ProviderError::NotFound.into(), 3600),
            (HistoryError::Empty.into(), 60),
            (ProviderError::InvalidResponse("malformed price row").into(), 60),
            (ProviderError::Unauthorized.into(), 60),
            (ProviderError::ErrorResponse(500).into(), 2),
            (ProviderError::Timeout.into(), 2),
        ] {
            let outcome = Err(error);

            let ttl = compute_outcome_ttl(&outcome, Duration::from_hours(1));

            assert_eq!(ttl.as_secs(), expected_seconds, "{outcome:?}");
        }
    }
}
