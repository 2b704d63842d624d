const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Returns three whole, round ticks from 0. The last is at least `maxValue`, and never 0. */
export function getAxisTicks(maxValue) {
  const minStep = Math.max(maxValue / 2, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = STEP_MULTIPLIERS.map((multiplier) => multiplier * magnitude).find(
    (candidate) => candidate >= minStep && Number.isInteger(candidate)
  );
  return [0, step, 2 * step];
}

/**
 * Maps day indexes to x and back. The last day is at `right`, or further left when that is what
 * keeps `latestIndex` at or before `maxLatestX`, which leaves room for its labels.
 * @param {{dayCount: number, latestIndex: number, left: number, right: number, maxLatestX: number}} options
 */
export function createDayScale({ dayCount, latestIndex, left, right, maxLatestX }) {
  const lastIndex = dayCount - 1;
  const dayWidth = Math.min(
    (right - left) / Math.max(lastIndex, 1),
    latestIndex > 0 ? (maxLatestX - left) / latestIndex : Infinity
  );
  return {
    getX: (index) => left + index * dayWidth,
    getIndex: (x) => Math.min(Math.max(Math.round((x - left) / dayWidth), 0), lastIndex),
  };
}

/**
 * Moves `positions` so that they are `gap` apart and none exceeds `max`. Of two equal positions,
 * the earlier one ends up smaller.
 */
export function spreadPositions(positions, { gap, max }) {
  const entries = positions.map((position, index) => ({ position, index }));
  entries.sort((first, second) => first.position - second.position || first.index - second.index);
  const result = [];
  let previous = -Infinity;
  entries.forEach(({ position, index }, order) => {
    const limit = max - (entries.length - 1 - order) * gap;
    previous = Math.min(Math.max(position, previous + gap), limit);
    result[index] = previous;
  });
  return result;
}

/** Returns the `points` attribute of a polyline. */
export function formatPolyline(points) {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}
