import { formatDayOffset } from '../../dev/demo/timeline';
import { getButton, tapButtons } from '../support/buttons';
import { getChart } from '../support/charts';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { createProject } from '../support/project';
import { defineScene } from '../support/scene';

defineScene('sprint-analytics', async ({ page, openDemo }) => {
  await openDemo('SprintAnalytics');
  await getChart(page, /^Burndown/).waitFor();
});

defineScene('sprint-analytics-closed', async ({ page, openDemo }) => {
  await openDemo('SprintAnalytics');
  await tapButtons(page, /^Sprint Analytics, /);
  await tapButtons(page, /^Sprint 6,/);
  await page.getByText('Carried over').waitFor();
  await getChart(page, /^Velocity/).tap({ position: { x: 70, y: 80 } });
  await page.getByText('Carried over').scrollIntoViewIfNeeded();
});

defineScene('sprint-analytics-stories', async ({ page, openDemo }) => {
  await openDemo('SprintAnalytics');
  await tapButtons(page, /^Committed, /);
  await page.getByText('Guest checkout').waitFor();
});

defineScene('sprint-analytics-empty', async ({ page, backend, demo, openApp }) => {
  const project = await createProject(backend.url, demo.accounts.maya);
  await project.createSprint();
  await openApp({ project, screen: 'SprintAnalytics' });
  await page.getByText(/^Plan stories with points/).waitFor();
});

defineScene('release-analytics', async ({ page, openDemo }) => {
  await openDemo('ReleaseAnalytics');
  await getChart(page, /^Burndown/).waitFor();
});

defineScene('release-analytics-year', async ({ page, demo, openDemo }) => {
  await demo.accounts.maya.request('PATCH', `/releases/${demo.releases.open.id}`, {
    startDate: formatDayOffset(-360),
    dueDate: formatDayOffset(5),
  });
  await openDemo('ReleaseAnalytics');
  await getChart(page, /^Burndown/).tap({ position: { x: 245, y: 80 } });
});

defineScene('sprint-analytics-loading', async ({ page, openDemo }) => {
  await stallRequests(page, '**/analytics/**');
  await openDemo('SprintAnalytics');
  await getChart(page, /^Velocity/).waitFor();
});

defineScene('sprint-analytics-error', async ({ page, openDemo }) => {
  await failRequests(page, '**/analytics/**');
  await openDemo('SprintAnalytics');
  await getButton(page, 'Retry').first().waitFor();
});

defineScene('release-analytics-offline', async ({ page, openDemo }) => {
  await stallRequests(page, '**/analytics/**');
  await openDemo('ReleaseAnalytics');
  await page.getByText('Forecast', { exact: true }).waitFor();
  await goOffline(page);
});

defineScene('release-analytics-empty', async ({ page, backend, demo, openApp }) => {
  const project = await createProject(backend.url, demo.accounts.maya);
  await openApp({ project, screen: 'ReleaseAnalytics' });
  await getButton(page, 'New release').waitFor();
});
