import { expect, getCenter, test } from './support';
import { getCard, getCell } from './support/board';
import { getButton, tapButtons } from './support/buttons';

const TOUCH_RADIUS = 21;

async function createLane(project) {
  const sprint = await project.createSprint();
  const story = await project.createItem({ title: 'A', sprintId: sprint.id });
  await project.createItem({ type: 'task', title: 'A1', parentId: story.id });
  return story;
}

test("gives a lane header's controls 44 dp of height", async ({ page, project, openApp }) => {
  await createLane(project);
  await openApp({ project, screen: 'ScrumBoard' });

  for (const name of [/^Status of A:/, /^Assignee for A:/]) {
    const control = getButton(page, name);
    const { x, y } = await getCenter(control);
    const isHit = (element, point) => element.contains(document.elementFromPoint(point.x, point.y));
    expect(await control.evaluate(isHit, { x, y: y - TOUCH_RADIUS })).toBe(true);
    expect(await control.evaluate(isHit, { x, y: y + TOUCH_RADIUS })).toBe(true);
  }
});

test('drags, undoes and opens overlays with reduced motion', async ({
  page,
  touch,
  project,
  openApp,
}) => {
  const story = await createLane(project);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp({ project, screen: 'ScrumBoard' });

  await touch.drag(getCard(page, 'A1'), getCell(page, story, 'done'));
  await tapButtons(page, 'Undo', /^Points for A:/, '5 points', 'Open menu');

  await expect(getButton(page, 'Backlog')).toBeInViewport();
  await expect
    .poll(async () => (await project.fetchRecords()).items)
    .toMatchObject([{ points: 5 }, { status: 'todo' }]);
});
