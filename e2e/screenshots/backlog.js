import { getCenter } from '../support';
import { getStory, tapSwipeAction } from '../support/backlog';
import { tapFirstButton } from '../support/buttons';
import { goOffline, stallRequests } from '../support/network';
import { createProject, createUser } from '../support/project';
import { defineScene } from '../support/scene';

const FIRST_TITLE = 'Pay with a saved card';
const THIRD_TITLE = 'Filter products by allergen';
const EXTREME_TITLES = [
  'Internationalization of the subscription renewal reminder '.repeat(4).slice(0, 200),
  'W'.repeat(200),
  'A',
  'Résumé upload for Zoë, Åsa and Çağla',
  'MIGRATE THE WHOLE WAREHOUSE',
];
const BOARD_SCREENS = {
  backlog: 'Backlog',
  'scrum-board': 'ScrumBoard',
  'release-board': 'ReleaseBoard',
  'issue-board': 'IssueBoard',
};

function defineBacklogScene(name, arrange) {
  defineScene(`backlog${name}`, async (fixtures) => {
    await fixtures.openDemo('Backlog');
    await getStory(fixtures.page, FIRST_TITLE).waitFor();
    await arrange?.(fixtures);
  });
}

async function createEmptyProject(backend, fields) {
  return createProject(backend.url, await createUser(backend.url, 'Noor Haddad'), fields);
}

defineBacklogScene('');

defineBacklogScene('-quick-add', async ({ page }) => {
  await tapFirstButton(page, 'Add story');
  await page.getByLabel('Story title').fill('Track a parcel');
  await page.keyboard.press('Enter');
  await page.getByLabel('Story title').fill('Choose a delivery slot');
});

defineBacklogScene('-drag', async ({ page, touch }) => {
  const { x, y } = await getCenter(getStory(page, 'Email a receipt after checkout'));
  await touch.hold(getStory(page, THIRD_TITLE));
  await touch.moveTo({ x, y });
});

defineBacklogScene('-swipe', async (fixtures) => {
  const { page, touch } = fixtures;
  await tapSwipeAction(fixtures, 'Email a receipt after checkout', 'Plan to…');
  await tapFirstButton(page, /^Sprint 8/);
  await page.getByText('Plan to…').waitFor({ state: 'detached' });
  await touch.swipe(getStory(page, THIRD_TITLE), -130);
});

defineBacklogScene('-plan', async (fixtures) => {
  await tapSwipeAction(fixtures, THIRD_TITLE, 'Plan to…');
  await fixtures.page.getByText('New sprint').waitFor();
});

defineBacklogScene('-menu', async (fixtures) => {
  await tapSwipeAction(fixtures, THIRD_TITLE, 'More');
  await fixtures.page.getByText('Move to top').waitFor();
});

defineBacklogScene('-select', async ({ page }) => {
  await tapFirstButton(page, 'Select');
  for (const title of [FIRST_TITLE, THIRD_TITLE, 'Gift cards']) await getStory(page, title).tap();
});

defineBacklogScene('-filter', async ({ page }) => {
  await tapFirstButton(page, 'Filter');
  await tapFirstButton(page, /^Unestimated/);
  await tapFirstButton(page, 'Filter, on');
  await page.getByText('Clear filters').waitFor();
});

defineBacklogScene('-no-match', async ({ page }) => {
  await tapFirstButton(page, 'Filter');
  await tapFirstButton(page, /^Unestimated/);
  await tapFirstButton(page, 'Filter, on');
  await tapFirstButton(page, 'Assignee, Anyone');
  await tapFirstButton(page, /^Sam/);
  await page.getByText('No stories match').waitFor();
});

defineBacklogScene('-done', async ({ page }) => {
  await tapFirstButton(page, 'Filter');
  await tapFirstButton(page, 'Assignee, Anyone');
  await tapFirstButton(page, /^Jon/);
  await tapFirstButton(page, 'Done 1');
  await getStory(page, 'Update the cookie notice').waitFor();
});

defineBacklogScene('-offline', async ({ page }) => {
  await goOffline(page);
  await tapFirstButton(page, 'Add story');
  await page.getByLabel('Story title').fill('Track a parcel');
  await page.keyboard.press('Enter');
  await getStory(page, 'Track a parcel').waitFor();
});

for (const [name, screen] of Object.entries(BOARD_SCREENS)) {
  defineScene(`${name}-loading`, async ({ page, openDemo }) => {
    await stallRequests(page, /\/changes/);
    await openDemo(screen);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  });
}

defineScene('backlog-empty', async ({ page, backend, openApp }) => {
  const project = await createEmptyProject(backend);
  await openApp({ account: project.admin, project, screen: 'Backlog' });
  await page.getByText('Your backlog is empty').waitFor();
});

defineScene('backlog-extreme', async ({ page, backend, openApp }) => {
  const project = await createEmptyProject(backend, { key: 'ABCDEF' });
  const release = await project.createRelease({ name: 'Spring checkout relaunch' });
  for (const [index, title] of EXTREME_TITLES.entries()) {
    const releaseId = index % 2 === 0 ? release.id : null;
    const story = await project.createItem({ title, points: 21, status: 'in_progress', releaseId });
    await project.createItem({ type: 'task', title: 'Task', parentId: story.id });
  }
  await openApp({ account: project.admin, project, screen: 'Backlog' });
  await tapFirstButton(page, /^No sprint/);
  await getStory(page, 'A').waitFor();
});
