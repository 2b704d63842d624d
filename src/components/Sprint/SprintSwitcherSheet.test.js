import { screen } from '@testing-library/react-native';

import { buildSprint } from '../../../test/builders';
import { findButton, pressButtons } from '../../../test/interactions';
import { renderAppOnScrumBoard } from '../../../test/sprintScenario';

const listOptionNames = () =>
  screen.getAllByText(/^Sprint \d+$/).map((text) => text.props.children);

const sprints = [
  buildSprint({ name: 'Sprint 1', state: 'closed' }),
  buildSprint({ name: 'Sprint 3' }),
  buildSprint({ name: 'Sprint 2', state: 'active' }),
];

it('lists the active sprint first', async () => {
  await renderAppOnScrumBoard({ sprints });

  await pressButtons(/^Sprint 2, Active/);

  expect(listOptionNames()).toEqual(['Sprint 2', 'Sprint 3', 'Sprint 1']);
});

it('shows the chosen sprint on the board', async () => {
  await renderAppOnScrumBoard({ sprints });

  await pressButtons(/^Sprint 2, Active/, /^Sprint 3, Planned/);

  expect(await findButton('Start')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sprint 3' })).toBeOnTheScreen();
});

it('lists a long history a page at a time', async () => {
  const buildNumberedSprint = (_, index) => buildSprint({ name: `Sprint ${index + 1}` });
  await renderAppOnScrumBoard({ sprints: Array.from({ length: 20 }, buildNumberedSprint) });

  await pressButtons(/^Sprint 1, Planned/, 'Show more sprints');

  expect(listOptionNames()).toHaveLength(16);
});
