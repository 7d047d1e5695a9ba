import { MINUTE_MS } from '@wimpel/domain/common/time';
import { describe, expect } from 'vitest';
import { it as base } from '@/test/support/hybridTest';
import { payGuestOrder } from '@/test/support/payGuestOrder';
import { savePrinterSetting } from '@/test/support/printingFixtures';
import { readReplicatedData } from '@/test/support/replicatedData';
import { createTestGuest, WITH_GUEST_ORDERING } from '@/test/support/testGuest';

const it = base.extend({
  hybrid: async ({ nodes }, provide) => provide(await nodes.createPairedFestival(WITH_GUEST_ORDERING)),
  cloudGuest: ({ nodes, hybrid }, provide) => provide(createTestGuest(nodes.cloud, hybrid.cloud)),
});

it('shows a guest on the cloud the payment that was taken on site', async ({ nodes, hybrid, cloudGuest }) => {
  await cloudGuest.submitOrder([[1, 'Beer']]);
  await nodes.replicate();

  const { view } = await hybrid.onSite.startDevice('cashier');
  const register = hybrid.onSite.createRegister('cashier');
  register.payOrder(nodes.cloud.clock.now(), view.orders[0]);
  await hybrid.onSite.bookRegisters(register);
  await nodes.replicate();

  expect((await cloudGuest.fetchOrder()).body.status).toBe('preparing');
});

it('closes ordering on a cloud that is cut off from all staff', async ({ nodes, cloudGuest }) => {
  nodes.cloud.clock.advance(2 * MINUTE_MS);

  expect((await cloudGuest.fetchMenu()).body.isOrderingOpen).toBe(false);
});

it('keeps ordering open while a device reaches the cloud', async ({ nodes, hybrid, cloudGuest }) => {
  nodes.cloud.clock.advance(2 * MINUTE_MS);
  await hybrid.cloud.startDevice('cashier');

  expect((await cloudGuest.fetchMenu()).body.isOrderingOpen).toBe(true);
});

it('takes orders on site without internet, under the node’s own letter', async ({ nodes, hybrid }) => {
  nodes.cloud.clock.advance(2 * MINUTE_MS);

  const { body } = await createTestGuest(nodes.onSite, hybrid.onSite).submitOrder([[1, 'Beer']]);

  expect(body.code).toMatch(/^F-/);
});

describe('a guest order that the on-site node never replicated', () => {
  /** The cashier receives the order on site, and pays it through the cloud. */
  async function payAfterFailover({ onSite }, hybrid) {
    let isOnSiteReachable = true;
    await createTestGuest(onSite, hybrid.onSite).submitOrder([[2, 'Sausage']], 7);
    const cashier = await hybrid.onSite.startDevice('cashier', {
      fetch: (url, init) =>
        isOnSiteReachable || !url.startsWith(onSite.url) ? fetch(url, init) : Promise.reject(new Error('unreachable')),
    });
    isOnSiteReachable = false;
    await payGuestOrder(cashier, cashier.view.orders[0], { tableNo: 7, quantities: [2] });
    await cashier.sync();
  }

  it('reaches the cloud with its payment', async ({ nodes, hybrid }) => {
    await payAfterFailover(nodes, hybrid);

    expect(await hybrid.cloud.listRows('orders')).toMatchObject([
      { tableNo: 7, status: 'open', isUnpaidGuestOrder: false },
    ]);
  });

  it('gets its slip from the cloud', async ({ nodes, hybrid }) => {
    await hybrid.cloud.runWrite((write) => savePrinterSetting(write, hybrid.cloud.menu, { port: 1 }));

    await payAfterFailover(nodes, hybrid);

    expect(await hybrid.cloud.listRows('slips')).toMatchObject([{ content: { kind: 'order', tableNo: 7 } }]);
  });

  it('is the same on both nodes once they are linked again', async ({ nodes, hybrid }) => {
    await payAfterFailover(nodes, hybrid);

    await nodes.replicate();

    const { clubId } = hybrid.cloud;
    expect(await readReplicatedData(nodes.onSite, clubId)).toEqual(await readReplicatedData(nodes.cloud, clubId));
  });
});
