//! The files with which iOS and Android verify that the app may open this host's links.

use std::sync::Arc;

use axum::{Json, extract::State};
use serde_json::{Value, json};

use crate::http::{AppState, error::ApiError};

const APP_ID: &str = "app.hindworth";

pub async fn get_apple_file(State(state): State<Arc<AppState>>) -> Result<Json<Value>, ApiError> {
    let Some(team_id) = &state.links.apple_team_id else {
        return Err(ApiError::NotFound("APPLE_TEAM_ID is not set"));
    };
    Ok(Json(json!({
        "applinks": {
            "details": [{
                "appIDs": [format!("{team_id}.{APP_ID}")],
                "components": [{"/": "/share"}],
            }],
        },
    })))
}

pub async fn get_android_file(State(state): State<Arc<AppState>>) -> Result<Json<Value>, ApiError> {
    let fingerprints = &state.links.android_certificate_fingerprints;
    if fingerprints.is_empty() {
        return Err(ApiError::NotFound("ANDROID_CERTIFICATE_FINGERPRINTS is not set"));
    }
    let fingerprints: Vec<_> = fingerprints.iter().map(|text| text.trim().to_uppercase()).collect();
    Ok(Json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }])))
}
