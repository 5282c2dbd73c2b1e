//! Latest exchange rates.

use chrono::{DateTime, Utc};
use serde::Deserialize;

use super::{ProviderError, TiingoClient, response::parse_json};
use crate::domain::currency::{Currency, UsdRate};

const QUOTE_PATH: &str = "/tiingo/fx/top";

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Quote {
    #[serde(alias = "index")]
    ticker: String,
    quote_timestamp: Option<DateTime<Utc>>,
    /// Units of the quote currency for one unit of the base currency.
    mid_price: Option<f64>,
}

impl TiingoClient {
    pub async fn fetch_usd_rate(&self, currency: &Currency) -> Result<UsdRate, ProviderError> {
        // The provider quotes each pair in one direction only, and omits the other.
        let code = currency.as_str().to_ascii_lowercase();
        let pairs = [format!("{code}usd"), format!("usd{code}")];
        let mut quotes = self.fetch_quotes(&pairs.join(",")).await?;
        quotes.retain(|quote| pairs.contains(&quote.ticker));
        if quotes.is_empty() {
            return Err(ProviderError::NotFound);
        }
        quotes
            .iter()
            .find_map(convert_to_usd_rate)
            .ok_or(ProviderError::InvalidResponse("the quote has no midPrice or quoteTimestamp"))
    }

    async fn fetch_quotes(&self, tickers: &str) -> Result<Vec<Quote>, ProviderError> {
        let result = match self.fetch_body(QUOTE_PATH, &[("tickers", tickers)]).await {
            // Some accounts are entitled to the legacy feed only.
            Err(ProviderError::Unauthorized) => {
                self.fetch_body(QUOTE_PATH, &[("tickers", tickers), ("legacy", "true")]).await
            }
            result => result,
        };
        parse_json(&result.map_err(ProviderError::reject_not_found)?)
    }
}

fn convert_to_usd_rate(quote: &Quote) -> Option<UsdRate> {
    let price = quote.mid_price.filter(|price| *price > 0.0)?;
    Some(UsdRate {
        usd_per_unit: if quote.ticker.ends_with("usd") { price } else { price.recip() },
        as_of: quote.quote_timestamp?,
    })
}
