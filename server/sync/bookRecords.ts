import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import { createOrderEvents } from '@wimpel/domain/sync/events';
import { filterRecords, groupIntoBundles, type OrderBundle, type StampedRecord } from '@wimpel/domain/sync/records';
import { keyBy, uniqBy } from 'es-toolkit';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { buildInsert, type RowWrite } from '../database/rowWrites';
import { executeWrites, insertNewRows } from '../database/writeRows';
import { loadOrderBundles } from '../orders/orderQueries';
import { PROJECTIONS, WRITE_BUILDERS } from './projections';

function buildOrderLinks({ clubId, festivalId }: FestivalWrite, newBundles: OrderBundle[]): RowWrite {
  const rows = newBundles.flatMap((bundle) =>
    bundle.records.map((record) => ({ clubId, festivalId, orderId: bundle.orderId, recordId: record.id })),
  );
  return buildInsert('orderRecords', rows);
}

/** Adds the records that are already linked to each order. */
async function addStoredRecords(write: FestivalWrite, newBundles: OrderBundle[]): Promise<OrderBundle[]> {
  const orderIds = newBundles.map((bundle) => bundle.orderId);
  const storedBundles = keyBy(await loadOrderBundles(write, orderIds), (bundle) => bundle.orderId);
  return newBundles.map((bundle) => ({
    orderId: bundle.orderId,
    records: [...(storedBundles[bundle.orderId]?.records ?? []), ...bundle.records],
  }));
}

/**
 * Stores the records whose ids are unknown, projects them, and announces them after the commit.
 * `operationWrites` run in the statement that stores them.
 */
export async function bookRecords(
  write: FestivalWrite,
  candidates: StampedRecord[],
  operationWrites: RowWrite[],
): Promise<void> {
  const { db, clubId, festivalId } = write;
  const recordRows = candidates.map((body) => ({
    clubId,
    festivalId,
    id: body.id,
    type: body.type,
    createdAt: body.createdAt,
    body,
  }));
  const newIds = await insertNewRows(db, 'records', recordRows, operationWrites);
  const records = uniqBy(candidates, (record) => record.id).filter((record) => newIds.has(record.id));
  if (records.length === 0) return;

  const newBundles = groupIntoBundles(records);
  const bundles = await addStoredRecords(write, newBundles);
  const orders = bundles.flatMap((bundle) => deriveOrderState(bundle.records) ?? []);
  const newOrderIds = new Set(filterRecords(records, 'order').map((order) => order.id));

  const booking = { ...write, records, bundles, orders, newOrderIds };
  await executeWrites(db, [buildOrderLinks(write, newBundles), ...WRITE_BUILDERS.flatMap((build) => build(booking))]);
  for (const project of PROJECTIONS) await project(booking);
  write.afterCommit((version) => {
    for (const event of createOrderEvents(records, bundles, version))
      write.context.realtime.emit(clubId, festivalId, event);
  });
}
