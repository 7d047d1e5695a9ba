import { createLineFinder, toHistoryEntry } from '@wimpel/domain/history/toHistoryEntry';
import { filterRecords } from '@wimpel/domain/sync/records';
import { uniqBy } from 'es-toolkit';
import { buildUpsert, type RowWrite } from '../database/rowWrites';
import type { Booking } from '../sync/Booking';

export function buildHistoryWrites({ clubId, festivalId, records, bundles, orders }: Booking): RowWrite[] {
  // Earlier cancellations are written again, because their line may have arrived or moved only now.
  const cancellations = bundles.flatMap((bundle) => filterRecords(bundle.records, 'cancellation'));
  const findLine = createLineFinder(orders);
  const rows = uniqBy([...records, ...cancellations], (record) => record.id)
    .flatMap((record) => toHistoryEntry(record, findLine) ?? [])
    .map((entry) => ({ clubId, festivalId, ...entry }));
  return [buildUpsert('historyEntries', ['id', 'clubId'], rows)];
}
