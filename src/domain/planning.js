import { calculateAverageVelocity, calculateSprintProgress } from './progress';
import { sortSprints } from './sprints';

/** Returns the average velocity in whole points, or null until a closed sprint has finished any. */
export function calculateSprintCapacity(sprints) {
  return Math.round(calculateAverageVelocity(sprints) ?? 0) || null;
}

/**
 * Lists the sprints that accept items, the active one first.
 * @param {{sprints: object[], items: object[], selectedItems: object[]}} project
 * @returns {{sprint: object, totalPoints: number, excessPoints: number, isCurrent: boolean}[]}
 *   `excessPoints` is how far the sprint would exceed the capacity with `selectedItems` in it.
 */
export function buildSprintOptions({ sprints, items, selectedItems }) {
  const capacity = calculateSprintCapacity(sprints) ?? Infinity;
  return sortSprints(sprints)
    .filter((sprint) => sprint.state !== 'closed')
    .map((sprint) => {
      const isInSprint = (item) => item.sprintId === sprint.id;
      const addedItems = selectedItems.filter((item) => !isInSprint(item));
      const { totalPoints } = calculateSprintProgress(items.filter(isInSprint));
      const addedPoints = calculateSprintProgress(addedItems).totalPoints;
      return {
        sprint,
        totalPoints,
        excessPoints: Math.max(totalPoints + addedPoints - capacity, 0),
        isCurrent: addedItems.length === 0,
      };
    });
}
