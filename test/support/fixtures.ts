import { test as base, expect } from '@playwright/test';

import { serveApp } from './appServer';
import { startBackend } from './backend';
import { PHONE } from './chromium';
import { emulateLargeText, SMALL_PHONE } from './largeText';
import { signInAs } from './screen';

export { expect };

// The browser's own line for each refused or failed request, which tests cause on purpose.
const NETWORK_ERROR_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend({
  /** When true, `openApp` emulates a 320 pt screen with a font scale of 200%. */
  largeText: [false, { option: true }],

  appServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture’s needs from this pattern.
    async ({}, provide) => {
      const server = await serveApp();
      await provide(server);
      server.stop();
    },
    { scope: 'worker' },
  ],

  /** Shared by the tests of one worker, so each test makes its own members. */
  backend: [
    async ({ appServer }, provide) => {
      const backend = await startBackend({ ALLOWED_ORIGINS: appServer.url });
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  /**
   * Opens the app on a new phone, signed in as `member` if one is given. `now` sets the phone's
   * clock, `prepare` gets the page before it loads, and other options go to the browser context.
   */
  async openApp({ browser, appServer, backend, largeText }, provide) {
    const contexts = [];
    const errors = [];

    await provide(async (member, { apiUrl = backend.url, now, prepare, ...options } = {}) => {
      const context = await browser.newContext({
        ...PHONE,
        ...(largeText && SMALL_PHONE),
        ...options,
      });
      contexts.push(context);
      await context.grantPermissions(['local-network-access']);
      await context.addInitScript((url) => localStorage.setItem('sunpatch-dev/api', url), apiUrl);
      if (largeText) await context.addInitScript(emulateLargeText);
      if (now) await context.clock.install({ time: new Date(now) });
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) {
          errors.push(message.text());
        }
      });
      await prepare?.(page);
      await page.goto(appServer.url);
      if (member) await signInAs(page, backend, member.email);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'errors in the browser’s console').toEqual([]);
  },
});
