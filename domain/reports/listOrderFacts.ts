import { clamp, sumBy } from 'es-toolkit';
import { SECOND_MS } from '../common/time';
import { deriveOrderState } from '../orders/deriveOrderState';
import type { Cancellation } from '../orders/orderRecords';
import type { LineState, OrderState } from '../orders/orderState';
import { filterRecords, sortRecords, type Stamped, type StampedRecord } from '../sync/records';
import { calculateLineRevenue } from './listReceiptFacts';
import type { ArticleFact, ReportFacts, TotalFact, WaitFact } from './measures';
import { getSlotStart, getTotalKey } from './slots';

/** Returns the line's cancellations and write-offs with the `qty` that took effect. A change is neither. */
function listEffectiveCancellations(line: LineState, records: StampedRecord[]): Stamped<Cancellation>[] {
  const cancellations = filterRecords(records, 'cancellation').filter(({ lineId }) => lineId === line.id);
  let remainingQty = line.cancelledQty;
  return sortRecords(cancellations).flatMap((cancellation) => {
    const qty = Math.min(cancellation.qty, remainingQty);
    remainingQty -= qty;
    return cancellation.kind === 'change' ? [] : [{ ...cancellation, qty }];
  });
}

function listCancellationFacts(line: LineState, records: StampedRecord[]): TotalFact[] {
  if (line.ownUse) return [];
  return listEffectiveCancellations(line, records).map((cancellation) => {
    const { kind, qty } = cancellation;
    const valueCents = qty * line.unitPriceCents;
    return {
      key: getTotalKey(cancellation),
      values: kind === 'writeOff' ? { writtenOffCents: valueCents } : { cancelledQty: qty, cancelledCents: valueCents },
    };
  });
}

/** The cost of a sale is dated like its revenue, so that the margin of a day compares the same units. */
function listSoldCostFacts(
  { id, articleId, ownUse, unitCostCents }: LineState,
  { receipts }: OrderState,
): ArticleFact[] {
  if (ownUse || unitCostCents === null) return [];
  return receipts.flatMap((receipt) =>
    receipt.lines
      .filter((line) => line.lineId === id)
      .map((line) => ({
        key: { slotStart: getSlotStart(receipt.createdAt), articleId },
        values: {
          costedQty: line.qty,
          costedRevenueCents: calculateLineRevenue(line),
          soldCostCents: line.qty * unitCostCents,
        },
      })),
  );
}

/** Covers goods that left without revenue: own consumption, and units that were delivered and then cancelled. */
function listUnsoldCostFacts(line: LineState, records: StampedRecord[]): ArticleFact[] {
  const uncancelledQty = line.qty - line.cancelledQty;
  const cancelledQty = sumBy(listEffectiveCancellations(line, records), ({ qty }) => qty);
  const lostQty = clamp(line.deliveredQty - uncancelledQty, 0, cancelledQty);
  const ownUseQty = line.ownUse ? uncancelledQty : 0;
  if (ownUseQty === 0 && lostQty === 0) return [];

  const unitCostCents = line.unitCostCents ?? 0;
  const values = { ownUseQty, ownUseCostCents: ownUseQty * unitCostCents, lossCostCents: lostQty * unitCostCents };
  return [{ key: { slotStart: getSlotStart(line.orderedAt), articleId: line.articleId }, values }];
}

function listWaitFacts(line: LineState, { order, receipts }: OrderState): WaitFact[] {
  const delivery = line.deliveries.at(-1);
  // The deliveries of a counter sale and of a printed slip do not tell when the guest was served.
  const isMeasured = delivery && delivery.operationId !== order.operationId && delivery.authorId !== null;
  if (!isMeasured || line.deliveredAt === null) return [];

  const startedAt = order.source === 'qr' && receipts[0] ? receipts[0].createdAt : line.orderedAt;
  const seconds = Math.max(0, Math.round((Date.parse(line.deliveredAt) - Date.parse(startedAt)) / SECOND_MS));
  return [
    { key: { slotStart: getSlotStart(startedAt), articleId: line.articleId, seconds }, values: { lineCount: 1 } },
  ];
}

/** Returns what one order adds to the reports, given all of its known `records`. */
export function listOrderFacts(records: StampedRecord[]): ReportFacts {
  const state = deriveOrderState(records);
  const isUnpaidGuestOrder = state?.order.source === 'qr' && state.receipts.length === 0;
  if (!state || isUnpaidGuestOrder) return { totals: [], articles: [], waits: [] };

  const { order, lines, status } = state;
  return {
    totals: [
      { key: getTotalKey(order), values: { orderCount: status === 'cancelled' ? 0 : 1 } },
      ...lines.flatMap((line) => listCancellationFacts(line, records)),
    ],
    articles: lines.flatMap((line) => [...listSoldCostFacts(line, state), ...listUnsoldCostFacts(line, records)]),
    waits: lines.flatMap((line) => listWaitFacts(line, state)),
  };
}
