import { foldText } from './textMatch';

const MIN_KEY_LENGTH = 2;
const MAX_KEY_LENGTH = 6;
const SHORT_WORD_LENGTH = 4;
const ABBREVIATION_LENGTH = 3;

/**
 * Suggests an unused key: the initials of several words, a short word whole, or the start of a
 * long one.
 * @param {string} name
 * @param {string[]} usedKeys
 * @returns {string} Empty when `name` yields no valid, unused key.
 */
export function suggestProjectKey(name, usedKeys) {
  const words =
    foldText(name)
      .replaceAll("'", '')
      .toUpperCase()
      .match(/[A-Z]+/g) ?? [];
  const letters = words.join('');
  const initials = words.map((word) => word[0]).join('');
  const firstLength = letters.length <= SHORT_WORD_LENGTH ? letters.length : ABBREVIATION_LENGTH;

  const candidates = [initials.slice(0, MAX_KEY_LENGTH)];
  for (let length = firstLength; length <= MAX_KEY_LENGTH; length += 1) {
    candidates.push(letters.slice(0, length));
  }
  return candidates.find((key) => key.length >= MIN_KEY_LENGTH && !usedKeys.includes(key)) ?? '';
}
