import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildSprint } from '../../test/builders';
import { dragRow, liftRow, startPan, touchDown } from '../../test/gestures';
import { pressButton } from '../../test/interactions';
import {
  buildStories,
  listRowTitles,
  pressSwipeAction,
  renderBacklog,
  submitTitle,
  waitForRowTitles,
} from '../../test/renderBacklog';
import { getRankBetween } from '../domain/rank';

function waitForStoredTitles({ listStoredItems }, expectedTitles) {
  return waitFor(() => expect(listStoredItems().map((item) => item.title)).toEqual(expectedTitles));
}

describe('dragging', () => {
  it('keeps added and dragged stories in order after a restart', async () => {
    const app = await renderBacklog();
    await pressButton('Add story');
    for (const title of ['A', 'B', 'C']) await submitTitle(title);

    await dragRow(screen.getByText('C'), -2);
    await waitForStoredTitles(app, ['C', 'A', 'B']);
    await app.restart();

    await waitForRowTitles(['C', 'A', 'B']);
  });

  it('writes one record for a move', async () => {
    const app = await renderBacklog({ items: buildStories('A', 'B', 'C') });

    await dragRow(screen.getByText('A'), 1);

    await waitForStoredTitles(app, ['B', 'A', 'C']);
    expect(app.fakeApi.listRequests('PATCH /items/{id}')).toHaveLength(1);
  });

  it('marks the lift and the drop with haptics', async () => {
    const { device } = await renderBacklog({ items: buildStories('A', 'B') });

    await dragRow(screen.getByText('A'), 1);

    expect(device.haptics.lift).toHaveBeenCalledTimes(1);
    await waitFor(() => expect(device.haptics.drop).toHaveBeenCalledTimes(1));
  });

  it('drops a story directly before the first visible one in a filtered list', async () => {
    const estimated = ['T1', 'T2', 'T3'].map((title) => buildItem({ title, points: 3 }));
    const app = await renderBacklog({ items: [...estimated, ...buildStories('T4', 'T5', 'T6')] });
    await pressButton('Filter');
    await pressButton(/^Unestimated/);

    await dragRow(screen.getByText('T6'), -2);
    await waitForStoredTitles(app, ['T1', 'T2', 'T3', 'T6', 'T4', 'T5']);
    await app.restart();

    await waitForRowTitles(['T1', 'T2', 'T3', 'T6', 'T4', 'T5']);
  });

  it('writes nothing when a story passes only the divider', async () => {
    const { device, fakeApi } = await renderBacklog({
      sprints: [buildSprint({ state: 'closed', donePoints: 5, totalPoints: 5 })],
      items: [buildItem({ title: 'A', points: 5 }), buildItem({ title: 'B' })],
    });

    await dragRow(screen.getByText('A'), 1);

    await waitFor(() => expect(device.haptics.drop).toHaveBeenCalled());
    expect(fakeApi.listRequests('PATCH /items/{id}')).toEqual([]);
  });

  it("holds back a teammate's change until the drop", async () => {
    const items = buildStories('A', 'B', 'C', 'D');
    const { fakeApi, workspace } = await renderBacklog({ items });
    const teammate = fakeApi.connectAs(fakeApi.addMember(workspace.id));
    const drag = await liftRow(screen.getByText('D'));

    await act(() => teammate.updateItem(items[1].id, { status: 'done' }));
    await screen.findByText(/3 stories/);
    expect(listRowTitles()).toEqual(['A', 'B', 'C', 'D']);
    await drag.moveBy(-1);
    await drag.release();

    await waitForRowTitles(['A', 'D', 'C']);
  });

  it('ends a drag whose long press fires during a swipe', async () => {
    const { device } = await renderBacklog({ items: buildStories('A', 'B') });
    await touchDown(screen.getByTestId('backlog-list'));
    const pan = await startPan(screen.getByText('A'));

    await fireEvent(screen.getByText('A'), 'longPress');
    await pan.moveTo({ x: -160, y: 0 });
    await pan.release();

    await waitFor(() => expect(device.haptics.drop).toHaveBeenCalled());
    expect(screen.getByRole('button', { name: 'Plan to…' })).toBeOnTheScreen();
  });

  it('reverts a move that the server refuses', async () => {
    const { fakeApi } = await renderBacklog({ items: buildStories('A', 'B') });
    fakeApi.failNext('PATCH /items/{id}', { status: 500 });

    await dragRow(screen.getByText('A'), 1);

    await waitFor(() => expect(fakeApi.listRequests('PATCH /items/{id}')).toHaveLength(1));
    await waitForRowTitles(['A', 'B']);
  });
});

describe('moving without a drag', () => {
  it.each([
    ['Move to top', ['B', 'A', 'C', 'D']],
    ['Move to bottom', ['A', 'C', 'D', 'B']],
  ])('applies "%s" from the row menu', async (optionName, expectedTitles) => {
    const app = await renderBacklog({ items: buildStories('A', 'B', 'C', 'D') });

    await pressSwipeAction('B', 'More');
    await pressButton(optionName);

    await waitForStoredTitles(app, expectedTitles);
  });

  it('restores the position on Undo', async () => {
    await renderBacklog({ items: buildStories('A', 'B', 'C') });
    await pressSwipeAction('B', 'More');
    await pressButton('Move to bottom');

    await pressButton('Undo');

    await waitForRowTitles(['A', 'B', 'C']);
  });

  it("leaves a teammate's later ranking alone on Undo", async () => {
    const items = buildStories('A', 'B', 'C');
    const { fakeApi, user, listStoredItems } = await renderBacklog({ items });
    await pressSwipeAction('B', 'More');
    await pressButton('Move to bottom');
    await waitForStoredTitles({ listStoredItems }, ['A', 'C', 'B']);
    const rank = getRankBetween(null, listStoredItems()[0].rank);
    await act(() => fakeApi.connectAs(user).updateItem(items[1].id, { rank }));
    await waitForRowTitles(['B', 'A', 'C']);

    await pressButton('Undo');

    expect(listRowTitles()).toEqual(['B', 'A', 'C']);
  });

  it('moves a story by an accessibility action and reports its position', async () => {
    await renderBacklog({ items: buildStories('A', 'B', 'C') });

    await fireEvent(screen.getByLabelText('A, WEB-1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'down' },
    });

    expect(listRowTitles()).toEqual(['B', 'A', 'C']);
    expect(await screen.findByText('WEB-1 moved down to position 2')).toBeOnTheScreen();
  });
});
