// Advance widths of the card title font, in em, rounded up. A low estimate would cut a title short.
const EM_WIDTHS = new Map(
  Object.entries({
    ' ': 0.18,
    ijl: 0.26,
    "I'": 0.32,
    'r.,:!()’': 0.38,
    'ftJ1;[]{}|': 0.42,
    'sz"/': 0.52,
    'xLT7*“”': 0.56,
    'akvZ?': 0.585,
    'hnuyEF2-': 0.6,
    ce3569: 0.615,
    'goPS48$–': 0.655,
    'bdpqKRXY+<=>^_~': 0.68,
    ABUV0: 0.72,
    DHN: 0.745,
    'CG&€…': 0.81,
    wMOQ: 0.895,
    'm@#': 0.93,
  }).flatMap(([characters, width]) => [...characters].map((character) => [character, width]))
);
const LOWER_CASE_EM_WIDTH = 0.75;
// The widest capitals, and CJK characters.
const FULL_EM_WIDTH = 1.05;
const EMOJI_EM_WIDTH = 1.4;
const EMOJI = /[\u2300-\u2bff\u{10000}-\u{10ffff}]/u;

function estimateCharacterWidth(character) {
  // An accented letter is as wide as its base letter.
  const width = EM_WIDTHS.get(character) ?? EM_WIDTHS.get(character.normalize('NFD')[0]);
  if (width) return width;
  if (EMOJI.test(character)) return EMOJI_EM_WIDTH;
  return character === character.toUpperCase() ? FULL_EM_WIDTH : LOWER_CASE_EM_WIDTH;
}

/** Returns how many lines of `lineEmWidth` a card title takes when it wraps at spaces. */
export function estimateLineCount(title, lineEmWidth) {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of title.split(' ')) {
    let wordWidth = 0;
    for (const character of word) wordWidth += estimateCharacterWidth(character);
    if (usedWidth > 0 && usedWidth + wordWidth > lineEmWidth) {
      lineCount += 1;
      usedWidth = 0;
    }
    // A word that is longer than a line breaks inside.
    lineCount += Math.floor(wordWidth / lineEmWidth);
    usedWidth += (wordWidth % lineEmWidth) + EM_WIDTHS.get(' ');
  }
  return lineCount;
}
