import { createServer } from '@wimpel/server/createServer';
import { connectDatabase } from '@wimpel/server/database/connectDatabase';
import { noop } from 'es-toolkit';
import { test as base } from 'vitest';
import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { FISCAL_OPTIONS } from '../support/fiscalActions';
import { providePrinting } from '../support/printingFixtures';
import { startServerProcess } from '../support/serverProcess';
import { createTestFestival } from '../support/testFestival';
import { startCluster } from './startCluster';

/** Vitest's `it`, with one cluster per file and a new club per test. */
export const it = base.extend({
  cluster: [
    async ({}, provide) => {
      const cluster = await startCluster();
      await provide(cluster);
      await cluster.destroy();
    },
    { scope: 'file' },
  ],
  printing: providePrinting,
  /** The server that creates it is closed, so that it cannot do the work of the processes under test. */
  festival: async ({ cluster: { databaseUrl }, printing }, provide) => {
    const seedingServer = await createServer(createDevDependencies(databaseUrl));
    const seeded = await createTestFestival({ ...seedingServer, clock: Date }, FISCAL_OPTIONS);
    const printer = await printing.addPrinter(seeded);
    const { accessToken } = await seeded.getTokens('waiter');
    await seedingServer.close();

    const { db } = await connectDatabase(databaseUrl, { warn: noop });
    const { clubId, festivalId, accounts, createRegister } = seeded;
    const listRows = (table) => db.selectFrom(table).selectAll().where('clubId', '=', clubId).execute();
    await provide({ festivalId, accounts, createRegister, printer, accessToken, listRows });
    await db.destroy();
  },
  startProcess: async ({ cluster: { databaseUrl } }, provide) => {
    const processes = [];
    await provide(async (port = 0) => {
      const serverProcess = await startServerProcess({ databaseUrl, port, logLevel: 'fatal' });
      processes.push(serverProcess);
      return serverProcess;
    });
    for (const serverProcess of processes) await serverProcess.kill();
  },
});
