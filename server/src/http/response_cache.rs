//! JSON responses that are serialized and compressed once, and then served from memory.

use std::{
    hash::{DefaultHasher, Hash, Hasher},
    io::Read,
    sync::Arc,
    time::{Duration, Instant},
};

use axum::{
    body::Body,
    http::{
        HeaderMap, HeaderValue, StatusCode,
        header::{ACCEPT_ENCODING, CONTENT_ENCODING, CONTENT_TYPE, VARY},
    },
    response::Response,
};
use bytes::Bytes;
use flate2::{
    Compression,
    bufread::{GzDecoder, GzEncoder},
};
use headers::{CacheControl, ETag, HeaderMapExt, IfNoneMatch};
use moka::{Expiry, future::Cache};
use serde::Serialize;
use tokio::sync::Semaphore;

const CAPACITY_BYTES: u64 = 64 * 1024 * 1024;
/// An estimate for the key and the bookkeeping, so that small bodies are bounded too.
const ENTRY_OVERHEAD_BYTES: usize = 1024;

/// Bounds the threads and buffers that a burst of cache misses can take.
static ENCODING_PERMITS: Semaphore = Semaphore::const_new(4);

pub type ResponseCache<Key> = Cache<Key, Arc<CachedResponse>>;

pub struct CachedResponse {
    gzip_body: Bytes,
    etag: ETag,
    expires_at: Instant,
}

struct ResponseExpiry;

impl<Key> Expiry<Key, Arc<CachedResponse>> for ResponseExpiry {
    fn expire_after_create(
        &self,
        _: &Key,
        response: &Arc<CachedResponse>,
        now: Instant,
    ) -> Option<Duration> {
        Some(response.expires_at.saturating_duration_since(now))
    }
}

pub fn build_cache<Key: Eq + Hash + Send + Sync + 'static>() -> ResponseCache<Key> {
    ResponseCache::builder()
        .max_capacity(CAPACITY_BYTES)
        .weigher(|_, response| {
            u32::try_from(response.gzip_body.len() + ENTRY_OVERHEAD_BYTES).unwrap_or(u32::MAX)
        })
        .expire_after(ResponseExpiry)
        .build()
}

impl CachedResponse {
    /// Runs on the blocking pool, because compressing a long history takes milliseconds.
    pub async fn encode_json(body: impl Serialize + Send + 'static, ttl: Duration) -> Self {
        let expires_at = Instant::now() + ttl;
        let _permit = ENCODING_PERMITS.acquire().await.expect("the semaphore is never closed");
        tokio::task::spawn_blocking(move || {
            let json = serde_json::to_vec(&body).expect("a response body should serialize");
            Self {
                gzip_body: read_to_bytes(GzEncoder::new(json.as_slice(), Compression::default())),
                etag: compute_etag(&json),
                expires_at,
            }
        })
        .await
        .expect("response encoding should not panic")
    }

    pub fn to_response(&self, request_headers: &HeaderMap) -> Response {
        let mut response = Response::new(Body::empty());
        let headers = response.headers_mut();
        let remaining_ttl = self.expires_at.saturating_duration_since(Instant::now());
        let max_age = Duration::from_secs(remaining_ttl.as_secs());
        headers.typed_insert(CacheControl::new().with_public().with_max_age(max_age));
        headers.typed_insert(self.etag.clone());
        headers.insert(VARY, HeaderValue::from_static("accept-encoding"));

        let precondition = request_headers.typed_get::<IfNoneMatch>();
        if precondition.is_some_and(|etags| !etags.precondition_passes(&self.etag)) {
            *response.status_mut() = StatusCode::NOT_MODIFIED;
            return response;
        }
        headers.insert(CONTENT_TYPE, HeaderValue::from_static("application/json"));
        let body = if accepts_gzip(request_headers) {
            headers.insert(CONTENT_ENCODING, HeaderValue::from_static("gzip"));
            self.gzip_body.clone()
        } else {
            read_to_bytes(GzDecoder::new(self.gzip_body.as_ref()))
        };
        response.map(|_| Body::from(body))
    }
}

fn read_to_bytes(mut reader: impl Read) -> Bytes {
    let mut buffer = Vec::new();
    reader.read_to_end(&mut buffer).expect("in-memory gzip should not fail");
    // A copy has no spare capacity, which the cache's weigher would not count.
    Bytes::copy_from_slice(&buffer)
}

/// Weak, because the compressed and the plain representation share it.
fn compute_etag(json: &[u8]) -> ETag {
    let mut hasher = DefaultHasher::new();
    hasher.write(json);
    format!("W/\"{:016x}\"", hasher.finish())
        .parse()
        .expect("hexadecimal digits should form a valid ETag")
}

fn accepts_gzip(request_headers: &HeaderMap) -> bool {
    let codings = request_headers.get(ACCEPT_ENCODING).and_then(|value| value.to_str().ok());
    codings.unwrap_or_default().split(',').any(|coding| {
        let (name, weight) = coding.split_once(';').unwrap_or((coding, "q=1"));
        name.trim() == "gzip" && weight.trim().trim_start_matches("q=").parse() != Ok(0.0)
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[tokio::test]
    async fn cache_holds_at_most_64_mib() {
        let cache = build_cache();
        let one_mib_response = Arc::new(CachedResponse {
            gzip_body: vec![0; 1024 * 1024].into(),
            etag: compute_etag(b""),
            expires_at: Instant::now() + Duration::from_hours(1),
        });

        for key in 0..100 {
            cache.insert(key, Arc::clone(&one_mib_response)).await;
        }
        cache.run_pending_tasks().await;

        assert_eq!(cache.entry_count(), 63);
    }
}
