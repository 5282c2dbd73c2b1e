//! The daily archive of supported stock and ETF tickers. It needs no key and uses no quota.

use std::{cmp::Reverse, io::Cursor};

use chrono::{Days, NaiveDate};
use serde::Deserialize;
use zip::ZipArchive;

use super::{ProviderError, TiingoClient};
use crate::domain::{
    asset::{AssetType, Listing},
    symbol::{Market, Symbol},
};

const EXCHANGE_PREFIXES: &[&str] = &["NYSE", "NASDAQ", "AMEX", "BATS"];
const OVER_THE_COUNTER_PREFIXES: &[&str] = &["OTC", "PINK", "EXPM"];
/// A ticker is active when its last price is this close to the newest price in the list.
const ACTIVE_PERIOD: Days = Days::new(14);
const INVALID_LIST: ProviderError =
    ProviderError::InvalidResponse("malformed or empty ticker list");

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct TickerRow {
    ticker: String,
    exchange: String,
    asset_type: String,
    price_currency: String,
    start_date: Option<NaiveDate>,
    end_date: Option<NaiveDate>,
}

impl TiingoClient {
    pub async fn fetch_equity_listings(&self) -> Result<Vec<Listing>, ProviderError> {
        let response = self.http_client.get(self.ticker_list_url.clone()).send().await?;
        let archive = response.error_for_status()?.bytes().await?;
        tokio::task::spawn_blocking(move || select_listings(read_rows(&archive)?))
            .await
            .expect("ticker list parsing should not panic")
    }
}

fn read_rows(archive: &[u8]) -> Result<Vec<TickerRow>, ProviderError> {
    let mut archive = ZipArchive::new(Cursor::new(archive)).map_err(|_| INVALID_LIST)?;
    let file = archive.by_name("supported_tickers.csv").map_err(|_| INVALID_LIST)?;
    // The file has no quoting, so a quotation mark in a ticker must not start a quoted field.
    let mut reader = csv::ReaderBuilder::new().quoting(false).from_reader(file);
    reader.deserialize().collect::<Result<_, _>>().map_err(|_| INVALID_LIST)
}

fn select_listings(mut rows: Vec<TickerRow>) -> Result<Vec<Listing>, ProviderError> {
    let newest_date = rows.iter().filter_map(|row| row.end_date).max().ok_or(INVALID_LIST)?;
    // A reused ticker has a row for each holder, and the provider serves only the latest one.
    rows.sort_by_cached_key(|row| (row.ticker.clone(), Reverse((row.end_date, row.start_date))));
    rows.dedup_by(|row, previous| row.ticker == previous.ticker);
    Ok(rows.iter().filter_map(|row| convert_to_listing(row, newest_date)).collect())
}

/// Returns `None` unless the row is a US stock or ETF that has prices in US dollars.
fn convert_to_listing(row: &TickerRow, newest_date: NaiveDate) -> Option<Listing> {
    let symbol: Symbol = row.ticker.parse().ok()?;
    let asset_type = match row.asset_type.as_str() {
        "Stock" => AssetType::Stock,
        "ETF" => AssetType::Etf,
        _ => return None,
    };
    let is_traded_on =
        |prefixes: &[&str]| prefixes.iter().any(|prefix| row.exchange.starts_with(prefix));
    let is_exchange_listed = is_traded_on(EXCHANGE_PREFIXES);
    // Some foreign listings are labelled USD, and some delisted US stocks have no exchange.
    let is_us_listing =
        is_exchange_listed || is_traded_on(OVER_THE_COUNTER_PREFIXES) || row.exchange.is_empty();
    let is_addressable = symbol.as_str() == row.ticker && symbol.market() == Market::Equity;
    (is_us_listing && is_addressable && row.price_currency == "USD").then_some(Listing {
        symbol,
        asset_type,
        start_date: row.start_date?,
        is_active: row.end_date? >= newest_date - ACTIVE_PERIOD,
        is_exchange_listed,
    })
}
