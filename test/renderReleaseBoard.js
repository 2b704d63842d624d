import { screen } from '@testing-library/react-native';
import { buildItem, buildRelease } from './builders';
import { renderApp } from './renderApp';

/**
 * Opens the board of Release 1. Adds `release`, and `items` by title, to renderApp's result.
 * @param {object[]} entries The fields of stories and issues, which are in the release by default.
 * @param {object} [options] `otherReleases`, and the options of renderApp.
 */
export async function renderReleaseBoard(entries, { otherReleases = [], ...options } = {}) {
  const release = buildRelease({ startDate: '2020-03-01', dueDate: '2021-03-01' });
  const records = entries.map((fields) => buildItem({ releaseId: release.id, ...fields }));
  const releases = [release, ...otherReleases];
  const app = await renderApp({ screen: 'ReleaseBoard', releases, items: records, ...options });
  await screen.findByLabelText('Release progress');
  return {
    ...app,
    release,
    items: Object.fromEntries(records.map((item) => [item.title, item])),
    findStoredItem: (title) =>
      app.fakeApi.listItems(app.project.id).find((item) => item.title === title),
  };
}
