import { expect } from 'vitest';
import { payGuestOrder } from '../support/payGuestOrder';
import { it, SAUSAGES, waitForSlips } from '../support/printingTest';
import { createTestFestival } from '../support/testFestival';
import { createTestGuest, WITH_GUEST_ORDERING } from '../support/testGuest';

it('prints a guest order that the cashier adjusted as one slip', async ({ server, printing }) => {
  const festival = await createTestFestival(server, WITH_GUEST_ORDERING);
  const printer = await printing.addPrinter(festival, { categoryNames: ['Grill', 'Drinks'] });
  await createTestGuest(server, festival).submitOrder(
    [
      [3, 'Fries'],
      [1, 'Beer'],
      [1, 'Sausage'],
    ],
    7,
  );
  const cashier = await festival.startDevice('cashier');

  await payGuestOrder(cashier, cashier.view.orders[0], { tableNo: 12, quantities: [2, 0, 4] });
  await cashier.sync();

  const lines = [
    { name: 'Fries', qty: 2 },
    { name: 'Sausage', qty: 4 },
  ];
  expect(await waitForSlips(festival, 'printed')).toMatchObject([{ content: { kind: 'order', tableNo: 12, lines } }]);
  expect(printer.slips).toHaveLength(1);
});

it('prints an order over the free limit once, after the unlock', async ({ server, printing }) => {
  server.clock.setTime('2027-07-10T10:00:00.000Z');
  const festival = await createTestFestival(server, { isFree: true });
  const printer = await printing.addPrinter(festival);
  const waiter = await festival.startDevice('waiter');
  await waiter.takeOrder(4, SAUSAGES);
  await festival.bookCompleteOrders(50);
  await waiter.sync();
  expect(await festival.listRows('slips')).toEqual([]);

  await festival.unlockWithPlan('festival_ticket');
  await waitForSlips(festival, 'printed');
  await waiter.payTable(4);
  await waiter.sync();

  expect(await festival.listRows('slips')).toHaveLength(1);
  expect(printer.slips).toMatchObject([{ text: expect.stringContaining('2x Sausage') }]);
});
