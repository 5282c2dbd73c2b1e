//! Look-up, search and naming of catalogue entries.

use sqlx::PgPool;

use crate::domain::{
    asset::{AssetName, CatalogueEntry},
    curated,
    search::SearchTerms,
    symbol::Symbol,
};

const MAX_RESULT_COUNT: i64 = 25;
/// Below `MAX_RESULT_COUNT`, so that an exact symbol match always fits in the result.
const MAX_CURATED_PREFIX_MATCH_COUNT: usize = 10;

/// Returns the entries that exist, in the order of `symbols`.
pub async fn find_by_symbols(
    pool: &PgPool,
    symbols: &[Symbol],
) -> sqlx::Result<Vec<CatalogueEntry>> {
    sqlx::query_as!(
        CatalogueEntry,
        r#"SELECT symbol AS "symbol!: _", asset_type AS "asset_type!: _", name,
               coalesce(first_date, start_date) AS "earliest_date!",
               first_date IS NOT NULL AS "has_history!"
           FROM assets LEFT JOIN price_histories USING (symbol)
           WHERE symbol = ANY($1)
           ORDER BY array_position($1, symbol)"#,
        symbols as _,
    )
    .fetch_all(pool)
    .await
}

/// Returns matches in this order: an exact curated name or alias, the exact symbol of an active
/// exchange listing, curated prefix matches, any other exact symbol, then the remaining prefix
/// matches. `terms` must have at least one word.
pub async fn search_entries(
    pool: &PgPool,
    terms: &SearchTerms,
) -> sqlx::Result<Vec<CatalogueEntry>> {
    let curated_exact_matches = curated::find_symbols(|label| label.key() == terms.key());
    let mut curated_prefix_matches = curated::find_symbols(|label| label.matches_prefix(terms));
    curated_prefix_matches.truncate(MAX_CURATED_PREFIX_MATCH_COUNT);
    let word_prefixes: Vec<String> = terms.words().iter().map(|word| format!("{word}:*")).collect();
    // The second alternative matches a compound name that is typed as separate words: "door dash".
    let name_query = format!("({}) | {}:*", word_prefixes.join(" & "), terms.key());

    // `~` sorts after every letter and digit, so BETWEEN is a prefix match that uses the index.
    let symbols = sqlx::query_scalar!(
        r#"SELECT symbol AS "symbol: Symbol" FROM assets
           WHERE symbol = ANY($1) OR symbol = ANY($2)
               OR symbol_key BETWEEN $3 AND $3 || '~'
               OR name_words @@ $4::text::tsquery
           ORDER BY
               array_position($1, symbol),
               (symbol_key = $3 AND is_active AND is_exchange_listed) DESC,
               array_position($2, symbol),
               symbol_key = $3 DESC,
               is_exchange_listed DESC,
               is_active DESC,
               asset_type, -- A company precedes the funds that it issues.
               starts_with(lower(name), $5) DESC NULLS LAST,
               length(symbol) > 4, -- Warrants, units and preferred shares.
               symbol LIKE '____F', -- Foreign shares, which trade less than their ADRs.
               start_date, -- The provider has no popularity measure, and age approximates one.
               symbol
           LIMIT $6"#,
        curated_exact_matches as _,
        curated_prefix_matches as _,
        terms.key(),
        name_query,
        terms.words().first(),
        MAX_RESULT_COUNT,
    )
    .fetch_all(pool)
    .await?;
    find_by_symbols(pool, &symbols).await
}

/// The catalogue entries that a name may be written to.
#[derive(PartialEq)]
pub enum NameScope {
    AnyListing,
    /// For a delisted company's name, which must not label a later holder of its ticker.
    UnnamedDelisted,
}

pub async fn update_names(
    pool: &PgPool,
    names: &[AssetName],
    scope: NameScope,
) -> sqlx::Result<()> {
    let symbols: Vec<_> = names.iter().map(|entry| entry.symbol.as_str()).collect();
    let full_names: Vec<_> = names.iter().map(|entry| entry.name.as_str()).collect();
    let name_words: Vec<_> =
        full_names.iter().map(|name| SearchTerms::new(name).words().join(" ")).collect();
    // Rows are locked in symbol order, so that overlapping searches cannot deadlock.
    sqlx::query!(
        "WITH renamed AS (
             SELECT symbol, incoming.name, incoming.words
             FROM unnest($1::text[], $2::text[], $3::text[]) AS incoming (symbol, name, words)
             JOIN assets USING (symbol)
             WHERE assets.name IS DISTINCT FROM incoming.name
                 AND ($4 OR (NOT is_active AND assets.name IS NULL))
             ORDER BY symbol
             FOR UPDATE OF assets
         )
         UPDATE assets SET name = renamed.name, name_words = renamed.words::tsvector
         FROM renamed WHERE assets.symbol = renamed.symbol",
        symbols as _,
        full_names as _,
        &name_words,
        scope == NameScope::AnyListing,
    )
    .execute(pool)
    .await?;
    Ok(())
}
