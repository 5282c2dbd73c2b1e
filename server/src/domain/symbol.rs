use std::{fmt, str::FromStr};

use serde::{Deserialize, Serialize};

const MAX_LENGTH: usize = 20;
const CRYPTO_SUFFIX: &str = "-USD";

/// A group of assets that the provider lists and prices through the same endpoints.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, sqlx::Type)]
#[sqlx(type_name = "market", rename_all = "lowercase")]
pub enum Market {
    Equity,
    Crypto,
}

/// Upper-case alphanumeric segments joined by hyphens, which makes it safe in a URL path.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, sqlx::Type)]
#[serde(try_from = "String")]
#[sqlx(transparent)]
pub struct Symbol(String);

#[derive(Debug, thiserror::Error)]
#[error("expected 1 to {MAX_LENGTH} letters, digits and inner hyphens, such as BRK-B")]
pub struct InvalidSymbol;

impl Symbol {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn market(&self) -> Market {
        if self.0.ends_with(CRYPTO_SUFFIX) { Market::Crypto } else { Market::Equity }
    }

    /// The provider's ticker: `BRK-B` for `BRK-B`, and `btcusd` for `BTC-USD`.
    pub fn to_provider_id(&self) -> String {
        match self.market() {
            Market::Equity => self.0.clone(),
            Market::Crypto => self.0.replace('-', "").to_ascii_lowercase(),
        }
    }
}

impl FromStr for Symbol {
    type Err = InvalidSymbol;

    fn from_str(text: &str) -> Result<Self, InvalidSymbol> {
        let symbol = text.trim().to_ascii_uppercase().replace('.', "-");
        let is_valid = symbol.len() <= MAX_LENGTH
            && symbol.split('-').all(|segment| {
                !segment.is_empty() && segment.bytes().all(|byte| byte.is_ascii_alphanumeric())
            });
        is_valid.then_some(Self(symbol)).ok_or(InvalidSymbol)
    }
}

impl TryFrom<String> for Symbol {
    type Error = InvalidSymbol;

    fn try_from(text: String) -> Result<Self, InvalidSymbol> {
        text.parse()
    }
}

impl fmt::Display for Symbol {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}
