use std::convert::Infallible;

use axum::{
    extract::FromRequestParts,
    http::{header::ACCEPT_LANGUAGE, request::Parts},
};
use chrono::{Locale, NaiveDate};
use thousands::Separable;

use super::translations::{ENGLISH, SPANISH, Translations};

const NO_BREAK_SPACE: &str = "\u{a0}";

/// The visitor's most preferred language among those that the pages are written in.
#[derive(Clone, Copy)]
pub enum Language {
    English,
    Spanish,
}

impl Language {
    fn from_tag(tag: &str) -> Option<Self> {
        match tag.split('-').next()?.to_ascii_lowercase().as_str() {
            "en" => Some(Self::English),
            "es" => Some(Self::Spanish),
            _ => None,
        }
    }

    pub fn translations(self) -> &'static Translations {
        match self {
            Self::English => &ENGLISH,
            Self::Spanish => &SPANISH,
        }
    }

    pub fn format_date(self, date: NaiveDate) -> String {
        match self {
            Self::English => date.format("%b %-d, %Y").to_string().replace(' ', NO_BREAK_SPACE),
            Self::Spanish => date.format_localized("%-d de %B de %Y", Locale::es_ES).to_string(),
        }
    }

    pub fn format_usd(self, amount: f64) -> String {
        let number = format!("{amount:.2}").trim_end_matches(".00").separate_with_commas();
        match self {
            Self::English => format!("${number}"),
            // Spanish-speaking countries disagree on `.` and `,` for groups. All read a space.
            Self::Spanish => {
                let number = number.replace(',', NO_BREAK_SPACE).replace('.', ",");
                format!("{number}{NO_BREAK_SPACE}US$")
            }
        }
    }
}

impl<State: Sync> FromRequestParts<State> for Language {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &State) -> Result<Self, Infallible> {
        let header = parts.headers.get(ACCEPT_LANGUAGE).and_then(|value| value.to_str().ok());
        let tags = accept_language::parse(header.unwrap_or_default());
        Ok(tags.iter().find_map(|tag| Self::from_tag(tag)).unwrap_or(Self::English))
    }
}
