import { test as base } from 'vitest';
import { createTestFestival } from './testFestival';
import { startTestServer } from './testServer';

/** Vitest's `it`, with one real server per file and a new club per test. */
export const it = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.destroy();
    },
    { scope: 'file' },
  ],
  festival: async ({ server }, provide) => {
    await provide(await createTestFestival(server));
    server.clock.reset();
  },
});
