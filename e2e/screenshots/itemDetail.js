import { expect } from '../support';
import { tapFirstButton } from '../support/buttons';
import { defineScene } from '../support/scene';

const LONG_TITLE =
  'Let a returning customer who forgot their password finish checking out as a guest, then link ' +
  'the order to their account afterwards without asking for the delivery address a second time, ever';

async function openActivity({ page, openDemo }) {
  await openDemo('ScrumBoard');
  await page.getByText('Guest checkout').first().waitFor();
  const isDocked = page.viewportSize().width >= 768;
  if (!isDocked) await tapFirstButton(page, /^Activity$/);
  await page.getByRole('heading', { name: 'Today' }).waitFor();
}

async function openStory({ page, openDemo }) {
  await openDemo('ScrumBoard');
  await page.getByText('Guest checkout', { exact: true }).first().tap();
  await page.getByRole('button', { name: 'Add a task' }).waitFor();
}

/** Creates an item in the active sprint, and opens it from the sprint's activity. */
async function openNewItem(fixtures, fields, tasks = []) {
  const { page, demo } = fixtures;
  const createItem = (body) =>
    demo.accounts.maya.request('POST', '/items', { projectId: demo.project.id, ...body });
  const item = await createItem({ sprintId: demo.sprints.active.id, ...fields });
  for (const task of tasks) await createItem({ type: 'task', parentId: item.id, ...task });
  await openActivity(fixtures);
  await tapFirstButton(page, `created ${fields.title}, WEB-${item.number}`);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(fields.title);
  return item;
}

async function openTask(fixtures) {
  await openStory(fixtures);
  await fixtures.page.getByTestId('task-row').nth(2).tap();
  await fixtures.page.getByText('Task 3 of 5').waitFor();
}

defineScene('activity', async (fixtures) => {
  const { demo } = fixtures;
  const { id } = await demo.accounts.jon.request('POST', '/items', {
    projectId: demo.project.id,
    type: 'story',
    title: LONG_TITLE,
  });
  await demo.accounts.maya.updateItem(id, { sprintId: demo.sprints.active.id });
  await demo.accounts.sam.updateItem(id, { points: 5 });
  await openActivity(fixtures);
});

defineScene('item-story', openStory);

defineScene('item-task', openTask);

defineScene('item-issue', (fixtures) =>
  openNewItem(fixtures, {
    type: 'issue',
    title: 'Total is wrong with two coupons',
    severity: 'critical',
  })
);

defineScene('item-long-text', async (fixtures) => {
  const description = `${LONG_TITLE}. `.repeat(8);
  await openNewItem(fixtures, { type: 'story', title: LONG_TITLE, description }, [
    { title: LONG_TITLE, status: 'in_progress' },
    { title: 'W'.repeat(200) },
  ]);
});

for (const field of ['Points', 'Assignee', 'Status']) {
  defineScene(`item-${field.toLowerCase()}-picker`, async (fixtures) => {
    await openStory(fixtures);
    await tapFirstButton(fixtures.page, new RegExp(`^${field}: `));
  });
}

defineScene('item-story-picker', async (fixtures) => {
  await openTask(fixtures);
  await tapFirstButton(fixtures.page, 'Move to another story');
});

defineScene('item-add-task', async (fixtures) => {
  await openStory(fixtures);
  await tapFirstButton(fixtures.page, 'Add a task');
  await fixtures.page.keyboard.type('Send a confirmation');
});

defineScene('item-drag-task', async (fixtures) => {
  const rows = fixtures.page.getByTestId('task-row');
  await openStory(fixtures);
  await rows.nth(3).scrollIntoViewIfNeeded();
  await fixtures.touch.hold(rows.nth(0));
  await fixtures.touch.moveTo(rows.nth(2));
});

defineScene('item-finish-offer', async (fixtures) => {
  await openNewItem(fixtures, { type: 'story', title: 'Gift wrap' }, [{ title: 'Add the option' }]);
  await fixtures.page.getByRole('checkbox', { name: 'Add the option' }).tap();
});

defineScene('item-invalid-title', async (fixtures) => {
  await openStory(fixtures);
  await fixtures.page.getByRole('textbox', { name: 'Title' }).fill(`${LONG_TITLE}, not even once`);
});

defineScene('item-lost-text', async (fixtures) => {
  const { page, demo } = fixtures;
  const { id } = await openNewItem(fixtures, { type: 'story', title: 'Gift wrap' });
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.tap();
  await demo.accounts.sam.updateItem(id, { title: 'Gift wrap and a card' });
  await title.fill('Gift wrapping at checkout');
  await title.blur();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
});

defineScene('item-delete', async (fixtures) => {
  await openStory(fixtures);
  await tapFirstButton(fixtures.page, /^More$/);
  await tapFirstButton(fixtures.page, 'Delete story');
});

defineScene('item-deleted', async (fixtures) => {
  const { id } = await openNewItem(fixtures, { type: 'story', title: 'Gift wrap' });
  await fixtures.demo.accounts.maya.request('DELETE', `/items/${id}`);
  await fixtures.page.getByText('This item was deleted').waitFor();
});
