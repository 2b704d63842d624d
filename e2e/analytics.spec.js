import { format, parseISO } from 'date-fns';
import { loadDemoData } from '../dev/demo';
import { expect, test } from './support';
import { tapButtons } from './support/buttons';
import { getChart } from './support/charts';

test('shows the done points of two closed sprints as velocity bars', async ({
  page,
  project,
  openApp,
}) => {
  const { admin } = project;
  const first = await project.createSprint({ name: 'Sprint 1' });
  const second = await project.createSprint({ name: 'Sprint 2' });
  await project.createItem({ title: 'A', points: 5, status: 'done', sprintId: first.id });
  const story = await project.createItem({ title: 'B', points: 3, sprintId: first.id });
  await project.startSprint(first.id);
  await admin.request('POST', `/sprints/${first.id}/close`, { targetSprintId: second.id });
  await project.startSprint(second.id);
  await admin.updateItem(story.id, { status: 'done' });
  await admin.request('POST', `/sprints/${second.id}/close`, { targetSprintId: null });
  await openApp({ project, screen: 'Backlog' });

  await tapButtons(page, 'Open menu');
  await page.getByText('Sprint Analytics').tap();

  const chart = getChart(page, 'Sprint 1: 5 done, 8 committed. Sprint 2: 3 done, 3 committed');
  await chart.tap({ position: { x: 40, y: 80 } });
  await expect(chart.getByText('5 done')).toBeVisible();
});

test('follows an offline edit, and keeps its history after an offline restart', async ({
  page,
  backend,
  openApp,
}) => {
  const { accounts, project } = await loadDemoData(backend.url, backend.databaseUrl);
  await openApp({ account: accounts.maya, project, screen: 'SprintAnalytics' });
  await expect(getChart(page, /^Burndown: 18 points left/)).toBeVisible();
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('idealPoints'))
  );
  await backend.stop();
  await page.reload();

  await tapButtons(page, /^Not done yet, points: 18/);
  await tapButtons(page, /^Order history/);
  await tapButtons(page, 'Points: 5 points');
  await tapButtons(page, /^8 points/);
  await tapButtons(page, 'Back');

  await expect(
    getChart(page, /^Burndown: 21 points left.*32 on the first day, 37 on/)
  ).toBeVisible();
  await expect(page.getByLabel('Re-estimated, points: +5, 1 story')).toBeVisible();
});

test("shows the server's figures for a sprint and a release", async ({
  page,
  backend,
  openApp,
}) => {
  const { accounts, project, sprints, releases } = await loadDemoData(
    backend.url,
    backend.databaseUrl
  );
  const sprint = await accounts.maya.request('GET', `/analytics/sprints/${sprints.active.id}`);
  const release = await accounts.maya.request('GET', `/analytics/releases/${releases.open.id}`);
  async function expectFigures({ donePoints, totalPoints, pointsByStatus, issueCounts }) {
    const { todo, inProgress, done } = pointsByStatus;
    const { openedCount, fixedCount } = issueCounts.findLast((day) => day.openedCount !== null);
    await expect(page.getByLabel(`Points done: ${donePoints} of ${totalPoints}`)).toBeVisible();
    await expect(
      getChart(page, `To Do ${todo}, In Progress ${inProgress}, Done ${done}`)
    ).toBeVisible();
    await expect(getChart(page, `${openedCount} opened, ${fixedCount} fixed`)).toBeVisible();
  }

  await openApp({ account: accounts.maya, project, screen: 'ScrumBoard' });
  await tapButtons(page, 'Open Sprint Analytics');
  await expectFigures(sprint);
  await tapButtons(page, 'Back', 'Open menu');
  await page.getByText('Release Analytics').tap();

  await expectFigures(release);
  await expect(
    getChart(page, `Likely by ${format(parseISO(release.forecast.likelyDate), 'd MMM')}`)
  ).toBeVisible();
});
