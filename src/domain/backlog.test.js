import {
  buildBacklogRows,
  countStoriesInOneSprint,
  filterStories,
  getMoveTargets,
  haveSameLayout,
  NO_FILTERS,
  selectStoriesByView,
} from './backlog';
import { buildItem } from '../../test/builders';

const buildStory = (id, fields) => buildItem({ id, type: 'story', ...fields });
const buildEstimates = (estimates) => estimates.map((points) => ({ points }));
const getIds = (rows) => rows.map((row) => row.id);

describe('selectStoriesByView', () => {
  const items = [
    buildStory('unplanned'),
    buildStory('inRelease', { releaseId: 'release' }),
    buildStory('inSprint', { sprintId: 'sprint' }),
    buildStory('started', { status: 'in_progress' }),
    buildStory('finished', { status: 'done' }),
    buildItem({ id: 'task', type: 'task', parentId: 'unplanned' }),
    buildItem({ id: 'issue', type: 'issue', status: 'open' }),
  ];

  it('lists stories with no sprint and no release in the unplanned view', () => {
    const { openStories } = selectStoriesByView(items).unplanned;
    expect(getIds(openStories)).toEqual(['unplanned', 'started']);
  });

  it('adds the stories of a release in the noSprint view', () => {
    const { openStories } = selectStoriesByView(items).noSprint;
    expect(getIds(openStories)).toEqual(['unplanned', 'inRelease', 'started']);
  });

  it('separates the done stories', () => {
    expect(getIds(selectStoriesByView(items).unplanned.doneStories)).toEqual(['finished']);
  });
});

describe('filterStories', () => {
  const stories = [
    buildStory('a', { assigneeId: 'sam', points: 0 }),
    buildStory('b', { assigneeId: 'sam', points: null }),
    buildStory('c', { assigneeId: null, points: null }),
  ];

  it.each([
    [{}, ['a', 'b', 'c']],
    [{ assignee: 'sam' }, ['a', 'b']],
    [{ assignee: 'unassigned' }, ['c']],
    [{ isUnestimated: true }, ['b', 'c']],
    [{ assignee: 'sam', isUnestimated: true }, ['b']],
  ])('with filters %j keeps %j', (filters, expectedIds) => {
    expect(getIds(filterStories(stories, { ...NO_FILTERS, ...filters }))).toEqual(expectedIds);
  });
});

describe('countStoriesInOneSprint', () => {
  it('stops before the story that exceeds the capacity', () => {
    expect(countStoriesInOneSprint(buildEstimates([5, 3, 8, 1]), 10)).toBe(2);
  });

  it('stops at the story that reaches the capacity', () => {
    expect(countStoriesInOneSprint(buildEstimates([5, 3, null, 1]), 8)).toBe(2);
  });

  it('counts an unestimated story as 0 points', () => {
    expect(countStoriesInOneSprint(buildEstimates([5, null, 3, 8]), 10)).toBe(3);
  });

  it('returns 0 when the first story exceeds the capacity', () => {
    expect(countStoriesInOneSprint(buildEstimates([21, 1]), 10)).toBe(0);
  });

  it('returns null when the stories total less than the capacity', () => {
    expect(countStoriesInOneSprint(buildEstimates([5, 3]), 10)).toBeNull();
  });

  it.each([null, 0])('returns null when the capacity is %s', (capacity) => {
    expect(countStoriesInOneSprint(buildEstimates([5, 3]), capacity)).toBeNull();
  });
});

describe('buildBacklogRows', () => {
  const backlog = {
    openStories: [buildStory('a', { points: 5 }), buildStory('b', { points: 8 })],
    doneStories: [buildStory('c', { status: 'done' })],
    capacity: null,
    isDoneExpanded: false,
  };

  it('collapses the done stories into a last row', () => {
    expect(getIds(buildBacklogRows(backlog))).toEqual(['a', 'b', 'doneHeader']);
  });

  it('lists the done stories below their header when expanded', () => {
    const rows = buildBacklogRows({ ...backlog, isDoneExpanded: true });
    expect(getIds(rows)).toEqual(['a', 'b', 'doneHeader', 'c']);
  });

  it('inserts the divider after one sprint of stories', () => {
    const rows = buildBacklogRows({ ...backlog, doneStories: [], capacity: 10 });
    expect(getIds(rows)).toEqual(['a', 'sprintDivider', 'b']);
  });
});

describe('haveSameLayout', () => {
  const [first, second] = [buildStory('a'), buildStory('b')];
  const doneHeader = { id: 'doneHeader', type: 'doneHeader', storyCount: 1, isExpanded: false };
  const rows = [first, second, doneHeader];

  it('holds after a change to the points, assignee or progress of a story', () => {
    const edited = { ...first, points: 5, assigneeId: 'user', status: 'in_progress' };
    expect(haveSameLayout(rows, [edited, second, { ...doneHeader }])).toBe(true);
  });

  it.each([
    ['the order', [second, first, doneHeader]],
    ['a title', [{ ...first, title: 'Another title' }, second, doneHeader]],
    ['whether a story is done', [first, { ...second, status: 'done' }, doneHeader]],
    ['the count of the done group', [first, second, { ...doneHeader, storyCount: 2 }]],
    ['the row count', [first, second]],
  ])('fails after a change to %s', (_change, changedRows) => {
    expect(haveSameLayout(rows, changedRows)).toBe(false);
  });
});

describe('getMoveTargets', () => {
  const stories = ['a', 'b', 'c', 'd'].map((id) => ({ id }));

  it.each([
    ['a', { down: 1, bottom: 3 }],
    ['c', { top: 0, up: 1, down: 3, bottom: 3 }],
    ['d', { top: 0, up: 2 }],
    ['absent', {}],
  ])('for story %s returns %j', (id, expectedTargets) => {
    expect(getMoveTargets(stories, id)).toEqual(expectedTargets);
  });
});
