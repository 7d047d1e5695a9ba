import { DAY_MS } from '@wimpel/domain/common/time';
import { createLineChange } from '@wimpel/domain/orders/lineActions';
import { describe, expect } from 'vitest';
import { seedFestival } from '@/dev/demo/seedClub';
import { it } from '@/test/support/freeTierTest';
import { bindTestFestival } from '@/test/support/testFestival';
import { TEST_MENU } from '@/test/support/testMenu';
import { getRemainingOrderCount, listHeldOrders } from '@/utils/planSelectors';
import { writeNodeRecords } from '../sync/writeNodeRecords';
import { isFreeLimitReached, loadClubPlans } from './planQueries';

const BEER = [[1, 'Beer']];

const listHeldRows = async (festival) => (await festival.listRows('orders')).filter((row) => row.isOverLimit);

async function isLimitReached(server, festival, timeMs = server.clock.now()) {
  const scope = { ...festival, db: server.context.db };
  return isFreeLimitReached(scope, await loadClubPlans(scope), timeMs);
}

async function bookGuestOrder(festival, timeMs) {
  const state = festival.createRegister('waiter').takeOrder(timeMs, 1, BEER);
  await festival.runWrite((write) => writeNodeRecords(write, [{ ...state.order, source: 'qr', guestCode: 'A1' }]));
  return state;
}

describe('on the node', () => {
  it('answers one of two devices that race for order 50 with 402, and books both payments', async ({
    server,
    festival,
  }) => {
    await festival.bookCompleteOrders(49);
    const http = await festival.createHttpClient('waiter');
    const registers = [festival.createRegister('waiter'), festival.createRegister('waiter')];
    const nowMs = server.clock.now();
    for (const register of registers) register.payOrder(nowMs, register.takeOrder(nowMs, 1, BEER));

    const responses = await Promise.all(registers.map((register) => http.post('/sync/push', register.takePush())));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 402]);
    expect(await festival.listRows('receipts')).toHaveLength(51);
  });

  it('counts the orders of all festivals of the club', async ({ server, festival }) => {
    const seed = { name: 'Weinfest', startDate: '2027-07-10', endDate: '2027-07-10', isFree: true };
    await bindTestFestival(server, await seedFestival(server.context, festival, seed, TEST_MENU)).bookCompleteOrders(
      50,
    );

    const { order } = await festival.bookOrder(1, BEER);

    expect(await listHeldRows(festival)).toMatchObject([{ id: order.id }]);
  });

  it('counts an offline order on the day when it was taken', async ({ server, festival }) => {
    await festival.bookCompleteOrders(50);

    await festival.bookOrder(1, BEER, server.clock.now() - DAY_MS);

    expect(await listHeldRows(festival)).toEqual([]);
  });

  it.for([
    ['an ordinary day', '2027-07-09T22:00:00.000Z', '2027-07-10T22:00:00.000Z'],
    ['the 23-hour day', '2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'],
    ['the 25-hour day', '2027-10-30T22:00:00.000Z', '2027-10-31T23:00:00.000Z'],
  ])('counts from midnight to midnight on %s', async ([_name, start, end], { festival }) => {
    await festival.bookCompleteOrders(50, Date.parse(start));

    await festival.bookOrder(1, BEER, Date.parse(start) - 1);
    await festival.bookOrder(2, BEER, Date.parse(end) - 1);
    await festival.bookOrder(3, BEER, Date.parse(end));

    expect(await listHeldRows(festival)).toMatchObject([{ tableNo: 2 }]);
  });

  it('releases a held order when it is paid', async ({ server, festival }) => {
    await festival.bookCompleteOrders(50);
    const register = festival.createRegister('waiter');

    register.payOrder(server.clock.now(), await festival.bookOrder(1, BEER));
    await festival.bookRegisters(register);

    expect(await listHeldRows(festival)).toEqual([]);
  });

  it('flags no held order for review', async ({ festival }) => {
    await festival.bookCompleteOrders(50);

    await festival.bookOrder(1, BEER);

    expect((await festival.listRows('operations')).flatMap(({ flags }) => flags)).toEqual([]);
  });

  it('counts a guest order that is paid earlier in the same batch', async ({ server, festival }) => {
    const nowMs = server.clock.now();
    await festival.bookCompleteOrders(49);
    const register = festival.createRegister('waiter');
    register.payOrder(nowMs, await bookGuestOrder(festival, nowMs));
    register.takeOrder(nowMs + 1, 2, BEER);

    await festival.bookRegisters(register);

    expect(await listHeldRows(festival)).toMatchObject([{ tableNo: 2 }]);
  });

  it('counts a guest order on the day when it is paid', async ({ server, festival }) => {
    const tomorrowMs = server.clock.now() + DAY_MS;
    await festival.bookCompleteOrders(49);
    await festival.bookCompleteOrders(49, tomorrowMs);
    const state = await bookGuestOrder(festival, server.clock.now());
    const register = festival.createRegister('cashier');

    register.payOrder(tomorrowMs, state);
    await festival.bookRegisters(register);

    expect(await isLimitReached(server, festival)).toBe(false);
    expect(await isLimitReached(server, festival, tomorrowMs)).toBe(true);
  });
});

