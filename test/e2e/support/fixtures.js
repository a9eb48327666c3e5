import { test as base, expect } from '@playwright/test';
import express from 'express';
import { createPackRouter, serve } from '../../../dev/packServer.js';
import { PACKS_DIR, WEB_DIR } from './folders.js';
import { createPhone } from './phone.js';

export { expect };

export const test = base.extend({
  appUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await serve(express.static(WEB_DIR, { dotfiles: 'allow' }));
      await use(server.url);
      server.close();
    },
    { scope: 'worker' },
  ],

  /** The test's own pack server. Set `directory` to publish other packs, or `intercept` to misbehave. */
  // eslint-disable-next-line no-empty-pattern
  packServer: async ({}, use) => {
    const packServer = { directory: PACKS_DIR, intercept: null, requests: [] };
    const server = await serve([
      (request, response, next) => {
        packServer.requests.push(request.path);
        response.set('Access-Control-Allow-Origin', '*');
        return packServer.intercept ? packServer.intercept(request, response, next) : next();
      },
      (...args) => createPackRouter(packServer.directory)(...args),
    ]);
    packServer.url = server.url;
    await use(packServer);
    server.close();
  },

  /** Makes another phone, with Playwright's context options. An uncaught error fails the test. */
  newPhone: async ({ browser, appUrl, packServer }, use) => {
    const phones = [];
    await use(async (options) => {
      const phone = await createPhone(await browser.newContext(options), {
        appUrl,
        packsUrl: packServer.url,
      });
      phones.push(phone);
      return phone;
    });
    // Taken first: without its routes, an offline page fails to load the app's own files.
    const crashes = phones.flatMap((phone) => phone.crashes);
    for (const { context } of phones) {
      // A call that the app gave up on may still be passing through a test's route.
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(crashes).toEqual([]);
  },

  phone: async ({ newPhone }, use) => use(await newPhone()),
});
