import { readFile } from 'node:fs/promises';
import { expect, test } from './support';
import { tapButtons } from './support/buttons';
import { JIRA_CSV, pickImportFile } from './support/importFile';

test('imports a Jira export only after its preview', async ({ page, project, openApp }) => {
  await openApp({ project, screen: 'Backlog' });

  await pickImportFile(page, JIRA_CSV);
  await expect(page.getByText('6 items to import')).toBeVisible();
  expect((await project.fetchRecords()).items).toEqual([]);
  await tapButtons(page, 'Import 6 items', 'Open the backlog');

  await expect(page.getByText(/^(Choose a seat|Save a favourite|Refund a ticket)/)).toHaveText([
    'Choose a seat',
    'Save a favourite route',
    'Refund a ticket',
  ]);
});

test('exports the project for a member', async ({ page, project, openApp }) => {
  await project.createItem({ title: '=Café', points: 3 });
  await openApp({ project, account: await project.addMember('Sam Lindgren'), screen: 'Settings' });

  const download = page.waitForEvent('download');
  await tapButtons(page, /^Export as CSV/);

  const file = await readFile(await (await download).path(), 'utf8');
  expect(file).toContain(`"WEB-1","Story","'=Café","","To do","3"`);
});
