import { expect, test } from './support';

test('finds an item by its number while offline', async ({ page, project, openApp }) => {
  await project.createItem({ title: 'Step 2 of checkout' });
  await project.createItem({ title: 'Gift cards' });
  await openApp({ project, screen: 'Backlog' });
  await page.getByText('Gift cards').waitFor();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByLabel('Search this project').fill('2');

  await expect(page.getByTestId('item-summary')).toHaveText([/^Gift cards/, /^Step 2/]);
});

test('returns to the best match when the query changes', async ({ page, project, openApp }) => {
  for (let index = 0; index < 14; index += 1) await project.createItem({ title: 'Gift cards' });
  await openApp({ project, screen: 'Backlog' });
  await page.getByRole('button', { name: 'Search' }).tap();
  await page.getByLabel('Search this project').fill('gift');
  const cards = page.getByTestId('item-summary');
  await cards.nth(13).scrollIntoViewIfNeeded();
  await expect(cards.first()).not.toBeInViewport();

  await page.getByLabel('Search this project').fill('gift card');

  await expect(cards.first()).toBeInViewport();
});

test('stores a status that is changed in My Work', async ({ page, account, project, openApp }) => {
  await project.createItem({ title: 'Gift cards', assigneeId: account.user.id });
  await openApp({ project, screen: 'MyWork' });

  await page.getByRole('button', { name: /^Status of Gift cards/ }).tap();
  await page.getByRole('button', { name: 'In Progress', exact: true }).tap();

  await expect.poll(async () => (await project.fetchRecords()).items[0].status).toBe('in_progress');
});
