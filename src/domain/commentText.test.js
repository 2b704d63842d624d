import * as fc from 'fast-check';

import { parseComment } from './commentText';

const context = { projectKey: 'WEB', members: [{ userId: 'sam', displayName: 'Sam Lee' }] };

const listMarkedSegments = (body, mentions = []) =>
  parseComment({ body, mentions }, context).filter(({ type }) => type !== 'text');

it.each([
  ['See https://example.com/a?b=1.', 'https://example.com/a?b=1'],
  ['(see https://example.com/a)', 'https://example.com/a'],
  ['https://example.com/Cart_(web), yes', 'https://example.com/Cart_(web)'],
  ['Https://example.com/A', 'https://example.com/A'],
  ['www.example.com!', 'https://www.example.com'],
  ['https://example.com/@Sam/WEB-3', 'https://example.com/@Sam/WEB-3'],
])('finds the one link in %j', (body, url) => {
  expect(listMarkedSegments(body, ['sam'])).toMatchObject([{ type: 'link', url }]);
});

it('leaves other schemes as text', () => {
  expect(listMarkedSegments('javascript:alert(1) file:///notes tel:123')).toEqual([]);
});

it("finds the keys of the project's items only", () => {
  expect(listMarkedSegments('web-12, APP-3, COBWEB-4, WEB-5a')).toEqual([
    { type: 'itemKey', text: 'web-12', number: 12 },
  ]);
});

it('marks a name only if the comment mentions that member', () => {
  expect(listMarkedSegments('@Sam Lee look', ['sam'])).toEqual([
    { type: 'mention', text: '@Sam Lee' },
  ]);
  expect(listMarkedSegments('@Sam Lee look')).toEqual([]);
});

it('keeps every character of any comment', () => {
  const parts = ['@', 'Sam', ' ', 'WEB-', '1', 'https://', 'www.', '(', ')', '.', '\n', '😀'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...parts), { maxLength: 30 }), (chosenParts) => {
      const body = chosenParts.join('');
      const segments = parseComment({ body, mentions: ['sam'] }, context);
      expect(segments.map(({ text }) => text).join('')).toBe(body);
    }),
    { seed: 1 }
  );
});
