mod client;
mod mock_provider;
mod server;

use std::time::Duration;

use chrono::{NaiveDate, Utc};
use reqwest::Response;
use serde_json::Value;

pub use self::{client::*, mock_provider::*, server::*};

pub fn get_today() -> NaiveDate {
    Utc::now().date_naive()
}

/// Returns `field` of each object in a JSON array.
pub fn extract_field(array: &Value, field: &str) -> Vec<Value> {
    array.as_array().unwrap().iter().map(|item| item[field].clone()).collect()
}

pub fn extract_closes(prices: &Value) -> Vec<Value> {
    extract_field(&prices["points"], "close")
}

pub async fn assert_error(response: Response, expected_status: u16, expected_code: &str) {
    assert_eq!(response.status(), expected_status, "{}", response.url());
    let body: Value = response.json().await.unwrap();
    assert_eq!(body["code"], expected_code);
    assert!(body["message"].is_string());
}

pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let polling = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    tokio::time::timeout(Duration::from_secs(30), polling).await.expect("condition timed out");
}
