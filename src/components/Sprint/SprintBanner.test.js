import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { AppState } from 'react-native';

import { buildItem, buildSprint } from '../../../test/builders';
import { enterForeground, pressButtons } from '../../../test/interactions';
import {
  buildActiveSprint,
  getRelativeDate,
  renderAppOnScrumBoard,
} from '../../../test/sprintScenario';

const findChart = (name) => screen.findByRole('img', { name });

it('shows points done, days left, the unestimated count and the goal', async () => {
  const { sprint, items } = buildActiveSprint({ goal: 'Faster checkout' });

  await renderAppOnScrumBoard({
    sprints: [sprint],
    items: [...items, buildItem({ sprintId: sprint.id })],
  });

  expect(await screen.findByText('5/8 points')).toBeOnTheScreen();
  expect(screen.getByText('4 days left · 1 unestimated · Faster checkout')).toBeOnTheScreen();
});

it.each([
  [1, '1 day left'],
  [0, 'Last day'],
  [-2, '2 days over'],
])('reads an end date %i days away as "%s"', async (dayCount, expected) => {
  const { sprint, items } = buildActiveSprint({ endDate: getRelativeDate(dayCount) });

  await renderAppOnScrumBoard({ sprints: [sprint], items });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('counts the days from the new date as soon as the app returns to the foreground', async () => {
  const { sprint, items } = buildActiveSprint();
  const getRealTime = Date.now;
  const spy = jest.spyOn(Date, 'now').mockImplementation(() => subDays(getRealTime(), 1).getTime());
  AppState.addEventListener.mockClear();
  await renderAppOnScrumBoard({ sprints: [sprint], items });
  await screen.findByText('5 days left').finally(() => spy.mockRestore());

  await enterForeground();

  expect(screen.getByText('4 days left')).toBeOnTheScreen();
});

it('summarizes the burndown for screen readers', async () => {
  const { sprint, items } = buildActiveSprint();

  await renderAppOnScrumBoard({ sprints: [sprint], items });

  expect(await findChart('Burndown: 3 points left, 1 ahead of the ideal line')).toBeOnTheScreen();
});

it("moves today's point with a change made offline", async () => {
  const { sprint, items } = buildActiveSprint();
  const { setOffline } = await renderAppOnScrumBoard({ sprints: [sprint], items });
  await findChart(/3 points left/);
  await setOffline(true);

  await pressButtons('Points for B: 3 points', '8 points');

  expect(await findChart('Burndown: 8 points left, 4 behind the ideal line')).toBeOnTheScreen();
});

it("keeps a closed sprint's result after its stories change", async () => {
  const { sprint, items } = buildActiveSprint();
  const { fakeApi, user } = await renderAppOnScrumBoard({ sprints: [sprint], items });
  const teammate = fakeApi.connectAs(user);
  await screen.findByText('5/8 points');

  await act(async () => {
    await teammate.updateItem(items[1].id, { points: 5 });
    await teammate.sprints.close(sprint.id, null);
    await teammate.updateItem(items[0].id, { points: 13 });
  });

  expect(await screen.findByText(/^Closed \d/)).toBeOnTheScreen();
  expect(screen.getByText('5/10 points')).toBeOnTheScreen();
});

it('disables Start while offline, and says why', async () => {
  const { setOffline } = await renderAppOnScrumBoard({ sprints: [buildSprint()] });
  await screen.findByText('0/0 points');

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  expect(screen.getByText('Starting a sprint needs a connection.')).toBeOnTheScreen();
});
