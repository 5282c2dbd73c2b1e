use sqlx::PgPool;

use crate::domain::usage_event::{RETENTION_DAYS, UsageEvent};

/// Skips each event whose id is already stored.
pub async fn insert_events(pool: &PgPool, events: &[UsageEvent]) -> sqlx::Result<()> {
    let (ids, names, install_ids, timestamps): (Vec<_>, Vec<_>, Vec<_>, Vec<_>) = events
        .iter()
        .map(|event| (event.id, event.name, event.install_id, event.occurred_at))
        .collect();
    sqlx::query!(
        "INSERT INTO usage_events (id, name, install_id, occurred_at)
         SELECT * FROM unnest($1::uuid[], $2::usage_event_name[], $3::uuid[], $4::timestamptz[])
         ON CONFLICT (id) DO NOTHING",
        &ids,
        names as _,
        &install_ids,
        &timestamps,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_expired(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM usage_events WHERE received_at < now() - make_interval(days => $1)",
        RETENTION_DAYS
    )
    .execute(pool)
    .await?;
    Ok(())
}
