import { getMovePosition } from './reorder';

const rows = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

describe('getMovePosition', () => {
  it('puts a row that moves down after the row above it', () => {
    expect(getMovePosition(rows, 'a', 1)).toEqual({ afterId: 'b' });
  });

  it('puts a row that moves up after the row above it', () => {
    expect(getMovePosition(rows, 'c', 1)).toEqual({ afterId: 'a' });
  });

  it('puts a row that becomes first before the row below it', () => {
    expect(getMovePosition(rows, 'c', 0)).toEqual({ beforeId: 'a' });
  });

  it.each([
    ['the index is unchanged', 'b', 1],
    ['the index is negative', 'a', -1],
    ['the index is past the end', 'c', 3],
    ['the row is absent', 'x', 0],
  ])('returns null when %s', (_, id, toIndex) => {
    expect(getMovePosition(rows, id, toIndex)).toBeNull();
  });
});
