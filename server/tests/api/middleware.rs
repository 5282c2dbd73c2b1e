use std::time::Duration;

use reqwest::{Method, StatusCode};
use sqlx::PgPool;

use crate::support::*;

/// Needs neither the database nor the provider.
const API_PATH: &str = "/fx?from=USD&to=USD";
const PREVIEW_ORIGIN: &str = "http://127.0.0.1:5173";

async fn get_forwarded_status(client: &ApiClient, forwarded_for: &str) -> StatusCode {
    client.get_with_header(API_PATH, "x-forwarded-for", forwarded_for).await.status()
}

async fn start_rate_limited_server(
    pool: &PgPool,
    provider: &MockProvider,
    client_ip_header: Option<&str>,
) -> ApiClient {
    start_server_with(pool, provider, |config| {
        config.rate_limit_per_minute = 1;
        config.client_ip_header = client_ip_header.map(|name| name.parse().unwrap());
    })
    .await
}

#[sqlx::test]
async fn rate_limited_response_has_a_retry_after_header(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_rate_limited_server(&pool, &provider, None).await;
    client.get_json(API_PATH).await;

    let response = client.get(API_PATH).await;

    assert!(response.headers().contains_key("retry-after"));
    assert_error(response, 429, "rate_limited").await;
}

#[sqlx::test]
async fn forwarding_header_is_ignored_by_default(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_rate_limited_server(&pool, &provider, None).await;

    assert_eq!(get_forwarded_status(&client, "192.0.2.1").await, 200);
    assert_eq!(get_forwarded_status(&client, "192.0.2.2").await, 429);
}

#[sqlx::test]
async fn configured_forwarding_header_identifies_a_client_by_its_last_entry(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_rate_limited_server(&pool, &provider, Some("x-forwarded-for")).await;

    assert_eq!(get_forwarded_status(&client, "192.0.2.1").await, 200);
    assert_eq!(get_forwarded_status(&client, "192.0.2.2").await, 200);
    assert_eq!(get_forwarded_status(&client, "192.0.2.3, 192.0.2.1").await, 429);
}

#[sqlx::test]
async fn ipv6_addresses_in_one_network_are_one_client(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_rate_limited_server(&pool, &provider, Some("x-forwarded-for")).await;

    assert_eq!(get_forwarded_status(&client, "2001:db8:0:1::1").await, 200);
    assert_eq!(get_forwarded_status(&client, "2001:db8:0:2::1").await, 200);
    assert_eq!(get_forwarded_status(&client, "2001:db8:0:1::2").await, 429);
}

#[sqlx::test]
async fn rate_limit_of_zero_is_off(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client =
        start_server_with(&pool, &provider, |config| config.rate_limit_per_minute = 0).await;

    assert_eq!(client.get(API_PATH).await.status(), 200);
}

#[sqlx::test]
async fn health_answers_get_and_head_over_the_rate_limit(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_rate_limited_server(&pool, &provider, None).await;
    client.get(API_PATH).await;

    for method in [Method::GET, Method::HEAD] {
        assert_eq!(client.build_request(method, "/health").send().await.unwrap().status(), 200);
    }
}

#[sqlx::test]
async fn cors_allows_only_the_configured_origins(pool: PgPool) {
    let provider = MockProvider::start().await;
    let origins = vec![PREVIEW_ORIGIN.parse().unwrap()];
    let client =
        start_server_with(&pool, &provider, |config| config.cors_allowed_origins = origins).await;

    let allowed = client.get_with_header(API_PATH, "origin", PREVIEW_ORIGIN).await;
    let denied = client.get_with_header(API_PATH, "origin", "https://example.com").await;

    assert_eq!(allowed.headers()["access-control-allow-origin"], PREVIEW_ORIGIN);
    assert!(!denied.headers().contains_key("access-control-allow-origin"));
}

#[sqlx::test]
async fn request_timeout_is_a_json_error(pool: PgPool) {
    let provider = MockProvider::start().await;
    let slow_response = build_prices_response(ACME_ROWS).set_delay(Duration::from_secs(5));
    provider.set_response(ACME_PRICES_PATH, slow_response).await;
    let timeout = Duration::from_millis(100);
    let client =
        start_server_with(&pool, &provider, |config| config.request_timeout = timeout).await;

    assert_error(client.get(PRICES_PATH).await, 504, "timeout").await;
}

#[sqlx::test]
async fn unknown_route_or_method_is_a_json_error(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    assert_error(client.get("/unknown").await, 404, "not_found").await;
    assert_error(client.get("/events").await, 405, "method_not_allowed").await;
}

#[sqlx::test]
async fn database_outage_is_a_json_error(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    pool.close().await;

    for path in ["/assets?q=acme", "/prices?symbol=ACME", "/fx?from=EUR&to=USD"] {
        assert_error(client.get(path).await, 503, "database_unavailable").await;
    }
}
