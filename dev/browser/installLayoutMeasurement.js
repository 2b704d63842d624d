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

/** Makes React Native Web report layouts as a phone does. */
export function installLayoutMeasurement() {
  const { measure, measureLayout } = UIManager;
  // A covered screen keeps its layout. In a browser it is hidden, and would report a size of 0.
  UIManager.measure = (node, onSuccess) =>
    measure(node, (...layout) => node.checkVisibility() && onSuccess(...layout));
  // The scroll offset is not subtracted, or a scrolled reorderable list would misplace its rows.
  UIManager.measureLayout = (node, ancestor, onFail, onSuccess) =>
    measureLayout(node, ancestor, onFail, (x, y, width, height) => {
      const offset = sumScrollOffsets(node, ancestor);
      onSuccess(x + offset.x, y + offset.y, width, height);
    });
}
