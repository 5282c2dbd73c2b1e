#[test]
fn committed_document_matches_the_handlers() {
    let rendered = hindworth_server::render_openapi().unwrap();

    assert!(
        rendered.lines().eq(include_str!("../../openapi.json").lines()),
        "openapi.json is stale: run `cargo run --bin export-openapi`",
    );
}
