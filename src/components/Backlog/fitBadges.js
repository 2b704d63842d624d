// Typical widths in dp at the default font scale, each with the gap before it.
const KEY_CHARACTER_WIDTH = 7.5;
const COUNT_WIDTH = 38;
const STATUS_BADGE_WIDTH = 80;
const RELEASE_BADGE_WIDTH = 90;
const ICON_WIDTH = 22;

/**
 * Chooses the badges of a row's one metadata line that keep their label. The others become icons.
 * @param {object} line
 * @param {number} line.textWidth The line's width, divided by the font scale.
 * @param {string} line.itemKey
 * @param {number} line.counterCount How many of the task and comment counts it shows.
 * @param {boolean} line.hasStatus
 * @param {boolean} line.hasRelease
 * @returns {{hasStatusLabel: boolean, hasReleaseLabel: boolean}}
 */
export function fitBadges({ textWidth, itemKey, counterCount, hasStatus, hasRelease }) {
  const freeWidth = textWidth - itemKey.length * KEY_CHARACTER_WIDTH - counterCount * COUNT_WIDTH;
  // A status icon says as much as its label, so the release's name is fitted first.
  const hasReleaseLabel =
    hasRelease && freeWidth >= RELEASE_BADGE_WIDTH + (hasStatus ? ICON_WIDTH : 0);
  const releaseWidth = hasReleaseLabel ? RELEASE_BADGE_WIDTH : Number(hasRelease) * ICON_WIDTH;
  return {
    hasStatusLabel: hasStatus && freeWidth - releaseWidth >= STATUS_BADGE_WIDTH,
    hasReleaseLabel,
  };
}
