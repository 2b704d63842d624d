import { isFinished } from './status';
import { foldText, parseTerms } from './textMatch';

// An item keeps its identity until it changes, so only edited items are folded again.
const foldedTextsByItem = new WeakMap();

function getFoldedTexts(item) {
  if (!foldedTextsByItem.has(item)) {
    foldedTextsByItem.set(item, {
      title: foldText(item.title),
      description: foldText(item.description),
    });
  }
  return foldedTextsByItem.get(item);
}

/** Folds the texts of `items`, which the first search over them would otherwise have to do. */
export function prepareSearch(items) {
  items.forEach(getFoldedTexts);
}

/** Returns the digits of a query such as "42", "#42", "web-42" or "web-", or null for other text. */
export function parseKeyDigits(query, projectKey) {
  const text = query.trim().toUpperCase();
  if (text === `${projectKey}-`) return '';
  return new RegExp(`^(?:#|${projectKey}[- ]?)?(\\d+)$`).exec(text)?.[1] ?? null;
}

const RELEVANCE = { exactKey: 0, keyPrefix: 1, title: 2, finishedTitle: 3, description: 4 };

function getRelevance(item, terms, keyDigits) {
  if (keyDigits !== null && item.number !== null) {
    const number = String(item.number);
    if (number === keyDigits) return RELEVANCE.exactKey;
    if (number.startsWith(keyDigits)) return RELEVANCE.keyPrefix;
  }
  const { title, description } = getFoldedTexts(item);
  if (terms.every((term) => title.includes(term))) {
    return isFinished(item.status) ? RELEVANCE.finishedTitle : RELEVANCE.title;
  }
  const isMatch = terms.every((term) => title.includes(term) || description.includes(term));
  return isMatch ? RELEVANCE.description : null;
}

/**
 * Returns the items that match `query` by key, or contain each of its words, ignoring case and
 * accents. The most relevant come first, and equally relevant ones keep their order in `items`.
 * @param {object[]} items
 * @param {string} query
 * @param {string} projectKey
 */
export function searchItems(items, query, projectKey) {
  const terms = parseTerms(query);
  const keyDigits = parseKeyDigits(query, projectKey);
  const groups = Object.values(RELEVANCE).map(() => []);
  for (const item of items) {
    const relevance = getRelevance(item, terms, keyDigits);
    if (relevance !== null) groups[relevance].push(item);
  }
  return groups.flat();
}
