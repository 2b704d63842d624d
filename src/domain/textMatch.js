// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const EXCERPT_LEAD_LENGTH = 30;
const EXCERPT_LENGTH = 160;

// `normalize` is slow, so it runs once for each distinct character.
const foldedCharacters = new Map();

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    const letter = character.normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
    foldedCharacters.set(character, BASE_LETTERS[letter] ?? letter);
  }
  return foldedCharacters.get(character);
}

/** Returns `text` in lowercase and without accents, for comparison. */
export function foldText(text) {
  return text.toLowerCase().replace(NON_ASCII_PATTERN, foldCharacter);
}

/** Returns the folded words of `query`. */
export function parseTerms(query) {
  return foldText(query).split(/\s+/).filter(Boolean);
}

/** Returns, for each code unit of `foldedText`, whether it is inside an occurrence of a term. */
function markMatches(foldedText, terms) {
  const marks = new Array(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      marks.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + term.length);
    }
  }
  return marks;
}

/**
 * Splits `text` into runs that match one of `terms` and runs that do not.
 * @param {string} text
 * @param {string[]} terms From `parseTerms`.
 * @returns {{text: string, isMatch: boolean}[]}
 */
export function splitByMatches(text, terms) {
  const marks = markMatches(foldText(text), terms);
  const segments = [];
  let foldedIndex = 0;
  for (const character of text) {
    // Folding changes lengths: "ß" becomes two letters, and a combining accent none.
    const foldedLength = foldText(character).length;
    const previous = segments[segments.length - 1];
    const isMatch =
      foldedLength === 0
        ? Boolean(previous?.isMatch)
        : marks.slice(foldedIndex, foldedIndex + foldedLength).includes(true);
    if (previous?.isMatch === isMatch) previous.text += character;
    else segments.push({ text: character, isMatch });
    foldedIndex += foldedLength;
  }
  return segments;
}

/** Returns one line of `text` that starts shortly before its first match, or null without one. */
export function findExcerpt(text, terms) {
  const words = text.split(/\s+/);
  const wordIndex = words.findIndex((word) => terms.some((term) => foldText(word).includes(term)));
  if (wordIndex === -1) return null;

  // A language without spaces puts a whole paragraph in one word, so the cut is by character.
  const [firstSegment] = splitByMatches(words[wordIndex], terms);
  const wordOffset = words.slice(0, wordIndex + 1).join(' ').length - words[wordIndex].length;
  const matchOffset = wordOffset + (firstSegment.isMatch ? 0 : firstSegment.text.length);
  const line = words.join(' ');
  const before = Array.from(line.slice(0, matchOffset));
  const after = Array.from(line.slice(matchOffset)).slice(0, EXCERPT_LENGTH).join('');
  if (before.length <= EXCERPT_LEAD_LENGTH) return `${before.join('')}${after}`.trim();
  const lead = before.slice(-EXCERPT_LEAD_LENGTH).join('');
  return `…${lead.slice(lead.indexOf(' ') + 1)}${after}`;
}
