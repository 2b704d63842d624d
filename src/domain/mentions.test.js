import { findMentionQuery, getMentionedIds, insertMention, suggestMembers } from './mentions';

const sam = { userId: 'sam', displayName: 'Sam Lee' };
const samantha = { userId: 'samantha', displayName: 'Samantha Ray' };
const samPark = { userId: 'park', displayName: 'Sam Park' };
const zoe = { userId: 'zoe', displayName: 'Zoë Åberg' };

describe('getMentionedIds', () => {
  it.each([
    ['@Sam, see this', ['sam']],
    ['(@sam lee) and @SAM again', ['sam']],
    ['@Samantha', ['samantha']],
    ['@zoë!', ['zoe']],
    ['@Sammy, @Sam_bot, @Samé', []],
    ['maya@Sam.example', []],
  ])('reads %j', (text, expected) => {
    expect(getMentionedIds(text, [sam, samantha, zoe], [])).toEqual(expected);
  });

  it('resolves a shared first name only through a pick', () => {
    expect(getMentionedIds('@Sam', [sam, samPark], [])).toEqual([]);
    expect(getMentionedIds('@Sam', [sam, samPark], ['park'])).toEqual(['park']);
  });

  it('drops a pick whose name was replaced', () => {
    expect(getMentionedIds('@Sam Park', [sam, samPark], ['sam'])).toEqual(['park']);
  });
});

describe('findMentionQuery', () => {
  it.each([
    ['Hi @|', { start: 3, end: 4, prefix: '' }],
    ['@|look', { start: 0, end: 1, prefix: '' }],
    ['Hi @S|a, look', { start: 3, end: 6, prefix: 'S' }],
    ['@Sam L|', { start: 0, end: 6, prefix: 'Sam L' }],
    ['@Sam |', null],
    ['@Sam\nL|', null],
    ['maya@|', null],
    ['|@Sam', null],
  ])('reads %j, with the cursor at the bar', (markedText, expected) => {
    const text = markedText.replace('|', '');
    expect(findMentionQuery(text, markedText.indexOf('|'))).toEqual(expected);
  });
});

it('suggests members by the start of any name, ignoring case and accents', () => {
  expect(suggestMembers([sam, samantha, zoe], 'a')).toEqual([zoe]);
  expect(suggestMembers([sam, samantha, zoe], 'SAM')).toEqual([sam, samantha]);
});

it.each([
  ['the first name', [sam, samantha], { text: 'Hi @Sam look', cursor: 8 }],
  [
    'the display name if the first is shared',
    [sam, samPark],
    { text: 'Hi @Sam Lee look', cursor: 12 },
  ],
])('inserts %s at the cursor', (description, members, expected) => {
  const text = 'Hi @S look';
  expect(insertMention(text, findMentionQuery(text, 5), sam, members)).toEqual(expected);
});
