import { buildItem, buildRelease } from '../../test/builders';
import {
  findAddableItems,
  formatReleaseNotes,
  getOpenReleases,
  getSuggestedDueDate,
  sortReleases,
  summarizeRelease,
} from './releases';

describe('the order of releases', () => {
  const releases = [
    buildRelease({ name: 'Old', state: 'released', releasedAt: '2027-01-05T09:00:00Z' }),
    buildRelease({ name: 'Undated 10' }),
    buildRelease({ name: 'Undated 9' }),
    buildRelease({ name: 'Later', dueDate: '2027-05-01' }),
    buildRelease({ name: 'Recent', state: 'released', releasedAt: '2027-02-05T09:00:00Z' }),
    buildRelease({ name: 'Next', dueDate: '2027-04-01' }),
  ];
  const openNames = ['Next', 'Later', 'Undated 9', 'Undated 10'];

  it('has open ones by due date, then released ones with the latest first', () => {
    expect(sortReleases(releases).map(({ name }) => name)).toEqual([...openNames, 'Recent', 'Old']);
  });

  it('offers only open ones for planning', () => {
    expect(getOpenReleases(releases).map(({ name }) => name)).toEqual(openNames);
  });
});

it.each([
  ['2027-01-01', '2027-03-29'],
  ['2027-04-01', '2027-04-29'],
])('on 1 March, suggests that a release from %s ends on %s', (startDate, expected) => {
  expect(getSuggestedDueDate(startDate, '2027-03-01')).toBe(expected);
});

describe('summarizeRelease', () => {
  it('counts stories and issues, and the points of the stories', () => {
    const summary = summarizeRelease([
      buildItem({ status: 'done', points: 5 }),
      buildItem({ points: 3 }),
      buildItem({ type: 'task', status: 'done' }),
      buildItem({ type: 'issue', status: 'closed' }),
      buildItem({ type: 'issue', status: 'in_progress' }),
    ]);

    expect(summary).toMatchObject({
      percent: 50,
      doneCount: 2,
      totalCount: 4,
      donePoints: 5,
      totalPoints: 8,
      openIssueCount: 1,
    });
  });

  it.each([
    [0, 0, 0],
    [1, 300, 1],
    [2, 3, 67],
    [299, 300, 99],
    [3, 3, 100],
  ])('shows %i done of %i as %i percent', (doneCount, totalCount, expected) => {
    const items = Array.from({ length: totalCount }, (_, index) =>
      buildItem({ status: index < doneCount ? 'done' : 'todo' })
    );

    expect(summarizeRelease(items).percent).toBe(expected);
  });
});

describe('findAddableItems', () => {
  const released = buildRelease({ state: 'released' });
  const items = [
    buildItem({ title: 'Done', status: 'done' }),
    buildItem({ title: 'Shipped', status: 'done', releaseId: released.id }),
    buildItem({ title: 'Left behind', releaseId: released.id }),
    buildItem({ title: 'Task', type: 'task' }),
    buildItem({ title: 'Crash', type: 'issue' }),
  ];
  const findTitles = (query) =>
    findAddableItems({ items, releases: [released], projectKey: 'WEB', query }).map(
      ({ title }) => title
    );

  it('lists unfinished work first, and neither tasks nor shipped work', () => {
    expect(findTitles('')).toEqual(['Left behind', 'Crash', 'Done']);
  });

  it('narrows the list to the query', () => {
    expect(findTitles('crash')).toEqual(['Crash']);
  });
});

describe('formatReleaseNotes', () => {
  const formatNotes = (items) =>
    formatReleaseNotes({
      title: 'Web: 2.0',
      headings: { story: 'New', issue: 'Fixed' },
      items,
      projectKey: 'WEB',
    });

  it('lists finished stories, then finished issues', () => {
    const notes = formatNotes([
      buildItem({ type: 'issue', title: 'Crash', number: 3, status: 'closed' }),
      buildItem({ title: 'Checkout', number: 1, status: 'done' }),
      buildItem({ title: 'Unfinished', number: 2 }),
    ]);

    expect(notes).toBe('Web: 2.0\n\nNew\n- Checkout (WEB-1)\n\nFixed\n- Crash (WEB-3)');
  });

  it('leaves out a section without finished items', () => {
    const notes = formatNotes([buildItem({ title: 'Checkout', number: 1, status: 'done' })]);

    expect(notes).toBe('Web: 2.0\n\nNew\n- Checkout (WEB-1)');
  });
});
