import { expect, test } from './support';
import { getCard, getColumn, getColumnPoint } from './support/board';
import { getButton, tapButtons } from './support/buttons';

async function createMixedRelease(project) {
  const release = await project.createRelease();
  const story = await project.createItem({ title: 'A', points: 5, releaseId: release.id });
  const issue = await project.createItem({ type: 'issue', title: 'I', releaseId: release.id });
  return { release, story, issue };
}

test('creates the first release under its prefilled name', async ({ page, project, openApp }) => {
  await openApp({ project });
  await tapButtons(page, 'Open menu', 'Release Board', 'New release');
  await expect(page.getByLabel('Name')).toHaveValue('Release 1');
  await tapButtons(page, 'Create release');

  await expect(getButton(page, 'Release 1, No end date')).toBeVisible();
  await expect(page.getByLabel('0%, 0 of 0 done')).toBeVisible();
  await expect
    .poll(async () => (await project.fetchRecords()).releases)
    .toMatchObject([{ name: 'Release 1', dueDate: null }]);
});

test("edits a release's name and end date, which a teammate sees", async ({
  page,
  project,
  openApp,
  openAnotherDevice,
}) => {
  await project.createRelease();
  const account = await project.addMember('Sam Lindgren');
  const sam = await openAnotherDevice({ project, account, screen: 'ReleaseBoard' });
  await getButton(sam.page, 'Release 1, No end date').waitFor();
  await openApp({ project, screen: 'ReleaseBoard' });

  await tapButtons(page, 'Release actions', /^Edit release/);
  await page.getByLabel('Name', { exact: true }).fill('Launch');
  await tapButtons(page, 'Add an end date');
  await page.getByLabel('Start date').fill('2099-03-01');
  await page.getByLabel('End date (optional)').fill('2099-03-08');
  await tapButtons(page, 'Save');

  await expect(getButton(sam.page, 'Launch, Due 8 Mar 2099')).toBeVisible();
});

test('shows a story and an issue with type icons, and fixes the issue by a drag to Done', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const { issue } = await createMixedRelease(project);
  await openApp({ project, screen: 'ReleaseBoard' });
  await expect(getCard(page, 'A').getByLabel('Story', { exact: true })).toBeVisible();
  await expect(getCard(page, 'I').getByLabel('Issue', { exact: true })).toBeVisible();

  await touch.drag(getCard(page, 'I'), await getColumnPoint(page, 'done', getCard(page, 'I')));

  await expect(getCard(getColumn(page, 'done'), 'I')).toBeVisible();
  await expect(page.getByLabel('50%, 1 of 2 done')).toBeVisible();
  await expect
    .poll(() => project.fetchItem(issue.id))
    .toMatchObject({ status: 'fixed', rank: issue.rank });
});

test('scrolls a column from a card, then drags a card that has come into view', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const release = await project.createRelease();
  for (let index = 0; index < 24; index += 1) {
    await project.createItem({ title: `S${index}`, releaseId: release.id });
  }
  await openApp({ project, screen: 'ReleaseBoard' });

  await touch.scroll(getCard(page, 'S8'), 400);
  await expect(getButton(page, 'New release')).toBeHidden();
  await getCard(page, 'S14').scrollIntoViewIfNeeded();
  await touch.drag(
    getCard(page, 'S14'),
    await getColumnPoint(page, 'in_progress', getCard(page, 'S14'))
  );

  await expect(getCard(getColumn(page, 'in_progress'), 'S14')).toBeVisible();
  await expect(page.getByLabel('To Do, 23 cards')).toBeVisible();
});

test('creates a release and works in it offline, across a restart', async ({
  page,
  touch,
  backend,
  project,
  openApp,
}) => {
  await openApp({ project, screen: 'ReleaseBoard' });
  await getButton(page, 'New release').waitFor();
  await backend.stop();

  await tapButtons(page, 'New release', 'Create release', 'Add to this release', 'New story');
  await page.getByLabel('Story title').fill('A');
  await tapButtons(page, 'Add', 'Close');
  await touch.drag(getCard(page, 'A'), await getColumnPoint(page, 'done', getCard(page, 'A')));
  await expect(page.getByLabel('100%, 1 of 1 done')).toBeVisible();
  await page.reload();
  await expect(getCard(getColumn(page, 'done'), 'A')).toBeVisible();
  await backend.start();
  await page.reload();

  await expect
    .poll(async () => (await project.fetchRecords()).items)
    .toMatchObject([{ title: 'A', status: 'done', releaseId: expect.any(String) }]);
});

