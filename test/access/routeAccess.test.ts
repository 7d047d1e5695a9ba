import { randomUUID } from 'node:crypto';
import { FESTIVAL_DEFAULTS } from '@wimpel/domain/festivals/festival';
import { mapValues } from 'es-toolkit';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createHttpClient } from '../support/httpClient';
import { startServerWithRoutes } from '../support/startServerWithRoutes';
import { createTestFestival } from '../support/testFestival';
import { createTestTeam } from '../support/testTeam';
import { EXPECTED_CALLERS } from './routeTable';

let routes;
let server;
let festivalId;
let clientsByCaller;

async function createClients(festival) {
  const team = await createTestTeam(server, festival);
  const removed = await team.addVolunteer('Resi', 'cashier');
  await team.send('DELETE', `/members/${removed.userId}`);
  return {
    admin: await festival.createHttpClient('admin'),
    cashier: await festival.createHttpClient('cashier'),
    waiter: await festival.createHttpClient('waiter'),
    counter: await festival.createHttpClient('counter'),
    removed: removed.http,
    otherClub: await (await createTestFestival(server)).createHttpClient('admin'),
    anonymous: createHttpClient(server),
  };
}

/** Sends no valid input. Access is checked first, so any other refusal means that the caller has access. */
async function hasAccess(client, route) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':festivalId', festivalId).replace(/:\w+/g, randomUUID());
  const { body } = await (method === 'GET'
    ? client.get(`${path}?festivalId=${festivalId}`)
    : client.send(method, path, { festivalId }));
  expect(body.code).not.toBe('internal');
  const isUnknownFestival = body.code === 'notFound' && body.field === 'festivalId';
  return !isUnknownFestival && body.code !== 'unauthorized' && body.code !== 'forbidden';
}

beforeAll(async () => {
  ({ server, routes } = await startServerWithRoutes());

  const festival = await createTestFestival(server, { modules: mapValues(FESTIVAL_DEFAULTS.modules, () => true) });
  festivalId = festival.festivalId;
  clientsByCaller = await createClients(festival);
});

afterAll(() => server.destroy());

it('lists exactly the server’s routes in routeTable.ts', () => {
  expect(Object.keys(EXPECTED_CALLERS).toSorted()).toEqual(Object.keys(routes).toSorted());
});

it.each(Object.entries(EXPECTED_CALLERS))('%s admits only %j', async (route, expectedCallers) => {
  const admittedCallers = [];

  for (const [caller, client] of Object.entries(clientsByCaller)) {
    if (await hasAccess(client, route)) admittedCallers.push(caller);
  }

  expect(admittedCallers.toSorted()).toEqual(expectedCallers.toSorted());
});
