use axum::{http::header::CACHE_CONTROL, response::IntoResponse};

/// Check that the server is ready
///
/// Also answers HEAD. Phones use it as their reachability URL, so it is not rate limited and does
/// not depend on the database or the provider.
#[utoipa::path(
    get,
    path = "/health",
    responses((status = 200, description = "The server accepts requests"))
)]
pub async fn get_health() -> impl IntoResponse {
    [(CACHE_CONTROL, "no-store")]
}
