import { getCard } from '../support/board';
import { tapButtons } from '../support/buttons';
import { goOffline } from '../support/network';
import { defineScene } from '../support/scene';

const SWITCH_TO_PLANNED = [/^Sprint 7, Active/, /^Sprint 8, Planned/];

/** Declares a picture of the demo's Scrum Board after `buttons` are tapped and `text` appears. */
function defineBoardScene(name, buttons, text) {
  defineScene(name, async ({ page, openDemo }) => {
    await openDemo('ScrumBoard');
    await tapButtons(page, ...buttons);
    await page.getByText(text).first().waitFor();
  });
}

defineBoardScene('sprint-switcher', [/^Sprint 7, Active/], 'Sprints');
defineBoardScene('sprint-menu', ['Sprint actions'], 'Edit sprint');
defineBoardScene('sprint-close', ['Sprint actions', /^Close sprint,/], 'Close Sprint 7');
defineBoardScene('sprint-start-refused', [...SWITCH_TO_PLANNED, 'Start'], /is still active/);
defineBoardScene('sprint-form', ['Sprint actions', 'New sprint'], 'Create sprint');
defineBoardScene('sprint-delete', ['Sprint actions', /^Delete sprint/], 'Delete Sprint 7?');
defineBoardScene(
  'sprint-closed',
  ['Sprint actions', /^Close sprint,/, 'Close sprint', /^Sprint 8, Planned/, /^Sprint 7, Closed/],
  'Guest checkout'
);

defineScene('sprint-form-errors', async ({ page, openDemo }) => {
  await openDemo('ScrumBoard');
  await tapButtons(page, 'Sprint actions', /^Edit sprint/);
  await page.getByLabel('Name', { exact: true }).fill('');
  await page.getByLabel('End date').fill('2020-01-01');
  await tapButtons(page, 'Save');
  await page.getByText('Fill this in to continue.').waitFor();
});

defineScene('sprint-planned-offline', async ({ page, openDemo }) => {
  await openDemo('ScrumBoard');
  await tapButtons(page, ...SWITCH_TO_PLANNED);
  await goOffline(page);
  await tapButtons(page, 'Sprint actions');
  await page.getByText(/deleting a sprint needs a connection/).waitFor();
});

defineScene('sprint-banner-long-goal', async ({ page, demo, openDemo }) => {
  const goal = 'Let every shopper pay in under a minute, on any phone. '.repeat(3).trim();
  await demo.accounts.maya.request('PATCH', `/sprints/${demo.sprints.active.id}`, { goal });
  await openDemo('ScrumBoard');
  await page
    .getByText(/4 days left · Let every/)
    .first()
    .waitFor();
});

defineScene('sprint-empty', async ({ page, demo, openDemo }) => {
  for (const { id } of Object.values(demo.sprints).flat()) {
    await demo.accounts.maya.request('DELETE', `/sprints/${id}`);
  }
  await openDemo('ScrumBoard');
  await page.getByText('No sprint yet — create one').waitFor();
});

defineScene('sprint-banner-collapsed', async ({ page, touch, openDemo }) => {
  // The demo sprint nearly fits a tall screen, and the banner collapses only on a longer scroll.
  await page.setViewportSize({ ...page.viewportSize(), height: 640 });
  await openDemo('ScrumBoard');
  await touch.scroll(getCard(page, 'Payment step'), 200);
});

defineScene('sprint-start', async ({ page, demo, openDemo }) => {
  await demo.accounts.maya.request('DELETE', `/sprints/${demo.sprints.active.id}`);
  await openDemo('ScrumBoard');
  await tapButtons(page, 'Start');
  await page.getByText(/^The team finishes about/).waitFor();
});
