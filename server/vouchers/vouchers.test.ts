import { randomUUID } from 'node:crypto';
import { getRedeemableVoucher } from '@wimpel/domain/vouchers/getRedeemableVoucher';
import { expect } from 'vitest';
import { addPromotion, getAs, reverseReceipt, sellLines } from '@/test/support/cashActions';
import { it } from '@/test/support/serverTest';

const USED_UP = expect.objectContaining({ code: 'voucherUsedUp' });

function redeemCode(device, text) {
  return sellLines(device, [[2, 'Beer']], { voucher: getRedeemableVoucher(text, device.view) });
}

it('counts a use that is still queued', async ({ festival }) => {
  await addPromotion(festival);
  const waiter = await festival.startDevice('waiter');
  await redeemCode(waiter, ' fest ');

  expect(() => getRedeemableVoucher('Fest', waiter.view)).toThrow(USED_UP);
});

it('tells other devices which code of a batch is used', async ({ festival }) => {
  const { codes } = await addPromotion(festival, { codeSource: { batchSize: 500 } });
  const admin = await festival.startDevice('admin');
  await redeemCode(admin, codes[321]);
  await admin.deliverTable(1);
  await admin.sync();
  const { view } = await festival.startDevice('cashier');

  expect(() => getRedeemableVoucher(codes[321], view)).toThrow(USED_UP);
  expect(getRedeemableVoucher(codes[322], view).index).toBe(322);
});

it('restores the use with a reversal, offline too', async ({ festival }) => {
  const { id } = await addPromotion(festival);
  const waiter = await festival.startDevice('waiter');
  const receipt = await redeemCode(waiter, 'FEST');
  await waiter.sync();
  await reverseReceipt(waiter, receipt);
  expect(getRedeemableVoucher('FEST', waiter.view).code).toBe('FEST');

  await waiter.sync();
  expect(waiter.view.totals.usageByPromotionId[id].useCount).toBe(0);
});

it('lists a code that two offline devices redeemed for review', async ({ festival }) => {
  await addPromotion(festival);
  const devices = [await festival.startDevice('waiter'), await festival.startDevice('cashier')];
  for (const device of devices) await redeemCode(device, 'FEST');
  for (const device of devices) await device.sync();

  expect((await getAs(festival, 'cashier', '/review-items')).body).toMatchObject([
    { kind: 'overusedVoucher', code: 'FEST', useCount: 2, maxUses: 1 },
  ]);
});

it('returns the same batch for a repeated request', async ({ festival }) => {
  const http = await festival.createHttpClient('admin');
  const path = `/festivals/${festival.festivalId}/promotions/${randomUUID()}`;
  const request = { name: 'Band', kind: 'percent', value: 50, isActive: true, codeSource: { batchSize: 3 } };
  const first = await http.put(path, request);

  expect(first.body.codes).toHaveLength(3);
  expect(await http.put(path, request)).toEqual(first);
});

it('sends no codes to the counter', async ({ festival }) => {
  await addPromotion(festival);

  expect((await festival.startDevice('counter')).view.settings.promotion).toEqual({});
});
