import { getCard, getColumnPoint } from '../support/board';
import { tapFirstButton } from '../support/buttons';
import { defineScene } from '../support/scene';

const LONG_TITLE = 'Internationalization of the subscription renewal reminder '
  .repeat(4)
  .slice(0, 200);

function defineBoardScene(name, arrange) {
  defineScene(`scrum-board${name}`, async (fixtures) => {
    await fixtures.openDemo('ScrumBoard');
    await getCard(fixtures.page, 'Order email').waitFor();
    await arrange?.(fixtures);
  });
}

defineBoardScene('');

defineBoardScene('-task-drag', async ({ page, touch }) => {
  const { x, y } = await getColumnPoint(page, 'done', getCard(page, 'Cart API'));
  await touch.hold(getCard(page, 'Error states for the form'));
  await touch.moveTo({ x: x - 24, y: y + 8 });
});

defineBoardScene('-story-drag', async ({ page, touch }) => {
  const header = getCard(page, 'Guest checkout');
  const { x, y } = await getColumnPoint(page, 'done', header);
  await touch.hold(header);
  await touch.moveTo({ x: x - 16, y: y + 24 });
});

defineBoardScene('-scrolled', async ({ page, touch }) => {
  const start = { x: 200, y: 560 };
  await touch.scroll(start, 400);
  await tapFirstButton(page, 'Expand Keep the basket between visits');
  await touch.scroll(start, 240);
});

defineBoardScene('-lane-menu', async ({ page }) => {
  await tapFirstButton(page, 'Options for Apply a discount code');
  await page.getByText('Move up').waitFor();
});

defineBoardScene('-add-task', async ({ page }) => {
  await tapFirstButton(page, 'Options for Apply a discount code');
  await tapFirstButton(page, 'Add a task');
  await page.getByLabel('Task title').fill('Expired code message');
});

defineBoardScene('-filtered', async ({ page }) => {
  await tapFirstButton(page, 'Filter by assignee');
  await tapFirstButton(page, /^Sam/);
  await page.getByRole('button', { name: 'Clear filter' }).waitFor();
});

async function openPlannedSprint({ page }) {
  await tapFirstButton(page, /Sprint 7/);
  await tapFirstButton(page, /^Sprint 8/);
  await getCard(page, 'Arrival estimate').waitFor();
}

defineBoardScene('-planned', openPlannedSprint);

defineBoardScene('-no-match', async ({ page }) => {
  await openPlannedSprint({ page });
  await tapFirstButton(page, 'Filter by assignee');
  await tapFirstButton(page, /^Maya/);
  await page.getByText('No cards match').waitFor();
});

defineBoardScene('-closed', async ({ page, demo: { accounts, sprints } }) => {
  await accounts.maya.request('POST', `/sprints/${sprints.active.id}/close`, {
    targetSprintId: null,
  });
  await getCard(page, 'Arrival estimate')
    .or(page.getByText(/^Closed\./))
    .waitFor();
  await tapFirstButton(page, /Sprint \d/);
  await tapFirstButton(page, /^Sprint 7.*Closed/);
  await getCard(page, 'Slots API').waitFor();
});

async function createSprintInNewProject({ accounts: { maya }, workspace, sprints }) {
  const project = await maya.request('POST', '/projects', {
    workspaceId: workspace.id,
    name: 'Extreme',
    key: 'ABCDEF',
  });
  const { startDate, endDate } = sprints.active;
  const fields = { projectId: project.id, name: 'Sprint 1', startDate, endDate };
  return { account: maya, project, sprint: await maya.request('POST', '/sprints', fields) };
}

defineScene('scrum-board-empty', async ({ page, demo, openApp }) => {
  const { account, project } = await createSprintInNewProject(demo);
  await openApp({ account, project, screen: 'ScrumBoard' });
  await page.getByText('No stories in this sprint').waitFor();
});

defineScene('scrum-board-extreme', async ({ page, demo, openApp }) => {
  const { account, project, sprint } = await createSprintInNewProject(demo);
  const createItem = (fields) =>
    account.request('POST', '/items', { projectId: project.id, title: LONG_TITLE, ...fields });
  const story = await createItem({
    type: 'story',
    sprintId: sprint.id,
    points: 21,
    status: 'in_progress',
  });
  await createItem({ type: 'task', parentId: story.id, assigneeId: account.user.id });
  await createItem({ type: 'task', parentId: story.id, title: 'W'.repeat(200), status: 'done' });
  await createItem({ type: 'story', sprintId: sprint.id, points: 13, status: 'done' });
  await createItem({ type: 'issue', sprintId: sprint.id, title: 'Logo is blurry' });
  await openApp({ account, project, screen: 'ScrumBoard' });
  await page.getByText('Logo is blurry').waitFor();
});
