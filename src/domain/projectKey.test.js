import { suggestProjectKey } from './projectKey';

describe('suggestProjectKey', () => {
  it.each([
    ['Web', 'WEB'],
    ['Shop', 'SHOP'],
    ['Payments', 'PAY'],
    ['Mobile app', 'MA'],
    ["Maya's café", 'MC'],
    ['Équipe', 'EQU'],
    ['a b c d e f g h', 'ABCDEF'],
  ])('suggests a key for %j', (name, expected) => {
    expect(suggestProjectKey(name, [])).toBe(expected);
  });

  it.each(['', 'X', '2027', '中文'])('suggests nothing for %j', (name) => {
    expect(suggestProjectKey(name, [])).toBe('');
  });

  it('skips keys that the workspace already uses', () => {
    expect(suggestProjectKey('Website', ['WEB'])).toBe('WEBS');
  });
});
