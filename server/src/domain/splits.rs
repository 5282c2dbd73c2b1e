//! Restates closes and dividends in today's shares.

use super::{
    history::{Bar, Dividend, PriceHistory, PricePoint},
    symbol::Symbol,
};

/// Distributions that were paid in shares and that the provider reports as cash, by symbol and
/// ex-date. Size alone cannot identify them, because real cash distributions can be as large.
const SHARE_DISTRIBUTIONS: &[(&str, &str)] = &[
    ("GOOGL", "2014-04-03"), // Class C shares
    ("HBI", "2015-03-04"),   // 4-for-1 split, paid as a stock dividend
    ("K", "2023-10-02"),     // WK Kellogg spin-off
    ("MRO", "2011-07-01"),   // Marathon Petroleum spin-off
];

/// The relative error of a factor that the provider derived from a six-digit reciprocal.
const SPLIT_FACTOR_TOLERANCE: f64 = 1e-5;

pub(super) fn adjust_for_splits(symbol: &Symbol, bars: Vec<Bar>) -> PriceHistory {
    let mut points = Vec::with_capacity(bars.len());
    let mut dividends = Vec::new();
    // The product of the split factors of all later bars.
    let mut cumulative_factor = 1.0;
    for mut bar in bars.into_iter().rev() {
        if bar.dividend > 0.0 && is_share_distribution(symbol, &bar) {
            convert_dividend_to_shares(&mut bar);
        }
        points.push(PricePoint {
            date: bar.date,
            close: bar.close / cumulative_factor,
            adj_close: bar.adj_close,
        });
        if bar.dividend > 0.0 {
            dividends.push(Dividend {
                ex_date: bar.date,
                pay_date: None,
                amount_per_share: bar.dividend / cumulative_factor,
            });
        }
        cumulative_factor *= round_split_factor(bar.split_factor);
    }
    points.reverse();
    dividends.reverse();
    PriceHistory { points, dividends }
}

fn is_share_distribution(symbol: &Symbol, bar: &Bar) -> bool {
    SHARE_DISTRIBUTIONS.contains(&(symbol.as_str(), &bar.date.to_string()))
}

fn convert_dividend_to_shares(bar: &mut Bar) {
    // A bar that also has a split factor reports the same distribution twice.
    if bar.split_factor == 1.0 {
        bar.split_factor = (bar.close + bar.dividend) / bar.close;
    }
    bar.dividend = 0.0;
}

/// Restores an n-for-1 or n-for-2 ratio: the provider reports a 7-for-1 split as 7.000007.
fn round_split_factor(factor: f64) -> f64 {
    let rounded = (factor * 2.0).round() / 2.0;
    if (rounded / factor - 1.0).abs() < SPLIT_FACTOR_TOLERANCE { rounded } else { factor }
}
