import { screen } from '@testing-library/react-native';
import { measure } from 'react-native-reanimated';

import { findAncestor } from './findAncestor';

// Jest has no layout engine. This lays the Scrum Board out on a grid for Reanimated's `measure`,
// which the test file must mock.

const COLUMNS = ['todo', 'in_progress', 'done'];
const COLUMN_WIDTH = 120;
const HEADER_HEIGHT = 60;
const CARD_HEIGHT = 60;
export const LANE_HEIGHT = 300;
export const BOARD = { x: 0, y: 0, width: COLUMNS.length * COLUMN_WIDTH, height: 1000 };

// Screen coordinates differ from the board's, as they do under a header.
const BOARD_PAGE_Y = 100;

const hasTestIdPrefix = (prefix) => (element) => element.props.testID?.startsWith(prefix);
const isLane = (element) => /^lane-(?!list)/.test(element.props.testID);

function getLaneTop(element) {
  return screen.root.queryAll(isLane).indexOf(findAncestor(element, isLane)) * LANE_HEIGHT;
}

function getZoneRect(zone) {
  const [column, storyId] = zone.props.testID.replace('zone-', '').split(':');
  const columnRect = { ...BOARD, x: COLUMNS.indexOf(column) * COLUMN_WIDTH, width: COLUMN_WIDTH };
  if (!storyId) return columnRect;
  const y = getLaneTop(zone) + HEADER_HEIGHT;
  return { ...columnRect, y, height: LANE_HEIGHT - HEADER_HEIGHT };
}

/** A draggable outside every cell is laid out as a lane header. */
function getDraggableRect(draggable) {
  const zone = findAncestor(draggable, hasTestIdPrefix('zone-'));
  if (!zone) return { ...BOARD, y: getLaneTop(draggable), height: HEADER_HEIGHT };
  const zoneRect = getZoneRect(zone);
  const index = zone.queryAll(hasTestIdPrefix('draggable-')).indexOf(draggable);
  return { ...zoneRect, y: zoneRect.y + index * CARD_HEIGHT, height: CARD_HEIGHT };
}

function getRect(testId) {
  if (!testId) return BOARD;
  const [element] = screen.root.queryAll(({ props }) => props.testID === testId);
  return testId.startsWith('zone-') ? getZoneRect(element) : getDraggableRect(element);
}

export function mockBoardLayout() {
  measure.mockImplementation((ref) => {
    const { x, y, width, height } = getRect(ref.current.props.testID);
    return { pageX: x, pageY: y + BOARD_PAGE_Y, width, height };
  });
}

/** Returns the center of the card or the lane header of `item`, on the unscrolled board. */
export function getItemPoint(item) {
  const { x, y, width, height } = getRect(`draggable-${item.id}`);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the center of a slot in the lane of `story`, on the unscrolled board. */
export function getSlotPoint(story, column, index = 0) {
  const { x, y } = getRect(`zone-${column}:${story.id}`);
  return { x: x + COLUMN_WIDTH / 2, y: y + (index + 0.5) * CARD_HEIGHT };
}
