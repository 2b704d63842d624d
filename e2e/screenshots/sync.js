import { dragToColumn, getCard } from '../support/board';
import { tapButtons } from '../support/buttons';
import { goOffline } from '../support/network';
import { defineScene } from '../support/scene';

/** Opens the Scrum Board, and drags each card to Done with no network. */
async function finishCardsOffline({ page, touch, openDemo }, titles) {
  await openDemo('ScrumBoard');
  await getCard(page, 'Order email').waitFor();
  await goOffline(page);
  for (const title of titles) {
    // On a small screen, the card is below the fold or under a toast.
    await getCard(page, title).evaluate((card) => card.scrollIntoView({ block: 'center' }));
    await getCard(page, title).tap({ trial: true });
    await dragToColumn({ page, touch }, title, 'done');
  }
}

/** Loses a conflict on each card, to Sam. */
async function loseConflicts(fixtures, statusesByTitle) {
  const { page, demo } = fixtures;
  const { sam } = demo.accounts;
  await finishCardsOffline(fixtures, Object.keys(statusesByTitle));
  const { items } = await sam.request('GET', `/projects/${demo.project.id}/changes`);
  for (const { id, title } of items.filter((item) => item.title in statusesByTitle)) {
    await sam.updateItem(id, { status: statusesByTitle[title] });
  }
  await page.context().setOffline(false);
}

defineScene('sync-offline', async (fixtures) => {
  await finishCardsOffline(fixtures, ['Totals row', 'Order email']);
  await fixtures.page.getByRole('button', { name: 'Undo' }).waitFor({ state: 'hidden' });
});

defineScene('sync-synced', async (fixtures) => {
  await finishCardsOffline(fixtures, ['Order email']);
  await fixtures.page.context().setOffline(false);
  await fixtures.page.getByText('All changes synced').waitFor();
});

defineScene('sync-conflict', async (fixtures) => {
  await loseConflicts(fixtures, { 'Validate the code': 'in_progress' });
  await fixtures.page.getByText('Updated by Sam').waitFor();
});

defineScene('sync-several-conflicts', async (fixtures) => {
  await loseConflicts(fixtures, { 'Totals row': 'todo', 'Order email': 'in_progress' });
  await tapButtons(fixtures.page, 'Review');
  await fixtures.page.getByText('What happened to your changes').waitFor();
});
