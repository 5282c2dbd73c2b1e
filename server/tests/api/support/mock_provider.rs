use std::{
    cell::Cell,
    collections::HashMap,
    io::{Cursor, Write},
};

use chrono::{Days, NaiveDate};
use serde_json::{Value, json};
use wiremock::{Mock, MockServer, Request, Respond, ResponseTemplate, matchers};
use zip::{ZipWriter, write::SimpleFileOptions};

pub const API_KEY: &str = "test-provider-key";
pub const TICKER_LIST_PATH: &str = "/supported_tickers.zip";
pub const SEARCH_PATH: &str = "/tiingo/utilities/search";
pub const CRYPTO_PRICES_PATH: &str = "/tiingo/crypto/prices";
pub const ACME_METADATA_PATH: &str = "/tiingo/daily/ACME";
pub const ACME_PRICES_PATH: &str = "/tiingo/daily/ACME/prices";

/// Price rows have the columns `date,close,adjClose,volume,divCash,splitFactor`.
pub const ACME_ROWS: &[&str] = &["2020-01-02,10,9,100,0,1", "2020-01-03,12,11,100,0,1"];

/// The real provider silently drops the bars past this distance from `startDate`.
const CRYPTO_RANGE_LIMIT: Days = Days::new(5000);

pub struct MockProvider {
    server: MockServer,
    /// wiremock prefers the lowest number, so a decreasing one lets the latest mock win.
    priority: Cell<u8>,
}

impl MockProvider {
    /// Starts a provider that has one stock, ACME, with the prices in `ACME_ROWS`.
    pub async fn start() -> Self {
        let server = MockServer::builder().start().await;
        // wiremock's default of 404 would look like an unknown symbol.
        let fallback = Mock::given(matchers::any()).respond_with(ResponseTemplate::new(500));
        fallback.with_priority(u8::MAX).mount(&server).await;
        let provider = Self { server, priority: Cell::new(u8::MAX) };
        provider.set_active_tickers(&["ACME"]).await;
        provider.set_json("/tiingo/crypto", json!([{"ticker": "btcusd"}])).await;
        provider.set_json(SEARCH_PATH, json!([])).await;
        provider.set_history("ACME", ACME_ROWS).await;
        provider
    }

    pub fn base_url(&self) -> String {
        self.server.uri()
    }

    pub async fn set_response(&self, path: &str, response: impl Respond + 'static) {
        self.priority.update(|priority| priority - 1);
        let mock = Mock::given(matchers::path(path)).respond_with(response);
        mock.with_priority(self.priority.get()).mount(&self.server).await;
    }

    pub async fn set_json(&self, path: &str, body: Value) {
        self.set_response(path, ResponseTemplate::new(200).set_body_json(body)).await;
    }

    pub async fn set_text(&self, path: &str, status: u16, body: &str) {
        self.set_response(path, ResponseTemplate::new(status).set_body_string(body)).await;
    }

    pub async fn set_ticker_rows(&self, rows: &[&str]) {
        self.set_response(TICKER_LIST_PATH, build_ticker_list_response(&rows.join("\n"))).await;
    }

    pub async fn set_active_tickers(&self, symbols: &[&str]) {
        let rows = symbols.iter().map(|symbol| build_ticker_row(symbol)).collect::<Vec<_>>();
        self.set_ticker_rows(&[&rows.join("\n")]).await;
    }

    /// Serves `rows`, with metadata that lists exactly their date range.
    pub async fn set_history(&self, symbol: &str, rows: &[&str]) {
        self.set_listed_range(symbol, &rows[0][..10], &rows[rows.len() - 1][..10]).await;
        let path = format!("/tiingo/daily/{symbol}/prices");
        self.set_response(&path, build_prices_response(rows)).await;
    }

    pub async fn set_listed_range(&self, symbol: &str, start_date: &str, end_date: &str) {
        let metadata = json!({
            "ticker": symbol, "name": "Acme Corp", "startDate": start_date, "endDate": end_date,
        });
        self.set_json(&format!("/tiingo/daily/{symbol}"), metadata).await;
    }

    /// Serves a daily BTC bar with `close` from `first_date` to `last_date`.
    pub async fn set_crypto_history(&self, first_date: &str, last_date: &str, close: f64) {
        let responder = build_crypto_responder(first_date, last_date, close);
        self.set_response(CRYPTO_PRICES_PATH, responder).await;
    }

    /// Serves a search that matches substrings of the names in `(ticker, name)` pairs.
    pub async fn set_searchable_names(&self, names: &'static [(&str, &str)]) {
        let responder = move |request: &Request| {
            let query: HashMap<_, _> = request.url.query_pairs().collect();
            let results: Vec<Value> = names
                .iter()
                .filter(|(_, name)| name.to_lowercase().contains(query["query"].as_ref()))
                .map(|(ticker, name)| build_search_result(ticker, name))
                .collect();
            ResponseTemplate::new(200).set_body_json(results)
        };
        self.set_response(SEARCH_PATH, responder).await;
    }

    pub async fn list_requests(&self, path_prefix: &str) -> Vec<Request> {
        let mut requests = self.server.received_requests().await.unwrap();
        requests.retain(|request| request.url.path().starts_with(path_prefix));
        requests
    }

    pub async fn count_requests(&self, path_prefix: &str) -> usize {
        self.list_requests(path_prefix).await.len()
    }
}

pub fn build_ticker_row(symbol: &str) -> String {
    format!("{symbol},NYSE,Stock,USD,2000-01-03,2026-12-31")
}

pub fn build_ticker_list_response(rows: &str) -> ResponseTemplate {
    let mut archive = ZipWriter::new(Cursor::new(Vec::new()));
    archive.start_file("supported_tickers.csv", SimpleFileOptions::default()).unwrap();
    writeln!(archive, "ticker,exchange,assetType,priceCurrency,startDate,endDate\n{rows}").unwrap();
    ResponseTemplate::new(200).set_body_bytes(archive.finish().unwrap().into_inner())
}

pub fn build_prices_response(rows: &[&str]) -> ResponseTemplate {
    let body = format!("date,close,adjClose,volume,divCash,splitFactor\n{}\n", rows.join("\n"));
    ResponseTemplate::new(200).set_body_string(body)
}

pub fn build_search_result(ticker: &str, name: &str) -> Value {
    json!({"ticker": ticker, "name": name, "assetType": "Stock", "countryCode": "US", "isActive": true})
}

pub fn build_crypto_responder(
    first_date: &str,
    last_date: &str,
    close: f64,
) -> impl Respond + use<> {
    let first_date: NaiveDate = first_date.parse().unwrap();
    let last_date: NaiveDate = last_date.parse().unwrap();
    move |request: &Request| {
        let query: HashMap<_, _> = request.url.query_pairs().collect();
        assert_eq!(query["resampleFreq"], "1day");
        let start_date: NaiveDate = query["startDate"].parse().unwrap();
        let end_date = (start_date + CRYPTO_RANGE_LIMIT).min(query["endDate"].parse().unwrap());
        let bars: Vec<Value> = (first_date.max(start_date).iter_days())
            .take_while(|date| *date <= last_date.min(end_date))
            .map(|date| json!({"date": format!("{date}T00:00:00+00:00"), "close": close}))
            .collect();
        let pair = (!bars.is_empty()).then(|| json!({"ticker": "btcusd", "priceData": bars}));
        ResponseTemplate::new(200).set_body_json(pair.as_slice())
    }
}
