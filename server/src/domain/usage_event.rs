use chrono::{DateTime, Utc};
use serde::{Deserialize, Deserializer, de::Error};
use utoipa::ToSchema;
use uuid::Uuid;

/// The privacy policy states this period.
pub const RETENTION_DAYS: i32 = 90;

#[derive(Clone, Copy, Debug, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "usage_event_name", rename_all = "snake_case")]
pub enum UsageEventName {
    CalcRun,
    ScenarioSaved,
    Share,
    PaywallView,
    Purchase,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", deny_unknown_fields)]
pub struct UsageEvent {
    /// An event that is sent again with the same id is stored once.
    pub id: Uuid,
    pub name: UsageEventName,
    #[serde(deserialize_with = "deserialize_rfc_3339")]
    pub occurred_at: DateTime<Utc>,
    pub install_id: Uuid,
}

/// chrono's own deserializer also accepts signed years that PostgreSQL cannot store.
fn deserialize_rfc_3339<'de, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<DateTime<Utc>, D::Error> {
    DateTime::parse_from_rfc3339(&String::deserialize(deserializer)?)
        .map(|timestamp| timestamp.to_utc())
        .map_err(|_| D::Error::custom("expected an RFC 3339 timestamp"))
}
