import { act, screen, within } from '@testing-library/react-native';

import { buildItem, buildSprint } from '../../test/builders';
import { buildClosedSprints, findChart, touchChart } from '../../test/charts';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { buildActiveSprint, getRelativeDate } from '../../test/sprintScenario';

const renderAnalytics = (options) => renderApp({ screen: 'SprintAnalytics', ...options });

it('opens from the board header with its figures, and goes back', async () => {
  const { sprint, items } = buildActiveSprint();
  await renderApp({ screen: 'ScrumBoard', sprints: [sprint], items });

  await pressButton('Open Sprint Analytics');

  expect(await screen.findByLabelText('Points done: 5 of 8')).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Sprint actions' })).toBeOnTheScreen();
});

it('shows the last six closed sprints, and the values of the touched one', async () => {
  await renderAnalytics({ sprints: buildClosedSprints([1, 18, 22, 21, 26, 24, 27]) });
  const chart = await findChart(/^Velocity in points. Sprint 2: 18 done, 30 committed/);

  await touchChart(chart, 1);

  expect(within(chart).getByText('27 done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average velocity in points: 23')).toBeOnTheScreen();
});

it("shows a day's values when the burndown is touched", async () => {
  const { sprint, items } = buildActiveSprint();
  await renderAnalytics({ sprints: [sprint], items });
  const chart = await findChart(/^Burndown: 3 points left, 1 ahead/);

  await touchChart(chart, 1);

  expect(within(chart).getByText('Ideal 0')).toBeOnTheScreen();
  expect(within(chart).queryByText('3 left')).toBeNull();
});

it('lists the stories behind a figure of the report', async () => {
  const { sprint, items } = buildActiveSprint();
  const { fakeApi, user } = await renderAnalytics({ sprints: [sprint], items });
  await findChart(/^Burndown/);

  await act(() => fakeApi.connectAs(user).updateItem(items[1].id, { points: 8 }));
  await pressButton('Re-estimated, points: +5, 1 story');

  expect(
    await screen.findByRole('button', { name: 'B, WEB-2, points: from 3 to 8' })
  ).toBeOnTheScreen();
});

it('keeps its last data offline', async () => {
  const { sprint, items } = buildActiveSprint();
  const { setOffline } = await renderAnalytics({ screen: 'ScrumBoard', sprints: [sprint], items });
  await pressButton('Open Sprint Analytics');
  await screen.findByText('Committed');
  await pressButton('Back');
  await setOffline(true);

  await pressButton('Open Sprint Analytics');

  expect(await screen.findByLabelText('Committed, points: 8, 2 stories')).toBeOnTheScreen();
});

it('says which figures were never loaded, instead of guessing them', async () => {
  const { setOffline } = await renderAnalytics({ sprints: buildClosedSprints([5, 3]) });
  await findChart(/^Burndown/);
  await setOffline(true);

  await pressButton('Sprint Analytics, Sprint 2');
  await pressButton(/^Sprint 1,/);

  expect(await screen.findByLabelText('Points done: 5 of 30')).toBeOnTheScreen();
  expect(screen.getAllByText(/hasn't been loaded on this device/)).toHaveLength(4);
});

it.each([1, 366])('draws a planned sprint of %i days', async (dayCount) => {
  const sprint = buildSprint({ startDate: getRelativeDate(0), endDate: getRelativeDate(dayCount) });

  await renderAnalytics({
    sprints: [sprint],
    items: [buildItem({ sprintId: sprint.id, points: 5 })],
  });

  expect(within(await findChart(/^Burndown: 5 points left/)).getByText('5 left')).toBeOnTheScreen();
});

it('says what to do instead of drawing a sprint without points', async () => {
  await renderAnalytics({ sprints: [buildSprint()] });

  expect(await screen.findByText(/^Plan stories with points/)).toBeOnTheScreen();
  expect(screen.getByLabelText('No velocity yet')).toBeOnTheScreen();
});

it('offers to create the first sprint', async () => {
  await renderAnalytics();

  expect(await screen.findByText('No sprint yet — create one')).toBeOnTheScreen();
});
