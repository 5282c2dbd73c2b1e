use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{curated, symbol::Symbol};

/// Lower case, without full stops.
pub(super) const LEGAL_SUFFIXES: &[&str] = &[
    "ag",
    "co",
    "company",
    "corp",
    "corporation",
    "inc",
    "incorporated",
    "limited",
    "llc",
    "lp",
    "ltd",
    "nv",
    "plc",
    "sa",
    "se",
];

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "asset_type", rename_all = "lowercase")]
pub enum AssetType {
    Stock,
    Etf,
    Crypto,
}

/// An asset that the provider says it can price in US dollars.
#[derive(Debug)]
pub struct Listing {
    pub symbol: Symbol,
    pub asset_type: AssetType,
    /// For crypto this is only a lower bound, because the provider lists no dates.
    pub start_date: NaiveDate,
    pub is_active: bool,
    pub is_exchange_listed: bool,
}

/// The provider's name for a symbol.
#[derive(Debug)]
pub struct AssetName {
    pub symbol: Symbol,
    pub name: String,
}

impl AssetName {
    /// Collapses whitespace and control characters. Returns `None` for a blank name.
    pub fn new(symbol: Symbol, raw_name: &str) -> Option<Self> {
        let words: Vec<&str> = raw_name
            .split(|character: char| character.is_whitespace() || character.is_control())
            .filter(|word| !word.is_empty())
            .collect();
        (!words.is_empty()).then(|| Self { symbol, name: words.join(" ") })
    }
}

/// What the catalogue holds about one asset.
#[derive(Debug)]
pub struct CatalogueEntry {
    pub symbol: Symbol,
    pub asset_type: AssetType,
    pub name: Option<String>,
    pub earliest_date: NaiveDate,
    pub has_history: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Asset {
    /// Share classes use a hyphen (`BRK-B`), and crypto ends in `-USD`.
    #[schema(value_type = String)]
    pub symbol: Symbol,
    /// The full name, or the symbol when no name is known.
    pub name: String,
    /// The name to use in a sentence, such as `Apple`.
    pub short_name: String,
    #[serde(rename = "type")]
    pub asset_type: AssetType,
    pub provider_id: String,
    /// Always `USD`.
    pub currency: &'static str,
    /// The date of the first close.
    pub earliest_date: NaiveDate,
}

impl From<CatalogueEntry> for Asset {
    fn from(entry: CatalogueEntry) -> Self {
        let (name, short_name, asset_type) = match curated::find_by_symbol(&entry.symbol) {
            Some(asset) => (asset.name.clone(), asset.short_name.clone(), asset.asset_type),
            None => {
                let name = entry.name.unwrap_or_else(|| entry.symbol.to_string());
                let short_name = shorten_name(&name).to_owned();
                (name, short_name, entry.asset_type)
            }
        };
        Self {
            provider_id: entry.symbol.to_provider_id(),
            symbol: entry.symbol,
            name,
            short_name,
            asset_type,
            currency: "USD",
            earliest_date: entry.earliest_date,
        }
    }
}

/// Removes the share class and the legal suffixes from a company's name.
fn shorten_name(name: &str) -> &str {
    let mut short_name = name.split_once(" - Class ").map_or(name, |(company, _)| company);
    while let Some((prefix, last_word)) = short_name.rsplit_once(' ')
        && LEGAL_SUFFIXES.contains(&last_word.replace('.', "").to_lowercase().as_str())
    {
        short_name = prefix.trim_end_matches(" and").trim_end_matches([',', '&', ' ']);
    }
    short_name
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn short_name_has_no_legal_suffix_or_share_class() {
        for (name, expected) in [
            ("Twitter, Inc.", "Twitter"),
            ("Deere & Co.", "Deere"),
            ("Apple Rush Company Inc", "Apple Rush"),
            ("Ferrari N.V.", "Ferrari"),
            ("Roblox Corporation - Class A", "Roblox"),
            ("Vanguard Growth ETF", "Vanguard Growth ETF"),
            ("SE", "SE"),
        ] {
            assert_eq!(shorten_name(name), expected);
        }
    }
}
