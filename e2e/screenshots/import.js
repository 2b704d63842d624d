import { tapButtons } from '../support/buttons';
import { JIRA_CSV, pickImportFile } from '../support/importFile';
import { goOffline, stallRequests } from '../support/network';
import { defineScene } from '../support/scene';

/** Declares a picture that starts on the Backlog of a new project, and ends when `text` appears. */
function defineImportScene(name, text, arrange) {
  defineScene(`import-${name}`, async ({ page, demo, openApp }) => {
    const account = demo.accounts.maya;
    const { workspaceId } = demo.project;
    const project = await account.request('POST', '/projects', {
      workspaceId,
      name: 'Rail',
      key: 'RAIL',
    });
    await openApp({ account, project, screen: 'Backlog' });
    await arrange?.(page);
    await page.getByText(text).first().waitFor();
  });
}

defineImportScene('backlog', 'Import from Jira');

defineImportScene('start', 'Bring your backlog', (page) => tapButtons(page, /^Import from Jira/));

defineImportScene('preview', '6 items to import', (page) => pickImportFile(page, JIRA_CSV));

defineImportScene('changes-offline', 'This needs a connection.', async (page) => {
  await pickImportFile(page, JIRA_CSV);
  await tapButtons(page, /^Changed/);
  await goOffline(page);
  await page.getByText('Renew the certificates').scrollIntoViewIfNeeded();
});

defineImportScene('progress', 'Nothing is saved until you confirm.', async (page) => {
  await stallRequests(page, '**/import?*');
  await pickImportFile(page, JIRA_CSV);
});

defineImportScene('result', '2,400 items imported', async (page) => {
  await pickImportFile(page, `Title\n${'Print a ticket\n'.repeat(2400)}`, 'Backlog.csv');
  await tapButtons(page, 'Import 2,400 items');
});

defineImportScene('refused', "That file can't be imported", (page) =>
  pickImportFile(page, 'Customer;Amount;Due date\nAcme;120;March\n', 'Invoices.csv')
);
