import { sizes, spacing, typography } from '../../theme';
import { estimateLineCount } from './estimateLineCount';

// Row heights are calculated, not measured. Without them FlatList reaches a distant row only by
// mounting every row before it, and shifts its content as rows are measured.

export const ROW_GAP = spacing.sm;
export const ROW_PADDING = 14;
export const METADATA_HEIGHT = 20;
export const AVATAR_SIZE = 28;

const MAX_FONT_SCALE = 2;
const MAX_TITLE_LINES = 2;
const DIVIDER_HEIGHT = 24;
const POINTS_CHIP_WIDTH = 36;
const CARD_BORDER_WIDTH = 1;
const WIDTH_AROUND_TITLE =
  2 * (spacing.screen + CARD_BORDER_WIDTH + ROW_PADDING + spacing.md) +
  POINTS_CHIP_WIDTH +
  AVATAR_SIZE;

/**
 * @param {{width: number, fontScale: number}} viewport
 * @returns {{
 *   textWidth: number,
 *   getRowSize: (row: object) => {height: number, lineCount: number},
 *   getItemLayout: (rows: object[], index: number) => {index: number, offset: number, length: number},
 * }} `textWidth` is a title's width divided by the font scale. The functions take rows from
 *   `buildBacklogRows`.
 */
export function createRowLayout({ width, fontScale }) {
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const { fontSize, lineHeight } = typography.cardTitle;
  const textWidth = (width - WIDTH_AROUND_TITLE) / scale;
  const availableEmWidth = textWidth / fontSize;
  // Large text gets more lines, so that about as much of a title stays readable.
  const maxLineCount = Math.round(MAX_TITLE_LINES * scale);

  const getRowSize = memoizeByIdentity((row) => {
    if (row.type === 'sprintDivider') return { height: Math.ceil(DIVIDER_HEIGHT * scale) };
    if (row.type === 'doneHeader') return { height: sizes.touchTarget + ROW_GAP };

    const lineCount = Math.min(estimateLineCount(row.title, availableEmWidth), maxLineCount);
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

  return { textWidth, getRowSize, getItemLayout: (rows, index) => getItemLayouts(rows)[index] };
}

function memoizeByIdentity(calculate) {
  const results = new WeakMap();
  return (argument) => {
    if (!results.has(argument)) results.set(argument, calculate(argument));
    return results.get(argument);
  };
}
