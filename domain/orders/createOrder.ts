import { sumBy } from 'es-toolkit';
import { LIMITS } from '../common/limits';
import { RuleError } from '../common/RuleError';
import type { CreateId, VatRate } from '../common/schemas';
import type { Menu, MenuItem } from '../menu/buildMenu';
import type { Article } from '../menu/menuSettings';
import { calculateLineTotal } from './calculateLineTotal';
import { groupCartLines, type Cart, type LineOptions } from './cart';
import type { Order, OrderLine } from './orderRecords';
import type { LineState } from './orderState';
import { isLineDue } from './tables';

export type DraftLine = Omit<OrderLine, 'id'>;

interface OrderInput {
  tableNo: number;
  lines: DraftLine[];
  /** The lines that are already on the table. */
  tableLines: LineState[];
}

export function getVatRate(article: Article, takeAway: boolean): VatRate {
  return takeAway ? article.takeAwayVatRate : article.vatRate;
}

/** Returns an order line, without id, with the item's current price, cost and recipe. */
export function createDraftLine(item: MenuItem, qty: number, { note, takeAway, ownUse }: LineOptions): DraftLine {
  return {
    articleId: item.id,
    name: item.label,
    categoryId: item.category.id,
    categoryName: item.category.name,
    qty,
    unitPriceCents: item.article.priceCents,
    depositCents: item.depositCents,
    vatRate: getVatRate(item.article, takeAway),
    unitCostCents: item.unitCostCents,
    recipeLines: item.recipeLines,
    note,
    takeAway,
    ownUse,
  };
}

export function createDraftLines(cart: Cart, menu: Menu): DraftLine[] {
  return groupCartLines(cart).flatMap((line) => {
    const item = menu.itemsById[line.articleId];
    return item ? [createDraftLine(item, line.qty, line)] : [];
  });
}

export function createOrder({ tableNo, lines, tableLines }: OrderInput, createId: CreateId): Order {
  if (lines.length > LIMITS.linesPerOrder) {
    throw new RuleError('tooManyLines', `line count (${lines.length}) exceeds ${LIMITS.linesPerOrder}`);
  }
  const totalCents = sumBy(lines, (line) => calculateLineTotal(line, line.qty));
  if (totalCents > LIMITS.amountCents) {
    throw new RuleError('amountTooLarge', `totalCents (${totalCents}) exceeds ${LIMITS.amountCents}`);
  }
  const id = createId();
  return {
    type: 'order',
    id,
    tableNo,
    visitId: tableLines.find(isLineDue)?.visitId ?? id,
    source: 'staff',
    guestCode: null,
    lines: lines.map((line) => ({ id: createId(), ...line })),
  };
}
