import { expect, getCenter, test } from './support';
import { getCard, getCell, getColumnPoint } from './support/board';

/** Starts a sprint of `stories`, each with optional `tasks` titles. Returns its items by title. */
async function startSprint(project, stories) {
  const sprint = await project.createSprint();
  const items = {};
  for (const { tasks = [], ...fields } of stories) {
    const story = await project.createItem({ ...fields, sprintId: sprint.id });
    items[story.title] = story;
    for (const title of tasks) {
      items[title] = await project.createItem({ type: 'task', title, parentId: story.id });
    }
  }
  await project.startSprint(sprint.id);
  return items;
}

function buildStories(count) {
  return Array.from({ length: count }, (_, index) => ({
    title: `S${index + 1}`,
    tasks: [`T${index + 1}`],
  }));
}

/** Returns an array that collects the body of every PATCH that the app sends. */
function recordPatches(page) {
  const patches = [];
  page.on('request', (request) => {
    if (request.method() === 'PATCH') patches.push(request.postDataJSON());
  });
  return patches;
}

function expectStoredItem(project, title) {
  return expect.poll(async () =>
    (await project.fetchRecords()).items.find((item) => item.title === title)
  );
}

const getScrollOffset = (page) => page.getByTestId('lane-list').evaluate((list) => list.scrollTop);
const waitForDrop = (page) => expect(page.getByTestId('drag-preview')).toHaveCount(0);

const STORY_WITH_TASKS = { title: 'A', points: 5, tasks: ['A1', 'A2', 'A3'] };

test('updates the points and the burndown when a story is dragged to Done', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await startSprint(project, [
    { title: 'A', points: 5 },
    { title: 'B', points: 3 },
  ]);
  await openApp({ project, screen: 'ScrumBoard' });
  await expect(page.getByText('0/8')).toBeVisible();

  await touch.drag(getCard(page, 'A'), await getColumnPoint(page, 'done', getCard(page, 'A')));

  await expect(page.getByText('5/8')).toBeVisible();
  await expect(page.getByRole('img', { name: /3 points/ })).toBeVisible();
  await expectStoredItem(project, 'A').toMatchObject({ status: 'done' });
});

test('keeps a dragged task in its column after a restart', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const { A } = await startSprint(project, [STORY_WITH_TASKS]);
  await openApp({ project, screen: 'ScrumBoard' });

  await touch.drag(getCard(page, 'A2'), getCell(page, A, 'in_progress'));
  await expectStoredItem(project, 'A2').toMatchObject({ status: 'in_progress' });
  await page.reload();

  await expect(getCell(page, A, 'in_progress')).toContainText('A2');
});

test('reorders tasks within a cell', async ({ page, touch, project, openApp }) => {
  const { A } = await startSprint(project, [STORY_WITH_TASKS]);
  await openApp({ project, screen: 'ScrumBoard' });

  await touch.drag(getCard(page, 'A3'), getCard(page, 'A1'));

  await expect(getCell(page, A, 'todo')).toHaveText(/A3.*A1.*A2/);
});

test('moves a task to another lane with one PATCH', async ({ page, touch, project, openApp }) => {
  const { B } = await startSprint(project, [STORY_WITH_TASKS, { title: 'B', tasks: ['B1'] }]);
  await openApp({ project, screen: 'ScrumBoard' });
  const patches = recordPatches(page);

  await touch.drag(getCard(page, 'A1'), getCell(page, B, 'done'));

  await expectStoredItem(project, 'A1').toMatchObject({ parentId: B.id, status: 'done' });
  expect(patches).toHaveLength(1);
});

test('counts points when the story is done, not when its tasks are', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const { A } = await startSprint(project, [
    { title: 'A', points: 5, tasks: ['A1'] },
    { title: 'B', points: 3 },
  ]);
  await openApp({ project, screen: 'ScrumBoard' });

  await touch.drag(getCard(page, 'A1'), getCell(page, A, 'done'));
  await expect(getCell(page, A, 'done')).toContainText('A1');
  await expect(page.getByText('0/8')).toBeVisible();

  await touch.drag(getCard(page, 'A'), await getColumnPoint(page, 'done', getCard(page, 'A')));
  await expect(page.getByText('5/8')).toBeVisible();
});

test('scrolls without a write when the finger starts on a card', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await startSprint(project, buildStories(12));
  await openApp({ project, screen: 'ScrumBoard' });
  const patches = recordPatches(page);

  await touch.scroll(getCard(page, 'T4'), 250);

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(150);
  await expect(page.getByTestId('drag-preview')).toHaveCount(0);
  expect(patches).toEqual([]);
});

test('returns a card that is dropped outside the lanes', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const { A } = await startSprint(project, [STORY_WITH_TASKS]);
  await openApp({ project, screen: 'ScrumBoard' });
  const patches = recordPatches(page);

  await touch.drag(getCard(page, 'A1'), { x: 200, y: 700 });
  await waitForDrop(page);

  await expect(getCell(page, A, 'todo')).toHaveText(/A1.*A2.*A3/);
  expect(patches).toEqual([]);
});

test('finds the target after scrolling', async ({ page, touch, project, openApp }) => {
  const { S7 } = await startSprint(project, buildStories(12));
  await openApp({ project, screen: 'ScrumBoard' });
  await touch.scroll(getCard(page, 'T4'), 450);

  await touch.drag(getCard(page, 'T6'), getCell(page, S7, 'done'));

  await expectStoredItem(project, 'T6').toMatchObject({ parentId: S7.id, status: 'done' });
});

