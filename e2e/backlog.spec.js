import { expect, getCenter, test } from './support';
import { getStory, tapSwipeAction } from './support/backlog';

const getButton = (page, name) => page.getByRole('button', { name });
const buildTitles = (count) => Array.from({ length: count }, (_, index) => `T${index + 1}`);

async function createStories(project, titles, getFields = () => ({})) {
  const stories = [];
  for (const title of titles)
    stories.push(await project.createItem({ title, ...getFields(title) }));
  return stories;
}

function expectTitles(page, titles) {
  const patterns = titles.map((title) => new RegExp(`^${title}WEB-`));
  return expect(page.getByTestId('backlog-story')).toHaveText(patterns);
}

async function fetchItems(project) {
  const { items } = await project.fetchRecords();
  return items.sort((first, second) => (first.rank < second.rank ? -1 : 1));
}

function pollTitles(project, predicate = () => true) {
  return expect.poll(async () =>
    (await fetchItems(project)).filter(predicate).map((item) => item.title)
  );
}

async function addStory(page, title) {
  await page.getByLabel('Story title').fill(title);
  await page.keyboard.press('Enter');
}

test('keeps added and dragged stories in order after a restart', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await openApp({ project, screen: 'Backlog' });
  await getButton(page, 'Add story').tap();
  for (const title of ['A', 'B', 'C']) await addStory(page, title);
  await getButton(page, 'Close').tap();

  await touch.drag(getStory(page, 'C'), getStory(page, 'A'));
  await pollTitles(project).toEqual(['C', 'A', 'B']);
  await page.reload();

  await expectTitles(page, ['C', 'A', 'B']);
});

test('shows picked points on the chip and in the activity feed', async ({
  page,
  project,
  openApp,
}) => {
  await project.createItem({ title: 'A' });
  await openApp({ project, screen: 'Backlog' });

  await getButton(page, 'Points for A: Not estimated').tap();
  await getButton(page, /^5 points/).tap();

  await expect(getButton(page, 'Points for A: 5 points')).toHaveText('5');
  await getButton(page, /activity/i).tap();
  await expect(getButton(page, /estimated A/)).toBeVisible();
});

test('drops a story directly before the first visible one in a filtered list', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await createStories(project, buildTitles(6), (title) => ({ points: title < 'T4' ? 3 : null }));
  await openApp({ project, screen: 'Backlog' });
  await getButton(page, 'Filter').tap();
  await getButton(page, /^Unestimated/).tap();
  await expect(getButton(page, 'Dismiss')).toBeHidden();

  await touch.drag(getStory(page, 'T6'), getStory(page, 'T4'));
  await pollTitles(project).toEqual(['T1', 'T2', 'T3', 'T6', 'T4', 'T5']);
  await page.reload();

  await expectTitles(page, ['T1', 'T2', 'T3', 'T6', 'T4', 'T5']);
});

test('scrolls to the end while a story is held at the bottom edge', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const titles = buildTitles(60);
  await createStories(project, titles);
  await openApp({ project, screen: 'Backlog' });

  await touch.hold(getStory(page, 'T1'));
  await touch.moveTo({ x: 120, y: page.viewportSize().height - 10 });
  await expect(getStory(page, 'T60')).toBeInViewport({ timeout: 45_000 });
  await expect(getStory(page, 'T1')).toBeInViewport();
  await touch.release();

  await expect
    .poll(async () => (await fetchItems(project)).findIndex((item) => item.title === 'T1'))
    .toBeGreaterThan(55);
});

test('reorders twice in a scrolled list', async ({ page, touch, project, openApp }) => {
  const titles = buildTitles(60);
  await createStories(project, titles);
  await openApp({ project, screen: 'Backlog' });
  await getButton(page, 'Add story').tap();
  await getButton(page, 'Close').tap();

  await touch.drag(getStory(page, 'T57'), getStory(page, 'T55'));
  await pollTitles(project).toEqual([
    ...titles.slice(0, 54),
    'T57',
    'T55',
    'T56',
    ...titles.slice(57),
  ]);
  await touch.drag(getStory(page, 'T55'), getStory(page, 'T58'));

  await pollTitles(project).toEqual([
    ...titles.slice(0, 54),
    'T57',
    'T56',
    'T58',
    'T55',
    'T59',
    'T60',
  ]);
});

