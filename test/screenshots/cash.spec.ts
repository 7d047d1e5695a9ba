import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { seedCash } from '@/dev/demo/seedCash';
import { seedOpenTables } from '@/dev/demo/seedOpenTables';
import { enterFloat, fillWithdrawal } from '../browser/cashSteps';
import { expect, test } from '../browser/fixtures';
import { closeShiftRemotely, openShift, sellLines } from '../support/cashActions';
import { captureState } from './captureState';

test.use({ festivalOptions: { menu: DEMO_MENU } });

test('own shift', async ({ openAppAs, server, festival }) => {
  await seedOpenTables(server.context, festival);
  const app = await openAppAs('admin');
  await app.openTab('Cash');
  await captureState(app, 'cash-no-shift');
  await enterFloat(app, 1500);
  await app.openTab('Tables');
  await app.openBill(21);
  await app.choose('€1.00');
  await app.press(/^Take/);
  await app.press('Next table');
  await app.openTab('Cash');
  await app.press('Deposit return');
  await app.press('One more: €3.00 deposit');
  await captureState(app, 'cash-deposit-return');
  await app.press('Pay out €3.00');
  await app.press('Done');
  await fillWithdrawal(app, '500');
  await captureState(app, 'cash-book');
  await app.press('Book cash out');
  await captureState(app, 'cash');
  await app.press(/^Cash out/);
  await captureState(app, 'cash-correction');
  await app.press('Close');

  await app.press('Close shift');
  await app.fill('Counted', '1040');
  await captureState(app, 'shift-close');
  await app.choose('Notes and coins');
  await app.fill('€50', '20');
  await app.fill('€5', '9');
  await captureState(app, 'shift-close-denominations');
  await app.press(/^Close with/);
  await captureState(app, 'shift-report');
});

test('shifts and history', async ({ openAppAs, server, festival }) => {
  await seedCash(server.context, festival);
  const waiter = await festival.startDevice('waiter');
  const { id } = await openShift(waiter, 5000);
  await waiter.sync();
  await sellLines(waiter, [[2, 'Helles']]);
  await closeShiftRemotely(festival, id, 5800);
  await waiter.sync();

  const app = await openAppAs('cashier');
  await app.page.goto('/shifts');
  await expect(app.getText('1 after closing')).toBeVisible();
  await captureState(app, 'shifts');
  await app.press(/^Lena/);
  await captureState(app, 'shift-report-late');
  await app.page.goto('/history');
  await expect(app.getButton(/^Paid · Table 17/)).toBeVisible();
  await captureState(app, 'history');
  await app.press('Everyone');
  await captureState(app, 'history-person-filter');
  await app.choose('Lena');
  await app.setOffline(true);
  await expect(app.getText('Nothing matches')).toBeVisible();
  await captureState(app, 'history-offline');
});

test('review and closing', async ({ openAppAs, festival }) => {
  const app = await openAppAs('admin');
  await app.page.goto('/review');
  await expect(app.getText('Nothing to review')).toBeVisible();
  await captureState(app, 'review-empty');

  const order = await festival.bookOrder(7, [[2, 'Helles']]);
  const [waiter, cashier, counter] = ['waiter', 'cashier', 'counter'].map(festival.createRegister);
  for (const register of [waiter, cashier]) register.payOrder(Date.now(), order);
  for (const register of [waiter, counter]) register.takeOrder(Date.now(), 9, [[3, 'Bratwurst']]);
  await festival.bookRegisters(waiter, cashier);
  await (await festival.createHttpClient('counter')).post('/sync/push', counter.takePush());
  await app.page.reload();
  await expect(app.getText('Table 7 paid twice')).toBeVisible();
  await captureState(app, 'review');
  await app.press('Refund €8.00');
  await captureState(app, 'review-refund');

  await app.page.goto('/admin/close');
  await expect(app.getText('2 items to review')).toBeVisible();
  await captureState(app, 'festival-close');
  await app.press(/^Table 9/);
  await captureState(app, 'festival-close-table');
});

test('vouchers', async ({ openAppAs, server, festival }) => {
  const app = await openAppAs('admin');
  await app.openTab('Admin');
  await app.press(/^Promotions and vouchers/);
  await captureState(app, 'vouchers-empty');
  await app.press('New vouchers');
  await app.press('Save');
  await captureState(app, 'voucher-form');
  await app.press('Back');
  await seedCash(server.context, festival);
  await expect(app.getText('2 of 30 redeemed')).toBeVisible();
  await captureState(app, 'vouchers');
  await app.press(/^Helfergutschein/);
  await captureState(app, 'voucher-batch');
  await app.press('Edit');
  await app.getByRole('switch', 'Can be redeemed').click();
  await captureState(app, 'voucher-edit');
  await app.press('Save');
  await expect(app.getText('This voucher is switched off.')).toBeVisible();
});
