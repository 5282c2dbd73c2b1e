use reqwest::{Client, Method, RequestBuilder, Response};
use serde_json::Value;

use super::extract_field;

pub const PRICES_PATH: &str = "/prices?symbol=ACME";

pub struct ApiClient {
    base_url: String,
    http_client: Client,
}

impl ApiClient {
    pub fn new(base_url: String) -> Self {
        // Without automatic decompression, tests see the bytes on the wire.
        Self { base_url, http_client: Client::builder().no_gzip().build().unwrap() }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http_client.request(method, format!("{}{path}", self.base_url))
    }

    pub async fn get(&self, path: &str) -> Response {
        self.build_request(Method::GET, path).send().await.unwrap()
    }

    pub async fn get_with_header(&self, path: &str, name: &str, value: &str) -> Response {
        self.build_request(Method::GET, path).header(name, value).send().await.unwrap()
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.error_for_status().unwrap().json().await.unwrap()
    }

    pub async fn get_text(&self, path: &str) -> String {
        self.get(path).await.text().await.unwrap()
    }

    pub async fn get_prices(&self, symbol: &str) -> Value {
        self.get_json(&format!("/prices?symbol={symbol}")).await
    }

    pub async fn search_assets(&self, query: &str) -> Value {
        let query: String = url::form_urlencoded::byte_serialize(query.as_bytes()).collect();
        self.get_json(&format!("/assets?q={query}")).await
    }

    pub async fn search_symbols(&self, query: &str) -> Vec<Value> {
        extract_field(&self.search_assets(query).await, "symbol")
    }
}
