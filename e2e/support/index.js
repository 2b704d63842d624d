import { test as baseTest, expect } from '@playwright/test';
import { collectErrors, openApp } from './app';
import { provideBackend } from './backend';
import { createProject, createUser } from './project';
import { createTouch } from './touch';

export { expect };
export { getCenter } from './touch';

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies here.
  baseURL: ({}, provide) => provide(process.env.FURLONG_APP_URL),

  /** `{url, stop(), start(), waitForEmail(address)}`. No two tests share a database. */
  backend: provideBackend,

  /** Maya Kowalski, signed up and without a workspace. */
  account: async ({ backend }, provide) => provide(await createUser(backend.url, 'Maya Kowalski')),

  /** An empty project that `account` administers. */
  project: async ({ backend, account }, provide) =>
    provide(await createProject(backend.url, account)),

  touch: async ({ page }, provide) => provide(await createTouch(page)),

  /** Fails the test if a page has thrown an uncaught error. */
  pageErrors: [
    async ({ context }, provide) => {
      const errors = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  /** Takes the options of `openApp`. Without any, the app starts at Sign in. */
  openApp: ({ page, backend }, provide) =>
    provide((options) => openApp(page, backend.url, options)),

  /** Like `openApp`, on a device with its own storage. Resolves with its `{page, touch}`. */
  async openAnotherDevice({ browser, backend, pageErrors }, provide) {
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      const page = await context.newPage();
      await openApp(page, backend.url, options);
      return { page, touch: await createTouch(page) };
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
