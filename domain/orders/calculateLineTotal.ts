import type { OrderLine } from './orderRecords';

export type LinePrice = Pick<OrderLine, 'unitPriceCents' | 'depositCents' | 'ownUse'>;

/** Returns what `qty` units cost, deposit included. Own consumption costs nothing. */
export function calculateLineTotal(line: LinePrice, qty: number): number {
  return line.ownUse ? 0 : qty * (line.unitPriceCents + line.depositCents);
}
