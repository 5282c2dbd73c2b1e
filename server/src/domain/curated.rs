//! Our own list of well-known assets with their everyday names, most popular first.

use std::sync::LazyLock;

use serde::Deserialize;

use super::{
    asset::AssetType,
    search::SearchTerms,
    symbol::{Market, Symbol},
};

#[derive(Debug, Deserialize)]
pub struct CuratedAsset {
    pub symbol: Symbol,
    #[serde(rename = "type")]
    pub asset_type: AssetType,
    pub name: String,
    pub short_name: String,
    /// Separated by `|`.
    aliases: String,
}

static ASSETS: LazyLock<Vec<CuratedAsset>> = LazyLock::new(|| {
    csv::Reader::from_reader(include_str!("../../content/curated-assets.csv").as_bytes())
        .deserialize()
        .collect::<Result<_, _>>()
        .expect("curated-assets.csv should be valid")
});

/// Each symbol with the terms of every label that finds it.
static SEARCH_INDEX: LazyLock<Vec<(&Symbol, Vec<SearchTerms>)>> = LazyLock::new(|| {
    ASSETS
        .iter()
        .map(|asset| {
            let labels = [asset.symbol.as_str(), &asset.name, &asset.short_name]
                .into_iter()
                .chain(asset.aliases.split_terminator('|'));
            (&asset.symbol, labels.map(SearchTerms::new).collect())
        })
        .collect()
});

pub fn find_by_symbol(symbol: &Symbol) -> Option<&'static CuratedAsset> {
    ASSETS.iter().find(|asset| asset.symbol == *symbol)
}

pub fn list_symbols() -> Vec<Symbol> {
    ASSETS.iter().map(|asset| asset.symbol.clone()).collect()
}

pub fn list_crypto_symbols() -> Vec<Symbol> {
    let mut symbols = list_symbols();
    symbols.retain(|symbol| symbol.market() == Market::Crypto);
    symbols
}

/// Returns the assets whose symbol, name, short name or alias satisfies `is_match`.
pub fn find_symbols(is_match: impl Fn(&SearchTerms) -> bool) -> Vec<Symbol> {
    SEARCH_INDEX
        .iter()
        .filter(|(_, labels)| labels.iter().any(&is_match))
        .map(|&(symbol, _)| symbol.clone())
        .collect()
}

#[cfg(test)]
mod tests {
    use std::collections::HashSet;

    use super::*;

    #[test]
    fn symbols_are_unique() {
        assert_eq!(HashSet::<Symbol>::from_iter(list_symbols()).len(), ASSETS.len());
    }

    #[test]
    fn type_is_crypto_exactly_when_the_symbol_has_the_crypto_suffix() {
        for asset in ASSETS.iter() {
            let has_crypto_suffix = asset.symbol.market() == Market::Crypto;
            assert_eq!(asset.asset_type == AssetType::Crypto, has_crypto_suffix, "{asset:?}");
        }
    }

    #[test]
    fn crypto_symbols_fit_in_one_provider_request() {
        assert!(list_crypto_symbols().len() <= 100);
    }
}
