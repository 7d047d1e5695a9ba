import { LIMITS } from '../common/limits';
import { calculateLineTotal } from '../orders/calculateLineTotal';
import { GUEST_LIMITS } from './guestLimits';
import type { GuestMenuItem } from './guestMenu';

export interface GuestCartLine {
  articleId: string;
  /** Kept, because the article can leave the menu. */
  label: string;
  qty: number;
  note: string;
  /** The price plus deposit at the time when the guest added the article. */
  initialUnitCents: number;
}

/** A cart line together with what the menu says now. */
export interface PricedCartLine extends GuestCartLine {
  unitCents: number;
  depositCents: number;
  isAvailable: boolean;
}

function getUnitCents({ priceCents, depositCents }: GuestMenuItem): number {
  return calculateLineTotal({ unitPriceCents: priceCents, depositCents, ownUse: false }, 1);
}

/** A line whose quantity becomes 0 is removed. */
export function changeCartLine(
  lines: GuestCartLine[],
  articleId: string,
  changes: Partial<Pick<GuestCartLine, 'qty' | 'note'>>,
): GuestCartLine[] {
  return lines
    .map((line) => (line.articleId === articleId ? { ...line, ...changes } : line))
    .filter((line) => line.qty > 0);
}

export function getCartQty(lines: GuestCartLine[], articleId: string): number {
  return lines.find((line) => line.articleId === articleId)?.qty ?? 0;
}

export function setCartQty(lines: GuestCartLine[], item: GuestMenuItem, qty: number): GuestCartLine[] {
  if (getCartQty(lines, item.id) > 0) return changeCartLine(lines, item.id, { qty });
  return [...lines, { articleId: item.id, label: item.label, qty, note: '', initialUnitCents: getUnitCents(item) }];
}

export function isCartFull(lines: GuestCartLine[]): boolean {
  return lines.length >= GUEST_LIMITS.linesPerOrder;
}

export function priceCart(lines: GuestCartLine[], items: GuestMenuItem[]): PricedCartLine[] {
  return lines.map((line) => {
    const item = items.find(({ id }) => id === line.articleId);
    if (!item || item.isSoldOut) return { ...line, unitCents: 0, depositCents: 0, isAvailable: false };
    return {
      ...line,
      label: item.label,
      unitCents: getUnitCents(item),
      depositCents: item.depositCents,
      isAvailable: true,
    };
  });
}

export function calculateCartTotal(lines: PricedCartLine[]): number {
  return lines.reduce((totalCents, line) => totalCents + line.qty * line.unitCents, 0);
}

/** Returns `null` for an invalid number. It avoids `tableNoSchema`, because zod exceeds the page's size budget. */
export function parseTableNo(text: string): number | null {
  const tableNo = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return tableNo >= 1 && tableNo <= LIMITS.tableNo ? tableNo : null;
}
