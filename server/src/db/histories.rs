use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::Stored;
use crate::domain::{
    history::{DateRange, Dividend, PriceHistory, PricePoint},
    symbol::Symbol,
};

pub async fn find_history(
    pool: &PgPool,
    symbol: &Symbol,
) -> sqlx::Result<Option<Stored<PriceHistory>>> {
    let row = sqlx::query!(
        r#"SELECT fetched_at, dates, closes, adj_closes AS "adj_closes: Vec<Option<f64>>",
               dividend_dates, dividend_amounts
           FROM price_histories WHERE symbol = $1"#,
        symbol.as_str(),
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.map(|row| {
        let points = (row.dates.into_iter().zip(row.closes).zip(row.adj_closes))
            .map(|((date, close), adj_close)| PricePoint { date, close, adj_close })
            .collect();
        let dividends = (row.dividend_dates.into_iter().zip(row.dividend_amounts))
            .map(|(ex_date, amount_per_share)| Dividend {
                ex_date,
                pay_date: None,
                amount_per_share,
            })
            .collect();
        Stored { value: PriceHistory { points, dividends }, fetched_at: row.fetched_at }
    }))
}

pub async fn find_date_range(pool: &PgPool, symbol: &Symbol) -> sqlx::Result<Option<DateRange>> {
    let row = sqlx::query!(
        "SELECT first_date, last_date FROM price_histories WHERE symbol = $1",
        symbol.as_str()
    )
    .fetch_optional(pool)
    .await?;
    Ok(row.map(|row| row.first_date..=row.last_date))
}

/// One statement, so a reader or a crash sees either the old history or the new one.
pub async fn replace_history(
    pool: &PgPool,
    symbol: &Symbol,
    history: &PriceHistory,
    fetched_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    let (dates, closes, adj_closes): (Vec<_>, Vec<_>, Vec<_>) =
        history.points.iter().map(|point| (point.date, point.close, point.adj_close)).collect();
    let (dividend_dates, dividend_amounts): (Vec<_>, Vec<_>) = history
        .dividends
        .iter()
        .map(|dividend| (dividend.ex_date, dividend.amount_per_share))
        .collect();
    sqlx::query!(
        "INSERT INTO price_histories
             (symbol, fetched_at, dates, closes, adj_closes, dividend_dates, dividend_amounts)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (symbol) DO UPDATE SET
             fetched_at = excluded.fetched_at,
             dates = excluded.dates,
             closes = excluded.closes,
             adj_closes = excluded.adj_closes,
             dividend_dates = excluded.dividend_dates,
             dividend_amounts = excluded.dividend_amounts",
        symbol.as_str(),
        fetched_at,
        &dates,
        &closes,
        adj_closes as _,
        &dividend_dates,
        &dividend_amounts,
    )
    .execute(pool)
    .await?;
    Ok(())
}
