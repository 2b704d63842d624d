/** Replaces the text of the field whose whole accessible name is `name`. */
export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
