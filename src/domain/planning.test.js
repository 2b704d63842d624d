import { buildItem, buildSprint } from '../../test/builders';
import { buildSprintOptions, calculateSprintCapacity } from './planning';

const buildClosedSprint = (donePoints) =>
  buildSprint({ state: 'closed', closedAt: '2027-01-01T00:00:00Z', donePoints });

describe('calculateSprintCapacity', () => {
  it('rounds the average velocity to whole points', () => {
    expect(calculateSprintCapacity([buildClosedSprint(20), buildClosedSprint(25)])).toBe(23);
  });

  it('returns null before a sprint has closed', () => {
    expect(calculateSprintCapacity([buildSprint({ state: 'active' })])).toBeNull();
  });

  it('returns null when closed sprints finished no points', () => {
    expect(calculateSprintCapacity([buildClosedSprint(0)])).toBeNull();
  });
});

describe('buildSprintOptions', () => {
  const planned = buildSprint({ state: 'planned' });
  const active = buildSprint({ state: 'active' });
  const sprints = [buildClosedSprint(10), planned, active];
  const inActive = buildItem({ type: 'story', points: 8, sprintId: active.id });
  const unplanned = buildItem({ type: 'story', points: 5 });
  const items = [inActive, unplanned];

  it('lists the active sprint first and omits closed sprints', () => {
    const options = buildSprintOptions({ sprints, items, selectedItems: [unplanned] });
    expect(options.map((option) => option.sprint)).toEqual([active, planned]);
  });

  it('reports the points by which the selection would exceed the capacity', () => {
    expect(buildSprintOptions({ sprints, items, selectedItems: [unplanned] })).toMatchObject([
      { totalPoints: 8, excessPoints: 3 },
      { totalPoints: 0, excessPoints: 0 },
    ]);
  });

  it('counts a story that is already in the sprint once', () => {
    const [option] = buildSprintOptions({ sprints, items, selectedItems: [inActive] });
    expect(option).toMatchObject({ totalPoints: 8, excessPoints: 0, isCurrent: true });
  });

  it('reports no excess before a sprint has closed', () => {
    const [option] = buildSprintOptions({ sprints: [active], items, selectedItems: [unplanned] });
    expect(option.excessPoints).toBe(0);
  });
});
