import type { CreateId } from '../common/schemas';
import { createDelivery } from '../orders/lineActions';
import type { Delivery } from '../orders/orderRecords';
import type { LineSelection, OrderState } from '../orders/orderState';
import type { SlipContent } from './slipRecords';

/** Returns the current state of the lines that `content` asks the kitchen to prepare. */
function listOrderedLines(content: SlipContent, order: OrderState | null): LineSelection[] {
  if (content.kind !== 'order' && content.kind !== 'change') return [];
  return content.lines.flatMap(({ id, qty, isReplaced }) => {
    const line = order?.lines.find((candidate) => candidate.id === id);
    return line && !isReplaced ? [{ line, qty }] : [];
  });
}

/** Returns whether everything on the slip has been served, so that printing it would have it prepared twice. */
export function isSlipServed(content: SlipContent, order: OrderState | null): boolean {
  const selections = listOrderedLines(content, order);
  return (
    selections.length > 0 &&
    // A node's delivery stands for another printer's paper, which does not replace this slip.
    selections.every(({ line }) => line.pendingQty === 0 && line.deliveries.some(({ authorId }) => authorId !== null))
  );
}

/** Returns the deliveries that printing `content` implies. */
export function createPaperDeliveries(
  content: SlipContent,
  order: OrderState | null,
  paperOnlyCategoryIds: string[],
  createId: CreateId,
): Delivery[] {
  return listOrderedLines(content, order)
    .filter(({ line }) => line.pendingQty > 0 && paperOnlyCategoryIds.includes(line.categoryId))
    .map(({ line, qty }) => createDelivery({ line, qty: Math.min(qty, line.pendingQty) }, createId));
}
