use deunicode::deunicode;
use serde::Deserialize;

const MAX_QUERY_LENGTH: usize = 100;
/// Words that people add to a name, as in "tesla stock".
const GENERIC_WORDS: &[&str] = &["acciones", "price", "shares", "stock", "stocks"];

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
}