describe('on the device', () => {
  const countRemaining = (device) => getRemainingOrderCount(device.view, device.client.clock.now());

  it('blocks the 51st order while the 50th is still queued', async ({ festival }) => {
    await festival.bookCompleteOrders(49);
    const device = await festival.startDevice('waiter');
    await device.takeOrder(1, BEER);

    await expect(device.takeOrder(2, BEER)).rejects.toMatchObject({ code: 'freeLimitReached' });
    expect(device.view.queue).toHaveLength(1);
  });

  it('keeps its count from the queue through the push to the pull', async ({ festival }) => {
    const device = await festival.startDevice('waiter');
    await device.takeOrder(1, BEER);
    expect(countRemaining(device)).toBe(49);

    await device.client.uploadQueues();
    device.services.replica.updateView();
    expect(countRemaining(device)).toBe(49);

    await device.sync();
    expect(countRemaining(device)).toBe(49);
  });

  it('starts a new count after midnight without a connection', async ({ server, festival }) => {
    await festival.bookCompleteOrders(49);
    const device = await festival.startDevice('waiter');
    await device.takeOrder(1, BEER);

    server.clock.setTime('2027-07-10T22:00:00.000Z');
    await device.takeOrder(2, BEER);

    expect(countRemaining(device)).toBe(49);
  });

  it('changes an order at the limit without holding it', async ({ festival }) => {
    await festival.bookCompleteOrders(49);
    await festival.bookOrder(1, BEER);
    const device = await festival.startDevice('waiter');

    await device.commit(({ createId, createdAt }) =>
      createLineChange({ line: device.listLines(1)[0], qty: 3, reason: 'Changed', changedAt: createdAt }, createId),
    );
    await device.sync();

    expect(device.view.orders).toMatchObject([{ dueCents: 1200, isHeld: false }]);
  });

  it('delivers the sales that it took offline beyond the limit, and blocks only the next order', async ({
    festival,
  }) => {
    const device = await festival.startDevice('waiter');
    await festival.bookCompleteOrders(49);
    for (const tableNo of [1, 2, 3]) {
      await device.takeOrder(tableNo, BEER);
      await device.payTable(tableNo);
    }

    await device.sync();

    expect(await festival.listRows('receipts')).toHaveLength(52);
    expect(listHeldOrders(device.view)).toEqual([]);
    await expect(device.takeOrder(4, BEER)).rejects.toMatchObject({ code: 'freeLimitReached' });
  });

  it('keeps an unlock through an offline restart', async ({ festival }) => {
    await festival.unlockWithPlan('festival_ticket');
    const device = await festival.startDevice('waiter');

    await device.restart();

    expect(countRemaining(device)).toBeNull();
  });
});
