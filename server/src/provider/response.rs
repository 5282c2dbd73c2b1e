//! Separates data from errors, which the provider also sends with status 200.

use bytes::Bytes;
use chrono::NaiveDate;
use reqwest::{Response, StatusCode};
use serde::{Deserialize, de::DeserializeOwned};

use super::ProviderError;

pub(super) async fn read_body(response: Response) -> Result<Bytes, ProviderError> {
    let status = response.status();
    let body = response.bytes().await?;
    let message = extract_error_message(&body).map(|message| message.to_lowercase());
    let message_contains = |text| message.as_ref().is_some_and(|message| message.contains(text));

    if status == StatusCode::TOO_MANY_REQUESTS || message_contains("run over your") {
        return Err(ProviderError::RateLimited);
    }
    match status {
        StatusCode::UNAUTHORIZED | StatusCode::FORBIDDEN => Err(ProviderError::Unauthorized),
        StatusCode::NOT_FOUND => Err(ProviderError::NotFound),
        StatusCode::OK if message_contains("not found") => Err(ProviderError::NotFound),
        StatusCode::OK if message.is_none() => Ok(body),
        _ => Err(ProviderError::ErrorResponse(status.as_u16())),
    }
}

/// The message is a JSON object's `detail`, or a whole body that is neither JSON nor price CSV.
fn extract_error_message(body: &[u8]) -> Option<String> {
    #[derive(Deserialize)]
    struct ErrorBody {
        detail: String,
    }

    let text = String::from_utf8_lossy(body);
    let first_line = text.trim_start().lines().next().unwrap_or_default();
    if first_line.starts_with('{') {
        return parse_json::<ErrorBody>(body).ok().map(|error| error.detail);
    }
    let is_data = first_line.starts_with('[') || first_line.split(',').any(|name| name == "date");
    (!is_data).then(|| text.into_owned())
}

pub(super) fn parse_json<T: DeserializeOwned>(body: &[u8]) -> Result<T, ProviderError> {
    serde_json::from_slice(body).map_err(|_| ProviderError::InvalidResponse("unexpected JSON"))
}

/// The calendar date that starts a date or timestamp, with no time zone conversion.
#[derive(Deserialize)]
#[serde(try_from = "&str")]
pub(super) struct CalendarDate(pub NaiveDate);

impl TryFrom<&str> for CalendarDate {
    type Error = chrono::ParseError;

    fn try_from(text: &str) -> Result<Self, chrono::ParseError> {
        text.get(..10).unwrap_or(text).parse().map(Self)
    }
}
