use std::num::NonZeroU32;

use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

async fn start_provider_with_popular_assets() -> MockProvider {
    let provider = MockProvider::start().await;
    let symbols = [
        "AAPL", "APP", "BRK-A", "BRK-B", "BRKB", "BTC", "COKE", "FB", "GLD", "GOLD", "GOOG",
        "GOOGL", "IBIT", "KO", "MCD", "META", "SPY", "VOO",
    ];
    provider.set_active_tickers(&symbols).await;
    provider.set_crypto_history("2021-05-11", "2021-05-12", 10.0).await;
    provider
}

async fn list_stored_queries(pool: &PgPool) -> Vec<String> {
    sqlx::query_scalar("SELECT query FROM provider_searches").fetch_all(pool).await.unwrap()
}

#[sqlx::test]
async fn best_match_is_first(pool: PgPool) {
    let provider = start_provider_with_popular_assets().await;
    let client = start_server(&pool, &provider).await;

    for (query, expected) in [
        ("brk.b", "BRK-B"),
        ("BRK/B", "BRK-B"),
        ("brk b", "BRK-B"),
        ("BRKB", "BRK-B"),
        ("$brk-b", "BRK-B"),
        ("btc", "BTC-USD"),
        ("bitcoin", "BTC-USD"),
        ("BTC-USD", "BTC-USD"),
        ("S&P 500", "SPY"),
        ("sp500", "SPY"),
        ("gold", "GLD"),
        ("google", "GOOGL"),
        ("goog", "GOOG"),
        ("facebook", "META"),
        ("coca cola", "KO"),
        ("  Cóca-Cola ", "KO"),
        ("mcdonald's", "MCD"),
        ("app", "APP"),
        ("appl", "AAPL"),
        ("Apple stock price", "AAPL"),
    ] {
        assert_eq!(client.search_assets(query).await[0]["symbol"], expected, "{query}");
    }
}

#[sqlx::test]
async fn crypto_and_equity_with_the_same_code_are_separate_assets(pool: PgPool) {
    let provider = start_provider_with_popular_assets().await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("btc").await, ["BTC-USD", "BTC"]);
}

#[sqlx::test]
async fn crypto_asset_starts_at_its_first_price(pool: PgPool) {
    let provider = start_provider_with_popular_assets().await;
    let client = start_server(&pool, &provider).await;

    let expected = json!({
        "symbol": "BTC-USD", "name": "Bitcoin", "shortName": "Bitcoin", "type": "crypto",
        "providerId": "btcusd", "currency": "USD", "earliestDate": "2021-05-11",
    });
    assert_eq!(client.search_assets("bitcoin").await[0], expected);
}

#[sqlx::test]
async fn empty_query_returns_the_popular_assets_that_the_provider_lists(pool: PgPool) {
    let provider = start_provider_with_popular_assets().await;
    provider.set_active_tickers(&["ACME", "SPY", "AAPL"]).await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("").await, ["AAPL", "SPY", "BTC-USD"]);
}

#[sqlx::test]
async fn crypto_pair_without_prices_is_not_offered(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    provider.set_json(CRYPTO_PRICES_PATH, json!([])).await;

    assert_eq!(client.search_assets("bitcoin").await, json!([]));
}

#[sqlx::test]
async fn exact_symbol_is_returned_before_active_prefix_matches(pool: PgPool) {
    let provider = MockProvider::start().await;
    let rows: Vec<_> = (0..100).map(|index| build_ticker_row(&format!("ZQ{index}"))).collect();
    provider.set_ticker_rows(&[&rows.join("\n"), "ZQ,PINK,Stock,USD,2010-01-04,2015-01-02"]).await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("ZQ").await[0], "ZQ");
}

#[sqlx::test]
async fn delisted_asset_is_found_by_name(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider
        .set_ticker_rows(&[&build_ticker_row("ACME"), "TWTR,NYSE,Stock,USD,2013-11-07,2022-10-28"])
        .await;
    let mut result = build_search_result("TWTR", "Twitter, Inc. ");
    result["isActive"] = json!(false);
    provider.set_json(SEARCH_PATH, json!([result])).await;
    let client = start_server(&pool, &provider).await;

    let expected = json!([{
        "symbol": "TWTR", "name": "Twitter, Inc.", "shortName": "Twitter", "type": "stock",
        "providerId": "TWTR", "currency": "USD", "earliestDate": "2013-11-07",
    }]);
    assert_eq!(client.search_assets("twitter").await, expected);
    assert!(
        provider.list_requests(SEARCH_PATH).await[0].url.as_str().contains("includeDelisted=true")
    );
}

