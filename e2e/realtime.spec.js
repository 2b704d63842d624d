import { expect, test } from './support';
import { getStory } from './support/backlog';
import { tapButtons } from './support/buttons';

test('shows a story that a teammate adds on another device', async ({
  page,
  project,
  openApp,
  openAnotherDevice,
}) => {
  await project.createItem({ title: 'Gift cards' });
  const teammate = await openAnotherDevice({
    project,
    account: await project.addMember('Sam Lindgren'),
  });
  await openApp({ project });
  await getStory(page, 'Gift cards').waitFor();

  await tapButtons(teammate.page, 'Add story');
  await teammate.page.getByLabel('Story title').fill('Loyalty points');
  await teammate.page.keyboard.press('Enter');

  await expect(getStory(page, 'Loyalty points')).toContainText('WEB-2');
});
