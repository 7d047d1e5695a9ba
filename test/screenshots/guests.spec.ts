import { MINUTE_MS } from '@wimpel/domain/common/time';
import { getReceiptPath } from '@wimpel/domain/guests/guestLinks';
import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { seedStock } from '@/dev/demo/seedStock';
import { expect, fillGuestCart, openGuestOrders, test } from '../browser/guestFixtures';
import { createTestGuest, editArticle, editFestival, markSoldOut, WITH_GUEST_ORDERING } from '../support/testGuest';
import { capturePage } from './capturePage';
import { captureState, OUTPUT_DIRECTORY, VARIANTS } from './captureState';

const LINES = [
  [2, 'Stein'],
  [1, 'Sausage', { note: 'No mustard' }],
  [1, 'Fries'],
];

/** Like `captureState`, for the guest page. Each variant reloads it with the guest's cart and orders. */
async function captureGuestState({ page }, name) {
  for (const [variantName, { viewport, language, theme, textScale }] of Object.entries(VARIANTS)) {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: theme });
    await page.reload({ waitUntil: 'networkidle' });
    const languageLink = page.getByRole('button', { name: language === 'de' ? 'Deutsch' : 'English' });
    if (await languageLink.isVisible()) await languageLink.dispatchEvent('click');

    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}/${variantName}.png` });
    const pageWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(pageWidth, `${name}/${variantName}`).toBeLessThanOrEqual(viewport.width);
  }
}

test.describe('with the demo menu', () => {
  test.use({ festivalOptions: { ...WITH_GUEST_ORDERING, menu: DEMO_MENU } });

  test('guest menu', async ({ openGuestPage, server, festival }) => {
    await seedStock(server.context, festival);
    const [first, second, third] = festival.menu.items.map((item) => item.label);
    await markSoldOut(festival, third);
    const guest = await openGuestPage();
    for (const label of [first, first, second]) await guest.press(`One more: ${label}`);
    await captureGuestState(guest, 'guest-menu');

    await editFestival(festival, { status: 'closed' });
    await captureGuestState(guest, 'guest-closed');
    await guest.page.route('**/menu', (route) => route.abort());
    await captureGuestState(guest, 'guest-offline');
  });
});

test('guest cart', async ({ openGuestPage, festival }) => {
  const guest = await openGuestPage();
  await fillGuestCart(guest, ['Stein', 'Stein', 'Sausage', 'Fries']);
  await guest.getButton('Add a note').nth(1).click();
  await guest.fill('Note for Sausage', 'No mustard');
  await captureGuestState(guest, 'guest-cart');

  await editArticle(festival, 'Stein', { priceCents: 450 });
  await markSoldOut(festival, 'Fries');
  await captureGuestState(guest, 'guest-cart-changed');
});

test('guest order and receipt', async ({ openGuestPage, browser, server, festival }) => {
  const testGuest = createTestGuest(server, festival);
  await testGuest.submitOrder(LINES);
  const guest = await openGuestPage(testGuest.orderUrl);
  await captureGuestState(guest, 'guest-order-waiting');
  server.clock.advance(30 * MINUTE_MS);
  await captureGuestState(guest, 'guest-order-expired');
  await testGuest.payOrder();
  await captureGuestState(guest, 'guest-order-preparing');
  await testGuest.receiveOrder();
  await captureGuestState(guest, 'guest-order-delivered');

  const { receiptPath } = (await testGuest.fetchOrder()).body;
  await capturePage(browser, server.url + receiptPath, 'guest-receipt');
  await capturePage(
    browser,
    server.url + getReceiptPath(festival.clubId, crypto.randomUUID()),
    'guest-receipt-pending',
  );
});

test('guest orders at the cashier', async ({ openAppAs, server, festival }) => {
  const cashier = await openAppAs('cashier');
  await openGuestOrders(cashier);
  await captureState(cashier, 'guest-orders-empty');

  await createTestGuest(server, festival).submitOrder(LINES);
  await createTestGuest(server, festival).submitOrder([[4, 'Beer']], 23);
  await markSoldOut(festival, 'Fries');
  await expect(cashier.getText('Table 23')).toBeVisible();
  await captureState(cashier, 'guest-orders');

  await cashier.press(/Table 7/);
  await captureState(cashier, 'guest-payment');
  await cashier.press(/^Take/);
  await cashier.press('Guest QR');
  await captureState(cashier, 'guest-receipt-qr');
});

test('table cards', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');
  await admin.openTab('Admin');
  await admin.press(/^Table cards/);
  await captureState(admin, 'table-cards');
});
