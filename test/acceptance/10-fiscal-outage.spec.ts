import { expect, test } from '../browser/fixtures';
import { readQrCode } from '../browser/readQrCode';
import { renderSharedPdf } from '../browser/renderSharedPdf';
import { getAs } from '../support/cashActions';
import { bookSale, FISCAL_OPTIONS } from '../support/fiscalActions';
import { putFestivalRoute } from '../support/putFestivalRoute';

test.use({ festivalOptions: FISCAL_OPTIONS });

test.beforeEach(({ festival }) => festival.bookOrder(7, [[1, 'Beer']]));

test('a receipt is unsigned while the module is down and signed after it returns', async ({ openAppAs, server }) => {
  const waiter = await openAppAs('waiter');
  server.fiscalSigner.mode = 'down';

  await waiter.openBill(7);
  await waiter.press('Take €4.00');
  await expect(waiter.getText('Unsigned')).toBeVisible();
  server.fiscalSigner.mode = 'up';

  await expect(waiter.getText('Signed late')).toBeVisible();
  await expect(waiter.getText(/^TSE outage\. Signed late on /)).toBeVisible();
});

test('a signed receipt shows its signature on the screen and in the PDF', async ({ openAppAs }) => {
  const waiter = await openAppAs('waiter', { deviceScaleFactor: 3 });

  await waiter.openBill(7);
  await waiter.press('Take €4.00');
  await expect(waiter.getText('Signed')).toBeVisible();
  await waiter.getText('TSE signature').scrollIntoViewIfNeeded();

  expect(await readQrCode(waiter.getByRole('img', 'TSE QR code'))).toContain(
    ';Beleg^4.00_0.00_0.00_0.00_0.00^4.00:Bar;2;',
  );
  await waiter.press('Share');
  expect((await renderSharedPdf(waiter, 'signed-receipt'))[0]).toContain('TSE transaction 2');
});

test('a mandatory festival closes once the outage’s cause is recorded', async ({ openAppAs, server, festival }) => {
  server.fiscalSigner.mode = 'down';
  await putFestivalRoute(festival, '/fiscal/mode', { mode: 'mandatory' });
  await bookSale(festival);
  const admin = await openAppAs('admin');
  await admin.page.goto('/admin/close');

  await admin.press('Record the cause');
  await admin.choose('Power cut');
  await admin.press('Save');
  await admin.press('Close festival');
  await admin.press('Close anyway');

  await expect(admin.getText('The festival is closed.')).toBeVisible();
});

test('the report export counts the receipts without a signature', async ({ openAppAs, server, festival }) => {
  server.fiscalSigner.mode = 'down';
  await bookSale(festival);
  await expect.poll(async () => (await getAs(festival, 'admin', '/fiscal/summary')).body.unsignedCount).toBe(1);
  const admin = await openAppAs('admin');

  await admin.openTab('Reports');
  await admin.press('Export');
  await admin.press(/^Table as CSV/);

  expect(String(await admin.readSharedFile('Receipts by signature'))).toContain(
    'Festival;Signed;Signed late;Unsigned\r\nSommerfest;0;0;1',
  );
});
