use furlong_server::config::{Config, ConfigError};

fn parse_with(variable: &str, value: &str) -> Result<Config, ConfigError> {
    Config::parse(|name| match name {
        _ if name == variable => Some(value.to_owned()),
        "DATABASE_URL" => Some("postgres:///furlong".to_owned()),
        "JWT_SECRET" => Some("x".repeat(32)),
        "SMTP_URL" if variable == "MAIL_FROM" => Some("smtp://localhost".to_owned()),
        _ => None,
    })
}

#[test]
fn defaults_bind_to_loopback_and_trust_no_origin_or_proxy() {
    let config = parse_with("BIND_ADDRESS", "").unwrap();

    assert_eq!(config.bind_address.to_string(), "127.0.0.1:3000");
    assert!(config.cors_origins.is_empty());
    assert!(config.trusted_proxies.is_empty());
}

#[test]
fn cors_origins_is_a_comma_separated_list() {
    let config =
        parse_with("CORS_ORIGINS", "https://a.example.com, http://localhost:8081").unwrap();

    assert_eq!(config.cors_origins, ["https://a.example.com", "http://localhost:8081"]);
}

#[test]
fn error_names_the_missing_or_invalid_variable() {
    for (variable, value) in [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "mysql://localhost/furlong"),
        ("JWT_SECRET", ""),
        ("JWT_SECRET", "too short"),
        ("BIND_ADDRESS", "3000"),
        ("SMTP_URL", "https://example.com"),
        ("MAIL_FROM", ""),
        ("MAIL_FROM", "Furlong"),
        ("TRUSTED_PROXIES", "proxy"),
        ("CORS_ORIGINS", "*"),
        ("CORS_ORIGINS", "https://example.com/"),
    ] {
        let error = parse_with(variable, value).err().expect(value);
        assert!(error.to_string().starts_with(variable), "{error}");
    }
}
