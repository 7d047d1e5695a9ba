import { MINUTE_MS } from '@wimpel/domain/common/time';
import { expect, fillGuestCart, openGuestOrders, SUBMIT_LABEL, test } from '../browser/guestFixtures';
import { readQrCode } from '../browser/readQrCode';
import { createTestGuest, editArticle, markSoldOut } from '../support/testGuest';

test('an order goes from the link to delivered over plain HTTP', async ({ openGuestPage, openAppAs }) => {
  const cashier = await openAppAs('cashier');
  await openGuestOrders(cashier);
  const counter = await openAppAs('counter');
  const guest = await openGuestPage();
  expect(await guest.page.evaluate(() => window.isSecureContext)).toBe(false);

  await fillGuestCart(guest, ['Beer', 'Beer', 'Stein']);
  await guest.press(SUBMIT_LABEL);
  await expect(guest.getText('Waiting for payment')).toBeVisible();
  await guest.page.reload();
  await expect(guest.getText('€14.00')).toBeVisible();
  const code = await readQrCode(guest.getByRole('img', 'QR code of your order'));
  await expect(cashier.getText(code)).toBeVisible();
  await expect(counter.getBoardCard(7)).toBeHidden();

  await cashier.press('Scan or type code');
  await cashier.scanCode(code);
  await cashier.press('Take €14.00');
  await expect(guest.getText('Being prepared')).toBeVisible();
  await cashier.press('Next guest');
  await expect(cashier.getText('Nobody is waiting')).toBeVisible();

  await counter.getBoardCard(7).getByRole('button', { name: /^All/ }).click();
  await expect(guest.getByRole('heading', 'Delivered')).toBeVisible();
  await guest.press('Show receipt');
  await expect(guest.getByRole('heading', 'Receipt 1')).toBeVisible();
});

test('the cashier finds an order by its typed code and adjusts it', async ({ server, festival, openAppAs }) => {
  const guest = createTestGuest(server, festival);
  const { body: order } = await guest.submitOrder([
    [1, 'Beer'],
    [1, 'Fries'],
  ]);
  const cashier = await openAppAs('cashier');
  await openGuestOrders(cashier);

  await cashier.press('Scan or type code');
  await cashier.choose('Type');
  await cashier.fill('Order code', order.code.toLowerCase());
  await cashier.press('Continue');
  await cashier.press('One more: Beer');
  await cashier.press('One less: Fries');
  await cashier.press('Change table');
  await cashier.pressKeys(9);
  await cashier.press('Apply');
  await cashier.press('Take €8.00');

  await expect
    .poll(guest.fetchOrder)
    .toMatchObject({ body: { status: 'preparing', tableNo: 9, lines: [{ name: 'Beer', qty: 2 }] } });
  expect(await festival.listRows('operations')).toHaveLength(2);
});

test('a retry after a lost response creates one order', async ({ openGuestPage, server, festival }) => {
  const guest = await openGuestPage();
  await fillGuestCart(guest, ['Beer']);
  await guest.page.route(
    '**/orders/*',
    async (route) => {
      await route.fetch({ url: server.url + new URL(route.request().url()).pathname });
      await route.abort();
    },
    { times: 1 },
  );
  await guest.press(SUBMIT_LABEL);
  await expect(guest.getText(/^No connection/)).toBeVisible();

  await guest.page.reload();
  await guest.getButton(SUBMIT_LABEL).dblclick();

  await expect(guest.getText('Waiting for payment')).toBeVisible();
  expect(await festival.listRows('orders')).toHaveLength(1);
});

test('the guest sees a changed price before the order is placed', async ({ openGuestPage, festival }) => {
  const guest = await openGuestPage();
  await fillGuestCart(guest, ['Beer']);
  await editArticle(festival, 'Beer', { priceCents: 450 });

  await guest.press(SUBMIT_LABEL);
  await expect(guest.getText('New price: €4.50 instead of €4.00')).toBeVisible();
  expect(await festival.listRows('orders')).toEqual([]);

  await guest.press(SUBMIT_LABEL);
  await expect(guest.getText('Waiting for payment')).toBeVisible();
});

test('an article that sold out must leave the cart', async ({ openGuestPage, festival }) => {
  const guest = await openGuestPage();
  await fillGuestCart(guest, ['Beer', 'Fries']);
  await markSoldOut(festival, 'Fries');

  await guest.press(SUBMIT_LABEL);
  await guest.press('Remove');
  await guest.press(SUBMIT_LABEL);

  await expect(guest.getText(/^1 × /)).toHaveText(['1 × Beer']);
});

test('a corrected table number survives a reload', async ({ openGuestPage }) => {
  const guest = await openGuestPage();
  await fillGuestCart(guest, ['Beer']);
  await guest.fill('Table number', '0');
  await guest.press(SUBMIT_LABEL);
  await expect(guest.getText('Enter a table number from 1 to 999')).toBeVisible();

  await guest.fill('Table number', ' 12 ');
  await guest.page.reload();
  await guest.press(SUBMIT_LABEL);

  await expect(guest.getByRole('heading', 'Table 12')).toBeVisible();
});

test('the page reports that an unpaid order has expired', async ({ openGuestPage, server }) => {
  const guest = await openGuestPage();
  await fillGuestCart(guest, ['Beer']);
  await guest.press(SUBMIT_LABEL);
  await expect(guest.getText('Waiting for payment')).toBeVisible();

  server.clock.advance(30 * MINUTE_MS);

  await expect(guest.getText('Expired')).toBeVisible();
});

test('markup in an article name or a note stays text', async ({ openGuestPage, festival }) => {
  await editArticle(festival, 'Beer', { name: '<b>Beer</b>' });
  const guest = await openGuestPage();

  await fillGuestCart(guest, ['<b>Beer</b>']);
  await guest.press('Add a note');
  await guest.fill('Note for <b>Beer</b>', '<i>cold</i>');
  await guest.press(SUBMIT_LABEL);

  await expect(guest.getText('1 × <b>Beer</b>')).toBeVisible();
  await expect(guest.getText('<i>cold</i>')).toBeVisible();
});
