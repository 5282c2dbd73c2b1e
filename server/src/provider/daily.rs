//! End-of-day prices of stocks and ETFs.

use serde::Deserialize;

use super::{
    ProviderError, TiingoClient,
    response::{CalendarDate, parse_json},
};
use crate::domain::{
    asset::AssetName,
    history::{DateRange, RawBar},
    symbol::Symbol,
};

/// Earlier than the provider's oldest price.
const HISTORY_START_DATE: &str = "1960-01-01";

/// The current holder of a ticker.
pub struct EquityMetadata {
    pub name: Option<AssetName>,
    pub date_range: DateRange,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct MetadataBody {
    ticker: Symbol,
    name: Option<String>,
    start_date: Option<CalendarDate>,
    end_date: Option<CalendarDate>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PriceRow {
    date: CalendarDate,
    close: Option<f64>,
    adj_close: Option<f64>,
    volume: Option<f64>,
    div_cash: Option<f64>,
    split_factor: Option<f64>,
}

impl From<PriceRow> for RawBar {
    fn from(row: PriceRow) -> Self {
        Self {
            date: row.date.0,
            close: row.close,
            adj_close: row.adj_close,
            volume: row.volume,
            dividend: row.div_cash,
            split_factor: row.split_factor,
        }
    }
}

impl TiingoClient {
    pub async fn fetch_equity_metadata(
        &self,
        symbol: &Symbol,
    ) -> Result<EquityMetadata, ProviderError> {
        let body = self.fetch_body(&format!("/tiingo/daily/{symbol}"), &[]).await?;
        let metadata: MetadataBody = parse_json(&body)?;
        if metadata.ticker != *symbol {
            return Err(ProviderError::InvalidResponse("metadata of a different ticker"));
        }
        // A reserved ticker has no dates and no prices.
        let (start_date, end_date) =
            metadata.start_date.zip(metadata.end_date).ok_or(ProviderError::NotFound)?;
        Ok(EquityMetadata {
            name: metadata.name.and_then(|name| AssetName::new(metadata.ticker, &name)),
            date_range: start_date.0..=end_date.0,
        })
    }

    pub async fn fetch_equity_bars(&self, symbol: &Symbol) -> Result<Vec<RawBar>, ProviderError> {
        // The provider sends a long history about seven times faster as CSV than as JSON.
        let query = [
            ("startDate", HISTORY_START_DATE),
            ("format", "csv"),
            ("columns", "date,close,adjClose,volume,divCash,splitFactor"),
        ];
        let body = self.fetch_body(&format!("/tiingo/daily/{symbol}/prices"), &query).await?;
        // A ticker without rows is answered with `[]`, which reads as a header and no record.
        csv::Reader::from_reader(body.as_ref())
            .deserialize::<PriceRow>()
            .map(|row| row.map(RawBar::from))
            .collect::<Result<_, _>>()
            .map_err(|_| ProviderError::InvalidResponse("malformed price row"))
    }
}
