import { test as baseTest, expect } from '@playwright/test';

import { createSession } from './apiClient';
import { createErrorCollector } from './browserErrors';
import { createCompany } from './factories';
import { ADMINISTRATOR, createDatabase, startApi, startPreview } from './servers';
import { EXTERNAL_PREVIEW_URL, getServerSettings } from './settings';
import { signInUser } from './signIn';

const SERVER_TIMEOUT_MS = 180_000;

export const test = baseTest.extend({
  /** With `test.use({ hasEmptyDatabase: true })`, each test starts with only the administrator. */
  hasEmptyDatabase: [false, { option: true }],

  /** With `test.use({ hasSampleData: true })`, the database starts with the sample data instead. */
  hasSampleData: [false, { option: true, scope: 'worker' }],

  /** The database, the API and the preview. */
  servers: [
    async ({ hasSampleData }, use) => {
      const settings = { ...getServerSettings(), hasSampleData };
      createDatabase(settings);
      let api = await startApi(settings);
      let preview;
      try {
        preview = EXTERNAL_PREVIEW_URL
          ? undefined
          : await startPreview({ ...settings, apiUrl: api.url });
        await use({
          apiUrl: api.url,
          previewUrl: EXTERNAL_PREVIEW_URL ?? preview.url,
          async resetDatabase() {
            await api.stop();
            createDatabase(settings);
            api = await startApi(settings);
          },
          async restartApi(clockTime) {
            await api.stop();
            api = await startApi({ ...settings, clockTime });
          },
        });
      } finally {
        await Promise.all([api.stop(), preview?.stop()]);
      }
    },
    { scope: 'worker', timeout: SERVER_TIMEOUT_MS },
  ],

  baseURL: ({ servers }, use) => use(servers.previewUrl),

  apiUrl: [
    async ({ servers, hasEmptyDatabase }, use) => {
      if (hasEmptyDatabase) {
        await servers.resetDatabase();
      }
      await use(servers.apiUrl);
    },
    { auto: true, timeout: SERVER_TIMEOUT_MS },
  ],

  /** The administrator from `create-admin`, with a signed-in `api` client. */
  admin: async ({ apiUrl }, use) => use(await createSession(apiUrl, ADMINISTRATOR)),

  /** The test's own company, as `createCompany` makes it by default. */
  company: async ({ admin }, use) => use(await createCompany(admin)),

  /** Fails the test on any page error or console error that `allow(pattern)` has not excused. */
  browserErrors: async ({}, use) => {
    const collector = createErrorCollector();
    await use(collector);
    expect(collector.getUnexpected(), 'page errors and console errors').toEqual([]);
  },

  context: async ({ context, browserErrors }, use) => {
    browserErrors.watch(context);
    await use(context);
  },

  /**
   * `setClock(time, pages)` moves the clocks of the API and of `pages` to an ISO 8601 instant. The
   * pages leave the app first, because the API restarts. Afterwards the test's records are erased.
   */
  setClock: [
    async ({ servers }, use) => {
      await use(async (time, pages) => {
        await Promise.all(pages.map((page) => page.goto('about:blank')));
        await servers.restartApi(time);
        await Promise.all(pages.map((page) => page.clock.setSystemTime(time)));
      });
      await servers.resetDatabase();
    },
    { timeout: SERVER_TIMEOUT_MS },
  ],

  /** `openPage()` resolves to a page in a new context, as on another phone. */
  openPage: async ({ browser, browserErrors }, use) => {
    const contexts = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      browserErrors.watch(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  /** `openSignedInPage(user)` resolves to such a page, with `user` signed in. */
  openSignedInPage: ({ openPage }, use) =>
    use(async (user) => {
      const page = await openPage();
      await signInUser(page, user);
      return page;
    }),
});
