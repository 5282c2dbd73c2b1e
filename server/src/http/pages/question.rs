//! A shared scenario, worded as a question.

use std::fmt;

use super::language::Language;
use crate::domain::{
    asset::Asset,
    shared_scenario::{Frequency, ScenarioKind, SharedScenario},
    symbol::Symbol,
};

/// One sentence, in the three parts that the page sets on separate lines.
pub struct Question {
    pub prefix: &'static str,
    pub investment: String,
    pub period: String,
}

impl Question {
    /// A symbol that is not among `known_assets` is shown without a name.
    pub fn new(scenario: &SharedScenario, known_assets: &[Asset], language: Language) -> Self {
        let text = language.translations();
        let mut investment = format!(
            "{} {}",
            text.in_assets,
            format_assets(&scenario.symbols, known_assets, language)
        );
        if let Some(amount) = scenario.amount {
            investment = format!("{} {investment}", language.format_usd(amount));
        }
        Self { prefix: text.question_prefix, investment, period: format_period(scenario, language) }
    }
}

impl fmt::Display for Question {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{} {} {}", self.prefix, self.investment, self.period)
    }
}

fn format_assets(symbols: &[Symbol], known_assets: &[Asset], language: Language) -> String {
    let names: Vec<&str> = symbols
        .iter()
        .map(|symbol| {
            let asset = known_assets.iter().find(|asset| asset.symbol == *symbol);
            asset.map_or(symbol.as_str(), |asset| &asset.short_name)
        })
        .collect();
    match (symbols, names.as_slice()) {
        ([symbol], [name]) if *name != symbol.as_str() => format!("{name} ({symbol})"),
        ([_, _, ..], [first_names @ .., last_name]) => {
            let conjunction = language.translations().list_conjunction;
            format!("{} {conjunction} {last_name}", first_names.join(", "))
        }
        _ => names.concat(),
    }
}

fn format_period(scenario: &SharedScenario, language: Language) -> String {
    let text = language.translations();
    let start = language.format_date(scenario.start_date);
    let ScenarioKind::Dca { frequency, end_date } = scenario.kind else {
        return format!("{} {start}?", text.on_date);
    };
    let frequency = match frequency {
        Frequency::Weekly => text.weekly,
        Frequency::Biweekly => text.biweekly,
        Frequency::Monthly => text.monthly,
    };
    match end_date.map(|date| language.format_date(date)) {
        Some(end) => format!("{frequency} {} {start} {} {end}?", text.from_date, text.to_date),
        None => format!("{frequency} {} {start}?", text.since_date),
    }
}
