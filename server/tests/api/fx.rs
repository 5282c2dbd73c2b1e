use serde_json::{Value, json};
use sqlx::PgPool;
use wiremock::{Request, ResponseTemplate};

use crate::support::*;

const QUOTE_PATH: &str = "/tiingo/fx/top";
const EUR_TO_USD_PATH: &str = "/fx?from=EUR&to=USD";

/// The provider names the pair's field either `ticker` or `index`.
fn build_quotes() -> Value {
    json!([
        {"ticker": "eurusd", "quoteTimestamp": "2026-09-05T08:11:12.679000+00:00", "midPrice": 1.25},
        {"index": "usdjpy", "quoteTimestamp": "2026-09-04T21:00:00+00:00", "midPrice": 128.0},
    ])
}

async fn start_provider_with_quotes() -> MockProvider {
    let provider = MockProvider::start().await;
    provider.set_json(QUOTE_PATH, build_quotes()).await;
    provider
}

#[sqlx::test]
async fn rate_is_units_of_to_for_one_from(pool: PgPool) {
    let provider = start_provider_with_quotes().await;
    let client = start_server(&pool, &provider).await;

    for (from, to, expected) in [
        ("EUR", "USD", 1.25),
        ("usd", "eur", 0.8),
        ("USD", "JPY", 128.0),
        ("JPY", "USD", 0.0078125),
        ("EUR", "JPY", 160.0),
        ("USD", "USD", 1.0),
    ] {
        let body = client.get_json(&format!("/fx?from={from}&to={to}")).await;

        assert_eq!(body["rate"], expected, "{from} to {to}");
    }
}

#[sqlx::test]
async fn cross_rate_has_the_timestamp_of_its_older_quote(pool: PgPool) {
    let provider = start_provider_with_quotes().await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(client.get_json("/fx?from=EUR&to=JPY").await["asOf"], "2026-09-04T21:00:00Z");
}

#[sqlx::test]
async fn fresh_rate_is_not_fetched_again(pool: PgPool) {
    let provider = start_provider_with_quotes().await;
    start_server(&pool, &provider).await.get_json(EUR_TO_USD_PATH).await;

    start_server(&pool, &provider).await.get_json(EUR_TO_USD_PATH).await;

    assert_eq!(provider.count_requests(QUOTE_PATH).await, 1);
}

#[sqlx::test]
async fn failed_refresh_serves_the_stored_rate(pool: PgPool) {
    let provider = start_provider_with_quotes().await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;
    client.get_json(EUR_TO_USD_PATH).await;

    provider.set_text(QUOTE_PATH, 500, "").await;

    let expected = json!({"rate": 1.25, "asOf": "2026-09-05T08:11:12.679Z"});
    assert_eq!(client.get_json(EUR_TO_USD_PATH).await, expected);
}

#[sqlx::test]
async fn forbidden_feed_falls_back_to_the_legacy_feed(pool: PgPool) {
    let provider = MockProvider::start().await;
    let legacy_only_responder = |request: &Request| {
        let status = if request.url.as_str().contains("legacy=true") { 200 } else { 403 };
        ResponseTemplate::new(status).set_body_json(build_quotes())
    };
    provider.set_response(QUOTE_PATH, legacy_only_responder).await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(client.get_json(EUR_TO_USD_PATH).await["rate"], 1.25);
}

#[sqlx::test]
async fn quote_without_a_positive_mid_price_is_a_provider_error(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;

    for mid_price in [json!(null), json!(0)] {
        let mut quotes = build_quotes();
        quotes[0]["midPrice"] = mid_price;
        provider.set_json(QUOTE_PATH, quotes).await;

        assert_error(client.get(EUR_TO_USD_PATH).await, 502, "provider_error").await;
    }
}

#[sqlx::test]
async fn currency_without_a_quote_is_unknown(pool: PgPool) {
    let provider = start_provider_with_quotes().await;
    let client = start_server(&pool, &provider).await;

    assert_error(client.get("/fx?from=ARS&to=USD").await, 404, "not_found").await;
}

#[sqlx::test]
async fn malformed_or_unassigned_code_sends_no_provider_request(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    assert_error(client.get("/fx?from=EURO&to=USD").await, 400, "invalid_request").await;
    assert_error(client.get("/fx?from=QQQ&to=USD").await, 404, "not_found").await;

    assert_eq!(provider.count_requests(QUOTE_PATH).await, 0);
}
