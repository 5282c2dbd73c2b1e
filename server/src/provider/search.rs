//! Names of stocks and ETFs.

use std::collections::HashSet;

use serde::Deserialize;

use super::{ProviderError, TiingoClient, response::parse_json};
use crate::domain::asset::AssetName;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SearchResult {
    ticker: Option<String>,
    name: Option<String>,
    asset_type: Option<String>,
    country_code: Option<String>,
    is_active: Option<bool>,
}

/// Search results by listing status. A reused ticker can appear once in each list.
pub struct SearchNames {
    pub active: Vec<AssetName>,
    pub delisted: Vec<AssetName>,
}

impl TiingoClient {
    pub async fn search_names(&self, text: &str) -> Result<SearchNames, ProviderError> {
        let query = [("query", text), ("limit", "100"), ("includeDelisted", "true")];
        let body = self
            .fetch_body("/tiingo/utilities/search", &query)
            .await
            .map_err(ProviderError::reject_not_found)?;
        let (delisted, active) = parse_json::<Vec<SearchResult>>(&body)?
            .into_iter()
            // Tickers repeat across countries, and only US listings have prices.
            .filter(|result| result.country_code.as_deref() == Some("US"))
            .filter(|result| matches!(result.asset_type.as_deref(), Some("Stock" | "ETF")))
            .partition(|result| result.is_active == Some(false));
        Ok(SearchNames { active: collect_names(active), delisted: collect_names(delisted) })
    }
}

/// Keeps the first name of each symbol.
fn collect_names(results: Vec<SearchResult>) -> Vec<AssetName> {
    let mut seen_symbols = HashSet::new();
    results
        .into_iter()
        .filter_map(|result| AssetName::new(result.ticker?.parse().ok()?, &result.name?))
        .filter(|name| seen_symbols.insert(name.symbol.clone()))
        .collect()
}
