import { formatShortCode } from '@wimpel/domain/common/shortCodes';
import { typeVoucherCode } from '../browser/cashSteps';
import { expect, test } from '../browser/fixtures';
import { renderSharedPdf } from '../browser/renderSharedPdf';
import { addPromotion } from '../support/cashActions';

async function openPromotionForm(app) {
  await app.openTab('Admin');
  await app.press(/^Promotions and vouchers/);
  await app.press('New vouchers');
  await app.fill('Name', 'Band <2027>');
  await app.fill('Value', '7,5');
}

test('an admin generates a batch and shares it as a PDF', async ({ openAppAs, festival }) => {
  const app = await openAppAs('admin');
  await openPromotionForm(app);
  await app.fill('Number of vouchers', '12');
  await app.press('Save');
  await app.press('Share PDF');

  const pages = await renderSharedPdf(app, 'vouchers');
  const [{ codes }] = await festival.listRows('promotions');
  expect(pages).toHaveLength(2);
  for (const text of ['€7.50', 'Band <2027>', ...codes.map(formatShortCode)]) expect(pages.join()).toContain(text);
});

test('a code that exists in another letter case is refused', async ({ openAppAs, festival }) => {
  await addPromotion(festival);
  const app = await openAppAs('admin');
  await openPromotionForm(app);
  await app.choose('One code');
  await app.fill('Code', 'fest');
  await app.press('Save');

  await expect(app.getText('This code already exists.')).toBeVisible();
});

test('a scanned voucher pays out nothing and is then used up', async ({ openAppAs, festival }) => {
  for (const tableNo of [1, 2]) await festival.bookOrder(tableNo, [[1, 'Beer']]);
  await addPromotion(festival);
  const waiter = await openAppAs('waiter');
  await waiter.setOffline(true);
  await waiter.openBill(1);
  await waiter.press('Voucher');
  await waiter.scanCode('FEST');
  await waiter.press('Take €0.00');
  await waiter.press('Next table');
  await waiter.openBill(2);
  await typeVoucherCode(waiter, 'Fest');

  await expect(waiter.getText('This voucher is used up.')).toBeVisible();
});

test('an unknown code says so', async ({ openAppAs, festival }) => {
  await festival.bookOrder(1, [[1, 'Beer']]);
  const waiter = await openAppAs('waiter');
  await waiter.openBill(1);
  await typeVoucherCode(waiter, 'nope');

  await expect(waiter.getText(/^This code is unknown/)).toBeVisible();
});