#[sqlx::test]
async fn foreign_or_former_holder_does_not_name_an_active_ticker(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    let mut foreign_holder = build_search_result("ACME", "Acme Canada");
    foreign_holder["countryCode"] = json!("CA");
    let mut former_holder = build_search_result("ACME", "Former Acme");
    former_holder["isActive"] = json!(false);
    provider.set_json(SEARCH_PATH, json!([foreign_holder, former_holder])).await;

    assert_eq!(extract_field(&client.search_assets("acme").await, "name"), ["ACME"]);
}

#[sqlx::test]
async fn former_holder_does_not_rename_a_delisted_ticker(pool: PgPool) {
    let provider = MockProvider::start().await;
    let delisted_row = "ACME,NYSE,Stock,USD,2020-01-02,2020-01-03";
    provider.set_ticker_rows(&[delisted_row, &build_ticker_row("KO")]).await;
    let client = start_server(&pool, &provider).await;
    client.get_prices("ACME").await;
    let mut former_holder = build_search_result("ACME", "Former Acme");
    former_holder["isActive"] = json!(false);
    provider.set_json(SEARCH_PATH, json!([former_holder])).await;

    assert_eq!(extract_field(&client.search_assets("acme").await, "name"), ["Acme Corp"]);
}

#[sqlx::test]
async fn search_text_expires_after_7_days(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    client.search_assets("old").await;
    client.search_assets("recent").await;
    let statement = "UPDATE provider_searches
        SET searched_at = now() - interval '1 day' * CASE query WHEN 'old' THEN 8 ELSE 6 END";
    sqlx::query(statement).execute(&pool).await.unwrap();

    start_server(&pool, &provider).await;

    wait_until(async || list_stored_queries(&pool).await == ["recent"]).await;
}

#[sqlx::test]
async fn repeated_search_sends_no_provider_request(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_json(SEARCH_PATH, json!([build_search_result("ACME", "Anvil Makers Inc")])).await;
    start_server(&pool, &provider).await.search_assets("anvil").await;

    let symbols = start_server(&pool, &provider).await.search_symbols(" ANVIL ").await;

    assert_eq!(symbols, ["ACME"]);
    assert_eq!(provider.count_requests(SEARCH_PATH).await, 1);
}

#[sqlx::test]
async fn search_over_the_hourly_limit_sends_no_provider_request(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with(&pool, &provider, |config| {
        config.provider_searches_per_hour = NonZeroU32::new(1).unwrap();
    })
    .await;
    client.search_assets("anvil").await;

    let response = client.get("/assets?q=hammer").await;

    assert_error(response, 429, "rate_limited").await;
    assert_eq!(provider.count_requests(SEARCH_PATH).await, 1);
}

#[sqlx::test]
async fn catalogue_answers_while_the_provider_is_down(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_json(SEARCH_PATH, json!([build_search_result("ACME", "Anvil Makers Inc")])).await;
    start_server(&pool, &provider).await.search_assets("anvil").await;
    for path in [SEARCH_PATH, TICKER_LIST_PATH, "/tiingo/crypto"] {
        provider.set_text(path, 500, "").await;
    }

    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("makers").await, ["ACME"]);
    assert_eq!(client.search_symbols("bitcoin").await, ["BTC-USD"]);
}

#[sqlx::test]
async fn provider_failure_is_not_reported_as_no_match(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    provider.set_text(SEARCH_PATH, 404, "").await;

    assert_error(client.get("/assets?q=anvil").await, 502, "provider_error").await;
}

#[sqlx::test]
async fn punctuation_matches_nothing(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    for query in ["%", "_", "'", "\\", ":* & !(", "x' OR 1=1 --"] {
        assert_eq!(client.search_assets(query).await, json!([]), "{query}");
    }
}

#[sqlx::test]
async fn control_character_or_overlong_query_is_rejected(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    for query in ["a%00", &"a".repeat(101)] {
        assert_error(client.get(&format!("/assets?q={query}")).await, 400, "invalid_request").await;
    }
}
