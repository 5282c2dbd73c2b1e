use chrono::{DateTime, Utc};
use serde::Deserialize;

/// A three-letter, upper-case currency code.
#[derive(Clone, Debug, PartialEq, Eq, Hash, Deserialize)]
#[serde(try_from = "String")]
pub struct Currency(String);

#[derive(Debug, thiserror::Error)]
#[error("expected a three-letter currency code, such as EUR")]
pub struct InvalidCurrency;

impl Currency {
    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn is_usd(&self) -> bool {
        self.0 == "USD"
    }

    pub fn is_iso_4217(&self) -> bool {
        iso_currency::Currency::from_code(&self.0).is_some()
    }
}

impl TryFrom<String> for Currency {
    type Error = InvalidCurrency;

    fn try_from(code: String) -> Result<Self, InvalidCurrency> {
        let is_valid = code.len() == 3 && code.bytes().all(|byte| byte.is_ascii_alphabetic());
        is_valid.then(|| Self(code.to_ascii_uppercase())).ok_or(InvalidCurrency)
    }
}

/// The price of one unit of a currency in US dollars.
#[derive(Clone, Copy, Debug)]
pub struct UsdRate {
    pub usd_per_unit: f64,
    pub as_of: DateTime<Utc>,
}
