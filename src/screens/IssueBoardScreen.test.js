import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildItem, buildRelease } from '../../test/builders';
import { dragCard, listCardTitles } from '../../test/columnBoard';
import { fillField, findButton, pressButton, pressButtons } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { getCardLabel } from '../../test/renderScrumBoard';
import { ISSUE_COLUMNS } from '../domain/issues';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));

const ISSUES = [
  { title: 'Typo', severity: 'low' },
  { title: 'Crash', severity: 'critical' },
  { title: 'Slow', severity: 'high', status: 'closed' },
];

async function renderIssueBoard(entries = ISSUES, options = {}) {
  const issues = entries.map((fields) => buildItem({ type: 'issue', ...fields }));
  const items = [...issues, buildItem({ title: 'A story' })];
  const app = await renderApp({ screen: 'IssueBoard', items, ...options });
  await screen.findByLabelText('Add an issue');
  const findStoredItem = (title) =>
    app.fakeApi.listItems(app.project.id).find((item) => item.title === title);
  return { ...app, issues, findStoredItem };
}

it('shows unresolved issues beside fixed ones, most severe first', async () => {
  await renderIssueBoard();

  expect(listCardTitles('unresolved')).toEqual(['Crash', 'Typo']);
  expect(listCardTitles('fixed')).toEqual(['Slow']);
  expect(screen.getByText('Web · 2 unresolved')).toBeOnTheScreen();
});

it.each(['in_progress', 'fixed', 'closed'])('drags an open issue to %s', async (status) => {
  const { issues, findStoredItem } = await renderIssueBoard();
  const { rank } = findStoredItem('Typo');

  await dragCard(ISSUE_COLUMNS, issues[0], status);

  await waitFor(() => expect(findStoredItem('Typo')).toMatchObject({ status, rank }));
});

it('reopens a closed issue through an accessibility action', async () => {
  await renderIssueBoard();

  await fireEvent(screen.getByLabelText(getCardLabel('Slow')), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move to Open' },
  });

  expect(listCardTitles('unresolved')).toEqual(['Crash', 'Slow', 'Typo']);
});

it('names the filter that hides every issue, and clears it', async () => {
  await renderIssueBoard();

  await pressButtons('Filter by severity', 'Medium');
  expect(await screen.findByText('Filtering by Medium hides 3 issues.')).toBeOnTheScreen();
  await pressButton('Show all issues');

  expect(listCardTitles('unresolved')).toEqual(['Crash', 'Typo']);
});

it('creates the first issue from a title and a severity', async () => {
  const { findStoredItem } = await renderIssueBoard([]);

  await pressButton('Add an issue');
  await fillField('Issue title', 'Blank page');
  await userEvent.press(screen.getByRole('radio', { name: 'High' }));
  await pressButton('Add');

  expect(listCardTitles('unresolved')).toEqual(['Blank page']);
  await waitFor(() =>
    expect(findStoredItem('Blank page')).toMatchObject({
      type: 'issue',
      severity: 'high',
      status: 'open',
    })
  );
});

it('plans an issue into a new release, and never offers a released one', async () => {
  const released = buildRelease({ state: 'released', releasedAt: '2027-03-05T09:00:00.000Z' });
  const { findStoredItem } = await renderIssueBoard(ISSUES, { releases: [released] });

  await pressButtons('Options for Crash', 'Plan to…');
  await findButton('New release');
  expect(screen.queryByText('Release 1')).toBeNull();
  await pressButtons('New release', 'Create release');

  expect(await screen.findByText('Release 2')).toBeOnTheScreen();
  await waitFor(() => expect(findStoredItem('Crash').releaseId).not.toBeNull());
});

it('mounts only the first of 2,000 issues, and reaches the second section by collapsing the first', async () => {
  const openIssues = Array.from({ length: 1999 }, (_, index) => ({ title: `I${index}` }));
  await renderIssueBoard([...openIssues, { title: 'Started', status: 'in_progress' }]);
  expect(listCardTitles('unresolved').length).toBeLessThan(50);

  await pressButton('Open, 1999 issues');

  expect(listCardTitles('unresolved')).toEqual(['Started']);
});
