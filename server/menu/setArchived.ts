import type { MenuEntry } from '@wimpel/domain/menu/menuSettings';
import type { Setting } from '@wimpel/domain/settings/setting';
import type { FestivalWrite } from '../changes/runFestivalWrite';
import { HttpError } from '../http/HttpError';
import { findSetting } from '../settings/settingQueries';
import { saveSettings } from '../settings/writeSettings';
import { checkArticleLimit, summarizeTable } from './saveMenuEntries';

/** Returns the changed settings. Restoring an article or cluster restores its category too, which would hide it. */
export async function setArchived(
  write: FestivalWrite,
  { type, id, isArchived }: Pick<MenuEntry, 'type' | 'id' | 'isArchived'>,
): Promise<Setting[]> {
  const entry = await findSetting(write, type, id);
  if (entry?.festivalId !== write.festivalId) throw new HttpError('notFound', `id: ${type} ${id} does not exist`, 'id');
  if (entry.isArchived === isArchived) return [entry];
  if (isArchived || entry.type === 'category') return saveSettings(write, [{ ...entry, isArchived }]);

  if (entry.type === 'article') checkArticleLimit((await summarizeTable(write, 'articles')).entryCount + 1);
  const category = await findSetting(write, 'category', entry.categoryId);
  const entries = category?.isArchived ? [category, entry] : [entry];
  return saveSettings(
    write,
    entries.map((archivedEntry) => ({ ...archivedEntry, isArchived })),
  );
}
