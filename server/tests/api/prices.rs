use flate2::read::GzDecoder;
use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn response_has_the_whole_history_by_default(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    let expected = json!({
        "symbol": "ACME",
        "points": [
            {"date": "2020-01-02", "close": 10.0, "adjClose": 9.0},
            {"date": "2020-01-03", "close": 12.0, "adjClose": 11.0},
        ],
        "dividends": [],
        "isStale": false,
    });
    assert_eq!(client.get_json(PRICES_PATH).await, expected);
    assert_eq!(client.get_json("/prices?symbol=acme&from=&to=").await, expected);
}

#[sqlx::test]
async fn range_is_inclusive_and_applies_to_dividends(pool: PgPool) {
    let provider = MockProvider::start().await;
    let rows = [
        "2020-01-06,10,10,100,0.1,1",
        "2020-01-07,11,11,100,0.2,1",
        "2020-01-08,12,12,100,0.3,1",
        "2020-01-09,13,13,100,0.4,1",
    ];
    provider.set_history("ACME", &rows).await;
    let client = start_server(&pool, &provider).await;

    let prices = client.get_json("/prices?symbol=ACME&from=2020-01-07&to=2020-01-08").await;

    assert_eq!(extract_closes(&prices), [11.0, 12.0]);
    assert_eq!(extract_field(&prices["dividends"], "amountPerShare"), [0.2, 0.3]);
}

#[sqlx::test]
async fn invalid_query_is_rejected_without_a_provider_request(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    for query in [
        "",
        "symbol=",
        "symbol=../x",
        "symbol=..",
        "symbol=ACME%2Fprices",
        "symbol=ACME%00",
        "symbol=ABCDEFGHIJKLMNOPQRSTU",
        "symbol=ACME&from=2020-02-30",
        "symbol=ACME&from=2020-01-03&to=2020-01-02",
    ] {
        assert_error(client.get(&format!("/prices?{query}")).await, 400, "invalid_request").await;
    }
    assert_eq!(provider.count_requests("/tiingo/daily").await, 0);
}

#[sqlx::test]
async fn body_is_compressed_for_a_client_that_accepts_gzip(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    let response = client.get_with_header(PRICES_PATH, "accept-encoding", "br, gzip;q=0.8").await;

    assert_eq!(response.headers()["content-encoding"], "gzip");
    assert_eq!(response.headers()["vary"], "accept-encoding");
    let body = response.bytes().await.unwrap();
    let decompressed = std::io::read_to_string(GzDecoder::new(body.as_ref())).unwrap();
    assert_eq!(decompressed, client.get_text(PRICES_PATH).await);
}

#[sqlx::test]
async fn body_is_plain_for_a_client_that_refuses_gzip(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    let response = client.get_with_header(PRICES_PATH, "accept-encoding", "gzip;q=0").await;

    assert!(response.text().await.unwrap().starts_with(r#"{"symbol":"ACME""#));
}

#[sqlx::test]
async fn etag_matches_until_the_history_changes(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with_zero_ttl(&pool, &provider).await;
    let response = client.get(PRICES_PATH).await;
    let etag = response.headers()["etag"].to_str().unwrap();
    assert_eq!(client.get_with_header(PRICES_PATH, "if-none-match", etag).await.status(), 304);

    provider.set_history("ACME", &[ACME_ROWS[0], "2020-01-03,13,13,100,0,1"]).await;

    assert_eq!(client.get_with_header(PRICES_PATH, "if-none-match", etag).await.status(), 200);
}

#[sqlx::test]
async fn max_age_is_the_remaining_ttl_of_the_stored_history(pool: PgPool) {
    let provider = MockProvider::start().await;
    start_server(&pool, &provider).await.get_prices("ACME").await;
    let statement = "UPDATE price_histories SET fetched_at = fetched_at - interval '50 minutes'";
    sqlx::query(statement).execute(&pool).await.unwrap();

    let response = start_server(&pool, &provider).await.get(PRICES_PATH).await;

    let cache_control = response.headers()["cache-control"].to_str().unwrap();
    let max_age: u32 = cache_control.strip_prefix("public, max-age=").unwrap().parse().unwrap();
    assert!((300..=600).contains(&max_age), "{cache_control}");
}

#[sqlx::test]
async fn cached_response_is_served_while_the_database_is_down(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    client.get_prices("ACME").await;

    pool.close().await;

    assert_eq!(extract_closes(&client.get_prices("ACME").await), [10.0, 12.0]);
}
