import { readFile, writeFile } from 'node:fs/promises';
import { drawWireframe } from '../dev/demo/wireframe';
import { expect, getCenter, test } from './support';
import { getButton, tapButtons } from './support/buttons';
import { attachFiles, getComment, getCommentInput, sendComment } from './support/comments';

const MEGABYTE = 1024 * 1024;

async function openStory({ page, project, openApp }) {
  const story = await project.createItem({ title: 'Checkout' });
  await openApp({ project, screen: 'Backlog' });
  await page.getByText('Checkout').tap();
  return story;
}

test('notifies only the mentioned member, whose tap opens the item', async ({
  page,
  project,
  openApp,
  openAnotherDevice,
}) => {
  const sam = await project.addMember('Sam Lindgren');
  const samantha = await project.addMember('Samantha Ray');
  await openStory({ page, project, openApp });
  const { page: samPage } = await openAnotherDevice({ project, account: sam });
  await samPage.getByText('Checkout').waitFor();

  await sendComment(page, '@Sam look');
  await tapButtons(samPage, 'Notifications, 1 unread', /Maya Kowalski mentioned you in Checkout/);

  await expect(samPage.getByRole('textbox', { name: 'Title' })).toHaveValue('Checkout');
  await expect(getComment(samPage, '@Sam look')).toBeVisible();
  expect((await samantha.request('GET', '/notifications')).data).toEqual([]);

  await getCommentInput(samPage).pressSequentially('Thanks @m');
  await tapButtons(samPage, 'Mention Maya Kowalski');
  await samPage.keyboard.type('on it');
  await tapButtons(samPage, 'Send comment');
  await expect(getComment(page, 'Thanks @Maya on it')).toBeVisible();
});

test('keeps the composer focused when a phone rotates', async ({ page, project, openApp }) => {
  await openStory({ page, project, openApp });
  await getCommentInput(page).tap();
  await page.keyboard.type('Half a');

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await getCommentInput(page).boundingBox()).y).toBeLessThan(390);
  await page.keyboard.type(' thought');

  await expect(getCommentInput(page)).toHaveValue('Half a thought');
});

test('marks an edited comment, and refuses a 30 MB file', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  await openStory({ page, project, openApp });
  await sendComment(page, 'Frist');

  await touch.hold(getComment(page, 'Now, Frist'));
  await getButton(page, 'Edit').waitFor();
  await touch.release();
  await tapButtons(page, 'Edit');
  await expect(getCommentInput(page)).toHaveValue('Frist');
  await getCommentInput(page).fill('First');
  await tapButtons(page, 'Save comment');
  await expect(getComment(page, 'Now, (edited), First')).toBeVisible();

  // Playwright decodes a buffer in the page, which blocks it for seconds at this size.
  const filePath = test.info().outputPath('demo.mov');
  await writeFile(filePath, Buffer.alloc(30 * MEGABYTE));
  await attachFiles(page, [filePath]);
  await expect(page.getByText('demo.mov is 30 MB. A file can be at most 25 MB.')).toBeVisible();
  await expect(getButton(page, 'Send comment')).toBeDisabled();
});

test('gives a teammate an attachment with the same name and bytes', async ({
  page,
  project,
  openApp,
  openAnotherDevice,
}) => {
  const file = {
    name: 'résumé 中文.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from([0, 255, 13, 10, 200]),
  };
  const account = await project.addMember('Sam Lindgren');
  await openStory({ page, project, openApp });
  const { page: samPage } = await openAnotherDevice({ project, account });
  await samPage.getByText('Checkout').tap();

  await attachFiles(page, [file]);
  await sendComment(page, 'My notes');
  const downloading = samPage.waitForEvent('download');
  await tapButtons(samPage, `Open ${file.name}, 5 B`);

  const download = await downloading;
  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path())).toEqual(file.buffer);
});

test('sends a comment that was written during an outage once, after a restart', async ({
  page,
  backend,
  account,
  project,
  openApp,
}) => {
  const story = await openStory({ page, project, openApp });
  await page.getByText('No comments yet').waitFor();
  await backend.stop();
  await sendComment(page, 'From the train');
  await getComment(page, 'Waiting to send').waitFor();

  await page.reload();
  await page.getByText('Checkout').tap();
  await expect(getComment(page, 'Waiting to send, From the train')).toBeVisible();
  await backend.start();

  await expect(getComment(page, 'Now, From the train')).toBeVisible();
  const { data } = await account.request('GET', `/items/${story.id}/comments`);
  expect(data).toMatchObject([{ body: 'From the train' }]);
});

test('shows the progress of an upload, and stores nothing once it is cancelled', async ({
  page,
  account,
  project,
  openApp,
}) => {
  const story = await openStory({ page, project, openApp });
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: MEGABYTE / 50,
  });
  const buffer = Buffer.alloc(MEGABYTE);
  await attachFiles(page, [{ name: 'demo.mov', mimeType: 'video/quicktime', buffer }]);
  await sendComment(page, 'A recording');

  await expect(page.getByText(/^[1-9]\d?%$/)).toBeVisible();
  await tapButtons(page, 'Cancel uploading demo.mov');

  await expect(page.getByText('demo.mov')).toHaveCount(0);
  const { data } = await account.request('GET', `/items/${story.id}/comments`);
  expect(data).toMatchObject([{ body: 'A recording', attachments: [] }]);
});

test('zooms an image with a pinch, and hides it once its viewer is removed', async ({
  page,
  account,
  project,
  openApp,
}) => {
  const sam = await project.addMember('Sam Lindgren');
  await project.createItem({ title: 'Checkout' });
  await openApp({ project, account: sam });
  await page.getByText('Checkout').tap();
  await attachFiles(page, [{ name: 'cart.png', mimeType: 'image/png', buffer: drawWireframe() }]);
  await tapButtons(page, 'Send comment', /^Open cart.png/);
  const image = page.getByRole('img', { name: 'cart.png' });
  const { x, y } = await getCenter(image);

  const session = await page.context().newCDPSession(page);
  for (let distance = 30; distance <= 150; distance += 15) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-distance, distance].map((offset, id) => ({ id, x: x + offset, y })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(600);

  await account.request('DELETE', `/workspaces/${project.workspaceId}/members/${sam.user.id}`);
  await expect(image).toHaveCount(0);
  await expect(page.getByText('cart.png')).toHaveCount(0);
});

// At 820 dp the thread is in a pane of its own.
for (const width of [390, 820]) {
  test(`scrolls a long thread to a linked comment and to its end at ${width} dp`, async ({
    page,
    account,
    project,
    openApp,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    const story = await project.createItem({ title: 'Checkout' });
    const comments = [];
    for (let index = 0; index < 120; index += 1) {
      const fields = { itemId: story.id, body: `Note ${index}.` };
      comments.push(await account.request('POST', '/comments', fields));
    }
    await openApp({ account });
    await page.getByText('Northwind').waitFor();

    await page.goto(
      `/#furlong://projects/${project.id}/items/${story.id}/comments/${comments[15].id}`
    );

    await expect(getComment(page, 'Note 15.')).toBeInViewport({ ratio: 1 });
    expect(await page.getByRole('article').count()).toBeLessThan(80);

    await sendComment(page, 'The last word');
    await expect(getComment(page, 'The last word')).toBeInViewport();
    expect(await page.getByRole('article').count()).toBeLessThan(80);
  });
}
