import { createRowLayout } from './rowLayout';

const PHONE = { width: 390, fontScale: 1 };
const buildRow = (title) => ({ type: 'story', title });
const getLineCount = (title, viewport = PHONE) =>
  createRowLayout(viewport).getRowSize(buildRow(title)).lineCount;

describe('createRowLayout', () => {
  it.each([
    ['Email a receipt after checkout', 1],
    ['Sort search results by unit price', 1],
    ['Show stock level on the product page', 2],
    ['W'.repeat(200), 2],
    ['o'.repeat(25), 2],
    ['Ж'.repeat(18), 2],
    ['⏰'.repeat(13), 2],
    ['保存したカードで支払えるようにしてください', 2],
  ])('gives "%s" %i title lines on a phone', (title, expectedLineCount) => {
    expect(getLineCount(title)).toBe(expectedLineCount);
  });

  it('wraps a title sooner on a narrow screen', () => {
    expect(getLineCount('Email a receipt after checkout', { ...PHONE, width: 320 })).toBe(2);
  });

  it('makes room for text at 200% font scale', () => {
    const { getRowSize } = createRowLayout({ ...PHONE, fontScale: 2 });
    expect(getRowSize(buildRow('Pay with a saved card'))).toEqual({ height: 152, lineCount: 2 });
  });

  it('gives a long title four lines at 200% font scale', () => {
    expect(getLineCount('word '.repeat(40), { ...PHONE, fontScale: 2 })).toBe(4);
  });

  it('offsets a row by the heights of the rows before it', () => {
    const rows = [buildRow('A'), buildRow('W'.repeat(200)), buildRow('C')];
    expect(createRowLayout(PHONE).getItemLayout(rows, 2)).toEqual({
      index: 2,
      offset: 72 + 92,
      length: 72,
    });
  });
});
