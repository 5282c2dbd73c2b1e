use std::{collections::HashSet, ops::RangeInclusive};

use chrono::NaiveDate;
use serde::Deserialize;

use super::symbol::Symbol;

const AMOUNT_RANGE: RangeInclusive<f64> = 1.0..=10_000_000.0;

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum Frequency {
    Weekly,
    Biweekly,
    Monthly,
}

pub enum ScenarioKind {
    Lump,
    Dca { frequency: Frequency, end_date: Option<NaiveDate> },
    Compare,
}

/// The query of a share link, before validation.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LinkParameters {
    kind: String,
    assets: String,
    start_date: NaiveDate,
    end_date: Option<NaiveDate>,
    amount: Option<f64>,
    frequency: Option<Frequency>,
}

/// The scenario that a share link describes.
#[derive(Deserialize)]
#[serde(try_from = "LinkParameters")]
pub struct SharedScenario {
    pub kind: ScenarioKind,
    pub symbols: Vec<Symbol>,
    pub start_date: NaiveDate,
    /// USD. `None` when the sender hid it.
    pub amount: Option<f64>,
}

#[derive(Debug, thiserror::Error)]
#[error("the link parameter {0} is missing or invalid")]
pub struct InvalidLinkParameter(&'static str);

impl TryFrom<LinkParameters> for SharedScenario {
    type Error = InvalidLinkParameter;

    fn try_from(parameters: LinkParameters) -> Result<Self, InvalidLinkParameter> {
        let LinkParameters { kind, assets, start_date, end_date, amount, frequency } = parameters;
        let symbols = parse_distinct_symbols(&assets).ok_or(InvalidLinkParameter("assets"))?;
        if amount.is_some_and(|amount| !AMOUNT_RANGE.contains(&amount)) {
            return Err(InvalidLinkParameter("amount"));
        }
        if end_date.is_some_and(|end_date| end_date < start_date) {
            return Err(InvalidLinkParameter("endDate"));
        }
        let kind = match (kind.as_str(), symbols.len()) {
            ("lump", 1) => ScenarioKind::Lump,
            ("dca", 1) => ScenarioKind::Dca {
                frequency: frequency.ok_or(InvalidLinkParameter("frequency"))?,
                end_date,
            },
            ("compare", 2..=5) => ScenarioKind::Compare,
            _ => return Err(InvalidLinkParameter("kind")),
        };
        Ok(Self { kind, symbols, start_date, amount })
    }
}

fn parse_distinct_symbols(assets: &str) -> Option<Vec<Symbol>> {
    let symbols: Vec<Symbol> =
        assets.split(',').map(|text| text.parse().ok()).collect::<Option<_>>()?;
    let distinct_count = symbols.iter().collect::<HashSet<_>>().len();
    (distinct_count == symbols.len()).then_some(symbols)
}
