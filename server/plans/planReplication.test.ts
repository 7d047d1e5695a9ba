import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { createFakeEntitlements } from '@/dev/fakes/createFakeEntitlements';
import { PurchaseService } from '@/services/plans/PurchaseService';
import { it as hybridTest } from '@/test/support/hybridTest';
import { savePrinterSetting } from '@/test/support/printingFixtures';
import { createTestFestival } from '@/test/support/testFestival';
import { createPairingCode } from '../nodes/pairing/pairingCodes';
import { pairWithCloud } from '../nodes/pairing/pairWithCloud';

const BEER = [[1, 'Beer']];

const it = hybridTest.extend({
  hybrid: async ({ nodes }, provide) => {
    nodes.cloud.clock.setTime('2027-07-10T10:00:00.000Z');
    await provide(await nodes.createPairedFestival({ isFree: true }));
  },
  localClub: async ({ nodes }, provide) => {
    const festival = await createTestFestival(nodes.onSite, { mode: 'local' });
    const device = await festival.startDevice('admin');
    const purchases = new PurchaseService(device.client, createFakeEntitlements(device.adapters), festival);
    await provide({ festival, device, purchases });
  },
});

async function countHeldOrders(festival) {
  return (await festival.listRows('orders')).filter((row) => row.isOverLimit).length;
}

/** Sends one order to both nodes, as a device does after a failover. */
async function pushToBothNodes(nodes, { cloud, onSite }) {
  const register = cloud.createRegister('waiter');
  register.takeOrder(nodes.cloud.clock.now(), 1, BEER);
  const push = register.takePush();
  const sendPush = async (node) => (await (await node.createHttpClient('waiter')).post('/sync/push', push)).status;
  return { cloud: await sendPush(cloud), onSite: await sendPush(onSite) };
}

it('counts the orders of both nodes', async ({ nodes, hybrid: { cloud, onSite } }) => {
  await cloud.bookCompleteOrders(25);
  await onSite.bookCompleteOrders(25);
  await nodes.replicate();

  await onSite.bookOrder(1, BEER);

  expect(await countHeldOrders(onSite)).toBe(1);
});

it('releases a held order when the unlock arrives by replication', async ({ nodes, hybrid: { cloud, onSite } }) => {
  await onSite.bookCompleteOrders(50);
  await onSite.bookOrder(1, BEER);
  await cloud.unlockWithPlan('festival_ticket');

  await nodes.replicate();

  expect([await countHeldOrders(cloud), await countHeldOrders(onSite)]).toEqual([0, 0]);
});

it('writes the slip of a held order when the unlock arrives by replication', async ({
  nodes,
  hybrid: { cloud, onSite },
}) => {
  await onSite.runWrite((write) => savePrinterSetting(write, onSite.menu, { port: 1 }));
  await onSite.bookCompleteOrders(50);
  await onSite.bookOrder(4, [[1, 'Sausage']]);
  await cloud.unlockWithPlan('festival_ticket');

  await nodes.replicate();

  expect(await onSite.listRows('slips')).toMatchObject([{ content: { kind: 'order', tableNo: 4 } }]);
});

it('releases an order that only one node has held', async ({ nodes, hybrid }) => {
  await hybrid.cloud.bookCompleteOrders(50);
  expect(await pushToBothNodes(nodes, hybrid)).toEqual({ cloud: 402, onSite: 200 });

  await nodes.replicate();

  expect([await countHeldOrders(hybrid.cloud), await countHeldOrders(hybrid.onSite)]).toEqual([0, 0]);
});

it('keeps holding an order that both nodes have held', async ({ nodes, hybrid }) => {
  await hybrid.cloud.bookCompleteOrders(50);
  await nodes.replicate();
  await pushToBothNodes(nodes, hybrid);

  await nodes.replicate();

  expect([await countHeldOrders(hybrid.cloud), await countHeldOrders(hybrid.onSite)]).toEqual([1, 1]);
});

it('asks a club that was registered on site to pair before it pays', async ({ localClub }) => {
  await expect(localClub.purchases.purchasePlan('festival_ticket')).rejects.toMatchObject({ code: 'pairingRequired' });
});

it('lets a club that was registered on site pair, buy a ticket and sell past order 50 without internet', async ({
  nodes,
  localClub: { festival, device, purchases },
}) => {
  const { code } = await createPairingCode(nodes.onSite.context, festival.clubId);
  await pairWithCloud(nodes.getOnlineContext(), nodes.cloud.url, code);
  await nodes.replicate();
  await device.sync();
  const { entitlement } = await purchases.purchasePlan('festival_ticket');
  await purchases.unlockFestival(entitlement.id);
  await nodes.replicate();

  await nodes.cloud.stop();
  await device.sync();
  for (const tableNo of range(1, 53)) await device.takeOrder(tableNo, BEER);
  await device.sync();
  await nodes.cloud.start();

  expect(await festival.listRows('orders')).toHaveLength(52);
  expect(await countHeldOrders(festival)).toBe(0);
});
