import { buildTiles, type Menu, type MenuItem } from '../menu/buildMenu';
import type { GuestMenuCategory, GuestMenuItem } from './guestMenu';

/** Lists each field, because a `MenuItem` also carries costs and recipes. */
function toGuestMenuItem({ id, label, article, depositCents, isSoldOut, declaration }: MenuItem): GuestMenuItem {
  return { id, label, icon: article.icon, priceCents: article.priceCents, depositCents, isSoldOut, declaration };
}

export function listOfferedItems(menu: Menu): MenuItem[] {
  return menu.items.filter((item) => item.article.active);
}

/** Returns the public part of `menu`, without empty categories. */
export function buildGuestCategories(menu: Menu): GuestMenuCategory[] {
  const offeredItems = listOfferedItems(menu);
  return menu.categories.flatMap(({ id, name, color }) => {
    const items = offeredItems.filter((item) => item.category.id === id);
    const groups = buildTiles(items, true).map((tile) => ({
      id: tile.id,
      clusterName: tile.isCluster ? tile.label : null,
      items: tile.items.map(toGuestMenuItem),
    }));
    return groups.length > 0 ? [{ id, name, color, groups }] : [];
  });
}
