import type { MenuItem } from '@wimpel/domain/menu/buildMenu';
import type { Category } from '@wimpel/domain/menu/menuSettings';
import type { ListSection } from '@/components/ui/SectionListBody';

export function buildCategorySections(categories: Category[], items: MenuItem[]): ListSection<MenuItem>[] {
  return categories.map(({ id, name }) => ({
    key: id,
    title: name,
    items: items.filter((item) => item.category.id === id),
  }));
}
