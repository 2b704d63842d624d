import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { parseISO } from 'date-fns';
import { Platform } from 'react-native';

import { buildItem, buildSprint } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { fillField, findButton, pressButtons } from '../../test/interactions';
import {
  buildActiveSprint,
  getRelativeDate,
  renderAppOnScrumBoard,
} from '../../test/sprintScenario';

const listSprints = (fakeApi) => [...fakeApi.db.sprints.values()];

async function pickDate(label, date) {
  await pressButtons(label);
  const { onValueChange } =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.container.queryAll(({ type }) => type === 'DateTimePicker').at(-1).props;
  await act(() => onValueChange({}, parseISO(date)));
}

async function openCreateForm() {
  const app = await renderAppOnScrumBoard();
  await pressButtons('New sprint');
  return app;
}

async function openEditForm() {
  const sprint = buildSprint();
  const app = await renderAppOnScrumBoard({ sprints: [sprint] });
  await pressButtons('Sprint actions', /^Edit sprint/);
  return { ...app, sprint, teammate: app.fakeApi.connectAs(app.user) };
}

describe('creating a sprint', () => {
  it('saves Sprint 1, for two weeks from today, without any typing', async () => {
    const { fakeApi } = await openCreateForm();

    await pressButtons('Create sprint');

    expect(await findButton(/^Sprint 1, Planned/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(listSprints(fakeApi)).toMatchObject([
        { name: 'Sprint 1', startDate: getRelativeDate(0), endDate: getRelativeDate(13) },
      ])
    );
  });

  it("saves the dates chosen in the system's calendar", async () => {
    const { fakeApi } = await openCreateForm();

    await pickDate('Start date', '2037-03-08');
    await pickDate('End date', '2037-03-19');
    await pressButtons('Create sprint');

    await waitFor(() =>
      expect(listSprints(fakeApi)).toMatchObject([
        { startDate: '2037-03-08', endDate: '2037-03-19' },
      ])
    );
  });

  it('shows a sprint created offline at once, and sends it after reconnecting', async () => {
    const { fakeApi, setOffline } = await openCreateForm();
    await setOffline(true);

    await pressButtons('Create sprint');
    await findButton(/^Sprint 1, Planned/);
    await setOffline(false);

    await waitFor(() => expect(listSprints(fakeApi)).toHaveLength(1));
  });

  it('plans the selected story into the new sprint and returns to the Backlog', async () => {
    const story = buildItem({ title: 'Checkout' });
    const { fakeApi } = await renderApp({ screen: 'Backlog', items: [story] });

    await fireEvent(await findButton(/^Checkout/), 'accessibilityAction', {
      nativeEvent: { actionName: 'plan' },
    });
    await pressButtons('New sprint', 'Create sprint');

    await waitFor(() =>
      expect(fakeApi.getItem(story.id).sprintId).toBe(listSprints(fakeApi)[0].id)
    );
    expect(screen.getByRole('heading', { name: 'Backlog' })).toBeOnTheScreen();
  });

  it('returns to closing the active sprint, with the new sprint as the target', async () => {
    const { sprint, items } = buildActiveSprint();
    await renderAppOnScrumBoard({ sprints: [sprint], items });

    await pressButtons('Sprint actions', /^Close sprint/, 'New sprint', 'Create sprint');

    expect(await findButton(/^Sprint 2, Next sprint/)).toBeSelected();
  });
});

describe('invalid input', () => {
  it.each([
    ['Name', '   ', 'Fill this in to continue.'],
    ['Name', 'n'.repeat(101), 'That name is too long. Keep it to 100 characters.'],
    ['Goal (optional)', 'g'.repeat(201), 'That goal is too long. Keep it to 200 characters.'],
  ])('keeps a refused %s, explains it and stores nothing (%#)', async (label, text, message) => {
    const { fakeApi } = await openCreateForm();

    await fillField(label, text);
    await pressButtons('Create sprint');

    expect(screen.getByRole('alert')).toHaveTextContent(message, { exact: false });
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(fakeApi.listRequests('POST /sprints')).toEqual([]);
  });

  it.each([
    [0, 'The end date must be after the start date.'],
    [400, "That's too long. Keep it to 366 days."],
  ])('refuses an end date %i days after the start', async (dayCount, message) => {
    const { fakeApi } = await openCreateForm();

    await pickDate('End date', getRelativeDate(dayCount));
    await pressButtons('Create sprint');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(fakeApi.listRequests('POST /sprints')).toEqual([]);
  });
});

describe('editing a sprint', () => {
  it("keeps a teammate's change to another field", async () => {
    const { fakeApi, sprint, teammate } = await openEditForm();

    await fillField('Goal (optional)', 'Faster checkout');
    await act(() => teammate.sprints.update(sprint.id, { name: 'Launch' }));
    await pressButtons('Save');

    await waitFor(() =>
      expect(listSprints(fakeApi)).toMatchObject([{ name: 'Launch', goal: 'Faster checkout' }])
    );
  });

  it('says so when a teammate deletes the sprint, and keeps the typed text', async () => {
    const { sprint, teammate } = await openEditForm();

    await fillField('Goal (optional)', 'Faster checkout');
    await act(() => teammate.sprints.delete(sprint.id));

    expect(await screen.findByText(/A teammate deleted this sprint/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Faster checkout')).toBeOnTheScreen();
  });
});

describe('leaving the form', () => {
  it('does not ask when nothing was changed', async () => {
    await openCreateForm();

    await pressButtons('Back');

    expect(await screen.findByText('No sprint yet — create one')).toBeOnTheScreen();
  });

  it('keeps the typed text when the user cancels the question', async () => {
    await openCreateForm();

    await fillField('Goal (optional)', 'Faster checkout');
    await pressButtons('Back', 'Cancel');

    expect(screen.getByDisplayValue('Faster checkout')).toBeOnTheScreen();
  });

  it('leaves once the user agrees to discard', async () => {
    await openCreateForm();

    await fillField('Goal (optional)', 'Faster checkout');
    await pressButtons('Back', 'Discard');

    expect(await screen.findByText('No sprint yet — create one')).toBeOnTheScreen();
  });
});
