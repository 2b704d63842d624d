import { screen, waitFor, within } from '@testing-library/react-native';
import { measure } from 'react-native-reanimated';
import { startPan } from './gestures';

// Jest has no layout engine. This lays the Release Board and the Issue Board out on a grid for
// Reanimated's `measure`, which the test file must mock.

const COLUMN_WIDTH = 120;
const CARD_HEIGHT = 60;
const BOARD = { x: 0, y: 0, width: 3 * COLUMN_WIDTH, height: 1000 };

const queryByPrefix = (root, prefix) =>
  root.queryAll(({ props }) => props.testID?.startsWith(prefix));

/** Returns the rect of each card and drop zone by test id. */
function calculateRects(zoneIdsByColumn) {
  const rects = {};
  Object.entries(zoneIdsByColumn).forEach(([column, zoneIds], columnIndex) => {
    const addStack = (testIds, height) =>
      testIds.forEach((testId, index) => {
        rects[testId] = {
          x: columnIndex * COLUMN_WIDTH,
          y: index * height,
          width: COLUMN_WIDTH,
          height,
        };
      });
    const cards = queryByPrefix(screen.getByTestId(`column-${column}`), 'draggable-');
    addStack(
      cards.map(({ props }) => props.testID),
      CARD_HEIGHT
    );
    addStack(
      zoneIds.map((id) => `zone-${id}`),
      BOARD.height / zoneIds.length
    );
  });
  return rects;
}

const getCenter = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });

/**
 * Drags the card of `item` to the drop zone `zoneId`, and waits until it has settled.
 * @param {Record<string, string[]>} zoneIdsByColumn Each column's zones, from the top.
 */
export async function dragCard(zoneIdsByColumn, item, zoneId) {
  const rects = calculateRects(zoneIdsByColumn);
  measure.mockImplementation((ref) => {
    const { x, y, width, height } = rects[ref.current.props.testID] ?? BOARD;
    return { pageX: x, pageY: y, width, height };
  });
  const cardId = `draggable-${item.id}`;
  const pan = await startPan(screen.getByTestId(cardId), getCenter(rects[cardId]));
  await pan.moveTo(getCenter(rects[`zone-${zoneId}`]));
  await pan.release();
  await waitFor(() =>
    expect(screen.queryByTestId('drag-preview', { includeHiddenElements: true })).toBeNull()
  );
}

/** Returns the titles of the mounted cards in `column`, from the top. */
export function listCardTitles(column) {
  const label = /^(?:Story|Issue) \S+, ([^,]+),/;
  return within(screen.getByTestId(`column-${column}`))
    .queryAllByLabelText(label)
    .map(({ props }) => label.exec(props.accessibilityLabel ?? props['aria-label'])[1]);
}
