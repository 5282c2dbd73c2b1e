use std::sync::Arc;

use axum::{extract::State, http::StatusCode};
use serde::Deserialize;
use utoipa::ToSchema;

use crate::{
    db,
    domain::usage_event::UsageEvent,
    http::{
        AppState,
        error::{ApiError, ErrorResponse},
        extractors::ApiJson,
    },
};

const MAX_EVENT_COUNT: usize = 100;

#[derive(Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct EventBatch {
    #[schema(max_items = 100)]
    events: Vec<UsageEvent>,
}

/// Record anonymous usage events
///
/// A batch is stored whole or not at all, and is safe to send again.
#[utoipa::path(
    post,
    path = "/events",
    request_body = EventBatch,
    responses(
        (status = 204, description = "Stored"),
        (status = 400, description = "Invalid batch", body = ErrorResponse),
        (status = 413, description = "More than 100 events or 64 KiB", body = ErrorResponse),
        (status = 429, description = "Rate limited", body = ErrorResponse),
        (status = 503, description = "Database unavailable", body = ErrorResponse),
        (status = 504, description = "Timeout", body = ErrorResponse),
    )
)]
pub async fn record_events(
    State(state): State<Arc<AppState>>,
    ApiJson(batch): ApiJson<EventBatch>,
) -> Result<StatusCode, ApiError> {
    let event_count = batch.events.len();
    if event_count > MAX_EVENT_COUNT {
        return Err(ApiError::PayloadTooLarge(format!(
            "events has {event_count} items, expected at most {MAX_EVENT_COUNT}"
        )));
    }
    db::usage_events::insert_events(&state.pool, &batch.events)
        .await
        .map_err(|error| ApiError::from(&error))?;
    Ok(StatusCode::NO_CONTENT)
}
