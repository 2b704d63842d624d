import { getCenter } from './touch';

/** Returns the button of the card or the lane header whose item has `title`. */
export function getCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^(Story|Task|Issue) \\S+, ${title},`) });
}

/** Returns the cell of `story`'s lane in `column`. */
export function getCell(page, story, column) {
  return page.getByTestId(`zone-${column}:${story.id}`);
}

/** Returns a column of the Release Board or the Issue Board. */
export function getColumn(page, column) {
  return page.getByTestId(`column-${column}`);
}

/** Returns the point in `column` that is level with `target`. */
export async function getColumnPoint(page, column, target) {
  const { x } = await getCenter(page.getByTestId(`zone-${column}`));
  return { x, y: (await getCenter(target)).y };
}

/** Drags the card with `title` to `column` of its own lane, and waits until it has landed. */
export async function dragToColumn({ page, touch }, title, column) {
  const card = getCard(page, title);
  await card.waitFor();
  await touch.drag(card, await getColumnPoint(page, column, card));
  await page.getByTestId('drag-preview').waitFor({ state: 'detached' });
}
