import { sizes, spacing, typography } from '../../theme';

// Row heights are calculated, not measured. Without them FlatList reaches a distant row only by
// mounting every row before it, and shifts its content as rows are measured.

export const ROW_GAP = spacing.sm;
export const ROW_PADDING = 14;
export const METADATA_HEIGHT = 20;
export const AVATAR_SIZE = 28;

const MAX_FONT_SCALE = 2;
const DIVIDER_HEIGHT = 24;
const POINTS_CHIP_WIDTH = 36;
const CARD_BORDER_WIDTH = 1;
const WIDTH_AROUND_TITLE =
  2 * (spacing.screen + CARD_BORDER_WIDTH + ROW_PADDING + spacing.md) +
  POINTS_CHIP_WIDTH +
  AVATAR_SIZE;

// Advance widths of the card title font, in em, rounded up.
const EM_WIDTHS = new Map(
  Object.entries({
    ' ': 0.2,
    "ijlI'": 0.28,
    'frt1J.,:;!()': 0.41,
    ABCDHKNPRSUVXY0: 0.72,
    'mwGMOQW@#%&': 0.94,
  }).flatMap(([characters, width]) => [...characters].map((character) => [character, width]))
);
const DEFAULT_EM_WIDTH = 0.62;
// CJK characters and emoji start here.
const FIRST_WIDE_CHARACTER = '\u2600';
const WIDE_EM_WIDTH = 1.2;

function countTitleLines(title, availableEmWidth) {
  let emWidth = 0;
  for (const character of title) {
    const isWide = character >= FIRST_WIDE_CHARACTER;
    emWidth += EM_WIDTHS.get(character) ?? (isWide ? WIDE_EM_WIDTH : DEFAULT_EM_WIDTH);
    if (emWidth > availableEmWidth) return 2;
  }
  return 1;
}

/**
 * @param {{width: number, fontScale: number}} viewport
 * @returns {{
 *   getRowSize: (row: object) => {height: number, lineCount: number},
 *   getItemLayout: (rows: object[], index: number) => {index: number, offset: number, length: number},
 * }} Both take rows from `buildBacklogRows`.
 */
export function createRowLayout({ width, fontScale }) {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const { fontSize, lineHeight } = typography.cardTitle;
  const availableEmWidth = (width - WIDTH_AROUND_TITLE) / (fontSize * scale);

  const getRowSize = memoizeByIdentity((row) => {
    if (row.type === 'sprintDivider') return { height: Math.ceil(DIVIDER_HEIGHT * scale) };
    if (row.type === 'doneHeader') return { height: sizes.touchTarget + ROW_GAP };

    const lineCount = countTitleLines(row.title, availableEmWidth);
    const textHeight = Math.ceil((lineCount * lineHeight + METADATA_HEIGHT) * scale);
    return { height: textHeight + 2 * spacing.md + ROW_GAP, lineCount };
  });

  const getItemLayouts = memoizeByIdentity((rows) => {
    let offset = 0;
    return rows.map((row, index) => {
      const layout = { index, offset, length: getRowSize(row).height };
      offset += layout.length;
      return layout;
    });
  });

  return { getRowSize, getItemLayout: (rows, index) => getItemLayouts(rows)[index] };
}

function memoizeByIdentity(calculate) {
  const results = new WeakMap();
  return (argument) => {
    if (!results.has(argument)) results.set(argument, calculate(argument));
    return results.get(argument);
  };
}
