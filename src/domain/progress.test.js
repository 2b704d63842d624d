import { buildItem, buildSprint } from '../../test/builders';
import vectors from '../../test/vectors/rules.json';
import {
  calculateAverageVelocity,
  calculateReleaseProgress,
  calculateSprintProgress,
} from './progress';

it.each(vectors.sprintProgress)('sums $donePoints/$totalPoints sprint points', (vector) => {
  const { items, ...expected } = vector;
  expect(calculateSprintProgress(items)).toMatchObject(expected);
});

it.each(vectors.releaseProgress)('counts $doneCount/$totalCount release items', (vector) => {
  const { items, ...expected } = vector;
  expect(calculateReleaseProgress(items)).toEqual(expected);
});

it('counts only stories without points as unestimated', () => {
  const items = [buildItem(), buildItem({ points: 0 }), buildItem({ type: 'issue' })];
  expect(calculateSprintProgress(items).unestimatedCount).toBe(1);
});

it('has no velocity before a sprint closes', () => {
  expect(calculateAverageVelocity([buildSprint({ state: 'active' })])).toBeNull();
});

it('averages the six most recently closed sprints', () => {
  const sprints = [100, 1, 2, 3, 4, 5, 6].map((donePoints, index) =>
    buildSprint({ state: 'closed', donePoints, closedAt: `2027-0${index + 1}-01T00:00:00Z` })
  );
  expect(calculateAverageVelocity(sprints)).toBe(3.5);
});
