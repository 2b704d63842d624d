import { formatISO, subDays } from 'date-fns';
import { expect, test } from './support';
import { getButton, tapButtons } from './support/buttons';

/** Starts Sprint 1 with A (5 points, done) and B (3 points). */
async function createActiveSprint(project, fields) {
  const sprint = await project.createSprint(fields);
  await project.createItem({ title: 'Story A', points: 5, status: 'done', sprintId: sprint.id });
  await project.createItem({ title: 'Story B', points: 3, sprintId: sprint.id });
  await project.startSprint(sprint.id);
}

test('creates the first sprint and starts it', async ({ page, project, openApp }) => {
  await openApp({ project, screen: 'ScrumBoard' });

  await tapButtons(page, 'New sprint');
  await page.getByLabel('Goal (optional)').fill('Faster checkout');
  await tapButtons(page, 'Create sprint', 'Start', 'Start sprint');

  await expect(page.getByText('13 days left · Faster checkout')).toBeVisible();
  const { sprints } = await project.fetchRecords();
  expect(sprints).toMatchObject([{ name: 'Sprint 1', goal: 'Faster checkout', state: 'active' }]);
});

test('closes a sprint into a new one and keeps its result', async ({ page, project, openApp }) => {
  await createActiveSprint(project);
  await openApp({ project, screen: 'ScrumBoard' });

  await tapButtons(page, 'Sprint actions', /^Close sprint,/);
  await page.getByText('Move 1 unfinished story to').waitFor();
  await tapButtons(page, 'New sprint', 'Create sprint', 'Close sprint');

  await expect(page.getByText('0/3 points')).toBeVisible();
  await tapButtons(page, /^Sprint 2, Planned/, /^Sprint 1, Closed/);
  await expect(page.getByText('5/8 points')).toBeVisible();
  await expect(page.getByText('Story B')).toBeVisible();
});

test('closes a sprint into the backlog', async ({ page, project, openApp }) => {
  await createActiveSprint(project);
  await openApp({ project, screen: 'ScrumBoard' });

  await tapButtons(page, 'Sprint actions', /^Close sprint,/, 'Close sprint');

  await expect(page.getByRole('heading', { name: 'Backlog' })).toBeVisible();
  await expect(page.getByText('Story B')).toBeVisible();
});

test('refuses to start a second sprint', async ({ page, project, openApp }) => {
  await createActiveSprint(project);
  await project.createSprint({ name: 'Sprint 2' });
  await openApp({ project, screen: 'ScrumBoard' });

  await tapButtons(page, /^Sprint 1, Active/, /^Sprint 2, Planned/, 'Start');

  await expect(page.getByRole('alert')).toContainText('Sprint 1 is still active');
  await expect(getButton(page, 'Start sprint')).toBeDisabled();
});

test('lets an admin delete a sprint, keeping its stories', async ({ page, project, openApp }) => {
  await createActiveSprint(project);
  await openApp({ project, screen: 'ScrumBoard' });

  await tapButtons(page, 'Sprint actions', /^Delete sprint/, 'Delete');

  await expect(page.getByText('No sprint yet — create one')).toBeVisible();
  const { items } = await project.fetchRecords();
  expect(items).toMatchObject([{ sprintId: null }, { sprintId: null }]);
});

test('hides Delete from a member who is not an admin', async ({ page, project, openApp }) => {
  await createActiveSprint(project);
  const account = await project.addMember('Sam Lindgren');
  await openApp({ project, account, screen: 'ScrumBoard' });

  await tapButtons(page, 'Sprint actions');

  await expect(getButton(page, /^Close sprint/)).toBeVisible();
  await expect(page.getByText('Delete sprint')).toHaveCount(0);
});

test('draws the past days of the burndown after an offline restart', async ({
  page,
  project,
  backend,
  openApp,
}) => {
  const startDate = formatISO(subDays(new Date(), 3), { representation: 'date' });
  await createActiveSprint(project, { startDate });
  await openApp({ project, screen: 'ScrumBoard' });
  await page.waitForFunction(() => {
    const storedText = Object.values(localStorage).join();
    return storedText.includes('remainingPoints') && storedText.includes('Story B');
  });

  await backend.stop();
  await page.reload();

  const remainingLine = page
    .getByRole('img', { name: /^Burndown/ })
    .locator('polyline')
    .last();
  await expect(remainingLine).toHaveAttribute('points', /^(\S+ ){3}\S+$/);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('stores and shows the picked calendar dates', async ({ page, project, openApp }) => {
      await openApp({ project, screen: 'ScrumBoard' });

      await tapButtons(page, 'New sprint');
      await page.getByLabel('Start date').fill('2027-03-08');
      await page.getByLabel('End date').fill('2027-03-19');
      await tapButtons(page, 'Create sprint');

      await expect(page.getByText('Planned · 8 – 19 Mar')).toBeVisible();
      await expect
        .poll(async () => (await project.fetchRecords()).sprints)
        .toMatchObject([{ startDate: '2027-03-08', endDate: '2027-03-19' }]);
    });
  });
}
