import { startTestNodes } from '../support/pairedNodes';
import { test as base } from './fixtures';

/** Like the single-node fixtures, with `server` as the cloud. `festival` is unpaired, and `hybrid` is a paired club. */
export const test = base.extend({
  nodeOptions: [{}, { option: true }],
  nodes: async ({ nodeOptions }, provide) => {
    const nodes = await startTestNodes(nodeOptions);
    await provide(nodes);
    await nodes.destroy();
  },
  server: ({ nodes }, provide) => provide(nodes.cloud),
  hybrid: async ({ nodes, festivalOptions }, provide) => {
    await provide(await nodes.createPairedFestival(festivalOptions));
  },
});

export async function connectToComputer(app, url) {
  await app.press('Connect to on-site computer');
  await app.scanCode(url);
  await app.getButton(/^Computer 127/).waitFor();
}

export async function openConnectionScreen(app) {
  await app.openTab('Admin');
  await app.press(/^Connection/);
}
