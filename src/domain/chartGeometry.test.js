import { createDayScale, getAxisTicks, spreadPositions } from './chartGeometry';

it.each([
  [0, [0, 1, 2]],
  [3, [0, 2, 4]],
  [34, [0, 20, 40]],
  [104, [0, 60, 120]],
  [42000, [0, 25000, 50000]],
])('gives whole ticks that cover %i', (maxValue, expected) => {
  expect(getAxisTicks(maxValue)).toEqual(expected);
});

describe('createDayScale', () => {
  const area = { left: 20, right: 320, maxLatestX: 260 };

  it('uses the whole width while the latest day leaves room for its labels', () => {
    expect(createDayScale({ ...area, dayCount: 11, latestIndex: 5 }).getX(10)).toBe(320);
  });

  it('narrows when the latest day is the last', () => {
    expect(createDayScale({ ...area, dayCount: 11, latestIndex: 10 }).getX(10)).toBe(260);
  });

  it.each([1, 366])('maps a touch beyond either end of %i days to that end', (dayCount) => {
    const { getIndex } = createDayScale({ ...area, dayCount, latestIndex: 0 });

    expect([getIndex(0), getIndex(400)]).toEqual([0, dayCount - 1]);
  });
});

it('spreads labels apart without passing the maximum', () => {
  expect(spreadPositions([100, 100, 10], { gap: 20, max: 100 })).toEqual([80, 100, 10]);
});
