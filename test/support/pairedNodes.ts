import { createPairingCode } from '@wimpel/server/nodes/pairing/pairingCodes';
import { pairWithCloud } from '@wimpel/server/nodes/pairing/pairWithCloud';
import { exchangeChanges } from '@wimpel/server/nodes/replication/exchangeChanges';
import { backUpDatabase, restoreDatabase } from './databaseBackup';
import { bindTestFestival, createTestFestival } from './testFestival';
import { startTestServer } from './testServer';

/** The first exchange can cause a change, the second carries it, and the third confirms it. */
const SETTLING_EXCHANGE_COUNT = 3;

export const ON_SITE_OPTIONS = { nodeKind: 'onSite', secret: 'another-secret-that-protects-nothing', mailer: null };

/** Exchanges changes until neither node has any left. */
export async function replicateAll(onSiteContext) {
  let idleCount = 0;
  while (idleCount < SETTLING_EXCHANGE_COUNT) idleCount = (await exchangeChanges(onSiteContext)) ? 0 : idleCount + 1;
}

export async function pairNodes(cloudContext, onSiteContext, clubId, cloudUrl = cloudContext.getPublicUrl()) {
  const { code } = await createPairingCode(cloudContext, clubId);
  await pairWithCloud(onSiteContext, cloudUrl, code);
}

/**
 * Starts a cloud and an empty on-site node in this process, with one clock. The on-site node's own replication
 * has no internet, so data moves only when the test calls `replicate`.
 */
export async function startTestNodes({ cloudOverrides = {}, onSiteOverrides = {} } = {}) {
  const cloud = await startTestServer(cloudOverrides);
  const fetchCloud = () => Promise.reject(new Error('no internet'));
  const onSite = await startTestServer({ ...ON_SITE_OPTIONS, clock: cloud.clock, fetchCloud, ...onSiteOverrides });
  const emptyBackup = await backUpDatabase(onSite);
  const getOnlineContext = () => ({ ...onSite.context, fetchCloud: fetch });

  return {
    cloud,
    onSite,
    /** Returns the on-site node's context with internet. */
    getOnlineContext,
    replicate: () => replicateAll(getOnlineContext()),
    clearOnSiteNode: () => restoreDatabase(onSite, emptyBackup),

    /** Pairs the on-site node with a new club. `cloud` and `onSite` are its test festival on either node. */
    async createPairedFestival(festivalOptions) {
      const festival = await createTestFestival(cloud, { mode: 'hybrid', ...festivalOptions });
      await pairNodes(cloud.context, getOnlineContext(), festival.clubId);
      await this.replicate();
      return { cloud: festival, onSite: bindTestFestival(onSite, festival, festival.accounts) };
    },

    async destroy() {
      await onSite.destroy();
      await cloud.destroy();
    },
  };
}
