import { screen, userEvent } from '@testing-library/react-native';
import { buildItem } from './builders';
import { renderApp } from './renderApp';

export async function openItem(title) {
  await userEvent.press(await screen.findByText(title));
  await screen.findByLabelText('Title');
}

/**
 * Mounts the app on the Item Detail of WEB-1, a story named "Checkout", with Sam Lee as a teammate.
 * @param {{story?: object, tasks?: object[], items?: object[]}} [options] The fields of the story
 *   and its tasks, and built items to add. Other options go to `renderApp`.
 */
export async function renderItemDetail({ story: fields, tasks = [], items = [], ...options } = {}) {
  const story = buildItem({ title: 'Checkout', ...fields });
  const taskItems = tasks.map((task) => buildItem({ type: 'task', parentId: story.id, ...task }));
  const app = await renderApp({ items: [story, ...taskItems, ...items], ...options });
  const sam = app.fakeApi.addMember(app.workspace.id, { displayName: 'Sam Lee' });
  await openItem(story.title);
  return {
    ...app,
    story,
    sam,
    tasks: taskItems,
    teammate: app.fakeApi.connectAs(sam),
    getStoredStory: () => app.fakeApi.getItem(story.id),
  };
}
