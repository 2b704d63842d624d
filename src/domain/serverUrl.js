/**
 * Converts a typed server address to a base URL without a trailing slash. The scheme defaults to
 * https. Credentials, a query and a fragment are refused.
 * @param {string} address
 * @returns {string | null} `null` when `address` is not an HTTP or HTTPS address.
 */
export function parseServerUrl(address) {
  const trimmedAddress = address.trim();
  if (/\s/.test(trimmedAddress)) return null;
  try {
    const hasScheme = trimmedAddress.includes('://');
    const url = new URL(hasScheme ? trimmedAddress : `https://${trimmedAddress}`);
    if (!['http:', 'https:'].includes(url.protocol)) return null;
    if (url.username || url.password || url.search || url.hash) return null;
    return `${url.origin}${url.pathname.replace(/\/+$/, '')}`;
  } catch {
    return null;
  }
}

/** Omits the default scheme, so `parseServerUrl` restores the same URL. */
export function formatServerUrl(serverUrl) {
  return serverUrl.replace(/^https:\/\//, '');
}
