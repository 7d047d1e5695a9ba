import { groupBy, keyBy, sortBy } from 'es-toolkit';
import { getDeclaredSubstances, type DeclaredSubstances } from '../allergens/declaration';
import { compareStrings } from '../common/compareStrings';
import type { SettingsIndex } from '../settings/settingsIndex';
import { buildCostedRecipes, NO_RECIPE, type CostedRecipe } from '../stock/costs';
import { getArticleLabel, type Article, type Category, type Cluster } from './menuSettings';

/** An article with everything that selling it needs. */
export interface MenuItem extends CostedRecipe {
  id: string;
  label: string;
  article: Article;
  category: Category;
  cluster: Cluster | null;
  /** The article's deposit, or 0 while the deposit module is off. */
  depositCents: number;
  isSoldOut: boolean;
  /** `null` if allergens and additives are not recorded. */
  declaration: DeclaredSubstances | null;
}

/** One tile of the order grid: a single article, or a cluster with its variants. */
export interface MenuTile {
  id: string;
  label: string;
  isCluster: boolean;
  items: [MenuItem, ...MenuItem[]];
}

export interface Menu {
  categories: Category[];
  clusters: Cluster[];
  /** Unarchived articles in display order, inactive ones included. */
  items: MenuItem[];
  /** All articles, archived ones included, because carts and orders may still refer to them. */
  itemsById: Record<string, MenuItem>;
}

export const MENU_SETTING_TYPES = [
  'festival',
  'category',
  'cluster',
  'article',
  'soldOutFlag',
  'menuOrder',
  'ingredient',
  'costSnapshot',
  'recipe',
  'declaration',
] as const;

export type MenuSettings = Pick<SettingsIndex, (typeof MENU_SETTING_TYPES)[number]>;

export function sortForDisplay<Entry extends { id: string; sort: number }>(entries: Entry[]): Entry[] {
  return [...entries].sort((left, right) => left.sort - right.sort || compareStrings(left.id, right.id));
}

/** Sorts `entries` as in `entryIds`. Those that it does not list follow in their given order. */
export function sortByIds<Entry extends { id: string }>(entries: Entry[], entryIds: string[] = []): Entry[] {
  const indexById = new Map(entryIds.map((id, index) => [id, index]));
  return sortBy(entries, [(entry) => indexById.get(entry.id) ?? entryIds.length]);
}

export function buildMenu(settings: MenuSettings, isDepositEnabled: boolean): Menu {
  const categoryOrder = Object.values(settings.menuOrder).find((order) => order.id === order.festivalId);
  const categories = sortByIds(sortForDisplay(Object.values(settings.category)), categoryOrder?.entryIds);
  const visibleCategories = categories.filter((category) => !category.isArchived);
  const clusters = sortForDisplay(Object.values(settings.cluster)).filter((cluster) => !cluster.isArchived);
  const clustersById = keyBy(clusters, (cluster) => cluster.id);
  const clustersByCategory = groupBy(clusters, (cluster) => cluster.categoryId);
  const articlesByCategory = groupBy(sortForDisplay(Object.values(settings.article)), (article) => article.categoryId);
  const recipes = buildCostedRecipes(settings);

  function sortWithin<Entry extends { id: string }>(parentId: string, entries: Entry[] = []): Entry[] {
    return sortByIds(entries, settings.menuOrder[parentId]?.entryIds);
  }

  function createItem(article: Article, category: Category): MenuItem {
    const cluster = clustersById[article.clusterId ?? ''];
    return {
      id: article.id,
      label: getArticleLabel(article),
      article,
      category,
      cluster: cluster?.categoryId === category.id ? cluster : null,
      depositCents: isDepositEnabled ? article.depositCents : 0,
      isSoldOut: settings.soldOutFlag[article.id]?.isSoldOut ?? false,
      declaration: getDeclaredSubstances(settings.declaration[article.id]),
      ...(recipes[article.id] ?? NO_RECIPE),
    };
  }

  const items = categories.flatMap((category) => {
    const categoryItems = (articlesByCategory[category.id] ?? []).map((article) => createItem(article, category));
    return sortWithin(category.id, buildTiles(categoryItems, true)).flatMap((tile) => sortWithin(tile.id, tile.items));
  });

  return {
    categories: visibleCategories,
    clusters: visibleCategories.flatMap(({ id }) => sortWithin(id, clustersByCategory[id])),
    items: items.filter((item) => !item.article.isArchived && !item.category.isArchived),
    itemsById: keyBy(items, (item) => item.id),
  };
}

/** Returns one tile per cluster, at the position of its first article, and one per remaining article. */
export function buildTiles(items: MenuItem[], isClustered: boolean): MenuTile[] {
  const tiles = new Map<string, MenuTile>();
  for (const item of items) {
    const cluster = isClustered ? item.cluster : null;
    const id = cluster?.id ?? item.id;
    const tile = tiles.get(id);
    if (tile) tile.items.push(item);
    else tiles.set(id, { id, label: cluster?.name ?? item.label, isCluster: cluster !== null, items: [item] });
  }
  return [...tiles.values()];
}
