import { screen } from '@testing-library/react-native';
import { buildItem, buildSprint } from './builders';
import { renderApp } from './renderApp';

/**
 * Opens the board of an active sprint. Adds `items`, its records by title, to renderApp's result.
 * @param {object[]} entries The fields of stories and issues. `tasks` lists a story's task titles.
 */
export async function renderScrumBoard(entries) {
  const sprint = buildSprint({ state: 'active' });
  const records = entries.flatMap(({ tasks = [], ...fields }) => {
    const parent = buildItem({ ...fields, sprintId: sprint.id });
    return [
      parent,
      ...tasks.map((title) => buildItem({ type: 'task', title, parentId: parent.id })),
    ];
  });
  const app = await renderApp({ screen: 'ScrumBoard', sprints: [sprint], items: records });
  await screen.findByTestId('lane-list');
  return {
    ...app,
    sprint,
    items: Object.fromEntries(records.map((item) => [item.title, item])),
    listPatches: () => app.fakeApi.listRequests('PATCH /items/{id}'),
    listTitles: () => app.fakeApi.listItems(app.project.id).map((item) => item.title),
  };
}

/** Returns the accessibility label pattern of the card or lane header with `title`. */
export function getCardLabel(title) {
  return new RegExp(`^(Story|Task|Issue) \\S+, ${title},`);
}
