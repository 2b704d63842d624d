import { findMentions } from './mentions';

/**
 * @typedef {object} CommentSegment
 * @property {'text'|'mention'|'link'|'itemKey'} type
 * @property {string} text
 * @property {string} [url] Of a link.
 * @property {number} [number] Of an item key.
 */

const URL_PATTERN = /\b(?:https?:\/\/|furlong:\/\/|www\.)[^\s<>"，。、（）]+/gi;
const TRAILING_PUNCTUATION = ".,;:!?'’”…";
const OPENING_BRACKETS = { ')': '(', ']': '[' };

/** Drops the sentence's punctuation from the end of `url`, and keeps brackets that it opened. */
function trimUrl(url) {
  let end = url.length;
  const countCharacter = (character) => url.slice(0, end).split(character).length - 1;
  const isUnopened = (character) =>
    character in OPENING_BRACKETS &&
    countCharacter(character) > countCharacter(OPENING_BRACKETS[character]);
  while (TRAILING_PUNCTUATION.includes(url[end - 1]) || isUnopened(url[end - 1])) end -= 1;
  return url.slice(0, end);
}

function findLinks(body) {
  return Array.from(body.matchAll(URL_PATTERN), ({ 0: match, index }) => {
    const text = trimUrl(match);
    // Android matches a scheme in lower case only.
    const url = /^www/i.test(text)
      ? `https://${text}`
      : text.replace(/^\w+/, (scheme) => scheme.toLowerCase());
    return { type: 'link', start: index, end: index + text.length, url };
  });
}

function findItemKeys(body, projectKey) {
  const pattern = new RegExp(`\\b${projectKey}-(\\d{1,9})\\b`, 'gi');
  return Array.from(body.matchAll(pattern), ({ 0: match, 1: digits, index }) => ({
    type: 'itemKey',
    start: index,
    end: index + match.length,
    number: Number(digits),
  }));
}

/**
 * Splits a comment into plain text, mentions, links and the keys of its project's items.
 * @param {{body: string, mentions: string[]}} comment
 * @param {{projectKey: string, members: import('./mentions').Member[]}} context
 * @returns {CommentSegment[]} Their texts concatenate to `body`.
 */
export function parseComment({ body, mentions }, { projectKey, members }) {
  const mentionRanges = findMentions(body, members)
    .filter(({ userIds }) => userIds.some((id) => mentions.includes(id)))
    .map(({ start, end }) => ({ type: 'mention', start, end }));
  const ranges = [...findLinks(body), ...mentionRanges, ...findItemKeys(body, projectKey)];

  const segments = [];
  let index = 0;
  ranges.sort((first, second) => first.start - second.start);
  for (const { start, end, ...segment } of ranges) {
    if (start < index) continue;
    segments.push({ type: 'text', text: body.slice(index, start) });
    segments.push({ ...segment, text: body.slice(start, end) });
    index = end;
  }
  return [...segments, { type: 'text', text: body.slice(index) }].filter(({ text }) => text !== '');
}
