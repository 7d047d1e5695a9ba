import { HOUR_MS } from '@wimpel/domain/common/time';
import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { it } from '@/test/support/serverTest';
import { createTestFestival } from '@/test/support/testFestival';

async function pushRegister(festival, register, uploaderRole = register.role) {
  return (await festival.createHttpClient(uploaderRole)).post('/sync/push', register.takePush());
}

it('refuses an order from counter staff with 403', async ({ festival }) => {
  const register = festival.createRegister('counter');
  register.takeOrder(Date.now(), 7, [[1, 'Beer']]);

  expect(await pushRegister(festival, register)).toMatchObject({
    status: 403,
    body: { acknowledged: { sequence: 1 } },
  });
  expect(await festival.listRows('orders')).toEqual([]);
});

it('keeps the content of a refused operation', async ({ festival }) => {
  const register = festival.createRegister('waiter');
  register.takeOrder(Date.now(), 7, [[1, 'Beer', { note: 'x'.repeat(121) }]]);

  await pushRegister(festival, register);

  const [{ refusal, refusedBody }] = await festival.listRows('operations');
  expect(refusal.message).toContain('records.0.lines.0.note');
  expect(refusedBody).toContain('x'.repeat(121));
});

it('stores a note without its control characters', async ({ festival }) => {
  const register = festival.createRegister('waiter');
  register.takeOrder(Date.now(), 7, [[1, 'Beer', { note: "kalt\u0000\u001b'; --\ud800" }]]);

  await pushRegister(festival, register);

  expect(await festival.listRows('orderLines')).toMatchObject([{ note: "kalt '; --" }]);
});

it('flags an operation that another user uploads', async ({ festival }) => {
  const register = festival.createRegister('waiter');
  register.takeOrder(Date.now(), 7, [[1, 'Beer']]);

  const { body } = await pushRegister(festival, register, 'counter');

  expect(body.results).toMatchObject([{ refusal: null, flags: ['uploadedByOtherUser'] }]);
});

it('flags an operation from the future', async ({ festival }) => {
  const register = festival.createRegister('waiter');
  register.takeOrder(Date.now() + HOUR_MS, 7, [[1, 'Beer']]);

  expect((await pushRegister(festival, register)).body.results).toMatchObject([{ flags: ['implausibleClock'] }]);
});

it('applies a payment that arrives before its order', async ({ festival }) => {
  const [waiter, cashier] = [festival.createRegister('waiter'), festival.createRegister('cashier')];
  cashier.payOrder(Date.now(), waiter.takeOrder(Date.now(), 7, [[2, 'Beer']]));

  await pushRegister(festival, cashier);
  await pushRegister(festival, waiter);

  expect(await festival.listRows('orders')).toMatchObject([{ dueCents: 0 }]);
});

it('books the concurrent pushes of 50 registers', async ({ festival }) => {
  const registers = range(50).map(() => festival.createRegister('waiter'));
  for (const register of registers) register.takeOrder(Date.now(), 7, [[1, 'Beer']]);

  const responses = await Promise.all(registers.map((register) => pushRegister(festival, register)));

  expect(responses.map(({ body }) => body.acknowledged.sequence)).toEqual(Array(50).fill(1));
  expect(await festival.listRows('orders')).toHaveLength(50);
});

it('activates a planned festival with its first order', async ({ server }) => {
  const festival = await createTestFestival(server, { status: 'planned' });

  await festival.bookOrder(7, [[1, 'Beer']]);

  expect(await festival.listRows('festivals')).toMatchObject([{ status: 'active' }]);
});

it('names the limit when a push exceeds 1 MB', async ({ server }) => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/sync/push',
    body: { padding: 'x'.repeat(1_000_000) },
  });

  expect(response.json()).toEqual({ code: 'payloadTooLarge', message: 'request body exceeds 1000000 bytes' });
});
