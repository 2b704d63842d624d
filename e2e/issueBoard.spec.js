import { expect, getCenter, test } from './support';
import { getCard, getColumn } from './support/board';
import { tapButtons } from './support/buttons';

const createIssue = (project, fields) =>
  project.createItem({ type: 'issue', title: 'I', ...fields });

test('moves an issue from Unresolved to Fixed through its menu', async ({
  page,
  project,
  openApp,
}) => {
  const issue = await createIssue(project);
  await openApp({ project });
  await tapButtons(page, 'Open menu', 'Issue Board');
  await expect(getCard(getColumn(page, 'unresolved'), 'I')).toBeVisible();

  await tapButtons(page, 'Options for I', 'Move to Fixed');

  await expect(getCard(getColumn(page, 'fixed'), 'I')).toBeVisible();
  await expect(page.getByLabel('Unresolved, 0 issues')).toBeVisible();
  await expect.poll(() => project.fetchItem(issue.id)).toMatchObject({ status: 'fixed' });
});

test('drags an issue through all four statuses', async ({ page, touch, project, openApp }) => {
  const issue = await createIssue(project);
  await openApp({ project, screen: 'IssueBoard' });

  for (const status of ['in_progress', 'fixed', 'closed', 'open']) {
    await touch.drag(getCard(page, 'I'), page.getByTestId(`zone-${status}`));
    await expect
      .poll(() => project.fetchItem(issue.id))
      .toMatchObject({ status, rank: issue.rank });
    await expect(page.getByTestId('drag-preview')).toBeHidden();
  }
});

test('keeps the status after an unsteady long press over the zone of another', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await createIssue(project, { status: 'in_progress' });
  await openApp({ project, screen: 'IssueBoard' });
  const { x, y } = await getCenter(getCard(page, 'I'));

  await touch.hold({ x, y });
  await touch.moveTo({ x, y: y + 36 });
  await expect(page.getByTestId('drag-preview')).toBeVisible();
  await touch.release();

  await expect(page.getByTestId('drag-preview')).toBeHidden();
  await expect(page.getByLabel('In Progress, 1 issue')).toBeVisible();
});

test('creates and fixes an issue offline, and syncs it after reconnecting', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await openApp({ project, screen: 'IssueBoard' });
  await tapButtons(page, 'Add an issue');
  await page.context().setOffline(true);

  await page.getByLabel('Issue title').fill('I');
  await page.getByRole('radio', { name: 'Critical' }).tap();
  await tapButtons(page, 'Add', 'Close');
  await expect(page.getByText(/You're offline/)).toBeVisible();
  await touch.drag(getCard(page, 'I'), page.getByTestId('zone-fixed'));
  await expect(getCard(getColumn(page, 'fixed'), 'I')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await project.fetchRecords()).items)
    .toMatchObject([{ title: 'I', severity: 'critical', status: 'fixed' }]);
});

test('scrolls to a new issue at the end of a long column', async ({ page, project, openApp }) => {
  for (let index = 0; index < 40; index += 1) await createIssue(project, { title: `I${index}` });
  await openApp({ project, screen: 'IssueBoard' });

  await tapButtons(page, 'Add an issue');
  await page.getByLabel('Issue title').fill('Newest');
  await tapButtons(page, 'Add');

  await expect(getCard(page, 'Newest')).toBeInViewport();
});

test('filters by severity and assignee together', async ({ page, project, openApp }) => {
  const assigneeId = project.admin.user.id;
  await createIssue(project, { title: 'Match', severity: 'high', assigneeId });
  await createIssue(project, { title: 'Minor', severity: 'low', assigneeId });
  await createIssue(project, { title: 'Unowned', severity: 'high' });
  await openApp({ project, screen: 'IssueBoard' });

  await tapButtons(page, 'Filter by severity', 'High', 'Filter by assignee', /^Maya Kowalski/);

  await expect(page.getByLabel('Unresolved, 1 issue')).toBeVisible();
  await expect(getCard(page, 'Match')).toBeVisible();
});

test('gives an issue that is planned into a sprint a lane on the Scrum Board', async ({
  page,
  project,
  openApp,
}) => {
  await project.createSprint();
  await createIssue(project);
  await openApp({ project, screen: 'IssueBoard' });

  await tapButtons(page, 'Options for I', 'Plan to…', /^Sprint 1, /, 'Open menu', 'Scrum Board');

  await expect(getCard(page.getByTestId('lane-issues'), 'I')).toBeVisible();
});

test('deletes an issue from Item Detail', async ({ page, project, openApp }) => {
  await createIssue(project);
  await openApp({ project, screen: 'IssueBoard' });

  await getCard(page, 'I').tap();
  await tapButtons(page, 'More', 'Delete issue', 'Delete');

  await expect(page.getByText('No issues yet')).toBeVisible();
  await expect.poll(async () => (await project.fetchRecords()).items).toEqual([]);
});
