//! Prints the OpenAPI document.

fn main() -> Result<(), serde_json::Error> {
    println!("{}", furlong_server::openapi::build_document().to_pretty_json()?);
    Ok(())
}
