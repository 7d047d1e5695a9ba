import type { Menu } from '@wimpel/domain/menu/buildMenu';
import { DEFAULT_LINE_OPTIONS, type LineOptions } from '@wimpel/domain/orders/cart';
import { createDraftLine, type DraftLine } from '@wimpel/domain/orders/createOrder';

export type LineSeed = [qty: number, articleName: string, options?: Partial<LineOptions>];

export function createSeedLines(menu: Menu, seeds: LineSeed[]): DraftLine[] {
  return seeds.map(([qty, articleName, options]) => {
    const item = menu.items.find(({ article, label }) => article.name === articleName || label === articleName);
    if (!item) throw new Error(`menu has no article named ${articleName}`);
    return createDraftLine(item, qty, { ...DEFAULT_LINE_OPTIONS, ...options });
  });
}
