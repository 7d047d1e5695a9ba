import { randomUUID } from 'node:crypto';
import { deriveOrderState } from '@wimpel/domain/orders/deriveOrderState';
import { createSlipDrafts } from '@wimpel/domain/printing/createSlipDrafts';
import { listKitchenEntries, type KitchenEntry } from '@wimpel/domain/printing/listKitchenEntries';
import type { SlipRecord } from '@wimpel/domain/printing/slipRecords';
import { groupIntoBundles, type StampedRecord } from '@wimpel/domain/sync/records';
import { chunk, differenceBy, keyBy, sortBy } from 'es-toolkit';
import { findSalesSettings } from '../festivals/salesSettings';
import { loadOrderBundles } from '../orders/orderQueries';
import type { Booking } from '../sync/Booking';
import { writeNodeRecords } from '../sync/writeNodeRecords';
import { getResponsibility } from './nodeResponsibility';

const SLIPS_PER_OPERATION = 50;

function omitRecords(records: StampedRecord[], omittedRecords: StampedRecord[]): StampedRecord[] {
  return differenceBy(records, omittedRecords, (record) => record.id);
}

/**
 * The node that receives an operation from its device writes the slips, and they replicate as records.
 * Records that arrived before their order could not have a slip then, so they get it with the order.
 */
function listOwnEntries(records: StampedRecord[], newRecords: StampedRecord[], isReplicated: boolean): KitchenEntry[] {
  const knownRecords = omitRecords(records, newRecords);
  const earlyRecords = knownRecords.some((record) => record.type === 'order') ? [] : knownRecords;
  const ownRecords = isReplicated ? earlyRecords : [...newRecords, ...earlyRecords];
  if (ownRecords.length === 0 || deriveOrderState(records)?.isHeld) return [];
  return listKitchenEntries(omitRecords(records, ownRecords), ownRecords);
}

/** Writes the slips that a booking causes. Without printers it runs no query. */
export async function writeKitchenSlips(booking: Booking): Promise<void> {
  if (booking.orders.length === 0) return;
  if (booking.records.every(({ type }) => type === 'delivery' || type === 'slipResult')) return;
  const settings = await findSalesSettings(booking, booking.getSettingsRevision());
  const printers = settings?.festival.modules.printing ? settings.printers : [];
  if (printers.length === 0) return;

  const newBundles = groupIntoBundles(booking.records);
  const orderIds = newBundles.map((bundle) => bundle.orderId);
  // Loaded again, because an earlier projection may have written a record that holds an order.
  const bundles = keyBy(await loadOrderBundles(booking, orderIds), (bundle) => bundle.orderId);
  const entries = newBundles.flatMap(({ orderId, records }) =>
    listOwnEntries(bundles[orderId]?.records ?? [], records, booking.sourceNodeId !== null),
  );
  const drafts = sortBy(createSlipDrafts(entries, printers), ['requestedAt']);
  if (drafts.length === 0) return;

  const { context, db, clubId } = booking;
  const { printingNodeId, possibleCopyUntil } = await getResponsibility({ ...context, db }, clubId);
  const records = drafts.map((draft): SlipRecord => ({
    ...draft,
    type: 'slip',
    id: randomUUID(),
    printingNodeId,
    isCopy: possibleCopyUntil !== null && draft.requestedAt < possibleCopyUntil,
  }));
  for (const batch of chunk(records, SLIPS_PER_OPERATION)) await writeNodeRecords(booking, batch);
}
