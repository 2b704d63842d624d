//! Settings, read from environment variables.

use std::{
    net::{IpAddr, Ipv4Addr, SocketAddr},
    path::PathBuf,
};

use axum::http::{HeaderValue, Uri};
use ipnet::IpNet;
use lettre::{
    AsyncSmtpTransport, Tokio1Executor, message::Mailbox,
    transport::smtp::AsyncSmtpTransportBuilder,
};
use sqlx::postgres::PgConnectOptions;

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_BIND_ADDRESS: SocketAddr = SocketAddr::new(IpAddr::V4(Ipv4Addr::LOCALHOST), 3000);
const DEFAULT_STORAGE_DIRECTORY: &str = "./storage";

pub struct Config {
    pub database: PgConnectOptions,
    pub jwt_secret: String,
    pub bind_address: SocketAddr,
    pub cors_origins: Vec<HeaderValue>,
    pub storage_directory: PathBuf,
    /// The peers whose `X-Forwarded-For` header is believed.
    pub trusted_proxies: Vec<IpNet>,
    pub mail: Option<MailConfig>,
}

pub struct MailConfig {
    pub transport: AsyncSmtpTransportBuilder,
    pub from: Mailbox,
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
        let mail = match variables.parse_optional("SMTP_URL", parse_smtp_url)? {
            Some(transport) => Some(MailConfig {
                transport,
                from: variables.parse_required("MAIL_FROM", parse_mailbox)?,
            }),
            None => None,
        };
        Ok(Self {
            database: variables.parse_required("DATABASE_URL", parse_database_url)?,
            jwt_secret: variables.parse_required("JWT_SECRET", parse_jwt_secret)?,
            bind_address: variables
                .parse_optional("BIND_ADDRESS", parse_bind_address)?
                .unwrap_or(DEFAULT_BIND_ADDRESS),
            cors_origins: variables
                .parse_optional("CORS_ORIGINS", |list| list.split(',').map(parse_origin).collect())?
                .unwrap_or_default(),
            storage_directory: variables
                .parse_optional("STORAGE_DIRECTORY", |path| Ok(path.into()))?
                .unwrap_or_else(|| DEFAULT_STORAGE_DIRECTORY.into()),
            trusted_proxies: variables
                .parse_optional("TRUSTED_PROXIES", |list| {
                    list.split(',').map(parse_network).collect()
                })?
                .unwrap_or_default(),
            mail,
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

/// The error omits `value`, which can hold a password.
fn parse_smtp_url(value: &str) -> Result<AsyncSmtpTransportBuilder, String> {
    AsyncSmtpTransport::<Tokio1Executor>::from_url(value)
        .map_err(|_| "must be an SMTP URL, such as smtps://user:password@smtp.example.com".into())
}

fn parse_mailbox(value: &str) -> Result<Mailbox, String> {
    value.parse().map_err(|_| {
        format!("must be a sender, such as Furlong <furlong@example.com>, got {value:?}")
    })
}

fn parse_network(value: &str) -> Result<IpNet, String> {
    let network = value.trim();
    network.parse().or_else(|_| network.parse::<IpAddr>().map(IpNet::from)).map_err(|_| {
        format!(
            "must be comma-separated addresses or networks, such as 10.0.0.0/8, got {network:?}"
        )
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
