import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { seedTaxSettings } from '@/dev/demo/seedTaxSettings';
import { bookSale, FISCAL_OPTIONS } from '@/test/support/fiscalActions';
import { putFestivalRoute } from '@/test/support/putFestivalRoute';
import { it as base } from '@/test/support/serverTest';
import { createTestFestival } from '@/test/support/testFestival';

const MANDATORY = { ...FISCAL_OPTIONS, isFiscalMandatory: true };

const it = base.extend({
  planned: async ({ server }, provide) =>
    provide(await createTestFestival(server, { ...MANDATORY, status: 'planned' })),
  /** Its signing node is gone, and it has one receipt. */
  unsigned: async ({ server }, provide) => {
    const festival = await createTestFestival(server, { ...MANDATORY, signingNodeId: randomUUID() });
    await bookSale(festival);
    await provide(festival);
  },
});

const setStatus = async (festival, status) => (await putFestivalRoute(festival, '/status', { status })).body;
const testModule = (festival) => putFestivalRoute(festival, '/fiscal/connection', { url: 'localhost:1500' });
const recordCause = (festival) =>
  putFestivalRoute(festival, `/fiscal/outage-causes/${randomUUID()}`, { text: 'Power cut' });

it('does not start without a tested module', async ({ server, planned }) => {
  await seedTaxSettings(server.context, planned.clubId);

  expect((await setStatus(planned, 'active')).code).toBe('fiscalNotReady');
});

it('does not start without tax details', async ({ planned }) => {
  await testModule(planned);

  expect((await setStatus(planned, 'active')).code).toBe('fiscalNotReady');
});

it('starts with its first order once it is set up', async ({ server, planned }) => {
  await seedTaxSettings(server.context, planned.clubId);
  await testModule(planned);

  await bookSale(planned);

  expect(await planned.listRows('festivals')).toMatchObject([{ status: 'active' }]);
});

it('takes no first order on a device before it is set up', async ({ planned }) => {
  const waiter = await planned.startDevice('waiter');

  await expect(waiter.takeOrder(1, [[1, 'Beer']])).rejects.toMatchObject({ code: 'fiscalNotReady' });
});

it('books a queued sale and stays planned', async ({ planned }) => {
  await bookSale(planned);

  expect(await planned.listRows('receipts')).toHaveLength(1);
  expect(await planned.listRows('festivals')).toMatchObject([{ status: 'planned' }]);
});

it('keeps the module on against the module switch', async ({ planned }) => {
  const { body } = await putFestivalRoute(planned, '/modules', { module: 'fiscal', isEnabled: false });

  expect(body.code).toBe('fiscalMandatory');
});

it('does not close with an unsigned receipt', async ({ unsigned }) => {
  expect((await setStatus(unsigned, 'closed')).code).toBe('receiptsUnsigned');
});

it('closes once the cause is recorded', async ({ unsigned }) => {
  await recordCause(unsigned);

  expect((await setStatus(unsigned, 'closed')).status).toBe('closed');
});

it('needs a new cause for a later unsigned receipt', async ({ unsigned }) => {
  await recordCause(unsigned);
  await bookSale(unsigned);

  expect((await setStatus(unsigned, 'closed')).code).toBe('receiptsUnsigned');
});
