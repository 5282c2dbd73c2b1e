//! Queries whose provider results are already in the catalogue.

use sqlx::{PgConnection, PgPool};

/// The privacy policy states an upper bound for this period.
const RETENTION_DAYS: i32 = 7;

pub async fn contains_query(pool: &PgPool, query: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM provider_searches WHERE query = $1) AS "exists!""#,
        query
    )
    .fetch_one(pool)
    .await
}

pub async fn insert_query(pool: &PgPool, query: &str) -> sqlx::Result<()> {
    sqlx::query!("INSERT INTO provider_searches (query) VALUES ($1) ON CONFLICT DO NOTHING", query)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn delete_expired(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM provider_searches WHERE searched_at < now() - make_interval(days => $1)",
        RETENTION_DAYS
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub(super) async fn delete_all(connection: &mut PgConnection) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM provider_searches").execute(connection).await?;
    Ok(())
}
