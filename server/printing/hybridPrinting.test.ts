import { MINUTE_MS } from '@wimpel/domain/common/time';
import { test as base, expect } from 'vitest';
import { startTestNodes } from '@/test/support/pairedNodes';
import { providePrinting } from '@/test/support/printingFixtures';
import { SAUSAGES, waitForSlips } from '@/test/support/printingTest';
import { createAddressPolicy } from '../nodes/addressPolicy';

/** As in production, only the on-site node may connect to the printer. */
const it = base.extend({
  printing: providePrinting,
  hybrid: async ({ printing }, provide) => {
    const nodes = await startTestNodes({ cloudOverrides: { resolveAllowedAddress: createAddressPolicy([]) } });
    const { cloud, onSite } = await nodes.createPairedFestival();
    const printer = await printing.addPrinter(cloud);
    await nodes.replicate();
    const fetchCloudOnly = (url, init) =>
      url.startsWith(nodes.cloud.url) ? fetch(url, init) : Promise.reject(new Error('no route to the on-site node'));
    await provide({
      nodes,
      cloud,
      onSite,
      printer,
      startRelay: () => printing.startRelay(cloud, { fetch: fetchCloudOnly }),
    });
    await nodes.destroy();
  },
});

it('prints the cloud’s slip on the linked on-site node', async ({ hybrid: { nodes, cloud, onSite, printer } }) => {
  await cloud.bookOrder(12, SAUSAGES);

  await nodes.replicate();

  await waitForSlips(onSite, 'printed');
  expect(printer.slips).toMatchObject([{ text: expect.not.stringContaining('COPY') }]);
});

it('does not print a relayed slip again on a returning node', async ({ hybrid }) => {
  const { nodes, cloud, onSite, printer, startRelay } = hybrid;
  nodes.cloud.clock.advance(MINUTE_MS);
  await startRelay();
  await cloud.bookOrder(12, SAUSAGES);
  await waitForSlips(cloud, 'printed');

  await nodes.replicate();

  expect(await onSite.listRows('slips')).toEqual(await cloud.listRows('slips'));
  expect(await onSite.listRows('printJobs')).toEqual([]);
  expect(printer.slips).toHaveLength(1);
});

it('does not print what is already delivered', async ({ hybrid: { nodes, cloud, onSite, printer } }) => {
  const counter = cloud.createRegister('counter');
  counter.deliverOrder(Date.now(), await cloud.bookOrder(12, SAUSAGES));
  await cloud.bookRegisters(counter);

  await nodes.replicate();

  await waitForSlips(onSite, 'digital');
  expect(printer.connectionCount).toBe(0);
});

it('marks an order that is sent to both nodes as a copy, and keeps one slip', async ({ hybrid }) => {
  const { nodes, cloud, onSite, printer, startRelay } = hybrid;
  const register = onSite.createRegister('waiter');
  register.takeOrder(Date.now(), 12, SAUSAGES);
  const push = register.takePush();
  await (await onSite.createHttpClient('waiter')).post('/sync/push', push);
  await waitForSlips(onSite, 'printed');
  nodes.cloud.clock.advance(MINUTE_MS);
  await startRelay();

  await (await cloud.createHttpClient('waiter')).post('/sync/push', push);
  await waitForSlips(cloud, 'printed');
  await nodes.replicate();

  expect(printer.slips.map(({ text }) => text.includes('COPY'))).toEqual([false, true]);
  expect(await waitForSlips(cloud, 'printed')).toEqual(await onSite.listRows('slips'));
});
