use std::time::Duration;

use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn count_stored_histories(pool: &PgPool) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM price_histories").fetch_one(pool).await.unwrap()
}

#[sqlx::test]
async fn key_is_sent_in_a_header_and_only_to_the_api(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    client.get_prices("ACME").await;

    let prices_request = &provider.list_requests(ACME_PRICES_PATH).await[0];
    assert_eq!(prices_request.headers["authorization"], format!("Token {API_KEY}"));
    assert!(!prices_request.url.as_str().contains(API_KEY));
    let list_request = &provider.list_requests(TICKER_LIST_PATH).await[0];
    assert!(!list_request.headers.contains_key("authorization"));
}

#[sqlx::test]
async fn quota_message_is_a_rate_limit_under_any_status(pool: PgPool) {
    let provider = MockProvider::start().await;

    for (status, body) in [
        (200, "You have run over your 500 symbol look up for this month."),
        (200, r#"{"detail":"Error: You have run over your hourly request allocation."}"#),
        (403, "You have run over your 500 symbol look up for this month."),
        (429, ""),
    ] {
        provider.set_text(ACME_PRICES_PATH, status, body).await;
        let client = start_server(&pool, &provider).await;

        assert_error(client.get(PRICES_PATH).await, 429, "rate_limited").await;
    }
    assert_eq!(count_stored_histories(&pool).await, 0);
}

#[sqlx::test]
async fn not_found_message_with_status_200_is_an_unknown_symbol(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    provider.set_text(ACME_PRICES_PATH, 200, "Error: Ticker 'ACME' not found").await;

    assert_error(client.get(PRICES_PATH).await, 404, "not_found").await;
}

#[sqlx::test]
async fn reserved_ticker_without_dates_is_an_unknown_symbol(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    let metadata = json!({"ticker": "ACME", "name": null, "startDate": null, "endDate": null});
    provider.set_json(ACME_METADATA_PATH, metadata).await;

    assert_error(client.get(PRICES_PATH).await, 404, "not_found").await;
}

#[sqlx::test]
async fn any_other_body_is_a_provider_error(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;

    for (status, body) in [
        (200, ""),
        (200, "None"),
        (200, "[]"),
        (200, "<html>Maintenance</html>"),
        (200, r#"{"detail":"Error: unexpected"}"#),
        (403, r#"{"detail":"Invalid token."}"#),
        (500, ""),
        (502, "upstream not found"),
    ] {
        provider.set_text(ACME_PRICES_PATH, status, body).await;

        assert_eq!(client.get(PRICES_PATH).await.status(), 502, "{status} {body}");
    }
    assert_eq!(count_stored_histories(&pool).await, 0);
}

#[sqlx::test]
async fn failed_refresh_serves_the_stored_history_as_stale(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;
    client.get_prices("ACME").await;

    for status in [500, 403, 404, 429] {
        provider.set_text(ACME_PRICES_PATH, status, "").await;

        let prices = client.get_prices("ACME").await;

        assert_eq!(extract_closes(&prices), [10.0, 12.0]);
        assert_eq!(prices["isStale"], true, "{status}");
    }
}

#[sqlx::test]
async fn stale_history_has_the_time_of_its_download(pool: PgPool) {
    let provider = MockProvider::start().await;
    start_server(&pool, &provider).await.get_prices("ACME").await;
    let update = sqlx::query("UPDATE price_histories SET fetched_at = '2020-02-03T04:05:06Z'");
    update.execute(&pool).await.unwrap();
    provider.set_text(ACME_PRICES_PATH, 500, "").await;

    let prices = start_server(&pool, &provider).await.get_prices("ACME").await;

    assert_eq!(prices["fetchedAt"], "2020-02-03T04:05:06Z");
}

#[sqlx::test]
async fn refresh_timeout_serves_the_stored_history_as_stale(pool: PgPool) {
    let provider = MockProvider::start().await;
    start_server(&pool, &provider).await.get_prices("ACME").await;
    let slow_response = build_prices_response(ACME_ROWS).set_delay(Duration::from_secs(30));
    provider.set_response(ACME_PRICES_PATH, slow_response).await;
    let client = start_server_with(&pool, &provider, |config| {
        config.price_ttl_seconds = 0;
        config.provider_timeout = Duration::from_millis(100);
    })
    .await;

    let prices = client.get_prices("ACME").await;

    assert_eq!(extract_closes(&prices), [10.0, 12.0]);
    assert_eq!(prices["isStale"], true);
}

#[sqlx::test]
async fn history_is_fresh_again_once_the_provider_recovers(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;
    client.get_prices("ACME").await;
    provider.set_text(ACME_PRICES_PATH, 500, "").await;
    client.get_prices("ACME").await;

    provider.set_history("ACME", ACME_ROWS).await;

    assert_eq!(client.get_prices("ACME").await["isStale"], false);
}

#[sqlx::test]
async fn concurrent_requests_share_one_download(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    let slow_response = build_prices_response(ACME_ROWS).set_delay(Duration::from_millis(300));
    provider.set_response(ACME_PRICES_PATH, slow_response).await;
    // Different ranges are different responses, and still need the same download.
    let paths: Vec<_> =
        (0..200).map(|index| format!("{PRICES_PATH}&from=200{}-01-01", index % 4)).collect();

    let responses = join_all(paths.iter().map(|path| client.get(path))).await;

    assert!(responses.iter().all(|response| response.status() == 200));
    assert_eq!(provider.count_requests(ACME_PRICES_PATH).await, 1);
}

#[sqlx::test]
async fn second_replica_reads_a_fresh_history_from_the_database(pool: PgPool) {
    let provider = MockProvider::start().await;
    start_server(&pool, &provider).await.get_prices("ACME").await;

    start_server(&pool, &provider).await.get_prices("ACME").await;

    assert_eq!(provider.count_requests(ACME_PRICES_PATH).await, 1);
}

#[sqlx::test]
async fn download_fills_the_cache_after_its_request_times_out(pool: PgPool) {
    let provider = MockProvider::start().await;
    start_server(&pool, &provider).await.search_assets("ACME").await;
    let slow_response = build_prices_response(ACME_ROWS).set_delay(Duration::from_millis(300));
    provider.set_response(ACME_PRICES_PATH, slow_response).await;
    let client =
        start_server_with(&pool, &provider, |config| config.provider_timeout = Duration::ZERO)
            .await;

    assert_error(client.get(PRICES_PATH).await, 504, "timeout").await;
    wait_until(async || count_stored_histories(&pool).await == 1).await;

    assert_eq!(extract_closes(&client.get_prices("ACME").await), [10.0, 12.0]);
    assert_eq!(provider.count_requests(ACME_PRICES_PATH).await, 1);
}

#[sqlx::test]
async fn symbol_outside_the_catalogue_sends_no_provider_request(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    assert_error(client.get("/prices?symbol=ZZQXQ").await, 404, "not_found").await;

    assert_eq!(provider.count_requests("/tiingo/daily").await, 0);
}

#[sqlx::test]
async fn unknown_symbol_is_requested_once(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    provider.set_text(ACME_METADATA_PATH, 404, r#"{"detail":"Not found."}"#).await;

    for _ in 0..3 {
        assert_error(client.get(PRICES_PATH).await, 404, "not_found").await;
    }

    assert_eq!(provider.count_requests("/tiingo/daily").await, 1);
}

#[sqlx::test]
async fn unknown_symbol_is_requested_again_after_the_ttl(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with(&pool, &provider, |config| config.price_ttl_seconds = 1).await;
    provider.set_text(ACME_METADATA_PATH, 404, "").await;
    assert_eq!(client.get(PRICES_PATH).await.status(), 404);

    provider.set_history("ACME", ACME_ROWS).await;

    wait_until(async || client.get(PRICES_PATH).await.status() == 200).await;
}

#[sqlx::test]
async fn rate_limit_suspends_all_provider_requests(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    provider.set_text(ACME_METADATA_PATH, 429, "").await;
    client.get(PRICES_PATH).await;

    assert_error(client.get("/fx?from=EUR&to=USD").await, 429, "rate_limited").await;

    assert_eq!(provider.count_requests("/tiingo/fx").await, 0);
}
