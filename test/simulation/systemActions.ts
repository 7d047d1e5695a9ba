import { DAY_MS, MINUTE_MS } from '@wimpel/domain/common/time';
import { runFestivalWrite } from '@wimpel/server/changes/runFestivalWrite';
import { exchangeChanges } from '@wimpel/server/nodes/replication/exchangeChanges';
import { listFestivalSettings } from '@wimpel/server/settings/settingQueries';
import { saveSetting } from '@wimpel/server/settings/writeSettings';
import { backUpDatabase, restoreDatabase } from '../support/databaseBackup';
import { PLAN_ACTIONS } from './plans';
import { SIGNING_ACTIONS } from './signing';

/** Synchronization, edits on a node, and faults. `run` gets the world, a random device and a random node. */
export const SYSTEM_ACTIONS = {
  ...PLAN_ACTIONS,
  ...SIGNING_ACTIONS,
  syncDevice: { weight: 40, run: (_world, device) => device.sync() },
  replicate: { weight: 8, run: (world) => exchangeChanges(world.replicationContext) },
  monitorOnSiteNode: {
    weight: 4,
    async run({ random }, device) {
      const checkCount = random.drawItem([1, 12]);
      for (let index = 0; index < checkCount; index += 1) await device.client.nodeSelector.monitorOnSiteNode();
    },
  },
  editPrice: {
    weight: 2,
    run: ({ festival, random }, _device, node) =>
      runFestivalWrite(node.context, festival, async (write) => {
        const article = (await listFestivalSettings(write, 'article')).find(({ name }) => name === 'Beer');
        await saveSetting(write, { ...article, priceCents: random.drawInt(30, 60) * 10 });
      }),
  },
  partitionDevice: {
    weight: 5,
    run: ({ network }, device, node) => network.partitions.add(`${device.name} ${node.url}`),
  },
  partitionNodes: {
    weight: 1,
    run: ({ network, onSite, cloud }) => network.partitions.add(`${onSite.url} ${cloud.url}`),
  },
  stopNode: { weight: 2, run: ({ network }, _device, node) => network.partitions.add(node.url) },
  removePartitions: { weight: 4, run: ({ network }) => network.partitions.clear() },
  deliverDelayedRequest: { weight: 3, run: ({ network }) => network.deliverDelayedRequest() },
  planCrash: {
    weight: 6,
    run({ random }, device) {
      device.disk.plannedCrash = {
        writeCount: random.drawInt(1, random.drawItem([2, 25])),
        isWritePersisted: random.drawBoolean(),
      };
    },
  },
  restartApp: { weight: 2, run: (_world, device) => device.restart() },
  reinstallApp: { weight: 1, run: (_world, device, node) => device.install(node) },
  skewDeviceClock: {
    weight: 2,
    run({ random }, device) {
      device.clockSkewMs = random.drawInt(-DAY_MS, DAY_MS);
    },
  },
  skewNodeClock: {
    weight: 1,
    run({ random }, _device, node) {
      node.clock.skewMs = random.drawInt(-20 * MINUTE_MS, 20 * MINUTE_MS);
    },
  },
  backUpNode: {
    weight: 2,
    run: async ({ backups }, _device, node) => backups.get(node).push(await backUpDatabase(node)),
  },
  restoreNode: {
    weight: 2,
    run: ({ backups, random }, _device, node) => restoreDatabase(node, random.drawItem(backups.get(node))),
  },
};
