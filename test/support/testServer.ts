import { randomUUID } from 'node:crypto';
import { createServer } from '@wimpel/server/createServer';
import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { createDatabaseIfMissing, DEV_DATABASE_URL, dropDatabase, replaceDatabaseName } from '@/dev/server/databases';
import { createTestClock } from './testClock';

export async function createTestDatabase() {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `wimpel_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Starts the real server, with the fakes of `dev/`, on a free loopback port and a database of its own. */
export async function startTestServer(overrides = {}) {
  const dependencies = {
    ...createDevDependencies(overrides.databaseUrl ?? (await createTestDatabase())),
    clock: createTestClock(),
    logLevel: 'error',
    ...overrides,
  };
  let server = await createServer(dependencies).catch(async (error) => {
    if (!overrides.databaseUrl) await dropDatabase(dependencies.databaseUrl);
    throw error;
  });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...dependencies,
    url,
    get app() {
      return server.app;
    },
    get context() {
      return server.context;
    },
    async stop() {
      // While Fastify closes, it answers with a 503 without CORS headers, which a browser logs as an error.
      server?.app.server.close().closeAllConnections();
      await server?.close();
      server = null;
    },
    /** Starts a stopped server again, on the same port and database. */
    async start() {
      server = await createServer(dependencies);
      await server.app.listen({ host: '127.0.0.1', port: Number(new URL(url).port) });
    },
    async destroy() {
      await this.stop();
      await dropDatabase(dependencies.databaseUrl);
    },
  };
}
