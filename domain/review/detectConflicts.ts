import { clamp, compact, groupBy, sumBy, uniq } from 'es-toolkit';
import type { Cancellation } from '../orders/orderRecords';
import type { LineState, OrderState } from '../orders/orderState';
import { calculateReceiptLineTotal } from '../receipts/calculateReceiptTotals';
import { calculateRefund } from '../receipts/createReversal';
import type { Receipt } from '../receipts/receipt';
import { sumDepositReturns } from '../receipts/receiptContent';
import { findReversals, getUnreversedQty } from '../receipts/reversedQuantities';
import { filterRecords, sortRecords, type Stamped, type StampedRecord } from '../sync/records';
import type { ReviewItem } from './reviewItem';

type RefundKind = 'overpayment' | 'paidCancellation';

function describeOrigin(records: StampedRecord[]): Pick<ReviewItem, 'occurredAt' | 'userIds'> {
  const sorted = sortRecords(records);
  return {
    occurredAt: sorted.at(-1)?.createdAt ?? '',
    userIds: uniq(compact(sorted.map((record) => record.authorId))),
  };
}

/** Returns how many units of the line `receipt` pays beyond `limit`, counting earlier receipts first. */
function countUnitsBeyond(limit: number, lineId: string, receipt: Receipt, receipts: Receipt[]): number {
  const getPaidQty = (payment: Receipt): number => getUnreversedQty(payment, lineId, receipts);
  const paidQty = sumBy(receipts.slice(0, receipts.indexOf(receipt) + 1), getPaidQty);
  return clamp(paidQty - limit, 0, getPaidQty(receipt));
}

function sumRequestedQty(line: LineState, cancellations: Cancellation[]): number {
  return sumBy(cancellations, ({ lineId, qty }) => (lineId === line.id ? qty : 0));
}

/** Finds payments for units that another receipt had paid, or that another device had cancelled. */
function detectRefunds({ order, lines, receipts }: OrderState, cancellations: Stamped<Cancellation>[]): ReviewItem[] {
  const getOwedQty = (line: LineState): number => Math.max(0, line.qty - sumRequestedQty(line, cancellations));
  const affectedLines = lines.filter((line) => line.paidQty > getOwedQty(line));

  function getRefundQty(kind: RefundKind, line: LineState, receipt: Receipt): number {
    const overpaidQty = countUnitsBeyond(line.qty, line.id, receipt, receipts);
    return kind === 'overpayment'
      ? overpaidQty
      : countUnitsBeyond(getOwedQty(line), line.id, receipt, receipts) - overpaidQty;
  }

  function buildItems(kind: RefundKind, receipt: Stamped<Receipt>): ReviewItem[] {
    const selections = affectedLines
      .map((line) => ({ line, qty: getRefundQty(kind, line, receipt) }))
      .filter(({ qty }) => qty > 0);
    const [first] = selections;
    if (!first) return [];

    const qtyByLineId = Object.fromEntries(selections.map(({ line, qty }) => [line.id, qty]));
    const amountCents = calculateRefund({
      original: receipt,
      relatedReceipts: receipts,
      qtyByLineId,
      refundsTip: false,
    });
    return [
      {
        kind,
        key: `${kind}/${order.id}/${receipt.id}/${sumBy(selections, ({ qty }) => qty)}`,
        ...describeOrigin(kind === 'overpayment' ? receipts : [receipt, ...cancellations]),
        tableNo: first.line.tableNo,
        amountCents,
        refund: { receiptId: receipt.id, qtyByLineId },
      },
    ];
  }

  return receipts.flatMap((receipt) => [
    ...buildItems('overpayment', receipt),
    ...buildItems('paidCancellation', receipt),
  ]);
}

/** Finds a line that one device changed while another one changed or cancelled it. */
function detectConcurrentChange(line: LineState, orderCancellations: Stamped<Cancellation>[]): ReviewItem[] {
  const cancellations = orderCancellations.filter(({ lineId }) => lineId === line.id);
  if (sumRequestedQty(line, cancellations) <= line.qty || !cancellations.some(({ kind }) => kind === 'change'))
    return [];
  const key = `concurrentChange/${line.id}/${cancellations.length}`;
  return [{ kind: 'concurrentChange', key, ...describeOrigin(cancellations), tableNo: line.tableNo, name: line.name }];
}

/** `records` are all records of the order, in any sequence. */
export function detectOrderConflicts(state: OrderState, records: StampedRecord[]): ReviewItem[] {
  const cancellations = filterRecords(records, 'cancellation');
  return [
    ...detectRefunds(state, cancellations),
    ...state.lines.flatMap((line) => detectConcurrentChange(line, cancellations)),
  ];
}

/** Finds what the reversals among `receipts` took back beyond the lines, tip and deposit returns of `original`. */
export function detectExcessRefund(original: Stamped<Receipt>, receipts: Stamped<Receipt>[]): ReviewItem[] {
  const reversals = findReversals(original, receipts);
  const related = [original, ...reversals];
  const overReversedLines = Object.values(
    groupBy(
      related.flatMap((receipt) => receipt.lines),
      (line) => line.lineId,
    ),
  )
    .filter((lines) => sumBy(lines, (line) => line.qty) < 0)
    .flat();
  const tipCents = Math.min(
    0,
    sumBy(related, (receipt) => receipt.tipCents),
  );
  const depositCents = Math.min(0, sumDepositReturns(related.flatMap((receipt) => receipt.depositReturns)));
  if (overReversedLines.length === 0 && tipCents === 0 && depositCents === 0) return [];

  return [
    {
      kind: 'excessRefund',
      key: `excessRefund/${original.id}/${reversals.length}`,
      ...describeOrigin(reversals),
      receiptId: original.id,
      receiptNumber: original.number,
      amountCents: depositCents - sumBy(overReversedLines, calculateReceiptLineTotal) - tipCents,
    },
  ];
}
