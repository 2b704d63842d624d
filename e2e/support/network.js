/** Leaves every request whose URL matches `pattern` unanswered, which holds a loading state. */
export function stallRequests(page, pattern) {
  return page.route(pattern, () => {});
}

/** Answers every request whose URL matches `pattern` with status 500. */
export function failRequests(page, pattern) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return page.route(pattern, (route) => route.fulfill({ status: 500, headers }));
}

/** Cuts the network, and waits for the offline banner. */
export async function goOffline(page) {
  // A browser downloads each font at its first use, which could be after the network is cut.
  await page.evaluate(async () => {
    await Promise.all(Array.from(document.fonts, (font) => font.load()));
  });
  await page.context().setOffline(true);
  await page.getByText("You're offline").last().waitFor();
}
