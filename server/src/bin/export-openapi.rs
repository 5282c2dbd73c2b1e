//! Writes `openapi.json` from the handlers' annotations.

fn main() -> anyhow::Result<()> {
    let output_path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    std::fs::write(output_path, hindworth_server::render_openapi()?)?;
    Ok(())
}
