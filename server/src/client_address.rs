//! The network address that a request came from.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use axum::{
    extract::{ConnectInfo, FromRequestParts},
    http::request::Parts,
};

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

/// One subscriber controls a whole IPv6 /64 network.
const IPV6_NETWORK_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

#[derive(Clone, Copy)]
pub struct ClientAddress(pub IpAddr);

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = ConnectInfo::<SocketAddr>::from_request_parts(parts, state)
            .await
            .map_err(ApiError::internal)?;
        // Each proxy appends its peer, so an entry is reliable only if the hop after it is trusted.
        let mut hops = (parts.headers.get_all("X-Forwarded-For").iter())
            .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
            .rev();
        let mut address = peer.ip().to_canonical();
        while state.trusted_proxies.iter().any(|network| network.contains(&address))
            && let Some(hop) = hops.next().and_then(parse_hop)
        {
            address = hop.to_canonical();
        }
        Ok(Self(match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(address) => (address & IPV6_NETWORK_MASK).into(),
        }))
    }
}

/// Some proxies append the port to the address.
fn parse_hop(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    text.parse().or_else(|_| text.parse().map(|address: SocketAddr| address.ip())).ok()
}
