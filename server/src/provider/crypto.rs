//! Daily prices of crypto pairs quoted in US dollars.

use chrono::{Days, NaiveDate};
use serde::Deserialize;

use super::{
    ProviderError, TiingoClient,
    response::{CalendarDate, parse_json},
};
use crate::domain::{
    asset::{AssetType, Listing},
    history::RawBar,
    symbol::Symbol,
};

/// Earlier than the provider's oldest crypto price.
const HISTORY_START_DATE: NaiveDate = NaiveDate::from_ymd_opt(2010, 1, 1).expect("valid date");
/// The provider silently drops the newest bars of a range longer than about 5,000 days.
const WINDOW_LENGTH: Days = Days::new(3650);
/// A missing window is sent as `[]`, like a window before the first trade. Comparing the dates
/// that two consecutive windows share tells them apart.
const WINDOW_OVERLAP: Days = Days::new(14);

#[derive(Deserialize)]
struct PairMetadata {
    ticker: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PairPrices {
    ticker: String,
    price_data: Vec<PriceBar>,
}

#[derive(Deserialize)]
struct PriceBar {
    date: CalendarDate,
    close: Option<f64>,
    volume: Option<f64>,
}

impl From<PriceBar> for RawBar {
    fn from(bar: PriceBar) -> Self {
        Self {
            date: bar.date.0,
            close: bar.close,
            adj_close: None,
            volume: bar.volume,
            dividend: Some(0.0),
            split_factor: Some(1.0),
        }
    }
}

impl TiingoClient {
    /// Returns a listing for each of `symbols` (at most 100) that the provider knows.
    pub async fn fetch_crypto_listings(
        &self,
        symbols: Vec<Symbol>,
    ) -> Result<Vec<Listing>, ProviderError> {
        let tickers: Vec<String> = symbols.iter().map(Symbol::to_provider_id).collect();
        let body = self
            .fetch_body("/tiingo/crypto", &[("tickers", &tickers.join(","))])
            .await
            .map_err(ProviderError::reject_not_found)?;
        let pairs: Vec<PairMetadata> = parse_json(&body)?;
        Ok(symbols
            .into_iter()
            .zip(tickers)
            .filter(|(_, ticker)| pairs.iter().any(|pair| pair.ticker.eq_ignore_ascii_case(ticker)))
            .map(|(symbol, _)| Listing {
                symbol,
                asset_type: AssetType::Crypto,
                start_date: HISTORY_START_DATE,
                is_active: true,
                is_exchange_listed: true,
            })
            .collect())
    }

    pub async fn fetch_crypto_bars(
        &self,
        symbol: &Symbol,
        today: NaiveDate,
    ) -> Result<Vec<RawBar>, ProviderError> {
        let ticker = symbol.to_provider_id();
        let mut end_date = today.min(HISTORY_START_DATE + WINDOW_LENGTH);
        let mut bars = self.fetch_crypto_window(&ticker, HISTORY_START_DATE, end_date).await?;
        while end_date < today {
            let start_date = end_date - WINDOW_OVERLAP;
            end_date = today.min(start_date + WINDOW_LENGTH);
            let window = self.fetch_crypto_window(&ticker, start_date, end_date).await?;
            append_window(&mut bars, window, start_date)?;
        }
        if bars.is_empty() {
            return Err(ProviderError::NotFound);
        }
        Ok(bars)
    }

    async fn fetch_crypto_window(
        &self,
        ticker: &str,
        start_date: NaiveDate,
        end_date: NaiveDate,
    ) -> Result<Vec<RawBar>, ProviderError> {
        let query = [
            ("tickers", ticker),
            ("resampleFreq", "1day"),
            ("startDate", &start_date.to_string()),
            ("endDate", &end_date.to_string()),
        ];
        let body = self
            .fetch_body("/tiingo/crypto/prices", &query)
            .await
            .map_err(ProviderError::reject_not_found)?;
        Ok(parse_json::<Vec<PairPrices>>(&body)?
            .into_iter()
            .filter(|pair| pair.ticker.eq_ignore_ascii_case(ticker))
            .flat_map(|pair| pair.price_data)
            .map(RawBar::from)
            .collect())
    }
}

fn append_window(
    bars: &mut Vec<RawBar>,
    window: Vec<RawBar>,
    start_date: NaiveDate,
) -> Result<(), ProviderError> {
    // Half-open, because the provider's `endDate` is exclusive in some periods.
    let overlap = start_date..start_date + WINDOW_OVERLAP;
    let list_overlap_dates = |bars: &[RawBar]| -> Vec<NaiveDate> {
        bars.iter().map(|bar| bar.date).filter(|date| overlap.contains(date)).collect()
    };
    if list_overlap_dates(bars) != list_overlap_dates(&window) {
        return Err(ProviderError::InvalidResponse("a window of the crypto history is incomplete"));
    }
    bars.retain(|bar| bar.date < start_date);
    bars.extend(window.into_iter().filter(|bar| bar.date >= start_date));
    Ok(())
}
