import { screen } from '@testing-library/react-native';

import openApi from '../../server/openapi.json';
import { IMPORT_REPORT } from '../../test/fakeApi/routes/imports';
import { pressButton } from '../../test/interactions';
import { renderApp } from '../../test/renderApp';
import { MAX_IMPORT_BYTES } from '../domain/importReport';
import texts from '../locales/en/import.json';

const ROUTE = 'POST /projects/{id}/import';
const BACKLOG_LINK = 'Import from Jira, Linear or CSV';
const FILE = { uri: 'file:///jira.csv', name: 'jira.csv', mimeType: 'text/csv', sizeBytes: 10 };

async function openImport(file = FILE) {
  const app = await renderApp();
  app.device.files.pickDocuments.mockResolvedValue([file]);
  await pressButton(BACKLOG_LINK);
  return app;
}

async function openPreview() {
  const app = await openImport();
  await pressButton('Choose a CSV file');
  await screen.findByText('2 items to import');
  return app;
}

it('previews the counts and each reason, and stores nothing', async () => {
  const { fakeApi, project } = await openPreview();

  expect(screen.getByLabelText('2 Stories')).toBeOnTheScreen();
  expect(screen.getByText(/^1 row skipped/)).toBeOnTheScreen();
  expect(screen.getByText('Sprints')).toBeOnTheScreen();
  expect(screen.getByText(/Furlong has no epics/)).toBeOnTheScreen();
  await pressButton('Changed 1');
  expect(screen.getByText('The estimate 4 is rounded to 5.')).toBeOnTheScreen();
  expect(fakeApi.listItems(project.id)).toEqual([]);
});

it('shows progress after the confirmation, and then the items in the backlog', async () => {
  const { fakeApi } = await openPreview();
  const releaseRequests = fakeApi.holdRequests(ROUTE);

  await pressButton('Import 2 items');
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  releaseRequests();
  await pressButton('Open the backlog');

  expect(await screen.findByText('Refund a ticket')).toBeOnTheScreen();
});

it('reports the result in a toast when the user left during the import', async () => {
  const { fakeApi } = await openPreview();
  const releaseRequests = fakeApi.holdRequests(ROUTE);

  await pressButton('Import 2 items');
  await pressButton('Back');
  releaseRequests();

  expect(await screen.findByText('2 items imported')).toBeOnTheScreen();
});

it('keeps the preview for a retry when the response is lost', async () => {
  const { fakeApi } = await openPreview();
  fakeApi.failNext(ROUTE, { kind: 'lostResponse' });

  await pressButton('Import 2 items');

  expect(await screen.findByText(/It's safe to try again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeOnTheScreen();
});

it('renders only the first rows of a long report, and no import of zero items', async () => {
  const { fakeApi } = await openImport();
  const reasons = [{ code: 'already_imported', value: null, replacement: null }];
  const rows = Array.from({ length: 20000 }, (_, row) => ({
    row,
    title: 'A',
    isSkipped: true,
    reasons,
  }));
  const counts = { ...IMPORT_REPORT.counts, stories: 0 };
  fakeApi.failNext(ROUTE, { status: 200, body: { ...IMPORT_REPORT, counts, rows } });

  await pressButton('Choose a CSV file');

  expect(await screen.findByRole('button', { name: 'Skipped 20,000' })).toBeOnTheScreen();
  expect(screen.getAllByText('Already in this project.').length).toBeLessThan(100);
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

it('names the columns of a file that has no title column', async () => {
  const { fakeApi } = await openImport();
  const body = { code: 'missing_title_column', columns: ['Name', 'Amount'] };
  fakeApi.failNext(ROUTE, { status: 422, body });

  await pressButton('Choose a CSV file');

  expect(
    await screen.findByText(/Title or Summary\. Its columns are: Name, Amount/)
  ).toBeOnTheScreen();
});

it('retries a check that failed on the network with the same file', async () => {
  const { fakeApi } = await openImport();
  fakeApi.failNext(ROUTE, { kind: 'network' });
  await pressButton('Choose a CSV file');

  await pressButton('Retry');

  expect(await screen.findByText('2 items to import')).toBeOnTheScreen();
});

it('returns to the start when the check is cancelled', async () => {
  const { fakeApi } = await openImport();
  fakeApi.holdRequests(ROUTE);
  await pressButton('Choose a CSV file');

  await pressButton('Cancel');

  expect(await screen.findByText('Bring your backlog')).toBeOnTheScreen();
});

it('refuses an oversized file without sending it', async () => {
  const { fakeApi } = await openImport({ ...FILE, sizeBytes: MAX_IMPORT_BYTES + 1 });

  await pressButton('Choose a CSV file');

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(fakeApi.listRequests(ROUTE)).toEqual([]);
});

it('disables the import offline, with the reason', async () => {
  const { setOffline } = await openPreview();

  await setOffline(true);

  expect(await screen.findByText('This needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 items' })).toBeDisabled();
});

it('offers a member no import', async () => {
  await renderApp({ role: 'member' });

  await screen.findByRole('button', { name: 'Add a story' });

  expect(screen.queryByRole('button', { name: BACKLOG_LINK })).toBeNull();
});

it('has a text for every reason that the server reports', () => {
  expect(Object.keys(texts.reasons)).toEqual(openApi.components.schemas.ImportReasonCode.enum);
});
