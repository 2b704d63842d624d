import { screen, within } from '@testing-library/react-native';

import { buildItem, buildRelease } from '../../test/builders';
import { buildClosedSprints, findChart } from '../../test/charts';
import { renderApp } from '../../test/renderApp';
import { getRelativeDate } from '../../test/sprintScenario';

function renderRelease({ sprints, ...fields }) {
  const release = buildRelease({ startDate: getRelativeDate(-3), ...fields });
  const items = [
    { points: 5, status: 'done' },
    { points: 21 },
    { type: 'issue', status: 'closed' },
    { type: 'issue' },
  ].map((item) => buildItem({ ...item, releaseId: release.id, createdAt: '2020-01-01T00:00:00Z' }));
  return renderApp({ screen: 'ReleaseAnalytics', releases: [release], items, sprints });
}

it('shows the progress, points and open issues', async () => {
  await renderRelease({});

  expect(await screen.findByLabelText('Progress: 50%, 2 of 4 done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Points done: 5 of 26')).toBeOnTheScreen();
  expect(screen.getByLabelText('Open issues: 1')).toBeOnTheScreen();
});

it('draws a release of one day without an ideal line', async () => {
  await renderRelease({ startDate: getRelativeDate(0) });

  const chart = await findChart(/^Burndown: 21 points left\./);

  expect(within(chart).getByText('Today')).toBeOnTheScreen();
  expect(screen.getByText(/to see the ideal line/)).toBeOnTheScreen();
});

it.each([
  [1, 'Likely late'],
  [20, 'At risk'],
  [40, 'On track'],
])('rates a release that is due in %i days as "%s"', async (dayCount, expected) => {
  await renderRelease({
    dueDate: getRelativeDate(dayCount),
    sprints: buildClosedSprints([10, 20, 30]),
  });

  const chart = await findChart(/^Forecast: Likely by/);

  expect(within(chart).getByText(/^Due /)).toBeOnTheScreen();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  [[10, 20], 'A forecast needs 3 closed sprints, and this project has 2.'],
  [[0, 0, 0], 'The last 3 sprints finished too few points to give a date.'],
])('says why the results %j give no forecast', async (donePointValues, expected) => {
  await renderRelease({ sprints: buildClosedSprints(donePointValues) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
