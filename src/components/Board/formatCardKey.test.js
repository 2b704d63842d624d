import { formatCardKey } from './formatCardKey';

const PHONE = { iconCount: 1, width: 390, fontScale: 1 };

it.each([
  ['WEB-123', {}, 'WEB-123'],
  ['WEB-12', { width: 360 }, 'WEB-12'],
  ['WEB-12', { width: 320 }, '#12'],
  ['WEB-12', { width: 320, iconCount: 0 }, 'WEB-12'],
  ['WEB-123', { iconCount: 2 }, '#123'],
  ['WEB-12', { fontScale: 2 }, '#12'],
  ['ABCDEF-12345', {}, '#12345'],
  ['ABCDEF-12345', { width: 820 }, 'ABCDEF-12345'],
])('formats %s with %j as %s', (itemKey, layout, expectedKey) => {
  expect(formatCardKey(itemKey, { ...PHONE, ...layout })).toBe(expectedKey);
});
