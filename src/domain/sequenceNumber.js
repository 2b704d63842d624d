const NUMBER_PATTERN = /\b\d{1,3}\b/;

/**
 * Returns N for a default name such as "Sprint N": one more than the highest number in `names`,
 * or than their count. Longer numbers are years or dates, not positions in the sequence.
 * @param {string[]} names
 */
export function getNextSequenceNumber(names) {
  const numbers = names.map((name) => Number(name.match(NUMBER_PATTERN)?.[0] ?? 0));
  return Math.max(names.length, ...numbers) + 1;
}
