import assert from 'node:assert/strict';
import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import { isOrderComplete, isOrderExpired } from '@wimpel/domain/orders/orderState';
import { filterRecords, groupIntoBundles } from '@wimpel/domain/sync/records';
import { groupBy, pick, range, sortBy, sumBy, uniq } from 'es-toolkit';
import { getReplicatedData } from '../support/replicatedData';
import { PLAN_INVARIANTS } from './plans';
import { SIGNING_INVARIANTS } from './signing';

function listIds(items) {
  return items.map(({ id }) => id).sort();
}

function listRecords(operations) {
  return operations.flatMap(({ registerId, records }) => records.map((record) => ({ ...record, registerId })));
}

function summarizeOpenOrders(orders, nowMs) {
  const lines = orders
    .filter((order) => !isOrderComplete(order) && !isOrderExpired(order, nowMs))
    .flatMap((order) => order.lines);
  return sortBy(lines, ['id']).map((line) =>
    pick(line, ['id', 'tableNo', 'qty', 'paidQty', 'cancelledQty', 'deliveredQty']),
  );
}

/**
 * What must hold after recovery. `tables` and `onSiteTables` are the nodes' rows by SQL name. `lostOperations` had
 * their device erased and were on no node when the faults ended; all others are `survivingOperations`.
 */
export const INVARIANTS = {
  ...SIGNING_INVARIANTS,
  'no request failed on a server': ({ serverErrors }) => assert.deepEqual(serverErrors, []),

  'every surviving operation exists once': ({ tables, survivingOperations }) => {
    const deviceOperations = tables.operations.filter((row) => row.device_id !== null);
    assert.deepEqual(listIds(deviceOperations), listIds(survivingOperations));
  },

  'every record of those operations is booked once': ({ tables, survivingOperations }) => {
    const nodeOperations = tables.operations.filter((row) => row.device_id === null);
    const records = listRecords([...survivingOperations, ...nodeOperations]);
    // A guest order and its copy have the same id.
    assert.deepEqual(listIds(tables.records), uniq(listIds(records)));
  },

  'receipt numbers are gapless': ({ tables, lostOperations }) => {
    const bookedReceipts = tables.receipts.map((row) => ({ registerId: row.register_id, number: row.number }));
    const lostReceipts = filterRecords(listRecords(lostOperations), 'receipt');
    for (const receipts of Object.values(
      groupBy([...bookedReceipts, ...lostReceipts], (receipt) => receipt.registerId),
    )) {
      assert.deepEqual(
        sortBy(receipts, ['number']).map((receipt) => receipt.number),
        range(1, receipts.length + 1),
      );
    }
  },

  'cash adds up': ({ tables, survivingOperations }) => {
    const receipts = filterRecords(listRecords(survivingOperations), 'receipt');
    const takenCents = sumBy(receipts, (receipt) => receipt.totalCents + receipt.tipCents);
    assert.equal(
      sumBy(tables.receipts, (row) => row.total_cents + row.tip_cents),
      takenCents,
    );
    const soldCents = sumBy(
      receipts.flatMap((receipt) => receipt.lines),
      (line) => line.qty * line.unitPriceCents,
    );
    assert.equal(
      sumBy(tables.receipt_lines, (row) => row.qty * row.unit_price_cents),
      soldCents,
    );
  },

  'both nodes agree': ({ tables, onSiteTables }) =>
    assert.deepEqual(getReplicatedData(onSiteTables), getReplicatedData(tables)),

  'devices have nothing queued or refused': ({ devices }) => {
    for (const { view } of devices) assert.deepEqual([...view.queue, ...view.refusals], []);
  },

  'devices show the nodes’ open orders': ({ tables, devices, nowMs }) => {
    const bundles = groupIntoBundles(tables.records.map((row) => row.body));
    const expected = summarizeOpenOrders(
      bundles.flatMap(({ records }) => deriveOrderState(records) ?? []),
      nowMs,
    );
    for (const { view } of devices) assert.deepEqual(summarizeOpenOrders(view.orders, nowMs), expected);
  },

  ...PLAN_INVARIANTS,

  'devices show the nodes’ prices': ({ tables, devices }) => {
    for (const { view } of devices) {
      for (const row of tables.articles) assert.equal(view.settings.article[row.id].priceCents, row.price_cents);
    }
  },
};