test('drags another story after a long press that moved nothing', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await createStories(project, ['A', 'B', 'C']);
  await openApp({ project, screen: 'Backlog' });
  await touch.hold(getStory(page, 'B'));
  await touch.release();

  await touch.drag(getStory(page, 'C'), getStory(page, 'A'));

  await expectTitles(page, ['C', 'A', 'B']);
});

test("finishes a drag that a teammate's new story interrupts", async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await createStories(project, ['A', 'B', 'C', 'D']);
  const teammate = await project.addMember('Sam Lindgren');
  await openApp({ project, screen: 'Backlog' });
  const destination = await getCenter(getStory(page, 'C'));

  await touch.hold(getStory(page, 'D'));
  await teammate.request('POST', '/items', { projectId: project.id, type: 'story', title: 'E' });
  await expect(page.getByText(/5 stories/)).toBeVisible();
  await touch.moveTo(destination);
  await touch.release();

  await expectTitles(page, ['A', 'B', 'D', 'C', 'E']);
});

test('writes nothing when the list is scrolled from a story', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await createStories(project, buildTitles(20));
  await openApp({ project, screen: 'Backlog' });
  const { version } = await project.fetchRecords();

  await touch.scroll(getStory(page, 'T7'), 300);

  await expect(getStory(page, 'T1')).not.toBeInViewport();
  expect((await project.fetchRecords()).version).toBe(version);
});

test('scrolls to a story that is added to a long backlog', async ({ page, project, openApp }) => {
  await createStories(project, buildTitles(200));
  await openApp({ project, screen: 'Backlog' });

  await getButton(page, 'Add story').tap();
  await addStory(page, 'Newest');

  await expect(getStory(page, 'Newest')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Story title')).toBeFocused();
});

test('plans a swiped story with its tasks', async ({ page, touch, project, openApp }) => {
  const sprint = await project.createSprint();
  const [story] = await createStories(project, ['A', 'B']);
  await project.createItem({ type: 'task', title: 'Task of A', parentId: story.id });
  await openApp({ project, screen: 'Backlog' });

  await tapSwipeAction({ page, touch }, 'A', 'Plan to…');
  await getButton(page, /^Sprint 1/).tap();

  await expectTitles(page, ['B']);
  await pollTitles(project, (item) => item.sprintId === sprint.id).toEqual(['A', 'Task of A']);
});

test('returns a planned story to its position on Undo', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await project.createSprint();
  await createStories(project, ['A', 'B', 'C']);
  await openApp({ project, screen: 'Backlog' });
  await tapSwipeAction({ page, touch }, 'B', 'Plan to…');
  await getButton(page, /^Sprint 1/).tap();

  await getButton(page, 'Undo').tap();

  await expectTitles(page, ['A', 'B', 'C']);
  await pollTitles(project, (item) => item.sprintId === null).toEqual(['A', 'B', 'C']);
});

test('totals selected stories and plans them in rank order', async ({ page, project, openApp }) => {
  const sprint = await project.createSprint();
  await createStories(project, ['A', 'B', 'C'], (title) => ({ points: title === 'A' ? 5 : 8 }));
  await openApp({ project, screen: 'Backlog' });

  await getButton(page, 'Select').tap();
  await getStory(page, 'C').tap();
  await getStory(page, 'A').tap();
  await expect(page.getByText('13 points')).toBeVisible();
  await getButton(page, 'Plan to…').tap();
  await getButton(page, /^Sprint 1/).tap();

  await pollTitles(project, (item) => item.sprintId === sprint.id).toEqual(['A', 'C']);
});
