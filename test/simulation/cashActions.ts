import assert from 'node:assert/strict';
import { createDepositReturn } from '@wimpel/domain/receipts/depositReturns';
import { createCashBookEntry } from '@wimpel/domain/shifts/cashBook';
import { calculateExpectedCash } from '@wimpel/domain/shifts/shiftTotals';
import { sortBy, sumBy } from 'es-toolkit';
import { fetchReviewItems, fetchShift, fetchShifts } from '@/services/api/cashApi';
import { getClub } from '@/utils/settingSelectors';
import { closeShift, openShift } from '../support/cashActions';

export const CASH_ACTIONS = {
  openOrCloseShift: {
    weight: 3,
    permission: 'takeCash',
    run: (device, random) =>
      (device.view.register.openShift ? closeShift : openShift)(device, random.drawInt(0, 10_000)),
  },
  closeOtherShift: {
    weight: 1,
    permission: 'manageCash',
    async run(device, random) {
      const { api } = device.services;
      const shifts = (await fetchShifts(api)).filter(
        ({ registerId, closedAt }) => closedAt === null && registerId !== device.view.registerId,
      );
      const shift = random.drawItem(sortBy(shifts, ['id']));
      const summary = shift && (await fetchShift(api, shift.id));
      if (summary?.closing === null) await closeShift(device, random.drawInt(0, 10_000), summary);
    },
  },
  withdrawCash: {
    weight: 2,
    permission: 'manageCash',
    run(device, random) {
      const entry = { direction: 'out', kind: 'safeTransfer', amountCents: random.drawInt(1, 5000), reason: 'Safe' };
      return device.commit((context) => createCashBookEntry(entry, context));
    },
  },
  returnDeposit: {
    weight: 2,
    permission: 'manageCash',
    run(device, random) {
      const depositReturns = [{ count: random.drawInt(1, 4), depositCents: 200, vatRate: 19 }];
      return device.commit((context) => createDepositReturn(getClub(context.settings), depositReturns, context));
    },
  },
  redeemVoucher: {
    weight: 2,
    permission: 'takeCash',
    async run(device) {
      const [promotion] = Object.values(device.view.settings.promotion);
      await device.takeOrder(1, [[2, 'Stein']]);
      await device.payTable(1, { voucher: { promotion, code: promotion.codes[0], index: 0 } });
    },
  },
  reviewItem: {
    weight: 1,
    permission: 'manageCash',
    async run(device, random) {
      const item = random.drawItem(await fetchReviewItems(device.services.api));
      if (item) await device.commit(({ createId }) => [{ type: 'review', id: createId(), itemKey: item.key }]);
    },
  },
};

function getMovedCents(record) {
  return record.type === 'receipt' ? record.totalCents + record.tipCents : record.amountCents;
}

export const CASH_INVARIANTS = {
  'each shift expects the cash that moved in it': ({ tables, survivingOperations }) => {
    const movements = survivingOperations
      .flatMap(({ records }) => records)
      .filter(({ type }) => ['receipt', 'cashBookEntry'].includes(type));
    assert.equal(tables.shift_totals.length, new Set(movements.map(({ shiftId }) => shiftId)).size);
    for (const row of tables.shift_totals) {
      const shiftMovements = movements.filter(({ shiftId }) => shiftId === row.shift_id);
      assert.equal(calculateExpectedCash(0, row.totals), sumBy(shiftMovements, getMovedCents));
    }
  },
};
