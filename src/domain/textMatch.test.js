import { findExcerpt, foldText, parseTerms, splitByMatches } from './textMatch';

const getMatchedTexts = (text, query) =>
  splitByMatches(text, parseTerms(query))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);

it.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['STRAẞE', 'strasse'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['Don’t', "don't"],
  ['中文', '中文'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

describe('splitByMatches', () => {
  it('marks each term in the original spelling', () => {
    expect(getMatchedTexts('Résumé of the Café', 'cafe resume')).toEqual(['Résumé', 'Café']);
  });

  it('keeps offsets after characters whose folded length differs', () => {
    expect(getMatchedTexts('Große 🛒 Cafe\u0301 menu', 'cafe')).toEqual(['Cafe\u0301']);
  });

  it('treats pattern characters as text', () => {
    expect(getMatchedTexts('Fix (a.*) and abc', '(a.*')).toEqual(['(a.*']);
  });

  it('keeps the whole text', () => {
    const segments = splitByMatches('Größe ändern', ['ss', 'and']);
    expect(segments.map((segment) => segment.text).join('')).toBe('Größe ändern');
  });
});

describe('findExcerpt', () => {
  it('starts at a word shortly before the match', () => {
    const text = `${'filler '.repeat(20)}then\nthe coupon fails`;
    expect(findExcerpt(text, ['coupon'])).toBe('…filler filler then the coupon fails');
  });

  it('reaches a match deep in text without spaces', () => {
    expect(findExcerpt(`${'文'.repeat(500)}支付`, ['支付'])).toBe(`…${'文'.repeat(30)}支付`);
  });

  it('returns null without a match', () => {
    expect(findExcerpt('Gift cards', ['coupon'])).toBeNull();
  });
});
