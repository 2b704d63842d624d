import { fitBadges } from './fitBadges';

const LINE = { itemKey: 'WEB-12', counterCount: 0, hasStatus: true, hasRelease: true };

it.each([
  [240, { hasStatusLabel: true, hasReleaseLabel: true }],
  [170, { hasStatusLabel: false, hasReleaseLabel: true }],
  [120, { hasStatusLabel: false, hasReleaseLabel: false }],
])('fits both badges into %i dp as %j', (textWidth, expectedLabels) => {
  expect(fitBadges({ ...LINE, textWidth })).toEqual(expectedLabels);
});

it('keeps the label of a lone status badge on a narrow phone', () => {
  const line = { ...LINE, textWidth: 170, counterCount: 1, hasRelease: false };
  expect(fitBadges(line).hasStatusLabel).toBe(true);
});
