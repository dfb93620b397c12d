import { fileURLToPath } from 'node:url';
import { startTestServer } from '@keenwell/backend/test/support/server';
import { expect, test as baseTest } from '@playwright/test';

export { expect };

export const PRODUCTION_BUILD = '../../mobile/dist/web';
const DEV_BUILD = '../../dev/app/dist';

/** Chromium logs these for every failed request, which several journeys cause on purpose. */
const EXPECTED_CONSOLE_ERRORS = /Failed to load resource|WebSocket connection to/;

/** 10:00 UTC on the next Monday. A fixed weekday and hour keep the journeys independent of when they run. */
function getStartTime() {
  const time = new Date();
  time.setUTCDate(time.getUTCDate() + 8 - (time.getUTCDay() || 7));
  time.setUTCHours(10, 0, 0, 0);
  return time.toISOString();
}

export const test = baseTest.extend({
  webBuild: [DEV_BUILD, { scope: 'worker', option: true }],

  server: [
    async ({ webBuild }, provide) => {
      const server = await startTestServer({ webRoot: fileURLToPath(new URL(webBuild, import.meta.url)) });
      server.setClock(getStartTime());
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker' },
  ],

  /** Opens the app in a new browser context, signed in as `user` if one is given. Any page error fails the test. */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];
    server.setClock(getStartTime());
    await provide(async (user = undefined, path = '', contextOptions = {}) => {
      await user?.getAccessToken();
      const localStorage = user ? [{ name: 'keenwell.tokens', value: JSON.stringify(user.tokens) }] : [];
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      await context.clock.install({ time: server.getNow() });
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !EXPECTED_CONSOLE_ERRORS.test(message.text()))
          errors.push(message.text());
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});
