use std::time::Duration;

use sqlx::PgPool;

use crate::support::*;

#[sqlx::test]
async fn first_search_waits_for_the_ticker_list(pool: PgPool) {
    let provider = MockProvider::start().await;
    let response = build_ticker_list_response(&build_ticker_row("ACME"));
    provider.set_response(TICKER_LIST_PATH, response.set_delay(Duration::from_millis(500))).await;

    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("acme").await, ["ACME"]);
}

#[sqlx::test]
async fn missing_ticker_list_is_a_provider_error_and_not_an_unknown_symbol(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_text(TICKER_LIST_PATH, 404, "").await;

    let client = start_server(&pool, &provider).await;

    assert_error(client.get("/assets?q=acme").await, 502, "provider_error").await;
    assert_error(client.get(PRICES_PATH).await, 502, "provider_error").await;
}

#[sqlx::test]
async fn only_us_stocks_and_etfs_with_usd_prices_are_listed(pool: PgPool) {
    let provider = MockProvider::start().await;
    let rows = [
        "ZA,NASDAQ,Stock,USD,2010-01-04,2026-12-31",
        "ZB,NYSE ARCA,ETF,USD,2010-01-04,2026-12-31",
        "ZC,PINK,Stock,USD,2010-01-04,2026-12-31",
        "ZD,NYSE,Stock,CNY,2010-01-04,2026-12-31",
        "ZE,ASX,Stock,USD,2010-01-04,2026-12-31",
        "ZF,NASDAQ,Mutual Fund,USD,2010-01-04,2026-12-31",
        "ZG,NYSE,Stock,USD,,",
        "ZH/W,NYSE,Stock,USD,2010-01-04,2026-12-31",
    ];
    provider.set_ticker_rows(&rows).await;

    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("z").await, ["ZA", "ZB", "ZC"]);
}

#[sqlx::test]
async fn reused_ticker_starts_with_its_current_holder(pool: PgPool) {
    let provider = MockProvider::start().await;
    let rows = [
        "DOW,NYSE,Stock,USD,1972-06-01,2017-08-31",
        "DOW,NYSE,Stock,USD,2019-03-20,2026-12-31",
        "DOW,NYSE,Stock,USD,,",
    ];
    provider.set_ticker_rows(&rows).await;

    let assets = start_server(&pool, &provider).await.search_assets("DOW").await;

    assert_eq!(extract_field(&assets, "earliestDate"), ["2019-03-20"]);
}

#[sqlx::test]
async fn stored_history_sets_the_earliest_date_and_name(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    client.get_prices("ACME").await;

    let asset = &client.search_assets("ACME").await[0];
    assert_eq!(asset["earliestDate"], "2020-01-02");
    assert_eq!(asset["name"], "Acme Corp");
}

#[sqlx::test]
async fn new_holder_does_not_inherit_the_name_or_history(pool: PgPool) {
    let provider = MockProvider::start().await;
    start_server(&pool, &provider).await.get_prices("ACME").await;
    provider.set_ticker_rows(&["ACME,BATS,ETF,USD,2025-06-26,2026-12-31"]).await;
    provider.set_text(ACME_PRICES_PATH, 500, "").await;

    let client = start_server(&pool, &provider).await;
    wait_until(async || client.search_assets("ACME").await[0]["type"] == "etf").await;

    assert_eq!(client.search_assets("ACME").await[0]["name"], "ACME");
    assert_eq!(client.get(PRICES_PATH).await.status(), 502);
}

#[sqlx::test]
async fn unlisted_ticker_is_removed_unless_its_history_is_stored(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_active_tickers(&["ACME", "ACMF", "ACMG"]).await;
    start_server(&pool, &provider).await.get_prices("ACME").await;
    provider.set_active_tickers(&["ACMG"]).await;

    let client = start_server(&pool, &provider).await;

    wait_until(async || client.search_symbols("acm").await == ["ACME", "ACMG"]).await;
}

#[sqlx::test]
async fn new_listing_matches_a_query_that_had_no_match_before(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_searchable_names(&[("ZA", "Anvil Makers Inc")]).await;
    assert!(start_server(&pool, &provider).await.search_symbols("anvil").await.is_empty());
    provider.set_active_tickers(&["ACME", "ZA"]).await;

    let client = start_server_with_zero_ttl(&pool, &provider).await;

    wait_until(async || client.search_symbols("anvil").await == ["ZA"]).await;
}

#[sqlx::test]
async fn quotation_mark_in_a_ticker_does_not_reject_the_list(pool: PgPool) {
    let provider = MockProvider::start().await;
    provider.set_active_tickers(&["\"ZA", "ZB"]).await;

    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("z").await, ["ZB"]);
}

#[sqlx::test]
async fn different_provider_url_discards_the_stored_histories(pool: PgPool) {
    let first_provider = MockProvider::start().await;
    start_server(&pool, &first_provider).await.get_prices("ACME").await;
    let second_provider = MockProvider::start().await;
    second_provider.set_history("ACME", &["2020-01-02,70,70,100,0,1"]).await;

    let prices = start_server(&pool, &second_provider).await.get_prices("ACME").await;

    assert_eq!(extract_closes(&prices), [70.0]);
}
