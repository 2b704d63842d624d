import { jwtDecode } from 'jwt-decode';

const REFRESH_AGE_MS = 24 * 60 * 60 * 1000;

/** A token that cannot be decoded counts as expired. */
export function isTokenExpired(token) {
  try {
    return jwtDecode(token).exp * 1000 <= Date.now();
  } catch {
    return true;
  }
}

/** True once the token is a day old, so a session in daily use never expires. */
export function shouldRefreshToken(token) {
  return Date.now() - jwtDecode(token).iat * 1000 >= REFRESH_AGE_MS;
}
