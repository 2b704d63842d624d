import { expect, test } from './support';
import { getButton, tapButtons } from './support/buttons';
import { getComment } from './support/comments';

test('opens a mention from another project, and Back leads to that project', async ({
  page,
  account,
  project,
  openApp,
}) => {
  const sam = await project.addMember('Sam Lindgren');
  const { workspaceId, timeZone } = project;
  const fields = { workspaceId, timeZone, name: 'Mobile', key: 'MOB' };
  const otherProject = await account.request('POST', '/projects', fields);
  const story = await project.createItem({ projectId: otherProject.id, title: 'Dark theme' });
  await openApp({ project });
  await page.getByText('Your backlog is empty').waitFor();

  await sam.request('POST', '/comments', { itemId: story.id, body: '@Maya look' });
  await tapButtons(page, 'Notifications, 1 unread', /mentioned you in Dark theme/);

  await expect(getComment(page, '@Maya look')).toBeVisible();
  await tapButtons(page, 'Back', 'Back');
  await expect(getButton(page, /^Dark theme, MOB-1/)).toBeVisible();
});

test("marks all notifications read, on the user's other device too", async ({
  page,
  account,
  project,
  openApp,
  openAnotherDevice,
}) => {
  const sam = await project.addMember('Sam Lindgren');
  const story = await project.createItem({ title: 'Checkout' });
  await sam.updateItem(story.id, { assigneeId: account.user.id });
  await sam.request('POST', '/comments', { itemId: story.id, body: '@Maya look' });
  const tablet = await openAnotherDevice({ project });
  await getButton(tablet.page, 'Notifications, 2 unread').waitFor();
  await openApp({ project });

  await tapButtons(page, 'Notifications, 2 unread', 'Mark all read');

  await expect(page.getByText("You're all caught up")).toBeVisible();
  await expect(getButton(tablet.page, 'Notifications')).toBeVisible();
});