test('finds the target after a lane collapses', async ({ page, touch, project, openApp }) => {
  const { S2 } = await startSprint(project, [STORY_WITH_TASKS, ...buildStories(3)]);
  await openApp({ project, screen: 'ScrumBoard' });
  await page.getByRole('button', { name: 'Collapse A' }).tap();

  await touch.drag(getCard(page, 'T1'), getCell(page, S2, 'done'));

  await expectStoredItem(project, 'T1').toMatchObject({ parentId: S2.id, status: 'done' });
});

test('drops a task on a collapsed lane', async ({ page, touch, project, openApp }) => {
  const { A } = await startSprint(project, [STORY_WITH_TASKS, ...buildStories(1)]);
  await openApp({ project, screen: 'ScrumBoard' });
  await page.getByRole('button', { name: 'Collapse A' }).tap();

  await touch.drag(getCard(page, 'T1'), getCell(page, A, 'in_progress'));

  await expectStoredItem(project, 'T1').toMatchObject({ parentId: A.id, status: 'in_progress' });
});

test('finds the target after rotating', async ({ page, touch, project, openApp }) => {
  const { A } = await startSprint(project, [{ title: 'A', tasks: ['A1'] }]);
  await openApp({ project, screen: 'ScrumBoard' });
  await getCard(page, 'A1').waitFor();
  await page.setViewportSize({ width: 740, height: 420 });

  await touch.drag(getCard(page, 'A1'), getCell(page, A, 'in_progress'));

  await expectStoredItem(project, 'A1').toMatchObject({ status: 'in_progress' });
});

test('scrolls at the edge until a distant lane takes the card', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const { S40 } = await startSprint(project, buildStories(40));
  await openApp({ project, screen: 'ScrumBoard' });
  const list = page.getByTestId('lane-list');
  // The list never unmounts its first lanes, so the drag starts below them.
  await touch.scroll(getCard(page, 'T4'), 550);

  await touch.hold(getCard(page, 'T8'));
  await touch.moveTo({ x: 300, y: page.viewportSize().height - 10 });
  await expect(getCard(page, 'T40')).toBeInViewport({ ratio: 1, timeout: 30_000 });
  await expect(list.getByText('T8', { exact: true })).toHaveCount(0);
  await touch.moveTo(getCell(page, S40, 'done'));
  await touch.release();

  await expectStoredItem(project, 'T8').toMatchObject({ parentId: S40.id, status: 'done' });
});

test("holds the board still when a teammate's change arrives during a drag", async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const { A, B } = await startSprint(project, [
    STORY_WITH_TASKS,
    { title: 'B', points: 3, tasks: ['B1'] },
  ]);
  const teammate = await project.addMember('Sam Lindgren');
  await openApp({ project, screen: 'ScrumBoard' });
  const destination = await getCenter(getCell(page, B, 'in_progress'));

  await touch.hold(getCard(page, 'B1'));
  await teammate.updateItem(A.id, { status: 'done' });
  await expect(page.getByText('5/8')).toBeVisible();
  await touch.moveTo(destination);
  await touch.release();

  await expectStoredItem(project, 'B1').toMatchObject({ parentId: B.id, status: 'in_progress' });
  await expect(page.getByRole('button', { name: 'Expand A' })).toBeVisible();
});

test('mounts only the lanes near the viewport', async ({ page, touch, project, openApp }) => {
  await startSprint(project, buildStories(100));
  await openApp({ project, screen: 'ScrumBoard' });

  await touch.scroll(getCard(page, 'T4'), 550);
  await getCard(page, 'T16').waitFor();

  expect(await page.getByTestId(/^lane-(?!list)/).count()).toBeLessThan(35);
});

test('opens nothing after a long press that does not move', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await startSprint(project, [STORY_WITH_TASKS]);
  await openApp({ project, screen: 'ScrumBoard' });

  await touch.hold(getCard(page, 'A1'));
  await expect(page.getByTestId('drag-preview')).toBeVisible();
  await touch.release();
  await waitForDrop(page);

  await expect(page.getByRole('button', { name: 'Add a story' })).toBeVisible();
});

test('scrolls to a story that is added to a long sprint', async ({ page, project, openApp }) => {
  await startSprint(project, buildStories(25));
  await openApp({ project, screen: 'ScrumBoard' });

  await page.getByRole('button', { name: 'Add a story' }).tap();
  await page.getByLabel('Story title').fill('Newest');
  await page.keyboard.press('Enter');

  await expect(getCard(page, 'Newest')).toBeInViewport({ ratio: 1 });
});

test('shows what a closed sprint held, after its story has moved on', async ({
  page,
  account,
  project,
  openApp,
}) => {
  const { A } = await startSprint(project, [STORY_WITH_TASKS]);
  await account.request('POST', `/sprints/${A.sprintId}/close`, { targetSprintId: null });
  await account.updateItem(A.id, { title: 'Renamed', status: 'done' });

  await openApp({ project, screen: 'ScrumBoard' });

  await expect(getCard(page, 'A')).toHaveAccessibleName(/To Do$/);
  await expect(page.getByRole('button', { name: 'Add a story' })).toHaveCount(0);
});
