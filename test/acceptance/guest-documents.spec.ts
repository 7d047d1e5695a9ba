import { expect, fillGuestCart, test } from '../browser/guestFixtures';
import { readQrCode } from '../browser/readQrCode';
import { renderSharedPdf } from '../browser/renderSharedPdf';
import { editFestival, WITH_GUEST_ORDERING } from '../support/testGuest';

const WITHOUT_GUEST_ORDERING = { modules: { ...WITH_GUEST_ORDERING.modules, qr: false } };

async function shareTableCards(admin, firstTableNo, lastTableNo, format) {
  await admin.openTab('Admin');
  await admin.press(/^Table cards/);
  await admin.fill('From table', String(firstTableNo));
  await admin.fill('To table', String(lastTableNo));
  await admin.choose(format);
  await admin.press(/PDF/);
}

test('the QR code on a table card opens its table', async ({ openAppAs, openGuestPage, page }) => {
  const admin = await openAppAs('admin');
  await shareTableCards(admin, 998, 999, 'To fold');
  await page.setContent(await admin.page.locator('#shared-pdf').getAttribute('srcdoc'));

  const guest = await openGuestPage(await readQrCode(page.locator('.code svg').last()));
  await fillGuestCart(guest, ['Beer']);

  await expect(guest.getByRole('textbox', 'Table number')).toHaveValue('999');
  expect(await renderSharedPdf(admin, 'table-cards-folded')).toHaveLength(2);
});

test('flat cards come four to a page and keep markup as text', async ({ openAppAs, festival }) => {
  await editFestival(festival, { name: 'Sommerfest <b>2027</b>' });
  const admin = await openAppAs('admin');

  await shareTableCards(admin, 1, 5, 'To cut');

  const pages = await renderSharedPdf(admin, 'table-cards-flat');
  expect(pages.map((text) => text.match(/<b>2027<\/b>/g).length)).toEqual([4, 1]);
});

test('cards have no QR code while the module is off', async ({ openAppAs, festival }) => {
  await editFestival(festival, WITHOUT_GUEST_ORDERING);
  const admin = await openAppAs('admin');

  await shareTableCards(admin, 888, 888, 'To fold');

  const [text] = await renderSharedPdf(admin, 'table-cards-plain');
  expect(text).toContain('888');
  expect(text).not.toContain('Scan');
});

test('a range of more than 200 cards names the last possible table', async ({ openAppAs }) => {
  const admin = await openAppAs('admin');

  await shareTableCards(admin, 11, 500, 'To fold');

  await expect(admin.getText('At most 210')).toBeVisible();
});

test('a receipt link made offline works once the device has synced', async ({ openAppAs, openGuestPage, festival }) => {
  await editFestival(festival, WITHOUT_GUEST_ORDERING);
  await festival.bookOrder(7, [[2, 'Beer']]);
  const waiter = await openAppAs('waiter');
  await waiter.openBill(7);
  await waiter.setOffline(true);
  await waiter.press('Take €8.00');
  await waiter.press('Guest QR');

  const guest = await openGuestPage(await readQrCode(waiter.getByRole('img', 'QR code of the receipt')));
  await expect(guest.getText('Your receipt is not here yet')).toBeVisible();
  await waiter.setOffline(false);

  await expect(guest.getText('2 × Beer')).toBeVisible({ timeout: 40_000 });
  await expect(guest.getByRole('link', 'Save as PDF')).toBeVisible();
});
