//! The pages' files, embedded so that the binary is the whole deployment.

use axum::{
    extract::Path,
    http::header::{CACHE_CONTROL, CONTENT_TYPE},
    response::IntoResponse,
};

use crate::http::error::ApiError;

macro_rules! embed_file {
    ($path:literal, $content_type:literal) => {
        ($path, $content_type, include_bytes!(concat!("../../../static/", $path)))
    };
}

static FILES: &[(&str, &str, &[u8])] = &[
    embed_file!("app-mark.svg", "image/svg+xml"),
    embed_file!("fonts/inter-400.woff2", "font/woff2"),
    embed_file!("fonts/inter-600.woff2", "font/woff2"),
    embed_file!("fonts/source-serif-600.woff2", "font/woff2"),
    embed_file!("link-preview.png", "image/png"),
    embed_file!("site.css", "text/css; charset=utf-8"),
];

pub async fn get_static_file(Path(path): Path<String>) -> Result<impl IntoResponse, ApiError> {
    let &(_, content_type, contents) = FILES
        .iter()
        .find(|(file_path, ..)| *file_path == path)
        .ok_or(ApiError::NotFound("no such file"))?;
    Ok(([(CONTENT_TYPE, content_type), (CACHE_CONTROL, "public, max-age=3600")], contents))
}
