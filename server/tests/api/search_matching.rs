use sqlx::PgPool;

use crate::support::*;

const NAMES: &[(&str, &str)] = &[
    ("ANF", "Abercrombie & Fitch Co"),
    ("DASH", "DoorDash Inc"),
    ("DPZ", "Domino's Pizza Inc"),
    ("HOG", "Harley-Davidson Inc"),
    ("HSY", "Hershey Company"),
    ("JHG", "Janus Henderson Group plc"),
    ("HFND", "Henderson Income ETF"),
    ("NSRGF", "Nestle SA"),
    ("NSRGY", "Nestle SA"),
    ("TGT", "Target Corp"),
    ("TH", "Target Hospitality Corp"),
    ("THWWW", "Target Hospitality Corp - Warrants"),
];

async fn start_provider_with_names() -> MockProvider {
    let provider = MockProvider::start().await;
    let mut symbols = vec!["DIA", "IBIT", "MSFT", "NVDA", "SPY", "TSLA"];
    symbols.extend(NAMES.iter().map(|(symbol, _)| symbol));
    provider.set_active_tickers(&symbols).await;
    provider.set_searchable_names(NAMES).await;
    provider
}

async fn assert_first_matches(client: &ApiClient, cases: &[(&str, &str)]) {
    for (query, expected) in cases {
        assert_eq!(client.search_assets(query).await[0]["symbol"], *expected, "{query}");
    }
}

#[sqlx::test]
async fn provider_name_matches_with_different_punctuation(pool: PgPool) {
    let provider = start_provider_with_names().await;
    let client = start_server(&pool, &provider).await;

    let cases = [
        ("abercrombie and fitch", "ANF"),
        ("dominos", "DPZ"),
        ("door dash", "DASH"),
        ("harley davidson", "HOG"),
        ("Hershey’s", "HSY"),
        ("Nestlé", "NSRGY"),
    ];
    assert_first_matches(&client, &cases).await;
}

#[sqlx::test]
async fn generic_words_do_not_prevent_a_match(pool: PgPool) {
    let provider = start_provider_with_names().await;
    let client = start_server(&pool, &provider).await;

    let cases = [
        ("S&P 500 index fund", "SPY"),
        ("the dow", "DIA"),
        ("microsoft inc", "MSFT"),
        ("acciones de tesla", "TSLA"),
        ("btc coin", "BTC-USD"),
    ];
    assert_first_matches(&client, &cases).await;
}

#[sqlx::test]
async fn stop_word_is_significant_when_a_name_contains_it(pool: PgPool) {
    let provider = start_provider_with_names().await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("bitcoin etf").await, ["IBIT"]);
}

#[sqlx::test]
async fn curated_name_matches_with_one_typing_error(pool: PgPool) {
    let provider = start_provider_with_names().await;
    let client = start_server(&pool, &provider).await;

    let cases = [("nvida", "NVDA"), ("telsa", "TSLA"), ("bitcoyn", "BTC-USD")];
    assert_first_matches(&client, &cases).await;
}

#[sqlx::test]
async fn unknown_ticker_does_not_match_a_similar_one(pool: PgPool) {
    let provider = start_provider_with_names().await;
    let client = start_server(&pool, &provider).await;

    assert!(client.search_symbols("NVDB").await.is_empty());
}

#[sqlx::test]
async fn inexact_query_matches_while_the_provider_is_down(pool: PgPool) {
    let provider = start_provider_with_names().await;
    provider.set_text(SEARCH_PATH, 500, "").await;
    let client = start_server(&pool, &provider).await;

    assert_first_matches(&client, &[("microsoft inc", "MSFT"), ("nvida", "NVDA")]).await;
}

#[sqlx::test]
async fn stock_ranks_above_an_etf(pool: PgPool) {
    let provider = start_provider_with_names().await;
    let etf_row = "HFND,NYSE,ETF,USD,2000-01-03,2026-12-31";
    provider.set_ticker_rows(&[etf_row, &build_ticker_row("JHG")]).await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("henderson").await, ["JHG", "HFND"]);
}

#[sqlx::test]
async fn older_listing_ranks_first(pool: PgPool) {
    let provider = start_provider_with_names().await;
    let newer_row = "TH,NASDAQ,Stock,USD,2018-03-05,2026-12-31";
    provider.set_ticker_rows(&[newer_row, &build_ticker_row("TGT")]).await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("target").await, ["TGT", "TH"]);
}

#[sqlx::test]
async fn common_stock_ranks_above_an_older_warrant(pool: PgPool) {
    let provider = start_provider_with_names().await;
    let stock_row = "TH,NASDAQ,Stock,USD,2018-03-05,2026-12-31";
    provider.set_ticker_rows(&[stock_row, &build_ticker_row("THWWW")]).await;
    let client = start_server(&pool, &provider).await;

    assert_eq!(client.search_symbols("target").await, ["TH", "THWWW"]);
}
