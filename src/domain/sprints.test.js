import {
  countUnfinishedItems,
  getDefaultSprintDates,
  getSprintCountdown,
  sortSprints,
} from './sprints';

describe('sortSprints', () => {
  it('lists the active sprint, then planned ones by date, then the latest closed first', () => {
    const sprints = [
      { id: 'closed-first', state: 'closed', closedAt: '2027-01-15T10:00:00Z' },
      { id: 'planned-later', state: 'planned', startDate: '2027-03-01' },
      { id: 'closed-last', state: 'closed', closedAt: '2027-01-29T10:00:00Z' },
      { id: 'active', state: 'active', startDate: '2027-04-01' },
      { id: 'planned-next', state: 'planned', startDate: '2027-02-15' },
    ];

    expect(sortSprints(sprints).map((sprint) => sprint.id)).toEqual([
      'active',
      'planned-next',
      'planned-later',
      'closed-last',
      'closed-first',
    ]);
  });
});

describe('getDefaultSprintDates', () => {
  const today = '2027-01-11';
  const buildRange = (startDate, endDate) => ({ startDate, endDate });

  it('begins today in a project without sprints', () => {
    expect(getDefaultSprintDates([], today)).toEqual(buildRange('2027-01-11', '2027-01-24'));
  });

  it('keeps the weekdays of a two-week sprint', () => {
    const sprints = [
      buildRange('2027-01-04', '2027-01-15'),
      buildRange('2026-12-21', '2027-01-01'),
    ];

    expect(getDefaultSprintDates(sprints, today)).toEqual(buildRange('2027-01-18', '2027-01-29'));
  });

  it('begins the day after a sprint of another length', () => {
    const sprints = [buildRange('2027-01-04', '2027-01-31')];

    expect(getDefaultSprintDates(sprints, today)).toEqual(buildRange('2027-02-01', '2027-02-14'));
  });

  it('never begins in the past', () => {
    const sprints = [buildRange('2026-11-02', '2026-11-13')];

    expect(getDefaultSprintDates(sprints, today)).toEqual(buildRange('2027-01-11', '2027-01-24'));
  });
});

describe('getSprintCountdown', () => {
  it.each([
    ['planned', '2027-03-05', 'startsIn', 3],
    ['planned', '2027-03-08', 'readyToStart', 0],
    ['planned', '2027-03-10', 'readyToStart', 0],
    ['active', '2027-03-08', 'daysLeft', 11],
    ['active', '2027-03-19', 'lastDay', 0],
    ['active', '2027-03-21', 'daysOver', 2],
  ])('reads a sprint of 8–19 March that is %s on %s as %s %i', (state, today, kind, dayCount) => {
    const sprint = { state, startDate: '2027-03-08', endDate: '2027-03-19' };

    expect(getSprintCountdown(sprint, today)).toEqual({ kind, dayCount });
  });
});

describe('countUnfinishedItems', () => {
  it('counts unfinished stories and unresolved issues, but no tasks', () => {
    const items = [
      { type: 'story', status: 'todo' },
      { type: 'story', status: 'in_progress' },
      { type: 'story', status: 'done' },
      { type: 'task', status: 'todo' },
      { type: 'issue', status: 'open' },
      { type: 'issue', status: 'closed' },
    ];

    expect(countUnfinishedItems(items)).toEqual({ storyCount: 2, issueCount: 1 });
  });
});
