import { groupBy } from 'es-toolkit';
import { v5 as createNameBasedUuid } from 'uuid';
import { deriveOrderState } from '../orders/deriveOrderState';
import { sortRecords, type OrderBundle } from '../sync/records';
import type { Slip } from './deriveSlip';
import { listKitchenEntries, type KitchenEntry } from './listKitchenEntries';
import type { Printer } from './printer';
import { isKitchenContent, type SlipRecord } from './slipRecords';

type UnroutedDraft = Pick<SlipRecord, 'slipId' | 'userId' | 'requestedAt' | 'issuedAt' | 'content'>;
export type SlipDraft = UnroutedDraft & Pick<SlipRecord, 'printerId'>;

function groupEntries(entries: KitchenEntry[], destination: string): UnroutedDraft[] {
  const entriesBySourceId = groupBy(entries, (entry) => entry.sourceId);
  const entriesBySlipId = groupBy(entries, ({ sourceId, kind, fromTableNo, tableNo }) => {
    // A held order can be moved before one node releases it, so its first slip's id must not depend on the table.
    const isFirstOrderSlip = kind === 'order' && tableNo === entriesBySourceId[sourceId]?.[0]?.tableNo;
    const tableNos = isFirstOrderSlip ? [] : [fromTableNo, tableNo];
    return createNameBasedUuid([destination, kind, ...tableNos].join('/'), sourceId);
  });
  return Object.entries(entriesBySlipId).flatMap(([slipId, group]) => {
    if (!group[0]) return [];
    const { kind, tableNo, fromTableNo, guestCode, userId, issuedAt } = group[0];
    const content = { kind, tableNo, fromTableNo, guestCode, lines: group.map((entry) => entry.line) };
    return [{ slipId, userId, issuedAt, requestedAt: issuedAt, content }];
  });
}

/** Returns one slip per printer and action. The ids are derived, so every node gives the same slip the same id. */
export function createSlipDrafts(
  entries: KitchenEntry[],
  printers: Pick<Printer, 'id' | 'categoryIds'>[],
): SlipDraft[] {
  return printers.flatMap(({ id: printerId, categoryIds }) => {
    const printerEntries = entries.filter(({ line }) => categoryIds.includes(line.categoryId));
    return groupEntries(printerEntries, printerId).map((draft) => ({ ...draft, printerId }));
  });
}

/** Returns the slip of the ordered lines that are on none of `paperSlips`. It is not stored, so it costs a sale nothing. */
export function deriveDigitalSlips({ orderId, records }: OrderBundle, paperSlips: Slip[]): Slip[] {
  if (deriveOrderState(records)?.isHeld) return [];
  const paperLineIds = new Set(
    paperSlips.flatMap(({ content }) => (isKitchenContent(content) ? content.lines.map((line) => line.id) : [])),
  );
  const entries = listKitchenEntries([], sortRecords(records)).filter(
    ({ kind, line }) => kind === 'order' && !paperLineIds.has(line.id),
  );
  return groupEntries(entries, 'digital').map(({ slipId, ...fields }) => ({
    ...fields,
    id: slipId,
    orderId,
    printerId: null,
    state: 'digital',
    attempts: 0,
    cause: null,
    isCopy: false,
    isUnconfirmed: false,
    isResolved: false,
  }));
}
