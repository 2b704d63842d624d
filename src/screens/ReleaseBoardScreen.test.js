import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dragCard, listCardTitles } from '../../test/columnBoard';
import { fillField, pressButton, pressButtons } from '../../test/interactions';
import { renderReleaseBoard } from '../../test/renderReleaseBoard';
import { getCardLabel } from '../../test/renderScrumBoard';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: jest.fn(),
}));

const ZONES = { todo: ['todo'], in_progress: ['in_progress'], done: ['done'] };
const ITEMS = [
  { title: 'A', points: 5 },
  { title: 'I', type: 'issue' },
  { title: 'C', type: 'issue', status: 'closed' },
];

const listPatchBodies = (fakeApi) =>
  fakeApi.listRequests('PATCH /items/{id}').map(({ body }) => body);

it('shows stories and issues together, with a closed issue in Done', async () => {
  await renderReleaseBoard([...ITEMS, { title: 'Unplanned', releaseId: null }]);

  expect(listCardTitles('todo')).toEqual(['A', 'I']);
  expect(listCardTitles('done')).toEqual(['C']);
  expect(screen.getByLabelText('33%, 1 of 3 done')).toBeOnTheScreen();
  expect(screen.getByText('0/5 points · 1 open issue')).toBeOnTheScreen();
});

it('fixes an issue that is dragged to Done, and keeps its rank', async () => {
  const { fakeApi, items } = await renderReleaseBoard(ITEMS);

  await dragCard(ZONES, items.I, 'done');

  expect(listCardTitles('done')).toEqual(['I', 'C']);
  expect(screen.getByLabelText('67%, 2 of 3 done')).toBeOnTheScreen();
  await waitFor(() =>
    expect(listPatchBodies(fakeApi)).toEqual([{ status: 'fixed', updatedAt: expect.any(String) }])
  );
});

it("keeps a card's type icon beside its pending mark while offline", async () => {
  const { items, setOffline } = await renderReleaseBoard(ITEMS);
  await setOffline(true);

  await dragCard(ZONES, items.A, 'done');

  expect(screen.getByLabelText('Waiting to sync')).toBeOnTheScreen();
  expect(screen.getByLabelText('Story')).toBeOnTheScreen();
});

it('keeps a closed issue closed when it is dropped back on Done', async () => {
  const { items } = await renderReleaseBoard(ITEMS);

  await dragCard(ZONES, items.C, 'done');

  expect(screen.getByLabelText(/^Issue \S+, C, Closed$/)).toBeOnTheScreen();
});

it('moves a card through an accessibility action', async () => {
  await renderReleaseBoard(ITEMS);

  await fireEvent(screen.getByLabelText(getCardLabel('A')), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move to In Progress' },
  });

  expect(listCardTitles('in_progress')).toEqual(['A']);
});

it('adds existing items to an empty release, and takes one back on a second tap', async () => {
  const { findStoredItem } = await renderReleaseBoard([
    { title: 'A', releaseId: null },
    { title: 'B', releaseId: null },
  ]);

  await pressButtons('Add existing items', /^A, /, /^B, /, /^A, /, 'Done');

  await waitFor(() => expect(listCardTitles('todo')).toEqual(['B']));
  await waitFor(() => expect(findStoredItem('A').releaseId).toBeNull());
});

it('creates a story in the release', async () => {
  const { release, findStoredItem } = await renderReleaseBoard(ITEMS);

  await pressButtons('Add to this release', 'New story');
  await fillField('Story title', 'Gift cards');
  await pressButton('Add');

  await waitFor(() =>
    expect(findStoredItem('Gift cards')).toMatchObject({ type: 'story', releaseId: release.id })
  );
});

it('mounts only the first cards of 2,000, and still drags one', async () => {
  const statuses = ['todo', 'in_progress', 'done'];
  const { items } = await renderReleaseBoard(
    Array.from({ length: 2000 }, (_, index) => ({
      title: `S${index}`,
      status: statuses[index % 3],
    }))
  );

  await dragCard(ZONES, items.S0, 'done');

  expect(listCardTitles('done')[0]).toBe('S0');
  expect(screen.getByLabelText('Done, 667 cards')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^draggable-/).length).toBeLessThan(100);
});
