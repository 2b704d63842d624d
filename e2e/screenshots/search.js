import { createProject, createUser } from '../support/project';
import { defineScene } from '../support/scene';

function defineSearchScene(name, query, expectedText) {
  defineScene(name, async ({ page, openDemo }) => {
    await openDemo('Backlog');
    await page.getByRole('button', { name: 'Search', exact: true }).tap();
    await page.getByLabel('Search this project').fill(query);
    await page.getByText(expectedText).waitFor();
  });
}

defineSearchScene('search', 'acco', /^All \d+/);
defineSearchScene('search-key', 'web-3', /^All \d+/);
defineSearchScene('search-prompt', '', 'Find anything');
defineSearchScene('search-no-match', 'zeppelin', 'No matches');

defineScene('my-work', async ({ page, openDemo }) => {
  await openDemo('MyWork');
  await page.getByRole('heading', { name: /^In progress/ }).waitFor();
});

defineScene('my-work-empty', async ({ page, backend, openApp }) => {
  const project = await createProject(backend.url, await createUser(backend.url, 'Noor Haddad'));
  await openApp({ project, screen: 'MyWork' });
  await page.getByText('Nothing on your plate').waitFor();
});
