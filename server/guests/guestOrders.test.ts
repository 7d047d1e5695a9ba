import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@wimpel/domain/common/time';
import { listOpenTables } from '@wimpel/domain/orders/tables';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';
import { getAs } from '@/test/support/cashActions';
import { it as base } from '@/test/support/serverTest';
import { createTestFestival } from '@/test/support/testFestival';
import { createTestGuest, editArticle, editFestival, markSoldOut, WITH_GUEST_ORDERING } from '@/test/support/testGuest';

const TWO_BEERS = [[2, 'Beer']];

const it = base.extend({
  festival: async ({ server }, provide) => {
    await provide(await createTestFestival(server, WITH_GUEST_ORDERING));
    server.clock.reset();
  },
  guest: ({ server, festival }, provide) => provide(createTestGuest(server, festival)),
});

describe('the menu', () => {
  it('exposes only the public fields of an article', async ({ guest }) => {
    const { body } = await guest.fetchMenu();

    expect(body.categories[0].groups[0].items).toEqual([
      {
        id: expect.any(String),
        label: 'Beer',
        icon: 'glass-mug-variant',
        priceCents: 400,
        depositCents: 0,
        isSoldOut: false,
        declaration: null,
      },
    ]);
  });

  it('omits an inactive article', async ({ festival, guest }) => {
    await editArticle(festival, 'Beer', { active: false });

    expect((await guest.fetchMenu()).body.categories[0].groups[0].items[0].label).toBe('Weizen');
  });

  it('is not found under another club’s id', async ({ server, festival }) => {
    const guest = createTestGuest(server, { ...festival, clubId: randomUUID() });

    expect((await guest.fetchMenu()).status).toBe(404);
  });
});

describe('submitting', () => {
  it('returns a code and the amount with deposit', async ({ guest }) => {
    const { body } = await guest.submitOrder([[3, 'Stein']]);

    expect(body).toMatchObject({
      code: expect.stringMatching(/^W-[2-9A-Z]{4}$/),
      status: 'awaitingPayment',
      totalCents: 1800,
    });
  });

  it('creates one order from concurrent repetitions', async ({ festival, guest }) => {
    const responses = await Promise.all(range(5).map(() => guest.submitOrder(TWO_BEERS)));

    expect(new Set(responses.map(({ body }) => body.code)).size).toBe(1);
    expect(await festival.listRows('operations')).toHaveLength(1);
  });

  it('answers a retry after ordering has closed', async ({ festival, guest }) => {
    const first = await guest.submitOrder(TWO_BEERS);
    await editFestival(festival, { status: 'closed' });

    expect(await guest.submitOrder(TWO_BEERS)).toEqual(first);
  });

  it('refuses a price that is not the menu’s', async ({ guest }) => {
    expect((await guest.submitOrder([[1, 'Beer', { expectedUnitCents: 1 }]])).body.code).toBe('menuChanged');
  });

  it('refuses a sold-out article', async ({ festival, guest }) => {
    await markSoldOut(festival, 'Beer');

    expect((await guest.submitOrder(TWO_BEERS)).body.code).toBe('menuChanged');
  });

  it.for([{ status: 'closed' }, { modules: { ...WITH_GUEST_ORDERING.modules, qr: false } }])(
    'is refused after %j',
    async (changes, { festival, guest }) => {
      await editFestival(festival, changes);

      expect(await guest.submitOrder(TWO_BEERS)).toMatchObject({ status: 403, body: { code: 'orderingClosed' } });
    },
  );

  it('refuses a quantity above the limit', async ({ guest }) => {
    expect((await guest.submitOrder([[51, 'Beer']])).body).toMatchObject({
      code: 'invalidInput',
      field: 'lines.0.qty',
    });
  });

  it('refuses an oversized request', async ({ guest }) => {
    expect((await guest.submitOrder([[1, 'Beer', { note: 'x'.repeat(30_000) }]])).status).toBe(413);
  });

  it('never uses the token as a record id', async ({ server, festival }) => {
    const token = randomUUID();
    await createTestGuest(server, festival, token).submitOrder(TWO_BEERS);

    const [record] = await festival.listRows('records');
    expect(record.id).not.toBe(token);
  });

  it('gives 60 guests behind one address distinct codes', async ({ server, festival }) => {
    const responses = await Promise.all(range(60).map(() => createTestGuest(server, festival).submitOrder(TWO_BEERS)));

    expect(responses.filter(({ status }) => status !== 200)).toEqual([]);
    expect(new Set(responses.map(({ body }) => body.code)).size).toBe(60);
  });
});

describe('an unpaid order', () => {
  it('reaches devices without opening its table', async ({ festival, guest }) => {
    await guest.submitOrder(TWO_BEERS);

    const { view } = await festival.startDevice('cashier');

    expect(view.orders).toMatchObject([{ isHeld: true }]);
    expect(listOpenTables(view.orders)).toEqual([]);
  });

  it('leaves nothing for reports and the history', async ({ festival, guest }) => {
    await guest.submitOrder(TWO_BEERS);

    expect(await festival.listRows('orders')).toMatchObject([{ dueCents: 0, isUnpaidGuestOrder: true }]);
    expect(await festival.listRows('orderLines')).toEqual([]);
    expect((await getAs(festival, 'cashier', '/history')).body.entries).toEqual([]);
  });

  it('expires after 30 minutes', async ({ server, guest }) => {
    await guest.submitOrder(TWO_BEERS);
    server.clock.advance(30 * MINUTE_MS);

    expect((await guest.fetchOrder()).body.status).toBe('expired');
  });

  it('leaves the snapshot after 45 minutes', async ({ server, festival, guest }) => {
    await guest.submitOrder(TWO_BEERS);
    server.clock.advance(46 * MINUTE_MS);

    const http = await festival.createHttpClient('cashier');

    expect((await http.get(`/sync/pull?festivalId=${festival.festivalId}`)).body.orders).toEqual([]);
  });
});

describe('a payment', () => {
  it('beats the expiry', async ({ server, guest }) => {
    await guest.submitOrder(TWO_BEERS);
    server.clock.advance(31 * MINUTE_MS);
    await guest.payOrder();

    expect((await guest.fetchOrder()).body.status).toBe('preparing');
  });

  it('starts the waiting time', async ({ server, guest }) => {
    await guest.submitOrder(TWO_BEERS);
    server.clock.advance(20 * MINUTE_MS);
    await guest.payOrder();

    const { lines, receipts } = await guest.loadOrderState();
    expect(lines[0].orderedAt).toBe(receipts[0].createdAt);
  });
});

it('does not return an order for its record id', async ({ server, festival }) => {
  const { order } = await festival.bookOrder(7, TWO_BEERS);

  expect((await createTestGuest(server, festival, order.id).fetchOrder()).status).toBe(404);
});
