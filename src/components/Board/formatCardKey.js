// A window of this width leaves a card no room for its key: margins, paddings and the accessory.
const FIXED_WIDTH = 176;
const COLUMN_COUNT = 3;
const ICON_WIDTH = 14;
const CHARACTER_WIDTH = 7.2;

/**
 * Returns "WEB-12", or "#12" when the whole key would push the card's accessory to a second line.
 * @param {string} itemKey
 * @param {{iconCount: number, width: number, fontScale: number}} layout `iconCount` icons share
 *   the line, and `width` is the window's.
 */
export function formatCardKey(itemKey, { iconCount, width, fontScale }) {
  const availableWidth = (width - FIXED_WIDTH) / COLUMN_COUNT - iconCount * ICON_WIDTH;
  const isFitting = itemKey.length * CHARACTER_WIDTH * fontScale <= availableWidth;
  return isFitting ? itemKey : itemKey.replace(/^.*-/, '#');
}
