import { getCenter } from '../support';
import { getStory, tapSwipeAction } from '../support/backlog';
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

const tapButton = (page, name) => page.getByRole('button', { name }).first().tap();

function defineBacklogScene(name, arrange) {
  defineScene(`backlog${name}`, async (fixtures) => {
    await fixtures.openDemo('Backlog');
    await getStory(fixtures.page, FIRST_TITLE).waitFor();
    await arrange?.(fixtures);
  });
}

async function createEmptyProject(backend) {
  return createProject(backend.url, await createUser(backend.url, 'Noor Haddad'));
}

/** Closes the active sprint, so that the project has a velocity. */
async function closeActiveSprint({ page, demo }) {
  const route = `/sprints/${demo.sprints.active.id}/close`;
  await demo.accounts.maya.request('POST', route, { targetSprintId: demo.sprints.planned.id });
  await page.getByText(/About one sprint/).waitFor();
}

defineBacklogScene('');

defineBacklogScene('-velocity', closeActiveSprint);

defineBacklogScene('-quick-add', async ({ page }) => {
  await tapButton(page, 'Add story');
  await page.getByLabel('Story title').fill('Track a parcel');
  await page.keyboard.press('Enter');
  await page.getByLabel('Story title').fill('Choose a delivery slot');
});

defineBacklogScene('-drag', async ({ page, touch }) => {
  const { x, y } = await getCenter(getStory(page, 'Email a receipt after checkout'));
  await touch.hold(getStory(page, 'Show stock level on the product page'));
  await touch.moveTo({ x, y });
});

defineBacklogScene('-swipe', async (fixtures) => {
  const { page, touch } = fixtures;
  await tapSwipeAction(fixtures, 'Email a receipt after checkout', 'Plan to…');
  await tapButton(page, /^Sprint 8/);
  await page.getByText('Plan to…').waitFor({ state: 'detached' });
  await touch.swipe(getStory(page, THIRD_TITLE), -130);
});

defineBacklogScene('-plan', async (fixtures) => {
  await closeActiveSprint(fixtures);
  await tapSwipeAction(fixtures, THIRD_TITLE, 'Plan to…');
  await fixtures.page.getByText('New sprint').waitFor();
});

defineBacklogScene('-menu', async (fixtures) => {
  await tapSwipeAction(fixtures, THIRD_TITLE, 'More');
  await fixtures.page.getByText('Move to top').waitFor();
});

defineBacklogScene('-select', async ({ page }) => {
  await tapButton(page, 'Select');
  for (const title of [FIRST_TITLE, THIRD_TITLE, 'Gift cards']) await getStory(page, title).tap();
});

defineBacklogScene('-filter', async ({ page }) => {
  await tapButton(page, 'Filter');
  await tapButton(page, /^Unestimated/);
  await tapButton(page, 'Filter, on');
  await page.getByText('Clear filters').waitFor();
});

defineBacklogScene('-no-match', async ({ page }) => {
  await tapButton(page, 'Filter');
  await tapButton(page, /^Unestimated/);
  await tapButton(page, 'Filter, on');
  await tapButton(page, 'Assignee, Anyone');
  await tapButton(page, /^Sam/);
  await page.getByText('No stories match').waitFor();
});

defineBacklogScene('-done', async ({ page }) => {
  await tapButton(page, 'Filter');
  await tapButton(page, 'Assignee, Anyone');
  await tapButton(page, /^Jon/);
  await tapButton(page, 'Done 1');
  await getStory(page, 'Update the cookie notice').waitFor();
});

defineScene('backlog-empty', async ({ page, backend, openApp }) => {
  const project = await createEmptyProject(backend);
  await openApp({ account: project.admin, project, screen: 'Backlog' });
  await page.getByText('Your backlog is empty').waitFor();
});

defineScene('backlog-extreme', async ({ page, backend, openApp }) => {
  const project = await createEmptyProject(backend);
  for (const title of EXTREME_TITLES) {
    const story = await project.createItem({ title, points: 21, status: 'in_progress' });
    await project.createItem({ type: 'task', title: 'Task', parentId: story.id });
  }
  await openApp({ account: project.admin, project, screen: 'Backlog' });
  await getStory(page, 'A').waitFor();
});
