/** Returns "WEB-12", or "WEB-…" while `number` is null because the server has not assigned it. */
export function formatItemKey(projectKey, number) {
  return `${projectKey}-${number ?? '…'}`;
}
