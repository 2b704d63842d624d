//! Settings, read from environment variables.

use std::net::{IpAddr, Ipv4Addr, SocketAddr};

use axum::http::{HeaderValue, Uri};
use sqlx::postgres::PgConnectOptions;

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 3000);

pub struct Config {
    pub database: PgConnectOptions,
    pub jwt_secret: String,
    pub bind_address: SocketAddr,
    pub cors_origins: Vec<HeaderValue>,
}

#[derive(Debug, thiserror::Error)]
#[error("{variable} {reason}")]
pub struct ConfigError {
    variable: &'static str,
    reason: String,
}

/// A lookup of variables by name. An empty value counts as unset.
struct Variables<F>(F);

impl<F: Fn(&str) -> Option<String>> Variables<F> {
    fn parse_optional<T>(
        &self,
        variable: &'static str,
        parse: impl FnOnce(&str) -> Result<T, String>,
    ) -> Result<Option<T>, ConfigError> {
        self.0(variable)
            .filter(|value| !value.is_empty())
            .map(|value| parse(&value).map_err(|reason| ConfigError { variable, reason }))
            .transpose()
    }

    fn parse_required<T>(
        &self,
        variable: &'static str,
        parse: impl FnOnce(&str) -> Result<T, String>,
    ) -> Result<T, ConfigError> {
        self.parse_optional(variable, parse)?
            .ok_or_else(|| ConfigError { variable, reason: "is required".into() })
    }
}

impl Config {
    pub fn parse(get_variable: impl Fn(&str) -> Option<String>) -> Result<Self, ConfigError> {
        let variables = Variables(get_variable);
        Ok(Self {
            database: variables.parse_required("DATABASE_URL", parse_database_url)?,
            jwt_secret: variables.parse_required("JWT_SECRET", parse_jwt_secret)?,
            bind_address: variables
                .parse_optional("BIND_ADDRESS", parse_bind_address)?
                .unwrap_or(DEFAULT_BIND_ADDRESS),
            cors_origins: variables
                .parse_optional("CORS_ORIGINS", |list| list.split(',').map(parse_origin).collect())?
                .unwrap_or_default(),
        })
    }
}

fn parse_database_url(value: &str) -> Result<PgConnectOptions, String> {
    if !value.starts_with("postgres://") && !value.starts_with("postgresql://") {
        return Err("must start with postgres://".into());
    }
    value.parse().map_err(|error| format!("must be a PostgreSQL URL: {error}"))
}

fn parse_jwt_secret(value: &str) -> Result<String, String> {
    if value.len() < MIN_JWT_SECRET_BYTES {
        return Err(format!("must be at least {MIN_JWT_SECRET_BYTES} bytes, got {}", value.len()));
    }
    Ok(value.to_owned())
}

fn parse_bind_address(value: &str) -> Result<SocketAddr, String> {
    value.parse().map_err(|_| {
        format!("must be an IP address and port, such as {DEFAULT_BIND_ADDRESS}, got {value:?}")
    })
}

fn parse_origin(value: &str) -> Result<HeaderValue, String> {
    let origin = value.trim();
    let is_origin = origin.parse::<Uri>().is_ok_and(|uri| {
        uri.scheme().is_some() && uri.path_and_query().is_some_and(|path| path == "/")
    }) && !origin.ends_with('/');
    origin.parse().ok().filter(|_| is_origin).ok_or_else(|| {
        format!("must be comma-separated origins, such as https://example.com, got {origin:?}")
    })
}
