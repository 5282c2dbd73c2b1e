use std::{slice, sync::Arc, time::Duration};

use chrono::{DateTime, Utc};

use super::{MarketData, Result, refresh::Resource};
use crate::{
    db::{self, Stored, assets::NameScope},
    domain::{
        history::PriceHistory,
        symbol::{Market, Symbol},
    },
    provider::ProviderError,
};

/// How long a stale history is served before the next refresh attempt.
const STALE_TTL: Duration = Duration::from_secs(15);

pub struct ServedHistory {
    pub history: PriceHistory,
    pub fetched_at: DateTime<Utc>,
    /// The history is past its TTL, and the refresh failed.
    pub is_stale: bool,
    /// How long this answer may be cached.
    pub ttl: Duration,
}

impl MarketData {
    pub async fn get_history(self: &Arc<Self>, symbol: &Symbol) -> Result<ServedHistory> {
        let (stored, is_stale) = match db::histories::find_history(&self.pool, symbol).await? {
            None => (self.refresh_history(symbol).await?, false),
            Some(stored) if stored.get_remaining_ttl(self.price_ttl).is_some() => (stored, false),
            Some(expired) => match self.refresh_history(symbol).await {
                Ok(refreshed) => (refreshed, false),
                Err(_) => (expired, true),
            },
        };
        let ttl = stored.get_remaining_ttl(self.price_ttl).unwrap_or(self.price_ttl.min(STALE_TTL));
        Ok(ServedHistory { history: stored.value, fetched_at: stored.fetched_at, is_stale, ttl })
    }

    async fn refresh_history(self: &Arc<Self>, symbol: &Symbol) -> Result<Stored<PriceHistory>> {
        let deadline = self.compute_deadline();
        self.wait_for_catalogue(symbol.market(), deadline).await?;
        // Only the catalogue knows the currency, and this check costs no quota.
        if db::assets::find_by_symbols(&self.pool, slice::from_ref(symbol)).await?.is_empty() {
            return Err(ProviderError::NotFound.into());
        }
        self.refresh_resource(Resource::History(symbol.clone()), deadline).await?;
        let stored = db::histories::find_history(&self.pool, symbol).await?;
        Ok(stored.ok_or(ProviderError::NotFound)?)
    }

    pub(super) async fn download_history(&self, symbol: &Symbol) -> Result<()> {
        let today = Utc::now().date_naive();
        let (bars, expected_range, name) = match symbol.market() {
            Market::Equity => {
                // Metadata first: a close published between the requests then only adds a bar.
                let metadata = self.provider.fetch_equity_metadata(symbol).await?;
                let bars = self.provider.fetch_equity_bars(symbol).await?;
                (bars, Some(metadata.date_range), metadata.name)
            }
            Market::Crypto => {
                // The provider lists no dates for crypto, so the stored range is the minimum.
                let stored_range = db::histories::find_date_range(&self.pool, symbol).await?;
                let bars = self.provider.fetch_crypto_bars(symbol, today).await?;
                (bars, stored_range, None)
            }
        };
        let history = PriceHistory::from_raw_bars(symbol, bars, expected_range, today)?;
        db::histories::replace_history(&self.pool, symbol, &history, Utc::now()).await?;
        db::assets::update_names(&self.pool, name.as_slice(), NameScope::AnyListing).await?;
        Ok(())
    }
}
