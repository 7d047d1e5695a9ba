import { MINUTE_MS } from '@wimpel/domain/common/time';
import { expect } from 'vitest';
import { it as base } from '@/test/support/hybridTest';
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
