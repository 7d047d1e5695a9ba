import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import { createOrderEvents } from '@wimpel/domain/sync/events';
import { filterRecords, groupIntoBundles, type OrderBundle, type StampedRecord } from '@wimpel/domain/sync/records';
import { keyBy, uniqBy } from 'es-toolkit';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { insertNewRows, insertRows } from '../database/writeRows';
import { loadOrderBundles } from '../orders/orderQueries';
import { PROJECTIONS } from './projections';

/** Links the new `records` to their orders, and returns all records of those orders. */
async function linkOrderRecords(write: FestivalWrite, records: StampedRecord[]): Promise<OrderBundle[]> {
  const { db, clubId, festivalId } = write;
  const newBundles = groupIntoBundles(records);
  const orderIds = newBundles.map((bundle) => bundle.orderId);
  // Loaded before the links are inserted, so that the new records are not read back.
  const storedBundles = keyBy(await loadOrderBundles(write, orderIds), (bundle) => bundle.orderId);
  const linkRows = newBundles.flatMap((bundle) =>
    bundle.records.map((record) => ({ clubId, festivalId, orderId: bundle.orderId, recordId: record.id })),
  );
  await insertRows(db, 'orderRecords', linkRows);
  return newBundles.map((bundle) => ({
    orderId: bundle.orderId,
    records: [...(storedBundles[bundle.orderId]?.records ?? []), ...bundle.records],
  }));
}

/** Stores the records whose ids are unknown, projects them, and announces them after the commit. */
export async function bookRecords(write: FestivalWrite, candidates: StampedRecord[]): Promise<void> {
  const { db, clubId, festivalId } = write;
  const recordRows = candidates.map((body) => ({
    clubId,
    festivalId,
    id: body.id,
    type: body.type,
    createdAt: body.createdAt,
    body,
  }));
  const newIds = await insertNewRows(db, 'records', recordRows);
  const records = uniqBy(candidates, (record) => record.id).filter((record) => newIds.has(record.id));
  if (records.length === 0) return;

  const bundles = await linkOrderRecords(write, records);
  const orders = bundles.flatMap((bundle) => deriveOrderState(bundle.records) ?? []);
  const newOrderIds = new Set(filterRecords(records, 'order').map((order) => order.id));

  const booking = { ...write, records, bundles, orders, newOrderIds };
  for (const project of PROJECTIONS) await project(booking);
  write.afterCommit((version) => {
    for (const event of createOrderEvents(records, bundles, version))
      write.context.realtime.emit(clubId, festivalId, event);
  });
}
