import { groupBy } from 'es-toolkit';
import type { ArticleLabel, CategoryLabel } from './report';

/** `label` is that of the first item. */
interface Group<Label, Item> {
  label: Label;
  items: Item[];
}

function getCategoryLabel(item: CategoryLabel | undefined): CategoryLabel {
  return { categoryName: item?.categoryName ?? null, color: item?.color ?? null };
}

/** Each festival has its own articles. Copies are matched by `originId`, and articles that were typed in again by name. */
export function groupByArticle<Item extends ArticleLabel>(items: Item[]): Group<ArticleLabel, Item>[] {
  const groups: Group<ArticleLabel, Item>[] = [];
  const groupsByKey = new Map<string, Group<ArticleLabel, Item>>();
  for (const item of items) {
    const { originId, name } = item;
    const nameKey = name?.toLowerCase() ?? originId;
    const group = groupsByKey.get(originId) ??
      groupsByKey.get(nameKey) ?? { label: { originId, name, ...getCategoryLabel(item) }, items: [] };
    if (group.items.length === 0) groups.push(group);
    group.items.push(item);
    groupsByKey.set(originId, group).set(nameKey, group);
  }
  return groups;
}

/** Matches the categories of different festivals by name. */
export function groupByCategory<Item extends CategoryLabel>(items: Item[]): Group<CategoryLabel, Item>[] {
  // The prefix keeps a name such as `constructor` apart from the properties that every object has.
  const groups = groupBy(items, (item) => `name/${item.categoryName?.toLowerCase() ?? ''}`);
  return Object.values(groups).map((group) => ({ label: getCategoryLabel(group[0]), items: group }));
}
