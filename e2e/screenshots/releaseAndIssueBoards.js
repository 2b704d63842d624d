import { expect } from '../support';
import { dragToColumn, getCard, getColumn, getColumnPoint } from '../support/board';
import { getButton, tapButtons } from '../support/buttons';
import { goOffline } from '../support/network';
import { createProject, createUser } from '../support/project';
import { defineScene } from '../support/scene';
import { getCenter } from '../support/touch';

const ISSUE_TITLE = 'Total is wrong with two coupons';
const STORY_TITLE = 'Filter orders by delivery date';
const LONG_TEXT = 'Internationalization of the subscription renewal reminder '.repeat(4);

/** Returns a function that defines a scene on the demo project's `screen`. */
function createSceneDefiner(prefix, screen) {
  return (name, arrange) =>
    defineScene(`${prefix}${name}`, async (fixtures) => {
      await fixtures.openDemo(screen);
      await getCard(fixtures.page, ISSUE_TITLE).waitFor();
      await arrange?.(fixtures);
    });
}

const defineReleaseScene = createSceneDefiner('release-board', 'ReleaseBoard');
const defineIssueScene = createSceneDefiner('issue-board', 'IssueBoard');

/** Taps the buttons `names`, then waits for `text`. */
function openByTaps(names, text) {
  return async ({ page }) => {
    await tapButtons(page, ...names);
    await page.getByText(text).first().waitFor();
  };
}

defineReleaseScene('');
defineReleaseScene('-drag', async ({ page, touch }) => {
  const { x, y } = await getColumnPoint(page, 'in_progress', getCard(page, STORY_TITLE));
  await touch.hold(getCard(page, STORY_TITLE));
  await touch.moveTo({ x: x - 16, y: y + 60 });
});
defineReleaseScene('-scrolled', ({ page, touch }) => touch.scroll(getColumn(page, 'done'), 240));
defineReleaseScene('-switcher', openByTaps([/^Release 2, /], 'Releases'));
defineReleaseScene('-menu', openByTaps(['Release actions'], 'Edit release'));
defineReleaseScene(
  '-mark-released',
  openByTaps(['Release actions', /^Mark as released, /], /unfinished items to/)
);
defineReleaseScene('-add-menu', openByTaps(['Add to this release'], 'New story'));
defineReleaseScene('-add-existing', async ({ page, touch }) => {
  await tapButtons(page, 'Add to this release', /^Add existing items/);
  // A locator's tap would scroll the sheet's container while the sheet slides in.
  await expect(getButton(page, /^Search ignores accents/)).toBeInViewport({ ratio: 1 });
  await touch.tap(await getCenter(getButton(page, /^Search ignores accents/)));
  await page.getByText('1 added').waitFor();
});
defineReleaseScene('-form', openByTaps(['New release', 'Add an end date'], '29 days'));
defineReleaseScene('-offline', async ({ page, touch }) => {
  await goOffline(page);
  await dragToColumn({ page, touch }, STORY_TITLE, 'in_progress');
});

defineIssueScene('');
defineIssueScene('-drag', async ({ page, touch }) => {
  const { x, y } = await getCenter(page.getByTestId('zone-fixed'));
  await touch.hold(getCard(page, ISSUE_TITLE));
  await touch.moveTo({ x: x - 24, y: y + 96 });
});
defineIssueScene('-menu', openByTaps([`Options for ${ISSUE_TITLE}`], 'Move to Fixed'));
defineIssueScene('-plan', openByTaps([`Options for ${ISSUE_TITLE}`, 'Plan to…'], 'New release'));
defineIssueScene('-add', async ({ page }) => {
  await tapButtons(page, 'Add an issue');
  await page.getByLabel('Issue title').fill('Receipt shows the wrong date');
});
defineIssueScene(
  '-no-match',
  openByTaps(['Filter by severity', 'Critical', 'Filter by assignee', /^Ada/], 'No issues match')
);
defineIssueScene('-offline', async ({ page }) => {
  await goOffline(page);
  await tapButtons(page, `Options for ${ISSUE_TITLE}`, 'Move to Fixed');
});

/** Defines a scene in a new project with the longest key, which `fillProject` can fill. */
function defineNewProjectScene(name, screen, buttonName, fillProject) {
  defineScene(name, async ({ page, backend, openApp }) => {
    const account = await createUser(backend.url, 'Maximiliana Featherstonehaugh');
    const project = await createProject(backend.url, account, { key: 'ABCDEF' });
    await fillProject?.(project);
    await openApp({ project, screen });
    await getButton(page, buttonName).waitFor();
  });
}

async function fillWithExtremes(project) {
  const release = await project.createRelease({ name: LONG_TEXT.slice(0, 100) });
  const fields = { title: LONG_TEXT.slice(0, 200), releaseId: release.id };
  await project.createItem({ ...fields, points: 21, assigneeId: project.admin.user.id });
  await project.createItem({
    ...fields,
    type: 'issue',
    severity: 'critical',
    status: 'in_progress',
  });
  await project.createItem({ ...fields, type: 'issue', title: 'W'.repeat(200), status: 'closed' });
}

defineNewProjectScene('release-board-none', 'ReleaseBoard', 'New release');
defineNewProjectScene('release-board-empty', 'ReleaseBoard', 'Add existing items', (project) =>
  project.createRelease()
);
defineNewProjectScene('release-board-extreme', 'ReleaseBoard', 'New release', fillWithExtremes);
defineNewProjectScene('issue-board-empty', 'IssueBoard', 'Add an issue');
defineNewProjectScene('issue-board-extreme', 'IssueBoard', 'Add an issue', fillWithExtremes);
