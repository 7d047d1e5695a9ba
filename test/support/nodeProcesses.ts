import { createServer } from '@wimpel/server/createServer';
import { listClubNodes } from '@wimpel/server/nodes/peerQueries';
import { once } from 'es-toolkit';
import { sql } from 'kysely';
import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { dropDatabase } from '@/dev/server/databases';
import { ON_SITE_OPTIONS, pairNodes } from './pairedNodes';
import { startServerProcess } from './serverProcess';
import { bindTestFestival, createTestFestival } from './testFestival';
import { createTestDatabase } from './testServer';
import { waitUntil } from './waitUntil';

/** A node as a child process. `context` belongs to a second server on its database that never listens. */
async function startNodeProcess(options) {
  const databaseUrl = await createTestDatabase();
  const [inspector, firstProcess] = await Promise.all([
    createServer({ ...createDevDependencies(databaseUrl), ...options }),
    startServerProcess({ ...options, databaseUrl }),
  ]);
  const { url, port } = firstProcess;
  let serverProcess = firstProcess;

  return {
    url,
    databaseUrl,
    clock: Date,
    context: inspector.context,
    kill: () => serverProcess.kill(),
    /** The process stops answering, and its connections stay open. */
    suspend: () => serverProcess.child.kill('SIGSTOP'),
    resume: () => serverProcess.child.kill('SIGCONT'),
    async start() {
      serverProcess = await startServerProcess({ ...options, databaseUrl, port });
    },
    async destroy() {
      await serverProcess.kill();
      await inspector.close();
      await dropDatabase(databaseUrl);
    },
  };
}

/** Locks the table that each exchange reads first. Returns the function that unlocks it. */
async function blockReplication({ context }) {
  const transaction = await context.db.startTransaction().execute();
  await sql`lock table peer_states`.execute(transaction);
  return once(() => transaction.rollback().execute());
}

/** Starts two paired server processes that replicate by themselves, with a test festival on each. */
export async function startNodeProcesses() {
  const [cloud, onSite] = await Promise.all([startNodeProcess({}), startNodeProcess(ON_SITE_OPTIONS)]);
  const festival = await createTestFestival(cloud, { mode: 'hybrid' });
  await pairNodes(cloud.context, onSite.context, festival.clubId, cloud.url);
  await waitUntil(async () => (await listClubNodes(cloud.context, festival.clubId)).length === 2);
  let resumeReplication;
  return {
    cloud: { ...cloud, festival },
    onSite: { ...onSite, festival: bindTestFestival(onSite, festival, festival.accounts) },
    async blockReplication() {
      resumeReplication = await blockReplication(onSite);
      return resumeReplication;
    },
    async destroy() {
      await resumeReplication?.();
      await Promise.all([onSite.destroy(), cloud.destroy()]);
    },
  };
}
