import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import { createOrderEvents } from '@wimpel/domain/sync/events';
import { getOrderIds, type StampedRecord } from '@wimpel/domain/sync/records';
import { uniq, uniqBy } from 'es-toolkit';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { insertNewRows, insertRows } from '../database/writeRows';
import { loadOrderBundles } from '../orders/orderQueries';
import { PROJECTIONS } from './projections';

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

  const linkRows = records.flatMap((record) =>
    getOrderIds(record).map((orderId) => ({ clubId, festivalId, orderId, recordId: record.id })),
  );
  await insertRows(db, 'orderRecords', linkRows);
  const bundles = await loadOrderBundles(write, uniq(linkRows.map((row) => row.orderId)));
  const orders = bundles.flatMap((bundle) => deriveOrderState(bundle.records) ?? []);

  for (const project of PROJECTIONS) await project({ ...write, records, bundles, orders });
  write.afterCommit((version) => {
    for (const event of createOrderEvents(records, bundles, version))
      write.context.realtime.emit(clubId, festivalId, event);
  });
}
