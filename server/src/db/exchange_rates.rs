use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::Stored;
use crate::domain::currency::{Currency, UsdRate};

pub async fn find_rate(
    pool: &PgPool,
    currency: &Currency,
) -> sqlx::Result<Option<Stored<UsdRate>>> {
    let row = sqlx::query!(
        "SELECT usd_per_unit, as_of, fetched_at FROM exchange_rates WHERE currency = $1",
        currency.as_str()
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.map(|row| Stored {
        value: UsdRate { usd_per_unit: row.usd_per_unit, as_of: row.as_of },
        fetched_at: row.fetched_at,
    }))
}

pub async fn replace_rate(
    pool: &PgPool,
    currency: &Currency,
    rate: UsdRate,
    fetched_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO exchange_rates (currency, usd_per_unit, as_of, fetched_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (currency) DO UPDATE SET usd_per_unit = $2, as_of = $3, fetched_at = $4",
        currency.as_str(),
        rate.usd_per_unit,
        rate.as_of,
        fetched_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}
