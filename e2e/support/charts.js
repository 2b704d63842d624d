/** Locates a chart by its summary. */
export const getChart = (page, name) => page.getByRole('img', { name });
