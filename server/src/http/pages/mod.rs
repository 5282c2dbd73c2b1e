//! Routes for browsers and operating systems. They are not part of the OpenAPI document.

mod app_association;
mod language;
mod privacy;
mod question;
mod share;
mod static_files;
mod translations;

use std::sync::Arc;

use askama::Template;
use axum::{
    Router,
    http::header::{CONTENT_SECURITY_POLICY, REFERRER_POLICY, VARY},
    response::{Html, IntoResponse, Response},
    routing::get,
};

use super::AppState;

pub fn build_router() -> Router<Arc<AppState>> {
    Router::new()
        .route("/share", get(share::get_share_page))
        .route("/privacy", get(privacy::get_privacy_page))
        .route("/static/{*path}", get(static_files::get_static_file))
        .route("/.well-known/apple-app-site-association", get(app_association::get_apple_file))
        .route("/.well-known/assetlinks.json", get(app_association::get_android_file))
}

fn render_page(template: &impl Template) -> Response {
    let headers = [
        (VARY, "accept-language"),
        (CONTENT_SECURITY_POLICY, "default-src 'self'; script-src 'none'; frame-ancestors 'none'"),
        // A share URL holds tickers and an amount, which the stores must not receive.
        (REFERRER_POLICY, "no-referrer"),
    ];
    let html = template.render().expect("rendering to a string should not fail");
    (headers, Html(html)).into_response()
}
