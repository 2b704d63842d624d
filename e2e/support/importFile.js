import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/backend/environment';
import { tapButtons } from './buttons';

export const JIRA_CSV = readFileSync(path.join(ROOT_DIRECTORY, 'server/tests/fixtures/jira.csv'));

/** Opens Import from the empty Backlog, and picks a file with `content`. */
export async function pickImportFile(page, content, name = 'rail-backlog.csv') {
  await tapButtons(page, 'Import from Jira, Linear or CSV');
  const chooser = page.waitForEvent('filechooser');
  await tapButtons(page, 'Choose a CSV file');
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
