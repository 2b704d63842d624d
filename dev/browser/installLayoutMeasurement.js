import { UIManager } from 'react-native';

function sumScrollOffsets(node, ancestor) {
  const offset = { x: 0, y: 0 };
  for (
    let parent = node.parentElement;
    parent && parent !== ancestor;
    parent = parent.parentElement
  ) {
    offset.x += parent.scrollLeft;
    offset.y += parent.scrollTop;
  }
  return offset;
}

/**
 * Makes `measureLayout` ignore scrolling, as it does on a phone. React Native Web subtracts the
 * scroll offset, so a reorderable list would misplace every row that it measures while scrolled.
 */
export function installLayoutMeasurement() {
  const { measureLayout } = UIManager;
  UIManager.measureLayout = (node, ancestor, onFail, onSuccess) =>
    measureLayout(node, ancestor, onFail, (x, y, width, height) => {
      const offset = sumScrollOffsets(node, ancestor);
      onSuccess(x + offset.x, y + offset.y, width, height);
    });
}
