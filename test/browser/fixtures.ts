import fastifyStatic from '@fastify/static';
import { test as base, expect } from '@playwright/test';
import { fastify } from 'fastify';
import { createTestFestival } from '../support/testFestival';
import { startTestServer } from '../support/testServer';
import { AppPage } from './AppPage';
import { WEB_APP_DIRECTORY } from './exportWebApp';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 1180, height: 820 };

/** The browser logs these itself for refused and failed requests, which many tests cause on purpose. */
const NETWORK_MESSAGE_PATTERN = /^(Failed to load resource|WebSocket connection)/;

export const test = base.extend({
  appUrl: [
    async ({}, provide) => {
      const app = fastify({ forceCloseConnections: true });
      await app.register(fastifyStatic, { root: WEB_APP_DIRECTORY });
      app.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
      await provide(await app.listen({ host: '127.0.0.1', port: 0 }));
      await app.close();
    },
    { scope: 'worker' },
  ],

  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.destroy();
  },

  festivalOptions: [{}, { option: true }],

  festival: async ({ server, festivalOptions }, provide) => {
    await provide(await createTestFestival(server, festivalOptions));
  },

  /** Opens the app on a new, signed-out device. An error on its console fails the test. */
  openApp: async ({ browser, appUrl, server }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(async ({ serverUrl = server.url, startUrl = '/', ...contextOptions } = {}) => {
      const context = await browser.newContext({ baseURL: appUrl, viewport: PHONE, ...contextOptions });
      contexts.push(context);
      await context.addInitScript(
        (url) => location.protocol === 'http:' && localStorage.setItem('serverUrl', url),
        serverUrl,
      );
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack || error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_MESSAGE_PATTERN.test(message.text())) errors.push(message.text());
      });
      await page.goto(startUrl);
      return new AppPage(page);
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },

  /** Opens the app on a new device, signs in with a role and opens the test festival. */
  openAppAs: async ({ openApp, festival }, provide) => {
    await provide(async (role, options) => {
      const app = await openApp(options);
      await app.signIn(festival.accounts[role]);
      await app.openFestival(festival.festival.name);
      return app;
    });
  },
});
