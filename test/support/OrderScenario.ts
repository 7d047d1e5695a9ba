import { randomUUID } from 'node:crypto';
import { CLUB_DEFAULTS } from '@wimpel/domain/accounts/accountSettings';
import { MINUTE_MS, toTimestamp } from '@wimpel/domain/common/time';
import { DEFAULT_LINE_OPTIONS } from '@wimpel/domain/orders/cart';
import { createOrder } from '@wimpel/domain/orders/createOrder';
import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import {
  createCancellation,
  createDelivery,
  createDeliveryUndo,
  createLineChange,
  createTableMove,
} from '@wimpel/domain/orders/lineActions';
import { createPayment } from '@wimpel/domain/receipts/createPayment';
import { createReversal } from '@wimpel/domain/receipts/createReversal';
import { createDepositReturn } from '@wimpel/domain/receipts/depositReturns';
import { applyToRegister, createShiftOpening, INITIAL_REGISTER_STATE } from '@wimpel/domain/registers/registerState';
import { createCashBookEntry, createCounterEntry } from '@wimpel/domain/shifts/cashBook';
import { calculateExpectedCash } from '@wimpel/domain/shifts/shiftTotals';
import { stampRecords } from '@wimpel/domain/sync/operation';
import { filterRecords, recordSchema } from '@wimpel/domain/sync/records';

function createLine(name, unitPriceCents, vatRate) {
  return {
    ...DEFAULT_LINE_OPTIONS,
    articleId: randomUUID(),
    name,
    categoryId: randomUUID(),
    categoryName: 'Category',
    qty: 1,
    unitPriceCents,
    depositCents: 0,
    vatRate,
    unitCostCents: null,
  };
}

export const BEER = createLine('Beer', 400, 19);
export const SAUSAGE = createLine('Sausage', 350, 7);
export const STEIN = { ...createLine('Stein', 400, 19), depositCents: 200 };

export function createVoucher(kind, value) {
  return { promotion: { id: randomUUID(), kind, value }, code: 'FEST', index: 0 };
}

export function returnSteins(count) {
  return [{ count, depositCents: STEIN.depositCents, vatRate: STEIN.vatRate }];
}

/**
 * One order and the actions on it, for domain tests. An action applies to the current first line.
 * Passing an earlier state of the line acts like a device that was offline in the meantime.
 */
export class OrderScenario {
  records = [];
  register = INITIAL_REGISTER_STATE;
  registerId = '00000000-0000-7000-8000-0000000abcde';

  constructor(lines, { tableNo = 7, startedAt = '2027-07-10T18:00:00.000Z', club = {} } = {}) {
    this.club = { ...CLUB_DEFAULTS, name: 'Musikverein', ...club };
    this.timeMs = Date.parse(startedAt);
    this.write(() => [createOrder({ tableNo, lines, tableLines: [] }, randomUUID)]);
  }

  get state() {
    return deriveOrderState(this.records);
  }

  get line() {
    return this.state.lines[0];
  }

  get expectedCents() {
    return calculateExpectedCash(this.register.openShift.floatCents, this.register.shiftTotals);
  }

  /** Each operation takes one minute. */
  write(buildRecords) {
    const records = buildRecords({ register: this.register, createId: randomUUID }).map((record) =>
      recordSchema.parse(record),
    );
    const operation = { id: randomUUID(), authorId: null, createdAt: toTimestamp(this.timeMs), records };
    const stampedRecords = stampRecords(operation, this.registerId, operation.createdAt);
    this.timeMs += MINUTE_MS;
    this.register = stampedRecords.reduce(applyToRegister, this.register);
    this.records.push(...stampedRecords);
    return stampedRecords.find((record) => record.type !== 'shiftOpening');
  }

  openShift(floatCents) {
    this.write((context) => [createShiftOpening(floatCents, context)]);
  }

  returnDeposit(depositReturns) {
    return this.write((context) => createDepositReturn(this.club, depositReturns, context));
  }

  bookCash(direction, amountCents) {
    return this.write((context) =>
      createCashBookEntry({ direction, amountCents, kind: 'safeTransfer', reason: 'Safe' }, context),
    );
  }

  correctCash(entry) {
    const laterEntries = filterRecords(this.records, 'cashBookEntry');
    return this.write((context) => createCounterEntry({ entry, laterEntries, reason: 'Mistake' }, context));
  }

  deliver(qty, line = this.line) {
    return this.write(() => [createDelivery({ line, qty }, randomUUID)]);
  }

  undoDelivery(delivery) {
    return this.write(() => [createDeliveryUndo(delivery, randomUUID)]);
  }

  cancel(qty, line = this.line) {
    return this.write(() => [
      createCancellation({ line, qty }, { kind: 'cancellation', reason: 'Mistake' }, randomUUID),
    ]);
  }

  move(tableNo, line = this.line) {
    return this.write(() => [createTableMove(line, tableNo, randomUUID)]);
  }

  change(changes, line = this.line) {
    const defaults = {
      ...DEFAULT_LINE_OPTIONS,
      qty: line.unpaidQty,
      vatRate: line.vatRate,
      reason: 'Changed',
      changedAt: toTimestamp(this.timeMs),
    };
    return this.write(() => createLineChange({ ...defaults, ...changes, line }, randomUUID));
  }

  pay(qty, line = this.line) {
    return this.payAll({ selections: [{ line, qty }] });
  }

  payAll(overrides = {}) {
    const selections = this.state.lines.map((line) => ({ line, qty: line.unpaidQty }));
    return this.write((context) =>
      createPayment(
        { club: this.club, tableNo: 7, selections, tipCents: 0, cashGivenCents: null, ...overrides },
        context,
      ),
    );
  }

  reverse(original, qty, overrides = {}) {
    const qtyByLineId = Object.fromEntries(original.lines.map((line) => [line.lineId, qty]));
    const defaults = {
      relatedReceipts: this.state.receipts,
      reason: 'Complaint',
      cancelsLines: false,
      refundsTip: false,
    };
    return this.write((context) => createReversal({ ...defaults, original, qtyByLineId, ...overrides }, context));
  }
}
