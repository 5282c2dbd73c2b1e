use std::sync::Arc;

use chrono::Utc;

use super::{MarketData, Result, refresh::Resource};
use crate::{
    db,
    domain::currency::{Currency, UsdRate},
    provider::ProviderError,
};

impl MarketData {
    /// When a refresh fails, returns the stored rate, whose `as_of` shows its age.
    pub async fn get_usd_rate(self: &Arc<Self>, currency: &Currency) -> Result<UsdRate> {
        if currency.is_usd() {
            return Ok(UsdRate { usd_per_unit: 1.0, as_of: Utc::now() });
        }
        if !currency.is_iso_4217() {
            return Err(ProviderError::NotFound.into());
        }
        match db::exchange_rates::find_rate(&self.pool, currency).await? {
            None => self.refresh_rate(currency).await,
            Some(stored) if stored.get_remaining_ttl(self.price_ttl).is_some() => Ok(stored.value),
            Some(expired) => Ok(self.refresh_rate(currency).await.unwrap_or(expired.value)),
        }
    }

    async fn refresh_rate(self: &Arc<Self>, currency: &Currency) -> Result<UsdRate> {
        let resource = Resource::ExchangeRate(currency.clone());
        self.refresh_resource(resource, self.compute_deadline()).await?;
        let stored = db::exchange_rates::find_rate(&self.pool, currency).await?;
        Ok(stored.ok_or(ProviderError::NotFound)?.value)
    }

    pub(super) async fn download_rate(&self, currency: &Currency) -> Result<()> {
        let rate = self.provider.fetch_usd_rate(currency).await?;
        Ok(db::exchange_rates::replace_rate(&self.pool, currency, rate, Utc::now()).await?)
    }
}
