import { drawWireframe } from '../../dev/demo/wireframe';
import { getButton, tapButtons } from '../support/buttons';
import { attachFiles, getComment, getCommentInput, sendComment } from '../support/comments';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { createProject, createUser } from '../support/project';
import { defineScene } from '../support/scene';

const buildPdf = (name, sizeBytes) => ({
  name,
  mimeType: 'application/pdf',
  buffer: Buffer.alloc(sizeBytes),
});
const buildImage = (name) => ({ name, mimeType: 'image/png', buffer: drawWireframe() });

async function openNotifications({ page, openDemo }) {
  await openDemo('ScrumBoard');
  await tapButtons(page, /^Notifications, \d/);
  await page.getByRole('heading', { name: 'Today' }).waitFor();
}

async function openMention(fixtures) {
  await openNotifications(fixtures);
  await tapButtons(fixtures.page, /mentioned you in Guest checkout/);
  await getComment(fixtures.page, 'the new flow').waitFor();
}

async function openEmptyThread({ page, openDemo }) {
  await openDemo('Backlog');
  await page.getByText('Email a receipt after checkout').tap();
  await page.getByText('No comments yet').waitFor();
}

async function openCommentedStory({ page, openDemo }) {
  await openDemo('ScrumBoard');
  await page.getByText('Guest checkout', { exact: true }).first().tap();
  await getCommentInput(page).waitFor();
}

async function openMenu(fixtures) {
  await openMention(fixtures);
  const byline = fixtures.page.getByText(/^Maya · /);
  await byline.scrollIntoViewIfNeeded();
  await fixtures.touch.hold(byline);
  await getButton(fixtures.page, 'Edit').waitFor();
  await fixtures.touch.release();
}

defineScene('notifications', openNotifications);

defineScene('notifications-empty', async ({ page, backend, openApp }) => {
  const project = await createProject(backend.url, await createUser(backend.url, 'Noor Haddad'));
  await openApp({ project });
  await tapButtons(page, 'Notifications');
  await page.getByText('No notifications yet').waitFor();
});

defineScene('notifications-error', async ({ page, openDemo }) => {
  await failRequests(page, /\/notifications/);
  await openDemo('Backlog');
  await tapButtons(page, /^Notifications/);
  await getButton(page, 'Retry').waitFor();
});

defineScene('comments-loading', async (fixtures) => {
  await stallRequests(fixtures.page, /\/comments/);
  await openCommentedStory(fixtures);
  await fixtures.page.getByRole('progressbar', { name: 'Loading' }).last().scrollIntoViewIfNeeded();
});

defineScene('comments-error', async (fixtures) => {
  await failRequests(fixtures.page, /\/comments/);
  await openCommentedStory(fixtures);
  await getButton(fixtures.page, 'Retry').scrollIntoViewIfNeeded();
});

defineScene('comments-thread', openMention);
defineScene('comments-menu', openMenu);

defineScene('comments-mention', async (fixtures) => {
  await openMention(fixtures);
  await getCommentInput(fixtures.page).pressSequentially('Thanks! @');
});

defineScene('comments-edit', async (fixtures) => {
  await openMenu(fixtures);
  await tapButtons(fixtures.page, 'Edit');
});

defineScene('comments-image', async (fixtures) => {
  await openMention(fixtures);
  await tapButtons(fixtures.page, /^Open checkout-flow/);
});

defineScene('comments-attach', async (fixtures) => {
  await openEmptyThread(fixtures);
  await tapButtons(fixtures.page, 'Attach a photo or file');
});

defineScene('comments-uploads', async (fixtures) => {
  const { page } = fixtures;
  await openEmptyThread(fixtures);
  // Two uploads succeed, the third fails, and the fourth never finishes.
  const outcomes = ['continue', 'continue', 'abort'];
  await page.route('**/attachments', (route) => route[outcomes.shift()]?.());
  const pdfs = [buildPdf('receipt-template.pdf', 1.2e6), buildPdf('vat-rules.pdf', 3e5)];
  await attachFiles(page, [buildImage('before.png'), buildImage('after.png'), ...pdfs]);
  await sendComment(page, 'Drafts of the receipt');
  await getButton(page, /^Retry uploading/).waitFor();
  await attachFiles(page, [buildImage('a.png'), pdfs[0], buildPdf('scan.pdf', 30 * 1024 * 1024)]);
  await page.getByText(/at most 25 MB/).waitFor();
});

defineScene('comments-offline', async (fixtures) => {
  await openEmptyThread(fixtures);
  await goOffline(fixtures.page);
  await sendComment(fixtures.page, `@Sam I'll pick this up tomorrow. ${'W'.repeat(60)}`);
  await getComment(fixtures.page, 'Waiting to send').waitFor();
});
