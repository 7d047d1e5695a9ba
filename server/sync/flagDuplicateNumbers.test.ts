import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { it } from '@/test/support/serverTest';

/** Returns a push of `orderCount` orders from a new register, with the sequences 1 to `orderCount`. */
function createPush(festival, orderCount) {
  const register = festival.createRegister('waiter');
  for (const tableNo of range(1, orderCount + 1)) register.takeOrder(Date.now(), tableNo, [[1, 'Beer']]);
  return register.takePush();
}

async function sendPush(festival, push) {
  return (await (await festival.createHttpClient('waiter')).post('/sync/push', push)).body;
}

it('flags an operation that reuses an acknowledged sequence', async ({ festival }) => {
  const original = createPush(festival, 3);
  await sendPush(festival, original);

  const { results } = await sendPush(festival, { ...original, operations: createPush(festival, 1).operations });

  expect(results).toMatchObject([{ refusal: null, flags: ['duplicateSequence'] }]);
});

it('flags the second use of a sequence within one push', async ({ festival }) => {
  const original = createPush(festival, 1);
  const operations = [...original.operations, ...createPush(festival, 1).operations];

  const { results } = await sendPush(festival, { ...original, operations });

  expect(results).toMatchObject([{ flags: [] }, { flags: ['duplicateSequence'] }]);
});

it('keeps acknowledging the operation that used the sequence first', async ({ festival }) => {
  const original = createPush(festival, 1);
  await sendPush(festival, original);

  const { acknowledged } = await sendPush(festival, { ...original, operations: createPush(festival, 1).operations });

  expect(acknowledged).toEqual({ sequence: 1, operationId: original.operations[0].id });
});
