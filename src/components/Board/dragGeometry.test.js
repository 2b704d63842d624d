import {
  findInsertionSlot,
  findNearestZone,
  getAutoScrollSpeed,
  getCardShift,
  getPreviewRect,
} from './dragGeometry';

describe('findNearestZone', () => {
  const left = { rect: { x: 0, y: 0, width: 100, height: 100 } };
  const right = { rect: { x: 110, y: 0, width: 100, height: 100 } };

  it('returns the zone that contains the point', () => {
    expect(findNearestZone([left, right], { x: 111, y: 50 })).toBe(right);
  });

  it('returns the nearer zone for a point in the gutter', () => {
    expect(findNearestZone([left, right], { x: 103, y: 50 })).toBe(left);
  });

  it('returns null for a point far from every zone', () => {
    expect(findNearestZone([left, right], { x: 50, y: 200 })).toBeNull();
  });
});

describe('findInsertionSlot', () => {
  it.each([
    [-500, { index: 0, top: 0 }],
    [30, { index: 0, top: 0 }],
    [31, { index: 1, top: 60 }],
    [110, { index: 1, top: 60 }],
    [111, { index: 2, top: 160 }],
    [900, { index: 2, top: 160 }],
  ])('returns the nearest slot for a card whose top is at %d', (cardTop, expected) => {
    expect(findInsertionSlot([60, 100], cardTop)).toEqual(expected);
  });

  it('returns the first slot of an empty zone', () => {
    expect(findInsertionSlot([], 80)).toEqual({ index: 0, top: 0 });
  });
});

describe('getCardShift', () => {
  const source = { zoneId: 'todo', index: 1, height: 60 };
  const getShifts = (zoneId, indexes, gap) =>
    indexes.map((index) => getCardShift({ zoneId, index }, source, gap));

  it('moves no card while the gap is at the source', () => {
    expect(getShifts('todo', [0, 2, 3], source)).toEqual([0, 0, 0]);
  });

  it('moves up the cards that a downward drag has passed', () => {
    expect(getShifts('todo', [0, 2, 3], { zoneId: 'todo', index: 2 })).toEqual([0, -60, 0]);
  });

  it('moves down the cards that an upward drag has passed', () => {
    expect(getShifts('todo', [0, 2, 3], { zoneId: 'todo', index: 0 })).toEqual([60, 0, 0]);
  });

  it('closes the source slot when the gap is in another zone', () => {
    expect(getShifts('todo', [0, 2, 3], { zoneId: 'done', index: 0 })).toEqual([0, -60, -60]);
  });

  it('opens the gap in the target zone', () => {
    expect(getShifts('done', [0, 1, 2], { zoneId: 'done', index: 1 })).toEqual([0, 60, 60]);
  });

  it('never moves a card outside a sortable zone', () => {
    const unsortedSource = { zoneId: null, index: 0, height: 60 };
    expect(getCardShift({ zoneId: null, index: 0 }, unsortedSource, unsortedSource)).toBe(0);
  });
});

describe('getAutoScrollSpeed', () => {
  const viewport = { x: 0, y: 100, width: 120, height: 600 };
  const getSpeedAt = (y) => getAutoScrollSpeed({ x: 60, y }, viewport);

  it('is zero away from the edges', () => {
    expect(getSpeedAt(400)).toBe(0);
  });

  it('is negative near the top', () => {
    expect(getSpeedAt(120)).toBeLessThan(0);
  });

  it('grows toward the bottom edge', () => {
    expect(getSpeedAt(690)).toBeGreaterThan(getSpeedAt(650));
  });

  it('stops growing past the edge', () => {
    expect(getSpeedAt(2000)).toBe(getSpeedAt(700));
  });

  it('is zero beside the list', () => {
    expect(getAutoScrollSpeed({ x: 200, y: 690 }, viewport)).toBe(0);
  });
});

describe('getPreviewRect', () => {
  it('keeps the rect of a card that fits a zone', () => {
    const card = { x: 10, y: 20, width: 100, height: 60 };
    expect(getPreviewRect(card, 108, { x: 15, y: 25 })).toEqual(card);
  });

  it('shrinks a wide source to a card centered on the finger', () => {
    const header = { x: 0, y: 20, width: 350, height: 60 };
    const expected = { x: 150, y: 20, width: 100, height: 60 };
    expect(getPreviewRect(header, 108, { x: 200, y: 25 })).toEqual(expected);
  });
});
