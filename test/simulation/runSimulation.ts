import { createServer } from '@wimpel/server/createServer';
import { noop, range } from 'es-toolkit';
import { createDevDependencies } from '@/dev/server/createDevDependencies';
import { dropDatabase } from '@/dev/server/databases';
import { addPromotion } from '../support/cashActions';
import { backUpDatabase } from '../support/databaseBackup';
import { FISCAL_OPTIONS } from '../support/fiscalActions';
import { ON_SITE_OPTIONS, pairNodes, replicateAll } from '../support/pairedNodes';
import { addBeerRecipe } from '../support/stockFixtures';
import { createTestFestival } from '../support/testFestival';
import { createTestDatabase } from '../support/testServer';
import { addSimulatedPrinter } from './printing';
import { runSeed } from './runSeed';
import { SimulatedNetwork } from './SimulatedNetwork';

const START_MS = Date.parse('2027-07-10T18:00:00.000Z');

/** Options of `createTestFestival`. A record type that needs a module enables it here. */
const FESTIVAL_OPTIONS = { modules: { ...FISCAL_OPTIONS.modules, qr: true }, mode: 'hybrid' };

/** PostgreSQL itself never crashes here, so these sessions need not wait for the disk. */
function disableSynchronousCommit(databaseUrl) {
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '--synchronous_commit=off');
  return url.href;
}

/** The server never listens, so it replicates only when the simulation says so. `url` merely names it. */
async function createNode(url, worldClock, options = {}) {
  const databaseUrl = disableSynchronousCommit(await createTestDatabase());
  const clock = { skewMs: 0, now: () => worldClock.now() + clock.skewMs };
  const server = await createServer({ ...createDevDependencies(databaseUrl), ...options, configuredUrl: url, clock });
  return { ...server, url, databaseUrl, clock };
}

async function createPairedFestival(cloud, onSite) {
  const festival = await createTestFestival(cloud, FESTIVAL_OPTIONS);
  await addPromotion(festival);
  await addBeerRecipe(cloud, festival);
  await addSimulatedPrinter(cloud, festival);
  const network = new SimulatedNetwork([cloud]);
  const onSiteContext = { ...onSite.context, fetchCloud: (url, init) => network.deliverRequest(url, init) };
  await pairNodes(cloud.context, onSiteContext, festival.clubId);
  await replicateAll(onSiteContext);
  return festival;
}

/** Runs consecutive seeds on one pair of servers. Throws for the first seed that fails, and names it. */
export async function runSimulation({ firstSeed, seedCount, onSeedPassed = noop }) {
  const clock = { elapsedMs: 0, now: () => START_MS + clock.elapsedMs };
  const nodes = await Promise.all([
    createNode('http://127.0.0.1:1', clock),
    createNode('http://127.0.0.1:2', clock, ON_SITE_OPTIONS),
  ]);
  const [cloud, onSite] = nodes;
  try {
    const festival = await createPairedFestival(cloud, onSite);
    for (const node of nodes) node.initialBackup = await backUpDatabase(node);

    for (const seed of range(firstSeed, firstSeed + seedCount)) {
      const outcome = await runSeed({ cloud, onSite, clock, festival }, seed).catch((cause) => {
        throw new Error(`seed ${seed} failed. Replay it with: npm run simulate -- --seeds 1 --first-seed ${seed}`, {
          cause,
        });
      });
      onSeedPassed(seed, outcome);
    }
  } finally {
    for (const node of nodes) {
      await node.close();
      await dropDatabase(node.databaseUrl);
    }
  }
}
