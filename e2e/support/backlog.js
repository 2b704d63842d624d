/** Returns the long-press target of the backlog row with this title. */
export function getStory(page, title) {
  return page.getByTestId('backlog-story').filter({ has: page.getByText(title, { exact: true }) });
}

/** Swipes the row with this title and taps one of the revealed actions. */
export async function tapSwipeAction({ page, touch }, title, actionName) {
  await touch.swipe(getStory(page, title), -130);
  await page.getByRole('button', { name: actionName, exact: true }).tap();
}