test('marks a release as released, moving unfinished work into a new one', async ({
  page,
  project,
  openApp,
}) => {
  const { issue } = await createMixedRelease(project);
  await project.admin.updateItem(issue.id, { status: 'fixed' });
  await openApp({ project, screen: 'ReleaseBoard' });

  await tapButtons(page, 'Release actions', /^Mark as released, /);
  await page.getByText('Move 1 unfinished item to').waitFor();
  await tapButtons(page, 'New release', 'Create release', 'Mark as released');

  await expect(page.getByLabel('100%, 1 of 1 done')).toBeVisible();
  await tapButtons(page, /^Release 1, Released/, /^Release 2, /);
  await expect(getCard(page, 'A')).toBeVisible();
});

test('creates a release that ends on its start date', async ({ page, project, openApp }) => {
  await openApp({ project, screen: 'ReleaseBoard' });

  await tapButtons(page, 'New release', 'Add an end date');
  const startDate = await page.getByLabel('Start date').inputValue();
  await page.getByLabel('End date (optional)').fill(startDate);
  await expect(page.getByText('1 day', { exact: true })).toBeVisible();
  await tapButtons(page, 'Create release');

  await expect
    .poll(async () => (await project.fetchRecords()).releases)
    .toMatchObject([{ startDate, dueDate: startDate }]);
});

test('keeps a story typed while a teammate releases the release, and says where it is', async ({
  page,
  project,
  openApp,
}) => {
  const release = await project.createRelease();
  await openApp({ project, screen: 'ReleaseBoard' });
  await tapButtons(page, 'Add to this release', 'New story');
  await page.getByLabel('Story title').fill('A');

  await project.admin.request('POST', `/releases/${release.id}/release`, {});
  await tapButtons(page, 'Add');

  await expect(page.getByText('no longer open, so “A” has no release')).toBeVisible();
  await expect
    .poll(async () => (await project.fetchRecords()).items)
    .toMatchObject([{ title: 'A', releaseId: null }]);
});

test("opens the release's activity and its analytics from the header", async ({
  page,
  project,
  openApp,
}) => {
  await project.createItem({ title: 'Unplanned' });
  await createMixedRelease(project);
  await openApp({ project, screen: 'ReleaseBoard' });

  await tapButtons(page, 'Activity');
  await expect(page.getByText('Maya created A')).toBeVisible();
  await expect(page.getByText('Maya created Unplanned')).toBeHidden();
  await tapButtons(page, 'Close activity', /^0\/5 points, 1 open issue/);

  await expect(page.getByLabel('Points done: 0 of 5')).toBeVisible();
  await expect(page.getByLabel('Open issues: 1')).toBeVisible();
});

test('takes a story out of its release in Item Detail', async ({ page, project, openApp }) => {
  const { story } = await createMixedRelease(project);
  await openApp({ project, screen: 'ReleaseBoard' });

  await getCard(page, 'A').getByText('A', { exact: true }).tap();
  await tapButtons(page, 'Release: Release 1', /^No release, /, 'Back');

  await expect(page.getByLabel('0%, 0 of 1 done')).toBeVisible();
  await expect.poll(() => project.fetchItem(story.id)).toMatchObject({ releaseId: null });
});

test('keeps Done in view while the list of existing items scrolls', async ({
  page,
  project,
  openApp,
}) => {
  await project.createRelease();
  for (let number = 1; number <= 20; number += 1)
    await project.createItem({ title: `Story ${number}` });
  await openApp({ project, screen: 'ReleaseBoard' });
  await tapButtons(page, 'Add existing items');
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });

  await getButton(page, /^Story 20,/).scrollIntoViewIfNeeded();

  await expect(getButton(page, /^Story 1,/)).not.toBeInViewport();
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
});
