import { expect, test } from './support';
import { getButton } from './support/buttons';

const getTitleInput = (page) => page.getByRole('textbox', { name: 'Title', exact: true });

async function openStory(page, title) {
  await page.getByTestId('backlog-story').filter({ hasText: title }).tap();
  await expect(getTitleInput(page)).toHaveValue(title);
}

test('saves each field of a story as it is changed', async ({ page, project, openApp }) => {
  const story = await project.createItem({ title: 'Checkout' });
  const sprint = await project.createSprint();
  const sam = await project.addMember('Sam Lee');
  await openApp({ project });
  await openStory(page, 'Checkout');

  await getTitleInput(page).fill('Guest checkout');
  await page.getByRole('textbox', { name: 'Description' }).fill('No account\nneeded');
  await getButton(page, 'Done').tap();
  await getButton(page, 'Points: Not estimated').tap();
  await getButton(page, '5 points').tap();
  await getButton(page, 'Assignee: Unassigned').tap();
  await page.getByRole('button', { name: /^Sam Lee/ }).tap();
  await getButton(page, 'Status: To Do').tap();
  await getButton(page, 'In Progress').tap();
  await getButton(page, 'Sprint: No sprint').tap();
  await page.getByRole('button', { name: /^Sprint 1/ }).tap();

  await expect
    .poll(() => project.fetchItem(story.id))
    .toMatchObject({
      title: 'Guest checkout',
      description: 'No account\nneeded',
      points: 5,
      assigneeId: sam.user.id,
      status: 'in_progress',
      sprintId: sprint.id,
    });
});

test("scrolls to the title's error when the title fills the list", async ({
  page,
  project,
  openApp,
}) => {
  await project.createItem({ title: 'Checkout' });
  await page.setViewportSize({ width: 320, height: 400 });
  await openApp({ project });
  await openStory(page, 'Checkout');
  await getTitleInput(page).tap();

  await getTitleInput(page).fill('Guest checkout '.repeat(14));

  await expect(page.getByText(/^That title is too long/)).toBeInViewport({ ratio: 1 });
});

test('keeps added and dragged tasks in order after a restart', async ({
  page,
  project,
  openApp,
  touch,
}) => {
  await project.createItem({ title: 'Checkout' });
  await openApp({ project });
  await openStory(page, 'Checkout');
  await getButton(page, 'Add a task').tap();
  for (const title of ['Form', 'API', 'Email']) {
    await page.getByRole('textbox', { name: 'Task title' }).fill(title);
    await page.keyboard.press('Enter');
  }
  await getButton(page, 'Close').tap();
  const rows = page.getByTestId('task-row');

  await touch.drag(rows.nth(2), rows.nth(0));
  await expect(rows).toHaveText(['Email', 'Form', 'API']);
  await page.reload();
  await openStory(page, 'Checkout');

  await expect(rows).toHaveText(['Email', 'Form', 'API']);
});

test('moves a task to another story and its sprint', async ({ page, project, openApp }) => {
  const sprint = await project.createSprint();
  const source = await project.createItem({ title: 'Checkout' });
  const target = await project.createItem({ title: 'Gift cards', sprintId: sprint.id });
  const task = await project.createItem({ type: 'task', title: 'Form', parentId: source.id });
  await openApp({ project });
  await openStory(page, 'Checkout');
  await page.getByTestId('task-row').tap();

  await getButton(page, 'Move to another story').tap();
  await page.getByRole('button', { name: /^Gift cards/ }).tap();

  await expect
    .poll(() => project.fetchItem(task.id))
    .toMatchObject({ parentId: target.id, sprintId: sprint.id });
});

test('offers back a title that lost to a teammate', async ({ page, project, openApp }) => {
  const story = await project.createItem({ title: 'Checkout' });
  const sam = await project.addMember('Sam Lee');
  await openApp({ project });
  await openStory(page, 'Checkout');
  await getTitleInput(page).tap();
  await sam.updateItem(story.id, { title: 'Theirs', points: 3 });
  await getButton(page, 'Points: 3 points').waitFor();
  await expect(getTitleInput(page)).toHaveValue('Checkout');

  await getTitleInput(page).fill('Mine');
  await page.keyboard.press('Enter');
  await expect(getTitleInput(page)).toHaveValue('Theirs');
  await getButton(page, 'Retry').tap();

  await expect.poll(() => project.fetchItem(story.id)).toMatchObject({ title: 'Mine' });
});

test('deletes a story with its tasks', async ({ page, project, openApp }) => {
  const story = await project.createItem({ title: 'Checkout' });
  await project.createItem({ type: 'task', title: 'Form', parentId: story.id });
  await openApp({ project });
  await openStory(page, 'Checkout');

  await getButton(page, 'More').tap();
  await getButton(page, 'Delete story').tap();
  await getButton(page, 'Delete').tap();

  await expect(page.getByRole('heading', { name: 'Backlog', exact: true })).toBeVisible();
  await expect.poll(async () => (await project.fetchRecords()).items).toEqual([]);
});

test("shows a teammate's change in the open activity panel, and opens its item", async ({
  page,
  project,
  openApp,
}) => {
  const story = await project.createItem({ title: 'Checkout' });
  const sam = await project.addMember('Sam Lee');
  await openApp({ project });
  await getButton(page, 'Activity').tap();
  await page.getByRole('button', { name: /created Checkout/ }).waitFor();

  await sam.updateItem(story.id, { points: 8 });
  await page.getByRole('button', { name: /^Sam Lee estimated Checkout, from \? to 8/ }).tap();

  await expect(getButton(page, 'Points: 8 points')).toBeVisible();
});
