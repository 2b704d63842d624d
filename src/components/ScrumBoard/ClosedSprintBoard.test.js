import { screen } from '@testing-library/react-native';

import { buildSprint } from '../../../test/builders';
import { pressButton, pressButtons } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { buildActiveSprint } from '../../../test/sprintScenario';

/** Closes Sprint 1 into Sprint 2, whose board then shows. */
async function renderWithClosedSprint() {
  const { sprint, items } = buildActiveSprint({ name: 'Sprint 1' });
  const sprints = [sprint, buildSprint({ name: 'Sprint 2' })];
  const app = await renderApp({ screen: 'ScrumBoard', sprints, items });
  await screen.findByText('B');
  await pressButtons('Sprint actions', /^Close sprint/, 'Close sprint');
  await screen.findByRole('button', { name: /^Sprint 2,/ });
  return app;
}

const openClosedSprint = () => pressButtons(/^Sprint 2,/, /^Sprint 1,/);

it('asks for a connection offline, and loads the result once there is one', async () => {
  const { setOffline } = await renderWithClosedSprint();
  await setOffline(true);
  await openClosedSprint();
  await screen.findByText('Connect to see what this sprint held.');

  await setOffline(false);

  expect(await screen.findByText('A')).toBeOnTheScreen();
});

it('loads the result on Retry after a failure', async () => {
  const { fakeApi } = await renderWithClosedSprint();
  fakeApi.failNext('GET /sprints/{id}/result', { status: 404 });
  await openClosedSprint();

  await pressButton('Retry');

  expect(await screen.findByText('A')).toBeOnTheScreen();
});
