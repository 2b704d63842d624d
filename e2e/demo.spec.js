import { loadDemoData } from '../dev/demo';
import { DEMO_PASSWORD, PEOPLE } from '../dev/demo/team';
import { expect, test } from './support';

test('signs in to the demo team with a printed login', async ({ page, backend, openApp }) => {
  await loadDemoData(backend.url, backend.databaseUrl);
  await openApp();

  await page.getByLabel('Email').fill(PEOPLE.sam.email);
  await page.getByLabel('Password', { exact: true }).fill(DEMO_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).tap();

  await expect(page.getByRole('button', { name: /Northwind/ })).toContainText('4 members');
});
