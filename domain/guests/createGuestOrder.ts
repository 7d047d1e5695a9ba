import { v5 as createNameBasedUuid } from 'uuid';
import type { CreateId } from '../common/schemas';
import type { Menu } from '../menu/buildMenu';
import { calculateLineTotal } from '../orders/calculateLineTotal';
import { DEFAULT_LINE_OPTIONS } from '../orders/cart';
import { createDraftLine, createOrder, type DraftLine } from '../orders/createOrder';
import type { Order } from '../orders/orderRecords';
import { listOfferedItems } from './buildGuestCategories';
import type { GuestOrderRequest } from './guestOrderRequest';

interface GuestOrderInput {
  id: string;
  guestCode: string;
  tableNo: number;
  lines: DraftLine[];
}

/**
 * Derives the id from the guest's secret `token`, so that a retry finds its order. A guest who chose the id
 * could take that of a record which has not reached this node yet.
 */
export function getGuestOrderId(nodeId: string, festivalId: string, token: string): string {
  return createNameBasedUuid(`guestOrder/${festivalId}/${token}`, nodeId);
}

/** Prices `lines` from `menu`. Returns `null` if an article is unavailable or its price is not the expected one. */
export function priceGuestLines(lines: GuestOrderRequest['lines'], menu: Menu): DraftLine[] | null {
  const offeredItems = listOfferedItems(menu);
  const draftLines: DraftLine[] = [];
  for (const { articleId, qty, note, expectedUnitCents } of lines) {
    const item = offeredItems.find(({ id }) => id === articleId);
    if (!item || item.isSoldOut) return null;
    const draftLine = createDraftLine(item, qty, { ...DEFAULT_LINE_OPTIONS, note });
    if (calculateLineTotal(draftLine, 1) !== expectedUnitCents) return null;
    draftLines.push(draftLine);
  }
  return draftLines;
}

export function createGuestOrder({ id, guestCode, tableNo, lines }: GuestOrderInput, createId: CreateId): Order {
  return { ...createOrder({ tableNo, lines, tableLines: [] }, createId), id, visitId: id, source: 'qr', guestCode };
}
