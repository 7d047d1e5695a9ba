import { test as base } from 'vitest';
import { startTestNodes } from './pairedNodes';

/** Vitest's `it`, with two real nodes per file. Each test gets an empty on-site node, or a paired club as `hybrid`. */
export const it = base.extend({
  sharedNodes: [
    async ({}, provide) => {
      const nodes = await startTestNodes();
      await provide(nodes);
      await nodes.destroy();
    },
    { scope: 'file' },
  ],
  nodes: async ({ sharedNodes }, provide) => {
    await provide(sharedNodes);
    await sharedNodes.clearOnSiteNode();
    sharedNodes.cloud.clock.reset();
  },
  hybrid: async ({ nodes }, provide) => {
    await provide(await nodes.createPairedFestival());
  },
});
