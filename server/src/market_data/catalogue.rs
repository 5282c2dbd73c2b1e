use std::{
    sync::{Arc, atomic::Ordering},
    time::Duration,
};

use tokio::time::{Instant, sleep};

use super::{MarketData, Result, refresh::Resource};
use crate::{
    db,
    domain::{curated, symbol::Market},
    provider::ProviderError,
};

const SYNC_INTERVAL: Duration = Duration::from_hours(6);
const SYNC_RETRY_INTERVAL: Duration = Duration::from_mins(5);
const SYNC_TIMEOUT: Duration = Duration::from_mins(2);

impl MarketData {
    /// Synchronizes the catalogue of `market` now and then periodically. Never returns.
    pub async fn run_catalogue_sync(self: Arc<Self>, market: Market) {
        loop {
            let deadline = Instant::now() + SYNC_TIMEOUT;
            match self.refresh_resource(Resource::Catalogue(market), deadline).await {
                Ok(()) => sleep(SYNC_INTERVAL).await,
                Err(_) => sleep(SYNC_RETRY_INTERVAL).await,
            }
        }
    }

    /// Waits for the first synchronization, before which an absent symbol proves nothing.
    pub(super) async fn wait_for_catalogue(
        self: &Arc<Self>,
        market: Market,
        deadline: Instant,
    ) -> Result<()> {
        let is_ready = match market {
            Market::Equity => &self.is_equity_catalogue_ready,
            Market::Crypto => &self.is_crypto_catalogue_ready,
        };
        if !is_ready.load(Ordering::Relaxed) {
            if !db::catalogue::is_synced(&self.pool, market).await? {
                self.refresh_resource(Resource::Catalogue(market), deadline).await?;
            }
            is_ready.store(true, Ordering::Relaxed);
        }
        Ok(())
    }

    pub(super) async fn download_catalogue(&self, market: Market) -> Result<()> {
        let listings = match market {
            Market::Equity => self.provider.fetch_equity_listings().await?,
            Market::Crypto => {
                self.provider.fetch_crypto_listings(curated::list_crypto_symbols()).await?
            }
        };
        let stored_count = db::catalogue::count_listings(&self.pool, market).await?;
        if listings.is_empty() || listings.len() < stored_count / 2 {
            return Err(ProviderError::InvalidResponse("most listings are missing").into());
        }
        db::catalogue::replace_listings(&self.pool, market, &listings).await?;
        tracing::info!(?market, asset_count = listings.len(), "catalogue synchronized");
        Ok(())
    }
}
