import { tapButtons } from '../support/buttons';
import { createProject, createUser } from '../support/project';
import { defineScene } from '../support/scene';

const LONG_TITLE = 'Internationalization of the subscription renewal reminder '
  .repeat(4)
  .slice(0, 200);

function defineSearchScene(name, query, expectedText, buttonNames = []) {
  defineScene(name, async ({ page, openDemo }) => {
    await openDemo('Backlog');
    await page.getByRole('button', { name: 'Search', exact: true }).tap();
    await page.getByLabel('Search this project').fill(query);
    await tapButtons(page, ...buttonNames);
    await page.getByText(expectedText).waitFor();
  });
}

defineSearchScene('search', 'acco', /^All \d+/);
defineSearchScene('search-key', 'web-3', /^All \d+/);
defineSearchScene('search-prompt', '', 'Find anything');
defineSearchScene('search-no-match', 'zeppelin', 'No matches');
defineSearchScene('search-hidden', 'allergen', 'No issues match', ['Issues 0']);

defineScene('my-work-extreme', async ({ page, backend, openApp }) => {
  const account = await createUser(backend.url, 'Maximiliana Featherstonehaugh');
  const project = await createProject(backend.url, account, { key: 'ABCDEF' });
  const fields = { title: LONG_TITLE, status: 'in_progress', assigneeId: account.user.id };
  const story = await project.createItem(fields);
  await project.createItem({ ...fields, type: 'task', title: 'W'.repeat(200), parentId: story.id });
  await openApp({ project, screen: 'MyWork' });
  await page.getByRole('heading', { name: /^In progress/ }).waitFor();
});

defineScene('my-work', async ({ page, openDemo }) => {
  await openDemo('MyWork');
  await page.getByRole('heading', { name: /^In progress/ }).waitFor();
});

defineScene('my-work-empty', async ({ page, backend, openApp }) => {
  const project = await createProject(backend.url, await createUser(backend.url, 'Noor Haddad'));
  await openApp({ project, screen: 'MyWork' });
  await page.getByText('Nothing on your plate').waitFor();
});
