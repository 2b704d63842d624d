import { createHash } from 'node:crypto';

/** Returns random helpers whose results depend only on `seed`. */
export function createRandom(seed) {
  const hashText = (text) => createHash('md5').update(`${seed}:${text}`).digest('hex');
  let state = parseInt(hashText('state').slice(0, 8), 16) || 1;
  let idCount = 0;

  // Xorshift32.
  function getFraction() {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  }

  const getInteger = (limit) => Math.floor(getFraction() * limit);

  return {
    getFraction,
    /** A factor that is fixed for `name`, so that each seed favors a few kinds of edit. */
    getBias: (name) => [0.1, 0.1, 1, 10][parseInt(hashText(name)[0], 16) % 4],
    /** From 0 up to, but not including, `limit`. */
    getInteger,
    isTrue: (probability) => getFraction() < probability,
    /** Undefined for an empty list. */
    pick: (values) => values[getInteger(values.length)],
    pickWeighted(choices) {
      let remainder = getFraction() * choices.reduce((sum, { weight }) => sum + weight, 0);
      return choices.find(({ weight }) => (remainder -= weight) < 0);
    },
    createId() {
      idCount += 1;
      return hashText(idCount).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
    },
  };
}
