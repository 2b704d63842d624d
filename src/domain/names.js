/** Returns the first word of `displayName`. */
export function getFirstName(displayName) {
  return displayName.trim().split(/\s+/)[0];
}
