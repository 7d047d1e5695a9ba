import { randomUUID } from 'node:crypto';
import { FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { createStockMovement } from '@wimpel/domain/stock/stockMovement';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { seedFestival } from '@/dev/demo/seedClub';
import { it as serverTest } from '@/test/support/serverTest';
import { addBeerRecipe, LAGER } from '@/test/support/stockFixtures';
import { TestDevice } from '@/test/support/TestDevice';
import { createTestFestival } from '@/test/support/testFestival';
import { TEST_MENU } from '@/test/support/testMenu';
import { listIngredientCosts } from './listIngredientCosts';

const it = serverTest.extend({
  stocked: async ({ server, festival }, provide) => provide(await addBeerRecipe(server, festival)),
});

async function sendRequest(festival, method, path, body, role = 'admin') {
  return (await festival.createHttpClient(role)).send(method, `/festivals/${festival.festivalId}${path}`, body);
}

async function editLager(stocked, changes, role) {
  const [{ updatedAt }] = await stocked.listRows('ingredients');
  const body = { ...LAGER, ...changes, expectedUpdatedAt: updatedAt };
  return sendRequest(stocked, 'PUT', `/ingredients/${stocked.lagerId}`, body, role);
}

it('refuses an ingredient from a waiter', async ({ stocked }) => {
  expect(await editLager(stocked, { name: 'Pils' }, 'waiter')).toMatchObject({ status: 403 });
});

it('refuses a change of the unit', async ({ stocked }) => {
  expect(await editLager(stocked, { unit: 'kg' })).toMatchObject({ status: 400, body: { field: 'unit' } });
});

it('refuses a recipe with an unknown ingredient', async ({ stocked }) => {
  const lines = [{ ingredientId: randomUUID(), qtyMilli: 500 }];

  expect(await sendRequest(stocked, 'PUT', `/articles/${stocked.beerId}/recipe`, { lines })).toMatchObject({
    status: 404,
  });
});

it('stops sending the stock of a deleted ingredient', async ({ stocked }) => {
  await stocked.bookMovement('purchase', 50_000);

  await sendRequest(stocked, 'DELETE', `/ingredients/${stocked.lagerId}`);

  expect((await stocked.startDevice('waiter')).view.totals.stock).toEqual({});
});

it('pages through movements with equal timestamps without gaps', async ({ stocked }) => {
  const register = stocked.createRegister('admin');
  register.write(Date.now(), ({ createId }) =>
    range(60).map((qtyMilli) => createStockMovement(createId(), stocked.lagerId, { kind: 'purchase', qtyMilli })),
  );
  await stocked.bookRegisters(register);
  const path = `/ingredients/${stocked.lagerId}/movements`;

  const { body: first } = await sendRequest(stocked, 'GET', path);
  const { body: second } = await sendRequest(stocked, 'GET', `${path}?${new URLSearchParams(first.nextCursor)}`);

  const quantities = [...first.movements, ...second.movements].map((movement) => movement.qtyMilli);
  expect(quantities.sort((left, right) => left - right)).toEqual(range(60));
});

it('lists own consumption by person at the cost of the time of sale', async ({ stocked }) => {
  await stocked.bookOrder(7, [
    [2, 'Beer', { ownUse: true }],
    [1, 'Cola', { ownUse: true }],
    [5, 'Beer'],
  ]);
  await editLager(stocked, { packCostCents: 20_000 });

  const userId = stocked.userIds.waiter;
  expect((await sendRequest(stocked, 'GET', '/own-consumption')).body).toEqual([
    { userId, name: 'Beer', qty: 2, costCents: 280, uncostedQty: 0 },
    { userId, name: 'Cola', qty: 1, costCents: 0, uncostedQty: 1 },
  ]);
});

describe('after two cost changes', () => {
  async function changeCostAfterPastFestival(server, stocked) {
    const seed = { name: 'Sommerfest 2020', startDate: '2020-07-10', endDate: '2020-07-12', status: 'closed' };
    const past = await addBeerRecipe(server, await seedFestival(server.context, stocked, seed, TEST_MENU));
    await editLager(stocked, { packCostCents: 15_000 });
    await editLager(stocked, { packCostCents: 16_000 });
    return past;
  }

  async function getBeerCost(server, { getTokens, festivalId, beerId }) {
    const device = await TestDevice.start(server, await getTokens('admin'), festivalId);
    return device.view.menu.itemsById[beerId].unitCostCents;
  }

  it('a past festival keeps its cost', async ({ server, stocked }) => {
    const past = await changeCostAfterPastFestival(server, stocked);

    expect(await getBeerCost(server, past)).toBe(140);
  });

  it('the running festival has the new cost', async ({ server, stocked }) => {
    await changeCostAfterPastFestival(server, stocked);

    expect(await getBeerCost(server, stocked)).toBe(160);
  });

  it('the cost at each festival can be queried', async ({ server, stocked }) => {
    const past = await changeCostAfterPastFestival(server, stocked);

    const costs = await stocked.runWrite((write) => listIngredientCosts(write, [past.festivalId, stocked.festivalId]));

    expect(Object.fromEntries(costs.map((cost) => [cost.festivalId, cost.packCostCents]))).toEqual({
      [past.festivalId]: 14_000,
      [stocked.festivalId]: 16_000,
    });
  });
});

describe('with the stock module off', () => {
  async function createFestivalWithoutStock(server) {
    const modules = { ...FESTIVAL_DEFAULTS.modules, stock: false };
    return addBeerRecipe(server, await createTestFestival(server, { modules }));
  }

  it('refuses an ingredient', async ({ server }) => {
    const festival = await createFestivalWithoutStock(server);

    expect((await editLager(festival, { name: 'Pils' })).body.code).toBe('moduleDisabled');
  });

  it('refuses a recipe', async ({ server }) => {
    const festival = await createFestivalWithoutStock(server);

    const { body } = await sendRequest(festival, 'PUT', `/articles/${festival.beerId}/recipe`, { lines: [] });

    expect(body.code).toBe('moduleDisabled');
  });

  it('refuses a pushed movement', async ({ server }) => {
    const festival = await createFestivalWithoutStock(server);
    const register = festival.createRegister('admin');
    register.write(Date.now(), ({ createId }) => [
      createStockMovement(createId(), festival.lagerId, { kind: 'count', qtyMilli: 1 }),
    ]);

    const response = await (await festival.createHttpClient('admin')).post('/sync/push', register.takePush());

    expect(response).toMatchObject({ status: 403, body: { results: [{ refusal: { code: 'moduleDisabled' } }] } });
  });

  it('sells without using stock', async ({ server }) => {
    const festival = await createFestivalWithoutStock(server);

    await festival.bookOrder(7, [[1, 'Beer']]);

    expect(await festival.listRows('stockUsages')).toEqual([]);
  });
});
