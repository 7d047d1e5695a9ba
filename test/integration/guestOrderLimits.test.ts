import { randomUUID } from 'node:crypto';
import { LIMITS } from '@wimpel/domain/common/limits';
import { createGuestOrder } from '@wimpel/domain/guests/createGuestOrder';
import { GUEST_LIMITS } from '@wimpel/domain/guests/guestLimits';
import { GUEST_PAYMENT_TIMEOUT_MS } from '@wimpel/domain/orders/orderState';
import { connectModule } from '@wimpel/server/fiscal/connectModule';
import { SUBMIT_CONFIG } from '@wimpel/server/guests/publicRouteConfigs';
import { writeNodeRecords } from '@wimpel/server/sync/writeNodeRecords';
import { chunk, range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { createSeedLines } from '@/dev/demo/createSeedLines';
import { seedTaxSettings } from '@/dev/demo/seedTaxSettings';
import { it } from '../support/serverTest';
import { createTestFestival } from '../support/testFestival';
import { createTestGuest, WITH_GUEST_ORDERING } from '../support/testGuest';

const BEER = [[1, 'Beer']];
const OPEN = { isOrderingOpen: true, status: 200 };
const CLOSED = { isOrderingOpen: false, status: 403, body: { code: 'orderingClosed' } };

/** Returns what a new guest's page shows, and the response to their order. */
async function attemptOrder(server, festival) {
  const guest = createTestGuest(server, festival);
  const { isOrderingOpen } = (await guest.fetchMenu()).body;
  return { isOrderingOpen, ...(await guest.submitOrder(BEER)) };
}

describe('the free limit', () => {
  it.for([
    ['leaves ordering open after 49 orders', 49, OPEN],
    ['closes ordering after 50 orders', 50, CLOSED],
  ])('%s', async ([, orderCount, expected], { server }) => {
    server.clock.setTime('2027-07-10T10:00:00.000Z');
    const festival = await createTestFestival(server, { ...WITH_GUEST_ORDERING, isFree: true });

    await festival.bookCompleteOrders(orderCount);

    expect(await attemptOrder(server, festival)).toMatchObject(expected);
  });
});

describe('a mandatory fiscal module', () => {
  const options = {
    status: 'planned',
    isFiscalMandatory: true,
    modules: { ...WITH_GUEST_ORDERING.modules, fiscal: true },
  };

  it('closes ordering while its set-up is missing', async ({ server }) => {
    expect(await attemptOrder(server, await createTestFestival(server, options))).toMatchObject(CLOSED);
  });

  it('opens ordering once it is set up', async ({ server }) => {
    const festival = await createTestFestival(server, options);

    await seedTaxSettings(server.context, festival.clubId);
    await connectModule(server.context, festival, 'http://localhost:1500');

    expect(await attemptOrder(server, festival)).toMatchObject(OPEN);
  });
});

describe('the cap on unpaid orders', () => {
  async function createFestivalAtCap(server) {
    const festival = await createTestFestival(server, WITH_GUEST_ORDERING);
    const fields = { guestCode: 'W2345', tableNo: 7, lines: createSeedLines(festival.menu, BEER) };
    const orders = range(GUEST_LIMITS.unpaidOrders).map(() =>
      createGuestOrder({ ...fields, id: randomUUID() }, randomUUID),
    );
    for (const batch of chunk(orders, LIMITS.recordsPerOperation)) {
      await festival.runWrite((write) => writeNodeRecords(write, batch));
    }
    return festival;
  }

  it('refuses a further order with a code that the page explains', async ({ server }) => {
    const festival = await createFestivalAtCap(server);

    expect(await attemptOrder(server, festival)).toMatchObject({ status: 429, body: { code: 'rateLimited' } });
  });

  it('ignores expired orders', async ({ server }) => {
    const festival = await createFestivalAtCap(server);

    server.clock.advance(GUEST_PAYMENT_TIMEOUT_MS);

    expect(await attemptOrder(server, festival)).toMatchObject(OPEN);
  });
});

it('refuses an address beyond its rate limit and says when to retry', async ({ server, festival }) => {
  const url = `/guest/${festival.clubId}/${festival.festivalId}/orders/${randomUUID()}`;
  const submitOrder = () => server.app.inject({ method: 'PUT', url, payload: {}, remoteAddress: '127.0.0.2' });

  const responses = await Promise.all(range(SUBMIT_CONFIG.rateLimit.max + 1).map(submitOrder));

  const refusals = responses.filter((response) => response.json().code === 'rateLimited');
  expect(refusals).toMatchObject([{ statusCode: 429, headers: { 'retry-after': expect.stringMatching(/^\d+$/) } }]);
});
