use sqlx::PgPool;

/// Records the provider's URL, and deletes market data that came from any other URL.
pub async fn set_base_url(pool: &PgPool, base_url: &str) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    let deletion = sqlx::query!("DELETE FROM data_source WHERE base_url <> $1", base_url)
        .execute(&mut *transaction)
        .await?;
    if deletion.rows_affected() > 0 {
        sqlx::query!(
            "TRUNCATE assets, catalogue_syncs, provider_searches, price_histories, exchange_rates"
        )
        .execute(&mut *transaction)
        .await?;
    }
    sqlx::query!("INSERT INTO data_source (base_url) VALUES ($1) ON CONFLICT DO NOTHING", base_url)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await
}
