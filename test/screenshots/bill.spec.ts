import { DEMO_MENU } from '@/dev/demo/demoMenu';
import { seedOpenTables } from '@/dev/demo/seedOpenTables';
import { typeVoucherCode } from '../browser/cashSteps';
import { expect, test } from '../browser/fixtures';
import { addPromotion } from '../support/cashActions';
import { captureState } from './captureState';

test.use({ festivalOptions: { menu: DEMO_MENU } });
test.beforeEach(({ server, festival }) => seedOpenTables(server.context, festival));

test('payment and reversal', async ({ openAppAs }) => {
  const app = await openAppAs('waiter');
  await app.openBill(5);
  await app.choose('€1.00');
  await app.choose('€20');
  await captureState(app, 'bill');
  await app.press('Take €13.50');
  await expect(app.getText('Give change')).toBeVisible();
  await captureState(app, 'receipt');
  await app.press('Next table');
  await app.openBill(5);
  await captureState(app, 'bill-paid');
  await app.press(/^2 × Weizen/);
  await app.press('Cancel items');
  await captureState(app, 'bill-paid-line-refusal');
  await app.press('Create reversal receipt');
  await app.choose('Complaint');
  await captureState(app, 'reversal');
  await app.press(/^Reverse and pay out/);
  await expect(app.getText('Pay out')).toBeVisible();
  await captureState(app, 'receipt-reversal');
});

test('amounts', async ({ openAppAs }) => {
  const app = await openAppAs('waiter');
  await app.openBill(5);
  await app.press('Other amount');
  await app.pressKeys(13);
  await app.press('Apply');
  await app.choose('€1.00');
  await captureState(app, 'bill-cash-short');
  await captureState(app, 'bill-tip-keypad', async () => {
    if (await app.getByRole('dialog', 'Tip').isVisible()) return;
    await app.press('Other tip');
    await app.pressKeys(15);
  });
});

test('line actions', async ({ openAppAs }) => {
  const app = await openAppAs('waiter');
  await app.openBill(21);
  await app.press('Options for Steakweck');
  await captureState(app, 'bill-line-actions');
  await app.press('Cancel items');
  await app.press('Cancel €11.00');
  await captureState(app, 'bill-cancel');
  await app.press('Close');
  await app.press('Selected items');
  await app.press('Move to another table');
  await app.pressKeys(14);
  await captureState(app, 'bill-move');
});

test('deductions', async ({ openAppAs, festival }) => {
  await addPromotion(festival);
  const app = await openAppAs('waiter');
  await app.openBill(5);
  await typeVoucherCode(app, 'FETS');
  await captureState(app, 'bill-voucher-unknown');
  await app.fill('Voucher code', 'FEST');
  await app.press('Continue');
  await captureState(app, 'bill-voucher');
  await app.press('Deposit return');
  await app.press('10 more: €2.00 deposit');
  await app.press('Deduct €20.00');
  await captureState(app, 'bill-payout');
});

test('counter sale', async ({ openAppAs }) => {
  const app = await openAppAs('waiter');
  await captureState(app, 'counter-sale-entry');
  await app.press('Counter sale');
  await app.pressKeys(90);
  await captureState(app, 'counter-sale-start');
  await app.press('Start selling');
  await captureState(app, 'counter-sale-grid');
  await app.press('Back');
  await captureState(app, 'counter-sale-active');
});
