/** Locates a button by its whole accessible name, or by a pattern. */
export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

/** Taps each named button in turn. */
export async function tapButtons(page, ...names) {
  for (const name of names) await getButton(page, name).tap();
}

/** Taps the first button whose accessible name contains `name`. */
export const tapFirstButton = (page, name) => page.getByRole('button', { name }).first().tap();
