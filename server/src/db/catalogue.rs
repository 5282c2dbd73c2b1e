//! Synchronization of the asset catalogue with the provider's listings.

use sqlx::{PgConnection, PgPool};

use super::provider_searches;
use crate::domain::{asset::Listing, symbol::Market};

pub async fn is_synced(pool: &PgPool, market: Market) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM catalogue_syncs WHERE market = $1) AS "exists!""#,
        market as _
    )
    .fetch_one(pool)
    .await
}

pub async fn count_listings(pool: &PgPool, market: Market) -> sqlx::Result<usize> {
    sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM assets WHERE market = $1"#, market as _)
        .fetch_one(pool)
        .await
        .map(|count| count as usize)
}

pub async fn replace_listings(
    pool: &PgPool,
    market: Market,
    listings: &[Listing],
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    // This comes first because its row lock makes replicas synchronize one at a time.
    sqlx::query!(
        "INSERT INTO catalogue_syncs (market) VALUES ($1)
         ON CONFLICT (market) DO UPDATE SET synced_at = now()",
        market as _,
    )
    .execute(&mut *transaction)
    .await?;
    delete_unlisted_assets(&mut transaction, market, listings).await?;
    let changed_count = upsert_listings(&mut transaction, market, listings).await?;
    // A history that ends before its listing starts belongs to the ticker's previous holder.
    sqlx::query!(
        "DELETE FROM price_histories USING assets
         WHERE assets.symbol = price_histories.symbol AND market = $1 AND last_date < start_date",
        market as _,
    )
    .execute(&mut *transaction)
    .await?;
    // Earlier searches could not name a listing that was not in the catalogue.
    if changed_count > 0 {
        provider_searches::delete_all(&mut transaction).await?;
    }
    transaction.commit().await
}

/// An asset with a stored history is kept, so that saved scenarios and links still open.
async fn delete_unlisted_assets(
    connection: &mut PgConnection,
    market: Market,
    listings: &[Listing],
) -> sqlx::Result<()> {
    let symbols: Vec<_> = listings.iter().map(|listing| listing.symbol.as_str()).collect();
    sqlx::query!(
        "DELETE FROM assets WHERE symbol IN (
             SELECT symbol FROM assets WHERE market = $1
             EXCEPT SELECT unnest($2::text[])
             EXCEPT SELECT symbol FROM price_histories
         )",
        market as _,
        symbols as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the number of new or changed listings. A later start date can mean a new holder of the
/// ticker, so it clears the name.
async fn upsert_listings(
    connection: &mut PgConnection,
    market: Market,
    listings: &[Listing],
) -> sqlx::Result<u64> {
    let symbols: Vec<_> = listings.iter().map(|listing| listing.symbol.as_str()).collect();
    let asset_types: Vec<_> = listings.iter().map(|listing| listing.asset_type).collect();
    let start_dates: Vec<_> = listings.iter().map(|listing| listing.start_date).collect();
    let active_flags: Vec<_> = listings.iter().map(|listing| listing.is_active).collect();
    let exchange_flags: Vec<_> =
        listings.iter().map(|listing| listing.is_exchange_listed).collect();
    sqlx::query!(
        "INSERT INTO assets (market, symbol, asset_type, start_date, is_active, is_exchange_listed)
         SELECT $1::market, *
         FROM unnest($2::text[], $3::asset_type[], $4::date[], $5::bool[], $6::bool[])
         EXCEPT SELECT market, symbol, asset_type, start_date, is_active, is_exchange_listed
         FROM assets
         ON CONFLICT (symbol) DO UPDATE SET
             asset_type = excluded.asset_type,
             start_date = excluded.start_date,
             is_active = excluded.is_active,
             is_exchange_listed = excluded.is_exchange_listed,
             name = CASE WHEN excluded.start_date <= assets.start_date THEN assets.name END,
             name_words =
                 CASE WHEN excluded.start_date <= assets.start_date THEN assets.name_words END",
        market as _,
        symbols as _,
        asset_types as _,
        &start_dates,
        &active_flags,
        &exchange_flags,
    )
    .execute(connection)
    .await
    .map(|result| result.rows_affected())
}
