import { expect, test } from '../browser/fixtures';
import { bookDoublePayment } from '../support/cashActions';

test('a festival is closed after its unpaid table is written off', async ({ openAppAs, festival }) => {
  await festival.bookOrder(7, [[2, 'Beer']]);
  const admin = await openAppAs('admin');
  await admin.page.goto('/admin/close');
  await admin.press(/^Table 7/);
  await admin.press('Write off');
  await admin.choose('Left without paying');
  await admin.press('Write off €8.00');
  await admin.press('Close festival');

  await expect(admin.getText('The festival is closed.')).toBeVisible();
  await expect
    .poll(() => festival.listRows('orderLines'))
    .toMatchObject([{ cancelledQty: 2, cancelReason: 'Left without paying' }]);
});

test('open shifts and unreviewed items need a confirmation', async ({ openAppAs, festival }) => {
  await bookDoublePayment(festival, 7);
  const admin = await openAppAs('admin');
  await admin.page.goto('/admin/close');
  await expect(admin.getText('3 points are still open')).toBeVisible();
  await admin.press('Close festival');
  await admin.press('Close anyway');

  await expect.poll(() => festival.listRows('festivals')).toMatchObject([{ status: 'closed' }]);
});
