import type { MenuEntry } from '@wimpel/domain/menu/menuSettings';
import { orderBy } from 'es-toolkit';
import { useFestivalView } from '@/hooks/festival/useFestivalView';

/** Returns the archived categories, clusters and articles, most recently archived first. */
export function useArchivedEntries(): MenuEntry[] {
  const { category, cluster, article } = useFestivalView((view) => view.settings);
  const entries = [category, cluster, article].flatMap((entriesById) => Object.values<MenuEntry>(entriesById));
  return orderBy(
    entries.filter((entry) => entry.isArchived),
    ['updatedAt'],
    ['desc'],
  );
}
