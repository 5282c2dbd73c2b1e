//! Validation of the provider's daily bars, and the history that is built from them.

use std::ops::RangeInclusive;

use chrono::{Days, NaiveDate};
use serde::{Serialize, Serializer};
use utoipa::ToSchema;

use super::{
    splits,
    symbol::{Market, Symbol},
};

/// The longest usual distance between two trading days: a weekend and a holiday.
const MAX_MARKET_CLOSURE: Days = Days::new(4);
/// A gap this long, followed by a rise this large, marks a new listing under an old ticker.
const RELISTING_GAP_DAYS: i64 = 365;
const RELISTING_PRICE_RATIO: f64 = 10.0;

pub type DateRange = RangeInclusive<NaiveDate>;

/// One day as the provider reports it: not validated, and not adjusted for splits.
#[derive(Clone, Debug)]
pub struct RawBar {
    pub date: NaiveDate,
    pub close: Option<f64>,
    pub adj_close: Option<f64>,
    pub volume: Option<f64>,
    pub dividend: Option<f64>,
    pub split_factor: Option<f64>,
}

/// A validated day, in the share basis of its own date.
#[derive(Debug)]
pub(super) struct Bar {
    pub date: NaiveDate,
    pub close: f64,
    pub adj_close: Option<f64>,
    pub dividend: f64,
    /// New shares for each old share. `close` and `dividend` are already post-split.
    pub split_factor: f64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PricePoint {
    pub date: NaiveDate,
    /// USD, adjusted for splits to today's shares, and not rounded.
    pub close: f64,
    /// The provider's close adjusted for splits and reinvested dividends. Null for crypto.
    #[schema(required)]
    #[serde(serialize_with = "serialize_as_f32")]
    pub adj_close: Option<f64>,
}

/// No calculation uses `adj_close`, and its digits after the seventh do not compress.
fn serialize_as_f32<S: Serializer>(value: &Option<f64>, serializer: S) -> Result<S::Ok, S::Error> {
    value.map(|value| value as f32).serialize(serializer)
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dividend {
    pub ex_date: NaiveDate,
    /// Null when unknown. The provider's daily prices have no pay dates.
    #[schema(required)]
    pub pay_date: Option<NaiveDate>,
    /// USD in cash, on the same share basis as `close`.
    pub amount_per_share: f64,
}

#[derive(Clone, Debug, thiserror::Error)]
pub enum HistoryError {
    #[error("the history has no traded bar")]
    Empty,
    #[error("the bar of {date} has an invalid {field}")]
    InvalidBar { date: NaiveDate, field: &'static str },
    #[error("the history covers {actual:?}, expected {expected:?}")]
    Incomplete { actual: DateRange, expected: DateRange },
    #[error("the bar of {date} belongs to a different listing than the bar before it")]
    MixedListings { date: NaiveDate },
}

/// Split-adjusted closes and cash dividends, in ascending date order.
#[derive(Debug)]
pub struct PriceHistory {
    pub points: Vec<PricePoint>,
    pub dividends: Vec<Dividend>,
}

impl PriceHistory {
    /// Validates and adjusts a whole download. `expected_range` is the range that it must cover,
    /// when one is known, and `today` is the UTC date.
    pub fn from_raw_bars(
        symbol: &Symbol,
        mut raw_bars: Vec<RawBar>,
        expected_range: Option<DateRange>,
        today: NaiveDate,
    ) -> Result<Self, HistoryError> {
        validate_dates(&raw_bars, today)?;
        if let Some(expected_range) = expected_range {
            validate_coverage(&raw_bars, expected_range, today)?;
        }

        // The provider sends the current crypto day, unflagged, while it is still trading.
        let is_crypto = symbol.market() == Market::Crypto;
        raw_bars.pop_if(|bar| bar.close.is_none() || (is_crypto && bar.date == today));
        // A delisted ticker can keep receiving rows that repeat its last close.
        while raw_bars.pop_if(|bar| bar.volume == Some(0.0)).is_some() {}
        if raw_bars.is_empty() {
            return Err(HistoryError::Empty);
        }

        let bars = raw_bars.iter().map(validate_bar).collect::<Result<_, _>>()?;
        let history = splits::adjust_for_splits(symbol, bars);
        if !is_crypto {
            validate_single_listing(&history.points)?;
        }
        Ok(history)
    }

    pub fn retain_range(&mut self, range: &DateRange) {
        self.points.retain(|point| range.contains(&point.date));
        self.dividends.retain(|dividend| range.contains(&dividend.ex_date));
    }
}

/// Dates must be strictly ascending, and not in the future.
fn validate_dates(bars: &[RawBar], today: NaiveDate) -> Result<(), HistoryError> {
    let mut previous_date = NaiveDate::MIN;
    for &RawBar { date, .. } in bars {
        if date <= previous_date || date > today {
            return Err(HistoryError::InvalidBar { date, field: "date" });
        }
        previous_date = date;
    }
    Ok(())
}

fn validate_coverage(
    bars: &[RawBar],
    expected: DateRange,
    today: NaiveDate,
) -> Result<(), HistoryError> {
    let (Some(first), Some(last)) = (bars.first(), bars.last()) else {
        return Err(HistoryError::Empty);
    };
    // Today's bar may be listed before it is published.
    let required_end =
        if *expected.end() >= today { today - MAX_MARKET_CLOSURE } else { *expected.end() };
    if first.date > *expected.start() || last.date < required_end {
        return Err(HistoryError::Incomplete { actual: first.date..=last.date, expected });
    }
    Ok(())
}

fn validate_bar(bar: &RawBar) -> Result<Bar, HistoryError> {
    let is_positive = |value: &f64| value.is_finite() && *value > 0.0;
    let is_non_negative = |value: &f64| value.is_finite() && *value >= 0.0;
    let build_error = |field| HistoryError::InvalidBar { date: bar.date, field };
    Ok(Bar {
        date: bar.date,
        close: bar.close.filter(is_positive).ok_or(build_error("close"))?,
        adj_close: bar.adj_close.filter(is_positive),
        dividend: bar.dividend.filter(is_non_negative).ok_or(build_error("dividend"))?,
        split_factor: bar.split_factor.filter(is_positive).ok_or(build_error("split factor"))?,
    })
}

fn validate_single_listing(points: &[PricePoint]) -> Result<(), HistoryError> {
    for [previous, next] in points.array_windows() {
        if (next.date - previous.date).num_days() > RELISTING_GAP_DAYS
            && next.close / previous.close > RELISTING_PRICE_RATIO
        {
            return Err(HistoryError::MixedListings { date: next.date });
        }
    }
    Ok(())
}
