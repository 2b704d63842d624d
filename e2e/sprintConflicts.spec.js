import { expect, test } from './support';
import { tapSwipeAction } from './support/backlog';
import { getCard, getColumnPoint } from './support/board';
import { getButton, tapButtons } from './support/buttons';

/** Starts Sprint 1 with the story A, of 5 points. */
async function createActiveSprint(project) {
  const sprint = await project.createSprint();
  await project.createItem({ title: 'A', points: 5, sprintId: sprint.id });
  await project.startSprint(sprint.id);
  return sprint;
}

const closeSprint = (project, { id }) => project.admin.request('POST', `/sprints/${id}/close`, {});

async function dragToDone({ page, touch }, title) {
  const card = getCard(page, title);
  await touch.drag(card, await getColumnPoint(page, 'done', card));
}

test('returns a story that was planned offline into a sprint that closed', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const sprint = await createActiveSprint(project);
  await project.createItem({ title: 'B' });
  await openApp({ project, screen: 'Backlog' });
  await page.getByText('B', { exact: true }).waitFor();
  await page.context().setOffline(true);
  await tapSwipeAction({ page, touch }, 'B', 'Plan to…');
  await tapButtons(page, /^Sprint 1,/);
  await closeSprint(project, sprint);

  await page.context().setOffline(false);

  await expect(page.getByText(/^Couldn't save “B”.*closed/)).toBeVisible();
  await expect(page.getByText('B', { exact: true })).toBeVisible();
});

test('keeps the result of a sprint that closed before an offline finish synced', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const sprint = await createActiveSprint(project);
  await openApp({ project, screen: 'ScrumBoard' });
  await getCard(page, 'A').waitFor();
  await page.context().setOffline(true);
  await dragToDone({ page, touch }, 'A');
  await page.getByText('5/5 points').waitFor();
  await closeSprint(project, sprint);

  await page.context().setOffline(false);

  await expect(page.getByText(/^“A” left the sprint before your change synced/)).toBeVisible();
  await expect(page.getByText('0/5 points')).toBeVisible();
});

test('counts a move that is still being sent when the sprint is closed', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await createActiveSprint(project);
  await openApp({ project, screen: 'ScrumBoard' });
  const heldRoute = new Promise((resolve) => page.route('**/items/*', resolve, { times: 1 }));
  await dragToDone({ page, touch }, 'A');
  await tapButtons(page, 'Sprint actions', /^Close sprint,/, 'Close sprint');

  await (await heldRoute).continue();

  await getButton(page, /^Sprint 1, Closed/).waitFor();
  expect((await project.fetchRecords()).sprints).toMatchObject([{ donePoints: 5 }]);
});

test('moves a task that was added offline with its story', async ({ page, project, openApp }) => {
  await createActiveSprint(project);
  await openApp({ project, screen: 'ScrumBoard' });
  await getCard(page, 'A').waitFor();
  await page.context().setOffline(true);
  await tapButtons(page, 'Options for A', 'Add a task');
  await page.getByLabel('Task title').fill('A1');
  await tapButtons(page, 'Add', 'Close', 'Options for A', 'Plan to…', /^Move to backlog/);

  await page.context().setOffline(false);

  await page.getByText('All changes synced').waitFor();
  const { items } = await project.fetchRecords();
  expect(items.map(({ sprintId }) => sprintId)).toEqual([null, null]);
});
