use deunicode::deunicode;
use serde::Deserialize;

use super::asset::LEGAL_SUFFIXES;

const MAX_QUERY_LENGTH: usize = 100;
/// Words that people add to a name, as in "tesla stock".
const GENERIC_WORDS: &[&str] =
    &["acciones", "crypto", "fund", "index", "price", "shares", "stock", "stocks"];
/// Ignored only when a query has no match, because they can be significant: "bitcoin etf".
const STOP_WORDS: &[&str] = &["and", "coin", "de", "del", "etf", "of", "precio", "the", "token"];
/// Below this length, a word is more likely to be a ticker than a plural or a misspelling.
const MIN_INEXACT_MATCH_LENGTH: usize = 5;

/// Trimmed search text of bounded length, without control characters or a generic last word.
#[derive(Debug, Default, Deserialize)]
#[serde(try_from = "String")]
pub struct SearchQuery(String);

#[derive(Debug, thiserror::Error)]
#[error("expected at most {MAX_QUERY_LENGTH} characters and no control character")]
pub struct InvalidSearchQuery;

impl SearchQuery {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for SearchQuery {
    type Error = InvalidSearchQuery;

    fn try_from(text: String) -> Result<Self, InvalidSearchQuery> {
        let mut words: Vec<&str> = text.split_whitespace().collect();
        while let [_, .., last_word] = words[..]
            && GENERIC_WORDS.contains(&last_word.to_lowercase().as_str())
        {
            words.pop();
        }
        let text = words.join(" ");
        let is_valid = text.chars().count() <= MAX_QUERY_LENGTH && !text.contains(char::is_control);
        is_valid.then_some(Self(text)).ok_or(InvalidSearchQuery)
    }
}

/// Text reduced to lower-case ASCII letters and digits, so that case, accents and punctuation
/// do not affect a match.
#[derive(Debug)]
pub struct SearchTerms {
    words: Vec<String>,
    key: String,
}

impl SearchTerms {
    pub fn new(text: &str) -> Self {
        let words: Vec<String> = deunicode(text)
            .replace(['\'', '`'], "")
            .split(|character: char| !character.is_ascii_alphanumeric())
            .filter(|word| !word.is_empty())
            .map(str::to_ascii_lowercase)
            .collect();
        Self { key: words.concat(), words }
    }

    pub fn words(&self) -> &[String] {
        &self.words
    }

    /// The concatenated words: `brkb` for both `BRK.B` and `brk b`.
    pub fn key(&self) -> &str {
        &self.key
    }

    /// Whether `query` is a prefix of this text, or each of its words is a prefix of a word here.
    pub fn matches_prefix(&self, query: &Self) -> bool {
        self.key.starts_with(&query.key)
            || query
                .words
                .iter()
                .all(|prefix| self.words.iter().any(|word| word.starts_with(prefix)))
    }

    /// Whether `query` is within one insertion, deletion, substitution or transposition.
    pub fn matches_misspelling(&self, query: &Self) -> bool {
        self.key.len().min(query.key.len()) >= MIN_INEXACT_MATCH_LENGTH
            && strsim::osa_distance(&self.key, &query.key) <= 1
    }

    /// Removes the words that do not identify an asset, and a plural or possessive `s`.
    pub fn extract_stems(&self) -> Self {
        let ignored_words = [GENERIC_WORDS, STOP_WORDS, LEGAL_SUFFIXES].concat();
        let words: Vec<String> = self
            .words
            .iter()
            .filter(|word| !ignored_words.contains(&word.as_str()))
            .map(|word| match word.strip_suffix('s') {
                Some(stem) if word.len() >= MIN_INEXACT_MATCH_LENGTH => stem.to_owned(),
                _ => word.clone(),
            })
            .collect();
        Self { key: words.concat(), words }
    }

    /// Returns an empty string when there are no words.
    pub fn find_longest_word(&self) -> &str {
        self.words.iter().max_by_key(|word| word.len()).map_or("", String::as_str)
    }
}
