use serde_json::json;
use sqlx::PgPool;

use crate::support::*;

const LUMP_SUM_PATH: &str =
    "/share?kind=lump&assets=AAPL&startDate=2015-01-02&amount=1000&src=share&medium=card";

async fn start_provider_with_catalogue(pool: &PgPool) -> MockProvider {
    let provider = MockProvider::start().await;
    provider.set_active_tickers(&["AAPL", "KO"]).await;
    start_server(pool, &provider).await.search_assets("AAPL").await;
    provider
}

/// Returns the Open Graph title, with plain spaces.
async fn get_title(client: &ApiClient, query: &str, language: &str) -> String {
    let path = format!("/share?startDate=2015-01-02&{query}");
    let response = client.get_with_header(&path, "accept-language", language).await;
    let html = response.text().await.unwrap();
    let (_, remainder) = html.split_once(r#"property="og:title" content=""#).unwrap();
    remainder.split_once('"').unwrap().0.replace('\u{a0}', " ")
}

#[sqlx::test]
async fn landing_page_title_describes_each_kind_of_scenario(pool: PgPool) {
    let provider = start_provider_with_catalogue(&pool).await;
    let client = start_server(&pool, &provider).await;

    for (query, expected) in [
        ("kind=lump&assets=AAPL&amount=1000", "$1,000 in Apple (AAPL) on Jan 2, 2015?"),
        ("kind=lump&assets=AAPL", "in Apple (AAPL) on Jan 2, 2015?"),
        ("kind=lump&assets=ZZQXQ&amount=27.5", "$27.50 in ZZQXQ on Jan 2, 2015?"),
        (
            "kind=dca&assets=KO&amount=100&frequency=monthly",
            "$100 in Coca-Cola (KO) every month since Jan 2, 2015?",
        ),
        (
            "kind=dca&assets=KO&frequency=biweekly&endDate=2020-04-30",
            "in Coca-Cola (KO) every two weeks from Jan 2, 2015 to Apr 30, 2020?",
        ),
        (
            "kind=compare&assets=AAPL,KO,BTC-USD&amount=10000000",
            "$10,000,000 in Apple, Coca-Cola or Bitcoin on Jan 2, 2015?",
        ),
    ] {
        assert_eq!(
            get_title(&client, query, "en").await,
            format!("What if I had invested {expected}")
        );
    }
}

#[sqlx::test]
async fn landing_page_uses_the_most_preferred_supported_language(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    let english = "What if I had invested $1,000.50 in ACME on Jan 2, 2015?";
    let spanish = "¿Y si hubiera invertido 1 000,50 US$ en ACME el 2 de enero de 2015?";

    for (header, expected) in [
        ("es-MX", spanish),
        ("fr, en;q=0.5, es;q=0.8", spanish),
        ("en-US,en;q=0.9,es;q=0.8", english),
        ("de", english),
        (";q=NaN,,", english),
    ] {
        let title = get_title(&client, "kind=lump&assets=ACME&amount=1000.5", header).await;

        assert_eq!(title, expected, "{header}");
    }
}

#[sqlx::test]
async fn landing_page_links_to_the_app_and_the_configured_urls(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with(&pool, &provider, |config| {
        config.links.app_store_url = "https://apple.example/app".parse().ok();
        config.links.play_store_url = "https://google.example/app".parse().ok();
        config.links.link_base_url = "https://links.example".parse().ok();
    })
    .await;

    let html = client.get_text(LUMP_SUM_PATH).await.replace("&#38;", "&");

    assert!(html.contains(&format!(r#"href="hindworth:/{LUMP_SUM_PATH}""#)));
    assert!(html.contains(r#"href="https://apple.example/app""#));
    assert!(html.contains(r#"href="https://google.example/app""#));
    assert!(html.contains(r#"content="https://links.example/static/link-preview.png""#));
}

#[sqlx::test]
async fn landing_page_escapes_asset_names(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    provider.set_json(SEARCH_PATH, json!([build_search_result("ACME", r#""><b>Acme"#)])).await;
    client.search_assets("ACME").await;

    let html = client.get_text("/share?kind=lump&assets=ACME&startDate=2020-01-02").await;

    assert!(html.contains("&#34;&#62;&#60;b&#62;Acme"));
    assert!(!html.contains("<b>"));
}

#[sqlx::test]
async fn landing_page_shows_symbols_while_the_database_is_down(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    pool.close().await;

    assert!(client.get_text(LUMP_SUM_PATH).await.contains("$1,000 in AAPL"));
}

#[sqlx::test]
async fn invalid_link_renders_an_error_page(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    for query in [
        "",
        "kind=lump",
        "kind=other&assets=AAPL",
        "kind=lump&assets=<script>",
        "kind=lump&assets=AAPL,KO",
        "kind=lump&assets=AAPL&amount=NaN",
        "kind=lump&assets=AAPL&amount=0.99",
        "kind=lump&assets=AAPL&amount=10000001",
        "kind=dca&assets=AAPL",
        "kind=dca&assets=AAPL&frequency=weekly&endDate=2014-01-01",
        "kind=compare&assets=AAPL,AAPL",
        "kind=compare&assets=A,B,C,D,E,F",
    ] {
        let response = client.get(&format!("/share?startDate=2015-01-02&{query}")).await;

        assert_eq!(response.status(), 400, "{query}");
        assert!(response.text().await.unwrap().contains("<h1>This link is incomplete</h1>"));
    }
}

#[sqlx::test]
async fn privacy_page_renders_the_policy_in_each_language(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    for (language, expected) in [("en", "<h2>Opting out</h2>"), ("es", "<h2>Compras</h2>")] {
        let response = client.get_with_header("/privacy", "accept-language", language).await;

        assert_eq!(response.headers()["vary"], "accept-language");
        assert!(response.text().await.unwrap().contains(expected));
    }
}

#[sqlx::test]
async fn every_referenced_static_file_is_served(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;
    let source = client.get_text(LUMP_SUM_PATH).await + &client.get_text("/static/site.css").await;

    let paths: Vec<_> =
        source.split(['"', '\'']).filter(|text| text.starts_with("/static/")).collect();

    assert!(!paths.is_empty());
    for path in paths {
        assert_eq!(client.get(path).await.status(), 200, "{path}");
    }
}

#[sqlx::test]
async fn apple_association_file_claims_only_share_links(pool: PgPool) {
    let provider = MockProvider::start().await;
    let team_id = Some("ABCDE12345".to_owned());
    let client =
        start_server_with(&pool, &provider, |config| config.links.apple_team_id = team_id).await;

    let file = client.get_json("/.well-known/apple-app-site-association").await;

    let expected =
        json!([{"appIDs": ["ABCDE12345.app.hindworth"], "components": [{"/": "/share"}]}]);
    assert_eq!(file["applinks"]["details"], expected);
}

#[sqlx::test]
async fn android_association_file_lists_the_fingerprints(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server_with(&pool, &provider, |config| {
        config.links.android_certificate_fingerprints = vec!["AA:01".into(), " bb:02".into()];
    })
    .await;

    let file = client.get_json("/.well-known/assetlinks.json").await;

    assert_eq!(file[0]["target"]["package_name"], "app.hindworth");
    assert_eq!(file[0]["target"]["sha256_cert_fingerprints"], json!(["AA:01", "BB:02"]));
}

#[sqlx::test]
async fn association_files_are_absent_until_configured(pool: PgPool) {
    let provider = MockProvider::start().await;
    let client = start_server(&pool, &provider).await;

    for name in ["apple-app-site-association", "assetlinks.json"] {
        assert_error(client.get(&format!("/.well-known/{name}")).await, 404, "not_found").await;
    }
}
