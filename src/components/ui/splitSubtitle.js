const SEPARATOR = ' · ';

/**
 * Splits a subtitle that is longer than `maxLength` into two lines, at the last separator that fits.
 * @param {string} subtitle Such as "Web · 24 stories · 100 pts".
 * @param {number} maxLength
 * @returns {string[]}
 */
export function splitSubtitle(subtitle, maxLength) {
  const index = Math.max(subtitle.lastIndexOf(SEPARATOR, maxLength), subtitle.indexOf(SEPARATOR));
  if (subtitle.length <= maxLength || index === -1) return [subtitle];
  return [subtitle.slice(0, index), subtitle.slice(index + SEPARATOR.length)];
}
