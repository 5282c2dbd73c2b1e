/// No variant holds a URL or text from a response, which can contain a ticker or the key.
#[derive(Clone, Debug, thiserror::Error)]
pub enum ProviderError {
    #[error("the provider has no such symbol or currency")]
    NotFound,
    #[error("the provider's quota is exhausted")]
    RateLimited,
    #[error("the provider rejected the API key or its entitlements")]
    Unauthorized,
    #[error("the provider did not answer in time")]
    Timeout,
    #[error("the provider request failed: {0}")]
    Transport(String),
    #[error("the provider answered with an error under status {0}")]
    ErrorResponse(u16),
    #[error("the provider's response is invalid: {0}")]
    InvalidResponse(&'static str),
}

impl ProviderError {
    /// For endpoints that answer `[]` to an unknown ticker, where "not found" is a fault.
    pub(super) fn reject_not_found(self) -> Self {
        match self {
            Self::NotFound => Self::ErrorResponse(404),
            other => other,
        }
    }
}

impl From<reqwest::Error> for ProviderError {
    fn from(error: reqwest::Error) -> Self {
        if error.is_timeout() {
            Self::Timeout
        } else {
            // anyhow's alternate format appends the causes, such as a DNS or TLS failure.
            Self::Transport(format!("{:#}", anyhow::Error::new(error.without_url())))
        }
    }
}
