import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildItem } from './builders';
import { swipe } from './gestures';
import { pressButton } from './interactions';
import { renderApp } from './renderApp';

/** Mounts the app on the Backlog and waits for the project. Takes the options of `renderApp`. */
export async function renderBacklog(options) {
  const app = await renderApp({ screen: 'Backlog', ...options });
  await screen.findByTestId('backlog-list');
  return { ...app, listStoredItems: () => app.fakeApi.listItems(app.project.id) };
}

export const buildStories = (...titles) => titles.map((title) => buildItem({ title }));

/** Returns the titles of the mounted rows, in order. */
export function listRowTitles() {
  return screen
    .queryAllByTestId('backlog-story')
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

export function waitForRowTitles(expectedTitles) {
  return waitFor(() => expect(listRowTitles()).toEqual(expectedTitles));
}

export async function pressSwipeAction(title, actionName) {
  await swipe(screen.getByText(title), -160);
  await pressButton(actionName);
}

/** Types `title` into the open quick add field and presses Return. */
export async function submitTitle(title) {
  await fireEvent.changeText(screen.getByLabelText('Story title'), title);
  await fireEvent(screen.getByLabelText('Story title'), 'submitEditing');
}
