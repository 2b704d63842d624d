import { getCenter } from './touch';

/** Returns the button of the card or the lane header whose item has `title`. */
export function getCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^(Story|Task|Issue) \\S+, ${title},`) });
}

/** Returns the cell of `story`'s lane in `column`. */
export function getCell(page, story, column) {
  return page.getByTestId(`zone-${column}:${story.id}`);
}

/** Returns the point in `column` that is level with `target`. */
export async function getColumnPoint(page, column, target) {
  const { x } = await getCenter(page.getByTestId(`zone-${column}`));
  return { x, y: (await getCenter(target)).y };
}
